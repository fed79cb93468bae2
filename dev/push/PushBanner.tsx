import type { PushMessage } from '@fresh-sheet/domain/notifications/push';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StackAddress } from '../stack/stackAddress';
import type { FakePushGateway } from './FakePushGateway';
import { useFakePushes } from './useFakePushes';

const VISIBLE_DURATION_MS = 8 * SECOND_MS;

interface PushBannerProps {
  address: StackAddress;
  gateway: FakePushGateway;
}

/** Delivers each new fake push to the app, and shows it as the system's banner would. */
export function PushBanner({ address, gateway }: PushBannerProps): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const messages = useFakePushes(address, gateway.token);
  const deliveredCountRef = useRef<number>(null);
  const [visibleMessage, setVisibleMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    if (!messages) return;
    // The first poll returns what was sent before the app started, which is not delivered again.
    const newMessages = messages.slice(deliveredCountRef.current ?? messages.length);
    deliveredCountRef.current = messages.length;
    for (const message of gateway.permission === 'granted' ? newMessages : []) {
      gateway.replay('received', message);
      setVisibleMessage(message);
    }
    const timer = setTimeout(() => setVisibleMessage(null), VISIBLE_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [messages, gateway]);

  if (!visibleMessage) return null;

  function openMessage(message: PushMessage): void {
    setVisibleMessage(null);
    gateway.replay('opened', message);
  }

  return (
    <Pressable
      role="button"
      style={[styles.banner, { top }]}
      onPress={() => openMessage(visibleMessage)}
    >
      <Image source={require('../../assets/icon.png')} style={styles.icon} />
      <View style={styles.content}>
        <Text style={[styles.text, styles.title]}>{visibleMessage.title}</Text>
        <Text style={styles.text}>{visibleMessage.body}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: 8,
    padding: 14,
    borderRadius: 22,
    backgroundColor: '#33383F',
    boxShadow: '0 8px 24px #00000059',
  },
  icon: { width: 38, height: 38, borderRadius: 9 },
  content: { flex: 1 },
  text: { color: '#FFFFFF', fontSize: 14 },
  title: { fontWeight: '600' },
});
