package catalog

import "gorm.io/gorm"

// FindSet returns gorm.ErrRecordNotFound for an unknown setID.
func FindSet(db *gorm.DB, setID string) (CardSet, error) {
	var set CardSet
	err := db.Take(&set, "id = ?", setID).Error
	return set, err
}

// ListBoosterCards returns the cards that the set's boosters can hold, ordered by id.
func ListBoosterCards(db *gorm.DB, setID string) ([]Card, error) {
	var cards []Card
	err := db.Omit("image_urls").Order("id").Find(&cards, "set_id = ? AND is_booster_card", setID).Error
	return cards, err
}
