CREATE TABLE scans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  scanned_at timestamptz(3) NOT NULL DEFAULT now(),
  by_user_id uuid REFERENCES users ON DELETE SET NULL,
  anonymous boolean NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  CONSTRAINT scans_anonymous_has_no_user CHECK (NOT anonymous OR by_user_id IS NULL)
);
CREATE INDEX ON scans (item_id, scanned_at, id);
CREATE INDEX ON scans (by_user_id) WHERE by_user_id IS NOT NULL;

-- The latest lost alert of an item, and the number of scans since that no alert has reported.
CREATE TABLE lost_alerts (
  item_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  sent_at timestamptz(3) NOT NULL,
  pending_scan_count integer NOT NULL DEFAULT 0
);
