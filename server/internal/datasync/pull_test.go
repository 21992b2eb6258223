package datasync_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/datasync"
)

// getPageSizes pushes entryCount entries and returns the number of entries in each page of a pull.
func getPageSizes(t *testing.T, entryCount int, notes string) []int {
	client := testserver.Start(t).SignUp(adaEmail)
	entries := make([]api.CollectionEntry, entryCount)
	for index := range entries {
		entries[index] = newEntry(fmt.Sprint(index), 1, notes)
	}
	for batch := range slices.Chunk(entries, 500) {
		pushEntries(client, batch...)
	}
	var pageSizes []int
	for page := (api.SyncPage{HasMore: true}); page.HasMore; {
		page = pullPage(client, page.Cursor)
		pageSizes = append(pageSizes, len(page.CollectionEntries))
	}
	return pageSizes
}

func TestPageHoldsAtMost5000Rows(t *testing.T) {
	assert.Equal(t, []int{5000, 1}, getPageSizes(t, 5001, ""))
}

func TestPageHoldsAtMost4MiB(t *testing.T) {
	pageSizes := getPageSizes(t, 600, strings.Repeat("🂡", 2000))

	require.Len(t, pageSizes, 2)
	assert.Equal(t, 600, pageSizes[0]+pageSizes[1])
}

func TestOldEditThatArrivesLateStillReachesOtherDevices(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	cursor := *pushEntries(client, newEntry("recent", 1000, "")).Cursor

	pushEntries(client, newEntry("late", 1, ""))

	assert.Equal(t, []api.CollectionEntry{newEntry("late", 1, "")}, pullEntries(client, cursor))
}

func TestPullWithoutChangesIsSmall(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	cursor := *pushEntries(client, newEntry("entry", 1, "")).Cursor

	assert.Less(t, len(client.Get("/sync?since="+cursor).Body), 200)
}

func TestPullDuringConcurrentPushesMissesNoRow(t *testing.T) {
	const deviceCount, pushCount = 3, 20
	client := testserver.Start(t).SignUp(adaEmail)
	var devices sync.WaitGroup
	for deviceIndex := range deviceCount {
		devices.Go(func() {
			for pushIndex := range pushCount {
				pushEntries(client, newEntry(fmt.Sprint(deviceIndex, "-", pushIndex), 1, ""))
			}
		})
	}

	var page api.SyncPage
	receivedCount := 0
	for pullIndex := range pushCount + 1 {
		if pullIndex == pushCount {
			devices.Wait()
		}
		page = pullPage(client, page.Cursor)
		receivedCount += len(page.CollectionEntries)
	}

	assert.Equal(t, deviceCount*pushCount, receivedCount)
}

func TestCursorIsRefusedAfterInvalidation(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp(adaEmail)
	cursor := *pushEntries(client, newEntry("entry", 1, "")).Cursor

	require.NoError(t, datasync.InvalidateCursors(t.Context(), server.DB, server.Clock.Now()))

	client.Get("/sync?since="+cursor).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCursor)
	assert.Len(t, pullEntries(client, ""), 1)
}

func TestInvalidationCoversAUserWhoseFirstPushCameAfterTheBackup(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp(adaEmail)
	cursor := *pushEntries(client, newEntry("lost", 1, "")).Cursor
	require.NoError(t, server.DB.Exec("DELETE FROM sync_states").Error)

	require.NoError(t, datasync.InvalidateCursors(t.Context(), server.DB, server.Clock.Now()))

	pushEntries(client, newEntry("new", 1, ""))
	client.Get("/sync?since="+cursor).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCursor)
}
