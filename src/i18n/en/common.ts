export const common = {
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  optional: 'Optional',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  today: 'Today',
  yesterday: 'Yesterday',
  cannotUndo: 'This cannot be undone.',
  loadFailedTitle: 'Could not open your records',
  loadFailedHint: 'Nothing was changed. Try again, or restart the app.',
  saveFailed: 'Could not save. Free up some storage on the phone and try again.',
  missingRecordTitle: 'This record was deleted',
  missingRecordHint: 'It may have been deleted on another phone.',
  previous: { month: 'Previous month', year: 'Previous year' },
  next: { month: 'Next month', year: 'Next year' },
  current: { month: 'Back to this month', year: 'Back to this year' },
};

export const tabs = {
  Home: 'Home',
  Calendar: 'Calendar',
  Cargo: 'Cargo',
  Money: 'Money',
  Maintenance: 'Maintenance',
};

export const units = {
  km: '{{value}} km',
  mi: '{{value}} mi',
  kg: '{{value}} kg',
  meters: '{{value}} m',
  feet: '{{value}} ft',
  percent: '{{value}}%',
  hoursMinutes: '{{hours}} h {{minutes}}',
  minutes: '{{minutes}} min',
  singular: { km: 'km', mi: 'mile' },
};

export const totals = {
  net: 'Net',
  income: 'Income',
  expenses: 'Expenses',
  distance: 'Distance',
  workingTime: 'Working time',
  daysWorked: 'Days worked',
  cargoTrips: 'Cargo trips',
};

export const form = {
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  hasErrors: 'Check the marked fields to save.',
  dateOf: '{{label}} date',
  timeOf: '{{label}} time',
  date: 'Date',
  memo: 'Memo',
  required: 'Fill this in.',
  textTooLong: 'Use at most {{limit}} characters. This has {{length}}.',
  numberErrors: {
    empty: 'Enter a number.',
    zero: 'Enter more than zero.',
    tooLarge: 'Enter less than {{limit}}.',
    notANumber: 'Use digits only, like {{example}}.',
    negative: 'Leave out the minus sign.',
    invalidGrouping: 'The thousands separators are misplaced. Type it like {{example}}.',
    ambiguousSeparator:
      'This separator could mean thousands or decimals. Leave it out, or use two decimals.',
    tooManyDecimals: 'Use at most two decimals.',
    notWhole: 'Use a whole number.',
  },
};
