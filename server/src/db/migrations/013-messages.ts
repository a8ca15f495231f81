export const messages = `
  ALTER TABLE messages
    ADD pinned_at timestamptz,
    ADD deleted_at timestamptz,
    ADD copy_for_reports jsonb,
    ADD file_search_name text;
  CREATE INDEX messages_pinned ON messages (chat_id) WHERE pinned_at IS NOT NULL;
  CREATE INDEX messages_kept_for_reports ON messages (deleted_at) WHERE copy_for_reports IS NOT NULL;
  -- It holds every column that a search of Files tests, so that a search reads no other row.
  CREATE INDEX messages_for_file_search ON messages (chat_id, created_at, id)
    INCLUDE (file_search_name, seq, sender_id, hidden, pinned_at)
    WHERE file_search_name IS NOT NULL;

  ALTER TABLE chat_reads ADD muted boolean NOT NULL DEFAULT false;

  ALTER TABLE stored_files
    ADD content_key uuid,
    ADD hang_id uuid REFERENCES hangs;
  UPDATE stored_files SET content_key = key;
  ALTER TABLE stored_files ALTER content_key SET NOT NULL;
  CREATE INDEX ON stored_files (content_key);
  CREATE INDEX ON stored_files (hang_id) WHERE hang_id IS NOT NULL;

  CREATE TABLE pending_erasures (content_key uuid PRIMARY KEY);
`;
