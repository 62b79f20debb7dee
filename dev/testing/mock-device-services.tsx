import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps, DeviceServices, DocumentService } from '@/device/device-services';

import { createMemorySecureStorage } from '../stand-ins/memory-secure-storage';

function TypedDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  return <TextInput aria-label="Calendar" value={value} onChangeText={onChange} />;
}

/** Every function but those of `secureStorage` is a Jest mock: inspect or change it through `jest.mocked`. */
export function createMockDeviceServices(): DeviceServices {
  const documents: DocumentService = {
    createPdf: jest.fn(async (name) => ({
      uri: `file:///${name}`,
      name,
      mimeType: 'application/pdf' as const,
    })),
    createCsv: jest.fn(async (name) => ({ uri: `file:///${name}`, name, mimeType: 'text/csv' as const })),
    shareDocument: jest.fn(async () => undefined),
    removeDocuments: jest.fn(async () => undefined),
    pickFile: jest.fn(async () => null),
  };
  return {
    secureStorage: createMemorySecureStorage(),
    documents,
    mailComposer: { isAvailable: jest.fn(async () => true), openDraft: jest.fn(async () => undefined) },
    haptics: { signalSave: jest.fn(), signalStrike: jest.fn() },
    reportCrash: jest.fn(),
    DatePicker: TypedDatePicker,
  };
}
