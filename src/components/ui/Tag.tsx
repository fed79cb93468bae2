import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANT_COLORS = {
  neutral: { background: 'control', content: 'foreground' },
  accent: { background: 'accent', content: 'onAccent' },
  notice: { background: 'noticeBackground', content: 'foreground' },
  danger: { background: 'dangerBackground', content: 'danger' },
} satisfies Record<string, { background: ColorToken; content: ColorToken }>;

export interface TagProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  iconColor?: ColorToken;
}

export function Tag({ label, variant = 'neutral', icon, iconColor }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size="xs" color={iconColor ?? content} />}
      <AppText variant="captionStrong" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

interface TagRowProps extends PropsWithChildren {
  isCentered?: boolean;
}

export function TagRow({ isCentered, children }: TagRowProps): ReactElement {
  return <View style={[styles.row, isCentered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  centered: { justifyContent: 'center' },
});
