import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

import { ANSWER_LABELS } from '@/domain/inspections';

export const ANSWER_APPEARANCES = {
  pass: { value: 'pass', label: ANSWER_LABELS.pass, icon: Check, tone: 'green' },
  fail: { value: 'fail', label: ANSWER_LABELS.fail, icon: X, tone: 'red' },
  na: { value: 'na', label: ANSWER_LABELS.na, icon: Minus, tone: 'neutral' },
} as const;
