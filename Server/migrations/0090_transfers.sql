CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  from_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_email text NOT NULL,
  -- Set by the answer, so that a request does not reveal whether to_email has an account.
  to_user_id uuid REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
  expires_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX transfers_one_pending_per_item ON transfers (item_id) WHERE status = 'pending';
CREATE INDEX ON transfers (item_id);
CREATE INDEX ON transfers (to_email, created_at, id) WHERE status = 'pending';
CREATE INDEX ON transfers (from_user_id);
CREATE INDEX ON transfers (to_user_id) WHERE to_user_id IS NOT NULL;
