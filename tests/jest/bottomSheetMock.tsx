// The library's own mock shows closed sheets, and the real sheet needs native layout events.
import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, type Ref, useImperativeHandle, useState } from 'react';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export { ScrollView as BottomSheetScrollView } from 'react-native';

interface BottomSheetModalProps extends PropsWithChildren {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss?: () => void;
}

export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  return isPresented ? <Portal>{children}</Portal> : null;
}
