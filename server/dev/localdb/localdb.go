// Package localdb creates and drops databases on a developer's PostgreSQL server.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"cardloft/server/internal/database"
)

const (
	defaultURL           = "postgres://localhost:5432/cardloft_dev"
	missingDatabaseState = "3D000"
)

// GetURL returns DATABASE_URL, or the address of a database on the local server when it is unset.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	config, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == missingDatabaseState {
		return execOnServer(ctx, config, "CREATE DATABASE %s")
	}
	if err != nil {
		return describeConnectionError(config, err)
	}
	return connection.Close(ctx)
}

// CreateScratch creates a database with a random name on the server of databaseURL, and returns its
// URL. The caller passes that to Drop.
func CreateScratch(ctx context.Context, databaseURL string) (string, error) {
	scratchURL, err := url.Parse(databaseURL)
	if err != nil || scratchURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	scratchURL.Path = "/cardloft_scratch_" + strings.ToLower(rand.Text())
	return scratchURL.String(), CreateIfMissing(ctx, scratchURL.String())
}

// Drop drops the database that databaseURL names, ending its connections.
func Drop(ctx context.Context, databaseURL string) error {
	config, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	return execOnServer(ctx, config, "DROP DATABASE %s WITH (FORCE)")
}

// execOnServer runs statementFormat, with the name of config's database, in the maintenance database.
func execOnServer(ctx context.Context, config *pgx.ConnConfig, statementFormat string) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return describeConnectionError(config, err)
	}
	defer connection.Close(ctx)
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s on the server at DATABASE_URL: %w", statement, err)
	}
	return nil
}

func describeConnectionError(config *pgx.ConnConfig, err error) error {
	return fmt.Errorf("cannot connect to PostgreSQL at %s:%d; start it, or set DATABASE_URL to "+
		"postgres://USER:PASSWORD@HOST:PORT/cardloft_dev\n%w", config.Host, config.Port, err)
}
