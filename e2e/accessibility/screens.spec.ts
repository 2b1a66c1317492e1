import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { createAccountsWithMarkup, openScreen } from '../support/all-screens';
import { test } from '../support/fixtures';
import { SCRIPTLESS_PATH } from '../support/sign-in';

const SMALL_FRENCH_PHONE = { locale: 'fr-FR', viewport: { width: 320, height: 640 } };

for (const role of ['seeker', 'recruiter'] as const) {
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
