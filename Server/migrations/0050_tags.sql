CREATE TABLE tags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uid text NOT NULL UNIQUE,
  chip text NOT NULL CHECK (chip IN ('ntag213', 'ntag215', 'ntag216')),
  code text NOT NULL UNIQUE,
  -- Deleting the item deletes this row, which revokes the code and frees the UID.
  item_id uuid UNIQUE REFERENCES items ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
