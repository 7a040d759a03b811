import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { PermissionDenied } from '@/components/common/PermissionDenied';
import { Column, Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';
import type { PermissionStatus } from '@/device/types';
import { useDevice } from '@/hooks/useRuntime';

/** The camera reports a code on every frame. It counts again after this long out of view. */
const REPEAT_INTERVAL_MS = 2000;

interface Props {
  /** Pass `useIsFocused()` on a screen. False stops the camera and the torch. */
  isActive: boolean;
  /** Shown over the camera, such as "Point at the tag's code". */
  hint: string;
  /** Names the typed entry, such as "Tag code". */
  inputLabel: string;
  /** Receives any string that a QR code or the keyboard can give. */
  onCode(text: string, source: 'camera' | 'keyboard'): void;
  /** Shown above the typed entry, for the result of the last code. */
  children?: ReactNode;
}

function Viewfinder({ hint }: { hint: string }): ReactElement {
  return (
    <Column style={styles.viewfinder}>
      <View style={styles.frame} />
      <AppText variant="label" color={COLORS.textInverse} style={styles.hint}>
        {hint}
      </AppText>
    </Column>
  );
}

/** Fills its parent with the camera, a torch button, and typed entry for a damaged code. */
export function CodeScanner({ isActive, hint, inputLabel, onCode, children }: Props): ReactElement {
  const { QrScanner, camera, clock, haptics, lifecycle } = useDevice();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [isForeground, setIsForeground] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [typedText, setTypedText] = useState('');
  const lastFrame = useRef({ text: '', time: 0 });
  const isRunning = isActive && isForeground;

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);
  // Runs again on return from the settings app.
  useEffect(() => {
    if (isRunning) camera.requestPermission().then(setPermission, () => setHasFailed(true));
  }, [camera, isRunning]);

  const handleFrame = useCallback(
    (text: string) => {
      const previous = lastFrame.current;
      lastFrame.current = { text, time: clock.now() };
      if (text === previous.text && clock.now() - previous.time < REPEAT_INTERVAL_MS) return;
      haptics.vibrate('confirm');
      onCode(text, 'camera');
    },
    [clock, haptics, onCode],
  );

  function submitTypedText(): void {
    if (typedText.trim() === '') return;
    onCode(typedText.trim(), 'keyboard');
    setTypedText('');
  }

  return (
    <Column gap="none" isFlexible>
      {hasFailed || permission === 'denied' ? (
        <ScrollView contentContainerStyle={styles.unavailable}>
          {hasFailed ? (
            <EmptyState
              icon={CameraOff}
              tone="yellow"
              title="The camera did not start"
              message="Close other apps that use it, or type the code below."
              action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
            />
          ) : (
            <PermissionDenied
              feature="camera"
              message="Allow it to scan, or type the code below."
            />
          )}
        </ScrollView>
      ) : (
        <View style={styles.camera}>
          {permission === 'granted' && (
            <QrScanner
              isActive={isRunning}
              isTorchOn={isRunning && isTorchOn}
              onCode={handleFrame}
              onError={() => setHasFailed(true)}
            />
          )}
          <Viewfinder hint={hint} />
          <View style={styles.torch}>
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              isOutlined
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
      )}
      <Column style={styles.panel}>
        {children}
        <Row>
          <Column isFlexible>
            <Input
              label={inputLabel}
              placeholder={inputLabel}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={200}
              returnKeyType="go"
              value={typedText}
              onChangeText={setTypedText}
              onSubmitEditing={submitTypedText}
            />
          </Column>
          <Button label="Enter" isDisabled={typedText.trim() === ''} onPress={submitTypedText} />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.text },
  unavailable: { flexGrow: 1 },
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  frame: {
    height: '60%',
    maxHeight: 220,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: COLORS.surface,
    borderRadius: RADIUS.sheet,
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    textAlign: 'center',
    backgroundColor: COLORS.scrim,
  },
  torch: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
  panel: { padding: SPACING.lg, backgroundColor: COLORS.surface },
});
