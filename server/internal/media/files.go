// Package media serves and stores the static files under MEDIA_DIRECTORY.
package media

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strings"

	"github.com/gin-gonic/gin"

	"cardloft/server/internal/apierror"
	"cardloft/server/internal/httpapi"
)

// URLPrefix precedes a file's path in its URL.
const URLPrefix = "/media/"

// RegisterRoutes serves the files under directory. It serves no listing and no hidden file.
func RegisterRoutes(router gin.IRouter, directory string) {
	router.Match([]string{http.MethodGet, http.MethodHead}, URLPrefix+"*path", func(c *gin.Context) {
		if err := serveFile(c, directory); err != nil {
			httpapi.SendError(c, apierror.ErrNotFound)
		}
	})
}

func serveFile(c *gin.Context, directory string) error {
	if strings.Contains(c.Param("path"), "/.") {
		return fs.ErrNotExist
	}
	file, err := http.Dir(directory).Open(c.Param("path"))
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil || info.IsDir() {
		return fs.ErrNotExist
	}
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	// Without a name, the type comes from the content: some origins supply PNG for a .jpg path.
	http.ServeContent(c.Writer, c.Request, "", info.ModTime(), file)
	return nil
}

// SaveFile writes content to path under directory. The file appears complete or not at all.
func SaveFile(directory, path string, content io.Reader) error {
	if !fs.ValidPath(path) {
		return fmt.Errorf("path %q is not inside MEDIA_DIRECTORY", path)
	}
	filePath := filepath.Join(directory, path)
	if err := os.MkdirAll(filepath.Dir(filePath), 0o755); err != nil {
		return err
	}
	partialFile, err := os.CreateTemp(filepath.Dir(filePath), ".partial-")
	if err != nil {
		return err
	}
	defer os.Remove(partialFile.Name())
	_, err = io.Copy(partialFile, content)
	if err := errors.Join(err, partialFile.Chmod(0o644), partialFile.Close()); err != nil {
		return err
	}
	return os.Rename(partialFile.Name(), filePath)
}
