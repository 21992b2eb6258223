package testserver

import (
	"sync/atomic"
	"time"
)

// Clock stands still until a test advances it.
type Clock struct {
	unixMilli atomic.Int64
}

func newClock() *Clock {
	clock := &Clock{}
	clock.unixMilli.Store(time.Now().UnixMilli())
	return clock
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.UnixMilli(c.unixMilli.Load())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMilli.Add(duration.Milliseconds())
}
