// Package price stores card prices, serves them and refreshes them from a feed.
package price

import (
	"context"
	"encoding/json"
	"slices"

	"gorm.io/gorm"

	"cardloft/server/api"
)

const (
	// writerLockID is the PostgreSQL advisory lock that every writer of prices holds.
	writerLockID  = 7_310_001
	batchRowCount = 5000
)

// Update holds all prices of one card on one date.
type Update struct {
	CardID         string           `json:"card_id"`
	Date           string           `json:"price_date"`
	CentsByVariant map[string]int64 `json:"cents_by_variant,omitempty"`
}

// LockPrices waits for other writers of prices and excludes them until the transaction ends.
func LockPrices(tx *gorm.DB) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(?)", writerLockID).Error
}

// ApplyUpdates replaces the prices of each known card, unless its stored prices have a later date.
// It ignores variants in which the card does not exist. Card ids must be distinct.
func ApplyUpdates(tx *gorm.DB, updates []Update) error {
	for batch := range slices.Chunk(updates, batchRowCount) {
		batchJSON, err := json.Marshal(batch)
		if err != nil {
			return err
		}
		err = tx.Exec(`
			WITH accepted AS (
				UPDATE cards SET price_date = incoming.price_date
				FROM jsonb_to_recordset(?::jsonb) AS incoming (card_id text, price_date date, cents_by_variant jsonb)
				WHERE cards.id = incoming.card_id AND coalesce(cards.price_date <= incoming.price_date, true)
				RETURNING card_id, variants, cents_by_variant
			), prices AS (
				SELECT card_id, variant, (cents_by_variant->>variant)::numeric / 100 AS price_eur
				FROM accepted, jsonb_array_elements_text(variants) AS variant
			), withdrawn AS (
				DELETE FROM card_prices AS stored USING prices
				WHERE (stored.card_id, stored.variant) = (prices.card_id, prices.variant) AND prices.price_eur IS NULL
			)
			INSERT INTO card_prices AS stored SELECT * FROM prices WHERE price_eur IS NOT NULL
			ON CONFLICT (card_id, variant) DO UPDATE SET price_eur = excluded.price_eur
			WHERE stored.price_eur <> excluded.price_eur`, string(batchJSON)).Error
		if err != nil {
			return err
		}
	}
	return nil
}

func findPrices(ctx context.Context, db *gorm.DB, cardIDs []string) ([]api.CardPrice, error) {
	var rows []struct {
		CardID         string
		PriceEur       *float64
		PriceDate      *string
		CentsByVariant map[string]int64 `gorm:"serializer:json"`
	}
	err := db.WithContext(ctx).Raw(`
		SELECT cards.id AS card_id,
			min(price_eur) FILTER (WHERE variant = variants->>0) AS price_eur,
			min(to_char(price_date, 'YYYY-MM-DD')) FILTER (WHERE variant IS NOT NULL) AS price_date,
			coalesce(jsonb_object_agg(variant, (price_eur * 100)::bigint) FILTER (WHERE variant IS NOT NULL), '{}')
				AS cents_by_variant
		FROM cards LEFT JOIN card_prices ON card_id = cards.id
		WHERE cards.id IN ? GROUP BY cards.id ORDER BY cards.id`, cardIDs).Scan(&rows).Error
	prices := make([]api.CardPrice, len(rows))
	for index, row := range rows {
		prices[index] = api.CardPrice{
			CardID: row.CardID, PriceEur: row.PriceEur, PriceUpdatedAt: row.PriceDate, PriceCentsByVariant: row.CentsByVariant,
		}
	}
	return prices, err
}
