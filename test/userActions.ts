// What a user does on any screen. Each action waits until the app has responded.
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '../dev/fakes/fakeDevice';

import { flushUpdates } from './renderApp';

type Name = string | RegExp;

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressButton(name: Name) {
  await pressElement(screen.getByRole('button', { name }));
}

export async function doublePressButton(name: Name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

export async function pressRadio(name: Name) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function openTab(name: 'Dashboard' | 'Properties' | 'Inspections' | 'Settings') {
  await pressElement(screen.getByLabelText(name));
}

/** Replaces the field's text, and leaves it focused. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Completes the date picker that is open. */
export async function confirmDate(date: string) {
  await enterText('Date as YYYY-MM-DD', date);
  await pressButton('Done');
}

export async function pickDate(fieldLabel: string, date: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await confirmDate(date);
}

/** Opens Inspection Detail as a tap on its notification does. */
export async function tapReminder(device: FakeDevice, inspectionId = 'inspection-1') {
  await act(async () => device.reminderScheduler.tapReminder(inspectionId));
  await flushUpdates();
}
