import * as z from 'zod';
import { ROLES } from './constants';
import type { ErrorCode } from './errors';

export { ROLES };
export type Role = (typeof ROLES)[number];

/**
 * `public` ignores credentials, `optional` uses them when they are valid, `user` requires a
 * session, and a role requires a session with that role.
 */
export type Access = 'public' | 'optional' | 'user' | Role;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Parameters are written `:name`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request body is a file instead of JSON. */
  upload?: { maxBytes: number };
  /** With neither `response` nor `download`, success is 204. */
  response?: z.ZodType;
  /** The response body is a file instead of JSON. */
  download?: { contentType: string };
  /** Codes beyond those implied by `access` and the input schemas. */
  errors?: readonly ErrorCode[];
}

type InputPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type EndpointInput<Target extends Endpoint, Part extends InputPart> =
  Target extends Record<Part, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** What a handler receives, after validation. */
export type ParsedInput<Target extends Endpoint, Part extends InputPart> =
  Target extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type EndpointResponse<Target extends Endpoint> = Target extends {
  response: infer Schema extends z.ZodType;
}
  ? z.output<Schema>
  : void;

export interface List<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function createListSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), next_cursor: z.string().nullable() });
}

export const cursorSchema = z.string().max(200).describe('next_cursor of the previous page');
