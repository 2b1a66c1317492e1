import type { Role } from '@onhand/core/contract/endpoint';
import type { RecruiterProfileInput } from '@onhand/core/contract/recruiter';
import { DEMO_EMAILS, DEMO_RECRUITER_PROFILE } from '../demo-accounts';

const CAFE_EMAIL = 'recruiter2@example.com';
export const AGENCY_EMAIL = 'recruiter3@example.com';

export const DEMO_PROFILES_BY_EMAIL: Record<string, RecruiterProfileInput> = {
  [DEMO_EMAILS.recruiter]: DEMO_RECRUITER_PROFILE,
  [CAFE_EMAIL]: { company_name: 'Café des Pentes', business_type: 'shop', contact_name: 'Nadia' },
  [AGENCY_EMAIL]: { company_name: 'Saône Extras', business_type: 'agency', contact_name: 'Bruno' },
};

export interface DemoConversation {
  emails: Record<Role, string>;
  messages: [sender: Role, minutesAgo: number, text: string][];
  /** The member who has not yet opened the messages after their own last one. */
  unreadBy?: Role;
}

export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    emails: { recruiter: AGENCY_EMAIL, seeker: DEMO_EMAILS.seeker },
    messages: [
      ['recruiter', 5900, 'Hello Théo, we staff weddings around Lyon. Can you do tray service?'],
      ['seeker', 5840, 'Yes, I did it every day for a year at the Deux Quais.'],
      ['recruiter', 5825, 'Perfect. I will write as soon as the next dates are set.'],
      ['seeker', 5820, 'Thank you, talk soon.'],
    ],
  },
  {
    emails: { recruiter: DEMO_EMAILS.recruiter, seeker: 'candidate1@example.com' },
    messages: [
      [
        'recruiter',
        2950,
        'Bonjour, nous cherchons un renfort le samedi midi. Cela vous tente\u00a0?',
      ],
      ['seeker', 2900, 'Bonjour, oui\u00a0! Combien de couverts faites-vous\u00a0?'],
      ['recruiter', 1480, 'Environ 80, terrasse comprise. Passez nous voir quand vous voulez.'],
    ],
  },
  {
    emails: { recruiter: CAFE_EMAIL, seeker: DEMO_EMAILS.seeker },
    messages: [
      ['recruiter', 190, 'Hi Théo, our barista is away for two weeks.'],
      ['recruiter', 189, 'Could you cover a few evenings? We pay €14 an hour.'],
    ],
    unreadBy: 'seeker',
  },
  {
    emails: { recruiter: DEMO_EMAILS.recruiter, seeker: 'candidate2@example.com' },
    messages: [
      ['recruiter', 130, 'Bonjour, quelles sont vos disponibilités cette semaine\u00a0?'],
      ['seeker', 75, 'Bonjour\u00a0! Jeudi et vendredi, à partir de 18 h.'],
    ],
    unreadBy: 'recruiter',
  },
  {
    emails: DEMO_EMAILS,
    messages: [
      ['recruiter', 26, 'Hello Théo, we are one short tonight. Are you free?'],
      ['seeker', 21, 'Yes, from six. Where is it?'],
      ['recruiter', 12, 'Place des Terreaux. Bring a black shirt, and ask for Camille.'],
    ],
    unreadBy: 'seeker',
  },
];
