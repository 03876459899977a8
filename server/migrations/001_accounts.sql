-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  -- Changes when the server may have lost records that it had acknowledged.
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE rate_limit_counters (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE subscriptions (
  store text NOT NULL,
  -- Apple's originalTransactionId or Google's purchase token.
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  is_sandbox boolean NOT NULL DEFAULT false,
  -- The purchase of the same store that this one supersedes.
  replaced_purchase_id text,
  -- End of access, including a billing grace period.
  expires_at timestamptz NOT NULL,
  will_renew boolean NOT NULL DEFAULT false,
  -- Start of the store query that produced this row's state.
  checked_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (store, replaced_purchase_id);
CREATE INDEX ON subscriptions (next_check_at) WHERE checked_at < expires_at;

CREATE TABLE maintenance_runs (
  task_name text PRIMARY KEY,
  started_at timestamptz NOT NULL
);
