import { createAccountsWithMarkup, MARKUP, openScreen } from '../support/all-screens';
import { expect, test } from '../support/fixtures';
import { SCRIPTLESS_PATH } from '../support/sign-in';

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
}
