package rules

import (
	"regexp"
	"slices"
	"strings"

	"cardloft/server/internal/catalog"
)

const (
	manaColors = "WUBRG"
	// A land that produces more colours than this fits every deck.
	maxLandColorCount = 3
	basicLandRarity   = "basicLand"
)

var (
	manaSymbolPattern = regexp.MustCompile(`\{[^{}]+\}`)
	// optionalColorPattern matches the symbols that generic mana or life can pay, such as 2/W and W/P.
	optionalColorPattern = regexp.MustCompile(`^2/|/P$`)
)

// colorSet has one bit for each index of manaColors.
type colorSet uint8

func newColorSet(codes ...string) colorSet {
	var colors colorSet
	for colorIndex, code := range manaColors {
		if slices.Contains(codes, string(code)) {
			colors |= 1 << colorIndex
		}
	}
	return colors
}

func (colors colorSet) contains(colorIndex int) bool {
	return colors&(1<<colorIndex) != 0
}

type card struct {
	catalog.Card
	// colorRequirements has one element per distinct coloured symbol: the colours that can pay it.
	colorRequirements []colorSet
}

// CardPool holds a set's booster cards, prepared for dealing and scoring. It is immutable.
type CardPool struct {
	cardByID      map[string]*card
	cardsByRarity map[string][]*card
}

// NewCardPool returns the pool of boosterCards. Their order affects which card a random number draws.
func NewCardPool(boosterCards []catalog.Card) *CardPool {
	pool := &CardPool{cardByID: map[string]*card{}, cardsByRarity: map[string][]*card{}}
	for _, boosterCard := range boosterCards {
		prepared := &card{Card: boosterCard, colorRequirements: getColorRequirements(boosterCard)}
		rarity := boosterCard.Rarity
		if boosterCard.IsBasicLand {
			rarity = basicLandRarity
		}
		pool.cardByID[boosterCard.ID] = prepared
		pool.cardsByRarity[rarity] = append(pool.cardsByRarity[rarity], prepared)
	}
	return pool
}

// getCard returns an unrated card for an id that a catalog import removed during a draft.
func (p *CardPool) getCard(cardID string) *card {
	if known, isKnown := p.cardByID[cardID]; isKnown {
		return known
	}
	return &card{Card: catalog.Card{ID: cardID}}
}

func getColorRequirements(boosterCard catalog.Card) []colorSet {
	var requirements []colorSet
	if boosterCard.IsLand {
		if len(boosterCard.ColorIdentity) > maxLandColorCount {
			return nil
		}
		for _, code := range boosterCard.ColorIdentity {
			requirements = append(requirements, newColorSet(code))
		}
		return requirements
	}
	symbols := manaSymbolPattern.FindAllString(boosterCard.ManaCost, -1)
	for index, symbol := range symbols {
		content := strings.Trim(symbol, "{}")
		colors := newColorSet(strings.Split(content, "/")...)
		if colors != 0 && !slices.Contains(symbols[:index], symbol) && !optionalColorPattern.MatchString(content) {
			requirements = append(requirements, colors)
		}
	}
	return requirements
}
