package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const shutdownTimeout = 15 * time.Second

// Listen opens the TCP address that the environment variable variableName holds.
func Listen(ctx context.Context, variableName, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on %s: %w", variableName, err)
	}
	return listener, nil
}

// Serve runs the API on listener, and the background work, until ctx ends. It then lets running
// requests finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	if address := a.options.Config.MetricsAddress; address != "" {
		metricsListener, err := Listen(ctx, "METRICS_ADDRESS", address)
		if err != nil {
			return err
		}
		handler := promhttp.HandlerFor(a.registry, promhttp.HandlerOpts{})
		group.Go(func() error { return a.serveHTTP(ctx, metricsListener, handler) })
	}
	group.Go(func() error {
		a.runJobs(ctx)
		return nil
	})
	// Running requests need the drafts, so those stop after the HTTP server.
	draftCtx, stopDrafts := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		a.drafts.Run(draftCtx)
		return nil
	})
	group.Go(func() error {
		defer a.Accounts.WaitForMail()
		defer stopDrafts()
		return a.serveHTTP(ctx, listener, a.Router)
	})
	a.options.Logger.Info("server is listening", "address", listener.Addr().String())
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	// There is no WriteTimeout, because catalog.db can take minutes on a slow connection.
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
		ErrorLog:          slog.NewLogLogger(a.options.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	return server.Close()
}
