import { type ReactElement, useState } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type ListingFormData, useListingForm } from '@/hooks/free-agency/useListingForm';
import { ListingFields } from './ListingFields';

export function ListingForm(formData: ListingFormData): ReactElement {
  const { control, submitForm, submitCount, isSaving, errorMessage } = useListingForm(formData);
  // Fixed on opening, because a new listing exists a moment before its form closes.
  const [isEditing] = useState(formData.listing !== null);

  return (
    <FormScreen
      submitCount={submitCount}
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={isEditing ? 'Save listing' : 'Publish listing'}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <ScreenHeader title={isEditing ? 'Edit listing' : 'List me'} />
      <ListingFields control={control} />
    </FormScreen>
  );
}
