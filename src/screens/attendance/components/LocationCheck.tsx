import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import type { AttendanceType } from '@/domain/attendance';
import { getBoundaryDistanceM, isInsideBoundary } from '@/domain/boundary';
import { formatDistance } from '@/domain/geo';
import type { Position } from '@/hooks/usePosition';
import { useProject } from '@/hooks/useSession';

interface Props {
  position: Position;
  /** A sign-in needs a position, except on a supervisor's phone. */
  isRequired: boolean;
  type: AttendanceType;
}

/** What the GPS check will record, before the user commits to it. */
export function LocationCheck({ position, isRequired, type }: Props): ReactElement {
  const { boundary } = useProject();
  const { fix, status } = position;
  const noun = type === 'in' ? 'sign-in' : 'sign-out';
  const optionalMessage = `The ${noun} can be saved without one.`;

  if (status === 'locating') {
    const message = isRequired ? 'This takes a few seconds under open sky.' : optionalMessage;
    return (
      <Notice tone="blue" icon={LocateFixed} title="Finding your position" message={message} />
    );
  }
  if (!fix) {
    const message = isRequired
      ? 'Move into the open and Putlog keeps trying, or ask your supervisor to sign you in.'
      : optionalMessage;
    const tone = isRequired ? 'red' : 'neutral';
    return <Notice tone={tone} icon={LocateOff} title="No GPS position" message={message} />;
  }
  if (isInsideBoundary(boundary, fix)) {
    const message = `GPS is accurate to about ${Math.round(fix.accuracyM)} m.`;
    return (
      <Notice tone="green" icon={MapPinCheck} title="Inside the site boundary" message={message} />
    );
  }
  const distance = formatDistance(getBoundaryDistanceM(boundary, fix));
  return (
    <Notice
      icon={MapPinX}
      title="Outside the site boundary"
      message={`You are about ${distance} from the site. The ${noun} will be marked as outside.`}
    />
  );
}
