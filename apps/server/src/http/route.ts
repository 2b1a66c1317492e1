import type { User } from '@onhand/core/contract/account';
import type { Endpoint, EndpointResponse, ParsedInput } from '@onhand/core/contract/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../lib/services';

export interface Session {
  id: string;
  user: User;
}

/** A response that is already JSON text, and is sent without being validated again. */
export class SerializedJson {
  readonly bytes: Buffer;

  constructor(text: string) {
    // Buffer.from would return a slice of a shared pool, all of which a cached response would retain.
    this.bytes = Buffer.alloc(Buffer.byteLength(text), text);
  }
}

interface SessionByAccess {
  public: null;
  optional: Session | null;
  user: Session;
  seeker: Session;
  recruiter: Session;
}

interface RouteInput<Target extends Endpoint> {
  services: Services;
  session: SessionByAccess[Target['access']];
  params: ParsedInput<Target, 'params'>;
  query: ParsedInput<Target, 'query'>;
  body: Target extends { upload: object } ? Buffer : ParsedInput<Target, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type RouteOutput<Target extends Endpoint> = Target extends { download: object }
  ? Buffer
  : EndpointResponse<Target> | SerializedJson;

export interface Route {
  endpoint: Endpoint;
  handle(input: Record<keyof RouteInput<Endpoint>, unknown>): Promise<unknown>;
}

/** Binds a handler to a contract entry, which decides its access, input and output. */
export function defineRoute<Target extends Endpoint>(
  endpoint: Target,
  handle: (input: RouteInput<Target>) => Promise<RouteOutput<Target>>,
): Route {
  return { endpoint, handle };
}
