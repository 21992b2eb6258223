package account

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"cardloft/server/api"
	"cardloft/server/internal/contract"
	"cardloft/server/internal/httpapi"
)

type identityKey struct{}

// Handler serves the operations tagged "accounts" and the account's web pages.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// RequireToken is middleware that authenticates the operations that require a token.
func (h *Handler) RequireToken(c *gin.Context) {
	if !contract.IsTokenRequired(c) {
		return
	}
	identity, err := h.service.Authenticate(c.Request.Context(), getBearerToken(c))
	if err != nil {
		httpapi.SendError(c, err)
		return
	}
	c.Set(identityKey{}, identity)
}

// GetIdentity returns the identity that RequireToken established. It panics on a public route.
func GetIdentity(c *gin.Context) Identity {
	return c.MustGet(identityKey{}).(Identity)
}

func (h *Handler) SignUp(c *gin.Context) {
	if credentials, ok := httpapi.BindJSON[api.Credentials](c); ok {
		session, err := h.service.SignUp(c.Request.Context(), credentials, httpapi.GetClientAddress(c))
		httpapi.SendJSON(c, http.StatusCreated, session, err)
	}
}

func (h *Handler) LogIn(c *gin.Context) {
	if credentials, ok := httpapi.BindJSON[api.Credentials](c); ok {
		session, err := h.service.LogIn(c.Request.Context(), credentials, httpapi.GetClientAddress(c))
		httpapi.SendJSON(c, http.StatusOK, session, err)
	}
}

func (h *Handler) LogOut(c *gin.Context) {
	httpapi.SendNoContent(c, h.service.LogOut(c.Request.Context(), GetIdentity(c)))
}

func (h *Handler) SendMagicLink(c *gin.Context) {
	if request, ok := httpapi.BindJSON[api.MagicLinkRequest](c); ok {
		httpapi.SendNoContent(c, h.service.SendSignInLink(c.Request.Context(), request.Email, httpapi.GetClientAddress(c)))
	}
}

func (h *Handler) RedeemMagicLink(c *gin.Context) {
	if redemption, ok := httpapi.BindJSON[api.MagicLinkRedemption](c); ok {
		session, err := h.service.RedeemSignInLink(c.Request.Context(), redemption.Token, getBearerToken(c))
		httpapi.SendJSON(c, http.StatusOK, session, err)
	}
}

func (h *Handler) GetAccount(c *gin.Context) {
	c.JSON(http.StatusOK, GetIdentity(c).User.toAPI(h.service.Now()))
}

func (h *Handler) UpdateAccount(c *gin.Context) {
	if update, ok := httpapi.BindJSON[api.AccountUpdate](c); ok {
		user, err := h.service.SetDisplayName(c.Request.Context(), GetIdentity(c).User, update.DisplayName)
		httpapi.SendJSON(c, http.StatusOK, user, err)
	}
}

func (h *Handler) DeleteAccount(c *gin.Context) {
	httpapi.SendNoContent(c, h.service.DeleteUser(c.Request.Context(), GetIdentity(c).User))
}

func (h *Handler) SetPassword(c *gin.Context) {
	if update, ok := httpapi.BindJSON[api.PasswordUpdate](c); ok {
		user, err := h.service.SetPassword(c.Request.Context(), GetIdentity(c), update.Password, httpapi.GetClientAddress(c))
		httpapi.SendJSON(c, http.StatusOK, user, err)
	}
}

func (h *Handler) RedeemReceipt(c *gin.Context) {
	if storeReceipt, ok := httpapi.BindJSON[api.Receipt](c); ok {
		user, err := h.service.RedeemReceipt(c.Request.Context(), GetIdentity(c), storeReceipt)
		httpapi.SendJSON(c, http.StatusOK, user, err)
	}
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
