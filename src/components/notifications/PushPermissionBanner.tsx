import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Renders nothing while push is allowed. */
export function PushPermissionBanner(): ReactElement | null {
  const { links } = useServices();
  const { permission, requestPermission } = usePushPermission();

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off-outline"
        title="Push is off for Fresh Sheet"
        message="You'll still find every update in your inbox."
        action={{ label: 'Open Settings', onPress: () => links.openSettings() }}
      />
    );
  }
  if (permission !== 'undetermined') return null;

  return (
    <Banner
      variant="neutral"
      icon="notifications-outline"
      title="Hear it as it happens"
      message="Without push, updates wait in your inbox."
      action={{ label: 'Turn on notifications', onPress: requestPermission }}
    />
  );
}
