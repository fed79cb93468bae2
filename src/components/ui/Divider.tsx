import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZES } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';

export function Divider(): ReactElement {
  const { colors } = useTheme();

  return <View style={{ height: SIZES.border, backgroundColor: colors.divider }} />;
}
