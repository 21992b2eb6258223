package: api
output: api.gen.go
generate:
  gin-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # No operation references the WebSocket messages.
  skip-prune: true
