package catalog

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"cardloft/server/internal/database"
	"cardloft/server/internal/media"
	"cardloft/server/internal/price"
)

const batchRowCount = 2000

// ImportResult describes a finished import.
type ImportResult struct {
	// IsUnchanged means that the server already had this catalog. The counts are then 0.
	IsUnchanged bool
	SetCount    int
	CardCount   int
}

func (r ImportResult) String() string {
	if r.IsUnchanged {
		return "The catalog is unchanged."
	}
	return fmt.Sprintf("Imported %d sets and %d cards.", r.SetCount, r.CardCount)
}

// Import replaces the catalog with the builder's output in sourceDirectory, in one transaction, and
// publishes its catalog.db under mediaDirectory. Prices with a later date than the catalog's stay.
func Import(ctx context.Context, db *gorm.DB, sourceDirectory, mediaDirectory string) (ImportResult, error) {
	db = db.WithContext(ctx)
	databaseFile, err := os.ReadFile(filepath.Join(sourceDirectory, "catalog.db"))
	if err != nil {
		return ImportResult{}, err
	}
	release := catalogRelease{SHA256: fmt.Sprintf("%x", sha256.Sum256(databaseFile)), ByteCount: int64(len(databaseFile))}
	// The file has a name of its own and precedes the commit, so no client is sent to a missing file.
	if err := media.SaveFile(mediaDirectory, release.getMediaPath(), bytes.NewReader(databaseFile)); err != nil {
		return ImportResult{}, fmt.Errorf("publish catalog.db: %w", err)
	}
	if result := db.Limit(1).Find(&release); result.Error != nil || result.RowsAffected > 0 {
		return ImportResult{IsUnchanged: true}, result.Error
	}

	content, err := readRecords(filepath.Join(sourceDirectory, "catalog.jsonl.gz"))
	if err != nil {
		return ImportResult{}, fmt.Errorf("read catalog.jsonl.gz: %w", err)
	}
	release.SchemaVersion, release.BuiltAt = content.header.SchemaVersion, content.header.BuiltAt
	if err := db.Transaction(func(tx *gorm.DB) error { return replaceCatalog(tx, release, content) }); err != nil {
		return ImportResult{}, fmt.Errorf("store catalog: %w", err)
	}
	return ImportResult{SetCount: len(content.sets), CardCount: len(content.cards)}, nil
}

func replaceCatalog(tx *gorm.DB, release catalogRelease, content records) error {
	if err := price.LockPrices(tx); err != nil {
		return err
	}
	if err := replaceRows(tx, content.sets); err != nil {
		return err
	}
	if err := replaceRows(tx, []catalogRelease{release}); err != nil {
		return err
	}
	if err := replaceCards(tx, content.cards); err != nil {
		return err
	}
	return price.ApplyUpdates(tx, content.prices)
}

func replaceRows[Row any](tx *gorm.DB, rows []Row) error {
	if err := tx.Where("true").Delete(new(Row)).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(rows, batchRowCount).Error
}

// replaceCards updates the cards that remain in place, which keeps their prices.
func replaceCards(tx *gorm.DB, cards []Card) error {
	cardIDs := make(database.Column[string], len(cards))
	for index, card := range cards {
		cardIDs[index] = card.ID
	}
	err := tx.Exec("DELETE FROM cards WHERE id IN (SELECT id FROM cards EXCEPT SELECT unnest(?::text[]))",
		cardIDs.ToArray()).Error
	if err != nil {
		return err
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(cards, batchRowCount).Error; err != nil {
		return err
	}
	// Without statistics for the new rows, the planner joins the prices in quadratic time.
	return tx.Exec("ANALYZE cards").Error
}
