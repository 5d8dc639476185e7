import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps, FileViewer, SharedFile } from '../documents';

import { logError } from './nativeErrors';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Shows one local file. Attachments come from other people, so scripts and links are off. */
function DocumentView({ file, onError }: DocumentViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: file.uri }}
      accessibilityLabel={file.name}
      allowingReadAccessToURL={file.uri}
      // The library opens any URL outside this list in the browser, without calling the filter.
      originWhitelist={['*']}
      // WebKit may respell the URI. Read access already limits file URLs to this one.
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:///')}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      incognito
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

async function openFile({ uri, mimeType }: SharedFile): Promise<boolean> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
    return true;
  } catch (error) {
    // A missing viewer has no error code of its own.
    logError(`Failed to start a viewer: mimeType=${mimeType}`, error);
    return false;
  }
}

/** Android's web view cannot show a PDF. */
export function createFileViewer(): FileViewer {
  return Platform.OS === 'ios' ? { kind: 'inline', DocumentView } : { kind: 'external', openFile };
}
