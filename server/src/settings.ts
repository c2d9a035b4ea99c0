import { existsSync } from 'node:fs';
import { z } from 'zod';

const wholeNumber = (max: number) =>
  z.coerce.number(`must be a whole number from 0 to ${max}`).int().min(0).max(max);

const environmentSchema = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default('data'),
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
});

export function parseSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'),
    );
  const { PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, PROXY_HOPS } = data;
  return {
    port: PORT,
    host: HOST,
    dataDir: DATA_DIR,
    databaseUrl: DATABASE_URL,
    publicUrl: PUBLIC_URL,
    proxyHops: PROXY_HOPS,
  };
}

/** The settings of the server and of every command: the environment, and below it a `.env` in the current folder. */
export function readSettings() {
  if (existsSync('.env')) process.loadEnvFile();
  return parseSettings(process.env);
}
