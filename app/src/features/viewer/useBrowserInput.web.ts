import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { Point } from './zoomGeometry';

/** How far the wheel turns to double the zoom. A trackpad's pinch comes as a wheel with Ctrl, in finer steps. */
const DOUBLING = { wheel: 300, pinch: 70 };

export function useBrowserInput(view: RefObject<unknown>, onZoom: (factor: number, at: Point) => void): void {
  const zoom = useEffectEvent(onZoom);
  useEffect(() => {
    const element = view.current as HTMLElement;
    function onWheel(event: WheelEvent): void {
      // React's own wheel listener is passive, and could not keep the browser from zooming the page.
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const factor = 2 ** (-event.deltaY / (event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel));
      zoom(factor, { x: event.clientX - left, y: event.clientY - top });
    }
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    element.addEventListener('wheel', onWheel, options);
    // Left to itself, Chromium follows a swipe with an unseen fling, and spends the next tap on stopping it.
    element.addEventListener('touchmove', (event) => event.preventDefault(), options);
    return () => listening.abort();
  }, [view]);
}
