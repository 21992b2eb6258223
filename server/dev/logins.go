package main

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"cardloft/server/internal/account"
)

const (
	freeEmail     = "free@cardloft.test"
	premiumEmail  = "premium@cardloft.test"
	loginPassword = "cardloft-dev"
)

// createTestLogins creates the test accounts that are missing.
func createTestLogins(ctx context.Context, db *gorm.DB) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(loginPassword), bcrypt.MinCost)
	if err != nil {
		return err
	}
	users := []account.User{
		{Email: freeEmail, DisplayName: "Freya"},
		{Email: premiumEmail, DisplayName: "Priam", Premium: true},
	}
	for index := range users {
		users[index].ID = uuid.New()
		users[index].PasswordHash = string(passwordHash)
		users[index].IsEmailVerified = true
	}
	return db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&users).Error
}
