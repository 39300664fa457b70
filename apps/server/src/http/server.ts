import type { AddressInfo } from 'node:net';
import compress from '@fastify/compress';
import { HOUR, LIMITS } from '@port-tally/domain';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import type { HttpSettings } from '../installation/settings';
import { errorCode, SetupError } from '../installation/setup-error';
import { keepHouse } from '../services/housekeeping';
import { certificateSource, keepRenewed, tlsOptions } from '../tls/certificates';
import { api, type ApiOptions } from './api';
import { apiDocs } from './api-docs';
import { refuseUnreadable, sendFailure } from './failures';
import { webApp } from './web-app';

// Long enough for the largest photo on a thin link.
const REQUEST_TIMEOUT_MS = 300_000;
// Outlasts a handheld's pauses between syncs, which spares its radio a handshake each time.
const KEEP_ALIVE_MS = 330_000;
const HANDSHAKE_TIMEOUT_MS = 30_000;
const STOP_GRACE_MS = 5_000;
const IDLE_SWEEP_MS = 50;
const HOUSEKEEPING_MS = HOUR;

interface ListenOptions extends Pick<ApiOptions, 'routes' | 'beforeCall'> {
  settings: HttpSettings;
  host: string;
  port: number;
  log: { write(line: string): void };
}

interface RunningServer {
  port: number;
  /** The local authority's certificate as PEM; null when the site brings its own. */
  authority: string | null;
  /** Lets calls under way finish first. */
  stop(): Promise<void>;
}

function listenFault(error: unknown, host: string, port: number): SetupError {
  return errorCode(error) === 'EADDRINUSE'
    ? new SetupError(`Port ${port} is already in use. Stop what is using it, or choose another with --port.`)
    : SetupError.because(`Could not listen on ${host} port ${port}`, error);
}

async function stopGracefully(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  await app.close();
  app.log.info('stopped');
  clearInterval(sweep);
  clearTimeout(deadline);
}

function scheduleHousekeeping(app: FastifyInstance, context: ServerContext): void {
  const once = (): Promise<void> =>
    keepHouse(context).then(
      (ledgers) => ledgers.forEach((ledger) => app.log.warn({ ledger }, 'backup ledger out of reach')),
      (error: unknown) => app.log.error({ cause: errorCode(error) }, 'housekeeping failed'),
    );
  let round = once();
  const timer = setInterval(() => void (round = once()), HOUSEKEEPING_MS).unref();
  app.addHook('onClose', () => {
    clearInterval(timer);
    return round;
  });
}

/** The one listener, which speaks TLS and nothing else. */
export async function listen(context: ServerContext, options: ListenOptions): Promise<RunningServer> {
  const { settings, host, port, routes, beforeCall } = options;
  const certificates = await certificateSource(context, settings, host);
  const certificate = await certificates.current();
  const app = fastify({
    https: { ...tlsOptions(certificate), handshakeTimeout: HANDSHAKE_TIMEOUT_MS },
    logger: { level: settings.logLevel, stream: options.log, base: null },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
    return503OnClosing: false,
    forceCloseConnections: false,
    // A device's id may be a name of full length, each character percent-encoded.
    routerOptions: { maxParamLength: LIMITS.nameLength * 9 },
    frameworkErrors: sendFailure,
    clientErrorHandler: refuseUnreadable,
  });
  app.setErrorHandler(sendFailure);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  if (settings.logLevel === 'debug') {
    app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug(
        { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
        'request',
      ),
    );
  }
  if (settings.allowedOrigins.length > 0) {
    const methods = [...new Set(routes.map(({ method }) => method))];
    await app.register(import('@fastify/cors'), { origin: settings.allowedOrigins, methods });
  }
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(api, { context, routes, beforeCall, requestsPerMinute: settings.requestsPerMinute });
  await app.register(apiDocs, { routes });
  await app.register(webApp, { webDir: settings.webDir, routes });
  scheduleHousekeeping(app, context);

  await app
    .listen({ host: host === 'localhost' ? '127.0.0.1' : host, port })
    .catch(async (error: unknown) => {
      await app.close();
      throw listenFault(error, host, port);
    });
  keepRenewed(app.server, certificates, certificate, app.log);
  return {
    port: (app.server.address() as AddressInfo).port,
    authority: certificates.authority,
    stop: () => stopGracefully(app),
  };
}
