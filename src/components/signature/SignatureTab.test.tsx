import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildSignature } from '../../../dev/builders';
import { drawStroke } from '../../../test/drawSignature';
import { selectEditorTab } from '../../../test/editorActions';
import { openChecklist } from '../../../test/mediaActions';
import { readRecords } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import * as signaturePath from '../../domain/signaturePath';

const UNSAVED_PAD_LABEL = 'Signature pad, signed but not saved';

async function openSignatureTab(options = {}) {
  const device = await openChecklist(options);
  await selectEditorTab('Signature');
  return device;
}

async function readSignature(device) {
  return (await readRecords(device)).inspections[0].signature;
}

// `fireGestureHandler` always activates and ends a gesture, so it cannot tap or stop mid-stroke.
function emitTouch(callbackName: 'onBegin' | 'onUpdate' | 'onFinalize', point = {}) {
  act(() => getByGestureTestId('signature-stroke').handlers[callbackName](point));
}

test('stores the strokes with the canvas size and the time', async () => {
  const device = await openSignatureTab();
  await drawStroke();
  await drawStroke();

  await pressButton('Save');

  expect(await readSignature(device)).toEqual({
    strokes: [expect.arrayContaining([{ x: 90, y: 60 }]), expect.any(Array)],
    canvasWidth: 330,
    canvasHeight: 240,
    signedAt: expect.stringMatching(/^2027-01-09T12:00/),
  });
});

test('stores a tap as a stroke of one point', async () => {
  const device = await openSignatureTab();
  emitTouch('onBegin', { x: 50, y: 60 });
  emitTouch('onUpdate', { x: 50, y: 60 });
  emitTouch('onFinalize');

  await pressButton('Save');

  expect((await readSignature(device)).strokes).toEqual([[{ x: 50, y: 60 }]]);
});

test('renders only the stroke in progress when the finger moves', async () => {
  await openSignatureTab();
  await drawStroke();
  emitTouch('onBegin', { x: 1, y: 2 });
  const createPath = jest.spyOn(signaturePath, 'createSignaturePath');

  emitTouch('onUpdate', { x: 3, y: 4 });

  expect(createPath).toHaveBeenCalledTimes(1);
  expect(createPath).toHaveBeenCalledWith([
    [
      { x: 1, y: 2 },
      { x: 3, y: 4 },
    ],
  ]);
});

test('empties the pad on Clear', async () => {
  await openSignatureTab();
  await drawStroke();

  await pressButton('Clear');

  expect(screen.getByLabelText('Signature pad, empty')).toBeOnTheScreen();
});

test('does not save an empty pad', async () => {
  const device = await openSignatureTab();

  await pressButton('Save');

  expect(screen.getByText('Sign in the box first')).toBeOnTheScreen();
  expect(await readSignature(device)).toBeNull();
});

test('signs a complete inspection without reopening it', async () => {
  const device = await openSignatureTab({ state: 'complete' });
  await drawStroke();

  await pressButton('Save');

  expect((await readRecords(device)).inspections).toMatchObject([
    { state: 'complete', signature: { canvasWidth: 330 } },
  ]);
});

test('keeps unsaved strokes across a tab switch', async () => {
  await openSignatureTab();
  await drawStroke();

  await selectEditorTab('Details');
  await selectEditorTab('Signature');

  expect(screen.getByLabelText(UNSAVED_PAD_LABEL)).toBeOnTheScreen();
});

test('asks before going back with unsaved strokes', async () => {
  await openSignatureTab();
  await drawStroke();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(UNSAVED_PAD_LABEL)).toBeOnTheScreen();
});

test('goes back without a question after Save', async () => {
  await openSignatureTab();
  await drawStroke();
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('explains a full disk', async () => {
  const device = await openSignatureTab();
  await drawStroke();
  jest.spyOn(device.sqlConnection, 'executeSql').mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Save');

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('keeps the strokes when the save fails', async () => {
  const device = await openSignatureTab();
  await drawStroke();
  jest.spyOn(device.sqlConnection, 'executeSql').mockRejectedValueOnce(new Error('disk is full'));
  await pressButton('Save');

  await pressButton('OK');

  expect(screen.getByLabelText(UNSAVED_PAD_LABEL)).toBeOnTheScreen();
});

test('clears "Edited after signing" when the inspector signs again', async () => {
  const editedAfterSigningAt = '2027-01-08T09:00:00.000Z';
  await openSignatureTab({ signature: buildSignature(), editedAfterSigningAt });
  expect(screen.getByText('Edited after signing')).toBeOnTheScreen();

  await pressButton('Sign again');
  await drawStroke();
  await pressButton('Save');

  expect(screen.getByLabelText('Inspector’s signature')).toBeOnTheScreen();
  expect(screen.queryByText('Edited after signing')).toBeNull();
});

test('keeps the saved signature when signing again is cancelled', async () => {
  await openSignatureTab({ signature: buildSignature() });

  await pressButton('Sign again');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Inspector’s signature')).toBeOnTheScreen();
});

test('keeps a saved signature until its removal is confirmed', async () => {
  const device = await openSignatureTab({ signature: buildSignature() });

  await pressButton('Remove');

  expect(await readSignature(device)).not.toBeNull();
});

test('removes a saved signature after confirmation', async () => {
  const device = await openSignatureTab({ signature: buildSignature() });
  await pressButton('Remove');

  await pressButton('Remove signature');

  expect(await readSignature(device)).toBeNull();
});
