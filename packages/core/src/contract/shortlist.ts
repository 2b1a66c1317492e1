import * as z from 'zod';
import { uuidSchema } from '../validation/primitives';
import { createTextSchema } from '../validation/text';
import { candidateSummarySchema } from './candidates';
import { MAX_POLLED_CARD_COUNT } from './constants';
import { createListSchema, type Endpoint } from './endpoint';
import { cardSchema } from './stack';

export const SHORTLIST_LIMITS = { entryCount: 200, noteLength: 500, savesPerHour: 600 } as const;

const shortlistEntrySchema = z
  .object({
    candidate: candidateSummarySchema,
    card: cardSchema.nullable().describe('Null unless the candidate is available'),
    note: z.string().describe('Only its author reads it'),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'ShortlistEntry' });
export type ShortlistEntry = z.infer<typeof shortlistEntrySchema>;

const candidateMarksSchema = z.object({
  shortlisted_ids: z.array(z.string()),
  contacted_ids: z.array(z.string()).describe('By a message, an offer or a phone reveal'),
});
export type CandidateMarks = z.infer<typeof candidateMarksSchema>;

const params = z.object({ candidate_id: uuidSchema });

export const shortlistEndpoints = {
  listShortlist: {
    method: 'GET',
    path: '/me/shortlist',
    summary: "List one's whole shortlist: available people first, then the latest added",
    access: 'recruiter',
    response: createListSchema(shortlistEntrySchema),
  },
  saveShortlistEntry: {
    method: 'PUT',
    path: '/me/shortlist/:candidate_id',
    summary: 'Shortlist a candidate, or replace the note. Without note, the stored one is kept.',
    access: 'recruiter',
    params,
    body: z.object({
      note: createTextSchema({
        maxLength: SHORTLIST_LIMITS.noteLength,
        isMultiline: true,
      }).optional(),
    }),
    errors: ['not_found', 'list_full', 'rate_limited'],
  },
  deleteShortlistEntry: {
    method: 'DELETE',
    path: '/me/shortlist/:candidate_id',
    summary: 'Remove a candidate and the note from the shortlist',
    access: 'recruiter',
    params,
  },
  getCandidateMarks: {
    method: 'POST',
    path: '/me/candidate-marks',
    summary: 'Tell which of candidate_ids one has shortlisted or contacted. It stores nothing.',
    access: 'recruiter',
    body: z.object({ candidate_ids: z.array(uuidSchema).max(MAX_POLLED_CARD_COUNT) }),
    response: candidateMarksSchema,
  },
} as const satisfies Record<string, Endpoint>;
