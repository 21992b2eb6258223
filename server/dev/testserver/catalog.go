package testserver

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"maps"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"cardloft/server/internal/catalog"
)

// Record is one line of catalog.jsonl.gz.
type Record = map[string]any

// NewCardRecord returns a common, unpriced booster card with the fields of overrides.
func NewCardRecord(id string, overrides Record) Record {
	record := Record{
		"type": "card", "id": id, "setId": "mtg:tst", "name": "Card " + id, "rarity": "common",
		"variants": []string{"nonfoil", "foil"}, "isBoosterCard": true,
	}
	maps.Copy(record, overrides)
	return record
}

// Compress returns data in the gzip format.
func Compress(t *testing.T, data []byte) []byte {
	t.Helper()
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(data)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

// WriteCatalog writes records as the catalog builder would and returns the directory. The content of
// catalog.db is opaque to the server, so it is just the records again.
func WriteCatalog(t *testing.T, records ...Record) string {
	t.Helper()
	countByType := map[any]int{}
	for _, record := range records {
		countByType[record["type"]]++
	}
	header := Record{
		"type": "catalog", "schemaVersion": 1, "builtAt": 1_800_000_000_000,
		"setCount": countByType["set"], "cardCount": countByType["card"],
	}
	var lines bytes.Buffer
	for _, record := range append([]Record{header}, records...) {
		require.NoError(t, json.NewEncoder(&lines).Encode(record))
	}
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "catalog.db"), lines.Bytes(), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "catalog.jsonl.gz"), Compress(t, lines.Bytes()), 0o600))
	return directory
}

// ImportCatalog replaces the server's catalog with records.
func (s *Server) ImportCatalog(records ...Record) {
	s.t.Helper()
	_, err := catalog.Import(s.t.Context(), s.DB, WriteCatalog(s.t, records...), s.MediaDirectory)
	require.NoError(s.t, err)
}
