import { DEMO_EMAILS } from '../demo-accounts';
import { AGENCY_EMAIL } from './conversations';

/** `worked` is an acceptance that the recruiter confirmed after the shift. */
type DemoAnswer = 'pending' | 'accepted' | 'declined' | 'worked';

export interface DemoOffer {
  /** Identifies the offer across starts. */
  clientId: string;
  recruiterEmail: string;
  /** Days from today. An offer for 0 moves to tomorrow once its start time has passed. */
  dayOffset: number;
  hours: { start_time: string; end_time: string };
  fields: { hourly_rate: number; address: string; places: number; note?: string };
  /** The demo seeker's answer, or one answer for each of several shortlisted users. */
  answers: DemoAnswer | DemoAnswer[];
  isCancelled?: boolean;
}

const RESTAURANT_FIELDS = { hourly_rate: 15, address: 'Place des Terreaux' };
const AGENCY_FIELDS = { hourly_rate: 16.5, address: '12 quai Rambaud', places: 1 };

/** In the order of their cards in a thread. */
export const DEMO_OFFERS: DemoOffer[] = [
  {
    clientId: '0ffe0000-0000-4000-8000-000000000001',
    recruiterEmail: DEMO_EMAILS.recruiter,
    dayOffset: -6,
    hours: { start_time: '18:30', end_time: '23:30' },
    fields: { ...RESTAURANT_FIELDS, places: 2 },
    answers: ['worked', 'accepted'],
  },
  {
    clientId: '0ffe0000-0000-4000-8000-000000000002',
    recruiterEmail: AGENCY_EMAIL,
    dayOffset: -2,
    hours: { start_time: '17:00', end_time: '23:00' },
    fields: AGENCY_FIELDS,
    answers: 'worked',
  },
  {
    clientId: '0ffe0000-0000-4000-8000-000000000003',
    recruiterEmail: AGENCY_EMAIL,
    dayOffset: 4,
    hours: { start_time: '16:00', end_time: '23:00' },
    fields: { ...AGENCY_FIELDS, note: 'A wedding with 120 guests. White shirt, black trousers.' },
    answers: 'accepted',
  },
  {
    clientId: '0ffe0000-0000-4000-8000-000000000004',
    recruiterEmail: DEMO_EMAILS.recruiter,
    dayOffset: 6,
    hours: { start_time: '11:00', end_time: '15:00' },
    fields: { ...RESTAURANT_FIELDS, places: 1 },
    answers: ['pending'],
    isCancelled: true,
  },
  {
    clientId: '0ffe0000-0000-4000-8000-000000000005',
    recruiterEmail: DEMO_EMAILS.recruiter,
    dayOffset: 3,
    hours: { start_time: '11:00', end_time: '16:00' },
    fields: { ...RESTAURANT_FIELDS, places: 3, note: 'A private lunch for 60 guests.' },
    answers: ['accepted', 'accepted', 'declined', 'pending'],
  },
  {
    clientId: '0ffe0000-0000-4000-8000-000000000006',
    recruiterEmail: DEMO_EMAILS.recruiter,
    dayOffset: 0,
    hours: { start_time: '18:00', end_time: '01:00' },
    fields: { ...RESTAURANT_FIELDS, places: 1 },
    answers: 'pending',
  },
];

/** The demo recruiter's note on each shortlisted user. */
export const DEMO_SHORTLIST_NOTES = [
  'Excellent on the terrace. Knows our till.',
  'Always on time. Prefers lunch shifts.',
  '',
  'Speaks Italian. Ask again for the summer.',
];
