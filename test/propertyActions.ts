// The ways to Property Detail and Unit Detail.
import { openTab, pressButton } from './userActions';

export async function openProperty(name = 'Alder House') {
  await openTab('Properties');
  await pressButton(name);
}

export async function openUnit(label = 'Flat 1') {
  await openProperty();
  await pressButton(label);
}
