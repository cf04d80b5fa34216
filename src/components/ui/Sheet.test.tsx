import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { enterText, pressButton, renderApp } from '@dev/testing/renderApp';
import { mockSystemBack, pressSystemBack } from '@dev/testing/systemBack';

mockSystemBack();

async function openNewFolderSheet() {
  await renderApp();
  await pressButton('Add');
  await pressButton('New folder');
}

/** Runs the capture phase of the responder system, which `fireEvent.press` skips. */
function isTouchCaptured(element) {
  if (element === null) return false;
  const isHostView = element.type === 'View';
  return (
    (isHostView && element.props.onStartShouldSetResponderCapture?.()) || isTouchCaptured(element.parent)
  );
}

test('a backdrop press closes a sheet without unsaved changes', async () => {
  await openNewFolderSheet();

  await pressButton('Close sheet');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('Android Back closes the sheet', async () => {
  await openNewFolderSheet();

  await pressSystemBack();

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('an open sheet hides the screen from screen readers', async () => {
  await openNewFolderSheet();

  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});

test('Keep editing retains the typed text', async () => {
  await openNewFolderSheet();
  await enterText('Name', 'Belts');

  await pressButton('Close sheet');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Belts');
});

test('Discard closes the confirmation and the sheet', async () => {
  await openNewFolderSheet();
  await enterText('Name', 'Belts');

  await pressButton('Close sheet');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a control of the open sheet receives touches', async () => {
  await openNewFolderSheet();

  expect(isTouchCaptured(screen.getByRole('button', { name: 'Create folder' }))).toBe(false);
});

test('a queued second tap does not reach the control that opened a sheet', async () => {
  await renderApp();
  const addButton = screen.getByRole('button', { name: 'Add' });

  fireEvent.press(addButton);

  expect(isTouchCaptured(addButton)).toBe(true);
});

test('a queued second tap does not reach a control of a closing sheet', async () => {
  await renderApp();
  await pressButton('Add');
  const menuItem = screen.getByRole('button', { name: 'New folder' });

  fireEvent.press(menuItem);

  expect(isTouchCaptured(menuItem)).toBe(true);
});

test('closing a sheet dismisses the keyboard once', async () => {
  await openNewFolderSheet();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Close sheet');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('an opened sheet takes the screen reader focus', async () => {
  await renderApp();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await pressButton('Add');

  const [[focusedElement, eventType]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
  expect([focusedElement.props.role, eventType]).toEqual(['heading', 'focus']);
});
