export const hangPlans = `
  ALTER TABLE hangs
    ADD client_id uuid,
    ADD invite_only boolean NOT NULL DEFAULT false,
    ADD in_home boolean NOT NULL DEFAULT false,
    ADD time_options timestamptz[],
    ADD community_told boolean,
    ADD cancel_reason text,
    ADD original_id uuid REFERENCES hangs,
    ADD CHECK (NOT (invite_only AND show_nearby));
  CREATE UNIQUE INDEX hangs_by_client_id ON hangs (host_id, client_id) WHERE client_id IS NOT NULL;
  CREATE INDEX hangs_by_original ON hangs (original_id) WHERE original_id IS NOT NULL;

  UPDATE hangs SET in_home = true
  WHERE community_id IN (SELECT id FROM communities WHERE place_type = 'apartment');

  ALTER TABLE hang_participants
    ADD left_reason text CHECK (left_reason IN (
      'said_no', 'gave_up_seat', 'left_waitlist', 'withdrew_request', 'uninvited', 'closed', 'cancelled'
    )),
    ADD left_after_start boolean NOT NULL DEFAULT false,
    ADD excluded boolean NOT NULL DEFAULT false,
    ADD confirmation text CHECK (confirmation IN ('asked', 'confirmed')),
    ADD available_times timestamptz[];

  -- A host cannot decline someone across a block, so it was the block that ended these requests.
  UPDATE hang_participants p SET state = 'left', excluded = true
  FROM hangs h, blocks b
  WHERE h.id = p.hang_id AND p.state = 'declined' AND p.updated_at >= b.created_at
    AND (b.blocker_id, b.blocked_id) IN ((h.host_id, p.user_id), (p.user_id, h.host_id));

  CREATE TABLE hang_invitations (
    id uuid PRIMARY KEY,
    hang_id uuid NOT NULL REFERENCES hangs,
    host_id uuid NOT NULL REFERENCES users,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON hang_invitations (hang_id, user_id);
  CREATE INDEX ON hang_invitations (host_id, created_at);

  INSERT INTO hang_invitations
  SELECT gen_random_uuid(), h.id, h.host_id, p.user_id, p.invited_at
  FROM hang_participants p JOIN hangs h ON h.id = p.hang_id
  WHERE p.invited_at IS NOT NULL;

  CREATE TABLE hang_announcements (
    id uuid PRIMARY KEY,
    serial bigserial,
    hang_id uuid NOT NULL REFERENCES hangs,
    client_id uuid,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (hang_id, client_id)
  );
`;
