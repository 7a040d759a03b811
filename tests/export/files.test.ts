import { PDFDocument } from 'pdf-lib/cjs';
import { read } from 'xlsx';

import { getWeekRange, listWorkedShifts, totalBySupervisor } from '@/domain/timesheetSummary';
import { buildReportPdf } from '@/services/export/pdf/buildReportPdf';
import type { ReportBlock } from '@/services/export/pdf/report';
import { ReportFont } from '@/services/export/pdf/ReportFont';
import { buildTimesheetWorkbook } from '@/services/export/timesheetWorkbook';

import { createEntry, createTimesheet, TIME_ZONE, TODAY } from '../timesheets/fixtures';

describe('the payroll sheet', () => {
  async function readPayroll(name: string, start: string, end: string) {
    const range = getWeekRange(TODAY);
    const timesheet = createTimesheet({ entries: [createEntry('dale', start, end)] });
    const supervisors = totalBySupervisor(
      listWorkedShifts([timesheet], range, TIME_ZONE),
      () => name,
    );
    const getRecords = () => new Map();
    const data = {
      projectName: 'Site',
      filterText: '',
      warnings: [],
      range,
      supervisors,
      getRecords,
    };
    const { bytes } = await buildTimesheetWorkbook(data, async () => {});
    return read(bytes).Sheets.Payroll;
  }

  test.each(['=SUM(A1)', 'Łukasz Nguyễn', '<b>&amp;'])(
    'keeps the name %s as text',
    async (name) => {
      const { C2 } = await readPayroll(name, '07:00', '17:00');

      expect([C2.t, C2.v, C2.f]).toEqual(['s', name, undefined]);
    },
  );

  test('has date and number cells for a night shift', async () => {
    const { A2, F2, G2, H2 } = await readPayroll('Dale', '19:00', '05:30');

    expect([A2, F2, G2, H2]).toMatchObject([
      { t: 'n', w: '2027-01-13' },
      { t: 'n', w: '2027-01-13 19:00' },
      { t: 'n', w: '2027-01-14 05:30' },
      { t: 'n', v: 10.5 },
    ]);
  });
});

describe('the report font', () => {
  const embedFont = async () => ReportFont.embed(await PDFDocument.create(), 'Regular');

  test.each([...'Łśễăí'])('has a glyph for %s', async (character) => {
    const font = await embedFont();

    expect(font.encodeText(character)).not.toEqual(font.encodeText('?'));
  });

  test('prints a character that it lacks as a question mark', async () => {
    const font = await embedFont();

    expect(font.encodeText('王😀')).toEqual(font.encodeText('??'));
  });

  test('wraps at spaces', async () => {
    const font = await embedFont();

    expect(font.wrapText('base jack plate', 10, font.measureText('base jack p', 10))).toEqual([
      'base jack',
      'plate',
    ]);
  });
});

describe('a report', () => {
  async function countPages(block: ReportBlock) {
    const rejectLoad = () => Promise.reject(new Error('the file is not on the phone'));
    const media = { loadFileBytes: rejectLoad, loadSignaturePath: rejectLoad };
    const bytes = await buildReportPdf(
      { title: 'Title', blocks: [block] },
      { media, footerText: '' },
    );
    return (await PDFDocument.load(bytes)).getPageCount();
  }

  test('continues a long table on further pages', async () => {
    const rows = Array.from({ length: 100 }, () => ['Dale']);

    expect(await countPages({ type: 'table', columns: [{ title: 'Name', weight: 1 }], rows })).toBe(
      3,
    );
  });

  test('continues a cell that is taller than a page', async () => {
    const fields = [{ label: 'Notes', value: 'line\n'.repeat(80) }];

    expect(await countPages({ type: 'fields', fields })).toBe(2);
  });

  test('is still made when a signature cannot be loaded', async () => {
    expect(await countPages({ type: 'signature', signatureKey: 'a.sig', caption: 'Dale' })).toBe(1);
  });
});
