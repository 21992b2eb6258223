package datasync_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
)

func TestRowsReachAnotherDeviceUnchanged(t *testing.T) {
	server := testserver.Start(t)
	entry := newEntry("entry", server.Clock.Now().UnixMilli(), "'); -- <b>\"é\"\\ \x00 🂡\n")
	deck := newDeck("deck", 1, "first", "second")
	unlock := api.Unlock{ID: "unlock", Feature: api.UnlockFeatureHardBots, UpdatedAt: 1, Until: 2}

	pushRows(server.SignUp(adaEmail), pushBody{CollectionEntries: []any{entry}, Decks: []any{deck}, Unlocks: []any{unlock}})

	page := pullPage(server.LogIn(adaEmail), "")
	assert.Equal(t, []api.CollectionEntry{entry}, decodeRows[api.CollectionEntry](t, page.CollectionEntries))
	assert.Equal(t, []api.Deck{deck}, decodeRows[api.Deck](t, page.Decks))
	assert.Equal(t, []api.Unlock{unlock}, decodeRows[api.Unlock](t, page.Unlocks))
}

func TestLaterDeckReplacesAllCardsOfTheEarlierOne(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	pushRows(client, pushBody{Decks: []any{newDeck("deck", 1, "first", "second")}})

	pushRows(client, pushBody{Decks: []any{newDeck("deck", 2, "third")}})

	assert.Equal(t, []api.Deck{newDeck("deck", 2, "third")}, decodeRows[api.Deck](t, pullPage(client, "").Decks))
}

func TestLosingPushMakesTheWinnerReappear(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	winner := newEntry("entry", 2, "later")
	cursor := *pushEntries(client, winner).Cursor

	result := pushRows(client, pushBody{CollectionEntries: []any{newEntry("entry", 1, "earlier")}, Since: cursor})

	assert.Nil(t, result.Cursor)
	assert.Equal(t, []api.CollectionEntry{winner}, pullEntries(client, cursor))
}

func TestTieHasTheSameWinnerInEitherOrder(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	pushEntries(client, newEntry("first", 1, "a"), newEntry("second", 1, "b"))

	pushEntries(client, newEntry("first", 1, "b"), newEntry("second", 1, "a"))

	assert.Equal(t, []api.CollectionEntry{newEntry("first", 1, "b"), newEntry("second", 1, "b")}, pullEntries(client, ""))
}

func TestTombstoneWinsATie(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	tombstone := newEntry("entry", 1, "")
	tombstone.Deleted, tombstone.Quantity = true, 0
	edit := newEntry("entry", 1, "")
	edit.Binder = "sorts last"

	pushEntries(client, tombstone, edit)

	assert.Equal(t, []api.CollectionEntry{tombstone}, pullEntries(client, ""))
}

func TestRepeatedPushChangesNothing(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	cursor := *pushEntries(client, newEntry("entry", 1, "")).Cursor

	pushEntries(client, newEntry("entry", 1, ""))

	assert.Empty(t, pullEntries(client, cursor))
}

func TestPushReturnsNoCursorWhileRowsOfAnotherDeviceAreUnseen(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	cursor := pullPage(client, "").Cursor
	pushEntries(client, newEntry("unseen", 1, ""))

	result := pushRows(client, pushBody{CollectionEntries: []any{newEntry("own", 1, "")}, Since: cursor})

	assert.Nil(t, result.Cursor)
}

func TestInvalidRowsAreReportedAndDoNotBlockTheOthers(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	withoutCopies := newEntry("no-copies", 1, "")
	withoutCopies.Quantity = 0

	result := pushRows(client, pushBody{
		CollectionEntries: []any{newEntry("long", 1, strings.Repeat("é", 2001)), newEntry("valid", 1, ""), withoutCopies, nil},
		Decks:             []any{newDeck("repeats", 1, "card", "card")},
	})

	var reports []string
	for _, rejected := range result.RejectedRows {
		assert.Equal(t, api.RejectedRowCodeInvalidRow, rejected.Code)
		property, _, _ := strings.Cut(rejected.Message, ":")
		reports = append(reports, rejected.ID+property)
	}
	assert.Equal(t, []string{"long/notes", "no-copies/quantity", "/", "repeats/cards/1"}, reports)
	assert.Equal(t, []api.CollectionEntry{newEntry("valid", 1, "")}, pullEntries(client, ""))
}

func TestRowMoreThanFiveMinutesAheadIsRefusedWithTheServerTime(t *testing.T) {
	server := testserver.Start(t)
	latestTime := server.Clock.Now().Add(5 * time.Minute).UnixMilli()

	result := pushEntries(server.SignUp(adaEmail), newEntry("accepted", latestTime, ""), newEntry("ahead", latestTime+1, ""))

	require.Len(t, result.RejectedRows, 1)
	assert.Equal(t, "ahead", result.RejectedRows[0].ID)
	assert.Equal(t, api.RejectedRowCodeFutureTimestamp, result.RejectedRows[0].Code)
	assert.Equal(t, server.Clock.Now().UnixMilli(), result.ServerTime)
}

func TestUnlockIsCappedAt24Hours(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)

	result := pushRows(client, pushBody{Unlocks: []api.Unlock{{ID: "unlock", Feature: api.UnlockFeatureHardBots, UpdatedAt: 1000, Until: 1e15}}})

	assert.Nil(t, result.Cursor)
	assert.EqualValues(t, 1000+24*60*60*1000, decodeRows[api.Unlock](t, pullPage(client, "").Unlocks)[0].Until)
}

func TestFullAccountAcceptsEditsButNoNewRows(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp(adaEmail)
	pushEntries(client, newEntry("old", 1, ""))
	require.NoError(t, server.DB.Exec("UPDATE sync_states SET row_count = 500000").Error)

	result := pushEntries(client, newEntry("old", 2, "edited"), newEntry("new", 2, ""))

	require.Len(t, result.RejectedRows, 1)
	assert.Equal(t, api.RejectedRowCodeQuotaExceeded, result.RejectedRows[0].Code)
	assert.Equal(t, []api.CollectionEntry{newEntry("old", 2, "edited")}, pullEntries(client, ""))
}

func TestPushOverALimitIsRefusedWhole(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)

	client.Post("/sync", pushBody{Decks: make([]int, 1000), Unlocks: make([]int, 1001)}).
		AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	client.Post("/sync", strings.Repeat(" ", 4<<20+1)).AssertError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestUserCannotReadOrOverwriteAnotherUsersRows(t *testing.T) {
	server := testserver.Start(t)
	ada, bob := server.SignUp(adaEmail), server.SignUp("bob@example.test")
	adaCursor := *pushEntries(ada, newEntry("shared-id", 1, "Ada's"), newEntry("private", 1, "")).Cursor

	pushEntries(bob, newEntry("shared-id", 2, "Bob's"))

	assert.Equal(t, []api.CollectionEntry{newEntry("shared-id", 1, "Ada's"), newEntry("private", 1, "")}, pullEntries(ada, ""))
	assert.Equal(t, []api.CollectionEntry{newEntry("shared-id", 2, "Bob's")}, pullEntries(bob, ""))
	bob.Get("/sync?since="+adaCursor).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCursor)
}
