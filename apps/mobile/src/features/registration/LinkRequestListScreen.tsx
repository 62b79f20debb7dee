import { formatDateTime } from '@graftline/clinical';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Schemas } from '@/api/api-types';
import { persistedQueryOptions } from '@/session/query-client';
import { useApiClient } from '@/session/useApiClient';
import { useCurrentMember } from '@/session/useCurrentMember';
import { Badge } from '@/ui/Badge';
import { Button, type ButtonAction } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CardHeader } from '@/ui/CardHeader';
import { Divider } from '@/ui/Divider';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { QueryView } from '@/ui/feedback/QueryView';
import { LabelledValue } from '@/ui/LabelledValue';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { ScreenScroll } from '@/ui/screens/ScreenScroll';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { LINK_REQUEST_QUERY_KEY } from './link-request-query';

const NEW_REQUEST_ACTION: ButtonAction = {
  label: 'Request a link',
  icon: 'add',
  onPress: () => router.navigate('/forms/link-request'),
};

function LinkRequestCard({ request }: { request: Schemas['LinkRequest'] }): ReactNode {
  return (
    <Card>
      <CardHeader
        title={request.systemName}
        subtitle={formatDateTime(request.createdAt)}
        trailing={<Badge tone="primary" icon="check" label="Received" />}
      />
      <Text>{request.message}</Text>
      <Divider />
      <LabelledValue label="Reply goes to" value={request.contactEmail} />
      {request.attachmentName !== null && <LabelledValue label="Attachment" value={request.attachmentName} />}
    </Card>
  );
}

export function LinkRequestListScreen(): ReactNode {
  const api = useApiClient();
  const { canWrite } = useCurrentMember();
  const query = useQuery({
    ...persistedQueryOptions,
    queryKey: LINK_REQUEST_QUERY_KEY,
    queryFn: () => api.get('/link-requests'),
  });

  return (
    <DetailScreen title="Link to record system">
      <QueryView query={query}>
        {({ linkRequests }) =>
          linkRequests.length === 0 ? (
            <EmptyState
              icon="link"
              title="Connect your systems"
              message="Graftline can be linked to your hospital’s or sponsor’s record system on request. Tell us which one you use."
              action={canWrite ? NEW_REQUEST_ACTION : undefined}
            />
          ) : (
            <ScreenScroll onRefresh={query.refetch}>
              <SectionHeader title="Your requests" count={linkRequests.length} />
              {linkRequests.map((request) => (
                <LinkRequestCard key={request.id} request={request} />
              ))}
              {canWrite && <Button variant="tonal" {...NEW_REQUEST_ACTION} />}
            </ScreenScroll>
          )
        }
      </QueryView>
    </DetailScreen>
  );
}
