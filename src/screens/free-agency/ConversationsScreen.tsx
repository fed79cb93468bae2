import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { ConversationList } from '@/components/notes/ConversationList';

export function ConversationsScreen(): ReactElement {
  return <FreeAgencyGate>{() => <ConversationList />}</FreeAgencyGate>;
}
