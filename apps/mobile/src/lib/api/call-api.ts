import type { Endpoint, EndpointInput, EndpointResponse } from '@onhand/core/contract/endpoint';
import { errorBodySchema } from '@onhand/core/contract/errors';

import { getLocale } from '../i18n/locale';
import { credentials } from '../session/credentials';
import { expireSession, getSessionGeneration } from '../session/session-store';
import { buildApiUrl, type UrlValues } from './api-url';
import { ApiError, NetworkError } from './errors';
import { sendRequest, type RawResponse, type RequestControls } from './send-request';

/** Requires exactly the parts that `Target` declares. */
type ApiInput<Target extends Endpoint> = {
  [
    Part in keyof Target & ('params' | 'query' | 'body') as undefined extends Target[Part]
      ? never
      : Part
  ]: EndpointInput<Target, Part>;
} & (Target extends { upload: object } ? { file: Blob } : unknown);

type ApiArguments<Target extends Endpoint> =
  Record<never, never> extends ApiInput<Target>
    ? [options?: RequestControls]
    : [options: ApiInput<Target> & RequestControls];

type ApiResult<Target extends Endpoint> = Target extends { download: object }
  ? Uint8Array<ArrayBuffer>
  : EndpointResponse<Target>;

interface ApiOptions extends RequestControls {
  params?: UrlValues;
  query?: UrlValues;
  body?: unknown;
  file?: Blob;
}

function parseJson({ body }: RawResponse): unknown {
  try {
    return typeof body === 'string' ? JSON.parse(body) : undefined;
  } catch {
    return undefined;
  }
}

/** A proxy or a newer server may send a body outside the contract, which gets a generic code. */
function toApiError(response: RawResponse): ApiError {
  const { status, headers } = response;
  const body = errorBodySchema.safeParse(parseJson(response)).data;
  const genericCode = status >= 500 ? 'service_unavailable' : 'malformed_request';
  return new ApiError(body?.code ?? genericCode, {
    status,
    fields: body?.fields,
    retryAfterSeconds: Number(headers.get('Retry-After')) || undefined,
  });
}

/** Calls an endpoint of the contract. Rejects with `ApiError` or `NetworkError`. */
export function callApi<Target extends Endpoint>(
  endpoint: Target,
  ...options: ApiArguments<Target>
): Promise<ApiResult<Target>>;
export async function callApi(
  endpoint: Endpoint,
  { params, query, body, file, ...controls }: ApiOptions = {},
): Promise<unknown> {
  const sessionGeneration = getSessionGeneration();
  const response = await sendRequest(
    buildApiUrl(endpoint.path, params, query),
    {
      method: endpoint.method,
      credentials: credentials.cookieMode,
      headers: {
        Accept: 'application/json',
        'Accept-Language': getLocale(),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(file && { 'Content-Type': 'application/octet-stream' }),
        ...credentials.getHeaders(),
      },
      body: file ?? JSON.stringify(body),
      isDownload: endpoint.download !== undefined,
    },
    controls,
  );

  // A late 401 for an earlier session must not end the current one.
  if (response.status === 401 && sessionGeneration === getSessionGeneration()) {
    await expireSession();
  }
  if (!response.ok) throw toApiError(response);
  if (endpoint.download) return response.body;
  if (!endpoint.response) return undefined;

  const responseBody = parseJson(response);
  if (responseBody === undefined) throw new NetworkError(`${endpoint.path} did not return JSON`);
  return responseBody;
}
