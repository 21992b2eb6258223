package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
)

const (
	adaEmail = "ada@example.test"
	bobEmail = "bob@example.test"
)

func getUser(client testserver.Client) api.User {
	client.T.Helper()
	return testserver.Decode[api.User](client.Get("/account"))
}

func logIn(client testserver.Client, email, password string) testserver.Response {
	client.T.Helper()
	return client.Post("/auth/login", api.Credentials{Email: email, Password: password})
}

func TestSignUpReturnsAUsableSession(t *testing.T) {
	user := getUser(testserver.Start(t).SignUp(adaEmail))

	assert.Equal(t, api.User{ID: user.ID, CreatedAt: user.CreatedAt, Email: adaEmail, HasPassword: true}, user)
}

func TestEmailIsTrimmedAndCaseInsensitive(t *testing.T) {
	server := testserver.Start(t)
	server.SignUp("  Ada@Example.TEST ")

	assert.Equal(t, adaEmail, getUser(server.LogIn("ADA@example.test\n")).Email)
	server.NewClient().Post("/auth/signup", api.Credentials{Email: adaEmail, Password: testserver.Password}).
		AssertError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestSignUpRefusesInvalidEmails(t *testing.T) {
	client := testserver.Start(t).NewClient()

	for _, email := range []string{
		"", "ada", "Ada <ada@example.test>", "ada@example.test\r\nBcc: bob@example.test", "a\x00@example.test",
		strings.Repeat("a", 250) + "@example.test",
	} {
		client.Post("/auth/signup", api.Credentials{Email: email, Password: testserver.Password}).
			AssertError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
	}
}

func TestPasswordNeedsEightCharactersAndAtMost72Bytes(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)

	for _, password := range []string{"1234567", "ééééééé", strings.Repeat("é", 37)} {
		client.Post("/auth/signup", api.Credentials{Email: bobEmail, Password: password}).
			AssertError(http.StatusBadRequest, api.ErrorCodeInvalidPassword)
		client.Send(http.MethodPut, "/account/password", api.PasswordUpdate{Password: password}).
			AssertError(http.StatusBadRequest, api.ErrorCodeInvalidPassword)
	}
	for _, password := range []string{"12345678", strings.Repeat("é", 36)} {
		client.Send(http.MethodPut, "/account/password", api.PasswordUpdate{Password: password}).RequireSuccess()
	}
}

func TestLoginRefusesAPasswordThatOnlySharesTheFirst72Bytes(t *testing.T) {
	client := testserver.Start(t).NewClient()
	password := strings.Repeat("x", 72)
	client.Post("/auth/signup", api.Credentials{Email: adaEmail, Password: password}).RequireSuccess()

	logIn(client, adaEmail, password+"y").AssertError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestLoginAnswersAlikeForAWrongPasswordAndAnUnknownEmail(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)

	wrongPassword := logIn(client, adaEmail, "wrong password")

	wrongPassword.AssertError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrongPassword.Body, logIn(client, bobEmail, "wrong password").Body)
}

func TestSetPasswordEndsOnlyTheUsersOtherSessions(t *testing.T) {
	server := testserver.Start(t)
	phone, tablet, bob := server.SignUp(adaEmail), server.LogIn(adaEmail), server.SignUp(bobEmail)

	phone.Send(http.MethodPut, "/account/password", api.PasswordUpdate{Password: "a new password"}).RequireSuccess()

	tablet.Get("/account").AssertUnauthorized()
	assert.Equal(t, adaEmail, getUser(phone).Email)
	assert.Equal(t, bobEmail, getUser(bob).Email)
	logIn(phone, adaEmail, "a new password").RequireSuccess()
	logIn(phone, adaEmail, testserver.Password).AssertError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	logIn(bob, bobEmail, testserver.Password).RequireSuccess()
}

func TestLogOutRevokesOnlyThatToken(t *testing.T) {
	server := testserver.Start(t)
	phone, tablet := server.SignUp(adaEmail), server.LogIn(adaEmail)

	phone.Post("/auth/logout", nil).RequireSuccess()

	phone.Get("/account").AssertUnauthorized()
	assert.Equal(t, adaEmail, getUser(tablet).Email)
}

func TestTokenExpiresAfter90Days(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp(adaEmail)
	server.Clock.Advance(89 * 24 * time.Hour)
	client.Get("/account").RequireSuccess()

	server.Clock.Advance(24 * time.Hour)

	client.Get("/account").AssertUnauthorized()
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)
	parsedToken, _, err := jwt.NewParser().ParseUnverified(client.Token, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		client.Token, err = jwt.NewWithClaims(method, parsedToken.Claims).SignedString(key)
		require.NoError(t, err)
		client.Get("/account").AssertUnauthorized()
	}
}
