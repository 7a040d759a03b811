import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { LoadStateView } from '@/components/common/LoadStateView';
import { MUSTER_POINT_APPEARANCE } from '@/components/map/MusterPointMarker';
import { formatDistance, getCompassDirection, getDistanceM, type LatLng } from '@/domain/geo';
import { joinParts } from '@/domain/text';
import { useLoadState } from '@/hooks/useRecords';
import type { RecordOf } from '@/types/api';

type MusterPoint = RecordOf<'muster-points'>;

const KIND_LABELS = { muster: 'Muster point', meeting: 'Meeting point' };

function Distance({ from, to }: { from: LatLng; to: LatLng }): ReactElement {
  return (
    <View style={styles.distance}>
      <AppText variant="header">{formatDistance(getDistanceM(from, to))}</AppText>
      <AppText variant="caption">approximate</AppText>
    </View>
  );
}

interface Props {
  points: MusterPoint[];
  fix: LatLng | null;
  nearestPointId: string | undefined;
  selectedPointId: string | undefined;
  onSelect(id: string): void;
}

export function MusterPointList(props: Props): ReactElement {
  const { points, fix, nearestPointId, selectedPointId, onSelect } = props;
  const loadState = useLoadState('muster-points');
  if (loadState !== 'ready') return <LoadStateView state={loadState} />;
  if (points.length === 0) {
    return (
      <ListRow
        title="No muster points yet"
        subtitle="Ask your supervisor where to muster."
        leading={<IconTile icon={MapPinOff} />}
      />
    );
  }
  return (
    <>
      {points.map((point, index) => (
        <Fragment key={point.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={joinParts(point.name, point.locationDescription)}
            subtitle={joinParts(
              point.id === nearestPointId ? 'Nearest' : KIND_LABELS[point.kind],
              fix && getCompassDirection(fix, point),
            )}
            leading={
              <IconTile
                {...MUSTER_POINT_APPEARANCE[point.kind]}
                isSolid={point.id === selectedPointId}
              />
            }
            trailing={fix ? <Distance from={fix} to={point} /> : <View />}
            onPress={() => onSelect(point.id)}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ distance: { alignItems: 'flex-end' } });
