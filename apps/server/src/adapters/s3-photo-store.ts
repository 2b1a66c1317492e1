import { SECOND_MS } from '@onhand/core/durations';
import { AwsClient } from 'aws4fetch';
import type { Logger } from 'pino';
import { OperatorError } from '../lib/operator-error';
import type { PhotoStore } from '../lib/ports';
import type { S3Settings } from '../lib/server-settings';

const TIMEOUT_MS = 8 * SECOND_MS;
/** A wrong region, key or bucket. Any other failure may be an outage, which must not stop a start. */
const MISCONFIGURATION_STATUSES = [301, 400, 401, 403, 404];

interface S3Response {
  status: number;
  bytes: Buffer;
}

function checkSuccess({ status }: S3Response): void {
  if (status >= 300) throw new Error(`The store at S3_URL answered with status ${status}.`);
}

export async function createS3PhotoStore(
  settings: S3Settings,
  logger: Logger,
): Promise<PhotoStore> {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });

  async function sendRequest(method: string, path: string, body?: Buffer): Promise<S3Response> {
    const request = await client.sign(`${settings.S3_URL}${path}`, {
      method,
      body: body && new Uint8Array(body),
      redirect: 'manual',
    });
    const response = await fetch(request, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
  }

  const bucketResponse = await sendRequest('HEAD', '').catch((err: unknown) =>
    logger.warn({ err }, 'S3_URL is unreachable'),
  );
  if (bucketResponse && MISCONFIGURATION_STATUSES.includes(bucketResponse.status)) {
    throw new OperatorError(
      `S3_URL answered with status ${bucketResponse.status}. Check that the bucket exists, and S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.`,
    );
  }

  return {
    async putPhoto(key, bytes) {
      checkSuccess(await sendRequest('PUT', `/${key}`, bytes));
    },
    async getPhoto(key) {
      const response = await sendRequest('GET', `/${key}`);
      if (response.status === 404) return null;
      checkSuccess(response);
      return response.bytes;
    },
    async deletePhoto(key) {
      const response = await sendRequest('DELETE', `/${key}`);
      if (response.status !== 404) checkSuccess(response);
    },
  };
}
