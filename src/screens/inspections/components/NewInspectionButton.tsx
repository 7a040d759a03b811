import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { TARGET_LABELS, TARGET_TYPES } from '@/domain/inspections';
import { useRouter } from '@/hooks/useRoutes';

import { TARGET_ICONS } from './AssetRow';

export const TARGET_OPTIONS = TARGET_TYPES.map((value) => ({
  value,
  label: TARGET_LABELS[value],
  leading: <IconTile icon={TARGET_ICONS[value]} />,
}));

export function NewInspectionButton(): ReactElement | null {
  const { openRoute, canOpenRoute } = useRouter();
  const { pickOne } = useOptionPicker();
  if (!canOpenRoute('tagInspection')) return null;
  return (
    <IconButton
      icon={Plus}
      label="New inspection"
      onPress={() =>
        pickOne({
          title: 'What are you inspecting?',
          options: TARGET_OPTIONS,
          onChange: (type) => type && openRoute(`${type}Inspection`),
        })
      }
    />
  );
}
