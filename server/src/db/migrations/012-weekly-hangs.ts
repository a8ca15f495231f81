export const weeklyHangs = `
  CREATE TABLE hang_series (
    id uuid PRIMARY KEY,
    host_id uuid NOT NULL REFERENCES users,
    community_id uuid NOT NULL REFERENCES communities,
    latest_hang_id uuid NOT NULL REFERENCES hangs,
    active boolean NOT NULL,
    time_zone text NOT NULL,
    first_start timestamptz NOT NULL,
    latest_start timestamptz NOT NULL,
    place_text text,
    weeks_without_guests integer NOT NULL
  );
  CREATE INDEX hang_series_active ON hang_series (host_id) WHERE active;

  ALTER TABLE hangs
    ADD series_id uuid REFERENCES hang_series,
    ADD week_number integer NOT NULL DEFAULT 1,
    ADD regulars_to_invite uuid[] NOT NULL DEFAULT '{}';
  CREATE UNIQUE INDEX hangs_by_week ON hangs (series_id, week_number) WHERE series_id IS NOT NULL;
  CREATE INDEX hangs_with_regulars_to_invite ON hangs (id) WHERE regulars_to_invite <> '{}';
`;
