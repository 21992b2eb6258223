// Package httpapi holds the request decoding, responses and middleware that all handlers share.
package httpapi

import (
	"errors"
	"fmt"
	"io"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/contract"
)

// MaxBodyByteCount limits every request body except that of a sync push.
const MaxBodyByteCount = 64 << 10

// ReadBody returns the request body, or a payload_too_large error past maxByteCount.
func ReadBody(c *gin.Context, maxByteCount int64) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxByteCount))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, apierror.NewPayloadTooLarge(fmt.Sprintf("The body exceeds %d bytes.", maxByteCount))
	}
	if err != nil {
		return nil, apierror.NewInvalidRequest("The body is incomplete.")
	}
	return body, nil
}

// BindJSON decodes the request body as Model. On failure it sends the error and returns false.
func BindJSON[Model any](c *gin.Context) (Model, bool) {
	var model Model
	body, err := ReadBody(c, MaxBodyByteCount)
	if err == nil {
		model, err = contract.Decode[Model](body)
	}
	if err != nil {
		SendError(c, err)
	}
	return model, err == nil
}

// SendJSON sends err when it is not nil, and otherwise body with status.
func SendJSON(c *gin.Context, status int, body any, err error) {
	if err != nil {
		SendError(c, err)
		return
	}
	c.JSON(status, body)
}

// SendNoContent sends err when it is not nil, and otherwise status 204.
func SendNoContent(c *gin.Context, err error) {
	if err != nil {
		SendError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// SendError aborts the request with the API's error body.
func SendError(c *gin.Context, err error) {
	apiError := PrepareError(c, err)
	c.AbortWithStatusJSON(apiError.Status, api.Error{Code: apiError.Code, Message: apiError.Message})
}

// PrepareError sets the response headers for err and returns the part that the client may see.
// The cause of a server error goes to the request log.
func PrepareError(c *gin.Context, err error) *apierror.Error {
	apiError := apierror.From(err)
	if apiError.Status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if apiError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	return apiError
}
