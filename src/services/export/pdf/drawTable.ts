import { sumBy } from '@/domain/collections';

import type { TableBlock, TableCell, TableColumn } from './report';
import { PAGE_MARGIN, type ReportCanvas, type TextStyle } from './ReportCanvas';
import type { ReportMedia } from './reportMedia';
import { FILLS, TEXT_STYLES } from './reportStyles';

const CELL_PADDING = 4;
const RULE_HEIGHT = 0.4;
const SIGNATURE_CELL_HEIGHT = 32;
/** A longer row is drawn in parts, so that it can continue on the next page. */
const MAX_LINES_PER_PART = 12;
const MIN_TABLE_HEIGHT = 90;
export const MISSING_SIGNATURE_TEXT = 'Signed. The drawing was not on this phone.';

interface ColumnLayout extends TableColumn {
  left: number;
  textWidth: number;
}

interface CellLayout {
  lines: string[];
  signaturePath?: string;
}

/** Draws rows at the canvas cursor. */
export class TableDrawer {
  private readonly columns: ColumnLayout[];

  constructor(
    private readonly canvas: ReportCanvas,
    columns: TableColumn[],
    private readonly media: ReportMedia,
  ) {
    const pointsPerWeight = canvas.contentWidth / sumBy(columns, ({ weight }) => weight);
    this.columns = columns.map((column, index) => ({
      ...column,
      left: PAGE_MARGIN + pointsPerWeight * sumBy(columns.slice(0, index), ({ weight }) => weight),
      textWidth: pointsPerWeight * column.weight - 2 * CELL_PADDING,
    }));
  }

  drawRow(cells: TableCell[], isEmphasized: boolean, onPageBreak?: () => void): void {
    const style = isEmphasized ? TEXT_STYLES.strongCell : TEXT_STYLES.cell;
    let remaining = this.columns.map((column, index) =>
      this.layOutCell(cells[index] ?? '', column, style),
    );
    do {
      const part = remaining.map((cell) => ({
        ...cell,
        lines: cell.lines.slice(0, MAX_LINES_PER_PART),
      }));
      const contentHeights = part.map(({ lines, signaturePath }) =>
        signaturePath ? SIGNATURE_CELL_HEIGHT : lines.length * style.lineHeight,
      );
      const height = Math.max(...contentHeights) + 2 * CELL_PADDING;
      if (this.canvas.ensureSpace(height)) onPageBreak?.();
      if (isEmphasized) this.canvas.drawBand(this.canvas.cursor, height, FILLS.header);
      this.columns.forEach((column, index) => this.drawCell(part[index], column, style));
      this.canvas.cursor += height;
      remaining = remaining.map(({ lines }) => ({ lines: lines.slice(MAX_LINES_PER_PART) }));
    } while (remaining.some(({ lines }) => lines.length > 0));
    this.canvas.drawBand(this.canvas.cursor - RULE_HEIGHT, RULE_HEIGHT, FILLS.rule);
  }

  private layOutCell(cell: TableCell, column: ColumnLayout, style: TextStyle): CellLayout {
    if (typeof cell === 'string') {
      return { lines: this.canvas.wrapText(cell, style, column.textWidth) };
    }
    const signaturePath = this.media.signaturePaths.get(cell.signatureKey);
    return signaturePath
      ? { lines: [], signaturePath }
      : this.layOutCell(MISSING_SIGNATURE_TEXT, column, style);
  }

  private drawCell(cell: CellLayout | undefined, column: ColumnLayout, style: TextStyle): void {
    const left = column.left + CELL_PADDING;
    const top = this.canvas.cursor + CELL_PADDING;
    if (cell?.signaturePath) {
      this.canvas.drawSignature(cell.signaturePath, { left, top, height: SIGNATURE_CELL_HEIGHT });
    }
    cell?.lines.forEach((line, index) => {
      const indent = column.isRightAligned
        ? column.textWidth - this.canvas.measureText(line, style)
        : 0;
      this.canvas.drawLine(line, style, left + indent, top + index * style.lineHeight);
    });
  }
}

/** `onRowDrawn` is awaited after each row, so that the caller can yield to the UI. */
export async function drawTable(
  canvas: ReportCanvas,
  { title, columns, rows, totalRow }: TableBlock,
  media: ReportMedia,
  onRowDrawn: () => Promise<void> | undefined,
): Promise<void> {
  const drawer = new TableDrawer(canvas, columns, media);
  const columnTitles = columns.map((column) => column.title);
  function drawHeader(titleSuffix: string): void {
    if (title) {
      canvas.drawParagraph(title + titleSuffix, TEXT_STYLES.heading);
      canvas.cursor += CELL_PADDING;
    }
    drawer.drawRow(columnTitles, true);
  }
  const repeatHeader = (): void => drawHeader(' (continued)');

  canvas.ensureSpace(MIN_TABLE_HEIGHT);
  drawHeader('');
  for (const row of rows) {
    drawer.drawRow(row, false, repeatHeader);
    await onRowDrawn();
  }
  if (totalRow) drawer.drawRow(totalRow, true, repeatHeader);
}
