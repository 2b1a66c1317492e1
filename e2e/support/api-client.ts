/** Resolves to the JSON body, and rejects on any status but 2xx. A Blob is sent as a file. */
type SendRequest = <Response = unknown>(path: string, body?: object) => Promise<Response>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'delete', SendRequest>;

export class ResponseError extends Error {
  constructor(
    message: string,
    readonly status: number,
  ) {
    super(message);
  }
}

function encodeBody(body: object): Blob {
  return body instanceof Blob
    ? body
    : new Blob([JSON.stringify(body)], { type: 'application/json' });
}

export function createApiClient(origin: string, token?: string): ApiClient {
  const headers = { 'accept-language': 'en', ...(token && { authorization: `Bearer ${token}` }) };

  function createSender(method: string): SendRequest {
    return async <Response>(path: string, body?: object) => {
      const response = await fetch(origin + path, {
        method,
        headers,
        body: body && encodeBody(body),
      });
      const text = await response.text();
      const { ok, status } = response;
      if (!ok) throw new ResponseError(`${method} ${path} answered ${status}: ${text}`, status);
      return JSON.parse(text || 'null') as Response;
    };
  }

  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    delete: createSender('DELETE'),
  };
}
