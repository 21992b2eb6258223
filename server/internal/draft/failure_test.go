package draft_test

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/exec"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"cardloft/server/api"
	"cardloft/server/dev/standins"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/app"
	"cardloft/server/internal/database"
)

// childDatabaseVariable makes the test binary run a server on that database instead of the tests.
const childDatabaseVariable = "CHILD_SERVER_DATABASE_URL"

func TestMain(m *testing.M) {
	if databaseURL := os.Getenv(childDatabaseVariable); databaseURL != "" {
		if err := serveAsChild(databaseURL); err != nil {
			panic(err)
		}
		return
	}
	goleak.VerifyTestMain(m)
}

// serveAsChild prints its URL and serves until its standard input closes.
func serveAsChild(databaseURL string) error {
	ctx, cancel := context.WithCancel(context.Background())
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		cancel()
	}()
	serverConfig, err := standins.ParseConfig(map[string]string{
		"DATABASE_URL": databaseURL, "PUBLIC_URL": testserver.PublicURL, "SMTP_URL": "smtp://localhost:587",
	})
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, serverConfig.Storage)
	if err != nil {
		return err
	}
	server, err := app.New(app.NewOptions(serverConfig, db, slog.New(slog.DiscardHandler)))
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, "HTTP_ADDRESS", "127.0.0.1:0")
	if err != nil {
		return err
	}
	fmt.Printf("http://%s\n", listener.Addr())
	return server.Serve(ctx, listener)
}

func startChildServer(t *testing.T, databaseURL string) (serverURL string, process *os.Process) {
	child := exec.CommandContext(t.Context(), os.Args[0])
	child.Env = append(os.Environ(), childDatabaseVariable+"="+databaseURL)
	child.Stderr = os.Stderr
	_, err := child.StdinPipe()
	require.NoError(t, err)
	output, err := child.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, child.Start())
	t.Cleanup(func() { _ = child.Wait() })
	line, err := bufio.NewReader(output).ReadString('\n')
	require.NoError(t, err)
	return strings.TrimSpace(line), child.Process
}

// startSplitDraft seats two players on server and two on the server at peerURL.
func startSplitDraft(server *testserver.Server, peerURL string) []*player {
	clients := signUpPlayers(server, 4)
	clients[2].URL, clients[3].URL = peerURL, peerURL
	return startDraft(clients...)
}

func reconnectPlayers(players []*player, serverURL string) {
	for index, disconnected := range players {
		_ = disconnected.socket.Close()
		disconnected.URL = serverURL
		players[index] = connectPlayer(disconnected.Client, disconnected.pod)
	}
}

// assertPicksKept checks each seat's pool against the picks that were acknowledged to it.
func assertPicksKept(t *testing.T, players []*player, pickedIDsByStage ...[][]string) {
	result := players[0].getResult()
	for seatIndex := range players {
		var expectedIDs []string
		for _, pickedIDs := range pickedIDsByStage {
			expectedIDs = slices.Concat(expectedIDs, pickedIDs[seatIndex])
		}
		assert.Equal(t, expectedIDs, listCardIDs(result.Seats[seatIndex].Picks))
	}
}

func TestPodOnTwoProcessesFinishesAfterOneIsKilled(t *testing.T) {
	server := startServer(t)
	childURL, child := startChildServer(t, server.DatabaseURL)
	players := startSplitDraft(server, childURL)
	picksBeforeKill := playRounds(players, 10)
	acknowledgedPick := players[2].pickFirstCard()
	// This pick is in flight at the kill, so it may or may not be stored. Its client sends it again.
	players[3].sendMessage(players[3].newPick(players[3].pack.CardIds[0]))

	require.NoError(t, child.Kill())

	reconnectPlayers(players[2:], server.URL)
	require.Len(t, players[2].joined.Picks, 11)
	assert.Equal(t, acknowledgedPick.CardID, players[2].joined.Picks[10].CardID)
	assertPicksKept(t, players, picksBeforeKill, playRounds(players, 32))
}

func TestSeatsOfAKilledProcessBecomeDisconnected(t *testing.T) {
	server := startServer(t)
	childURL, child := startChildServer(t, server.DatabaseURL)
	players := startSplitDraft(server, childURL)

	require.NoError(t, child.Kill())

	players[0].waitForDisconnection(4)
}

func TestPodOnTwoProcessesFinishesAfterItsDatabaseConnectionsAreCut(t *testing.T) {
	server := startServer(t)
	peer := server.StartPeer()
	players := startSplitDraft(server, peer.URL)
	picksBeforeCut := playRounds(players, 10)

	require.NoError(t, server.DB.Exec(`
		SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
		WHERE datname = current_database() AND pid <> pg_backend_pid()`).Error)

	assertPicksKept(t, players, picksBeforeCut, playRounds(players, 32))
}

func TestDraftResumesAfterAGracefulRestart(t *testing.T) {
	server := startServer(t)
	players := startDraft(signUpPlayers(server, 2)...)
	picksBeforeRestart := playRounds(players, 3)

	server.Stop()

	assert.Equal(t, api.ErrorCodeUnavailable, players[0].readErrorCode())
	reconnectPlayers(players, server.StartPeer().URL)
	assertPicksKept(t, players, picksBeforeRestart, playRounds(players, 39))
}
