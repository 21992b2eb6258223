package account

import (
	"context"
	"errors"
	"net/http"
	"time"

	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

var (
	// ErrInvalidReceipt is what a ReceiptVerifier returns for a receipt that the store refuses.
	ErrInvalidReceipt = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidReceipt,
		"The store did not accept this purchase.")
	errReceiptAlreadyUsed = apierror.New(http.StatusConflict, api.ErrorCodeReceiptAlreadyUsed,
		"This purchase belongs to another account.")
	errBillingUnavailable = apierror.New(http.StatusServiceUnavailable, api.ErrorCodeBillingUnavailable,
		"Purchases are not available.")
)

// Purchase is a verified Premium purchase.
type Purchase struct {
	// TransactionID is unique across stores and stays the same when a subscription renews.
	TransactionID string
	// ExpiresAt is nil for a purchase that never expires.
	ExpiresAt *time.Time
}

// ReceiptVerifier checks a receipt with the store that issued it.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, receipt api.Receipt) (Purchase, error)
}

// UnavailableReceiptVerifier is the ReceiptVerifier of a server that is linked to no store.
type UnavailableReceiptVerifier struct{}

// VerifyReceipt always fails with billing_unavailable.
func (UnavailableReceiptVerifier) VerifyReceipt(context.Context, api.Receipt) (Purchase, error) {
	return Purchase{}, errBillingUnavailable
}

// RedeemReceipt binds a purchase to the user and extends Premium to its expiry. It never shortens it.
func (s *Service) RedeemReceipt(ctx context.Context, identity Identity, storeReceipt api.Receipt) (api.User, error) {
	purchase, err := s.ReceiptVerifier.VerifyReceipt(ctx, storeReceipt)
	if err != nil {
		return api.User{}, err
	}
	var user User
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if user, err = lockIdentity(tx, identity); err != nil {
			return err
		}
		var storedReceipt receipt
		err := tx.Attrs(receipt{UserID: user.ID}).
			FirstOrCreate(&storedReceipt, receipt{TransactionID: purchase.TransactionID}).Error
		if err != nil {
			return err
		}
		if storedReceipt.UserID != user.ID {
			return errReceiptAlreadyUsed
		}
		if purchase.ExpiresAt != nil && user.HasPremium(*purchase.ExpiresAt) {
			return nil
		}
		user.Premium, user.PremiumUntil = true, purchase.ExpiresAt
		return tx.Save(&user).Error
	})
	return user.toAPI(s.Now()), err
}

// SetPremium is the operator's override. A nil premiumUntil grants Premium that never expires.
func SetPremium(ctx context.Context, db *gorm.DB, emailInput string, isPremium bool, premiumUntil *time.Time) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	result := db.WithContext(ctx).Model(&User{}).Where("email = ?", email).
		Updates(map[string]any{"premium": isPremium, "premium_until": premiumUntil})
	if result.Error == nil && result.RowsAffected == 0 {
		return errors.New("no account has the given email address")
	}
	return result.Error
}
