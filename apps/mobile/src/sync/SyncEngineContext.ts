import { createContext } from 'react';

import type { SyncEngine } from './sync-engine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);
