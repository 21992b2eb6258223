package datasync

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

var errInvalidCursor = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidCursor,
	"since is not a cursor of this account.")

// syncState is a user's position in the commit order.
type syncState struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	// Epoch changes when the user's rows are restored from a backup, which invalidates all cursors.
	Epoch    int64
	Version  int64
	RowCount int
}

func (s syncState) getCursorPrefix() string {
	return fmt.Sprintf("%s.%d.", s.UserID, s.Epoch)
}

func (s syncState) formatCursor(version int64) string {
	return s.getCursorPrefix() + strconv.FormatInt(version, 10)
}

// parseCursor returns the version that cursor names, or 0 without a cursor.
func (s syncState) parseCursor(cursor *string) (int64, error) {
	if cursor == nil || *cursor == "" {
		return 0, nil
	}
	versionText, hasPrefix := strings.CutPrefix(*cursor, s.getCursorPrefix())
	version, err := strconv.ParseInt(versionText, 10, 64)
	if !hasPrefix || err != nil || version < 0 || version > s.Version {
		return 0, errInvalidCursor
	}
	return version, nil
}
