/* eslint-disable @typescript-eslint/require-await -- a full store throws; callers expect a rejection */
import type { DeviceStore } from '@/services/services';

/** Survives a reload, and no other tab sees it. */
export const tabStore: DeviceStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};
