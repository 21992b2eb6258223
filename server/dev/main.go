// Command dev runs the server with stand-ins: test logins, a mail catcher and a fake receipt verifier.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"cardloft/server/dev/localdb"
	"cardloft/server/dev/mailcatcher"
	"cardloft/server/dev/standins"
	"cardloft/server/internal/app"
	"cardloft/server/internal/catalog"
	"cardloft/server/internal/database"
)

func main() {
	isScratch := flag.Bool("scratch", false, "use a new database on the server of DATABASE_URL and drop it on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *isScratch)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, isScratch bool) error {
	if !isScratch {
		if err := localdb.CreateIfMissing(ctx, localdb.GetURL()); err != nil {
			return err
		}
		return serve(ctx, localdb.GetURL())
	}
	scratchURL, err := localdb.CreateScratch(ctx, localdb.GetURL())
	if err != nil {
		return err
	}
	serveErr := serve(ctx, scratchURL)
	return cmp.Or(serveErr, localdb.Drop(context.WithoutCancel(ctx), scratchURL))
}

func serve(ctx context.Context, databaseURL string) error {
	listener, err := app.Listen(ctx, "HTTP_ADDRESS", cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080"))
	if err != nil {
		return err
	}
	defer listener.Close()
	catcher, err := mailcatcher.Start(ctx, func(mail mailcatcher.Mail) {
		fmt.Printf("Mail to %s: %s\n  %s\n", mail.To, mail.Subject, mail.Link)
	})
	if err != nil {
		return err
	}
	defer catcher.Close()

	serverURL := getReachableURL(listener.Addr().(*net.TCPAddr))
	environment := env.ToMap(os.Environ())
	environment["DATABASE_URL"] = databaseURL
	environment["SMTP_URL"] = catcher.GetURL()
	environment["PUBLIC_URL"] = cmp.Or(environment["PUBLIC_URL"], serverURL)
	environment["MEDIA_DIRECTORY"] = cmp.Or(environment["MEDIA_DIRECTORY"], "../build/media")
	serverConfig, err := standins.ParseConfig(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, serverConfig.Storage)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := createTestLogins(ctx, db); err != nil {
		return fmt.Errorf("create test logins: %w", err)
	}
	if directory := os.Getenv("CATALOG_DIRECTORY"); directory != "" {
		result, err := catalog.Import(ctx, db, directory, serverConfig.MediaDirectory)
		if err != nil {
			return fmt.Errorf("import CATALOG_DIRECTORY: %w", err)
		}
		fmt.Println(result)
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: serverConfig.LogLevel}))
	server, err := newServer(app.NewOptions(serverConfig, db, logger), catcher)
	if err != nil {
		return err
	}
	fmt.Printf("Test logins: %s and %s, password %s\nServer: %s\n", freeEmail, premiumEmail, loginPassword, serverURL)
	return server.Serve(ctx, listener)
}

func newServer(options app.Options, catcher *mailcatcher.Catcher) (*app.App, error) {
	standins.Apply(&options)
	// Only the browser preview needs CORS.
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")
	options.Middleware = []gin.HandlerFunc{cors.New(corsConfig)}

	server, err := app.New(options)
	if err != nil {
		return nil, err
	}
	server.Router.GET("/dev/mail", func(c *gin.Context) {
		c.JSON(http.StatusOK, catcher.ListMails(c.Query("to")))
	})
	return server, nil
}
