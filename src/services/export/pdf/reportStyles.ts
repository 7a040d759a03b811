import { COLORS } from '@/constants/colors';

import { createTextStyle, parseColor } from './ReportCanvas';

export const TEXT_STYLES = {
  wordmark: createTextStyle('medium', 8, COLORS.brand),
  title: createTextStyle('medium', 19, COLORS.text),
  subtitle: createTextStyle('regular', 11, COLORS.textSecondary),
  heading: createTextStyle('medium', 12, COLORS.text),
  body: createTextStyle('regular', 10, COLORS.text),
  notice: createTextStyle('medium', 10, COLORS.waiting),
  cell: createTextStyle('regular', 9, COLORS.text),
  strongCell: createTextStyle('medium', 9, COLORS.text),
  caption: createTextStyle('regular', 8, COLORS.textSecondary),
};

export const FILLS = {
  brand: parseColor(COLORS.brand),
  rule: parseColor(COLORS.borderStrong),
  header: parseColor(COLORS.background),
  notice: parseColor(COLORS.waitingTint),
};
