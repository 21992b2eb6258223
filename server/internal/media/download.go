package media

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
	"golang.org/x/time/rate"

	"cardloft/server/internal/fetch"
)

const (
	downloadConcurrency = 4
	downloadTimeout     = time.Minute
	maxImageByteCount   = 20 << 20
)

// Image is a file to download from URL to Path, which is relative to MEDIA_DIRECTORY.
type Image struct {
	URL  string
	Path string
}

// Progress counts the images that a download has dealt with.
type Progress struct {
	TotalCount      int
	PresentCount    int
	DownloadedCount int
	FailedCount     int
}

func (p Progress) String() string {
	return fmt.Sprintf("%d of %d images: %d already present, %d downloaded, %d failed",
		p.PresentCount+p.DownloadedCount+p.FailedCount, p.TotalCount, p.PresentCount, p.DownloadedCount, p.FailedCount)
}

// Downloader fetches the images that Directory lacks, so running it again resumes.
type Downloader struct {
	Directory         string
	RequestsPerSecond float64
	// ReportProgress is called after each request, never concurrently, with that request's error.
	ReportProgress func(Progress, error)
}

// DownloadImages continues past a failed image, but stops when the origin answers 429.
func (d Downloader) DownloadImages(ctx context.Context, images []Image) (Progress, error) {
	progress := Progress{TotalCount: len(images)}
	var missingImages []Image
	for _, image := range images {
		if _, err := os.Stat(filepath.Join(d.Directory, image.Path)); err != nil {
			missingImages = append(missingImages, image)
		}
	}
	progress.PresentCount = len(images) - len(missingImages)

	var progressMutex sync.Mutex
	limiter := rate.NewLimiter(rate.Limit(d.RequestsPerSecond), 1)
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(downloadConcurrency)
	for _, image := range missingImages {
		group.Go(func() error {
			if err := limiter.Wait(groupCtx); err != nil {
				return err
			}
			err := d.downloadImage(groupCtx, image)
			if statusError, ok := errors.AsType[*fetch.StatusError](err); ok && statusError.Status == http.StatusTooManyRequests {
				return fmt.Errorf("the origin is rate limiting; resume later at a lower rate: %w", err)
			}
			progressMutex.Lock()
			defer progressMutex.Unlock()
			if err != nil {
				progress.FailedCount++
				err = fmt.Errorf("download %s: %w", image.Path, err)
			} else {
				progress.DownloadedCount++
			}
			d.ReportProgress(progress, err)
			return nil
		})
	}
	err := group.Wait()
	return progress, err
}

func (d Downloader) downloadImage(ctx context.Context, image Image) error {
	ctx, cancel := context.WithTimeout(ctx, downloadTimeout)
	defer cancel()
	file, err := fetch.OpenURL(ctx, image.URL)
	if err != nil {
		return err
	}
	defer file.Close()
	body := bufio.NewReader(http.MaxBytesReader(nil, file, maxImageByteCount))
	head, err := body.Peek(16)
	if err != nil {
		return err
	}
	if contentType := http.DetectContentType(head); !strings.HasPrefix(contentType, "image/") {
		return fmt.Errorf("the content is %s; expected an image", contentType)
	}
	return SaveFile(d.Directory, image.Path, body)
}
