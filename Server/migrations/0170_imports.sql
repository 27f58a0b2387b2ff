-- The content hash of the CSV row that created the item. A later import of that row finds the item
-- by this hash, even after the item was edited.
ALTER TABLE items ADD COLUMN import_hash text;
