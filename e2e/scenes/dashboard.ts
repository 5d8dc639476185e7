import { openTab, pressButton, pressRadio } from '../preview';
import type { Scene } from '../scene';

async function scrollToChart(page) {
  await page.getByRole('button', { name: /^Expiring in the next 12/ }).scrollIntoViewIfNeeded();
}

async function openUpcoming(page) {
  await pressButton(page, /^Expiring in the next 12 months/);
}

async function openSearch(page) {
  await pressButton(page, 'Search properties, inspections, people');
}

async function searchFor(page, text: string) {
  await openSearch(page);
  await page.getByRole('searchbox').fill(text);
}

async function deleteInspection(page, name: RegExp) {
  await pressButton(page, name);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Delete/);
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function openInspectionList(page) {
  await openTab(page, 'Inspections');
}

async function chooseFilter(page, name: string, choice: string | RegExp) {
  await pressButton(page, new RegExp(`^${name}:`));
  await pressRadio(page, choice);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

// The next four functions run in the page, before launch.
async function dropDeliveriesTable(device) {
  await device.sqlConnection.executeSql('DROP TABLE deliveries', []);
}

async function deleteInspections(device) {
  await device.sqlConnection.executeSql('DELETE FROM inspections', []);
}

async function deleteEicrs(device) {
  await device.sqlConnection.executeSql(`DELETE FROM inspections WHERE type = 'eicr'`, []);
}

async function clearDashboardWarnings(device) {
  const statements = [
    `DELETE FROM inspections WHERE expiry_date < '2027-03-01' OR state = 'draft'`,
    `DELETE FROM inspections WHERE overall_result = 'fail' OR property_id = 'weaver'`,
    `UPDATE properties SET required_types = '[]'`,
  ];
  for (const statement of statements) await device.sqlConnection.executeSql(statement, []);
}

const dashboardScreenScenes: Scene[] = [
  { name: 'dashboard', data: 'sample', isMain: true },
  { name: 'dashboard-chart', data: 'sample', isMain: true, open: scrollToChart },
  { name: 'dashboard-empty', data: 'empty', isMain: true },
  { name: 'dashboard-no-inspections', data: 'sample', beforeLaunch: deleteInspections },
  { name: 'dashboard-in-date', data: 'sample', beforeLaunch: clearDashboardWarnings },
  {
    name: 'dashboard-missing-sheet',
    data: 'sample',
    beforeLaunch: deleteEicrs,
    open: (page) => pressButton(page, /^Alder House.*missing/),
  },
  { name: 'dashboard-error', data: 'sample', beforeLaunch: dropDeliveriesTable },
  { name: 'dashboard-long', data: 'long' },
  { name: 'dashboard-large', data: 'large' },
  { name: 'upcoming', data: 'sample', isMain: true, open: openUpcoming },
];

const searchScenes: Scene[] = [
  { name: 'search-prompt', data: 'sample', open: openSearch },
  { name: 'search', data: 'sample', isMain: true, open: (page) => searchFor(page, 'weaver') },
  { name: 'search-capped', data: 'sample', open: (page) => searchFor(page, 'al') },
  { name: 'search-long', data: 'long', open: (page) => searchFor(page, 'weaver') },
  { name: 'search-no-results', data: 'sample', open: (page) => searchFor(page, 'windmill') },
  {
    name: 'search-group',
    data: 'sample',
    isMain: true,
    open: async (page) => {
      await searchFor(page, 'alder');
      await pressButton(page, /^See all \d+: Inspections$/);
    },
  },
  {
    name: 'search-none-left',
    data: 'sample',
    open: async (page) => {
      await searchFor(page, 'anand');
      await pressButton(page, /2 inspections$/);
      await deleteInspection(page, /^EPC/);
      await deleteInspection(page, /^HMO licence/);
    },
  },
  {
    name: 'search-inspector',
    data: 'sample',
    open: async (page) => {
      await searchFor(page, 'heating');
      await pressButton(page, /\d+ inspections$/);
    },
  },
];

const inspectionListScenes: Scene[] = [
  { name: 'inspection-list', data: 'sample', isMain: true, open: openInspectionList },
  { name: 'inspection-list-empty', data: 'empty', open: openInspectionList },
  {
    name: 'inspection-list-filtered',
    data: 'sample',
    open: async (page) => {
      await openInspectionList(page);
      await chooseFilter(page, 'Type', 'Gas safety');
    },
  },
  {
    name: 'inspection-list-status-sheet',
    data: 'sample',
    open: async (page) => {
      await openInspectionList(page);
      await pressButton(page, /^Status:/);
    },
  },
  {
    name: 'inspection-list-no-match',
    data: 'sample',
    open: async (page) => {
      await pressButton(page, /^Overdue:/);
      await chooseFilter(page, 'Property', 'Canal View');
    },
  },
  {
    name: 'inspection-list-long',
    data: 'long',
    open: async (page) => {
      await openInspectionList(page);
      await chooseFilter(page, 'Property', /^Alder House/);
    },
  },
];

export const dashboardScenes = [...dashboardScreenScenes, ...searchScenes, ...inspectionListScenes];
