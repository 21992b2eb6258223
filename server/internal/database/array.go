package database

import "github.com/jackc/pgx/v5/pgtype"

// Column is the values of one column of a bulk statement, for use as an argument of unnest.
// GORM expands a plain slice into one parameter per element; ToArray yields a single parameter.
type Column[Value any] []Value

// ToArray returns the column as one PostgreSQL array parameter.
func (column Column[Value]) ToArray() pgtype.Array[Value] {
	return pgtype.Array[Value]{
		Elements: column,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(column)), LowerBound: 1}},
		Valid:    true,
	}
}
