import { request } from 'node:http';
import type { TestUser } from '@stoopside/dev/testing';

/** Sends a form up to its file's first byte. The test writes the rest, or never does. */
export function beginUpload(user: TestUser, name: string, headers = {}) {
  const upload = request(`${user.url}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  upload.on('error', () => upload.destroy());
  upload.write(`--edge\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`);
  return upload;
}
