export const renewal = {
  renew: 'Renew',
  continueRenewal: 'Continue renewal',
  link: {
    action: 'Link to another record',
    description: 'If one of them replaces the other',
    replace: {
      title: 'Does this replace the last one?',
      message:
        'The earlier record stays in your history. It stops counting as overdue and stops reminding you.',
      confirm: 'Replace it',
      done: 'The earlier record is now history',
    },
    history: {
      title: 'Is this an earlier record?',
      message:
        'You already have this newer record. The older one can join its history, where it won’t count as overdue or remind you.',
      confirm: 'Add to history',
      done: 'Added to the history',
    },
    draftNote: 'That happens once the draft is complete.',
    keep_one: 'Keep both',
    keep_other: 'Keep them all',
  },
  unlink: {
    action: 'Unlink from history',
    description: 'If it belongs on its own, like a second boiler',
    title: 'Unlink this record?',
    message:
      'Nothing is deleted. This record leaves the history and is tracked by its own expiry date.',
    confirm: 'Unlink',
    done: 'Record unlinked',
  },
  archive: {
    description: 'Keeps it, without warnings or reminders',
    done: 'Marked as no longer needed',
    bannerTitle: 'Kept for your records',
    bannerMessage: 'No warnings or reminders since {{date}}.',
  },
  unarchive: {
    action: 'Track it again',
    description: 'Brings back its warnings and reminders',
    done: 'Tracking this record again',
  },
  repair: {
    action: 'Record repair',
    description: 'Clears the warning, and keeps the result',
    question: 'When was it repaired?',
    anotherDay: 'Another day',
    date: 'Repair date',
    invalidTitle: 'Check the repair date',
    invalidMessage: 'Choose a day from the inspection on {{date}} up to today.',
    done: 'Repair recorded',
    repaired: 'Repaired {{date}}',
    needed: 'Repairs needed',
    neededMessage: 'This stays on your dashboard until you record the repair or renew it.',
    remove: 'Undo repair',
    removeDescription: 'Shows the record as failed again',
    removeTitle: 'Undo the repair?',
    removeMessage: 'Its date is deleted, and the record shows as failed again.',
    removed: 'Repair removed',
  },
  history: {
    title: 'History',
    thisRecord: 'This record',
    renewedMessage: 'A newer record has taken its place.',
    openLatest: 'See latest',
  },
} as const;
