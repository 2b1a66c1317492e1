import * as z from 'zod';
import { readSettings, settingsSchema } from './config';

export const s3SettingsSchema = z.object({
  S3_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://s3.example.com/bucket' })
    .transform((text) => text.replace(/\/+$/, '')),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});
export type S3Settings = z.infer<typeof s3SettingsSchema>;

const schemaWithDisk = settingsSchema.extend({
  METRICS_HOST: settingsSchema.shape.HOST,
  METRICS_PORT: settingsSchema.shape.PORT.unwrap().optional(),
});
const schemaWithS3 = schemaWithDisk.omit({ PHOTO_DIR: true }).extend(s3SettingsSchema.shape);
export type ServerSettings = z.infer<typeof schemaWithDisk | typeof schemaWithS3>;

/** S3_URL selects the S3 photo store, whose settings then replace PHOTO_DIR. */
export function readServerSettings(): ServerSettings {
  const { S3_URL } = readSettings(z.object({ S3_URL: z.string().optional() }));
  return S3_URL ? readSettings(schemaWithS3) : readSettings(schemaWithDisk);
}
