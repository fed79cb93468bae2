import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER, SIZES, SPACING } from '@/constants/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The native header has a fixed height, which two lines of larger text would overflow. */
const HEADER_MAX_FONT_SCALE = 1.1;
const SIDE_BUTTON_WIDTH = SIZES.touchTarget + GUTTER + SPACING.sm;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a caret, such as a rink chooser. */
  onPress?: () => void;
}

function HeaderTitle({ title, subtitle, onPress }: HeaderTitleProps): ReactElement {
  const { width } = useWindowDimensions();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };

  const content = (
    <View style={{ maxWidth: width - 2 * SIDE_BUTTON_WIDTH }}>
      <AppText role="heading" variant="rowTitle" align="center" {...lineProps}>
        {title}
      </AppText>
      {subtitle ? (
        <View style={styles.subtitleRow}>
          <AppText
            variant="secondary"
            color="foregroundMuted"
            style={styles.subtitle}
            {...lineProps}
          >
            {subtitle}
          </AppText>
          {onPress && <Icon name="chevron-down" size="xs" color="foregroundMuted" />}
        </View>
      ) : null}
    </View>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

interface ScreenHeaderProps extends HeaderTitleProps {
  /** A control at the right of the header. */
  action?: ReactNode;
}

/** Puts a subtitle or an action into the screen's native header. It renders nothing in place. */
export function ScreenHeader({ title, subtitle, onPress, action }: ScreenHeaderProps): null {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} onPress={onPress} />,
      headerRight: action ? (): ReactNode => action : undefined,
    });
    // The screen may go on to show an error or another target, to which neither applies.
    return (): void => navigation.setOptions({ headerTitle: undefined, headerRight: undefined });
  }, [navigation, title, subtitle, onPress, action]);

  return null;
}

const styles = StyleSheet.create({
  subtitleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  subtitle: { flexShrink: 1 },
});
