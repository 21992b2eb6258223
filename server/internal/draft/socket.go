package draft

import (
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"cardloft/server/api"
	"cardloft/server/internal/apierror"
)

const (
	maxMessageByteCount = 4 << 10
	joinTimeout         = 10 * time.Second
	writeTimeout        = 10 * time.Second
	// missedPingCount is the number of ping intervals after which a silent client is disconnected.
	missedPingCount   = 2
	messagesPerSecond = 10
	messageBurstCount = 100
)

var (
	// errSocketClosed means that there is no client left to tell.
	errSocketClosed    = errors.New("the socket is closed")
	errTooManyMessages = apierror.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "Too many messages.")
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferPool: &sync.Pool{},
	// The token is in the first message and not in a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// socket is a connection with its limits. One goroutine reads from it and one writes to it.
type socket struct {
	connection  *websocket.Conn
	readTimeout time.Duration
	limiter     *rate.Limiter
}

// message is a client's message and the value of its "type" property.
type message struct {
	data []byte
	Type string `json:"type"`
}

func acceptSocket(writer http.ResponseWriter, request *http.Request, pingInterval time.Duration) (*socket, error) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil, err
	}
	accepted := &socket{
		connection:  connection,
		readTimeout: missedPingCount * pingInterval,
		limiter:     rate.NewLimiter(messagesPerSecond, messageBurstCount),
	}
	connection.SetReadLimit(maxMessageByteCount)
	return accepted, nil
}

// readFirstMessage waits at most joinTimeout, whatever control frames arrive.
func (s *socket) readFirstMessage() (message, error) {
	first, err := s.readWithin(min(joinTimeout, s.readTimeout))
	s.connection.SetPongHandler(func(string) error { return s.connection.SetReadDeadline(time.Now().Add(s.readTimeout)) })
	return first, err
}

func (s *socket) readMessage() (message, error) {
	return s.readWithin(s.readTimeout)
}

func (s *socket) readWithin(timeout time.Duration) (message, error) {
	_ = s.connection.SetReadDeadline(time.Now().Add(timeout))
	_, data, err := s.connection.ReadMessage()
	if err != nil {
		return message{}, errSocketClosed
	}
	if !s.limiter.Allow() {
		return message{}, errTooManyMessages
	}
	received := message{data: data}
	if json.Unmarshal(data, &received) != nil {
		return message{}, apierror.NewInvalidRequest("The message is not a JSON object.")
	}
	return received, nil
}

func (s *socket) writeEvents(events ...any) error {
	for _, event := range events {
		_ = s.connection.SetWriteDeadline(time.Now().Add(writeTimeout))
		if s.connection.WriteJSON(event) != nil {
			return errSocketClosed
		}
	}
	return nil
}

func (s *socket) writePing() error {
	if s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
		return errSocketClosed
	}
	return nil
}

// close tells the client the cause, if it can still be reached.
func (s *socket) close(cause error) {
	if !errors.Is(cause, errSocketClosed) && s.writeEvents(newErrorEvent(cause)) == nil {
		frame := websocket.FormatCloseMessage(websocket.CloseNormalClosure, "")
		_ = s.connection.WriteControl(websocket.CloseMessage, frame, time.Now().Add(writeTimeout))
	}
	_ = s.connection.Close()
}

// newErrorEvent reports an unexpected error as unavailable, after which a client reconnects.
func newErrorEvent(err error) api.ErrorEvent {
	apiError := apierror.From(err)
	if apiError == apierror.ErrInternal {
		apiError = apierror.ErrUnavailable
	}
	return api.ErrorEvent{Type: api.ErrorEventTypeError, Code: apiError.Code, Message: apiError.Message}
}
