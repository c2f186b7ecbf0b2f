import * as Burnt from 'burnt';
import { announce } from './announce';

/** For success alone. A failure stays on screen, in a `Banner` with a retry. */
export function toast(title: string, message?: string): void {
  void Burnt.toast({ title, message, preset: 'done', haptic: 'success', duration: 4 });
  announce([title, message].filter(Boolean).join('. '));
}
