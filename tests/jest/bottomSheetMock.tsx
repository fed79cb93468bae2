// The library's own mock shows closed sheets, and the real sheet needs native layout events.
import { Portal } from '@gorhom/portal';
import {
  type PropsWithChildren,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export { ScrollView as BottomSheetScrollView } from 'react-native';

interface BottomSheetModalProps extends PropsWithChildren {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onChange?: (snapIndex: number) => void;
  onDismiss?: () => void;
}

function SheetContent({ onChange, children }: Omit<BottomSheetModalProps, 'ref'>) {
  const reportOpened = useEffectEvent(() => onChange?.(0));
  useEffect(() => reportOpened(), []);
  return children;
}

export function BottomSheetModal({ ref, onChange, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? (
    <Portal>
      <SheetContent onChange={onChange}>{children}</SheetContent>
    </Portal>
  ) : null;
}
