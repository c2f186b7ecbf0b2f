import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { photoEngine } from '../ios/standIns/photoEngine';

Object.assign(globalThis.expo.modules, { PhotoEngine: photoEngine });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never reports that it has left the screen, which the phone's does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const React = jest.requireActual<typeof import('react')>('react');
  function Modal({ visible, onDismiss, ...props }: { visible: boolean; onDismiss?: () => void }) {
    const wasVisible = React.useRef(visible);
    React.useEffect(() => {
      if (wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? React.createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

setUpTests();
// The limit only ends a wait that would never end.
configure({ asyncUtilTimeout: 15_000 });
