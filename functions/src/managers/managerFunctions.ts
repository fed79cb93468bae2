import {
  addRinkPhotoContract,
  moveRinkPhotoContract,
  removeReplyContract,
  removeRinkPhotoContract,
  saveReplyContract,
  updateRinkContract,
} from '@fresh-sheet/domain/managers/managerContracts';
import { createManagerCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { removeReply, saveReply } from './reviewReplies';
import { addRinkPhoto, moveRinkPhoto, removeRinkPhoto } from './rinkPhotos';
import { updateRink } from './updateRink';

export function createManagerFunctions(context: ServerContext): FunctionGroup {
  return {
    updateRink: createManagerCallable(context, updateRinkContract, updateRink),
    addRinkPhoto: createManagerCallable(context, addRinkPhotoContract, addRinkPhoto),
    moveRinkPhoto: createManagerCallable(context, moveRinkPhotoContract, moveRinkPhoto),
    removeRinkPhoto: createManagerCallable(context, removeRinkPhotoContract, removeRinkPhoto),
    saveReply: createManagerCallable(context, saveReplyContract, saveReply),
    removeReply: createManagerCallable(context, removeReplyContract, removeReply),
  };
}
