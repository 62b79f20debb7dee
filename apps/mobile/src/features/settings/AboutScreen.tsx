import { ACUTE_CRITERIA_LABELS, CTCAE_VERSION, getCtcaeDefinitionSource } from '@graftline/clinical';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useAppConfiguration } from '@/device/AppConfigurationContext';
import { ACUTE_CRITERIA_DESCRIPTIONS } from '@/features/studies/acute-criteria';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { Column } from '@/ui/Column';
import { Notice } from '@/ui/feedback/Notice';
import { Logo } from '@/ui/Logo';
import { Row } from '@/ui/Row';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';
import { Span } from '@/ui/Span';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

const CTCAE_URL = 'https://ctep.cancer.gov/protocolDevelopment/electronic_applications/ctc.htm';

const DEFINITION_SOURCE_TEXTS = {
  nci: 'Grade definitions are NCI’s own wording.',
  summary: 'Grade definitions in this build are model-written summaries, not NCI’s wording.',
};

export function AboutScreen(): ReactNode {
  const { appVersion } = useAppConfiguration();

  return (
    <DetailScreen title="About and criteria">
      <ScreenScroll>
        <Card>
          <Row gap={spacing.lg}>
            <Logo size={56} />
            <Column isFlexible>
              <Text variant="heading" color="primary">
                Graftline
              </Text>
              <Text variant="meta">Version {appVersion}</Text>
            </Column>
          </Row>
        </Card>
        <Notice message="Check grades against your protocol. Some GVHD thresholds come from secondary sources, and no clinician has reviewed them." />
        <SectionHeader title="Criteria and sources" />
        <Card>
          <CardHeader title="Adverse events" subtitle={`CTCAE ${CTCAE_VERSION}`} />
          <Text variant="detail">
            Terms and grades follow the Common Terminology Criteria for Adverse Events, published by the U.S.
            National Cancer Institute (NCI). {DEFINITION_SOURCE_TEXTS[getCtcaeDefinitionSource()]} NCI does
            not endorse Graftline.
          </Text>
          <Button
            variant="outline"
            icon="link"
            label="Open NCI’s CTCAE page"
            onPress={() => Linking.openURL(CTCAE_URL)}
          />
        </Card>
        <Card>
          <CardHeader title="Acute GVHD" subtitle="Chosen for each study" />
          <Text variant="detail">
            <Span isBold>{ACUTE_CRITERIA_LABELS.seattle}.</Span> {ACUTE_CRITERIA_DESCRIPTIONS.seattle}
          </Text>
          <Text variant="detail">
            <Span isBold>{ACUTE_CRITERIA_LABELS.magic}.</Span> {ACUTE_CRITERIA_DESCRIPTIONS.magic} From NCI’s
            PDQ tables, after Harris and others, 2016.
          </Text>
        </Card>
        <Card>
          <CardHeader title="Chronic GVHD" subtitle="NIH consensus criteria, 2014" />
          <Text variant="detail">
            Eight organs are scored from 0 to 3 and combined into a global severity. The lung score is never
            below the band of the FEV1 entered.
          </Text>
        </Card>
      </ScreenScroll>
    </DetailScreen>
  );
}
