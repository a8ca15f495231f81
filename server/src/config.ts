import { z } from 'zod';
import type { SocialClientIds } from './services/identity';
import { StartFailure } from './startFailure';

/** What the server itself needs. The entry point uses the rest to build its services. */
export interface ServerConfig {
  databaseUrl: string;
  publicUrl: string;
  supportEmail: string;
  port: number;
  host?: string;
  /** How many proxies stand in front, so that limits count the caller's own address. */
  trustedProxies?: number;
  appStoreUrl?: string;
  playStoreUrl?: string;
  /** An app older than this is asked to update. */
  minAppVersion?: string;
}

export interface Config extends ServerConfig {
  smtpUrl: string;
  mailFrom: string;
  filesDir: string;
  logLevel: string;
  socialClientIds: SocialClientIds;
}

const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' });
const count = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const mailbox = z.string().regex(/[^\s@]@[^\s@]/, 'must be an e-mail address');
const version = z.string().regex(/^\d+\.\d+\.\d+$/, 'must be a version, such as 1.2.0');
const list = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

const STRAY_PERCENT = /%(?![0-9a-f]{2})/i;
const databaseUrl = z
  .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' })
  .refine((url) => !STRAY_PERCENT.test(url), 'must write a % sign as %25');

const settingsSchema = z.object({
  DATABASE_URL: databaseUrl,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: mailbox,
  SUPPORT_EMAIL: mailbox,
  PUBLIC_URL: webUrl,
  FILES_DIR: z.string(),
  PORT: count.pipe(z.number().max(65535, 'must be at most 65535')).default(3000),
  HOST: z.string().optional(),
  TRUSTED_PROXIES: count.optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
  APPLE_CLIENT_IDS: list,
  GOOGLE_CLIENT_IDS: list,
  APP_STORE_URL: webUrl.optional(),
  PLAY_STORE_URL: webUrl.optional(),
  MIN_APP_VERSION: version.optional(),
});

export function readConfig(env: Record<string, string | undefined>): Config {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim()] as const);
  const given = Object.fromEntries(trimmed.filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in given ? `${name} ${message}.` : `${name} is not set.`;
    });
    throw new StartFailure(
      ['Stoopside cannot start. Mend these settings:', ...problems].join('\n  '),
    );
  }

  const settings = result.data;
  return {
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    supportEmail: settings.SUPPORT_EMAIL,
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    filesDir: settings.FILES_DIR,
    port: settings.PORT,
    host: settings.HOST,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
    socialClientIds: { apple: settings.APPLE_CLIENT_IDS, google: settings.GOOGLE_CLIENT_IDS },
    appStoreUrl: settings.APP_STORE_URL,
    playStoreUrl: settings.PLAY_STORE_URL,
    minAppVersion: settings.MIN_APP_VERSION,
  };
}
