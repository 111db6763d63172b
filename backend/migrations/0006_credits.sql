CREATE TABLE credit_packages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders packages that have the same purchased_on.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  lessons_bought integer NOT NULL CHECK (lessons_bought > 0),
  lessons_used integer NOT NULL DEFAULT 0,
  has_credits boolean NOT NULL GENERATED ALWAYS AS (lessons_used < lessons_bought) STORED,
  purchased_on date NOT NULL,
  expires_on date,
  invoice_id uuid,
  created_at timestamptz NOT NULL,
  CHECK (lessons_used BETWEEN 0 AND lessons_bought),
  UNIQUE (student_id, id)
);
CREATE INDEX ON credit_packages (student_id, sequence_number);
CREATE INDEX ON credit_packages (student_id, expires_on) WHERE has_credits;

CREATE TABLE package_corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  credit_package_id uuid NOT NULL REFERENCES credit_packages ON DELETE CASCADE,
  lesson_change integer NOT NULL,
  previous_expires_on date,
  expires_on date,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON package_corrections (credit_package_id);

CREATE TABLE attendance (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL,
  student_id uuid NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('ATTENDED', 'NO_SHOW', 'EXCUSED')),
  credit_package_id uuid,
  is_owed boolean NOT NULL GENERATED ALWAYS AS (
    outcome <> 'EXCUSED' AND credit_package_id IS NULL
  ) STORED,
  -- NULL for an automatic mark.
  recorded_by uuid REFERENCES users,
  recorded_at timestamptz NOT NULL,
  CHECK (outcome <> 'EXCUSED' OR credit_package_id IS NULL),
  UNIQUE (session_id, student_id),
  FOREIGN KEY (session_id, student_id) REFERENCES session_students,
  FOREIGN KEY (student_id, credit_package_id) REFERENCES credit_packages (student_id, id)
);
CREATE INDEX ON attendance (student_id, credit_package_id, recorded_at);
CREATE INDEX ON attendance (student_id) WHERE is_owed;
