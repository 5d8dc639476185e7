export const photos = {
  add: 'Add photo',
  source: {
    camera: 'Take a photo',
    library: 'Choose from library',
    libraryHint_one: 'Room for 1 more',
    libraryHint_other: 'Pick up to {{count}} at once',
  },
  position: '{{number}} of {{total}}',
  label: 'Photo {{number}} of {{total}}',
  recovered_one: 'Your photo was saved',
  recovered_other: 'Your photos were saved',
  viewerTitle: 'Photo',
  missing: {
    title: 'This photo isn’t on this phone',
    message: 'A light backup leaves photos out. Restore a full backup to get it back.',
  },
  deletion: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    done: 'Photo deleted',
  },
} as const;
