import { ALL_ENDPOINTS } from '@onhand/core/contract/all-endpoints';
import { cvDocumentEndpoints } from '@onhand/core/contract/cv-document';
import type { Endpoint } from '@onhand/core/contract/endpoint';
import { CLOSE_CODES } from '@onhand/core/contract/events';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { expect, test } from 'vitest';
import { STAFF_ROUTES } from '../../src/features/staff/feature';
import { signIn } from '../support/accounts';
import { listenOnLoopback, openAuthenticatedSocket, openSocket } from '../support/sockets';
import { signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';
import { listBoundaryMutations, mutateBytes, mutateOneField } from './mutations';
import {
  createFixture,
  type Fixture,
  PARAMETER_BUILDERS,
  REQUEST_BUILDERS,
  type RequestParts,
} from './valid-requests';

const SEED = 6;
const RUNS_PER_FIELD = 6;
const ENCODING_RUN_COUNT = 6;
/** Each import starts a process. */
const IMPORT_RUN_COUNT = 2;
const PROTOCOL_CLOSE_CODES = { invalidUtf8: 1007, frameTooLarge: 1009 };

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

type Route = Pick<Endpoint, 'method' | 'path'>;
type Credentials = Pick<InjectOptions, 'headers' | 'cookies'>;

interface Target {
  route: Route;
  callers: Credentials[];
  fixture: Fixture;
  maxRunCount?: number;
}

const headerArbitrary = fc.dictionary(
  fc.constantFrom('content-type', 'accept-language', 'user-agent', 'cookie', 'x-forwarded-for'),
  fc.oneof(
    fc.constantFrom('', ';', '*;q=x', 'text/plain', 'multipart/form-data', 'session=%ff'),
    fc.string({ size: 'large' }),
  ),
  { maxKeys: 1 },
);
const urlSuffixArbitrary = fc.constantFrom('', '', '', '%', '%00', '%ED%A0%80', '?%ff=%&a[b]=');

/** Varies by route, so that the few runs of each add up to many different cases. */
function getSeed({ path }: Route) {
  return SEED + path.length;
}

function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  // The round trip through UTF-8 replaces lone surrogates, which encodeURIComponent rejects.
  return encodeURIComponent(Buffer.from(text).toString());
}

function encodeRequest({ method, path }: Route, { body, ...urlParts }: RequestParts) {
  const { params, query = {} } = JSON.parse(JSON.stringify(urlParts));
  const pathname = path.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`),
  );
  return {
    method,
    url: pairs.length > 0 ? `${pathname}?${pairs.join('&')}` : pathname,
    headers: body ? { 'content-type': 'application/json' } : {},
    body: body instanceof Buffer ? body : Buffer.from(JSON.stringify(body) ?? ''),
  };
}

let requestCount = 0;

async function sendRequest(caller: Credentials, request: InjectOptions) {
  // A 429 would keep the input from reaching the handler.
  await server.db.deleteFrom('rate_limit_events').execute();
  const remoteAddress = `10.0.0.${(requestCount += 1) % 256}`;
  server.logLines.length = 0;
  const headers = { ...caller.headers, ...request.headers };
  return (await server.app.inject({ ...caller, ...request, headers, remoteAddress })).statusCode;
}

async function expectNoServerError(caller: Credentials, request: InjectOptions) {
  expect(await sendRequest(caller, request), server.logLines.join('')).toBeLessThan(500);
}

async function buildParams({ route: { path }, fixture }: Target) {
  const params: Record<string, string> = {};
  for (const [, segment, name] of path.matchAll(/([\w-]+)\/:(\w+)/g)) {
    expect(PARAMETER_BUILDERS).toHaveProperty([segment]);
    params[name] = await PARAMETER_BUILDERS[segment](fixture);
  }
  return path.includes(':') ? { params } : {};
}

async function buildValidRequests({ route, fixture }: Target, commonParts: RequestParts) {
  const requests = (await REQUEST_BUILDERS[`${route.method} ${route.path}`]?.(fixture)) ?? [{}];
  return requests.map((request) => ({ ...request, ...commonParts }));
}

/** Guards against samples that validation refuses, whose mutations would test nothing. */
async function checkValidRequest({ route, callers }: Target, request: RequestParts) {
  const statuses = [];
  for (const caller of callers) {
    statuses.push(await sendRequest(caller, encodeRequest(route, request)));
  }
  expect(Math.max(...statuses)).toBeLessThan(500);
  expect(statuses).toContainEqual(expect.toBeOneOf([200, 204, 303, 409]));
}

async function checkMutatedFields(target: Target, request: RequestParts) {
  const { route, callers, fixture, maxRunCount = Infinity } = target;
  for (const [partName, part] of Object.entries(request)) {
    const isFile = part instanceof Buffer;
    const fieldCount = isFile ? 1 : JSON.stringify(part).split(',').length;
    const partArbitrary = isFile ? mutateBytes(part) : mutateOneField(part, fixture.existingIds);
    const examples = listBoundaryMutations(part).flatMap((mutated) =>
      callers.map((caller): [Credentials, object] => [caller, mutated as object]),
    );
    const randomRunCount = Math.min(fieldCount * RUNS_PER_FIELD, maxRunCount);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...callers), partArbitrary, (caller, mutatedPart) =>
        expectNoServerError(caller, encodeRequest(route, { ...request, [partName]: mutatedPart })),
      ),
      { seed: getSeed(route), examples, numRuns: examples.length + randomRunCount },
    );
  }
}

async function checkBrokenEncodings(target: Target, request: RequestParts) {
  const { method, url, headers, body } = encodeRequest(target.route, request);
  const requestArbitrary = fc.record({
    method: fc.constant(method),
    url: urlSuffixArbitrary.map((suffix) => url + suffix),
    headers: headerArbitrary.map((header) => ({ ...headers, ...header })),
    body: fc.oneof(fc.constant(body), mutateBytes(body)),
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...target.callers), requestArbitrary, expectNoServerError),
    { seed: getSeed(target.route), numRuns: target.maxRunCount ?? ENCODING_RUN_COUNT },
  );
}

async function checkTarget(target: Target) {
  const commonParts = await buildParams(target);
  for (const request of await buildValidRequests(target, commonParts)) {
    await checkMutatedFields(target, request);
  }
  // Built again, because the mutations used up any one-time code.
  const requests = await buildValidRequests(target, commonParts);
  for (const request of requests) await checkValidRequest(target, request);
  await checkBrokenEncodings(target, requests[0]);
}

test.each(ALL_ENDPOINTS)('$method $path answers malformed input with no 5xx', async (endpoint) => {
  const { method, path, access, query, body, upload } = endpoint;
  if (query ?? body ?? upload) expect(REQUEST_BUILDERS).toHaveProperty([`${method} ${path}`]);
  const fixture = await createFixture(server);
  const hasRole = access === 'seeker' || access === 'recruiter';
  const accounts = hasRole ? [fixture[access]] : [fixture.seeker, fixture.recruiter];
  await checkTarget({
    route: endpoint,
    callers: accounts.map(({ token }) => ({ headers: { authorization: `Bearer ${token}` } })),
    fixture,
    maxRunCount: endpoint === cvDocumentEndpoints.importCv ? IMPORT_RUN_COUNT : undefined,
  });
});

test.each(STAFF_ROUTES)('$method $path answers malformed input with no 5xx', async (route) => {
  const fixture = await createFixture(server);
  const { headers, cookies } = await signInStaff(server, 'admin');
  await checkTarget({
    route,
    callers: [{ headers, cookies }],
    fixture,
  });
});

test('the socket closes on malformed frames with no server error', async () => {
  const seeker = await signIn(server, 'seeker');
  const frame = { type: 'authenticate', token: seeker.token };
  const bytesArbitrary = fc.oneof(
    mutateOneField(frame, [seeker.id]).map((fields) => Buffer.from(JSON.stringify(fields))),
    mutateBytes(Buffer.from(JSON.stringify(frame))),
    fc.json().map((json) => Buffer.from(json)),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.record({ bytes: bytesArbitrary, isBinary: fc.boolean(), isSignedIn: fc.boolean() }),
      async ({ bytes, isBinary, isSignedIn }) => {
        const { socket, closeCode } = await (isSignedIn
          ? openAuthenticatedSocket(origin, seeker)
          : openSocket(origin));
        socket.send(bytes, { binary: isBinary });
        // Closes the socket if the mutated frame was still valid.
        socket.send('');
        expect(await closeCode).toBeOneOf([
          CLOSE_CODES.invalidFrame,
          CLOSE_CODES.sessionEnded,
          ...Object.values(PROTOCOL_CLOSE_CODES),
        ]);
      },
    ),
    { seed: SEED, numRuns: 100 },
  );
  expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
