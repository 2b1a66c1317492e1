import * as z from 'zod';
import { uuidSchema } from '../validation/primitives';
import { createTextSchema } from '../validation/text';
import { conversationIdSchema } from './chat';
import { createListSchema, type Endpoint } from './endpoint';

const REPORT_KINDS = ['cv', 'business', 'thread', 'offer'] as const;

const reasonSchema = z.enum([
  'scam',
  'harassment',
  'discrimination',
  'inappropriate',
  'fake',
  'spam',
  'other',
]);

const reportSchema = z
  .object({
    id: z.string(),
    kind: z.enum(REPORT_KINDS),
    target_id: z.string(),
    reason: reasonSchema,
    details: z.string(),
    outcome: z
      .enum(['dismissed', 'content_removed', 'suspended'])
      .nullable()
      .describe('Null until staff decide'),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

const reasonShape = {
  reason: reasonSchema,
  details: createTextSchema({ maxLength: 1000, isMultiline: true }).default(''),
};

const newReportSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(REPORT_KINDS).exclude(['thread']),
    target_id: uuidSchema.describe('The id of the candidate, the recruiter or the offer'),
    ...reasonShape,
  }),
  z.object({ kind: z.literal('thread'), target_id: conversationIdSchema, ...reasonShape }),
]);
export type NewReport = z.output<typeof newReportSchema>;

export const reportEndpoints = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report something that the caller can see. Only kind cv needs no session.',
    access: 'optional',
    body: newReportSchema,
    response: reportSchema,
    errors: ['unauthenticated', 'not_found', 'rate_limited'],
  },
  listReports: {
    method: 'GET',
    path: '/me/reports',
    summary: "List one's own reports and their outcomes, newest first",
    access: 'user',
    response: createListSchema(reportSchema),
  },
} as const satisfies Record<string, Endpoint>;
