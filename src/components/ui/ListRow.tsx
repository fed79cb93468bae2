import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  value?: string;
  onPress?: () => void;
  /** The icon at the end of a pressable row. Null shows none. */
  trailingIcon?: IconName | null;
}

export function ListRow({
  value,
  onPress,
  trailingIcon = 'chevron-forward',
  ...contentProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { label, description } = contentProps;

  const content = (
    <RowContent {...contentProps} description={joinDetails(description, isLargeText && value)}>
      {value && !isLargeText ? (
        <AppText
          variant="secondary"
          color="foregroundMuted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {onPress && trailingIcon && <Icon name={trailingIcon} size="sm" color="foregroundMuted" />}
    </RowContent>
  );

  if (!onPress) return content;

  const spokenLabel = [label, description, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '50%' },
});
