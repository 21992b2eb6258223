package catalog

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"cardloft/server/internal/media"
)

var fileSuffixByFaceIndex = []string{".jpg", "-back.jpg"}

// ListImages returns the images that the catalog names. An empty setID selects every set.
func ListImages(ctx context.Context, db *gorm.DB, setID string) ([]media.Image, error) {
	var cards []Card
	err := db.WithContext(ctx).Select("id", "image_urls").Order("set_id, id").Find(&cards, Card{SetID: setID}).Error
	if err != nil {
		return nil, err
	}
	if len(cards) == 0 {
		return nil, fmt.Errorf("the catalog has no cards for set id %q; import a catalog first", setID)
	}
	var images []media.Image
	for _, card := range cards {
		for faceIndex, urls := range card.ImageURLs[:min(len(card.ImageURLs), len(fileSuffixByFaceIndex))] {
			fileName := card.ID + fileSuffixByFaceIndex[faceIndex]
			images = append(images,
				media.Image{URL: urls.Grid, Path: "cards/grid/" + fileName},
				media.Image{URL: urls.Full, Path: "cards/full/" + fileName})
		}
	}
	return images, nil
}
