import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import type { AppleKey } from './services/appleAuth';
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
  /** With these, the server vouches for the app, so that its links open there. */
  appleTeamId?: string;
  androidFingerprints?: string[];
  /** An app older than this is asked to update. */
  minAppVersion?: string;
}

export interface Config extends ServerConfig {
  smtpUrl: string;
  mailFrom: string;
  filesDir: string;
  logLevel: string;
  socialClientIds: SocialClientIds;
  appleKey?: AppleKey;
}

const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' });
const count = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);
const mailbox = z.string().regex(/[^\s@]@[^\s@]/, 'must be an e-mail address');
const version = z.string().regex(/^\d+\.\d+\.\d+$/, 'must be a version, such as 1.2.0');
const list = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

const appleId = z.string().regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits');
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be SHA-256 fingerprints, written with colons');
const privateKey = z.string().transform((text, context) => {
  try {
    // A file of settings holds the key on one line, with \n for its line breaks.
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be the text of a .p8 file');
    return z.NEVER;
  }
});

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
  APPLE_TEAM_ID: appleId.optional(),
  APPLE_KEY_ID: appleId.optional(),
  APPLE_PRIVATE_KEY: privateKey.optional(),
  ANDROID_CERT_FINGERPRINTS: list.pipe(z.array(fingerprint)),
  APP_STORE_URL: webUrl.optional(),
  PLAY_STORE_URL: webUrl.optional(),
  MIN_APP_VERSION: version.optional(),
});

function badSettings(problems: string[]): StartFailure {
  return new StartFailure(
    ['Stoopside cannot start. Mend these settings:', ...problems].join('\n  '),
  );
}

function readAppleKey(settings: z.output<typeof settingsSchema>): AppleKey | undefined {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = settings;
  if (teamId && keyId && privateKey) return { teamId, keyId, privateKey };
  if (!keyId && !privateKey) return undefined;
  throw badSettings(["Apple's key needs APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY."]);
}

export function readConfig(env: Record<string, string | undefined>): Config {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim()] as const);
  const given = Object.fromEntries(trimmed.filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in given ? `${name} ${message}.` : `${name} is not set.`;
    });
    throw badSettings(problems);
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
    appleKey: readAppleKey(settings),
    appleTeamId: settings.APPLE_TEAM_ID,
    androidFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    appStoreUrl: settings.APP_STORE_URL,
    playStoreUrl: settings.PLAY_STORE_URL,
    minAppVersion: settings.MIN_APP_VERSION,
  };
}
