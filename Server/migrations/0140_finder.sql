-- The first messages that were stored, so that a retry returns the thread and stores nothing.
CREATE TABLE finder_requests (
  request_hash bytea PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE
);
CREATE INDEX ON finder_requests (thread_id);

-- A finder's address for replies. Unsubscribing deletes the row.
CREATE TABLE finder_emails (
  thread_id uuid PRIMARY KEY REFERENCES threads ON DELETE CASCADE,
  email text NOT NULL,
  is_confirmed boolean NOT NULL DEFAULT false
);

-- The token in the links of one email. It still opens the thread after unsubscribing.
CREATE TABLE finder_email_links (
  token_hash bytea PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE
);
CREATE INDEX ON finder_email_links (thread_id);
