-- A thread has two sides. The owner side is owner_id, or the managers of org_id. The other side is
-- other_user_id, the holder of the finder token or, in a support thread, the staff.
CREATE TABLE threads (
  id uuid PRIMARY KEY,
  chat_sid uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('found', 'loan', 'support')),
  item_id uuid REFERENCES items ON DELETE SET NULL,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  org_id uuid REFERENCES orgs ON DELETE SET NULL,
  other_user_id uuid REFERENCES users ON DELETE SET NULL,
  finder_token_hash bytea,
  blocked_by text CHECK (blocked_by IN ('owner', 'other')),
  closed_at timestamptz(3),
  last_sequence integer NOT NULL DEFAULT 0,
  owner_read_sequence integer NOT NULL DEFAULT 0,
  other_read_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON threads (item_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  sequence integer NOT NULL,
  side text NOT NULL CHECK (side IN ('owner', 'other')),
  sender_user_id uuid REFERENCES users ON DELETE SET NULL,
  body text NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  attachment_file_id uuid REFERENCES files,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (thread_id, sequence)
);

CREATE TRIGGER delete_attachment AFTER DELETE ON messages
  FOR EACH ROW WHEN (OLD.attachment_file_id IS NOT NULL)
  EXECUTE FUNCTION delete_unreferenced_file('attachment_file_id');
