-- A push locks its user's row here, so versions are assigned in commit order.
CREATE TABLE sync_states (
    user_id   uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    epoch     bigint NOT NULL DEFAULT 0,
    version   bigint NOT NULL DEFAULT 0,
    row_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sync_rows (
    user_id    uuid NOT NULL REFERENCES sync_states ON DELETE CASCADE,
    kind       text NOT NULL,
    id         text COLLATE "C" NOT NULL,
    version    bigint NOT NULL,
    updated_at bigint NOT NULL,
    deleted    boolean NOT NULL,
    body       text NOT NULL, -- The row's JSON. jsonb would refuse U+0000 in a user's text.
    PRIMARY KEY (user_id, kind, id)
);
CREATE INDEX ON sync_rows (user_id, version);
