import { STAR_VALUES, type Stars } from '@fresh-sheet/domain/reviews/review';
import { formatCount } from '@fresh-sheet/domain/text/countFormat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PublicPostHeading } from '@/components/submissions/PublicPostHeading';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/spacing';
import { playTapHaptic } from '@/lib/device/haptics';

const STAR_LABELS: Record<Stars, string> = {
  1: "Wouldn't go back",
  2: 'Could be better',
  3: 'Does the job',
  4: 'Worth the trip',
  5: 'One of the best',
};

interface StarInputProps {
  value: Stars | undefined;
  errorMessage?: string;
  onChange: (stars: Stars) => void;
}

export function StarInput({ value, errorMessage, onChange }: StarInputProps): ReactElement {
  function selectStars(stars: Stars): void {
    playTapHaptic();
    onChange(stars);
  }

  return (
    <View style={styles.field}>
      <PublicPostHeading question="How was your visit?" />
      <Card>
        <View role="radiogroup" aria-label="Stars" style={styles.stars}>
          {STAR_VALUES.map((stars) => {
            const isFilled = stars <= (value ?? 0);
            return (
              <Touchable
                key={stars}
                role="radio"
                aria-label={formatCount(stars, 'star')}
                aria-checked={stars === value}
                onPress={() => selectStars(stars)}
                style={styles.star}
              >
                <Icon
                  name={isFilled ? 'star' : 'star-outline'}
                  size="xxl"
                  color={isFilled ? 'star' : 'foregroundMuted'}
                />
              </Touchable>
            );
          })}
        </View>
        <AppText
          variant="bodyStrong"
          color={value ? 'foreground' : 'foregroundMuted'}
          align="center"
        >
          {value ? STAR_LABELS[value] : 'Tap a star'}
        </AppText>
      </Card>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  stars: { flexDirection: 'row' },
  star: { flex: 1, alignItems: 'center' },
});
