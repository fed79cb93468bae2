import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <RowContent {...contentProps}>
      {/* The iOS switch aligns itself to the top of a row unless it is wrapped. */}
      <View>
        <Switch
          accessibilityLabel={contentProps.label}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.switchThumb}
          trackColor={{ true: colors.switchTrackOn, false: colors.switchTrackOff }}
          ios_backgroundColor={colors.switchTrackOff}
        />
      </View>
    </RowContent>
  );
}
