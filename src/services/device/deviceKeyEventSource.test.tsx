import { requireOptionalNativeModule } from 'expo';
import type { KeyPressEvent } from 'expo-key-event';
import { Platform } from 'react-native';

import type { KeyEvent } from '../services';
import { deviceKeyEventSource } from './deviceKeyEventSource';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

/** The package's own table, as an independent source of the native key codes. */
const { KeyCodeMapping } = jest.requireActual<{ KeyCodeMapping: Record<string, string> }>(
  `expo-key-event/src/constants/KeyCodeMapping.${Platform.OS}`,
);

function createNativeEvent(code: string, overrides: Partial<KeyPressEvent> = {}): KeyPressEvent {
  const key = Object.keys(KeyCodeMapping).find((nativeCode) => KeyCodeMapping[nativeCode] === code) ?? '';
  return { key, eventType: 'press', ...overrides };
}

function subscribeToFakeModule() {
  const removeListener = jest.fn();
  const nativeModule = {
    addListener: jest.fn().mockReturnValue({ remove: removeListener }),
    startListening: jest.fn(),
    stopListening: jest.fn(),
  };
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  const events: KeyEvent[] = [];
  const unsubscribe = deviceKeyEventSource.subscribe((event) => events.push(event));
  const emitNativeEvent: (event: KeyPressEvent) => void = nativeModule.addListener.mock.calls[0][1];
  return { nativeModule, removeListener, events, emitNativeEvent, unsubscribe };
}

test.each(['Space', 'Enter', 'PageUp', 'PageDown', 'ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'])(
  'the native key code of %s is translated',
  (code) => {
    const { events, emitNativeEvent } = subscribeToFakeModule();

    emitNativeEvent(createNativeEvent(code));

    expect(events).toEqual([{ code, isRepeat: false }]);
  },
);

test('an auto-repeat is flagged', () => {
  const { events, emitNativeEvent } = subscribeToFakeModule();

  emitNativeEvent(createNativeEvent('Space', { repeat: true }));

  expect(events).toEqual([{ code: 'Space', isRepeat: true }]);
});

test('a system shortcut such as Meta+Space is not reported', () => {
  const { events, emitNativeEvent } = subscribeToFakeModule();

  emitNativeEvent(createNativeEvent('Space', { metaKey: true }));

  expect(events).toEqual([]);
});

test('the native module listens from subscription to unsubscription', () => {
  const { nativeModule, removeListener, unsubscribe } = subscribeToFakeModule();
  expect(nativeModule.startListening).toHaveBeenCalledTimes(1);

  unsubscribe();

  expect(nativeModule.stopListening).toHaveBeenCalledTimes(1);
  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('subscribing does not throw where the native module is not linked', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(() => deviceKeyEventSource.subscribe(jest.fn())()).not.toThrow();
});
