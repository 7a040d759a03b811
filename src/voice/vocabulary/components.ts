import { createSynonymMap, createWordSet, splitGroups } from './lists';

/** On each line, the names of one scaffold component, in the singular. */
export const COMPONENT_NAMES = splitGroups(`
  standard, vertical, leg, post, upright, pole, vert, stander
  ledger, horizontal, runner, leisure, letcher, lecher, legend
  transom, bearer, putlog, put log, trannie, tranny, transum, transit
  base jack, screw jack, jack, adjustable base, adjustable jack, levelling jack, leveling jack
  base plate, foot plate
  sole board, mud sill, sill, pad, sole plate, soul board, soul plate, sole pad, mud seal, mud board
  deck, plank, board, batten, pan, platform, baton, deck board, walk board, decking
  toe board, kickboard, kicker, tow board, kick plate, toe plate, to board
  side bracket, hop up, outrigger, bat wing, board bracket, console bracket, hop up bracket
  base collar, starter, starter collar, collar, base caller, base color, base colour, starter caller
  right angle coupler, double, ninety, 90, rigid, fixed clamp, right angle, double coupler, rigid clamp, 90 degree clamp, 90 clamp
  swivel coupler, swivel
  single coupler, single, putlog coupler, wrap over
  sleeve coupler, sleeve, joiner
  beam clamp, gravlock, grav lock, sk, girder clamp, gravel lock, gravlock clamp
  bay brace, brace, diagonal, diagonal brace, cross brace, face brace, bay brake
  tube, pipe, pole, tubing, scaffold tube
  guardrail, handrail, rail
  swing gate, gate, safety gate, ladder gate
  caster, castor, wheel, caster wheel
  ladder, latter
  stair, staircase, stairway, stair unit
  hatch deck, trapdoor, hatch, trap door deck
  lattice beam, truss, lattice girder
`);

/** Interchangeable words inside an item's name. */
export const COMPONENT_WORD_SYNONYMS = createSynonymMap(`
  coupler, clamp, clip, fitting, coupling, cupler
  aluminium, aluminum, alloy, ally, ali
  timber, wood, wooden
  steel, metal, steal
`);

/** Words that end a material line: a count before one does not belong to an item after it. */
export const LINE_BREAK_WORDS =
  createWordSet(`and plus to by till for on with from at in used using we
  then am pm oclock day days hour hours men guys people high tall`);

/** May come between a count and its item: "3 damaged ledgers". */
export const CONDITION_WORDS =
  createWordSet(`damaged bent broken cracked busted split defective rotten
  smashed crushed rusty buckled faulty returned new extra spare`);

/** May come between the parts of a material line: "10 more of the 5 foot ledgers". */
export const LINE_FILLER_WORDS =
  createWordSet(`of the those these them our x times more extra new long
  length lengths piece pieces`);
