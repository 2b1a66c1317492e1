import { accountEndpoints, type User } from '@onhand/core/contract/account';
import { authEndpoints } from '@onhand/core/contract/auth';
import type { Endpoint, EndpointResponse, ParsedInput } from '@onhand/core/contract/endpoint';
import { ERRORS } from '@onhand/core/contract/errors';
import { healthEndpoints } from '@onhand/core/contract/health';
import { toFieldErrors } from '@onhand/core/validation/field-errors';
import type { ZodType } from 'zod';

import { ApiError, NetworkError } from '@/lib/api/errors';

interface ApiRequest<Target extends Endpoint> {
  params: ParsedInput<Target, 'params'>;
  query: ParsedInput<Target, 'query'>;
  body: ParsedInput<Target, 'body'>;
  headers: Headers;
  user: User | undefined;
}

type Handler<Target extends Endpoint> = (
  request: ApiRequest<Target>,
) => EndpointResponse<Target> | Promise<EndpointResponse<Target>>;

function parseInput(schema: ZodType | undefined, input: unknown) {
  const result = schema?.safeParse(input);
  if (result?.error)
    throw new ApiError('validation_failed', { fields: toFieldErrors(result.error) });
  return result?.data;
}

/** Returns the path parameters, or undefined when `pathname` does not match the endpoint. */
function matchPath(endpoint: Endpoint, pathname: string) {
  const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(decodeURIComponent(pathname));
  return match ? { ...match.groups } : undefined;
}

/** Like the server, reads a repeated parameter as an array and a single one as a string. */
function parseQueryString({ searchParams }: URL) {
  return Object.fromEntries(
    [...searchParams.keys()].map((name) => {
      const values = searchParams.getAll(name);
      return [name, values.length === 1 ? values[0] : values];
    }),
  );
}

function checkAccess({ access }: Endpoint, user: User | undefined) {
  if (access === 'public' || access === 'optional') return;
  if (!user) throw new ApiError('unauthenticated');
  if (access !== 'user' && access !== user.role) throw new ApiError('forbidden');
}

function toErrorResponse({ code, status, fields, retryAfterSeconds }: ApiError) {
  return new Response(JSON.stringify({ code, message: ERRORS[code].message, fields }), {
    status,
    headers: retryAfterSeconds ? { 'Retry-After': String(retryAfterSeconds) } : {},
  });
}

function rejectOnAbort(signal: AbortSignal | null | undefined) {
  return new Promise<never>((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

export function delayResponse<Body>(body: Body, delayMs: number) {
  return new Promise<Body>((resolve) => setTimeout(resolve, delayMs, body));
}

/** Replaces `fetch`, and enforces each endpoint's access rule and input schemas. */
class InMemoryApi {
  /** `unreachable` rejects every request at once; `unresponsive` never answers. */
  connection: 'online' | 'unreachable' | 'unresponsive' = 'online';

  private handlers = new Map<Endpoint, (request: never) => unknown>();
  private requests: { endpoint: Endpoint; request: unknown }[] = [];
  private usersByAuthorization = new Map<string | null, User>();
  private sessionCount = 0;

  /** Sets or replaces a handler. It throws `ApiError` to refuse, or `NetworkError` to disconnect. */
  setHandler<Target extends Endpoint>(endpoint: Target, handler: Handler<Target>) {
    this.handlers.set(endpoint, handler);
  }

  /** The parsed requests that reached the endpoint's handler, oldest first. */
  getRequests<Target extends Endpoint>(endpoint: Target) {
    return this.requests
      .filter((entry) => entry.endpoint === endpoint)
      .map(({ request }) => request as ApiRequest<Target>);
  }

  createSession(user: User) {
    const token = `secret-token-${++this.sessionCount}`;
    this.usersByAuthorization.set(`Bearer ${token}`, user);
    return { token, user };
  }

  findUser(token: string) {
    return this.usersByAuthorization.get(`Bearer ${token}`);
  }

  revokeSessions() {
    this.usersByAuthorization.clear();
  }

  resetState() {
    this.connection = 'online';
    this.requests = [];
    this.revokeSessions();
    this.handlers.clear();
    this.setHandler(healthEndpoints.getHealth, () => ({ status: 'ok' as const }));
    this.setHandler(accountEndpoints.getUser, ({ user }) => user!);
    this.setHandler(accountEndpoints.updateSettings, ({ user, body }) => ({ ...user!, ...body }));
    this.setHandler(authEndpoints.signOut, () => this.revokeSessions());
  }

  readonly fetch = async (url: RequestInfo | URL, init: RequestInit = {}) => {
    if (this.connection === 'unreachable') throw new TypeError('Network request failed');
    if (this.connection === 'unresponsive') return rejectOnAbort(init.signal);
    try {
      const body = await this.handleRequest(new URL(String(url)), init);
      if (body === undefined) return new Response(null, { status: 204 });
      return new Response(JSON.stringify(body));
    } catch (error) {
      if (error instanceof ApiError) return toErrorResponse(error);
      if (error instanceof NetworkError) throw new TypeError('Network request failed');
      console.error('An in-memory API handler threw', error);
      return toErrorResponse(new ApiError('internal_error'));
    }
  };

  private handleRequest(url: URL, init: RequestInit) {
    for (const [endpoint, handler] of this.handlers) {
      const params = endpoint.method === init.method && matchPath(endpoint, url.pathname);
      if (!params) continue;

      const headers = new Headers(init.headers);
      const user = this.usersByAuthorization.get(headers.get('Authorization'));
      checkAccess(endpoint, user);
      const request = {
        params: parseInput(endpoint.params, params),
        query: parseInput(endpoint.query, parseQueryString(url)),
        body: endpoint.body && parseInput(endpoint.body, JSON.parse(String(init.body))),
        headers,
        user,
      };
      this.requests.push({ endpoint, request });
      return handler(request as never);
    }
    throw new ApiError('not_found');
  }
}

export const api = new InMemoryApi();
