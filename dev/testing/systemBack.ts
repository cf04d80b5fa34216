import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceTime } from './renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Most recent first, the order in which Android calls them. */
let backListeners: BackListener[] = [];

/** Records Android Back listeners in the tests of the enclosing scope, on the iOS preset too. */
export function mockSystemBack(): void {
  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      backListeners = [listener, ...backListeners];
      return { remove: () => void (backListeners = backListeners.filter((other) => other !== listener)) };
    });
  });
  afterEach(() => jest.mocked(BackHandler.addEventListener).mockRestore());
}

/** Returns whether a listener handled the press; otherwise Android leaves the app. */
export async function pressSystemBack(): Promise<boolean> {
  const isHandled = await act(async () =>
    backListeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );
  await advanceTime(300);
  return isHandled;
}
