package draft

import (
	"context"
	"encoding/json"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"cardloft/server/internal/database"
)

const (
	notificationChannel = "draft_changes"
	notifyInterval      = 25 * time.Millisecond
	relistenInterval    = time.Second
	// maxNotifiedDraftCount keeps a payload under PostgreSQL's limit of 8,000 bytes.
	maxNotifiedDraftCount = 200
)

type notification struct {
	ProcessID uuid.UUID   `json:"processId"`
	DraftIDs  []uuid.UUID `json:"draftIds"`
}

// outbox collects the drafts that changed since the last notification. NOTIFY serializes commits,
// so it stays out of the transactions that write picks.
type outbox struct {
	mutex    sync.Mutex
	draftIDs map[uuid.UUID]bool
}

func (o *outbox) addDrafts(states []*state) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	for _, changed := range states {
		o.draftIDs[changed.ID] = true
	}
}

func (o *outbox) takeDraftIDs() []uuid.UUID {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	defer clear(o.draftIDs)
	return slices.Collect(maps.Keys(o.draftIDs))
}

// notifyProcesses does not retry, because repairStates makes up for a lost notification.
func (e *engine) notifyProcesses(ctx context.Context) error {
	for draftIDs := range slices.Chunk(e.outbox.takeDraftIDs(), maxNotifiedDraftCount) {
		payload, err := json.Marshal(notification{ProcessID: e.processID, DraftIDs: draftIDs})
		if err != nil {
			return err
		}
		if err := e.db.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", notificationChannel, string(payload)).Error; err != nil {
			return err
		}
	}
	return nil
}

// listenToProcesses runs until its connection fails. It uses pgx, because GORM cannot wait for a
// notification.
func (e *engine) listenToProcesses(ctx context.Context) error {
	connectionConfig, err := database.ParseURL(e.databaseURL)
	if err != nil {
		return err
	}
	listener, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer listener.Close(ctx)
	if _, err := listener.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return err
	}
	for {
		message, err := listener.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var received notification
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			return err
		}
		for _, draftID := range received.DraftIDs {
			if received.ProcessID != e.processID && e.hub.getLatest(draftID) != nil {
				e.submit(draftID, changeNothing)
			}
		}
	}
}
