import { useQuery } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { SheetBody } from '@/components/overlay/BottomSheet';
import { useModals } from '@/components/overlay/ModalHost';
import { COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsConnected } from '@/hooks/useSession';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export const THUMBNAIL_SIZE = 72;

function Photo({ mediaKey, isLarge }: { mediaKey: string; isLarge?: boolean }): ReactElement {
  const { media } = useRuntime();
  const { data: uri, isError } = useQuery({
    queryKey: ['photo', mediaKey, useIsConnected()],
    queryFn: () => media.loadFileUri(mediaKey),
  });
  const Icon = isError ? ImageOff : ImageIcon;
  return (
    <View style={[styles.frame, isLarge ? styles.large : styles.thumbnail]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={isLarge ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon color={COLORS.textSecondary} size={24} />
      )}
      {isLarge && isError && <AppText variant="secondary">Not on this phone yet</AppText>}
    </View>
  );
}

interface Props {
  mediaKeys: string[];
  onRemove?(mediaKey: string): void;
  /** Shown after the photos. */
  children?: ReactNode;
}

/** Thumbnails that open at full size. */
export function PhotoStrip({ mediaKeys, onRemove, children }: Props): ReactElement {
  const { openSheet } = useModals();

  function openPhoto(mediaKey: string, title: string): void {
    openSheet({
      title,
      render: (close) => (
        <SheetBody>
          <Photo mediaKey={mediaKey} isLarge />
          {onRemove && (
            <Button
              variant="secondary"
              icon={Trash}
              label="Remove photo"
              onPress={() => {
                onRemove(mediaKey);
                close();
              }}
            />
          )}
        </SheetBody>
      ),
    });
  }

  return (
    <Row isWrapping>
      {mediaKeys.map((mediaKey, index) => {
        const title = `Photo ${index + 1}`;
        return (
          <Touchable key={mediaKey} aria-label={title} onPress={() => openPhoto(mediaKey, title)}>
            <Photo mediaKey={mediaKey} />
          </Touchable>
        );
      })}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: COLORS.border,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  large: { width: '100%', aspectRatio: 1 },
});
