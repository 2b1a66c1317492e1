import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import fastifySwagger from '@fastify/swagger';
import { ENDPOINT_GROUPS } from '@onhand/core/contract/all-endpoints';
import type { Access, Endpoint } from '@onhand/core/contract/endpoint';
import { errorBodySchema } from '@onhand/core/contract/error-body';
import { type ErrorCode, ERRORS } from '@onhand/core/contract/errors';
import { PRODUCT_NAME } from '@onhand/core/product';
import fastify, { type FastifySchema } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import * as z from 'zod';
import packageJson from '../package.json';
import { toRouteSchema } from '../src/http/register-routes';

const OUTPUT_FILE = new URL('../../../docs/openapi.json', import.meta.url);

const ACCESS_ERROR_CODES: Record<Access, ErrorCode[]> = {
  public: [],
  optional: [],
  user: ['unauthenticated'],
  seeker: ['unauthenticated', 'forbidden'],
  recruiter: ['unauthenticated', 'forbidden'],
};

function describeSuccess({ response, download }: Endpoint): object {
  if (response) return { 200: response };
  if (download) return { 200: { content: { [download.contentType]: { schema: z.file() } } } };
  return { 204: z.null().describe('No content') };
}

function describeErrors(endpoint: Endpoint): object {
  const codes = [...ACCESS_ERROR_CODES[endpoint.access], ...(endpoint.errors ?? [])];
  if (endpoint.params ?? endpoint.query ?? endpoint.body) codes.push('validation_failed');
  if (endpoint.body ?? endpoint.upload) codes.push('payload_too_large');

  const responses: Record<number, object> = {};
  for (const status of new Set(codes.map((code) => ERRORS[code].status))) {
    responses[status] = {
      description: codes.filter((code) => ERRORS[code].status === status).join(', '),
      content: { 'application/json': { schema: errorBodySchema } },
    };
  }
  return responses;
}

function describeEndpoint(endpoint: Endpoint): FastifySchema {
  const requiresSession = ACCESS_ERROR_CODES[endpoint.access].includes('unauthenticated');
  return {
    ...toRouteSchema(endpoint),
    ...(endpoint.upload && { consumes: ['application/octet-stream'], body: z.file() }),
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: requiresSession ? [{ bearerToken: [] }] : [],
    response: { ...describeSuccess(endpoint), ...describeErrors(endpoint) },
  };
}

async function generateDocument(): Promise<string> {
  const app = fastify();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${PRODUCT_NAME} API`, version: packageJson.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  for (const [groupName, endpoints] of Object.entries(ENDPOINT_GROUPS)) {
    for (const [name, endpoint] of Object.entries(endpoints)) {
      const operation = { operationId: `${groupName}.${name}`, tags: [groupName] };
      const schema = { ...describeEndpoint(endpoint), ...operation };
      app.route({ method: endpoint.method, url: endpoint.path, schema, handler: () => null });
    }
  }
  await app.ready();
  return `${JSON.stringify(app.swagger(), null, 2)}\n`;
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const document = await generateDocument();
if (!options.check) {
  await writeFile(OUTPUT_FILE, document);
} else if (document !== (await readFile(OUTPUT_FILE, 'utf8'))) {
  console.error('docs/openapi.json differs from the contract. Run: npm run generate:openapi');
  process.exitCode = 1;
}
