/** The tables through which processes share limits and events. Their libraries fix the columns. */
export const sharedState = `
  CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );

  CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial PRIMARY KEY,
    created_at timestamptz DEFAULT now(),
    payload bytea
  );
`;
