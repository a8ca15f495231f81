export const hangs = `
  CREATE TABLE hangs (
    id uuid PRIMARY KEY,
    community_id uuid NOT NULL REFERENCES communities,
    host_id uuid NOT NULL REFERENCES users,
    type text NOT NULL CHECK (type IN ('coffee', 'drinks', 'walk', 'game', 'other')),
    title text NOT NULL,
    note text,
    starts_at timestamptz NOT NULL,
    place_text text,
    cap integer,
    show_nearby boolean NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'full', 'closed', 'cancelled', 'expired')),
    chat_id uuid,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON hangs (community_id, starts_at);
  CREATE INDEX ON hangs (host_id, starts_at);
  CREATE INDEX hangs_on_the_board ON hangs (community_id, starts_at) WHERE status = 'open';
  CREATE INDEX hangs_yet_to_expire ON hangs (status) WHERE status IN ('open', 'full', 'closed');

  CREATE TABLE hang_participants (
    hang_id uuid NOT NULL REFERENCES hangs,
    user_id uuid NOT NULL REFERENCES users,
    state text NOT NULL
      CHECK (state IN ('requested', 'waitlisted', 'invited', 'joined', 'declined', 'left')),
    turn integer NOT NULL,
    note text,
    arrival text CHECK (arrival IN ('on_my_way', 'late', 'here')),
    asked_at timestamptz,
    invited_at timestamptz,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (hang_id, user_id)
  );
  CREATE INDEX ON hang_participants (user_id);

  CREATE TABLE updates (
    id uuid PRIMARY KEY,
    serial bigserial,
    user_id uuid NOT NULL REFERENCES users,
    hang_id uuid NOT NULL REFERENCES hangs,
    actor_id uuid REFERENCES users,
    kind text NOT NULL,
    change jsonb,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON updates (user_id, serial);
  CREATE INDEX updates_unread ON updates (user_id) WHERE NOT read;
`;
