CREATE TABLE items (
  id uuid PRIMARY KEY,
  owner_user_id uuid REFERENCES users ON DELETE CASCADE,
  org_id uuid REFERENCES orgs ON DELETE CASCADE,
  site_id uuid,
  -- Triggers copy it from a new site, and the foreign key follows a change of the site's kind.
  site_kind text,
  name text NOT NULL,
  category text NOT NULL,
  public_note text NOT NULL DEFAULT '',
  serial_number text,
  asset_number text,
  photo_file_id uuid REFERENCES files,
  lost_since timestamptz(3),
  -- Triggers on loans and checkouts maintain these two, so that status filters can use an index.
  open_loan_id uuid,
  holder_user_id uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN lost_since IS NOT NULL THEN 'lost'
      WHEN open_loan_id IS NOT NULL THEN 'lent'
      WHEN holder_user_id IS NOT NULL THEN 'checked_out'
      ELSE 'active'
    END
  ) STORED,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_text(name)) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_text(name || ' ' || coalesce(serial_number, '') || ' ' || coalesce(asset_number, ''))
  ) STORED,
  -- A trigger on tags sets this, so that a list needs no join to show or filter by the tag.
  tag_code text,
  has_tag boolean NOT NULL GENERATED ALWAYS AS (tag_code IS NOT NULL) STORED,
  -- The statement that inserts a scan also sets this.
  last_scanned_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT items_one_owner CHECK (num_nonnulls(owner_user_id, org_id) = 1),
  CONSTRAINT items_site_needs_org CHECK (site_id IS NULL OR org_id IS NOT NULL),
  CONSTRAINT items_lent_or_checked_out CHECK (open_loan_id IS NULL OR holder_user_id IS NULL),
  -- Deferred, so that it is checked after the trigger update_site_kind.
  CONSTRAINT items_site_in_org FOREIGN KEY (org_id, site_id, site_kind)
    REFERENCES sites (org_id, id, kind) ON UPDATE CASCADE ON DELETE SET NULL (site_id, site_kind)
    INITIALLY DEFERRED
) WITH (fillfactor = 85);

-- Each of these returns a filtered list in name order. A column after id lets a further filter skip
-- an item without reading its row.
CREATE INDEX ON items (owner_user_id, sort_name, id) WHERE owner_user_id IS NOT NULL;
CREATE INDEX ON items (org_id, sort_name, id, status);
CREATE INDEX ON items (org_id, status, sort_name, id, site_kind) WHERE status <> 'active';
CREATE INDEX ON items (org_id, has_tag, sort_name, id);
CREATE INDEX ON items (org_id, site_kind, sort_name, id, status) WHERE site_kind IS NOT NULL;
CREATE INDEX ON items (site_id, sort_name, id, has_tag, status) WHERE site_id IS NOT NULL;
CREATE INDEX ON items (site_id, sort_name, id) WHERE site_id IS NOT NULL AND NOT has_tag;
CREATE INDEX ON items (holder_user_id, org_id, sort_name, id) WHERE holder_user_id IS NOT NULL;
CREATE INDEX ON items (holder_user_id, site_id, sort_name, id) WHERE holder_user_id IS NOT NULL;

-- For counts. Its few distinct keys make it small, and it lists the rows of each in table order.
CREATE INDEX ON items (org_id, has_tag);
CREATE INDEX ON items (photo_file_id) WHERE photo_file_id IS NOT NULL;

-- STRICT rejects an unknown site, which the foreign key would not check while site_kind is null.
CREATE FUNCTION set_item_site_kind() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT kind INTO STRICT NEW.site_kind FROM sites WHERE id = NEW.site_id;
  RETURN NEW;
END $$;

CREATE TRIGGER set_site_kind BEFORE INSERT ON items
  FOR EACH ROW WHEN (NEW.site_id IS NOT NULL AND NEW.site_kind IS NULL)
  EXECUTE FUNCTION set_item_site_kind();

CREATE FUNCTION update_item_site_kind() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  new_kind text;
BEGIN
  IF NEW.site_id IS NOT NULL THEN
    SELECT kind INTO STRICT new_kind FROM sites WHERE id = NEW.site_id;
  END IF;
  UPDATE items SET site_kind = new_kind WHERE id = NEW.id AND site_kind IS DISTINCT FROM new_kind;
  RETURN NULL;
END $$;

-- Any BEFORE UPDATE trigger would make every update, such as a scan's, recompute the generated columns.
CREATE TRIGGER update_site_kind AFTER UPDATE OF site_id ON items
  FOR EACH ROW WHEN (OLD.site_id IS DISTINCT FROM NEW.site_id)
  EXECUTE FUNCTION update_item_site_kind();

CREATE TRIGGER delete_photo AFTER DELETE OR UPDATE OF photo_file_id ON items
  FOR EACH ROW WHEN (OLD.photo_file_id IS NOT NULL)
  EXECUTE FUNCTION delete_unreferenced_file('photo_file_id');
