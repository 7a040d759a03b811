import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useRouter } from '@/hooks/useRoutes';

export function ReportUnsafeButton({ tagId }: { tagId: string }): ReactElement {
  const { openRoute } = useRouter();
  return (
    <Button
      isFlexible
      variant="secondary"
      label="Report unsafe"
      onPress={() => openRoute('tagStatusChange', { id: tagId, initialValues: { colour: 'red' } })}
    />
  );
}
