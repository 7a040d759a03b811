import { sumBy } from '@/domain/collections';

import { drawTable, MISSING_SIGNATURE_TEXT, TableDrawer } from './drawTable';
import type { Report, ReportBlock, TableBlock } from './report';
import { PAGE_MARGIN, ReportCanvas } from './ReportCanvas';
import { loadReportMedia, type MediaLoader, type ReportMedia } from './reportMedia';
import { FILLS, TEXT_STYLES } from './reportStyles';

const BLOCK_GAP = 14;
const NOTICE_PADDING = 8;
const SIGNATURE_BLOCK_HEIGHT = 64;
const PHOTOS_PER_ROW = 3;
const PHOTO_GAP = 8;
const PAGE_NUMBER_WIDTH = 80;
/** Keeps a heading on the same page as the start of its content. */
const MIN_SECTION_HEIGHT = 110;
const ROWS_PER_PROGRESS_STEP = 100;
/** The rest of the time is spent compressing the pages. */
const LAYOUT_PROGRESS_SHARE = 0.7;
const FIELD_COLUMNS = [
  { title: '', weight: 1 },
  { title: '', weight: 3 },
];

export interface ReportOptions {
  media: MediaLoader;
  /** At the foot of each page: who made the report, and when. */
  footerText: string;
  /** Awaited, so that it can yield to the UI. `fraction` is from 0 to 1. */
  onProgress?(fraction: number): Promise<void>;
}

function drawTitle(canvas: ReportCanvas, { title, subtitle }: Report): void {
  canvas.drawParagraph('P U T L O G', TEXT_STYLES.wordmark);
  canvas.drawParagraph(title, TEXT_STYLES.title);
  if (subtitle) canvas.drawParagraph(subtitle, TEXT_STYLES.subtitle);
  canvas.drawBand(canvas.cursor + 6, 1.5, FILLS.brand);
  canvas.cursor += 8 + BLOCK_GAP;
}

function drawNotice(canvas: ReportCanvas, text: string): void {
  const style = TEXT_STYLES.notice;
  const lines = canvas.wrapText(text, style, canvas.contentWidth - 2 * NOTICE_PADDING);
  const height = lines.length * style.lineHeight + 2 * NOTICE_PADDING;
  canvas.ensureSpace(height);
  canvas.drawBand(canvas.cursor, height, FILLS.notice);
  lines.forEach((line, index) => {
    const top = canvas.cursor + NOTICE_PADDING + index * style.lineHeight;
    canvas.drawLine(line, style, PAGE_MARGIN + NOTICE_PADDING, top);
  });
  canvas.cursor += height;
}

function drawSignature(canvas: ReportCanvas, path: string | undefined, caption: string): void {
  canvas.ensureSpace(SIGNATURE_BLOCK_HEIGHT + TEXT_STYLES.body.lineHeight);
  if (path) {
    const box = { left: PAGE_MARGIN, top: canvas.cursor, height: SIGNATURE_BLOCK_HEIGHT };
    canvas.drawSignature(path, box);
    canvas.cursor += SIGNATURE_BLOCK_HEIGHT;
  } else {
    canvas.drawParagraph(MISSING_SIGNATURE_TEXT, TEXT_STYLES.caption);
  }
  canvas.drawParagraph(caption, TEXT_STYLES.body);
}

function drawPhotos(canvas: ReportCanvas, photoKeys: string[], media: ReportMedia): void {
  const size = (canvas.contentWidth - (PHOTOS_PER_ROW - 1) * PHOTO_GAP) / PHOTOS_PER_ROW;
  for (let firstIndex = 0; firstIndex < photoKeys.length; firstIndex += PHOTOS_PER_ROW) {
    canvas.ensureSpace(size);
    const top = canvas.cursor;
    photoKeys.slice(firstIndex, firstIndex + PHOTOS_PER_ROW).forEach((key, index) => {
      const left = PAGE_MARGIN + index * (size + PHOTO_GAP);
      const image = media.photos.get(key);
      if (image) canvas.drawImage(image, { left, top, width: size, height: size });
      else canvas.drawLine('This photo was not on this phone.', TEXT_STYLES.caption, left, top);
    });
    canvas.cursor += size + PHOTO_GAP;
  }
}

function drawBlock(
  canvas: ReportCanvas,
  block: Exclude<ReportBlock, TableBlock>,
  media: ReportMedia,
): void {
  switch (block.type) {
    case 'heading':
      canvas.ensureSpace(MIN_SECTION_HEIGHT);
      return canvas.drawParagraph(block.text, TEXT_STYLES.heading);
    case 'paragraph':
      return canvas.drawParagraph(block.text, TEXT_STYLES.body);
    case 'notice':
      return drawNotice(canvas, block.text);
    case 'signature':
      return drawSignature(canvas, media.signaturePaths.get(block.signatureKey), block.caption);
    case 'photos':
      return drawPhotos(canvas, block.photoKeys, media);
    case 'fields': {
      const drawer = new TableDrawer(canvas, FIELD_COLUMNS, media);
      const filledFields = block.fields.filter(({ value }) => value !== '');
      return filledFields.forEach(({ label, value }) => drawer.drawRow([label, value], false));
    }
  }
}

function drawFooters(canvas: ReportCanvas, footerText: string): void {
  const style = TEXT_STYLES.caption;
  const top = canvas.contentBottom + 12;
  const [firstLine = ''] = canvas.wrapText(
    footerText,
    style,
    canvas.contentWidth - PAGE_NUMBER_WIDTH,
  );
  canvas.visitPages((pageNumber, pageCount) => {
    const pageLabel = `Page ${pageNumber} of ${pageCount}`;
    const labelLeft = PAGE_MARGIN + canvas.contentWidth - canvas.measureText(pageLabel, style);
    canvas.drawLine(firstLine, style, PAGE_MARGIN, top);
    canvas.drawLine(pageLabel, style, labelLeft, top);
  });
}

/** Returns an A4 PDF. A character that the font lacks prints as "?". */
export async function buildReportPdf(report: Report, options: ReportOptions): Promise<Uint8Array> {
  const canvas = await ReportCanvas.create(report.isLandscape ?? false);
  const media = await loadReportMedia(report.blocks, options.media, canvas.document);
  const rowCount = sumBy(report.blocks, (block) =>
    block.type === 'table' ? block.rows.length : 0,
  );
  let drawnRowCount = 0;
  function handleRowDrawn(): Promise<void> | undefined {
    drawnRowCount += 1;
    if (drawnRowCount % ROWS_PER_PROGRESS_STEP !== 0) return undefined;
    return options.onProgress?.((LAYOUT_PROGRESS_SHARE * drawnRowCount) / rowCount);
  }

  canvas.document.setTitle(report.title);
  canvas.document.setCreator('Putlog');
  drawTitle(canvas, report);
  for (const block of report.blocks) {
    if (block.type === 'table') await drawTable(canvas, block, media, handleRowDrawn);
    else drawBlock(canvas, block, media);
    canvas.cursor += block.type === 'heading' ? BLOCK_GAP / 3 : BLOCK_GAP;
  }
  drawFooters(canvas, options.footerText);
  return canvas.document.save();
}
