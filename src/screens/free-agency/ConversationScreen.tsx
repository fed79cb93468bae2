import type { ReactElement } from 'react';
import { FreeAgencyGate } from '@/components/free-agency/FreeAgencyGate';
import { NoteThread } from '@/components/notes/NoteThread';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function ConversationScreen({ route }: RootScreenProps<'Conversation'>): ReactElement {
  const { userId, userName } = route.params;
  return (
    <FreeAgencyGate>
      {(user) => <NoteThread uid={user.id} otherUserId={userId} initialName={userName} />}
    </FreeAgencyGate>
  );
}
