package account_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/mailcatcher"
	"cardloft/server/dev/testserver"
)

const refusedEmail = "nobody@" + mailcatcher.RefusedDomain

func getLastMail(t *testing.T, server *testserver.Server, email string) mailcatcher.Mail {
	t.Helper()
	mails := server.Mail.ListMails(email)
	require.NotEmpty(t, mails)
	return mails[len(mails)-1]
}

func requestLink(t *testing.T, server *testserver.Server, email string) mailcatcher.Mail {
	t.Helper()
	server.NewClient().Post("/auth/magic", api.MagicLinkRequest{Email: email}).RequireSuccess()
	return getLastMail(t, server, email)
}

func redeemLink(client testserver.Client, mail mailcatcher.Mail) testserver.Response {
	client.T.Helper()
	return client.Post("/auth/magic/redeem", api.MagicLinkRedemption{Token: mail.Token})
}

func getLinkPath(mail mailcatcher.Mail) string {
	return strings.TrimPrefix(mail.Link, testserver.PublicURL)
}

func TestLinkCreatesAVerifiedAccountWithoutAPassword(t *testing.T) {
	server := testserver.Start(t)
	client := server.NewClient()

	client.Token = testserver.Decode[api.MagicLinkSession](redeemLink(client, requestLink(t, server, adaEmail))).Token

	user := getUser(client)
	assert.True(t, user.IsEmailVerified)
	assert.False(t, user.HasPassword)
	logIn(client, adaEmail, "").AssertError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestLinkWorksOnceUnderConcurrentRedemption(t *testing.T) {
	server := testserver.Start(t)
	mail := requestLink(t, server, adaEmail)

	var successCount atomic.Int32
	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() {
			if redeemLink(server.NewClient(), mail).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestLinkExpiresAfter15Minutes(t *testing.T) {
	server := testserver.Start(t)
	firstMail, secondMail := requestLink(t, server, adaEmail), requestLink(t, server, adaEmail)
	server.Clock.Advance(15*time.Minute - time.Second)
	redeemLink(server.NewClient(), firstMail).RequireSuccess()

	server.Clock.Advance(time.Second)

	redeemLink(server.NewClient(), secondMail).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidLink)
}

func TestLinkTokenIsStoredHashed(t *testing.T) {
	server := testserver.Start(t)
	mail := requestLink(t, server, adaEmail)

	var storedRow string
	require.NoError(t, server.DB.Raw("SELECT mail_links::text FROM mail_links").Scan(&storedRow).Error)

	assert.Contains(t, storedRow, adaEmail)
	assert.NotContains(t, storedRow, mail.Token)
}

func TestLinkPageOpensTheAppAndDoesNotUseTheLinkUp(t *testing.T) {
	server := testserver.Start(t)
	mail := requestLink(t, server, adaEmail)

	page := server.NewClient().Get(getLinkPath(mail))

	assert.Contains(t, string(page.Body), `href="cardloft://auth/magic?token=`+mail.Token+`"`)
	redeemLink(server.NewClient(), mail).RequireSuccess()
}

func TestLinkPageEscapesItsToken(t *testing.T) {
	page := testserver.Start(t).NewClient().Get("/auth/link?token=%22%3E%3Cb%3E")

	assert.Contains(t, string(page.Body), `href="cardloft://auth/magic?token=%22%3E%3Cb%3E"`)
}

func TestLinkRequestDoesNotRevealAnAccount(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)

	for _, email := range []string{adaEmail, bobEmail} {
		assert.Equal(t, http.StatusNoContent, client.Post("/auth/magic", api.MagicLinkRequest{Email: email}).Status)
	}
}

func TestSignUpLinkOpenedWhileSignedInOnlyVerifies(t *testing.T) {
	server := testserver.Start(t)
	phone, tablet := server.SignUp(adaEmail), server.LogIn(adaEmail)

	session := testserver.Decode[api.MagicLinkSession](redeemLink(phone, getLastMail(t, server, adaEmail)))

	assert.Equal(t, phone.Token, session.Token)
	assert.False(t, session.WasPasswordCleared)
	assert.True(t, getUser(tablet).IsEmailVerified)
	assert.True(t, getUser(tablet).HasPassword)
}

func TestLinkSignInToAnUnverifiedAddressEndsOtherLoginsAndClearsThePassword(t *testing.T) {
	server := testserver.Start(t)
	registrant := server.SignUp(adaEmail)

	session := testserver.Decode[api.MagicLinkSession](redeemLink(server.NewClient(), requestLink(t, server, adaEmail)))

	assert.True(t, session.WasPasswordCleared)
	registrant.Get("/account").AssertUnauthorized()
	logIn(registrant, adaEmail, testserver.Password).AssertError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestLinkSignInToAVerifiedAddressKeepsOtherLoginsAndThePassword(t *testing.T) {
	server := testserver.Start(t)
	phone := server.SignUp(adaEmail)
	redeemLink(phone, getLastMail(t, server, adaEmail)).RequireSuccess()

	redeemLink(server.NewClient(), requestLink(t, server, adaEmail)).RequireSuccess()

	assert.True(t, getUser(phone).HasPassword)
}

func TestLinkOfAnotherAddressDoesNotVerifyTheSignedInAccount(t *testing.T) {
	server := testserver.Start(t)
	ada := server.SignUp(adaEmail)

	session := testserver.Decode[api.MagicLinkSession](redeemLink(ada, requestLink(t, server, bobEmail)))

	assert.Equal(t, bobEmail, session.User.Email)
	assert.False(t, getUser(ada).IsEmailVerified)
}

func TestMailFailureFailsALinkRequestButNotASignUp(t *testing.T) {
	client := testserver.Start(t).SignUp(refusedEmail)

	client.Post("/auth/magic", api.MagicLinkRequest{Email: refusedEmail}).
		AssertError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}

func TestLogHoldsNoTokenPasswordOrEmail(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp(adaEmail)
	mail := requestLink(t, server, adaEmail)
	client.Get(getLinkPath(mail))
	redeemLink(client, mail)
	server.SignUp(refusedEmail).Post("/auth/magic", api.MagicLinkRequest{Email: refusedEmail})
	server.Stop()

	log := server.Log.String()

	assert.Contains(t, log, "SMTP status 550")
	for _, secret := range []string{adaEmail, refusedEmail, testserver.Password, mail.Token, client.Token} {
		assert.NotContains(t, log, secret)
	}
}
