import type { FastifyInstance, InjectOptions } from 'fastify';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(app: FastifyInstance, defaults: InjectOptions = {}) {
  async function sendRequest(options: InjectOptions) {
    const headers = { ...defaults.headers, ...options.headers };
    const response = await app.inject({ ...defaults, ...options, headers });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }
  return {
    sendRequest,
    get: (url: string) => sendRequest({ method: 'GET', url }),
    post: (url: string, body?: object) => sendRequest({ method: 'POST', url, body }),
    put: (url: string, body?: object) => sendRequest({ method: 'PUT', url, body }),
    delete: (url: string) => sendRequest({ method: 'DELETE', url }),
  };
}
