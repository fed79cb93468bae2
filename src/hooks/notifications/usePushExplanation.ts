import { useStore } from 'jotai';
import { useCallback } from 'react';
import { useServices } from '@/lib/providers/ServicesProvider';
import {
  explainedPushReasonsAtom,
  isPushExplanationOpenAtom,
  type PushReason,
} from '@/lib/stores/notifications';

/**
 * Returns the function that opens the explanation before the system's push prompt. It opens once
 * per reason, and only while the prompt is unanswered. The caller's screen may close meanwhile.
 */
export function usePushExplanation(): (reason: PushReason) => void {
  const { push } = useServices();
  const store = useStore();

  return useCallback(
    async (reason) => {
      const permission = await push.permissionState();
      const explainedReasons = store.get(explainedPushReasonsAtom);
      if (permission !== 'undetermined' || explainedReasons.includes(reason)) return;

      store.set(explainedPushReasonsAtom, [...explainedReasons, reason]);
      store.set(isPushExplanationOpenAtom, true);
    },
    [push, store],
  );
}
