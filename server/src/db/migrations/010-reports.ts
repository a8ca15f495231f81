export const reports = `
  ALTER TABLE reports
    ADD client_id uuid,
    ADD hang_copy jsonb,
    ADD UNIQUE (reporter_id, client_id);
`;
