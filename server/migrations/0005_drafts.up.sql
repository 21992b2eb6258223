-- Every change to a draft locks its row here and increments version.
CREATE TABLE drafts (
    id           uuid PRIMARY KEY,
    code         text NOT NULL UNIQUE,
    set_id       text NOT NULL,
    difficulty   text NOT NULL,
    pick_seconds integer NOT NULL,
    status       text NOT NULL CHECK (status IN ('lobby', 'drafting', 'finished', 'abandoned')),
    host_seat_no integer NOT NULL,
    round_index  integer NOT NULL, -- The number of completed pick rounds.
    deadline     bigint NOT NULL,  -- When the lobby or the round expires, or when the draft was abandoned.
    version      bigint NOT NULL,
    created_at   bigint NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX ON drafts (deadline) WHERE status IN ('lobby', 'drafting');

-- A draft always has eight rows. A free seat has neither a user nor a bot.
CREATE TABLE draft_seats (
    draft_id                 uuid NOT NULL REFERENCES drafts ON DELETE CASCADE,
    seat_no                  integer NOT NULL,
    user_id                  uuid REFERENCES users ON DELETE SET NULL,
    bot_difficulty           text NOT NULL,
    connection_id            uuid,
    process_id               uuid,
    first_absent_round_index integer NOT NULL,
    PRIMARY KEY (draft_id, seat_no)
);
CREATE INDEX ON draft_seats (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON draft_seats (process_id) WHERE process_id IS NOT NULL;

-- The boosters as they were opened. The pack that a seat holds is derived from these and the picks.
CREATE TABLE draft_packs (
    draft_id uuid NOT NULL REFERENCES drafts ON DELETE CASCADE,
    pack_no  integer NOT NULL,
    seat_no  integer NOT NULL,
    card_ids jsonb NOT NULL,
    PRIMARY KEY (draft_id, pack_no, seat_no)
);

CREATE TABLE draft_picks (
    draft_id    uuid NOT NULL REFERENCES drafts ON DELETE CASCADE,
    round_index integer NOT NULL,
    seat_no     integer NOT NULL,
    card_id     text NOT NULL,
    auto        boolean NOT NULL,
    PRIMARY KEY (draft_id, round_index, seat_no)
);

CREATE TABLE draft_evaluations (
    draft_id uuid NOT NULL REFERENCES drafts ON DELETE CASCADE,
    seat_no  integer NOT NULL,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    score    integer NOT NULL,
    notes    text NOT NULL, -- A JSON array.
    PRIMARY KEY (draft_id, seat_no)
);
CREATE INDEX ON draft_evaluations (user_id);

-- A process renews its lease while it runs. The seats of an expired one count as disconnected.
CREATE TABLE process_leases (
    process_id uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
