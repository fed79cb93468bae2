import {
  buildContactLink,
  type ExternalContactKind,
} from '@fresh-sheet/domain/free-agency/contactLink';
import {
  type ContactTarget,
  getContactMethodsContract,
} from '@fresh-sheet/domain/free-agency/freeAgencyContracts';
import { useMutation } from '@tanstack/react-query';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';
import { useToast } from '@/hooks/core/useToast';
import { callFunction } from '@/lib/api/callFunction';
import { useServices } from '@/lib/providers/ServicesProvider';

interface ContactOpener {
  openContact(kind: ExternalContactKind): void;
  pendingKind: ExternalContactKind | null;
}

/** Fetches the number or address only on a tap, so that browsing uses none of the daily limit. */
export function useOpenContact(target: ContactTarget): ContactOpener {
  const { firebase } = useServices();
  const openUrl = useOpenUrl();
  const { showToast, showRequestError } = useToast();

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (kind: ExternalContactKind) =>
      buildContactLink(await callFunction(firebase, getContactMethodsContract, target), kind),
    onError: showRequestError,
  });

  function openContact(kind: ExternalContactKind): void {
    // A callback given to `mutate` does not run once the user has left the screen.
    mutate(kind, {
      onSuccess: (link) => {
        if (link) openUrl(link.url, link.text);
        else showToast("They've turned that off. Try another way to reach them.", 'error');
      },
    });
  }

  return { openContact, pendingKind: isPending ? variables : null };
}
