CREATE TABLE invoice_counters (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  year integer NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (business_id, year)
);

CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders invoices that have the same sort_instant.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'DRAFT'
    CHECK (status IN ('DRAFT', 'SENT', 'PAYMENT_CLAIMED', 'PAID', 'VOID')),
  items jsonb NOT NULL,
  discount_type text NOT NULL CHECK (discount_type IN ('NONE', 'PERCENT', 'FIXED')),
  discount_value integer NOT NULL CHECK (discount_value >= 0),
  discount_label text,
  subtotal_cents integer NOT NULL,
  discount_cents integer NOT NULL,
  total_cents integer NOT NULL,
  due_date date NOT NULL,
  created_at timestamptz NOT NULL,

  -- {lessonCount, validityDays} of the package that the first item sells.
  package_terms jsonb,
  renewed_from_package_id uuid REFERENCES credit_packages ON DELETE SET NULL,
  -- A package that outlived its void invoice. A copy of that invoice relinks it at Send.
  kept_package_id uuid REFERENCES credit_packages ON DELETE SET NULL,
  -- The number of the void invoice that this one was copied from.
  replaces_number text,

  -- Set at Send, so that later changes to the student or the business leave the invoice as it was.
  number text,
  student_name text,
  issuer jsonb,
  gst_rate_percent integer,
  sent_at timestamptz,
  sort_instant timestamptz(3) NOT NULL GENERATED ALWAYS AS (coalesce(sent_at, created_at)) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (
    lower(coalesce(number, '') || ' ' || coalesce(discount_label, ''))
  ) STORED,

  claimed_at timestamptz,
  claim_rejection_reason text,
  paid_at timestamptz,
  received_on date,
  -- NULL on a PAID invoice whose total is zero.
  payment_method text CHECK (payment_method IN ('PAYNOW', 'CASH', 'BANK_TRANSFER', 'OTHER')),
  payment_ref text,
  voided_at timestamptz,

  CHECK (discount_cents BETWEEN 0 AND subtotal_cents),
  CHECK (total_cents = subtotal_cents - discount_cents),
  CHECK (
    num_nulls(number, student_name, issuer, sent_at) = CASE status WHEN 'DRAFT' THEN 4 ELSE 0 END
  ),
  CHECK (num_nulls(paid_at, received_on) = CASE status WHEN 'PAID' THEN 0 ELSE 2 END),
  UNIQUE (business_id, number)
);
CREATE INDEX invoices_list_idx ON invoices (business_id, sort_instant, sequence_number)
  INCLUDE (id, student_id, search_text);
CREATE INDEX ON invoices (business_id, status, sort_instant, sequence_number);
CREATE INDEX ON invoices (student_id, sort_instant, sequence_number);
CREATE INDEX ON invoices (student_id) WHERE status = 'DRAFT';
CREATE UNIQUE INDEX ON invoices (renewed_from_package_id) WHERE status <> 'VOID';
CREATE UNIQUE INDEX ON invoices (kept_package_id) WHERE status <> 'VOID';
-- Deleting a package looks up void invoices too, which the unique indexes leave out.
CREATE INDEX ON invoices (renewed_from_package_id) WHERE renewed_from_package_id IS NOT NULL;
CREATE INDEX ON invoices (kept_package_id) WHERE kept_package_id IS NOT NULL;

ALTER TABLE credit_packages ADD FOREIGN KEY (invoice_id) REFERENCES invoices ON DELETE CASCADE;
CREATE UNIQUE INDEX ON credit_packages (invoice_id);

CREATE TABLE saved_discounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  discount_type text NOT NULL CHECK (discount_type IN ('PERCENT', 'FIXED')),
  discount_value integer NOT NULL CHECK (discount_value > 0),
  discount_label text NOT NULL,
  is_sibling_discount boolean NOT NULL
);
CREATE UNIQUE INDEX ON saved_discounts (business_id, lower(discount_label));
CREATE UNIQUE INDEX ON saved_discounts (business_id) WHERE is_sibling_discount;

CREATE TABLE standing_discounts (
  student_id uuid PRIMARY KEY REFERENCES students ON DELETE CASCADE,
  discount_type text NOT NULL CHECK (discount_type IN ('PERCENT', 'FIXED')),
  discount_value integer NOT NULL CHECK (discount_value > 0),
  discount_label text,
  -- The last day on which the discount applies.
  ends_on date
);

CREATE TABLE package_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  lesson_count integer NOT NULL CHECK (lesson_count > 0),
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  -- NULL for a package that never expires.
  validity_days integer CHECK (validity_days > 0)
);
CREATE INDEX ON package_offers (business_id);
