export const updates = `
  ALTER TABLE updates
    ALTER hang_id DROP NOT NULL,
    ADD community_id uuid REFERENCES communities,
    ADD details jsonb NOT NULL DEFAULT '{}',
    ADD replaced boolean NOT NULL DEFAULT false,
    ADD CHECK (num_nonnulls(hang_id, community_id) = 1);
  DROP INDEX updates_unread;
  CREATE INDEX updates_counted ON updates (user_id) WHERE NOT read AND kind <> 'posted';
  CREATE INDEX updates_uncounted ON updates (created_at) WHERE read OR kind = 'posted';

  CREATE TABLE new_hang_notices (
    hang_id uuid PRIMARY KEY REFERENCES hangs,
    host_id uuid NOT NULL REFERENCES users,
    members_told boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON new_hang_notices (host_id);
  CREATE INDEX new_hang_notices_waiting ON new_hang_notices (created_at) WHERE NOT members_told;
`;
