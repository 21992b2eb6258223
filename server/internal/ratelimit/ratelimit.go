// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across server processes.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

// Rule allows MaxAttemptCount attempts per subject in a fixed window that the first attempt opens.
type Rule struct {
	Name            string
	MaxAttemptCount int
	Window          time.Duration
}

// Rules holds every limit of the server.
type Rules struct {
	LoginPerEmail       Rule
	LoginPerAddress     Rule
	MailPerEmail        Rule
	MailPerAddress      Rule
	DraftCodePerUser    Rule
	DraftCodePerAddress Rule
	NewDraftPerUser     Rule
}

// GetDefaultRules returns the limits of the release server.
func GetDefaultRules() Rules {
	return Rules{
		LoginPerEmail:       Rule{"login-email", 10, 15 * time.Minute},
		LoginPerAddress:     Rule{"login-address", 100, 15 * time.Minute},
		MailPerEmail:        Rule{"mail-email", 5, 15 * time.Minute},
		MailPerAddress:      Rule{"mail-address", 30, 15 * time.Minute},
		DraftCodePerUser:    Rule{"draft-code-user", 20, 15 * time.Minute},
		DraftCodePerAddress: Rule{"draft-code-address", 200, 15 * time.Minute},
		NewDraftPerUser:     Rule{"new-draft-user", 30, time.Hour},
	}
}

// Limiter enforces rules.
type Limiter struct {
	db  *gorm.DB
	now func() time.Time
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, now func() time.Time) *Limiter {
	return &Limiter{db: db, now: now}
}

// CountAttempt counts one attempt by subject and returns a rate_limited error past the rule's limit.
func (l *Limiter) CountAttempt(ctx context.Context, rule Rule, subject string) error {
	now := l.now()
	var window struct {
		AttemptCount int
		ExpiresAt    time.Time
	}
	err := l.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS stored VALUES (@keyHash, 1, @expiresAt)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > @now THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count, expires_at`,
		map[string]any{"keyHash": hashKey(rule, subject), "expiresAt": now.Add(rule.Window), "now": now},
	).Scan(&window).Error
	if err != nil {
		return fmt.Errorf("count %s attempt: %w", rule.Name, err)
	}
	if window.AttemptCount <= rule.MaxAttemptCount {
		return nil
	}
	limitError := apierror.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "Too many attempts. Try again later.")
	limitError.RetryAfter = window.ExpiresAt.Sub(now)
	return limitError
}

// RefundAttempt takes back one counted attempt, for rules that only limit failures. Counting first
// keeps concurrent attempts within the limit.
func (l *Limiter) RefundAttempt(ctx context.Context, rule Rule, subject string) error {
	return l.db.WithContext(ctx).Exec(
		"UPDATE rate_limits SET attempt_count = greatest(attempt_count - 1, 0) WHERE key_hash = ?",
		hashKey(rule, subject),
	).Error
}

// DeleteExpiredRows removes the windows that have closed.
func (l *Limiter) DeleteExpiredRows(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.now()).Error
}

func hashKey(rule Rule, subject string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(rule.Name+":"+subject)))
}
