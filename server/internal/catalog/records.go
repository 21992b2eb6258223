package catalog

import (
	"bufio"
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"
	"os"

	"cardloft/server/internal/price"
)

const maxLineByteCount = 1 << 20

type headerRecord struct {
	SchemaVersion int   `json:"schemaVersion"`
	BuiltAt       int64 `json:"builtAt"`
	SetCount      int   `json:"setCount"`
	CardCount     int   `json:"cardCount"`
}

type cardRecord struct {
	Card
	PriceCentsByVariant map[string]int64 `json:"priceCentsByVariant"`
	PriceDate           string           `json:"priceDate"`
}

// records is the content of catalog.jsonl.gz.
type records struct {
	header headerRecord
	sets   []CardSet
	cards  []Card
	prices []price.Update
}

func readRecords(filePath string) (records, error) {
	file, err := os.Open(filePath)
	if err != nil {
		return records{}, err
	}
	defer file.Close()
	gzipReader, err := gzip.NewReader(file)
	if err != nil {
		return records{}, err
	}
	var content records
	scanner := bufio.NewScanner(gzipReader)
	scanner.Buffer(nil, maxLineByteCount)
	for lineNumber := 1; scanner.Scan(); lineNumber++ {
		if err := content.addLine(scanner.Bytes()); err != nil {
			return records{}, errors.Join(fmt.Errorf("line %d: %w", lineNumber, err), scanner.Err())
		}
	}
	if err := scanner.Err(); err != nil {
		return records{}, err
	}
	return content, content.validateCounts()
}

func (r *records) addLine(line []byte) error {
	var envelope struct {
		Type string `json:"type"`
	}
	if err := json.Unmarshal(line, &envelope); err != nil {
		return err
	}
	switch envelope.Type {
	case "catalog":
		return json.Unmarshal(line, &r.header)
	case "set":
		r.sets = append(r.sets, CardSet{})
		return json.Unmarshal(line, &r.sets[len(r.sets)-1])
	case "card":
		return r.addCard(line)
	default:
		return fmt.Errorf("type is %q; expected catalog, set or card", envelope.Type)
	}
}

func (r *records) addCard(line []byte) error {
	var record cardRecord
	if err := json.Unmarshal(line, &record); err != nil {
		return err
	}
	if record.ID == "" || len(record.Variants) == 0 {
		return errors.New("a card requires id and variants")
	}
	r.cards = append(r.cards, record.Card)
	if record.PriceDate != "" {
		r.prices = append(r.prices,
			price.Update{CardID: record.ID, Date: record.PriceDate, CentsByVariant: record.PriceCentsByVariant})
	}
	return nil
}

func (r *records) validateCounts() error {
	if r.header.SchemaVersion == 0 {
		return errors.New(`the record of type "catalog" is missing`)
	}
	if len(r.sets) != r.header.SetCount || len(r.cards) != r.header.CardCount {
		return fmt.Errorf("found %d sets and %d cards; the header declares %d and %d",
			len(r.sets), len(r.cards), r.header.SetCount, r.header.CardCount)
	}
	return nil
}
