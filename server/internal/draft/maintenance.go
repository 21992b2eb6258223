package draft

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cardloft/server/internal/database"
)

const (
	deadlineInterval = 250 * time.Millisecond
	repairInterval   = 2 * time.Second
	leaseDuration    = 10 * time.Second
)

func (e *engine) enforceDeadlines(ctx context.Context) error {
	claim := func(tx *gorm.DB) ([]draftVersion, error) { return claimExpiredDrafts(tx, e.now()) }
	_, err := e.changeDrafts(ctx, claim, func(*transition) {})
	return err
}

// maintainPresence renews this process's lease and disconnects the seats of processes that died.
func (e *engine) maintainPresence(ctx context.Context) error {
	db := e.db.WithContext(ctx)
	err := db.Exec(`
		INSERT INTO process_leases VALUES (?, now() + make_interval(secs => ?))
		ON CONFLICT (process_id) DO UPDATE SET expires_at = excluded.expires_at`,
		e.processID, leaseDuration.Seconds()).Error
	if err != nil {
		return err
	}
	if err := db.Exec("DELETE FROM process_leases WHERE expires_at < now()").Error; err != nil {
		return err
	}
	var orphanedSeats []draftSeat
	err = db.Find(&orphanedSeats, "process_id IS NOT NULL AND process_id NOT IN (SELECT process_id FROM process_leases)").Error
	for _, seat := range orphanedSeats {
		e.submit(seat.DraftID, newDisconnectCommand(seat.ConnectionID.UUID))
	}
	return err
}

func newDisconnectCommand(connectionID uuid.UUID) func(*transition) error {
	return func(next *transition) error {
		next.disconnectSeat(connectionID)
		return nil
	}
}

// repairStates reads the drafts whose notification this process missed.
func (e *engine) repairStates(ctx context.Context) error {
	draftIDs := database.Column[uuid.UUID](e.hub.listDraftIDs())
	if len(draftIDs) == 0 {
		return nil
	}
	var versions []draftVersion
	err := e.db.WithContext(ctx).Raw("SELECT id, version FROM drafts WHERE id = ANY (?::uuid[])", draftIDs.ToArray()).
		Scan(&versions).Error
	for _, stored := range versions {
		if cached := e.hub.getLatest(stored.ID); cached != nil && cached.Version < stored.Version {
			e.submit(stored.ID, changeNothing)
		}
	}
	return err
}
