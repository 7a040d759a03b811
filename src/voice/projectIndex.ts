import type { AssetKind, VoiceContext } from './types';
import { createCodeIndex, type CodeIndex } from './values/codes';
import { createItemIndex, type ItemIndex } from './values/items';
import type { NameKind } from './values/mentions';
import { createNameIndex, type NameIndex } from './values/names';
import { createPeopleIndex, type PeopleIndex } from './values/people';

export interface ProjectIndex {
  today: string;
  currentUserId: string;
  workPacks: CodeIndex;
  tags: CodeIndex;
  people: PeopleIndex;
  items: ItemIndex;
  names: Record<NameKind, NameIndex>;
  assetKinds: Map<string, AssetKind>;
}

function memoizeByList<List extends unknown[], Index>(
  createIndex: (list: List) => Index,
): (list: List) => Index {
  const indexes = new WeakMap<List, Index>();
  return (list) => {
    const index = indexes.get(list) ?? createIndex(list);
    indexes.set(list, index);
    return index;
  };
}

const getCodeIndex = memoizeByList(createCodeIndex);
const getPeopleIndex = memoizeByList(createPeopleIndex);
const getItemIndex = memoizeByList(createItemIndex);
const getNameIndex = memoizeByList(createNameIndex);

/** Builds the lookup tables for `parseTranscript`. A list that was indexed before is reused. */
export function createProjectIndex(context: VoiceContext): ProjectIndex {
  return {
    today: context.today,
    currentUserId: context.currentUserId,
    workPacks: getCodeIndex(context.workPackIds),
    tags: getCodeIndex(context.tagCodes),
    people: getPeopleIndex(context.people),
    items: getItemIndex(context.inventoryItems),
    names: {
      scaffold: getNameIndex(context.scaffolds),
      asset: getNameIndex(context.assets),
      musterPoint: getNameIndex(context.musterPoints),
      document: getNameIndex(context.documents),
      template: getNameIndex(context.competencyTemplates),
      company: getNameIndex(context.companies),
      buildType: createNameIndex(context.buildTypes.map((name) => ({ id: name, name }))),
    },
    assetKinds: new Map(context.assets.map(({ id, kind }) => [id, kind])),
  };
}
