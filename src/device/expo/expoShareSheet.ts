import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../sharing';

export const expoShareSheet: ShareSheet = {
  // Android chooses receivers by `mimeType`, and iOS by the file's extension.
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
