package price_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/app"
	"cardloft/server/internal/price"
)

const (
	feedName     = "default-cards-20270201090000.jsonl"
	bloomLine    = `{"object":"card","id":"bloom","prices":{"eur":"19.99","eur_foil":null,"eur_etched":"9.00"}}`
	strangerLine = `{"object":"card","id":"stranger","prices":{"eur":"1.00"}}`
	feedLines    = bloomLine + "\n" + strangerLine + "\n"
)

var (
	catalogPrice = api.CardPrice{CardID: "bloom", PriceEur: new(2.0), PriceUpdatedAt: new("2027-01-09"),
		PriceCentsByVariant: map[string]int64{"nonfoil": 200, "foil": 560}}
	feedPrice = api.CardPrice{CardID: "bloom", PriceEur: new(19.99), PriceUpdatedAt: new("2027-02-01"),
		PriceCentsByVariant: map[string]int64{"nonfoil": 1999}}
	bloomRecord = testserver.NewCardRecord("bloom",
		testserver.Record{"priceDate": "2027-01-09", "priceCentsByVariant": catalogPrice.PriceCentsByVariant})
)

func startServer(t *testing.T, options ...testserver.Option) *testserver.Server {
	server := testserver.Start(t, options...)
	server.ImportCatalog(bloomRecord, testserver.NewCardRecord("unpriced", nil))
	return server
}

func getPrices(server *testserver.Server, cardIDs string) []api.CardPrice {
	return testserver.Decode[api.PriceList](server.NewClient().Get("/prices?cardIds=" + cardIDs)).Prices
}

func writeFeed(t *testing.T, fileName, content string) string {
	filePath := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(filePath, []byte(content), 0o600))
	return filePath
}

func refreshPrices(t *testing.T, server *testserver.Server, location string) error {
	_, err := price.Refresh(t.Context(), server.DB, location)
	return err
}

func TestPricesListsTheKnownCards(t *testing.T) {
	assert.Equal(t, []api.CardPrice{catalogPrice, {CardID: "unpriced", PriceCentsByVariant: map[string]int64{}}},
		getPrices(startServer(t), "bloom,unknown,unpriced"))
}

func TestPricesTakesAtMost200Ids(t *testing.T) {
	server := startServer(t)

	assert.Len(t, getPrices(server, "bloom"+strings.Repeat(",x", 199)), 1)
	server.NewClient().Get("/prices?cardIds=bloom"+strings.Repeat(",x", 200)).
		AssertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestRefreshReadsEachFeedFormat(t *testing.T) {
	for name, content := range map[string]string{
		"JSON Lines": feedLines,
		"gzip":       string(testserver.Compress(t, []byte(feedLines))),
		"JSON array": "[\r\n" + bloomLine + ",\r\n" + strangerLine + "\r\n]",
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)

			require.NoError(t, refreshPrices(t, server, writeFeed(t, feedName, content)))

			assert.Equal(t, []api.CardPrice{feedPrice}, getPrices(server, "bloom,stranger"))
		})
	}
}

func TestRefreshFollowsTheMetadataAndTakesItsDate(t *testing.T) {
	server := startServer(t)
	origin := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "Cardloft/1.0", request.UserAgent())
		if request.URL.Path == "/cards.jsonl.gz" {
			_, _ = writer.Write(testserver.Compress(t, []byte(feedLines)))
			return
		}
		fmt.Fprintf(writer, `{"object":"list","data":[{"object":"bulk_data","type":"rulings"},{"object":"bulk_data",
			"type":"default_cards","updated_at":"2027-02-01T09:00:00.123+00:00","jsonl_download_uri":"http://%s/cards.jsonl.gz"}]}`, request.Host)
	}))
	defer origin.Close()

	require.NoError(t, refreshPrices(t, server, origin.URL+"/bulk-data"))

	assert.Equal(t, []api.CardPrice{feedPrice}, getPrices(server, "bloom"))
}

func TestFailedRefreshKeepsPricesAndDates(t *testing.T) {
	server := startServer(t)
	compressed := string(testserver.Compress(t, []byte(feedLines)))
	failingOrigin := httptest.NewServer(http.NotFoundHandler())
	defer failingOrigin.Close()

	for name, location := range map[string]string{
		"truncated line":   writeFeed(t, feedName, feedLines[:len(feedLines)-10]),
		"truncated gzip":   writeFeed(t, feedName, compressed[:len(compressed)-4]),
		"unclosed array":   writeFeed(t, feedName, "["+bloomLine),
		"empty file":       writeFeed(t, feedName, ""),
		"negative price":   writeFeed(t, feedName, strings.Replace(feedLines, "19.99", "-1", 1)),
		"unknown object":   writeFeed(t, feedName, feedLines+`{"object":"error"}`),
		"HTTP error":       failingOrigin.URL,
		"metadata to file": writeFeed(t, "bulk.json", fmt.Sprintf(`{"object":"bulk_data","jsonl_download_uri":%q}`, writeFeed(t, feedName, feedLines))),
	} {
		require.Error(t, refreshPrices(t, server, location), name)
		assert.Equal(t, []api.CardPrice{catalogPrice}, getPrices(server, "bloom"), name)
	}
}

func TestOlderCatalogKeepsRefreshedPrices(t *testing.T) {
	server := startServer(t)
	require.NoError(t, refreshPrices(t, server, writeFeed(t, feedName, feedLines)))

	server.ImportCatalog(bloomRecord)

	assert.Equal(t, []api.CardPrice{feedPrice}, getPrices(server, "bloom"))
}

func TestRefreshRunsOnOneProcessAtATime(t *testing.T) {
	server := startServer(t)
	otherProcess := server.DB.Begin()
	defer otherProcess.Rollback()
	require.NoError(t, price.LockPrices(otherProcess))

	assert.ErrorIs(t, refreshPrices(t, server, writeFeed(t, feedName, feedLines)), price.ErrRefreshRunning)
}

func TestScheduledJobRefreshesPrices(t *testing.T) {
	server := startServer(t, func(options *app.Options) {
		options.Config.PriceFeedURL = writeFeed(t, feedName, feedLines)
		options.Config.PriceRefreshSchedule = "@every 1s"
	})

	require.Eventually(t, func() bool { return *getPrices(server, "bloom")[0].PriceEur == 19.99 }, time.Minute, 20*time.Millisecond)
}
