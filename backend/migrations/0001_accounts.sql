CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text NOT NULL,
  name text NOT NULL DEFAULT '',
  -- NULL turns reminders off.
  reminder_lead_hours integer DEFAULT 24 CHECK (reminder_lead_hours IN (2, 24)),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea,
  expires_at timestamptz,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz,
  request_count integer NOT NULL DEFAULT 0,
  request_window_ends_at timestamptz NOT NULL
);

CREATE TABLE access_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON access_tokens (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  route text NOT NULL,
  key text NOT NULL,
  -- The business whose data the response holds, so that erasing the business finds it.
  business_id uuid,
  request_hash bytea NOT NULL,
  response json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, route, key)
);
CREATE INDEX ON idempotency_keys (created_at);
