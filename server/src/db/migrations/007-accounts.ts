export const accounts = `
  ALTER TABLE users ADD suspended_at timestamptz;

  -- The default starts the 90 days of every existing session now.
  ALTER TABLE sessions ADD last_used_at timestamptz NOT NULL DEFAULT now();

  ALTER TABLE sign_in_codes
    DROP CONSTRAINT sign_in_codes_pkey,
    ADD PRIMARY KEY (email_hash, code_hash);

  CREATE TABLE apple_tokens (
    refresh_token text PRIMARY KEY,
    client_id text NOT NULL,
    user_id uuid REFERENCES users
  );
  CREATE INDEX ON apple_tokens (user_id);

  ALTER TABLE crew_dismissals ADD removed_from_crew_at timestamptz;
`;
