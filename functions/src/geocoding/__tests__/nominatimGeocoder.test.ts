import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { listenOnLoopback } from '../../../../tests/support/loopbackServer';
import type { Geocoder } from '../geocoder';
import { createNominatimGeocoder } from '../nominatimGeocoder';

const ADDRESS = '12 Lakeshore Rd, Toronto, ON';

let server: Server;
let requests: IncomingMessage[];

/** Starts a loopback server that answers with `respond`, and returns its URL. */
async function startServer(respond: (response: ServerResponse) => void): Promise<string> {
  server.on('request', (request, response) => {
    requests.push(request);
    respond(response);
  });

  return `http://127.0.0.1:${await listenOnLoopback(server)}`;
}

function createGeocoder(baseUrl: string, timeoutMs?: number): Geocoder {
  return createNominatimGeocoder(() => ({ baseUrl, contactEmail: 'help@example.com', timeoutMs }));
}

beforeEach(() => {
  server = createServer();
  requests = [];
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

describe('createNominatimGeocoder', () => {
  it('returns the coordinates of the first match as numbers', async () => {
    const url = await startServer((response) => response.end('[{"lat":"43.6","lon":"-79.5"}]'));

    await expect(createGeocoder(url).geocode(ADDRESS)).resolves.toEqual({ lat: 43.6, lng: -79.5 });
  });

  it('returns null when nothing matches', async () => {
    const url = await startServer((response) => response.end('[]'));

    await expect(createGeocoder(url).geocode(ADDRESS)).resolves.toBeNull();
  });

  it("encodes the address and keeps the base URL's path and parameters", async () => {
    const url = await startServer((response) => response.end('[]'));

    await createGeocoder(`${url}/v1/?key=abc`).geocode('King & Queen #2, Lévis');

    expect(requests[0]?.url).toBe(
      '/v1/search?key=abc&q=King+%26+Queen+%232%2C+L%C3%A9vis&format=jsonv2&countrycodes=us%2Cca&limit=1',
    );
  });

  it('identifies the app and its operator in the User-Agent header', async () => {
    const url = await startServer((response) => response.end('[]'));

    await createGeocoder(url).geocode(ADDRESS);

    expect(requests[0]?.headers['user-agent']).toBe('FreshSheet/1.0 (help@example.com)');
  });

  it.each([403, 429, 503])('rejects on HTTP status %i', async (status) => {
    const url = await startServer((response) => response.writeHead(status).end('[]'));

    await expect(createGeocoder(url).geocode(ADDRESS)).rejects.toThrow(`HTTP status ${status}`);
  });

  it.each([
    '<html>Down for maintenance</html>',
    '{"error":"Bad request"}',
    '[{"lat":"","lon":""}]',
    '[{"lat":"143.6","lon":"-79.5"}]',
  ])('rejects the malformed reply %s', async (body) => {
    const url = await startServer((response) => response.end(body));

    await expect(createGeocoder(url).geocode(ADDRESS)).rejects.toThrow();
  });

  it('rejects when the server drops the connection', async () => {
    const url = await startServer((response) => response.destroy());

    await expect(createGeocoder(url).geocode(ADDRESS)).rejects.toThrow('fetch failed');
  });

  it.each([
    ['before its headers', (): void => undefined],
    ['in the middle of its body', (response: ServerResponse): boolean => response.write('[')],
  ])('times out when the server hangs %s', async (_description, respond) => {
    const url = await startServer(respond);

    const lookup = createGeocoder(url, 100).geocode(ADDRESS);

    await expect(lookup).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('has no default host', async () => {
    await expect(createGeocoder('').geocode(ADDRESS)).rejects.toThrow('GEOCODER_URL is not set');
  });
});
