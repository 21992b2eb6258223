version: "2"
linters:
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [comments, std-error-handling]
formatters:
  enable: [gofmt]
