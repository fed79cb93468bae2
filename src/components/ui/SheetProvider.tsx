import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is shown. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reattach its native children whenever `aria-hidden` changes. */}
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Wraps a sheet for as long as it is on screen, so that its provider can count it. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const setSheetCount = useContext(SheetCountContext);

  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return (): void => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);

  return children;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
