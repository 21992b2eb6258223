// Package contract enforces the OpenAPI document at run time, so that each limit is declared once.
package contract

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

var getDocument = sync.OnceValue(func() *openapi3.T {
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(api.Document)
	if err == nil {
		// Validation also compiles the schemas' patterns.
		err = document.Validate(loader.Context)
	}
	if err != nil {
		panic(fmt.Errorf("load the embedded OpenAPI document: %w", err))
	}
	return document
})

// Decode validates data against the schema that the generated type Model is named after, and
// decodes it. It returns an invalid_request error that names the first invalid property.
func Decode[Model any](data []byte) (Model, error) {
	var model Model
	var value any
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	if !json.Valid(data) || decoder.Decode(&value) != nil {
		return model, apierror.NewInvalidRequest("The body is not valid JSON.")
	}
	schema := getDocument().Components.Schemas[reflect.TypeFor[Model]().Name()].Value
	if err := schema.VisitJSON(value); err != nil {
		return model, apierror.NewInvalidRequest(describeSchemaError(err))
	}
	if err := runtime.BindJSONValue(value, &model); err != nil {
		return model, apierror.NewInvalidRequest(err.Error())
	}
	return model, nil
}

func describeSchemaError(err error) string {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return ": " + err.Error()
	}
	return fmt.Sprintf("/%s: %s", strings.Join(schemaError.JSONPointer(), "/"), schemaError.Reason)
}

// getOperationByRoute is keyed by method and Gin path, such as "POST /drafts/:draftId/start".
var getOperationByRoute = sync.OnceValue(func() map[string]*openapi3.Operation {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operationByRoute := map[string]*openapi3.Operation{}
	for path, pathItem := range getDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operationByRoute[method+" "+toGinPath.Replace(path)] = operation
		}
	}
	return operationByRoute
})

func getOperation(c *gin.Context) *openapi3.Operation {
	return getOperationByRoute()[c.Request.Method+" "+c.FullPath()]
}

// IsTokenRequired reports whether the matched operation requires a bearer token. An operation
// overrides the document's security only to make the token optional.
func IsTokenRequired(c *gin.Context) bool {
	return getOperation(c).Security == nil
}

// ValidateParameters checks the path and query parameters of the matched operation.
func ValidateParameters(c *gin.Context) error {
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: map[string]string{}}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range getOperation(c).Parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return apierror.NewInvalidRequest(parameter.Value.Name + describeSchemaError(err))
		}
	}
	return nil
}
