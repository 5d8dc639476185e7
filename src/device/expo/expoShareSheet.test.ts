import { shareAsync } from 'expo-sharing';

import { expoShareSheet } from './expoShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the file with its MIME type', async () => {
  const uri = 'file:///cache/Si%C3%A2n.csv';

  await expoShareSheet.shareFile({ uri, name: 'Siân.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
});
