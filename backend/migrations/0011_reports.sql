-- One row per report that was sent. The other figures are derived when a report is read, so late
-- marks and payments correct them.
CREATE TABLE weekly_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  week_start date NOT NULL,
  expiring_credits integer NOT NULL,
  UNIQUE (business_id, week_start)
);

CREATE INDEX ON invoices (business_id, sent_at) INCLUDE (total_cents, discount_cents)
  WHERE status <> 'VOID';
CREATE INDEX ON invoices (business_id, received_on) INCLUDE (total_cents);
CREATE INDEX ON credit_packages (expires_on) WHERE has_credits;
