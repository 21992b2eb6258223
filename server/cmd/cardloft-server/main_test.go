package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
)

func runCommand(t *testing.T, server *testserver.Server, arguments ...string) (string, error) {
	var output strings.Builder
	environment := map[string]string{"DATABASE_URL": server.DatabaseURL, "MEDIA_DIRECTORY": server.MediaDirectory}
	err := run(t.Context(), arguments, environment, &output)
	return output.String(), err
}

func requireCommand(t *testing.T, server *testserver.Server, arguments ...string) string {
	output, err := runCommand(t, server, arguments...)
	require.NoError(t, err)
	return output
}

func TestServeRefusesToStartWithoutAStrongSecret(t *testing.T) {
	err := run(t.Context(), []string{"serve"}, map[string]string{
		"DATABASE_URL": testserver.CreateDatabase(t), "PUBLIC_URL": testserver.PublicURL, "SIGNING_SECRET": "secret",
		"SMTP_URL": "smtp://localhost:587", "MAIL_FROM": "hello@cardloft.test",
	}, io.Discard)

	assert.ErrorContains(t, err, "SIGNING_SECRET")
}

func TestSetFlagChangesOnlyThatFlag(t *testing.T) {
	server := testserver.Start(t)
	requireCommand(t, server, "set-flag", "sideboard", "false")
	requireCommand(t, server, "set-flag", "sideboard", "true")

	requireCommand(t, server, "set-flag", "export", "false")

	assert.Equal(t, api.FeatureFlags{Sideboard: true, Export: false, BetaModules: true},
		testserver.Decode[api.FeatureFlags](server.NewClient().Get("/flags")))
}

func TestSetPremiumGrantsAndRevokes(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp("ada@example.test")

	requireCommand(t, server, "set-premium", "Ada@example.test", "2999-12-31")
	expectedEnd := time.Date(3000, time.January, 1, 0, 0, 0, 0, time.UTC).UnixMilli()
	assert.Equal(t, &expectedEnd, testserver.Decode[api.User](client.Get("/account")).PremiumUntil)

	requireCommand(t, server, "set-premium", "ada@example.test", "off")
	assert.False(t, testserver.Decode[api.User](client.Get("/account")).Premium)
}

func TestImportedImagesAreDownloadedAndServedInBothSizes(t *testing.T) {
	server := testserver.Start(t)
	origin := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, "\xff\xd8\xff\xe0 JPEG data of "+request.URL.Path)
	}))
	defer origin.Close()
	card := testserver.NewCardRecord("seedpod", testserver.Record{"imageUrls": []map[string]string{
		{"grid": origin.URL + "/front-small", "full": origin.URL + "/front-large"},
		{"grid": origin.URL + "/back-small", "full": origin.URL + "/back-large"},
	}})
	requireCommand(t, server, "import-catalog", testserver.WriteCatalog(t, card, testserver.NewCardRecord("no-image", nil)))

	output := requireCommand(t, server, "download-images", "-set", "mtg:tst", "-rate", "1000")

	assert.Contains(t, output, "4 of 4 images")
	assert.Contains(t, string(server.NewClient().Get("/media/cards/grid/seedpod.jpg").Body), "/front-small")
	assert.Contains(t, string(server.NewClient().Get("/media/cards/full/seedpod-back.jpg").Body), "/back-large")
}

func TestInvalidArgumentsNameTheCause(t *testing.T) {
	server := testserver.Start(t)

	for commandLine, expectedMessage := range map[string]string{
		"unknown":                              "usage:",
		"set-flag exprot false":                "expected one of sideboard, export, betaModules",
		"set-flag export maybe":                "expected true or false",
		"set-premium ada@example.test soon":    "expected YYYY-MM-DD",
		"set-premium ada@example.test forever": "no account",
		"refresh-prices":                       "PRICE_FEED_URL",
		"download-images":                      "import a catalog first",
	} {
		_, err := runCommand(t, server, strings.Fields(commandLine)...)

		assert.ErrorContains(t, err, expectedMessage, commandLine)
	}
}
