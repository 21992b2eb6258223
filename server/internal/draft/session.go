package draft

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"cardloft/server/api"
	"cardloft/server/internal/account"
	"cardloft/server/internal/apierror"
	"cardloft/server/internal/contract"
)

const (
	maxQueuedReplyCount     = 16
	disconnectRetryInterval = time.Second
)

// session is the socket of one seat after its join message.
type session struct {
	service    *Service
	socket     *socket
	connection connection
	token      string
	user       account.User
	draftID    uuid.UUID
	// replies carries the reader's answers to the writer. A client that lets it fill is disconnected.
	replies chan any
}

func (s *Service) serveSocket(writer http.ResponseWriter, request *http.Request) {
	s.sockets.Add(1)
	defer s.sockets.Done()
	accepted, err := acceptSocket(writer, request, s.PingInterval)
	if err != nil {
		return // The upgrader has sent the HTTP error.
	}
	s.socketCount.Inc()
	defer s.socketCount.Dec()
	joined, err := s.openSession(request.Context(), accepted)
	if err != nil {
		accepted.close(err)
		return
	}
	joined.run(request.Context())
}

func (s *Service) openSession(ctx context.Context, accepted *socket) (*session, error) {
	first, err := accepted.readFirstMessage()
	if err != nil {
		return nil, err
	}
	command, err := contract.Decode[api.JoinCommand](first.data)
	if err != nil {
		return nil, err
	}
	identity, err := s.Authenticator.Authenticate(ctx, command.Token)
	return &session{
		service:    s,
		socket:     accepted,
		connection: connection{id: uuid.New(), processID: s.engine.processID},
		token:      command.Token,
		user:       identity.User,
		draftID:    command.DraftID,
		replies:    make(chan any, maxQueuedReplyCount),
	}, err
}

func (s *session) run(ctx context.Context) {
	changes, unsubscribe := s.service.engine.hub.subscribe(s.draftID)
	defer unsubscribe()
	defer s.disconnectSeat()
	joined, err := s.connectSeat()
	if err != nil {
		s.socket.close(err)
		return
	}
	readErrors := make(chan error, 1)
	var reader sync.WaitGroup
	reader.Go(func() { readErrors <- s.readCommands() })
	writer := eventWriter{session: s}
	s.socket.close(writer.run(ctx, joined, changes, readErrors))
	reader.Wait()
}

func (s *session) connectSeat() (*state, error) {
	return s.service.engine.execute(s.draftID, func(next *transition) error { return next.connectSeat(s.user, s.connection) })
}

// disconnectSeat retries through a database outage. After a shutdown, the expired lease does its work.
func (s *session) disconnectSeat() {
	for {
		_, err := s.service.engine.execute(s.draftID, newDisconnectCommand(s.connection.id))
		if !errors.Is(err, apierror.ErrUnavailable) {
			return
		}
		select {
		case <-time.After(disconnectRetryInterval):
		case <-s.service.closing:
			return
		}
	}
}

// readCommands returns the error that ends the session.
func (s *session) readCommands() error {
	for {
		received, err := s.socket.readMessage()
		if err != nil {
			return err
		}
		reply, err := s.handleMessage(received)
		if err != nil {
			return err
		}
		if reply == nil {
			continue
		}
		select {
		case s.replies <- reply:
		default:
			return errTooManyMessages
		}
	}
}

// handleMessage returns no reply for a new pick, whose event the writer derives from the new state.
func (s *session) handleMessage(received message) (reply any, err error) {
	if received.Type == string(api.PingCommandTypePing) {
		return api.PongEvent{Type: api.PongEventTypePong}, nil
	}
	command, err := contract.Decode[api.PickCommand](received.data)
	if err != nil {
		return nil, err
	}
	var isRepeat bool
	_, err = s.service.engine.execute(s.draftID, func(next *transition) (err error) {
		isRepeat, err = next.pickCard(s.user.ID, command)
		return err
	})
	switch {
	case errors.Is(err, errPickRefused):
		return newErrorEvent(err), nil
	case err == nil && isRepeat:
		return api.PickEvent{Type: api.PickEventTypePick, PackNo: command.PackNo, PickNo: command.PickNo, CardID: command.CardID}, nil
	default:
		return nil, err
	}
}
