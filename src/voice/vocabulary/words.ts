/** Single words and spellings, in lower case and without apostrophes. */
import { createSynonymMap, createWordSet, splitEntries } from './lists';

export const FILLERS = createWordSet(`um umm uh uhh uhm er err erm ah hmm mm eh like basically
  please pls kindly just bloody fucking friggin freaking damn`);

/** Words that recognisers also write in parts or as letters: "tool box", "F L H A". */
export const COMPOUNDS = createWordSet(`flha flra jsa jha jsea tra swms lmra powra slam ppe qr wp
  tbt hse srl ewp h2s 3d am pm oclock toolbox tailgate tailboard timesheet timecard workpack
  workpackage prestart preshift pretrip preuse preop prejob pretask reinspect reinspection reassess
  reopen reactivate retag redo rollcall headcount walkaround forklift telehandler stocktake outbox
  sitemap birdcage handrail scafftag offhire onhire homepage barcode everyone everybody
  nightshift dayshift`);

/** On each line, the spelling that the parser uses, then those that recognisers write. */
export const SPELLINGS = createSynonymMap(`
  workpack, workpackage, wp, work pac, work pak, work pact, work back, work park, work packet, workpac
  workpack, word pack, were pack, work pat, job pack, work order, double you p, w pack, walk pack
  workpacks, workpackages, wps, job packs, work orders, work pacs
  muster point, mustard point, master point, mustard points, muster station, mustard station
  muster, must her, mustered
  a muster, a mustard, a master
  muster drill, mustard drill, master drill
  fire muster, fire mustard, fire master
  gas muster, gas mustard, gas master
  rollcall, role call, roll coll
  onhire, on higher
  offhire, off higher, of hire
  mewp, m ewp
  lease, leese
  jsa, jay ess ay, jay s a
  flha, eff el aitch ay, eff el h a, fla, flaw ha, flah
  tag, tagg, scafftag, scaff tag, scaf tag, scaffold tag, scaftag
  tags, scafftags, scaff tags, scaffold tags
  red tag, read tag, redtag
  yellow tag, yellowtag
  scaffold, scaff, scaf, scaffolding
  requisition, req, rec, reqs, recquisition, requistion, rack was ition
  raise a requisition, raise a wreck, raise a rack, raise a rick
  in a requisition, in a wreck
  new requisition, new wreck
  sign me, sine me, signed me, sing me
  clock me, clog me, cluck me, clark me
  sign in, signin, sine in
  sign out, signout, sine out
  sign off, signoff
  check in, checkin
  close out, closeout, clothes out
  timesheet, time she, time sheat, time shit, times sheet
  sitemap, sight map, cite map
  ft, foot, feet, footer, footers
  inch, inches
  m, metre, metres, meter, meters, mtr, mtrs
  mm, mil, mill, millimetre, millimetres, millimeter, millimeters
  cm, centimetre, centimetres, centimeter, centimeters
  till, til, until, thru, through to
  start, kick off, kicking off, fire up
  walkaround, walk round
  going to, gonna
  want to, wanna
  got to, gotta
  let me, lemme
  give me, gimme
  dont, do not
  because, cause, cos, cuz, coz
  eight, ate
  one, won
  four, fore
  forty, fourty
  last week, last weak
  this week, this weak
`);

export const CORRECTION_PHRASES = splitEntries(`no, nope, nah, sorry, wait, actually, rather, oops
  correction, i mean, i meant, make that, make it, scratch that, my bad, hang on, hold on, should be`);

/** These hold a correction phrase and are not one. */
export const NOT_CORRECTIONS = splitEntries(`no need, no one, no point, no more, no longer, no way
  wait for, wait till, wait until, rather than, rather not, make it to`);

/** Words that carry no value and cannot be a name. */
export const FUNCTION_WORDS = createWordSet(`a an the and or but so then also plus too of to for on
  in at by from with as into onto off out up down over under about around near is are was were be been
  am im ive id ill i me my mine we us our weve you your he him his she her they them their theyre it its
  this that these those there here what which who when where why how do does did done have has had can
  could would should shall must not no yes yeah yep ok okay right righto alright hey hi hello oh well
  now again still yet all any some both each if because till let lets need needs want going got get
  thanks thank cheers mate buddy man boss bro pal dude sorry actually wait number one`);

/** Everyday words that are a name only where the sentence calls for one. */
export const EVERYDAY_WORDS =
  createWordSet(`will bill mark grace pat rob bob jack sue may june april
  ray art frank chase drew grant hope joy lance max miles nick rich rose sandy summer wade cliff dawn
  gene guy earl dean don ben hunter mason cooper carter taylor smith baker cook young long short white
  black brown green gray grey king hall hill wood woods stone field fields day night morning afternoon
  evening north south east west bear bird fox wolf lane bell price banks rivers brooks page post power
  wind rain snow frost ice steel good best little small large big high low hot cold early late first
  last next today tomorrow lunch break dinner home work job shift site gate yard head hand duty fit
  same team time two new old more less sick gone left leaving back ready quick quickly real really
  everything everyone anyone somebody someone nobody thing stuff area unit plant side top bottom line
  lines safe safety present attending attendees sign signed card dentist doctor truck van app phone`);

/** Words of a record's name that do not identify it. */
export const GENERIC_NAME_WORDS = createWordSet(`muster scaffold inspection site work safety crew
  assembly meeting check evaluation competency assessment ltd inc new tag daily talk toolbox report`);

/** Skipped both in a record's name and in speech. */
export const NAME_NOISE_WORDS = createWordSet(`the and at of point number no num dash hyphen`);

/** Alternative readings of a spoken word inside a record's name. */
export const NAME_WORD_SYNONYMS = createSynonymMap(`
  a, alpha, ay
  b, be, bee, bravo
  c, see, sea, charlie
  d, dee, delta
  e, ee, echo
  f, eff, foxtrot
  g, gee
  h, aitch, age
  j, jay
  k, kay
  p, pee, pea
  r, are
  t, tee, tea
  v, vee
  gin, ginny, jenny, gen, jin, jinny, gym
  truck, pickup, ute, lorry, wagon
  muster, assembly, mustard, master
  clamp, clip, fitting, coupler
  erection, erecting
  inspection, inspecting
  hanging, hanger, suspended, hung, slung
  cantilever, cantilevered, canti
  working, work
  knockout, ko
`);

export const UNITS = createWordSet(`ft inch m mm cm`);

/** Long command words that still count with one wrong letter. */
export const KEY_WORDS =
  splitEntries(`requisition, inspection, inspect, timesheet, timesheets, inventory
  attendance, competency, assessment, evaluate, evaluation, dismantle, dismantled, acknowledge, scaffold
  progress, briefing, toolbox, equipment, vehicle, documents, register, received, harness, evacuate`);
