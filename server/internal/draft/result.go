package draft

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"cardloft/server/api"
	"cardloft/server/internal/draft/rules"
)

type draftEvaluation struct {
	DraftID uuid.UUID `gorm:"primaryKey"`
	SeatNo  int       `gorm:"primaryKey;autoIncrement:false"`
	UserID  uuid.UUID
	Score   int
	Notes   []string `gorm:"serializer:json"`
}

// GetResult reveals every booster and pick of a finished draft to one of its players.
func (s *Service) GetResult(ctx context.Context, draftID, userID uuid.UUID) (api.DraftResult, error) {
	finished, ownSeatIndex, err := s.readFinishedDraft(draftID, userID)
	if err != nil {
		return api.DraftResult{}, err
	}
	seats := make([]api.DraftSeatResult, rules.SeatCount)
	for seatIndex := range seats {
		seats[seatIndex] = api.DraftSeatResult{SeatNo: seatIndex + 1, Picks: finished.listPicks(seatIndex)}
		for packIndex := range rules.PackCount {
			seats[seatIndex].Boosters = append(seats[seatIndex].Boosters, finished.packs[packIndex][seatIndex])
		}
	}
	var evaluations []draftEvaluation
	err = s.DB.WithContext(ctx).Find(&evaluations, "draft_id = ?", draftID).Error
	for _, evaluation := range evaluations {
		seats[evaluation.SeatNo-1].Evaluation = &api.DraftEvaluation{Score: evaluation.Score, Notes: evaluation.Notes}
	}
	return api.DraftResult{Draft: finished.toAPI(ownSeatIndex, s.PublicURL), Seats: seats}, err
}

// SaveEvaluation stores or replaces the evaluation of the user's seat.
func (s *Service) SaveEvaluation(ctx context.Context, draftID, userID uuid.UUID, evaluation api.DraftEvaluation) error {
	_, seatIndex, err := s.readFinishedDraft(draftID, userID)
	if err != nil {
		return err
	}
	row := draftEvaluation{DraftID: draftID, SeatNo: seatIndex + 1, UserID: userID, Score: evaluation.Score, Notes: evaluation.Notes}
	return s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

func (s *Service) readFinishedDraft(draftID, userID uuid.UUID) (*state, int, error) {
	current, seatIndex, err := s.readDraft(draftID, userID)
	if err == nil && current.Status != api.DraftStatusFinished {
		err = errNotFinished
	}
	return current, seatIndex, err
}
