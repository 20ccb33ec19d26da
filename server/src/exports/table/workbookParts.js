// The fixed XML parts of a workbook with one sheet (ECMA-376, SpreadsheetML).
import {getTextColorOn} from '@fairjot/domain';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
/** Indexes into the `cellXfs` list of the styles part. */
export const STYLE_INDEXES = {number: 1, text: 2, day: 3, time: 4, header: 5};

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const TEXT_FORMAT_ID = 49;
const DAY_FORMAT_ID = 164;
const TIME_FORMAT_ID = 165;

const CONTENT_TYPES = `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
<Override PartName="/xl/sharedStrings.xml" ContentType="${CONTENT_TYPE_PREFIX}.sharedStrings+xml"/>
</Types>`;

const PACKAGE_RELATIONSHIPS = `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
<Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/>
</Relationships>`;

const WORKBOOK_RELATIONSHIPS = `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
<Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/>
<Relationship Id="rId2" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>
<Relationship Id="rId3" Type="${RELATIONSHIP_NAMESPACE}/sharedStrings" Target="sharedStrings.xml"/>
</Relationships>`;

function createWorkbook(lastColumnName, lastRowNumber) {
  const filterRange = `Leads!$A$1:$${lastColumnName}$${lastRowNumber}`;
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
<bookViews><workbookView/></bookViews>
<sheets><sheet name="Leads" sheetId="1" r:id="rId1"/></sheets>
<definedNames>
<definedName name="_xlnm._FilterDatabase" localSheetId="0" hidden="1">${filterRange}</definedName>
</definedNames>
</workbook>`;
}

function createStyles(headerColor, dateFormat) {
  const toArgb = color => color.replace('#', 'FF');
  const fontFace = '<name val="Calibri"/><family val="2"/>';
  const createCellStyle = formatId =>
    `<xf numFmtId="${formatId}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"
 applyAlignment="1"><alignment horizontal="left" vertical="top"/></xf>`;
  return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
<numFmts count="2">
<numFmt numFmtId="${DAY_FORMAT_ID}" formatCode="${dateFormat}"/>
<numFmt numFmtId="${TIME_FORMAT_ID}" formatCode="${dateFormat}\\ hh:mm"/>
</numFmts>
<fonts count="2">
<font><sz val="11"/>${fontFace}</font>
<font><b/><sz val="11"/><color rgb="${toArgb(getTextColorOn(headerColor))}"/>${fontFace}</font>
</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="${toArgb(headerColor)}"/></patternFill></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="6">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
${[0, TEXT_FORMAT_ID, DAY_FORMAT_ID, TIME_FORMAT_ID].map(createCellStyle).join('\n')}
<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"
 applyAlignment="1"><alignment vertical="center" wrapText="1"/></xf>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

/** Returns the XML by path of every part except the sheet and its shared strings. */
export function createWorkbookParts({headerColor, dateFormat, lastColumnName, lastRowNumber}) {
  return {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': PACKAGE_RELATIONSHIPS,
    'xl/_rels/workbook.xml.rels': WORKBOOK_RELATIONSHIPS,
    'xl/workbook.xml': createWorkbook(lastColumnName, lastRowNumber),
    'xl/styles.xml': createStyles(headerColor, dateFormat),
  };
}
