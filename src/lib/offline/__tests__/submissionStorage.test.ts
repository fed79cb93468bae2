import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestServices } from '../../../../tests/support/testServices';
import { createSubmissionStorage, deleteStoredSubmissions } from '../submissionStorage';
import { buildReportDraft, buildSubmission } from './queueFixtures';

const { fileStore } = createTestServices();
const storage = createSubmissionStorage(fileStore, 'user-1');
const submission = { ...buildSubmission(buildReportDraft('a'), 'sending'), hasPhoto: true };

beforeEach(() => storage.writeSubmission(submission, 'cGhvdG8='));

it("does not read another account's submissions", async () => {
  expect(await createSubmissionStorage(fileStore, 'user').readSubmissions()).toEqual([]);
});

it('reads the other submissions when one value is corrupt', async () => {
  await AsyncStorage.setItem('submission:user-1:b', '{"formatVersion":1,"val');

  expect(await storage.readSubmissions()).toEqual([submission]);
});

it("deletes a deleted account's submissions and their photos", async () => {
  await deleteStoredSubmissions(fileStore, 'user-1');

  expect(await storage.readSubmissions()).toEqual([]);
  expect(await storage.readPhoto(submission)).toBeNull();
});
