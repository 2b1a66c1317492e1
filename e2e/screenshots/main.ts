import { type Browser, chromium } from '@playwright/test';
import { DEMO_EMAILS } from '../../apps/server/dev/demo/demo-accounts';
import { seedDemoData } from '../../apps/server/dev/demo/seed-demo-data';
import { createDevelopmentServices } from '../../apps/server/dev/development-services';
import { printProgress } from '../../apps/server/dev/terminal-output';
import { toConfig } from '../../apps/server/src/lib/config';
import { exitWithError } from '../../apps/server/src/lib/operator-error';
import { type Account, signIn } from '../support/accounts';
import { getLaunchOptions, PHONE_CONTEXT } from '../support/browser-options';
import { type ProductionServer, startProductionServer } from '../support/production-server';
import { restoreSession, SCRIPTLESS_PATH } from '../support/sign-in';
import { type Scene, SCENES } from './scenes';

const OUTPUT_DIRECTORY = 'docs/images';

async function seedServer({ settings }: ProductionServer): Promise<void> {
  const services = await createDevelopmentServices(toConfig(settings), settings.PHOTO_DIR);
  await seedDemoData(services, { reportProgress: printProgress });
  await services.db.destroy();
}

async function captureScene(
  browser: Browser,
  server: ProductionServer,
  scene: Scene,
  account?: Account,
): Promise<void> {
  const context = await browser.newContext({
    ...PHONE_CONTEXT,
    baseURL: server.url,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    ...scene.contextOptions,
  });
  const page = await context.newPage();
  await page.goto(SCRIPTLESS_PATH);
  if (account) await restoreSession(page, account);
  await page.goto(scene.path);
  await scene.preparePage(page);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight,
    ),
  );

  const filePath = `${OUTPUT_DIRECTORY}/${scene.name}.png`;
  await page.screenshot({ path: filePath, animations: 'disabled' });
  await context.close();
  console.log(`Saved ${filePath}`);
}

async function captureScenes(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const server = await startProductionServer();
  try {
    await seedServer(server);
    const accounts = {
      seeker: await signIn(server, 'seeker', DEMO_EMAILS.seeker),
      recruiter: await signIn(server, 'recruiter', DEMO_EMAILS.recruiter),
    };
    for (const scene of SCENES) {
      await captureScene(browser, server, scene, scene.role && accounts[scene.role]);
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

captureScenes().catch(exitWithError);
