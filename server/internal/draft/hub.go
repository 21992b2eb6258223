package draft

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// hub holds the latest committed state of each draft that has a socket in this process.
type hub struct {
	mutex     sync.Mutex
	topicByID map[uuid.UUID]*topic
}

type topic struct {
	// latest is nil until the first publication.
	latest  *state
	signals map[chan struct{}]bool
}

// subscribe returns a channel that is signalled after getLatest changes. Signals coalesce, so a slow
// subscriber neither blocks the publisher nor accumulates a backlog.
func (h *hub) subscribe(draftID uuid.UUID) (changes <-chan struct{}, unsubscribe func()) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.topicByID[draftID] == nil {
		h.topicByID[draftID] = &topic{signals: map[chan struct{}]bool{}}
	}
	signals, signal := h.topicByID[draftID].signals, make(chan struct{}, 1)
	signals[signal] = true
	return signal, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		if delete(signals, signal); len(signals) == 0 {
			delete(h.topicByID, draftID)
		}
	}
}

// publish ignores a state that is not newer than the latest.
func (h *hub) publish(committed *state) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscribed := h.topicByID[committed.ID]
	if subscribed == nil || (subscribed.latest != nil && subscribed.latest.Version >= committed.Version) {
		return
	}
	subscribed.latest = committed
	for signal := range subscribed.signals {
		select {
		case signal <- struct{}{}:
		default:
		}
	}
}

// getLatest returns nil for a draft without a socket in this process.
func (h *hub) getLatest(draftID uuid.UUID) *state {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if subscribed := h.topicByID[draftID]; subscribed != nil {
		return subscribed.latest
	}
	return nil
}

func (h *hub) listDraftIDs() []uuid.UUID {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Keys(h.topicByID))
}
