import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import type { DeviceServices } from '@/device/device-services';
import { DeviceServicesContext } from '@/device/DeviceServicesContext';
import { Button } from '@/ui/Button';
import { UiProvider } from '@/ui/UiProvider';

import { createMockDeviceServices } from './mock-device-services';

function Layout(): ReactElement {
  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </UiProvider>
  );
}

/** Pushes `element` as the second screen of a stack, with the UI kit's providers but no session or sync. */
export async function renderScreen(element: ReactElement): Promise<DeviceServices> {
  const services = createMockDeviceServices();
  const context = getMockContext({
    _layout: Layout,
    index: () => <Button label="Open screen" onPress={() => router.push('/screen')} />,
    screen: () => element,
  });
  await renderAsync(
    <DeviceServicesContext value={services}>
      <ExpoRoot context={context} location="/" />
    </DeviceServicesContext>,
  );
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Open screen' }));
  return services;
}
