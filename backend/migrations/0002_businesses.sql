CREATE TABLE businesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  pay_now_type text NOT NULL CHECK (pay_now_type IN ('UEN', 'MOBILE')),
  pay_now_proxy text NOT NULL,
  timezone text NOT NULL,
  owner_user_id uuid NOT NULL REFERENCES users,
  address text,
  phone text,
  uen text,
  gst_number text,
  -- NULL while automatic marking is off.
  auto_mark_enabled_at timestamptz,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE INDEX ON businesses (owner_user_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- NULL until the invitation is accepted, and again once the coach has left.
  user_id uuid REFERENCES users,
  -- The coach who left. It gives no access, and only names them on the sessions that they taught.
  former_user_id uuid REFERENCES users,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('OWNER', 'COACH')),
  permissions jsonb NOT NULL,
  status text NOT NULL CHECK (status IN ('INVITED', 'ACTIVE', 'DEACTIVATED')),
  color_index integer NOT NULL DEFAULT 0,
  -- True while the Owner has offered the business to this coach.
  is_transfer_offered boolean NOT NULL DEFAULT false
    CHECK (status = 'ACTIVE' OR NOT is_transfer_offered),
  invitation_resent_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, business_id),
  UNIQUE (business_id, id)
);
CREATE UNIQUE INDEX ON memberships (business_id, email) WHERE former_user_id IS NULL;
CREATE UNIQUE INDEX memberships_owner_key ON memberships (business_id) WHERE role = 'OWNER';
CREATE UNIQUE INDEX ON memberships (business_id) WHERE is_transfer_offered;
CREATE INDEX ON memberships (email) WHERE status = 'INVITED';
CREATE INDEX ON memberships (former_user_id) WHERE former_user_id IS NOT NULL;

-- Memberships with the name to display, which is the invited email until the user gives a name.
CREATE VIEW coaches AS
SELECT memberships.*,
  CASE
    WHEN users.deleted_at IS NOT NULL THEN 'Former coach'
    ELSE COALESCE(NULLIF(users.name, ''), memberships.email)
  END AS name
FROM memberships
LEFT JOIN users ON users.id = COALESCE(memberships.user_id, memberships.former_user_id);
