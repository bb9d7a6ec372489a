export const dataImport = {
  title: 'Import',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  choose: 'Choose',
  showPreview: 'Show preview',
  import: 'Import',
  importEntries_one: 'Import {{count, number}} entry',
  importEntries_other: 'Import {{count, number}} entries',
  row: 'Row',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  fraction: '{{part, number}} of {{total, number}}',
  nothingNew: 'All these entries are already in your logbook.',
  restoredMilestones_one: '{{count, number}} milestone will be restored.',
  restoredMilestones_other: '{{count, number}} milestones will be restored.',
  intro: {
    title: 'Bring your logbook with you',
    message: 'From Excel (.xlsx), a CSV file, eLogbook or a Sutura export.',
    preview: {
      title: 'You check it first',
      message: 'Nothing is saved until you confirm.',
    },
    privacy: {
      title: 'The file stays on this phone',
      message: 'Patient columns and birth numbers are left out.',
    },
    duplicates: {
      title: 'No duplicates',
      message: 'Import the same file again and only its new rows are added.',
    },
    requirements:
      'Each row needs a date and a procedure. Up to {{megabytes}} MB and {{rowCount, number}} rows.',
  },
  firstSync: {
    title: 'Your logbook is still downloading',
    message: 'Stay online. You can import as soon as it’s here, so that nothing is added twice.',
  },
  progress: {
    reading: 'Reading the file',
    importing: 'Importing entries',
    undoing: 'Undoing the import',
    keepOpen: 'Keep the app open.',
  },
  metrics: {
    new: 'New entries',
    existing: 'Already logged',
    rejected: 'Left out',
  },
  sheets: {
    title: 'Sheets',
    name: 'Sheet {{name}}',
    omitted: 'Other sheets with entries: {{names}}',
    omittedHint: 'They aren’t included. Import them separately.',
  },
  columns: {
    title: 'Columns',
    hint: 'Tap a column to choose what it holds. Date and procedure are required.',
    unnamed: 'Column {{name}}',
    omitted: 'Left out: {{names}}',
    missing: 'Which columns hold the date and the procedure?',
    patientData: 'Patient data is never imported.',
    roleMarkHint: 'The heading is a role, and a tick or your name marks your rows.',
  },
  targets: {
    none: 'Don’t import',
    startTime: 'Start time',
    endTime: 'End time',
    caseCount: 'Number of cases',
    roleMark: 'Role by heading',
  },
  roles: {
    title: 'Roles',
    hint: 'Choose what each value in the file means for your own role.',
    value: '“{{label}}”',
    blank: 'No role given',
    question_one: '{{count, number}} row. What was your role?',
    question_other: '{{count, number}} rows. What was your role?',
    unknown: 'Your role isn’t clear in some rows.',
    assignRemaining: 'Set all unanswered',
  },
  questions: {
    dateOrder: {
      title: 'Day or month first?',
      message: 'The file has dates such as {{example}}.',
    },
    blankDates: {
      title: 'Some rows have no date',
      message: 'The first is row {{example}}. Does the date above them apply?',
    },
    durationUnit: {
      title: 'Hours or minutes?',
      message: 'Durations such as {{example}} have no unit.',
    },
    caseCounts: {
      title: 'Several cases in one row?',
      message: 'How many entries is a row with “{{example}}”?',
    },
    similarEntries: {
      title: 'Already in your logbook?',
      message:
        'Some rows, starting with row {{example}}, match an entry’s date, procedure and role but differ in details.',
    },
  },
  answers: {
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    copyPrevious: 'Use that date',
    hours: 'Hours',
    minutes: 'Minutes',
    manyEntries: 'That many',
    oneEntry: 'Just one',
    add: 'Add as new',
    skip: 'Leave out',
  },
  unanswered: {
    title_one: '{{count, number}} row needs your answer',
    title_other: '{{count, number}} rows need your answer',
    message: 'Rows without an answer are left out.',
    confirm: 'Import the rest',
  },
  summary: {
    title: 'Import complete',
    reward: '+{{xp, number}} XP · Level {{level}}',
    milestones: 'Milestones',
    rejectedHint:
      'Correct the rows that were left out and import the file again. Only they will be added.',
    undo: 'Undo import',
    undone: 'Import undone',
  },
  rejections: {
    unmapped_columns: 'The date or procedure column isn’t chosen',
    different_columns: 'Part of a table with other columns. Move it to its own sheet.',
    extra_cells: 'More cells than headings. Look for a stray comma or semicolon.',
    missing_date: 'No date',
    invalid_date: 'Not a valid date with day, month and year',
    ambiguous_date: 'The order of day and month isn’t clear',
    ambiguous_year: 'The year isn’t clear; write it with four digits',
    date_in_future: 'The date is in the future',
    date_too_early: 'The date is before 1950',
    missing_procedure: 'No procedure',
    merged_procedure: 'The procedure cell is merged with the row above',
    missing_role: 'No role',
    unknown_role: 'Unknown role',
    ambiguous_role: 'Several roles or cases in one row',
    skipped_role: 'Left out by your choice',
    invalid_duration: 'Not a clear duration of 1 minute to 24 hours',
    ambiguous_duration: 'The duration could be hours or minutes',
    invalid_count: 'The number of cases must be from 1 to 99',
    ambiguous_count: 'The row could be one case or several',
    too_long: 'This text is too long',
    duplicate_row: 'Already included from elsewhere in the file',
    similar_entry: 'A similar entry is already in your logbook',
    invalid_entry: 'The entry is damaged',
    invalid_milestone: 'The milestone is damaged',
  },
  fileErrors: {
    empty_file: {
      title: 'The file has no entries',
      message: 'Choose a file with one procedure in each row.',
    },
    file_too_large: {
      title: 'The file is too large',
      message:
        'The limit is {{megabytes}} MB. Remove any pictures, or split it into smaller files.',
    },
    too_many_rows: {
      title: 'Too many rows',
      message: 'The limit is {{rowCount, number}} rows. Split the file and import each part.',
    },
    workbook_too_large: {
      title: 'The workbook is too large to open',
      message: 'Copy just the rows with your procedures into a new workbook and import that.',
    },
    unsupported_encoding: {
      title: 'Save the file as UTF-8',
      message:
        'Accents would be garbled in its current encoding. In Excel, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
    },
    unsupported_format: {
      title: 'This format can’t be imported',
      message:
        'Choose an .xlsx or CSV file, or a Sutura JSON export. Save an .xls, .ods or Numbers file as .xlsx first.',
    },
    password_protected: {
      title: 'The workbook has a password',
      message:
        'In Excel, open File, Info, Protect Workbook, remove the password and save a copy. Delete the copy after importing.',
    },
    invalid_quotes: {
      title: 'A quotation mark is out of place',
      message: 'Check row {{rowNumber}}. Correct it, or save the file as .xlsx.',
    },
    newer_export: {
      title: 'Update Sutura first',
      message: 'This export comes from a newer version of the app.',
    },
    damaged_file: {
      title: 'The file can’t be read',
      message: 'It may be damaged or only partly downloaded. Save or download it again.',
    },
  },
};
