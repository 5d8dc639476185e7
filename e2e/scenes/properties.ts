import { enterText, openTab, pressButton } from '../preview';
import type { Scene } from '../scene';

async function openPropertyForm(page) {
  await openTab(page, 'Properties');
  await pressButton(page, 'Add property');
}

export const propertiesScenes: Scene[] = [
  {
    name: 'property-list',
    data: 'sample',
    isMain: true,
    open: (page) => openTab(page, 'Properties'),
  },
  { name: 'property-form', data: 'sample', isMain: true, open: openPropertyForm },
  {
    name: 'property-form-error',
    data: 'sample',
    open: async (page) => {
      await openPropertyForm(page);
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'property-form-discard',
    data: 'sample',
    open: async (page) => {
      await openPropertyForm(page);
      await enterText(page, 'Property name', 'Mill Cottage');
      await pressButton(page, 'Close');
    },
  },
];
