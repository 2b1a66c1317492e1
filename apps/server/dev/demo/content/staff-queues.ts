import type { NewReport } from '@onhand/core/contract/report';
import { DEMO_EMAILS } from '../demo-accounts';

export interface QueueItem {
  /** The account that wrote, reported or asked. */
  email: string;
  minutesAgo: number;
}

export const SUPPORT_QUESTIONS: (QueueItem & { question: string; answer?: string })[] = [
  {
    email: 'candidate3@example.com',
    minutesAgo: 4,
    question: 'Bonjour, j’ai un essai demain dans une brasserie. Comment bien me préparer ?',
  },
  {
    email: 'recruiter2@example.com',
    minutesAgo: 35,
    question: 'Bonjour, peut-on proposer la même mission à plusieurs personnes ?',
  },
  {
    email: 'candidate4@example.com',
    minutesAgo: 130,
    question: 'Je ne sais pas quoi écrire dans ma motivation, vous pouvez m’aider ?',
    answer:
      'Bien sûr ! Trois phrases suffisent : ce que vous savez faire, ce qui vous plaît dans ce métier, et quand vous pouvez commencer.',
  },
];

export const REPORTS: (QueueItem & Omit<NewReport, 'target_id'> & { authorEmail: string })[] = [
  {
    email: DEMO_EMAILS.seeker,
    minutesAgo: 600,
    kind: 'thread',
    authorEmail: 'recruiter3@example.com',
    reason: 'spam',
    details: 'Cette agence envoie le même message à tout le monde.',
  },
  {
    email: 'recruiter2@example.com',
    minutesAgo: 240,
    kind: 'cv',
    authorEmail: 'candidate8@example.com',
    reason: 'fake',
    details: 'La photo ne correspond pas à la personne venue en entretien.',
  },
  {
    email: 'recruiter3@example.com',
    minutesAgo: 50,
    kind: 'cv',
    authorEmail: 'candidate6@example.com',
    reason: 'other',
    details: 'Ce profil semble exister en double.',
  },
];

/** The numbers are made up, with a valid checksum. */
export const VERIFICATION_REQUESTS = [
  {
    email: 'recruiter2@example.com',
    minutesAgo: 900,
    company_number: '000000018',
    website: 'https://cafe-des-pentes.example.com/',
  },
  {
    email: 'recruiter3@example.com',
    minutesAgo: 75,
    company_number: '000000026',
    website: 'https://saone-extras.example.com/',
  },
];
