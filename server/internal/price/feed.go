package price

import (
	"bufio"
	"bytes"
	"cmp"
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"time"

	"cardloft/server/internal/fetch"
)

const maxPriceEur = 1e9

var gzipSignature = []byte{0x1f, 0x8b}

// feedObject is a Scryfall card, a bulk-data metadata object or a list of those, by its Object.
type feedObject struct {
	Object string `json:"object"`
	ID     string `json:"id"`
	Prices struct {
		Eur       json.Number `json:"eur"`
		EurFoil   json.Number `json:"eur_foil"`
		EurEtched json.Number `json:"eur_etched"`
	} `json:"prices"`

	Type             string       `json:"type"`
	UpdatedAt        time.Time    `json:"updated_at"`
	JSONLDownloadURI string       `json:"jsonl_download_uri"`
	Data             []feedObject `json:"data"`
}

// feed is what one source holds: prices, or the metadata that names the file with the prices.
type feed struct {
	centsByCardID map[string]map[string]int64
	metadata      *feedObject
	date          string
}

// readFeed streams the feed at location and keeps only ids and prices.
func readFeed(ctx context.Context, location string) ([]Update, error) {
	content, err := readSource(ctx, openFileOrURL, location)
	if metadata := content.metadata; err == nil && metadata != nil {
		// Metadata can come from another host, so it must not be able to name a local file.
		content, err = readSource(ctx, fetch.OpenURL, metadata.JSONLDownloadURI)
		content.date = cmp.Or(formatDate(metadata.UpdatedAt), content.date)
	}
	switch {
	case err != nil:
		return nil, err
	case len(content.centsByCardID) == 0:
		return nil, errors.New("the feed has no Scryfall card objects")
	case content.date == "":
		return nil, errors.New("the feed has no date in its file name and no Last-Modified header")
	}
	updates := make([]Update, 0, len(content.centsByCardID))
	for cardID, centsByVariant := range content.centsByCardID {
		updates = append(updates, Update{CardID: cardID, Date: content.date, CentsByVariant: centsByVariant})
	}
	return updates, nil
}

func readSource(ctx context.Context, open func(context.Context, string) (*fetch.File, error), location string) (feed, error) {
	opened, err := open(ctx, location)
	if err != nil {
		return feed{}, err
	}
	defer opened.Close()
	reader := bufio.NewReader(opened)
	if signature, _ := reader.Peek(len(gzipSignature)); bytes.Equal(signature, gzipSignature) {
		gzipReader, err := gzip.NewReader(reader)
		if err != nil {
			return feed{}, err
		}
		reader = bufio.NewReader(gzipReader)
	}
	content := feed{centsByCardID: map[string]map[string]int64{}, date: getPriceDate(opened)}
	err = decodeObjects(reader, content.addObject)
	return content, err
}

// decodeObjects visits the objects of a JSON array or of JSON Lines, and fails on a truncated one.
func decodeObjects(reader *bufio.Reader, visit func(feedObject) error) error {
	head, _ := reader.Peek(512)
	isArray := bytes.HasPrefix(bytes.TrimSpace(head), []byte("["))
	decoder := json.NewDecoder(reader)
	if isArray {
		if _, err := decoder.Token(); err != nil {
			return err
		}
	}
	for objectNumber := 1; decoder.More(); objectNumber++ {
		var object feedObject
		err := decoder.Decode(&object)
		if err == nil {
			err = visit(object)
		}
		if err != nil {
			return fmt.Errorf("object %d: %w", objectNumber, err)
		}
	}
	// More hides read errors. They surface here, as does a missing closing bracket.
	if isArray {
		if _, err := decoder.Token(); err != nil {
			return fmt.Errorf("the array is not closed: %w", err)
		}
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return cmp.Or(err, errors.New("unexpected data after the last object"))
	}
	return nil
}

func (f *feed) addObject(object feedObject) error {
	switch object.Object {
	case "card":
		return f.addCard(object)
	case "bulk_data":
		if object.JSONLDownloadURI == "" {
			return errors.New("the bulk-data object has no jsonl_download_uri")
		}
		f.metadata = &object
		return nil
	case "list":
		for _, item := range object.Data {
			if item.Type == "default_cards" {
				return f.addObject(item)
			}
		}
		return errors.New("the list has no bulk-data object of type default_cards")
	default:
		return fmt.Errorf("object is %q; expected card, bulk_data or list", object.Object)
	}
}

func (f *feed) addCard(card feedObject) error {
	centsByVariant := map[string]int64{}
	priceByVariant := map[string]json.Number{
		"nonfoil": card.Prices.Eur, "foil": card.Prices.EurFoil, "etched": card.Prices.EurEtched,
	}
	for variant, priceText := range priceByVariant {
		if priceText == "" {
			continue
		}
		priceEur, err := priceText.Float64()
		if err != nil || priceEur < 0 || priceEur > maxPriceEur {
			return fmt.Errorf("the %s price %s is out of range", variant, priceText)
		}
		centsByVariant[variant] = int64(math.Round(priceEur * 100))
	}
	f.centsByCardID[card.ID] = centsByVariant
	return nil
}
