CREATE TABLE users (
    id                uuid PRIMARY KEY,
    email             text NOT NULL UNIQUE,
    password_hash     text NOT NULL, -- Empty for an account without a password.
    display_name      text NOT NULL,
    is_email_verified boolean NOT NULL,
    premium           boolean NOT NULL,
    premium_until     timestamptz, -- Null when Premium never expires.
    created_at        timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE mail_links (
    token_hash text PRIMARY KEY,
    email      text NOT NULL,
    purpose    text NOT NULL CHECK (purpose IN ('sign_in', 'deletion')),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON mail_links (email);

CREATE TABLE receipts (
    transaction_id text PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON receipts (user_id);

CREATE TABLE rate_limits (
    key_hash      text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
