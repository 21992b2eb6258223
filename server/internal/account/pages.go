package account

import (
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"cardloft/server/internal/httpapi"
	"cardloft/server/internal/webpage"
)

const (
	signInPagePath           = "/auth/link"
	deletionPagePath         = "/account/delete"
	deletionConfirmationPath = "/account/delete/confirm"

	deletionScope = "Deleting your account permanently removes your email address, Premium status, synced " +
		"collection, decks and online drafts from our server. The cards and decks on your phone stay there."
	subscriptionNotice = "It does not cancel a subscription. Cancel that in the App Store or Google Play."
)

// RegisterRoutes adds the web pages. No GET uses up a link, because mail scanners follow links.
func (h *Handler) RegisterRoutes(router gin.IRouter) {
	router.GET(signInPagePath, showSignInPage)
	router.GET(deletionPagePath, showDeletionPage)
	router.POST(deletionPagePath, h.requestDeletion)
	router.GET(deletionConfirmationPath, showDeletionConfirmation)
	router.POST(deletionConfirmationPath, h.confirmDeletion)
}

func showSignInPage(c *gin.Context) {
	webpage.Render(c, http.StatusOK, webpage.Page{
		Title:      "Sign in to Cardloft",
		Paragraphs: []string{"Open this page on the phone that has Cardloft. The link works once, for 15 minutes."},
		AppLink:    webpage.NewAppLink("auth/magic", url.Values{"token": {c.Query("token")}}),
	})
}

func newDeletionPage(email, errorMessage string) webpage.Page {
	return webpage.Page{
		Title:        "Delete your Cardloft account",
		Paragraphs:   []string{deletionScope, subscriptionNotice},
		ErrorMessage: errorMessage,
		Form:         &webpage.Form{HasEmailField: true, Email: email, SubmitLabel: "Email me a link"},
	}
}

func showDeletionPage(c *gin.Context) {
	webpage.Render(c, http.StatusOK, newDeletionPage("", ""))
}

func (h *Handler) requestDeletion(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, httpapi.MaxBodyByteCount)
	email := c.PostForm("email")
	if err := h.service.SendDeletionLink(c.Request.Context(), email, httpapi.GetClientAddress(c)); err != nil {
		apiError := httpapi.PrepareError(c, err)
		webpage.Render(c, apiError.Status, newDeletionPage(email, apiError.Message))
		return
	}
	webpage.Render(c, http.StatusOK, webpage.Page{
		Title:      "Check your email",
		Paragraphs: []string{"We sent you a link that works for 15 minutes. Nothing is deleted until you confirm there."},
	})
}

func showDeletionConfirmation(c *gin.Context) {
	webpage.Render(c, http.StatusOK, webpage.Page{
		Title:      "Delete your account?",
		Paragraphs: []string{deletionScope, "This cannot be undone."},
		Form:       &webpage.Form{SubmitLabel: "Delete my account", IsDestructive: true},
	})
}

func (h *Handler) confirmDeletion(c *gin.Context) {
	if err := h.service.RedeemDeletionLink(c.Request.Context(), c.Query("token")); err != nil {
		apiError := httpapi.PrepareError(c, err)
		page := newDeletionPage("", apiError.Message)
		page.Form.Action = h.service.PublicURL + deletionPagePath
		webpage.Render(c, apiError.Status, page)
		return
	}
	webpage.Render(c, http.StatusOK, webpage.Page{
		Title:      "Account deleted",
		Paragraphs: []string{"Our server no longer holds an account or any data for this email address."},
	})
}
