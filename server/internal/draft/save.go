package draft

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"cardloft/server/internal/database"
	"cardloft/server/internal/draft/rules"
)

// changeSet collects the rows that one transaction writes, for any number of drafts.
type changeSet struct {
	states []*state
	seats  []draftSeat
	packs  []draftPack
	picks  []draftPick
}

// addChanges records how next differs from previous.
func (c *changeSet) addChanges(previous, next *state) {
	c.states = append(c.states, next)
	for seatIndex, seat := range next.seats {
		if seat != previous.seats[seatIndex] {
			c.seats = append(c.seats, seat)
		}
		if previous.packs == nil && next.packs != nil {
			for packIndex := range rules.PackCount {
				c.packs = append(c.packs, draftPack{next.ID, packIndex + 1, seat.SeatNo, next.packs[packIndex][seatIndex]})
			}
		}
		for roundIndex := previous.countPicks(seatIndex); roundIndex < next.countPicks(seatIndex); roundIndex++ {
			pick := next.getPick(roundIndex, seatIndex)
			c.picks = append(c.picks, draftPick{next.ID, roundIndex, seat.SeatNo, pick.CardID, pick.Auto})
		}
	}
}

func (c *changeSet) save(tx *gorm.DB) error {
	if len(c.states) == 0 {
		return nil
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(c.seats, maxBatchSize).Error; err != nil {
		return err
	}
	if err := tx.CreateInBatches(c.packs, maxBatchSize).Error; err != nil {
		return err
	}
	return c.saveDraftsAndPicks(tx)
}

// saveDraftsAndPicks is the only statement that most transactions send after their lock.
func (c *changeSet) saveDraftsAndPicks(tx *gorm.DB) error {
	var drafts struct {
		ids                       database.Column[uuid.UUID]
		statuses                  database.Column[string]
		hostSeatNos, roundIndexes database.Column[int]
		deadlines                 database.Column[int64]
	}
	for _, next := range c.states {
		drafts.ids = append(drafts.ids, next.ID)
		drafts.statuses = append(drafts.statuses, string(next.Status))
		drafts.hostSeatNos = append(drafts.hostSeatNos, next.HostSeatNo)
		drafts.roundIndexes = append(drafts.roundIndexes, next.RoundIndex)
		drafts.deadlines = append(drafts.deadlines, next.Deadline)
	}
	var picks struct {
		draftIDs              database.Column[uuid.UUID]
		roundIndexes, seatNos database.Column[int]
		cardIDs               database.Column[string]
		autoFlags             database.Column[bool]
	}
	for _, pick := range c.picks {
		picks.draftIDs = append(picks.draftIDs, pick.DraftID)
		picks.roundIndexes = append(picks.roundIndexes, pick.RoundIndex)
		picks.seatNos = append(picks.seatNos, pick.SeatNo)
		picks.cardIDs = append(picks.cardIDs, pick.CardID)
		picks.autoFlags = append(picks.autoFlags, pick.Auto)
	}
	return tx.Exec(`
		WITH new_picks AS (
			INSERT INTO draft_picks (draft_id, round_index, seat_no, card_id, auto)
			SELECT * FROM unnest(?::uuid[], ?::integer[], ?::integer[], ?::text[], ?::boolean[])
		)
		UPDATE drafts SET version = version + 1, status = next.status, host_seat_no = next.host_seat_no,
			round_index = next.round_index, deadline = next.deadline
		FROM unnest(?::uuid[], ?::text[], ?::integer[], ?::integer[], ?::bigint[])
			AS next (id, status, host_seat_no, round_index, deadline)
		WHERE drafts.id = next.id`,
		picks.draftIDs.ToArray(), picks.roundIndexes.ToArray(), picks.seatNos.ToArray(), picks.cardIDs.ToArray(),
		picks.autoFlags.ToArray(), drafts.ids.ToArray(), drafts.statuses.ToArray(), drafts.hostSeatNos.ToArray(),
		drafts.roundIndexes.ToArray(), drafts.deadlines.ToArray()).Error
}
