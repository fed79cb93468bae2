import './simulatedPhone.css';
import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { App } from '@/App';
import { PushBanner } from '../push/PushBanner';
import { browserServices } from './browserServices';
import { hasSystemBarsAtom, pushTapChannel, stackAddress } from './previewSettings';
import { SystemBars } from './SystemBars';
import { SystemDialog } from './SystemDialog';

const NOTCHED_PHONE_MIN_WIDTH = 375;
const ZERO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the insets of an iPhone 14, or of a first-generation iPhone SE at a smaller `width`. */
function getPhoneInsets(width: number): EdgeInsets {
  if (width < NOTCHED_PHONE_MIN_WIDTH) return { ...ZERO_INSETS, top: 20 };
  return { ...ZERO_INSETS, top: 47, bottom: 34 };
}

/** The app, under the parts of the screen that a phone's operating system draws. */
export function SimulatedPhone(): ReactElement {
  const { width, height } = useWindowDimensions();
  const hasSystemBars = useAtomValue(hasSystemBarsAtom);
  const insets = hasSystemBars ? getPhoneInsets(width) : ZERO_INSETS;

  useEffect(() => {
    pushTapChannel.onmessage = (event: MessageEvent<PushMessage>): void =>
      browserServices.push.replay('opened', event.data);
  }, []);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <App services={browserServices} />
        <PushBanner address={stackAddress} gateway={browserServices.push} />
        <SystemDialog />
        {hasSystemBars && <SystemBars width={width} insets={insets} />}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
