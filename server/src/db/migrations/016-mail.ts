export const mail = `
  CREATE TABLE mail_items (
    id bigserial PRIMARY KEY,
    user_id uuid REFERENCES users,
    update_id uuid UNIQUE REFERENCES updates ON DELETE CASCADE,
    message_id uuid REFERENCES messages ON DELETE CASCADE,
    report_id uuid REFERENCES reports ON DELETE CASCADE,
    is_new_hang boolean NOT NULL DEFAULT false,
    due_at timestamptz,
    claimed_until timestamptz,
    failing_since timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (num_nonnulls(update_id, message_id, report_id) = 1)
  );
  CREATE INDEX ON mail_items (user_id);
  CREATE INDEX ON mail_items (message_id);
  CREATE INDEX mail_items_in_turn ON mail_items (is_new_hang, due_at) WHERE due_at IS NOT NULL;

  CREATE TABLE emails (
    token_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    has_updates boolean NOT NULL,
    has_chats boolean NOT NULL,
    new_hang_community_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    sent_at timestamptz
  );
  CREATE INDEX ON emails (user_id, sent_at);
  CREATE INDEX ON emails (created_at);

  CREATE TABLE emailed_chats (
    user_id uuid NOT NULL REFERENCES users,
    chat_id uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    seq integer NOT NULL,
    PRIMARY KEY (user_id, chat_id)
  );

  CREATE TABLE email_preferences (
    user_id uuid PRIMARY KEY REFERENCES users,
    chats boolean NOT NULL DEFAULT true,
    updates boolean NOT NULL DEFAULT true
  );
`;
