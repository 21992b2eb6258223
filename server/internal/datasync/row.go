// Package datasync exchanges collection entries, decks and unlocks between a user's devices.
package datasync

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"cardloft/server/api"
	"cardloft/server/internal/contract"
)

const maxUnlockDuration = 24 * time.Hour

type rowKey struct {
	Kind api.RowKind
	ID   string
}

// row is one sync unit of any kind. Body is its canonical JSON.
type row struct {
	Kind      api.RowKind
	ID        string
	Version   int64
	UpdatedAt int64 `gorm:"autoUpdateTime:false"`
	Deleted   bool
	Body      string
}

func (r row) getKey() rowKey {
	return rowKey{Kind: r.Kind, ID: r.ID}
}

// compareRows orders two versions of one row; the greater wins. It is a total order, so the winner
// does not depend on the order of arrival.
func compareRows(first, second row) int {
	if first.UpdatedAt == second.UpdatedAt && first.Deleted != second.Deleted {
		if first.Deleted {
			return 1
		}
		return -1
	}
	return cmp.Or(cmp.Compare(first.UpdatedAt, second.UpdatedAt), cmp.Compare(first.Body, second.Body))
}

// pushedRow is a valid row of a push.
type pushedRow struct {
	row
	index int
	// wasAltered means that Body differs from the row that the client holds.
	wasAltered bool
}

func newPushedRow(id string, updatedAt int64, deleted bool, model any) (pushedRow, error) {
	body, err := json.Marshal(model)
	return pushedRow{row: row{ID: id, UpdatedAt: updatedAt, Deleted: deleted, Body: string(body)}}, err
}

func parseCollectionEntry(data []byte) (pushedRow, error) {
	entry, err := contract.Decode[api.CollectionEntry](data)
	if err != nil {
		return pushedRow{}, err
	}
	if entry.Quantity == 0 && !entry.Deleted {
		return pushedRow{}, errors.New("/quantity: must be at least 1 unless deleted is true")
	}
	return newPushedRow(entry.ID, entry.UpdatedAt, entry.Deleted, entry)
}

func parseDeck(data []byte) (pushedRow, error) {
	deck, err := contract.Decode[api.Deck](data)
	if err != nil {
		return pushedRow{}, err
	}
	isListed := map[api.DeckCard]bool{}
	for index, card := range deck.Cards {
		key := api.DeckCard{CardID: card.CardID, Zone: card.Zone}
		if isListed[key] {
			return pushedRow{}, fmt.Errorf("/cards/%d: repeats the cardId and zone of an earlier item", index)
		}
		isListed[key] = true
	}
	return newPushedRow(deck.ID, deck.UpdatedAt, deck.Deleted, deck)
}

func parseUnlock(data []byte) (pushedRow, error) {
	unlock, err := contract.Decode[api.Unlock](data)
	if err != nil {
		return pushedRow{}, err
	}
	claimedUntil := unlock.Until
	unlock.Until = min(claimedUntil, unlock.UpdatedAt+maxUnlockDuration.Milliseconds())
	pushed, err := newPushedRow(unlock.ID, unlock.UpdatedAt, unlock.Deleted, unlock)
	pushed.wasAltered = unlock.Until != claimedUntil
	return pushed, err
}

// readRowID returns the id of a row that failed validation, or "" when it has none.
func readRowID(data []byte) string {
	var identified struct {
		ID string `json:"id"`
	}
	_ = json.Unmarshal(data, &identified)
	return identified.ID
}
