// Package rules mirrors booster generation, pack passing and bot scoring from packages/rules. Both
// implementations must reproduce fixtures/conformance.json.
package rules

import "slices"

const (
	SeatCount  = 8
	PackCount  = 3
	PackSize   = 14
	RoundCount = PackCount * PackSize
)

// RandomSource returns a uniformly distributed number in the interval [0, 1).
type RandomSource func() float64

// Packs holds the card ids of the opened boosters, by pack index and the opener's seat index.
type Packs [PackCount][SeatCount][]string

// Pick is one seat's pick in one round. CardID is empty until the seat has picked.
type Pick struct {
	CardID string
	Auto   bool
}

// Round holds the picks of one round by seat index.
type Round [SeatCount]Pick

// GetPickPosition converts a zero-based round index to its pack and pick number, which count from 1.
func GetPickPosition(roundIndex int) (packNo, pickNo int) {
	return roundIndex/PackSize + 1, roundIndex%PackSize + 1
}

// GetHeldPack returns the card ids that the seat holds in the round that follows completedRounds.
func GetHeldPack(packs *Packs, completedRounds []Round, seatIndex int) []string {
	roundIndex := len(completedRounds)
	packNo, pickNo := GetPickPosition(roundIndex)
	takenCardIDs := make([]string, 0, PackSize)
	for passCount := 1; passCount < pickNo; passCount++ {
		holderIndex := getEarlierHolder(seatIndex, packNo, passCount)
		takenCardIDs = append(takenCardIDs, completedRounds[roundIndex-passCount][holderIndex].CardID)
	}
	openedPack := packs[packNo-1][getEarlierHolder(seatIndex, packNo, pickNo-1)]
	return slices.DeleteFunc(slices.Clone(openedPack), func(cardID string) bool {
		return slices.Contains(takenCardIDs, cardID)
	})
}

// getEarlierHolder returns the seat that held the current pack of seatIndex passCount passes earlier.
// Packs 1 and 3 pass to the next seat, and pack 2 to the previous one.
func getEarlierHolder(seatIndex, packNo, passCount int) int {
	offset := passCount
	if packNo%2 == 1 {
		offset = -passCount
	}
	return ((seatIndex+offset)%SeatCount + SeatCount) % SeatCount
}
