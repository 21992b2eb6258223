package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"cardloft/server/internal/contract"
)

// ObserveRequests logs and measures each request by its route pattern. It omits the URL, whose
// query can hold a link token. Only server errors are logged above the debug level.
func ObserveRequests(logger *slog.Logger, registry prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "cardloft_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		duration, status := time.Since(startTime), c.Writer.Status()
		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
		if status >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
			logger.Error("request failed", "route", route, "status", status, "errors", c.Errors.Errors())
			return
		}
		logger.Debug("request served", "route", route, "status", status, "duration", duration)
	}
}

// RecoverPanics turns a panic into an internal_error. Gin's own recovery log would print the URL.
func RecoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		SendError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	})
}

// SetDefaultHeaders disables caching and content sniffing. A handler may override the former.
func SetDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// ValidateParameters refuses a request whose parameters violate the OpenAPI document.
func ValidateParameters(c *gin.Context) {
	if err := contract.ValidateParameters(c); err != nil {
		SendError(c, err)
	}
}
