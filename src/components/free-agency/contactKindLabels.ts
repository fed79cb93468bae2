import type { ContactKind } from '@fresh-sheet/domain/free-agency/contactMethods';
import type { IconName } from '@/components/ui/Icon';

export const CONTACT_KIND_LABELS: Record<ContactKind, { label: string; icon: IconName }> = {
  call: { label: 'Call', icon: 'call-outline' },
  text: { label: 'Text', icon: 'chatbubble-outline' },
  email: { label: 'E-mail', icon: 'mail-outline' },
  note: { label: 'Note', icon: 'paper-plane-outline' },
};
