package draft

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"cardloft/server/api"
	"cardloft/server/internal/account"
	"cardloft/server/internal/draft/rules"
)

const lobbyIdleTimeout = time.Hour

// transition is a copy of a state that commands change within one transaction. A method that returns
// an error has changed nothing.
type transition struct {
	state
	now time.Time
	// cardPool is the set's booster cards.
	cardPool *rules.CardPool
}

// connection identifies one socket and the process that holds it.
type connection struct {
	id        uuid.UUID
	processID uuid.UUID
}

func (t *transition) addUser(user account.User) error {
	if t.Status == api.DraftStatusAbandoned {
		return errUnknownCode
	}
	if _, err := t.findSeat(user.ID); err == nil {
		return nil
	}
	seatIndex, err := t.findFreeSeat()
	if err != nil {
		return err
	}
	t.seats[seatIndex].UserID = uuid.NullUUID{UUID: user.ID, Valid: true}
	t.seats[seatIndex].DisplayName = user.DisplayName
	t.renewLobby()
	return nil
}

func (t *transition) renewLobby() {
	if t.Status == api.DraftStatusLobby {
		t.Deadline = t.now.Add(lobbyIdleTimeout).UnixMilli()
	}
}

func (t *transition) removeUser(userID uuid.UUID) error {
	seatIndex, err := t.findSeat(userID)
	if err != nil {
		return err
	}
	seat := &t.seats[seatIndex]
	*seat = draftSeat{DraftID: t.ID, SeatNo: seat.SeatNo}
	if t.packs != nil {
		seat.BotDifficulty = api.BotDifficultyMedium
	}
	lowestUserIndex := slices.IndexFunc(t.seats[:], func(other draftSeat) bool { return other.UserID.Valid })
	if lowestUserIndex < 0 {
		t.abandon()
		return nil
	}
	if t.HostSeatNo == seat.SeatNo {
		t.HostSeatNo = lowestUserIndex + 1
	}
	t.completeRounds()
	return nil
}

func (t *transition) abandon() {
	t.Status, t.Deadline = api.DraftStatusAbandoned, t.now.UnixMilli()
}

func (t *transition) startDraft(userID uuid.UUID, packs *rules.Packs, hasHardBotAccess bool) error {
	seatIndex, err := t.findSeat(userID)
	switch {
	case err != nil:
		return err
	case t.Status == api.DraftStatusAbandoned:
		return errAbandoned
	case t.HostSeatNo != seatIndex+1:
		return errNotHost
	case t.Status != api.DraftStatusLobby:
		return nil
	case t.Difficulty == api.BotDifficultyHard && !hasHardBotAccess && slices.ContainsFunc(t.seats[:], draftSeat.isFree):
		return errPremiumRequired
	}
	for index, seat := range t.seats {
		if seat.isFree() {
			t.seats[index].BotDifficulty = t.Difficulty
		}
		t.seats[index].FirstAbsentRoundIndex = 0
	}
	t.Status, t.packs = api.DraftStatusDrafting, packs
	t.startTimer()
	return nil
}

// connectSeat makes socket the seat's connection and takes the seat back from a stand-in bot.
func (t *transition) connectSeat(user account.User, socket connection) error {
	seatIndex, err := t.findSeat(user.ID)
	if err != nil {
		return err
	}
	if t.Status == api.DraftStatusAbandoned {
		return errAbandoned
	}
	seat := &t.seats[seatIndex]
	seat.DisplayName, seat.BotDifficulty = user.DisplayName, ""
	seat.ConnectionID = uuid.NullUUID{UUID: socket.id, Valid: true}
	seat.ProcessID = uuid.NullUUID{UUID: socket.processID, Valid: true}
	t.renewLobby()
	return nil
}

// disconnectSeat ignores a connection that a newer one has replaced.
func (t *transition) disconnectSeat(connectionID uuid.UUID) {
	for index := range t.seats {
		if seat := &t.seats[index]; seat.ConnectionID.Valid && seat.ConnectionID.UUID == connectionID {
			seat.ConnectionID, seat.ProcessID = uuid.NullUUID{}, uuid.NullUUID{}
			seat.FirstAbsentRoundIndex = t.RoundIndex + 1
		}
	}
}
