package datasync

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cardloft/server/internal/database"
)

const (
	maxPageRowCount  = 5000
	maxPageByteCount = 4 << 20
)

// findState returns version 0 for a user who has never pushed.
func findState(db *gorm.DB, userID uuid.UUID) (syncState, error) {
	state := syncState{UserID: userID}
	err := db.Limit(1).Find(&state).Error
	return state, err
}

// lockState serializes the user's pushes until the transaction ends.
func lockState(tx *gorm.DB, userID uuid.UUID) (syncState, error) {
	var state syncState
	err := tx.Raw(`
		INSERT INTO sync_states (user_id) VALUES (?)
		ON CONFLICT (user_id) DO UPDATE SET user_id = excluded.user_id
		RETURNING *`, userID).Scan(&state).Error
	return state, err
}

func findRows(db *gorm.DB, userID uuid.UUID, pushedRows []pushedRow) (map[rowKey]row, error) {
	var kinds, ids database.Column[string]
	for _, pushed := range pushedRows {
		kinds, ids = append(kinds, string(pushed.Kind)), append(ids, pushed.ID)
	}
	var rows []row
	// LIMIT keeps the planner on one index lookup per key while the table's statistics lag.
	err := db.Raw(`
		SELECT stored.* FROM unnest(?::text[], ?::text[]) AS pushed (kind, id), LATERAL (
			SELECT kind, id, version, updated_at, deleted, body FROM sync_rows
			WHERE user_id = ? AND kind = pushed.kind AND id = pushed.id LIMIT 1
		) AS stored`, kinds.ToArray(), ids.ToArray(), userID).Scan(&rows).Error
	rowByKey := make(map[rowKey]row, len(rows))
	for _, stored := range rows {
		rowByKey[stored.getKey()] = stored
	}
	return rowByKey, err
}

func saveRows(tx *gorm.DB, userID uuid.UUID, rowByKey map[rowKey]row) error {
	var kinds, ids, bodies database.Column[string]
	var versions, updateTimes database.Column[int64]
	var deletions database.Column[bool]
	for _, changed := range rowByKey {
		kinds = append(kinds, string(changed.Kind))
		ids = append(ids, changed.ID)
		versions = append(versions, changed.Version)
		updateTimes = append(updateTimes, changed.UpdatedAt)
		deletions = append(deletions, changed.Deleted)
		bodies = append(bodies, changed.Body)
	}
	return tx.Exec(`
		INSERT INTO sync_rows (user_id, kind, id, version, updated_at, deleted, body)
		SELECT ?, * FROM unnest(?::text[], ?::text[], ?::bigint[], ?::bigint[], ?::boolean[], ?::text[])
		ON CONFLICT (user_id, kind, id) DO UPDATE SET
			version = excluded.version, updated_at = excluded.updated_at,
			deleted = excluded.deleted, body = excluded.body`,
		userID, kinds.ToArray(), ids.ToArray(), versions.ToArray(), updateTimes.ToArray(),
		deletions.ToArray(), bodies.ToArray()).Error
}

// findPage returns the next rows after sinceVersion, within the page's row and byte limits.
func findPage(db *gorm.DB, userID uuid.UUID, sinceVersion int64) ([]row, error) {
	var rows []row
	err := db.Raw(`
		SELECT kind, version, body FROM (
			SELECT *, sum(octet_length(body)) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) AS byte_count
			FROM (
				SELECT kind, version, body FROM sync_rows WHERE user_id = ? AND version > ? ORDER BY version LIMIT ?
			) AS next_rows
		) AS measured_rows
		WHERE byte_count <= ? ORDER BY version`,
		userID, sinceVersion, maxPageRowCount, maxPageByteCount).Scan(&rows).Error
	return rows, err
}
