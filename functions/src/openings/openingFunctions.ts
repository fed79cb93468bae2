import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  answerOfferContract,
  saveOpeningContract,
  setOpeningStatusContract,
  submitOfferContract,
  withdrawOfferContract,
} from '@fresh-sheet/domain/openings/openingContracts';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { answerOffer, submitOffer, withdrawOffer } from './offerHandlers';
import { type DocumentWrite, handleOfferWrite, handleOpeningWrite } from './openingTriggers';
import { saveOpening } from './saveOpening';
import { setOpeningStatus } from './setOpeningStatus';

function createWriteTrigger(
  context: ServerContext,
  collectionId: string,
  handler: (context: ServerContext, write: DocumentWrite) => Promise<void>,
): FunctionGroup[string] {
  return onDocumentWritten({ document: `${collectionId}/{id}`, retry: true }, ({ id, data }) =>
    handler(context, {
      eventId: id,
      beforeData: data?.before.data(),
      afterData: data?.after.data(),
    }),
  );
}

export function createOpeningFunctions(context: ServerContext): FunctionGroup {
  return {
    saveOpening: createUserCallable(context, saveOpeningContract, saveOpening),
    setOpeningStatus: createUserCallable(context, setOpeningStatusContract, setOpeningStatus),
    submitOffer: createUserCallable(context, submitOfferContract, submitOffer),
    answerOffer: createUserCallable(context, answerOfferContract, answerOffer),
    withdrawOffer: createUserCallable(context, withdrawOfferContract, withdrawOffer),
    handleOpeningWrite: createWriteTrigger(context, COLLECTIONS.benchOpenings, handleOpeningWrite),
    handleOfferWrite: createWriteTrigger(context, COLLECTIONS.openingOffers, handleOfferWrite),
  };
}
