import path from 'node:path';

import { OAUTH_REDIRECT_URI } from '@lucarne/contracts';
import { z } from 'zod';

import { StartupError } from './startup';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export interface Config {
  databaseUrl: string;
  /** The origin that phones reach, with no trailing slash. */
  publicUrl: string;
  secretKey: string;
  mediaDirectory: string;
  supportEmail: string;
  host: string;
  port: number;
  /** Fastify's `trustProxy`: a boolean, or comma-separated proxy addresses. */
  trustProxy: boolean | string;
  smtpUrl: string | undefined;
  ffmpegPath: string;
  ffprobePath: string;
  oauthRedirectUris: string[];
}

function isSecureOrigin(url: string): boolean {
  const { protocol, hostname, pathname } = new URL(url);
  return pathname === '/' && (protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname));
}

const environmentSchema = z.object({
  DATABASE_URL: z.string('is required'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be a URL', abort: true })
    .refine(isSecureOrigin, 'must use HTTPS, or HTTP on loopback, and have no path'),
  SECRET_KEY: z.string('is required').min(32, 'must have at least 32 characters'),
  MEDIA_DIRECTORY: z.string('is required'),
  SUPPORT_EMAIL: z.email('must be an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    // Fastify supports no hop count, and stringbool would read 1 as "trust every address".
    .regex(/\D/, 'must list proxy addresses, not a number of hops')
    .pipe(z.union([z.stringbool(), z.string()]))
    .default('loopback'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an SMTP URL' }).optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  FFPROBE_PATH: z.string().default('ffprobe'),
});

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new StartupError(`Invalid configuration: ${messages.join('; ')}.`);
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    secretKey: variables.SECRET_KEY,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    supportEmail: variables.SUPPORT_EMAIL,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    smtpUrl: variables.SMTP_URL,
    ffmpegPath: variables.FFMPEG_PATH,
    ffprobePath: variables.FFPROBE_PATH,
    oauthRedirectUris: [OAUTH_REDIRECT_URI],
  };
}
