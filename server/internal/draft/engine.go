package draft

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"cardloft/server/internal/apierror"
)

const (
	workerCount  = 2
	maxBatchSize = 500
	queueLength  = 4096
	// The delays add up to more than the second after which pgx checks an idle connection before use.
	minRetryDelay = 10 * time.Millisecond
	maxRetryDelay = 640 * time.Millisecond
)

// command is one change to one draft. apply runs again when its transaction is retried.
type command struct {
	draftID uuid.UUID
	apply   func(*transition) error
	// results has room for the one result, so a worker never waits for a caller.
	results chan commandResult
	err     error
}

type commandResult struct {
	committed *state
	err       error
}

// engine commits commands. A worker takes every command that is waiting, whatever its draft, so one
// commit serves more picks as the load rises.
type engine struct {
	db          *gorm.DB
	databaseURL string
	logger      *slog.Logger
	now         func() time.Time
	processID   uuid.UUID
	hub         hub
	cardPools   cardPoolCache
	outbox      outbox
	queues      [workerCount]chan *command
	stopped     chan struct{}
	pickCount   prometheus.Counter
}

func newEngine(options Options) *engine {
	e := &engine{
		db:          options.DB,
		databaseURL: options.DatabaseURL,
		logger:      options.Logger,
		now:         options.Now,
		processID:   uuid.New(),
		hub:         hub{topicByID: map[uuid.UUID]*topic{}},
		outbox:      outbox{draftIDs: map[uuid.UUID]bool{}},
		stopped:     make(chan struct{}),
		pickCount: promauto.With(options.Registry).NewCounter(prometheus.CounterOpts{
			Name: "cardloft_draft_picks_total",
			Help: "Committed picks, including those of bots.",
		}),
	}
	for index := range e.queues {
		e.queues[index] = make(chan *command, queueLength)
	}
	return e
}

// run serves commands and does the background work until ctx ends.
func (e *engine) run(ctx context.Context) {
	defer close(e.stopped)
	var tasks sync.WaitGroup
	for _, queue := range e.queues {
		tasks.Go(func() { e.serveQueue(ctx, queue) })
	}
	tasks.Go(func() { e.repeatTask(ctx, "enforce deadlines", deadlineInterval, e.enforceDeadlines) })
	tasks.Go(func() { e.repeatTask(ctx, "maintain presence", repairInterval, e.maintainPresence) })
	tasks.Go(func() { e.repeatTask(ctx, "repair states", repairInterval, e.repairStates) })
	tasks.Go(func() { e.repeatTask(ctx, "notify", notifyInterval, e.notifyProcesses) })
	tasks.Go(func() { e.repeatTask(ctx, "listen", relistenInterval, e.listenToProcesses) })
	tasks.Wait()
}

// repeatTask runs task at once and then at each interval, until ctx ends.
func (e *engine) repeatTask(ctx context.Context, name string, interval time.Duration, task func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for wasFailing := false; ctx.Err() == nil; {
		err := task(ctx)
		if err != nil && !wasFailing && ctx.Err() == nil {
			e.logger.Error("draft task failed", "name", name, "error", err)
		}
		wasFailing = err != nil
		select {
		case <-ticker.C:
		case <-ctx.Done():
		}
	}
}

// submit queues a command without waiting for it. A full queue refuses it.
func (e *engine) submit(draftID uuid.UUID, apply func(*transition) error) <-chan commandResult {
	queued := &command{draftID: draftID, apply: apply, results: make(chan commandResult, 1)}
	select {
	case e.queues[draftID[0]%workerCount] <- queued:
	default:
		queued.results <- commandResult{err: apierror.ErrUnavailable}
	}
	return queued.results
}

// execute returns the draft's state after the commit that includes apply.
func (e *engine) execute(draftID uuid.UUID, apply func(*transition) error) (*state, error) {
	select {
	case result := <-e.submit(draftID, apply):
		return result.committed, result.err
	case <-e.stopped:
		return nil, apierror.ErrUnavailable
	}
}

// changeNothing is the command that only reads a draft.
func changeNothing(*transition) error {
	return nil
}

func (e *engine) serveQueue(ctx context.Context, queue <-chan *command) {
	for {
		var first *command
		select {
		case first = <-queue:
		case <-ctx.Done():
			return
		}
		batch := map[uuid.UUID][]*command{first.draftID: {first}}
		for range min(len(queue), maxBatchSize-1) {
			next := <-queue
			batch[next.draftID] = append(batch[next.draftID], next)
		}
		e.commitWithRetries(ctx, batch)
	}
}

// commitWithRetries outlasts a pool of dead connections, and then tries each draft alone so that one
// cannot fail the others. Commands are idempotent, so a commit with an unknown outcome can be repeated.
func (e *engine) commitWithRetries(ctx context.Context, batch map[uuid.UUID][]*command) {
	ctx, cancel := context.WithTimeout(ctx, transactionTimeout)
	defer cancel()
	for delay := minRetryDelay; delay <= maxRetryDelay && ctx.Err() == nil; delay *= 2 {
		if e.commitBatch(ctx, batch) == nil {
			return
		}
		time.Sleep(delay)
	}
	for draftID, commands := range batch {
		err := e.commitBatch(ctx, map[uuid.UUID][]*command{draftID: commands})
		if err == nil {
			continue
		}
		if !errors.Is(err, context.Canceled) {
			e.logger.Error("draft transaction failed", "draftId", draftID, "error", err)
		}
		for _, failed := range commands {
			failed.results <- commandResult{err: errors.Join(apierror.ErrUnavailable, err)}
		}
	}
}

// commitBatch sends each command its result, unless the transaction fails.
func (e *engine) commitBatch(ctx context.Context, batch map[uuid.UUID][]*command) error {
	states, err := e.changeDrafts(ctx,
		func(tx *gorm.DB) ([]draftVersion, error) { return lockDrafts(tx, slices.Collect(maps.Keys(batch))) },
		func(next *transition) {
			for _, queued := range batch[next.ID] {
				queued.err = queued.apply(next)
			}
		})
	if err != nil {
		return err
	}
	for draftID, commands := range batch {
		for _, queued := range commands {
			if states[draftID] == nil {
				queued.err = apierror.ErrNotFound
			}
			queued.results <- commandResult{committed: states[draftID], err: queued.err}
		}
	}
	return nil
}
