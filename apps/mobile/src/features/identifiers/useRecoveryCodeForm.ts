import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const recoveryCodeSchema = z.object({
  isStored: z.boolean().refine(Boolean, 'Store the code first. It will not be shown again.'),
});

export type RecoveryCodeForm = UseFormReturn<z.infer<typeof recoveryCodeSchema>>;

export function useRecoveryCodeForm(): RecoveryCodeForm {
  return useForm({ resolver: zodResolver(recoveryCodeSchema), defaultValues: { isStored: false } });
}
