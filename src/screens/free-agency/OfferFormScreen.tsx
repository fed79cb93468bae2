import { NOTE_ONLY_CONTACT_METHODS } from '@fresh-sheet/domain/free-agency/contactMethods';
import type { Opening } from '@fresh-sheet/domain/openings/opening';
import {
  offerFormSchema,
  submitOfferContract,
} from '@fresh-sheet/domain/openings/openingContracts';
import { formatGameStart } from '@fresh-sheet/domain/openings/openingFormat';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AdultConfirmationField } from '@/components/free-agency/AdultConfirmationField';
import { ContactMethodsField } from '@/components/free-agency/ContactMethodsField';
import { SkillField } from '@/components/free-agency/SkillField';
import { OpeningLoader } from '@/components/openings/OpeningLoader';
import { PositionField } from '@/components/openings/PositionField';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFormCallable } from '@/hooks/core/useFormCallable';
import { getFormErrorMessage } from '@/lib/getFormErrorMessage';
import type { RootScreenProps } from '@/navigation/routeTypes';

interface OfferFormProps {
  opening: Opening;
}

function OfferForm({ opening }: OfferFormProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(offerFormSchema),
    defaultValues: {
      position: opening.position,
      skill: undefined,
      contactMethods: NOTE_ONLY_CONTACT_METHODS,
      isAdult: false,
    },
  });
  const { errors, isDirty, submitCount } = formState;
  const { mutate, error, isPending } = useFormCallable(submitOfferContract, {
    hasUnsavedChanges: isDirty,
    successMessage: 'Offer sent',
  });

  const submitForm = handleSubmit((values) => mutate({ ...values, openingId: opening.id }));

  return (
    <FormScreen
      submitCount={submitCount}
      footer={
        <ActionBar errorMessage={getFormErrorMessage(errors, error)}>
          <Button label="Send offer" isLoading={isPending} onPress={submitForm} />
        </ActionBar>
      }
    >
      <ScreenHeader title="I can play" subtitle={formatGameStart(opening)} />
      <AppText color="foregroundMuted">
        {opening.posterName} will see your name, position and skill level.
      </AppText>
      <PositionField control={control} name="position" />
      <SkillField control={control} name="skill" />
      <ContactMethodsField
        hint="Shared only if you're confirmed, and only for this game."
        control={control}
        name="contactMethods"
      />
      <AdultConfirmationField control={control} name="isAdult" />
    </FormScreen>
  );
}

export function OfferFormScreen({ route }: RootScreenProps<'OfferForm'>): ReactElement {
  return (
    <OpeningLoader openingId={route.params.openingId}>
      {(opening) => <OfferForm opening={opening} />}
    </OpeningLoader>
  );
}
