package datasync_test

import (
	"encoding/json"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
)

const adaEmail = "ada@example.test"

type pushBody struct {
	CollectionEntries any    `json:"collectionEntries,omitempty"`
	Decks             any    `json:"decks,omitempty"`
	Unlocks           any    `json:"unlocks,omitempty"`
	Since             string `json:"since,omitempty"`
}

func newEntry(id string, updatedAt int64, notes string) api.CollectionEntry {
	return api.CollectionEntry{
		ID: id, Game: api.GameCodeMtg, CardID: "card", CardName: "Gravebloom", Variant: api.VariantFoil,
		Condition: api.CollectionEntryConditionNM, Language: "en", Notes: notes, Quantity: 1, UpdatedAt: updatedAt,
	}
}

func newDeck(id string, updatedAt int64, cardIDs ...string) api.Deck {
	deck := api.Deck{
		ID: id, Game: api.GameCodeMtg, Name: "Deck", Format: api.DeckFormatLimited, Cards: []api.DeckCard{}, UpdatedAt: updatedAt,
	}
	for _, cardID := range cardIDs {
		deck.Cards = append(deck.Cards, api.DeckCard{CardID: cardID, Zone: api.DeckCardZoneMain, Count: 1})
	}
	return deck
}

func pushRows(client testserver.Client, body pushBody) api.SyncPushResult {
	client.T.Helper()
	return testserver.Decode[api.SyncPushResult](client.Post("/sync", body))
}

func pushEntries(client testserver.Client, entries ...api.CollectionEntry) api.SyncPushResult {
	client.T.Helper()
	return pushRows(client, pushBody{CollectionEntries: entries})
}

func pullPage(client testserver.Client, cursor string) api.SyncPage {
	client.T.Helper()
	return testserver.Decode[api.SyncPage](client.Get("/sync?since=" + url.QueryEscape(cursor)))
}

func pullEntries(client testserver.Client, cursor string) []api.CollectionEntry {
	client.T.Helper()
	return decodeRows[api.CollectionEntry](client.T, pullPage(client, cursor).CollectionEntries)
}

func decodeRows[Row any](t *testing.T, items []json.RawMessage) []Row {
	t.Helper()
	rows := make([]Row, len(items))
	for index, item := range items {
		require.NoError(t, json.Unmarshal(item, &rows[index]))
	}
	return rows
}
