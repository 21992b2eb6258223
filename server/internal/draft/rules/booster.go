package rules

import (
	"errors"
	"fmt"
	"slices"

	"cardloft/server/internal/catalog"
)

// slotRarities is the order in which rarity weights are accumulated.
var slotRarities = []string{basicLandRarity, "common", "uncommon", "rare", "mythic", "special"}

// rarityFallbackOrder lists, for each drawn rarity, the rarities to try until one has a card left.
var rarityFallbackOrder = map[string][]string{
	basicLandRarity: slotRarities,
	"common":        {"common", "uncommon", "rare", "mythic", "special", basicLandRarity},
	"uncommon":      {"uncommon", "common", "rare", "mythic", "special", basicLandRarity},
	"rare":          {"rare", "mythic", "special", "uncommon", "common", basicLandRarity},
	"mythic":        {"mythic", "rare", "special", "uncommon", "common", basicLandRarity},
	"special":       {"special", "mythic", "rare", "uncommon", "common", basicLandRarity},
}

// DealPacks generates all boosters: first those of pack 1 for each seat, then of packs 2 and 3.
func (p *CardPool) DealPacks(slots []catalog.BoosterSlot, random RandomSource) (*Packs, error) {
	var packs Packs
	for packIndex := range PackCount {
		for seatIndex := range SeatCount {
			cardIDs, err := p.generateBooster(slots, random)
			if err != nil {
				return nil, err
			}
			if len(cardIDs) != PackSize {
				return nil, fmt.Errorf("the slots yield %d cards; expected %d", len(cardIDs), PackSize)
			}
			packs[packIndex][seatIndex] = cardIDs
		}
	}
	return &packs, nil
}

// generateBooster repeats no name. Each card consumes three random numbers: rarity, name and printing.
func (p *CardPool) generateBooster(slots []catalog.BoosterSlot, random RandomSource) ([]string, error) {
	var cardIDs, usedNames []string
	for _, slot := range slots {
		for range slot.CardCount {
			candidates := p.findCandidates(drawRarity(slot, random), usedNames)
			if len(candidates) == 0 {
				return nil, errors.New("the set has too few distinct names, or a slot has no positive weight")
			}
			drawn := drawPrinting(preferVariant(candidates, slot.Variant), random)
			cardIDs, usedNames = append(cardIDs, drawn.ID), append(usedNames, drawn.Name)
		}
	}
	return cardIDs, nil
}

// drawRarity returns "" when no weight is positive.
func drawRarity(slot catalog.BoosterSlot, random RandomSource) string {
	totalWeight := 0.0
	for _, rarity := range slotRarities {
		totalWeight += slot.RarityWeights[rarity]
	}
	threshold, upperBound := random()*totalWeight, 0.0
	for _, rarity := range slotRarities {
		if upperBound += slot.RarityWeights[rarity]; threshold < upperBound {
			return rarity
		}
	}
	return ""
}

func (p *CardPool) findCandidates(drawnRarity string, usedNames []string) []*card {
	for _, rarity := range rarityFallbackOrder[drawnRarity] {
		candidates := filterCards(p.cardsByRarity[rarity], func(c *card) bool { return !slices.Contains(usedNames, c.Name) })
		if len(candidates) > 0 {
			return candidates
		}
	}
	return nil
}

// preferVariant narrows candidates to those printed in variant, unless none is.
func preferVariant(candidates []*card, variant string) []*card {
	if matches := filterCards(candidates, func(c *card) bool { return slices.Contains(c.Variants, variant) }); len(matches) > 0 {
		return matches
	}
	return candidates
}

func drawPrinting(candidates []*card, random RandomSource) *card {
	isListed := make(map[string]bool, len(candidates))
	names := make([]string, 0, len(candidates))
	for _, candidate := range candidates {
		if !isListed[candidate.Name] {
			isListed[candidate.Name] = true
			names = append(names, candidate.Name)
		}
	}
	name := pickRandomItem(names, random)
	return pickRandomItem(filterCards(candidates, func(c *card) bool { return c.Name == name }), random)
}

func filterCards(cards []*card, isKept func(*card) bool) []*card {
	return slices.DeleteFunc(slices.Clone(cards), func(c *card) bool { return !isKept(c) })
}

func pickRandomItem[Item any](items []Item, random RandomSource) Item {
	return items[int(random()*float64(len(items)))]
}
