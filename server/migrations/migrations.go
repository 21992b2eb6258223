// Package migrations embeds the SQL files that define the schema.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
