package app

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"

	"cardloft/server/internal/price"
)

const cleanupInterval = 10 * time.Minute

func parsePriceRefreshSchedule(expression string) (cron.Schedule, error) {
	schedule, err := cron.ParseStandard(expression)
	if err != nil {
		return nil, fmt.Errorf("parse PRICE_REFRESH_SCHEDULE: %w", err)
	}
	return schedule, nil
}

// runJobs runs the scheduled jobs until ctx ends, and waits for those that are running.
func (a *App) runJobs(ctx context.Context) {
	runCounts := promauto.With(a.registry).NewCounterVec(prometheus.CounterOpts{
		Name: "cardloft_job_runs_total",
		Help: "Runs of scheduled jobs.",
	}, []string{"name", "outcome"})
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	addJob := func(name string, schedule cron.Schedule, run func(context.Context) error) {
		scheduler.Schedule(schedule, cron.FuncJob(func() {
			outcome := "success"
			if err := run(ctx); err != nil && ctx.Err() == nil {
				outcome = "failure"
				a.options.Logger.Error("job failed", "name", name, "error", err)
			}
			runCounts.WithLabelValues(name, outcome).Inc()
		}))
	}

	addJob("cleanup", cron.Every(cleanupInterval), a.DeleteExpiredRows)
	if a.options.Config.PriceFeedURL != "" {
		addJob("price_refresh", a.priceRefresh, a.refreshPrices)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// DeleteExpiredRows is the cleanup job.
func (a *App) DeleteExpiredRows(ctx context.Context) error {
	return errors.Join(a.Accounts.DeleteExpiredRows(ctx), a.drafts.DeleteExpiredRows(ctx), a.limiter.DeleteExpiredRows(ctx))
}

func (a *App) refreshPrices(ctx context.Context) error {
	cardCount, err := price.Refresh(ctx, a.options.DB, a.options.Config.PriceFeedURL)
	if errors.Is(err, price.ErrRefreshRunning) {
		return nil
	}
	if err == nil {
		a.options.Logger.Info("prices refreshed", "cardCount", cardCount)
	}
	return err
}
