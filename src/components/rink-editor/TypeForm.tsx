import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { type RinkTypeForm, rinkTypeFormSchema } from '@fresh-sheet/domain/rinks/rinkContracts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { RinkTypeFields } from '@/components/add-rink/RinkTypeFields';
import { RinkEditForm } from './RinkEditForm';

export function TypeForm({ rink }: { rink: Rink }): ReactElement {
  const form = useForm<RinkTypeForm>({
    resolver: zodResolver(rinkTypeFormSchema),
    defaultValues: {
      surface: rink.surface,
      setting: rink.setting ?? undefined,
      access: rink.access,
    },
  });

  return (
    <RinkEditForm rinkId={rink.id} form={form}>
      <RinkTypeFields control={form.control} />
    </RinkEditForm>
  );
}
