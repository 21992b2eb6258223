package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/internal/config"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":   "postgres://localhost/cardloft",
		"PUBLIC_URL":     "https://cardloft.test/",
		"SIGNING_SECRET": "Zk3v9Qm1xT7bLw0pYc5Hs8Rj2Nd6Ue4A",
		"SMTP_URL":       "smtp://localhost:587",
		"MAIL_FROM":      "hello@cardloft.test",
	}
}

func TestParseAppliesDefaults(t *testing.T) {
	parsed, err := config.Parse(newEnvironment())

	require.NoError(t, err)
	assert.Equal(t, ":8080", parsed.HTTPAddress)
	assert.Equal(t, "https://cardloft.test", parsed.PublicURL)
	assert.Empty(t, parsed.TrustedProxies)
}

func TestParseNamesTheInvalidVariable(t *testing.T) {
	for name, testCase := range map[string]struct{ variable, value string }{
		"missing database":   {"DATABASE_URL", ""},
		"missing secret":     {"SIGNING_SECRET", ""},
		"short secret":       {"SIGNING_SECRET", "Zk3v9Qm1xT7bLw0p"},
		"repetitive secret":  {"SIGNING_SECRET", strings.Repeat("secret", 10)},
		"relative PublicURL": {"PUBLIC_URL", "cardloft.test"},
	} {
		t.Run(name, func(t *testing.T) {
			environment := newEnvironment()
			environment[testCase.variable] = testCase.value

			_, err := config.Parse(environment)

			assert.ErrorContains(t, err, testCase.variable)
		})
	}
}
