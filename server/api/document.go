// Package api holds the OpenAPI document and the types and Gin interface generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen --config oapi-codegen.yaml openapi.yaml

// Document is the OpenAPI document, in YAML.
//
//go:embed openapi.yaml
var Document []byte
