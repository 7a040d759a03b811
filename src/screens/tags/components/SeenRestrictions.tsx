import type { ReactElement } from 'react';

import { ListCard, Section } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';

import { useRestrictions } from '../useRestrictions';

interface Props {
  restrictionIds: string[];
  seenIds: string[];
  onChange(seenIds: string[]): void;
}

/** Lists what a change would clear. One that arrives while the form is open must be acknowledged. */
export function SeenRestrictions({
  restrictionIds,
  seenIds,
  onChange,
}: Props): ReactElement | null {
  const restrictions = useRestrictions(restrictionIds);
  if (restrictions.length === 0) return null;
  return (
    <Section title="Restrictions in force">
      <ListCard>
        {restrictions.map(({ id, reason, source }) => (
          <DetailRow key={id} label={source} value={reason} />
        ))}
      </ListCard>
      {restrictionIds.some((id) => !seenIds.includes(id)) && (
        <Notice
          tone="red"
          title="A new problem was reported"
          message="It arrived after you opened this form, and stays in force until you have checked it."
          action={{ label: 'I have checked it', onPress: () => onChange(restrictionIds) }}
        />
      )}
    </Section>
  );
}
