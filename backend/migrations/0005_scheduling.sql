CREATE TABLE series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  student_ids uuid[] NOT NULL,
  coach_membership_id uuid NOT NULL,
  location text NOT NULL,
  pattern_weekdays integer[] NOT NULL,
  -- Days from each pattern weekday to its lesson, such as {"1": 2} after Mondays move to Wednesdays.
  day_offsets jsonb NOT NULL DEFAULT '{}',
  start_time time NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  start_date date NOT NULL,
  end_date date,
  occurrences integer,
  skip_fifth_week boolean NOT NULL DEFAULT false,
  -- The last pattern date that generation has covered.
  generated_through date,
  generated_count integer NOT NULL DEFAULT 0,
  -- True once the series will generate no more sessions.
  is_finished boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (coach_membership_id, business_id) REFERENCES memberships (id, business_id)
);
CREATE INDEX ON series (business_id, is_finished);
CREATE INDEX ON series (coach_membership_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  series_id uuid REFERENCES series,
  pattern_date date,
  coach_membership_id uuid NOT NULL,
  -- Set while coach_membership_id is a substitute.
  regular_coach_membership_id uuid REFERENCES memberships,
  coach_changed_by_membership_id uuid REFERENCES memberships,
  coach_changed_at timestamptz,
  starts_at timestamptz NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  ends_at timestamptz NOT NULL GENERATED ALWAYS AS (
    (starts_at AT TIME ZONE 'UTC' + make_interval(mins => duration_min)) AT TIME ZONE 'UTC'
  ) STORED,
  location text NOT NULL,
  original_starts_at timestamptz,
  is_exception boolean NOT NULL DEFAULT false,
  -- True while every student on the roster has an outcome.
  is_completed boolean NOT NULL DEFAULT false,
  -- When automatic marking processed the session, whether or not it added a mark.
  auto_marked_at timestamptz,
  cancelled_at timestamptz,
  cancel_reason text,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN cancelled_at IS NOT NULL THEN 'CANCELLED'
      WHEN is_completed THEN 'COMPLETED'
      WHEN original_starts_at IS NOT NULL THEN 'RESCHEDULED'
      ELSE 'SCHEDULED'
    END
  ) STORED,
  version integer NOT NULL DEFAULT 1,
  -- The last move, cancellation, restoration or change of coach.
  changed_at timestamptz,
  UNIQUE (series_id, pattern_date),
  FOREIGN KEY (coach_membership_id, business_id) REFERENCES memberships (id, business_id)
);
CREATE INDEX ON sessions (business_id, starts_at, id);
CREATE INDEX ON sessions (coach_membership_id, starts_at, id);
CREATE INDEX ON sessions (regular_coach_membership_id, starts_at)
  WHERE regular_coach_membership_id IS NOT NULL;
CREATE INDEX ON sessions (coach_changed_by_membership_id)
  WHERE coach_changed_by_membership_id IS NOT NULL;
CREATE INDEX sessions_unmarked_idx ON sessions (business_id, starts_at, id)
  WHERE status IN ('SCHEDULED', 'RESCHEDULED');
CREATE INDEX ON sessions (business_id, ends_at) WHERE auto_marked_at IS NULL;

CREATE TABLE session_students (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  -- Set while a parent has said that the student can't attend.
  absence_reported_at timestamptz,
  absence_note text,
  PRIMARY KEY (session_id, student_id)
);
CREATE INDEX ON session_students (student_id, session_id);

CREATE TABLE locations (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON locations (business_id, lower(name));
