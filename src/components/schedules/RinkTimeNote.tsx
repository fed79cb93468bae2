import { getRinkTimeLabel } from '@fresh-sheet/domain/schedules/rinkTime';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { useNow } from '@/hooks/core/useNow';

interface RinkTimeNoteProps {
  timeZone: string;
  style?: StyleProp<ViewStyle>;
}

/** Says that times are the rink's when the device's clock differs. Otherwise it renders nothing. */
export function RinkTimeNote({ timeZone, style }: RinkTimeNoteProps): ReactElement | null {
  const label = getRinkTimeLabel(timeZone, useNow());

  if (!label) return null;
  return (
    <View style={[styles.note, style]}>
      <Tag icon="globe-outline" iconColor="link" label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row' },
});
