// Package testserver runs the whole server for a test, on a scratch database and a local SMTP server.
package testserver

import (
	"context"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"cardloft/server/dev/localdb"
	"cardloft/server/dev/mailcatcher"
	"cardloft/server/dev/standins"
	"cardloft/server/internal/app"
	"cardloft/server/internal/database"
)

// PublicURL is the PUBLIC_URL of every test server.
const PublicURL = "https://cardloft.test"

// Server is a running server. It stops when its test ends.
type Server struct {
	App            *app.App
	URL            string
	DatabaseURL    string
	MediaDirectory string
	DB             *gorm.DB
	Mail           *mailcatcher.Catcher
	Clock          *Clock
	Log            *LogBuffer
	// Stop shuts the server down and waits for it.
	Stop func()

	t *testing.T
}

// Option changes the options of a test server.
type Option func(*app.Options)

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, err := localdb.CreateScratch(t.Context(), localdb.GetURL())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, localdb.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// Start runs a server on a new database.
func Start(t *testing.T, options ...Option) *Server {
	t.Helper()
	return start(t, CreateDatabase(t), newClock(), options)
}

// StartPeer runs a second server on the database and the clock of s.
func (s *Server) StartPeer(options ...Option) *Server {
	s.t.Helper()
	return start(s.t, s.DatabaseURL, s.Clock, options)
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

func start(t *testing.T, databaseURL string, clock *Clock, options []Option) *Server {
	t.Helper()
	catcher, err := mailcatcher.Start(t.Context(), func(mailcatcher.Mail) {})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, catcher.Close()) })
	serverConfig, err := standins.ParseConfig(map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "4",
		"MEDIA_DIRECTORY":          t.TempDir(),
		"PUBLIC_URL":               PublicURL,
		"SMTP_URL":                 catcher.GetURL(),
	})
	require.NoError(t, err)
	db, err := database.Open(t.Context(), serverConfig.Storage)
	require.NoError(t, err)
	t.Cleanup(func() { _ = database.Close(db) })

	log := &LogBuffer{}
	appOptions := app.NewOptions(serverConfig, db, slog.New(slog.NewTextHandler(log, &slog.HandlerOptions{Level: slog.LevelDebug})))
	appOptions.Now = clock.Now
	standins.Apply(&appOptions)
	for _, option := range options {
		option(&appOptions)
	}
	application, err := app.New(appOptions)
	require.NoError(t, err)
	listener, err := app.Listen(t.Context(), "HTTP_ADDRESS", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		assert.NoError(t, application.Serve(ctx, listener))
	}()
	stop := func() {
		cancel()
		<-stopped
	}
	t.Cleanup(func() {
		stop()
		if t.Failed() {
			t.Log(log.FilterLines("level=ERROR"))
		}
	})
	return &Server{
		App: application, URL: "http://" + listener.Addr().String(), DatabaseURL: databaseURL,
		MediaDirectory: serverConfig.MediaDirectory, DB: db, Mail: catcher, Clock: clock, Log: log, Stop: stop, t: t,
	}
}
