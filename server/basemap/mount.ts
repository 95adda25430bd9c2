import fastifyStatic from '@fastify/static';
import type { Api } from '../http/api';
import { packagePath } from '../paths';

/** Serves the background map's data and glyphs to the web app. */
export async function mountBasemap(api: Api): Promise<void> {
  await api.register(fastifyStatic, {
    root: packagePath('generated/map'),
    prefix: '/map/',
    preCompressed: true,
    maxAge: '1d',
    index: false,
    decorateReply: false,
    suppressWarning: true,
  });
}
