import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import User from 'lucide-react-native/icons/user';

/** Each tab is a stack of all routes, which starts at `rootRoute`. */
export const TABS = [
  { name: 'homeTab', label: 'Home', icon: House, rootRoute: 'home' },
  { name: 'mapTab', label: 'Map', icon: MapIcon, rootRoute: 'map' },
  { name: 'scanTab', label: 'Scan', icon: ScanLine, rootRoute: 'scan' },
  { name: 'youTab', label: 'You', icon: User, rootRoute: 'you' },
] as const;

export type Tab = (typeof TABS)[number];
