import LocateOff from 'lucide-react-native/icons/locate-off';
import Locate from 'lucide-react-native/icons/locate';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, type NoticeProps } from '@/components/common/Notice';
import { SPACING } from '@/constants/spacing';
import type { Position } from '@/hooks/usePosition';
import { useDevice } from '@/hooks/useRuntime';

type Status = Exclude<Position['status'], 'located'>;

const NOTICES: Record<Status, NoticeProps> = {
  locating: { icon: Locate, tone: 'neutral', title: 'Finding your position…' },
  unavailable: {
    icon: LocateOff,
    title: 'No GPS position',
    message: 'Move into the open to see distances.',
  },
  denied: {
    icon: MapPinOff,
    title: 'Location is off for Putlog',
    message: 'Turn it on to see distances.',
  },
};

/** Says why the map shows no position and no distances. */
export function PositionNotice({ status }: { status: Status }): ReactElement {
  const { links } = useDevice();
  const settingsAction = { label: 'Open settings', onPress: links.openSettings };
  return (
    <View style={styles.container}>
      <Notice {...NOTICES[status]} action={status === 'denied' ? settingsAction : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
