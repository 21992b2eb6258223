package rules

import (
	"cmp"
	"slices"

	"cardloft/server/api"
)

const easyCandidateCount = 5

// mediumNoise is a variable so that expressions with it round as they do in JavaScript. Go would
// evaluate a constant expression exactly.
var mediumNoise = 0.2

// ChooseBotPick returns a card id from pack for a seat whose earlier picks, in order, are pickedIDs.
// Easy consumes one random number, medium one per candidate in pack order, and hard none.
func (p *CardPool) ChooseBotPick(pack, pickedIDs []string, difficulty api.BotDifficulty, random RandomSource) string {
	type candidate struct {
		cardID string
		score  float64
	}
	cardIDs := slices.DeleteFunc(slices.Clone(pack), func(cardID string) bool { return p.getCard(cardID).IsBasicLand })
	if len(cardIDs) == 0 {
		cardIDs = pack
	}
	candidates := make([]candidate, len(cardIDs))
	for index, score := range p.ScoreCards(cardIDs, pickedIDs) {
		if difficulty == api.BotDifficultyMedium {
			score *= 1 - mediumNoise + float64(2*mediumNoise*random())
		}
		candidates[index] = candidate{cardIDs[index], score}
	}
	slices.SortStableFunc(candidates, func(first, second candidate) int { return cmp.Compare(second.score, first.score) })
	if difficulty == api.BotDifficultyEasy {
		return pickRandomItem(candidates[:min(len(candidates), easyCandidateCount)], random).cardID
	}
	return candidates[0].cardID
}
