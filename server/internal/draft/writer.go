package draft

import (
	"context"
	"errors"
	"slices"
	"time"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/draft/rules"
)

const (
	// statusDelay merges bursts of changes to who is connected and who has yet to pick.
	statusDelay = time.Second
	// pingsPerTokenCheck sets how soon a sign-out closes the sockets of that session.
	pingsPerTokenCheck = 4
)

// eventWriter keeps a session's client up to date.
type eventWriter struct {
	*session
	seatIndex int
	// sent is the state that the client knows, apart from the two delayed fields below.
	sent               *state
	sentWaitingSeatNos []int
	sentPresence       [rules.SeatCount]bool
	// statusDue is nil unless a call of writeStatus is scheduled.
	statusDue <-chan time.Time
}

// run sends the join event and then every change. It returns the error that ends the session.
func (w *eventWriter) run(ctx context.Context, joined *state, changes <-chan struct{}, readErrors <-chan error) error {
	pings := time.NewTicker(w.service.PingInterval)
	defer pings.Stop()
	tokenChecks := time.NewTicker(pingsPerTokenCheck * w.service.PingInterval)
	defer tokenChecks.Stop()

	err := w.writeJoinEvent(joined)
	for err == nil {
		select {
		case <-changes:
			err = w.writeChanges()
		case reply := <-w.replies:
			// A refusal follows the automatic pick that caused it.
			if err = w.writeChanges(); err == nil {
				err = w.socket.writeEvents(reply)
			}
		case <-w.statusDue:
			err = w.writeStatus()
		case <-pings.C:
			err = w.socket.writePing()
		case <-tokenChecks.C:
			err = w.checkToken(ctx)
		case err = <-readErrors:
		case <-w.service.closing:
			err = apierror.ErrUnavailable
		}
	}
	return err
}

func (w *eventWriter) writeJoinEvent(joined *state) (err error) {
	if w.seatIndex, err = joined.findSeat(w.user.ID); err != nil {
		return err
	}
	event := joined.newJoinEvent(w.seatIndex, w.service.PublicURL, w.service.Now())
	w.sent, w.sentWaitingSeatNos, w.sentPresence = joined, event.WaitingSeatNos, joined.getPresence()
	return w.socket.writeEvents(event)
}

func (w *eventWriter) writeChanges() error {
	latest := w.service.engine.hub.getLatest(w.draftID)
	seat := latest.seats[w.seatIndex]
	switch {
	case seat.UserID.UUID != w.user.ID:
		return apierror.ErrNotFound
	case latest.Status == api.DraftStatusAbandoned:
		return errAbandoned
	case !seat.ConnectionID.Valid:
		// The user's newer socket closed, or this process's lease expired during an outage.
		_, err := w.connectSeat()
		return err
	}
	events := latest.listEventsSince(w.sent, w.seatIndex, w.service.Now())
	if latest.RoundIndex != w.sent.RoundIndex || latest.Status != w.sent.Status {
		// A PackEvent implies that no seat has picked.
		roundStart := state{draft: latest.draft, seats: latest.seats}
		w.sentWaitingSeatNos = roundStart.getWaitingSeatNos()
	}
	if !latest.hasSameOccupants(w.sent) {
		w.sentPresence = latest.getPresence()
	}
	if w.statusDue == nil {
		w.statusDue = time.After(statusDelay)
	}
	w.sent = latest
	return w.socket.writeEvents(events...)
}

func (w *eventWriter) writeStatus() error {
	w.statusDue = nil
	var events []any
	if presence := w.sent.getPresence(); presence != w.sentPresence && w.sent.Status != api.DraftStatusFinished {
		w.sentPresence, events = presence, append(events, w.sent.newSeatsEvent())
	}
	if seatNos := w.sent.getWaitingSeatNos(); !slices.Equal(seatNos, w.sentWaitingSeatNos) {
		w.sentWaitingSeatNos = seatNos
		events = append(events, api.WaitingEvent{Type: api.WaitingEventTypeWaiting, SeatNos: seatNos})
	}
	return w.socket.writeEvents(events...)
}

// checkToken ignores a database failure, which is no reason to drop a player.
func (w *eventWriter) checkToken(ctx context.Context) error {
	if _, err := w.service.Authenticator.Authenticate(ctx, w.token); errors.Is(err, apierror.ErrUnauthorized) {
		return err
	}
	return nil
}
