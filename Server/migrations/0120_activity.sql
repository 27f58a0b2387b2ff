CREATE TABLE activities (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES orgs ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  item_id uuid REFERENCES items ON DELETE SET NULL,
  -- The member whom the action concerns.
  target_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Names and counts at the time of the action; later edits do not rewrite them.
  details jsonb NOT NULL DEFAULT '{}',
  at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON activities (org_id, at, id);
CREATE INDEX ON activities (user_id, org_id, at, id);
CREATE INDEX ON activities (item_id, at, id) WHERE item_id IS NOT NULL;
CREATE INDEX ON activities (target_user_id) WHERE target_user_id IS NOT NULL;
