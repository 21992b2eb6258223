package media_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
	"cardloft/server/internal/media"
)

const jpegContent = "\xff\xd8\xff\xe0 the rest of a JPEG file"

// downloadPaths downloads each path, from a local origin, to the same path under directory.
func downloadPaths(t *testing.T, directory string, paths ...string) (progress media.Progress, requestCount int, err error) {
	var counter atomic.Int32
	origin := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		counter.Add(1)
		content := jpegContent
		switch request.URL.Path {
		case "/missing":
			writer.WriteHeader(http.StatusNotFound)
		case "/limited":
			writer.WriteHeader(http.StatusTooManyRequests)
		case "/truncated":
			writer.Header().Set("Content-Length", "1000")
		case "/page":
			content = "<html>Please accept cookies</html>"
		}
		_, _ = writer.Write([]byte(content))
	}))
	defer origin.Close()
	var images []media.Image
	for _, path := range paths {
		images = append(images, media.Image{URL: origin.URL + "/" + path, Path: path})
	}
	downloader := media.Downloader{Directory: directory, RequestsPerSecond: 1000, ReportProgress: func(media.Progress, error) {}}
	progress, err = downloader.DownloadImages(t.Context(), images)
	return progress, int(counter.Load()), err
}

func TestImageIsServedWithLongCacheHeaders(t *testing.T) {
	server := testserver.Start(t)
	require.NoError(t, media.SaveFile(server.MediaDirectory, "cards/grid/a.jpg", strings.NewReader(jpegContent)))

	response := server.NewClient().Get("/media/cards/grid/a.jpg")

	assert.Equal(t, jpegContent, string(response.Body))
	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestDirectoriesHiddenFilesAndMissingFilesAreNotFoundAndNotCached(t *testing.T) {
	server := testserver.Start(t)
	require.NoError(t, media.SaveFile(server.MediaDirectory, "cards/.hidden", strings.NewReader("")))
	require.NoError(t, media.SaveFile(filepath.Dir(server.MediaDirectory), "outside", strings.NewReader("")))

	for _, path := range []string{"", "cards", "cards/", "cards/.hidden", "cards/a.jpg", "%2e%2e/outside"} {
		response := server.NewClient().Get("/media/" + path)

		response.AssertError(http.StatusNotFound, api.ErrorCodeNotFound)
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	}
}

func TestDownloadResumesWithTheMissingImages(t *testing.T) {
	directory := t.TempDir()
	_, _, err := downloadPaths(t, directory, "a.jpg")
	require.NoError(t, err)

	progress, requestCount, err := downloadPaths(t, directory, "a.jpg", "b.jpg")

	require.NoError(t, err)
	assert.Equal(t, media.Progress{TotalCount: 2, PresentCount: 1, DownloadedCount: 1}, progress)
	assert.Equal(t, 1, requestCount)
}

func TestFailedDownloadsLeaveNoFileAndDoNotStopTheOthers(t *testing.T) {
	directory := t.TempDir()

	progress, _, err := downloadPaths(t, directory, "missing", "truncated", "page", "../outside", "a.jpg")

	require.NoError(t, err)
	assert.Equal(t, media.Progress{TotalCount: 5, DownloadedCount: 1, FailedCount: 4}, progress)
	files, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Len(t, files, 1)
}

func TestDownloadStopsWhenTheOriginRateLimits(t *testing.T) {
	_, requestCount, err := downloadPaths(t, t.TempDir(), strings.Fields(strings.Repeat("limited ", 50))...)

	require.ErrorContains(t, err, "rate limiting")
	assert.LessOrEqual(t, requestCount, 4)
}

func TestInterruptedDownloadReportsAnError(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := media.Downloader{Directory: t.TempDir(), RequestsPerSecond: 1}.DownloadImages(ctx, []media.Image{{Path: "a.jpg"}})

	assert.ErrorIs(t, err, context.Canceled)
}
