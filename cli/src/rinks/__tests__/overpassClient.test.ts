import { createServer, type Server } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../../../tests/support/loopbackServer';
import { fetchOverpassArea, OVERPASS_AREAS } from '../sources/overpassClient';
import { buildNode } from './fixtures';

const RETRY_DELAY_MS = 1;
const RINK_REPLY = { status: 200, body: { elements: [buildNode({ name: 'Cedar Rink' })] } };

let server: Server | undefined;

/** Fetches Minnesota from a local server that sends `replies` in order, then repeats the last. */
async function fetchWithReplies(...replies: { status: number; body?: unknown }[]) {
  const queries: string[] = [];
  server = createServer(async (request, response) => {
    const reply = replies[queries.length] ?? replies.at(-1);
    queries.push(new URLSearchParams(await text(request)).get('data') ?? '');
    response.writeHead(reply?.status ?? 500).end(JSON.stringify(reply?.body));
  });
  const port = await listenOnLoopback(server);
  const source = await fetchOverpassArea(`http://127.0.0.1:${port}`, 'US-MN', RETRY_DELAY_MS);
  return { source, queries };
}

afterEach(() => {
  server?.close();
});

it('covers 50 states, the District of Columbia and 13 provinces and territories', () => {
  expect(OVERPASS_AREAS.filter((area) => area.startsWith('US-'))).toHaveLength(51);
  expect(OVERPASS_AREAS.filter((area) => area.startsWith('CA-'))).toHaveLength(13);
});

it('selects the area by its ISO code', async () => {
  const { queries } = await fetchWithReplies(RINK_REPLY);

  expect(queries).toEqual([expect.stringContaining('area["ISO3166-2"="US-MN"]')]);
});

it('retries until a busy server answers', async () => {
  const { source } = await fetchWithReplies({ status: 429 }, { status: 504 }, RINK_REPLY);

  expect(source.rows).toMatchObject([{ record: { name: 'Cedar Rink' } }]);
});

it('fails when the server stays busy', async () => {
  await expect(fetchWithReplies({ status: 429 })).rejects.toThrow(/US-MN failed.*HTTP 429/);
});

it('does not retry a rejected query', async () => {
  await expect(fetchWithReplies({ status: 400 }, RINK_REPLY)).rejects.toThrow('HTTP 400');
});

it('fails on a runtime error that comes with HTTP 200', async () => {
  const body = { elements: [], remark: 'runtime error: Query timed out' };

  await expect(fetchWithReplies({ status: 200, body })).rejects.toThrow('Query timed out');
});

it('fails on a reply from something other than Overpass', async () => {
  await expect(fetchWithReplies({ status: 200, body: 'Welcome' })).rejects.toThrow(
    'not Overpass JSON',
  );
});
