package datasync

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

const (
	maxPushRowCount = 2000
	maxUserRowCount = 500_000
	maxClockSkew    = 5 * time.Minute
)

// PushRows stores the rows of push that win against the stored ones, in one transaction.
func (s *Service) PushRows(ctx context.Context, userID uuid.UUID, push api.SyncPush) (api.SyncPushResult, error) {
	if rowCount := len(push.CollectionEntries) + len(push.Decks) + len(push.Unlocks); rowCount > maxPushRowCount {
		return api.SyncPushResult{}, apierror.NewPayloadTooLarge(
			fmt.Sprintf("The push has %d rows; the limit is %d.", rowCount, maxPushRowCount))
	}
	batch := pushBatch{latestUpdatedAt: s.now().Add(maxClockSkew).UnixMilli(), rejectedRows: []api.RejectedRow{}}
	batch.parseRows(api.RowKindCollectionEntries, push.CollectionEntries, parseCollectionEntry)
	batch.parseRows(api.RowKindDecks, push.Decks, parseDeck)
	batch.parseRows(api.RowKindUnlocks, push.Unlocks, parseUnlock)

	var cursor *string
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		state, err := lockState(tx, userID)
		if err != nil {
			return err
		}
		storedRows, err := findRows(tx, userID, batch.validRows)
		if err != nil {
			return err
		}
		sinceVersion, cursorErr := state.parseCursor(push.Since)
		wasClientCurrent := cursorErr == nil && sinceVersion == state.Version
		changedRows := batch.mergeRows(storedRows, &state)
		if wasClientCurrent && !batch.isPullNeeded {
			cursor = new(state.formatCursor(state.Version))
		}
		if err := saveRows(tx, userID, changedRows); err != nil {
			return err
		}
		return tx.Save(&state).Error
	})
	if err != nil {
		return api.SyncPushResult{}, fmt.Errorf("store pushed rows: %w", err)
	}
	return api.SyncPushResult{RejectedRows: batch.rejectedRows, Cursor: cursor, ServerTime: s.now().UnixMilli()}, nil
}

type pushBatch struct {
	latestUpdatedAt int64
	validRows       []pushedRow
	rejectedRows    []api.RejectedRow
	// isPullNeeded means that the server holds another version of a pushed row than the client.
	isPullNeeded bool
}

func (b *pushBatch) parseRows(kind api.RowKind, items []json.RawMessage, parseRow func([]byte) (pushedRow, error)) {
	for index, item := range items {
		pushed, err := parseRow(item)
		pushed.Kind, pushed.index = kind, index
		switch {
		case err != nil:
			pushed.ID = readRowID(item)
			b.rejectRow(pushed, api.RejectedRowCodeInvalidRow, err.Error())
		case pushed.UpdatedAt > b.latestUpdatedAt:
			b.rejectRow(pushed, api.RejectedRowCodeFutureTimestamp, "/updatedAt: more than five minutes after serverTime")
		default:
			b.validRows = append(b.validRows, pushed)
		}
	}
}

// mergeRows returns the rows to write, each with a new version, and advances state. A stored row
// that beats a pushed one is among them, so that the next pull delivers it to the losing device.
func (b *pushBatch) mergeRows(storedRows map[rowKey]row, state *syncState) map[rowKey]row {
	changedRows := map[rowKey]row{}
	for _, pushed := range b.validRows {
		key, winner := pushed.getKey(), pushed.row
		stored, isStored := storedRows[key]
		switch order := compareRows(pushed.row, stored); {
		case !isStored && state.RowCount >= maxUserRowCount:
			b.rejectRow(pushed, api.RejectedRowCodeQuotaExceeded,
				fmt.Sprintf("The account has reached the limit of %d rows.", maxUserRowCount))
			continue
		case !isStored:
			state.RowCount++
		case order == 0 && !pushed.wasAltered:
			continue
		case order < 0:
			winner = stored
			b.isPullNeeded = true
		}
		b.isPullNeeded = b.isPullNeeded || pushed.wasAltered
		state.Version++
		winner.Version = state.Version
		storedRows[key], changedRows[key] = winner, winner
	}
	return changedRows
}

func (b *pushBatch) rejectRow(pushed pushedRow, code api.RejectedRowCode, message string) {
	b.rejectedRows = append(b.rejectedRows,
		api.RejectedRow{Kind: pushed.Kind, Index: pushed.index, ID: pushed.ID, Code: code, Message: message})
}
