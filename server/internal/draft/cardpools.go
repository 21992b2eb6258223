package draft

import (
	"sync"
	"time"

	"gorm.io/gorm"

	"cardloft/server/internal/catalog"
	"cardloft/server/internal/draft/rules"
)

// cardPoolLifetime bounds how long a process scores with the ratings of a replaced catalog.
const cardPoolLifetime = time.Minute

type cachedCardPool struct {
	pool     *rules.CardPool
	loadedAt time.Time
}

// cardPoolCache holds the booster cards of the sets that have been drafted.
type cardPoolCache struct {
	bySetID sync.Map
}

func (c *cardPoolCache) getPool(db *gorm.DB, setID string) (*rules.CardPool, error) {
	if cached, ok := c.bySetID.Load(setID); ok && time.Since(cached.(cachedCardPool).loadedAt) < cardPoolLifetime {
		return cached.(cachedCardPool).pool, nil
	}
	cards, err := catalog.ListBoosterCards(db, setID)
	if err != nil {
		return nil, err
	}
	pool := rules.NewCardPool(cards)
	c.bySetID.Store(setID, cachedCardPool{pool: pool, loadedAt: time.Now()})
	return pool, nil
}
