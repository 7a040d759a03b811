import { STRUCTURE } from './choices';

/**
 * The phrases for each concept, separated by commas or line breaks. In a phrase:
 *   a word also matches with -s, -ed and -ing     in|on   either word      back?  optional word
 *   *   up to four other words                     **      any number       ^ $    start and end
 *   !point   the next word is not this one
 *   @person, @scaffold, @tag, @workPack, @asset, @material, @date, @time   a value that was found
 *   @preposition   "in" or "on" before an article and a word outside the vocabulary
 * "The", "a" and "an" are ignored. Write words as `SPELLINGS` and `COMPOUNDS` leave them.
 */
const CLOCK = 'sign|clock|punch|book|badge|swipe|log|check|tap|tag';
const FIRM_CLOCK = 'sign|clock|punch|badge|swipe';
const HAZARD_FORM = 'flha|flra|jsa|jha|jsea|take|hazard|risk';
const PEOPLE =
  '@person|crew|gang|team|lads|boys|guys|men|everyone|everybody|them|him|her|workers|employees|fellas|blokes|people|hands|nightshift|dayshift|scaffolders|labourers|laborers|apprentices|roster';

const GENERAL_CONCEPTS = {
  show: `show, open, view, list, display, see, find, pull|bring|call|look up, go|jump|switch|navigate|head|get back? to
    take|bring me|us, look at, where, give|get me, search, browse, check, load, go back, read me, pull|bring * up`,
  view: `show, view, see, display, pull|bring|look up, look at`,
  ask: `what, which, who, any, anything, how many|much, is|are there, ^ status|details, tell me, when, is tag
    ^ is|has|was|did|does @workPack|@tag|@scaffold|tag, how * @workPack|@tag`,
  create: `new, create, start, begin, raise, make, add, do, fill, log, enter, submit, file, write, record, book
    put in|through, set up, run, another, fresh, knock out|up, blank`,
  new: `new, create, another, raise, set up, fresh, blank`,
  this: `this, it, here, that`,
  self: `me, myself, i|im|ive`,
  crew: `${PEOPLE.replace('@person|', '')}`,
  negation: `dont, not, never, no need, wont, shouldnt, cant, cannot, mustnt, hold off, nobody, no 1, didnt, isnt, arent, stop trying`,
  reminder: `dont|not forget, why not|dont, cant|not remember, if not, not yet, not signed|clocked
    not|isnt|arent safe|right|good|finished|complete|registered|tagged|drill, dont let|use|go
    not|isnt in|on system|app|register|list, not happy|sure, nobody has|have? done|did|signed|checked|inspected`,
  retraction: `never mind $, nevermind $, forget|cancel|scratch|ignore|scrap it|that $, actually|wait no|dont $, no dont $, not yet|now $`,
  remark: `was !stripping|building|erecting|dismantling|modifying, hate, love, reckon, boring, joke, waste, useless, rubbish, stupid, pain, funny, remember, hope, wish
    wife|missus|kids|kid|son|daughter|brother|mum|mom|dad|girlfriend|husband|dog
    pub|beer|hockey|football|footy|movie|pizza|coffee|weekend|holiday|vacation|apartment|house|bank|netflix|facebook|hotel|flight
    good|great|slow|much|no progress
    sky|road|traffic|film|tv|telly|shop|school|doctor|pint|curry|fishing|golf|christmas|birthday`,
  errand: `pass|hand|grab|throw|chuck|toss|bring|get|give|fetch|lend|send me|us|him|up|down, grab, pass, fetch, need, want, where, can|could you hand|bring|get, buy, bought`,
  idiom: `red|yellow|green flag|card|light, take 5 minutes|mins|guys|boys|lads|everyone, let|lets take 5 $, take|taking 5 for|and coffee|smoke|lunch|grab|have
    we|well|ill|will|should|can|you take 5`,
  inspect: `inspect, inspection, reinspect, reinspection, check, recheck, checklist, preuse, preshift, preop, examine, examination
    once over, look|go over, look * over, audit, walk down, recertify, walkaround, pretrip, test
    do|doing weekly|daily|monthly, weekly|daily|monthly on|for, have|take look at, walk, look at @asset, visual, go through, checkup, renew
    give * it|its? weekly|daily|monthly $
    weekly|daily|monthly is? due
    going|went|gone over`,
  history: `who|when|was|has * last? inspected, last inspection`,
  formalInspect: `inspect, inspection, reinspect, reinspection, preuse, weekly|daily|monthly|preshift|scaffold|tag|handover check, @number day check, recheck
    do|doing weekly|daily|monthly, weekly|daily|monthly on|for, checklist, 7 day, pre use, prestart check
    give * it|its? weekly|daily|monthly $
    weekly|daily|monthly is? due`,
};

const ATTENDANCE_CONCEPTS = {
  clockIn: `${FIRM_CLOCK} back? in|into|onto, ${FIRM_CLOCK} back? on $
    ${FIRM_CLOCK} back? on for|to|at|now|site|shift|and|im|i|with|mate|thanks|cheers|@date|@time|@person
    me|myself signed|clocked|booked|punched|checked|logged in|on, ${CLOCK} me|myself|us back? in|on|into|onto, book|check|log in|on $
    book|check|log in|on for|to shift|work|day|site|my|@date, checking|booking|logging in|on, start my shift|day, starting shift|work
    mark|put me as|down? as? present|here|arrived|started|starting, mark|put me * on site, im on site, arrived on|at site|work, reporting for work|duty
    me|myself * on clock, start my clock|time, clocking|punching in|on, im|i * starting work|shift, me as? on site, ^ on site now? $, sign on? for shift|work|day, ^ log in|on`,
  clockOut: `me|myself signed|clocked|booked|punched|checked|logged out|off
    ${FIRM_CLOCK} back? out|off, ${CLOCK} me|myself|us back? out|off, book|check|log out|off $, checking|booking|logging out|off
    book|check|log out|off for|of shift|work|day|site|my|@date, end|finish my shift|day, im|i * knocking off, ^ knocking off, im done|finished|off for day|@date
    mark|put me * off site, im leaving|off site, knock me off, ^ leaving site
    me|myself * off clock, stop my clock|time, end of my shift|day, im|i * finishing work|shift|up|for, calling it day|night, im|i heading|going off site, im done for today|day|night
    ${FIRM_CLOCK} me of $`,
  crewIn: `${CLOCK} back? in|on my|our|whole|all|these|those|rest|night|day? of? my|whole|shift? ${PEOPLE}
    ${FIRM_CLOCK}|book ** ${PEOPLE} back? in|on|into|onto, check|log * ${PEOPLE} back? in, ${PEOPLE} * ${FIRM_CLOCK} in|on
    ${FIRM_CLOCK} in|on ** @person, mark * ${PEOPLE} as? present|arrived, mark|put * ${PEOPLE} as? on site, ${PEOPLE} is|are|has|have? arrived|here ** ${CLOCK} * in|on
    ${PEOPLE} * on clock, ${PEOPLE} * booked|checked|logged in|on, book|check|log in|on ** @person, group|bulk sign|clock in|on
    ${FIRM_CLOCK}|book|check|log them|us|em all|both in|on, ${FIRM_CLOCK}|book em in|on`,
  crewOut: `${CLOCK} back? out|off my|our|whole|all|these|those|rest|night|day? of? my|whole|shift? ${PEOPLE}
    ${FIRM_CLOCK}|book ** ${PEOPLE} back? out|off, check|log * ${PEOPLE} back? out|off, ${PEOPLE} * ${FIRM_CLOCK} out|off
    ${FIRM_CLOCK} out|off ** @person, mark * ${PEOPLE} as? off site, knock * ${PEOPLE} off
    ${PEOPLE} * off clock, ${PEOPLE} * booked|checked|logged out|off, book|log out|off ** @person, group|bulk sign|clock out|off
    ${FIRM_CLOCK}|book|check|log them|us|em all|both out|off, ${FIRM_CLOCK}|book em out|off`,
  othersIn: `mark|put ${PEOPLE} as|down? as? in $, sign|clock !me|myself|us|in|on|back|it|this|that * in $`,
  othersOut: `mark|put ${PEOPLE} as|down? as? out|gone|left $, sign|clock !me|myself|us|out|off|back|it|this|that * out $`,
  clockSelf: `${CLOCK} me|myself back? in|on|into|onto|out|off
    me|myself signed|clocked|booked|punched`,
  clockLocation: `${CLOCK} me|us? @preposition`,
  arrival: `record|log|mark|register my arrival|start|attendance, time|put|get|enter me in $, im in for day|@date|shift, i|ive|im arrived|here for work|shift, register me
    get|put|add me on|onto|in|into|to system|register|books|attendance|sheet, im|i * here|in for shift|day|work|@date`,
  departure: `record|log|mark|register my departure|finish, time me out, shift over|done|finished ** im out|off|leaving, im out|off for day|night|@date, done for day|night|@date $, finished for day|night|@date $
    take|get me off system|register|books|attendance|sheet`,
  muster: `muster, evacuation, evacuate, evac, assembly point|area|station, emergency`,
  musterPoint: `muster|assembly|meeting|rally|evacuation point|area|station`,
  callMuster: `call|start|raise|sound|trigger|initiate|begin|run|declare|launch|activate|need|do|hold|order|set|get|new * muster|evacuation|evac !point|area|station|plan|procedure
    fire|gas|weather|emergency|lightning|h2s|site|practice|test|mock|storm muster|evacuation, muster|fire|evacuation|emergency|gas|evac drill, evacuate
    sound|raise|trigger * alarm, muster everyone|everybody|site|now|all|crew|whole, everyone|everybody * to muster, ^ muster $, ^ muster for, start|run|call * drill $
    get * ${PEOPLE} muster, get * ${PEOPLE} out|off ** fire|gas|h2s, muster * ${PEOPLE} $, need|have|got to muster !point, muster muster, muster alarm|alert, emergency emergency, muster ** fire|gas|lightning|h2s|weather|storm $, declare|raise emergency, ^ practice|test muster, clear site|unit|plant`,
  arrive: `im|am|we|were|are * at, arrived, made it, reached, ^ got to, i|we|finally got to, got to muster|assembly, check * in, im here|safe|accounted|present, mark|count|tick me, here|present|standing at, safe * at, ^ at, account for me
    accounted for at, im|were in|by|on, reporting in|at|to, report me, log|put|book|sign me, got here, checkin, muster check in`,
  selfAccounted: `mark|count me as? safe|accounted, im safe|accounted
    put|mark|tick|count me down|off|in? as? safe|accounted
    im * safe`,
  rollCall: `rollcall, headcount, call|take|do|start roll|register, count heads, account for * ${PEOPLE}, muster roll|register|count|list, who * missing|unaccounted|accounted, anyone|anybody still? missing|unaccounted
    tick|check|count off? * ${PEOPLE} * at|for * muster, nose count
    count * ${PEOPLE} * at|for * muster, count my|our crew|guys|lads|team|boys|men|people, do|take count of * ${PEOPLE}, who * not|hasnt|havent checked in, read|call out? names, take attendance at|for, tick|mark off? * ${PEOPLE} off|present|safe at
    open|run|begin|mark|read roll
    do|take|check|run off|through? names, who * here|present|made|turned|checked * muster, everyone|everybody|all here|present at`,
  roll: `roll, names, heads, tally, missing, unaccounted, marshal, warden, count !me`,
  who: `who, whos, how many`,
  stop: `stop, end, finish, cancel, close, over $, done, no more|longer, last day, enough, kill`,
  endMuster: `end|close|finish|stop|cancel|terminate|wrap|complete|lift|clear out|up|off|this|that? fire|gas|weather|current|active? muster|evacuation|drill
    call off * muster|evacuation|drill, call * muster|drill off, stand * down * muster, muster|drill|evacuation|emergency is? over|finished|done|complete|ended|end
    muster ** stand * down, ^ stand everyone|everybody? down, give|sound|call|declare|send|issue|announce * all clear
    muster|drill * can end|finish|stop, all clear ** muster|drill, muster|drill ** all clear, release|dismiss * ${PEOPLE} from * muster, done with * muster|drill, false alarm, shut down? muster|drill
    stand|shut|wind|close * muster|evacuation|drill down`,
  allClear: `^ all clear, all clear now|guys|boys|lads|folks|given|people|we|you, all clear $, all clear ** muster|work|everyone
    had|got|given|have|gave all clear, all clear ** end|close|stand|back, back to work ** muster|drill, muster|drill ** back to work`,
};

const SAFETY_CONCEPTS = {
  hazardForm: `flha, flra, jsa, jha, jsea, tra, swms, lmra, powra, take 5, hazard|risk assessment|analysis|card|form|sheet|id, job safety|hazard analysis
    field level hazard|risk? assessment?, pretask|prejob assessment|card|plan|analysis, safety|task card|analysis
    hazard check|report|checklist, job safety, safe work method statement?, point of work, last minute risk, step back 5, take5, stop and think card, hazard ass`,
  review: `review, approve, approval, reject, look|go over|through, check, send * back, knock * back, vet, ok @person, look at @person, decline
    look|read|go * over, read through, sign off on? @person, needs? my? ok, bounce, return @person
    okay|authorise|authorize|countersign @person|this|${HAZARD_FORM}`,
  revise: `revise, revision, update, amend, amendment, change, edit, modify, redo, reassess, fix, correct, adjust, reopen, rework
    add ** to|on|onto my|our|this|that|@date? ${HAZARD_FORM}, new|another|extra hazard|hazards on|to|for|is, needs updating
    put|stick|throw|include|chuck|tack ** on|onto|in|to my|our|this ${HAZARD_FORM}, conditions * changed, ^ add ** to ${HAZARD_FORM}, another|extra hazard, forgot|missed * hazard, alter, resubmit, tweak
    ${HAZARD_FORM} * add
    put|stick|include !in|on|through|up ** on|onto ${HAZARD_FORM}`,
  addHazard: `add new|another? hazard $, add new|another? hazard for|of|to
    new|another|extra hazard !card|assessment|analysis|form|sheet|id|check|report|checklist, spotted|found|noticed * hazard, add * hazard to|on`,
  signOff: `close, close * out, sign * off, finish off|up, wrap * up, finalise|finalize, closure, job|work|task is? done|finished|complete
    finish|complete * out|off, shut|end|finish my|our, mark ** complete|done|finished|closed, all done|finished`,
  briefing: `prestart, tailgate, tailboard, briefing, daily|morning|shift|safety|crew|preshift|prejob brief|huddle, morning|daily|preshift safety? meeting|talk, brief * ${PEOPLE}, start of shift meeting
    daily|morning stand up, morning prejob, daily prejob, crew meeting|talk, safety meeting, dabs, shift start meeting|talk`,
  toolbox: `toolbox talk|meeting|chat|session|topic, tbt, safety talk|moment, toolbox on|about, ^ toolbox $, do|run|start|give|hold|log|new toolbox
    toolbox $, toolbox with|for|topic, give|do|run|hold talk on|about`,
  toolboxWord: `toolbox, talk`,
  topic: `topic, subject, weekly|monthly|@date toolbox, attendees`,
  acknowledge: `sign, acknowledge, acknowledgement, acknowledgment, signature, ack, confirm * read, mark ** read, ive|have read, accept, read and understood
    sign|put my name, ive|have gone|been through, agree to, read up on`,
  read: `read, go through|over, review`,
  document: `document, doc, procedure, policy, plan, method statement, sds, msds, sop, manual, bulletin, standard operating`,
  competency: `competency, competence, competencies, skill|skills check|assessment|test|evaluation, voc, evaluation`,
  evaluate: `evaluate, assess, assessment, eval, grade, test, appraise, qualify, certify, sign * off on|for, sign off @person on|for, check * out on, competent
    mark ** competent, score, rate, observe, verify, skills, check out @person`,
  inspectionWord: `inspection, check, checklist, time for`,
  worker: `apprentice, trainee, worker, scaffolder, labourer, laborer, new guy|hire|starter|lad, someone, somebody, employee, crew member`,
  ppe: `ppe, harness, lanyard, srl, hard hat, hardhat, helmet, fall arrest|protection, lifeline, inertia reel, retractable, yoyo, respirator, protective equipment|gear, safety gear`,
  vehicle: `vehicle, truck, forklift, van, pickup, ute, lorry, telehandler, trailer, flatbed, flat deck, buggy, zoom boom`,
  vehicleCheck: `walkaround, pretrip, circle check, post trip`,
  equipment: `equipment, tool, gin|ginny wheel, hoist, winch, pulley, rope, chain fall|block, generator, compressor, impact gun|wrench, kit, machine, scissor lift, mewp`,
};

const SCAFFOLD_CONCEPTS = {
  scaffold: `scaffold`,
  register: `register, registration, new scaffold, add|create|log|record|enter|set up|in? new|another|this? scaffold, put * scaffold in|on|into system|register|app|books
    scaffold registration|record|entry, add * scaffold to, scaffold * register|registered|added
    scaffold ** add|enter|log it $, scaffold * not|isnt|missing in|on|from system|app|register|list`,
  registerVerb: `register, registration`,
  tag: `tag, retag`,
  tags: `tags, tag list|register|board
    reds, yellows, greens, red|yellow|green ones, scaffolds are? red|yellow|green, red|yellow|green tagged? scaffolds
    everything|anything|what that|thats? is|been? red|yellow|green`,
  issueTag: `hang|issue|raise|create|add|attach|print|fit|place|stick|hung|generate|write|slap out|up? new|fresh|another? red|yellow|green|amber? tag
    new|fresh|another|first|replacement red|yellow|green|amber? tag, put|need|get|want|throw up? red|yellow|green|amber? tag on|for|up, ^ tag up? @scaffold $, tag up, ^ tag this|new scaffold
    needs|wants new? red|yellow|green|amber? tag $, needs|wants new? red|yellow|green|amber? tag on|for|hung, needs tagging, ready for|to be? tag, ^ tag @scaffold $, tag for @scaffold, put new? red|yellow|green|amber? tag
    issue|hang|give it|@scaffold|this new? red|yellow|green|amber? tag, needs own|it own? red|yellow|green|amber? tag, issue|hang * tag $
    hang|issue new? red|yellow|green|amber|new 1
    put|hang|stick|slap|throw red|yellow|green|amber 1? on it|@scaffold|this|that`,
  colourTag: `red|yellow|green|amber tag|tagged|tagging, tag * red|yellow|green|amber, tag * out of service, tag * out $, tag out @scaffold|@tag|tag`,
  colour: `red, yellow, green, amber
    reds, yellows, greens`,
  change: `change, make, turn, set, switch, flip, mark, update, downgrade, upgrade, put, go, move, drop, swap, flag, bump, needs, should, retag, now`,
  changeTag: `change|update|downgrade|upgrade|edit * tag|@tag, tag status change|update, downgrade, pull|remove|void|retire tag`,
  dismantled: `dismantled, struck, stripped, torn|taken|pulled down, is|been|came|come down, gone, demolished, removed, demoed`,
  expire: `expire, expiry, expiration, run|ran out, due, overdue, lapse, out of date`,
  days: `@number day|week`,
  requisition: `requisition, scaffold|work|build|dismantle|mod|modification|strip|erection|strike|access request, raise|new|submit|create|make|log|file|start|open * request, put in * request
    request * scaffold|build|erection|mod|modification|adaption|adaptation|alteration|dismantle|strip|strike|tear|removal|access, ^ request to|for, order * scaffold, request ** @scaffold|@tag
    put in for * scaffold|build|mod|modification|adaption|alteration|dismantle|strip|strike`,
  needWork: `need|want * scaffold built|erected|put|for|at|on|by, need|want * @scaffold|@tag * stripped|dismantled|struck|modified|altered|adapted|taken|torn|down
    @scaffold|@tag needs * stripping|stripped|dismantling|dismantled|modifying|modified|altering|striking|down|mod|adapting, need|want new? scaffold $
    get tag? @scaffold|@tag * stripped|dismantled|struck|modified|altered|adapted|taken|torn, get|have scaffold built|erected|put, need|want * mod|modification|adaption|alteration|dismantle|strip on|to|of|for, ask for * scaffold|mod|modification|dismantle|strip|lift|adaption|alteration|extension
    can|could someone|somebody|you|we * build|erect|put * scaffold, build|erect me|us scaffold
    need|want extra|another|additional|more lift|bay|platform|handrail on|to|for|at|added, need|want * @scaffold|@tag * extended|raised|lowered|moved|removed|gone|demoed
    @scaffold|@tag can|must|should|has|ready to? be|come|for? down|strip|dismantle|struck|modified|adapted`,
  workOrder: `strip, strike, dismantle, modify, mod, adapt, alter, extend, erect, build, demo, add * lift
    take|tear|pull|come|knock it|@scaffold|@tag|tag? @tag? down`,
  deadline: `by|before|due|for @date`,
  workPack: `workpack, @workPack`,
  editWorkPack: `edit, update, change, modify, amend, rename, scope, new|create|raise|add|start new? workpack, set up * workpack`,
  hold: `on|off hold`,
  workPackStatus: `on hold, off hold, hold, pause, suspend, freeze, park, complete, finish, done, close, active, activate, reactivate, resume, reopen, restart, unhold, wrapped
    back on $, in progress, release, stop work, shelve
    @workPack going|moving|running|started again, unpause
    start|pick @workPack back? up|again, start @workPack $`,
};

const WORK_CONCEPTS = {
  progress: `progress, field copy, daily|work|production|shift report, materials|material|gear used|usage
    log|record|book|report * work|build|erection|dismantle|materials, what we did|built|used`,
  progressReport: `progress report|update|entry|form|sheet, daily progress, log|record|book|report|enter|add|update|submit|file|new|start|do my|our|some|@date? progress, field copy, daily|work|production|shift report, ^ progress $`,
  used: `used, using, installed, fitted, went|put in|up, took !delivery|back, use, added, threw in, went through, hung, consumed
    needed, required, stuck in, went into, put on, erected, fit, materials are|were|for|on`,
  worked: `built, erected, put|threw|thrown|went up, modified, modded, adapted, altered, added * lift, dismantled, struck, stripped, tore|took|torn|pulled|taken down, demoed, wrecked
    we|were|was|been|finished|started building|erecting|modifying|dismantling|stripping|striking
    took|tore|pulled ${STRUCTURE} down, put|threw ${STRUCTURE} up`,
  onlyMaterials: `^ add|and|plus|also|log|book|record|another? also|another|down? @material $, ^ add|and|plus|also|log|book|record? also|down? @material and|plus|also? @material, @material more`,
  lease: `lease, rental, rent, hire, charge, bill, invoice, chargeable`,
  onHire: `onhire, onhired, on hire|hiring|hired|rent|lease|rental, start|begin|commence|new|create|activate|set up? * lease|rental|rent|hire|charging|billing
    lease|rental|hire|rent ** start|begin|commence, hire|rent|lease out? @scaffold
    handover|hand over @scaffold, hand @scaffold over, start * clock on @scaffold, lease|rental|hire agreement`,
  offHire: `offhire, offhired, off hire|hiring|hired|rent|lease|rental, end|stop|finish|terminate|close|cancel out|off? * lease|rental|rent|hire|charging|billing
    lease|rental|hire|rent ** end|stop|finish|over|done, dehire, de hire
    stop * clock on @scaffold, lease|rental|hire termination, hand back @scaffold
    last|final day * lease|rental|hire|rent, lease|rental|hire|rent ** expire`,
  movement: `inventory|stock|material|yard|gear movement|transfer|adjustment|transaction|return|issue|receipt|count|delivery, stocktake, stocktaking, cycle count, goods in|received
    receive|return|issue|count|move|adjust some? stock|material|gear|inventory, book|log|record|receive in? delivery, report|log|record damaged material|gear|stock|component`,
  yard: `yard, stock, inventory, store, laydown`,
  timesheet: `timesheet, timecard, time ticket|entry, lem`,
  timesheets: `timesheets, timecards, time tickets`,
  hours: `log|book|enter|record|put|add|submit|do|fill in|down|out? my|our|crew|@person|@date|some? hours|time, hours for, @time for * ${PEOPLE}
    hours|time for|from @date|@person|my|our, @person|crew|my|our|@date hours, put|book|mark * down for @time
    hours ** @time
    get|put|send|hand my|our|crew|@person hours|time in`,
  workedHours: `worked|did|on|were * @time, book|log|put ** @person ** @time`,
  message: `message, comment, note, msg, thread, chat, text, post on|to|in @scaffold, post * update, reply, tell * on|at @scaffold, let * on|at @scaffold know, write on|to @scaffold
    let * know, tell ${PEOPLE}|office|client, tell @scaffold, post @scaffold, ping, mention, ask on|in @scaffold`,
  tellCrew: `tell|warn|remind * on|at @scaffold, let * on|at @scaffold know`,
  postMessage: `send|post|leave|write|add|drop|put|new quick? message|comment|note, ^ message|comment|note on|to|for|about, message|comment|note on|to|for|about? @scaffold, @scaffold thread|chat
    write|post|say|put|ask|reply * thread|chat, thread|chat for|on|of
    post|write|reply on|to|in @scaffold`,
};

/** The names of screens, and the questions that each one answers. */
const SCREEN_CONCEPTS = {
  homeScreen: `^ go|back? back? to? home $, take|bring me|us back? home $, home|main|start screen|page|menu|tab, homepage, dashboard, to|open|show home $`,
  siteMapScreen: `sitemap, 3d, 3 d, scaffold map, site model, map of * scaffold`,
  mapScreen: `map, where * muster|assembly point, nearest|closest muster|assembly, where am i, site plan`,
  directions: `how * get|find * muster|assembly, way|directions|far * muster|assembly point`,
  scanScreen: `scan * qr|code|tag|barcode|this|badge, scanner, qr, ^ scan $, open|start|to scan|scanning|camera $, scan screen|something`,
  outboxScreen: `outbox, waiting|left|pending|failed|queued|stuck|still|yet to be? send|sent|sync|upload|go, hasnt|havent|not|didnt|isnt * sent|send|synced|sync|uploaded|upload
    unsent, unsynced, sync|upload|send queue|status, pending upload|item|form, has|did|is everything|it * sent|send|synced|sync|uploaded|through, in queue $
    did|has|have my|our|all|everything|it|that|they ** go|gone|get|got through, what * send|sent|sync|synced|upload|uploaded $, sync $, failed|stuck|queued|pending items|forms|stuff|uploads, waiting to go|send, anything * waiting|pending|queued|stuck $, what * pending|queued $
    has|have|did|is it|that|they|this all? sent|synced|uploaded
    did|has|have my|our|all * send|sent|sync|synced|upload|uploaded`,
  myAttendanceScreen: `my own? attendance|hours|shifts|timeline, my sign|clock * history|ins|times|record, when|time did i sign|clock, hours * i * worked|work|done, am i signed|clocked`,
  attendanceScreen: `attendance, who * on site, who * signed|clocked in|on|out, how many * on site, how many * signed|clocked in|on, roster
    who is|was? in|here|working|about @date $, who * turned|showed up, who * still here|in`,
  workPacksScreen: `workpacks, workpack list, jobs, packs`,
  requisitionsScreen: `requisitions, requisition list, requests`,
  leasesScreen: `leases, rentals, hires, lease|rental|hire list|register, what|which * onhire, what|which * on rent|lease`,
  inventoryScreen: `inventory, stock, what|have|got|many|much ** in yard, yard $, material list`,
  documentsScreen: `documents, docs, procedures, policies, document list|library, paperwork`,
  peopleScreen: `people, personnel, staff, employees, workers, directory, crew|team|employee|worker|contact list, contacts, everyone on * project
    who * on * project|team|crew $
    phone number`,
  screenWord: `list, screen, page, tab`,
};

export const CONCEPTS = {
  ...GENERAL_CONCEPTS,
  ...ATTENDANCE_CONCEPTS,
  ...SAFETY_CONCEPTS,
  ...SCAFFOLD_CONCEPTS,
  ...WORK_CONCEPTS,
  ...SCREEN_CONCEPTS,
};
