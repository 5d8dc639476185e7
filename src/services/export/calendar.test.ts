import ICAL from 'ical.js';

import { buildInspection, buildProperty, buildUnit } from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { seedDevice } from '../../../dev/seedDevice';

import { createCalendarFile } from './calendar';

/** Exports, and reads the events back with another library. */
async function exportEvents(records = {}) {
  const device = new FakeDevice();
  const services = await seedDevice(device, {
    properties: [buildProperty()],
    inspections: [buildInspection()],
    ...records,
  });
  const file = await createCalendarFile(services);
  const calendar = new ICAL.Component(ICAL.parse(await device.fileSystem.readText(file.uri)));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

test('writes an all-day event on the expiry date', async () => {
  const [event] = await exportEvents();

  expect([event.startDate.toString(), event.endDate.toString()]).toEqual([
    '2027-06-01',
    '2027-06-02',
  ]);
});

test('alerts at 09:00 on the days 30, 14 and 7 before', async () => {
  const [event] = await exportEvents();

  const triggers = event.component
    .getAllSubcomponents('valarm')
    .map((alarm) => alarm.getFirstPropertyValue('trigger').toString());

  expect(triggers).toEqual(['-P29DT15H', '-P13DT15H', '-P6DT15H']);
});

test('keeps brackets, accents, commas and semicolons in names', async () => {
  const [event] = await exportEvents({
    properties: [
      buildProperty({
        name: 'Tŷ Siân; Café, Łódź',
        addressLine1: '1 High St; rear',
        city: 'Leeds',
      }),
    ],
    units: [buildUnit({ label: 'Flat 1/2 [rear]' })],
    inspections: [buildInspection({ unitId: 'unit-1' })],
  });

  expect([event.summary, event.location]).toEqual([
    'Gas safety expires: Tŷ Siân; Café, Łódź, Flat 1/2 [rear]',
    '1 High St; rear, Leeds',
  ]);
});

test('keeps the UID when the expiry changes', async () => {
  const [firstEvent] = await exportEvents();

  const [secondEvent] = await exportEvents({
    inspections: [buildInspection({ expiryDate: '2027-07-01' })],
  });

  expect([firstEvent.uid, secondEvent.uid]).toEqual([
    'inspection-1@certday',
    'inspection-1@certday',
  ]);
});

test('leaves out renewed, archived and undated records', async () => {
  const events = await exportEvents({
    inspections: [
      buildInspection({ id: 'renewed' }),
      buildInspection({ id: 'current', supersedesInspectionId: 'renewed' }),
      buildInspection({ id: 'archived', archivedAt: '2026-12-01T10:00:00.000Z' }),
      buildInspection({ id: 'undated', type: 'periodic', expiryDate: null }),
    ],
  });

  expect(events.map((event) => event.uid)).toEqual(['current@certday']);
});
