export const memberships = `
  ALTER TABLE communities
    ADD client_id uuid,
    ADD home_until_seq integer NOT NULL DEFAULT 0,
    ADD UNIQUE (created_by, client_id);

  ALTER TABLE memberships
    ADD left_at timestamptz,
    ADD reads_after_seq integer NOT NULL DEFAULT 0,
    ADD show_nearby boolean,
    ADD notify_new_hangs boolean NOT NULL DEFAULT true;

  ALTER TABLE invite_links
    ADD client_id uuid,
    ADD UNIQUE (created_by, client_id);
  DROP INDEX invite_links_created_by_idx;
`;
