export const signature = {
  title: 'Hand the phone to the inspector',
  statement: '{{inspector}} signs this {{name}} record for {{target}}, inspected on {{date}}.',
  unnamedInspector: 'The inspector',
  resultCount: {
    pass: '{{count}} pass',
    fail: '{{count}} fail',
    na: '{{count}} N/A',
    unanswered: '{{count}} not checked',
  },
  pad: {
    instruction: 'Sign above the line',
    emptyLabel: 'Signature pad, empty',
    drawnLabel: 'Signature pad, signed but not saved',
    hint: 'Double-tap and hold, then sign with your finger. Signing is optional.',
  },
  clear: 'Clear',
  nothingDrawn: 'Sign in the box first',
  saved: 'Signature saved',
  imageLabel: 'Inspector’s signature',
  signedTitle: 'Signed',
  signAgain: 'Sign again',
  edited: {
    title: 'Edited after signing',
    message: 'The report says so until the inspector signs again.',
  },
  removal: {
    action: 'Remove',
    title: 'Remove the signature?',
    message: 'The report will say “Not signed” until the inspector signs again.',
    confirm: 'Remove signature',
    done: 'Signature removed',
  },
} as const;
