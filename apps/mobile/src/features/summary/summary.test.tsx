import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { DOCUMENT_RETENTION_MS } from '@/features/documents/useDocumentCleanup';

import { STUDY } from '../../../../../dev/in-memory-server/fixed-site';
import { ChartBuilder } from '../../../../../dev/seed/chart-builder';
import { createMockDeviceServices } from '../../../../../dev/testing/mock-device-services';
import { renderApp } from '../../../../../dev/testing/render-app';

const createPendingPromise = () => new Promise<never>(() => undefined);

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openSummary(services = createMockDeviceServices()) {
  const chart = new ChartBuilder(STUDY.id);
  await renderApp({
    path: `/forms/summary?patientId=${chart.patientId}`,
    items: chart.takeItems(),
    services,
  });
  return jest.mocked(services);
}

test('the PDF can be shared while the mail composer hangs', async () => {
  const { mailComposer, documents } = await openSummary();
  mailComposer.openDraft.mockImplementation(createPendingPromise);

  await pressButton('Open in mail');
  await screen.findByText(/If it did not open, share the PDF instead/);
  await pressButton('Share PDF');

  await waitFor(() => expect(documents.shareDocument).toHaveBeenCalledTimes(1));
});

test('a mail composer that throws leads to an offer to share', async () => {
  const { mailComposer } = await openSummary();
  mailComposer.openDraft.mockRejectedValue(new Error('No activity found'));

  await pressButton('Open in mail');

  expect(
    await screen.findByText('The mail app reported a problem. Share the PDF instead.'),
  ).toBeOnTheScreen();
});

test('an account check that hangs does not block the mail composer', async () => {
  const services = createMockDeviceServices();
  jest.mocked(services.mailComposer.isAvailable).mockImplementation(createPendingPromise);
  await openSummary(services);

  await pressButton('Open in mail');

  await waitFor(() => expect(services.mailComposer.openDraft).toHaveBeenCalledTimes(1));
});

test('a PDF that cannot be written shows an error', async () => {
  const { documents } = await openSummary();
  documents.createPdf.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Open in mail');

  expect(await screen.findByText(/Could not make the file/)).toBeOnTheScreen();
});

test('old documents are removed at launch and before a new one is made', async () => {
  const { documents } = await openSummary();

  await pressButton('Share PDF');
  await screen.findByText('The PDF was passed to the share sheet.');

  expect(documents.removeDocuments.mock.calls).toEqual([[DOCUMENT_RETENTION_MS], [DOCUMENT_RETENTION_MS]]);
});

test('signing out removes every document', async () => {
  const { services } = await renderApp({ path: '/settings' });

  await pressButton('Sign out');
  const confirmation = within(await screen.findByLabelText('Sign out?'));
  fireEvent.press(confirmation.getByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Sign in' });

  expect(services.documents.removeDocuments).toHaveBeenLastCalledWith(0);
});
