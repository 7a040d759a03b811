import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FieldFrame, useField, type FieldProps } from '@/components/form/Field';
import { SitePlan } from '@/components/map/SitePlan';
import { RADIUS } from '@/constants/spacing';
import type { LatLng } from '@/domain/geo';
import { useDevice } from '@/hooks/useRuntime';

type GpsState = 'idle' | 'locating' | 'denied' | 'unavailable';

/** A position from GPS, or from a tap on the site plan. */
export function PositionField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, onChange, frame } = useField<LatLng | null, Values>(props);
  const { location, links } = useDevice();
  const [gpsState, setGpsState] = useState<GpsState>('idle');

  async function readPosition(): Promise<GpsState> {
    if ((await location.requestPermission('foreground')) === 'denied') return 'denied';
    const fix = await location.getCurrentFix();
    if (!fix) return 'unavailable';
    onChange({ lat: fix.lat, lng: fix.lng });
    return 'idle';
  }

  function locateScaffold(): void {
    setGpsState('locating');
    readPosition().then(setGpsState, () => setGpsState('unavailable'));
  }

  const hint = value ? 'Placed. Tap the plan to move it.' : 'Tap the plan, or use your position.';
  return (
    <FieldFrame {...frame} hint={hint}>
      <View style={styles.plan}>
        <SitePlan placedPosition={value} onPlace={onChange} />
      </View>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label="Use my position"
        isLoading={gpsState === 'locating'}
        onPress={locateScaffold}
      />
      {gpsState === 'denied' && (
        <Notice
          title="Location is off for Putlog"
          message="Allow it in settings, or tap the plan instead."
          action={{ label: 'Open settings', onPress: links.openSettings }}
        />
      )}
      {gpsState === 'unavailable' && (
        <Notice title="No GPS fix" message="Move into the open, or tap the plan instead." />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  plan: { height: 280, overflow: 'hidden', borderRadius: RADIUS.input },
});
