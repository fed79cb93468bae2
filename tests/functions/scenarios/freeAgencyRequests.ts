import { randomUUID } from 'node:crypto';
import type { ContactMethods } from '@fresh-sheet/domain/free-agency/contactMethods';
import { buildTown } from '../../support/listingBuilders';
import { buildOpeningRequest } from '../../support/openingBuilders';
import { createTestListing } from '../../support/testListings';
import type { Caller, InProcessServer, RequestFactories } from './callableScenario';
import { CALLER_LOCATION } from './callableScenario';

function buildContactMethods({ email }: Caller): ContactMethods {
  return { kinds: ['text', 'email'], phone: '+14165550142', email };
}

function buildPostRequest(poster: Caller): { openingId: string } {
  return buildOpeningRequest({
    rinkId: poster.rink.id,
    contactMethods: buildContactMethods(poster),
  });
}

function buildOfferRequest(openingId: string, player: Caller): object {
  const contactMethods = buildContactMethods(player);
  return { openingId, position: 'goalie', skill: 'intermediate', contactMethods, isAdult: true };
}

/** Returns the id of the opening. */
async function postOpening(server: InProcessServer, poster: Caller): Promise<string> {
  const request = buildPostRequest(poster);
  await server.call(poster, 'saveOpening', request);
  return request.openingId;
}

/** Returns the id of the opening. */
async function postOpeningWithOffer(
  server: InProcessServer,
  poster: Caller,
  player: Caller,
): Promise<string> {
  const openingId = await postOpening(server, poster);
  await server.call(player, 'submitOffer', buildOfferRequest(openingId, player));
  return openingId;
}

async function storeListing({ context }: InProcessServer, owner: Caller): Promise<void> {
  const contactMethods: ContactMethods = {
    kinds: ['email', 'note'],
    phone: null,
    email: owner.email,
  };
  const town = buildTown(CALLER_LOCATION);
  await createTestListing(owner.user, { contactMethods, town }, {}, context.db);
}

export const FREE_AGENCY_REQUESTS: RequestFactories = {
  getContactMethods: async ({ server, peer }) => {
    await storeListing(server, peer);
    return { userId: peer.user.id, openingId: null };
  },
  sendNote: async ({ server, peer }) => {
    await storeListing(server, peer);
    return { noteId: randomUUID(), recipientId: peer.user.id, text: 'Free on Tuesday?' };
  },
  saveOpening: ({ caller }) => buildPostRequest(caller),
  setOpeningStatus: async ({ server, caller, peer }) => ({
    openingId: await postOpeningWithOffer(server, caller, peer),
    status: 'cancelled',
  }),
  submitOffer: async ({ server, caller, peer }) =>
    buildOfferRequest(await postOpening(server, peer), caller),
  answerOffer: async ({ server, caller, peer }) => ({
    openingId: await postOpeningWithOffer(server, caller, peer),
    playerId: peer.user.id,
    status: 'confirmed',
  }),
  withdrawOffer: async ({ server, caller, peer }) => ({
    openingId: await postOpeningWithOffer(server, peer, caller),
  }),
};
