import type { Entitlement } from '../model/entitlement';

export interface Limits {
  selectionSize: number;
  cleanupDays: number;
  hasDiversitySlider: boolean;
}

export const FREE_LIMITS: Limits = { selectionSize: 40, cleanupDays: 15, hasDiversitySlider: false };
export const NO_LIMITS: Limits = { selectionSize: Infinity, cleanupDays: Infinity, hasDiversitySlider: true };

export function limitsFor(hasStore: boolean, entitlement: Entitlement | null): Limits {
  return !hasStore || entitlement?.isPro ? NO_LIMITS : FREE_LIMITS;
}
