import type { Page } from '@playwright/test';
import { chooseOption, getButton, getField } from './controls.ts';

/** Opens the form and describes an uninsulated house of 100 m², without submitting. */
export async function fillDiagnosisForm(page: Page, heating = 'Electric heaters') {
  await getButton(page, 'Start the diagnosis').click();
  await getField(page, 'Surface area').fill('100');
  await getField(page, 'Year built').fill('1970');
  await chooseOption(page, 'Main heating', heating);
  await chooseOption(page, 'Hot water', 'Electric tank');
  await chooseOption(page, 'Glazing', 'Single');
}

export function getClassTile(page: Page, energyClass: string) {
  return page.getByRole('img', { name: `Class ${energyClass}`, exact: true });
}
