import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { DocumentViewProps } from '../../src/device/documents';
import type { ImageViewProps } from '../../src/device/images';
import { useDevice } from '../../src/providers/servicesContext';

const PDF_SIGNATURE = '%PDF';

/** The fake printer's files hold HTML, which the browser shows only under that type. */
function createBlob(bytes: Uint8Array): Blob {
  const prefix = new TextDecoder().decode(bytes.subarray(0, PDF_SIGNATURE.length));
  if (prefix.startsWith('<')) return new Blob([bytes.slice()], { type: 'text/html;charset=utf-8' });
  return new Blob([bytes.slice()], {
    type: prefix === PDF_SIGNATURE ? 'application/pdf' : 'image/jpeg',
  });
}

/** Gives the browser a URL for a file in the fake file system. */
function useObjectUrl(uri: string, onError: () => void): string | undefined {
  const { fileSystem } = useDevice();
  const [url, setUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    fileSystem.readBytes(uri).then(
      (bytes) => setUrl(URL.createObjectURL(createBlob(bytes))),
      () => reportError(),
    );
  }, [fileSystem, uri]);

  return url;
}

export function PreviewImageView({ uri, onError, ...props }: ImageViewProps): ReactElement {
  return (
    <Image {...props} source={useObjectUrl(uri, onError)} accessibilityLabel="" onError={onError} />
  );
}

export function PreviewDocumentView({ file, onError }: DocumentViewProps): ReactElement {
  const url = useObjectUrl(file.uri, onError);
  return <iframe title={file.name} src={url} style={{ flex: 1, border: 0, background: 'white' }} />;
}
