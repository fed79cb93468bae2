import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the provider's sheets that are on screen, the topmost last. */
type SheetIdsState = [string[], Dispatch<SetStateAction<string[]>>?];

const SheetIdsContext = createContext<SheetIdsState>([[]]);

/** Draws sheets above `children`, and hides `children` from screen readers while one is shown. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  return (
    <SheetIdsContext value={[sheetIds, setSheetIds]}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reattach its native children whenever `aria-hidden` changes. */}
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetIdsContext>
  );
}

/** Wraps a sheet while it is on screen, and hides it from screen readers while another covers it. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = useContext(SheetIdsContext);
  const isCovered = sheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    setSheetIds?.((ids) => [...ids, sheetId]);
    return (): void => setSheetIds?.((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  container: { pointerEvents: 'box-none' },
});
