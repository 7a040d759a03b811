import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import type { Lease, LeaseStatus } from '@/domain/leases';
import { formatDate } from '@/domain/time';
import type { Tone } from '@/theme/tones';

export const LEASE_APPEARANCES: Record<
  LeaseStatus,
  { label: string; tone: Tone; icon: LucideIcon }
> = {
  upcoming: { label: 'Starts soon', tone: 'purple', icon: CalendarPlus },
  onHire: { label: 'On hire', tone: 'blue', icon: CalendarClock },
  offHired: { label: 'Off hire', tone: 'neutral', icon: CalendarCheck },
};

/** "From 4 Jan", or "4 Jan to 31 Jan". Dates outside the current year include theirs. */
export function formatHirePeriod({ start, end }: Lease, today: string): string {
  const formatDay = (date: string): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
  return end ? `${formatDay(start)} to ${formatDay(end)}` : `From ${formatDay(start)}`;
}
