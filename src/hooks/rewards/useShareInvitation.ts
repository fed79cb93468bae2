import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import type { View } from 'react-native';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';

interface InvitationSharing {
  shareLink(): void;
  shareImage(inviteCard: View | null): void;
}

export function useShareInvitation(referralCode: string): InvitationSharing {
  const { sharing, functionsBaseUrl } = useServices();
  const { showToast } = useToast();

  function showShareError(): void {
    showToast("We couldn't share your invitation. Try again.", 'error');
  }

  function shareLink(): void {
    const url = buildWebUrl(functionsBaseUrl, buildAppPath('invitation', referralCode));
    // The code is spelled out because a link does not survive an install from the store.
    const message = `Find good ice with me on Fresh Sheet. Join with my code ${referralCode}: ${url}`;
    sharing.shareText(message).catch(showShareError);
  }

  function shareImage(inviteCard: View | null): void {
    if (inviteCard) sharing.shareViewImage(inviteCard).catch(showShareError);
  }

  return { shareLink, shareImage };
}
