import { onTestFinished } from 'vitest';
import { buildServer } from '@/server/app';
import { readSettings } from '@/server/settings';
import { isolatedSettings } from './scratch';

/** The real server in this process; call it through `inject`, and `close` it. */
export const openServer = (overrides = {}) => buildServer(readSettings(isolatedSettings(overrides)));

/** The same, closed when the running test ends. */
export async function serverForTest(overrides = {}) {
  const server = await openServer(overrides);
  onTestFinished(() => server.close());
  return server;
}
