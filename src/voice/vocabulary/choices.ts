/** The phrases that choose each value of a field, in the notation of `concepts.ts`. */

/** What can come between a verb and its particle: "took the tower down". */
export const STRUCTURE = 'it|that|@scaffold|scaffold|tower|birdcage|cantilever|independent|hanger';

export const COLOURS = { red: 'red, out of service', yellow: 'yellow, amber', green: 'green' };

export const MUSTER_TYPES = {
  drill:
    'fire|gas|weather|evacuation|muster|h2s|emergency? muster? drill, practice, exercise, test, training',
  fire: 'fire, smoke, flames, explosion',
  gas: 'gas, h2s, vapour, vapor, toxic, fumes',
  weather:
    'weather, lightning, storm, thunderstorm, tornado, wind, blizzard, hurricane, cyclone, hail',
  other: 'type|reason is? other, muster other, other muster|emergency|reason|type',
};

export const ACTIVITIES = {
  build: `build, built, erect, erection, put|throw|threw|thrown|went ${STRUCTURE}? up, construct, assemble`,
  modify:
    'modify, modified, modification, mod, adapt, adaption, adaptation, alter, alteration, add * lift, extra|another|additional lift|bay, extend, extension',
  dismantle: `dismantle, strike, struck, strip, tear|tore|torn|take|took|taken|pull|come|knock ${STRUCTURE}? down, teardown
    demo, demolish, demolition, wreck, removal of * scaffold, remove scaffold|@scaffold`,
};

export const WORK_TYPES = {
  ...ACTIVITIES,
  build: `${ACTIVITIES.build}, for|need|request new scaffold`,
  other: 'type|work|purpose is? other, other work|type',
};

export const WORK_PACK_STATUSES = {
  active: `active, activate, reactivate, resume, reopen, restart, unhold, off hold, lift|remove|clear|cancel|end hold, take hold off, release, in progress, back on $
    @workPack going|moving|running|started again, unpause, start|pick @workPack back? up|again, start @workPack $`,
  on_hold: `on? hold, pause, suspend, freeze, park
    stop work, shelve`,
  complete: 'complete, finish, done, close, wrapped',
};

export const TAG_STATUSES = {
  dismantled: `as|to|is|been|was|got|now|it|its|status|mark|@tag|@scaffold dismantled|struck|stripped|demolished|demoed|gone
    as|is|been|was|got|now|it|@tag|@scaffold torn|taken|pulled|came|come down, @tag|@scaffold|scaffold|as is? down $, ^ dismantled`,
};

export const MOVEMENT_TYPES = {
  receive: `receive, receipt, delivery, delivered, arrived, came|come|got in, book|check|take|took in, unload, offload, goods in, dropped off
    book|check @material ** in, @material ** book|check them|it in, turned|showed up, from supplier, got ** @material in $
    got * delivery|load|shipment, shipment, new stock, ^ we? got @material, add @material ** to stock|inventory|yard, landed
    supplier|vendor brought|sent|dropped`,
  issue: `issue, send|sent|book|sign|check|give|gave|hand|ship|load|going|went out, dispatch, send|sent|deliver|give|ship|allocate|take|transfer|move @material ** to @scaffold
    book|sign|check|send|sent|load @material ** out, draw|drew|pull ** from yard|stock|store, out to @scaffold
    pull @material ** for @scaffold, @material out, take|took @material ** from|out of? yard|stock|store, @material to @scaffold
    @material from|out of? yard|stock|store
    load ** @material ** for|to @scaffold, @material for @scaffold`,
  return: `return, returned, send|sent|bring|brought|take|took|put|going|came|come|coming|went|book|hand|ship ** back, back to|in|into yard|stock|store, backload, @material to yard`,
  damage: `damage, damaged, bent, broken, cracked, write|wrote|written * off, writeoff, scrap, busted, defective, split, condemn, quarantine, rotten, smashed, crushed, unserviceable
    rusted, rusty, corroded, no good, bad, wrecked @material, buckled, faulty, snapped`,
  count: `count, stocktake, stocktaking, tally, tallied, recount, on hand, in stock, stock check|level, have|got|are @material ** in yard`,
};
