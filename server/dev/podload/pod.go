package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/sync/errgroup"

	"cardloft/server/api"
	"cardloft/server/internal/draft/rules"
)

type pod struct {
	server        *serverClient
	index         int
	draft         api.Draft
	players       [rules.SeatCount]player
	lostPickCount int
}

type player struct {
	token  string
	socket *websocket.Conn
	// latencies holds the time from each pick to its acknowledgement.
	latencies []time.Duration
	pickedIDs []string
}

func (p *pod) signUpPlayers(ctx context.Context) error {
	for seatIndex := range p.players {
		credentials := api.Credentials{Email: fmt.Sprintf("pod%d-seat%d@example.test", p.index, seatIndex), Password: "load test"}
		session, err := sendRequest[api.Session](ctx, p.server, apiRequest{http.MethodPost, "/auth/signup", "", credentials})
		if err != nil {
			return err
		}
		p.players[seatIndex].token = session.Token
	}
	return nil
}

func (p *pod) fillLobby(ctx context.Context, setID string) (err error) {
	for seatIndex, seated := range p.players {
		call := apiRequest{http.MethodPost, "/draft-codes/" + p.draft.Code + "/join", seated.token, nil}
		if seatIndex == 0 {
			call.path, call.body = "/drafts", api.DraftSettings{SetID: setID, Difficulty: api.BotDifficultyMedium}
		}
		if p.draft, err = sendRequest[api.Draft](ctx, p.server, call); err != nil {
			return err
		}
	}
	return nil
}

// playDraft connects the players and starts the draft, so both are part of the measured time.
func (p *pod) playDraft(ctx context.Context, thinkTime time.Duration) error {
	for seatIndex := range p.players {
		if err := p.connectPlayer(ctx, &p.players[seatIndex]); err != nil {
			return err
		}
		defer p.players[seatIndex].socket.Close()
	}
	_, err := sendRequest[api.Draft](ctx, p.server, apiRequest{http.MethodPost, p.getPath("start"), p.players[0].token, nil})
	if err != nil {
		return err
	}
	var group errgroup.Group
	for seatIndex := range p.players {
		group.Go(func() error { return p.players[seatIndex].pickCards(thinkTime) })
	}
	return group.Wait()
}

func (p *pod) connectPlayer(ctx context.Context, seated *player) (err error) {
	if seated.socket, err = p.server.dialSocket(ctx); err != nil {
		return err
	}
	if err := seated.socket.WriteJSON(api.JoinCommand{Type: api.JoinCommandTypeJoin, Token: seated.token, DraftID: p.draft.ID}); err != nil {
		return err
	}
	_, err = seated.readEvent()
	return err
}

// countLostPicks has every player fetch the result, as the app does, and compare it with its picks.
func (p *pod) countLostPicks(ctx context.Context) error {
	for seatIndex, seated := range p.players {
		result, err := sendRequest[api.DraftResult](ctx, p.server, apiRequest{http.MethodGet, p.getPath("result"), seated.token, nil})
		if err != nil {
			return err
		}
		for roundIndex, stored := range result.Seats[seatIndex].Picks {
			if roundIndex >= len(seated.pickedIDs) || stored != (api.DraftPick{CardID: seated.pickedIDs[roundIndex]}) {
				p.lostPickCount++
			}
		}
	}
	return nil
}

func (p *pod) getPath(action string) string {
	return fmt.Sprintf("/drafts/%s/%s", p.draft.ID, action)
}

// event holds the fields that a player needs from any server message.
type event struct {
	api.PackEvent
	Message string `json:"message"`
}

func (p *player) readEvent() (event, error) {
	var received event
	if err := p.socket.ReadJSON(&received); err != nil {
		return received, err
	}
	if received.Type == "error" {
		return received, fmt.Errorf("error event: %s", received.Message)
	}
	return received, nil
}

func (p *player) pickCards(thinkTime time.Duration) error {
	var sendTime time.Time
	for {
		received, err := p.readEvent()
		if err != nil {
			return err
		}
		switch received.Type {
		case "pack":
			time.Sleep(thinkTime/2 + rand.N(thinkTime/2+1))
			cardID := received.CardIds[rand.IntN(len(received.CardIds))]
			p.pickedIDs, sendTime = append(p.pickedIDs, cardID), time.Now()
			pick := api.PickCommand{Type: api.PickCommandTypePick, PackNo: received.PackNo, PickNo: received.PickNo, CardID: cardID}
			if err := p.socket.WriteJSON(pick); err != nil {
				return err
			}
		case "pick":
			p.latencies = append(p.latencies, time.Since(sendTime))
		case "finish":
			return nil
		}
	}
}
