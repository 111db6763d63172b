CREATE TABLE time_off (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  created_at timestamptz NOT NULL,
  FOREIGN KEY (membership_id, business_id) REFERENCES memberships (id, business_id) ON DELETE CASCADE
);
CREATE INDEX ON time_off (membership_id, end_date);
CREATE INDEX ON time_off (business_id, end_date);
