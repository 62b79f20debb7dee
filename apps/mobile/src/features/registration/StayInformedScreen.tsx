import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApiClient } from '@/session/useApiClient';
import { QueryView } from '@/ui/feedback/QueryView';
import { DetailScreen } from '@/ui/screens/DetailScreen';

import { RegistrationForm } from './RegistrationForm';

export function StayInformedScreen(): ReactNode {
  const api = useApiClient();
  // Not cached: a form that started from stale choices would subscribe the user again.
  const query = useQuery({ queryKey: ['registration'], queryFn: () => api.get('/registration'), gcTime: 0 });

  if (query.data !== undefined) return <RegistrationForm registration={query.data.registration} />;
  return (
    <DetailScreen title="Stay informed" backIcon="close">
      <QueryView query={query}>{() => null}</QueryView>
    </DetailScreen>
  );
}
