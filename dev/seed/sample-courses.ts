/** Fictional clinical courses. `getDate` turns a transplant day into its calendar date. */
import { subHours } from 'date-fns/subHours';

import type { ChartBuilder } from './chart-builder';

export type ClinicalCourse = (chart: ChartBuilder, getDate: (transplantDay: number) => string) => void;

export const addSepsisCourse: ClinicalCourse = (chart, getDate) => {
  const sepsisId = chart.addAdverseEvent('Sepsis', 4, {
    onsetDate: getDate(10),
    serious: true,
    seriousCriteria: ['lifeThreatening', 'hospitalization'],
    awareAt: subHours(new Date(), 18).toISOString(),
  });
  chart.addComment(sepsisId, 'Moved to intensive care. Blood cultures are pending.');
  chart.addAdverseEvent('Febrile neutropenia', 3, { onsetDate: getDate(8), attribution: 'probable' });
  chart.addAdverseEvent('Platelet count decreased', 4, { onsetDate: getDate(5), attribution: 'definite' });
  chart.addAdverseEvent('Anemia', 2, { onsetDate: getDate(3), attribution: 'probable' });
  chart.addAdverseEvent('Nausea', 1, { onsetDate: getDate(-2), attribution: 'unlikely' });
  chart.addAcuteAssessment(getDate(7), { skinBsaPct: 0, bilirubinMgDl: 1.1, stoolMlDay: 200 });
  chart.addDrugCourse({ startDate: getDate(-3), dose: 1.5, targetTrough: '5–10 ng/mL' });
};

export const addAcuteGvhdCourse: ClinicalCourse = (chart, getDate) => {
  const nauseaId = chart.addAdverseEvent('Nausea', 2, {
    onsetDate: getDate(-1),
    resolvedDate: getDate(12),
    outcome: 'recovered',
  });
  chart.addScore(nauseaId, 1, getDate(5));

  const mucositisId = chart.addAdverseEvent('Mucositis oral', 1, {
    onsetDate: getDate(5),
    attribution: 'probable',
  });
  chart.addScore(mucositisId, 3, getDate(9));
  chart.strikeRecord('scoreEntries', chart.addScore(mucositisId, 4, getDate(12)), 'Wrong patient');
  chart.addScore(mucositisId, 2, getDate(19));
  chart.addComment(mucositisId, 'Eating soft food again. Rinses continue.');

  chart.addAdverseEvent('Creatinine increased', 1, { onsetDate: getDate(21), actionTaken: 'doseReduced' });
  chart.strikeRecord(
    'toxicities',
    chart.addAdverseEvent('Headache', 1, { onsetDate: getDate(22) }),
    'Entered twice',
  );
  const diarrheaId = chart.addAdverseEvent('Diarrhea', 2, {
    onsetDate: getDate(26),
    attribution: 'probable',
    serious: true,
    seriousCriteria: ['hospitalization'],
    awareAt: `${getDate(29)}T08:00:00Z`,
    reportedAt: `${getDate(29)}T15:30:00Z`,
  });
  chart.addScore(diarrheaId, 3, getDate(29));

  chart.addAcuteAssessment(getDate(7), { skinBsaPct: 0, bilirubinMgDl: 0.8, stoolMlDay: 150 });
  chart.addAcuteAssessment(getDate(14), { skinBsaPct: 0, bilirubinMgDl: 0.9, stoolMlDay: 250 });
  chart.addAcuteAssessment(getDate(21), { skinBsaPct: 14, bilirubinMgDl: 1.2, stoolMlDay: 300 });
  chart.addAcuteAssessment(getDate(28), { skinBsaPct: 27, bilirubinMgDl: 1.6, stoolMlDay: 650 });
  chart.addAcuteAssessment(getDate(32), { skinBsaPct: 30, stoolMlDay: 1200 });

  const tacrolimusId = chart.addDrugCourse({ startDate: getDate(-3), targetTrough: '5–10 ng/mL' });
  chart.addDoseChange(tacrolimusId, 1.5, getDate(20), 'Level high');
  chart.addDrugCourse({
    drug: 'Mycophenolate mofetil',
    dose: 1000,
    startDate: getDate(0),
    stopDate: getDate(27),
  });
  const steroidId = chart.addDrugCourse({
    drug: 'Methylprednisolone',
    dose: 1,
    unit: 'mg/kg',
    route: 'Intravenous',
    frequency: 'Once daily',
    startDate: getDate(28),
  });
  chart.addDoseChange(steroidId, 2, getDate(31), 'No response');
};

export const addChronicGvhdCourse: ClinicalCourse = (chart, getDate) => {
  chart.addAdverseEvent('Lung infection', 2, {
    onsetDate: getDate(130),
    resolvedDate: getDate(144),
    attribution: 'unlikely',
  });
  chart.addAcuteAssessment(getDate(98), {
    criteria: 'magic',
    skinBsaPct: 0,
    bilirubinMgDl: 0.7,
    stoolMlDay: 100,
  });
  chart.addChronicAssessment(getDate(120), {}, 92);
  chart.addChronicAssessment(getDate(150), { skin: 1, mouth: 1 }, 90);
  chart.addChronicAssessment(getDate(180), { skin: 2, mouth: 1, eyes: 1 }, 86);
  const prednisoneId = chart.addDrugCourse({
    drug: 'Prednisone',
    dose: 60,
    frequency: 'Once daily',
    startDate: getDate(180),
  });
  chart.addDoseChange(prednisoneId, 50, getDate(194), 'Taper');
  chart.addDoseChange(prednisoneId, 40, getDate(201), 'Taper');
  chart.addDoseChange(prednisoneId, 30, getDate(208), 'Taper');
};

const COMMON_EVENTS = [
  { termName: 'Nausea', grade: 2, onsetDay: -2, resolvedDay: 10 },
  { termName: 'Neutrophil count decreased', grade: 4, onsetDay: 2, resolvedDay: 15 },
  { termName: 'Platelet count decreased', grade: 3, onsetDay: 4, resolvedDay: 18 },
  { termName: 'Mucositis oral', grade: 2, onsetDay: 6, resolvedDay: 20 },
  { termName: 'Fatigue', grade: 1, onsetDay: 12, resolvedDay: 95 },
  { termName: 'Hypomagnesemia', grade: 1, onsetDay: 24, resolvedDay: 55 },
  { termName: 'Hypertension', grade: 2, onsetDay: 70, resolvedDay: 120 },
];

/** A course without major complications, up to `currentDay`. That number also varies it between patients. */
export function createRoutineCourse(currentDay: number): ClinicalCourse {
  return (chart, getDate) => {
    const events = COMMON_EVENTS.filter(
      ({ onsetDay }, index) => onsetDay <= currentDay && (index + currentDay) % 3 !== 0,
    );
    for (const { termName, grade, onsetDay, resolvedDay } of events) {
      const resolvedDate = resolvedDay <= currentDay ? getDate(resolvedDay) : null;
      chart.addAdverseEvent(termName, grade, { onsetDate: getDate(onsetDay), resolvedDate });
    }
    for (let day = 7; day <= Math.min(currentDay - 2, 100); day += 7) {
      const skinBsaPct = day >= 35 && currentDay % 3 === 1 ? 9 : 0;
      chart.addAcuteAssessment(getDate(day), { skinBsaPct, bilirubinMgDl: 0.9, stoolMlDay: 200 });
    }
    chart.addDrugCourse({ startDate: getDate(-3), dose: 1, targetTrough: '5–10 ng/mL' });
  };
}
