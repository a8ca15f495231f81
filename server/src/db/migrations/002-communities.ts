export const communities = `
  CREATE TABLE communities (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    place_type text NOT NULL CHECK (place_type IN ('apartment', 'coworking', 'office', 'gym')),
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    radius_m integer NOT NULL,
    join_policy text NOT NULL CHECK (join_policy IN ('open', 'link_or_place')),
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
  );
  CREATE INDEX ON communities (lat, lng);

  CREATE TABLE memberships (
    community_id uuid NOT NULL REFERENCES communities,
    user_id uuid NOT NULL REFERENCES users,
    role text NOT NULL CHECK (role IN ('member', 'admin')),
    joined_via text NOT NULL CHECK (joined_via IN ('map', 'link', 'place', 'creator')),
    status text NOT NULL CHECK (status IN ('active', 'removed', 'left')),
    joined_at timestamptz NOT NULL,
    removed_at timestamptz,
    PRIMARY KEY (community_id, user_id)
  );
  CREATE INDEX ON memberships (user_id);

  CREATE TABLE invite_links (
    id uuid PRIMARY KEY,
    community_id uuid NOT NULL REFERENCES communities,
    code text NOT NULL UNIQUE,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz,
    max_uses integer,
    uses integer NOT NULL DEFAULT 0 CHECK (uses <= max_uses),
    revoked boolean NOT NULL DEFAULT false
  );
  CREATE INDEX ON invite_links (community_id, created_at);
  CREATE INDEX ON invite_links (created_by);
`;
