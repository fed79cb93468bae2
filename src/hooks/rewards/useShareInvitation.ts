import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { buildWebUrl } from '@fresh-sheet/domain/links/webUrl';
import type { View } from 'react-native';
import { useShareText } from '@/hooks/core/useShareText';
import { useToast } from '@/hooks/core/useToast';
import { useServices } from '@/lib/providers/ServicesProvider';

interface InvitationSharing {
  shareLink(): void;
  shareImage(inviteCard: View | null): void;
}

export function useShareInvitation(referralCode: string): InvitationSharing {
  const { sharing, functionsBaseUrl } = useServices();
  const shareText = useShareText();
  const { showToast } = useToast();

  function shareLink(): void {
    const url = buildWebUrl(functionsBaseUrl, buildAppPath('invitation', referralCode));
    // The code is spelled out because a link does not survive an install from the store.
    shareText(`Find good ice with me on Fresh Sheet. Join with my code ${referralCode}: ${url}`);
  }

  function shareImage(inviteCard: View | null): void {
    if (!inviteCard) return;
    sharing
      .shareViewImage(inviteCard)
      .catch(() => showToast("We couldn't share the image. Try the link instead.", 'error'));
  }

  return { shareLink, shareImage };
}
