import FilePen from 'lucide-react-native/icons/file-pen';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { formatLabourHours, isOwnReport, type ProgressReport } from '@/domain/progressReports';
import { joinParts } from '@/domain/text';
import { useCanAddToReport } from '@/hooks/useCanAddToReport';
import { usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';

export const STATUS_APPEARANCES = {
  open: { label: 'Open', tone: 'purple', icon: FilePen },
  filed: { label: 'Filed', tone: 'neutral', icon: Lock },
} as const;

/** The user's own open report opens ready to add to. Any other opens for reading. */
export function ReportRow({ report }: { report: ProgressReport }): ReactElement {
  const { id, workPackId, date, labourMinutes } = report;
  const { openRoute } = useRouter();
  const { formatDate } = useDateFormats();
  const getName = usePersonNames();
  const isOwn = isOwnReport(report, useUser().id);
  const routeName = useCanAddToReport(report) && isOwn ? 'progressReport' : 'progressReportDetail';
  const { label, tone, icon } = STATUS_APPEARANCES[report.status];
  return (
    <ListRow
      title={joinParts(workPackId, formatDate(date))}
      subtitle={joinParts(
        getName(report.fieldCopyAuthorId),
        labourMinutes > 0 && formatLabourHours(labourMinutes),
        report.workDone,
      )}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <SendStateBadge entity="progress-reports" id={id}>
          <Badge label={label} tone={tone} />
        </SendStateBadge>
      }
      onPress={() => openRoute(routeName, { id })}
    />
  );
}
