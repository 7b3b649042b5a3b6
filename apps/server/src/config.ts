import { statSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import * as v from 'valibot';
import type { SmtpSettings } from './mail/smtp-mailer';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const LOG_LEVELS = ['error', 'warn', 'info', 'debug'];
const MIN_SECRET_LENGTH = 32;

export interface Config {
  databaseUrl: string;
  mediaDirectory: string;
  jwtSecret: string;
  publicUrl: string;
  smtp: SmtpSettings;
  tlsFiles: { cert: string; key: string } | undefined;
  trustedProxies: string[] | undefined;
  host: string;
  port: number;
  logLevel: string;
}

/** Its message names each variable that is wrong, and never a value, since several are secrets. */
export class ConfigError extends Error {}

function hasProtocol(text: string, protocols: string[]): boolean {
  return URL.canParse(text) && protocols.includes(new URL(text).protocol);
}

function isAddressOrRange(text: string): boolean {
  return isIP(text.replace(/\/[1-9]\d*$/, '')) !== 0;
}

const FileSchema = v.pipe(
  v.string(),
  v.check((file) => statSync(file, { throwIfNoEntry: false })?.isFile() === true, 'must name an existing file'),
);

const EnvironmentSchema = v.pipe(
  v.object(
    {
      DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL')),
      MEDIA_DIRECTORY: v.pipe(
        v.string(),
        // Creating it would hide a volume that is not mounted.
        v.check(
          (directory) => statSync(directory, { throwIfNoEntry: false })?.isDirectory() === true,
          'must name an existing directory',
        ),
      ),
      JWT_SECRET: v.pipe(
        v.string(),
        v.minLength(
          MIN_SECRET_LENGTH,
          `must have at least ${MIN_SECRET_LENGTH} characters: use \`openssl rand -hex 32\``,
        ),
      ),
      SMTP_URL: v.pipe(
        v.string(),
        v.check((url) => hasProtocol(url, ['smtp:', 'smtps:']), 'must be an smtp:// or smtps:// URL'),
      ),
      MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must hold an e-mail address')),
      PUBLIC_URL: v.pipe(
        v.string(),
        v.check(
          (url) => hasProtocol(url, ['https:']) && new URL(url).pathname === '/',
          'must be an https:// URL without a path',
        ),
      ),
      TLS_CERT_FILE: v.optional(FileSchema),
      TLS_KEY_FILE: v.optional(FileSchema),
      TRUSTED_PROXIES: v.optional(
        v.pipe(
          v.string(),
          v.transform((list) => list.split(',').map((entry) => entry.trim())),
          v.everyItem(isAddressOrRange, 'must be IP addresses or CIDR ranges, separated by commas'),
        ),
      ),
      HOST: v.optional(v.string()),
      PORT: v.pipe(
        v.optional(v.string(), '3000'),
        v.check((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a number from 0 to 65535'),
      ),
      LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
    },
    'is required',
  ),
  v.check(
    ({ TLS_CERT_FILE, TLS_KEY_FILE }) => Boolean(TLS_CERT_FILE) === Boolean(TLS_KEY_FILE),
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  ),
  v.check(
    ({ TLS_CERT_FILE, TRUSTED_PROXIES }) => Boolean(TLS_CERT_FILE ?? TRUSTED_PROXIES),
    'TLS_CERT_FILE and TLS_KEY_FILE are required, unless TRUSTED_PROXIES names a proxy that terminates TLS',
  ),
);

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(EnvironmentSchema, nonEmptyVariables);
  if (!result.success) {
    const lines = result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`.trim());
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n  '));
  }

  const variables = result.output;
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = variables;
  const tlsFiles = cert && key ? { cert, key } : undefined;
  return {
    databaseUrl: variables.DATABASE_URL,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    jwtSecret: variables.JWT_SECRET,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    smtp: {
      url: variables.SMTP_URL,
      from: variables.MAIL_FROM,
      requiresTls: !LOOPBACK_HOSTS.includes(new URL(variables.SMTP_URL).hostname),
    },
    tlsFiles,
    trustedProxies: variables.TRUSTED_PROXIES,
    // Unencrypted HTTP listens on loopback unless HOST is set.
    host: variables.HOST ?? (tlsFiles ? '0.0.0.0' : '127.0.0.1'),
    port: Number(variables.PORT),
    logLevel: variables.LOG_LEVEL,
  };
}
