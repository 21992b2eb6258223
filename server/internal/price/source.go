package price

import (
	"cmp"
	"context"
	"errors"
	"io"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"regexp"
	"strings"
	"time"

	"cardloft/server/internal/fetch"
)

// fileNameDatePattern matches default-cards-20260721211623.jsonl and default-cards-2026-07-21.jsonl.
var fileNameDatePattern = regexp.MustCompile(`(20\d\d)-?(\d\d)-?(\d\d)`)

// source is an open feed. Its date is empty when neither its name nor its modification time is known.
type source struct {
	io.ReadCloser
	date string
}

func openSource(ctx context.Context, location string) (source, error) {
	if strings.HasPrefix(location, "http://") || strings.HasPrefix(location, "https://") {
		return openURL(ctx, location)
	}
	file, err := os.Open(location)
	if err != nil {
		return source{}, err
	}
	info, err := file.Stat()
	if err != nil {
		return source{}, errors.Join(err, file.Close())
	}
	return source{file, cmp.Or(parseFileNameDate(filepath.Base(location)), formatDate(info.ModTime()))}, nil
}

func openURL(ctx context.Context, url string) (source, error) {
	response, err := fetch.Get(ctx, url)
	if err != nil {
		return source{}, err
	}
	modifiedAt, _ := http.ParseTime(response.Header.Get("Last-Modified"))
	fileName := path.Base(response.Request.URL.Path)
	return source{response.Body, cmp.Or(parseFileNameDate(fileName), formatDate(modifiedAt))}, nil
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
