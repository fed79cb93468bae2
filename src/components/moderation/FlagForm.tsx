import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import {
  type ContentFlagReason,
  contentFlagReasonSchema,
  FLAG_REASON_LABELS,
} from '@fresh-sheet/domain/moderation/flag';
import { flagContentContract } from '@fresh-sheet/domain/moderation/flagContracts';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCallable } from '@/hooks/core/useCallable';
import { useToast } from '@/hooks/core/useToast';
import { playSuccessHaptic } from '@/lib/device/haptics';

interface FlagFormProps {
  target: ContentTarget;
  onSent: () => void;
}

export function FlagForm({ target, onSent }: FlagFormProps): ReactElement {
  const { showToast } = useToast();
  const [chosenReason, setChosenReason] = useState<ContentFlagReason | null>(null);
  const submission = useCallable(flagContentContract, {
    onSuccess: () => {
      playSuccessHaptic();
      showToast('Thanks. A moderator will take a look.');
      onSent();
    },
  });

  function sendFlag(): void {
    if (chosenReason) submission.mutate({ target, reason: chosenReason });
  }

  return (
    <>
      <AppText color="foregroundMuted">
        A moderator gets a copy. The author won't know who flagged it.
      </AppText>
      <View role="radiogroup" aria-label="Reason">
        <RowGroup>
          {contentFlagReasonSchema.options.map((reason) => (
            <ChoiceRow
              key={reason}
              role="radio"
              label={FLAG_REASON_LABELS[reason]}
              isChecked={reason === chosenReason}
              onPress={() => setChosenReason(reason)}
            />
          ))}
        </RowGroup>
      </View>
      <FieldError message={submission.error && getErrorMessage(submission.error)} />
      <Button
        label="Send flag"
        isDisabled={!chosenReason}
        isLoading={submission.isPending}
        onPress={sendFlag}
      />
    </>
  );
}
