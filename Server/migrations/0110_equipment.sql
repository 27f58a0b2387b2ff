CREATE TABLE equipment_records (
  item_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  -- The user or organization that owns the item, copied so that one index lists its inspections.
  scope_id uuid NOT NULL,
  install_date date,
  warranty_end date,
  next_inspection date
);
CREATE INDEX ON equipment_records (scope_id, next_inspection, item_id)
  WHERE next_inspection IS NOT NULL;

CREATE FUNCTION set_equipment_record_scope() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT coalesce(org_id, owner_user_id) INTO NEW.scope_id FROM items WHERE id = NEW.item_id;
  RETURN NEW;
END $$;

CREATE TRIGGER set_scope BEFORE INSERT ON equipment_records
  FOR EACH ROW WHEN (NEW.scope_id IS NULL) EXECUTE FUNCTION set_equipment_record_scope();

CREATE FUNCTION copy_scope_to_equipment_record() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE equipment_records SET scope_id = coalesce(NEW.org_id, NEW.owner_user_id)
  WHERE item_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_scope_to_equipment_record AFTER UPDATE OF owner_user_id, org_id ON items
  FOR EACH ROW EXECUTE FUNCTION copy_scope_to_equipment_record();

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
