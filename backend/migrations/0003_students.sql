CREATE TABLE students (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  birth_year integer,
  notes text NOT NULL DEFAULT '',
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON students (business_id, archived, sort_name, id);

CREATE TABLE parent_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  parent_user_id uuid REFERENCES users,
  invite_email text NOT NULL,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN parent_user_id IS NULL THEN 'PENDING' ELSE 'LINKED' END
  ) STORED,
  -- NULL until staff send the invitation. Until then the link gives no access and gets no email.
  invited_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (student_id, invite_email)
);
CREATE INDEX ON parent_links (parent_user_id, student_id);
CREATE INDEX ON parent_links (invite_email);
CREATE INDEX ON parent_links (student_id) WHERE invited_at IS NULL;
