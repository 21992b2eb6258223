package price

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

const refreshTimeout = 30 * time.Minute

// ErrRefreshRunning means that another process is writing prices.
var ErrRefreshRunning = errors.New("another process is refreshing prices or importing a catalog")

// Refresh applies the feed at location, a file path or URL, and returns the number of cards in it.
// It changes nothing unless it reads the whole feed.
func Refresh(ctx context.Context, db *gorm.DB, location string) (int, error) {
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	var updates []Update
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var hasLock bool
		err := tx.Raw("SELECT pg_try_advisory_xact_lock(?)", writerLockID).Scan(&hasLock).Error
		if err != nil {
			return err
		}
		if !hasLock {
			return ErrRefreshRunning
		}
		if updates, err = readFeed(ctx, location); err != nil {
			return fmt.Errorf("read PRICE_FEED_URL: %w", err)
		}
		return ApplyUpdates(tx, updates)
	})
	return len(updates), err
}
