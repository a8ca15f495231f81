export const messages = `
  ALTER TABLE messages
    ADD pinned_at timestamptz,
    ADD deleted_at timestamptz,
    ADD copy_for_reports jsonb;
  CREATE INDEX messages_pinned ON messages (chat_id) WHERE pinned_at IS NOT NULL;
  CREATE INDEX messages_kept_for_reports ON messages (deleted_at) WHERE copy_for_reports IS NOT NULL;
  CREATE INDEX messages_with_files_by_time ON messages (chat_id, created_at, id)
    WHERE file_key IS NOT NULL;

  ALTER TABLE chat_reads ADD muted boolean NOT NULL DEFAULT false;

  ALTER TABLE stored_files
    ADD content_key uuid,
    ADD hang_id uuid REFERENCES hangs,
    ADD search_name text NOT NULL DEFAULT '';
  UPDATE stored_files SET content_key = key;
  CREATE INDEX ON stored_files (content_key);
  CREATE INDEX ON stored_files (hang_id) WHERE hang_id IS NOT NULL;
`;
