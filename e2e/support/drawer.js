// What a newcomer does with the demo's simulator drawer.
import { press } from './workout.js';

export const drawer = (page) => page.getByRole('complementary', { name: 'Simulator' });

export const setNumber = (page, label, text) => drawer(page).getByLabel(label).fill(text);

async function clickFault(page, role, name) {
  await press(page, 'Faults');
  await drawer(page).getByRole(role, { name, exact: true }).click();
}

export const flip = (page, name) => clickFault(page, 'switch', name);

export const setBluetooth = (page, choice) => clickFault(page, 'radio', choice);

export const loadRecording = (page, lines) =>
  drawer(page)
    .locator('input[type=file]')
    .setInputFiles({
      name: 'set.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
