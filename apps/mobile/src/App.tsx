import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppDependencies } from './AppProviders';

export function App(dependencies: AppDependencies): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={require.context('../app')} />
    </AppProviders>
  );
}
