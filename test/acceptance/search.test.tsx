import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty } from '../../dev/builders';
import { renderApp } from '../renderApp';
import { enterText, pressButton } from '../userActions';

async function searchForCompany() {
  await renderApp({
    properties: [buildProperty()],
    inspections: [
      buildInspection({ id: 'gas', inspectorCompany: 'Okafor Heating' }),
      buildInspection({ id: 'alarm', type: 'alarm', inspectorCompany: 'Okafor Heating' }),
      buildInspection({ id: 'eicr', type: 'eicr', inspectorCompany: 'Hale Electrical' }),
    ],
  });
  await pressButton('Search properties, inspections, people');
  await enterText('Search', 'okafor heating');
}

test('check 12: a company name lists its inspections and no others', async () => {
  await searchForCompany();

  expect(screen.getByText('Gas safety')).toBeOnTheScreen();
  expect(screen.getByText('Smoke & CO alarm')).toBeOnTheScreen();
  expect(screen.queryByText('EICR')).not.toBeOnTheScreen();
});

test('check 12: tapping a result opens that inspection', async () => {
  await searchForCompany();

  await pressButton('Smoke & CO alarm');

  expect(screen.getByRole('heading', { name: 'Smoke & CO alarm' })).toBeOnTheScreen();
});
