package rules_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/internal/catalog"
	"cardloft/server/internal/draft/rules"
)

//go:embed fixtures/conformance.json
var conformanceJSON []byte

type conformanceVector struct {
	Name         string
	Cards        []catalog.Card
	Slots        []catalog.BoosterSlot
	Difficulties []api.BotDifficulty
	// RandomNumbers are multiplied by 65,536.
	RandomNumbers []float64
	Expected      struct {
		OpenedPacks     rules.Packs
		Rounds          [][rules.SeatCount]string
		FirstSeatScores [][]float64
	}
}

func replayVector(t *testing.T, vector conformanceVector) {
	remainingNumbers := vector.RandomNumbers
	random := func() float64 {
		number := remainingNumbers[0] / 65536
		remainingNumbers = remainingNumbers[1:]
		return number
	}
	pool := rules.NewCardPool(vector.Cards)

	packs, err := pool.DealPacks(vector.Slots, random)
	require.NoError(t, err)
	require.Equal(t, vector.Expected.OpenedPacks, *packs)

	var rounds []rules.Round
	var pickedIDs [rules.SeatCount][]string
	for roundIndex := range rules.RoundCount {
		scores := pool.ScoreCards(rules.GetHeldPack(packs, rounds, 0), pickedIDs[0])
		require.Equal(t, vector.Expected.FirstSeatScores[roundIndex], scores, "round index %d", roundIndex)
		var round rules.Round
		for seatIndex, difficulty := range vector.Difficulties {
			cardID := pool.ChooseBotPick(rules.GetHeldPack(packs, rounds, seatIndex), pickedIDs[seatIndex], difficulty, random)
			require.Equal(t, vector.Expected.Rounds[roundIndex][seatIndex], cardID, "round index %d, seat index %d", roundIndex, seatIndex)
			round[seatIndex].CardID, pickedIDs[seatIndex] = cardID, append(pickedIDs[seatIndex], cardID)
		}
		rounds = append(rounds, round)
	}
	assert.Empty(t, remainingNumbers)
}

func TestDealingPassingAndScoringMatchTheConformanceVectors(t *testing.T) {
	var vectors []conformanceVector
	require.NoError(t, json.Unmarshal(conformanceJSON, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) { replayVector(t, vector) })
	}
}
