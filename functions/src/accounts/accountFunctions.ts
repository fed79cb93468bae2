import {
  deleteAccountContract,
  requestSignInCodeContract,
  signUpContract,
  updateDisplayNameContract,
  verifySignInCodeContract,
} from '@fresh-sheet/domain/accounts/accountContracts';
import { createPublicCallable, createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { deleteAccount } from './accountDeletion';
import { requestSignInCode, verifySignInCode } from './signIn';
import { signUp } from './signUp';
import { updateDisplayName } from './updateDisplayName';

export function createAccountFunctions(context: ServerContext): FunctionGroup {
  return {
    requestSignInCode: createPublicCallable(context, requestSignInCodeContract, requestSignInCode),
    verifySignInCode: createPublicCallable(context, verifySignInCodeContract, verifySignInCode),
    signUp: createPublicCallable(context, signUpContract, signUp),
    updateDisplayName: createUserCallable(context, updateDisplayNameContract, updateDisplayName),
    deleteAccount: createPublicCallable(context, deleteAccountContract, deleteAccount),
  };
}
