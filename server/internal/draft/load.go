package draft

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cardloft/server/internal/database"
	"cardloft/server/internal/draft/rules"
)

type draftPack struct {
	DraftID uuid.UUID
	PackNo  int
	SeatNo  int
	CardIDs []string `gorm:"serializer:json;column:card_ids"`
}

type draftPick struct {
	DraftID    uuid.UUID
	RoundIndex int
	SeatNo     int
	CardID     string
	Auto       bool
}

// stateByID holds states while they are being loaded.
type stateByID map[uuid.UUID]*state

func (states stateByID) listIDs(isIncluded func(*state) bool) database.Column[uuid.UUID] {
	var draftIDs database.Column[uuid.UUID]
	for draftID, loaded := range states {
		if isIncluded(loaded) {
			draftIDs = append(draftIDs, draftID)
		}
	}
	return draftIDs
}

// loadSeating returns the states of rows with their seats, but without packs and picks.
func loadSeating(db *gorm.DB, rows []draft) (stateByID, error) {
	states := make(stateByID, len(rows))
	var draftIDs database.Column[uuid.UUID]
	for _, row := range rows {
		states[row.ID], draftIDs = &state{draft: row}, append(draftIDs, row.ID)
	}
	var seats []draftSeat
	err := db.Raw(`
		SELECT draft_seats.*, coalesce((SELECT display_name FROM users WHERE id = user_id), '') AS display_name
		FROM draft_seats WHERE draft_id = ANY (?::uuid[])`, draftIDs.ToArray()).Scan(&seats).Error
	for _, seat := range seats {
		states[seat.DraftID].seats[seat.SeatNo-1] = seat
	}
	return states, err
}

// loadStates returns the whole states of rows, which the transaction must have locked. Packs and
// completed rounds never change, so it takes them from an older state where getCached has one.
func loadStates(tx *gorm.DB, rows []draft, getCached func(uuid.UUID) *state) (stateByID, error) {
	states, err := loadSeating(tx, rows)
	if err != nil {
		return nil, err
	}
	for draftID, loaded := range states {
		if cached := getCached(draftID); cached != nil {
			loaded.packs, loaded.completedRounds = cached.packs, slices.Clone(cached.completedRounds)
		}
	}
	if err := loadPacks(tx, states); err != nil {
		return nil, err
	}
	return states, loadPicks(tx, states)
}

func loadPacks(tx *gorm.DB, states stateByID) error {
	draftIDs := states.listIDs(func(loaded *state) bool { return loaded.packs == nil })
	if len(draftIDs) == 0 {
		return nil
	}
	var packs []draftPack
	err := tx.Raw("SELECT * FROM draft_packs WHERE draft_id = ANY (?::uuid[])", draftIDs.ToArray()).Scan(&packs).Error
	for _, pack := range packs {
		loaded := states[pack.DraftID]
		if loaded.packs == nil {
			loaded.packs = &rules.Packs{}
		}
		loaded.packs[pack.PackNo-1][pack.SeatNo-1] = pack.CardIDs
	}
	return err
}

func loadPicks(tx *gorm.DB, states stateByID) error {
	draftIDs := states.listIDs(func(loaded *state) bool { return loaded.packs != nil })
	if len(draftIDs) == 0 {
		return nil
	}
	var firstRoundIndexes database.Column[int]
	for _, draftID := range draftIDs {
		loaded := states[draftID]
		knownRoundCount := len(loaded.completedRounds)
		firstRoundIndexes = append(firstRoundIndexes, knownRoundCount)
		loaded.completedRounds = append(loaded.completedRounds, make([]rules.Round, loaded.RoundIndex-knownRoundCount)...)
	}
	var picks []draftPick
	err := tx.Raw(`
		SELECT draft_picks.* FROM unnest(?::uuid[], ?::integer[]) AS missing (id, first_round_index)
		JOIN draft_picks ON draft_id = id AND round_index >= first_round_index`,
		draftIDs.ToArray(), firstRoundIndexes.ToArray()).Scan(&picks).Error
	for _, pick := range picks {
		loaded := states[pick.DraftID]
		round := &loaded.currentRound
		if pick.RoundIndex < loaded.RoundIndex {
			round = &loaded.completedRounds[pick.RoundIndex]
		}
		round[pick.SeatNo-1] = rules.Pick{CardID: pick.CardID, Auto: pick.Auto}
	}
	return err
}
