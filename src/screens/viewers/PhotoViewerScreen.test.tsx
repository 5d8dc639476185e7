import { fireEvent, screen, within } from '@testing-library/react-native';

import { openChecklist } from '../../../test/mediaActions';
import { listStoredFileUris } from '../../../test/mediaRecords';
import { pressButton, pressRadio } from '../../../test/userActions';

test('opens at the photo that was pressed', async () => {
  await openChecklist({ photoCount: 3 });

  await pressButton('Photo 2 of 3');

  expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
});

test('moves to the photo whose thumbnail is pressed', async () => {
  await openChecklist({ photoCount: 3 });
  await pressButton('Photo 1 of 3');

  await pressRadio('Photo 3 of 3');

  expect(screen.getByRole('heading', { name: '3 of 3' })).toBeOnTheScreen();
});

test('stays open on the other photos after a deletion', async () => {
  await openChecklist({ photoCount: 2 });
  await pressButton('Photo 2 of 2');

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
});

test('deletes the photo in view', async () => {
  const device = await openChecklist({ photoCount: 2 });
  await pressButton('Photo 2 of 2');

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(listStoredFileUris(device)).toEqual(['file:///documents/photos/photo-1.jpg']);
});

test('keeps the photo when the deletion is cancelled', async () => {
  const device = await openChecklist({ photoCount: 1 });
  await pressButton('Photo 1 of 1');

  await pressButton('Delete photo');
  await pressButton('Close');

  expect(listStoredFileUris(device)).toHaveLength(1);
});

test('returns to the checklist after the last photo is deleted', async () => {
  await openChecklist({ photoCount: 1 });
  await pressButton('Photo 1 of 1');

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});

test('offers no deletion on a complete inspection', async () => {
  await openChecklist({ state: 'complete', photoCount: 1 });

  await pressButton('Photo 1 of 1');

  expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('shows a placeholder when the file fails to load', async () => {
  await openChecklist({ photoCount: 1 });
  await pressButton('Photo 1 of 1');

  fireEvent(
    within(screen.getByTestId('child-0')).getByTestId('image-view', {
      includeHiddenElements: true,
    }),
    'error',
  );

  expect(screen.getByText('This photo isn’t on this phone')).toBeOnTheScreen();
});
