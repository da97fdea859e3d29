import { create } from 'zustand';

export interface Switches {
  airplaneMode: boolean;
  refusePhotos: boolean;
}

const KEY = 'dev/switches';

export const useSwitches = create<Switches>(() => ({ airplaneMode: false, refusePhotos: false }));

/** As on a phone, the settings outlast a restart of the app. */
export function rememberSwitches(): void {
  useSwitches.setState(JSON.parse(sessionStorage.getItem(KEY) ?? '{}') as Partial<Switches>);
  useSwitches.subscribe((switches) => sessionStorage.setItem(KEY, JSON.stringify(switches)));
}
