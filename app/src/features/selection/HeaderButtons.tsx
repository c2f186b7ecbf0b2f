import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { strings as common } from '../../ui/strings';
import { useIsWide } from '../../ui/useLayout';
import { retraceAction } from './actions';
import type { History } from './useEditor';

export function HeaderButtons({ history, onShortcuts }: { history: History; onShortcuts: () => void }): ReactNode {
  const isWide = useIsWide();
  return (
    <>
      {isWide && <IconButton icon={Keyboard} label={common.shortcuts} onPress={onShortcuts} />}
      <IconButton {...retraceAction('undo', history)} />
      <IconButton {...retraceAction('redo', history)} />
    </>
  );
}
