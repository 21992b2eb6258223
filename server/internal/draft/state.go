// Package draft runs online drafts. PostgreSQL holds all of their state, so any process can serve
// any seat: a change locks the draft's row, applies a transition and is published after its commit.
package draft

import (
	"net/http"
	"slices"

	"github.com/google/uuid"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/draft/rules"
)

var (
	errSetNotDraftable = apierror.New(http.StatusBadRequest, api.ErrorCodeSetNotDraftable,
		"This set cannot be drafted online.")
	errPremiumRequired = apierror.New(http.StatusForbidden, api.ErrorCodePremiumRequired,
		"Hard bots need Premium or an unlock.")
	errUnknownCode = apierror.New(http.StatusNotFound, api.ErrorCodeUnknownDraftCode,
		"No pod has this code. Check it with your host.")
	errPodUnavailable = apierror.New(http.StatusConflict, api.ErrorCodePodUnavailable,
		"Pod is full or already started.")
	errNotHost     = apierror.New(http.StatusForbidden, api.ErrorCodeNotHost, "Only the host can start the draft.")
	errNotFinished = apierror.New(http.StatusConflict, api.ErrorCodeDraftNotFinished, "The draft has not finished.")
	errAbandoned   = apierror.New(http.StatusNotFound, api.ErrorCodeDraftAbandoned, "This pod has closed.")
	errPickRefused = apierror.New(http.StatusConflict, api.ErrorCodePickRefused, "That pick is no longer available.")
)

// draft is a row of drafts. Times are epoch milliseconds.
type draft struct {
	ID          uuid.UUID
	Code        string
	SetID       string
	Difficulty  api.BotDifficulty
	PickSeconds int
	Status      api.DraftStatus
	HostSeatNo  int
	RoundIndex  int
	Deadline    int64
	Version     int64
	CreatedAt   int64 `gorm:"autoCreateTime:false"`
}

// draftSeat is a row of draft_seats, with its user's display name.
type draftSeat struct {
	DraftID     uuid.UUID `gorm:"primaryKey"`
	SeatNo      int       `gorm:"primaryKey;autoIncrement:false"`
	UserID      uuid.NullUUID
	DisplayName string `gorm:"->"`
	// BotDifficulty is empty while no bot picks for the seat.
	BotDifficulty api.BotDifficulty
	ConnectionID  uuid.NullUUID
	ProcessID     uuid.NullUUID
	// FirstAbsentRoundIndex is the first round that a disconnected user misses entirely.
	FirstAbsentRoundIndex int
}

func (s draftSeat) isBot() bool {
	return s.BotDifficulty != ""
}

func (s draftSeat) isFree() bool {
	return !s.UserID.Valid && !s.isBot()
}

// state is a whole draft. A published state is never modified; a transition works on a shallow copy,
// and replaces packs and completedRounds instead of writing to them.
type state struct {
	draft
	seats           [rules.SeatCount]draftSeat
	packs           *rules.Packs
	completedRounds []rules.Round
	currentRound    rules.Round
}

func (s *state) isEqual(other *state) bool {
	return s.draft == other.draft && s.seats == other.seats && s.currentRound == other.currentRound
}

// findSeat returns the index of the user's seat. To a user without one, the draft does not exist.
func (s *state) findSeat(userID uuid.UUID) (int, error) {
	seatIndex := slices.IndexFunc(s.seats[:], func(seat draftSeat) bool { return seat.UserID.Valid && seat.UserID.UUID == userID })
	if seatIndex < 0 {
		return 0, apierror.ErrNotFound
	}
	return seatIndex, nil
}

// findFreeSeat returns the index of the lowest seat that a new player can take.
func (s *state) findFreeSeat() (int, error) {
	seatIndex := slices.IndexFunc(s.seats[:], draftSeat.isFree)
	if s.Status != api.DraftStatusLobby || seatIndex < 0 {
		return 0, errPodUnavailable
	}
	return seatIndex, nil
}

// getPick returns an empty Pick when the seat has not picked in that round.
func (s *state) getPick(roundIndex, seatIndex int) rules.Pick {
	switch {
	case roundIndex < s.RoundIndex:
		return s.completedRounds[roundIndex][seatIndex]
	case roundIndex == s.RoundIndex:
		return s.currentRound[seatIndex]
	default:
		return rules.Pick{}
	}
}

func (s *state) countPicks(seatIndex int) int {
	if s.currentRound[seatIndex].CardID == "" {
		return s.RoundIndex
	}
	return s.RoundIndex + 1
}

func (s *state) getHeldPack(seatIndex int) []string {
	return rules.GetHeldPack(s.packs, s.completedRounds, seatIndex)
}

// getWaitingSeatNos returns the seats of the users who have yet to pick in the current round.
func (s *state) getWaitingSeatNos() []int {
	seatNos := make([]int, 0, rules.SeatCount)
	for seatIndex, seat := range s.seats {
		if s.Status == api.DraftStatusDrafting && !seat.isBot() && s.currentRound[seatIndex].CardID == "" {
			seatNos = append(seatNos, seat.SeatNo)
		}
	}
	return seatNos
}
