package draft

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/account"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/ratelimit"
)

const (
	// DefaultPingInterval is the release server's Options.PingInterval.
	DefaultPingInterval = 15 * time.Second

	maxListedDraftCount = 50
	abandonedRetention  = time.Hour
)

// Authenticator resolves the token in a socket's first message.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (account.Identity, error)
}

// UnlockChecker reports the ad unlocks that a user has synced.
type UnlockChecker interface {
	HasUnlock(ctx context.Context, userID uuid.UUID, feature api.UnlockFeature) (bool, error)
}

// Options holds the dependencies of a Service.
type Options struct {
	DB            *gorm.DB
	DatabaseURL   string
	Logger        *slog.Logger
	Now           func() time.Time
	Registry      prometheus.Registerer
	Limiter       *ratelimit.Limiter
	Rules         ratelimit.Rules
	Authenticator Authenticator
	Unlocks       UnlockChecker
	PublicURL     string
	// PingInterval also scales the read timeout and the interval at which a socket's token is checked.
	PingInterval time.Duration
}

// Service implements the draft operations. They complete only while Run is running.
type Service struct {
	Options
	engine      *engine
	sockets     sync.WaitGroup
	socketCount prometheus.Gauge
	// closing is closed when the sockets must end.
	closing chan struct{}
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{
		Options: options,
		engine:  newEngine(options),
		closing: make(chan struct{}),
		socketCount: promauto.With(options.Registry).NewGauge(prometheus.GaugeOpts{
			Name: "cardloft_draft_sockets",
			Help: "Open draft sockets.",
		}),
	}
}

// Run works until ctx ends. It then closes the sockets and commits their disconnections.
func (s *Service) Run(ctx context.Context) {
	engineCtx, stopEngine := context.WithCancel(context.WithoutCancel(ctx))
	go s.engine.run(engineCtx)
	<-ctx.Done()
	close(s.closing)
	s.sockets.Wait()
	stopEngine()
	<-s.engine.stopped
}

// ListDrafts returns the newest drafts in which the user has a seat.
func (s *Service) ListDrafts(ctx context.Context, userID uuid.UUID) (api.DraftList, error) {
	db := s.DB.WithContext(ctx)
	var rows []draft
	err := db.Where("status <> ? AND id IN (SELECT draft_id FROM draft_seats WHERE user_id = ?)", api.DraftStatusAbandoned, userID).
		Order("created_at DESC, id").Limit(maxListedDraftCount).Find(&rows).Error
	if err != nil {
		return api.DraftList{}, err
	}
	states, err := loadSeating(db, rows)
	list := api.DraftList{Drafts: []api.Draft{}}
	for _, row := range rows {
		if listed, seatErr := s.describeDraft(states[row.ID], userID); seatErr == nil {
			list.Drafts = append(list.Drafts, listed)
		}
	}
	return list, err
}

// LeaveDraft gives up the user's seat.
func (s *Service) LeaveDraft(draftID, userID uuid.UUID) error {
	_, err := s.engine.execute(draftID, func(next *transition) error { return next.removeUser(userID) })
	return err
}

// LeaveAllDrafts gives up every seat of the user.
func (s *Service) LeaveAllDrafts(ctx context.Context, userID uuid.UUID) error {
	var draftIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&draftSeat{}).Where("user_id = ?", userID).Pluck("draft_id", &draftIDs).Error; err != nil {
		return err
	}
	for _, draftID := range draftIDs {
		if err := s.LeaveDraft(draftID, userID); err != nil && !errors.Is(err, apierror.ErrNotFound) {
			return err
		}
	}
	return nil
}

// DeleteExpiredRows removes the drafts that were abandoned a while ago.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Delete(&draft{}, "status = ? AND deadline <= ?", api.DraftStatusAbandoned, s.Now().Add(-abandonedRetention).UnixMilli()).Error
}

func (s *Service) describeDraft(current *state, userID uuid.UUID) (api.Draft, error) {
	seatIndex, err := current.findSeat(userID)
	return current.toAPI(seatIndex, s.PublicURL), err
}

// executeForUser commits apply and returns the draft as the user sees it.
func (s *Service) executeForUser(draftID, userID uuid.UUID, apply func(*transition) error) (api.Draft, error) {
	committed, err := s.engine.execute(draftID, apply)
	if err != nil {
		return api.Draft{}, err
	}
	return s.describeDraft(committed, userID)
}

// readDraft returns the current state of a draft in which the user has a seat, and that seat's index.
func (s *Service) readDraft(draftID, userID uuid.UUID) (*state, int, error) {
	current, err := s.engine.execute(draftID, changeNothing)
	if err != nil {
		return nil, 0, err
	}
	seatIndex, err := current.findSeat(userID)
	return current, seatIndex, err
}
