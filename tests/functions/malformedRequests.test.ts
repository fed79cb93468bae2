import { inspect } from 'node:util';
import { getRefusal } from '@fresh-sheet/domain/refusals/refusal';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import fc from 'fast-check';
import { createIsolatedDb } from '../support/adminClient';
import { buildUser, TORONTO } from '../support/builders';
import { createTestContext } from '../support/serverContext';
import { type CallableScenario, type Caller, InProcessServer } from './scenarios/callableScenario';
import { REQUEST_FACTORIES } from './scenarios/requestFactories';
import { countMutableParts, mutateRequest } from './scenarios/requestMutations';

const MUTATIONS_PER_PART = 2;

const geocoder = { geocode: async () => TORONTO };
const server = new InProcessServer(createTestContext({ db: createIsolatedDb(), geocoder }));

const CALLABLES = Object.entries(REQUEST_FACTORIES).map(([name, createRequest], seed) => ({
  name,
  createRequest,
  seed,
}));

async function createScenario(): Promise<CallableScenario> {
  const [caller, peer] = await Promise.all([
    server.createCaller(buildUser()),
    server.createCaller(buildUser()),
  ]);
  return { server, caller, peer };
}

/** Returns "accepted", "refused", or a description of what a client would see as "internal". */
async function sendRequest(caller: Caller, name: string, data: unknown): Promise<string> {
  // The geocoder takes one request a second.
  server.context.clock.advance(SECOND_MS);
  try {
    await server.call(caller, name, data);
    return 'accepted';
  } catch (error) {
    if (getRefusal(error)) return 'refused';
    const requestText = inspect(data, { depth: null, maxStringLength: 60, maxArrayLength: 5 });
    return `${error} for ${requestText}`;
  }
}

it('has a request for every callable', () => {
  expect(Object.keys(REQUEST_FACTORIES).sort()).toEqual(server.listCallableNames().sort());
});

describe.each(CALLABLES)('$name', ({ name, createRequest, seed }) => {
  async function prepareCall(): Promise<{ caller: Caller; request: object }> {
    const scenario = await createScenario();
    return { caller: scenario.caller, request: await createRequest(scenario) };
  }

  it('accepts the request before it is mutated', async () => {
    const { caller, request } = await prepareCall();

    await expect(server.call(caller, name, request)).resolves.toBeDefined();
  });

  it('has no internal error when any one part is mutated', async () => {
    let call = await prepareCall();

    const partCount = countMutableParts(call.request);
    const mutationSeeds = fc.sample(fc.nat(), {
      seed,
      numRuns: partCount * MUTATIONS_PER_PART,
      unbiased: true,
    });

    for (const [index, mutationSeed] of mutationSeeds.entries()) {
      const mutatedRequest = mutateRequest(call.request, index % partCount, mutationSeed);
      const outcome = await sendRequest(call.caller, name, mutatedRequest);

      expect(['accepted', 'refused']).toContain(outcome);
      // The handler would treat a further request as a resend, or find its target gone.
      if (outcome === 'accepted') call = await prepareCall();
    }
  });
});
