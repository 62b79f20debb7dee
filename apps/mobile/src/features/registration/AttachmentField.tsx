import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import type { PickedFile } from '@/device/device-services';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Column';
import { FieldFrame } from '@/ui/form/FieldFrame';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { InsetPanel } from '@/ui/InsetPanel';
import { Text } from '@/ui/Text';

import { formatFileSize } from './file-size';
import { ATTACHMENT_MAX_MEGABYTES, type LinkRequestValues } from './link-request-schema';

export function AttachmentField({ form }: { form: UseFormReturn<LinkRequestValues> }): ReactNode {
  const { documents } = useDeviceServices();
  const { field, fieldState } = useController({ control: form.control, name: 'attachment' });
  const attachment = field.value;

  function setAttachment(file: PickedFile | null): void {
    form.setValue('attachment', file, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FieldFrame
      name="attachment"
      label="Attachment (optional)"
      hint={`A data dictionary or specification, up to ${ATTACHMENT_MAX_MEGABYTES} MB.`}
      error={fieldState.error?.message}
    >
      {attachment === null ? (
        <Button
          variant="outline"
          icon="attach"
          label="Attach a file"
          onPress={async () => setAttachment(await documents.pickFile())}
        />
      ) : (
        <InsetPanel>
          <Icon name="document" color="primary" />
          <Column isFlexible>
            <Text variant="control">{attachment.name}</Text>
            <Text variant="caption">{formatFileSize(attachment.byteCount)}</Text>
          </Column>
          <IconButton icon="close" label="Remove attachment" onPress={() => setAttachment(null)} />
        </InsetPanel>
      )}
    </FieldFrame>
  );
}
