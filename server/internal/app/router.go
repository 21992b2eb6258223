package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/account"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/catalog"
	"cardloft/server/internal/datasync"
	"cardloft/server/internal/draft"
	"cardloft/server/internal/flags"
	"cardloft/server/internal/httpapi"
	"cardloft/server/internal/media"
	"cardloft/server/internal/price"
)

const (
	readinessTimeout       = 2 * time.Second
	minCompressedByteCount = 1024
)

// The aliases give the embedded handlers distinct field names.
type (
	accountHandler = account.Handler
	catalogHandler = catalog.Handler
	draftHandler   = draft.Handler
	flagsHandler   = flags.Handler
	priceHandler   = price.Handler
	syncHandler    = datasync.Handler
)

// handlers implements api.ServerInterface.
type handlers struct {
	*accountHandler
	*catalogHandler
	*draftHandler
	*flagsHandler
	*priceHandler
	*syncHandler
	healthHandler
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

func (a *App) newRouter() (*gin.Engine, error) {
	db := a.options.DB
	allHandlers := handlers{
		accountHandler: account.NewHandler(a.Accounts),
		catalogHandler: catalog.NewHandler(db),
		draftHandler:   draft.NewHandler(a.drafts),
		flagsHandler:   flags.NewHandler(db),
		priceHandler:   price.NewHandler(db),
		syncHandler:    datasync.NewHandler(a.dataSync),
		healthHandler:  healthHandler{db: db},
	}

	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(a.options.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(httpapi.ObserveRequests(a.options.Logger, a.registry), httpapi.RecoverPanics(), httpapi.SetDefaultHeaders)
	router.Use(a.options.Middleware...)
	router.NoRoute(func(c *gin.Context) { httpapi.SendError(c, apierror.ErrNotFound) })

	operations := router.Group("",
		gzip.Gzip(gzip.DefaultCompression, gzip.WithMinLength(minCompressedByteCount)),
		allHandlers.RequireToken,
		httpapi.ValidateParameters,
	)
	api.RegisterHandlersWithOptions(operations, allHandlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			httpapi.SendError(c, apierror.NewInvalidRequest(err.Error()))
		},
	})
	allHandlers.accountHandler.RegisterRoutes(router)
	allHandlers.draftHandler.RegisterRoutes(router)
	media.RegisterRoutes(router, a.options.Config.MediaDirectory)
	return router, nil
}

type healthHandler struct {
	db *gorm.DB
}

func (healthHandler) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
}

func (h healthHandler) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		httpapi.SendError(c, errors.Join(apierror.ErrUnavailable, err))
		return
	}
	h.GetHealth(c)
}
