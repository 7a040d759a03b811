import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Contact from 'lucide-react-native/icons/contact';
import Fence from 'lucide-react-native/icons/fence';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';

import type { Tone } from '@/theme/tones';

/** The parts of the app, in menu order. Each has one icon and tone wherever it appears. */
export const AREAS = {
  safety: { label: 'Hazard assessments', icon: ShieldAlert, tone: 'orange' },
  tags: { label: 'Tags', icon: Tag, tone: 'red' },
  scaffolds: { label: 'Scaffolds', icon: Fence, tone: 'blue' },
  inspections: { label: 'Inspections', icon: ClipboardCheck, tone: 'green' },
  attendance: { label: 'Attendance', icon: Users, tone: 'blue' },
  musters: { label: 'Musters', icon: Siren, tone: 'red' },
  workPacks: { label: 'Work packs', icon: Layers, tone: 'purple' },
  requisitions: { label: 'Requisitions', icon: FilePlus, tone: 'orange' },
  progressReports: { label: 'Progress reports', icon: ChartColumn, tone: 'purple' },
  leases: { label: 'Leases', icon: CalendarClock, tone: 'blue' },
  inventory: { label: 'Yard inventory', icon: Boxes, tone: 'orange' },
  messages: { label: 'Messages', icon: MessageSquare, tone: 'neutral' },
  timesheets: { label: 'Timesheets', icon: Clock, tone: 'blue' },
  documents: { label: 'Briefings and documents', icon: FileText, tone: 'green' },
  people: { label: 'People', icon: Contact, tone: 'purple' },
  app: { label: 'This phone', icon: Smartphone, tone: 'neutral' },
} as const satisfies Record<string, { label: string; icon: LucideIcon; tone: Tone }>;

export type Area = keyof typeof AREAS;
