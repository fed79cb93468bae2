import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '@/constants/spacing';
import { InvalidFieldsContext, useInvalidFieldScroll } from '@/hooks/core/useInvalidFieldScroll';

interface FormScreenProps extends PropsWithChildren {
  /** An `ActionBar`. It rises with the keyboard, and the focused field stays above it. */
  footer?: ReactNode;
  /** For a form longer than the screen, which then scrolls to its first error on each submit. */
  submitCount?: number;
}

export function FormScreen({ footer, submitCount = 0, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { invalidFields, scrollViewRef, contentRef } = useInvalidFieldScroll(submitCount);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <View ref={contentRef} style={styles.fields}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  fields: { gap: SPACING.xl },
  content: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxxl,
  },
});
