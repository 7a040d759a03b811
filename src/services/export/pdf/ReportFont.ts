import fontkit from '@pdf-lib/fontkit';
import { toByteArray } from 'base64-js';
import { PDFHexString, type PDFDocument, type PDFFont } from 'pdf-lib/cjs';
import fontFiles from 'pdfmake/build/vfs_fonts';

const SUBSTITUTE_CHARACTER = '?';

interface Glyph {
  hexCode: string;
  /** At font size 1. */
  width: number;
}

/** An embedded font. Glyphs are cached because fontkit's layout of each string is too slow. */
export class ReportFont {
  private readonly glyphs = new Map<string, Glyph>();
  private readonly codePoints: Set<number>;

  private constructor(readonly pdfFont: PDFFont) {
    this.codePoints = new Set(pdfFont.getCharacterSet());
    // fontkit cannot write a subset that has no glyph.
    this.getGlyph(SUBSTITUTE_CHARACTER);
  }

  static async embed(document: PDFDocument, weight: 'Regular' | 'Medium'): Promise<ReportFont> {
    document.registerFontkit(fontkit);
    const bytes = toByteArray(fontFiles[`Roboto-${weight}.ttf`] as string);
    return new ReportFont(await document.embedFont(bytes, { subset: true }));
  }

  measureText(text: string, size: number): number {
    let width = 0;
    for (const character of text) width += this.getGlyph(character).width;
    return width * size;
  }

  encodeText(text: string): PDFHexString {
    let hexCodes = '';
    for (const character of text) hexCodes += this.getGlyph(character).hexCode;
    return PDFHexString.of(hexCodes);
  }

  /** Breaks at newlines and spaces, and inside a word that is wider than `maxWidth`. */
  wrapText(text: string, size: number, maxWidth: number): string[] {
    const paragraphs = text
      .normalize('NFC')
      .replace(/[\t\r]/g, ' ')
      .split('\n');
    return paragraphs.flatMap((paragraph) => this.wrapParagraph(paragraph, size, maxWidth));
  }

  private wrapParagraph(paragraph: string, size: number, maxWidth: number): string[] {
    const lines: string[] = [];
    let line = '';
    let lineWidth = 0;
    for (const character of paragraph) {
      const characterWidth = this.getGlyph(character).width * size;
      if (lineWidth + characterWidth > maxWidth && line !== '' && character !== ' ') {
        const breakIndex = line.lastIndexOf(' ') + 1 || line.length;
        lines.push(line.slice(0, breakIndex).trimEnd());
        line = line.slice(breakIndex);
        lineWidth = this.measureText(line, size);
      }
      line += character;
      lineWidth += characterWidth;
    }
    return [...lines, line];
  }

  private getGlyph(character: string): Glyph {
    let glyph = this.glyphs.get(character);
    if (!glyph) {
      const isSupported = this.codePoints.has(character.codePointAt(0) ?? 0);
      const printed = isSupported ? character : SUBSTITUTE_CHARACTER;
      glyph = {
        hexCode: this.pdfFont.encodeText(printed).asString(),
        width: this.pdfFont.widthOfTextAtSize(printed, 1),
      };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }
}
