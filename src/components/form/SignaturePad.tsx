import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SignatureDrawing } from '@/components/common/SignatureImage';
import { Column, Row } from '@/components/common/Stack';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import { useRuntime } from '@/hooks/useRuntime';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@/services/media/signatureFormat';

/** Fewer line segments than this are an accidental touch. */
const MIN_SEGMENT_COUNT = 3;

interface Props {
  /** Called with the media key once the signature's file is stored. */
  onSigned(mediaKey: string): void | Promise<unknown>;
  saveLabel?: string;
  isSaveDisabled?: boolean;
}

/** A drawing area with Clear and Save buttons. Keep it out of scroll views. */
export function SignaturePad(props: Props): ReactElement {
  const { onSigned, saveLabel = 'Save signature', isSaveDisabled } = props;
  const { media } = useRuntime();
  const [path, setPath] = useState('');
  const [isSaving, setIsSaving] = useState(false);
  const padWidth = useRef(SIGNATURE_WIDTH);
  const hasSignature = path.split('L').length > MIN_SEGMENT_COUNT;

  function addPoint(command: 'M' | 'L', { nativeEvent }: GestureResponderEvent): void {
    const scale = SIGNATURE_WIDTH / padWidth.current;
    const point = [nativeEvent.locationX, nativeEvent.locationY].map((n) => Math.round(n * scale));
    setPath((previous) => `${previous}${previous === '' ? 'M' : command}${point.join(' ')}`);
  }

  async function saveSignature(): Promise<void> {
    setIsSaving(true);
    try {
      await onSigned(await media.saveSignature(path));
    } catch {
      showStorageErrorToast();
    }
    setIsSaving(false);
  }

  return (
    <Column>
      <View
        accessible
        aria-label="Signature pad"
        onLayout={({ nativeEvent }) => (padWidth.current = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => addPoint('M', event)}
        onResponderMove={(event) => addPoint('L', event)}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          <AppText variant="secondary" selectable={false}>
            Sign above the line
          </AppText>
        </View>
        <View style={styles.drawing}>
          <SignatureDrawing path={path} />
        </View>
      </View>
      <Row>
        <Button variant="secondary" label="Clear" onPress={() => setPath('')} />
        <Button
          isFlexible
          label={saveLabel}
          isDisabled={!hasSignature || isSaveDisabled}
          isLoading={isSaving}
          onPress={saveSignature}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.input,
  },
  baseline: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.sm,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: COLORS.borderStrong,
    pointerEvents: 'none',
  },
  drawing: { flex: 1, pointerEvents: 'none' },
});
