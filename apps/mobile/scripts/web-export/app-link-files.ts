import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import * as z from 'zod';

import { APP_LINK_PATH_PREFIXES, APPLICATION_ID } from '../../app.config';

const settingsSchema = z.object({
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 upper-case letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
    .pipe(
      z.array(z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be SHA-256, as 14:6D:…')),
    )
    .optional(),
});

function buildAppleAssociation(teamId: string): object {
  const components = APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ '/': `${pathPrefix}*` }));
  return { applinks: { details: [{ appIDs: [`${teamId}.${APPLICATION_ID}`], components }] } };
}

function buildAndroidAssetLinks(fingerprints: string[]): object {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}

/** Writes the files that let iOS and Android open this site's links in the signed app. */
export async function writeAppLinkFiles(outputDirectory: string): Promise<void> {
  const { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settingsSchema.parse(process.env);
  const wellKnownDirectory = path.join(outputDirectory, '.well-known');
  const writeJson = (fileName: string, content: object): Promise<void> =>
    writeFile(path.join(wellKnownDirectory, fileName), JSON.stringify(content));

  await mkdir(wellKnownDirectory, { recursive: true });
  if (APPLE_TEAM_ID) {
    await writeJson('apple-app-site-association', buildAppleAssociation(APPLE_TEAM_ID));
  }
  if (ANDROID_CERT_FINGERPRINTS) {
    await writeJson('assetlinks.json', buildAndroidAssetLinks(ANDROID_CERT_FINGERPRINTS));
  }
}
