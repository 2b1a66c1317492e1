import { randomUUID } from 'node:crypto';
import type { Role } from '@onhand/core/contract/endpoint';
import { expect, type Page } from '@playwright/test';
import { type Account, createRecruiter, createVisibleSeeker, LYON, WAITER } from './accounts';
import { sendMessageThroughApi } from './chat';
import { sendOffer } from './offers';
import type { ProductionServer } from './production-server';
import { WAITER_LYON_PATH } from './stack-page';

export const MARKUP = '<i id=injected>{{a}}<script>a()</script>';

interface RoleScreens {
  account: Account;
  /** The screens that show `MARKUP`. */
  userTextPaths: string[];
  otherPaths: string[];
}

/** Creates a seeker and a recruiter with `MARKUP` in every text field. */
export async function createAccountsWithMarkup(
  server: ProductionServer,
): Promise<Record<Role, RoleScreens>> {
  const row = { id: randomUUID(), title: MARKUP };
  const seeker = await createVisibleSeeker(server, {
    identity: { first_name: MARKUP, phone: '06 39 98 00 01', allow_phone: true },
    contracts: { contract_types: ['short_term'] },
    salary: { salary_amount: 14.5, salary_period: 'hour' },
    slots: { slots: [{ id: randomUUID(), weekday: 4, start_time: '18:00', end_time: '23:00' }] },
    skills: { skills: [MARKUP] },
    motivation: { motivation: MARKUP },
    education: { education: [{ ...row, school: MARKUP, year: 2020 }] },
    experiences: {
      experiences: [{ ...row, employer: MARKUP, description: MARKUP, start_month: '2020-01' }],
    },
  });
  const recruiter = await createRecruiter(server, { company_name: MARKUP, contact_name: MARKUP });
  const offer = await sendOffer(recruiter, seeker, { address: MARKUP, note: MARKUP });
  const conversationId = `hire-${recruiter.id}-${seeker.id}`;
  await sendMessageThroughApi(seeker, conversationId, MARKUP);
  await recruiter.put(`/me/shortlist/${seeker.id}`, { note: MARKUP });
  await recruiter.get(`/candidates/${seeker.id}/phone`);

  const sharedPaths = ['/messages', `/thread/${conversationId}`, '/shifts', `/shift/${offer.id}`];
  return {
    seeker: {
      account: seeker,
      userTextPaths: [...sharedPaths, '/home', '/my-cv', '/preview', '/visibility'],
      otherPaths: ['/rank', '/settings', '/blocked', '/my-reports', '/my-devices', '/change-email'],
    },
    recruiter: {
      account: recruiter,
      userTextPaths: [
        ...sharedPaths,
        WAITER_LYON_PATH,
        `/cv/${seeker.id}`,
        '/saved',
        `/new-offer?to=${seeker.id}&activity_id=${WAITER}&city_id=${LYON}`,
      ],
      otherPaths: ['/filters', '/business', '/settings', '/about/privacy', '/unknown-page'],
    },
  };
}

export async function openScreen(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await page.getByRole('main').waitFor();
  await expect(page.getByRole('progressbar', { name: /Loading|Chargement/ })).toHaveCount(0);
}
