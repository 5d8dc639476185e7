// The ways to Property Detail and Unit Detail.
import { openTab, pressButton } from './userActions';

export async function openProperty(name = 'Alder House') {
  await openTab('Properties');
  await pressButton(new RegExp(`^${name}`));
}

export async function openUnit(label = 'Flat 1') {
  await openProperty();
  // The matrix cells' names continue with a comma.
  await pressButton(new RegExp(`^${label}[^,]`));
}
