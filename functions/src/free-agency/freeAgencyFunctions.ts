import {
  getContactMethodsContract,
  sendNoteContract,
} from '@fresh-sheet/domain/free-agency/freeAgencyContracts';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { getContactMethods } from './getContactMethods';
import { sendNote } from './sendNote';

export function createFreeAgencyFunctions(context: ServerContext): FunctionGroup {
  return {
    getContactMethods: createUserCallable(context, getContactMethodsContract, getContactMethods),
    sendNote: createUserCallable(context, sendNoteContract, sendNote),
  };
}
