import type { User } from '@fresh-sheet/domain/accounts/user';
import type { NotificationKind } from '@fresh-sheet/domain/notifications/notification';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useUid } from '@/hooks/auth/useUid';
import { useRequireConnection } from '@/hooks/core/useRequireConnection';
import { useToast } from '@/hooks/core/useToast';
import { buildUserKey, setNotificationKindEnabled } from '@/lib/api/users';
import { useServices } from '@/lib/providers/ServicesProvider';

interface KindSwitch {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function applySwitch(user: User, kind: NotificationKind, isOn: boolean): User {
  const otherKinds = user.disabledNotificationKinds.filter((candidate) => candidate !== kind);
  return { ...user, disabledNotificationKinds: isOn ? otherKinds : [...otherKinds, kind] };
}

/** Shows a change while its write is pending, and the stored state at any other time. */
export function useKindSwitch(kind: NotificationKind, isStoredOn: boolean): KindSwitch {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();
  const requireConnection = useRequireConnection();
  const { showRequestError } = useToast();

  async function saveSwitch(isOn: boolean): Promise<void> {
    if (!uid) return;
    requireConnection();
    await setNotificationKindEnabled(firebase, uid, kind, isOn);
    queryClient.setQueryData<User>(
      buildUserKey(uid),
      (user) => user && applySwitch(user, kind, isOn),
    );
  }

  const { mutate, isPending, variables } = useMutation({
    // Mutations that share a scope run in order, so the last of several quick taps wins.
    scope: { id: `notificationKind:${kind}` },
    mutationFn: saveSwitch,
    onError: (error) => showRequestError(error),
  });

  return { isOn: isPending ? variables : isStoredOn, onChange: mutate };
}
