/** What a PDF report holds. A screen describes one; `buildReportPdf` lays it out. */

/** Text, or the media key of a signature to draw. */
export type TableCell = string | { signatureKey: string };

export interface TableColumn {
  title: string;
  /** The column's share of the page width, relative to the other columns. */
  weight: number;
  isRightAligned?: boolean;
}

export interface TableBlock {
  type: 'table';
  /** Repeated above the table on each page. */
  title?: string;
  columns: TableColumn[];
  rows: TableCell[][];
  totalRow?: string[];
}

export type ReportBlock =
  | TableBlock
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  /** A tinted warning, such as "This phone lacks part of this week". */
  | { type: 'notice'; text: string }
  /** A field with an empty value is left out. */
  | { type: 'fields'; fields: { label: string; value: string }[] }
  | { type: 'signature'; signatureKey: string; caption: string }
  | { type: 'photos'; photoKeys: string[] };

export interface Report {
  title: string;
  subtitle?: string;
  isLandscape?: boolean;
  blocks: ReportBlock[];
}
