package account

import (
	"net/http"
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

const (
	maxEmailByteCount    = 254
	minPasswordLength    = 8
	maxPasswordByteCount = 72 // bcrypt ignores every later byte.
	maxDisplayNameLength = 30
)

var (
	errInvalidEmail = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidEmail,
		"Enter a valid email address.")
	errPasswordTooShort = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidPassword,
		"Use at least 8 characters.")
	errPasswordTooLong = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidPassword,
		"That password is too long. Use at most 72 bytes.")
	errInvalidDisplayName = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidDisplayName,
		"Use 1 to 30 characters on one line, without @.")
)

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailByteCount {
		return "", errInvalidEmail
	}
	return email, nil
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return errPasswordTooShort
	}
	if len(password) > maxPasswordByteCount {
		return errPasswordTooLong
	}
	return nil
}

// normalizeDisplayName refuses "@" so that an autofilled email address never reaches other players.
func normalizeDisplayName(input string) (string, error) {
	name := strings.TrimSpace(input)
	if name == "" || utf8.RuneCountInString(name) > maxDisplayNameLength ||
		strings.Contains(name, "@") || strings.ContainsFunc(name, unicode.IsControl) {
		return "", errInvalidDisplayName
	}
	return name, nil
}
