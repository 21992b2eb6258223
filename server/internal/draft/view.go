package draft

import (
	"slices"
	"time"

	"cardloft/server/api"
	"cardloft/server/internal/draft/rules"
)

const joinPagePath = "/join/"

func (s *state) toAPI(seatIndex int, publicURL string) api.Draft {
	return api.Draft{
		ID:          s.ID,
		Code:        s.Code,
		ShareURL:    publicURL + joinPagePath + s.Code,
		SetID:       s.SetID,
		Difficulty:  s.Difficulty,
		PickSeconds: s.PickSeconds,
		Status:      s.Status,
		SeatNo:      seatIndex + 1,
		HostSeatNo:  s.HostSeatNo,
		Seats:       s.listOccupiedSeats(),
		CreatedAt:   s.CreatedAt,
	}
}

func (s *state) listOccupiedSeats() []api.DraftSeat {
	seats := []api.DraftSeat{}
	for _, seat := range s.seats {
		occupiedSeat := api.DraftSeat{SeatNo: seat.SeatNo, Connected: seat.ConnectionID.Valid}
		if seat.UserID.Valid {
			occupiedSeat.DisplayName = new(seat.DisplayName)
		}
		if seat.isBot() {
			occupiedSeat.BotDifficulty = new(seat.BotDifficulty)
		}
		if !seat.isFree() {
			seats = append(seats, occupiedSeat)
		}
	}
	return seats
}

func (s *state) listPicks(seatIndex int) []api.DraftPick {
	picks := make([]api.DraftPick, s.countPicks(seatIndex))
	for roundIndex := range picks {
		pick := s.getPick(roundIndex, seatIndex)
		picks[roundIndex] = api.DraftPick{CardID: pick.CardID, Auto: pick.Auto}
	}
	return picks
}

func (s *state) newJoinEvent(seatIndex int, publicURL string, now time.Time) api.JoinEvent {
	event := api.JoinEvent{
		Type:           api.JoinEventTypeJoin,
		Draft:          s.toAPI(seatIndex, publicURL),
		Picks:          s.listPicks(seatIndex),
		WaitingSeatNos: s.getWaitingSeatNos(),
	}
	if s.Status == api.DraftStatusDrafting {
		event.Pack = new(s.newPackEvent(seatIndex, now))
	}
	return event
}

func (s *state) newPackEvent(seatIndex int, now time.Time) api.PackEvent {
	packNo, pickNo := rules.GetPickPosition(s.RoundIndex)
	return api.PackEvent{
		Type:        api.PackEventTypePack,
		PackNo:      packNo,
		PickNo:      pickNo,
		CardIds:     s.getHeldPack(seatIndex),
		RemainingMs: max(0, s.Deadline-now.UnixMilli()),
	}
}

func newPickEvent(roundIndex int, pick rules.Pick) any {
	packNo, pickNo := rules.GetPickPosition(roundIndex)
	if pick.Auto {
		return api.AutopickEvent{Type: api.AutopickEventTypeAutopick, PackNo: packNo, PickNo: pickNo, CardID: pick.CardID}
	}
	return api.PickEvent{Type: api.PickEventTypePick, PackNo: packNo, PickNo: pickNo, CardID: pick.CardID}
}

// listEventsSince returns the events that bring the seat's client from previous to s. Deriving them
// from two states lets a client skip any number of states in between.
func (s *state) listEventsSince(previous *state, seatIndex int, now time.Time) []any {
	events := s.listSeatEventsSince(previous)
	hasStarted := previous.packs == nil && s.packs != nil
	if hasStarted {
		events = append(events, api.StartEvent{Type: api.StartEventTypeStart})
	}
	for roundIndex := previous.countPicks(seatIndex); roundIndex < s.countPicks(seatIndex); roundIndex++ {
		if roundIndex == s.RoundIndex && (hasStarted || roundIndex > previous.RoundIndex) {
			// Another device of the user picked before this one received the pack.
			return append(events, s.newPackEvent(seatIndex, now), newPickEvent(roundIndex, s.currentRound[seatIndex]))
		}
		events = append(events, newPickEvent(roundIndex, s.getPick(roundIndex, seatIndex)))
	}
	if s.Status == api.DraftStatusDrafting && (hasStarted || s.RoundIndex > previous.RoundIndex) {
		events = append(events, s.newPackEvent(seatIndex, now))
	}
	if s.Status == api.DraftStatusFinished && previous.Status != api.DraftStatusFinished {
		events = append(events, api.FinishEvent{Type: api.FinishEventTypeFinish})
	}
	return events
}

// hasSameOccupants ignores whether the users are connected.
func (s *state) hasSameOccupants(other *state) bool {
	return s.HostSeatNo == other.HostSeatNo && slices.EqualFunc(s.seats[:], other.seats[:], func(first, second draftSeat) bool {
		return first.UserID == second.UserID && first.DisplayName == second.DisplayName && first.BotDifficulty == second.BotDifficulty
	})
}

// getPresence reports, by seat index, whether a user is connected.
func (s *state) getPresence() (presence [rules.SeatCount]bool) {
	for seatIndex, seat := range s.seats {
		presence[seatIndex] = seat.ConnectionID.Valid
	}
	return presence
}

func (s *state) newSeatsEvent() api.SeatsEvent {
	return api.SeatsEvent{Type: api.SeatsEventTypeSeats, HostSeatNo: s.HostSeatNo, Seats: s.listOccupiedSeats()}
}

func (s *state) listSeatEventsSince(previous *state) []any {
	if s.hasSameOccupants(previous) {
		return nil
	}
	var events []any
	for seatIndex, seat := range s.seats {
		if previous.Status == api.DraftStatusDrafting && seat.isBot() && !previous.seats[seatIndex].isBot() {
			events = append(events, api.SeatBotEvent{Type: api.SeatBotEventTypeSeatBot, SeatNo: seat.SeatNo})
		}
	}
	return append(events, s.newSeatsEvent())
}
