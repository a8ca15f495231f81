export const files = {
  title: 'Files',
  none: 'No files yet',
  noneHint: 'PDF, Word, Excel, PowerPoint and text files sent in this chat show up here.',
  families: { pdf: 'PDF', word: 'Word', excel: 'Excel', powerpoint: 'PowerPoint', text: 'Text' },
  marks: { pdf: 'PDF', word: 'DOC', excel: 'XLS', powerpoint: 'PPT', text: 'TXT' },
  uploading: 'Uploading · {{percent}}%',
  downloading: 'Downloading · {{percent}}%',
  notOpened: "The phone couldn't open this file.",
  tapToRetry: '{{problem}} Tap to retry.',
  badName: '“{{name}}” has a name that is too long to send. Rename it and try again.',
  unreadable: "“{{name}}” couldn't be read. Check that the phone has room, and pick it again.",
} as const;
