import type { ServerContext } from '../context';
import { Failure } from '../failure';
import { ROUTE_TABLE } from '../routes/route-table';
import { requirePolicy } from '../services/access';
import { identifyCaller } from '../services/authentication';

const PATTERNS = ROUTE_TABLE.map((route) => ({
  route,
  pattern: new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

/**
 * A call through the real policy, validation and service, with no socket and no timer.
 * A refusal comes back as its status and body; anything else that is thrown stays thrown.
 */
export async function callDirectly(
  context: ServerContext,
  { method, url, token, body }: { method: string; url: string; token?: string | undefined; body?: unknown },
): Promise<{ status: number; body: unknown }> {
  const { pathname, searchParams } = new URL(url, 'https://direct.invalid');
  try {
    const match = PATTERNS.find(
      ({ route, pattern }) => route.method === method.toUpperCase() && pattern.test(pathname),
    );
    if (!match) throw new Failure('not_found');
    const { route, pattern } = match;
    const caller = token && route.access !== 'public' ? await identifyCaller(context, token) : null;
    if (route.access !== 'public') requirePolicy(caller, route.access);
    const [params, query] = [pattern.exec(pathname)?.groups, Object.fromEntries(searchParams)];
    const result = await route.run({ context, caller, params, query, body, address: 'direct' });
    return { status: route.reply ? (route.status ?? 200) : 204, body: result };
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    return { status: error.status, body: { code: error.code, message: error.message } };
  }
}
