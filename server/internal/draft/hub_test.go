package draft

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSubscriberThatNeverReceivesNeitherBlocksNorAccumulatesStates(t *testing.T) {
	draftID, states := uuid.New(), hub{topicByID: map[uuid.UUID]*topic{}}
	changes, unsubscribe := states.subscribe(draftID)
	defer unsubscribe()

	for _, version := range []int64{1, 3, 2} {
		states.publish(&state{draft: draft{ID: draftID, Version: version}})
	}

	assert.Len(t, changes, 1)
	assert.EqualValues(t, 3, states.getLatest(draftID).Version)
}
