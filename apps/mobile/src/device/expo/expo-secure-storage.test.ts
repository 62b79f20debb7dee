import { getItemAsync } from 'expo-secure-store';
import { AppState } from 'react-native';

import { expoSecureStorage } from './expo-secure-storage';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('keychain refusal')).mockResolvedValue('token');
});

test('a read refused in the background is repeated when the app is active', async () => {
  AppState.currentState = 'background';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    setTimeout(() => listener('active'));
    return { remove: jest.fn() };
  });

  expect(await expoSecureStorage.getItem('session')).toBe('token');
});

test('a read refused in the foreground fails', async () => {
  AppState.currentState = 'active';

  await expect(expoSecureStorage.getItem('session')).rejects.toThrow('keychain refusal');
});
