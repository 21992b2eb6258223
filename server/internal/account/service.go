package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/mail"
	"cardloft/server/internal/ratelimit"
)

// MailSender delivers mail.
type MailSender interface {
	Send(ctx context.Context, message mail.Message) error
}

// Options holds the dependencies of a Service.
type Options struct {
	DB              *gorm.DB
	Logger          *slog.Logger
	Now             func() time.Time
	Limiter         *ratelimit.Limiter
	Rules           ratelimit.Rules
	MailSender      MailSender
	ReceiptVerifier ReceiptVerifier
	PublicURL       string
	SigningSecret   []byte
	BcryptCost      int
	// BeforeDelete removes the user's data that no foreign key cascades to.
	BeforeDelete func(ctx context.Context, userID uuid.UUID) error
}

// Service implements the account operations.
type Service struct {
	Options
	backgroundMails sync.WaitGroup
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{Options: options}
}

// WaitForMail blocks until the mail that is being sent in the background has left.
func (s *Service) WaitForMail() {
	s.backgroundMails.Wait()
}

// SetDisplayName stores the name that other players see.
func (s *Service) SetDisplayName(ctx context.Context, user User, input string) (api.User, error) {
	displayName, err := normalizeDisplayName(input)
	if err != nil {
		return api.User{}, err
	}
	user.DisplayName = displayName
	err = s.DB.WithContext(ctx).Model(&user).Update("display_name", displayName).Error
	return user.toAPI(s.Now()), err
}

// DeleteUser removes the user and, through foreign keys, every row that belongs to it.
func (s *Service) DeleteUser(ctx context.Context, user User) error {
	if err := s.BeforeDelete(ctx, user.ID); err != nil {
		return fmt.Errorf("prepare deletion of user %s: %w", user.ID, err)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&mailLink{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
}

// DeleteExpiredRows removes expired sessions and links.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	return errors.Join(
		db.Delete(&session{}, "expires_at <= ?", s.Now()).Error,
		db.Delete(&mailLink{}, "expires_at <= ?", s.Now()).Error,
	)
}

// findUser returns gorm.ErrRecordNotFound when no user has email.
func findUser(db *gorm.DB, email string) (User, error) {
	var user User
	err := db.Take(&user, "email = ?", email).Error
	return user, err
}

// lockUser serializes the transactions that change a user's credentials, sessions or Premium.
func lockUser(tx *gorm.DB, email string) (User, error) {
	return findUser(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), email)
}

// lockIdentity locks the identity's user and confirms that its session was not revoked meanwhile.
func lockIdentity(tx *gorm.DB, identity Identity) (User, error) {
	user, err := lockUser(tx, identity.User.Email)
	if err == nil {
		err = tx.Take(&session{}, "id = ?", identity.SessionID).Error
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apierror.ErrUnauthorized
	}
	return user, err
}
