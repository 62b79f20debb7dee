import type { Page } from '@playwright/test';

import { captureVariant, STANDARD_PHONE } from '../support/capture-scene';
import { test } from '../support/fixtures';
import { fillFields, getField, getVisibleText, tapButton, tapRadio } from '../support/page-steps';
import { getPatientRow } from '../support/patient-actions';

const ROW_STYLE = `
  main { display: flex; gap: 20px; width: max-content; padding: 2px; }
  img { width: 390px; border-radius: 44px; box-shadow: 0 0 0 2px #C5D2D1; }`;

async function captureImageTag(page: Page, colorScheme: 'light' | 'dark'): Promise<string> {
  const image = await captureVariant(page, { ...STANDARD_PHONE, colorScheme });
  return `<img src="data:image/png;base64,${image.toString('base64')}">`;
}

test.use({ deviceScaleFactor: 2, isMobile: false });

test('the row of screens in the README', async ({ sampleSite, openPhone, page }) => {
  const patientId = sampleSite.getPatientId('S-014');
  const phone = await openPhone(sampleSite.members.coordinator);
  await getPatientRow(phone, 'S-014').waitFor();
  const imageTags = [await captureImageTag(phone, 'light')];

  await phone.goto(`/forms/adverse-event?patientId=${patientId}`);
  await tapButton(phone, 'Nausea');
  await tapRadio(phone, /^Grade 2/);
  await tapRadio(phone, 'Possible');
  imageTags.push(await captureImageTag(phone, 'light'));

  await phone.goto(`/forms/acute-assessment?patientId=${patientId}`);
  await fillFields(phone, { 'Rash area': '30', 'Stool volume': '1200' });
  await getField(phone, 'Stool volume').blur();
  imageTags.push(await captureImageTag(phone, 'light'));

  await phone.goto(`/patients/${patientId}/timeline`);
  await getVisibleText(phone, 'Acute grade').waitFor();
  imageTags.push(await captureImageTag(phone, 'light'));

  await phone.goto(`/patients/${patientId}`);
  await phone.getByRole('tab', { name: 'Drugs' }).click();
  imageTags.push(await captureImageTag(phone, 'dark'));

  await page.setContent(`<style>${ROW_STYLE}</style><main>${imageTags.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: 'output/screenshots/screens.png', omitBackground: true });
});
