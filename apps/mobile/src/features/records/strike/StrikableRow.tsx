import { isActive } from '@graftline/clinical';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Patient } from '@/sync/local-records';
import { Column } from '@/ui/Column';
import { SyncMark } from '@/ui/feedback/SyncMark';
import { IconButton } from '@/ui/IconButton';
import { LongPressArea } from '@/ui/LongPressArea';
import { Row } from '@/ui/Row';
import { spacing } from '@/ui/theme/tokens';

import { type StrikeTarget } from './strike-target';
import { StrikeSheet } from './StrikeSheet';

interface StrikableRowProps {
  patient: Patient;
  target: StrikeTarget;
  /** The strike button's accessible name, which tells it from those of the other rows. */
  strikeLabel: string;
  canEdit: boolean;
  children: ReactNode;
}

/** A row whose record is struck by a long press or by its button. */
export function StrikableRow({
  patient,
  target,
  strikeLabel,
  canEdit,
  children,
}: StrikableRowProps): ReactNode {
  const [isStriking, setIsStriking] = useState(false);
  const canStrike = canEdit && isActive(target.record);
  const openSheet = (): void => setIsStriking(true);

  return (
    <>
      <LongPressArea onLongPress={canStrike ? openSheet : undefined}>
        <Row gap={spacing.xs}>
          <Column isFlexible>{children}</Column>
          <SyncMark state={target.record.syncState} isIconOnly />
          {canStrike && (
            <View style={styles.button}>
              <IconButton icon="strike" label={strikeLabel} color="textSecondary" onPress={openSheet} />
            </View>
          )}
        </Row>
      </LongPressArea>
      {isStriking && <StrikeSheet patient={patient} target={target} onClose={() => setIsStriking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the row's edge.
  button: { marginRight: -spacing.sm },
});
