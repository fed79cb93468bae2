import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '@/constants/spacing';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface LinkButtonProps extends Pick<TouchableProps, 'aria-label' | 'role' | 'style'> {
  label: string;
  onPress: () => void;
  color?: 'link' | 'danger' | 'foregroundMuted';
}

export function LinkButton({
  label,
  onPress,
  color = 'link',
  style,
  ...touchableProps
}: LinkButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, style]} {...touchableProps}>
      <AppText variant="controlStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
