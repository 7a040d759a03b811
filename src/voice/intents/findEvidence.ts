/** Collects what the conditions of `vocabulary/rules.ts` can test. */
import { groupBy } from '@/domain/collections';

import type { Span } from '../normalize/tokenize';
import type { ProjectIndex } from '../projectIndex';
import type { Utterance } from '../utterance';
import type { RecordMention } from '../values/mentions';
import { MOVEMENT_TYPES } from '../vocabulary/choices';
import { CONCEPTS } from '../vocabulary/concepts';
import { FUNCTION_WORDS } from '../vocabulary/words';
import { createPhraseIndex, findPhrases, type PhraseMatch } from './phrases';

/** The most content words for the condition `short`. The condition `alone` needs one. */
const MAX_SHORT_LENGTH = 3;
const CONCEPT_INDEX = createPhraseIndex({
  ...CONCEPTS,
  movementType: Object.values(MOVEMENT_TYPES).join('\n'),
});

export type Evidence = Map<string, PhraseMatch[]>;

/** Returns `@scaffold` or `@partialScaffold`. An asset is named after its kind, such as `@ppe`. */
function getConditionName(mention: RecordMention, index: ProjectIndex): string {
  const kind =
    (mention.kind === 'asset' && index.assetKinds.get(mention.ids[0] ?? '')) || mention.kind;
  return mention.isPartial ? `@partial${kind.charAt(0).toUpperCase()}${kind.slice(1)}` : `@${kind}`;
}

/** Only the tokens in `span` count. */
export function findEvidence(utterance: Utterance, span: Span, index: ProjectIndex): Evidence {
  const isInside = ({ start }: Span): boolean => start >= span.start && start < span.end;
  const createMatch = (name: string, { start, end }: Span): PhraseMatch => ({
    name,
    start,
    end,
    terms: [],
  });
  const terms = utterance.terms.filter(isInside);
  const values = [
    ...utterance.records.map((mention) => createMatch(getConditionName(mention, index), mention)),
    ...utterance.dates.map((mention) =>
      createMatch(mention.periodEnd ? '@period' : '@date', mention),
    ),
    ...utterance.times.map((mention) => createMatch('@time', mention)),
    ...utterance.materials.map((mention) => createMatch('@material', mention)),
    ...utterance.materials
      .filter(
        ({ lines, start }) => lines.length > 0 && utterance.tokens[start]?.value !== undefined,
      )
      .map((mention) => createMatch('@countedStock', mention)),
    ...utterance.lengths.map((mention) => createMatch('@length', mention)),
  ];
  const evidence: Evidence = groupBy(
    [...findPhrases(terms, CONCEPT_INDEX), ...values.filter(isInside)],
    ({ name }) => name,
  );
  const contentLength = terms.filter(({ forms: [text = ''] }) => !FUNCTION_WORDS.has(text)).length;
  if (contentLength <= MAX_SHORT_LENGTH) evidence.set('short', []);
  const people = utterance.records.filter(({ kind }) => kind === 'person');
  if (people.length === 1 && people[0]?.ids.join() === index.currentUserId) {
    evidence.set('@speaker', evidence.get('@person') ?? []);
  }
  if (terms.length === 1) evidence.set('alone', []);
  return evidence;
}
