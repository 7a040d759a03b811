import { useMemo, type ReactElement } from 'react';

import { TagRow } from '@/components/tags/TagRow';
import { AREAS } from '@/constants/areas';
import { sortBy } from '@/domain/collections';
import { findTagByCode, isActive, type Tag } from '@/domain/tagStatus';
import { useRecordMap } from '@/hooks/useRecords';

import { TAG_SEARCH_PLACEHOLDER, useTagSearchText } from '../useTagSearchText';
import { TargetChooser } from './TargetChooser';

interface Props {
  title: string;
  params: { id?: string; initialValues?: { tagCode?: string; scaffoldId?: string } };
  children(tag: Tag): ReactElement;
}

/** Asks for a tag, unless the route names one, or a scaffold that has only one. */
export function TagChooser({ title, params, children }: Props): ReactElement {
  const { tagCode, scaffoldId } = params.initialValues ?? {};
  const tags = useRecordMap('tags');
  const candidates = useMemo(() => {
    const matches = [...tags.values()].filter(
      (tag) => isActive(tag) && (!scaffoldId || tag.scaffoldId === scaffoldId),
    );
    return sortBy(matches, ({ code }) => code);
  }, [tags, scaffoldId]);
  const namedTag = tagCode ? findTagByCode(tags.values(), tagCode) : undefined;
  const onlyTag = scaffoldId && candidates.length === 1 ? candidates[0] : undefined;
  return (
    <TargetChooser
      title={title}
      prompt={tagCode && !namedTag ? `${tagCode} is not on this project` : 'Choose a tag'}
      routeId={params.id}
      target={namedTag ?? tags.get(params.id ?? '') ?? onlyTag}
      candidates={candidates}
      searchPlaceholder={TAG_SEARCH_PLACEHOLDER}
      getSearchText={useTagSearchText()}
      empty={{
        icon: AREAS.tags.icon,
        title: 'No active tag',
        message: 'A scaffold with no tag must not be used. A supervisor can raise one.',
      }}
      renderRow={(tag, onPress) => <TagRow tag={tag} onPress={onPress} />}
    >
      {children}
    </TargetChooser>
  );
}
