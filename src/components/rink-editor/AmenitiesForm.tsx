import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import { amenitySchema, type Rink } from '@fresh-sheet/domain/rinks/rink';
import { editableRinkSchema } from '@fresh-sheet/domain/rinks/rinkEdit';
import { AMENITY_LABELS } from '@fresh-sheet/domain/rinks/rinkLabels';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AMENITY_ICONS } from '@/components/rinks/amenityIcons';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { RinkEditForm } from './RinkEditForm';

const formSchema = editableRinkSchema.pick({ amenities: true });

export function AmenitiesForm({ rink }: { rink: Rink }): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amenities: rink.amenities },
  });
  const { field } = useController({ control: form.control, name: 'amenities' });

  return (
    <RinkEditForm rinkId={rink.id} form={form}>
      <AppText color="foregroundMuted">
        Skaters filter the map by these, so turn on all that you offer.
      </AppText>
      <RowGroup>
        {amenitySchema.options.map((amenity) => (
          <SwitchRow
            key={amenity}
            icon={AMENITY_ICONS[amenity]}
            label={AMENITY_LABELS[amenity]}
            isOn={field.value.includes(amenity)}
            onChange={() => field.onChange(toggleItem(field.value, amenity))}
          />
        ))}
      </RowGroup>
    </RinkEditForm>
  );
}
