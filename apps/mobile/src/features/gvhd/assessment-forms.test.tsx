import { act, fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { STUDY } from '../../../../../dev/in-memory-server/fixed-site';
import { ChartBuilder, getPastDate } from '../../../../../dev/seed/chart-builder';
import { renderApp } from '../../../../../dev/testing/render-app';

async function openForm(kind: 'acute' | 'chronic', chart = new ChartBuilder(STUDY.id)) {
  const path = `/forms/${kind}-assessment?patientId=${chart.patientId}`;
  const { server } = await renderApp({ path, items: chart.takeItems() });
  return { listAssessments: () => [...server.tables[`${kind}Assessments`].values()] };
}

async function openReplacement(kind: 'acute' | 'chronic', chart: ChartBuilder, assessmentId: string) {
  chart.strikeRecord(`${kind}Assessments`, assessmentId, 'Wrong value');
  const path = `/patients/${chart.patientId}/${kind}-assessments/${assessmentId}`;
  const { server } = await renderApp({ path, items: chart.takeItems() });
  await pressControl('Replace');
  return { findReplacement: () => [...server.tables[`${kind}Assessments`].values()][1] };
}

async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

async function pressControl(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  // fireEventAsync would await Save's handler, which stays pending while a confirmation is open.
  await act(async () => void fireEvent.press(control));
}

function getBanner() {
  return screen.getByLabelText(/^Global severity/);
}

describe('the acute form', () => {
  test('an empty form cannot be saved', async () => {
    await openForm('acute');

    await pressControl('Save assessment');

    expect(await screen.findByText('Assess at least one organ before saving.')).toBeOnTheScreen();
  });

  test('a complete assessment is saved with its stages and grade', async () => {
    const { listAssessments } = await openForm('acute');
    await typeText('Rash area', '30');
    await typeText('Total bilirubin', '1,6');
    await typeText('Stool volume', '1,200');

    await pressControl('Save assessment');

    await waitFor(() =>
      expect(listAssessments()).toMatchObject([
        { bilirubinMgDl: 1.6, stoolMlDay: 1200, skinStage: 2, liverStage: 0, giStage: 2, overallGrade: 3 },
      ]),
    );
  });

  test('a confirmed partial assessment stores its blanks as null', async () => {
    const { listAssessments } = await openForm('acute');
    await typeText('Rash area', '30');

    await pressControl('Save assessment');
    await pressControl('Save as partial');

    await waitFor(() =>
      expect(listAssessments()).toMatchObject([
        { bilirubinMgDl: null, liverStage: null, stoolMlDay: null, giStage: null },
      ]),
    );
  });

  test('an invalid value withholds only its own organ’s stage', async () => {
    await openForm('acute');

    await typeText('Rash area', '30');
    await typeText('Total bilirubin', '160');

    expect(screen.getByLabelText('Skin: Stage 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Liver: Check entry')).toBeOnTheScreen();
  });

  test('the region helper fills the rash area with its rounded total', async () => {
    await openForm('acute');
    await pressControl('By region');
    await fireEventAsync.press(within(await screen.findByLabelText('Left arm')).getByLabelText('Half'));

    await pressControl('Use 5%');

    await waitFor(() => expect(screen.getByLabelText('Rash area')).toHaveDisplayValue('5'));
  });

  test('omitting the weight of a child who had one asks before adult volumes are used', async () => {
    const chart = new ChartBuilder(STUDY.id);
    chart.addAcuteAssessment(getPastDate(7), { stoolMlDay: 300, pediatricWeightKg: 18 });
    await openForm('acute', chart);
    await typeText('Stool volume', '450');

    await pressControl('Save assessment');

    expect(await screen.findByText('Stage stool as for an adult?')).toBeOnTheScreen();
  });
});

describe('the chronic form', () => {
  test('an empty form cannot be saved', async () => {
    await openForm('chronic');

    await pressControl('Save assessment');

    expect(await screen.findByText('Score at least one organ before saving.')).toBeOnTheScreen();
  });

  test('"Rest are 0" scores only the organs that have no score', async () => {
    const { listAssessments } = await openForm('chronic');
    await pressControl(/^Eyes score 2/);

    await pressControl('Rest are 0');
    await pressControl('Save assessment');

    await waitFor(() =>
      expect(listAssessments()).toMatchObject([
        { scores: { skin: 0, eyes: 2, lungs: 0 }, severity: 'moderate' },
      ]),
    );
  });

  test('a confirmed partial assessment stores its unscored organs as null', async () => {
    const { listAssessments } = await openForm('chronic');
    await typeText('FEV1', '35');

    await pressControl('Save assessment');
    await pressControl('Save as partial');

    await waitFor(() =>
      expect(listAssessments()).toMatchObject([{ scores: { skin: null, lungs: 3 }, severity: 'severe' }]),
    );
  });

  test('FEV1 selects its band', async () => {
    await openForm('chronic');

    await typeText('FEV1', '50');

    expect(screen.getByLabelText(/^Lungs score 2/)).toBeChecked();
  });

  test('FEV1 disables the scores below its band', async () => {
    await openForm('chronic');

    await typeText('FEV1', '50');

    expect(screen.getByLabelText(/^Lungs score 1/)).toBeDisabled();
  });

  test('a half-typed FEV1 leaves no score behind', async () => {
    await openForm('chronic');

    await typeText('FEV1', '8');
    await typeText('FEV1', '85');

    expect(screen.getByLabelText(/^Lungs score 0/)).toBeChecked();
  });

  test('a lung score above the FEV1 band shows that NIH prefers FEV1', async () => {
    await openForm('chronic');
    await typeText('FEV1', '85');

    await pressControl(/^Lungs score 2/);

    expect(screen.getByText(/NIH 2014 prefers FEV1/)).toBeOnTheScreen();
  });

  test('an invalid FEV1 withholds the severity, also after "Rest are 0"', async () => {
    await openForm('chronic');
    await typeText('FEV1', '350');

    await pressControl('Rest are 0');

    expect(getBanner()).toHaveAccessibleName(/Not scored\. Correct the entry for FEV1\./);
    expect(screen.getByText('Enter a number from 5 to 200.')).toBeOnTheScreen();
  });

  test('an organ with another cause is named and not counted', async () => {
    await openForm('chronic');

    await pressControl('Liver: Entirely from another cause');
    await pressControl(/^Liver score 3/);

    expect(getBanner()).toHaveAccessibleName(/None\..*Not counted \(another cause\): liver\./);
  });

  test('a cleared score is blank again', async () => {
    await openForm('chronic');
    await pressControl(/^Skin score 3/);
    await pressControl(/^Score 3, Skin/);

    await pressControl('Skin: Clear score');

    expect(getBanner()).toHaveAccessibleName(/Not scored/);
  });

  test('a card shows the last visit’s score', async () => {
    const chart = new ChartBuilder(STUDY.id);
    chart.addChronicAssessment(getPastDate(30), { eyes: 2 });

    await openForm('chronic', chart);

    expect(await screen.findByText('Last visit: 2')).toBeOnTheScreen();
  });
});

describe('replacing a struck assessment', () => {
  const date = getPastDate(3);

  test('an acute one keeps the values that are not corrected', async () => {
    const chart = new ChartBuilder(STUDY.id);
    const values = { skinBsaPct: 0, bilirubinMgDl: 1.6, stoolMlDay: 450, upperGi: true };
    const assessmentId = chart.addAcuteAssessment(date, { ...values, pediatricWeightKg: 81 });
    const { findReplacement } = await openReplacement('acute', chart, assessmentId);
    await typeText('Child’s weight', '18');

    await pressControl('Save assessment');

    await waitFor(() => expect(findReplacement()).toMatchObject({ ...values, date, pediatricWeightKg: 18 }));
  });

  test('the header shows the transplant day of the assessment’s date', async () => {
    const chart = new ChartBuilder(STUDY.id, { transplantDate: getPastDate(30) });

    await openReplacement('acute', chart, chart.addAcuteAssessment(getPastDate(10), { skinBsaPct: 30 }));

    expect(await screen.findByText(/· Day.\+20$/)).toBeOnTheScreen();
  });

  test('a chronic one does not keep the lung score that a mistyped FEV1 set', async () => {
    const chart = new ChartBuilder(STUDY.id);
    const assessmentId = chart.addChronicAssessment(date, { eyes: 1, lungs: 3 }, 35);
    const { findReplacement } = await openReplacement('chronic', chart, assessmentId);
    await pressControl(/^Score 3, Lungs/);
    await typeText('FEV1', '85');

    await pressControl('Save assessment');

    await waitFor(() =>
      expect(findReplacement()).toMatchObject({ date, scores: { eyes: 1, lungs: 0 }, severity: 'mild' }),
    );
  });
});
