package draft

import (
	"context"
	"maps"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cardloft/server/internal/database"
)

const transactionTimeout = 10 * time.Second

// draftVersion is the part of a locked row that tells whether the hub's state is current.
type draftVersion struct {
	ID      uuid.UUID
	Version int64
}

// lockDrafts locks in id order, so that the transactions of several processes cannot deadlock.
func lockDrafts(tx *gorm.DB, draftIDs database.Column[uuid.UUID]) ([]draftVersion, error) {
	var versions []draftVersion
	err := tx.Raw("SELECT id, version FROM drafts WHERE id = ANY (?::uuid[]) ORDER BY id FOR NO KEY UPDATE",
		draftIDs.ToArray()).Scan(&versions).Error
	return versions, err
}

// claimExpiredDrafts locks drafts whose deadline has passed, leaving those that another process holds.
func claimExpiredDrafts(tx *gorm.DB, now time.Time) ([]draftVersion, error) {
	var versions []draftVersion
	err := tx.Raw(`
		SELECT id, version FROM drafts WHERE status IN ('lobby', 'drafting') AND deadline <= ?
		ORDER BY deadline LIMIT ? FOR UPDATE SKIP LOCKED`, now.UnixMilli(), maxBatchSize).Scan(&versions).Error
	return versions, err
}

// changeDrafts runs one transaction: it enforces the deadline of each draft that lock returns, calls
// apply on it, and writes the changes. After the commit it publishes and returns the new states.
func (e *engine) changeDrafts(
	ctx context.Context, lock func(*gorm.DB) ([]draftVersion, error), apply func(*transition),
) (stateByID, error) {
	ctx, cancel := context.WithTimeout(ctx, transactionTimeout)
	defer cancel()
	var states stateByID
	var changes changeSet
	err := e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		versions, err := lock(tx)
		if err != nil {
			return err
		}
		if states, err = e.getStates(tx, versions); err != nil {
			return err
		}
		for draftID, previous := range states {
			next := &transition{state: *previous, now: e.now()}
			if next.cardPool, err = e.cardPools.getPool(tx, next.SetID); err != nil {
				return err
			}
			next.enforceDeadline()
			apply(next)
			if !next.isEqual(previous) {
				next.Version++
				states[draftID] = &next.state
				changes.addChanges(previous, &next.state)
			}
		}
		return changes.save(tx)
	})
	if err != nil {
		return nil, err
	}
	for _, committed := range states {
		e.hub.publish(committed)
	}
	e.outbox.addDrafts(changes.states)
	e.pickCount.Add(float64(len(changes.picks)))
	return states, nil
}

// getStates returns the states of the locked drafts, and reads only those that changed elsewhere.
func (e *engine) getStates(tx *gorm.DB, versions []draftVersion) (stateByID, error) {
	states := make(stateByID, len(versions))
	var staleIDs database.Column[uuid.UUID]
	for _, locked := range versions {
		if cached := e.hub.getLatest(locked.ID); cached != nil && cached.Version == locked.Version {
			states[locked.ID] = cached
		} else {
			staleIDs = append(staleIDs, locked.ID)
		}
	}
	if len(staleIDs) == 0 {
		return states, nil
	}
	var rows []draft
	if err := tx.Raw("SELECT * FROM drafts WHERE id = ANY (?::uuid[])", staleIDs.ToArray()).Scan(&rows).Error; err != nil {
		return nil, err
	}
	loadedStates, err := loadStates(tx, rows, e.hub.getLatest)
	maps.Copy(states, loadedStates)
	return states, err
}
