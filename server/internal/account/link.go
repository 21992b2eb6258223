package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/mail"
)

const linkLifetime = 15 * time.Minute

var (
	errInvalidLink = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidLink,
		"This link has expired or was already used. Ask for a new one.")
	errMailUnavailable = apierror.New(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable,
		"We could not send the email. Try again later.")
)

type linkMail struct {
	purpose      linkPurpose
	pagePath     string
	subject      string
	introduction string
}

var (
	signInMail = linkMail{purposeSignIn, signInPagePath, "Sign in to Cardloft",
		"Open this link on your phone to sign in to Cardloft:"}
	verificationMail = linkMail{purposeSignIn, signInPagePath, "Confirm your email address",
		"Welcome to Cardloft. Open this link on the phone you signed up with to confirm your address:"}
	deletionMail = linkMail{purposeDeletion, deletionConfirmationPath, "Delete your Cardloft account",
		"Open this link to confirm that you want to delete your Cardloft account:"}
)

// SendSignInLink mails a link without looking the account up, so the reply cannot reveal one.
func (s *Service) SendSignInLink(ctx context.Context, emailInput, clientAddress string) error {
	return s.sendRequestedLink(ctx, emailInput, clientAddress, signInMail)
}

// SendDeletionLink mails a link to the page that deletes the address's account.
func (s *Service) SendDeletionLink(ctx context.Context, emailInput, clientAddress string) error {
	return s.sendRequestedLink(ctx, emailInput, clientAddress, deletionMail)
}

// RedeemSignInLink verifies the link's address and returns a session of its account. bearerToken is
// the token that the requesting device already holds, if any.
func (s *Service) RedeemSignInLink(ctx context.Context, linkToken, bearerToken string) (api.MagicLinkSession, error) {
	identity, err := s.Authenticate(ctx, bearerToken)
	if err != nil && !errors.Is(err, apierror.ErrUnauthorized) {
		return api.MagicLinkSession{}, err
	}
	result := api.MagicLinkSession{Token: bearerToken}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		email, err := s.consumeLink(tx, linkToken, purposeSignIn)
		if err != nil {
			return err
		}
		user, err := s.lockOrCreateUser(tx, email)
		if err != nil {
			return err
		}
		isSignedIn := identity.User.ID == user.ID
		if !isSignedIn && !user.IsEmailVerified {
			// Someone else may have registered the address and may still hold its credentials.
			result.WasPasswordCleared = user.PasswordHash != ""
			user.PasswordHash = ""
			if err := tx.Delete(&session{}, "user_id = ?", user.ID).Error; err != nil {
				return err
			}
		}
		user.IsEmailVerified = true
		result.User = user.toAPI(s.Now())
		if err := tx.Save(&user).Error; err != nil || isSignedIn {
			return err
		}
		newSession, err := s.createSession(tx, user)
		result.Token = newSession.Token
		return err
	})
	return result, err
}

// RedeemDeletionLink deletes the account of the link's address, if it has one.
func (s *Service) RedeemDeletionLink(ctx context.Context, linkToken string) error {
	db := s.DB.WithContext(ctx)
	email, err := s.consumeLink(db, linkToken, purposeDeletion)
	if err != nil {
		return err
	}
	user, err := findUser(db, email)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.DeleteUser(ctx, user)
}

func (s *Service) lockOrCreateUser(tx *gorm.DB, email string) (User, error) {
	newUser := User{ID: uuid.New(), Email: email, CreatedAt: s.Now()}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&newUser).Error; err != nil {
		return User{}, err
	}
	return lockUser(tx, email)
}

func (s *Service) countMailAttempt(ctx context.Context, email, clientAddress string) error {
	if err := s.Limiter.CountAttempt(ctx, s.Rules.MailPerAddress, clientAddress); err != nil {
		return err
	}
	return s.Limiter.CountAttempt(ctx, s.Rules.MailPerEmail, email)
}

func (s *Service) sendRequestedLink(ctx context.Context, emailInput, clientAddress string, template linkMail) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.countMailAttempt(ctx, email, clientAddress); err != nil {
		return err
	}
	return s.sendLink(ctx, email, template)
}

func (s *Service) sendLink(ctx context.Context, email string, template linkMail) error {
	token := rand.Text()
	link := mailLink{
		TokenHash: hashLinkToken(token),
		Email:     email,
		Purpose:   template.purpose,
		ExpiresAt: s.Now().Add(linkLifetime),
	}
	if err := s.DB.WithContext(ctx).Create(&link).Error; err != nil {
		return fmt.Errorf("store link: %w", err)
	}
	text := fmt.Sprintf("%s\n\n%s%s?token=%s\n\nThe link works once, for %.0f minutes. "+
		"If you did not ask for it, ignore this email.\n",
		template.introduction, s.PublicURL, template.pagePath, token, linkLifetime.Minutes())
	if err := s.MailSender.Send(ctx, mail.Message{To: email, Subject: template.subject, Text: text}); err != nil {
		return errors.Join(errMailUnavailable, err)
	}
	return nil
}

// consumeLink deletes a valid link and returns its address.
func (s *Service) consumeLink(db *gorm.DB, token string, purpose linkPurpose) (string, error) {
	var link mailLink
	result := db.Clauses(clause.Returning{}).
		Delete(&link, "token_hash = ? AND purpose = ? AND expires_at > ?", hashLinkToken(token), purpose, s.Now())
	if result.Error == nil && result.RowsAffected == 0 {
		return "", errInvalidLink
	}
	return link.Email, result.Error
}

func hashLinkToken(token string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(token)))
}
