import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBackButton } from '@/hooks/core/useBackButton';
import { useRinkDraft } from '@/hooks/rinks/useRinkDraft';
import { AddressStep } from './AddressStep';
import { PinStep } from './PinStep';
import { RinkTypeStep } from './RinkTypeStep';

const STEPS = ['address', 'pin', 'type'] as const;

export function AddRinkFlow({ initialName }: { initialName: string }): ReactElement {
  const draft = useRinkDraft(initialName);
  const isFocused = useIsFocused();
  const [stepIndex, setStepIndex] = useState(0);
  const [pin, setPin] = useState<Coordinates | null>(null);
  const step = STEPS[stepIndex];

  function showNextStep(coordinates: Coordinates | null): void {
    setPin(coordinates);
    setStepIndex(stepIndex + 1);
  }

  function showPreviousStep(): void {
    draft.clearError();
    setStepIndex(stepIndex - 1);
  }

  useBackButton(isFocused && stepIndex > 0, showPreviousStep);

  return (
    <>
      <ScreenHeader title="Add a rink" subtitle={`Step ${stepIndex + 1} of ${STEPS.length}`} />
      {step === 'address' && <AddressStep form={draft.addressForm} onContinue={showNextStep} />}
      {step === 'pin' && (
        <PinStep initialPin={pin} onConfirm={showNextStep} onBack={showPreviousStep} />
      )}
      {step === 'type' && pin && <RinkTypeStep draft={draft} pin={pin} onBack={showPreviousStep} />}
    </>
  );
}
