import Camera from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';

import { useDevice } from '@/hooks/useRuntime';

import { EmptyState } from './EmptyState';

const FEATURES = {
  camera: { icon: Camera, title: 'Camera is off for Putlog' },
  location: { icon: MapPinOff, title: 'Location is off for Putlog' },
  microphone: { icon: MicOff, title: 'Microphone is off for Putlog' },
};

interface Props {
  feature: keyof typeof FEATURES;
  /** Why the permission is needed, and what the user can do without it. */
  message: string;
}

export function PermissionDenied({ feature, message }: Props): ReactElement {
  const { links } = useDevice();
  const action = { label: 'Open settings', onPress: links.openSettings };
  return <EmptyState {...FEATURES[feature]} tone="yellow" message={message} action={action} />;
}
