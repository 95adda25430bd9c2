import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { writeStandardRegister } from '../../support/register';
import { runCommand, startServerProcess } from '../../support/serverProcess';
import { scratchFolder } from '../../support/scratch';

/** The real server with a register already imported: the tests' own, unless another file is given. */
export async function startAppServer(overrides = {}, registerFile = writeStandardRegister()) {
  const DATA_DIR = scratchFolder();
  const imported = await runCommand(['import', registerFile], { DATA_DIR });
  expect(imported.code, imported.output).toBe(0);
  return startServerProcess({ DATA_DIR, ...overrides });
}

export const test = base.extend({
  // One server for each worker. A test that stops it or edits content starts its own with startAppServer.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from this pattern
    async ({}, provide) => {
      const server = await startAppServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

export { expect };

/** Grants location and puts the phone there. */
export async function standAt(page, { lat, lon }, accuracy = 10) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa']).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
