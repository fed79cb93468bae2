import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { randomUUID } from 'expo-crypto';
import { useAtomValue } from 'jotai';
import { useUid } from '@/hooks/auth/useUid';
import type { QueuedReport, QueuedReview, QueuedSubmission } from '@/lib/offline/queuedSubmission';
import { useServices } from '@/lib/providers/ServicesProvider';
import { submissionQueueAtom } from '@/lib/stores/submissions';

type SubmissionContent =
  Pick<QueuedReport, 'kind' | 'content'> | Pick<QueuedReview, 'kind' | 'content'>;

interface SubmissionQueueActions {
  /** Rejects when the submission could not be stored on the device. */
  enqueue(
    rink: Pick<Rink, 'id' | 'name'>,
    content: SubmissionContent,
    photoBase64?: string | null,
  ): Promise<void>;
  discard(predicate: (submission: QueuedSubmission) => boolean): Promise<void>;
}

export function useSubmissionQueue(): SubmissionQueueActions {
  const { clock } = useServices();
  const uid = useUid();
  const queue = useAtomValue(submissionQueueAtom);

  return {
    async enqueue(rink, content, photoBase64): Promise<void> {
      if (!queue || !uid) throw new Error('enqueue requires a signed-in user');
      const draft = {
        ...content,
        submissionId: randomUUID(),
        expectedUid: uid,
        rinkId: rink.id,
        rinkName: rink.name,
        filedAt: clock.now(),
      };
      await queue.enqueue(draft, photoBase64);
    },

    async discard(predicate): Promise<void> {
      await queue?.discard(predicate);
    },
  };
}
