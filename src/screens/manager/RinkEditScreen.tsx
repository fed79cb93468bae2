import type { ReactElement } from 'react';
import { ManagedRinkLoader } from '@/components/manager/ManagedRinkLoader';
import { RINK_EDIT_SECTIONS } from '@/components/rink-editor/rinkEditSections';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routeTypes';

export function RinkEditScreen({ route }: RootScreenProps<'RinkEdit'>): ReactElement {
  const { title, Form } = RINK_EDIT_SECTIONS[route.params.section];

  return (
    <ManagedRinkLoader rinkId={route.params.rinkId}>
      {(rink) => (
        <>
          <ScreenHeader title={title} subtitle={rink.name} />
          <Form rink={rink} />
        </>
      )}
    </ManagedRinkLoader>
  );
}
