import fastifyStatic from '@fastify/static';
import { packagePath } from '../paths';
import type { Api } from './api';
import { Refusal } from './refusal';

/** Files with a content hash in their name never change. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\./;

const CONTENT_POLICY =
  "script-src 'self'; worker-src 'self' blob:; object-src 'none'; base-uri 'self'; frame-ancestors 'none'";

/** Serves the web build of the app at / and the editors' console at /console. */
export async function mountPages(api: Api): Promise<void> {
  const sites = { '/': packagePath('dist/web'), '/console/': packagePath('dist/console') };

  for (const [prefix, root] of Object.entries(sites)) {
    await api.register(fastifyStatic, {
      root,
      prefix,
      preCompressed: true,
      cacheControl: false,
      suppressWarning: true,
      decorateReply: prefix === '/',
      setHeaders(reply, file) {
        reply.header('cache-control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
        if (file.includes('.html')) reply.header('content-security-policy', CONTENT_POLICY);
      },
    });
  }

  // Both sites route in the browser, so any page address gets its site's shell.
  api.setNotFoundHandler((request, reply) => {
    const [pathname] = request.url.split('?');
    const wantsPage =
      request.method === 'GET' &&
      (request.headers.accept?.includes('text/html') || /^\/(console$|place\/)/.test(pathname));
    if (!wantsPage) throw new Refusal(404, 'not_found', `There is no ${request.method} route at that path.`);
    return reply.sendFile('index.html', /^\/console(\/|$)/.test(pathname) ? sites['/console/'] : sites['/']);
  });
}
