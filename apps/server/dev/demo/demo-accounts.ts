import { randomUUID } from 'node:crypto';
import type { Role } from '@onhand/core/contract/endpoint';
import type { RecruiterProfileInput } from '@onhand/core/contract/recruiter';
import { CITY_IDS } from './content/areas';
import { getActivityByName } from './content/trade';
import type { DemoCandidate } from './demo-candidate';

export const DEMO_EMAILS: Record<Role, string> = {
  seeker: 'seeker@example.com',
  recruiter: 'recruiter@example.com',
};

export const DEMO_STAFF = {
  admin: { email: 'admin@example.com', name: 'Claire', role: 'admin' },
  agent: { email: 'agent@example.com', name: 'Samir', role: 'agent' },
} as const;

export const DEMO_RECRUITER_PROFILE: RecruiterProfileInput = {
  company_name: 'Le Comptoir Vert',
  business_type: 'restaurant',
  contact_name: 'Camille',
};

/** Partly complete, so that Home has both a rank and sections to suggest. */
export const DEMO_SEEKER: DemoCandidate = {
  email: DEMO_EMAILS.seeker,
  locale: 'en',
  portrait: { gender: 'masculine', index: 0 },
  isAvailable: true,
  idleMs: 0,
  sections: {
    identity: { first_name: 'Théo', phone: '06 39 98 00 00', allow_phone: true },
    activities: { activity_ids: [getActivityByName('Waiter').id, getActivityByName('Barista').id] },
    locations: { city_ids: [CITY_IDS.lyon] },
    contracts: { contract_types: ['short_term', 'seasonal'] },
    salary: { salary_amount: 13.5, salary_period: 'hour' },
    experiences: {
      experiences: [
        {
          id: randomUUID(),
          title: 'Serveur',
          employer: 'Brasserie des Deux Quais',
          start_month: '2024-09',
          end_month: '2025-08',
          description: 'Un rang de 30 couverts, midi et soir, en salle et en terrasse.',
        },
        {
          id: randomUUID(),
          title: 'Barista',
          employer: 'Café Grain de Brume',
          start_month: '2023-06',
          end_month: '2024-07',
          description: 'Ouverture du café, réglage du moulin et service au comptoir.',
        },
      ],
    },
    slots: {
      slots: [2, 3, 4, 5].map((weekday) => ({
        id: randomUUID(),
        weekday,
        start_time: '18:00',
        end_time: '01:00',
        ends_next_day: true,
      })),
    },
  },
};
