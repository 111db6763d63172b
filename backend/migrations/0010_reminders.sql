-- A job inserts a row into one of these tables in the transaction that records the notice. The
-- primary key therefore prevents a second notice, however many workers run the job.

CREATE TABLE sent_reminders (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (session_id, starts_at, user_id)
);

CREATE TABLE sent_billing_alerts (
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  type text NOT NULL,
  -- Tells apart the alerts of one type for one student, such as by invoice id.
  deduplication_key text NOT NULL,
  PRIMARY KEY (student_id, type, deduplication_key)
);
