import type { ReactElement } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { type OpeningFormOptions, useOpeningForm } from '@/hooks/openings/useOpeningForm';
import { OpeningFields } from './OpeningFields';

export function OpeningForm(options: OpeningFormOptions): ReactElement {
  const { control, submitForm, submitCount, isSaving, errorMessage } = useOpeningForm(options);
  const isEditing = options.editedOpeningId !== null;

  return (
    <FormScreen
      submitCount={submitCount}
      footer={
        <ActionBar errorMessage={errorMessage}>
          <Button
            label={isEditing ? 'Save changes' : 'Post and notify players'}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      {isEditing && (
        <Banner
          variant="neutral"
          icon="notifications-outline"
          title="Players hear about changes"
          message="We'll tell everyone confirmed or waiting."
        />
      )}
      <OpeningFields control={control} />
    </FormScreen>
  );
}
