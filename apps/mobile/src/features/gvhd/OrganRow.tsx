import { type ReactNode } from 'react';

import { GradeTile } from '@/ui/GradeTile';
import { ListRow } from '@/ui/ListRow';

import { getOrganTile, type OrganView } from './assessment-view';

interface OrganRowProps {
  organ: OrganView;
  isStruck?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function OrganRow({ organ, isStruck, trailing, onPress }: OrganRowProps): ReactNode {
  const tile = getOrganTile(organ);

  return (
    <ListRow
      leading={<GradeTile label={tile.label} severity={isStruck ? null : tile.severity} />}
      title={organ.label}
      subtitle={organ.level === null ? organ.levelLabel : organ.findings.join('\n')}
      isStruck={isStruck}
      trailing={trailing}
      onPress={onPress}
      aria-label={[organ.levelLabel, organ.label, ...organ.findings].join(', ')}
    />
  );
}
