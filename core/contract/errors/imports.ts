export const importErrors = {
  import_not_csv: [400, 'This is a workbook, not a CSV file. Save it as "CSV UTF-8" and try again'],
  import_bad_encoding: [
    400,
    'The file is not UTF-8 text. Open it in Excel, choose Save As, and pick "CSV UTF-8"',
  ],
  import_malformed: [400, 'A quotation mark is not closed, or a row is too long'],
  import_no_email_column: [400, 'No row of column names was found. One column must be named Email'],
  import_duplicate_column: [400, 'Two columns mean the same. Remove or rename one of them'],
  import_empty: [400, 'The file has no riders in it'],
  import_too_many_rows: [413, 'The file has more than 50,000 rows. Split it into smaller files'],
} as const
