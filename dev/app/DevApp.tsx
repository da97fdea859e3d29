import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { AccountChooser } from './AccountChooser';
import { DeviceSwitches } from './DeviceSwitches';
import { createDevServices } from './devServices';

const services = createDevServices();

export function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <AccountChooser />
      {Platform.OS === 'web' && <DeviceSwitches />}
    </>
  );
}
