package draft

import (
	"cmp"
	"context"
	cryptorand "crypto/rand"
	"errors"
	"math/big"
	"math/rand/v2"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/account"
	"cardloft/server/internal/catalog"
	"cardloft/server/internal/draft/rules"
)

const (
	// codeAlphabet omits the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 6/G, 8/B and V.
	codeAlphabet       = "ACDEFHJKMNPQRTUWXY3479"
	codeLength         = 6
	defaultPickSeconds = 45
)

// CreateDraft opens a lobby with host in seat 1.
func (s *Service) CreateDraft(ctx context.Context, host account.User, settings api.DraftSettings) (api.Draft, error) {
	if _, err := s.findDraftableSet(ctx, settings.SetID); err != nil {
		return api.Draft{}, err
	}
	hasAccess, err := s.canUseBots(ctx, host, settings.Difficulty)
	if err != nil || !hasAccess {
		return api.Draft{}, cmp.Or[error](err, errPremiumRequired)
	}
	if err := s.Limiter.CountAttempt(ctx, s.Rules.NewDraftPerUser, host.ID.String()); err != nil {
		return api.Draft{}, err
	}
	lobby := transition{now: s.Now(), state: state{draft: draft{
		ID:          uuid.New(),
		SetID:       settings.SetID,
		Difficulty:  settings.Difficulty,
		PickSeconds: *cmp.Or(settings.PickSeconds, new(defaultPickSeconds)),
		Status:      api.DraftStatusLobby,
		HostSeatNo:  1,
		CreatedAt:   s.Now().UnixMilli(),
	}}}
	for seatIndex := range lobby.seats {
		lobby.seats[seatIndex] = draftSeat{DraftID: lobby.ID, SeatNo: seatIndex + 1}
	}
	if err := lobby.addUser(host); err != nil {
		return api.Draft{}, err
	}
	if err := s.insertLobby(ctx, &lobby.state); err != nil {
		return api.Draft{}, err
	}
	return s.describeDraft(&lobby.state, host.ID)
}

// PreviewDraft returns the settings of the pod that the user could join with code.
func (s *Service) PreviewDraft(ctx context.Context, userID uuid.UUID, code, clientAddress string) (api.DraftPreview, error) {
	row, err := s.findByCode(ctx, userID, code, clientAddress)
	if err != nil {
		return api.DraftPreview{}, err
	}
	states, err := loadSeating(s.DB.WithContext(ctx), []draft{row})
	if err != nil {
		return api.DraftPreview{}, err
	}
	if _, err := states[row.ID].findSeat(userID); err != nil {
		if _, err := states[row.ID].findFreeSeat(); err != nil {
			return api.DraftPreview{}, err
		}
	}
	set, err := s.findDraftableSet(ctx, row.SetID)
	return api.DraftPreview{SetID: row.SetID, SetName: set.Name, Difficulty: row.Difficulty, PickSeconds: row.PickSeconds}, err
}

// JoinDraft seats the user in the pod that has code.
func (s *Service) JoinDraft(ctx context.Context, user account.User, code, clientAddress string) (api.Draft, error) {
	row, err := s.findByCode(ctx, user.ID, code, clientAddress)
	if err != nil {
		return api.Draft{}, err
	}
	return s.executeForUser(row.ID, user.ID, func(next *transition) error { return next.addUser(user) })
}

// StartDraft deals the packs before the transaction, which other drafts share.
func (s *Service) StartDraft(ctx context.Context, user account.User, draftID uuid.UUID) (api.Draft, error) {
	lobby, _, err := s.readDraft(draftID, user.ID)
	if err != nil {
		return api.Draft{}, err
	}
	hasAccess, err := s.canUseBots(ctx, user, lobby.Difficulty)
	if err != nil {
		return api.Draft{}, err
	}
	packs, err := s.dealPacks(ctx, lobby.SetID)
	if err != nil {
		return api.Draft{}, err
	}
	return s.executeForUser(draftID, user.ID, func(next *transition) error { return next.startDraft(user.ID, packs, hasAccess) })
}

func (s *Service) insertLobby(ctx context.Context, lobby *state) error {
	for {
		lobby.Code = generateCode()
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := tx.Create(&lobby.draft).Error; err != nil {
				return err
			}
			return tx.Create(lobby.seats[:]).Error
		})
		if isCodeTaken := errors.Is(err, gorm.ErrDuplicatedKey); !isCodeTaken {
			return err
		}
	}
}

func generateCode() string {
	code := make([]byte, codeLength)
	for index := range code {
		// The default reader never returns an error.
		letterIndex, _ := cryptorand.Int(cryptorand.Reader, big.NewInt(int64(len(codeAlphabet))))
		code[index] = codeAlphabet[letterIndex.Int64()]
	}
	return string(code)
}

// findByCode counts only unknown codes towards the rate limits.
func (s *Service) findByCode(ctx context.Context, userID uuid.UUID, code, clientAddress string) (draft, error) {
	if err := s.Limiter.CountAttempt(ctx, s.Rules.DraftCodePerUser, userID.String()); err != nil {
		return draft{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, s.Rules.DraftCodePerAddress, clientAddress); err != nil {
		return draft{}, err
	}
	var row draft
	err := s.DB.WithContext(ctx).Take(&row, "code = ? AND status <> ?", strings.ToUpper(code), api.DraftStatusAbandoned).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return draft{}, errUnknownCode
	}
	return row, errors.Join(err,
		s.Limiter.RefundAttempt(ctx, s.Rules.DraftCodePerUser, userID.String()),
		s.Limiter.RefundAttempt(ctx, s.Rules.DraftCodePerAddress, clientAddress))
}

func (s *Service) findDraftableSet(ctx context.Context, setID string) (catalog.CardSet, error) {
	set, err := catalog.FindSet(s.DB.WithContext(ctx), setID)
	if errors.Is(err, gorm.ErrRecordNotFound) || (err == nil && !set.IsDraftable) {
		return catalog.CardSet{}, errSetNotDraftable
	}
	return set, err
}

func (s *Service) dealPacks(ctx context.Context, setID string) (*rules.Packs, error) {
	set, err := s.findDraftableSet(ctx, setID)
	if err != nil {
		return nil, err
	}
	pool, err := s.engine.cardPools.getPool(s.DB.WithContext(ctx), setID)
	if err != nil {
		return nil, err
	}
	return pool.DealPacks(set.BoosterSlots, rand.Float64)
}

func (s *Service) canUseBots(ctx context.Context, user account.User, difficulty api.BotDifficulty) (bool, error) {
	if difficulty != api.BotDifficultyHard || user.HasPremium(s.Now()) {
		return true, nil
	}
	return s.Unlocks.HasUnlock(ctx, user.ID, api.UnlockFeatureHardBots)
}
