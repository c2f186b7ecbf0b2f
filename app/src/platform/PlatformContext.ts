import { createContext, use } from 'react';
import type { Platform } from './types';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('The platform is used before the app has started.');
  return platform;
}
