import { zodResolver } from '@hookform/resolvers/zod';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import { renderScreen } from '../../../../../dev/testing/render-screen';
import { FieldFrame } from './FieldFrame';
import { FormScreen } from './FormScreen';
import { TextField } from './TextField';

const schema = z.object({ drug: z.string().min(1), dose: z.string().min(1), route: z.string().min(1) });

function DrugForm({ drug }: { drug: string }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { drug, dose: '', route: '' } });
  return (
    <FormScreen form={form} title="New drug" submitLabel="Save" onSubmit={jest.fn()}>
      <TextField control={form.control} name="drug" label="Drug" />
      <TextField control={form.control} name="dose" label="Dose" />
      <TextField control={form.control} name="route" label="Route" />
    </FormScreen>
  );
}

/** A field that `topByName` omits cannot be measured, like one in the form's header. */
function mockFieldTops(topByName: Record<string, number>) {
  for (const frame of screen.UNSAFE_getAllByType(FieldFrame)) {
    const top = topByName[frame.props.name];
    const view: View = frame.findByType(View).instance;
    view.measureLayout = (_, onSuccess, onFail) => (top === undefined ? onFail?.() : onSuccess(0, top, 0, 0));
  }
}

const getScrollMock = () => screen.UNSAFE_getByType(ScrollView).instance.scrollTo;

test('Save scrolls to just above the first invalid field', async () => {
  await renderScreen(<DrugForm drug="Tacrolimus" />);
  mockFieldTops({ drug: 100, dose: 564, route: 900 });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(getScrollMock()).toHaveBeenLastCalledWith({ y: 500, animated: true });
});

test('Save scrolls to the top when a field in the header is invalid', async () => {
  await renderScreen(<DrugForm drug="" />);
  mockFieldTops({ dose: 564, route: 900 });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(getScrollMock()).toHaveBeenLastCalledWith({ y: 0, animated: true });
});
