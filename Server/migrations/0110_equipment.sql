CREATE TABLE equipment_records (
  item_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  install_date date,
  warranty_end date,
  next_inspection date
);
CREATE INDEX ON equipment_records (next_inspection, item_id) WHERE next_inspection IS NOT NULL;

CREATE TABLE service_entries (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  date date NOT NULL,
  note text NOT NULL,
  by_user_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON service_entries (item_id, date, created_at, id);
CREATE INDEX ON service_entries (by_user_id);

CREATE TABLE manuals (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  file_id uuid NOT NULL UNIQUE REFERENCES files
);
CREATE INDEX ON manuals (item_id);

CREATE TRIGGER delete_file AFTER DELETE ON manuals
  FOR EACH ROW EXECUTE FUNCTION delete_unreferenced_file('file_id');
