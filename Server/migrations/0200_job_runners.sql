-- One row for each job runner. id is the locked_by of the jobs that it is running.
CREATE TABLE job_runners (
  id text PRIMARY KEY,
  heartbeat_at timestamptz(3) NOT NULL DEFAULT now()
);
