import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { createRecruiter, createVisibleSeeker } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a seeker sees their views, who has their number, and what recruiters read', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server, {
    identity: { first_name: 'Inès', phone: '0612345678', allow_phone: true },
    motivation: { motivation: 'Write to ines@example.com' },
  });
  const recruiter = await createRecruiter(server);
  await recruiter.get(`/candidates/${seeker.id}`);
  await recruiter.get(`/candidates/${seeker.id}/phone`);

  const page = await openPage('/home', seeker);
  await page.getByRole('button', { name: '1 view in the last 7 days' }).click();
  await expect(page.getByText('Le Comptoir Vert')).toBeVisible();

  await page.getByRole('button', { name: 'See my CV as recruiters do' }).click();
  await expect(page.getByText('Write to')).not.toContainText('ines@example.com');
});

test('"How ranking works" states the current rules', async ({ server, openPage }) => {
  const page = await openPage('/ranking-rules', await createVisibleSeeker(server));

  await expect(page.getByText('30 XP each, up to 5')).toBeVisible();
  await expectNoAxeViolationsInBothSchemes(page);
});
