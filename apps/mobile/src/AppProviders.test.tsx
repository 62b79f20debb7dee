import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, Text, type AppStateStatus } from 'react-native';

import { createMockDeviceServices } from '../../../dev/testing/mock-device-services';
import { AppProviders } from './AppProviders';

// Only the provider is mocked, so that reading the insets outside one throws as it does on a phone.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  SafeAreaProvider: jest.requireActual('react-native-safe-area-context/jest/mock').default.SafeAreaProvider,
}));

const COVER_LABEL = 'Graftline is in the background';

function renderInProviders(children: ReactNode) {
  const services = createMockDeviceServices();
  const configuration = { apiUrl: 'http://127.0.0.1', appVersion: '0.0.0', sentryDsn: null };
  render(
    <AppProviders services={services} configuration={configuration}>
      {children}
    </AppProviders>,
  );
  return services;
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

describe('a screen that throws', () => {
  const error = new Error('render failure');
  let isBroken: boolean;

  function BreakableScreen() {
    if (isBroken) throw error;
    return <Text>Patients</Text>;
  }

  beforeEach(() => {
    isBroken = true;
    jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('is reported', async () => {
    const services = renderInProviders(<BreakableScreen />);

    await screen.findByText('Something went wrong');
    expect(services.reportCrash).toHaveBeenCalledWith(error);
  });

  test('is replaced by an error screen that restarts the app', async () => {
    renderInProviders(<BreakableScreen />);
    const restartButton = await screen.findByRole('button', { name: 'Restart Graftline' });
    isBroken = false;

    fireEvent.press(restartButton);

    expect(screen.getByText('Patients')).toBeOnTheScreen();
  });
});

describe('the app switcher cover', () => {
  test('appears when the app becomes inactive', () => {
    renderInProviders(null);

    setAppState('inactive');

    expect(screen.getByLabelText(COVER_LABEL)).toBeOnTheScreen();
  });

  test('disappears when the app is active again', () => {
    renderInProviders(null);
    setAppState('inactive');

    setAppState('active');

    expect(screen.queryByLabelText(COVER_LABEL)).toBeNull();
  });
});
