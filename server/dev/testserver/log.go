package testserver

import (
	"strings"
	"sync"
)

// LogBuffer collects a server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// FilterLines returns the lines that contain substring.
func (b *LogBuffer) FilterLines(substring string) string {
	var matches strings.Builder
	for line := range strings.Lines(b.String()) {
		if strings.Contains(line, substring) {
			matches.WriteString(line)
		}
	}
	return matches.String()
}
