package draft_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/app"
)

func pingOften(options *app.Options) {
	options.PingInterval = time.Second
}

func TestMediumBotTakesASeatAfterTwoFullPicksAndGivesItBack(t *testing.T) {
	server := startServer(t)
	players := startDraft(signUpPlayers(server, 2)...)
	host, guest := players[0], players[1]
	require.NoError(t, guest.socket.Close())
	host.waitForDisconnection(2)
	for range 2 { // The round that the guest saw, and the first full one.
		server.Clock.Advance(pickDuration)
		host.readPack()
	}
	assert.Nil(t, listDrafts(host.Client)[0].Seats[1].BotDifficulty)

	server.Clock.Advance(pickDuration)

	assert.Equal(t, 2, readEvent[api.SeatBotEvent](host, "seat-bot").SeatNo)
	assert.Equal(t, new(api.BotDifficultyMedium), listDrafts(host.Client)[0].Seats[1].BotDifficulty)
	host.readPack()
	playRounds(players[:1], 1)
	returned := connectPlayer(guest.Client, guest.pod)
	assert.Nil(t, returned.joined.Draft.Seats[1].BotDifficulty)
	assert.Len(t, returned.joined.Picks, 4)
	returned.pickFirstCard()
}

func TestBotsFinishWhenAllAreDisconnectedAndThePoolAwaitsItsOwner(t *testing.T) {
	server := startServer(t)
	host := signUpPlayers(server, 1)[0]
	pod := createLobby(host)
	host.Post(getDraftPath(pod, "start"), nil).RequireSuccess()

	require.Eventually(t, func() bool {
		server.Clock.Advance(pickDuration)
		return listDrafts(host)[0].Status == api.DraftStatusFinished
	}, eventTimeout, 100*time.Millisecond)

	returned := connectPlayer(host, pod)
	assert.Equal(t, returned.getResult().Seats[0].Picks, returned.joined.Picks)
}

func TestLeavingDuringTheDraftHandsTheSeatToABotAtOnce(t *testing.T) {
	players := startDraft(signUpPlayers(startServer(t), 2)...)
	host, guest := players[0], players[1]
	host.pickFirstCard()

	guest.Post(getDraftPath(guest.pod, "leave"), nil).RequireSuccess()

	assert.Equal(t, 2, readEvent[api.SeatBotEvent](host, "seat-bot").SeatNo)
	assert.Equal(t, 2, host.readPack().PickNo)
	assert.Equal(t, api.ErrorCodeNotFound, guest.readErrorCode())
}

func TestDeletingAnAccountLeavesItsDrafts(t *testing.T) {
	players := startDraft(signUpPlayers(startServer(t), 2)...)

	players[0].Send(http.MethodDelete, "/account", nil).RequireSuccess()

	pod := listDrafts(players[1].Client)[0]
	assert.Equal(t, 2, pod.HostSeatNo)
	assert.Equal(t, api.DraftSeat{SeatNo: 1, BotDifficulty: new(api.BotDifficultyMedium)}, pod.Seats[0])
}

func TestSeatStaysConnectedWhileOneOfItsSocketsIsOpen(t *testing.T) {
	server := startServer(t)
	peer := server.StartPeer()
	phone := startDraft(signUpPlayers(server, 1)...)[0]
	tablet := phone.Client
	tablet.URL = peer.URL
	connectPlayer(tablet, phone.pod)

	peer.Stop() // Returns once the tablet's disconnection is committed.

	assert.Eventually(t, func() bool { return listDrafts(phone.Client)[0].Seats[0].Connected }, eventTimeout, 20*time.Millisecond)
}

func TestClientThatAnswersNoPingIsDisconnected(t *testing.T) {
	clients := signUpPlayers(startServer(t, pingOften), 2)
	pod := createLobby(clients...)
	connectPlayer(clients[1], pod) // A socket answers pings only while it is being read.

	assert.Eventually(t, func() bool { return !listDrafts(clients[0])[0].Seats[1].Connected }, eventTimeout, 100*time.Millisecond)
}

func TestSocketWithoutAJoinMessageIsClosed(t *testing.T) {
	silent := dialSocket(testserver.Start(t, pingOften).NewClient())
	require.NoError(t, silent.socket.SetReadDeadline(time.Now().Add(eventTimeout)))

	_, _, err := silent.socket.ReadMessage()

	assert.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), err)
}

func TestSignOutClosesTheSocketAndRefusesTheNextJoin(t *testing.T) {
	client := signUpPlayers(startServer(t, pingOften), 1)[0]
	host := connectPlayer(client, createLobby(client))

	host.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, api.ErrorCodeUnauthorized, host.readErrorCode())
	assert.Equal(t, api.ErrorCodeUnauthorized, sendJoin(client, host.pod).readErrorCode())
}

func TestPingIsAnswered(t *testing.T) {
	host := startDraft(signUpPlayers(startServer(t), 1)...)[0]

	host.sendMessage(api.PingCommand{Type: api.PingCommandTypePing})

	assert.Equal(t, api.PongEventTypePong, readEvent[api.PongEvent](host, "pong").Type)
}

func TestMalformedMessageIsRefused(t *testing.T) {
	host := startDraft(signUpPlayers(startServer(t), 1)...)[0]

	host.sendMessage(map[string]any{"type": "pick", "packNo": "one"})

	assert.Equal(t, api.ErrorCodeInvalidRequest, host.readErrorCode())
}

func TestOversizedMessageDisconnectsItsSender(t *testing.T) {
	players := startDraft(signUpPlayers(startServer(t), 2)...)

	players[1].sendMessage(map[string]any{"type": "ping", "padding": make([]byte, 4096)})

	players[0].waitForDisconnection(2)
}

func TestClientThatSendsWithoutReadingIsDisconnected(t *testing.T) {
	players := startDraft(signUpPlayers(startServer(t), 2)...)

	for range 500 {
		_ = players[1].socket.WriteJSON(api.PingCommand{Type: api.PingCommandTypePing})
	}

	players[0].waitForDisconnection(2)
}
