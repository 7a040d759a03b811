/** Stage 2: every value in the transcript. The most certain finders claim their tokens first. */
import type { Span, Token } from '../normalize/tokenize';
import type { ProjectIndex } from '../projectIndex';
import { findBareTags, findBareWorkPacks, findCodes } from './codes';
import { findDates } from './dates';
import { findMaterials } from './materials';
import {
  claimSpans,
  scanTokens,
  type LengthMention,
  type Mentions,
  type NameKind,
} from './mentions';
import { findNames } from './names';
import { findPeople } from './people';
import { getMetres, readSize } from './sizes';
import { findTimes } from './times';

/** These names are also ordinary phrases ("Scaffold inspection"), so they claim no tokens. */
const DESCRIPTIVE_KINDS: NameKind[] = [
  'musterPoint',
  'document',
  'template',
  'company',
  'buildType',
];

function findLengths(tokens: Token[]): LengthMention[] {
  return scanTokens(tokens, (start) => {
    const size = readSize(tokens, start, () => true);
    return size && { start, end: size.end, metres: getMetres(size) };
  });
}

export function findValues(allTokens: Token[], index: ProjectIndex): Mentions {
  let tokens = allTokens;
  function claim<Found extends Span>(found: Found[]): Found[] {
    if (found.length > 0) tokens = claimSpans(tokens, found);
    return found;
  }
  const findKind = (kind: NameKind): Mentions['records'] =>
    findNames(tokens, kind, index.names[kind]);

  const records = claim(findCodes(tokens, 'workPack', index.workPacks));
  // "T-101" is a scaffold if one has that name, unless it follows the word "tag".
  const tags = findCodes(tokens, 'tag', index.tags);
  records.push(...claim(tags.filter(({ start }) => tokens[start - 1]?.text.includes('tag'))));
  for (const kind of ['scaffold', 'asset'] as const) {
    records.push(...claim(findKind(kind).filter((mention) => !mention.isPartial)));
  }
  // An unknown "gin wheel 9" must not become nine casters.
  records.push(...claim(findKind('asset').filter(({ ids }) => ids.length === 0)));
  records.push(...claim(findCodes(tokens, 'tag', index.tags)));
  const dates = claim(findDates(tokens, index.today));
  records.push(...claim(findPeople(tokens, index.people)));
  const materials = claim(findMaterials(tokens, index.items));
  const times = claim(findTimes(tokens));
  const lengths = claim(findLengths(tokens));
  records.push(...claim(findBareTags(tokens, index.tags)));
  records.push(
    ...findBareWorkPacks(tokens, index.workPacks),
    ...findKind('scaffold'),
    ...findKind('asset'),
    ...DESCRIPTIVE_KINDS.flatMap(findKind),
  );
  return { records: records.sort((a, b) => a.start - b.start), dates, times, materials, lengths };
}
