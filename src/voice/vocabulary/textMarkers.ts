/** The phrases that introduce each form's free text, in the notation of `concepts.ts`. */
import { createWordSet } from './lists';

const HAZARD_LIST =
  'hazards are|is|include|being?, hazard|risk is|being, risks are?, watch|look out? for';

export const TEXT_MARKERS = {
  hazardAssessment: `${HAZARD_LIST}, ^ add hazard?`,
  hazardRevision: `${HAZARD_LIST}, add|include|put|stick in? new|another|extra? hazard? of|for?, new|another|extra hazard !card|assessment|analysis|form|sheet is|of?, because of?, due to`,
  toolboxTalk: 'topic|subject|title is|was|of?, about, called, titled, covering, regarding',
  tagStatusChange: 'because of?, reason is|being?, due to, on account of',
  requisition: 'purpose is|of?, reason is?, because, so that?',
  workPack:
    'scope is|will|should be|read?, scope of|on|for? this? @workPack|workpack? to, scope of work is?',
  threadMessage: 'saying, say, says, that says, tell them|everyone that?, reads',
};

/** Dropped from the start and the end of free text. */
export const TEXT_EDGE_WORDS =
  createWordSet(`a an the and to for on in at by of with as is are it that
  this my our me i im we so ok okay hey right righto yeah can could you would let lets going got want
  need needed needs do doing start new log run raise create put thanks cheers mate under from due now
  thread chat scaffold tag attendees attending present crew workpack was were be about scope sorry add`);
