import { describe, expect, it } from 'vitest';
import { readConfig } from '../config';
import { openDiskFileStore } from '../services/fileStore';

const REQUIRED = {
  DATABASE_URL: 'postgres://stoopside:secret@db.stoopside.test/stoopside',
  SMTP_URL: 'smtps://mail.stoopside.test',
  MAIL_FROM: 'Stoopside <hello@stoopside.test>',
  SUPPORT_EMAIL: 'operator@stoopside.test',
  PUBLIC_URL: 'https://stoopside.test',
  FILES_DIR: 'files',
};

describe('the settings', () => {
  it('default to port 3000 on every interface', () => {
    expect(readConfig(REQUIRED)).toMatchObject({ port: 3000, host: undefined });
  });

  it.each(Object.keys(REQUIRED))('need %s, and a blank one does not count', (name) => {
    expect(() => readConfig({ ...REQUIRED, [name]: ' ' })).toThrow(`${name} is not set`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://db.stoopside.test/stoopside'],
    ['DATABASE_URL', 'postgres://stoopside:100%@db.stoopside.test/stoopside'],
    ['SMTP_URL', 'mail.stoopside.test:25'],
    ['MAIL_FROM', 'Stoopside'],
    ['SUPPORT_EMAIL', 'operator'],
    ['PUBLIC_URL', 'stoopside.test'],
    ['PORT', 'eighty'],
    ['PORT', '65536'],
    ['TRUSTED_PROXIES', 'true'],
    ['LOG_LEVEL', 'loud'],
  ])('refuse %s=%s by its name', (name, value) => {
    expect(() => readConfig({ ...REQUIRED, [name]: value })).toThrow(`${name} must`);
  });

  it('name every problem at once', () => {
    expect(() => readConfig({})).toThrow(new RegExp(Object.keys(REQUIRED).join('.*'), 's'));
  });

  it('never repeat a value, which can hold a password', () => {
    expect(() => readConfig({ ...REQUIRED, DATABASE_URL: 'secret' })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('secret') }),
    );
  });

  it('ignore the spaces and line endings that an editor leaves', () => {
    expect(readConfig({ ...REQUIRED, PORT: '8080\r', FILES_DIR: ' files\r' })).toMatchObject({
      port: 8080,
      filesDir: 'files',
    });
  });

  it('drop a slash at the end of PUBLIC_URL', () => {
    expect(readConfig({ ...REQUIRED, PUBLIC_URL: 'https://stoopside.test/' }).publicUrl).toBe(
      'https://stoopside.test',
    );
  });

  it('take several client ids for a provider', () => {
    expect(readConfig({ ...REQUIRED, GOOGLE_CLIENT_IDS: 'web, ios' }).socialClientIds).toEqual({
      apple: [],
      google: ['web', 'ios'],
    });
  });

  it('refuse a FILES_DIR that is not a folder', async () => {
    await expect(openDiskFileStore(import.meta.filename)).rejects.toThrow(
      'FILES_DIR must be a folder',
    );
  });
});
