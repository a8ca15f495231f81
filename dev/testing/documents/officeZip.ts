import { buildZip } from './zip';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const OFFICE = 'application/vnd.openxmlformats-officedocument';

export function buildDocx(words: string): Buffer {
  const paragraphs = linesOf(words).map((line) => `<w:p><w:r><w:t>${line}</w:t></w:r></w:p>`);
  return buildZip({
    '[Content_Types].xml': buildContentTypes({
      '/word/document.xml': `${OFFICE}.wordprocessingml.document.main+xml`,
      '/word/styles.xml': `${OFFICE}.wordprocessingml.styles+xml`,
    }),
    '_rels/.rels': relationships({ officeDocument: 'word/document.xml' }),
    'word/_rels/document.xml.rels': relationships({ styles: 'styles.xml' }),
    'word/styles.xml': `${DECLARATION}<w:styles xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"/>`,
    'word/document.xml': `${DECLARATION}
      <w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main">
        <w:body>${paragraphs.join('')}</w:body>
      </w:document>`,
  });
}

export function buildXlsx(words: string): Buffer {
  const strings = linesOf(words).map((line) => `<si><t>${line}</t></si>`);
  const rows = strings.map(
    (_, index) => `<row r="${index + 1}"><c r="A${index + 1}" t="s"><v>${index}</v></c></row>`,
  );
  return buildZip({
    '[Content_Types].xml': buildContentTypes({
      '/xl/workbook.xml': `${OFFICE}.spreadsheetml.sheet.main+xml`,
      '/xl/worksheets/sheet1.xml': `${OFFICE}.spreadsheetml.worksheet+xml`,
      '/xl/sharedStrings.xml': `${OFFICE}.spreadsheetml.sharedStrings+xml`,
    }),
    '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': relationships({
      worksheet: 'worksheets/sheet1.xml',
      sharedStrings: 'sharedStrings.xml',
    }),
    'xl/sharedStrings.xml': `${DECLARATION}
      <sst xmlns="${SCHEMAS}/spreadsheetml/2006/main">${strings.join('')}</sst>`,
    'xl/workbook.xml': `${DECLARATION}
      <workbook xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}">
        <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
      </workbook>`,
    'xl/worksheets/sheet1.xml': `${DECLARATION}
      <worksheet xmlns="${SCHEMAS}/spreadsheetml/2006/main">
        <sheetData>${rows.join('')}</sheetData>
      </worksheet>`,
  });
}

/** One slide, without the master, layout and theme that PowerPoint itself would add. */
export function buildPptx(words: string): Buffer {
  const paragraphs = linesOf(words).map((line) => `<a:p><a:r><a:t>${line}</a:t></a:r></a:p>`);
  return buildZip({
    '[Content_Types].xml': buildContentTypes({
      '/ppt/presentation.xml': `${OFFICE}.presentationml.presentation.main+xml`,
      '/ppt/slides/slide1.xml': `${OFFICE}.presentationml.slide+xml`,
    }),
    '_rels/.rels': relationships({ officeDocument: 'ppt/presentation.xml' }),
    'ppt/_rels/presentation.xml.rels': relationships({ slide: 'slides/slide1.xml' }),
    'ppt/presentation.xml': `${DECLARATION}
      <p:presentation xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:r="${RELATIONSHIPS}">
        <p:sldIdLst><p:sldId id="256" r:id="rId1"/></p:sldIdLst>
        <p:sldSz cx="9144000" cy="6858000"/><p:notesSz cx="6858000" cy="9144000"/>
      </p:presentation>`,
    'ppt/slides/slide1.xml': `${DECLARATION}
      <p:sld xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main">
        <p:cSld><p:spTree>
          <p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr><p:grpSpPr/>
          <p:sp>
            <p:nvSpPr><p:cNvPr id="2" name="Words"/><p:cNvSpPr txBox="1"/><p:nvPr/></p:nvSpPr>
            <p:spPr>
              <a:xfrm><a:off x="914400" y="914400"/><a:ext cx="7315200" cy="5029200"/></a:xfrm>
            </p:spPr>
            <p:txBody><a:bodyPr/>${paragraphs.join('')}</p:txBody>
          </p:sp>
        </p:spTree></p:cSld>
      </p:sld>`,
  });
}

/** The text of a `[Content_Types].xml` that gives each named part its content type. */
export function buildContentTypes(parts: Record<string, string>): string {
  const overrides = Object.entries(parts).map(
    ([part, type]) => `<Override PartName="${part}" ContentType="${type}"/>`,
  );
  return `${DECLARATION}
    <Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels"
        ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      ${overrides.join('')}
    </Types>`;
}

function relationships(targetsByType: Record<string, string>): string {
  const elements = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `${DECLARATION}
    <Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      ${elements.join('')}
    </Relationships>`;
}

function linesOf(words: string): string[] {
  return words.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;').split('\n');
}
