CREATE TABLE activities (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  item_id uuid REFERENCES items ON DELETE SET NULL,
  -- The member whom the action concerns.
  target_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The account that had the address in details and has changed it since. Never sent to clients.
  former_email_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Names and counts at the time of the action; later edits do not rewrite them.
  details jsonb NOT NULL DEFAULT '{}',
  at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON activities (org_id, at, id);
CREATE INDEX ON activities (user_id, org_id, at, id);
CREATE INDEX ON activities (item_id, at, id) WHERE item_id IS NOT NULL;
CREATE INDEX ON activities (target_user_id) WHERE target_user_id IS NOT NULL;
CREATE INDEX ON activities (former_email_user_id) WHERE former_email_user_id IS NOT NULL;
CREATE INDEX ON activities ((details ->> 'email')) WHERE details ->> 'email' IS NOT NULL;

-- The items of an entry that changed several at once.
CREATE TABLE activity_batch_items (
  activity_id bigint NOT NULL REFERENCES activities ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  PRIMARY KEY (item_id, activity_id)
);
CREATE INDEX ON activity_batch_items (activity_id);

-- Entries that name an account by its address, such as an invitation, lose that address when the
-- account is deleted, even if it has another one by then.

CREATE FUNCTION record_former_email_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activities SET former_email_user_id = OLD.id
  WHERE details ->> 'email' = OLD.email AND former_email_user_id IS NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER record_former_email AFTER UPDATE OF email ON users
  FOR EACH ROW WHEN (OLD.email_verified_at IS NOT NULL)
  EXECUTE FUNCTION record_former_email_user();

CREATE FUNCTION remove_email_from_activities() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activities SET details = details - 'email'
  WHERE details ->> 'email' = OLD.email OR former_email_user_id = OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER remove_activity_email BEFORE DELETE ON users
  FOR EACH ROW WHEN (OLD.email_verified_at IS NOT NULL)
  EXECUTE FUNCTION remove_email_from_activities();
