/** Readers for the fields that hold record ids. An ambiguous id becomes a question. */
import type { MaterialLine } from '@/domain/forms';

import { getText, type Span } from '../normalize/tokenize';
import type { AssetKind } from '../types';
import type { RecordKind, RecordMention } from '../values/mentions';
import {
  getSpokenText,
  isCorrectedBy,
  isExcluded,
  selectMention,
  type FieldReader,
  type Reading,
} from './reading';

/** The most tokens between a tag and a scaffold name that describes it. */
const MAX_SCAFFOLD_DISTANCE = 2;
const SPEAKER_PATTERN =
  /\b(me|myself) (and|plus|@person)|(and|plus|@person|including) (me|myself)\b|@person and i\b(?! (need|want|have|am|will|think))/;

function resolveId(reading: Reading, mention: RecordMention | undefined): string | undefined {
  if (!mention) return undefined;
  const { field } = reading;
  const heard = getSpokenText(reading.utterance, mention);
  if (mention.ids.length === 1) return mention.ids[0];
  if (mention.ids.length === 0) reading.omissions.push({ field, heard, reason: 'notOnProject' });
  else reading.questions.push({ field, heard, options: mention.ids.map((id) => ({ id })) });
  return undefined;
}

function listMentions({ utterance }: Reading, kind: RecordKind): RecordMention[] {
  return utterance.records.filter((mention) => mention.kind === kind);
}

/** A whole name beats a partial one, and among partial names the longest wins. */
function resolveBest(reading: Reading, mentions: RecordMention[]): string | undefined {
  const getLength = ({ start, end }: Span): number => end - start;
  const maxLength = Math.max(...mentions.map(getLength));
  const hasWhole = mentions.some((mention) => !mention.isPartial);
  const eligible = mentions.filter(
    (mention, position) =>
      (hasWhole ? !mention.isPartial : getLength(mention) === maxLength) ||
      mentions
        .slice(0, position)
        .some((earlier) => isCorrectedBy(reading.utterance, earlier, mention)),
  );
  return resolveId(reading, selectMention(reading, eligible));
}

export function createRecordReader(kind: RecordKind): FieldReader<string> {
  return (reading) => resolveBest(reading, listMentions(reading, kind));
}

export function createAssetReader(kind: AssetKind): FieldReader<string> {
  return (reading) =>
    resolveBest(
      reading,
      listMentions(reading, 'asset').map((mention) => ({
        ...mention,
        ids: mention.ids.filter((id) => reading.index.assetKinds.get(id) === kind),
      })),
    );
}

/** Beside a tag, a scaffold counts only if it is named with it, and not later in a reason. */
export const readScaffold: FieldReader<string> = (reading) => {
  const [tag] = listMentions(reading, 'tag');
  const mentions = listMentions(reading, 'scaffold').filter(
    (mention) => !tag || (!mention.isPartial && mention.start <= tag.end + MAX_SCAFFOLD_DISTANCE),
  );
  return resolveBest(reading, mentions);
};

/** One word of a scaffold's name is too little in a purpose, such as "for pump access". */
export const readRequestedScaffold: FieldReader<string> = (reading) => {
  const { utterance } = reading;
  const records = utterance.records.filter(
    ({ isPartial, start, end }) =>
      !isPartial ||
      end - start > 1 ||
      /^(strip|strike|dismantle|modify|down|adapt|alter)$/.test(
        getText(utterance.tokens, start - 2),
      ),
  );
  return readScaffold({ ...reading, utterance: { ...utterance, records } });
};

/** The "tower" of "cooling tower" is part of a scaffold's name. */
export const readBuildType: FieldReader<string> = (reading) => {
  const scaffolds = listMentions(reading, 'scaffold');
  const mentions = listMentions(reading, 'buildType').filter(
    (type) => !scaffolds.some(({ start, end }) => start < type.start && end >= type.end),
  );
  return resolveBest(reading, mentions);
};

function isFieldCopyAuthor({ utterance: { tokens } }: Reading, { start, end }: Span): boolean {
  const getWords = (from: number, to: number): string =>
    tokens
      .slice(Math.max(0, from), to)
      .map(({ text }) => text)
      .join(' ');
  return (
    /\b(field copy|author|written|filled (in|out))( (is|was|by|from|of|to|author|done))*$/.test(
      getWords(start - 5, start),
    ) ||
    (/^((wrote|did|has|is|as|filled (in|out)) )?(the )?(field copy|author)/.test(
      getWords(end, end + 5),
    ) &&
      !/field copy (is|was|by|from|author is)/.test(getWords(end, end + 5)))
  );
}

export const readFieldCopyAuthor: FieldReader<string> = (reading) =>
  resolveBest(
    reading,
    listMentions(reading, 'person').filter((person) => isFieldCopyAuthor(reading, person)),
  );

export const readPeople: FieldReader<string[]> = (reading) => {
  const { utterance, index } = reading;
  const people = listMentions(reading, 'person').filter(
    (person) => !isFieldCopyAuthor(reading, person),
  );
  const listed = people.filter((person, position) => {
    const next = people[position + 1];
    const isReplaced =
      next && utterance.tokens[person.end]?.isCorrection && isCorrectedBy(utterance, person, next);
    return !isReplaced && !isExcluded(utterance, person);
  });
  reading.usedSpans.push(...people);
  const ids = listed.flatMap((person) => resolveId(reading, person) ?? []);
  const outline = utterance.terms.map(({ forms: [text] }) => text).join(' ');
  if (listed.length > 0 && SPEAKER_PATTERN.test(outline.replace(/\b(show|let|give|get) me\b/g, '')))
    ids.unshift(index.currentUserId);
  return ids.length > 0 ? [...new Set(ids)] : undefined;
};

export const readMaterials: FieldReader<MaterialLine[]> = (reading) => {
  const { field, utterance } = reading;
  const lines = utterance.materials.flatMap((mention) => {
    const heard = getSpokenText(utterance, mention);
    reading.usedSpans.push(mention);
    if (mention.status === 'clear') return mention.lines;
    if (mention.status === 'ambiguous') {
      const options = mention.lines.map(({ itemId, qty }) => ({ id: itemId, qty }));
      reading.questions.push({ field, heard, options });
    } else {
      reading.omissions.push({ field, heard, reason: mention.status });
    }
    return [];
  });
  return lines.length > 0 ? lines : undefined;
};
