// Banks and web tools save text formats as .doc and .xls, knowing that Word and Excel open them.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { OpenFile } from './openFile';
import { isText, textContains } from './text';

const RTF = /^\s*\{\\rtf/;
const MARKUP = /^\s*</;
const WORD_XML = /progid=["']Word\.Document|schemas\.microsoft\.com\/office\/word\/2003\/wordml/;
const EXCEL_XML = /progid=["']Excel\.Sheet|urn:schemas-microsoft-com:office:spreadsheet/;
const HTML = /<(!doctype html|html|head|meta|body|table|div|p|h[1-6])[\s>]/i;
const HTML_TABLE = /<(table|tr|td|th)[\s>]/i;
const MIME_HEADER = /^MIME-Version:/im;
const WEB_ARCHIVE_TYPE = /^Content-Type:\s*(multipart\/related|text\/html)/im;
const DELIMITER = /[,;\t|]/;

type Format =
  'rtf' | 'wordXml' | 'excelXml' | 'html' | 'webArchive' | 'delimited' | 'otherMarkup' | 'other';

export async function isWordExport(file: OpenFile): Promise<boolean> {
  const format = formatOf(file);
  // RTF is not all text: it may hold pictures as raw bytes, and WordPad ends it with a zero.
  if (format === 'rtf') return true;
  return (format === 'wordXml' || format === 'html' || format === 'webArchive') && isText(file);
}

export async function isExcelExport(file: OpenFile): Promise<boolean> {
  const format = formatOf(file);
  if (format === 'html' || format === 'otherMarkup') {
    // The table may come after any amount of styling.
    return (await textContains(file, HTML_TABLE)) && isText(file);
  }
  return (
    (format === 'excelXml' || format === 'delimited' || format === 'webArchive') && isText(file)
  );
}

function formatOf(file: OpenFile): Format {
  const start = legacyHookDecode(file.head);
  if (RTF.test(start)) return 'rtf';
  if (MARKUP.test(start)) return markupFormatOf(start);
  if (MIME_HEADER.test(start) && WEB_ARCHIVE_TYPE.test(start)) return 'webArchive';
  return DELIMITER.test(start) ? 'delimited' : 'other';
}

function markupFormatOf(start: string): Format {
  if (WORD_XML.test(start)) return 'wordXml';
  if (EXCEL_XML.test(start)) return 'excelXml';
  return HTML.test(start) ? 'html' : 'otherMarkup';
}
