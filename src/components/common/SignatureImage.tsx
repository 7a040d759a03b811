import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsConnected } from '@/hooks/useSession';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@/services/media/signatureFormat';

import { Badge } from './Badge';

export function SignatureDrawing({ path }: { path: string }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
      <Path
        d={path}
        fill="none"
        stroke={COLORS.text}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Shows "Signed" until the file is on the phone. */
export function SignatureImage(props: { mediaKey: string; height?: number }): ReactElement {
  const { mediaKey, height = 44 } = props;
  const { media } = useRuntime();
  const { data: path } = useQuery({
    queryKey: ['signature', mediaKey, useIsConnected()],
    queryFn: () => media.loadSignaturePath(mediaKey),
  });
  if (path === undefined) return <Badge label="Signed" tone="green" />;
  const width = (height * SIGNATURE_WIDTH) / SIGNATURE_HEIGHT;
  return (
    <View role="img" aria-label="Signature" style={{ width, height }}>
      <SignatureDrawing path={path} />
    </View>
  );
}
