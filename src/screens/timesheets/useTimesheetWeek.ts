import { useMemo, useState } from 'react';

import { createMatcher, normalizeForSearch } from '@/domain/text';
import { addDays } from '@/domain/time';
import { RECENT_TIMESHEET_DAYS, type Timesheet } from '@/domain/timesheets';
import {
  getWeekRange,
  listWorkedShifts,
  type DateRange,
  type WorkedShift,
} from '@/domain/timesheetSummary';
import {
  useLoadState,
  useOlderRecords,
  usePersonNames,
  useRecords,
  type LoadState,
} from '@/hooks/useRecords';
import { useProject } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import type { TimesheetRouteParams } from '@/navigation/routes/timesheetRoutes';

export interface TimesheetFilter {
  /** The whole week, or some of its days. */
  range: DateRange;
  supervisorId: string | null;
  companyId: string | null;
  /** Matches people's names. */
  query: string;
}

export interface TimesheetWeek {
  week: DateRange;
  isWholeWeek: boolean;
  filter: TimesheetFilter;
  changeFilter(changes: Partial<TimesheetFilter>): void;
  /** The week's shifts that match every filter but `range`. */
  weekShifts: WorkedShift[];
  /** The shifts, and the timesheets, that match the whole filter. */
  shifts: WorkedShift[];
  timesheets: Timesheet[];
  loadState: LoadState;
  /** Set when the week is older than the recent window, so that a pull does not bring it. */
  retryLoad?(): void;
}

/** A requested range that runs past its first week is cut at that week's end. */
function getInitialRange(params: TimesheetRouteParams['timesheets'], today: string): DateRange {
  const week = getWeekRange(params.dateFrom ?? params.dateTo ?? today);
  const { dateFrom: from = week.from, dateTo = week.to } = params;
  return { from, to: dateTo < from || dateTo > week.to ? week.to : dateTo };
}

export function useTimesheetWeek(params: TimesheetRouteParams['timesheets']): TimesheetWeek {
  const today = useToday();
  const { timeZone } = useProject();
  const getName = usePersonNames();
  const allTimesheets = useRecords('timesheets');
  const [filter, setFilter] = useState<TimesheetFilter>(() => ({
    range: getInitialRange(params, today),
    supervisorId: params.supervisorId ?? null,
    companyId: null,
    query: '',
  }));
  const { range, supervisorId, companyId, query } = filter;
  const week = useMemo(() => getWeekRange(range.from), [range.from]);
  const isOld = week.from < addDays(today, -RECENT_TIMESHEET_DAYS);
  const olderRecords = useOlderRecords('timesheets', isOld ? { field: 'date', ...week } : null);
  const recentLoadState = useLoadState('timesheets', 'people', 'companies');

  const unfilteredShifts = useMemo(
    () => listWorkedShifts(allTimesheets, week, timeZone),
    [allTimesheets, week, timeZone],
  );
  const matches = useMemo(() => {
    const isNameMatch = createMatcher(query);
    const isCompanyMatch = (timesheet: Timesheet): boolean =>
      !companyId || timesheet.companyId === companyId;
    const isInRange = ({ date }: Timesheet): boolean => date >= range.from && date <= range.to;
    const weekShifts = unfilteredShifts.filter(
      (shift) =>
        isCompanyMatch(shift.timesheet) &&
        (!supervisorId || shift.supervisorId === supervisorId) &&
        (!query || isNameMatch(normalizeForSearch(getName(shift.userId)))),
    );
    const shifts = weekShifts.filter(({ timesheet }) => isInRange(timesheet));
    const timesheets =
      supervisorId || query
        ? [...new Set(shifts.map(({ timesheet }) => timesheet))]
        : allTimesheets.filter(isCompanyMatch).filter(isInRange);
    return { weekShifts, shifts, timesheets };
  }, [allTimesheets, unfilteredShifts, range, supervisorId, companyId, query, getName]);

  return {
    ...matches,
    week,
    isWholeWeek: range.from === week.from && range.to === week.to,
    filter,
    changeFilter: (changes) => setFilter((previous) => ({ ...previous, ...changes })),
    loadState: recentLoadState === 'ready' ? olderRecords.state : recentLoadState,
    retryLoad: isOld ? olderRecords.retry : undefined,
  };
}
