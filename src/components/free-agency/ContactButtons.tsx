import { CONTACT_KINDS, type ContactKind } from '@fresh-sheet/domain/free-agency/contactMethods';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useOpenContact } from '@/hooks/free-agency/useOpenContact';
import { CONTACT_KIND_LABELS } from './contactKindLabels';

export interface ContactButtonsProps {
  userId: string;
  userName: string;
  /** An opening that the person posted or is confirmed for. Without one, their listing is used. */
  openingId?: string;
  kinds: readonly ContactKind[];
  /** True when contacting is the screen's main action: the buttons are large and one is primary. */
  isProminent?: boolean;
}

export function ContactButtons({
  userId,
  userName,
  openingId,
  kinds,
  isProminent = false,
}: ContactButtonsProps): ReactElement {
  const navigation = useNavigation();
  const { openContact, pendingKind } = useOpenContact({ userId, openingId });
  const orderedKinds = CONTACT_KINDS.filter((kind) => kinds.includes(kind));
  const isLargeText = useIsLargeText();
  // More than two buttons fit in one row only with each icon above its label.
  const isCompact = orderedKinds.length > 2 && !isLargeText;

  function startContact(kind: ContactKind): void {
    if (kind === 'note') navigation.navigate('Conversation', { userId, userName });
    else openContact(kind);
  }

  return (
    <View style={styles.buttons}>
      {orderedKinds.map((kind) => (
        <Button
          key={kind}
          {...CONTACT_KIND_LABELS[kind]}
          aria-label={`${kind === 'note' ? 'Note to' : CONTACT_KIND_LABELS[kind].label} ${userName}`}
          size={isProminent ? 'large' : 'medium'}
          variant={isProminent && kind === orderedKinds.at(-1) ? 'primary' : 'secondary'}
          isLoading={kind === pendingKind}
          onPress={() => startContact(kind)}
          style={isCompact ? styles.compactButton : styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexBasis: '40%' },
  compactButton: {
    flex: 1,
    flexDirection: 'column',
    gap: SPACING.xxs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
});
