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
  -- The lender's time zone, in which due_at ends.
  time_zone text NOT NULL,
  returned_at timestamptz(3),
  last_reminder_at timestamptz(3)
);
CREATE UNIQUE INDEX loans_one_open_per_item ON loans (item_id) WHERE returned_at IS NULL;
CREATE INDEX ON loans (item_id, start_at, id);

CREATE FUNCTION copy_open_loan_to_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE items
  SET open_loan_id = (SELECT id FROM loans WHERE item_id = NEW.item_id AND returned_at IS NULL)
  WHERE id = NEW.item_id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_to_item AFTER INSERT OR UPDATE ON loans
  FOR EACH ROW EXECUTE FUNCTION copy_open_loan_to_item();
