package catalog

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/httpapi"
	"cardloft/server/internal/media"
)

// Handler serves the operations tagged "catalog".
type Handler struct {
	db *gorm.DB
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

func (h *Handler) GetCatalogRelease(c *gin.Context) {
	var release catalogRelease
	err := h.db.WithContext(c.Request.Context()).Take(&release).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = apierror.ErrNotFound
	}
	httpapi.SendJSON(c, http.StatusOK, api.CatalogRelease{
		SchemaVersion: release.SchemaVersion,
		BuiltAt:       release.BuiltAt,
		Path:          media.URLPrefix + release.getMediaPath(),
		ByteCount:     release.ByteCount,
		Sha256:        release.SHA256,
	}, err)
}
