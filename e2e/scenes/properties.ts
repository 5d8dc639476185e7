import { enterText, openTab, pressButton } from '../preview';
import type { Scene } from '../scene';

async function openPropertyForm(page) {
  await openTab(page, 'Properties');
  await pressButton(page, 'Add property');
}

async function openProperty(page, name = /^Alder House.*units/) {
  await openTab(page, 'Properties');
  await pressButton(page, name);
}

async function addProperty(page) {
  await openPropertyForm(page);
  await enterText(page, 'Property name', 'Mill Cottage');
  await pressButton(page, 'Save');
}

async function openUnit(page, name = /^Flat 2.*Tom Ellis/) {
  await openProperty(page);
  await pressButton(page, name);
}

async function openNewTenant(page) {
  await openUnit(page);
  await pressButton(page, 'New tenant');
}

async function saveNewTenant(page, email: string) {
  await openNewTenant(page);
  await enterText(page, 'Tenant name', 'Maya Osei');
  await enterText(page, 'Tenant email', email);
  await pressButton(page, 'Save new tenant');
}

const propertyScenes: Scene[] = [
  {
    name: 'property-list',
    data: 'sample',
    isMain: true,
    open: (page) => openTab(page, 'Properties'),
  },
  { name: 'property-list-empty', data: 'empty', open: (page) => openTab(page, 'Properties') },
  { name: 'property-list-long', data: 'long', open: (page) => openTab(page, 'Properties') },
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
  { name: 'property-detail', data: 'sample', isMain: true, open: openProperty },
  { name: 'property-detail-long', data: 'long', isMain: true, open: openProperty },
  { name: 'property-detail-new', data: 'empty', open: addProperty },
  {
    name: 'property-detail-missing',
    data: 'sample',
    open: (page) => openProperty(page, /^Canal View.*units/),
  },
  {
    name: 'property-detail-history',
    data: 'sample',
    open: async (page) => {
      await openProperty(page);
      await pressButton(page, 'Show 1 earlier record');
      await page.getByText(/^Stopcock/).scrollIntoViewIfNeeded();
    },
  },
  {
    // A phone with large text has as little room for four cells.
    name: 'property-detail-two-columns',
    data: 'sample',
    open: async (page) => {
      await openProperty(page);
      await page.setViewportSize({ width: 280, height: 844 });
    },
  },
  {
    name: 'property-actions',
    data: 'sample',
    open: async (page) => {
      await openProperty(page);
      await pressButton(page, 'More actions');
    },
  },
  {
    name: 'property-delete',
    data: 'sample',
    open: async (page) => {
      await openProperty(page);
      await pressButton(page, 'More actions');
      await pressButton(page, 'Delete property');
    },
  },
];

const unitScenes: Scene[] = [
  { name: 'unit-detail', data: 'sample', isMain: true, open: openUnit },
  { name: 'unit-detail-long', data: 'long', open: openUnit },
  {
    name: 'unit-detail-empty',
    data: 'empty',
    open: async (page) => {
      await addProperty(page);
      await pressButton(page, 'Add unit');
      await enterText(page, 'Unit label', 'Annexe');
      await pressButton(page, 'Save');
      await pressButton(page, /^Annexe.*No tenant/);
    },
  },
  {
    name: 'unit-form',
    data: 'sample',
    isMain: true,
    open: async (page) => {
      await openUnit(page);
      await pressButton(page, 'Edit');
    },
  },
  {
    name: 'unit-form-error',
    data: 'sample',
    open: async (page) => {
      await openProperty(page);
      await pressButton(page, 'Add unit');
      await pressButton(page, 'Add a joint tenant’s email');
      await enterText(page, 'Unit label', 'flat 1');
      await enterText(page, 'Joint tenant email 1', 'sam@example');
      await pressButton(page, 'Save');
    },
  },
  { name: 'new-tenant', data: 'sample', open: openNewTenant },
  {
    name: 'new-tenant-saved',
    data: 'sample',
    isMain: true,
    open: (page) => saveNewTenant(page, 'maya@example.com'),
  },
  { name: 'new-tenant-saved-no-email', data: 'sample', open: (page) => saveNewTenant(page, '') },
];

export const propertiesScenes: Scene[] = [...propertyScenes, ...unitScenes];
