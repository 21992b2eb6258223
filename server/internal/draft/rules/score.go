package rules

// The constants are explained in packages/rules/src/bots/card-score.ts. A product that is added to
// something is wrapped in float64, which forbids a fused multiply-add and its different rounding.
const (
	uncommittedPickCount    = 5
	commitmentWeight        = 9.2
	commitmentWeightPerPick = 0.05
	multicolorBonus         = 1.5
	landBonus               = 1.2
	landBonusPerPick        = 0.04
	colorlessFit            = 0.65
	halfFitShare            = 0.14
	basePickWeight          = 9
	pickWeightDecay         = 0.966
	landPickWeightFactor    = 0.5
)

var rarityBonus = map[string]float64{"common": 0, "uncommon": 0.05, "rare": 0.1, "mythic": 0.15, "special": 0.1}

type valueByColor [len(manaColors)]float64

// ScoreCards returns the score of each of cardIDs for a seat whose picks, in order, are pickedIDs.
func (p *CardPool) ScoreCards(cardIDs, pickedIDs []string) []float64 {
	fitByColor := getFitByColor(p.getColorWeights(pickedIDs))
	pickCount := float64(len(pickedIDs))
	scores := make([]float64, len(cardIDs))
	for index, cardID := range cardIDs {
		scored := p.getCard(cardID)
		scores[index] = rarityBonus[scored.Rarity] + scored.DraftRating
		if scored.IsLand {
			scores[index] += landBonus + float64(landBonusPerPick*pickCount)
		}
		if pickCount >= uncommittedPickCount {
			scores[index] += getCommitmentBonus(scored, fitByColor, pickCount)
		}
	}
	return scores
}

func (p *CardPool) getColorWeights(pickedIDs []string) valueByColor {
	var weights valueByColor
	for _, cardID := range pickedIDs {
		picked := p.getCard(cardID)
		pickWeight := basePickWeight + picked.DraftRating
		if picked.IsLand {
			pickWeight = float64(pickWeight * landPickWeightFactor)
		}
		var colors colorSet
		for _, requirement := range picked.colorRequirements {
			colors |= requirement
		}
		for colorIndex := range weights {
			weights[colorIndex] = float64(weights[colorIndex] * pickWeightDecay)
			if colors.contains(colorIndex) && !picked.IsBasicLand {
				weights[colorIndex] += pickWeight
			}
		}
	}
	return weights
}

// getFitByColor maps each colour's share onto an S-curve from 0 (absent) to almost 1 (main colour).
func getFitByColor(weights valueByColor) valueByColor {
	var fitByColor valueByColor
	totalWeight := 0.0
	for _, weight := range weights {
		totalWeight += weight
	}
	if totalWeight == 0 {
		return fitByColor
	}
	for colorIndex, weight := range weights {
		ratio := weight / totalWeight / halfFitShare
		cubedRatio := float64(ratio * ratio * ratio)
		fitByColor[colorIndex] = cubedRatio / (1 + cubedRatio)
	}
	return fitByColor
}

func getCommitmentBonus(scored *card, fitByColor valueByColor, pickCount float64) float64 {
	weight := commitmentWeight + float64(commitmentWeightPerPick*pickCount)
	if len(scored.colorRequirements) == 0 {
		return float64(weight * colorlessFit)
	}
	totalFit, minFit := 0.0, 1.0
	for _, requirement := range scored.colorRequirements {
		fit := 0.0
		for colorIndex, colorFit := range fitByColor {
			if requirement.contains(colorIndex) {
				fit = max(fit, colorFit)
			}
		}
		totalFit, minFit = totalFit+fit, min(minFit, fit)
	}
	meanFit := totalFit / float64(len(scored.colorRequirements))
	if scored.IsLand || len(scored.colorRequirements) == 1 {
		return float64(weight * meanFit)
	}
	return float64(weight*(meanFit+minFit)/2) + multicolorBonus
}
