import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { findSimilarRinks } from '@fresh-sheet/domain/rinks/similarRinks';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { RinkThumbnail } from '@/components/directory/RinkThumbnail';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SIZES } from '@/constants/spacing';
import { useDirectory } from '@/hooks/directory/useDirectory';
import type { RinkDraft } from '@/hooks/rinks/useRinkDraft';
import { RinkTypeFields } from './RinkTypeFields';
import { SimilarRinks } from './SimilarRinks';
import { StepTitle } from './StepTitle';

interface RinkTypeStepProps {
  draft: RinkDraft;
  pin: Coordinates;
  onBack: () => void;
}

export function RinkTypeStep({ draft, pin, onBack }: RinkTypeStepProps): ReactElement {
  const { control, formState } = draft.typeForm;
  const { name, address } = draft.addressForm.getValues();
  const { surface = 'ice', setting = null } = useWatch({ control });
  const { data: directory } = useDirectory();
  const similarRinks = useMemo(
    () => findSimilarRinks({ name, ...pin }, directory?.rinks ?? []),
    [name, pin, directory],
  );
  const hasSimilarRinks = similarRinks.length > 0;
  // Similar rinks can push the fields, and their errors, below the fold.
  const hiddenFieldError = hasSimilarRinks ? formState.errors.setting?.message : undefined;

  return (
    <FormScreen
      footer={
        <ActionBar errorMessage={draft.error ? getErrorMessage(draft.error) : hiddenFieldError}>
          <Button label="Back" variant="secondary" onPress={onBack} />
          <Button
            label={hasSimilarRinks ? 'Add anyway' : 'Add rink'}
            isLoading={draft.isSubmitting}
            onPress={() => draft.submitRink(pin)}
          />
        </ActionBar>
      }
    >
      {hasSimilarRinks && <SimilarRinks rinks={similarRinks} />}
      <StepTitle title="What kind of rink is it?" hint="A moderator checks each new rink." />
      <RowGroup>
        <ListRow
          leading={
            <RinkThumbnail rink={{ surface, setting }} photoUrl={null} size={SIZES.touchTarget} />
          }
          label={name}
          description={address}
        />
      </RowGroup>
      <RinkTypeFields control={control} />
    </FormScreen>
  );
}
