package price

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/httpapi"
)

// Handler serves the operations tagged "prices".
type Handler struct {
	db *gorm.DB
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

func (h *Handler) GetPrices(c *gin.Context, params api.GetPricesParams) {
	prices, err := findPrices(c.Request.Context(), h.db, params.CardIds)
	httpapi.SendJSON(c, http.StatusOK, api.PriceList{Prices: prices}, err)
}
