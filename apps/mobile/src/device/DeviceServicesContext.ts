import { createContext, useContext } from 'react';

import type { DeviceServices } from './device-services';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (services === null) throw new Error('useDeviceServices was called outside DeviceServicesContext');
  return services;
}
