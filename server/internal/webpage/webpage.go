// Package webpage renders the few pages that people reach from a mail or a shared link.
package webpage

import (
	_ "embed"
	"html/template"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
)

//go:embed page.gohtml
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

// Page is the content of the shared layout. Every field except Title is optional.
type Page struct {
	Title        string
	Code         string
	Paragraphs   []string
	ErrorMessage string
	AppLink      template.URL
	Form         *Form
}

// Form posts to Action, or to the page's own URL when Action is empty.
type Form struct {
	Action        string
	HasEmailField bool
	Email         string
	SubmitLabel   string
	IsDestructive bool
}

// NewAppLink returns the link that opens route in the app.
func NewAppLink(route string, query url.Values) template.URL {
	return template.URL("cardloft://" + route + "?" + query.Encode())
}

// Render sends page. Its URL can hold a token, so it loads nothing and sends no referrer.
func Render(c *gin.Context, status int, page Page) {
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Render(status, render.HTML{Template: pageTemplate, Data: page})
}
