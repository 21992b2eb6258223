package price

import (
	"cmp"
	"context"
	"os"
	"regexp"
	"strings"
	"time"

	"cardloft/server/internal/fetch"
)

// fileNameDatePattern matches default-cards-20260721211623.jsonl and default-cards-2026-07-21.jsonl.
var fileNameDatePattern = regexp.MustCompile(`(20\d\d)-?(\d\d)-?(\d\d)`)

func openFileOrURL(ctx context.Context, location string) (*fetch.File, error) {
	if strings.HasPrefix(location, "http://") || strings.HasPrefix(location, "https://") {
		return fetch.OpenURL(ctx, location)
	}
	info, err := os.Stat(location)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(location)
	if err != nil {
		return nil, err
	}
	return &fetch.File{ReadCloser: file, Name: info.Name(), ModifiedAt: info.ModTime()}, nil
}

// getPriceDate returns "" when file has neither a date in its name nor a modification time.
func getPriceDate(file *fetch.File) string {
	return cmp.Or(parseFileNameDate(file.Name), formatDate(file.ModifiedAt))
}

func parseFileNameDate(fileName string) string {
	match := fileNameDatePattern.FindStringSubmatch(fileName)
	if match == nil {
		return ""
	}
	date, _ := time.Parse(time.DateOnly, strings.Join(match[1:], "-"))
	return formatDate(date)
}

// formatDate returns "" for the zero time.
func formatDate(moment time.Time) string {
	if moment.IsZero() {
		return ""
	}
	return moment.UTC().Format(time.DateOnly)
}
