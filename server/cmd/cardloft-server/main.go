// Command cardloft-server is the release server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"cardloft/server/internal/app"
	"cardloft/server/internal/config"
	"cardloft/server/internal/database"
)

const usage = `usage: cardloft-server COMMAND

  serve                                     Serve the API
  import-catalog DIRECTORY                  Import catalog.jsonl.gz and publish catalog.db
  download-images [-set SET_ID] [-rate N]   Download missing card images, N requests a second
  refresh-prices                            Read PRICE_FEED_URL now
  set-flag KEY true|false                   Set a feature flag
  set-premium EMAIL DATE|forever|off        Set Premium until DATE (YYYY-MM-DD, inclusive, UTC)
  invalidate-sync-cursors                   Make every device pull again, after a restore

Settings are environment variables, listed in docs/server.md`

var errUsage = errors.New(usage)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return errUsage
	}
	if arguments[0] == "serve" && len(arguments) == 1 {
		return serve(ctx, environment, output)
	}
	runCommand, isKnown := operatorCommands[arguments[0]]
	if !isKnown {
		return errUsage
	}
	storage, err := config.ParseStorage(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, storage)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return runCommand(operator{db: db, storage: storage, output: output}, ctx, arguments[1:])
}

func serve(ctx context.Context, environment map[string]string, output io.Writer) error {
	serverConfig, err := config.Parse(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, serverConfig.Storage)
	if err != nil {
		return err
	}
	defer database.Close(db)
	logger := slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: serverConfig.LogLevel}))
	server, err := app.New(app.NewOptions(serverConfig, db, logger))
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, "HTTP_ADDRESS", serverConfig.HTTPAddress)
	if err != nil {
		return err
	}
	return server.Serve(ctx, listener)
}
