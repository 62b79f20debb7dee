import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Modal } from 'react-native';
import { z } from 'zod';

import { pastDateSchema } from '@/features/records/schemas/date-schema';

import { renderScreen } from '../../../../../dev/testing/render-screen';
import { DateField } from './DateField';
import { FormError } from './form-error';
import { FormScreen } from './FormScreen';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

const schema = z.object({ note: z.string().min(1, 'Enter a note.'), date: pastDateSchema });

interface NoteFormProps {
  frame: 'FormScreen' | 'FormSheet';
  onSubmit: (values: z.output<typeof schema>) => Promise<void | 'keepOpen'>;
  hidesNote?: boolean;
}

function NoteForm({ frame, onSubmit, hidesNote }: NoteFormProps) {
  const [isOpen, setIsOpen] = useState(true);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '', date: '2020-01-01' } });
  const props = { form, onSubmit, title: 'New note', submitLabel: 'Save', successMessage: 'Note saved' };
  const fields = (
    <>
      {!hidesNote && <TextField control={form.control} name="note" label="Note" />}
      <DateField control={form.control} name="date" label="Date" />
    </>
  );
  if (frame === 'FormScreen') return <FormScreen {...props}>{fields}</FormScreen>;
  return (
    isOpen && (
      <FormSheet {...props} onClose={() => setIsOpen(false)}>
        {fields}
      </FormSheet>
    )
  );
}

const pressButton = (name: string | RegExp) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const waitUntilClosed = () => waitFor(() => expect(screen.queryByText('New note')).toBeNull());

async function renderFilledForm(
  frame: NoteFormProps['frame'],
  onSubmit: NoteFormProps['onSubmit'] = jest.fn(),
) {
  const services = await renderScreen(<NoteForm frame={frame} onSubmit={onSubmit} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Afebrile'));
  return services;
}

const PRESS_ANDROID_BACK = {
  FormScreen: () => router.back(),
  FormSheet: () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
};

jest.useFakeTimers();

describe.each(['FormScreen', 'FormSheet'] as const)('%s', (frame) => {
  const pressAndroidBack = () => act(async () => void PRESS_ANDROID_BACK[frame]());

  test('three taps on Save while storage is slow submit once', async () => {
    const onSubmit = jest.fn(() => new Promise<void>(() => undefined));
    await renderFilledForm(frame, onSubmit);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('a saved form closes without the discard question', async () => {
    await renderFilledForm(frame);

    await pressButton('Save');

    await waitUntilClosed();
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  test('a save is acknowledged by a toast and haptics', async () => {
    const { haptics } = await renderFilledForm(frame);

    await pressButton('Save');

    expect(screen.getByText('Note saved')).toBeOnTheScreen();
    expect(haptics.signalSave).toHaveBeenCalledTimes(1);
  });

  test('full storage keeps the form open with its input and an error', async () => {
    await renderFilledForm(frame, () => Promise.reject(new Error('database or disk is full')));

    await pressButton('Save');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Afebrile');
  });

  test('a failed save can be retried', async () => {
    const onSubmit = jest.fn().mockRejectedValueOnce(new Error('database or disk is full'));
    await renderFilledForm(frame, onSubmit);
    await pressButton('Save');

    await pressButton('Save');

    await waitUntilClosed();
    expect(onSubmit).toHaveBeenCalledTimes(2);
  });

  test('keepOpen leaves the form editable and reports no save', async () => {
    await renderFilledForm(frame, async () => 'keepOpen');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect(screen.queryByText('Note saved')).toBeNull();
  });

  test('a FormError is shown at its field', async () => {
    await renderFilledForm(frame, () => Promise.reject(new FormError('This note exists.', 'note')));

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'This note exists.' })).toBeOnTheScreen();
  });

  test('an invalid form is not submitted', async () => {
    const onSubmit = jest.fn();
    await renderScreen(<NoteForm frame={frame} onSubmit={onSubmit} />);

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter a note.' })).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('the error of a field that is not on screen is still shown', async () => {
    await renderScreen(<NoteForm frame={frame} onSubmit={jest.fn()} hidesNote />);

    await pressButton('Save');

    expect(screen.getByText('Enter a note.')).toBeOnTheScreen();
  });

  test('back closes an untouched form', async () => {
    await renderScreen(<NoteForm frame={frame} onSubmit={jest.fn()} />);

    await pressAndroidBack();

    expect(screen.queryByText('New note')).toBeNull();
  });

  test('Keep editing after back keeps the input', async () => {
    await renderFilledForm(frame);
    await pressAndroidBack();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Afebrile');
  });

  test('Discard after back closes the form', async () => {
    await renderFilledForm(frame);
    await pressAndroidBack();

    await pressButton('Discard');

    expect(screen.queryByText('New note')).toBeNull();
  });
});

test('a form that stays open past midnight accepts the new day', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 23, 59));
  const onSubmit = jest.fn();
  await renderFilledForm('FormScreen', onSubmit);
  await pressButton(/^Date:/);

  jest.setSystemTime(new Date(2027, 0, 10, 0, 1));
  await pressButton('Today');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ note: 'Afebrile', date: '2027-01-10' });
});
