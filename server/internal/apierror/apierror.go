// Package apierror defines the errors that reach clients with a code and a message.
package apierror

import (
	"errors"
	"net/http"
	"time"

	"cardloft/server/api"
)

// Error is an expected failure. Its message is safe to send to the client.
type Error struct {
	Status  int
	Code    api.ErrorCode
	Message string
	// RetryAfter becomes the Retry-After header when it is positive.
	RetryAfter time.Duration
}

var (
	ErrUnauthorized = New(http.StatusUnauthorized, api.ErrorCodeUnauthorized, "Sign in to continue.")
	ErrNotFound     = New(http.StatusNotFound, api.ErrorCodeNotFound, "Not found.")
	ErrUnavailable  = New(http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "The server is unavailable. Try again shortly.")
	ErrInternal     = New(http.StatusInternalServerError, api.ErrorCodeInternalError, "Something went wrong on the server.")
)

// New returns an Error.
func New(status int, code api.ErrorCode, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewInvalidRequest returns the Error for a request that violates the OpenAPI document.
func NewInvalidRequest(message string) *Error {
	return New(http.StatusBadRequest, api.ErrorCodeInvalidRequest, message)
}

// NewPayloadTooLarge returns the Error for a request over a size limit.
func NewPayloadTooLarge(message string) *Error {
	return New(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge, message)
}

// From returns the Error in err's chain, or ErrInternal when there is none.
func From(err error) *Error {
	if apiError, ok := errors.AsType[*Error](err); ok {
		return apiError
	}
	return ErrInternal
}

func (e *Error) Error() string {
	return e.Message
}
