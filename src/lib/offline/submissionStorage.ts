import type { FileStore } from '@/lib/services/deviceServices';
import { type QueuedSubmission, queuedSubmissionSchema } from './queuedSubmission';
import {
  ignoreStorageError,
  readStoredEntries,
  removeStoredValues,
  writeStoredValue,
} from './versionedStorage';

/** The durable copy of one account's queue. */
export interface SubmissionStorage {
  readSubmissions(): Promise<QueuedSubmission[]>;
  /** Rejects when the device's storage is full. */
  writeSubmission(submission: QueuedSubmission, photoBase64?: string | null): Promise<void>;
  /** Resolves to null when there is no photo. */
  readPhoto(submission: QueuedSubmission): Promise<string | null>;
  removeSubmission(submission: QueuedSubmission): Promise<void>;
}

function getPhotoFileName({ submissionId }: QueuedSubmission): string {
  return `submission-${submissionId}.jpg`;
}

/** Each submission has its own key, so a corrupt value or a failed write affects no other. */
export function createSubmissionStorage(fileStore: FileStore, uid: string): SubmissionStorage {
  const keyPrefix = `submission:${uid}:`;

  async function deletePhoto(submission: QueuedSubmission): Promise<void> {
    if (!submission.hasPhoto) return;
    await fileStore.deleteFile(getPhotoFileName(submission)).catch(ignoreStorageError);
  }

  return {
    async readSubmissions(): Promise<QueuedSubmission[]> {
      const entries = await readStoredEntries(keyPrefix);
      return entries
        .flatMap(({ value }) => queuedSubmissionSchema.safeParse(value).data ?? [])
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    },

    async writeSubmission(submission, photoBase64): Promise<void> {
      try {
        // The photo is first, so that a crash cannot leave a stored submission without it.
        if (photoBase64) await fileStore.writeBase64(getPhotoFileName(submission), photoBase64);
        await writeStoredValue(keyPrefix + submission.submissionId, submission);
      } catch (error) {
        if (photoBase64) await deletePhoto(submission);
        throw error;
      }
    },

    async readPhoto(submission): Promise<string | null> {
      return submission.hasPhoto ? fileStore.readBase64(getPhotoFileName(submission)) : null;
    },

    async removeSubmission(submission): Promise<void> {
      await removeStoredValues([keyPrefix + submission.submissionId]);
      await deletePhoto(submission);
    },
  };
}

/** Removes the queue of a deleted account from the device. Signing out keeps a queue. */
export async function deleteStoredSubmissions(fileStore: FileStore, uid: string): Promise<void> {
  const storage = createSubmissionStorage(fileStore, uid);
  const submissions = await storage.readSubmissions();
  await Promise.all(submissions.map(storage.removeSubmission));
}
