package datasync_test

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/dev/testserver"
)

// device is a client that follows the sync protocol.
type device struct {
	client      testserver.Client
	clock       *testserver.Clock
	clockOffset time.Duration
	entries     map[string]api.CollectionEntry
	pending     map[string]api.CollectionEntry
	cursor      string
	// latestAcceptedTimes is shared by all devices: the greatest updatedAt that the server accepted, by id.
	latestAcceptedTimes map[string]int64
}

func (d *device) saveEntry(entry api.CollectionEntry) {
	d.entries[entry.ID], d.pending[entry.ID] = entry, entry
}

func (d *device) editEntry(id, notes string, isDeleted bool) {
	updatedAt := max(d.clock.Now().Add(d.clockOffset).UnixMilli(), d.entries[id].UpdatedAt+1)
	entry := newEntry(id, updatedAt, notes)
	entry.Deleted = isDeleted
	d.saveEntry(entry)
}

func (d *device) pushPending(isReplyLost bool) {
	sentEntries := slices.Collect(maps.Values(d.pending))
	result := pushRows(d.client, pushBody{CollectionEntries: sentEntries, Since: d.cursor})
	for index, entry := range sentEntries {
		isRejected := slices.ContainsFunc(result.RejectedRows, func(row api.RejectedRow) bool { return row.Index == index })
		if !isRejected {
			d.latestAcceptedTimes[entry.ID] = max(d.latestAcceptedTimes[entry.ID], entry.UpdatedAt)
		}
		if isReplyLost {
			continue
		}
		delete(d.pending, entry.ID)
		if isRejected {
			d.clockOffset, entry.UpdatedAt = 0, result.ServerTime
			d.saveEntry(entry)
		}
	}
	if result.Cursor != nil && !isReplyLost {
		d.cursor = *result.Cursor
	}
}

func (d *device) pullChanges() {
	page := pullPage(d.client, d.cursor)
	for _, entry := range decodeRows[api.CollectionEntry](d.client.T, page.CollectionEntries) {
		if pending, isPending := d.pending[entry.ID]; !isPending || pending.UpdatedAt < entry.UpdatedAt {
			d.entries[entry.ID] = entry
			delete(d.pending, entry.ID)
		}
	}
	d.cursor = page.Cursor
}

func runRandomSteps(devices []*device, random *rand.Rand) {
	for step := range 80 {
		device := devices[random.IntN(len(devices))]
		switch random.IntN(6) {
		case 0, 1, 2:
			device.editEntry(fmt.Sprint(random.IntN(5)), fmt.Sprint("step ", step), random.IntN(4) == 0)
		case 3:
			device.pushPending(random.IntN(3) == 0)
		case 4:
			device.pullChanges()
		default:
			device.clock.Advance(time.Duration(random.IntN(3)) * time.Minute)
		}
	}
}

func TestThreeDevicesWithSkewedClocksAndLostRepliesConverge(t *testing.T) {
	server := testserver.Start(t)
	clockOffsets := []time.Duration{-time.Hour, -time.Minute, 0, time.Minute, time.Hour}

	for seed := range uint64(12) {
		random := rand.New(rand.NewPCG(seed, 0))
		client := server.SignUp(fmt.Sprintf("seed%d@example.test", seed))
		latestAcceptedTimes := map[string]int64{}
		devices := make([]*device, 3)
		for index := range devices {
			devices[index] = &device{
				client: client, clock: server.Clock, clockOffset: clockOffsets[random.IntN(len(clockOffsets))],
				entries: map[string]api.CollectionEntry{}, pending: map[string]api.CollectionEntry{},
				latestAcceptedTimes: latestAcceptedTimes,
			}
		}

		runRandomSteps(devices, random)
		for _, device := range devices {
			for len(device.pending) > 0 {
				device.pushPending(false)
			}
		}

		serverEntries := pullEntries(client, "")
		require.Len(t, serverEntries, len(latestAcceptedTimes), "seed %d", seed)
		for _, entry := range serverEntries {
			require.Equal(t, latestAcceptedTimes[entry.ID], entry.UpdatedAt, "seed %d: an edit was lost to an earlier one", seed)
		}
		for _, device := range devices {
			device.pullChanges()
			require.ElementsMatch(t, serverEntries, slices.Collect(maps.Values(device.entries)), "seed %d", seed)
		}
	}
}
