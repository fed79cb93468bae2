import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  answerOfferContract,
  saveOpeningContract,
  setOpeningStatusContract,
  submitOfferContract,
  withdrawOfferContract,
} from '@fresh-sheet/domain/openings/openingContracts';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createWriteTrigger } from '../core/triggers';
import { answerOffer, submitOffer, withdrawOffer } from './offerHandlers';
import { notifyOfferChange, syncOpeningDependents } from './openingTriggers';
import { saveOpening } from './saveOpening';
import { setOpeningStatus } from './setOpeningStatus';

export function createOpeningFunctions(context: ServerContext): FunctionGroup {
  return {
    saveOpening: createUserCallable(context, saveOpeningContract, saveOpening),
    setOpeningStatus: createUserCallable(context, setOpeningStatusContract, setOpeningStatus),
    submitOffer: createUserCallable(context, submitOfferContract, submitOffer),
    answerOffer: createUserCallable(context, answerOfferContract, answerOffer),
    withdrawOffer: createUserCallable(context, withdrawOfferContract, withdrawOffer),
    syncOpeningDependents: createWriteTrigger(COLLECTIONS.benchOpenings, (change) =>
      syncOpeningDependents(context, change),
    ),
    notifyOfferChange: createWriteTrigger(COLLECTIONS.openingOffers, (change, eventId) =>
      notifyOfferChange(context, change, eventId),
    ),
  };
}
