// pdf-lib's ES build imports tslib in a way that Metro breaks, so every file names the CommonJS one.
import {
  beginText,
  endText,
  fill,
  LineCapStyle,
  moveText,
  PageSizes,
  PDFDocument,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
  type PDFImage,
  type PDFName,
  type PDFPage,
  type RGB,
} from 'pdf-lib/cjs';

import { COLORS } from '@/constants/colors';
import { SIGNATURE_HEIGHT } from '@/services/media/signatureFormat';

import { ReportFont } from './ReportFont';

export const PAGE_MARGIN = 40;
const FOOTER_HEIGHT = 16;
const SIGNATURE_STROKE_WIDTH = 0.9;

export function parseColor(hexColor: string): RGB {
  const getChannel = (index: number): number =>
    parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return rgb(getChannel(1), getChannel(3), getChannel(5));
}

type FontWeight = 'regular' | 'medium';

export interface TextStyle {
  weight: FontWeight;
  size: number;
  lineHeight: number;
  color: RGB;
}

export function createTextStyle(weight: FontWeight, size: number, hexColor: string): TextStyle {
  return { weight, size, lineHeight: Math.round(size * 1.35), color: parseColor(hexColor) };
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface CanvasPage {
  pdfPage: PDFPage;
  fontNames: Record<FontWeight, PDFName>;
}

/** A4 pages with a cursor. Coordinates are points from the top left of the current page. */
export class ReportCanvas {
  /** Where the next block starts. */
  cursor = PAGE_MARGIN;
  readonly contentWidth: number;
  readonly contentBottom: number;
  private readonly pages: CanvasPage[] = [];
  private page: CanvasPage;

  private constructor(
    readonly document: PDFDocument,
    private readonly fonts: Record<FontWeight, ReportFont>,
    private readonly pageWidth: number,
    private readonly pageHeight: number,
  ) {
    this.contentWidth = pageWidth - 2 * PAGE_MARGIN;
    this.contentBottom = pageHeight - PAGE_MARGIN - FOOTER_HEIGHT;
    this.page = this.createPage();
  }

  static async create(isLandscape: boolean): Promise<ReportCanvas> {
    const document = await PDFDocument.create();
    const fonts = {
      regular: await ReportFont.embed(document, 'Regular'),
      medium: await ReportFont.embed(document, 'Medium'),
    };
    const [shortSide, longSide] = PageSizes.A4;
    return isLandscape
      ? new ReportCanvas(document, fonts, longSide, shortSide)
      : new ReportCanvas(document, fonts, shortSide, longSide);
  }

  /** Starts a page unless `height` fits on this one. Returns whether it started one. */
  ensureSpace(height: number): boolean {
    if (this.cursor + height <= this.contentBottom || this.cursor === PAGE_MARGIN) return false;
    this.page = this.createPage();
    this.cursor = PAGE_MARGIN;
    return true;
  }

  /** Makes each page current in turn. Call it last. */
  visitPages(drawPage: (pageNumber: number, pageCount: number) => void): void {
    this.pages.forEach((page, index) => {
      this.page = page;
      drawPage(index + 1, this.pages.length);
    });
  }

  wrapText(text: string, style: TextStyle, maxWidth = this.contentWidth): string[] {
    return this.fonts[style.weight].wrapText(text, style.size, maxWidth);
  }

  measureText(text: string, style: TextStyle): number {
    return this.fonts[style.weight].measureText(text, style.size);
  }

  drawLine(text: string, style: TextStyle, left: number, top: number): void {
    if (text === '') return;
    this.page.pdfPage.pushOperators(
      beginText(),
      setFillingColor(style.color),
      setFontAndSize(this.page.fontNames[style.weight], style.size),
      moveText(left, this.pageHeight - top - style.size),
      showText(this.fonts[style.weight].encodeText(text)),
      endText(),
    );
  }

  /** Draws at the cursor, across pages if needed. */
  drawParagraph(text: string, style: TextStyle): void {
    for (const line of this.wrapText(text, style)) {
      this.ensureSpace(style.lineHeight);
      this.drawLine(line, style, PAGE_MARGIN, this.cursor);
      this.cursor += style.lineHeight;
    }
  }

  /** Fills the content width. */
  drawBand(top: number, height: number, color: RGB): void {
    this.page.pdfPage.pushOperators(
      setFillingColor(color),
      rectangle(PAGE_MARGIN, this.pageHeight - top - height, this.contentWidth, height),
      fill(),
    );
  }

  drawSignature(path: string, { left, top, height }: Omit<Box, 'width'>): void {
    const scale = height / SIGNATURE_HEIGHT;
    this.page.pdfPage.drawSvgPath(path, {
      x: left,
      y: this.pageHeight - top,
      scale,
      borderColor: parseColor(COLORS.text),
      borderWidth: SIGNATURE_STROKE_WIDTH / scale,
      borderLineCap: LineCapStyle.Round,
    });
  }

  drawImage(image: PDFImage, box: Box): void {
    const { width, height } = image.scaleToFit(box.width, box.height);
    const y = this.pageHeight - box.top - height;
    this.page.pdfPage.drawImage(image, { x: box.left, y, width, height });
  }

  private createPage(): CanvasPage {
    const pdfPage = this.document.addPage([this.pageWidth, this.pageHeight]);
    const fontNames = {
      regular: pdfPage.node.newFontDictionary('Regular', this.fonts.regular.pdfFont.ref),
      medium: pdfPage.node.newFontDictionary('Medium', this.fonts.medium.pdfFont.ref),
    };
    this.pages.push({ pdfPage, fontNames });
    return { pdfPage, fontNames };
  }
}
