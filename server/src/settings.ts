import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { IN_MEMORY, sqlitePath } from './database/openDatabase';

/** The checkout or the unpacked archive. */
export const INSTALL_DIR = fileURLToPath(new URL('../..', import.meta.url));

const DEFAULT_DATA_DIR = 'data';

const wholeNumber = (max: number) =>
  z.coerce.number(`must be a whole number from 0 to ${max}`).int().min(0).max(max);

const environmentSchema = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be an address such as https://logbook.example.org',
      abort: true,
    })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .optional(),
  PROXY_HOPS: wholeNumber(10).optional(),
  SIGN_UP_CODE: z
    .string()
    .trim()
    .regex(/^.{8,60}$/, 'must have 8 to 60 characters')
    .optional(),
});

export function parseSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
    );
  const { PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, PROXY_HOPS, SIGN_UP_CODE } = data;
  return {
    port: PORT,
    host: HOST,
    dataDir: DATA_DIR,
    databaseUrl: DATABASE_URL,
    publicUrl: PUBLIC_URL,
    proxyHops: PROXY_HOPS,
    signUpCode: SIGN_UP_CODE,
  };
}

/** Checks each line: Node takes one that it cannot read as part of the next setting's name. */
export function parseEnvFile(text: string, name: string): object {
  // Trimming also drops a byte order mark.
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  const unreadable = lines.findIndex((line) => !/^(#|$|(export )?\w+\s*=)/.test(line));
  if (unreadable >= 0)
    throw new Error(`${name}, line ${unreadable + 1}: write NAME=value or # a comment, in UTF-8`);
  return parseEnv(lines.join('\n'));
}

const isSetUp = (folder: string) =>
  ['.env', sqlitePath(DEFAULT_DATA_DIR)].some((path) => existsSync(join(folder, path)));

/**
 * The settings of the server and of every command: the environment, and below it `.env`.
 * A service manager starts a program in any folder, so the program's own one comes first.
 */
export function readSettings() {
  const home = [INSTALL_DIR, process.cwd()].find(isSetUp) ?? INSTALL_DIR;
  // A relative path counts from where it was written.
  const base = process.env.DATA_DIR?.trim() ? process.cwd() : home;
  const file = join(home, '.env');
  const written = existsSync(file) && parseEnvFile(readFileSync(file, 'utf8'), file);
  Object.assign(process.env, { ...written, ...process.env });
  const { dataDir, ...settings } = parseSettings(process.env);
  return { ...settings, dataDir: dataDir === IN_MEMORY ? dataDir : resolve(base, dataDir) };
}
