import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import {
  geocodeAddressContract,
  type RinkAddressForm,
} from '@fresh-sheet/domain/rinks/rinkContracts';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useCallable } from '@/hooks/core/useCallable';
import { StepTitle } from './StepTitle';

interface AddressStepProps {
  form: UseFormReturn<RinkAddressForm>;
  /** `coordinates` is null when the user will place the pin by hand. */
  onContinue: (coordinates: Coordinates | null) => void;
}

export function AddressStep({ form, onContinue }: AddressStepProps): ReactElement {
  const { control, handleSubmit, setFocus } = form;
  const geocoding = useCallable(geocodeAddressContract);
  const findAddress = handleSubmit(({ address, town }) => {
    if (!geocoding.isPending) geocoding.mutate({ address, town }, { onSuccess: onContinue });
  });
  const fieldProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;

  return (
    <FormScreen
      footer={
        <ActionBar errorMessage={geocoding.error && getErrorMessage(geocoding.error)}>
          {geocoding.isError && (
            <Button
              label="Place the pin"
              variant="secondary"
              onPress={handleSubmit(() => onContinue(null))}
            />
          )}
          <Button label="Find on map" isLoading={geocoding.isPending} onPress={findAddress} />
        </ActionBar>
      }
    >
      <StepTitle title="Know a rink we missed?" hint="Tell us what it's called and where it is." />
      <FormTextField
        {...fieldProps}
        name="name"
        label="Rink name"
        placeholder="e.g. Memorial Arena"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        {...fieldProps}
        name="address"
        label="Street address"
        placeholder="e.g. 120 Lakeshore Road"
        hint="A park's name works too."
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('town')}
      />
      <FormTextField
        {...fieldProps}
        name="town"
        label="City and state or province"
        placeholder="e.g. Duluth, MN"
        returnKeyType="search"
        onSubmitEditing={findAddress}
      />
    </FormScreen>
  );
}
