import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DirectoryFallback } from '@/components/directory/DirectoryFallback';
import { AppText } from '@/components/ui/AppText';
import type { LabelledAction } from '@/components/ui/labelledAction';
import { Section } from '@/components/ui/Section';
import { GUTTER, SPACING } from '@/constants/spacing';
import { announceMessage } from '@/lib/device/announceMessage';

interface SearchResultListProps extends PropsWithChildren {
  isReady: boolean;
}

/** Scrolls a short list of results clear of the keyboard, or shows why there are none yet. */
export function SearchResultList({ isReady, children }: SearchResultListProps): ReactElement {
  const insets = useSafeAreaInsets();

  if (!isReady) return <DirectoryFallback />;
  return (
    <KeyboardAwareScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface SearchResultSectionProps {
  title: string;
  action?: LabelledAction;
  children: ReactElement[];
}

/** Renders nothing when it has no rows. */
export function SearchResultSection({
  children,
  ...sectionProps
}: SearchResultSectionProps): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <Section {...sectionProps}>
      <View style={styles.rows}>{children}</View>
    </Section>
  );
}

interface NoSearchResultsProps {
  title: string;
  message: string;
}

/** Short enough to stay above the keyboard on a small phone, unlike `EmptyState`. */
export function NoSearchResults({ title, message }: NoSearchResultsProps): ReactElement {
  useEffect(() => announceMessage('No results'), []);

  return (
    <View style={styles.noResults}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText color="foregroundMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
  rows: { marginTop: -SPACING.sm },
  noResults: { gap: SPACING.xs, paddingTop: SPACING.sm },
});
