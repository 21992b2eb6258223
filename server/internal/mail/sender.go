// Package mail sends plain-text mail by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

var errInvalidURL = errors.New(
	"SMTP_URL must be smtp://, smtps:// or smtp+insecure:// followed by [USER:PASSWORD@]HOST:PORT")

// Message is one mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender sends each Message over a new SMTP connection.
type Sender struct {
	host    string
	options []gomail.Option
	from    *netmail.Address
}

// NewSender returns a Sender for the values of SMTP_URL and MAIL_FROM.
func NewSender(smtpURL, from string) (*Sender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	parsedURL, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(parsedURL.Port())
	securityOption, isKnownScheme := map[string]gomail.Option{
		"smtp":          gomail.WithTLSPolicy(gomail.TLSMandatory),
		"smtps":         gomail.WithSSL(),
		"smtp+insecure": gomail.WithTLSPolicy(gomail.NoTLS),
	}[parsedURL.Scheme]
	if err != nil || !isKnownScheme {
		return nil, errInvalidURL
	}
	options := []gomail.Option{securityOption, gomail.WithPort(port), gomail.WithTimeout(sendTimeout)}
	if password, hasPassword := parsedURL.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(parsedURL.User.Username()), gomail.WithPassword(password))
	}
	return &Sender{host: parsedURL.Hostname(), options: options, from: fromAddress}, nil
}

// Send delivers message. The returned error never contains the recipient, so it can be logged.
func (s *Sender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	outgoing.FromMailAddress(s.from)
	outgoing.ToMailAddress(&netmail.Address{Address: message.To})
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Text)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, outgoing)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}
