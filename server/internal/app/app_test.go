package app_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/app"
	"cardloft/server/internal/database"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func TestReadinessFollowsTheDatabaseWhileHealthDoesNot(t *testing.T) {
	server := testserver.Start(t)
	client := server.NewClient()
	testserver.Decode[api.Health](client.Get("/ready"))

	require.NoError(t, database.Close(server.DB))

	client.Get("/ready").AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	assert.Equal(t, api.HealthStatusOk, testserver.Decode[api.Health](client.Get("/health")).Status)
}

func TestEveryRouteOutsideThePublicListRequiresAToken(t *testing.T) {
	publicPaths := []string{
		"/health", "/ready", "/flags", "/catalog", "/prices", "/media/*path", "/auth/signup", "/auth/login",
		"/auth/magic", "/auth/magic/redeem", "/auth/link", "/account/delete", "/account/delete/confirm",
		"/join/:code", "/draft-socket",
	}
	server := testserver.Start(t)

	for _, route := range server.App.Router.Routes() {
		if !slices.Contains(publicPaths, route.Path) {
			path := regexp.MustCompile(`:\w+`).ReplaceAllString(route.Path, uuid.NewString())
			server.NewClient().Send(route.Method, path, "{}").AssertUnauthorized()
		}
	}
}

func TestInvalidRequestsGetTheErrorBody(t *testing.T) {
	client := testserver.Start(t).NewClient()

	client.Get("/nothing").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	client.Post("/auth/login", `{"email":`).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	client.Post("/auth/login", strings.Repeat(" ", 65<<10)).
		AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	message := client.Post("/auth/login", `{"email":1,"password":""}`).
		AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	assert.Contains(t, message, "/email")
}

func TestPanicIsLoggedButNotSentToTheClient(t *testing.T) {
	server := testserver.Start(t, func(options *app.Options) {
		options.Middleware = []gin.HandlerFunc{func(*gin.Context) { panic("index out of range") }}
	})

	message := server.NewClient().Get("/health").AssertError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	server.Stop()
	assert.NotContains(t, message, "index out of range")
	assert.Contains(t, server.Log.String(), "index out of range")
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	requestStarted := make(chan struct{})
	server := testserver.Start(t, func(options *app.Options) {
		options.Middleware = []gin.HandlerFunc{func(*gin.Context) {
			close(requestStarted)
			time.Sleep(100 * time.Millisecond)
		}}
	})
	go func() {
		<-requestStarted
		server.Stop()
	}()

	assert.Equal(t, http.StatusOK, server.NewClient().Get("/ready").Status)
}

func TestMetricsAreServedOnlyAtMetricsAddress(t *testing.T) {
	listener, err := app.Listen(t.Context(), "METRICS_ADDRESS", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	server := testserver.Start(t, func(options *app.Options) { options.Config.MetricsAddress = listener.Addr().String() })
	server.NewClient().Get("/flags").RequireSuccess()

	metrics := testserver.Client{T: t, URL: fmt.Sprintf("http://%s", listener.Addr())}.Get("/metrics")

	assert.Contains(t, string(metrics.Body), `cardloft_http_request_duration_seconds_count{route="GET /flags",status="200"} 1`)
	assert.Equal(t, http.StatusNotFound, server.NewClient().Get("/metrics").Status)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	server := testserver.Start(t)
	server.SignUp("ada@example.test")
	server.Clock.Advance(time.Hour)

	require.NoError(t, server.App.DeleteExpiredRows(t.Context()))

	assert.Zero(t, server.CountRows("mail_links"))
	assert.Zero(t, server.CountRows("rate_limits"))
	assert.Equal(t, 1, server.CountRows("sessions"))
}
