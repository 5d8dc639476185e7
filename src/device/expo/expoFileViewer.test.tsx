import { fireEvent, render, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';

import { buildNativeError, setPlatform, spyOnErrorLog } from '../../../test/nativeModules';

import { createFileViewer } from './expoFileViewer';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.contentUri = uri.replace('file:///', 'content://provider/');
    }
  },
}));

const FILE = {
  uri: 'file:///cache/Gas%20safety.pdf',
  name: 'Gas safety.pdf',
  mimeType: 'application/pdf',
};

describe('ios', () => {
  function renderWebView(onError = jest.fn()) {
    setPlatform('ios');
    const { DocumentView } = createFileViewer();
    render(<DocumentView file={FILE} onError={onError} />);
    return screen.getByLabelText('Gas safety.pdf');
  }

  test('lets the web view read the one file only', () => {
    expect(renderWebView().props).toMatchObject({
      source: { uri: FILE.uri },
      allowingReadAccessToURL: FILE.uri,
    });
  });

  test('runs no scripts and previews no links', () => {
    expect(renderWebView().props).toMatchObject({
      javaScriptEnabled: false,
      allowsLinkPreview: false,
    });
  });

  test('hands no link to the browser', () => {
    expect(renderWebView().props.originWhitelist).toEqual(['*']);
  });

  test.each([
    [FILE.uri, true],
    [`${FILE.uri}#page=2`, true],
    ['https://example.com/', false],
    ['file://example.com/report.pdf', false],
    ['tel:02079460000', false],
  ])('a request for %s loads: %s', (url, expected) => {
    expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
  });

  test.each(['error', 'contentProcessDidTerminate'])('reports the %s event', (eventName) => {
    const onError = jest.fn();

    fireEvent(renderWebView(onError), eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('android', () => {
  beforeEach(() => setPlatform('android'));

  test('opens a content URI in another app, with read permission', async () => {
    expect(await createFileViewer().openFile(FILE)).toBe(true);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://provider/cache/Gas%20safety.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('returns false when no app opens the type', async () => {
    spyOnErrorLog();
    startActivityAsync.mockRejectedValueOnce(buildNativeError('ERR_UNEXPECTED'));

    expect(await createFileViewer().openFile(FILE)).toBe(false);
  });
});
