package draft_test

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/contract"
)

const (
	setID        = "mtg:tst"
	pickDuration = 45 * time.Second
	eventTimeout = 30 * time.Second
)

// startServer imports a set of colourless cards whose ids ascend with their ratings.
func startServer(t *testing.T, options ...testserver.Option) *testserver.Server {
	server := testserver.Start(t, options...)
	records := []testserver.Record{
		{"type": "set", "id": "mtg:small", "name": "Small Set"},
		{"type": "set", "id": setID, "name": "Test Set", "isDraftable": true, "boosterSlots": []testserver.Record{
			{"name": "Common", "cardCount": 14, "rarityWeights": testserver.Record{"common": 1}},
		}},
	}
	for index := range 60 {
		records = append(records, testserver.NewCardRecord(fmt.Sprintf("card-%02d", index), testserver.Record{"draftRating": index}))
	}
	server.ImportCatalog(records...)
	return server
}

func signUpPlayers(server *testserver.Server, playerCount int) []testserver.Client {
	clients := make([]testserver.Client, playerCount)
	for index := range clients {
		clients[index] = server.SignUp(fmt.Sprintf("player%d@example.test", index+1))
	}
	return clients
}

func requestDraft(host testserver.Client, difficulty api.BotDifficulty) testserver.Response {
	return host.Post("/drafts", api.DraftSettings{SetID: setID, Difficulty: difficulty})
}

func joinPod(client testserver.Client, code string) testserver.Response {
	return client.Post("/draft-codes/"+code+"/join", nil)
}

func getDraftPath(pod api.Draft, action string) string {
	return fmt.Sprintf("/drafts/%s/%s", pod.ID, action)
}

func listDrafts(client testserver.Client) []api.Draft {
	return testserver.Decode[api.DraftList](client.Get("/drafts")).Drafts
}

// createLobby seats clients in order, the first as host.
func createLobby(clients ...testserver.Client) api.Draft {
	pod := testserver.Decode[api.Draft](requestDraft(clients[0], api.BotDifficultyEasy))
	for _, client := range clients[1:] {
		joinPod(client, pod.Code).RequireSuccess()
	}
	return pod
}

// startDraft returns a connected player for each client, holding its first pack.
func startDraft(clients ...testserver.Client) []*player {
	pod := createLobby(clients...)
	players := make([]*player, len(clients))
	for index, client := range clients {
		players[index] = connectPlayer(client, pod)
	}
	clients[0].Post(getDraftPath(pod, "start"), nil).RequireSuccess()
	for _, started := range players {
		started.readPack()
	}
	return players
}

// player is a client with a socket.
type player struct {
	testserver.Client
	pod    api.Draft
	socket *websocket.Conn
	joined api.JoinEvent
	pack   api.PackEvent
}

func dialSocket(client testserver.Client) *player {
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(client.URL, "http", "ws", 1)+"/draft-socket", nil)
	require.NoError(client.T, err)
	require.NoError(client.T, response.Body.Close())
	client.T.Cleanup(func() { _ = socket.Close() })
	return &player{Client: client, socket: socket}
}

func sendJoin(client testserver.Client, pod api.Draft) *player {
	dialed := dialSocket(client)
	dialed.pod = pod
	dialed.sendMessage(api.JoinCommand{Type: api.JoinCommandTypeJoin, Token: client.Token, DraftID: pod.ID})
	return dialed
}

func connectPlayer(client testserver.Client, pod api.Draft) *player {
	connected := sendJoin(client, pod)
	connected.joined = readEvent[api.JoinEvent](connected, "join")
	if connected.joined.Pack != nil {
		connected.pack = *connected.joined.Pack
	}
	return connected
}

func (p *player) sendMessage(message any) {
	require.NoError(p.T, p.socket.WriteJSON(message))
}

func (p *player) newPick(cardID string) api.PickCommand {
	return api.PickCommand{Type: api.PickCommandTypePick, PackNo: p.pack.PackNo, PickNo: p.pack.PickNo, CardID: cardID}
}

// pickFirstCard waits for the acknowledgement and returns the command.
func (p *player) pickFirstCard() api.PickCommand {
	p.T.Helper()
	pick := p.newPick(p.pack.CardIds[0])
	p.sendMessage(pick)
	require.Equal(p.T, pick.CardID, readEvent[api.PickEvent](p, "pick").CardID)
	return pick
}

func (p *player) readPack() api.PackEvent {
	p.T.Helper()
	p.pack = readEvent[api.PackEvent](p, "pack")
	return p.pack
}

func (p *player) readErrorCode() api.ErrorCode {
	p.T.Helper()
	return readEvent[api.ErrorEvent](p, "error").Code
}

func (p *player) waitForDisconnection(seatNo int) {
	p.T.Helper()
	for isReached := false; !isReached; {
		seats := readEvent[api.SeatsEvent](p, "seats").Seats
		isReached = len(seats) >= seatNo && !seats[seatNo-1].Connected
	}
}

// readEvent skips events of other types, except errors, and validates the event against its schema.
func readEvent[Event any](p *player, eventType string) Event {
	p.T.Helper()
	require.NoError(p.T, p.socket.SetReadDeadline(time.Now().Add(eventTimeout)))
	for {
		_, data, err := p.socket.ReadMessage()
		require.NoError(p.T, err, "waiting for a %s event", eventType)
		var envelope struct{ Type string }
		require.NoError(p.T, json.Unmarshal(data, &envelope))
		if envelope.Type == eventType {
			event, err := contract.Decode[Event](data)
			require.NoError(p.T, err)
			return event
		}
		require.NotEqual(p.T, "error", envelope.Type, "%s", data)
	}
}

// playRounds has each player take its first card roundCount times, and returns the card ids by player.
func playRounds(players []*player, roundCount int) [][]string {
	pickedIDs := make([][]string, len(players))
	for range roundCount {
		for index, picking := range players {
			pickedIDs[index] = append(pickedIDs[index], picking.pickFirstCard().CardID)
		}
		for _, waiting := range players {
			if waiting.pack.PackNo == 3 && waiting.pack.PickNo == 14 {
				readEvent[api.FinishEvent](waiting, "finish")
			} else {
				waiting.readPack()
			}
		}
	}
	return pickedIDs
}

// getResult also checks that every card dealt was picked exactly once.
func (p *player) getResult() api.DraftResult {
	p.T.Helper()
	result := testserver.Decode[api.DraftResult](p.Get(getDraftPath(p.pod, "result")))
	var dealtIDs, pickedIDs []string
	for _, seat := range result.Seats {
		dealtIDs, pickedIDs = append(dealtIDs, slices.Concat(seat.Boosters...)...), append(pickedIDs, listCardIDs(seat.Picks)...)
	}
	require.Len(p.T, dealtIDs, 8*42)
	require.Equal(p.T, slices.Sorted(slices.Values(dealtIDs)), slices.Sorted(slices.Values(pickedIDs)))
	return result
}

func listCardIDs(picks []api.DraftPick) []string {
	cardIDs := make([]string, len(picks))
	for index, pick := range picks {
		cardIDs[index] = pick.CardID
	}
	return cardIDs
}
