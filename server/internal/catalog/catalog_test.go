package catalog_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/catalog"
)

func listCardNames(t *testing.T, server *testserver.Server) []string {
	var names []string
	require.NoError(t, server.DB.Table("cards").Order("id").Pluck("name", &names).Error)
	return names
}

func TestReleaseIsNotFoundBeforeTheFirstImport(t *testing.T) {
	testserver.Start(t).NewClient().Get("/catalog").AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReleaseDescribesTheFileThatItsPathServes(t *testing.T) {
	server := testserver.Start(t)
	server.ImportCatalog(testserver.NewCardRecord("a", nil))

	release := testserver.Decode[api.CatalogRelease](server.NewClient().Get("/catalog"))

	file := server.NewClient().Get(release.Path).Body
	assert.Equal(t, api.CatalogRelease{
		SchemaVersion: 1, BuiltAt: 1_800_000_000_000, Path: release.Path,
		ByteCount: int64(len(file)), Sha256: fmt.Sprintf("%x", sha256.Sum256(file)),
	}, release)
}

func TestImportReplacesTheCatalog(t *testing.T) {
	server := testserver.Start(t)
	server.ImportCatalog(testserver.NewCardRecord("a", nil), testserver.NewCardRecord("b", nil))

	server.ImportCatalog(testserver.NewCardRecord("b", testserver.Record{"name": "Renamed"}), testserver.NewCardRecord("c", nil))

	assert.Equal(t, []string{"Renamed", "Card c"}, listCardNames(t, server))
	assert.Equal(t, 1, server.CountRows("catalog_releases"))
}

func TestImportSkipsAnUnchangedCatalog(t *testing.T) {
	server := testserver.Start(t)
	server.ImportCatalog(testserver.NewCardRecord("a", nil))

	result, err := catalog.Import(t.Context(), server.DB, testserver.WriteCatalog(t, testserver.NewCardRecord("a", nil)), server.MediaDirectory)

	require.NoError(t, err)
	assert.True(t, result.IsUnchanged)
}

func TestFailedImportNamesTheCauseAndChangesNothing(t *testing.T) {
	const header = `{"type":"catalog","schemaVersion":1,"setCount":0,"cardCount":2}` + "\n"
	const card = `{"type":"card","id":"b","variants":["foil"]}` + "\n"
	server := testserver.Start(t)
	server.ImportCatalog(testserver.NewCardRecord("a", nil))
	previousRelease := server.NewClient().Get("/catalog").Body
	compressed := testserver.Compress(t, []byte(header+card+card))

	for expectedMessage, content := range map[string][]byte{
		"unexpected EOF":      compressed[:len(compressed)-12],
		"the header declares": testserver.Compress(t, []byte(header+card)),
		"line 3":              testserver.Compress(t, []byte(header+card+`{"type":"card"}`)),
		"is missing":          testserver.Compress(t, []byte(card)),
		"gzip":                []byte(header + card + card),
	} {
		directory := testserver.WriteCatalog(t)
		require.NoError(t, os.WriteFile(filepath.Join(directory, "catalog.jsonl.gz"), content, 0o600))

		_, err := catalog.Import(t.Context(), server.DB, directory, server.MediaDirectory)

		require.ErrorContains(t, err, expectedMessage)
	}
	assert.Equal(t, []string{"Card a"}, listCardNames(t, server))
	assert.Equal(t, previousRelease, server.NewClient().Get("/catalog").Body)
}
