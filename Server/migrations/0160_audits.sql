CREATE TABLE audits (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
  site_id uuid REFERENCES sites ON DELETE SET NULL,
  org_name text NOT NULL,
  site_name text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  finished_at timestamptz(3),
  -- Incremented under the row's lock, so revisions commit in order.
  revision integer NOT NULL DEFAULT 0,
  auditor_ids uuid[] NOT NULL DEFAULT '{}',
  tally jsonb NOT NULL,
  pdf_file_id uuid REFERENCES files,
  CONSTRAINT audits_pdf_needs_finish CHECK (pdf_file_id IS NULL OR finished_at IS NOT NULL)
);
CREATE INDEX ON audits (org_id, (finished_at IS NULL), started_at, id);
CREATE INDEX ON audits (site_id);
CREATE INDEX ON audits (pdf_file_id) WHERE pdf_file_id IS NOT NULL;

CREATE TRIGGER delete_pdf AFTER DELETE OR UPDATE OF pdf_file_id ON audits
  FOR EACH ROW WHEN (OLD.pdf_file_id IS NOT NULL)
  EXECUTE FUNCTION delete_unreferenced_file('pdf_file_id');

-- A line is a copy that outlives its item and its holder, so neither id is a foreign key.
CREATE TABLE audit_lines (
  audit_id uuid NOT NULL REFERENCES audits ON DELETE CASCADE,
  -- The item's id, or the UID of an unknown tag.
  id text COLLATE "C" NOT NULL,
  item_id uuid,
  is_expected boolean NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  serial_number text,
  asset_number text,
  tag_uid text,
  site_name text,
  is_lost boolean NOT NULL DEFAULT false,
  last_scanned_at timestamptz(3),
  holder_user_id uuid,
  -- Set only for a borrower without an account.
  borrower_name text,
  marks jsonb NOT NULL DEFAULT '[]',
  -- NULL unless the line is flagged.
  note text,
  -- The audit's revision at the line's latest change.
  revision integer NOT NULL,
  -- With id first, the key also finds the audits of an item.
  PRIMARY KEY (id, audit_id)
);
CREATE INDEX ON audit_lines (audit_id, revision, id);

-- The events that were received. It identifies a retry.
CREATE TABLE audit_events (
  audit_id uuid NOT NULL REFERENCES audits ON DELETE CASCADE,
  id uuid NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  PRIMARY KEY (audit_id, id)
);
