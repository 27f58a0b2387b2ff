-- The time of the oldest unanswered message of a support thread. NULL outside the support queue.
ALTER TABLE threads ADD COLUMN awaiting_reply_since timestamptz(3);
CREATE INDEX ON threads (awaiting_reply_since) WHERE awaiting_reply_since IS NOT NULL;

CREATE FUNCTION update_awaiting_reply_since() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads
  SET awaiting_reply_since =
    CASE WHEN NEW.side = 'owner' THEN coalesce(awaiting_reply_since, NEW.created_at) END
  WHERE id = NEW.thread_id AND kind = 'support';
  RETURN NULL;
END $$;

CREATE TRIGGER update_support_queue AFTER INSERT ON messages
  FOR EACH ROW EXECUTE FUNCTION update_awaiting_reply_since();

ALTER TABLE reports
  ADD COLUMN resolution text
    CHECK (resolution IN ('dismissed', 'thread_closed', 'account_suspended')),
  ADD COLUMN resolved_at timestamptz(3),
  ADD COLUMN resolver_id uuid REFERENCES users ON DELETE SET NULL,
  ADD CONSTRAINT reports_resolution_has_time CHECK ((resolution IS NULL) = (resolved_at IS NULL));
CREATE INDEX ON reports ((resolution IS NULL), created_at, id);
CREATE INDEX ON reports (resolver_id) WHERE resolver_id IS NOT NULL;
