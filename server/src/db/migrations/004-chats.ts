export const chats = `
  CREATE TABLE chats (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('community', 'hang', 'direct')),
    community_id uuid REFERENCES communities,
    hang_id uuid UNIQUE REFERENCES hangs,
    member_ids uuid[] UNIQUE CHECK (cardinality(member_ids) = 2 AND member_ids[1] < member_ids[2]),
    last_seq integer NOT NULL DEFAULT 0,
    revision integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
  );
  CREATE UNIQUE INDEX chats_of_communities ON chats (community_id) WHERE kind = 'community';
  CREATE INDEX chats_by_first_member ON chats ((member_ids[1]));
  CREATE INDEX chats_by_second_member ON chats ((member_ids[2]));
  ALTER TABLE hangs ADD FOREIGN KEY (chat_id) REFERENCES chats;
  CREATE UNIQUE INDEX ON hangs (chat_id);

  CREATE TABLE stored_files (
    key uuid PRIMARY KEY,
    uploader_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    mime text NOT NULL,
    size_bytes integer NOT NULL,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE messages (
    id uuid PRIMARY KEY,
    chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    seq integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES users,
    client_id uuid NOT NULL,
    text text,
    file_key uuid REFERENCES stored_files,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (chat_id, seq),
    UNIQUE (sender_id, client_id)
  );
  CREATE UNIQUE INDEX messages_by_file ON messages (file_key) WHERE file_key IS NOT NULL;
  CREATE INDEX messages_with_files ON messages (chat_id, seq) WHERE file_key IS NOT NULL;

  CREATE TABLE chat_reads (
    chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    seq integer NOT NULL,
    PRIMARY KEY (chat_id, user_id)
  );
`;
