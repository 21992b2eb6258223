package draft_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
)

func TestOneHumanFinishesADraftAndStoresItsEvaluation(t *testing.T) {
	players := startDraft(signUpPlayers(startServer(t), 1)...)
	host := players[0]
	evaluation := api.DraftEvaluation{Score: 71, Notes: []string{"A smooth curve."}}

	pickedIDs := playRounds(players, 42)
	host.Send(http.MethodPut, getDraftPath(host.pod, "evaluation"), evaluation).RequireSuccess()

	ownSeat := host.getResult().Seats[0]
	assert.Equal(t, pickedIDs[0], listCardIDs(ownSeat.Picks))
	assert.Equal(t, &evaluation, ownSeat.Evaluation)
}

func TestResultIsHiddenUntilTheDraftEnds(t *testing.T) {
	host := startDraft(signUpPlayers(startServer(t), 1)...)[0]

	host.Get(getDraftPath(host.pod, "result")).AssertError(http.StatusConflict, api.ErrorCodeDraftNotFinished)
}

func TestPackOnePassesLeftAndPackTwoPassesRight(t *testing.T) {
	players := startDraft(signUpPlayers(startServer(t), 2)...)

	passedLeft := players[0].pack.CardIds[1:]
	playRounds(players, 1)
	assert.Equal(t, passedLeft, players[1].pack.CardIds)

	playRounds(players, 13)
	passedRight := players[1].pack.CardIds[1:]
	playRounds(players, 1)
	assert.Equal(t, passedRight, players[0].pack.CardIds)
}

func TestPlayersHearWhoHasYetToPick(t *testing.T) {
	players := startDraft(signUpPlayers(startServer(t), 2)...)

	players[0].pickFirstCard()

	assert.Equal(t, []int{2}, readEvent[api.WaitingEvent](players[1], "waiting").SeatNos)
}

func TestRepeatedPickIsAcknowledgedButNotAppliedToTheNextPack(t *testing.T) {
	host := startDraft(signUpPlayers(startServer(t), 1)...)[0]
	pick := host.pickFirstCard()
	host.readPack()

	host.sendMessage(pick)

	assert.Equal(t, api.PickEvent{Type: "pick", PackNo: 1, PickNo: 1, CardID: pick.CardID}, readEvent[api.PickEvent](host, "pick"))
	assert.Len(t, connectPlayer(host.Client, host.pod).joined.Picks, 1)
}

func TestLateEarlyAndForeignPicksAreRefused(t *testing.T) {
	players := startDraft(signUpPlayers(startServer(t), 1)...)
	host := players[0]
	firstPickedID := playRounds(players, 1)[0][0]
	heldID := host.pack.CardIds[slices.IndexFunc(host.pack.CardIds, func(cardID string) bool { return cardID != firstPickedID })]

	for _, pick := range []api.PickCommand{
		{Type: "pick", PackNo: 1, PickNo: 1, CardID: heldID},
		{Type: "pick", PackNo: 1, PickNo: 3, CardID: heldID},
		{Type: "pick", PackNo: 2, PickNo: -12, CardID: heldID},
		host.newPick("not-in-the-pack"),
		host.newPick(""),
	} {
		host.sendMessage(pick)
		assert.Equal(t, api.ErrorCodePickRefused, host.readErrorCode())
	}

	assert.Len(t, connectPlayer(host.Client, host.pod).joined.Picks, 1)
}

// Acceptance check 5: online draft, user idle for 45 s: a card is auto-picked and flagged auto.
func TestAcceptanceCheck5IdleUserGetsTheTopCardFlaggedAuto(t *testing.T) {
	server := startServer(t)
	host := startDraft(signUpPlayers(server, 1)...)[0]
	topCardID := slices.Max(host.pack.CardIds)

	server.Clock.Advance(pickDuration)

	assert.Equal(t, topCardID, readEvent[api.AutopickEvent](host, "autopick").CardID)
	assert.Equal(t, []api.DraftPick{{CardID: topCardID, Auto: true}}, connectPlayer(host.Client, host.pod).joined.Picks)
}

func TestPickAtTheDeadlineIsRefused(t *testing.T) {
	server := startServer(t)
	host := startDraft(signUpPlayers(server, 1)...)[0]
	server.Clock.Advance(pickDuration)

	host.sendMessage(host.newPick(host.pack.CardIds[0]))

	assert.Equal(t, api.ErrorCodePickRefused, host.readErrorCode())
}

func TestHostSetsTheTimer(t *testing.T) {
	host := signUpPlayers(startServer(t), 1)[0]
	pod := testserver.Decode[api.Draft](host.Post("/drafts",
		api.DraftSettings{SetID: setID, Difficulty: api.BotDifficultyMedium, PickSeconds: new(90)}))

	host.Post(getDraftPath(pod, "start"), nil).RequireSuccess()

	assert.EqualValues(t, 90_000, connectPlayer(host, pod).pack.RemainingMs)
}

func TestReconnectingReturnsTheWholeStateAndKeepsTheTimer(t *testing.T) {
	server := startServer(t)
	players := startDraft(signUpPlayers(server, 2)...)
	host := players[0]
	pickedIDs := []string{playRounds(players, 1)[0][0], host.pickFirstCard().CardID}
	server.Clock.Advance(30 * time.Second)

	rejoined := connectPlayer(host.Client, host.pod)

	assert.Equal(t, pickedIDs, listCardIDs(rejoined.joined.Picks))
	assert.Equal(t, host.pack.CardIds, rejoined.pack.CardIds)
	assert.EqualValues(t, 15_000, rejoined.pack.RemainingMs)
	assert.Equal(t, []int{2}, rejoined.joined.WaitingSeatNos)
}
