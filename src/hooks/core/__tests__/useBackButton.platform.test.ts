import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useBackButton } from '../useBackButton';

describe('useBackButton', () => {
  it('gives the press to the latest active caller after an earlier one renders again', () => {
    const receivers: string[] = [];
    const screenHook = renderHook(() => useBackButton(true, () => receivers.push('screen')));
    renderHook(() => useBackButton(true, () => receivers.push('sheet')));
    screenHook.rerender(undefined);

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(receivers).toEqual(Platform.select({ android: ['sheet'], ios: [] }));
  });
});
