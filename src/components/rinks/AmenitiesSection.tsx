import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { AMENITY_LABELS } from '@fresh-sheet/domain/rinks/rinkLabels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { AMENITY_ICONS } from './amenityIcons';

/** An empty list means unknown rather than none, so the section is then left out. */
export function AmenitiesSection({ amenities }: Pick<Rink, 'amenities'>): ReactElement | null {
  const isLargeText = useIsLargeText();
  const columnWidth = isLargeText ? '100%' : '50%';

  if (amenities.length === 0) return null;

  return (
    <Section title="Amenities">
      <Card style={styles.grid}>
        {amenities.map((amenity) => (
          <View key={amenity} style={[styles.amenity, { width: columnWidth, flexGrow: 1 }]}>
            <Icon name={AMENITY_ICONS[amenity]} color="link" />
            <AppText variant="control" style={styles.label}>
              {AMENITY_LABELS[amenity]}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, rowGap: SPACING.lg },
  amenity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1, paddingRight: SPACING.sm },
});
