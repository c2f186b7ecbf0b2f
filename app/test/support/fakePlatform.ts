import { jest } from '@jest/globals';
import type { Platform } from '../../src/platform/types';
import { fakeDevice, type FakeOptions } from './fakeDevice';

export type { FakeOptions };

/** A fake device that records what the app hands to the system. */
export function fakePlatform(options?: FakeOptions) {
  const { access, share, ...device } = fakeDevice(options);
  return {
    ...device,
    access: { ...access, manageSelection: jest.fn(access.manageSelection), openSettings: jest.fn(access.openSettings) },
    share: jest.fn<Platform['share']>(share),
  };
}

export type FakePlatform = ReturnType<typeof fakePlatform>;
