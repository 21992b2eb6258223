// Package flags stores the feature flags that an operator can switch off.
package flags

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"cardloft/server/internal/httpapi"
)

// keys are the properties of api.FeatureFlags.
var keys = []string{"sideboard", "export", "betaModules"}

type featureFlag struct {
	Key     string `gorm:"primaryKey"`
	Enabled bool
}

// SetFlag stores the value of the flag named key.
func SetFlag(ctx context.Context, db *gorm.DB, key string, isEnabled bool) error {
	if !slices.Contains(keys, key) {
		return fmt.Errorf("unknown flag %q; expected one of %s", key, strings.Join(keys, ", "))
	}
	return db.WithContext(ctx).Save(&featureFlag{Key: key, Enabled: isEnabled}).Error
}

// Handler serves the operations tagged "flags".
type Handler struct {
	db *gorm.DB
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

func (h *Handler) GetFlags(c *gin.Context) {
	var disabledKeys []string
	err := h.db.WithContext(c.Request.Context()).Model(&featureFlag{}).Where("NOT enabled").Pluck("key", &disabledKeys).Error
	isEnabledByKey := map[string]bool{}
	for _, key := range keys {
		isEnabledByKey[key] = !slices.Contains(disabledKeys, key)
	}
	httpapi.SendJSON(c, http.StatusOK, isEnabledByKey, err)
}
