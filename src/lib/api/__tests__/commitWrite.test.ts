import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { FirebaseError } from 'firebase/app';
import { runTransaction } from 'firebase/firestore';
import { commitWrite } from '../commitWrite';

jest.mock('firebase/firestore', () => ({ runTransaction: jest.fn() }));

function getCommitError() {
  return commitWrite({ firestore: {} }, jest.fn()).catch((error) => error);
}

afterEach(() => jest.useRealTimers());

it('tells the user that the outcome of a commit that timed out is unknown', async () => {
  jest.useFakeTimers();
  jest.mocked(runTransaction).mockReturnValueOnce(new Promise(jest.fn()));

  const error = getCommitError();
  await jest.advanceTimersByTimeAsync(8000);

  expect(getErrorMessage(await error)).toContain('may not have been saved');
});

it('tells the user that the outcome of a commit whose connection broke is unknown', async () => {
  jest.mocked(runTransaction).mockRejectedValueOnce(new FirebaseError('unavailable', 'reset'));

  expect(getErrorMessage(await getCommitError())).toContain('may not have been saved');
});

it("rejects with the server's own error when it refuses the commit", async () => {
  jest.mocked(runTransaction).mockRejectedValueOnce(new FirebaseError('permission-denied', 'no'));

  expect(await getCommitError()).toMatchObject({ code: 'permission-denied' });
});
