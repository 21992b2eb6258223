package draft

import (
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"cardloft/server/api"
	"cardloft/server/internal/draft/rules"
)

// maxAbsentRoundCount is the number of full rounds that a user may miss before a bot takes the seat.
const maxAbsentRoundCount = 2

// pickCard applies command. It reports a repeat of the pick that the user already made in that round.
func (t *transition) pickCard(userID uuid.UUID, command api.PickCommand) (isRepeat bool, err error) {
	seatIndex, err := t.findSeat(userID)
	if err != nil {
		return false, err
	}
	if command.PackNo < 1 || command.PackNo > rules.PackCount || command.PickNo < 1 || command.PickNo > rules.PackSize {
		return false, errPickRefused
	}
	roundIndex := (command.PackNo-1)*rules.PackSize + command.PickNo - 1
	pick := rules.Pick{CardID: command.CardID}
	if storedPick := t.getPick(roundIndex, seatIndex); storedPick.CardID != "" {
		if storedPick != pick {
			return false, errPickRefused
		}
		return true, nil
	}
	if t.Status != api.DraftStatusDrafting || roundIndex != t.RoundIndex || !slices.Contains(t.getHeldPack(seatIndex), pick.CardID) {
		return false, errPickRefused
	}
	t.currentRound[seatIndex] = pick
	t.completeRounds()
	return false, nil
}

// enforceDeadline abandons an idle lobby, or takes the highest-scoring card for each late user.
func (t *transition) enforceDeadline() {
	if t.now.UnixMilli() < t.Deadline {
		return
	}
	if t.Status == api.DraftStatusLobby {
		t.abandon()
	}
	for _, seatNo := range t.getWaitingSeatNos() {
		t.pickAutomatically(seatNo-1, api.BotDifficultyHard)
	}
	t.completeRounds()
}

// completeRounds plays on until a user has to pick. Bots pick last, so a user who returns during a
// round still makes that round's pick.
func (t *transition) completeRounds() {
	for t.Status == api.DraftStatusDrafting && len(t.getWaitingSeatNos()) == 0 {
		for seatIndex, seat := range t.seats {
			if t.currentRound[seatIndex].CardID == "" {
				t.pickAutomatically(seatIndex, seat.BotDifficulty)
			}
		}
		t.completedRounds = append(slices.Clip(t.completedRounds), t.currentRound)
		t.currentRound = rules.Round{}
		t.RoundIndex++
		if t.RoundIndex == rules.RoundCount {
			t.Status = api.DraftStatusFinished
			return
		}
		t.replaceAbsentUsers()
		t.startTimer()
	}
}

func (t *transition) replaceAbsentUsers() {
	for index, seat := range t.seats {
		if !seat.isBot() && !seat.ConnectionID.Valid && t.RoundIndex-seat.FirstAbsentRoundIndex >= maxAbsentRoundCount {
			t.seats[index].BotDifficulty = api.BotDifficultyMedium
		}
	}
}

func (t *transition) startTimer() {
	t.Deadline = t.now.Add(time.Duration(t.PickSeconds) * time.Second).UnixMilli()
}

func (t *transition) pickAutomatically(seatIndex int, difficulty api.BotDifficulty) {
	pickedIDs := make([]string, len(t.completedRounds))
	for roundIndex := range t.completedRounds {
		pickedIDs[roundIndex] = t.completedRounds[roundIndex][seatIndex].CardID
	}
	t.currentRound[seatIndex] = rules.Pick{
		CardID: t.cardPool.ChooseBotPick(t.getHeldPack(seatIndex), pickedIDs, difficulty, rand.Float64),
		Auto:   t.seats[seatIndex].UserID.Valid,
	}
}
