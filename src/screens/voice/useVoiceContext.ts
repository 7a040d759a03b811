import { joinParts } from '@/domain/text';
import { BUILD_TYPES } from '@/domain/workPacks';
import { useRecordMap } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import type { EntityName, RecordMap, RecordOf } from '@/types/api';
import type { VoiceContext } from '@/voice/types';

/** Returns a hook whose list outlives the sheet, so that the parser indexes it only once. */
function createListHook<Name extends EntityName, Entry>(
  entity: Name,
  createEntries: (records: RecordOf<Name>[]) => Entry[],
): () => Entry[] {
  const lists = new WeakMap<RecordMap<Name>, Entry[]>();
  return function useList() {
    const records = useRecordMap(entity);
    const list = lists.get(records) ?? createEntries([...records.values()]);
    lists.set(records, list);
    return list;
  };
}

function listActive<Item extends { isActive: boolean }>(records: Item[]): Item[] {
  return records.filter((record) => record.isActive);
}

const usePeople = createListHook('people', (people) =>
  listActive(people).map(({ id, name, employeeNumber }) => ({
    id,
    name,
    description: employeeNumber,
  })),
);
const useCompanies = createListHook('companies', (companies) => companies);
const useWorkPackIds = createListHook('work-packs', (workPacks) => workPacks.map(({ id }) => id));
const useBuildTypes = createListHook('work-packs', (workPacks) =>
  [...new Set([...BUILD_TYPES, ...workPacks.map(({ buildType }) => buildType)])].filter(Boolean),
);
const useScaffolds = createListHook('scaffolds', (scaffolds) => scaffolds);
const useTagCodes = createListHook('tags', (tags) => tags.map(({ code }) => code));
const useInventoryItems = createListHook('inventory-items', listActive);
const useAssets = createListHook('assets', (assets) =>
  assets.map(({ id, name, targetType }) => ({ id, name, kind: targetType })),
);
const useMusterPoints = createListHook('muster-points', (points) =>
  listActive(points).map(({ id, name, locationDescription }) => ({
    id,
    name: joinParts(name, locationDescription),
  })),
);
const useDocuments = createListHook('documents', (documents) =>
  documents.filter(({ kind }) => kind === 'hse').map(({ id, title }) => ({ id, name: title })),
);
const useCompetencyTemplates = createListHook('competency-templates', listActive);

/** The whole project as the phone holds it, in the parser's form. */
export function useVoiceContext(): VoiceContext {
  return {
    today: useToday(),
    currentUserId: useUser().id,
    people: usePeople(),
    companies: useCompanies(),
    workPackIds: useWorkPackIds(),
    buildTypes: useBuildTypes(),
    scaffolds: useScaffolds(),
    tagCodes: useTagCodes(),
    inventoryItems: useInventoryItems(),
    assets: useAssets(),
    musterPoints: useMusterPoints(),
    documents: useDocuments(),
    competencyTemplates: useCompetencyTemplates(),
  };
}
