import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty } from '../../dev/builders';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

const RECORDS = {
  properties: [buildProperty()],
  inspections: [
    buildInspection(),
    buildInspection({ id: 'inspection-2', type: 'eicr', inspectionDate: '2026-05-01' }),
  ],
};

test('check 10: the CSV has a header row and a row for each of two inspections', async () => {
  const device = await renderApp(RECORDS);
  await openTab('Settings');

  await pressButton(/Export CSV/);

  const [file] = device.shareSheet.sharedFiles;
  expect((await device.fileSystem.readText(file.uri)).split('\r\n')).toEqual([
    '\uFEFFproperty,unit,type,inspection_date,expiry_date,status,overall_result,inspector_name,inspector_company,certificate_ref,items_pass,items_fail,items_na',
    'Alder House,,Gas safety,2026-06-01,2027-06-01,valid,pass,,,,0,0,0',
    'Alder House,,EICR,2026-05-01,2027-06-01,valid,pass,,,,0,0,0',
    '',
  ]);
});

test('explains a full disk', async () => {
  const device = await renderApp(RECORDS);
  await openTab('Settings');
  device.fileSystem.isDiskFull = true;

  await pressButton(/Export CSV/);

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('shares nothing when the disk is full', async () => {
  const device = await renderApp(RECORDS);
  await openTab('Settings');
  device.fileSystem.isDiskFull = true;

  await pressButton(/Export CSV/);

  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('says so when there is nothing to export', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton(/Export CSV/);

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});
