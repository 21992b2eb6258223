// Package mailcatcher is an SMTP server on loopback that keeps the links it receives.
package mailcatcher

import (
	"context"
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// RefusedDomain is a domain whose recipients the catcher refuses, to exercise a mail failure.
const RefusedDomain = "refused.test"

var linkPattern = regexp.MustCompile(`https?://\S+\?token=(\S+)`)

// Mail is one received mail.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Link    string `json:"link"`
	Token   string `json:"token"`
}

// Catcher is a running SMTP server.
type Catcher struct {
	listener net.Listener
	onMail   func(Mail)
	mutex    sync.Mutex
	mails    []Mail
}

// Start listens on a free port and calls onMail for each mail. The caller calls Close.
func Start(ctx context.Context, onMail func(Mail)) (*Catcher, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	catcher := &Catcher{listener: listener, onMail: onMail}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{catcher: catcher}, nil
	}))
	server.EnableSMTPUTF8 = true
	go func() { _ = server.Serve(listener) }()
	return catcher, nil
}

// GetURL returns the value for SMTP_URL.
func (c *Catcher) GetURL() string {
	return "smtp+insecure://" + c.listener.Addr().String()
}

// ListMails returns the mails to recipient, oldest first.
func (c *Catcher) ListMails(recipient string) []Mail {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	mails := []Mail{}
	for _, received := range c.mails {
		if strings.EqualFold(received.To, recipient) {
			mails = append(mails, received)
		}
	}
	return mails
}

// Close stops accepting connections.
func (c *Catcher) Close() error {
	return c.listener.Close()
}

type session struct {
	catcher   *Catcher
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RefusedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "No such mailbox: " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	received := Mail{To: s.recipient, Subject: message.Header.Get("Subject")}
	if match := linkPattern.FindStringSubmatch(string(text)); match != nil {
		received.Link, received.Token = match[0], match[1]
	}
	s.catcher.mutex.Lock()
	s.catcher.mails = append(s.catcher.mails, received)
	s.catcher.mutex.Unlock()
	s.catcher.onMail(received)
	return nil
}
