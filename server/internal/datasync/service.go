package datasync

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cardloft/server/api"
)

// Service implements pushes and pulls.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// PullRows returns the next page of the rows that changed after the cursor since.
func (s *Service) PullRows(ctx context.Context, userID uuid.UUID, since *string) (api.SyncPage, error) {
	db := s.db.WithContext(ctx)
	state, err := findState(db, userID)
	if err != nil {
		return api.SyncPage{}, fmt.Errorf("load sync state: %w", err)
	}
	version, err := state.parseCursor(since)
	if err != nil {
		return api.SyncPage{}, err
	}
	rows, err := findPage(db, userID, version)
	if err != nil {
		return api.SyncPage{}, fmt.Errorf("load sync page: %w", err)
	}
	bodiesByKind := map[api.RowKind][]json.RawMessage{
		api.RowKindCollectionEntries: {}, api.RowKindDecks: {}, api.RowKindUnlocks: {},
	}
	for _, changed := range rows {
		bodiesByKind[changed.Kind] = append(bodiesByKind[changed.Kind], json.RawMessage(changed.Body))
		version = changed.Version
	}
	return api.SyncPage{
		CollectionEntries: bodiesByKind[api.RowKindCollectionEntries],
		Decks:             bodiesByKind[api.RowKindDecks],
		Unlocks:           bodiesByKind[api.RowKindUnlocks],
		Cursor:            state.formatCursor(version),
		HasMore:           version < state.Version,
		ServerTime:        s.now().UnixMilli(),
	}, nil
}

// HasUnlock reports whether the user has synced an unlock of feature that applies now.
func (s *Service) HasUnlock(ctx context.Context, userID uuid.UUID, feature api.UnlockFeature) (bool, error) {
	var hasUnlock bool
	err := s.db.WithContext(ctx).Raw(`
		WITH unlocks AS MATERIALIZED (SELECT body::jsonb FROM sync_rows WHERE user_id = ? AND kind = ? AND NOT deleted)
		SELECT EXISTS (SELECT FROM unlocks WHERE body->>'feature' = ? AND (body->>'until')::bigint > ?)`,
		userID, api.RowKindUnlocks, feature, s.now().UnixMilli()).Scan(&hasUnlock).Error
	return hasUnlock, err
}

// InvalidateCursors makes every device pull all rows again. It must follow a restore from a backup,
// after which the server would otherwise assign versions that devices have already passed.
func InvalidateCursors(ctx context.Context, db *gorm.DB, now time.Time) error {
	return db.WithContext(ctx).Exec(`
		INSERT INTO sync_states (user_id, epoch) SELECT id, ? FROM users
		ON CONFLICT (user_id) DO UPDATE SET epoch = excluded.epoch`, now.UnixMilli()).Error
}
