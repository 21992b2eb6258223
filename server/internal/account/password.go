package account

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

var (
	errEmailTaken = apierror.New(http.StatusConflict, api.ErrorCodeEmailTaken,
		"An account with this email address already exists.")
	errInvalidCredentials = apierror.New(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials,
		"Wrong email address or password.")
)

// SignUp creates an unverified account with a session, and mails its link in the background.
func (s *Service) SignUp(ctx context.Context, credentials api.Credentials, clientAddress string) (api.Session, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return api.Session{}, err
	}
	if err := validatePassword(credentials.Password); err != nil {
		return api.Session{}, err
	}
	if err := s.countMailAttempt(ctx, email, clientAddress); err != nil {
		return api.Session{}, err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(credentials.Password), s.BcryptCost)
	if err != nil {
		return api.Session{}, err
	}

	user := User{ID: uuid.New(), Email: email, PasswordHash: string(passwordHash), CreatedAt: s.Now()}
	var newSession api.Session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		newSession, err = s.createSession(tx, user)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return api.Session{}, errEmailTaken
	}
	if err != nil {
		return api.Session{}, err
	}
	s.backgroundMails.Go(func() {
		if err := s.sendLink(context.WithoutCancel(ctx), email, verificationMail); err != nil {
			s.Logger.Error("verification mail failed", "userId", user.ID, "error", err)
		}
	})
	return newSession, nil
}

// LogIn creates a session. Only failed attempts count towards the email's rate limit.
func (s *Service) LogIn(ctx context.Context, credentials api.Credentials, clientAddress string) (api.Session, error) {
	email, err := normalizeEmail(credentials.Email)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, s.Rules.LoginPerAddress, clientAddress); err != nil {
		return api.Session{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, s.Rules.LoginPerEmail, email); err != nil {
		return api.Session{}, err
	}
	checkedUser, err := findUser(s.DB.WithContext(ctx), email)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Session{}, err
	}
	if !s.isPasswordCorrect(checkedUser.PasswordHash, credentials.Password) {
		return api.Session{}, errInvalidCredentials
	}
	if err := s.Limiter.RefundAttempt(ctx, s.Rules.LoginPerEmail, email); err != nil {
		return api.Session{}, err
	}

	var newSession api.Session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUser(tx, email)
		if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		// A link sign-in may have cleared the password while bcrypt was running.
		if user.PasswordHash != checkedUser.PasswordHash {
			return errInvalidCredentials
		}
		newSession, err = s.createSession(tx, user)
		return err
	})
	return newSession, err
}

// SetPassword replaces the password and ends the user's other sessions.
func (s *Service) SetPassword(ctx context.Context, identity Identity, password, clientAddress string) (api.User, error) {
	if err := validatePassword(password); err != nil {
		return api.User{}, err
	}
	if err := s.Limiter.CountAttempt(ctx, s.Rules.LoginPerAddress, clientAddress); err != nil {
		return api.User{}, err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return api.User{}, err
	}
	var user User
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if user, err = lockIdentity(tx, identity); err != nil {
			return err
		}
		user.PasswordHash = string(passwordHash)
		if err := tx.Save(&user).Error; err != nil {
			return err
		}
		return tx.Delete(&session{}, "user_id = ? AND id <> ?", user.ID, identity.SessionID).Error
	})
	return user.toAPI(s.Now()), err
}

// isPasswordCorrect takes as long for an empty passwordHash, which would otherwise reveal that the
// address has no account.
func (s *Service) isPasswordCorrect(passwordHash, password string) bool {
	if len(password) > maxPasswordByteCount {
		return false
	}
	if passwordHash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
