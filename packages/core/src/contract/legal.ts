import * as z from 'zod';
import { LOCALES } from '../locale';
import { LEGAL_DOCUMENT_NAMES } from './constants';
import type { Endpoint } from './endpoint';

export const MINIMUM_AGE = 16;

export { LEGAL_DOCUMENT_NAMES };
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

const textSpanSchema = z.object({
  text: z.string(),
  is_strong: z.boolean().optional(),
  href: z.string().optional().describe('An http(s), mailto or tel address, or a path in the app'),
});
export type TextSpan = z.infer<typeof textSpanSchema>;

const textBlockSchema = z.object({
  kind: z.enum(['heading', 'subheading', 'paragraph']),
  spans: z.array(textSpanSchema),
  list_depth: z.int().describe('0 outside a list'),
  list_marker: z.string().optional().describe('"•" or "2.", on the first block of a list item'),
});
export type TextBlock = z.infer<typeof textBlockSchema>;

export const legalEndpoints = {
  getDocument: {
    method: 'GET',
    path: '/legal/:document',
    summary: "Get the terms, the privacy notice, the credits or the operator's contact",
    access: 'public',
    params: z.object({ document: z.enum(LEGAL_DOCUMENT_NAMES) }),
    query: z.object({ locale: z.enum(LOCALES).optional().describe('Overrides Accept-Language') }),
    response: z.object({ blocks: z.array(textBlockSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
