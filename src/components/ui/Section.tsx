import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { AppText } from './AppText';
import { LinkButton } from './LinkButton';
import type { LabelledAction } from './labelledAction';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: LabelledAction;
}

/** An upper-case label, an optional link at its right, and the content below. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.section}>
      <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
        <AppText
          role="heading"
          variant="label"
          color="foregroundMuted"
          style={!isLargeText && styles.title}
        >
          {title}
        </AppText>
        {action && <LinkButton {...action} style={!isLargeText && styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  wrappingHeader: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flex: 1 },
  // Keeps the link's full touch target without making the header taller.
  action: { alignItems: 'flex-end', marginVertical: -SPACING.md - SPACING.xxs },
});
