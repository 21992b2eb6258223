// Command podload plays whole drafts of eight WebSocket clients each against a dev server on
// loopback, and prints its measurements as JSON. `npm run bench -- pods` runs it.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"math"
	"os"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	runTimeout       = 10 * time.Minute
	setupConcurrency = 8
)

type settings struct {
	port      int
	setID     string
	podCount  int
	thinkTime time.Duration
}

type measurements struct {
	PicksPerSecond float64 `json:"picksPerSecond"`
	PickP99Ms      float64 `json:"pickP99Ms"`
	BytesPerPick   int64   `json:"bytesPerPick"`
	LostPickCount  int     `json:"lostPickCount"`
}

func main() {
	var load settings
	flag.IntVar(&load.port, "port", 8080, "port of the server on 127.0.0.1")
	flag.StringVar(&load.setID, "set-id", "", "id of a draftable set")
	flag.IntVar(&load.podCount, "pod-count", 1, "number of concurrent pods")
	flag.DurationVar(&load.thinkTime, "think-time", 0, "a client picks after 50% to 100% of this time")
	flag.Parse()
	if err := run(load); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(load settings) error {
	if load.podCount < 1 || load.thinkTime < 0 {
		return errors.New("pod-count must be positive and think-time must not be negative")
	}
	ctx, cancel := context.WithTimeout(context.Background(), runTimeout)
	defer cancel()
	server := newServerClient(load.port)
	pods := make([]*pod, load.podCount)
	for index := range pods {
		pods[index] = &pod{server: server, index: index}
	}
	if err := forEachPod(pods, setupConcurrency, func(p *pod) error { return p.signUpPlayers(ctx) }); err != nil {
		return err
	}
	server.receivedByteCount.Store(0)
	if err := forEachPod(pods, setupConcurrency, func(p *pod) error { return p.fillLobby(ctx, load.setID) }); err != nil {
		return err
	}

	startTime := time.Now()
	err := forEachPod(pods, len(pods), func(p *pod) error {
		time.Sleep(load.thinkTime * time.Duration(p.index) / time.Duration(len(pods)))
		return p.playDraft(ctx, load.thinkTime)
	})
	duration := time.Since(startTime)
	if err != nil {
		return err
	}
	if err := forEachPod(pods, setupConcurrency, func(p *pod) error { return p.countLostPicks(ctx) }); err != nil {
		return err
	}

	result := summarizePods(pods, duration, server.receivedByteCount.Load())
	if load.thinkTime == 0 {
		reportInsertRate(ctx, result.PicksPerSecond)
	}
	return json.NewEncoder(os.Stdout).Encode(result)
}

func forEachPod(pods []*pod, concurrency int, visit func(*pod) error) error {
	var group errgroup.Group
	group.SetLimit(concurrency)
	for _, visited := range pods {
		group.Go(func() error { return visit(visited) })
	}
	return group.Wait()
}

func summarizePods(pods []*pod, duration time.Duration, receivedByteCount int64) measurements {
	var result measurements
	var latencies []time.Duration
	for _, played := range pods {
		result.LostPickCount += played.lostPickCount
		for _, seated := range played.players {
			latencies = append(latencies, seated.latencies...)
		}
	}
	slices.Sort(latencies)
	result.PicksPerSecond = math.Round(float64(len(latencies)) / duration.Seconds())
	result.PickP99Ms = float64(latencies[len(latencies)*99/100].Microseconds()) / 1000
	result.BytesPerPick = receivedByteCount / int64(len(latencies))
	return result
}
