import { NOTE_ONLY_CONTACT_METHODS } from '@fresh-sheet/domain/free-agency/contactMethods';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { LinkButton } from '@/components/ui/LinkButton';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SIZES, SPACING } from '@/constants/spacing';
import { useContactKinds } from '@/hooks/free-agency/useContactKinds';
import { ContactButtons, type ContactButtonsProps } from './ContactButtons';

interface GameContactButtonsProps extends Omit<ContactButtonsProps, 'kinds'> {
  openingId: string;
}

/** The contact buttons of the other party of a confirmed game, who may have no public listing. */
export function GameContactButtons(props: GameContactButtonsProps): ReactElement {
  const { userId, openingId } = props;
  const { data: kinds, error, refetch } = useContactKinds({ userId, openingId });

  if (kinds) return <ContactButtons {...props} kinds={kinds} />;
  if (error) {
    return (
      <View style={styles.failure}>
        <ContactButtons {...props} kinds={NOTE_ONLY_CONTACT_METHODS.kinds} />
        <FieldError message={getErrorMessage(error)} />
        <LinkButton label="Retry" onPress={refetch} />
      </View>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={SIZES.touchTarget} radius="control" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.sm },
});
