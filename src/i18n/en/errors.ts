export const errors = {
  unexpected: {
    title: 'Something went wrong',
    message: 'That didn’t work, and your saved records are unchanged. Please try again.',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    message: 'Your saved records are unchanged. Free up some space, then try again.',
  },
  databaseTooNew: {
    title: 'Update Certday to open your records',
    message: 'They were saved by a newer version of the app. Nothing has been deleted.',
  },
  recordNotFound: {
    title: 'This record is gone',
    message: 'It was deleted, so the change couldn’t be saved.',
  },
  inspectionReadOnly: {
    title: 'This inspection is complete',
    message: 'Reopen it to make changes.',
  },
  cameraPermissionDenied: {
    title: 'Certday can’t use the camera',
    message: 'Allow camera access in your phone’s settings, then try again.',
  },
  photoLimitReached: {
    title: 'Maximum 5 photos per item',
    message: 'Delete a photo to make room for another.',
  },
  imageUnreadable: {
    title: 'That photo can’t be read',
    message: 'It may be damaged, or not downloaded to this phone. Try another one.',
  },
  attachmentLimitReached: {
    title: 'Maximum 10 attachments per inspection',
    message: 'Delete an attachment to make room for another.',
  },
  attachmentTooLarge: {
    title: 'That file is too large',
    message: '{{name}} is over 25 MB. Ask for a smaller copy, or take a photo of it.',
  },
  attachmentTypeUnsupported: {
    title: 'That type of file can’t be attached',
    message: '{{name}} isn’t a PDF, JPEG or PNG file.',
  },
  attachmentEmpty: {
    title: 'That file is empty',
    message: '{{name}} may not have finished downloading. Download it again, then attach it.',
  },
  fileMissing: {
    title: 'That file isn’t on this phone',
    message: '{{name}} wasn’t in the backup you restored. Restore a full backup, or add it again.',
  },
  printFailed: {
    title: 'The PDF couldn’t be made',
    message: 'Try again. If it keeps happening, close Certday and open it again.',
  },
  linkUnsupported: {
    title: 'No app can open this',
    message: 'This device has no app set up for it.',
  },
  archiveTooLarge: {
    title: 'Too much for one file',
    message: '{{cause}}',
  },
  backupUnverified: {
    title: 'The backup failed its check',
    message: '{{cause}} It wasn’t kept. Check that your phone has free space, then try again.',
  },
  backupUnreadable: {
    title: "This backup can't be read",
    message: '{{cause}} Nothing on this phone has changed.',
  },
};
