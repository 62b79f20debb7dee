import { type ReactNode } from 'react';

import { Column } from '@/ui/Column';
import { DividedRows } from '@/ui/DividedRows';
import { ListRow } from '@/ui/ListRow';
import type { IconName } from '@/ui/theme/icons';

import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  subtitle?: string;
  isDestructive?: boolean;
  /** Called after the menu has closed. */
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  message?: string;
  items: readonly MenuItem[];
  onClose: () => void;
  children?: ReactNode;
}

export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {(closeSheet) => (
        <>
          {children}
          <Column>
            <DividedRows>
              {items.map(({ label, onPress, ...rowProps }) => (
                <ListRow
                  key={label}
                  {...rowProps}
                  title={label}
                  hasChevron={false}
                  onPress={() => closeSheet(onPress)}
                />
              ))}
            </DividedRows>
          </Column>
        </>
      )}
    </Sheet>
  );
}
