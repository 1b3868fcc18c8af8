CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  -- Null for an account recovered from a refresh token after a restore.
  password_hash text,
  password_changed_at timestamptz NOT NULL DEFAULT '-infinity',
  -- The highest facts.version issued. It advances only under this row's lock.
  last_version bigint NOT NULL DEFAULT 0,
  fact_count integer NOT NULL DEFAULT 0,
  facts_changed_at timestamptz NOT NULL DEFAULT 'epoch',
  -- The last_version that cycles, period_confirmations and reminders were derived from.
  derived_version bigint NOT NULL DEFAULT 0,
  -- When they are next derived: '-infinity' after a write, null if only a write can change them.
  derive_at timestamptz
) WITH (fillfactor = 70);
CREATE INDEX accounts_derive_at ON accounts (derive_at);
CREATE INDEX accounts_ledger_key ON accounts (sha256(uuid_send(id)));

-- One row per signed-in installation. A revoked row stays until its tokens have expired, because a
-- missing row means that a restore lost it.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  generation integer NOT NULL,
  refreshed_at timestamptz NOT NULL,
  is_revoked boolean NOT NULL DEFAULT false
);
CREATE INDEX sessions_account_id ON sessions (account_id);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  service text NOT NULL,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

CREATE TABLE mailed_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE facts (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- "kind/id". Byte order makes a date range of one kind a range of keys.
  key text COLLATE "C" NOT NULL,
  version bigint NOT NULL,
  -- json, because jsonb refuses \u0000 and unpaired surrogates, which a note can contain.
  fact json NOT NULL,
  PRIMARY KEY (account_id, key)
);
CREATE INDEX facts_version ON facts (account_id, version);

CREATE TABLE cycles (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  start_date date NOT NULL,
  end_date date,
  period_end date NOT NULL,
  fertile_start date,
  fertile_end date,
  fertile_confirmed boolean NOT NULL,
  ovulation_estimate date,
  state text NOT NULL,
  PRIMARY KEY (account_id, start_date)
);

-- The most recent confirmation of each account. The answers to earlier ones are in facts.
CREATE TABLE period_confirmations (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  id text NOT NULL,
  state text NOT NULL,
  predicted_date date,
  confirmed_date date
);

CREATE TABLE reminders (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The id that core gives the reminder. The row outlives the send, so that it is sent once.
  key text NOT NULL,
  send_at timestamptz NOT NULL,
  content jsonb NOT NULL,
  -- Null once no further attempt is needed.
  next_attempt_at timestamptz,
  attempt_count integer NOT NULL DEFAULT 0,
  delivered_session_ids uuid[] NOT NULL DEFAULT '{}',
  UNIQUE (account_id, key)
);
CREATE INDEX reminders_next_attempt_at ON reminders (next_attempt_at)
  WHERE next_attempt_at IS NOT NULL;
