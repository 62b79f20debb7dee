import { createContext } from 'react';

/** True inside a card or sheet, where a control needs the nested surface color to stand out. */
export const SurfaceContext = createContext(false);
