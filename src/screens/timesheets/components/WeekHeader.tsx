import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BarChart } from '@/components/common/BarChart';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { useDateTimePicker } from '@/components/form/DateTimeField';
import { SIZES } from '@/constants/spacing';
import { addDays, formatDate } from '@/domain/time';
import {
  formatDateRange,
  getWeekRange,
  listDates,
  sumMinutesByDate,
} from '@/domain/timesheetSummary';
import { useToday } from '@/hooks/useTime';

import type { TimesheetWeek } from '../useTimesheetWeek';

/** The week's name and its hours by day. A bar toggles the filter for its day. */
export function WeekHeader({ view }: { view: TimesheetWeek }): ReactElement {
  const { week, isWholeWeek, weekShifts, filter, changeFilter } = view;
  const { from, to } = filter.range;
  const today = useToday();
  const pickDateTime = useDateTimePicker();
  const dates = useMemo(() => listDates(week), [week]);
  const minutesByDate = useMemo(() => sumMinutesByDate(weekShifts, dates), [weekShifts, dates]);
  const year = formatDate(to, 'YYYY');
  const title = formatDateRange(filter.range) + (today.startsWith(year) ? '' : ` ${year}`);
  const showWeek = (date: string): void => changeFilter({ range: getWeekRange(date) });

  const bars = dates.map((date, index) => ({
    label: formatDate(date, 'ddd'),
    value: Math.round((minutesByDate[index] ?? 0) / 60),
    isHighlighted: isWholeWeek ? date === today : date >= from && date <= to,
    onPress: () =>
      changeFilter({ range: from === date && to === date ? week : { from: date, to: date } }),
  }));

  return (
    <Column gap="none">
      <Row gap="none">
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          onPress={() => showWeek(addDays(week.from, -7))}
        />
        <Touchable
          aria-label={`Week: ${title}`}
          style={styles.title}
          onPress={() =>
            pickDateTime({ title: 'Go to week', mode: 'date', value: from, onChange: showWeek })
          }
        >
          <AppText variant="strong">{title}</AppText>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label="Next week"
          onPress={() => showWeek(addDays(week.from, 7))}
        />
      </Row>
      <BarChart bars={bars} />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
