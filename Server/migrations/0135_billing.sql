-- A copy of each PayPal subscription. The plan columns of users are derived from the current one.
CREATE TABLE subscriptions (
  -- PayPal's id.
  id text PRIMARY KEY,
  -- The row outlives its user, so that an approval after the account's deletion is cancelled.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  stage text NOT NULL DEFAULT 'pending' CHECK (stage IN ('pending', 'current', 'discarded')),
  -- The plan of the next payment, and the plan of the last one.
  plan text NOT NULL CHECK (plan IN ('pro', 'business')),
  paid_plan text CHECK (paid_plan IN ('pro', 'business')),
  status text NOT NULL DEFAULT 'APPROVAL_PENDING' CHECK (
    status IN ('APPROVAL_PENDING', 'APPROVED', 'ACTIVE', 'SUSPENDED', 'CANCELLED', 'EXPIRED')
  ),
  is_open boolean NOT NULL GENERATED ALWAYS AS (status NOT IN ('CANCELLED', 'EXPIRED')) STORED,
  -- True when the first payment is due at the end of a period that is already paid.
  is_start_deferred boolean NOT NULL DEFAULT false,
  last_payment_at timestamptz(3),
  has_failed_payment boolean NOT NULL DEFAULT false,
  sync_version bigint NOT NULL DEFAULT 0,
  synced_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON subscriptions (user_id);
CREATE UNIQUE INDEX subscriptions_one_current ON subscriptions (user_id) WHERE stage = 'current';

-- Orders requests to PayPal, so that a slow response cannot overwrite a newer one.
CREATE SEQUENCE subscription_sync_versions;
