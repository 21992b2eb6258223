package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"sync/atomic"

	"github.com/gorilla/websocket"
)

// serverClient counts every byte that the server sends, over HTTP and over sockets.
type serverClient struct {
	address           string
	httpClient        *http.Client
	receivedByteCount atomic.Int64
}

type countingConnection struct {
	net.Conn
	byteCount *atomic.Int64
}

func (c countingConnection) Read(buffer []byte) (int, error) {
	byteCount, err := c.Conn.Read(buffer)
	c.byteCount.Add(int64(byteCount))
	return byteCount, err
}

func newServerClient(port int) *serverClient {
	client := &serverClient{address: fmt.Sprintf("127.0.0.1:%d", port)}
	client.httpClient = &http.Client{Transport: &http.Transport{DialContext: client.dialTCP, MaxIdleConnsPerHost: setupConcurrency}}
	return client
}

func (c *serverClient) dialTCP(ctx context.Context, network, address string) (net.Conn, error) {
	connection, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return nil, err
	}
	return countingConnection{connection, &c.receivedByteCount}, nil
}

func (c *serverClient) dialSocket(ctx context.Context) (*websocket.Conn, error) {
	dialer := websocket.Dialer{NetDialContext: c.dialTCP}
	socket, response, err := dialer.DialContext(ctx, "ws://"+c.address+"/draft-socket", nil)
	if err != nil {
		return nil, err
	}
	deadline, _ := ctx.Deadline()
	return socket, errors.Join(response.Body.Close(), socket.SetReadDeadline(deadline))
}

type apiRequest struct {
	method, path, token string
	body                any
}

func sendRequest[Result any](ctx context.Context, c *serverClient, call apiRequest) (Result, error) {
	var result Result
	body, err := json.Marshal(call.body)
	if err != nil {
		return result, err
	}
	request, err := http.NewRequestWithContext(ctx, call.method, "http://"+c.address+call.path, bytes.NewReader(body))
	if err != nil {
		return result, err
	}
	request.Header.Set("Authorization", "Bearer "+call.token)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil || response.StatusCode >= http.StatusMultipleChoices {
		return result, errors.Join(err, fmt.Errorf("%s %s: status %d: %s", call.method, call.path, response.StatusCode, responseBody))
	}
	err = json.Unmarshal(responseBody, &result)
	return result, err
}
