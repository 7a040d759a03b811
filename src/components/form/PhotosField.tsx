import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { PermissionDenied } from '@/components/common/PermissionDenied';
import { PhotoStrip, THUMBNAIL_SIZE } from '@/components/common/PhotoStrip';
import { Touchable } from '@/components/common/Touchable';
import { useModals } from '@/components/overlay/ModalHost';
import { showErrorToast } from '@/components/overlay/toasts';
import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES } from '@/constants/spacing';
import type { PhotoSource } from '@/device/types';
import { useDevice, useRuntime } from '@/hooks/useRuntime';

import { FieldFrame, useField, type FieldProps } from './Field';

const MAX_PHOTO_COUNT = 20;

const SOURCES = [
  { source: 'camera', icon: Camera, label: 'Take photo' },
  { source: 'library', icon: Images, label: 'Choose photo' },
] as const;

interface PhotoPickerProps {
  mediaKeys: string[];
  onChange(mediaKeys: string[]): void;
}

export function PhotoPicker({ mediaKeys, onChange }: PhotoPickerProps): ReactElement {
  const { camera } = useDevice();
  const { media } = useRuntime();
  const { openSheet } = useModals();

  async function addPhoto(source: PhotoSource): Promise<void> {
    try {
      const result = await camera.capturePhoto(source);
      if (result.status === 'captured') onChange([...mediaKeys, await media.savePhoto(result)]);
      if (result.status === 'denied') {
        const message = 'Allow the camera in settings to add photos. The form works without them.';
        openSheet({
          title: 'Photos',
          render: () => <PermissionDenied feature="camera" message={message} />,
        });
      }
    } catch {
      showErrorToast('Photo not added', 'Check that this phone has free space, and try again.');
    }
  }

  return (
    <PhotoStrip
      mediaKeys={mediaKeys}
      onRemove={(removedKey) => onChange(mediaKeys.filter((key) => key !== removedKey))}
    >
      {mediaKeys.length < MAX_PHOTO_COUNT &&
        SOURCES.map(({ source, icon: Icon, label }) => (
          <Touchable
            key={source}
            aria-label={label}
            onPress={() => addPhoto(source)}
            style={styles.addButton}
          >
            <Icon color={COLORS.textSecondary} size={SIZES.icon} />
          </Touchable>
        ))}
    </PhotoStrip>
  );
}

/** The value is a list of media keys. */
export function PhotosField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, onChange, frame } = useField<string[], Values>(props);
  return (
    <FieldFrame {...frame}>
      <PhotoPicker mediaKeys={value} onChange={onChange} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.textSecondary,
    borderRadius: RADIUS.input,
  },
});
