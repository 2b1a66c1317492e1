import path from 'node:path';
import * as z from 'zod';
import { readSettings } from '../../../apps/server/src/lib/config';
import { s3SettingsSchema } from '../../../apps/server/src/lib/server-settings';

/** `.ci/run` starts these servers. None has a default, so no other server can be disturbed. */
export const SETTINGS = readSettings(
  s3SettingsSchema.extend({
    DATABASE_URL: z.string(),
    POSTGRES_RESTART_COMMAND: z.string(),
    PROXY_URL: z.url(),
    FIRST_UPSTREAM_PORT: z.string(),
    SECOND_UPSTREAM_PORT: z.string(),
    RELEASE_DIRECTORY: z.string(),
  }),
);

export const BUILD_DIRECTORY = path.join(SETTINGS.RELEASE_DIRECTORY, 'apps/server/dist');
