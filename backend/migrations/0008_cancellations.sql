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
