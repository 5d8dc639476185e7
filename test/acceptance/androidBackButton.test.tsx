import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildInspection, buildProperty } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { drawStroke } from '../drawSignature';
import { renderEditor, selectEditorTab } from '../editorActions';
import { setPlatform } from '../nativeModules';
import { flushUpdates, launchApp, renderApp } from '../renderApp';
import { enterText, openTab, pressButton } from '../userActions';

const backListeners = new Set<() => boolean>();

beforeEach(() => {
  setPlatform('android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** As on Android, calls the listeners from newest to oldest until one returns true. */
async function pressSystemBack() {
  await act(async () => {
    for (const listener of [...backListeners].reverse()) {
      if (listener()) return;
    }
  });
  await flushUpdates();
}

test('closes a sheet', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/Appearance/);

  await pressSystemBack();

  expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
});

test('returns to the first step of onboarding', async () => {
  await launchApp(new FakeDevice());
  await pressButton('Continue');

  await pressSystemBack();

  expect(screen.getByText('Where are your properties?')).toBeOnTheScreen();
});

test('asks before leaving the editor with unsaved strokes', async () => {
  await renderEditor();
  await selectEditorTab('Signature');
  await drawStroke();

  await pressSystemBack();

  expect(screen.getByText('The signature hasn’t been saved.')).toBeOnTheScreen();
});

describe('on a form', () => {
  async function openPropertyForm() {
    await renderApp();
    await openTab('Properties');
    await pressButton('Add property');
  }

  test('closes it when nothing was typed', async () => {
    await openPropertyForm();

    await pressSystemBack();

    expect(screen.queryByLabelText('Property name')).toBeNull();
  });

  test('asks before discarding typed text', async () => {
    await openPropertyForm();
    await enterText('Property name', 'Alder House');

    await pressSystemBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('dismisses that question without discarding the text', async () => {
    await openPropertyForm();
    await enterText('Property name', 'Alder House');
    await pressSystemBack();

    await pressSystemBack();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Property name')).toHaveDisplayValue('Alder House');
  });
});

describe('in Search', () => {
  async function openInspector() {
    await renderApp({
      properties: [buildProperty()],
      inspections: [buildInspection({ inspectorName: 'Jo Alderton' })],
    });
    await pressButton('Search properties, inspections, people');
    await enterText('Search', 'alderton');
    await pressButton('1 inspection');
  }

  test('returns from an inspector to all results', async () => {
    await openInspector();

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Inspectors' })).toBeOnTheScreen();
  });

  test('returns from an inspection to its inspector', async () => {
    await openInspector();
    await pressButton(/Gas safety/);

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Jo Alderton' })).toBeOnTheScreen();
  });
});
