import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useTheme } from '@/lib/providers/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';
import type { LabelledAction } from './labelledAction';

const VARIANT_BACKGROUNDS = {
  notice: 'noticeBackground',
  danger: 'dangerBackground',
  neutral: 'card',
} as const;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  variant?: keyof typeof VARIANT_BACKGROUNDS;
  action?: LabelledAction;
}

export function Banner({
  icon,
  title,
  message,
  variant = 'notice',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNeutral = variant === 'neutral';

  return (
    <View style={[styles.banner, { backgroundColor: colors[VARIANT_BACKGROUNDS[variant]] }]}>
      {!isLargeText && <Icon name={icon} color={isNeutral ? 'link' : 'foreground'} />}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {message ? (
          <AppText variant="secondary" color={isNeutral ? 'foregroundMuted' : 'foreground'}>
            {message}
          </AppText>
        ) : null}
        {action && <LinkButton {...action} style={!isLargeText && styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  text: { flex: 1, gap: SPACING.xs },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
