import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PackageX from 'lucide-react-native/icons/package-x';
import Undo from 'lucide-react-native/icons/undo-2';

import type { MovementType } from '@/domain/inventory';
import type { Tone } from '@/theme/tones';

interface MovementAppearance {
  /** The form's choice. */
  label: string;
  submitLabel: string;
  hint: string;
  icon: LucideIcon;
  tone: Tone;
}

export const MOVEMENT_APPEARANCES: Record<MovementType, MovementAppearance> = {
  issue: {
    label: 'Issue',
    submitLabel: 'Issue from the yard',
    hint: 'Gear going out to a scaffold.',
    icon: PackageMinus,
    tone: 'blue',
  },
  return: {
    label: 'Return',
    submitLabel: 'Return to the yard',
    hint: 'Gear coming back from site.',
    icon: Undo,
    tone: 'purple',
  },
  receive: {
    label: 'Receive',
    submitLabel: 'Receive into the yard',
    hint: 'A delivery into the yard.',
    icon: PackagePlus,
    tone: 'green',
  },
  damage: {
    label: 'Damage',
    submitLabel: 'Write off as damaged',
    hint: 'Gear taken out of use, in the yard or on a scaffold.',
    icon: PackageX,
    tone: 'red',
  },
  count: {
    label: 'Count',
    submitLabel: 'Save the count',
    hint: 'What is in the yard right now. It replaces the figure on hand.',
    icon: ClipboardList,
    tone: 'neutral',
  },
};
