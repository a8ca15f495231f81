const HEADER = '%PDF-1.4\n';

/** One page in Helvetica, which shows a question mark for a character outside Latin-1. */
export function buildPdf(words: string, paddingBytes = 0): Buffer {
  const lines = words.split('\n').map((line) => `(${escapeText(line)}) '`);
  return assemble([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 612 792] >>',
    '<< /Type /Page /Parent 2 0 R /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    streamOf(`BT /F1 14 Tf 20 TL 72 740 Td\n${lines.join('\n')}\nET`),
    streamOf('\0'.repeat(paddingBytes)),
  ]);
}

/** A valid PDF of exactly this size. */
export function buildPdfOfSize(sizeBytes: number): Buffer {
  const words = `A document of ${sizeBytes} bytes`;
  const smallest = buildPdf(words).length;
  if (sizeBytes < smallest) throw new RangeError(`A PDF needs at least ${smallest} bytes.`);
  return buildPdf(words, sizeBytes - smallest);
}

function assemble(objects: string[]): Buffer {
  const entryCount = objects.length + 1;
  let body = HEADER;
  let table = `xref\n0 ${entryCount}\n${tenDigits(0)} 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${tenDigits(body.length)} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\n`;
  const ending = `startxref\n${tenDigits(body.length)}\n%%EOF\n`;
  return Buffer.from(body + table + trailer + ending, 'latin1');
}

function streamOf(content: string): string {
  return `<< /Length ${tenDigits(content.length)} >>\nstream\n${content}\nendstream`;
}

/** Numbers have one width, so that padding grows the file by exactly its own length. */
function tenDigits(value: number): string {
  return String(value).padStart(10, '0');
}

function escapeText(line: string): string {
  return line.replace(/[\\()]/g, '\\$&').replace(/[^ -~\xa0-\xff]/gu, '?');
}
