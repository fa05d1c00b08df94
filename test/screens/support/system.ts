import { DeviceEventEmitter, Platform } from 'react-native';

import { getVisibleModals, runAndSettle } from './app';
import { receiveUrl } from './linkingMock';

export const testOnIos = Platform.OS === 'ios' ? test : () => undefined;
export const testOnAndroid = Platform.OS === 'android' ? test : () => undefined;

export const openLink = (url) => runAndSettle(() => receiveUrl(url));

/** Android sends the back button to the top dialog if there is one, and otherwise to `BackHandler`. */
export function pressBackButton() {
  const modal = getVisibleModals().at(-1);
  return runAndSettle(() =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

export function emitKeyboardEvent(change: 'Show' | 'Hide') {
  const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
  return runAndSettle(() => DeviceEventEmitter.emit(`keyboard${phase}${change}`, { endCoordinates }));
}
