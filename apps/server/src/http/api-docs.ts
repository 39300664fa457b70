import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import viewerFolder from 'swagger-ui-dist/absolute-path.js';
import { describeApi } from '../openapi/document';
import { API_DOCS_POLICY, API_HEADERS } from './headers';
import type { Route } from './route';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Port Cargo Tally API</title>
<link rel="stylesheet" href="/api-docs/swagger-ui.css">
<div id="viewer"></div>
<script src="/api-docs/swagger-ui-bundle.js"></script>
<script src="/api-docs/start.js"></script>`;

// Left to itself, the viewer sends the document's address to an outside validator.
const START = `SwaggerUIBundle({ url: '/openapi.json', dom_id: '#viewer', deepLinking: true, validatorUrl: null });`;

const viewerFile = (name: string) => (): Promise<Buffer> => readFile(join(viewerFolder(), name));

/** The OpenAPI document, and a page to browse and try it. They hold no data, so they need no sign-in. */
export async function apiDocs(app: FastifyInstance, { routes }: { routes: Route[] }): Promise<void> {
  let document: string | undefined;
  const files: Record<string, [type: string, read: () => string | Promise<Buffer>]> = {
    '/openapi.json': ['application/json', () => (document ??= JSON.stringify(describeApi(routes)))],
    '/api-docs': ['text/html', () => PAGE],
    '/api-docs/start.js': ['text/javascript', () => START],
    '/api-docs/swagger-ui-bundle.js': ['text/javascript', viewerFile('swagger-ui-bundle.js')],
    '/api-docs/swagger-ui.css': ['text/css', viewerFile('swagger-ui.css')],
  };
  const headers = { ...API_HEADERS, 'content-security-policy': API_DOCS_POLICY };
  for (const [path, [type, read]] of Object.entries(files)) {
    app.get(path, async (_request, reply) =>
      reply
        .headers(headers)
        .type(`${type}; charset=utf-8`)
        .send(await read()),
    );
  }
}
