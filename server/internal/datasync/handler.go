package datasync

import (
	"encoding/json"
	"net/http"

	"github.com/gin-gonic/gin"

	"cardloft/server/api"
	"cardloft/server/internal/account"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/httpapi"
)

const maxPushByteCount = 4 << 20

// Handler serves the operations tagged "sync".
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

func (h *Handler) PullRows(c *gin.Context, params api.PullRowsParams) {
	page, err := h.service.PullRows(c.Request.Context(), account.GetIdentity(c).User.ID, params.Since)
	httpapi.SendJSON(c, http.StatusOK, page, err)
}

// PushRows decodes only the envelope, because an invalid row must not fail the request.
func (h *Handler) PushRows(c *gin.Context) {
	body, err := httpapi.ReadBody(c, maxPushByteCount)
	if err != nil {
		httpapi.SendError(c, err)
		return
	}
	var push api.SyncPush
	if json.Unmarshal(body, &push) != nil {
		httpapi.SendError(c, apierror.NewInvalidRequest("The body is not a JSON object with arrays of rows."))
		return
	}
	result, err := h.service.PushRows(c.Request.Context(), account.GetIdentity(c).User.ID, push)
	httpapi.SendJSON(c, http.StatusOK, result, err)
}
