import { type ReactElement, type Ref, useDeferredValue, useRef, useState } from 'react';
import { Modal, StyleSheet, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useCloseOnBlur } from '@/hooks/core/useCloseOnBlur';
import { useTheme } from '@/lib/providers/ThemeProvider';

interface SearchPageProps {
  inputRef: Ref<TextInput>;
  title: string;
  searchLabel: string;
  onClose: () => void;
  renderResults: (text: string) => ReactElement;
}

function SearchPage({
  inputRef,
  title,
  searchLabel,
  onClose,
  renderResults,
}: SearchPageProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text.trim());

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.page, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" variant="filled" onPress={onClose} />
        </View>
        <SearchField ref={inputRef} label={searchLabel} value={text} onChangeText={setText} />
      </View>
      {renderResults(deferredText)}
    </View>
  );
}

interface SearchModalProps extends Omit<SearchPageProps, 'inputRef'> {
  isOpen: boolean;
}

/** A full-screen search, which starts empty each time it opens. */
export function SearchModal({ isOpen, ...pageProps }: SearchModalProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  useCloseOnBlur(isOpen, pageProps.onClose);

  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      // On Android, `autoFocus` runs before the modal's window can take focus and opens no keyboard.
      onShow={() => inputRef.current?.focus()}
      onRequestClose={pageProps.onClose}
    >
      <SearchPage inputRef={inputRef} {...pageProps} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
