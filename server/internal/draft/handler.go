package draft

import (
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"

	"cardloft/server/api"
	"cardloft/server/internal/account"
	"cardloft/server/internal/httpapi"
	"cardloft/server/internal/webpage"
)

var codePattern = regexp.MustCompile(fmt.Sprintf("^[%s]{%d}$", codeAlphabet, codeLength))

// Handler serves the operations tagged "drafts", the socket and the page behind a shared link.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// RegisterRoutes adds the routes that are not OpenAPI operations.
func (h *Handler) RegisterRoutes(router gin.IRouter) {
	router.GET("/draft-socket", func(c *gin.Context) { h.service.serveSocket(c.Writer, c.Request) })
	router.GET(joinPagePath+":code", showJoinPage)
}

func (h *Handler) ListDrafts(c *gin.Context) {
	list, err := h.service.ListDrafts(c.Request.Context(), account.GetIdentity(c).User.ID)
	httpapi.SendJSON(c, http.StatusOK, list, err)
}

func (h *Handler) CreateDraft(c *gin.Context) {
	if settings, ok := httpapi.BindJSON[api.DraftSettings](c); ok {
		lobby, err := h.service.CreateDraft(c.Request.Context(), account.GetIdentity(c).User, settings)
		httpapi.SendJSON(c, http.StatusCreated, lobby, err)
	}
}

func (h *Handler) PreviewDraft(c *gin.Context, code api.DraftCode) {
	preview, err := h.service.PreviewDraft(c.Request.Context(), account.GetIdentity(c).User.ID, code, httpapi.GetClientAddress(c))
	httpapi.SendJSON(c, http.StatusOK, preview, err)
}

func (h *Handler) JoinDraft(c *gin.Context, code api.DraftCode) {
	joined, err := h.service.JoinDraft(c.Request.Context(), account.GetIdentity(c).User, code, httpapi.GetClientAddress(c))
	httpapi.SendJSON(c, http.StatusOK, joined, err)
}

func (h *Handler) StartDraft(c *gin.Context, draftID api.DraftID) {
	started, err := h.service.StartDraft(c.Request.Context(), account.GetIdentity(c).User, draftID)
	httpapi.SendJSON(c, http.StatusOK, started, err)
}

func (h *Handler) LeaveDraft(c *gin.Context, draftID api.DraftID) {
	httpapi.SendNoContent(c, h.service.LeaveDraft(draftID, account.GetIdentity(c).User.ID))
}

func (h *Handler) GetDraftResult(c *gin.Context, draftID api.DraftID) {
	result, err := h.service.GetResult(c.Request.Context(), draftID, account.GetIdentity(c).User.ID)
	httpapi.SendJSON(c, http.StatusOK, result, err)
}

func (h *Handler) SaveDraftEvaluation(c *gin.Context, draftID api.DraftID) {
	if evaluation, ok := httpapi.BindJSON[api.DraftEvaluation](c); ok {
		httpapi.SendNoContent(c, h.service.SaveEvaluation(c.Request.Context(), draftID, account.GetIdentity(c).User.ID, evaluation))
	}
}

// showJoinPage does not look the code up, so it cannot be used to guess codes.
func showJoinPage(c *gin.Context) {
	code := strings.ToUpper(c.Param("code"))
	if !codePattern.MatchString(code) {
		webpage.Render(c, http.StatusNotFound, webpage.Page{
			Title:      "This link is incomplete",
			Paragraphs: []string{"Ask your host to share the pod again."},
		})
		return
	}
	webpage.Render(c, http.StatusOK, webpage.Page{
		Title:      "Join the draft",
		Code:       code,
		Paragraphs: []string{"Open this page on the phone that has Cardloft, or enter the code there under Draft."},
		AppLink:    webpage.NewAppLink("draft/join", url.Values{"code": {code}}),
	})
}
