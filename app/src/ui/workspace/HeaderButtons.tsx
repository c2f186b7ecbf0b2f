import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { IconButton } from '../Button';
import { strings } from '../strings';
import { useIsWide } from '../useLayout';
import { undoAndRedo, type History } from './history';

export function HeaderButtons({ history, onShortcuts }: { history: History; onShortcuts: () => void }): ReactNode {
  const isWide = useIsWide();
  return (
    <>
      {isWide && <IconButton icon={Keyboard} label={strings.shortcuts} onPress={onShortcuts} />}
      {undoAndRedo(history).map((tool) => (
        <IconButton key={tool.label} {...tool} />
      ))}
    </>
  );
}
