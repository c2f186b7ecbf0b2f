import { expect, jest } from '@jest/globals';
import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import { navigationRef, type Routes } from '../../src/navigation/routes';
import { App } from '../../src/shell/App';
import { strings } from '../../src/ui/strings';
import { fakePlatform, type FakeOptions, type FakePlatform } from './fakePlatform';

const WINDOWS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

const stateListeners = new Set<(state: AppStateStatus) => void>();
jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});

interface RenderOptions extends FakeOptions {
  /** One that the test has prepared, in place of the other options. */
  platform?: FakePlatform;
  window?: keyof typeof WINDOWS;
}

/** Starts the whole app, and waits for its first screen. */
export async function renderApp({ window = 'phone', ...options }: RenderOptions = {}) {
  const platform = options.platform ?? fakePlatform(options);
  const size = { ...WINDOWS[window], scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });

  async function start() {
    await render(<App createPlatform={async () => platform} />);
    await waitFor(() => expect(screen.queryByRole('progressbar', { name: strings.loading })).toBeNull());
  }

  await start();
  return {
    platform,
    /** Quits, and starts again on the same device. */
    async restart() {
      await screen.unmount();
      await start();
    },
  };
}

/** Waits for an enabled control, and taps it. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function navigate<Name extends keyof Routes>(name: Name, params?: Routes[Name]) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

/** The system draws the navigation bar, so its Back button and title are not among the rendered views. */
export async function goBack() {
  await act(async () => navigationRef.goBack());
}

export const currentRoute = () => navigationRef.getCurrentRoute()?.name;
export const currentTitle = () => (navigationRef.getCurrentOptions() as { title?: string } | undefined)?.title;

/** Plays coming back from another app, such as Settings. */
export async function returnToForeground() {
  await act(async () => stateListeners.forEach((listener) => listener('active')));
}

export function goToBackground() {
  stateListeners.forEach((listener) => listener('background'));
}
