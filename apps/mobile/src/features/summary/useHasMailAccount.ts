import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/device/DeviceServicesContext';

/** True until the device says otherwise, so that a check that hangs or fails blocks nothing. */
export function useHasMailAccount(): boolean {
  const { mailComposer } = useDeviceServices();
  const query = useQuery({
    queryKey: ['hasMailAccount'],
    queryFn: () => mailComposer.isAvailable(),
    gcTime: 0,
  });
  return query.data ?? true;
}
