CREATE TABLE closures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  -- NULL closes every location.
  location text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON closures (business_id, end_date);

-- Occurrences that generation skipped for a closure, with the date and location that were closed.
CREATE TABLE skipped_occurrences (
  series_id uuid NOT NULL REFERENCES series ON DELETE CASCADE,
  pattern_date date NOT NULL,
  date date NOT NULL,
  location text NOT NULL,
  PRIMARY KEY (series_id, pattern_date)
);

CREATE TABLE bulk_cancellations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders cancellations that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  reason text NOT NULL,
  -- From the start of the first cancelled session to the end of the last.
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- The filters that selected the sessions. NULL matches any.
  location text,
  coach_membership_id uuid REFERENCES memberships ON DELETE CASCADE,
  session_count integer NOT NULL,
  created_at timestamptz NOT NULL,
  undone_at timestamptz
);
CREATE INDEX ON bulk_cancellations (business_id, sequence_number);
CREATE INDEX ON bulk_cancellations (coach_membership_id);

CREATE TABLE package_extensions (
  credit_package_id uuid NOT NULL REFERENCES credit_packages ON DELETE CASCADE,
  bulk_cancellation_id uuid REFERENCES bulk_cancellations ON DELETE CASCADE,
  closure_id uuid REFERENCES closures ON DELETE CASCADE,
  previous_expires_on date NOT NULL,
  expires_on date NOT NULL,
  CHECK (num_nonnulls(bulk_cancellation_id, closure_id) = 1),
  UNIQUE (bulk_cancellation_id, credit_package_id),
  UNIQUE (closure_id, credit_package_id)
);
CREATE INDEX ON package_extensions (credit_package_id);

-- Restoring a session resets both columns.
ALTER TABLE sessions
  ADD bulk_cancellation_id uuid REFERENCES bulk_cancellations ON DELETE SET NULL,
  -- While true, the session is not part of its series' generated_count.
  ADD is_cancelled_by_closure boolean NOT NULL DEFAULT false;
CREATE INDEX ON sessions (bulk_cancellation_id, starts_at, id)
  WHERE bulk_cancellation_id IS NOT NULL;
CREATE INDEX sessions_closed_idx ON sessions (business_id, ends_at) WHERE is_cancelled_by_closure;

-- Set by cancelling "this and following". No bulk restoration applies from this instant on.
ALTER TABLE series ADD cancelled_from timestamptz;
