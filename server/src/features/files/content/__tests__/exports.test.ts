import { describe, expect, it } from 'vitest';
import { accepts, joined, PNG_START } from './accepts';

const RTF = '{\\rtf1\\ansi{\\fonttbl{\\f0 Arial;}}House rules}';
const WORD_XML = `<?xml version="1.0"?>
  <w:wordDocument xmlns:w="http://schemas.microsoft.com/office/word/2003/wordml"/>`;
const EXCEL_XML = `<?xml version="1.0"?>
  <Workbook xmlns="urn:schemas-microsoft-com:office:spreadsheet"><Table></Table></Workbook>`;
const PAGE = '<html><body><p>House rules</p></body></html>';
const TABLE = '<TABLE><TR><TD>Coffee</TD><TD>3.50</TD></TR></TABLE>';
const DRAWING = '<svg xmlns="http://www.w3.org/2000/svg"><path d="M0,0 L1,1"/></svg>';
const WEB_ARCHIVE = [
  'MIME-Version: 1.0',
  'Content-Type: multipart/related; boundary="part"',
  '',
  '--part',
  'Content-Type: text/html',
  '',
  TABLE,
  '--part--',
].join('\r\n');

describe('an export named .doc', () => {
  it.each([
    ['RTF', RTF],
    ['RTF that ends in a zero byte', `${RTF}\r\n\0`],
    ['Word XML', WORD_XML],
    ['HTML', PAGE],
    ['HTML in UTF-16', Buffer.from(`\ufeff${PAGE}`, 'utf16le')],
    ['a web archive', WEB_ARCHIVE],
  ])('is accepted when it is %s', async (_name, content) => {
    expect(await accepts('doc', content)).toBe(true);
  });

  it.each([
    ['Excel XML', EXCEL_XML],
    ['a drawing', DRAWING],
    ['HTML with a binary file behind it', joined(PAGE, PNG_START)],
  ])('is refused when it is %s', async (_name, content) => {
    expect(await accepts('doc', content)).toBe(false);
  });
});

describe('an export named .xls', () => {
  it.each([
    ['Excel XML', EXCEL_XML],
    ['an HTML table', `\r\n${TABLE}`],
    ['a table after a long style sheet', `<style>${'td {}\n'.repeat(20_000)}</style>${TABLE}`],
    ['a web archive', WEB_ARCHIVE],
    ['comma-separated', 'Item,Amount\r\nCoffee,3.50\r\n'],
    ['semicolon-separated', 'Item;Amount\nCoffee;3\n'],
    ['tab-separated UTF-16', Buffer.from('\ufeffItem\tAmount\r\nCafé\t3.50\r\n', 'utf16le')],
    ['an Excel 2 worksheet', Buffer.from('09000400020010000a000000', 'hex')],
    ['bare Excel 5 records', Buffer.from('0908080000001000000000000a000000', 'hex')],
  ])('is accepted when it is %s', async (_name, content) => {
    expect(await accepts('xls', content)).toBe(true);
  });

  it.each([
    ['RTF', RTF],
    ['Word XML', WORD_XML],
    ['a page with no table', PAGE],
    ['a drawing', DRAWING],
    ['rows with a binary file behind them', joined('Item,Amount\n', PNG_START)],
  ])('is refused when it is %s', async (_name, content) => {
    expect(await accepts('xls', content)).toBe(false);
  });
});
