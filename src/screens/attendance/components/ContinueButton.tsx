import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { formatCount } from '@/domain/text';

export function ContinueButton(props: { selectedCount: number; onPress(): void }): ReactElement {
  const { selectedCount, onPress } = props;
  if (selectedCount === 0) return <Button label="Nobody selected" isDisabled onPress={onPress} />;
  const label = `Continue with ${formatCount(selectedCount, 'person', 'people')}`;
  return <Button label={label} onPress={onPress} />;
}
