package draft_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/account"
)

func TestCodeHasNoLookAlikesAndWorksInAnyLetterCase(t *testing.T) {
	clients := signUpPlayers(startServer(t), 2)
	pod := createLobby(clients[0])

	joined := testserver.Decode[api.Draft](joinPod(clients[1], strings.ToLower(pod.Code)))

	assert.Regexp(t, "^[^01258BILOSZa-z]{6}$", pod.Code)
	assert.Equal(t, 2, joined.SeatNo)
}

func TestPreviewNamesTheSetWithoutJoining(t *testing.T) {
	clients := signUpPlayers(startServer(t), 2)
	pod := createLobby(clients[0])

	preview := testserver.Decode[api.DraftPreview](clients[1].Get("/draft-codes/" + pod.Code))

	assert.Equal(t, api.DraftPreview{SetID: setID, SetName: "Test Set", Difficulty: api.BotDifficultyEasy, PickSeconds: 45}, preview)
	assert.Empty(t, listDrafts(clients[1]))
}

func TestShareURLLeadsToAPageThatOpensTheApp(t *testing.T) {
	server := startServer(t)
	pod := createLobby(signUpPlayers(server, 1)...)

	page := server.NewClient().Get(strings.TrimPrefix(pod.ShareURL, testserver.PublicURL))

	assert.Contains(t, string(page.Body), `href="cardloft://draft/join?code=`+pod.Code+`"`)
}

func TestCreateRefusesASetThatIsNotDraftable(t *testing.T) {
	host := signUpPlayers(startServer(t), 1)[0]

	for _, unfitSetID := range []string{"mtg:small", "mtg:unknown"} {
		host.Post("/drafts", api.DraftSettings{SetID: unfitSetID, Difficulty: api.BotDifficultyEasy}).
			AssertError(http.StatusBadRequest, api.ErrorCodeSetNotDraftable)
	}
}

// Acceptance check 4: online pod with 2 humans: the host presses Start, 6 bots fill the seats and all
// 8 seats show as occupied.
func TestAcceptanceCheck4StartFillsTheEmptySeatsWithBots(t *testing.T) {
	clients := signUpPlayers(startServer(t), 2)
	pod := createLobby(clients...)
	guest := connectPlayer(clients[1], pod)

	clients[0].Post(getDraftPath(pod, "start"), nil).RequireSuccess()

	seats := readEvent[api.SeatsEvent](guest, "seats").Seats
	require.Len(t, seats, 8)
	for seatIndex, seat := range seats {
		assert.Equal(t, seatIndex >= 2, seat.BotDifficulty != nil)
	}
	readEvent[api.StartEvent](guest, "start")
	assert.Len(t, guest.readPack().CardIds, 14)
}

func TestOnlyTheHostStarts(t *testing.T) {
	clients := signUpPlayers(startServer(t), 2)

	clients[1].Post(getDraftPath(createLobby(clients...), "start"), nil).AssertError(http.StatusForbidden, api.ErrorCodeNotHost)
}

func TestStartingAgainKeepsThePacks(t *testing.T) {
	host := startDraft(signUpPlayers(startServer(t), 1)...)[0]

	host.Post(getDraftPath(host.pod, "start"), nil).RequireSuccess()

	assert.Equal(t, host.pack, connectPlayer(host.Client, host.pod).pack)
}

func TestStartedPodRefusesNewPlayersButNotItsOwn(t *testing.T) {
	clients := signUpPlayers(startServer(t), 2)
	pod := startDraft(clients[0])[0].pod

	message := joinPod(clients[1], pod.Code).AssertError(http.StatusConflict, api.ErrorCodePodUnavailable)

	assert.Equal(t, "Pod is full or already started.", message)
	assert.Equal(t, 1, testserver.Decode[api.Draft](joinPod(clients[0], pod.Code)).SeatNo)
}

func TestJoinsRacingForTheLastSeatOnTwoProcessesAdmitOne(t *testing.T) {
	server := startServer(t)
	clients := signUpPlayers(server, 9)
	pod := createLobby(clients[:7]...)
	clients[8].URL = server.StartPeer().URL

	statuses := make([]int, 2)
	var joins sync.WaitGroup
	for index, client := range clients[7:] {
		joins.Go(func() { statuses[index] = joinPod(client, pod.Code).Status })
	}
	joins.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestGuessingCodesIsRateLimited(t *testing.T) {
	client := signUpPlayers(startServer(t), 1)[0]
	for range 20 {
		joinPod(client, "000000").AssertError(http.StatusNotFound, api.ErrorCodeUnknownDraftCode)
	}

	client.Get("/draft-codes/000000").AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestLowestHumanSeatBecomesHostWhenTheHostLeaves(t *testing.T) {
	clients := signUpPlayers(startServer(t), 3)
	pod := createLobby(clients...)
	third := connectPlayer(clients[2], pod)

	clients[0].Post(getDraftPath(pod, "leave"), nil).RequireSuccess()

	assert.Equal(t, 2, readEvent[api.SeatsEvent](third, "seats").HostSeatNo)
}

func TestPodIsAbandonedAndCleanedUpWhenEveryHumanHasLeft(t *testing.T) {
	server := startServer(t)
	host := startDraft(signUpPlayers(server, 1)...)[0]

	host.Post(getDraftPath(host.pod, "leave"), nil).RequireSuccess()

	joinPod(host.Client, host.pod.Code).AssertError(http.StatusNotFound, api.ErrorCodeUnknownDraftCode)
	server.Clock.Advance(time.Hour)
	require.NoError(t, server.App.DeleteExpiredRows(t.Context()))
	assert.Zero(t, server.CountRows("drafts"))
	assert.Zero(t, server.CountRows("draft_packs"))
}

func TestLobbyIsAbandonedAfterAnIdleHour(t *testing.T) {
	server := startServer(t)
	clients := signUpPlayers(server, 2)
	pod := createLobby(clients[0])
	server.Clock.Advance(59 * time.Minute)
	joinPod(clients[1], pod.Code).RequireSuccess()
	server.Clock.Advance(59 * time.Minute)
	host := connectPlayer(clients[0], pod)

	server.Clock.Advance(59 * time.Minute)
	clients[1].Get("/draft-codes/" + pod.Code).RequireSuccess()

	server.Clock.Advance(time.Minute)

	assert.Equal(t, api.ErrorCodeDraftAbandoned, host.readErrorCode())
	assert.Empty(t, listDrafts(clients[0]))
}

func TestHardBotsNeedPremiumOrACurrentUnlock(t *testing.T) {
	server := startServer(t)
	clients := signUpPlayers(server, 2)
	requestDraft(clients[0], api.BotDifficultyHard).AssertError(http.StatusForbidden, api.ErrorCodePremiumRequired)
	require.NoError(t, account.SetPremium(t.Context(), server.DB, "player1@example.test", true, nil))
	requestDraft(clients[0], api.BotDifficultyHard).RequireSuccess()

	now := server.Clock.Now().UnixMilli()
	unlock := api.Unlock{ID: "unlock", Feature: api.UnlockFeatureHardBots, UpdatedAt: now, Until: now + 1000}
	clients[1].Post("/sync", map[string]any{"unlocks": []api.Unlock{unlock}}).RequireSuccess()
	pod := testserver.Decode[api.Draft](requestDraft(clients[1], api.BotDifficultyHard))
	server.Clock.Advance(time.Second)
	clients[1].Post(getDraftPath(pod, "start"), nil).AssertError(http.StatusForbidden, api.ErrorCodePremiumRequired)
}

func TestOtherPlayersSeeADisplayNameAndNoEmail(t *testing.T) {
	clients := signUpPlayers(startServer(t), 2)
	clients[0].Send(http.MethodPatch, "/account", api.AccountUpdate{DisplayName: "Ada"}).RequireSuccess()

	response := joinPod(clients[1], createLobby(clients[0]).Code)

	assert.Equal(t, []api.DraftSeat{{SeatNo: 1, DisplayName: new("Ada")}, {SeatNo: 2, DisplayName: new("")}},
		testserver.Decode[api.Draft](response).Seats)
	assert.NotContains(t, string(response.Body), "@")
}

func TestUserWithoutASeatCannotReadOrChangeADraft(t *testing.T) {
	clients := signUpPlayers(startServer(t), 2)
	pod, stranger := createLobby(clients[0]), clients[1]

	for _, response := range []testserver.Response{
		stranger.Post(getDraftPath(pod, "start"), nil),
		stranger.Post(getDraftPath(pod, "leave"), nil),
		stranger.Get(getDraftPath(pod, "result")),
		stranger.Send(http.MethodPut, getDraftPath(pod, "evaluation"), api.DraftEvaluation{Notes: []string{}}),
	} {
		response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
	assert.Equal(t, api.ErrorCodeNotFound, sendJoin(stranger, pod).readErrorCode())
	assert.Empty(t, listDrafts(stranger))
	assert.Equal(t, []api.Draft{pod}, listDrafts(clients[0]))
}
