CREATE TABLE files (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  mime_type text NOT NULL,
  byte_count integer NOT NULL,
  width integer,
  height integer,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- Deletes a file once its row no longer references it. TG_ARGV[0] names the referencing column.
CREATE FUNCTION delete_unreferenced_file() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_file_id uuid := to_jsonb(OLD) ->> TG_ARGV[0];
  new_file_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF old_file_id IS NOT NULL AND old_file_id IS DISTINCT FROM new_file_id THEN
    DELETE FROM files WHERE id = old_file_id;
    PERFORM graphile_worker.add_job('deleteFileContent', json_build_object('fileId', old_file_id));
  END IF;
  RETURN NULL;
END $$;
