import { splitGroups } from './lists';

/** On each line, a given name, then its short forms and other spellings. */
export const NICKNAMES = splitGroups(`
  abigail, abby
  abraham, abe
  albert, al, bert
  alejandro, alex
  alexander, alex, sandy, xander, sasha, alec
  alexandra, alex, lexi, sasha
  alfred, alf, alfie, fred
  amanda, mandy
  andrew, andy, drew
  angela, angie
  anthony, tony, ant
  antonio, tony
  arthur, art, artie
  barbara, barb
  barry, baz, bazza
  benjamin, ben, benny, benji
  bernard, bernie
  bradley, brad
  cameron, cam
  catherine, cathy, cath, cat, kate, katie
  charles, charlie, chuck, chas
  charlotte, charlie, lottie
  christina, chris, tina, chrissy
  christine, chris, chrissy
  christopher, chris, kit
  cynthia, cindy
  daniel, dan, danny
  danielle, dani
  darren, daz, dazza
  david, dave, davey, davo
  deborah, deb, debbie
  dennis, den, denny
  desmond, des
  dominic, dom
  donald, don, donnie
  douglas, doug, dougie
  eduardo, ed, eddie, lalo
  edward, ed, eddie, eddy, ted, teddy, ned
  eleanor, ellie
  elizabeth, liz, lizzie, beth, betty, libby, eliza
  eugene, gene
  francis, frank, frankie, fran
  francisco, paco, pancho, frank, cisco
  frederick, fred, freddie, freddy
  gabriel, gabe
  gabriela, gabby
  gareth, gaz
  gary, gaz, gazza
  geoffrey, geoff, jeff
  gerald, gerry, jerry
  gordon, gord, gordie
  gregory, greg
  guillermo, memo
  harold, harry, hal
  henry, hank, harry
  ignacio, nacho
  isabel, izzy, bella
  jacob, jake
  jacqueline, jackie, jacqui
  james, jim, jimmy, jamie, jimbo
  jeffrey, jeff
  jennifer, jen, jenny, jenn
  jessica, jess, jessie
  jesus, chuy, heysus, haysoos
  joanne, jo
  john, johnny, jack, jono
  jonathan, jon, jonny, jono
  jorge, horhay
  jose, pepe, hosay
  joseph, joe, joey
  joshua, josh
  katherine, kate, katie, kathy, kat, kath
  kathleen, kathy, kate, kath
  kenneth, ken, kenny
  kevin, kev
  kimberly, kim
  lachlan, lachie
  lawrence, larry, laurie
  leonard, len, lenny, leo
  louis, lou, louie
  manuel, manny
  margaret, maggie, meg, peggy, marg
  martin, marty
  matthew, matt, matty
  maxwell, max
  melissa, mel
  michael, mike, mikey, mick, mickey
  mitchell, mitch
  mohammed, mo, moe, muhammad, mohamed, mohammad
  muhammad, mo, moe, mohammed
  natalie, nat
  nathan, nate
  nathaniel, nate, nathan, nat
  niamh, neve, neev
  nicholas, nick, nicky
  nicole, nikki, nicky
  nguyen, win, nwin
  oliver, ollie
  pamela, pam
  patricia, pat, patty, trish, tricia
  patrick, pat, paddy
  peter, pete
  philip, phil
  phillip, phil
  rafael, rafa
  rajesh, raj
  randall, randy
  raymond, ray
  rebecca, becky, becca, bec
  reginald, reg, reggie
  ricardo, rick, ricky
  richard, rick, ricky, rich, richie, dick
  robert, bob, bobby, rob, robbie, robbo, bert
  roberto, rob, beto
  rodney, rod
  ronald, ron, ronnie
  russell, russ, rusty
  samantha, sam, sammy
  samuel, sam, sammy
  sean, shawn, shaun
  sebastian, seb
  siobhan, shivon, shavon, shevaun, shivawn, chevonne, chevron
  stanley, stan
  stephanie, steph
  stephen, steve, stevie, steven
  steven, steve, stevie, stevo, stephen
  stuart, stu
  susan, sue, susie
  terence, terry, tel
  theodore, theo, ted, teddy
  theresa, terri, tess
  thomas, tom, tommy, tommo
  timothy, tim, timmy
  trevor, trev
  victor, vic
  victoria, vicky, vicki, tori
  vincent, vince, vinny
  walter, walt, wally
  wesley, wes
  william, bill, billy, will, willy, willie, liam
  zachary, zach, zack, zac
  declan, dec, deccy
  warren, woz
  duncan, dunc
  malcolm, mal
  abdullah, abdul
  santiago, santi
  harpreet, harp
  gurpreet, gurp
  krzysztof, kris
  callum, cal
  fergus, fergie
  alistair, ali
  curtis, curt
  derek, del
`);
