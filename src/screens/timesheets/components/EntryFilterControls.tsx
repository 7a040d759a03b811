import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Chip, ChipRow } from '@/components/common/Chip';
import { SearchInput } from '@/components/common/Input';
import { formatNumber } from '@/domain/text';

import type { EntryFilter } from '../useEntryFilter';

interface Props {
  filter: EntryFilter;
  isAttendanceMissing: boolean;
}

export function EntryFilterControls({ filter, isAttendanceMissing }: Props): ReactElement {
  const { query, setQuery, flaggedCount, isFlaggedOnly, setIsFlaggedOnly } = filter;
  return (
    <>
      <SearchInput placeholder="Name or supervisor" value={query} onChange={setQuery} />
      {flaggedCount > 0 && (
        <ChipRow>
          <Chip
            label="Everyone"
            isSelected={!isFlaggedOnly}
            onPress={() => setIsFlaggedOnly(false)}
          />
          <Chip
            icon={TriangleAlert}
            label={`${formatNumber(flaggedCount)} to check`}
            isSelected={isFlaggedOnly}
            onPress={() => setIsFlaggedOnly(true)}
          />
        </ChipRow>
      )}
      {isAttendanceMissing && (
        <AppText variant="secondary">
          Not checked against attendance, which is not on this phone for this date.
        </AppText>
      )}
    </>
  );
}
