/** Events between processes carry only what fits in a NOTIFY. */
export const eventPayloads = `
  DROP TABLE socket_io_attachments;
`;
