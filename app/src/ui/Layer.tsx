import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useId, type ReactNode } from 'react';

const LayerContext = createContext<string | undefined>(undefined);
const openLayers: string[] = [];

interface LayerProps {
  isOpen: boolean;
  onBack: () => void;
  children: ReactNode;
}

/** The layer opened last takes the keys, and a browser's Back, from all that lies beneath it. */
export function Layer({ isOpen, onBack, children }: LayerProps): ReactNode {
  const id = useId();
  const screen = use(NavigationContext);
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isOpen) return;
    openLayers.push(id);
    return () => void openLayers.splice(openLayers.indexOf(id), 1);
  }, [id, isOpen]);
  useEffect(
    () =>
      screen?.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK' || openLayers.at(-1) !== id) return;
        event.preventDefault();
        goBack();
      }),
    [id, screen],
  );
  return <LayerContext value={id}>{children}</LayerContext>;
}

/** Gives the test of whether the caller's screen is in front, with no layer over the caller. */
export function useIsInFront(): () => boolean {
  const layer = use(LayerContext);
  const screen = use(NavigationContext);
  return () => openLayers.at(-1) === layer && screen?.isFocused() !== false;
}
