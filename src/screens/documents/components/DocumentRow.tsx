import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import {
  formatByteCount,
  isExpectedToSign,
  RECENT_TALK_DAYS,
  type SignaturesByPerson,
  type SiteDocument,
} from '@/domain/documents';
import { joinParts } from '@/domain/text';
import { countDaysBetween } from '@/domain/time';
import { usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';
import { useDateFormats, useToday } from '@/hooks/useTime';
import type { Tone } from '@/theme/tones';

export const KIND_APPEARANCES: Record<SiteDocument['kind'], { icon: LucideIcon; tone: Tone }> = {
  briefing: { icon: Megaphone, tone: 'blue' },
  toolbox: { icon: HardHat, tone: 'orange' },
  hse: { icon: FileText, tone: 'green' },
};

interface Props {
  document: SiteDocument;
  signatures: SignaturesByPerson | undefined;
  isFileMissing: boolean;
}

function SigningBadge({ document, signatures }: Props): ReactElement | null {
  const userId = useUser().id;
  const today = useToday();
  const { kind, date, attendeeIds } = document;
  // The signatures of an older talk reach the phone only when it is opened.
  if (kind !== 'hse' && !signatures && countDaysBetween(date, today) >= RECENT_TALK_DAYS)
    return null;
  if (isExpectedToSign(document, userId) && !signatures?.has(userId)) {
    return <Badge label="To sign" tone="yellow" icon={PenLine} />;
  }
  const signedCount = attendeeIds.filter((id) => signatures?.has(id)).length;
  if (signedCount < attendeeIds.length) {
    return <Badge label={`${signedCount} of ${attendeeIds.length}`} icon={PenLine} />;
  }
  return <Badge label="Signed" tone="green" icon={Check} />;
}

export function DocumentRow(props: Props): ReactElement {
  const { id, kind, title, date, createdBy, fileByteCount } = props.document;
  const { openRoute } = useRouter();
  const { formatDate } = useDateFormats();
  const getName = usePersonNames();
  const availability = props.isFileMissing ? 'Not downloaded' : 'On this phone';
  return (
    <ListRow
      title={title}
      subtitle={
        fileByteCount === null
          ? joinParts(formatDate(date), getName(createdBy))
          : joinParts(formatByteCount(fileByteCount), availability)
      }
      leading={<IconTile {...KIND_APPEARANCES[kind]} />}
      trailing={
        <SendStateBadge entity="documents" id={id}>
          <SigningBadge {...props} />
        </SendStateBadge>
      }
      onPress={() => openRoute('documentDetail', { id })}
    />
  );
}
