// Package account implements users, sessions, mailed links and Premium.
package account

import (
	"time"

	"github.com/google/uuid"

	"cardloft/server/api"
)

// User is a row of users.
type User struct {
	ID              uuid.UUID
	Email           string
	PasswordHash    string
	DisplayName     string
	IsEmailVerified bool
	Premium         bool
	// PremiumUntil is nil when Premium never expires.
	PremiumUntil *time.Time
	CreatedAt    time.Time
}

// Identity is the session and the user behind a valid token.
type Identity struct {
	SessionID uuid.UUID
	User      User
}

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

type linkPurpose string

const (
	purposeSignIn   linkPurpose = "sign_in"
	purposeDeletion linkPurpose = "deletion"
)

type mailLink struct {
	TokenHash string `gorm:"primaryKey"`
	Email     string
	Purpose   linkPurpose
	ExpiresAt time.Time
}

type receipt struct {
	TransactionID string `gorm:"primaryKey"`
	UserID        uuid.UUID
}

// HasPremium reports whether Premium applies at now.
func (u User) HasPremium(now time.Time) bool {
	return u.Premium && (u.PremiumUntil == nil || u.PremiumUntil.After(now))
}

func (u User) toAPI(now time.Time) api.User {
	user := api.User{
		ID:              u.ID,
		Email:           u.Email,
		DisplayName:     u.DisplayName,
		IsEmailVerified: u.IsEmailVerified,
		HasPassword:     u.PasswordHash != "",
		Premium:         u.HasPremium(now),
		CreatedAt:       u.CreatedAt.UnixMilli(),
	}
	if user.Premium && u.PremiumUntil != nil {
		user.PremiumUntil = new(u.PremiumUntil.UnixMilli())
	}
	return user
}
