import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createRecruiter, createVisibleSeeker, LYON, WAITER } from '../support/accounts';
import { sendMessageThroughApi } from '../support/chat';
import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { sendOffer } from '../support/offers';
import type { ProductionServer } from '../support/production-server';
import { SCRIPTLESS_PATH } from '../support/sign-in';
import { WAITER_LYON_PATH } from '../support/stack-page';

const MARKUP = '<i id=injected>{{a}}<script>a()</script>';
const SMALL_FRENCH_PHONE = { locale: 'fr-FR', viewport: { width: 320, height: 640 } };

/** Creates a seeker and a recruiter with `MARKUP` in every text field. */
async function createAccountsWithMarkup(server: ProductionServer) {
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

async function openScreen(page: Page, path: string) {
  await page.goto(path);
  await page.getByRole('main').waitFor();
  await expect(page.getByRole('progressbar', { name: /Loading|Chargement/ })).toHaveCount(0);
}

for (const role of ['seeker', 'recruiter'] as const) {
  test(`markup in user fields stays text on a ${role}'s screens`, async ({ server, openPage }) => {
    const { account, userTextPaths } = (await createAccountsWithMarkup(server))[role];
    const page = await openPage(SCRIPTLESS_PATH, account);
    for (const path of userTextPaths) {
      await openScreen(page, path);
      await expect(page.getByRole('main'), path).toContainText(MARKUP);
      await expect(page.locator('#injected'), path).toHaveCount(0);
    }
  });

  test(`a ${role}'s screens pass axe on a small French phone`, async ({ server, openPage }) => {
    test.slow();
    const { account, userTextPaths, otherPaths } = (await createAccountsWithMarkup(server))[role];
    await account.put('/me/settings', { locale: 'fr' });
    const page = await openPage(SCRIPTLESS_PATH, account, SMALL_FRENCH_PHONE);
    for (const path of [...userTextPaths, ...otherPaths]) {
      await test.step(path, async () => {
        await openScreen(page, path);
        await expectNoAxeViolationsInBothSchemes(page);
      });
    }
  });
}
