import type { Choice } from '@/components/form/ChoiceField';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { COLOUR_LABELS, type TagColour } from '@/domain/tagStatus';

export const COLOUR_CHOICES: Choice<TagColour>[] = (['green', 'yellow', 'red'] as const).map(
  (colour) => ({
    value: colour,
    label: COLOUR_LABELS[colour],
    icon: STATUS_APPEARANCES[colour].icon,
    tone: colour,
  }),
);
