import type { ReactNode } from 'react';

import { Button, type ButtonAction } from '@/ui/Button';

/** One of the equally wide buttons at the bottom of an `ItemCard`. */
export function ItemButton(action: ButtonAction): ReactNode {
  return <Button {...action} variant="outline" isCompact isFlexible />;
}
