import { type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { MultilineField } from '@/ui/form/MultilineField';

import { COMMENT_MAX_LENGTH } from './child-entries';

/** Binds to `comment` in the enclosing `FormProvider`. */
export function CommentField(): ReactNode {
  const { control } = useFormContext<{ comment: string }>();
  return (
    <MultilineField
      control={control}
      name="comment"
      label="Comment"
      placeholder="No names or MRNs"
      maxLength={COMMENT_MAX_LENGTH}
    />
  );
}
