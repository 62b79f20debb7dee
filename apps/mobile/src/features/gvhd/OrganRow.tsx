import { type ReactNode } from 'react';

import { GradeTile } from '@/ui/GradeTile';
import { ListRow } from '@/ui/ListRow';

import { getOrganTile, type OrganView } from './assessment-view';

interface OrganRowProps {
  organ: OrganView;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function OrganRow({ organ, trailing, onPress }: OrganRowProps): ReactNode {
  return (
    <ListRow
      leading={<GradeTile {...getOrganTile(organ)} />}
      title={organ.label}
      subtitle={organ.level === null ? organ.levelLabel : organ.findings.join('\n')}
      trailing={trailing}
      onPress={onPress}
      aria-label={[organ.levelLabel, organ.label, ...organ.findings].join(', ')}
    />
  );
}
