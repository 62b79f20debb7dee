import type { ReactNode } from 'react';

import { SwitchRow } from '@/ui/inputs/SwitchRow';

interface ShowStruckSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ShowStruckSwitch({ isOn, onChange }: ShowStruckSwitchProps): ReactNode {
  return <SwitchRow isCompact label="Show struck" isOn={isOn} onChange={onChange} />;
}
