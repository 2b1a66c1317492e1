import { toFieldErrors } from '@onhand/core/validation/field-errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import * as z from 'zod';
import { prepareErrorReply } from '../../../http/error-handler';
import { ApiError } from '../../../lib/api-error';
import { sendPage } from './responses';

const valuesSchema = z.record(z.string(), z.unknown()).catch({});

interface FormHandlers {
  submit(): Promise<FastifyReply>;
  renderForm(): VNode | Promise<VNode>;
}

/** Validates the query, the form fields and the path parameters as one object. */
export function parseInput<Input>(schema: z.ZodType<Input>, request: FastifyRequest): Input {
  const result = schema.safeParse(collectValues(request), { reportInput: true });
  if (result.success) return result.data;
  throw new ApiError('validation_failed', { fields: toFieldErrors(result.error) });
}

function collectValues({ query, body, params }: FastifyRequest): Record<string, unknown> {
  return valuesSchema.parse(Object.assign({}, query, body, params));
}

/** If `submit` fails, shows the form again with the error and everything that was typed. */
export function handleForm(reply: FastifyReply, handlers: FormHandlers): Promise<FastifyReply> {
  return handlers.submit().catch(async (cause: Error) => {
    const error = prepareErrorReply(cause, reply);
    const values = collectValues(reply.request);
    return sendPage(reply, await handlers.renderForm(), { error, values });
  });
}
