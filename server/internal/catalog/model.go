// Package catalog imports the catalog builder's output and publishes its catalog.db.
package catalog

// CardSet is a row of card_sets and a "set" record of catalog.jsonl.gz.
type CardSet struct {
	ID           string        `json:"id"`
	Name         string        `json:"name"`
	BoosterSlots []BoosterSlot `json:"boosterSlots" gorm:"serializer:json"`
	IsDraftable  bool          `json:"isDraftable"`
}

// BoosterSlot yields CardCount cards of a booster, each with a rarity drawn by RarityWeights.
type BoosterSlot struct {
	Name          string             `json:"name"`
	CardCount     int                `json:"cardCount"`
	RarityWeights map[string]float64 `json:"rarityWeights"`
	Variant       string             `json:"variant,omitempty"`
}

// Card is a row of cards and, with its prices, a "card" record of catalog.jsonl.gz.
type Card struct {
	ID            string      `json:"id"`
	SetID         string      `json:"setId"`
	Name          string      `json:"name"`
	Rarity        string      `json:"rarity"`
	ColorIdentity []string    `json:"colorIdentity" gorm:"serializer:json"`
	ManaCost      string      `json:"manaCost"`
	Variants      []string    `json:"variants" gorm:"serializer:json"`
	DraftRating   float64     `json:"draftRating"`
	IsLand        bool        `json:"isLand"`
	IsBasicLand   bool        `json:"isBasicLand"`
	IsBoosterCard bool        `json:"isBoosterCard"`
	ImageURLs     []ImageURLs `json:"imageUrls" gorm:"serializer:json;column:image_urls"`
}

// ImageURLs locates the images of one face at their origin.
type ImageURLs struct {
	Grid string `json:"grid"`
	Full string `json:"full"`
}

type catalogRelease struct {
	SHA256        string `gorm:"primaryKey;column:sha256"`
	SchemaVersion int
	BuiltAt       int64
	ByteCount     int64
}

// getMediaPath returns the release's file, relative to MEDIA_DIRECTORY.
func (r catalogRelease) getMediaPath() string {
	return "catalog/" + r.SHA256 + ".db"
}
