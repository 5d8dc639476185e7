export const attachments = {
  addFirst: 'Attach the certificate',
  addFirstHint: 'The engineer’s PDF, or a photo',
  addAnother: 'Attach another file',
  added: '{{name}} attached',
  actions: 'Actions for {{name}}',
  type: { 'application/pdf': 'PDF', 'image/jpeg': 'Photo', 'image/png': 'Image' },
  missing: 'Not on this phone',
  photoFileName: 'Certificate photo {{date}}.jpg',
  source: {
    title: 'Attach a certificate',
    file: 'Choose a file',
    fileHint: 'PDF, JPEG or PNG, up to 25 MB',
    camera: 'Take a photo',
    cameraHint: 'Of a paper certificate, flat and in good light',
    recovered: 'Use the photo you just took',
  },
  recovered: {
    title: 'Your photo was kept',
    message:
      'Your phone closed Certday while the camera was open. Fill in the form again, and you’ll be offered the photo when you attach the certificate.',
  },
  viewer: {
    noApp: 'No app on this phone opens this file. You can share it instead.',
    failedTitle: 'This file can’t be shown',
    failedMessage: 'It may be damaged or protected. Share it to open it in another app.',
  },
} as const;
