import { mkdirSync } from 'node:fs';
import { mountBasemap } from './basemap/mount';
import { mountCatalogue } from './catalogue/mount';
import { createApi, type Api } from './http/api';
import { mountPages } from './http/pages';
import { mountRegister } from './register/mount';
import type { Settings } from './settings';

/** In order: a feature may use the services that earlier ones put on the server. */
const FEATURES = [mountCatalogue, mountRegister, mountBasemap, mountPages];

export async function buildServer(settings: Settings): Promise<Api> {
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const api = await createApi(settings);
  for (const mount of FEATURES) await mount(api);
  return api;
}
