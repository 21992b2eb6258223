package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cardloft/server/api"
	"cardloft/server/internal/contract"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse battery"

// An unused keep-alive connection would delay the server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client sends requests as one device. Token and Header are optional.
type Client struct {
	T      *testing.T
	URL    string
	Token  string
	Header map[string]string
}

// Response is a response with its whole body.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() Client {
	return Client{T: s.t, URL: s.URL}
}

// SignUp creates an account and returns a client that is signed in to it.
func (s *Server) SignUp(email string) Client {
	s.t.Helper()
	client := s.NewClient()
	client.Token = Decode[api.Session](client.Post("/auth/signup", api.Credentials{Email: email, Password: Password})).Token
	s.App.Accounts.WaitForMail()
	return client
}

// LogIn returns another client of an account that SignUp created.
func (s *Server) LogIn(email string) Client {
	s.t.Helper()
	client := s.NewClient()
	client.Token = Decode[api.Session](client.Post("/auth/login", api.Credentials{Email: email, Password: Password})).Token
	return client
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.T.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) Response {
	c.T.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send sends a string body as it is and any other body, except nil, as JSON.
func (c Client) Send(method, path string, body any) Response {
	c.T.Helper()
	text, isText := body.(string)
	data := []byte(text)
	if body != nil && !isText {
		var err error
		data, err = json.Marshal(body)
		require.NoError(c.T, err)
	}
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.URL+path, bytes.NewReader(data))
	require.NoError(c.T, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, value := range c.Header {
		request.Header.Set(name, value)
	}
	response, err := httpClient.Do(request)
	require.NoError(c.T, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.T, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.T}
}

// Decode requires a successful response whose body conforms to Model's schema, and returns the body.
func Decode[Model any](response Response) Model {
	response.t.Helper()
	response.RequireSuccess()
	_, err := contract.Decode[Model](response.Body)
	require.NoError(response.t, err)
	var model Model
	require.NoError(response.t, json.Unmarshal(response.Body, &model))
	return model
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %.500s", r.Body)
}

// AssertError checks the status and the code of an error response, and returns its message.
func (r Response) AssertError(expectedStatus int, expectedCode api.ErrorCode) string {
	r.t.Helper()
	body, err := contract.Decode[api.Error](r.Body)
	require.NoError(r.t, err, "status %d, body: %.500s", r.Status, r.Body)
	assert.Equal(r.t, expectedStatus, r.Status)
	assert.Equal(r.t, expectedCode, body.Code)
	return body.Message
}

// AssertUnauthorized checks that the server refused the client's token.
func (r Response) AssertUnauthorized() {
	r.t.Helper()
	r.AssertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
