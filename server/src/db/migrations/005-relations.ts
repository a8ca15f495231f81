export const relations = `
  CREATE TABLE crew_links (
    owner_id uuid NOT NULL REFERENCES users,
    member_id uuid NOT NULL REFERENCES users,
    added_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, member_id)
  );
  CREATE INDEX ON crew_links (member_id);

  CREATE TABLE crew_dismissals (
    owner_id uuid NOT NULL REFERENCES users,
    member_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (owner_id, member_id)
  );

  CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    blocked_name text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
  );
  CREATE INDEX ON blocks (blocked_id);

  CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users,
    target_user_id uuid NOT NULL REFERENCES users,
    message_id uuid REFERENCES messages ON DELETE SET NULL,
    message_copy jsonb,
    community_id uuid REFERENCES communities,
    reason text NOT NULL CHECK (reason IN ('spam', 'harassment', 'inappropriate', 'other')),
    text text,
    status text NOT NULL CHECK (status IN ('open', 'resolved')),
    mailed_at timestamptz,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON reports (community_id, created_at);
  CREATE INDEX ON reports (message_id);
  CREATE INDEX reports_waiting ON reports (created_at) WHERE status = 'open' AND mailed_at IS NULL;
`;
