// Package fetch downloads from the card data hosts that an operator names.
package fetch

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"path"
	"time"
)

// StatusError reports a response whose status is not 200.
type StatusError struct {
	Status int
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("unexpected HTTP status %d", e.Status)
}

// File is a download in progress.
type File struct {
	io.ReadCloser
	// Name is the last path segment of the URL, after redirects.
	Name string
	// ModifiedAt is the zero time without a Last-Modified header.
	ModifiedAt time.Time
}

// OpenURL requests url with the headers that Scryfall requires. The caller closes the file.
func OpenURL(ctx context.Context, url string) (*File, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", "Cardloft/1.0")
	request.Header.Set("Accept", "*/*")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		response.Body.Close()
		return nil, &StatusError{Status: response.StatusCode}
	}
	modifiedAt, _ := http.ParseTime(response.Header.Get("Last-Modified"))
	return &File{ReadCloser: response.Body, Name: path.Base(response.Request.URL.Path), ModifiedAt: modifiedAt}, nil
}
