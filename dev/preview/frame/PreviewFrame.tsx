import './previewFrame.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { locationAtom, networkAtom, pushPermissionAtom } from '../previewSettings';
import { LatestCode } from './LatestCode';
import { PushList } from './PushList';
import { SettingSwitch } from './SettingSwitch';
import { TestLoginList } from './TestLoginList';

/** An iframe's `color-scheme` becomes the system theme of the page inside it. */
const colorSchemeAtom = atom('light dark');

export function PreviewFrame(): ReactElement {
  useFonts({ Inter_400Regular, Inter_600SemiBold });
  const colorScheme = useAtomValue(colorSchemeAtom);
  const location = useAtomValue(locationAtom);

  return (
    <main className="preview">
      {/* The key restarts the app, as if it had been opened in the other place. */}
      <iframe key={location} title="Phone" src={window.location.href} style={{ colorScheme }} />
      <aside>
        <header>
          <h1>Fresh Sheet preview</h1>
          <p>
            The phone app, with stand-ins for the map and the device. The sample rinks and people
            are invented. For real rinks, run <code>npm run dev:reset -- --no-samples</code>, then{' '}
            <code>npm run import:rinks</code>.
          </p>
        </header>
        <section>
          <SettingSwitch
            label="Location"
            settingAtom={locationAtom}
            options={[
              ['toronto', 'Toronto'],
              ['minneapolis', 'Minneapolis'],
              ['denied', 'Denied'],
            ]}
          />
          <SettingSwitch
            label="Network"
            settingAtom={networkAtom}
            options={[
              ['online', 'Online'],
              ['offline', 'Offline'],
              ['dead', 'Failing'],
              ['stalled', 'Stalled'],
            ]}
          />
          <SettingSwitch
            label="Push"
            settingAtom={pushPermissionAtom}
            options={[
              ['undetermined', 'Not asked'],
              ['granted', 'Allowed'],
              ['denied', 'Denied'],
            ]}
          />
          <SettingSwitch
            label="Theme"
            settingAtom={colorSchemeAtom}
            options={[
              ['light dark', 'System'],
              ['light', 'Light'],
              ['dark', 'Dark'],
            ]}
          />
        </section>
        <TestLoginList />
        <LatestCode />
        <PushList />
      </aside>
    </main>
  );
}
