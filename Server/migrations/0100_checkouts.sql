CREATE TABLE checkouts (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
  -- The history stays with the organization when the item is deleted or transferred.
  item_id uuid REFERENCES items ON DELETE SET NULL,
  item_name text NOT NULL,
  holder_user_id uuid REFERENCES users ON DELETE SET NULL,
  checked_out_at timestamptz(3) NOT NULL DEFAULT now(),
  checkout_method text NOT NULL CHECK (checkout_method IN ('tag', 'manual')),
  returned_at timestamptz(3),
  return_method text CHECK (return_method IN ('tag', 'manual')),
  -- The id of the return or reassignment request that ended the checkout; it identifies a retry.
  return_id uuid
);
CREATE UNIQUE INDEX checkouts_one_open_per_item ON checkouts (item_id) WHERE returned_at IS NULL;
-- The included columns let an audit find the holders of thousands of items from the index alone.
CREATE INDEX ON checkouts (item_id, checked_out_at, id) INCLUDE (returned_at, holder_user_id);
CREATE INDEX ON checkouts (org_id, checked_out_at, id);
CREATE INDEX ON checkouts (holder_user_id);

CREATE FUNCTION copy_holder_to_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE items
  SET holder_user_id = (
    SELECT holder_user_id FROM checkouts WHERE item_id = NEW.item_id AND returned_at IS NULL
  )
  WHERE id = NEW.item_id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_new_holder AFTER INSERT ON checkouts
  FOR EACH ROW WHEN (NEW.returned_at IS NULL) EXECUTE FUNCTION copy_holder_to_item();
CREATE TRIGGER copy_changed_holder AFTER UPDATE OF returned_at ON checkouts
  FOR EACH ROW EXECUTE FUNCTION copy_holder_to_item();
