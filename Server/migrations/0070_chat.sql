-- A thread has two sides. The owner side is owner_id, or the current managers of org_id. The other
-- side is other_user_id, the holders of its finder tokens or, in a support thread, the staff.
CREATE TABLE threads (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('found', 'loan', 'support')),
  item_id uuid REFERENCES items,
  -- The support topic, or the name that the item had when it was deleted or transferred.
  subject text,
  -- The scan that receives the finder's first pin.
  scan_id uuid,
  owner_id uuid REFERENCES users,
  org_id uuid REFERENCES orgs,
  other_user_id uuid REFERENCES users,
  -- The name of a borrower without an account.
  other_name text,
  blocked_by text[] NOT NULL DEFAULT '{}' CHECK (blocked_by <@ '{owner,other}'),
  closed_at timestamptz(3),
  last_sequence integer NOT NULL DEFAULT 0,
  owner_read_sequence integer NOT NULL DEFAULT 0,
  other_read_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT threads_item_or_subject CHECK (num_nonnulls(item_id, subject) = 1),
  CONSTRAINT threads_finder_is_anonymous CHECK (kind <> 'found' OR other_user_id IS NULL)
);
CREATE INDEX ON threads (item_id) WHERE item_id IS NOT NULL;
CREATE INDEX ON threads (owner_id, last_message_at, id) WHERE owner_id IS NOT NULL;
CREATE INDEX ON threads (other_user_id, last_message_at, id) WHERE other_user_id IS NOT NULL;
CREATE INDEX ON threads (org_id, last_message_at, id) WHERE org_id IS NOT NULL;
CREATE INDEX threads_unread_by_org ON threads (org_id) WHERE owner_read_sequence < last_sequence;
CREATE INDEX users_staff ON users (id) WHERE is_staff;

-- A thread can have several tokens (app, browser, emailed link), and a browser's token several threads.
CREATE TABLE finder_tokens (
  token_hash bytea NOT NULL,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  PRIMARY KEY (token_hash, thread_id)
);
CREATE INDEX ON finder_tokens (thread_id);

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
  is_emailed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (thread_id, sequence)
);
CREATE INDEX ON messages (sender_user_id) WHERE sender_user_id IS NOT NULL;
CREATE INDEX ON messages (attachment_file_id) WHERE attachment_file_id IS NOT NULL;

CREATE TRIGGER delete_attachment AFTER DELETE OR UPDATE OF attachment_file_id ON messages
  FOR EACH ROW WHEN (OLD.attachment_file_id IS NOT NULL)
  EXECUTE FUNCTION delete_unreferenced_file('attachment_file_id');

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  reporter_side text NOT NULL CHECK (reporter_side IN ('owner', 'other')),
  -- NULL for the holder of a finder token.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON reports (thread_id);
CREATE INDEX ON reports (reporter_id) WHERE reporter_id IS NOT NULL;

-- A thread outlives its item, organization or user: it closes and stays readable for the others.

CREATE FUNCTION close_item_threads() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads SET item_id = NULL, subject = OLD.name, closed_at = coalesce(closed_at, now())
  WHERE item_id = OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER close_threads BEFORE DELETE ON items
  FOR EACH ROW EXECUTE FUNCTION close_item_threads();
CREATE TRIGGER close_threads_of_previous_owner AFTER UPDATE OF owner_user_id, org_id ON items
  FOR EACH ROW
  WHEN ((OLD.owner_user_id, OLD.org_id) IS DISTINCT FROM (NEW.owner_user_id, NEW.org_id))
  EXECUTE FUNCTION close_item_threads();

CREATE FUNCTION close_org_threads() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads SET org_id = NULL, closed_at = now() WHERE org_id = OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER close_threads BEFORE DELETE ON orgs
  FOR EACH ROW EXECUTE FUNCTION close_org_threads();

CREATE FUNCTION close_user_threads() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Every transaction locks a thread before its messages.
  UPDATE threads
  SET owner_id = nullif(owner_id, OLD.id), other_user_id = nullif(other_user_id, OLD.id),
      closed_at = now()
  WHERE owner_id = OLD.id OR other_user_id = OLD.id;

  UPDATE messages
  SET attachment_file_id = NULL, body = coalesce(nullif(body, ''), 'This attachment was deleted.')
  WHERE sender_user_id = OLD.id AND attachment_file_id IS NOT NULL;
  RETURN OLD;
END $$;

CREATE TRIGGER close_threads BEFORE DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION close_user_threads();

CREATE FUNCTION delete_thread_without_participants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM threads
  WHERE id = NEW.id AND NOT EXISTS (SELECT FROM finder_tokens WHERE thread_id = NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER delete_without_participants AFTER UPDATE OF owner_id, org_id, other_user_id ON threads
  FOR EACH ROW WHEN (num_nonnulls(NEW.owner_id, NEW.org_id, NEW.other_user_id) = 0)
  EXECUTE FUNCTION delete_thread_without_participants();

-- The channel and the payload are those of realtime/publishEvent.ts.
CREATE FUNCTION publish_thread_closed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(
    'tapsake_events', json_build_object('type', 'thread.closed', 'threadId', NEW.id)::text
  );
  RETURN NULL;
END $$;

CREATE TRIGGER publish_closed AFTER UPDATE OF closed_at ON threads
  FOR EACH ROW WHEN (OLD.closed_at IS NULL AND NEW.closed_at IS NOT NULL)
  EXECUTE FUNCTION publish_thread_closed();
