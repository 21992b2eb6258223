// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretByteCount         = 32
	minSecretDistinctByteCount = 10
)

// Storage holds the settings that every subcommand needs.
type Storage struct {
	DatabaseURL        string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	MediaDirectory     string `env:"MEDIA_DIRECTORY" envDefault:"media"`
	PriceFeedURL       string `env:"PRICE_FEED_URL"`
}

// Config holds the settings of a serving process.
type Config struct {
	Storage
	LogLevel             slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	HTTPAddress          string     `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress       string     `env:"METRICS_ADDRESS"`
	PublicURL            string     `env:"PUBLIC_URL,notEmpty"`
	SigningSecret        string     `env:"SIGNING_SECRET,notEmpty"`
	TrustedProxies       []string   `env:"TRUSTED_PROXIES"`
	SMTPURL              string     `env:"SMTP_URL,notEmpty"`
	MailFrom             string     `env:"MAIL_FROM,notEmpty"`
	PriceRefreshSchedule string     `env:"PRICE_REFRESH_SCHEDULE" envDefault:"30 10 * * *"`
}

// ParseStorage reads Storage from environment.
func ParseStorage(environment map[string]string) (Storage, error) {
	return env.ParseAsWithOptions[Storage](env.Options{Environment: environment})
}

// Parse reads and validates Config from environment.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, errors.Join(validatePublicURL(config.PublicURL), validateSigningSecret(config.SigningSecret))
}

func validatePublicURL(publicURL string) error {
	parsedURL, err := url.Parse(publicURL)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "http" && parsedURL.Scheme != "https") {
		return fmt.Errorf("PUBLIC_URL is %q; expected an absolute http or https URL", publicURL)
	}
	return nil
}

func validateSigningSecret(secret string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	if len(secret) < minSecretByteCount || len(distinctBytes) < minSecretDistinctByteCount {
		return fmt.Errorf("SIGNING_SECRET must have at least %d random bytes; generate one with `openssl rand -base64 48`",
			minSecretByteCount)
	}
	return nil
}
