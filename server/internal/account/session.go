package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

const sessionLifetime = 90 * 24 * time.Hour

// Authenticate returns apierror.ErrUnauthorized for a forged, expired or revoked token.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.SigningSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return Identity{}, apierror.ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Identity{}, apierror.ErrUnauthorized
	}
	var user User
	err = s.DB.WithContext(ctx).Take(&user, "id = (SELECT user_id FROM sessions WHERE id = ?)", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, apierror.ErrUnauthorized
	}
	if err != nil {
		return Identity{}, fmt.Errorf("load session: %w", err)
	}
	return Identity{SessionID: sessionID, User: user}, nil
}

// LogOut revokes the identity's token.
func (s *Service) LogOut(ctx context.Context, identity Identity) error {
	return s.DB.WithContext(ctx).Delete(&session{ID: identity.SessionID}).Error
}

func (s *Service) createSession(tx *gorm.DB, user User) (api.Session, error) {
	now := s.Now()
	newSession := session{ID: uuid.New(), UserID: user.ID, ExpiresAt: now.Add(sessionLifetime)}
	if err := tx.Create(&newSession).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        newSession.ID.String(),
		Subject:   user.ID.String(),
		ExpiresAt: jwt.NewNumericDate(newSession.ExpiresAt),
	}).SignedString(s.SigningSecret)
	return api.Session{Token: token, User: user.toAPI(now)}, err
}
