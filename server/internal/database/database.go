// Package database connects to PostgreSQL and applies the migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"cardloft/server/internal/config"
	"cardloft/server/migrations"
)

const connectTimeout = 5 * time.Second

// Open applies pending migrations and returns a connection pool. The caller passes it to Close.
func Open(ctx context.Context, storage config.Storage) (*gorm.DB, error) {
	connectionConfig, err := ParseURL(storage.DatabaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(storage.MaxConnectionCount)
	pool.SetMaxIdleConns(storage.MaxConnectionCount)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	if err := applyMigrations(connectionConfig); err != nil {
		return nil, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query parameters, which include email addresses.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
}

// ParseURL parses the value of DATABASE_URL.
func ParseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	return connectionConfig, nil
}

// Close closes the pool that Open returned.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// applyMigrations uses its own pool, because golang-migrate closes the pool that it is given.
func applyMigrations(connectionConfig *pgx.ConnConfig) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	pool := stdlib.OpenDB(*connectionConfig)
	defer pool.Close()
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
