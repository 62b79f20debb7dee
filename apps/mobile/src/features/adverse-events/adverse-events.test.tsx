import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type Role } from '@/api/api-types';

import { STUDY } from '../../../../../dev/in-memory-server/fixed-site';
import { ChartBuilder, getPastDate } from '../../../../../dev/seed/chart-builder';
import { renderApp } from '../../../../../dev/testing/render-app';

/** Opens a form for a patient who has one open AE, Fatigue, recorded by the coordinator. */
function openForm(formName: string, role: Role = 'coordinator') {
  const chart = new ChartBuilder(STUDY.id);
  const toxicityId = chart.addAdverseEvent('Fatigue', 1);
  const path = `/forms/${formName}?patientId=${chart.patientId}&toxicityId=${toxicityId}`;
  return renderApp({ path, role, items: chart.takeItems() });
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function enterEvent(termName: string) {
  const app = await openForm('adverse-event');
  await pressControl('button', termName);
  await pressControl('radio', /^Grade 2/);
  await pressControl('radio', 'Possible');
  return app;
}

describe('a new adverse event', () => {
  test('a grade that the term does not define is disabled', async () => {
    await enterEvent('Nausea');

    expect(screen.getByRole('radio', { name: 'Grade 4: Not defined for this term' })).toBeDisabled();
  });

  test('saving without an attribution shows an error', async () => {
    await openForm('adverse-event');
    await pressControl('button', 'Nausea');
    await pressControl('radio', /^Grade 2/);

    await pressControl('button', 'Save adverse event');

    expect(await screen.findByText('Choose an attribution.')).toBeOnTheScreen();
  });

  test('changing the term clears the grade and keeps the other input', async () => {
    await enterEvent('Nausea');

    await pressControl('button', 'Change term');
    await pressControl('button', 'Diarrhea');

    expect(await screen.findByRole('radio', { name: /^Grade 2/ })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Possible' })).toBeChecked();
  });

  test('declining grade 5 keeps the earlier grade', async () => {
    await enterEvent('Diarrhea');

    await pressControl('radio', /^Grade 5/);
    await pressControl('button', 'Cancel');

    await waitFor(() => expect(screen.queryByText('Record a death?')).toBeNull());
    expect(screen.getByRole('radio', { name: /^Grade 2/ })).toBeChecked();
  });

  test('replacing a confirmed grade 5 leaves the event not serious', async () => {
    await enterEvent('Diarrhea');
    await pressControl('radio', /^Grade 5/);
    await pressControl('button', 'Confirm grade 5');
    await screen.findByRole('radio', { name: /^Grade 5/, checked: true });

    await pressControl('radio', /^Grade 3/);

    expect(screen.getByRole('switch', { name: 'Serious' })).not.toBeChecked();
  });

  test('a grade assessed today keeps that date when the onset is earlier', async () => {
    const { server } = await enterEvent('Nausea');
    await pressControl('button', /^Onset/);
    await pressControl('button', 'Yesterday');
    await pressControl('radio', 'Today');

    await pressControl('button', 'Save adverse event');

    await waitFor(() =>
      expect([...server.tables.scoreEntries.values()].at(-1)).toMatchObject({
        grade: 2,
        assessedOn: getPastDate(0),
      }),
    );
  });

  test('three taps on Save record one event', async () => {
    const { server } = await enterEvent('Nausea');
    const saveButton = screen.getByRole('button', { name: 'Save adverse event' });

    for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(saveButton);

    await waitFor(() => expect(server.tables.scoreEntries.size).toBe(2));
    expect(server.tables.toxicities.size).toBe(2);
  });

  test('a failed write keeps the form and its input', async () => {
    await enterEvent('Nausea');
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

    await pressControl('button', 'Save adverse event');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Grade 2/ })).toBeChecked();
  });

  test('a term that is already open can be graded instead of recorded twice', async () => {
    const { server } = await openForm('adverse-event');

    await pressControl('button', 'Fatigue');
    await pressControl('button', /^Add a grade to Fatigue/);
    await pressControl('radio', /^Grade 3/);
    await pressControl('button', 'Save grade');

    await waitFor(() => expect(server.tables.scoreEntries.size).toBe(2));
    expect(server.tables.toxicities.size).toBe(1);
  });
});

describe('a fatal event', () => {
  function openFatalEvent() {
    const chart = new ChartBuilder(STUDY.id);
    const toxicityId = chart.addAdverseEvent('Sepsis', 5, {
      serious: true,
      seriousCriteria: ['death', 'hospitalization'],
      outcome: 'fatal',
      resolvedDate: getPastDate(0),
    });
    const path = `/patients/${chart.patientId}/adverse-events/${toxicityId}`;
    return renderApp({ path, items: chart.takeItems() });
  }

  test('it shows the date of death, and cannot be resolved or reopened', async () => {
    await openFatalEvent();
    await screen.findByRole('button', { name: 'Edit' });

    expect(screen.getByText('Date of death')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Mark resolved|Reopen/ })).toBeNull();
  });

  test('striking its grade 5 reopens it without the death', async () => {
    const { server } = await openFatalEvent();
    await pressControl('button', /^Strike score: grade 5/);
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Wrong grade');

    await pressControl('button', 'Strike score');

    await waitFor(() =>
      expect([...server.tables.toxicities.values()]).toMatchObject([
        { resolvedDate: null, outcome: null, serious: true, seriousCriteria: ['hospitalization'] },
      ]),
    );
  });
});

describe('rights', () => {
  test.each(['coordinator', 'investigator'] as const)(
    "the %s can change the coordinator's attribution",
    async (role) => {
      await openForm('edit-adverse-event', role);

      expect(await screen.findByRole('radio', { name: 'Definite' })).toBeEnabled();
    },
  );

  test("an admin cannot change the coordinator's attribution", async () => {
    await openForm('edit-adverse-event', 'admin');

    expect(await screen.findByRole('radio', { name: 'Definite' })).toBeDisabled();
  });

  test('a monitor gets no form', async () => {
    await openForm('grade', 'monitor');

    expect(await screen.findByText(/^Monitors can read records/)).toBeOnTheScreen();
  });

  test('a struck patient gets no form', async () => {
    const chart = new ChartBuilder(STUDY.id);
    chart.strikeRecord('patients', chart.patientId, 'Enrolled in error');

    await renderApp({ path: `/forms/adverse-event?patientId=${chart.patientId}`, items: chart.takeItems() });

    expect(await screen.findByText('This patient was struck')).toBeOnTheScreen();
  });
});
