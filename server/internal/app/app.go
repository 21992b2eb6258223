// Package app assembles the domain packages into a server. Each entry point supplies the parts that
// differ between release and development.
package app

import (
	"context"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"cardloft/server/internal/account"
	"cardloft/server/internal/config"
	"cardloft/server/internal/datasync"
	"cardloft/server/internal/draft"
	"cardloft/server/internal/mail"
	"cardloft/server/internal/ratelimit"
)

const defaultBcryptCost = 12

// Options holds the dependencies of an App. NewOptions returns those of the release server.
type Options struct {
	Config          config.Config
	DB              *gorm.DB
	Logger          *slog.Logger
	Now             func() time.Time
	ReceiptVerifier account.ReceiptVerifier
	RateLimits      ratelimit.Rules
	BcryptCost      int
	PingInterval    time.Duration
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
}

// NewOptions returns the release server's Options.
func NewOptions(serverConfig config.Config, db *gorm.DB, logger *slog.Logger) Options {
	return Options{
		Config:          serverConfig,
		DB:              db,
		Logger:          logger,
		Now:             time.Now,
		ReceiptVerifier: account.UnavailableReceiptVerifier{},
		RateLimits:      ratelimit.GetDefaultRules(),
		BcryptCost:      defaultBcryptCost,
		PingInterval:    draft.DefaultPingInterval,
	}
}

// App is one server process.
type App struct {
	// Router accepts further routes until Serve is called.
	Router   *gin.Engine
	Accounts *account.Service

	options      Options
	registry     *prometheus.Registry
	limiter      *ratelimit.Limiter
	dataSync     *datasync.Service
	drafts       *draft.Service
	priceRefresh cron.Schedule
}

// New returns an App that is ready for Serve. It fails on an invalid setting.
func New(options Options) (*App, error) {
	mailSender, err := mail.NewSender(options.Config.SMTPURL, options.Config.MailFrom)
	if err != nil {
		return nil, err
	}
	priceRefresh, err := parsePriceRefreshSchedule(options.Config.PriceRefreshSchedule)
	if err != nil {
		return nil, err
	}
	pool, err := options.DB.DB()
	if err != nil {
		return nil, err
	}
	app := &App{
		options:      options,
		registry:     prometheus.NewRegistry(),
		limiter:      ratelimit.NewLimiter(options.DB, options.Now),
		dataSync:     datasync.NewService(options.DB, options.Now),
		priceRefresh: priceRefresh,
	}
	app.registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "cardloft"),
	)
	app.Accounts = account.NewService(account.Options{
		DB:              options.DB,
		Logger:          options.Logger,
		Now:             options.Now,
		Limiter:         app.limiter,
		Rules:           options.RateLimits,
		MailSender:      mailSender,
		ReceiptVerifier: options.ReceiptVerifier,
		PublicURL:       options.Config.PublicURL,
		SigningSecret:   []byte(options.Config.SigningSecret),
		BcryptCost:      options.BcryptCost,
		BeforeDelete: func(ctx context.Context, userID uuid.UUID) error {
			return app.drafts.LeaveAllDrafts(ctx, userID)
		},
	})
	app.drafts = draft.NewService(draft.Options{
		DB:            options.DB,
		DatabaseURL:   options.Config.DatabaseURL,
		Logger:        options.Logger,
		Now:           options.Now,
		Registry:      app.registry,
		Limiter:       app.limiter,
		Rules:         options.RateLimits,
		Authenticator: app.Accounts,
		Unlocks:       app.dataSync,
		PublicURL:     options.Config.PublicURL,
		PingInterval:  options.PingInterval,
	})
	app.Router, err = app.newRouter()
	return app, err
}
