import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders, type AppDependencies } from './AppProviders';

export function App(dependencies: AppDependencies): ReactNode {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={require.context('../app')} />
    </AppProviders>
  );
}
