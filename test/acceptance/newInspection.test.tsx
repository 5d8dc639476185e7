import { screen } from '@testing-library/react-native';

import { buildProperty } from '../../dev/builders';
import { openNewInspection } from '../recordActions';
import { readRecords } from '../renderApp';
import { enterText, pressButton, pressRadio } from '../userActions';

async function startLegionellaInspection() {
  const device = await openNewInspection();
  await pressRadio('Custom');
  await enterText('Custom type name', 'Legionella');
  await pressButton('Start inspection');
  return device;
}

test('check 2: a UK gas inspection is pre-filled, with a flue check', async () => {
  await openNewInspection();

  await pressRadio('Gas safety');
  await pressButton('Start inspection');

  expect(screen.getByText('0 of 16 checked')).toBeOnTheScreen();
  expect(
    await screen.findByText('Boiler flue and terminal are sound along their whole length'),
  ).toBeOnTheScreen();
});

test('check 3: a US electrical inspection has a GFCI test', async () => {
  await openNewInspection({ properties: [buildProperty({ region: 'US' })] });

  await pressRadio('Electrical');
  await pressButton('Start inspection');

  expect(await screen.findByText('GFCI test: every device trips and resets')).toBeOnTheScreen();
});

test('check 4: a custom inspection starts empty', async () => {
  await startLegionellaInspection();

  expect(screen.getByRole('heading', { name: 'Legionella' })).toBeOnTheScreen();
  expect(screen.getByText('No items yet')).toBeOnTheScreen();
});

test('check 4: items can be added to a custom inspection', async () => {
  const device = await startLegionellaInspection();

  await pressButton('Add item');
  await enterText('What should be checked?', 'Tank lid is sealed');
  await pressButton('Add');

  expect(screen.getByText('Tank lid is sealed')).toBeOnTheScreen();
  expect((await readRecords(device)).checklistItems).toMatchObject([
    { text: 'Tank lid is sealed' },
  ]);
});
