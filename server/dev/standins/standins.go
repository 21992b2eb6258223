// Package standins turns the release server's options into those for development and tests.
package standins

import (
	"context"
	"crypto/rand"
	"maps"
	"math"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"

	"cardloft/server/api"
	"cardloft/server/internal/account"
	"cardloft/server/internal/app"
	"cardloft/server/internal/config"
)

// PremiumReceipt grants 30 days of Premium to any account. With the suffix ":ID" it is the purchase
// ID, which only one account can redeem.
const PremiumReceipt = "dev-premium"

const premiumDuration = 30 * 24 * time.Hour

// ParseConfig parses environment with development defaults for the secret and the mail sender.
func ParseConfig(environment map[string]string) (config.Config, error) {
	merged := map[string]string{
		"SIGNING_SECRET": "development-only-signing-secret-0123456789",
		"MAIL_FROM":      "Cardloft <hello@cardloft.test>",
	}
	maps.Copy(merged, environment)
	return config.Parse(merged)
}

// Apply hands in the fake receipt verifier and a cheap password hash. It lifts the limits per
// address, because every local client has the same one.
func Apply(options *app.Options) {
	options.ReceiptVerifier = receiptVerifier{now: options.Now}
	options.BcryptCost = bcrypt.MinCost
	options.RateLimits.LoginPerAddress.MaxAttemptCount = math.MaxInt32
	options.RateLimits.MailPerAddress.MaxAttemptCount = math.MaxInt32
	options.RateLimits.DraftCodePerAddress.MaxAttemptCount = math.MaxInt32
}

type receiptVerifier struct {
	now func() time.Time
}

func (v receiptVerifier) VerifyReceipt(_ context.Context, receipt api.Receipt) (account.Purchase, error) {
	product, transactionID, hasID := strings.Cut(receipt.Receipt, ":")
	if product != PremiumReceipt {
		return account.Purchase{}, account.ErrInvalidReceipt
	}
	if !hasID {
		transactionID = rand.Text()
	}
	return account.Purchase{TransactionID: transactionID, ExpiresAt: new(v.now().Add(premiumDuration))}, nil
}
