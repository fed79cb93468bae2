import { formatPhoneNumber } from '@fresh-sheet/domain/fields/phoneNumber';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { editableRinkSchema } from '@fresh-sheet/domain/rinks/rinkEdit';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components/ui/FormTextField';
import { RinkEditForm } from './RinkEditForm';

const formSchema = editableRinkSchema.pick({ phone: true, website: true });

export function ContactForm({ rink }: { rink: Rink }): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      phone: rink.phone ? formatPhoneNumber(rink.phone) : '',
      website: rink.website ?? '',
    },
  });

  return (
    <RinkEditForm rinkId={rink.id} form={form}>
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        hint="Everyone can see it, so use the front desk's number."
        keyboardType="phone-pad"
      />
      <FormTextField
        control={form.control}
        name="website"
        label="Website"
        placeholder="lakeviewarena.ca"
        keyboardType="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </RinkEditForm>
  );
}
