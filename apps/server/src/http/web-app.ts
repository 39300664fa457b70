import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Failure } from '../failure';
import { APP_POLICY, HSTS_SECONDS } from './headers';
import type { Route } from './route';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.(br|gz))?$/;

const firstSegment = (path: string): string | undefined => path.split(/[/?]/)[1];

/** Serves the browser build. The app routes for itself, so each of its pages is the same index.html. */
export async function webApp(
  app: FastifyInstance,
  { webDir, routes }: { webDir: string; routes: Route[] },
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: APP_POLICY },
    strictTransportSecurity: { maxAge: HSTS_SECONDS, includeSubDomains: false },
  });
  await app.register(serveStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  const apiSegments = new Set(routes.map(({ path }) => firstSegment(path)));
  const isPage = ({ method, url, headers }: FastifyRequest): boolean =>
    ['GET', 'HEAD'].includes(method) &&
    !apiSegments.has(firstSegment(url)) &&
    (url === '/' || (headers.accept ?? '').includes('text/html'));

  app.setNotFoundHandler(async (request, reply) => {
    if (!isPage(request)) throw new Failure('not_found', 'There is no such route.');
    if (!existsSync(join(webDir, 'index.html'))) {
      throw new Failure('not_found', 'The browser app is not built. Run "npm run build:web", then reload.');
    }
    return reply.status(200).sendFile('index.html');
  });
}
