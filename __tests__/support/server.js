import { once } from 'node:events';
import { createServer } from 'node:http';

export const HEAD =
    '<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">';

/**
 * A loopback server that notes every request. `routes` maps a path to the HTML of its body, or to a
 * `(request, response)` handler, and may be added to later.
 */
export async function serve(routes = {}, create = createServer) {
    const requests = [];
    const server = create(async (request, response) => {
        const { pathname } = new URL(request.url, 'http://loopback');
        const chunks = await request.toArray().catch(() => []);
        requests.push({
            path: pathname,
            url: request.url,
            method: request.method,
            headers: request.headers,
            body: chunks.join(''),
        });
        const route = routes[pathname];
        response.setHeader('content-type', 'text/html; charset=utf-8');
        response.setHeader('cache-control', 'no-store');
        if (typeof route === 'function') {
            route(request, response);
        } else {
            response.writeHead(route === undefined ? 404 : 200).end(HEAD + (route ?? 'Not found'));
        }
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    return {
        port,
        routes,
        requests,
        url: (path, host = '127.0.0.1') => `${create === createServer ? 'http' : 'https'}://${host}:${port}${path}`,
        hits: path => requests.filter(request => request.path === path),
        close() {
            server.close();
            server.closeAllConnections();
        },
    };
}

/** One server for the file, which forgets its requests before each test. */
export function serverForFile(routes, create) {
    const server = {};
    beforeAll(async () => Object.assign(server, await serve(routes, create)));
    beforeEach(() => {
        server.requests.length = 0;
    });
    afterAll(() => server.close());
    return server;
}

export const redirect =
    (location, status = 302) =>
    (_request, response) =>
        response.writeHead(status, { location: typeof location === 'function' ? location() : location }).end();

export const setCookie = cookie => (_request, response) =>
    response.writeHead(200, { 'set-cookie': `${cookie}; Max-Age=9999` }).end(HEAD);

export const TALL = '<div style="height:5000px"></div>';
