CREATE TABLE loans (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  lender_user_id uuid REFERENCES users ON DELETE SET NULL,
  borrower_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Set only for a borrower without an account.
  borrower_name text,
  thread_id uuid REFERENCES threads ON DELETE SET NULL,
  start_at timestamptz(3) NOT NULL DEFAULT now(),
  due_at date NOT NULL,
  -- The time zone of the item's owner or organization, in which due_at ends.
  time_zone text NOT NULL,
  returned_at timestamptz(3),
  last_reminder_at timestamptz(3),
  -- True once the item has changed owner. The loan is then only a record.
  is_archived boolean NOT NULL DEFAULT false,
  CONSTRAINT loans_one_borrower CHECK (borrower_user_id IS NULL OR borrower_name IS NULL)
);
CREATE UNIQUE INDEX loans_one_open_per_item ON loans (item_id) WHERE returned_at IS NULL;
CREATE INDEX ON loans (item_id, start_at, id);
CREATE INDEX ON loans (time_zone, due_at) WHERE returned_at IS NULL;
CREATE INDEX ON loans (lender_user_id, borrower_user_id);
CREATE INDEX ON loans (borrower_user_id) WHERE borrower_user_id IS NOT NULL;
CREATE INDEX ON loans (thread_id);

CREATE TABLE loan_templates (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set when the template is for an organization's items. Only user_id sees it.
  org_id uuid,
  borrower_user_id uuid REFERENCES users ON DELETE CASCADE,
  borrower_name text,
  duration_days integer NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT loan_templates_one_borrower CHECK (num_nonnulls(borrower_user_id, borrower_name) = 1),
  FOREIGN KEY (org_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON loan_templates (user_id, created_at, id);
CREATE INDEX ON loan_templates (borrower_user_id) WHERE borrower_user_id IS NOT NULL;

CREATE FUNCTION copy_open_loan_to_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE items
  SET open_loan_id = (SELECT id FROM loans WHERE item_id = NEW.item_id AND returned_at IS NULL)
  WHERE id = NEW.item_id;
  RETURN NULL;
END $$;

-- An item shows the due date and borrower of its open loan, so a change to them touches the item.
CREATE TRIGGER copy_to_item AFTER INSERT OR UPDATE OF returned_at, due_at, borrower_user_id ON loans
  FOR EACH ROW EXECUTE FUNCTION copy_open_loan_to_item();

CREATE FUNCTION archive_item_loans() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE loans SET is_archived = true, thread_id = NULL WHERE item_id = NEW.id AND NOT is_archived;
  RETURN NULL;
END $$;

CREATE TRIGGER archive_loans AFTER UPDATE OF owner_user_id, org_id ON items
  FOR EACH ROW
  WHEN ((OLD.owner_user_id, OLD.org_id) IS DISTINCT FROM (NEW.owner_user_id, NEW.org_id))
  EXECUTE FUNCTION archive_item_loans();

-- NEW is a user or an organization.
CREATE FUNCTION copy_time_zone_to_open_loans() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE loans SET time_zone = NEW.time_zone
  WHERE id IN (SELECT open_loan_id FROM items WHERE owner_user_id = NEW.id OR org_id = NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER copy_time_zone_to_loans AFTER UPDATE OF time_zone ON users
  FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone) EXECUTE FUNCTION copy_time_zone_to_open_loans();

CREATE TRIGGER copy_time_zone_to_loans AFTER UPDATE OF time_zone ON orgs
  FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone) EXECUTE FUNCTION copy_time_zone_to_open_loans();
