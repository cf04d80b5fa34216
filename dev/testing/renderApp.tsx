import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createMemoryServices, type MemoryServices } from '../memory/memoryServices';

/** Advances the fake timers and flushes promises and React updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the whole app and waits for the library to load. */
export async function renderApp(services: MemoryServices = createMemoryServices()): Promise<MemoryServices> {
  render(<App services={services} />);
  await advanceTime(50);
  await advanceTime(50);
  return services;
}

/** Lets pending saves finish, unmounts the app, and mounts it again on the same storage. */
export async function relaunchApp(services: MemoryServices): Promise<void> {
  await advanceTime(1000);
  screen.unmount();
  await renderApp(services);
}

/** Presses a control, then waits for the sheet animation or the load that it starts. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await advanceTime(300);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(50);
}
