import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column, Row } from '@/components/common/Stack';
import { ChoiceGroup, type Choice } from '@/components/form/ChoiceField';
import { SheetBody } from '@/components/overlay/BottomSheet';
import type { ShareChannel } from '@/device/types';
import { formatCount, joinParts } from '@/domain/text';
import { countPeople, formatHours } from '@/domain/timesheets';
import { sumMinutes } from '@/domain/timesheetSummary';
import { useShareFile } from '@/hooks/useShareFile';
import { describeExport, type TimesheetExport } from '@/services/export/timesheetExport';
import { createTimesheetReport } from '@/services/export/timesheetReport';
import { buildTimesheetWorkbook } from '@/services/export/timesheetWorkbook';

type ExportFormat = 'xlsx' | 'pdf';

const FORMAT_CHOICES: Choice<ExportFormat>[] = [
  { value: 'xlsx', label: 'XLSX', icon: FileSpreadsheet },
  { value: 'pdf', label: 'PDF', icon: Printer },
];
const FORMAT_DESCRIPTIONS: Record<ExportFormat, string> = {
  xlsx: 'A spreadsheet with totals by supervisor, and a flat sheet for payroll.',
  pdf: 'Printable pages with each person’s hours by day, under their supervisor.',
};

interface Props {
  data: TimesheetExport;
  onShared(): void;
}

export function ExportSheet({ data, onShared }: Props): ReactElement {
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const { isSharing, progress, shareFile, shareReport } = useShareFile();
  const personCount = countPeople(data.supervisors.flatMap(({ people }) => people));

  async function shareExport(channel: ShareChannel): Promise<void> {
    const isShared =
      format === 'xlsx'
        ? await shareFile((onProgress) => buildTimesheetWorkbook(data, onProgress), channel)
        : await shareReport(createTimesheetReport(data), channel);
    if (isShared) onShared();
  }

  return (
    <SheetBody>
      <Column gap="none">
        <AppText variant="strong">{describeExport(data)}</AppText>
        <AppText variant="secondary">
          {joinParts(
            formatCount(personCount, 'person', 'people'),
            formatHours(sumMinutes(data.supervisors)),
          )}
        </AppText>
      </Column>
      {data.warnings.length > 0 && (
        <Notice title="Check before you send it" message={data.warnings.join(' ')} />
      )}
      <ChoiceGroup label="Format" choices={FORMAT_CHOICES} value={format} onChange={setFormat} />
      <AppText variant="secondary">{FORMAT_DESCRIPTIONS[format]}</AppText>
      {isSharing ? (
        <Column gap="sm">
          <ProgressBar label="Making the file" fraction={progress} height={8} />
          <Button isLoading variant="secondary" label="Making the file" onPress={onShared} />
        </Column>
      ) : (
        <Row>
          <Button
            isFlexible
            variant="secondary"
            icon={Mail}
            label="Email"
            onPress={() => shareExport('email')}
          />
          <Button isFlexible icon={Share} label="Share" onPress={() => shareExport('sheet')} />
        </Row>
      )}
    </SheetBody>
  );
}
