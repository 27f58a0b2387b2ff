CREATE TABLE tags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uid text NOT NULL UNIQUE,
  chip text NOT NULL CHECK (chip IN ('ntag213', 'ntag215', 'ntag216')),
  code text NOT NULL UNIQUE,
  -- Deleting the item deletes this row, which revokes the code and frees the UID.
  item_id uuid UNIQUE REFERENCES items ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- A tag keeps its code and its item until the item is deleted, so only an insert changes the copy.
CREATE FUNCTION copy_tag_code_to_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE items SET tag_code = NEW.code WHERE id = NEW.item_id AND tag_code IS DISTINCT FROM NEW.code;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_to_item AFTER INSERT ON tags
  FOR EACH ROW EXECUTE FUNCTION copy_tag_code_to_item();

-- A code that is issued for a sticker and not yet linked. It resolves to nothing.
CREATE TABLE tag_reservations (
  uid text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  chip text NOT NULL,
  code text NOT NULL UNIQUE,
  issued_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (uid, user_id)
);
