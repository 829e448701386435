import type { SystemSettings } from '../../src/services/systemSettings';

export interface FakeSystemSettings extends SystemSettings {
  getOpenCount(): number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  let openCount = 0;

  return {
    open() {
      openCount += 1;
    },
    getOpenCount: () => openCount,
  };
}
