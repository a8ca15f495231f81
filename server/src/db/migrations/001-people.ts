export const people = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    auth_id text NOT NULL UNIQUE,
    email text,
    display_name text,
    search_name text NOT NULL DEFAULT '',
    photo_key uuid,
    bio text,
    notifications_enabled boolean NOT NULL DEFAULT true,
    time_zone text NOT NULL DEFAULT 'UTC',
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
  );

  CREATE TABLE social_logins (
    provider text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (provider, subject)
  );
  CREATE INDEX ON social_logins (user_id);

  CREATE TABLE sign_in_codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempts integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    token_hash text NOT NULL UNIQUE,
    user_id uuid NOT NULL REFERENCES users,
    device_token text,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    platform text NOT NULL,
    user_id uuid NOT NULL REFERENCES users
  );
  CREATE INDEX ON device_tokens (user_id);

  CREATE TABLE presences (
    user_id uuid PRIMARY KEY REFERENCES users,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    visible_until timestamptz NOT NULL,
    last_connected_at timestamptz
  );
`;
