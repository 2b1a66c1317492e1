/** Resolves to the JSON body, and rejects on any status but 2xx. A Blob is sent as a file. */
type SendRequest = <Response = unknown>(path: string, body?: object) => Promise<Response>;

export type ApiClient = Record<'get' | 'post' | 'put' | 'delete', SendRequest>;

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
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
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
