package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/app"
)

func allowOneAttemptPerAddress(options *app.Options) {
	options.RateLimits.LoginPerAddress.MaxAttemptCount = 1
	options.RateLimits.MailPerAddress.MaxAttemptCount = 1
}

func logInFrom(server *testserver.Server, forwardedFor string) int {
	client := server.NewClient()
	client.Header = map[string]string{"X-Forwarded-For": forwardedFor}
	return logIn(client, adaEmail, "wrong password").Status
}

func TestFailedLoginsAreLimitedPerAccountAcrossProcesses(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp(adaEmail)
	for attempt := range 10 {
		logIn(client, adaEmail, fmt.Sprint("guess ", attempt)).AssertError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}
	server.Clock.Advance(5 * time.Minute)

	response := logIn(server.StartPeer().NewClient(), adaEmail, testserver.Password)

	response.AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
	server.Clock.Advance(10 * time.Minute)
	logIn(client, adaEmail, testserver.Password).RequireSuccess()
}

func TestSuccessfulLoginsAreNotLimitedPerAccount(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)

	for range 12 {
		logIn(client, adaEmail, testserver.Password).RequireSuccess()
	}
}

func TestMailIsLimitedPerRecipient(t *testing.T) {
	server := testserver.Start(t)
	for range 5 {
		requestLink(t, server, adaEmail)
	}

	server.NewClient().Post("/auth/magic", api.MagicLinkRequest{Email: "ADA@example.test"}).
		AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.Len(t, server.Mail.ListMails(adaEmail), 5)
}

func TestMailIsLimitedPerAddress(t *testing.T) {
	server := testserver.Start(t, allowOneAttemptPerAddress)
	requestLink(t, server, adaEmail)

	server.NewClient().Post("/auth/signup", api.Credentials{Email: bobEmail, Password: testserver.Password}).
		AssertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	server := testserver.Start(t, allowOneAttemptPerAddress)
	logInFrom(server, "192.0.2.1")

	assert.Equal(t, http.StatusTooManyRequests, logInFrom(server, "192.0.2.2"))
}

func TestForwardedAddressCountsFromATrustedProxy(t *testing.T) {
	server := testserver.Start(t, allowOneAttemptPerAddress, func(options *app.Options) {
		options.Config.TrustedProxies = []string{"127.0.0.1"}
	})
	logInFrom(server, "192.0.2.1")
	logInFrom(server, "2001:db8::1")

	assert.Equal(t, http.StatusUnauthorized, logInFrom(server, "192.0.2.2"))
	assert.Equal(t, http.StatusTooManyRequests, logInFrom(server, "192.0.2.3, 192.0.2.1"), "the proxy appends the real address")
	assert.Equal(t, http.StatusTooManyRequests, logInFrom(server, "2001:db8::2"), "an IPv6 /64 is one client")
}
