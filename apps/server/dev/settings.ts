import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { type Config, readSettings, settingsSchema } from '../src/lib/config';
import { OperatorError } from '../src/lib/operator-error';
import { LOOPBACK_ADDRESS } from './local-servers';
import { getDatabaseName, readDevelopmentDatabaseUrl } from './postgres-server';

const DATA_DIRECTORY = fileURLToPath(new URL('../../../.data', import.meta.url));
const ALL_INTERFACES_ADDRESS = '0.0.0.0';

const developmentSettingsSchema = settingsSchema
  .pick({ PORT: true })
  .extend({ LAN_ADDRESS: z.ipv4('must be an IPv4 address').optional() });

interface DevelopmentSettings {
  config: Config;
  host: string;
  port: number;
  photoDirectory: string;
}

function findLanAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (networkInterface) return networkInterface.address;
  throw new OperatorError("--lan found no network. Join the phone's network, or set LAN_ADDRESS.");
}

/** Stored, so that sessions survive a restart. */
async function loadSessionSecret(): Promise<string> {
  const filePath = path.join(DATA_DIRECTORY, 'session-secret');
  if (!existsSync(filePath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(filePath, randomBytes(32).toString('base64'), { mode: 0o600 });
  }
  return readFile(filePath, 'utf8');
}

/** Ignores production's other settings, so a shared `.env` cannot expose or misdirect anything. */
export async function loadDevelopmentSettings(isOnLan: boolean): Promise<DevelopmentSettings> {
  const { PORT, LAN_ADDRESS } = readSettings(developmentSettingsSchema);
  const databaseUrl = readDevelopmentDatabaseUrl();
  const hostname = isOnLan ? (LAN_ADDRESS ?? findLanAddress()) : 'localhost';
  return {
    config: {
      databaseUrl,
      publicUrl: `http://${hostname}:${PORT}`,
      sessionSecret: await loadSessionSecret(),
      trustedProxies: [],
    },
    host: isOnLan ? ALL_INTERFACES_ADDRESS : LOOPBACK_ADDRESS,
    port: PORT,
    photoDirectory: path.join(
      DATA_DIRECTORY,
      `photos-${encodeURIComponent(getDatabaseName(databaseUrl))}`,
    ),
  };
}
