package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"strconv"
	"time"

	"golang.org/x/time/rate"
	"gorm.io/gorm"

	"cardloft/server/internal/account"
	"cardloft/server/internal/catalog"
	"cardloft/server/internal/config"
	"cardloft/server/internal/datasync"
	"cardloft/server/internal/flags"
	"cardloft/server/internal/media"
	"cardloft/server/internal/price"
)

// operator runs the commands that need only the database and the media directory.
type operator struct {
	db      *gorm.DB
	storage config.Storage
	output  io.Writer
}

var operatorCommands = map[string]func(operator, context.Context, []string) error{
	"import-catalog":          operator.importCatalog,
	"download-images":         operator.downloadImages,
	"refresh-prices":          operator.refreshPrices,
	"set-flag":                operator.setFlag,
	"set-premium":             operator.setPremium,
	"invalidate-sync-cursors": operator.invalidateSyncCursors,
}

func (o operator) importCatalog(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errUsage
	}
	result, err := catalog.Import(ctx, o.db, arguments[0], o.storage.MediaDirectory)
	if err == nil {
		fmt.Fprintln(o.output, result)
	}
	return err
}

func (o operator) downloadImages(ctx context.Context, arguments []string) error {
	flagSet := flag.NewFlagSet("download-images", flag.ContinueOnError)
	flagSet.SetOutput(io.Discard)
	setID := flagSet.String("set", "", "")
	requestsPerSecond := flagSet.Float64("rate", 10, "")
	if err := flagSet.Parse(arguments); err != nil || flagSet.NArg() > 0 || *requestsPerSecond <= 0 {
		return errors.Join(err, errUsage)
	}
	images, err := catalog.ListImages(ctx, o.db, *setID)
	if err != nil {
		return err
	}
	throttle := rate.Sometimes{Interval: 2 * time.Second}
	progress, err := media.Downloader{
		Directory:         o.storage.MediaDirectory,
		RequestsPerSecond: *requestsPerSecond,
		ReportProgress: func(progress media.Progress, err error) {
			if err != nil {
				fmt.Fprintln(o.output, err)
			}
			throttle.Do(func() { fmt.Fprintln(o.output, progress) })
		},
	}.DownloadImages(ctx, images)
	fmt.Fprintln(o.output, progress)
	if err == nil && progress.FailedCount > 0 {
		return fmt.Errorf("%d images failed; run the command again to retry them", progress.FailedCount)
	}
	return err
}

func (o operator) refreshPrices(ctx context.Context, arguments []string) error {
	if len(arguments) != 0 {
		return errUsage
	}
	if o.storage.PriceFeedURL == "" {
		return errors.New("PRICE_FEED_URL is not set")
	}
	cardCount, err := price.Refresh(ctx, o.db, o.storage.PriceFeedURL)
	if err == nil {
		fmt.Fprintf(o.output, "Read the prices of %d cards.\n", cardCount)
	}
	return err
}

func (o operator) setFlag(ctx context.Context, arguments []string) error {
	if len(arguments) != 2 {
		return errUsage
	}
	isEnabled, err := strconv.ParseBool(arguments[1])
	if err != nil {
		return fmt.Errorf("the value is %q; expected true or false", arguments[1])
	}
	return flags.SetFlag(ctx, o.db, arguments[0], isEnabled)
}

func (o operator) setPremium(ctx context.Context, arguments []string) error {
	if len(arguments) != 2 {
		return errUsage
	}
	email, term := arguments[0], arguments[1]
	if term == "forever" || term == "off" {
		return account.SetPremium(ctx, o.db, email, term == "forever", nil)
	}
	lastDate, err := time.Parse(time.DateOnly, term)
	if err != nil {
		return fmt.Errorf("the term is %q; expected YYYY-MM-DD, forever or off", term)
	}
	return account.SetPremium(ctx, o.db, email, true, new(lastDate.AddDate(0, 0, 1)))
}

func (o operator) invalidateSyncCursors(ctx context.Context, arguments []string) error {
	if len(arguments) != 0 {
		return errUsage
	}
	return datasync.InvalidateCursors(ctx, o.db, time.Now())
}
