package account_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/standins"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/account"
	"cardloft/server/internal/app"
)

func redeemReceipt(client testserver.Client, receipt string) testserver.Response {
	client.T.Helper()
	return client.Post("/account/receipts", api.Receipt{Platform: api.ReceiptPlatformIos, Receipt: receipt})
}

func requestDeletionLink(server *testserver.Server, email string) testserver.Response {
	browser := server.NewClient()
	browser.Header = map[string]string{"Content-Type": "application/x-www-form-urlencoded"}
	return browser.Post("/account/delete", url.Values{"email": {email}}.Encode())
}

func TestUpdateChangesOnlyTheOwnDisplayName(t *testing.T) {
	server := testserver.Start(t)
	ada, bob := server.SignUp(adaEmail), server.SignUp(bobEmail)
	bobBefore := getUser(bob)

	ada.Send(http.MethodPatch, "/account", map[string]any{"displayName": " Ada ✨ ", "id": bobBefore.ID, "premium": true}).
		RequireSuccess()

	assert.Equal(t, "Ada ✨", getUser(ada).DisplayName)
	assert.False(t, getUser(ada).Premium)
	assert.Equal(t, bobBefore, getUser(bob))
}

func TestUpdateRefusesInvalidDisplayNames(t *testing.T) {
	client := testserver.Start(t).SignUp(adaEmail)

	for _, name := range []string{" ", adaEmail, "two\nlines", strings.Repeat("a", 31)} {
		client.Send(http.MethodPatch, "/account", api.AccountUpdate{DisplayName: name}).
			AssertError(http.StatusBadRequest, api.ErrorCodeInvalidDisplayName)
	}
}

func TestReceiptGrantsPremiumOnAllDevicesUntilItExpires(t *testing.T) {
	server := testserver.Start(t)
	phone, tablet := server.SignUp(adaEmail), server.LogIn(adaEmail)

	redeemReceipt(phone, standins.PremiumReceipt).RequireSuccess()

	assert.True(t, getUser(tablet).Premium)
	server.Clock.Advance(30 * 24 * time.Hour)
	assert.False(t, getUser(tablet).Premium)
}

func TestReceiptNeverShortensPremium(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp(adaEmail)
	require.NoError(t, account.SetPremium(t.Context(), server.DB, adaEmail, true, nil))

	user := testserver.Decode[api.User](redeemReceipt(client, standins.PremiumReceipt))

	assert.True(t, user.Premium)
	assert.Nil(t, user.PremiumUntil)
}

func TestReceiptBelongsToTheFirstAccountThatRedeemsIt(t *testing.T) {
	server := testserver.Start(t)
	ada, bob := server.SignUp(adaEmail), server.SignUp(bobEmail)
	receipt := standins.PremiumReceipt + ":42"
	redeemReceipt(ada, receipt).RequireSuccess()

	redeemReceipt(bob, receipt).AssertError(http.StatusConflict, api.ErrorCodeReceiptAlreadyUsed)

	assert.False(t, getUser(bob).Premium)
	redeemReceipt(ada, receipt).RequireSuccess()
}

func TestInvalidReceiptIsRefused(t *testing.T) {
	redeemReceipt(testserver.Start(t).SignUp(adaEmail), "made up").AssertError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
}

func TestReleaseVerifierAcceptsNoReceipt(t *testing.T) {
	server := testserver.Start(t, func(options *app.Options) {
		options.ReceiptVerifier = app.NewOptions(options.Config, options.DB, options.Logger).ReceiptVerifier
	})

	redeemReceipt(server.SignUp(adaEmail), standins.PremiumReceipt).
		AssertError(http.StatusServiceUnavailable, api.ErrorCodeBillingUnavailable)
}

func TestDeletionRemovesEveryRowOfOnlyThatUser(t *testing.T) {
	server := testserver.Start(t)
	ada, bob := server.SignUp(adaEmail), server.SignUp(bobEmail)
	for _, client := range []testserver.Client{ada, bob} {
		redeemReceipt(client, standins.PremiumReceipt).RequireSuccess()
		client.Post("/sync", map[string]any{"unlocks": []api.Unlock{{ID: "unlock", Feature: api.UnlockFeatureHardBots}}}).RequireSuccess()
	}

	ada.Send(http.MethodDelete, "/account", nil).RequireSuccess()

	ada.Get("/account").AssertUnauthorized()
	assert.Equal(t, bobEmail, getUser(bob).Email)
	for _, table := range []string{"users", "sessions", "mail_links", "receipts", "sync_states", "sync_rows"} {
		assert.Equal(t, 1, server.CountRows(table), table)
	}
}

func TestDeletionPageDeletesOnlyAfterTheConfirmation(t *testing.T) {
	server := testserver.Start(t)
	phone, browser := server.SignUp(adaEmail), server.NewClient()
	assert.Contains(t, string(browser.Get("/account/delete").Body), `name="email"`)
	requestDeletionLink(server, adaEmail).RequireSuccess()
	confirmationPath := getLinkPath(getLastMail(t, server, adaEmail))
	browser.Get(confirmationPath).RequireSuccess()
	phone.Get("/account").RequireSuccess()

	browser.Post(confirmationPath, nil).RequireSuccess()

	assert.Zero(t, server.CountRows("users"))
}

func TestDeletionPageKeepsAnInvalidEmailAsText(t *testing.T) {
	page := requestDeletionLink(testserver.Start(t), `"><b>`)

	assert.Equal(t, http.StatusBadRequest, page.Status)
	assert.Contains(t, string(page.Body), `value="&#34;&gt;&lt;b&gt;"`)
}

func TestLinkServesOnlyItsPurpose(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignUp(adaEmail)
	signInMail := getLastMail(t, server, adaEmail)
	requestDeletionLink(server, adaEmail).RequireSuccess()

	redeemLink(client, getLastMail(t, server, adaEmail)).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidLink)
	assert.Equal(t, http.StatusBadRequest, client.Post("/account/delete/confirm?token="+signInMail.Token, nil).Status)
}
