// Written by `npm run fit`.
export default {
  outcomes: ['money', 'other'],
  rows: `
beside:after about|-6,6
beside:after ambiguous|-2,2
beside:after and|-2,2
beside:after arrival|3,-3
beside:after article=definite|1,-1
beside:after article=indefinite|2,-2
beside:after asideNext|14,-14
beside:after asidePrevious|10,-10
beside:after at|1,-1
beside:after auxiliary|1,-1
beside:after beforeCents|-3,3
beside:after bill|2,-2
beside:after cent=any|-4,4
beside:after client|2,-2
beside:after clock|1,-1
beside:after copula|-3,3
beside:after correction=perhaps|-1,1
beside:after day=-1|9,-9
beside:after day=0|-5,5
beside:after day|1,-1
beside:after deadline=by|2,-2
beside:after deadline=due|-1,1
beside:after deadline=until|-2,2
beside:after deadline|2,-2
beside:after dealing|-5,5
beside:after declares=money|3,-3
beside:after declares=work|-3,3
beside:after declares|2,-2
beside:after destined=courses|-10,10
beside:after destined=pets|-4,4
beside:after destined=presents|3,-3
beside:after destined=vehicle|1,-1
beside:after destined=work|3,-3
beside:after destined|7,-7
beside:after dimension|-7,7
beside:after each|5,-5
beside:after every|-3,3
beside:after exercise|-4,4
beside:after expense=beauty|5,-5
beside:after expense=bills|4,-4
beside:after expense=books|2,-2
beside:after expense=charity|-1,1
beside:after expense=childcare|8,-8
beside:after expense=clothes|1,-1
beside:after expense=coffee|2,-2
beside:after expense=electronics|1,-1
beside:after expense=events|2,-2
beside:after expense=family|2,-2
beside:after expense=fees|5,-5
beside:after expense=fines|5,-5
beside:after expense=flights|7,-7
beside:after expense=fuel|6,-6
beside:after expense=furniture|-4,4
beside:after expense=games|2,-2
beside:after expense=garden|-6,6
beside:after expense=groceries|-11,11
beside:after expense=heating|-3,3
beside:after expense=hobbies|2,-2
beside:after expense=household|-7,7
beside:after expense=lodging|-2,2
beside:after expense=materials|-6,6
beside:after expense=optician|3,-3
beside:after expense=other|2,-2
beside:after expense=parking|7,-7
beside:after expense=pharmacy|5,-5
beside:after expense=phone|-5,5
beside:after expense=presents|-3,3
beside:after expense=rent|4,-4
beside:after expense=repairs|5,-5
beside:after expense=restaurant|-4,4
beside:after expense=shopping|4,-4
beside:after expense=sport|2,-2
beside:after expense=streaming|5,-5
beside:after expense=taxes|-2,2
beside:after expense=taxi|3,-3
beside:after expense=tools|-2,2
beside:after expense=travel|3,-3
beside:after expense=vehicle|-2,2
beside:after expense=work|-3,3
beside:after expense|-2,2
beside:after feast=12-25|4,-4
beside:after feast|3,-3
beside:after filler|-3,3
beside:after for|1,-1
beside:after fraction=0.25|-3,3
beside:after fraction|-7,7
beside:after from|4,-4
beside:after generic|-2,2
beside:after give|6,-6
beside:after goals=3|-3,3
beside:after goals|-6,6
beside:after heading=goals|4,-4
beside:after heading=money|3,-3
beside:after heading=note|-1,1
beside:after heading=work|-4,4
beside:after heading|4,-4
beside:after health=1|-5,5
beside:after health=2|3,-3
beside:after healthKind=symptom|-4,4
beside:after healthKind=visit|-2,2
beside:after healthKind|-9,9
beside:after health|-9,9
beside:after hence|-1,1
beside:after hour=1|-4,4
beside:after hour|-5,5
beside:after inLanes|-5,5
beside:after income=bonus|3,-3
beside:after income=gifts|4,-4
beside:after income=other|5,-5
beside:after income=pension|3,-3
beside:after income=refund|3,-3
beside:after income=salary|3,-3
beside:after income=tips|7,-7
beside:after income=work|1,-1
beside:after income|20,-20
beside:after intention=6|3,-3
beside:after intention|5,-5
beside:after in|-4,4
beside:after label|-7,7
beside:after life=1|-4,4
beside:after life=3|-2,2
beside:after life|-3,3
beside:after listed=infinitive|1,-1
beside:after listed=past|4,-4
beside:after listed=word|-1,1
beside:after loan|-8,8
beside:after maybeCurrency=EUR|-4,4
beside:after meridiem=am|-3,3
beside:after meridiem|-4,4
beside:after metres=1609.344|3,-3
beside:after metres=1|7,-7
beside:after metres|8,-8
beside:after modal|-2,2
beside:after money=2|12,-12
beside:after money|12,-12
beside:after mood=0|1,-1
beside:after mood=4|-4,4
beside:after mood|-2,2
beside:after negation|1,-1
beside:after note=1|12,-12
beside:after note=2|-4,4
beside:after note=3|5,-5
beside:after note=6|-4,4
beside:after note|1,-1
beside:after offer|3,-3
beside:after offset|-4,4
beside:after of|3,-3
beside:after on|-2,2
beside:after ordinalSuffix|7,-7
beside:after outcome=better|4,-4
beside:after outcome=worse|5,-5
beside:after over|2,-2
beside:after owed=either|4,-4
beside:after owed=in|2,-2
beside:after owed=out|10,-10
beside:after owed|12,-12
beside:after own|-2,2
beside:after paperwork|-5,5
beside:after payer|-5,5
beside:after period=days|1,-1
beside:after period=months|4,-4
beside:after period=weeks|4,-4
beside:after period=years|-6,6
beside:after period|2,-2
beside:after per|6,-6
beside:after plain|-1,1
beside:after possessive|6,-6
beside:after pronoun=person|3,-3
beside:after pronoun=thing|-2,2
beside:after receive=perhaps|3,-3
beside:after receive=surely|7,-7
beside:after receive|3,-3
beside:after secondHand|2,-2
beside:after seconds=1|-1,1
beside:after seconds=3600|8,-8
beside:after seconds|7,-7
beside:after self|6,-6
beside:after sets|-8,8
beside:after shop=bills|-4,4
beside:after shop=coffee|-3,3
beside:after shop=drinks|-4,4
beside:after shop=electronics|4,-4
beside:after shop=events|-5,5
beside:after shop=furniture|6,-6
beside:after shop=home|2,-2
beside:after shop=other|3,-3
beside:after shop=pets|-3,3
beside:after shop=pharmacy|6,-6
beside:after shop=presents|-4,4
beside:after shop=restaurant|-4,4
beside:after shop=school|-7,7
beside:after shop=shopping|12,-12
beside:after shop=sport|-7,7
beside:after shop=travel|2,-2
beside:after shop=vehicle|3,-3
beside:after shop|-1,1
beside:after slimming|-10,10
beside:after spectator|-4,4
beside:after spend=handed|1,-1
beside:after spend=paid|3,-3
beside:after sport|-10,10
beside:after supposing|8,-8
beside:after take|-1,1
beside:after task|3,-3
beside:after tense=future|2,-2
beside:after tense=none|-6,6
beside:after tense|-2,2
beside:after thirdPerson|-7,7
beside:after toMe=after|-1,1
beside:after toMe=before|-3,3
beside:after toMe|5,-5
beside:after total|-3,3
beside:after training=1|2,-2
beside:after training=2|2,-2
beside:after training|-7,7
beside:after transfer=deposit|3,-3
beside:after transfer=move|-3,3
beside:after transfer=withdraw|5,-5
beside:after transfer|9,-9
beside:after unit|-4,4
beside:after unlisted=infinitive|-5,5
beside:after unlisted=participle|-7,7
beside:after unlisted=past|-3,3
beside:after unlisted=word|-8,8
beside:after unspent=perhaps|1,-1
beside:after unspent=surely|4,-4
beside:after unspent|4,-4
beside:after wallet=account|10,-10
beside:after wallet=card|-1,1
beside:after wallet=cash|4,-4
beside:after wallet=savings|10,-10
beside:after wallet|12,-12
beside:after weekday|-3,3
beside:after which=last|5,-5
beside:after which=next|-3,3
beside:after which=this|-4,4
beside:after with|3,-3
beside:after work=1|5,-5
beside:after work=2.4|-4,4
beside:after work=2.5|-2,2
beside:after work=2|-1,1
beside:after work=3|-1,1
beside:after work|-3,3
beside:bare about|1,-1
beside:bare ambiguous|-1,1
beside:bare and|-1,1
beside:bare arrival|5,-5
beside:bare article=definite|-2,2
beside:bare article=indefinite|2,-2
beside:bare article|-1,1
beside:bare asideNext|6,-6
beside:bare asidePrevious|-1,1
beside:bare at|-2,2
beside:bare auxiliary|-4,4
beside:bare beforeCents|-3,3
beside:bare bill|9,-9
beside:bare cent=any|4,-4
beside:bare client|4,-4
beside:bare contrast|7,-7
beside:bare copula|-3,3
beside:bare correction=surely|9,-9
beside:bare correction|4,-4
beside:bare currencyLetter|5,-5
beside:bare currency|3,-3
beside:bare day=-1|8,-8
beside:bare day=1|-3,3
beside:bare day|-4,4
beside:bare deadline=by|-4,4
beside:bare deadline=due|-5,5
beside:bare deadline=until|2,-2
beside:bare deadline|-1,1
beside:bare dealing|3,-3
beside:bare declares=goals|3,-3
beside:bare declares=money|4,-4
beside:bare declares|-1,1
beside:bare destined=courses|1,-1
beside:bare destined=pets|1,-1
beside:bare destined=presents|6,-6
beside:bare destined=vehicle|-5,5
beside:bare dimension|-8,8
beside:bare each|8,-8
beside:bare every|-3,3
beside:bare exercise|-10,10
beside:bare expense=beauty|6,-6
beside:bare expense=charity|2,-2
beside:bare expense=childcare|10,-10
beside:bare expense=clothes|6,-6
beside:bare expense=courses|-5,5
beside:bare expense=dentist|3,-3
beside:bare expense=drinks|2,-2
beside:bare expense=electronics|-1,1
beside:bare expense=events|-3,3
beside:bare expense=family|3,-3
beside:bare expense=fees|11,-11
beside:bare expense=fines|11,-11
beside:bare expense=flights|4,-4
beside:bare expense=food|4,-4
beside:bare expense=fuel|8,-8
beside:bare expense=furniture|-2,2
beside:bare expense=games|4,-4
beside:bare expense=garden|2,-2
beside:bare expense=groceries|-4,4
beside:bare expense=hair|5,-5
beside:bare expense=health|8,-8
beside:bare expense=heating|3,-3
beside:bare expense=hobbies|1,-1
beside:bare expense=household|-2,2
beside:bare expense=insurance|2,-2
beside:bare expense=leisure|5,-5
beside:bare expense=lodging|-1,1
beside:bare expense=materials|-3,3
beside:bare expense=mortgage|-4,4
beside:bare expense=optician|4,-4
beside:bare expense=other|2,-2
beside:bare expense=parking|-2,2
beside:bare expense=pets|-1,1
beside:bare expense=presents|3,-3
beside:bare expense=rent|1,-1
beside:bare expense=repairs|-1,1
beside:bare expense=restaurant|-2,2
beside:bare expense=school|4,-4
beside:bare expense=shopping|-1,1
beside:bare expense=snacks|-4,4
beside:bare expense=software|2,-2
beside:bare expense=sport|1,-1
beside:bare expense=streaming|5,-5
beside:bare expense=takeaway|7,-7
beside:bare expense=taxes|2,-2
beside:bare expense=taxi|5,-5
beside:bare expense=therapy|2,-2
beside:bare expense=toiletries|5,-5
beside:bare expense=tools|-2,2
beside:bare expense=toys|-3,3
beside:bare expense=transit|-2,2
beside:bare expense=travel|-4,4
beside:bare expense=vehicle|-1,1
beside:bare expense=vet|3,-3
beside:bare expense=water|3,-3
beside:bare expense=work|-3,3
beside:bare expense|3,-3
beside:bare feast=08-15|6,-6
beside:bare feast=12-25|6,-6
beside:bare feast|6,-6
beside:bare filler|1,-1
beside:bare for|1,-1
beside:bare fraction=0.25|-4,4
beside:bare fraction=0.5|-4,4
beside:bare fraction|-2,2
beside:bare gaining=made|-6,6
beside:bare gaining|-4,4
beside:bare generic|1,-1
beside:bare give|3,-3
beside:bare goals=1|-6,6
beside:bare goals=2|1,-1
beside:bare goals|-1,1
beside:bare heading=goals|3,-3
beside:bare heading=money|3,-3
beside:bare heading=note|3,-3
beside:bare heading=training|4,-4
beside:bare heading|-3,3
beside:bare health=1|-2,2
beside:bare health=2|-2,2
beside:bare health=3|-3,3
beside:bare healthKind=measurement|-13,13
beside:bare healthKind=symptom|-8,8
beside:bare healthKind=visit|4,-4
beside:bare healthKind|-3,3
beside:bare health|-1,1
beside:bare hence|-1,1
beside:bare hour|3,-3
beside:bare inLanes|-7,7
beside:bare income=bonus|10,-10
beside:bare income=gifts|4,-4
beside:bare income=interest|2,-2
beside:bare income=investments|2,-2
beside:bare income=other|7,-7
beside:bare income=pension|5,-5
beside:bare income=refund|1,-1
beside:bare income=salary|10,-10
beside:bare income=sales|6,-6
beside:bare income=tips|4,-4
beside:bare income=work|7,-7
beside:bare income|13,-13
beside:bare intention|-2,2
beside:bare in|-2,2
beside:bare kilos=1|-2,2
beside:bare label|-5,5
beside:bare life=1|-3,3
beside:bare life=2|-4,4
beside:bare life=3|-2,2
beside:bare life|-1,1
beside:bare listed=future|5,-5
beside:bare listed=infinitive|-3,3
beside:bare listed=participle|1,-1
beside:bare loan|4,-4
beside:bare maybeCurrency=ALL|2,-2
beside:bare maybeCurrency=EUR|-4,4
beside:bare maybeCurrency=GEL|5,-5
beside:bare maybeCurrency=KRW|2,-2
beside:bare maybeCurrency|-3,3
beside:bare measure=pressure|-3,3
beside:bare measure=weight|-4,4
beside:bare measure|-3,3
beside:bare meridiem=am|3,-3
beside:bare meridiem|2,-2
beside:bare metres=1000|-2,2
beside:bare metres|-5,5
beside:bare modal|3,-3
beside:bare money=2|7,-7
beside:bare money|7,-7
beside:bare month|3,-3
beside:bare mood=0|-4,4
beside:bare negation|1,-1
beside:bare note=2|-3,3
beside:bare note=3|-6,6
beside:bare note=6|-4,4
beside:bare note|-5,5
beside:bare offer|13,-13
beside:bare offset|-4,4
beside:bare of|-2,2
beside:bare on|-4,4
beside:bare ordinalSuffix|2,-2
beside:bare ordinal|-5,5
beside:bare outcome=better|3,-3
beside:bare outcome|3,-3
beside:bare outward|2,-2
beside:bare over|-1,1
beside:bare owed=either|3,-3
beside:bare owed=in|6,-6
beside:bare owed=out|13,-13
beside:bare owed|14,-14
beside:bare own|-5,5
beside:bare pace|-2,2
beside:bare paperwork=quote|16,-16
beside:bare paperwork|9,-9
beside:bare pause|-1,1
beside:bare payer|1,-1
beside:bare period=days|-1,1
beside:bare period=months|1,-1
beside:bare period=weeks|-6,6
beside:bare period=years|-2,2
beside:bare person|-2,2
beside:bare per|11,-11
beside:bare place|-2,2
beside:bare plain|-3,3
beside:bare point|-8,8
beside:bare possessive|1,-1
beside:bare pronoun=person|4,-4
beside:bare pronoun=thing|4,-4
beside:bare pronoun|7,-7
beside:bare receive=perhaps|-4,4
beside:bare receive=surely|9,-9
beside:bare repay|2,-2
beside:bare rescheduled|1,-1
beside:bare scale|-4,4
beside:bare secondHand|9,-9
beside:bare seconds=1|-3,3
beside:bare seconds=3600|7,-7
beside:bare seconds|2,-2
beside:bare self|1,-1
beside:bare sets|-6,6
beside:bare shared|5,-5
beside:bare shop=beauty|8,-8
beside:bare shop=books|7,-7
beside:bare shop=charity|-9,9
beside:bare shop=clothes|-1,1
beside:bare shop=coffee|2,-2
beside:bare shop=courses|-4,4
beside:bare shop=doctor|3,-3
beside:bare shop=drinks|-3,3
beside:bare shop=electricity|4,-4
beside:bare shop=electronics|11,-11
beside:bare shop=events|-2,2
beside:bare shop=furniture|5,-5
beside:bare shop=games|-3,3
beside:bare shop=garden|-3,3
beside:bare shop=hair|3,-3
beside:bare shop=home|-4,4
beside:bare shop=internet|4,-4
beside:bare shop=lodging|3,-3
beside:bare shop=materials|3,-3
beside:bare shop=other|-5,5
beside:bare shop=pets|2,-2
beside:bare shop=pharmacy|-4,4
beside:bare shop=phone|3,-3
beside:bare shop=restaurant|-4,4
beside:bare shop=school|-3,3
beside:bare shop=shopping|4,-4
beside:bare shop=sport|-3,3
beside:bare shop=takeaway|5,-5
beside:bare shop=taxi|5,-5
beside:bare shop=tools|5,-5
beside:bare shop=travel|3,-3
beside:bare shop=work|-5,5
beside:bare shop|4,-4
beside:bare short|-3,3
beside:bare slimming|-1,1
beside:bare spend=bought|5,-5
beside:bare spend=handed|-4,4
beside:bare spend=paid|8,-8
beside:bare spend=returned|8,-8
beside:bare spend|6,-6
beside:bare sport|-5,5
beside:bare stop|-1,1
beside:bare stranger|3,-3
beside:bare supposing|8,-8
beside:bare take|-1,1
beside:bare task|-2,2
beside:bare tense=future|2,-2
beside:bare tense=none|-1,1
beside:bare tense=past|1,-1
beside:bare tense|-1,1
beside:bare thirdPerson|4,-4
beside:bare times|-2,2
beside:bare toMe=after|-1,1
beside:bare toMe=before|-3,3
beside:bare toMe|-1,1
beside:bare to|1,-1
beside:bare training=2.5|-5,5
beside:bare training=2|1,-1
beside:bare training=3|-6,6
beside:bare training|-2,2
beside:bare transfer=deposit|4,-4
beside:bare transfer=internal|7,-7
beside:bare transfer=move|-2,2
beside:bare transfer=withdraw|9,-9
beside:bare transfer|8,-8
beside:bare unit|-1,1
beside:bare unlisted=future|7,-7
beside:bare unlisted=infinitive|-3,3
beside:bare unlisted=participle|-2,2
beside:bare unlisted=past|1,-1
beside:bare unspent=perhaps|2,-2
beside:bare unspent=surely|11,-11
beside:bare unspent|3,-3
beside:bare wallet=account|5,-5
beside:bare wallet=card|3,-3
beside:bare wallet=cash|5,-5
beside:bare wallet=savings|4,-4
beside:bare wallet|8,-8
beside:bare weekday|-7,7
beside:bare which=last|-6,6
beside:bare which=next|4,-4
beside:bare which=this|-1,1
beside:bare with|-2,2
beside:bare work=0.8|-4,4
beside:bare work=1|-2,2
beside:bare work=2.4|-5,5
beside:bare work=2.5|1,-1
beside:bare work=2|-2,2
beside:bare work=3|-1,1
beside:bare work|-1,1
beside:before about|5,-5
beside:before and|-1,1
beside:before arrival|5,-5
beside:before article=definite|2,-2
beside:before article=indefinite|1,-1
beside:before article|1,-1
beside:before asideNext|2,-2
beside:before asidePrevious|-5,5
beside:before at|2,-2
beside:before auxiliary|3,-3
beside:before beforeCents|1,-1
beside:before between|-2,2
beside:before bill|9,-9
beside:before cent=GBP|-5,5
beside:before cent=any|3,-3
beside:before cent|6,-6
beside:before client|3,-3
beside:before contrast|1,-1
beside:before copula|-5,5
beside:before correction=surely|9,-9
beside:before correction|4,-4
beside:before currencyLetter|7,-7
beside:before currency|5,-5
beside:before day=-1|5,-5
beside:before day=0|1,-1
beside:before day=1|-4,4
beside:before deadline=by|-5,5
beside:before deadline=due|-4,4
beside:before deadline=until|5,-5
beside:before deadline|-2,2
beside:before dealing|-3,3
beside:before declares=goals|3,-3
beside:before declares=work|4,-4
beside:before declares|3,-3
beside:before destined=courses|3,-3
beside:before destined=pets|-4,4
beside:before destined=presents|4,-4
beside:before destined=vehicle|-9,9
beside:before destined=vet|2,-2
beside:before destined|4,-4
beside:before dimension|-9,9
beside:before each|2,-2
beside:before endOf|3,-3
beside:before every|-2,2
beside:before exercise|-10,10
beside:before expense=beauty|3,-3
beside:before expense=bills|-3,3
beside:before expense=books|3,-3
beside:before expense=charity|7,-7
beside:before expense=childcare|2,-2
beside:before expense=clothes|5,-5
beside:before expense=coffee|3,-3
beside:before expense=dentist|6,-6
beside:before expense=doctor|3,-3
beside:before expense=drinks|1,-1
beside:before expense=electricity|-2,2
beside:before expense=electronics|-1,1
beside:before expense=events|-1,1
beside:before expense=family|3,-3
beside:before expense=fees|7,-7
beside:before expense=fines|9,-9
beside:before expense=flights|-2,2
beside:before expense=food|4,-4
beside:before expense=fuel|2,-2
beside:before expense=games|-5,5
beside:before expense=garden|4,-4
beside:before expense=groceries|-1,1
beside:before expense=hair|9,-9
beside:before expense=health|9,-9
beside:before expense=heating|7,-7
beside:before expense=hobbies|-2,2
beside:before expense=home|3,-3
beside:before expense=household|4,-4
beside:before expense=insurance|5,-5
beside:before expense=leisure|7,-7
beside:before expense=lodging|1,-1
beside:before expense=materials|2,-2
beside:before expense=mortgage|-5,5
beside:before expense=other|-2,2
beside:before expense=parking|-1,1
beside:before expense=pharmacy|-3,3
beside:before expense=phone|7,-7
beside:before expense=presents|6,-6
beside:before expense=repairs|1,-1
beside:before expense=restaurant|7,-7
beside:before expense=school|8,-8
beside:before expense=shopping|-2,2
beside:before expense=snacks|5,-5
beside:before expense=software|1,-1
beside:before expense=sport|3,-3
beside:before expense=streaming|3,-3
beside:before expense=takeaway|4,-4
beside:before expense=taxes|5,-5
beside:before expense=therapy|5,-5
beside:before expense=tobacco|3,-3
beside:before expense=tolls|-1,1
beside:before expense=tools|1,-1
beside:before expense=travel|-2,2
beside:before expense=vet|2,-2
beside:before expense=water|4,-4
beside:before expense=work|5,-5
beside:before expense|4,-4
beside:before feast=12-25|2,-2
beside:before feast|10,-10
beside:before filler|8,-8
beside:before fixture|-3,3
beside:before for|4,-4
beside:before fraction|1,-1
beside:before from|-2,2
beside:before gaining=made|-3,3
beside:before gaining=won|2,-2
beside:before gaining|5,-5
beside:before generic|1,-1
beside:before give|7,-7
beside:before goals=3|2,-2
beside:before goals|3,-3
beside:before heading=note|-1,1
beside:before heading=work|3,-3
beside:before heading|1,-1
beside:before health=1|1,-1
beside:before health=2|-1,1
beside:before health=3|4,-4
beside:before healthKind=measurement|-12,12
beside:before healthKind=medicine|-3,3
beside:before healthKind=symptom|-3,3
beside:before healthKind=visit|1,-1
beside:before healthKind|-2,2
beside:before health|3,-3
beside:before hence|-12,12
beside:before hour|1,-1
beside:before income=bonus|6,-6
beside:before income=investments|1,-1
beside:before income=other|-1,1
beside:before income=pension|1,-1
beside:before income=salary|8,-8
beside:before income=sales|1,-1
beside:before income=tips|-2,2
beside:before income=work|5,-5
beside:before income|8,-8
beside:before intention=2|3,-3
beside:before intention=3|3,-3
beside:before intention=5|-4,4
beside:before intention=6|-3,3
beside:before intention|-4,4
beside:before in|-1,1
beside:before kilos=1|-4,4
beside:before kilos|-1,1
beside:before label|-3,3
beside:before life=1|2,-2
beside:before life=3|-4,4
beside:before life|2,-2
beside:before listed=future|4,-4
beside:before listed=infinitive|3,-3
beside:before listed=participle|-1,1
beside:before listed=past|2,-2
beside:before listed=word|2,-2
beside:before loan|-3,3
beside:before maybeCurrency=EUR|-1,1
beside:before maybeCurrency=KRW|3,-3
beside:before maybeCurrency=TRY|-5,5
beside:before maybeCurrency|3,-3
beside:before measure=pressure|-6,6
beside:before measure|-4,4
beside:before meridiem=am|-3,3
beside:before meridiem|-3,3
beside:before metres=1000|-5,5
beside:before metres=1|-6,6
beside:before metres|-2,2
beside:before modal|1,-1
beside:before money=2|5,-5
beside:before money|6,-6
beside:before month|14,-14
beside:before mood=0|1,-1
beside:before mood=4|3,-3
beside:before negation|9,-9
beside:before note=1|-1,1
beside:before note=3|-5,5
beside:before note=6|4,-4
beside:before note|-2,2
beside:before offer|16,-16
beside:before offset|10,-10
beside:before of|-2,2
beside:before on|-2,2
beside:before ordinal|-3,3
beside:before outcome|-3,3
beside:before outward|-5,5
beside:before over|-2,2
beside:before owed=either|-2,2
beside:before owed=in|5,-5
beside:before owed=out|8,-8
beside:before owed|7,-7
beside:before paperwork=quote|20,-20
beside:before paperwork|12,-12
beside:before pause|-3,3
beside:before payer|4,-4
beside:before period=months|3,-3
beside:before period=weeks|-1,1
beside:before period=years|2,-2
beside:before period|5,-5
beside:before person|4,-4
beside:before place|-2,2
beside:before plain|2,-2
beside:before possessive|-2,2
beside:before pronoun=person|-2,2
beside:before pronoun=thing|3,-3
beside:before pronoun|5,-5
beside:before receive=perhaps|-1,1
beside:before receive=surely|9,-9
beside:before receive|4,-4
beside:before repay|3,-3
beside:before scale|-3,3
beside:before secondHand|12,-12
beside:before seconds=1|4,-4
beside:before seconds=3600|1,-1
beside:before seconds=60|-3,3
beside:before seconds|-1,1
beside:before self|-1,1
beside:before shared|8,-8
beside:before shop=beauty|9,-9
beside:before shop=bills|4,-4
beside:before shop=books|7,-7
beside:before shop=charity|-7,7
beside:before shop=clothes|3,-3
beside:before shop=coffee|6,-6
beside:before shop=courses|-3,3
beside:before shop=doctor|-2,2
beside:before shop=drinks|3,-3
beside:before shop=electricity|2,-2
beside:before shop=electronics|9,-9
beside:before shop=events|4,-4
beside:before shop=family|-1,1
beside:before shop=flights|3,-3
beside:before shop=fuel|5,-5
beside:before shop=furniture|-4,4
beside:before shop=games|-2,2
beside:before shop=garden|-4,4
beside:before shop=groceries|10,-10
beside:before shop=hair|3,-3
beside:before shop=home|-4,4
beside:before shop=household|-2,2
beside:before shop=internet|3,-3
beside:before shop=lodging|5,-5
beside:before shop=materials|2,-2
beside:before shop=other|-4,4
beside:before shop=pets|2,-2
beside:before shop=pharmacy|-3,3
beside:before shop=phone|3,-3
beside:before shop=presents|5,-5
beside:before shop=restaurant|-3,3
beside:before shop=school|4,-4
beside:before shop=shopping|-1,1
beside:before shop=sport|5,-5
beside:before shop=takeaway|5,-5
beside:before shop=taxi|4,-4
beside:before shop=toiletries|-3,3
beside:before shop=vehicle|2,-2
beside:before shop=work|-4,4
beside:before shop|3,-3
beside:before slimming|3,-3
beside:before spectator|7,-7
beside:before spend=bought|8,-8
beside:before spend=handed|2,-2
beside:before spend=paid|9,-9
beside:before spend=returned|4,-4
beside:before spend|3,-3
beside:before sport|1,-1
beside:before stranger|2,-2
beside:before supposing|3,-3
beside:before take|-2,2
beside:before task|-1,1
beside:before tense=future|-2,2
beside:before tense=none|2,-2
beside:before tense|2,-2
beside:before thirdPerson|11,-11
beside:before times|-1,1
beside:before toMe=after|2,-2
beside:before toMe=before|2,-2
beside:before toMe|-4,4
beside:before total|5,-5
beside:before to|-1,1
beside:before training=1|5,-5
beside:before training=2|-1,1
beside:before training=3|-7,7
beside:before training|-1,1
beside:before transfer=deposit|-5,5
beside:before transfer=internal|4,-4
beside:before transfer=move|1,-1
beside:before transfer=withdraw|5,-5
beside:before transfer|4,-4
beside:before unit|5,-5
beside:before unlisted=future|6,-6
beside:before unlisted=infinitive|4,-4
beside:before unlisted=participle|4,-4
beside:before unlisted=past|2,-2
beside:before unlisted=word|4,-4
beside:before unspent=perhaps|-1,1
beside:before unspent=surely|17,-17
beside:before unspent|3,-3
beside:before wallet=account|8,-8
beside:before wallet=card|-3,3
beside:before wallet=cash|-2,2
beside:before wallet=savings|5,-5
beside:before wallet|7,-7
beside:before weekday|-4,4
beside:before which=next|5,-5
beside:before which|-1,1
beside:before with|1,-1
beside:before work=0.8|2,-2
beside:before work=1|-1,1
beside:before work=2.4|3,-3
beside:before work=2.5|2,-2
beside:before work=2|1,-1
beside:before work=3.5|-5,5
beside:before work=3|1,-1
beside:before work|1,-1
beside:large about|10,-10
beside:large ambiguous|-4,4
beside:large and|-10,10
beside:large arrival|2,-2
beside:large article=definite|2,-2
beside:large article=indefinite|-1,1
beside:large article|-2,2
beside:large asideNext|6,-6
beside:large asidePrevious|7,-7
beside:large at|7,-7
beside:large auxiliary|-4,4
beside:large beforeCents|-3,3
beside:large bill|10,-10
beside:large client|10,-10
beside:large clock|-3,3
beside:large copula|-1,1
beside:large correction=perhaps|-4,4
beside:large correction|-6,6
beside:large day=-1|-3,3
beside:large day=0|6,-6
beside:large day=1|-4,4
beside:large deadline=by|2,-2
beside:large deadline|5,-5
beside:large declares=goals|4,-4
beside:large declares|7,-7
beside:large destined=courses|4,-4
beside:large destined=pets|-3,3
beside:large destined=vehicle|4,-4
beside:large destined=work|2,-2
beside:large destined|3,-3
beside:large endOf|4,-4
beside:large expense=bills|-5,5
beside:large expense=charity|6,-6
beside:large expense=dentist|3,-3
beside:large expense=drinks|-9,9
beside:large expense=electricity|-3,3
beside:large expense=electronics|2,-2
beside:large expense=family|-4,4
beside:large expense=fines|4,-4
beside:large expense=flights|-6,6
beside:large expense=fuel|-4,4
beside:large expense=furniture|13,-13
beside:large expense=games|-5,5
beside:large expense=garden|-8,8
beside:large expense=groceries|-9,9
beside:large expense=hair|-4,4
beside:large expense=health|3,-3
beside:large expense=heating|-4,4
beside:large expense=hobbies|-7,7
beside:large expense=household|4,-4
beside:large expense=lodging|-4,4
beside:large expense=other|3,-3
beside:large expense=pharmacy|-6,6
beside:large expense=rent|6,-6
beside:large expense=restaurant|-10,10
beside:large expense=shopping|-11,11
beside:large expense=sport|5,-5
beside:large expense=taxes|3,-3
beside:large expense=tools|9,-9
beside:large expense=transit|-8,8
beside:large expense=travel|-4,4
beside:large expense=vehicle|2,-2
beside:large expense=work|3,-3
beside:large expense|-7,7
beside:large feast|4,-4
beside:large filler|-3,3
beside:large for|7,-7
beside:large from|7,-7
beside:large gaining=made|3,-3
beside:large gaining=won|6,-6
beside:large gaining|10,-10
beside:large generic|2,-2
beside:large give|1,-1
beside:large goals=2|7,-7
beside:large goals=3|9,-9
beside:large goals|11,-11
beside:large heading=goals|2,-2
beside:large heading=note|11,-11
beside:large heading|8,-8
beside:large health=1|6,-6
beside:large healthKind=medicine|-4,4
beside:large healthKind=symptom|-4,4
beside:large healthKind=visit|5,-5
beside:large healthKind|-5,5
beside:large health|6,-6
beside:large hence|3,-3
beside:large hour=1|-8,8
beside:large hour|-3,3
beside:large inLanes|-5,5
beside:large income=bonus|6,-6
beside:large income=other|4,-4
beside:large income=pension|3,-3
beside:large income=refund|-7,7
beside:large income=salary|7,-7
beside:large income=work|6,-6
beside:large income|12,-12
beside:large intention=2|8,-8
beside:large intention=5|16,-16
beside:large intention=6|17,-17
beside:large intention|25,-25
beside:large in|2,-2
beside:large label|-1,1
beside:large life=2|-1,1
beside:large life|-1,1
beside:large listed=infinitive|8,-8
beside:large listed=participle|2,-2
beside:large listed=past|-2,2
beside:large listed=word|3,-3
beside:large loan|-2,2
beside:large maybeCurrency=ALL|2,-2
beside:large maybeCurrency=EUR|-5,5
beside:large maybeCurrency=KRW|4,-4
beside:large maybeCurrency|2,-2
beside:large metres=1000|-4,4
beside:large metres=1609.344|5,-5
beside:large modal|2,-2
beside:large money=2|1,-1
beside:large money|3,-3
beside:large month|8,-8
beside:large mood|3,-3
beside:large negation|-10,10
beside:large note=1|-9,9
beside:large note=2|6,-6
beside:large note=3|-6,6
beside:large note=6|-11,11
beside:large note|-9,9
beside:large offer|13,-13
beside:large offset|5,-5
beside:large of|-6,6
beside:large on|1,-1
beside:large ordinalSuffix|7,-7
beside:large ordinal|2,-2
beside:large outcome=better|2,-2
beside:large outcome|3,-3
beside:large outward|-5,5
beside:large over|10,-10
beside:large owed=either|-3,3
beside:large owed=in|2,-2
beside:large owed=out|5,-5
beside:large owed|6,-6
beside:large pace|5,-5
beside:large paperwork=invoice|5,-5
beside:large paperwork=quote|15,-15
beside:large paperwork|18,-18
beside:large pause|3,-3
beside:large payer|-1,1
beside:large period=months|-2,2
beside:large period=weeks|5,-5
beside:large period=years|8,-8
beside:large period|5,-5
beside:large place|-2,2
beside:large plain|4,-4
beside:large possessive|6,-6
beside:large pronoun=person|2,-2
beside:large pronoun=thing|1,-1
beside:large pronoun|3,-3
beside:large receive=perhaps|3,-3
beside:large receive=surely|6,-6
beside:large receive|6,-6
beside:large rescheduled|-2,2
beside:large secondHand|11,-11
beside:large seconds=3600|-3,3
beside:large seconds|3,-3
beside:large self|4,-4
beside:large shared|6,-6
beside:large shop=charity|-3,3
beside:large shop=clothes|7,-7
beside:large shop=coffee|-3,3
beside:large shop=drinks|-4,4
beside:large shop=electronics|5,-5
beside:large shop=events|-4,4
beside:large shop=family|4,-4
beside:large shop=groceries|4,-4
beside:large shop=home|4,-4
beside:large shop=repairs|-7,7
beside:large shop=restaurant|-10,10
beside:large shop=shopping|2,-2
beside:large shop=sport|-14,14
beside:large shop=tools|5,-5
beside:large shop=travel|8,-8
beside:large shop=vehicle|2,-2
beside:large shop|1,-1
beside:large spectator|-2,2
beside:large spend=bought|6,-6
beside:large spend=handed|3,-3
beside:large spend=paid|5,-5
beside:large spend|7,-7
beside:large stop|4,-4
beside:large stranger|3,-3
beside:large take|6,-6
beside:large task|4,-4
beside:large tense=future|-4,4
beside:large tense=none|-2,2
beside:large tense=past|-1,1
beside:large tense|1,-1
beside:large thirdPerson|14,-14
beside:large times|-6,6
beside:large toMe=after|-6,6
beside:large toMe|-5,5
beside:large to|4,-4
beside:large training=1|-3,3
beside:large training|-5,5
beside:large transfer=deposit|2,-2
beside:large transfer=internal|7,-7
beside:large transfer=move|2,-2
beside:large transfer=withdraw|-6,6
beside:large transfer|2,-2
beside:large unit|-4,4
beside:large unlisted=infinitive|-2,2
beside:large unlisted=past|-4,4
beside:large unlisted=word|6,-6
beside:large unspent=perhaps|4,-4
beside:large unspent=surely|5,-5
beside:large unspent|9,-9
beside:large wallet=account|-1,1
beside:large wallet=cash|-8,8
beside:large wallet=savings|11,-11
beside:large wallet|2,-2
beside:large which=last|-7,7
beside:large which=next|9,-9
beside:large which=this|12,-12
beside:large which|6,-6
beside:large work=1|-3,3
beside:large work=3|9,-9
beside:large work|4,-4
end:_at|4,-4
end:_be|3,-3
end:_di|-4,4
end:_in|5,-5
end:_is|7,-7
end:_it|-4,4
end:_le|-1,1
end:_of|-2,2
end:_on|-3,3
end:_to|-8,8
end:_up|2,-2
end:aca|-7,7
end:ace|1,-1
end:ach|-6,6
end:ack|-7,7
end:act|6,-6
end:acy|-2,2
end:adi|5,-5
end:ado|6,-6
end:ads|-2,2
end:ady|-4,4
end:afo|5,-5
end:aft|2,-2
end:age|-3,3
end:aha|7,-7
end:aia|-7,7
end:aid|11,-11
end:aim|7,-7
end:ain|-9,9
end:aio|6,-6
end:air|1,-1
end:ala|3,-3
end:ale|3,-3
end:ali|-5,5
end:all|3,-3
end:alo|2,-2
end:als|-3,3
end:ame|3,-3
end:ami|-5,5
end:amo|5,-5
end:amp|-3,3
end:ams|-5,5
end:ana|5,-5
end:and|-1,1
end:ane|7,-7
end:ang|-3,3
end:ani|-6,6
end:ank|-5,5
end:ann|8,-8
end:ano|2,-2
end:ant|-4,4
end:any|4,-4
end:aph|-4,4
end:aps|6,-6
end:ard|2,-2
end:ari|7,-7
end:ark|-8,8
end:arm|-6,6
end:arn|-7,7
end:aro|3,-3
end:ars|-2,2
end:art|7,-7
end:ary|5,-5
end:ase|3,-3
end:ash|3,-3
end:asi|-5,5
end:ass|10,-10
end:ast|-7,7
end:ata|7,-7
end:ate|-3,3
end:ati|-1,1
end:ato|4,-4
end:ats|-9,9
end:ava|4,-4
end:ave|-8,8
end:avi|7,-7
end:bag|3,-3
end:bbe|14,-14
end:bed|2,-2
end:ber|-3,3
end:bia|-8,8
end:ble|2,-2
end:bly|4,-4
end:box|-4,4
end:bre|7,-7
end:bri|-3,3
end:bro|-3,3
end:bus|2,-2
end:buy|3,-3
end:cal|-7,7
end:can|4,-4
end:cca|3,-3
end:cco|1,-1
end:ced|5,-5
end:cha|4,-4
end:che|3,-3
end:chi|-2,2
end:cia|4,-4
end:cio|7,-7
end:cle|-8,8
end:con|5,-5
end:cus|-3,3
end:cut|4,-4
end:dal|-3,3
end:dan|4,-4
end:day|3,-3
end:dea|6,-6
end:ded|5,-5
end:den|-5,5
end:deo|-4,4
end:der|7,-7
end:dge|2,-2
end:dia|3,-3
end:dio|-3,3
end:dnt|9,-9
end:dor|4,-4
end:dpa|-5,5
end:dry|2,-2
end:duo|4,-4
end:ead|-6,6
end:eak|-3,3
end:eal|2,-2
end:eam|-3,3
end:ear|5,-5
end:ece|-3,3
end:eck|-11,11
end:eco|-7,7
end:ect|4,-4
end:ede|8,-8
end:edo|4,-4
end:eds|-4,4
end:eed|3,-3
end:een|-2,2
end:ees|1,-1
end:eet|-5,5
end:efl|-5,5
end:ege|-5,5
end:ein|4,-4
end:eir|6,-6
end:ela|6,-6
end:eld|2,-2
end:ele|-5,5
end:elf|3,-3
end:eli|7,-7
end:ell|-3,3
end:elo|-5,5
end:els|6,-6
end:ely|7,-7
end:ema|6,-6
end:eme|3,-3
end:emo|-5,5
end:ems|-3,3
end:ena|-6,6
end:end|1,-1
end:ene|3,-3
end:eni|4,-4
end:eno|-8,8
end:ens|4,-4
end:ent|3,-3
end:enu|6,-6
end:epe|3,-3
end:era|3,-3
end:ere|4,-4
end:eri|3,-3
end:ern|-5,5
end:ero|1,-1
end:ers|2,-2
end:ert|5,-5
end:ery|2,-2
end:esa|3,-3
end:ese|2,-2
end:esi|5,-5
end:esk|4,-4
end:eso|-3,3
end:ess|3,-3
end:est|-2,2
end:eta|5,-5
end:ete|-7,7
end:eto|3,-3
end:ets|7,-7
end:eue|-7,7
end:eum|3,-3
end:eva|4,-4
end:ews|-4,4
end:fee|10,-10
end:fer|11,-11
end:ffa|7,-7
end:ffe|3,-3
end:fia|7,-7
end:fie|3,-3
end:fit|5,-5
end:for|3,-3
end:fre|6,-6
end:gar|-8,8
end:gas|10,-10
end:gen|-6,6
end:ger|7,-7
end:ges|-3,3
end:get|9,-9
end:ggy|5,-5
end:ghi|-2,2
end:ght|-4,4
end:gia|-2,2
end:gie|-3,3
end:gio|5,-5
end:gle|-6,6
end:gli|3,-3
end:gma|4,-4
end:gna|1,-1
end:gni|-4,4
end:gno|2,-2
end:gra|3,-3
end:ham|-7,7
end:han|3,-3
end:hed|-5,5
end:her|4,-4
end:hes|2,-2
end:hia|-9,9
end:hie|4,-4
end:hin|5,-5
end:hip|3,-3
end:hly|5,-5
end:hop|6,-6
end:i_m|-6,6
end:ial|-4,4
end:ibi|-5,5
end:ica|2,-2
end:ice|4,-4
end:ich|4,-4
end:ici|3,-3
end:ick|4,-4
end:ico|8,-8
end:ida|5,-5
end:ide|-3,3
end:idi|-7,7
end:iei|1,-1
end:iel|-4,4
end:ier|-4,4
end:ies|5,-5
end:ift|-4,4
end:ify|3,-3
end:igh|-5,5
end:igo|-3,3
end:ike|11,-11
end:ild|7,-7
end:ile|6,-6
end:ili|5,-5
end:ill|2,-2
end:ilo|3,-3
end:ils|3,-3
end:ilt|-5,5
end:ily|-2,2
end:ima|-2,2
end:imi|-8,8
end:imo|5,-5
end:ina|-5,5
end:ine|6,-6
end:ing|7,-7
end:ini|-4,4
end:ink|6,-6
end:ino|5,-5
end:ins|6,-6
end:int|-5,5
end:ipo|3,-3
end:ips|4,-4
end:ire|-9,9
end:iro|-4,4
end:irs|-2,2
end:irt|3,-3
end:iry|8,-8
end:isa|-3,3
end:ise|2,-2
end:ish|-4,4
end:ist|4,-4
end:ita|2,-2
end:ite|-3,3
end:ith|-2,2
end:iti|-4,4
end:ito|3,-3
end:ity|-4,4
end:iva|2,-2
end:ivi|-4,4
end:ivo|9,-9
end:iya|-4,4
end:ize|2,-2
end:ker|5,-5
end:kes|-4,4
end:ket|4,-4
end:key|-2,2
end:kin|-8,8
end:kly|5,-5
end:lco|7,-7
end:lda|4,-4
end:lde|-7,7
end:ldo|9,-9
end:led|-7,7
end:ler|3,-3
end:les|9,-9
end:let|6,-6
end:lex|3,-3
end:lia|2,-2
end:lic|9,-9
end:lie|-6,6
end:lin|-9,9
end:lio|6,-6
end:lit|4,-4
end:lix|2,-2
end:lla|-3,3
end:lle|-1,1
end:lli|1,-1
end:llo|-3,3
end:lls|-2,2
end:lon|3,-3
end:lot|6,-6
end:lox|3,-3
end:lpa|3,-3
end:lta|-3,3
end:lte|-3,3
end:lto|-4,4
end:lue|-4,4
end:man|8,-8
end:mas|3,-3
end:mbo|6,-6
end:med|3,-3
end:mes|-2,2
end:mia|-3,3
end:mio|7,-7
end:mit|-4,4
end:mma|5,-5
end:mme|2,-2
end:mmi|-7,7
end:mmo|8,-8
end:mon|5,-5
end:mot|6,-6
end:mpa|3,-3
end:mpi|-4,4
end:mpo|2,-2
end:nal|-6,6
end:nas|-6,6
end:nca|-6,6
end:nce|2,-2
end:nch|-4,4
end:nci|2,-2
end:nco|3,-3
end:ncy|10,-10
end:nda|1,-1
end:nde|4,-4
end:ndi|-6,6
end:ndo|8,-8
end:ned|-4,4
end:nel|5,-5
end:neo|6,-6
end:ner|2,-2
end:nes|10,-10
end:ney|9,-9
end:nge|-3,3
end:ngo|2,-2
end:nia|-2,2
end:nic|2,-2
end:nin|5,-5
end:nio|5,-5
end:nis|5,-5
end:nit|-8,8
end:nks|-3,3
end:nna|4,-4
end:nne|2,-2
end:nno|2,-2
end:nor|10,-10
end:nry|4,-4
end:nso|3,-3
end:nst|4,-4
end:nta|-5,5
end:nte|4,-4
end:nth|2,-2
end:nti|-2,2
end:nto|5,-5
end:nty|3,-3
end:nus|2,-2
end:nza|-6,6
end:nze|5,-5
end:nzo|6,-6
end:o_a|4,-4
end:oal|4,-4
end:oat|8,-8
end:ock|-5,5
end:ode|-8,8
end:oes|-6,6
end:off|-2,2
end:ogi|-9,9
end:ogo|6,-6
end:ola|-5,5
end:ole|2,-2
end:oli|5,-5
end:olo|-4,4
end:ome|-10,10
end:omo|-6,6
end:oms|5,-5
end:omy|-5,5
end:ona|1,-1
end:ond|-2,2
end:one|4,-4
end:oni|-4,4
end:ono|1,-1
end:ons|-7,7
end:ont|-3,3
end:ood|7,-7
end:ook|6,-6
end:ool|3,-3
end:oom|5,-5
end:oor|6,-6
end:oot|-4,4
end:ope|7,-7
end:ord|3,-3
end:ore|5,-5
end:ori|1,-1
end:ork|-2,2
end:orm|-4,4
end:orn|8,-8
end:oro|5,-5
end:ort|-3,3
end:osa|-3,3
end:oss|2,-2
end:ota|-4,4
end:oth|2,-2
end:oto|-4,4
end:ots|3,-3
end:oud|4,-4
end:oup|-4,4
end:our|9,-9
end:out|-5,5
end:ova|6,-6
end:ove|-9,9
end:ovo|2,-2
end:ows|2,-2
end:pad|-5,5
end:pal|4,-4
end:pay|14,-14
end:ped|7,-7
end:pel|-5,5
end:per|-3,3
end:pes|-2,2
end:pia|4,-4
end:pie|-3,3
end:ple|-2,2
end:ply|5,-5
end:poo|-2,2
end:ppi|-3,3
end:ppo|3,-3
end:pro|4,-4
end:pto|3,-3
end:pts|-7,7
end:pus|11,-11
end:que|1,-1
end:ran|4,-4
end:rap|-3,3
end:rba|2,-2
end:rca|2,-2
end:rce|5,-5
end:rch|4,-4
end:rdo|-4,4
end:rds|2,-2
end:rea|-5,5
end:red|2,-2
end:ree|-3,3
end:rei|13,-13
end:ren|-5,5
end:rer|-3,3
end:ret|-5,5
end:rga|-5,5
end:rgo|-2,2
end:ria|4,-4
end:ric|5,-5
end:ril|4,-4
end:rin|-5,5
end:ris|-5,5
end:rks|5,-5
end:rla|3,-3
end:rlo|8,-8
end:rly|-4,4
end:rma|-3,3
end:rme|-5,5
end:rmi|5,-5
end:rni|3,-3
end:rno|-8,8
end:rns|4,-4
end:ron|9,-9
end:ros|-2,2
end:rpa|7,-7
end:rra|-5,5
end:rro|3,-3
end:rry|2,-2
end:rsa|-3,3
end:rse|6,-6
end:rsi|-4,4
end:rso|-2,2
end:rst|1,-1
end:rta|-6,6
end:rte|4,-4
end:rth|-3,3
end:rti|-10,10
end:rto|6,-6
end:rts|-11,11
end:rty|5,-5
end:rve|4,-4
end:sal|-5,5
end:sce|-6,6
end:sed|5,-5
end:sel|2,-2
end:ser|4,-4
end:ses|8,-8
end:set|-4,4
end:shi|3,-3
end:sic|3,-3
end:sin|7,-7
end:sio|-5,5
end:sit|4,-4
end:ski|4,-4
end:snt|4,-4
end:son|1,-1
end:spa|-4,4
end:ssa|1,-1
end:sse|2,-2
end:ssi|3,-3
end:sta|11,-11
end:sti|-3,3
end:sto|8,-8
end:sts|-3,3
end:sty|5,-5
end:tal|-4,4
end:tar|6,-6
end:tax|-3,3
end:tch|-6,6
end:tea|-4,4
end:ted|4,-4
end:tel|-1,1
end:ten|-5,5
end:teo|4,-4
end:ter|-1,1
end:tes|-3,3
end:ths|-11,11
end:tic|6,-6
end:tie|7,-7
end:tin|-3,3
end:tis|-3,3
end:tle|3,-3
end:tly|-5,5
end:ton|2,-2
end:top|4,-4
end:tor|1,-1
end:tra|2,-2
end:tre|2,-2
end:tri|9,-9
end:tro|2,-2
end:try|4,-4
end:tta|2,-2
end:tte|1,-1
end:tti|-3,3
end:tto|4,-4
end:tty|4,-4
end:tuo|-5,5
end:tup|4,-4
end:ual|-4,4
end:uch|-4,4
end:uck|-5,5
end:ued|-7,7
end:ufo|-4,4
end:uge|-5,5
end:ugh|-5,5
end:uid|-5,5
end:uit|-5,5
end:ula|5,-5
end:uld|8,-8
end:ult|-4,4
end:uma|-4,4
end:ume|2,-2
end:umi|-6,6
end:und|8,-8
end:ung|-2,2
end:uno|3,-3
end:unt|-4,4
end:ura|2,-2
end:urn|2,-2
end:uro|9,-9
end:urs|-5,5
end:urt|-7,7
end:ury|3,-3
end:usa|3,-3
end:use|-4,4
end:ush|4,-4
end:uso|2,-2
end:ust|2,-2
end:uta|2,-2
end:ute|-2,2
end:uti|-3,3
end:uto|3,-3
end:val|5,-5
end:van|6,-6
end:ved|-3,3
end:vel|7,-7
end:ver|-3,3
end:ves|-5,5
end:vet|-4,4
end:vil|4,-4
end:vio|-4,4
end:wal|6,-6
end:wed|-3,3
end:wer|-6,6
end:wes|3,-3
end:wns|-5,5
end:xed|2,-2
end:xer|3,-3
end:yed|-8,8
end:yer|-9,9
end:zer|-4,4
end:zia|12,-12
end:zie|3,-3
end:zon|2,-2
end:zzi|3,-3
end:zzo|7,-7
first:#|18,-18
first:+|4,-4
first:-|8,-8
first:<about>|10,-10
first:<ambiguous>|5,-5
first:<and>|6,-6
first:<arrival>|-5,5
first:<article=definite>|-2,2
first:<article=indefinite>|13,-13
first:<article>|1,-1
first:<asideNext>|-7,7
first:<asidePrevious>|-9,9
first:<at>|2,-2
first:<bill>|6,-6
first:<cent=GBP>|-5,5
first:<cent=any>|3,-3
first:<client>|-3,3
first:<copula>|3,-3
first:<correction=perhaps>|-6,6
first:<day=0>|-4,4
first:<day>|-1,1
first:<deadline=by>|4,-4
first:<deadline=until>|8,-8
first:<deadline>|10,-10
first:<dealing>|-7,7
first:<declares=goals>|2,-2
first:<declares>|3,-3
first:<destined=courses>|2,-2
first:<destined=pets>|3,-3
first:<destined=presents>|3,-3
first:<destined=work>|-5,5
first:<destined>|-4,4
first:<dimension>|-6,6
first:<every>|3,-3
first:<exercise>|-10,10
first:<expense=beauty>|1,-1
first:<expense=bills>|4,-4
first:<expense=books>|3,-3
first:<expense=charity>|3,-3
first:<expense=childcare>|4,-4
first:<expense=clothes>|-11,11
first:<expense=coffee>|2,-2
first:<expense=dentist>|2,-2
first:<expense=drinks>|6,-6
first:<expense=electricity>|4,-4
first:<expense=electronics>|-2,2
first:<expense=events>|-1,1
first:<expense=family>|4,-4
first:<expense=fees>|3,-3
first:<expense=fines>|4,-4
first:<expense=flights>|4,-4
first:<expense=fuel>|8,-8
first:<expense=furniture>|-5,5
first:<expense=garden>|5,-5
first:<expense=groceries>|3,-3
first:<expense=hair>|3,-3
first:<expense=health>|8,-8
first:<expense=heating>|5,-5
first:<expense=home>|-5,5
first:<expense=household>|-3,3
first:<expense=internet>|-5,5
first:<expense=leisure>|3,-3
first:<expense=lodging>|2,-2
first:<expense=materials>|4,-4
first:<expense=optician>|-4,4
first:<expense=parking>|2,-2
first:<expense=petfood>|2,-2
first:<expense=pets>|3,-3
first:<expense=phone>|4,-4
first:<expense=presents>|4,-4
first:<expense=rent>|2,-2
first:<expense=repairs>|-2,2
first:<expense=restaurant>|8,-8
first:<expense=school>|4,-4
first:<expense=snacks>|7,-7
first:<expense=sport>|-5,5
first:<expense=streaming>|7,-7
first:<expense=taxes>|-2,2
first:<expense=taxi>|-4,4
first:<expense=tobacco>|5,-5
first:<expense=toiletries>|6,-6
first:<expense=tools>|-4,4
first:<expense=transit>|2,-2
first:<expense=travel>|2,-2
first:<expense=vehicle>|1,-1
first:<expense=vet>|2,-2
first:<expense=water>|3,-3
first:<expense=work>|-2,2
first:<expense>|2,-2
first:<filler>|3,-3
first:<fixture>|4,-4
first:<fraction=0.5>|5,-5
first:<fraction>|6,-6
first:<from>|3,-3
first:<generic>|-4,4
first:<give>|3,-3
first:<goals=3>|-5,5
first:<goals>|-1,1
first:<heading=goals>|-4,4
first:<heading=note>|-10,10
first:<heading=training>|3,-3
first:<heading>|-6,6
first:<health=1>|-6,6
first:<health=2>|-4,4
first:<health>|-6,6
first:<healthKind=measurement>|-16,16
first:<healthKind=symptom>|-4,4
first:<healthKind=visit>|7,-7
first:<healthKind>|-4,4
first:<hour=1>|6,-6
first:<hour>|8,-8
first:<in>|10,-10
first:<inLanes>|-6,6
first:<income=bonus>|3,-3
first:<income=pension>|5,-5
first:<income=refund>|3,-3
first:<income=salary>|3,-3
first:<income=sales>|-5,5
first:<income=work>|-2,2
first:<income>|2,-2
first:<intention=5>|3,-3
first:<intention=6>|-6,6
first:<intention>|-3,3
first:<label>|-2,2
first:<life=1>|5,-5
first:<life=3>|-5,5
first:<life>|-2,2
first:<listed=future>|5,-5
first:<listed=infinitive>|-12,12
first:<listed=participle>|-7,7
first:<listed=past>|-4,4
first:<listed=word>|1,-1
first:<loan>|-5,5
first:<maybeCurrency=EUR>|1,-1
first:<maybeCurrency=KRW>|-4,4
first:<measure=pressure>|-5,5
first:<measure=weight>|-3,3
first:<measure>|-4,4
first:<modal>|3,-3
first:<money=2>|-6,6
first:<money>|-6,6
first:<mood=0>|6,-6
first:<mood>|6,-6
first:<negation>|10,-10
first:<note=1>|-3,3
first:<note=2>|-1,1
first:<note=3>|-7,7
first:<note=6>|4,-4
first:<note>|-6,6
first:<offer>|11,-11
first:<on>|6,-6
first:<owed=either>|-2,2
first:<owed=out>|-4,4
first:<owed>|-3,3
first:<own>|-5,5
first:<pace>|-4,4
first:<paperwork=invoice>|6,-6
first:<paperwork=quote>|6,-6
first:<paperwork>|8,-8
first:<pause>|7,-7
first:<payer>|4,-4
first:<period=days>|-6,6
first:<period>|-7,7
first:<person>|-4,4
first:<place>|4,-4
first:<possessive>|-2,2
first:<price>|-2,2
first:<pronoun=person>|4,-4
first:<pronoun=thing>|-5,5
first:<pronoun>|-6,6
first:<read>|-2,2
first:<receive=perhaps>|-3,3
first:<receive=surely>|-6,6
first:<receive>|-4,4
first:<repay>|1,-1
first:<rescheduled>|1,-1
first:<secondHand>|4,-4
first:<self>|-4,4
first:<shop=beauty>|5,-5
first:<shop=bills>|1,-1
first:<shop=clothes>|4,-4
first:<shop=coffee>|3,-3
first:<shop=electronics>|9,-9
first:<shop=events>|-3,3
first:<shop=family>|5,-5
first:<shop=flights>|3,-3
first:<shop=fuel>|6,-6
first:<shop=furniture>|-4,4
first:<shop=games>|3,-3
first:<shop=garden>|-6,6
first:<shop=groceries>|-6,6
first:<shop=home>|1,-1
first:<shop=internet>|3,-3
first:<shop=lodging>|8,-8
first:<shop=pets>|5,-5
first:<shop=pharmacy>|-10,10
first:<shop=presents>|-4,4
first:<shop=restaurant>|5,-5
first:<shop=shopping>|-3,3
first:<shop=sport>|6,-6
first:<shop=takeaway>|3,-3
first:<shop=taxi>|3,-3
first:<shop=tools>|5,-5
first:<shop=transit>|3,-3
first:<shop=travel>|-3,3
first:<shop=vehicle>|-7,7
first:<shop=work>|-3,3
first:<shop>|2,-2
first:<spectator>|-8,8
first:<spend=bought>|-4,4
first:<spend=handed>|-2,2
first:<spend=paid>|-3,3
first:<spend=returned>|3,-3
first:<spend>|-3,3
first:<sport>|-9,9
first:<supposing>|6,-6
first:<take>|-3,3
first:<task>|-4,4
first:<tense=future>|5,-5
first:<tense=none>|-2,2
first:<tense=past>|-3,3
first:<tense>|-2,2
first:<thirdPerson>|3,-3
first:<times>|10,-10
first:<to>|-9,9
first:<toMe=before>|-5,5
first:<toMe>|-2,2
first:<training=1>|-3,3
first:<training=2.5>|-5,5
first:<training=2>|-2,2
first:<training>|-5,5
first:<transfer=deposit>|-4,4
first:<transfer=internal>|3,-3
first:<transfer=move>|-5,5
first:<transfer=withdraw>|2,-2
first:<unit>|-2,2
first:<unlisted=future>|6,-6
first:<unlisted=infinitive>|-9,9
first:<unlisted=participle>|-3,3
first:<unlisted=past>|1,-1
first:<unlisted=word>|2,-2
first:<unspent=perhaps>|1,-1
first:<unspent=surely>|12,-12
first:<unspent>|7,-7
first:<wallet=account>|9,-9
first:<wallet=card>|3,-3
first:<wallet=cash>|7,-7
first:<wallet>|14,-14
first:<weekday>|2,-2
first:<which=last>|3,-3
first:<with>|2,-2
first:<work=0.8>|-4,4
first:<work=1>|1,-1
first:<work=2>|-7,7
first:<work=3>|-2,2
first:<work>|-2,2
first:abbonamento|-2,2
first:abc|-6,6
first:acqua|-3,3
first:agenzia|5,-5
first:alla|-2,2
first:allora|-3,3
first:all|4,-4
first:al|-6,6
first:amazon|-5,5
first:anfibi|-6,6
first:armadietto|-7,7
first:arrivare|-7,7
first:arrivato|-5,5
first:aspetto|-4,4
first:auto|3,-3
first:aws|4,-4
first:a|7,-7
first:baby|4,-4
first:bank|8,-8
first:bici|-5,5
first:bid|4,-4
first:bike|-7,7
first:block|6,-6
first:bonifico|3,-3
first:boots|-8,8
first:borsa|3,-3
first:bottle|-5,5
first:bought|-3,3
first:box|-4,4
first:broadband|-5,5
first:budget|3,-3
first:burro|6,-6
first:busta|-7,7
first:bus|-7,7
first:butcher|-8,8
first:camicia|5,-5
first:cancelled|6,-6
first:car_seat|-5,5
first:carta|4,-4
first:car|-9,9
first:catena|-4,4
first:certificazione|-8,8
first:changed|6,-6
first:cinema|4,-4
first:cintura|-6,6
first:ci|6,-6
first:class|-4,4
first:cliente|5,-5
first:client|-2,2
first:coach|-5,5
first:codice|-4,4
first:concime|-7,7
first:corso|1,-1
first:court|-6,6
first:customer|-4,4
first:cut|-5,5
first:dad|-2,2
first:dai|-5,5
first:dal|2,-2
first:day|-6,6
first:da|7,-7
first:deposit|4,-4
first:detto|9,-9
first:devo|10,-10
first:didnt|3,-3
first:did|-4,4
first:dinner|-6,6
first:dip|7,-7
first:dog|4,-4
first:donated|-4,4
first:dopo|5,-5
first:drew|5,-5
first:drove|-7,7
first:dyson|4,-4
first:earned|-4,4
first:eggs|7,-7
first:electric|4,-4
first:er|-6,6
first:eye|-5,5
first:e|1,-1
first:fatto|-8,8
first:fattura|3,-3
first:finish|-7,7
first:fire|7,-7
first:flat|9,-9
first:flights|4,-4
first:flight|-6,6
first:fondotinta|-6,6
first:forno|-7,7
first:fuel|3,-3
first:full|7,-7
first:gas|11,-11
first:gate|-10,10
first:gave|7,-7
first:gel|5,-5
first:gli|-3,3
first:goal|-2,2
first:gold|6,-6
first:golf|5,-5
first:gomme|-5,5
first:got|-2,2
first:guanti|-3,3
first:half|5,-5
first:his|-4,4
first:hot|-4,4
first:ho|-3,3
first:hydraulic|8,-8
first:ibu|-8,8
first:il|-3,3
first:invoiced|3,-3
first:invoice|5,-5
first:in|2,-2
first:it|-6,6
first:i|-2,2
first:jeans|-4,4
first:keep|10,-10
first:key|7,-7
first:kids|3,-3
first:klarna|5,-5
first:lampadine|-9,9
first:lamp|-7,7
first:latte|-5,5
first:laundry|4,-4
first:lavaggio|5,-5
first:la|-9,9
first:learn|-5,5
first:lego|4,-4
first:le|-2,2
first:lisa|6,-6
first:littmann|5,-5
first:load|5,-5
first:lost|-4,4
first:lotto|-7,7
first:low|-6,6
first:lo|-8,8
first:lucchetto|-5,5
first:l|5,-5
first:mangime|3,-3
first:mason|-5,5
first:max|-4,4
first:mi_hanno|-2,2
first:mi_restano|-6,6
first:mio|-3,3
first:mi|6,-6
first:mooring|-8,8
first:mr|-5,5
first:mum|-4,4
first:must|5,-5
first:my|-5,5
first:navetta|-4,4
first:nella|8,-8
first:new|12,-12
first:noah|-7,7
first:not|6,-6
first:nuova|-6,6
first:nuovo|4,-4
first:offerta|4,-4
first:on|-6,6
first:open|-4,4
first:ormeggio|-4,4
first:our|-2,2
first:oven|-7,7
first:overdraft|6,-6
first:owe|3,-3
first:own|-5,5
first:paint|-6,6
first:pane|3,-3
first:papa|4,-4
first:parcheggio|5,-5
first:pass|-8,8
first:pasta|-6,6
first:pastiglie|5,-5
first:payment|-6,6
first:payroll|-5,5
first:pay|-9,9
first:per_le|-3,3
first:per|2,-2
first:petrol|3,-3
first:pharmacy|-6,6
first:phone|3,-3
first:pitch|-6,6
first:poltrona|5,-5
first:prelevati|3,-3
first:presi|-10,10
first:preso|-5,5
first:preventivo|2,-2
first:prev|5,-5
first:prezzo|5,-5
first:prima|5,-5
first:printer|-6,6
first:private|3,-3
first:putting|9,-9
first:put|10,-10
first:p|-6,6
first:rata|2,-2
first:read|-5,5
first:received|-3,3
first:recruiter|8,-8
first:red|3,-3
first:rent|2,-2
first:reperibilita|9,-9
first:resa|-8,8
first:reso|-8,8
first:ricevuti|-5,5
first:rimborso|5,-5
first:ritirati|3,-3
first:roof|-7,7
first:room|8,-8
first:said|11,-11
first:salary|2,-2
first:saldo|4,-4
first:sauna|-6,6
first:saved|-8,8
first:scarpe|-7,7
first:scuola|3,-3
first:seen|3,-3
first:segna|5,-5
first:sent|1,-1
first:se|5,-5
first:shed|8,-8
first:shein|4,-4
first:she|-3,3
first:shoes|-6,6
first:ski_pass|5,-5
first:sold|-2,2
first:spent|-7,7
first:sponsor|7,-7
first:stair|-6,6
first:standing_desk|4,-4
first:stand|-9,9
first:steam|3,-3
first:stivali|-5,5
first:storage_unit|-9,9
first:sto|5,-5
first:studio|-8,8
first:sub|-6,6
first:sugar|-6,6
first:sulla|6,-6
first:supplier|-5,5
first:su|7,-7
first:tablet|-4,4
first:tachipirina|5,-5
first:take|-4,4
first:targa|-5,5
first:target|-8,8
first:taxi|-4,4
first:test|-5,5
first:that|8,-8
first:there|3,-3
first:they_want|4,-4
first:they|3,-3
first:the|-4,4
first:ticket|-6,6
first:till|10,-10
first:tim|-4,4
first:tinta|-3,3
first:tipped|-4,4
first:tips|-4,4
first:tip|-4,4
first:toefl|-7,7
first:told|10,-10
first:toner|-8,8
first:train|-5,5
first:transfer|6,-6
first:tried|6,-6
first:truck|4,-4
first:tyres|-5,5
first:uber|2,-2
first:ultimo|-8,8
first:umidita|-5,5
first:una|8,-8
first:un|-1,1
first:uscita|6,-6
first:used|4,-4
first:van|-9,9
first:visa|-5,5
first:visto|-4,4
first:vorrei|4,-4
first:waiting_for|-5,5
first:was|4,-4
first:water|3,-3
first:wedding|6,-6
first:won|-2,2
first:wrote|-4,4
first:zelle|4,-4
found:bare -1|-16,16
found:bare -2|-9,9
found:bare 0|-26,26
found:bare 10|11,-11
found:bare 11|-3,3
found:bare 12|13,-13
found:bare 1|-9,9
found:bare 2|-2,2
found:bare 3|-3,3
found:bare 4|5,-5
found:bare 5|10,-10
found:bare 6|-1,1
found:bare 8|6,-6
found:bare 9|2,-2
found:bare apart unclear|-18,18
found:bare in 0|3,-3
found:bare in 1|-1,1
found:bare in 2|2,-2
found:bare in 4|-21,21
found:bare joined plain|-6,6
found:bare labelled 2|-7,7
found:bare labelled 3|-19,19
found:bare nothing -1|-13,13
found:bare nothing -2|-11,11
found:bare nothing 0|-19,19
found:bare nothing 1|-4,4
found:bare nothing 3|5,-5
found:bare noun 0|-26,26
found:bare noun 1|-16,16
found:bare noun 2|-9,9
found:bare noun 3|3,-3
found:bare past alone|1,-1
found:bare past sum|-4,4
found:bare plural 0|-42,42
found:bare plural 1|-25,25
found:bare plural 2|-33,33
found:bare plural 3|-14,14
found:bare present sum|-1,1
found:between wallets|8,-8
found:clock|-7,7
found:deadline|2,-2
found:denied|17,-17
found:distance|-6,6
found:duration -1|4,-4
found:duration 0|-15,15
found:duration 1|3,-3
found:duration 2|-12,12
found:duration 3|4,-4
found:duration 4|-8,8
found:duration 5|11,-11
found:duration 6|4,-4
found:duration|-11,11
found:from a wallet|-4,4
found:future|-2,2
found:goals bare|-16,16
found:goals named|15,-15
found:goals priced|12,-12
found:goals|-11,11
found:health bare|-72,72
found:health named|-38,38
found:health priced|-32,32
found:health|-73,73
found:length 12|-3,3
found:length 15|-3,3
found:length 18|8,-8
found:length 1|-41,41
found:length 21|4,-4
found:length 2|6,-6
found:length 3|1,-1
found:length 4|-1,1
found:length 6|2,-2
found:length 9|2,-2
found:life bare|-36,36
found:life named|2,-2
found:life priced|-15,15
found:life|-34,34
found:money bare|91,-91
found:money named|60,-60
found:money priced|72,-72
found:money|91,-91
found:named -1|-17,17
found:named -2|-8,8
found:named 0|-10,10
found:named 10|3,-3
found:named 12|10,-10
found:named 1|20,-20
found:named 2|19,-19
found:named 3|30,-30
found:named 4|13,-13
found:named 5|20,-20
found:named 6|14,-14
found:named 7|11,-11
found:named 8|8,-8
found:named 9|4,-4
found:named apart plain|29,-29
found:named in 1|12,-12
found:named in 2|17,-17
found:named in 3|14,-14
found:named in 4|21,-21
found:named labelled 2|7,-7
found:named labelled 3|6,-6
found:named nothing -1|-9,9
found:named nothing -2|-17,17
found:named nothing 0|-10,10
found:named nothing 1|19,-19
found:named nothing 2|10,-10
found:named nothing 3|27,-27
found:named noun 1|4,-4
found:named noun 2|8,-8
found:named noun 3|19,-19
found:named past alone|20,-20
found:named past sum|3,-3
found:named plural 2|10,-10
found:named plural 3|13,-13
found:named present alone|16,-16
found:named present sum|10,-10
found:note bare|-14,14
found:note named|6,-6
found:note priced|-11,11
found:note|-13,13
found:past|1,-1
found:pounds apart plain|-15,15
found:present|1,-1
found:priced -1|-9,9
found:priced -2|-14,14
found:priced 0|4,-4
found:priced 10|5,-5
found:priced 11|7,-7
found:priced 12|9,-9
found:priced 1|5,-5
found:priced 2|3,-3
found:priced 3|20,-20
found:priced 4|19,-19
found:priced 5|7,-7
found:priced 6|-5,5
found:priced 7|-4,4
found:priced 8|-3,3
found:priced 9|5,-5
found:priced apart plain|7,-7
found:priced apart unclear|-2,2
found:priced in 0|14,-14
found:priced in 1|3,-3
found:priced in 2|7,-7
found:priced in 3|2,-2
found:priced in 4|3,-3
found:priced joined plain|-10,10
found:priced labelled 3|15,-15
found:priced nothing -1|-9,9
found:priced nothing -2|-13,13
found:priced nothing 0|1,-1
found:priced nothing 2|4,-4
found:priced nothing 3|7,-7
found:priced noun 1|16,-16
found:priced noun 2|10,-10
found:priced noun 3|18,-18
found:priced past alone|6,-6
found:priced past sum|2,-2
found:priced plural 0|13,-13
found:priced plural 1|10,-10
found:priced plural 2|12,-12
found:priced plural 3|-13,13
found:priced present alone|3,-3
found:priced present sum|18,-18
found:sets|-5,5
found:shape %163|30,-30
found:shape %36|30,-30
found:shape %8364|5,-5
found:shape 9,999,999|18,-18
found:shape 9,999.99|5,-5
found:shape 9,999|32,-32
found:shape 9,99|20,-20
found:shape 9,9|-20,20
found:shape 9.999|22,-22
found:shape 9.99|-9,9
found:shape 9.9|-33,33
found:shape 99,999|17,-17
found:shape 99,99|28,-28
found:shape 99,9|-21,21
found:shape 99.999|25,-25
found:shape 99.99|-5,5
found:shape 99.9|-32,32
found:shape 999,999|13,-13
found:shape 999,99|10,-10
found:shape 999.999|15,-15
found:shape 999.99|13,-13
found:shape 999.9|-13,13
found:shape 99999|-19,19
found:shape 9999|-8,8
found:shape 999|6,-6
found:shape 99|1,-1
found:shape 9|-5,5
found:shape w|-10,10
found:themed|2,-2
found:to a wallet|25,-25
found:training bare|-67,67
found:training named|-15,15
found:training priced|-51,51
found:training|-72,72
found:unclear bare|-46,46
found:unclear priced|-11,11
found:unclear|-48,48
found:work bare|-31,31
found:work named|-4,4
found:work priced|-17,17
found:work|-28,28
last:!|-3,3
last:#|-8,8
last:.|-1,1
last:<about>|-7,7
last:<ambiguous>|-4,4
last:<arrival>|3,-3
last:<article>|7,-7
last:<asideNext>|-4,4
last:<asidePrevious>|4,-4
last:<bill>|3,-3
last:<correction=perhaps>|10,-10
last:<correction>|9,-9
last:<day=-1>|3,-3
last:<day=0>|-1,1
last:<day=1>|-4,4
last:<deadline=due>|-2,2
last:<dealing>|-2,2
last:<declares=work>|-4,4
last:<declares>|-3,3
last:<destined=courses>|-4,4
last:<destined=presents>|9,-9
last:<destined>|5,-5
last:<dimension>|-12,12
last:<each>|9,-9
last:<every>|7,-7
last:<exercise>|-5,5
last:<expense=beauty>|4,-4
last:<expense=books>|3,-3
last:<expense=charity>|5,-5
last:<expense=childcare>|4,-4
last:<expense=clothes>|9,-9
last:<expense=coffee>|-4,4
last:<expense=courses>|-5,5
last:<expense=events>|-9,9
last:<expense=fines>|3,-3
last:<expense=flights>|6,-6
last:<expense=fuel>|3,-3
last:<expense=furniture>|-8,8
last:<expense=games>|13,-13
last:<expense=garden>|-7,7
last:<expense=groceries>|-7,7
last:<expense=hair>|-3,3
last:<expense=materials>|-5,5
last:<expense=rent>|-2,2
last:<expense=repairs>|3,-3
last:<expense=restaurant>|-3,3
last:<expense=school>|4,-4
last:<expense=shopping>|3,-3
last:<expense=snacks>|5,-5
last:<expense=transit>|-3,3
last:<expense=vehicle>|2,-2
last:<expense=work>|-6,6
last:<expense>|-3,3
last:<filler>|3,-3
last:<fraction=0.25>|-7,7
last:<fraction>|-5,5
last:<gaining=made>|5,-5
last:<generic>|-1,1
last:<give>|1,-1
last:<goals=3>|-4,4
last:<goals>|-5,5
last:<heading=goals>|3,-3
last:<heading=note>|-5,5
last:<health=1>|-3,3
last:<health=2>|-4,4
last:<health>|-1,1
last:<healthKind=medicine>|2,-2
last:<healthKind=visit>|-2,2
last:<healthKind>|-4,4
last:<hence>|7,-7
last:<in>|5,-5
last:<income=tips>|8,-8
last:<income>|8,-8
last:<intention>|-3,3
last:<label>|-1,1
last:<life=1>|4,-4
last:<life=2>|2,-2
last:<life=3>|-10,10
last:<life>|-5,5
last:<listed=infinitive>|-3,3
last:<listed=participle>|1,-1
last:<listed=past>|1,-1
last:<listed=word>|-2,2
last:<loan>|4,-4
last:<maybeCurrency=ALL>|5,-5
last:<metres>|3,-3
last:<money=2>|8,-8
last:<money>|4,-4
last:<month>|-4,4
last:<mood>|-3,3
last:<negation>|8,-8
last:<note=1>|5,-5
last:<note=3>|6,-6
last:<note=6>|-7,7
last:<note>|3,-3
last:<offset>|-11,11
last:<ordinalSuffix>|10,-10
last:<outcome>|2,-2
last:<outward>|-10,10
last:<owed=either>|2,-2
last:<owed=out>|2,-2
last:<owed>|6,-6
last:<pause>|-2,2
last:<per>|7,-7
last:<period=months>|-8,8
last:<period=weeks>|-2,2
last:<person>|-8,8
last:<place>|3,-3
last:<plain>|-5,5
last:<possessive>|5,-5
last:<price>|4,-4
last:<pronoun=thing>|4,-4
last:<pronoun>|7,-7
last:<read>|-2,2
last:<receive=perhaps>|-6,6
last:<receive=surely>|6,-6
last:<receive>|2,-2
last:<secondHand>|-3,3
last:<seconds=1>|-6,6
last:<seconds=3600>|6,-6
last:<seconds=60>|-5,5
last:<seconds>|-2,2
last:<self>|-4,4
last:<shop=bills>|-3,3
last:<shop=clothes>|-5,5
last:<shop=coffee>|-4,4
last:<shop=electronics>|4,-4
last:<shop=furniture>|8,-8
last:<shop=groceries>|-2,2
last:<shop=home>|4,-4
last:<shop=presents>|-6,6
last:<shop=school>|-3,3
last:<shop=shopping>|7,-7
last:<shop=sport>|-3,3
last:<shop=travel>|-5,5
last:<shop=vehicle>|4,-4
last:<slimming>|-5,5
last:<spend=handed>|-2,2
last:<spend=paid>|3,-3
last:<spend>|1,-1
last:<sport>|-4,4
last:<stop>|1,-1
last:<take>|3,-3
last:<task>|-3,3
last:<tense=future>|-5,5
last:<tense=none>|-7,7
last:<tense=past>|2,-2
last:<tense>|-2,2
last:<total>|6,-6
last:<training=1>|7,-7
last:<training=2>|5,-5
last:<training>|2,-2
last:<unit>|-6,6
last:<unlisted=infinitive>|-8,8
last:<unlisted=participle>|-8,8
last:<unlisted=past>|-3,3
last:<unlisted=word>|-4,4
last:<unspent=perhaps>|9,-9
last:<unspent=surely>|5,-5
last:<unspent>|11,-11
last:<wallet=account>|-3,3
last:<wallet=card>|5,-5
last:<wallet=cash>|5,-5
last:<wallet=savings>|7,-7
last:<wallet>|8,-8
last:<weekday>|3,-3
last:<work=0.8>|-7,7
last:<work=1>|6,-6
last:<work=2.5>|-4,4
last:<work=2>|-5,5
last:<work>|-2,2
last:a_testa|-7,7
last:account|3,-3
last:again|-6,6
last:al_giorno|4,-4
last:arrived|-4,4
last:back|-5,5
last:bag|-5,5
last:bank|-3,3
last:booked|-7,7
last:came_out|-7,7
last:cash|2,-2
last:cena|3,-3
last:client|-5,5
last:contanti|2,-2
last:conto|2,-2
last:corsa|-7,7
last:day|-8,8
last:desk|9,-9
last:each|7,-7
last:flat|-10,10
last:focaccia|-7,7
last:follia|6,-6
last:gone|-4,4
last:here|-5,5
last:in|5,-5
last:it|5,-5
last:job|3,-3
last:lol|3,-3
last:lunch|5,-5
last:macchina|-4,4
last:mamma|4,-4
last:mano|8,-8
last:market|8,-8
last:maybe|5,-5
last:month|-4,4
last:now|2,-2
last:no|11,-11
last:off|4,-4
last:oil|-7,7
last:online|5,-5
last:ouch|4,-4
last:out|-11,11
last:paid|4,-4
last:phone|-5,5
last:pot|4,-4
last:received|2,-2
last:rent|3,-3
last:sera|-4,4
last:shop|6,-6
last:s|-4,4
last:test|-8,8
last:thinking|6,-6
last:ticket|6,-6
last:total|5,-5
last:trip|4,-4
last:troppo|8,-8
last:uova|-5,5
last:vol|-6,6
last:wedding|-5,5
last:week|-5,5
last:work|-6,6
last:year|3,-3
lead:+|-5,5
lead:,|5,-5
lead::|-1,1
lead:<ambiguous>|-3,3
lead:<and>|-8,8
lead:<arrival>|-1,1
lead:<article=definite>|-5,5
lead:<article=indefinite>|-9,9
lead:<article>|-7,7
lead:<asideNext>|1,-1
lead:<asidePrevious>|-3,3
lead:<at>|-1,1
lead:<auxiliary>|-1,1
lead:<beforeCents>|-2,2
lead:<bill>|4,-4
lead:<client>|-6,6
lead:<clock>|-2,2
lead:<copula>|2,-2
lead:<correction=perhaps>|3,-3
lead:<correction=surely>|8,-8
lead:<correction>|1,-1
lead:<day=-1>|3,-3
lead:<day=0>|-4,4
lead:<day>|-3,3
lead:<deadline=by>|-8,8
lead:<deadline>|-3,3
lead:<dealing>|3,-3
lead:<declares=goals>|-4,4
lead:<declares>|2,-2
lead:<destined=courses>|-3,3
lead:<destined=pets>|4,-4
lead:<destined=presents>|3,-3
lead:<destined=vehicle>|-5,5
lead:<destined=work>|3,-3
lead:<dimension>|-4,4
lead:<every>|-4,4
lead:<exercise>|-11,11
lead:<expense=beauty>|10,-10
lead:<expense=bills>|-6,6
lead:<expense=books>|3,-3
lead:<expense=charity>|4,-4
lead:<expense=childcare>|5,-5
lead:<expense=clothes>|-8,8
lead:<expense=coffee>|3,-3
lead:<expense=courses>|2,-2
lead:<expense=drinks>|6,-6
lead:<expense=electricity>|3,-3
lead:<expense=electronics>|8,-8
lead:<expense=events>|4,-4
lead:<expense=family>|9,-9
lead:<expense=flights>|-7,7
lead:<expense=furniture>|-4,4
lead:<expense=games>|-2,2
lead:<expense=garden>|-2,2
lead:<expense=groceries>|7,-7
lead:<expense=hair>|8,-8
lead:<expense=heating>|2,-2
lead:<expense=hobbies>|-3,3
lead:<expense=home>|5,-5
lead:<expense=household>|3,-3
lead:<expense=insurance>|2,-2
lead:<expense=internet>|4,-4
lead:<expense=leisure>|3,-3
lead:<expense=lodging>|-11,11
lead:<expense=materials>|3,-3
lead:<expense=parking>|-6,6
lead:<expense=petfood>|-3,3
lead:<expense=pets>|7,-7
lead:<expense=pharmacy>|5,-5
lead:<expense=phone>|3,-3
lead:<expense=presents>|4,-4
lead:<expense=rent>|-10,10
lead:<expense=repairs>|-2,2
lead:<expense=restaurant>|3,-3
lead:<expense=school>|10,-10
lead:<expense=snacks>|8,-8
lead:<expense=software>|3,-3
lead:<expense=sport>|7,-7
lead:<expense=streaming>|-4,4
lead:<expense=taxes>|5,-5
lead:<expense=therapy>|3,-3
lead:<expense=tobacco>|3,-3
lead:<expense=tolls>|-5,5
lead:<expense=tools>|11,-11
lead:<expense=transit>|-8,8
lead:<expense=travel>|7,-7
lead:<expense=vehicle>|-3,3
lead:<expense=vet>|3,-3
lead:<expense=work>|-4,4
lead:<expense>|3,-3
lead:<filler>|5,-5
lead:<from>|-7,7
lead:<gaining=made>|-4,4
lead:<gaining=won>|5,-5
lead:<gaining>|8,-8
lead:<generic>|-2,2
lead:<give>|-2,2
lead:<goals=2>|-3,3
lead:<goals=3>|6,-6
lead:<goals>|3,-3
lead:<heading=note>|-2,2
lead:<heading=training>|3,-3
lead:<health=1>|-4,4
lead:<health=2>|3,-3
lead:<health>|-5,5
lead:<healthKind=measurement>|-12,12
lead:<healthKind=medicine>|-2,2
lead:<healthKind=symptom>|5,-5
lead:<healthKind=visit>|10,-10
lead:<healthKind>|-2,2
lead:<hence>|2,-2
lead:<in>|-6,6
lead:<inLanes>|-4,4
lead:<income=pension>|1,-1
lead:<income=refund>|4,-4
lead:<income=salary>|2,-2
lead:<income=sales>|-1,1
lead:<income=work>|1,-1
lead:<income>|3,-3
lead:<intention=2>|3,-3
lead:<intention=5>|-5,5
lead:<intention=6>|5,-5
lead:<intention>|-4,4
lead:<kilos=1>|4,-4
lead:<kilos>|8,-8
lead:<label>|-12,12
lead:<life=1>|5,-5
lead:<life=2>|4,-4
lead:<life=3>|-3,3
lead:<life>|3,-3
lead:<listed=future>|7,-7
lead:<listed=infinitive>|3,-3
lead:<listed=participle>|-1,1
lead:<listed=past>|-5,5
lead:<listed=word>|1,-1
lead:<maybeCurrency=ALL>|-9,9
lead:<maybeCurrency=EUR>|-6,6
lead:<maybeCurrency=KRW>|5,-5
lead:<metres=1>|8,-8
lead:<metres>|3,-3
lead:<modal>|11,-11
lead:<money=2>|4,-4
lead:<money>|3,-3
lead:<mood=0>|12,-12
lead:<mood>|9,-9
lead:<negation>|-12,12
lead:<note=1>|5,-5
lead:<note=2>|2,-2
lead:<note=3>|-7,7
lead:<of>|-10,10
lead:<offer>|14,-14
lead:<on>|-10,10
lead:<outcome=better>|3,-3
lead:<outcome>|1,-1
lead:<outward>|3,-3
lead:<over>|-4,4
lead:<owed=either>|1,-1
lead:<owed=in>|5,-5
lead:<owed=out>|11,-11
lead:<owed>|11,-11
lead:<pace>|4,-4
lead:<paperwork=invoice>|-9,9
lead:<paperwork=quote>|7,-7
lead:<paperwork>|7,-7
lead:<pause>|4,-4
lead:<payer>|-1,1
lead:<period=days>|-8,8
lead:<period=months>|-4,4
lead:<period=years>|-6,6
lead:<period>|-5,5
lead:<person>|7,-7
lead:<place>|-7,7
lead:<plain>|2,-2
lead:<possessive>|7,-7
lead:<read>|-3,3
lead:<receive=perhaps>|3,-3
lead:<receive=surely>|-1,1
lead:<receive>|2,-2
lead:<rescheduled>|4,-4
lead:<secondHand>|9,-9
lead:<seconds=1>|4,-4
lead:<seconds=3600>|-14,14
lead:<seconds=60>|4,-4
lead:<seconds>|-1,1
lead:<self>|-2,2
lead:<shop=bills>|2,-2
lead:<shop=clothes>|6,-6
lead:<shop=coffee>|6,-6
lead:<shop=events>|-2,2
lead:<shop=groceries>|3,-3
lead:<shop=household>|3,-3
lead:<shop=materials>|2,-2
lead:<shop=other>|-11,11
lead:<shop=pets>|4,-4
lead:<shop=pharmacy>|-7,7
lead:<shop=phone>|4,-4
lead:<shop=presents>|-3,3
lead:<shop=repairs>|-8,8
lead:<shop=shopping>|6,-6
lead:<shop=sport>|8,-8
lead:<shop=travel>|5,-5
lead:<shop>|5,-5
lead:<short>|-6,6
lead:<spectator>|-7,7
lead:<spend=bought>|-10,10
lead:<spend=paid>|13,-13
lead:<spend=returned>|5,-5
lead:<spend>|8,-8
lead:<sport>|-13,13
lead:<stop>|-4,4
lead:<take>|-1,1
lead:<task>|6,-6
lead:<tense=future>|5,-5
lead:<tense=none>|-3,3
lead:<tense=past>|-2,2
lead:<tense>|4,-4
lead:<times>|1,-1
lead:<to>|-1,1
lead:<toMe=after>|-1,1
lead:<toMe>|2,-2
lead:<total>|3,-3
lead:<training=2>|-4,4
lead:<training>|-6,6
lead:<transfer=deposit>|-2,2
lead:<transfer=internal>|4,-4
lead:<transfer=move>|-2,2
lead:<transfer=withdraw>|10,-10
lead:<transfer>|9,-9
lead:<unit>|4,-4
lead:<unlisted=future>|6,-6
lead:<unlisted=infinitive>|6,-6
lead:<unlisted=participle>|-5,5
lead:<unlisted=past>|3,-3
lead:<unlisted=word>|3,-3
lead:<unspent=perhaps>|6,-6
lead:<unspent=surely>|9,-9
lead:<unspent>|8,-8
lead:<wallet=account>|8,-8
lead:<wallet=card>|2,-2
lead:<wallet=cash>|-4,4
lead:<wallet=savings>|4,-4
lead:<wallet>|3,-3
lead:<weekday>|-5,5
lead:<which=last>|3,-3
lead:<which>|3,-3
lead:<with>|-6,6
lead:<work=0.8>|-4,4
lead:<work=1>|1,-1
lead:<work=2.5>|-2,2
lead:<work=2>|4,-4
lead:<work=3>|-4,4
lead:<work>|-3,3
lead:^|-2,2
lead:account|3,-3
lead:after|-6,6
lead:allarme|-8,8
lead:all|-9,9
lead:alto|-7,7
lead:altri|2,-2
lead:al|-11,11
lead:and|-9,9
lead:another|3,-3
lead:around|4,-4
lead:arrivati|2,-2
lead:at|3,-3
lead:az|-8,8
lead:a|-1,1
lead:bank|4,-4
lead:before_i_m|-6,6
lead:before_i_turn|-6,6
lead:before|-5,5
lead:bill|3,-3
lead:blew|4,-4
lead:board|-5,5
lead:boat|6,-6
lead:boots|-5,5
lead:bought|-4,4
lead:bowling|-9,9
lead:boxes|5,-5
lead:break|-6,6
lead:brunch|5,-5
lead:busta|-4,4
lead:bus|-7,7
lead:by|-4,4
lead:came_in|5,-5
lead:capo|-5,5
lead:card|5,-5
lead:casa|9,-9
lead:charged|2,-2
lead:charges|4,-4
lead:charge|6,-6
lead:check|2,-2
lead:chiara|-5,5
lead:chiede|6,-6
lead:chiedo|5,-5
lead:chiesto|9,-9
lead:cliente|-4,4
lead:coach|-5,5
lead:collected|-3,3
lead:conto|2,-2
lead:con|-6,6
lead:costa|4,-4
lead:costs|4,-4
lead:cost|3,-3
lead:course|5,-5
lead:cucina|-5,5
lead:dato|1,-1
lead:day|-6,6
lead:da|-1,1
lead:dei|-6,6
lead:del|-21,21
lead:desk|-9,9
lead:detto|11,-11
lead:devo|4,-4
lead:did|-6,6
lead:di|3,-3
lead:door|-6,6
lead:drew|-4,4
lead:dropped|4,-4
lead:dues|2,-2
lead:e_di|3,-3
lead:earns|10,-10
lead:earn|4,-4
lead:ends|-15,15
lead:eravamo|-5,5
lead:era|-3,3
lead:esame|-6,6
lead:exam|-4,4
lead:e|-5,5
lead:fare|-7,7
lead:fatte|-5,5
lead:fatti|-5,5
lead:fatto|-9,9
lead:fee|5,-5
lead:flight|-7,7
lead:for|-2,2
lead:from|-6,6
lead:gasolio|-5,5
lead:gas|2,-2
lead:gauge|-6,6
lead:get|4,-4
lead:giorni|3,-3
lead:giorno|-4,4
lead:girato|-4,4
lead:goal|-6,6
lead:goes_up_to|-5,5
lead:going_to|10,-10
lead:got|-1,1
lead:g|3,-3
lead:has|7,-7
lead:have|3,-3
lead:her|8,-8
lead:him|5,-5
lead:hire|3,-3
lead:his|6,-6
lead:hit|-8,8
lead:home|7,-7
lead:ho|8,-8
lead:i_miei|-3,3
lead:il|-17,17
lead:im|-6,6
lead:incassato|-1,1
lead:in|-6,6
lead:io|5,-5
lead:is|3,-3
lead:jeans|-5,5
lead:kg|4,-4
lead:kit|5,-5
lead:laboratorio|3,-3
lead:lasciato|1,-1
lead:la|-16,16
lead:leave|-5,5
lead:leo|-4,4
lead:letto|-9,9
lead:litri|4,-4
lead:livello|6,-6
lead:locker|-8,8
lead:lock|-8,8
lead:lost|7,-7
lead:lot|-6,6
lead:l|-4,4
lead:machine|14,-14
lead:made|5,-5
lead:makes|8,-8
lead:mamma|-3,3
lead:mancano|-3,3
lead:meno|-6,6
lead:mensile|3,-3
lead:mese|-4,4
lead:messo|2,-2
lead:mettere_da_parte|4,-4
lead:me|6,-6
lead:mi_deve|1,-1
lead:misura|-5,5
lead:modello|-4,4
lead:model|-8,8
lead:my|-2,2
lead:need|9,-9
lead:negozio|5,-5
lead:notte|-4,4
lead:not|-8,8
lead:now|3,-3
lead:no|-9,9
lead:number|-8,8
lead:numero|-9,9
lead:nuoto|-5,5
lead:nuova|7,-7
lead:nuovo|9,-9
lead:offered|3,-3
lead:offre|5,-5
lead:offrono|4,-4
lead:ora|-7,7
lead:ordine|-6,6
lead:ormeggio|-6,6
lead:oven|-8,8
lead:owes_me|1,-1
lead:owes|4,-4
lead:owe|3,-3
lead:pagato|4,-4
lead:paid|3,-3
lead:pass|4,-4
lead:pays|6,-6
lead:perso|4,-4
lead:pesa|-6,6
lead:ph|-7,7
lead:plan|5,-5
lead:porto|-4,4
lead:posto|-6,6
lead:prende|11,-11
lead:presi|8,-8
lead:preso|-2,2
lead:preventivo|4,-4
lead:primi|-6,6
lead:propone|4,-4
lead:put|5,-5
lead:quoted|4,-4
lead:quote|2,-2
lead:raised|8,-8
lead:ral|-11,11
lead:rank|-7,7
lead:rate|-9,9
lead:reached|-6,6
lead:read|-3,3
lead:received|-3,3
lead:refund|2,-2
lead:registration|4,-4
lead:renewal|4,-4
lead:reso|-3,3
lead:restano|-4,4
lead:ricevuto|2,-2
lead:ridati|2,-2
lead:risparmiare|4,-4
lead:ritirati|3,-3
lead:ritorno|-8,8
lead:room|-2,2
lead:round|4,-4
lead:said|11,-11
lead:saldato|-3,3
lead:saranno|7,-7
lead:save|4,-4
lead:says|3,-3
lead:scuola|5,-5
lead:segna|-7,7
lead:sent|-2,2
lead:service|3,-3
lead:servono|4,-4
lead:share|6,-6
lead:solo|5,-5
lead:sono|-5,5
lead:so|3,-3
lead:spent|2,-2
lead:sportello|-5,5
lead:stand|-8,8
lead:stanza|-11,11
lead:sta|5,-5
lead:steam|-6,6
lead:stivali|-8,8
lead:storage_unit|-6,6
lead:studio|6,-6
lead:subs|6,-6
lead:sub|-6,6
lead:sui|3,-3
lead:suoi|6,-6
lead:s|6,-6
lead:takes|-4,4
lead:tape|4,-4
lead:test|4,-4
lead:the|9,-9
lead:ticket|-3,3
lead:tipped|-6,6
lead:tip|-9,9
lead:took|3,-3
lead:top_up|2,-2
lead:top|-10,10
lead:to|-2,2
lead:trailer|-6,6
lead:train|-9,9
lead:tram|-4,4
lead:transferred|2,-2
lead:treno|-5,5
lead:un|-11,11
lead:up|-2,2
lead:usato|3,-3
lead:us|-4,4
lead:van|4,-4
lead:verrebbe|3,-3
lead:vicino|-4,4
lead:viene|4,-4
lead:vinto|3,-3
lead:vogliono|7,-7
lead:voglio|4,-4
lead:volo|-9,9
lead:vuole|4,-4
lead:want|4,-4
lead:was|3,-3
lead:weekend|5,-5
lead:week|-4,4
lead:were|2,-2
lead:will_be|4,-4
lead:with_a|4,-4
lead:with|1,-1
lead:won|6,-6
lead:would_be|5,-5
lead:x|-7,7
pair:! <price>|3,-3
pair:# %37|6,-6
pair:# ,|-3,3
pair:# -|2,-2
pair:# .|-8,8
pair:# /|-4,4
pair:# :|-3,3
pair:# <price>|-4,4
pair:# and|-4,4
pair:# anni|8,-8
pair:# at|2,-2
pair:# a|-11,11
pair:# bags|3,-3
pair:# bed|7,-7
pair:# bottiglie|4,-4
pair:# bottles|4,-4
pair:# by|-7,7
pair:# b|-5,5
pair:# chili|6,-6
pair:# cm|4,-4
pair:# colli|6,-6
pair:# days|7,-7
pair:# da|4,-4
pair:# di|-4,4
pair:# d|4,-4
pair:# etti|4,-4
pair:# foot|-7,7
pair:# f|-12,12
pair:# giorni|-5,5
pair:# got|-5,5
pair:# gradi|-8,8
pair:# grammi|-6,6
pair:# inch|-4,4
pair:# ingressi|3,-3
pair:# in|-5,5
pair:# is|3,-3
pair:# left|-6,6
pair:# litri|2,-2
pair:# l|-3,3
pair:# mesi|3,-3
pair:# metri|7,-7
pair:# months|3,-3
pair:# m|13,-13
pair:# nd|-4,4
pair:# nights|11,-11
pair:# notti|5,-5
pair:# off|-10,10
pair:# of|-4,4
pair:# on|7,-7
pair:# paia|3,-3
pair:# pairs|5,-5
pair:# per|-18,18
pair:# pezzi|7,-7
pair:# pints|7,-7
pair:# pizze|5,-5
pair:# pollici|4,-4
pair:# sacchi|6,-6
pair:# sedute|5,-5
pair:# subs|-9,9
pair:# s|5,-5
pair:# tb|4,-4
pair:# th|-4,4
pair:# to|-12,12
pair:# volte|-6,6
pair:# vol|-9,9
pair:# was|-5,5
pair:# x|-14,14
pair:# years|5,-5
pair:+ #|-5,5
pair:, #|2,-2
pair:, <price>|6,-6
pair:, <read>|-7,7
pair:, and|-2,2
pair:, aspetto|10,-10
pair:, a|-7,7
pair:, ci|9,-9
pair:, due|2,-2
pair:, entro|7,-7
pair:, e|-6,6
pair:, follia|11,-11
pair:, gloves|-11,11
pair:, got|-6,6
pair:, had|-7,7
pair:, ho|3,-3
pair:, il|-6,6
pair:, it|13,-13
pair:, i|-4,4
pair:, just|-11,11
pair:, last|-10,10
pair:, la|-2,2
pair:, left|7,-7
pair:, lost|-7,7
pair:, made|4,-4
pair:, might|9,-9
pair:, mi|6,-6
pair:, mostly|-4,4
pair:, my|-3,3
pair:, non|14,-14
pair:, no|5,-5
pair:, pagati|4,-4
pair:, paid|1,-1
pair:, presi|6,-6
pair:, received|5,-5
pair:, ridati|4,-4
pair:, said|17,-17
pair:, solo|5,-5
pair:, so|-1,1
pair:, the|-3,3
pair:, too_much|-6,6
pair:, tutto|-6,6
pair:, un|-11,11
pair:, wait_for_sale|5,-5
pair:, which|3,-3
pair:- #|5,-5
pair:- <price>|-8,8
pair:. -|4,-4
pair:. <price>|-5,5
pair:/ #|-7,7
pair:: #|-17,17
pair:: <price>|-2,2
pair:<price> !|-3,3
pair:<price> #|-4,4
pair:<price> %55357%56877|5,-5
pair:<price> (|6,-6
pair:<price> +|3,-3
pair:<price> ,|-3,3
pair:<price> .|4,-4
pair:<price> /|11,-11
pair:<price> <read>|8,-8
pair:<price> a_head|6,-6
pair:<price> a_kilo|7,-7
pair:<price> a_night|11,-11
pair:<price> a_notte|7,-7
pair:<price> a_testa|-3,3
pair:<price> across|-7,7
pair:<price> ad|8,-8
pair:<price> again|-6,6
pair:<price> al_bancomat|3,-3
pair:<price> al_chilo|3,-3
pair:<price> al_giorno|5,-5
pair:<price> al_metro|6,-6
pair:<price> all_in|7,-7
pair:<price> alla|8,-8
pair:<price> alle|6,-6
pair:<price> all|-10,10
pair:<price> al|11,-11
pair:<price> ancora|5,-5
pair:<price> and|-5,5
pair:<price> approved|-12,12
pair:<price> arrivati|5,-5
pair:<price> arrivato|3,-3
pair:<price> arrived|5,-5
pair:<price> as|5,-5
pair:<price> at|1,-1
pair:<price> a|7,-7
pair:<price> back|7,-7
pair:<price> bags|-13,13
pair:<price> bar|-9,9
pair:<price> before|-6,6
pair:<price> bonus|4,-4
pair:<price> books|-7,7
pair:<price> bottle|12,-12
pair:<price> by|-3,3
pair:<price> cash_out|4,-4
pair:<price> cash|7,-7
pair:<price> charge|9,-9
pair:<price> che|8,-8
pair:<price> clienti|-7,7
pair:<price> col|-7,7
pair:<price> comes|8,-8
pair:<price> con|-2,2
pair:<price> cups|-5,5
pair:<price> cushion|7,-7
pair:<price> da_pagare|2,-2
pair:<price> da_saldare|2,-2
pair:<price> dalla|8,-8
pair:<price> dal|-3,3
pair:<price> da|4,-4
pair:<price> dei|5,-5
pair:<price> della|-4,4
pair:<price> dell|3,-3
pair:<price> del|2,-2
pair:<price> di|2,-2
pair:<price> done|-3,3
pair:<price> dopo|-7,7
pair:<price> due|9,-9
pair:<price> each|6,-6
pair:<price> eggs|-6,6
pair:<price> emergency_fund|5,-5
pair:<price> entro|-3,3
pair:<price> expected|-6,6
pair:<price> extra|12,-12
pair:<price> fine|10,-10
pair:<price> first|7,-7
pair:<price> fitted|6,-6
pair:<price> for|9,-9
pair:<price> foto|-6,6
pair:<price> from|10,-10
pair:<price> front|-6,6
pair:<price> f|-9,9
pair:<price> gone|8,-8
pair:<price> got|-4,4
pair:<price> g|-5,5
pair:<price> has|-6,6
pair:<price> ha|-12,12
pair:<price> if|4,-4
pair:<price> il|-5,5
pair:<price> im|8,-8
pair:<price> in_meno|6,-6
pair:<price> in_tutto|-3,3
pair:<price> into|11,-11
pair:<price> in|-1,1
pair:<price> is|-4,4
pair:<price> just|6,-6
pair:<price> key|6,-6
pair:<price> l_una|6,-6
pair:<price> l_uno|4,-4
pair:<price> labour|6,-6
pair:<price> lah|8,-8
pair:<price> la|3,-3
pair:<price> libri|-8,8
pair:<price> lol|7,-7
pair:<price> lo|6,-6
pair:<price> l|10,-10
pair:<price> mandata|5,-5
pair:<price> ma|4,-4
pair:<price> montato|7,-7
pair:<price> monthly|4,-4
pair:<price> more|-14,14
pair:<price> nel|9,-9
pair:<price> netti|13,-13
pair:<price> never|-9,9
pair:<price> new|-4,4
pair:<price> night|-8,8
pair:<price> nm|-7,7
pair:<price> not|-5,5
pair:<price> now|-6,6
pair:<price> off|4,-4
pair:<price> of|-17,17
pair:<price> ok|-5,5
pair:<price> online|12,-12
pair:<price> ouch|7,-7
pair:<price> out_of_pocket|7,-7
pair:<price> out_of|-3,3
pair:<price> out|13,-13
pair:<price> paid|3,-3
pair:<price> panini|-7,7
pair:<price> past|-8,8
pair:<price> patients|-7,7
pair:<price> per|5,-5
pair:<price> pe|5,-5
pair:<price> photos|-10,10
pair:<price> piatti|-6,6
pair:<price> plus|10,-10
pair:<price> pocket_money|7,-7
pair:<price> presa|-5,5
pair:<price> presi|5,-5
pair:<price> preso|-4,4
pair:<price> prize|5,-5
pair:<price> received|4,-4
pair:<price> right|-5,5
pair:<price> rounds_of|-7,7
pair:<price> saved|8,-8
pair:<price> scade|2,-2
pair:<price> scripts|-7,7
pair:<price> sent|8,-8
pair:<price> service|9,-9
pair:<price> se|-6,6
pair:<price> short|15,-15
pair:<price> since|10,-10
pair:<price> sono|-5,5
pair:<price> sotto|-8,8
pair:<price> still|10,-10
pair:<price> sulla|3,-3
pair:<price> sul|-4,4
pair:<price> tax|4,-4
pair:<price> then|-7,7
pair:<price> the|-5,5
pair:<price> this|6,-6
pair:<price> till|6,-6
pair:<price> to_be|-5,5
pair:<price> total|-7,7
pair:<price> towards|4,-4
pair:<price> to|3,-3
pair:<price> troppo|10,-10
pair:<price> tutti|-6,6
pair:<price> twice|-10,10
pair:<price> una|-8,8
pair:<price> un|6,-6
pair:<price> uova|-13,13
pair:<price> usata|7,-7
pair:<price> va|-8,8
pair:<price> wants|-11,11
pair:<price> was|3,-3
pair:<price> while|-8,8
pair:<price> wide|-10,10
pair:<price> with|6,-6
pair:<price> x|5,-5
pair:<read> ,|1,-1
pair:<read> .|-5,5
pair:<read> <price>|-1,1
pair:<read> al|-7,7
pair:<read> and|-3,3
pair:<read> a|7,-7
pair:<read> di|-6,6
pair:<read> e|7,-7
pair:<read> ho|-10,10
pair:<read> in|-4,4
pair:<read> it|6,-6
pair:<read> on|-5,5
pair:<read> scorso|3,-3
pair:<read> sera|4,-4
pair:<read> to|-6,6
pair:<read> was|4,-4
pair:<read> with|-6,6
pair:= <price>|-5,5
pair:@ <price>|4,-4
pair:a #|-19,19
pair:a 4|-6,6
pair:a <price>|3,-3
pair:a bag|5,-5
pair:a cardigan|7,-7
pair:a car|4,-4
pair:a cena|-6,6
pair:a client|4,-4
pair:a coat|5,-5
pair:a colazione|-9,9
pair:a colleague|-9,9
pair:a customer|-5,5
pair:a friend|-8,8
pair:a little|-7,7
pair:a loan|6,-6
pair:a mamma|6,-6
pair:a meno|-7,7
pair:a me|2,-2
pair:a mia|-6,6
pair:a mio|2,-2
pair:a month|4,-4
pair:a natale|4,-4
pair:a new|-3,3
pair:a noleggio|7,-7
pair:a price|-9,9
pair:a quote|11,-11
pair:a refund|-7,7
pair:a secco|-6,6
pair:a set|10,-10
pair:a sofa|6,-6
pair:a tavola|-14,14
pair:a tent|8,-8
pair:a un|-5,5
pair:a wedding|-7,7
pair:a week|4,-4
pair:a year|9,-9
pair:about <price>|-4,4
pair:accantonato <price>|7,-7
pair:account <price>|6,-6
pair:acqua <price>|11,-11
pair:acqua del|-5,5
pair:advertised at|10,-10
pair:affitto di|5,-5
pair:after <price>|-10,10
pair:after all|14,-14
pair:after lunch|-5,5
pair:after the|9,-9
pair:age #|-5,5
pair:air_fryer at|8,-8
pair:airwrap <price>|5,-5
pair:al <price>|-19,19
pair:al banco|12,-12
pair:al canile|-8,8
pair:al lotto|4,-4
pair:al massimo|6,-6
pair:al mercatino|-12,12
pair:al mercato|6,-6
pair:al mese|10,-10
pair:al mio|3,-3
pair:al pub|-4,4
pair:al vicino|6,-6
pair:alarm <price>|-8,8
pair:albergo <price>|7,-7
pair:all #|4,-4
pair:all .|6,-6
pair:all <price>|-14,14
pair:all apprendista|7,-7
pair:all asta|4,-4
pair:all night|-13,13
pair:alla fine|6,-6
pair:alla maturita|-10,10
pair:alla posta|4,-4
pair:allarme <price>|-12,12
pair:alle <read>|-5,5
pair:allungato <price>|4,-4
pair:along the|-6,6
pair:alto <price>|-12,12
pair:alzare a|14,-14
pair:am <price>|-8,8
pair:ancora <price>|6,-6
pair:ancora non|5,-5
pair:and <price>|-10,10
pair:and a|-2,2
pair:and bought|4,-4
pair:and had|4,-4
pair:and he|-4,4
pair:and i|1,-1
pair:and my|-11,11
pair:and not|-6,6
pair:and paid|2,-2
pair:and still|-11,11
pair:and then|5,-5
pair:and they|-3,3
pair:and the|-2,2
pair:and took|-10,10
pair:and was|4,-4
pair:and we|-11,11
pair:andata_e_ritorno <price>|8,-8
pair:andato a|7,-7
pair:anello x|7,-7
pair:anni <price>|-6,6
pair:anno ,|8,-8
pair:another <price>|5,-5
pair:anticipo casa|5,-5
pair:are <price>|4,-4
pair:are a|-10,10
pair:around <price>|10,-10
pair:arrivare a|-8,8
pair:arrivati <price>|4,-4
pair:arrivato <price>|6,-6
pair:arrivato il|-19,19
pair:asciugatrice <price>|6,-6
pair:asked <price>|9,-9
pair:at #|-10,10
pair:at <price>|-1,1
pair:at <read>|2,-2
pair:at age|-7,7
pair:at aldi|7,-7
pair:at a|-4,4
pair:at exit|-8,8
pair:at last|5,-5
pair:at the|-2,2
pair:ate <price>|-4,4
pair:aula <price>|-6,6
pair:aumento di|9,-9
pair:auto to|6,-6
pair:ava s|10,-10
pair:avanza <price>|4,-4
pair:avevo <price>|-6,6
pair:avuto <price>|5,-5
pair:az <price>|-11,11
pair:b #|-4,4
pair:b <price>|5,-5
pair:back .|-4,4
pair:back <price>|10,-10
pair:back and|5,-5
pair:back door|-6,6
pair:back for|7,-7
pair:back from|3,-3
pair:back off|5,-5
pair:back on|4,-4
pair:back to|-6,6
pair:bag <price>|-3,3
pair:bags <price>|3,-3
pair:bags of|-3,3
pair:balance <price>|2,-2
pair:banco <price>|-8,8
pair:banco <read>|7,-7
pair:band <price>|6,-6
pair:bank <price>|4,-4
pair:barca <price>|5,-5
pair:base d|11,-11
pair:bay #|-10,10
pair:bed .|-5,5
pair:bed <price>|-9,9
pair:before <price>|-12,12
pair:before im|-6,6
pair:before i|-5,5
pair:before_i_m <price>|-5,5
pair:before_i_turn <price>|-10,10
pair:behind the|-6,6
pair:below <price>|8,-8
pair:bianco <price>|6,-6
pair:bici <price>|-5,5
pair:bici di|-8,8
pair:biglietti da|8,-8
pair:biglietto da|6,-6
pair:biglietto per|5,-5
pair:bike <price>|-9,9
pair:bike is|-8,8
pair:birra <price>|4,-4
pair:blanket <price>|7,-7
pair:block of|10,-10
pair:board <price>|-6,6
pair:boat <price>|10,-10
pair:bonus di|6,-6
pair:book <price>|5,-5
pair:booking ha|5,-5
pair:boots <price>|-11,11
pair:borsa :|6,-6
pair:bought <price>|-8,8
pair:bought a|10,-10
pair:bowling <price>|-8,8
pair:box of|8,-8
pair:boxes <price>|7,-7
pair:bread <price>|4,-4
pair:break <price>|-10,10
pair:bridal party|-8,8
pair:bridge on|-6,6
pair:brought <price>|3,-3
pair:brunch <price>|5,-5
pair:buono da|7,-7
pair:bus <price>|-12,12
pair:busta <price>|-8,8
pair:but i|-4,4
pair:buy a|7,-7
pair:buy the|7,-7
pair:by #|-2,2
pair:by <price>|-5,5
pair:by <read>|1,-1
pair:by a|7,-7
pair:by card|4,-4
pair:by for|5,-5
pair:by the|-5,5
pair:c era|9,-9
pair:cabina <price>|-8,8
pair:calibro <price>|-9,9
pair:cambiati <price>|-7,7
pair:came back|-5,5
pair:came home|-4,4
pair:came_in <price>|7,-7
pair:came_to <price>|3,-3
pair:camera <price>|-6,6
pair:camp <price>|5,-5
pair:cancelled the|7,-7
pair:cans at|-6,6
pair:cantiere <price>|5,-5
pair:cantina <price>|-7,7
pair:capo <price>|-8,8
pair:car s|-6,6
pair:card .|-8,8
pair:card <price>|10,-10
pair:cardigan at|6,-6
pair:cards <price>|5,-5
pair:cargo bike|12,-12
pair:caricati <price>|-9,9
pair:caricato <price>|-6,6
pair:carta .|-6,6
pair:carta <price>|6,-6
pair:casa .|5,-5
pair:casa <price>|13,-13
pair:casa mia|-10,10
pair:case <price>|6,-6
pair:casello <price>|6,-6
pair:cassa di|7,-7
pair:cassette <price>|4,-4
pair:ce la|8,-8
pair:certificate <price>|7,-7
pair:chair <price>|-5,5
pair:changed my|12,-12
pair:changed to|-10,10
pair:charge <price>|9,-9
pair:charged <price>|3,-3
pair:charged me|2,-2
pair:charged my|-7,7
pair:charges <price>|4,-4
pair:che ho|4,-4
pair:check <price>|8,-8
pair:check for|3,-3
pair:check in|-8,8
pair:chews <price>|6,-6
pair:chiede <price>|10,-10
pair:chiedo <price>|10,-10
pair:chiedono <price>|5,-5
pair:chiesto <price>|15,-15
pair:chucked <price>|5,-5
pair:ci ho|4,-4
pair:ci sono|6,-6
pair:ci_hanno dato|-5,5
pair:circa <price>|4,-4
pair:civico <price>|-6,6
pair:class #|5,-5
pair:class <price>|-4,4
pair:client s|5,-5
pair:cliente .|4,-4
pair:cliente <price>|-9,9
pair:cliente e|5,-5
pair:cliente per|4,-4
pair:clienti <price>|4,-4
pair:clinic .|-6,6
pair:club <price>|4,-4
pair:cm ,|-7,7
pair:cm <price>|6,-6
pair:coach <price>|-9,9
pair:coat <price>|6,-6
pair:code for|-9,9
pair:coffee <price>|7,-7
pair:colazione .|-12,12
pair:collana da|7,-7
pair:collect <price>|9,-9
pair:collected <price>|-2,2
pair:collection <price>|5,-5
pair:collega ha|7,-7
pair:collega mi_deve|-7,7
pair:come to|5,-5
pair:compleanno .|-5,5
pair:comprato una|6,-6
pair:compressione <price>|-6,6
pair:con #|-6,6
pair:con <price>|-3,3
pair:con ed|5,-5
pair:con la|-4,4
pair:con le|5,-5
pair:con l|-4,4
pair:con un|2,-2
pair:condominio <price>|4,-4
pair:contanti <price>|4,-4
pair:conto ,|3,-3
pair:conto <price>|2,-2
pair:corso <price>|-10,10
pair:corso di|2,-2
pair:corso oss|9,-9
pair:corso serale|6,-6
pair:cost <price>|6,-6
pair:costa <price>|5,-5
pair:costano <price>|5,-5
pair:costato <price>|6,-6
pair:costs <price>|4,-4
pair:could be|9,-9
pair:course <price>|10,-10
pair:court <price>|5,-5
pair:coworking desk|-7,7
pair:credit score|-8,8
pair:cucina <price>|-7,7
pair:cugino ha|-7,7
pair:cut <price>|8,-8
pair:d argento|-6,6
pair:d asta|9,-9
pair:d be|5,-5
pair:da #|5,-5
pair:da <price>|-1,1
pair:da <read>|-8,8
pair:da aprile|7,-7
pair:da fare|-13,13
pair:da gennaio|10,-10
pair:da parte|13,-13
pair:da portare|11,-11
pair:da sola|-7,7
pair:dad .|8,-8
pair:dal #|6,-6
pair:dal <price>|-12,12
pair:dal mio|5,-5
pair:dare <price>|4,-4
pair:dati <price>|3,-3
pair:dato <price>|1,-1
pair:dato a|4,-4
pair:day #|-6,6
pair:day ,|-5,5
pair:day .|3,-3
pair:day <price>|-7,7
pair:days <price>|5,-5
pair:debito di|7,-7
pair:dei #|6,-6
pair:dei <price>|-12,12
pair:del <price>|-27,27
pair:del <read>|6,-6
pair:del box|-8,8
pair:del cliente|7,-7
pair:del garage|-4,4
pair:del gas|-4,4
pair:del gruppo|7,-7
pair:del libro|-6,6
pair:del mio|8,-8
pair:del negozio|4,-4
pair:del nonno|-10,10
pair:del vicino|-8,8
pair:delivery <price>|-8,8
pair:dell acqua|-4,4
pair:dell anno|5,-5
pair:delle <read>|7,-7
pair:deposit of|6,-6
pair:deposito ,|-7,7
pair:desk <price>|-14,14
pair:detto <price>|17,-17
pair:deve <price>|3,-3
pair:deve ancora|4,-4
pair:devo <price>|9,-9
pair:devo ancora|3,-3
pair:di <price>|7,-7
pair:di <read>|12,-12
pair:di casa|-6,6
pair:di cemento|-6,6
pair:di chiara|-6,6
pair:di contributi|-10,10
pair:di corsa|-16,16
pair:di farina|-10,10
pair:di gruppo|8,-8
pair:di italiano|-6,6
pair:di leo|-8,8
pair:di mamma|-5,5
pair:di mance|9,-9
pair:di mia|3,-3
pair:di mio|3,-3
pair:di multa|4,-4
pair:di paghetta|5,-5
pair:di papa|-6,6
pair:di spesa|7,-7
pair:di stacco|-9,9
pair:dice che|4,-4
pair:did <price>|-5,5
pair:did not|6,-6
pair:did the|-4,4
pair:didnt_buy the|5,-5
pair:dinner ,|-8,8
pair:disco <price>|5,-5
pair:divano da|8,-8
pair:do the|8,-8
pair:doccia <price>|-8,8
pair:dog s|-5,5
pair:donated <price>|-7,7
pair:done ,|-10,10
pair:done <price>|4,-4
pair:door <price>|-9,9
pair:door is|-6,6
pair:dopo #|4,-4
pair:dopo il|-4,4
pair:dopo le|-7,7
pair:down .|-8,8
pair:down for|-9,9
pair:down the|5,-5
pair:drew <price>|-6,6
pair:dropped <price>|3,-3
pair:dry <price>|8,-8
pair:due ,|-9,9
pair:due <read>|4,-4
pair:due on|4,-4
pair:dues <price>|4,-4
pair:dyson airwrap|6,-6
pair:e #|-10,10
pair:e <price>|-9,9
pair:e alla|-12,12
pair:e al|-5,5
pair:e arrivata|2,-2
pair:e arrivato|5,-5
pair:e a|-15,15
pair:e costato|4,-4
pair:e gli|3,-3
pair:e il|-11,11
pair:e la|-11,11
pair:e le|5,-5
pair:e l|4,-4
pair:e me|-5,5
pair:e non|2,-2
pair:e pane|5,-5
pair:e partito|-6,6
pair:e sceso|-7,7
pair:e stato|6,-6
pair:e una|-8,8
pair:e un|-7,7
pair:e uscita|-5,5
pair:e_di <price>|5,-5
pair:earned <price>|-3,3
pair:earns <price>|11,-11
pair:end of|4,-4
pair:ends <price>|-21,21
pair:entrata <price>|4,-4
pair:entrati <price>|3,-3
pair:entro <read>|1,-1
pair:entro fine|-4,4
pair:entro il|14,-14
pair:entro l|-3,3
pair:era un|5,-5
pair:eravamo <price>|-5,5
pair:errore <price>|-13,13
pair:esame <price>|-8,8
pair:espresso <price>|-6,6
pair:est <price>|8,-8
pair:etsy <price>|-7,7
pair:etti di|-5,5
pair:exam <price>|-4,4
pair:fantacalcio <price>|-8,8
pair:fare <price>|-10,10
pair:farinata <price>|6,-6
pair:farmacia .|10,-10
pair:farmacia <price>|3,-3
pair:fatte <price>|-9,9
pair:fatti <price>|-6,6
pair:fatto <price>|-6,6
pair:fatto un|3,-3
pair:fattura del|2,-2
pair:fee <price>|6,-6
pair:ferma a|7,-7
pair:festival ticket|10,-10
pair:fiera <price>|5,-5
pair:figlia <price>|-4,4
pair:figlio <price>|3,-3
pair:figlio ha|-4,4
pair:filter <price>|6,-6
pair:fine on|7,-7
pair:finisce con|-7,7
pair:fiori per|-5,5
pair:first edition|8,-8
pair:fix the|-7,7
pair:flight <price>|-15,15
pair:flight is|-12,12
pair:flight to|17,-17
pair:flights to|5,-5
pair:foot <price>|-8,8
pair:for #|6,-6
pair:for <price>|2,-2
pair:for <read>|-5,5
pair:for an|9,-9
pair:for a|6,-6
pair:for dad|-3,3
pair:for dinner|4,-4
pair:for her|17,-17
pair:for his|7,-7
pair:for my|-1,1
pair:for new|6,-6
pair:for our|4,-4
pair:for sale|10,-10
pair:for work|4,-4
pair:forno <price>|-6,6
pair:found a|-5,5
pair:friggitrice a|9,-9
pair:from #|8,-8
pair:from <price>|-13,13
pair:from <read>|-4,4
pair:from a|-6,6
pair:from her|7,-7
pair:from my|3,-3
pair:from the|2,-2
pair:front <price>|-9,9
pair:full day|13,-13
pair:fuori di|-10,10
pair:g <price>|8,-8
pair:gas <price>|5,-5
pair:gas was|9,-9
pair:gasolio <price>|-9,9
pair:gate #|-8,8
pair:gate <price>|-6,6
pair:gauge <price>|-8,8
pair:gave <price>|5,-5
pair:gave her|9,-9
pair:gave him|-6,6
pair:gave me|-4,4
pair:gave the|5,-5
pair:gave us|-13,13
pair:gennaio <price>|10,-10
pair:get <price>|9,-9
pair:get in|5,-5
pair:get it|5,-5
pair:get my|-10,10
pair:gioco <price>|6,-6
pair:giorni <price>|5,-5
pair:giorni di|-10,10
pair:giorno <price>|-6,6
pair:gita a|-5,5
pair:gli <price>|4,-4
pair:gli altri|-7,7
pair:gli ho|2,-2
pair:gloves <price>|-3,3
pair:goal :|4,-4
pair:goal <price>|-11,11
pair:goes_up_to <price>|-12,12
pair:going_for <price>|4,-4
pair:going_to <price>|17,-17
pair:got <price>|-1,1
pair:got a|8,-8
pair:got her|-4,4
pair:got my|12,-12
pair:grande <price>|-11,11
pair:gt <price>|-6,6
pair:guard <price>|6,-6
pair:guide <price>|6,-6
pair:gym <price>|5,-5
pair:ha avuto|10,-10
pair:ha comprato|4,-4
pair:ha dato|10,-10
pair:ha mandato|-8,8
pair:ha pagato|5,-5
pair:ha perso|13,-13
pair:ha restituito|4,-4
pair:ha ricevuto|6,-6
pair:ha speso|6,-6
pair:ha un|5,-5
pair:ha vinto|4,-4
pair:had <price>|-5,5
pair:had my|6,-6
pair:had to|4,-4
pair:half <price>|-5,5
pair:half of|7,-7
pair:half the|-6,6
pair:has <price>|11,-11
pair:has a|-9,9
pair:has been|-9,9
pair:has_to be|-11,11
pair:have <price>|8,-8
pair:have the|-6,6
pair:hb <price>|-7,7
pair:he s|5,-5
pair:hedge .|6,-6
pair:height <price>|-5,5
pair:helmet <price>|-10,10
pair:her <price>|16,-16
pair:her a|4,-4
pair:her first|-9,9
pair:him <price>|7,-7
pair:hire <price>|8,-8
pair:his <price>|14,-14
pair:his first|-6,6
pair:hit <price>|-13,13
pair:hit with_a|9,-9
pair:ho #|17,-17
pair:ho <price>|9,-9
pair:ho dato|2,-2
pair:ho detto|9,-9
pair:ho fatto|-1,1
pair:ho lasciato|4,-4
pair:ho mandato|-3,3
pair:ho messo|4,-4
pair:ho pagato|1,-1
pair:ho portato|-4,4
pair:ho preso|-4,4
pair:ho prestato|-5,5
pair:ho ricevuto|-5,5
pair:ho risparmiato|6,-6
pair:ho saldato|-6,6
pair:ho speso|-2,2
pair:ho trovato|5,-5
pair:ho visto|5,-5
pair:ho_chiesto <price>|4,-4
pair:home <price>|9,-9
pair:home for|-4,4
pair:home with|5,-5
pair:hoodie <price>|6,-6
pair:hotel <price>|4,-4
pair:house <price>|-5,5
pair:house in|8,-8
pair:i #|-5,5
pair:i <price>|4,-4
pair:i am|-6,6
pair:i bought|1,-1
pair:i cani|-8,8
pair:i d_like_to|-10,10
pair:i found|-5,5
pair:i gave|2,-2
pair:i got|-2,2
pair:i had|-4,4
pair:i havent|4,-4
pair:i have|4,-4
pair:i jeans|8,-8
pair:i like|5,-5
pair:i ll|9,-9
pair:i made|-8,8
pair:i must|4,-4
pair:i m|-6,6
pair:i owe|7,-7
pair:i paid|-6,6
pair:i passed|-4,4
pair:i plan_to|8,-8
pair:i planted|-6,6
pair:i primi|-4,4
pair:i put|-3,3
pair:i said|-7,7
pair:i saw|6,-6
pair:i shall|-7,7
pair:i soldi|5,-5
pair:i suoi|9,-9
pair:i took|3,-3
pair:i ve_got|-4,4
pair:i ve|9,-9
pair:i walked|4,-4
pair:i want_to|-3,3
pair:i want|9,-9
pair:i was|3,-3
pair:i won|4,-4
pair:i_miei <price>|-5,5
pair:ielts <price>|-5,5
pair:if it|-7,7
pair:if we|7,-7
pair:il #|-11,11
pair:il <price>|-26,26
pair:il <read>|16,-16
pair:il banco|-7,7
pair:il biglietto|5,-5
pair:il bus|-6,6
pair:il cinema|5,-5
pair:il cliente|4,-4
pair:il codice|-4,4
pair:il compleanno|4,-4
pair:il contatore|-10,10
pair:il conto|-2,2
pair:il corso|6,-6
pair:il divano|-6,6
pair:il furgone|7,-7
pair:il latte|7,-7
pair:il matrimonio|4,-4
pair:il meccanico|5,-5
pair:il medico|-5,5
pair:il mese|5,-5
pair:il mio|4,-4
pair:il notaio|-8,8
pair:il numero|-10,10
pair:il parcheggio|-10,10
pair:il pieno|4,-4
pair:il pranzo|5,-5
pair:il premio|8,-8
pair:il prezzo|6,-6
pair:il primo|4,-4
pair:il regalo|7,-7
pair:il rimborso|-10,10
pair:il taglio|9,-9
pair:il teatro|5,-5
pair:il telecomando|-7,7
pair:il tfr|5,-5
pair:il treno|-7,7
pair:il viaggio|4,-4
pair:im <price>|-9,9
pair:in #|-3,3
pair:in ,|-6,6
pair:in .|5,-5
pair:in <price>|-3,3
pair:in <read>|-6,6
pair:in april|6,-6
pair:in a|8,-8
pair:in banca|3,-3
pair:in bed|-5,5
pair:in busta|14,-14
pair:in camera|-5,5
pair:in carbonio|8,-8
pair:in cassa|9,-9
pair:in chiesa|-7,7
pair:in contanti|2,-2
pair:in farmacia|11,-11
pair:in macchina|-9,9
pair:in mano|10,-10
pair:in my|-8,8
pair:in pensione|-15,15
pair:in piazza|-5,5
pair:in piu|9,-9
pair:in savings|7,-7
pair:in the|2,-2
pair:in tips|12,-12
pair:in week|-14,14
pair:incassato <price>|-3,3
pair:ingressi <price>|-8,8
pair:ingresso <price>|5,-5
pair:internet <price>|4,-4
pair:into a|-7,7
pair:into my|4,-4
pair:into the|5,-5
pair:invoice #|4,-4
pair:invoice for|4,-4
pair:invoiced the|6,-6
pair:is #|-16,16
pair:is <price>|5,-5
pair:is about|-4,4
pair:is at|-14,14
pair:is a|-24,24
pair:is number|-6,6
pair:is only|7,-7
pair:is still|5,-5
pair:is the|-18,18
pair:is to|-6,6
pair:is up|6,-6
pair:is_now <price>|-6,6
pair:iscrizione <price>|4,-4
pair:it back|-5,5
pair:it cost|5,-5
pair:it d|5,-5
pair:it for|6,-6
pair:it s|-4,4
pair:it was|-8,8
pair:its <price>|3,-3
pair:jeans ,|6,-6
pair:jeans <price>|-8,8
pair:job at|-5,5
pair:keep the|-6,6
pair:kg <price>|9,-9
pair:kibble <price>|-7,7
pair:kim :|6,-6
pair:kit <price>|7,-7
pair:klarna <price>|8,-8
pair:l <price>|-10,10
pair:l affitto|4,-4
pair:l altro|-6,6
pair:l anno|8,-8
pair:l auto|4,-4
pair:l azienda|4,-4
pair:l f_24|-8,8
pair:l ha|-4,4
pair:l ho|11,-11
pair:l obiettivo|-5,5
pair:la #|7,-7
pair:la <price>|-23,23
pair:la banca|-5,5
pair:la bici|7,-7
pair:la casa|3,-3
pair:la cena|3,-3
pair:la collega|6,-6
pair:la coppia|8,-8
pair:la ditta|4,-4
pair:la farmacia|-5,5
pair:la festa|-5,5
pair:la gita|3,-3
pair:la lavatrice|-6,6
pair:la legna|6,-6
pair:la luce|-3,3
pair:la macchina|4,-4
pair:la mia|11,-11
pair:la palestra|6,-6
pair:la pensione|4,-4
pair:la sala|7,-7
pair:la schedina|9,-9
pair:la sera|-12,12
pair:la settimana|5,-5
pair:la signora|-5,5
pair:la spesa|3,-3
pair:la stagione|8,-8
pair:la sua|8,-8
pair:la tata|6,-6
pair:la tenda|-7,7
pair:la valigia|-8,8
pair:laboratorio <price>|6,-6
pair:laid <price>|-6,6
pair:lamp <price>|6,-6
pair:lampadine e|-9,9
pair:lasciato <price>|3,-3
pair:lasciato a|6,-6
pair:last #|7,-7
pair:lavatrice <price>|5,-5
pair:le <price>|-8,8
pair:le pile|-10,10
pair:le scarpe|13,-13
pair:le spese|5,-5
pair:learn <price>|-5,5
pair:left .|-8,8
pair:left <price>|-4,4
pair:left for|6,-6
pair:leggere <price>|-5,5
pair:leo <price>|-10,10
pair:letto <price>|-13,13
pair:lezione <price>|-6,6
pair:lezioni di|10,-10
pair:li ha|-8,8
pair:licence <price>|3,-3
pair:like is|5,-5
pair:lime <price>|-6,6
pair:line <price>|10,-10
pair:litri <price>|9,-9
pair:litri a|5,-5
pair:littmann <price>|8,-8
pair:livello #|-7,7
pair:livello <price>|10,-10
pair:ll be|10,-10
pair:lo studio|-13,13
pair:lo zucchero|-6,6
pair:lock <price>|-7,7
pair:locker #|5,-5
pair:locker <price>|-5,5
pair:looked at|6,-6
pair:lost <price>|7,-7
pair:lot <price>|-9,9
pair:lucchetto <price>|-6,6
pair:lunch <price>|-7,7
pair:m #|14,-14
pair:machine <price>|24,-24
pair:made <price>|8,-8
pair:made a|6,-6
pair:magazzino <price>|-5,5
pair:makes <price>|14,-14
pair:mamma <price>|-6,6
pair:mamma di|6,-6
pair:mandati <price>|-4,4
pair:mandato <price>|-5,5
pair:mark <price>|-7,7
pair:market for|-6,6
pair:mason s|-7,7
pair:maturato <price>|10,-10
pair:max <price>|-7,7
pair:me .|2,-2
pair:me <price>|9,-9
pair:me at|-7,7
pair:me a|-6,6
pair:me for|5,-5
pair:me in|-7,7
pair:me la|5,-5
pair:me li|4,-4
pair:me l|-5,5
pair:me my|3,-3
pair:me with|10,-10
pair:melatonin <price>|8,-8
pair:meno <price>|-11,11
pair:meno di|10,-10
pair:mensile <price>|5,-5
pair:mese ,|4,-4
pair:mese <price>|-4,4
pair:mese di|5,-5
pair:metformin <price>|-5,5
pair:metri <price>|6,-6
pair:metro <price>|6,-6
pair:mettere <price>|6,-6
pair:mettere_da_parte <price>|5,-5
pair:metto <price>|9,-9
pair:metto a|11,-11
pair:mezzo chilo|-6,6
pair:mi sono|7,-7
pair:mi_deve <price>|3,-3
pair:mi_deve ancora|6,-6
pair:mi_ha dato|-7,7
pair:mi_ha mandato|4,-4
pair:mi_hanno fatto|-4,4
pair:mia <price>|-5,5
pair:mia carta|4,-4
pair:mia figlia|-6,6
pair:mia madre|-2,2
pair:mia moglie|3,-3
pair:mia sorella|5,-5
pair:middle of|7,-7
pair:milano <price>|-8,8
pair:mio amico|7,-7
pair:mio cognato|-5,5
pair:mio conto|1,-1
pair:mio cugino|-9,9
pair:mio ex|4,-4
pair:mio figlio|-2,2
pair:mio fratello|5,-5
pair:mio nonno|9,-9
pair:mio padre|-7,7
pair:misura <price>|-7,7
pair:model <price>|-14,14
pair:modello <price>|-8,8
pair:monitor #|8,-8
pair:month ,|4,-4
pair:monthly <price>|5,-5
pair:morning .|-6,6
pair:moved <price>|2,-2
pair:moved my|-6,6
pair:moved to|-8,8
pair:multa di|3,-3
pair:mum <price>|6,-6
pair:mum s|-7,7
pair:museum .|6,-6
pair:my #|9,-9
pair:my account|3,-3
pair:my aunt|6,-6
pair:my bank|2,-2
pair:my brother|8,-8
pair:my card|7,-7
pair:my car|5,-5
pair:my cousin|11,-11
pair:my daughter|-3,3
pair:my flatmate|5,-5
pair:my handicap|-6,6
pair:my husband|-6,6
pair:my neighbour|9,-9
pair:my old|5,-5
pair:my own|-6,6
pair:my phone|-11,11
pair:my quote|6,-6
pair:my seat|-6,6
pair:my sister|3,-3
pair:my son|-3,3
pair:my wife|-9,9
pair:my_goal is|-5,5
pair:ne ho|-4,4
pair:ne restano|-9,9
pair:need <price>|8,-8
pair:needs a|-6,6
pair:needs_to be|-14,14
pair:negozio <price>|7,-7
pair:neighbour ,|9,-9
pair:neri <price>|9,-9
pair:new glasses|-8,8
pair:next <read>|-6,6
pair:next door|3,-3
pair:next month|-9,9
pair:niente .|-6,6
pair:night <price>|8,-8
pair:nights ,|-5,5
pair:nights <price>|-6,6
pair:nipote per|-5,5
pair:no #|-12,12
pair:no ,|-6,6
pair:no <price>|-13,13
pair:no to|7,-7
pair:noleggio <price>|5,-5
pair:nolo <price>|7,-7
pair:non e|3,-3
pair:non ho|4,-4
pair:non li|8,-8
pair:non l|5,-5
pair:non me|6,-6
pair:non mi|-4,4
pair:non va|-9,9
pair:not <price>|-14,14
pair:not paid|5,-5
pair:not paying|6,-6
pair:notte <price>|-5,5
pair:notti <price>|3,-3
pair:now .|-9,9
pair:now <price>|4,-4
pair:number #|6,-6
pair:number <price>|-16,16
pair:number ends|-11,11
pair:number is|10,-10
pair:numero #|4,-4
pair:numero <price>|-15,15
pair:nuova ,|8,-8
pair:nuova <price>|14,-14
pair:nuovi ,|6,-6
pair:nuovo ,|6,-6
pair:nuovo <price>|13,-13
pair:obiettivo :|7,-7
pair:of #|9,-9
pair:of <price>|2,-2
pair:of <read>|4,-4
pair:of my|-5,5
pair:of them|-8,8
pair:of the|-2,2
pair:of us|-6,6
pair:off <price>|-6,6
pair:off i|-8,8
pair:off the|-9,9
pair:offered <price>|5,-5
pair:offering <price>|3,-3
pair:office <price>|5,-5
pair:offre <price>|8,-8
pair:offrono <price>|9,-9
pair:oil <price>|3,-3
pair:old #|-4,4
pair:on #|-13,13
pair:on <read>|-8,8
pair:on an|-4,4
pair:on a|7,-7
pair:on it|6,-6
pair:on my|-9,9
pair:only <price>|5,-5
pair:option <price>|-8,8
pair:ora <price>|-13,13
pair:order of|-8,8
pair:ordine <price>|-11,11
pair:ordine da|15,-15
pair:ormeggio <price>|-9,9
pair:ospedale <price>|5,-5
pair:our #|7,-7
pair:our <price>|-3,3
pair:out <price>|-4,4
pair:out <read>|5,-5
pair:out at|-11,11
pair:out on|7,-7
pair:out_of #|-6,6
pair:out_of <price>|4,-4
pair:out_of the|5,-5
pair:outside the|-9,9
pair:oven <price>|-14,14
pair:over the|-8,8
pair:owe <price>|5,-5
pair:owed <price>|8,-8
pair:owes <price>|7,-7
pair:owes_me <price>|-1,1
pair:pack <price>|4,-4
pair:padlock <price>|-11,11
pair:paga <price>|4,-4
pair:paga del|7,-7
pair:pagare <price>|5,-5
pair:pagato <price>|8,-8
pair:paid <price>|-2,2
pair:paid a|-4,4
pair:paid my|2,-2
pair:paid the|8,-8
pair:pane <price>|6,-6
pair:pane e|5,-5
pair:pantone <price>|-8,8
pair:pantoprazolo <price>|5,-5
pair:parking <price>|4,-4
pair:parte .|7,-7
pair:parte <price>|-3,3
pair:pass <price>|5,-5
pair:passa_a <price>|6,-6
pair:passato <price>|3,-3
pair:passato a|5,-5
pair:passed <price>|-5,5
pair:passed on|9,-9
pair:pasta <price>|-11,11
pair:patente <price>|-10,10
pair:pay <price>|2,-2
pair:paying <price>|7,-7
pair:payment of|4,-4
pair:paypal .|5,-5
pair:pays <price>|14,-14
pair:per #|-2,2
pair:per <price>|-3,3
pair:per <read>|-4,4
pair:per andare|-6,6
pair:per catania|-7,7
pair:per fare|6,-6
pair:per gli|4,-4
pair:per i_miei|-6,6
pair:per il|1,-1
pair:per i|-3,3
pair:per la|-3,3
pair:per lo|3,-3
pair:per l|-3,3
pair:per me|-5,5
pair:per ora|-6,6
pair:per rifare|5,-5
pair:per una|11,-11
pair:per un|10,-10
pair:perso <price>|4,-4
pair:personal <price>|5,-5
pair:pesa <price>|-9,9
pair:ph <price>|-8,8
pair:piano <price>|10,-10
pair:piantine di|-6,6
pair:pie .|-6,6
pair:pie and|-7,7
pair:piega <price>|6,-6
pair:piu <price>|-6,6
pair:piu iva|6,-6
pair:plan <price>|12,-12
pair:planted <price>|-9,9
pair:plus <price>|-3,3
pair:pocket_money .|6,-6
pair:popcorn <price>|5,-5
pair:porta il|-6,6
pair:portare a|18,-18
pair:portatile <price>|8,-8
pair:portato a|-13,13
pair:portato i|4,-4
pair:portato via|4,-4
pair:porto <price>|-9,9
pair:porto a|15,-15
pair:posizione <price>|-6,6
pair:postage <price>|6,-6
pair:posto <price>|-8,8
pair:pouches <price>|4,-4
pair:pratica <price>|-7,7
pair:prelevati <price>|6,-6
pair:prelevato <price>|3,-3
pair:prelievo <price>|4,-4
pair:prende <price>|17,-17
pair:presi <price>|9,-9
pair:preso #|3,-3
pair:preso <price>|-15,15
pair:preso il|3,-3
pair:preso un|-2,2
pair:preventivo <price>|8,-8
pair:preventivo da|7,-7
pair:prevista <price>|5,-5
pair:priced_at <price>|5,-5
pair:prima dei|-13,13
pair:primi <price>|-8,8
pair:privata <price>|8,-8
pair:proposto <price>|3,-3
pair:pullman <price>|-8,8
pair:put <price>|8,-8
pair:put by|5,-5
pair:put in|6,-6
pair:pz <price>|4,-4
pair:quarter .|7,-7
pair:quello nuovo|7,-7
pair:questo mese|-2,2
pair:quota <price>|4,-4
pair:quotato <price>|6,-6
pair:quote <price>|5,-5
pair:quote of|10,-10
pair:quoted <price>|6,-6
pair:r #|-8,8
pair:r <price>|9,-9
pair:raised <price>|13,-13
pair:ral <price>|-19,19
pair:rank <price>|-14,14
pair:rata <price>|2,-2
pair:rata del|3,-3
pair:rate <price>|-9,9
pair:reach <price>|-9,9
pair:reached <price>|-9,9
pair:read <price>|-6,6
pair:received <price>|-6,6
pair:received a|4,-4
pair:reel <price>|-8,8
pair:refund <price>|3,-3
pair:refunded <price>|4,-4
pair:regionale <price>|-7,7
pair:registration <price>|3,-3
pair:removal firm|9,-9
pair:renewal <price>|5,-5
pair:rent is|6,-6
pair:rental <price>|3,-3
pair:reparto <price>|5,-5
pair:residuo <price>|6,-6
pair:reso <price>|-6,6
pair:restano <price>|-3,3
pair:restauro del|5,-5
pair:rete <price>|10,-10
pair:retire at|-7,7
pair:return <price>|5,-5
pair:rewiring .|6,-6
pair:ricevuto <price>|3,-3
pair:ridati <price>|7,-7
pair:ridato <price>|2,-2
pair:rimborso del|-15,15
pair:rimborso di|3,-3
pair:rises to|9,-9
pair:risparmiare <price>|7,-7
pair:risparmiati <price>|5,-5
pair:ritirati <price>|5,-5
pair:ritorno <price>|-12,12
pair:rolls <price>|5,-5
pair:roof <price>|11,-11
pair:room #|4,-4
pair:room <price>|-9,9
pair:room in|8,-8
pair:room is|-7,7
pair:rug for|9,-9
pair:run ,|4,-4
pair:s #|-4,4
pair:s <price>|9,-9
pair:s a|4,-4
pair:s car|7,-7
pair:s for|4,-4
pair:s new|-8,8
pair:sacchi <price>|7,-7
pair:sacchi a|4,-4
pair:sacchi da|-5,5
pair:safe deposit|-6,6
pair:said <price>|16,-16
pair:said he|-7,7
pair:said no|9,-9
pair:saldato <price>|-7,7
pair:sale #|-6,6
pair:sale .|-8,8
pair:sale <price>|3,-3
pair:sales <price>|5,-5
pair:salito a|11,-11
pair:saranno <price>|11,-11
pair:save <price>|5,-5
pair:saved <price>|-3,3
pair:saved for|8,-8
pair:says the|-9,9
pair:scade <read>|5,-5
pair:scarpe <price>|-5,5
pair:scarpe da|-7,7
pair:sceso a|-13,13
pair:sciroppo <price>|8,-8
pair:scooter <price>|4,-4
pair:scored <price>|-6,6
pair:seat <price>|-6,6
pair:seat is|7,-7
pair:second hand|4,-4
pair:seduta <price>|-7,7
pair:see <price>|-10,10
pair:seen a|6,-6
pair:segna <price>|-12,12
pair:sent ,|9,-9
pair:sent <price>|-7,7
pair:sent her|4,-4
pair:sent me|-8,8
pair:sent the|6,-6
pair:sera .|-5,5
pair:service ,|-6,6
pair:service <price>|10,-10
pair:service at|-15,15
pair:servono <price>|7,-7
pair:set <price>|-5,5
pair:settimana <price>|-8,8
pair:settled the|5,-5
pair:share <price>|9,-9
pair:she s|6,-6
pair:shifted <price>|-5,5
pair:short by|11,-11
pair:si e|10,-10
pair:siamo a|-9,9
pair:side job|4,-4
pair:sitting at|8,-8
pair:sitting on|6,-6
pair:skipped the|8,-8
pair:sm #|8,-8
pair:so <price>|5,-5
pair:so i|11,-11
pair:so that|-13,13
pair:so we|4,-4
pair:socks <price>|7,-7
pair:soda <price>|-8,8
pair:sofa at|8,-8
pair:sold <price>|-4,4
pair:sold my|4,-4
pair:sold the|3,-3
pair:solo <price>|9,-9
pair:son got|-8,8
pair:son s|-4,4
pair:sono arrivati|10,-10
pair:sono fatta|4,-4
pair:sotto di|6,-6
pair:sotto il|-5,5
pair:spend <price>|8,-8
pair:spendere <price>|8,-8
pair:spent <price>|4,-4
pair:spent the|12,-12
pair:spesi <price>|3,-3
pair:speso <price>|12,-12
pair:spinning <price>|-7,7
pair:sportello <price>|-8,8
pair:spostato <price>|2,-2
pair:spray <price>|8,-8
pair:squat <price>|-8,8
pair:sta <price>|8,-8
pair:stand <price>|-16,16
pair:standing_desk <price>|7,-7
pair:stanza <price>|-8,8
pair:stanza a|9,-9
pair:stare sotto|5,-5
pair:start at|19,-19
pair:steam <price>|-11,11
pair:still #|12,-12
pair:still <price>|-4,4
pair:stivali <price>|-13,13
pair:stivali a|-7,7
pair:strips <price>|4,-4
pair:studio <price>|7,-7
pair:su #|-19,19
pair:su <price>|-7,7
pair:su misura|13,-13
pair:su vinted|6,-6
pair:sub <price>|-5,5
pair:subs <price>|12,-12
pair:sui <price>|5,-5
pair:sul <price>|-8,8
pair:sul conto|8,-8
pair:sul mio|3,-3
pair:sul tavolo|8,-8
pair:sulla carta|6,-6
pair:sulla mia|4,-4
pair:suoi <price>|6,-6
pair:swim <price>|-5,5
pair:tachipirina <price>|-5,5
pair:taglia #|4,-4
pair:taglia <price>|-8,8
pair:takes #|-7,7
pair:takes <price>|-12,12
pair:tape <price>|11,-11
pair:target <price>|8,-8
pair:target_is <price>|8,-8
pair:taught <price>|-6,6
pair:tavolo <price>|-13,13
pair:tax refund|3,-3
pair:tea <price>|3,-3
pair:test <price>|4,-4
pair:thanks to|6,-6
pair:that i|-4,4
pair:that s|8,-8
pair:the #|6,-6
pair:the <price>|4,-4
pair:the <read>|4,-4
pair:the account|5,-5
pair:the air_fryer|6,-6
pair:the baby|-9,9
pair:the back|-4,4
pair:the bakery|4,-4
pair:the band|5,-5
pair:the bank|-18,18
pair:the bar|4,-4
pair:the bathroom|11,-11
pair:the bike|4,-4
pair:the boots|7,-7
pair:the bottom|-10,10
pair:the building|7,-7
pair:the bus|4,-4
pair:the cafe|-9,9
pair:the car_park|8,-8
pair:the card|-5,5
pair:the care_home|-5,5
pair:the car|4,-4
pair:the cash|-7,7
pair:the catalogue|7,-7
pair:the cat|-5,5
pair:the chiropodist|8,-8
pair:the choir|7,-7
pair:the christmas|6,-6
pair:the church|-6,6
pair:the class|-7,7
pair:the client|-7,7
pair:the clutch|5,-5
pair:the coach|7,-7
pair:the council|3,-3
pair:the credit_union|3,-3
pair:the customer|6,-6
pair:the day|-5,5
pair:the doctor|4,-4
pair:the dog|-13,13
pair:the dress|4,-4
pair:the exam|8,-8
pair:the ferry|-6,6
pair:the final|-6,6
pair:the first_time|-9,9
pair:the flat|6,-6
pair:the flight|6,-6
pair:the fridge|-7,7
pair:the garage|-3,3
pair:the gas|-3,3
pair:the gate|8,-8
pair:the guest|-9,9
pair:the holiday|9,-9
pair:the hotel|3,-3
pair:the jacket|4,-4
pair:the jeans|6,-6
pair:the kids|-5,5
pair:the kitchen|-4,4
pair:the lad|5,-5
pair:the last|-3,3
pair:the library|-9,9
pair:the lift|-10,10
pair:the loft|7,-7
pair:the mall|9,-9
pair:the market|8,-8
pair:the match|10,-10
pair:the matinee|-7,7
pair:the middle|4,-4
pair:the museum|6,-6
pair:the new|-4,4
pair:the old|6,-6
pair:the other|7,-7
pair:the pair|-4,4
pair:the park|-5,5
pair:the pier|-5,5
pair:the pitch|-10,10
pair:the plumber|4,-4
pair:the post_office|3,-3
pair:the post|4,-4
pair:the removal|6,-6
pair:the rent|4,-4
pair:the road|5,-5
pair:the rugby|6,-6
pair:the sale|6,-6
pair:the shop|5,-5
pair:the sofa|6,-6
pair:the spaniel|-6,6
pair:the station|4,-4
pair:the studio|12,-12
pair:the taxi|12,-12
pair:the tin|12,-12
pair:the tram|10,-10
pair:the truck|-6,6
pair:the van|4,-4
pair:the watch|5,-5
pair:the wedding|-5,5
pair:the week|5,-5
pair:the whole|-6,6
pair:the yard|-5,5
pair:the year|-3,3
pair:the young|-6,6
pair:the_end of|4,-4
pair:theatre ticket|7,-7
pair:there is|7,-7
pair:there s|5,-5
pair:they gave|-6,6
pair:this quarter|8,-8
pair:this week|-5,5
pair:this year|-4,4
pair:through the|-3,3
pair:ticket <price>|3,-3
pair:tickets <price>|3,-3
pair:till <read>|6,-6
pair:time .|-4,4
pair:times <price>|7,-7
pair:tip <price>|-10,10
pair:tipped <price>|-11,11
pair:tipped the|6,-6
pair:to #|-15,15
pair:to <price>|-4,4
pair:to back|-5,5
pair:to come|6,-6
pair:to do|-6,6
pair:to get|7,-7
pair:to give|3,-3
pair:to go|-8,8
pair:to keep|-5,5
pair:to last|11,-11
pair:to make|5,-5
pair:to my|11,-11
pair:to_pay the|5,-5
pair:told her|9,-9
pair:told him|8,-8
pair:tolls <price>|6,-6
pair:toner <price>|5,-5
pair:took <price>|10,-10
pair:took <read>|-7,7
pair:took the|5,-5
pair:top <price>|-13,13
pair:top_up <price>|5,-5
pair:torneo di|5,-5
pair:tour <price>|5,-5
pair:trailer <price>|-11,11
pair:train <price>|-14,14
pair:train to|5,-5
pair:tram <price>|-8,8
pair:transfer of|7,-7
pair:transferred <price>|4,-4
pair:treno <price>|-7,7
pair:trimestre <price>|5,-5
pair:truck stop|6,-6
pair:turned up|-5,5
pair:turno <price>|-6,6
pair:tutti <price>|6,-6
pair:tutto il|4,-4
pair:tv #|6,-6
pair:twice a|-11,11
pair:tyre <price>|6,-6
pair:umbrella <price>|5,-5
pair:un <price>|-15,15
pair:un cappotto|4,-4
pair:un chilo|-5,5
pair:un collega|-10,10
pair:un divano|6,-6
pair:un mese|-5,5
pair:una volta|-11,11
pair:under #|7,-7
pair:under <price>|-4,4
pair:unit <price>|9,-9
pair:until the|10,-10
pair:up <price>|-5,5
pair:up a|6,-6
pair:up from|-8,8
pair:up the|-7,7
pair:us .|3,-3
pair:us <price>|-8,8
pair:usata <price>|6,-6
pair:usato <price>|6,-6
pair:uscita <price>|6,-6
pair:used <price>|7,-7
pair:vado a|8,-8
pair:van <price>|7,-7
pair:venduti <price>|3,-3
pair:verrebbe <price>|6,-6
pair:versato <price>|1,-1
pair:vicino <price>|-9,9
pair:vicino ha|8,-8
pair:viene <price>|8,-8
pair:vinte <price>|-6,6
pair:vinti <price>|4,-4
pair:vinto #|-6,6
pair:vinto <price>|3,-3
pair:visit <price>|-4,4
pair:vista <price>|7,-7
pair:vista a|10,-10
pair:visto <price>|-6,6
pair:visto un|5,-5
pair:voglio <price>|6,-6
pair:voglio chiudere|6,-6
pair:voglio risparmiare|4,-4
pair:vogliono <price>|7,-7
pair:volo <price>|-12,12
pair:volo per|13,-13
pair:vuole <price>|4,-4
pair:vuole il|-6,6
pair:w <price>|-7,7
pair:waiting_for the|-9,9
pair:walk the|-8,8
pair:walked away|7,-7
pair:want <price>|5,-5
pair:want the|6,-6
pair:wanted <price>|5,-5
pair:wants <price>|7,-7
pair:wants a|-7,7
pair:was <price>|7,-7
pair:wash <price>|-9,9
pair:watch ,|5,-5
pair:water <price>|-7,7
pair:we had|-4,4
pair:we have|-8,8
pair:we liked|7,-7
pair:we paid|-3,3
pair:we went|-5,5
pair:week #|-6,6
pair:weekend <price>|8,-8
pair:weeks of|-6,6
pair:went <price>|-10,10
pair:went for|10,-10
pair:were #|4,-4
pair:which is|-6,6
pair:who is|-9,9
pair:will not|-9,9
pair:will_be <price>|9,-9
pair:wine <price>|8,-8
pair:wipes <price>|4,-4
pair:with #|-6,6
pair:with <price>|6,-6
pair:with the|5,-5
pair:with_a <price>|5,-5
pair:withdrew <price>|2,-2
pair:won <price>|13,-13
pair:work <price>|6,-6
pair:would_be <price>|6,-6
pair:would_have been|-6,6
pair:wrote up|-7,7
pair:x <price>|-6,6
pair:x la|9,-9
pair:year .|-7,7
pair:year <price>|-5,5
pair:yoga <price>|-5,5
pair:zaino <price>|-7,7
pair:zara <price>|4,-4
role:about|-2,2
role:ago|-3,3
role:and|3,-3
role:article=definite|1,-1
role:article=indefinite|4,-4
role:article|2,-2
role:asideNext|6,-6
role:asidePrevious|1,-1
role:at|1,-1
role:auxiliary|1,-1
role:beforeCents|-1,1
role:between|-5,5
role:bill|12,-12
role:cent=GBP|-7,7
role:cent|3,-3
role:client|3,-3
role:clock|1,-1
role:copula|-2,2
role:correction=surely|9,-9
role:correction|5,-5
role:currencyLetter|4,-4
role:currency|5,-5
role:day=-1|10,-10
role:day=0|-4,4
role:day|-1,1
role:deadline=by|-4,4
role:deadline=until|3,-3
role:deadline|-1,1
role:dealing|-2,2
role:declares=goals|6,-6
role:declares=money|4,-4
role:declares|3,-3
role:destined=courses|5,-5
role:destined=pets|-6,6
role:destined=presents|7,-7
role:destined=vehicle|-6,6
role:destined=vet|2,-2
role:destined=work|1,-1
role:destined|-1,1
role:dimension|-6,6
role:each|7,-7
role:every|2,-2
role:exercise|-10,10
role:expense=beauty|6,-6
role:expense=bills|-2,2
role:expense=books|-2,2
role:expense=charity|8,-8
role:expense=childcare|8,-8
role:expense=clothes|5,-5
role:expense=coffee|-1,1
role:expense=courses|-1,1
role:expense=dentist|5,-5
role:expense=doctor|3,-3
role:expense=electricity|4,-4
role:expense=events|2,-2
role:expense=family|5,-5
role:expense=fees|8,-8
role:expense=fines|11,-11
role:expense=flights|1,-1
role:expense=food|5,-5
role:expense=fuel|8,-8
role:expense=games|6,-6
role:expense=groceries|-1,1
role:expense=hair|5,-5
role:expense=health|4,-4
role:expense=heating|2,-2
role:expense=home|1,-1
role:expense=household|3,-3
role:expense=insurance|2,-2
role:expense=leisure|3,-3
role:expense=lodging|-2,2
role:expense=materials|-2,2
role:expense=mortgage|-4,4
role:expense=optician|3,-3
role:expense=petfood|-2,2
role:expense=pets|-5,5
role:expense=phone|2,-2
role:expense=presents|-1,1
role:expense=rent|-3,3
role:expense=repairs|3,-3
role:expense=restaurant|1,-1
role:expense=school|6,-6
role:expense=shopping|-1,1
role:expense=snacks|1,-1
role:expense=software|4,-4
role:expense=sport|3,-3
role:expense=streaming|5,-5
role:expense=takeaway|7,-7
role:expense=taxes|2,-2
role:expense=taxi|6,-6
role:expense=therapy|6,-6
role:expense=tobacco|3,-3
role:expense=toiletries|5,-5
role:expense=tolls|4,-4
role:expense=toys|-1,1
role:expense=travel|-1,1
role:expense=vehicle|2,-2
role:expense=vet|5,-5
role:expense=water|2,-2
role:expense=work|2,-2
role:expense|4,-4
role:feast=12-25|4,-4
role:feast|11,-11
role:filler|5,-5
role:fixture|4,-4
role:for|4,-4
role:fraction=0.5|-5,5
role:fraction|-4,4
role:from|1,-1
role:gaining=made|-4,4
role:gaining=won|1,-1
role:gaining|-1,1
role:generic|-1,1
role:give|6,-6
role:goals=3|-5,5
role:goals|-1,1
role:heading=goals|3,-3
role:heading=money|4,-4
role:heading=note|1,-1
role:heading=training|7,-7
role:heading=work|1,-1
role:heading|2,-2
role:health=1|-2,2
role:healthKind=measurement|-13,13
role:healthKind=visit|-3,3
role:healthKind|-6,6
role:health|-7,7
role:hour|2,-2
role:inLanes|-9,9
role:income=bonus|12,-12
role:income=dividends|2,-2
role:income=gifts|5,-5
role:income=interest|3,-3
role:income=investments|1,-1
role:income=other|5,-5
role:income=pension|2,-2
role:income=refund|5,-5
role:income=salary|15,-15
role:income=sales|6,-6
role:income=tips|9,-9
role:income=work|6,-6
role:income|13,-13
role:intention=2|3,-3
role:intention=5|-4,4
role:intention=6|-2,2
role:intention|-1,1
role:kilos=0.45359237|2,-2
role:kilos=1|-1,1
role:kilos|-1,1
role:label|-5,5
role:life=1|-2,2
role:life=2|-1,1
role:life=3|-3,3
role:listed=future|5,-5
role:listed=infinitive|-2,2
role:listed=past|1,-1
role:listed=word|1,-1
role:loan|-2,2
role:maybeCurrency=ALL|-2,2
role:maybeCurrency=EUR|2,-2
role:maybeCurrency=GEL|5,-5
role:maybeCurrency|2,-2
role:measure=pressure|-4,4
role:measure|-4,4
role:meridiem=am|-7,7
role:meridiem|-5,5
role:metres=1000|-2,2
role:metres=1|1,-1
role:metres|-1,1
role:modal|6,-6
role:money=2|10,-10
role:money|10,-10
role:month|6,-6
role:mood=0|-1,1
role:mood=5|-3,3
role:mood|-3,3
role:negation|3,-3
role:note=1|-2,2
role:note=2|-2,2
role:note=3|-5,5
role:note=6|-5,5
role:offer|16,-16
role:offset|6,-6
role:of|-1,1
role:ordinalSuffix|1,-1
role:ordinal|-4,4
role:outcome=better|2,-2
role:outcome=worse|4,-4
role:outward|1,-1
role:over|1,-1
role:owed=either|-2,2
role:owed=in|7,-7
role:owed=out|8,-8
role:owed|10,-10
role:own|-5,5
role:pace|-2,2
role:paperwork=invoice|2,-2
role:paperwork=quote|16,-16
role:paperwork|12,-12
role:pause|-1,1
role:payer|2,-2
role:period=days|1,-1
role:period=months|8,-8
role:period=weeks|-1,1
role:period=years|2,-2
role:period|1,-1
role:per|10,-10
role:plain|-1,1
role:point|-7,7
role:possessive|1,-1
role:pronoun=person|4,-4
role:pronoun=thing|7,-7
role:pronoun|-3,3
role:receive=surely|12,-12
role:receive|3,-3
role:repay|2,-2
role:rescheduled|-4,4
role:scale=1000|-3,3
role:scale|-4,4
role:secondHand|13,-13
role:seconds=3600|5,-5
role:seconds|-2,2
role:self|1,-1
role:sets|-3,3
role:shared|3,-3
role:shop=beauty|9,-9
role:shop=bills|-4,4
role:shop=books|7,-7
role:shop=charity|-11,11
role:shop=clothes|-1,1
role:shop=coffee|3,-3
role:shop=courses|-3,3
role:shop=drinks|1,-1
role:shop=electricity|2,-2
role:shop=electronics|11,-11
role:shop=events|7,-7
role:shop=fuel|-2,2
role:shop=furniture|8,-8
role:shop=garden|-2,2
role:shop=groceries|7,-7
role:shop=hair|3,-3
role:shop=health|3,-3
role:shop=home|1,-1
role:shop=household|-3,3
role:shop=internet|6,-6
role:shop=lodging|4,-4
role:shop=materials|2,-2
role:shop=pets|-5,5
role:shop=pharmacy|2,-2
role:shop=phone|2,-2
role:shop=presents|1,-1
role:shop=restaurant|-2,2
role:shop=school|-1,1
role:shop=shopping|5,-5
role:shop=snacks|2,-2
role:shop=sport|3,-3
role:shop=takeaway|6,-6
role:shop=taxi|5,-5
role:shop=toiletries|-4,4
role:shop=travel|2,-2
role:shop=vehicle|4,-4
role:shop=work|-2,2
role:shop|3,-3
role:short|-7,7
role:slimming|-2,2
role:spectator|3,-3
role:spend=bought|6,-6
role:spend=handed|-1,1
role:spend=paid|14,-14
role:spend=returned|6,-6
role:spend|4,-4
role:sport|-3,3
role:stranger|9,-9
role:supposing|9,-9
role:take|-1,1
role:task|2,-2
role:tense=future|-2,2
role:tense=none|3,-3
role:tense|1,-1
role:thirdPerson|2,-2
role:times|3,-3
role:toMe=after|4,-4
role:toMe|-1,1
role:total|3,-3
role:to|-1,1
role:training=2.5|-2,2
role:training=2|1,-1
role:training=3|-6,6
role:training|1,-1
role:transfer=deposit|5,-5
role:transfer=internal|5,-5
role:transfer=move|1,-1
role:transfer=withdraw|12,-12
role:transfer|9,-9
role:unit|-3,3
role:unlisted=future|8,-8
role:unlisted=infinitive|-2,2
role:unlisted=participle|2,-2
role:unlisted=past|3,-3
role:unlisted=word|2,-2
role:unspent=surely|14,-14
role:unspent|3,-3
role:wallet=account|4,-4
role:wallet=card|1,-1
role:wallet=cash|1,-1
role:wallet=savings|11,-11
role:wallet|11,-11
role:which=next|7,-7
role:which=this|-3,3
role:which|-3,3
role:with|1,-1
role:work=0.8|-1,1
role:work=1|-1,1
role:work=2.5|-1,1
role:work=3|-1,1
side:after !|-6,6
side:after #|-3,3
side:after '|-4,4
side:after ,|1,-1
side:after -|3,-3
side:after .|-2,2
side:after /|6,-6
side:after <price>|1,-1
side:after <read>|-4,4
side:after a_night|6,-6
side:after a_testa|-6,6
side:after account|5,-5
side:after across|-5,5
side:after ad|3,-3
side:after after|-1,1
side:after again|-4,4
side:after al_giorno|-2,2
side:after aldi|7,-7
side:after alla|4,-4
side:after al|2,-2
side:after and|-7,7
side:after an|-3,3
side:after approved|-5,5
side:after april|5,-5
side:after arrivati|4,-4
side:after arrived|-4,4
side:after asked|-3,3
side:after aspettare|6,-6
side:after aspetto|5,-5
side:after as|2,-2
side:after atm|3,-3
side:after at|2,-2
side:after away|5,-5
side:after a|-3,3
side:after babysitting|8,-8
side:after back|2,-2
side:after bags|-6,6
side:after bank|-3,3
side:after bed|-5,5
side:after been|3,-3
side:after before|-7,7
side:after bingo|4,-4
side:after bonus|3,-3
side:after book|4,-4
side:after boots|5,-5
side:after bottle|8,-8
side:after boxes|-3,3
side:after box|4,-4
side:after busta|7,-7
side:after buste|-5,5
side:after bus|4,-4
side:after by|-3,3
side:after b|-6,6
side:after came_out|-6,6
side:after camera|-5,5
side:after came|-3,3
side:after cancelled|-8,8
side:after cant|5,-5
side:after can|3,-3
side:after card|3,-3
side:after carta|-2,2
side:after car|3,-3
side:after casa|3,-3
side:after cash|5,-5
side:after charge|4,-4
side:after che|4,-4
side:after cinema|4,-4
side:after ci|3,-3
side:after clienti|-4,4
side:after client|-5,5
side:after coat|8,-8
side:after coffee|-3,3
side:after col|-5,5
side:after coming|3,-3
side:after contanti|3,-3
side:after conto|2,-2
side:after contributi|-5,5
side:after con|1,-1
side:after corsa|-9,9
side:after corso|-3,3
side:after course|-4,4
side:after c|-7,7
side:after da_pagare|1,-1
side:after dad|6,-6
side:after dai|3,-3
side:after dalla|5,-5
side:after dal|-1,1
side:after days|5,-5
side:after day|3,-3
side:after da|-3,3
side:after deal|5,-5
side:after dei|3,-3
side:after delivery|5,-5
side:after della|2,-2
side:after dell|2,-2
side:after del|4,-4
side:after deposit|4,-4
side:after dice|-5,5
side:after dinner|2,-2
side:after done|-2,2
side:after down|-3,3
side:after do|-4,4
side:after dress|4,-4
side:after driver|-6,6
side:after due|5,-5
side:after d|3,-3
side:after each|-2,2
side:after ebay|4,-4
side:after even|5,-5
side:after every|-3,3
side:after exam|-5,5
side:after e|-1,1
side:after fare|4,-4
side:after felt|8,-8
side:after finance|8,-8
side:after fine|-2,2
side:after finished|4,-4
side:after fino_a|-5,5
side:after fitted|7,-7
side:after flat|-9,9
side:after focaccia|-7,7
side:after follia|8,-8
side:after fondo|4,-4
side:after for|3,-3
side:after foto|-5,5
side:after front|-4,4
side:after gas|2,-2
side:after get|4,-4
side:after giornata|4,-4
side:after giorni|2,-2
side:after gli|-3,3
side:after gloves|-5,5
side:after golf|-6,6
side:after good|3,-3
side:after gradini|-5,5
side:after guitar|5,-5
side:after g|-6,6
side:after had|-4,4
side:after half|-3,3
side:after has|-6,6
side:after havent|4,-4
side:after ha|-6,6
side:after held|4,-4
side:after here|-9,9
side:after her|12,-12
side:after he|-3,3
side:after high|3,-3
side:after his|2,-2
side:after hotel|-5,5
side:after hour|5,-5
side:after house|4,-4
side:after ho|6,-6
side:after if|8,-8
side:after il|-3,3
side:after into|6,-6
side:after is|-4,4
side:after it|1,-1
side:after iva|5,-5
side:after i|-4,4
side:after just|3,-3
side:after keep|-6,6
side:after l_una|3,-3
side:after l_uno|2,-2
side:after labour|6,-6
side:after last|9,-9
side:after la|-1,1
side:after lent|-8,8
side:after le|4,-4
side:after libri|-3,3
side:after lift|6,-6
side:after li|8,-8
side:after load|-6,6
side:after loan|3,-3
side:after lol|4,-4
side:after lo|6,-6
side:after lunch|4,-4
side:after l|1,-1
side:after macchina|-6,6
side:after madre|-3,3
side:after mamma|5,-5
side:after mano|6,-6
side:after mare|-5,5
side:after market|5,-5
side:after match|6,-6
side:after maturita|-6,6
side:after maybe|7,-7
side:after mercatino|-6,6
side:after mese|7,-7
side:after me|1,-1
side:after mio|5,-5
side:after mi|4,-4
side:after month|-2,2
side:after mother|-3,3
side:after moto|4,-4
side:after myself|-3,3
side:after m|6,-6
side:after nearly|-6,6
side:after need|-6,6
side:after negozio|-4,4
side:after nella|-3,3
side:after netti|6,-6
side:after never|-7,7
side:after new_year|8,-8
side:after next|-4,4
side:after night|-8,8
side:after nipote|-3,3
side:after non|3,-3
side:after nothing|-3,3
side:after not|2,-2
side:after now|7,-7
side:after no|-4,4
side:after off|4,-4
side:after of|-10,10
side:after oil|-6,6
side:after old|6,-6
side:after online|4,-4
side:after only|-5,5
side:after on|2,-2
side:after open|4,-4
side:after order|-3,3
side:after or|6,-6
side:after other|5,-5
side:after ouch|4,-4
side:after our|6,-6
side:after outside|-4,4
side:after own|2,-2
side:after paid|6,-6
side:after painting|-8,8
side:after pair|-4,4
side:after paper|5,-5
side:after parte|5,-5
side:after party|5,-5
side:after pay|3,-3
side:after per_le|-5,5
side:after petrol|4,-4
side:after phone|-3,3
side:after piu|5,-5
side:after plus|6,-6
side:after pocket_money|8,-8
side:after post|7,-7
side:after pot|3,-3
side:after pranzo|4,-4
side:after presa|-4,4
side:after presi|4,-4
side:after preso|4,-4
side:after prima_di|-4,4
side:after prima|-4,4
side:after pub|-8,8
side:after quello|-4,4
side:after raffle|5,-5
side:after received|2,-2
side:after regalo|6,-6
side:after return|4,-4
side:after right|-4,4
side:after rinnovo|5,-5
side:after room|-4,4
side:after round|-5,5
side:after sale|-3,3
side:after saved|3,-3
side:after savings|4,-4
side:after scade|4,-4
side:after scaduta|-7,7
side:after sconto|7,-7
side:after scripts|-6,6
side:after scuola|-6,6
side:after seats|-7,7
side:after sento|5,-5
side:after sent|6,-6
side:after senza|-4,4
side:after sera|-5,5
side:after settimana|4,-4
side:after se|4,-4
side:after she|2,-2
side:after shop|6,-6
side:after siamo|5,-5
side:after si|-10,10
side:after sogno|7,-7
side:after solo|-3,3
side:after sono|-2,2
side:after so|-5,5
side:after spesa|2,-2
side:after still|-3,3
side:after sua|4,-4
side:after subs|-8,8
side:after sul|1,-1
side:after suo|5,-5
side:after su|-5,5
side:after s|2,-2
side:after tavola|-6,6
side:after tavolo|4,-4
side:after taxi|2,-2
side:after tax|2,-2
side:after test|-7,7
side:after tetto|-4,4
side:after that|5,-5
side:after the_end|-3,3
side:after them|-6,6
side:after there|-3,3
side:after they|2,-2
side:after the|-2,2
side:after think|5,-5
side:after ticket|7,-7
side:after time|-4,4
side:after tin|5,-5
side:after tips|6,-6
side:after tip|3,-3
side:after to_be|-4,4
side:after took|-4,4
side:after to|3,-3
side:after tram|7,-7
side:after trip|7,-7
side:after try|8,-8
side:after tutti|-7,7
side:after twice|-3,3
side:after una|-3,3
side:after uova|-4,4
side:after up|2,-2
side:after usata|4,-4
side:after us|2,-2
side:after va|-6,6
side:after vediamo|4,-4
side:after vicino|-4,4
side:after volta|-5,5
side:after wants|-7,7
side:after was|-2,2
side:after water|-3,3
side:after wedding|-8,8
side:after weeks|-3,3
side:after went|4,-4
side:after were|3,-3
side:after we|6,-6
side:after which|-2,2
side:after who|6,-6
side:after without|-7,7
side:after work|-3,3
side:after x|-4,4
side:after year|-6,6
side:after yet|2,-2
side:before '|2,-2
side:before +|4,-4
side:before ,|-2,2
side:before -|-7,7
side:before .|8,-8
side:before /|-3,3
side:before 4|-7,7
side:before :|1,-1
side:before <price>|-7,7
side:before <read>|4,-4
side:before abbiamo|-2,2
side:before abbonamento|-2,2
side:before abc|-7,7
side:before account|5,-5
side:before acquario|5,-5
side:before acqua|-4,4
side:before ad|3,-3
side:before affitto|1,-1
side:before after|-6,6
side:before agenzia|5,-5
side:before age|-6,6
side:before agosto|3,-3
side:before air|-4,4
side:before alarm|-5,5
side:before albergo|5,-5
side:before album|-4,4
side:before ale|-4,4
side:before allarme|-9,9
side:before alla|-2,2
side:before alle|2,-2
side:before allowance|2,-2
side:before all|2,-2
side:before alto|-8,8
side:before altro|8,-8
side:before amica|3,-3
side:before amico|5,-5
side:before am|-3,3
side:before ancora|6,-6
side:before andata_e_ritorno|5,-5
side:before and|10,-10
side:before anfibi|-5,5
side:before anni|-3,3
side:before anno|3,-3
side:before another|4,-4
side:before anticipo|4,-4
side:before an|3,-3
side:before army|8,-8
side:before around|7,-7
side:before arrivare|-6,6
side:before arrivati|3,-3
side:before arrivato|-6,6
side:before articolo|-6,6
side:before art|-4,4
side:before asked|-3,3
side:before aspetto|-7,7
side:before assicurazione|2,-2
side:before asta|7,-7
side:before ate|-5,5
side:before aula|-7,7
side:before aumento|3,-3
side:before aunt|4,-4
side:before auto|2,-2
side:before avevo|-3,3
side:before avuto|5,-5
side:before aws|3,-3
side:before azienda|3,-3
side:before az|-6,6
side:before a|1,-1
side:before b_&_b|4,-4
side:before b_12|-4,4
side:before back|-3,3
side:before badge|-3,3
side:before bagno|-4,4
side:before bags|4,-4
side:before bag|4,-4
side:before banca|-2,2
side:before banco|8,-8
side:before band|5,-5
side:before batch|-5,5
side:before battello|-6,6
side:before batteries|-5,5
side:before battery|-5,5
side:before battuto|-7,7
side:before bed|4,-4
side:before been|-6,6
side:before before_i_m|-7,7
side:before before|-4,4
side:before benzina|4,-4
side:before be|-2,2
side:before bici|-5,5
side:before bid|5,-5
side:before biglietti|-3,3
side:before biglietto|8,-8
side:before bike|-2,2
side:before bill|1,-1
side:before blade|-7,7
side:before bloccato|-6,6
side:before blu|-4,4
side:before board|-3,3
side:before boat|5,-5
side:before boiler|-4,4
side:before bond|3,-3
side:before bonifico|4,-4
side:before bonus|2,-2
side:before book|5,-5
side:before boots|-8,8
side:before bore|-7,7
side:before borrowed|3,-3
side:before borsa|4,-4
side:before bottle|-6,6
side:before bought|6,-6
side:before bowled|-8,8
side:before boxes|9,-9
side:before box|2,-2
side:before boy|-3,3
side:before breakfast|3,-3
side:before break|-4,4
side:before broadband|-3,3
side:before brother|4,-4
side:before budget|5,-5
side:before buono|4,-4
side:before burro|4,-4
side:before busta|-5,5
side:before buste|5,-5
side:before bus|-10,10
side:before butcher|-7,7
side:before buy|8,-8
side:before by|-4,4
side:before b|-4,4
side:before caffe|5,-5
side:before cake|3,-3
side:before caldaia|-3,3
side:before call|-4,4
side:before cambiati|-5,5
side:before came_to|2,-2
side:before camera|5,-5
side:before came|-2,2
side:before camicia|-4,4
side:before camper|3,-3
side:before camp|4,-4
side:before cancelled|5,-5
side:before cane|2,-2
side:before cantiere|3,-3
side:before cantina|-5,5
side:before can|-5,5
side:before capo|-3,3
side:before cappotto|4,-4
side:before car_seat|-7,7
side:before carbonio|6,-6
side:before cards|3,-3
side:before card|-4,4
side:before care|5,-5
side:before caricati|-4,4
side:before carrello|4,-4
side:before carta|3,-3
side:before case|6,-6
side:before cash|-3,3
side:before cassa|-3,3
side:before catering|3,-3
side:before cat|-5,5
side:before caught|-5,5
side:before certificate|5,-5
side:before channel|-5,5
side:before charged|-1,1
side:before charges|5,-5
side:before charge|-4,4
side:before checking|2,-2
side:before che|7,-7
side:before chiede|6,-6
side:before chiedono|2,-2
side:before chiedo|5,-5
side:before chiesto|8,-8
side:before chili|-4,4
side:before chip|5,-5
side:before chiropodist|4,-4
side:before christmas|3,-3
side:before church|3,-3
side:before cintura|-5,5
side:before circa|5,-5
side:before civico|-4,4
side:before ci|-3,3
side:before claim|5,-5
side:before class|-3,3
side:before clean|4,-4
side:before cleared|-3,3
side:before clienti|2,-2
side:before client|7,-7
side:before club|4,-4
side:before coach|-3,3
side:before code|-5,5
side:before codice|-5,5
side:before col|-5,5
side:before commission|2,-2
side:before company|3,-3
side:before compleanno|2,-2
side:before concert_tickets|5,-5
side:before concerto|-5,5
side:before concert|3,-3
side:before concime|-5,5
side:before condominio|2,-2
side:before congedo|-5,5
side:before consolato|-6,6
side:before contanti|3,-3
side:before contatore|-5,5
side:before conti|-6,6
side:before conto|3,-3
side:before contract|6,-6
side:before conversion|7,-7
side:before con|2,-2
side:before coppia|-4,4
side:before corrente|4,-4
side:before corso|5,-5
side:before costato|2,-2
side:before costa|4,-4
side:before costs|3,-3
side:before cost|7,-7
side:before could|5,-5
side:before count|-7,7
side:before course|7,-7
side:before court|-7,7
side:before cousin|3,-3
side:before cover|6,-6
side:before credito|5,-5
side:before credit|-5,5
side:before cricket|-6,6
side:before crocchette|4,-4
side:before cucina|-5,5
side:before cuffie|4,-4
side:before cugino|-4,4
side:before cut|-2,2
side:before c|4,-4
side:before d_like_to|-7,7
side:before daily|5,-5
side:before dai|-4,4
side:before dal|-2,2
side:before dance|4,-4
side:before danno|4,-4
side:before data|3,-3
side:before dato|-2,2
side:before daughter|-2,2
side:before day_rate|4,-4
side:before day|2,-2
side:before da|3,-3
side:before debito|3,-3
side:before decided|5,-5
side:before deck|-5,5
side:before declined|9,-9
side:before dei|-1,1
side:before della|1,-1
side:before delle|1,-1
side:before dello|5,-5
side:before dell|-1,1
side:before del|-6,6
side:before deposito|-6,6
side:before deposit|2,-2
side:before derby|-4,4
side:before desk|-4,4
side:before detto|10,-10
side:before devo|5,-5
side:before dev|-4,4
side:before dice|7,-7
side:before didnt|6,-6
side:before did|-6,6
side:before died|-5,5
side:before diesel|4,-4
side:before dimenticato|-5,5
side:before dinner|-3,3
side:before dip|7,-7
side:before disco|4,-4
side:before distributore|4,-4
side:before ditta|3,-3
side:before divano|5,-5
side:before di|3,-3
side:before dog|-7,7
side:before done|-3,3
side:before door|-5,5
side:before doppia|10,-10
side:before down|2,-2
side:before draft|-6,6
side:before dress|4,-4
side:before drew|-4,4
side:before driver|7,-7
side:before dropped|2,-2
side:before drove|-5,5
side:before dues|4,-4
side:before due|-4,4
side:before dyson|5,-5
side:before d|6,-6
side:before e_di|2,-2
side:before earns|10,-10
side:before edition|5,-5
side:before eggs|7,-7
side:before electric|4,-4
side:before ends|-13,13
side:before entro|-6,6
side:before entry|7,-7
side:before eravamo|-5,5
side:before era|-3,3
side:before errore|-5,5
side:before er|-6,6
side:before esame|-5,5
side:before espresso|-5,5
side:before estimate|5,-5
side:before est|6,-6
side:before etsy|-4,4
side:before exam|-3,3
side:before ex|4,-4
side:before e|-1,1
side:before f_24|-3,3
side:before famiglia|5,-5
side:before family|-2,2
side:before fare|5,-5
side:before farina|-4,4
side:before farmacia|-4,4
side:before fatta|4,-4
side:before fatti|-4,4
side:before fatturare|5,-5
side:before fattura|1,-1
side:before fed|-4,4
side:before fee|7,-7
side:before felpa|3,-3
side:before festa|-5,5
side:before festival|3,-3
side:before field|-5,5
side:before figlia|-7,7
side:before figlio|-3,3
side:before fine|4,-4
side:before finisce|-5,5
side:before finished|-6,6
side:before finish|-5,5
side:before fire|7,-7
side:before firm|6,-6
side:before fixed|3,-3
side:before flat|10,-10
side:before flights|5,-5
side:before flight|-6,6
side:before float|8,-8
side:before fondo|4,-4
side:before food|4,-4
side:before foot|4,-4
side:before forno|-3,3
side:before for|4,-4
side:before frame|-6,6
side:before free|-3,3
side:before friggitrice|4,-4
side:before frigo|-4,4
side:before from|-7,7
side:before ft|3,-3
side:before full|6,-6
side:before fund|3,-3
side:before funeral|-5,5
side:before fuoribordo|5,-5
side:before fuori|-6,6
side:before fusto|5,-5
side:before f|-9,9
side:before game|3,-3
side:before garage|-7,7
side:before gasolio|-3,3
side:before gas|6,-6
side:before gauge|-6,6
side:before gave|-2,2
side:before gel|4,-4
side:before gemma|6,-6
side:before gennaio|5,-5
side:before gets|5,-5
side:before giardino|4,-4
side:before gioco|4,-4
side:before giornaliera|7,-7
side:before giorni|2,-2
side:before giorno|-3,3
side:before gio|7,-7
side:before girato|-3,3
side:before giro|-2,2
side:before giubbotto|-8,8
side:before give|4,-4
side:before glasses|-3,3
side:before gli|4,-4
side:before goal|-4,4
side:before goes|5,-5
side:before going_to|7,-7
side:before gold|5,-5
side:before golf|7,-7
side:before gomme|-5,5
side:before gommista|4,-4
side:before good|-9,9
side:before grant|3,-3
side:before gran|-6,6
side:before groceries|5,-5
side:before group|-5,5
side:before gruppo|5,-5
side:before guida|-4,4
side:before guide|4,-4
side:before guy|2,-2
side:before had|-4,4
side:before half|-4,4
side:before hall|5,-5
side:before hand|4,-4
side:before hanno|5,-5
side:before has_to|-3,3
side:before has|5,-5
side:before have|-2,2
side:before hay|3,-3
side:before ha|3,-3
side:before head|3,-3
side:before helmet|-7,7
side:before her|-2,2
side:before he|4,-4
side:before him|2,-2
side:before hire|5,-5
side:before his|6,-6
side:before hit|-5,5
side:before ho_chiesto|3,-3
side:before holding|-5,5
side:before home|3,-3
side:before hotel|3,-3
side:before hot|-5,5
side:before house|-4,4
side:before ho|-1,1
side:before hydraulic|7,-7
side:before i_miei|-2,2
side:before ibuprofen|4,-4
side:before ibu|-9,9
side:before idea|5,-5
side:before idraulico|5,-5
side:before ielts|-4,4
side:before il|-5,5
side:before im|-5,5
side:before in_offerta|4,-4
side:before in_ritardo|4,-4
side:before in_vetrina|-6,6
side:before ingressi|-3,3
side:before interno|-5,5
side:before into|-3,3
side:before inviata|4,-4
side:before invitati|-5,5
side:before invoiced|3,-3
side:before invoice|4,-4
side:before in|-2,2
side:before io|3,-3
side:before iron|-6,6
side:before is_now|-4,4
side:before iscrizione|4,-4
side:before iso|-8,8
side:before is|-7,7
side:before its|3,-3
side:before it|2,-2
side:before i|-2,2
side:before jacket|2,-2
side:before jordan|4,-4
side:before just|-7,7
side:before key|6,-6
side:before kirsty|5,-5
side:before kitchen|3,-3
side:before kit|13,-13
side:before knee|5,-5
side:before laboratorio|2,-2
side:before ladder|-5,5
side:before lad|-7,7
side:before laid|-5,5
side:before lampada|4,-4
side:before lampadine|-4,4
side:before landed|-4,4
side:before landlord|-2,2
side:before largo|-7,7
side:before lasciato|6,-6
side:before laser|3,-3
side:before last|-5,5
side:before latte|-3,3
side:before laurea|-4,4
side:before lavaggio|4,-4
side:before la|-4,4
side:before league|5,-5
side:before learn|-6,6
side:before lease|5,-5
side:before leave|-5,5
side:before left|-3,3
side:before legna|3,-3
side:before lego|4,-4
side:before lent|3,-3
side:before leo|-5,5
side:before lessons|7,-7
side:before letto|-5,5
side:before lettura|-6,6
side:before let|3,-3
side:before level|3,-3
side:before lezione|-3,3
side:before le|-2,2
side:before libri|3,-3
side:before licence|2,-2
side:before lift|-7,7
side:before like|2,-2
side:before limite|7,-7
side:before lisa|7,-7
side:before lista|5,-5
side:before litri|5,-5
side:before littmann|6,-6
side:before ll|4,-4
side:before load|5,-5
side:before loan|4,-4
side:before local|-5,5
side:before locker|-2,2
side:before lock|-8,8
side:before loft|-4,4
side:before long|3,-3
side:before lost|-2,2
side:before lot|-9,9
side:before low|-10,10
side:before lo|4,-4
side:before lucchetto|-10,10
side:before luce|2,-2
side:before l|4,-4
side:before macbook|5,-5
side:before macchina|3,-3
side:before machine|10,-10
side:before mandata|-3,3
side:before man|5,-5
side:before margherita|6,-6
side:before marito|2,-2
side:before marked|-4,4
side:before mason|-4,4
side:before massimo|-6,6
side:before match|-5,5
side:before materasso|5,-5
side:before matricola|-5,5
side:before matrimonio|3,-3
side:before meccanico|3,-3
side:before media|-4,4
side:before membership|3,-3
side:before mensile|3,-3
side:before menu|3,-3
side:before mercato|4,-4
side:before mese|-5,5
side:before messo|2,-2
side:before metri|3,-3
side:before metro|-3,3
side:before mettere_da_parte|5,-5
side:before mettere|4,-4
side:before metto|9,-9
side:before me|2,-2
side:before mi_deve|3,-3
side:before mi_hanno|-1,1
side:before mi_ha|4,-4
side:before might|5,-5
side:before milano|-4,4
side:before minimo|7,-7
side:before mio|-1,1
side:before mi|6,-6
side:before modello|-4,4
side:before model|-4,4
side:before montati|-6,6
side:before month|3,-3
side:before mooring|-9,9
side:before moto|-3,3
side:before moved|-4,4
side:before mrs|-2,2
side:before mr|-6,6
side:before ms|-7,7
side:before multa|2,-2
side:before mum|2,-2
side:before must|5,-5
side:before mutuo|-3,3
side:before myself|4,-4
side:before my|-3,3
side:before m|-4,4
side:before nails|4,-4
side:before name|-4,4
side:before navetta|-6,6
side:before nearly|8,-8
side:before needs|-4,4
side:before need|5,-5
side:before negozio|9,-9
side:before neighbour|6,-6
side:before nella|4,-4
side:before nel|-5,5
side:before new|9,-9
side:before next|7,-7
side:before ne|-9,9
side:before niente|8,-8
side:before night|5,-5
side:before nina|-4,4
side:before noleggio|5,-5
side:before nolo|5,-5
side:before nonna|-5,5
side:before non|3,-3
side:before notaio|5,-5
side:before notte|-2,2
side:before notti|2,-2
side:before notturno|-6,6
side:before no|-9,9
side:before number|-7,7
side:before numero|-7,7
side:before nuova|7,-7
side:before nuove|3,-3
side:before nuovo|5,-5
side:before n|2,-2
side:before obiettivo|-6,6
side:before offered|5,-5
side:before offering|2,-2
side:before offerta|5,-5
side:before offerto|4,-4
side:before office|5,-5
side:before offre|5,-5
side:before offrono|5,-5
side:before off|-3,3
side:before of|3,-3
side:before oil|3,-3
side:before old|-3,3
side:before online|4,-4
side:before on|-6,6
side:before open|-3,3
side:before ora|-5,5
side:before ordered|-4,4
side:before order|4,-4
side:before ore|-4,4
side:before oro|5,-5
side:before orto|-5,5
side:before our|-4,4
side:before out|-1,1
side:before overdraft|7,-7
side:before over|-3,3
side:before owed|4,-4
side:before owes_me|-2,2
side:before owes|4,-4
side:before owe|3,-3
side:before own|-6,6
side:before pacco|5,-5
side:before padel|5,-5
side:before pagare|3,-3
side:before pagata|1,-1
side:before pagato|3,-3
side:before paga|8,-8
side:before paid|2,-2
side:before paint|-8,8
side:before palestra|4,-4
side:before pane|-5,5
side:before papa|3,-3
side:before paper|3,-3
side:before parcella|-8,8
side:before parish|-5,5
side:before park|-6,6
side:before party|6,-6
side:before passato|-6,6
side:before passport|-5,5
side:before pasta|-3,3
side:before pastiglie|5,-5
side:before patente|-4,4
side:before paying|4,-4
side:before payment|-2,2
side:before paypal|4,-4
side:before pays|8,-8
side:before pay|-3,3
side:before pensione|-9,9
side:before permit|3,-3
side:before per|2,-2
side:before pesa|-6,6
side:before petrol|2,-2
side:before pharmacy|-5,5
side:before phone|-4,4
side:before photos|4,-4
side:before photo|-5,5
side:before physio|-4,4
side:before piano|2,-2
side:before piccola|4,-4
side:before pickup|-5,5
side:before pieno|-3,3
side:before pile|-4,4
side:before pints|3,-3
side:before pin|-6,6
side:before pitch|-4,4
side:before pizza|3,-3
side:before place|-3,3
side:before plan|5,-5
side:before poi|-5,5
side:before ponte|3,-3
side:before pork|-6,6
side:before portare|13,-13
side:before portato|-1,1
side:before porta|-7,7
side:before porto|4,-4
side:before posta|4,-4
side:before posto_auto|-6,6
side:before posto|-5,5
side:before powder|6,-6
side:before po|-6,6
side:before pratica|-4,4
side:before prelevati|3,-3
side:before prelievo|2,-2
side:before premio|4,-4
side:before prendere|-3,3
side:before prende|7,-7
side:before prenotato|-3,3
side:before presa|-3,3
side:before presi|-1,1
side:before preso|-8,8
side:before pressure|-4,4
side:before press|6,-6
side:before prestato|-5,5
side:before preventivo|11,-11
side:before prev|5,-5
side:before prezzo|6,-6
side:before pre|-5,5
side:before priced|4,-4
side:before primi|-5,5
side:before primo|3,-3
side:before privata|4,-4
side:before private|6,-6
side:before privato|4,-4
side:before promised|3,-3
side:before promozione|5,-5
side:before proposto|2,-2
side:before proprietario|4,-4
side:before pr|-8,8
side:before pulled|-3,3
side:before pump|-4,4
side:before punteggio|-7,7
side:before putting|10,-10
side:before put|5,-5
side:before quella|-4,4
side:before quello|5,-5
side:before quiz|-4,4
side:before quotato|5,-5
side:before quota|-1,1
side:before quoted|5,-5
side:before quote|8,-8
side:before radio|-7,7
side:before raffle|-7,7
side:before railcard|5,-5
side:before raised|7,-7
side:before raise|5,-5
side:before ral|-10,10
side:before rank|-8,8
side:before rata|3,-3
side:before rating|-9,9
side:before reached|-6,6
side:before read|-7,7
side:before recruiter|7,-7
side:before reel|-10,10
side:before reference|-8,8
side:before refunded|2,-2
side:before refund|2,-2
side:before removal|4,-4
side:before renewal|4,-4
side:before rent|7,-7
side:before repair|3,-3
side:before resa|-6,6
side:before reserve|10,-10
side:before reso|-2,2
side:before resting|-4,4
side:before retreat|5,-5
side:before revisione|4,-4
side:before ricarica|3,-3
side:before ricevuto|4,-4
side:before right|-7,7
side:before rimasti|4,-4
side:before rimborso|-8,8
side:before ring|-5,5
side:before rinnovo|2,-2
side:before ripagato|-6,6
side:before riparazione|-5,5
side:before risparmiare|3,-3
side:before ristorante|-3,3
side:before ritirati|3,-3
side:before rode|-4,4
side:before rolled|-8,8
side:before roma|-5,5
side:before roof|3,-3
side:before room|-2,2
side:before rota|-7,7
side:before round|2,-2
side:before row|3,-3
side:before rug|7,-7
side:before ruote|-5,5
side:before sacchi|3,-3
side:before sacco|-3,3
side:before safe|-5,5
side:before sagra|4,-4
side:before said|9,-9
side:before salary|3,-3
side:before saldato|-6,6
side:before saldo|6,-6
side:before sales|4,-4
side:before sale|3,-3
side:before salire|-9,9
side:before salito|4,-4
side:before sal|9,-9
side:before sauna|-7,7
side:before save|4,-4
side:before saw|3,-3
side:before says|-3,3
side:before sbagliato|4,-4
side:before scarpe|2,-2
side:before sceso|-6,6
side:before sci|4,-4
side:before sconto|-4,4
side:before scoperto|5,-5
side:before score|-5,5
side:before scorso|3,-3
side:before scrap|-4,4
side:before scuola|5,-5
side:before secondo|4,-4
side:before second|-2,2
side:before sedia|5,-5
side:before see|-5,5
side:before segna|-4,4
side:before send|3,-3
side:before sent|-1,1
side:before septic_tank|-6,6
side:before serale|4,-4
side:before serranda|-4,4
side:before service|-7,7
side:before servono|4,-4
side:before settimana|-4,4
side:before sezione|-7,7
side:before se|6,-6
side:before share|4,-4
side:before shein|4,-4
side:before she|-4,4
side:before shop|-2,2
side:before short|6,-6
side:before showing|7,-7
side:before shows|-4,4
side:before siamo|-7,7
side:before signora|-3,3
side:before signor|3,-3
side:before sitting|8,-8
side:before size|-3,3
side:before si|5,-5
side:before ski_pass|5,-5
side:before skip|-4,4
side:before slot|-11,11
side:before smalto|-5,5
side:before society|3,-3
side:before sofia|4,-4
side:before sono|-4,4
side:before sorella|3,-3
side:before spare|4,-4
side:before spendere|6,-6
side:before spend|9,-9
side:before spent|3,-3
side:before spesa|3,-3
side:before split|3,-3
side:before sponsor|6,-6
side:before sportello|-3,3
side:before spostato|-3,3
side:before spotted|5,-5
side:before stagionale|3,-3
side:before stagione|6,-6
side:before stair|-7,7
side:before stampa|4,-4
side:before standing_desk|4,-4
side:before stands|-4,4
side:before stand|-2,2
side:before stare|5,-5
side:before starts|-8,8
side:before start|7,-7
side:before star|-5,5
side:before stava|8,-8
side:before sta|9,-9
side:before still|-2,2
side:before stima|3,-3
side:before stipendio|3,-3
side:before stivali|-6,6
side:before storage_unit|-5,5
side:before storage|3,-3
side:before store|3,-3
side:before sto|4,-4
side:before strada|-5,5
side:before strips|4,-4
side:before student|2,-2
side:before studio|-2,2
side:before sua|3,-3
side:before sub|-4,4
side:before sugar|-7,7
side:before suitcase|-8,8
side:before suit|4,-4
side:before sui|3,-3
side:before sulla|2,-2
side:before sul|6,-6
side:before summer|4,-4
side:before suoi|5,-5
side:before super|-3,3
side:before supplier|-6,6
side:before su|8,-8
side:before s|3,-3
side:before tacchi|7,-7
side:before tachipirina|-5,5
side:before taglio|6,-6
side:before tag|-8,8
side:before takes|-5,5
side:before takings|3,-3
side:before talked|6,-6
side:before tank|-5,5
side:before targa|-3,3
side:before tax|2,-2
side:before teacher|-3,3
side:before team|-3,3
side:before teatro|3,-3
side:before tea|3,-3
side:before telefono|-2,2
side:before teli|5,-5
side:before tennis|3,-3
side:before term|7,-7
side:before tetto|5,-5
side:before their|4,-4
side:before them|4,-4
side:before there|3,-3
side:before they|2,-2
side:before the|4,-4
side:before thinkpad|-9,9
side:before through|-6,6
side:before th|-4,4
side:before tickets|6,-6
side:before ticket|-4,4
side:before till|4,-4
side:before times|5,-5
side:before tim|-4,4
side:before tips|-3,3
side:before tip|-6,6
side:before to_pay|3,-3
side:before toefl|-5,5
side:before told|8,-8
side:before toner|-3,3
side:before took|6,-6
side:before top|-6,6
side:before torque|-5,5
side:before trailer|-4,4
side:before train|-6,6
side:before tram|-4,4
side:before transfer|4,-4
side:before tra|-4,4
side:before treno|-4,4
side:before tried|6,-6
side:before trimestre|2,-2
side:before trip|-5,5
side:before try|-5,5
side:before tuned|-6,6
side:before turned|3,-3
side:before turno|-4,4
side:before turn|-6,6
side:before tuta|-5,5
side:before tutti|2,-2
side:before tutto|5,-5
side:before tv|5,-5
side:before tyres|-9,9
side:before tyre|5,-5
side:before uber|3,-3
side:before ufficio|4,-4
side:before ultimo|-3,3
side:before umbrella|3,-3
side:before umidita|-9,9
side:before uniform|3,-3
side:before unit|7,-7
side:before un|5,-5
side:before upgrade|4,-4
side:before up|2,-2
side:before usata|5,-5
side:before usato|6,-6
side:before uscita|4,-4
side:before used|7,-7
side:before us|-6,6
side:before vaccino|4,-4
side:before vale|3,-3
side:before valore|7,-7
side:before van|-3,3
side:before va|-3,3
side:before venduta|2,-2
side:before venduto|2,-2
side:before verrebbe|3,-3
side:before vestito|3,-3
side:before vet|3,-3
side:before ve|5,-5
side:before vhf|-7,7
side:before via|3,-3
side:before vicino|5,-5
side:before viene|4,-4
side:before vinto|-2,2
side:before visa|-5,5
side:before visita|4,-4
side:before visite|-6,6
side:before visit|2,-2
side:before vista|-2,2
side:before visto|3,-3
side:before vodafone|3,-3
side:before vogliono|6,-6
side:before voglio|-4,4
side:before voli|5,-5
side:before volo|-5,5
side:before vol|5,-5
side:before vorrei|5,-5
side:before wages|4,-4
side:before waiting_for|-3,3
side:before walked|-4,4
side:before wallet|5,-5
side:before want_to|-7,7
side:before wants|2,-2
side:before ward|-7,7
side:before was|1,-1
side:before watch|4,-4
side:before water|-5,5
side:before wax|5,-5
side:before wedding|6,-6
side:before weekend|6,-6
side:before week|-5,5
side:before went|-4,4
side:before were|2,-2
side:before we|-7,7
side:before whole|-4,4
side:before who|-6,6
side:before will_be|5,-5
side:before will|6,-6
side:before wine|3,-3
side:before wipes|-4,4
side:before with_a|3,-3
side:before work|4,-4
side:before would_be|4,-4
side:before would_have|-5,5
side:before wouldnt|5,-5
side:before would|7,-7
side:before w|-2,2
side:before x|4,-4
side:before yamaha|7,-7
side:before years|3,-3
side:before yogurt|-7,7
side:before zara|-8,8
side:before zia|2,-2
side:before zoe|-4,4
side:large #|-3,3
side:large ,|3,-3
side:large .|-3,3
side:large :|6,-6
side:large <price>|2,-2
side:large <read>|-5,5
side:large about|4,-4
side:large account|2,-2
side:large agency|-5,5
side:large agent|4,-4
side:large agenzia|7,-7
side:large aim_to|6,-6
side:large allarme|-8,8
side:large alla|2,-2
side:large all|3,-3
side:large altro|8,-8
side:large al|2,-2
side:large amazon|-5,5
side:large ancora|7,-7
side:large and|-8,8
side:large anticipo|3,-3
side:large an|2,-2
side:large approvato|5,-5
side:large are|-6,6
side:large arrivare|-3,3
side:large arrived|-4,4
side:large asta|5,-5
side:large at|-2,2
side:large aunt|4,-4
side:large a|5,-5
side:large back|2,-2
side:large bank|-5,5
side:large barca|4,-4
side:large bathroom|4,-4
side:large bed|5,-5
side:large before|6,-6
side:large bid|3,-3
side:large bike|5,-5
side:large bill|3,-3
side:large bloccato|-7,7
side:large boat|6,-6
side:large bonus|3,-3
side:large bought|5,-5
side:large box|-9,9
side:large budget|2,-2
side:large build|4,-4
side:large by|6,-6
side:large came_in|3,-3
side:large came|2,-2
side:large camper|5,-5
side:large can|-5,5
side:large card|-4,4
side:large cargo|7,-7
side:large car|8,-8
side:large casa|2,-2
side:large case|-5,5
side:large cash|-5,5
side:large cassa|-8,8
side:large che|-2,2
side:large chiesto|8,-8
side:large chiudere|4,-4
side:large chiuso|-4,4
side:large ci|3,-3
side:large claim|5,-5
side:large code|-7,7
side:large codice|-6,6
side:large contatore|-6,6
side:large conto|1,-1
side:large conversion|5,-5
side:large con|-2,2
side:large corpus|6,-6
side:large cost|3,-3
side:large course|5,-5
side:large crociera|5,-5
side:large cruise|-4,4
side:large dal|-5,5
side:large day|-4,4
side:large da|10,-10
side:large dei|-4,4
side:large dell|-4,4
side:large del|-8,8
side:large detto|5,-5
side:large dice|6,-6
side:large di|2,-2
side:large done|-8,8
side:large door|-6,6
side:large dropped|4,-4
side:large due|-4,4
side:large d|-3,3
side:large earns|8,-8
side:large ends|-12,12
side:large end|4,-4
side:large entro|2,-2
side:large er|-5,5
side:large estimate|6,-6
side:large e|-3,3
side:large fare|4,-4
side:large felt|7,-7
side:large flat|6,-6
side:large flight|-4,4
side:large floor|7,-7
side:large fondo|3,-3
side:large for|4,-4
side:large found|-6,6
side:large friend|-6,6
side:large from|-3,3
side:large fund|4,-4
side:large garage|4,-4
side:large gas|-8,8
side:large gate_code|-5,5
side:large gate|-4,4
side:large gave|5,-5
side:large gemma|7,-7
side:large get|3,-3
side:large giorni|3,-3
side:large gli|3,-3
side:large goal|-6,6
side:large gold|5,-5
side:large got|7,-7
side:large go|8,-8
side:large grant|3,-3
side:large had|-12,12
side:large has_to|-6,6
side:large ha|9,-9
side:large here|-5,5
side:large her|2,-2
side:large his|-3,3
side:large hit|-3,3
side:large holiday|6,-6
side:large home|5,-5
side:large house_deposit|5,-5
side:large house|6,-6
side:large ho|4,-4
side:large il|1,-1
side:large inverter|5,-5
side:large inviata|4,-4
side:large invoice|2,-2
side:large in|5,-5
side:large is_now|-7,7
side:large is|2,-2
side:large it|4,-4
side:large iva|5,-5
side:large i|-9,9
side:large key|7,-7
side:large laptop|5,-5
side:large last|-4,4
side:large la|8,-8
side:large left|-3,3
side:large le|-3,3
side:large lift|-6,6
side:large lire|7,-7
side:large load|-6,6
side:large loan|3,-3
side:large lo|4,-4
side:large lucchetto|-8,8
side:large l|1,-1
side:large machine|10,-10
side:large mano|7,-7
side:large may|-5,5
side:large ma|3,-3
side:large mese|-5,5
side:large mettere_da_parte|4,-4
side:large me|-5,5
side:large mid|5,-5
side:large mio|10,-10
side:large mi|8,-8
side:large month|4,-4
side:large must|4,-4
side:large m|8,-8
side:large negozio|4,-4
side:large new|10,-10
side:large next|10,-10
side:large night|-4,4
side:large non|2,-2
side:large notaio|4,-4
side:large not|-4,4
side:large now|6,-6
side:large no|-8,8
side:large number|-5,5
side:large numero|-5,5
side:large nuova|10,-10
side:large nuovo|7,-7
side:large n|-5,5
side:large obiettivo|7,-7
side:large of|-4,4
side:large on|-1,1
side:large ordine|-4,4
side:large out|-7,7
side:large own|5,-5
side:large paga|3,-3
side:large paid|4,-4
side:large park|-6,6
side:large parte|5,-5
side:large passed|-5,5
side:large pension|2,-2
side:large per|9,-9
side:large pin|-7,7
side:large piu|6,-6
side:large plan|6,-6
side:large premio|3,-3
side:large prende|8,-8
side:large preso|5,-5
side:large preventivo|3,-3
side:large prev|5,-5
side:large quello|4,-4
side:large quoted|6,-6
side:large quote|5,-5
side:large ral|-7,7
side:large rate|5,-5
side:large reel|-10,10
side:large reference|-6,6
side:large refund|-3,3
side:large renewal|6,-6
side:large rent|7,-7
side:large reso|-7,7
side:large roof|9,-9
side:large room|-7,7
side:large safe|-7,7
side:large said|6,-6
side:large salary|4,-4
side:large sale|-3,3
side:large sal|6,-6
side:large saved|4,-4
side:large savings|3,-3
side:large saw|5,-5
side:large says|-4,4
side:large secondo|6,-6
side:large segna|-5,5
side:large sent|4,-4
side:large service|-7,7
side:large share|4,-4
side:large shop|3,-3
side:large side|-5,5
side:large si|4,-4
side:large sono|-5,5
side:large stagione|9,-9
side:large stato|4,-4
side:large still|9,-9
side:large stipendio|3,-3
side:large subs|-9,9
side:large sub|-8,8
side:large sui|-3,3
side:large sul|-2,2
side:large su|9,-9
side:large s|-1,1
side:large tachipirina|-5,5
side:large take|4,-4
side:large target|3,-3
side:large term|5,-5
side:large that|3,-3
side:large they|4,-4
side:large the|-4,4
side:large this|7,-7
side:large ticket|-5,5
side:large took|5,-5
side:large to|3,-3
side:large trailer|-5,5
side:large train|-5,5
side:large tuition|3,-3
side:large turned|6,-6
side:large una|-5,5
side:large under|7,-7
side:large unit|5,-5
side:large un|3,-3
side:large usata|6,-6
side:large usato|4,-4
side:large used|7,-7
side:large vat|4,-4
side:large via|-4,4
side:large visto|-5,5
side:large voglio|8,-8
side:large volo|-5,5
side:large vorrei|3,-3
side:large vuole|-4,4
side:large want_to|5,-5
side:large wants|6,-6
side:large want|8,-8
side:large was|-2,2
side:large wedding|-5,5
side:large week|2,-2
side:large when|-7,7
side:large while|-5,5
side:large without|-5,5
side:large with|8,-8
side:large won|4,-4
side:large would_be|3,-3
side:large would|5,-5
side:large x|-2,2
side:large year|12,-12
sorts:# ,|-2,2
sorts:# .|-8,8
sorts:# /|-3,3
sorts:# <bill>|4,-4
sorts:# <expense>|9,-9
sorts:# <healthKind>|5,-5
sorts:# <listed=participle>|5,-5
sorts:# <listed=past>|4,-4
sorts:# <listed=word>|-1,1
sorts:# <price>|-5,5
sorts:# <task>|-3,3
sorts:# <unlisted=participle>|-5,5
sorts:# <unlisted=word>|-2,2
sorts:# <work>|-3,3
sorts:# anni|4,-4
sorts:# at|7,-7
sorts:# a|-4,4
sorts:# by|-6,6
sorts:# days|5,-5
sorts:# da|3,-3
sorts:# e|-3,3
sorts:# foot|-5,5
sorts:# for|-2,2
sorts:# giorni|-3,3
sorts:# grammi|-5,5
sorts:# in|-6,6
sorts:# is|7,-7
sorts:# kg|-3,3
sorts:# litri|4,-4
sorts:# mesi|2,-2
sorts:# months|2,-2
sorts:# m|10,-10
sorts:# nights|4,-4
sorts:# off|-5,5
sorts:# of|-4,4
sorts:# persone|4,-4
sorts:# per|-12,12
sorts:# pezzi|3,-3
sorts:# sacchi|4,-4
sorts:# to|-6,6
sorts:# x|-10,10
sorts:# years|4,-4
sorts:+ <expense>|7,-7
sorts:+ <price>|-2,2
sorts:+ <unlisted=word>|4,-4
sorts:, #|-2,2
sorts:, <healthKind>|-7,7
sorts:, <listed=past>|-2,2
sorts:, <listed=word>|-2,2
sorts:, <mood>|-4,4
sorts:, <paperwork>|4,-4
sorts:, <price>|5,-5
sorts:, <read>|-7,7
sorts:, <shop>|-2,2
sorts:, <task>|5,-5
sorts:, <unlisted=past>|-6,6
sorts:, <unlisted=word>|-11,11
sorts:, <work>|-5,5
sorts:, and|2,-2
sorts:, aspetto|4,-4
sorts:, ci|6,-6
sorts:, e|-4,4
sorts:, ho|2,-2
sorts:, io|5,-5
sorts:, it|6,-6
sorts:, just|-6,6
sorts:, last|-6,6
sorts:, non|5,-5
sorts:, pagati|2,-2
sorts:, presi|3,-3
sorts:, received|4,-4
sorts:, so|-2,2
sorts:, un|-5,5
sorts:- <price>|-7,7
sorts:. <unlisted=word>|4,-4
sorts:/ #|-4,4
sorts:: #|-9,9
sorts:: <expense>|2,-2
sorts:: <price>|-2,2
sorts:: <unlisted=word>|-5,5
sorts:<bill> ,|2,-2
sorts:<bill> .|-6,6
sorts:<bill> :|-4,4
sorts:<bill> <income>|2,-2
sorts:<bill> <label>|-7,7
sorts:<bill> <listed=word>|2,-2
sorts:<bill> <price>|7,-7
sorts:<bill> a|3,-3
sorts:<bill> di|2,-2
sorts:<bill> is|6,-6
sorts:<bill> of|3,-3
sorts:<bill> on|3,-3
sorts:<exercise> <price>|-10,10
sorts:<expense> #|4,-4
sorts:<expense> +|6,-6
sorts:<expense> ,|2,-2
sorts:<expense> .|2,-2
sorts:<expense> :|2,-2
sorts:<expense> <bill>|2,-2
sorts:<expense> <expense>|-3,3
sorts:<expense> <healthKind>|6,-6
sorts:<expense> <income>|6,-6
sorts:<expense> <label>|-4,4
sorts:<expense> <listed=participle>|-5,5
sorts:<expense> <listed=past>|7,-7
sorts:<expense> <money>|2,-2
sorts:<expense> <mood>|5,-5
sorts:<expense> <paperwork>|6,-6
sorts:<expense> <payer>|-5,5
sorts:<expense> <person>|4,-4
sorts:<expense> <price>|7,-7
sorts:<expense> <read>|8,-8
sorts:<expense> <shop>|2,-2
sorts:<expense> <sport>|3,-3
sorts:<expense> <task>|-6,6
sorts:<expense> <unlisted=past>|-3,3
sorts:<expense> <unlisted=word>|3,-3
sorts:<expense> <work>|-1,1
sorts:<expense> alla|5,-5
sorts:<expense> alle|3,-3
sorts:<expense> and|3,-3
sorts:<expense> are|-9,9
sorts:<expense> at|8,-8
sorts:<expense> a|3,-3
sorts:<expense> back|4,-4
sorts:<expense> by|-8,8
sorts:<expense> charged|4,-4
sorts:<expense> con|3,-3
sorts:<expense> cost|3,-3
sorts:<expense> da|11,-11
sorts:<expense> dei|-3,3
sorts:<expense> della|-4,4
sorts:<expense> del|1,-1
sorts:<expense> dice|6,-6
sorts:<expense> di|-2,2
sorts:<expense> dopo|3,-3
sorts:<expense> entro|-3,3
sorts:<expense> e|3,-3
sorts:<expense> for|5,-5
sorts:<expense> fuori|4,-4
sorts:<expense> got|4,-4
sorts:<expense> has|3,-3
sorts:<expense> ho|-3,3
sorts:<expense> in|4,-4
sorts:<expense> is|-2,2
sorts:<expense> i|11,-11
sorts:<expense> lo|8,-8
sorts:<expense> l|4,-4
sorts:<expense> made|3,-3
sorts:<expense> mi_ha|4,-4
sorts:<expense> mi|-3,3
sorts:<expense> non|3,-3
sorts:<expense> no|-7,7
sorts:<expense> n|5,-5
sorts:<expense> off|-3,3
sorts:<expense> on|-2,2
sorts:<expense> over|-5,5
sorts:<expense> per|1,-1
sorts:<expense> presi|-3,3
sorts:<expense> segna|-7,7
sorts:<expense> set|-5,5
sorts:<expense> si|-3,3
sorts:<expense> sono|-4,4
sorts:<expense> su|2,-2
sorts:<expense> s|4,-4
sorts:<expense> the|6,-6
sorts:<expense> took|2,-2
sorts:<expense> to|-3,3
sorts:<expense> up|11,-11
sorts:<expense> visto|5,-5
sorts:<expense> was|2,-2
sorts:<expense> were|3,-3
sorts:<expense> with|3,-3
sorts:<expense> x|8,-8
sorts:<healthKind> #|-6,6
sorts:<healthKind> ,|-3,3
sorts:<healthKind> .|-6,6
sorts:<healthKind> <expense>|-6,6
sorts:<healthKind> <listed=past>|-5,5
sorts:<healthKind> <price>|4,-4
sorts:<healthKind> <read>|-3,3
sorts:<healthKind> <unlisted=word>|3,-3
sorts:<healthKind> a|-7,7
sorts:<healthKind> da|-6,6
sorts:<healthKind> di|-2,2
sorts:<healthKind> e|5,-5
sorts:<healthKind> on|-6,6
sorts:<income> ,|2,-2
sorts:<income> .|5,-5
sorts:<income> <bill>|-4,4
sorts:<income> <expense>|5,-5
sorts:<income> <label>|-7,7
sorts:<income> <price>|13,-13
sorts:<income> <read>|4,-4
sorts:<income> <shop>|3,-3
sorts:<income> <unlisted=word>|1,-1
sorts:<income> con|-6,6
sorts:<income> da|3,-3
sorts:<income> del|-8,8
sorts:<income> di|8,-8
sorts:<income> from|1,-1
sorts:<income> in|2,-2
sorts:<income> is|5,-5
sorts:<income> of|6,-6
sorts:<label> #|-1,1
sorts:<label> -|-7,7
sorts:<label> .|-3,3
sorts:<label> <bill>|6,-6
sorts:<label> <expense>|-5,5
sorts:<label> <listed=word>|1,-1
sorts:<label> <money>|6,-6
sorts:<label> <price>|-8,8
sorts:<label> <read>|-4,4
sorts:<label> <shop>|-5,5
sorts:<label> <unlisted=word>|-2,2
sorts:<label> a|-4,4
sorts:<label> dell|-4,4
sorts:<label> del|-3,3
sorts:<label> for|-5,5
sorts:<label> in|6,-6
sorts:<label> of|-3,3
sorts:<listed=future> <price>|5,-5
sorts:<listed=infinitive> <price>|3,-3
sorts:<listed=infinitive> da|-6,6
sorts:<listed=infinitive> un|-8,8
sorts:<listed=participle> ,|-5,5
sorts:<listed=participle> <expense>|5,-5
sorts:<listed=participle> <listed=word>|6,-6
sorts:<listed=participle> <price>|-4,4
sorts:<listed=participle> <unlisted=word>|4,-4
sorts:<listed=participle> a|-1,1
sorts:<listed=participle> con|-3,3
sorts:<listed=participle> da|3,-3
sorts:<listed=participle> di|2,-2
sorts:<listed=participle> in|3,-3
sorts:<listed=participle> i|4,-4
sorts:<listed=participle> la|-3,3
sorts:<listed=participle> mi_ha|-7,7
sorts:<listed=participle> un|2,-2
sorts:<listed=past> #|4,-4
sorts:<listed=past> .|2,-2
sorts:<listed=past> <price>|-6,6
sorts:<listed=past> <unlisted=word>|-4,4
sorts:<listed=past> at|-4,4
sorts:<listed=past> a|3,-3
sorts:<listed=past> for|-4,4
sorts:<listed=past> in|-3,3
sorts:<listed=past> me|4,-4
sorts:<listed=past> myself|8,-8
sorts:<listed=past> to|-8,8
sorts:<listed=past> up|6,-6
sorts:<listed=word> #|-5,5
sorts:<listed=word> ,|3,-3
sorts:<listed=word> .|-4,4
sorts:<listed=word> :|2,-2
sorts:<listed=word> <bill>|-3,3
sorts:<listed=word> <expense>|8,-8
sorts:<listed=word> <healthKind>|3,-3
sorts:<listed=word> <income>|4,-4
sorts:<listed=word> <label>|9,-9
sorts:<listed=word> <listed=infinitive>|9,-9
sorts:<listed=word> <listed=past>|12,-12
sorts:<listed=word> <listed=word>|2,-2
sorts:<listed=word> <money>|2,-2
sorts:<listed=word> <paperwork>|4,-4
sorts:<listed=word> <payer>|-5,5
sorts:<listed=word> <person>|-3,3
sorts:<listed=word> <price>|-1,1
sorts:<listed=word> <shop>|-5,5
sorts:<listed=word> <task>|3,-3
sorts:<listed=word> <unlisted=participle>|8,-8
sorts:<listed=word> <unlisted=word>|6,-6
sorts:<listed=word> again|4,-4
sorts:<listed=word> ai|5,-5
sorts:<listed=word> all|-5,5
sorts:<listed=word> al|-3,3
sorts:<listed=word> and|6,-6
sorts:<listed=word> at|-5,5
sorts:<listed=word> a|-1,1
sorts:<listed=word> before|-5,5
sorts:<listed=word> che|3,-3
sorts:<listed=word> con|2,-2
sorts:<listed=word> day|6,-6
sorts:<listed=word> da|7,-7
sorts:<listed=word> della|2,-2
sorts:<listed=word> delle|4,-4
sorts:<listed=word> del|2,-2
sorts:<listed=word> di|-8,8
sorts:<listed=word> down|-7,7
sorts:<listed=word> e|3,-3
sorts:<listed=word> from|-8,8
sorts:<listed=word> gave|-7,7
sorts:<listed=word> got|3,-3
sorts:<listed=word> had|-4,4
sorts:<listed=word> ha|4,-4
sorts:<listed=word> ho|3,-3
sorts:<listed=word> in|-3,3
sorts:<listed=word> is|-5,5
sorts:<listed=word> la|-7,7
sorts:<listed=word> night|4,-4
sorts:<listed=word> no|6,-6
sorts:<listed=word> of|4,-4
sorts:<listed=word> on|1,-1
sorts:<listed=word> out|4,-4
sorts:<listed=word> paid|3,-3
sorts:<listed=word> per|-2,2
sorts:<listed=word> su|-3,3
sorts:<listed=word> s|-5,5
sorts:<listed=word> that|4,-4
sorts:<listed=word> the|-1,1
sorts:<listed=word> to|-2,2
sorts:<listed=word> up|6,-6
sorts:<listed=word> was|-5,5
sorts:<listed=word> with|-4,4
sorts:<money> .|-3,3
sorts:<money> <expense>|-5,5
sorts:<money> <listed=word>|-5,5
sorts:<money> <price>|11,-11
sorts:<money> <unlisted=word>|4,-4
sorts:<money> del|-6,6
sorts:<money> for|3,-3
sorts:<money> of|4,-4
sorts:<mood> .|-4,4
sorts:<mood> <price>|7,-7
sorts:<mood> <unlisted=word>|3,-3
sorts:<mood> da|5,-5
sorts:<mood> il|-8,8
sorts:<paperwork> #|7,-7
sorts:<paperwork> ,|2,-2
sorts:<paperwork> .|-3,3
sorts:<paperwork> <price>|7,-7
sorts:<paperwork> <unlisted=word>|3,-3
sorts:<paperwork> da|-5,5
sorts:<paperwork> di|1,-1
sorts:<paperwork> for|5,-5
sorts:<paperwork> the|7,-7
sorts:<payer> <label>|-6,6
sorts:<payer> <listed=word>|-3,3
sorts:<payer> <price>|3,-3
sorts:<payer> <unlisted=word>|-5,5
sorts:<payer> del|-3,3
sorts:<payer> e|3,-3
sorts:<payer> in|-5,5
sorts:<payer> s|3,-3
sorts:<person> ,|7,-7
sorts:<person> .|3,-3
sorts:<person> :|-5,5
sorts:<person> <expense>|6,-6
sorts:<person> <listed=word>|-4,4
sorts:<person> <price>|6,-6
sorts:<person> <unlisted=past>|-3,3
sorts:<person> <unlisted=word>|11,-11
sorts:<person> and|-6,6
sorts:<person> e|-6,6
sorts:<person> for|4,-4
sorts:<person> gave|6,-6
sorts:<person> got|-4,4
sorts:<person> has|3,-3
sorts:<person> ha|2,-2
sorts:<person> in|3,-3
sorts:<person> is|-11,11
sorts:<person> i|-7,7
sorts:<person> mi_ha|2,-2
sorts:<person> si|-5,5
sorts:<person> spent|4,-4
sorts:<person> s|-2,2
sorts:<person> who|-6,6
sorts:<person> won|5,-5
sorts:<price> #|-10,10
sorts:<price> +|5,-5
sorts:<price> ,|-1,1
sorts:<price> .|2,-2
sorts:<price> /|5,-5
sorts:<price> <expense>|-2,2
sorts:<price> <healthKind>|-4,4
sorts:<price> <income>|6,-6
sorts:<price> <label>|-12,12
sorts:<price> <listed=infinitive>|7,-7
sorts:<price> <listed=participle>|-5,5
sorts:<price> <listed=past>|-10,10
sorts:<price> <listed=word>|-12,12
sorts:<price> <money>|-4,4
sorts:<price> <mood>|-5,5
sorts:<price> <paperwork>|-8,8
sorts:<price> <payer>|-5,5
sorts:<price> <person>|-10,10
sorts:<price> <read>|3,-3
sorts:<price> <shop>|-8,8
sorts:<price> <sport>|-5,5
sorts:<price> <task>|-7,7
sorts:<price> <unlisted=participle>|-8,8
sorts:<price> <unlisted=past>|-3,3
sorts:<price> <unlisted=word>|-10,10
sorts:<price> <work>|-6,6
sorts:<price> a_night|7,-7
sorts:<price> a_notte|4,-4
sorts:<price> a_testa|-3,3
sorts:<price> again|-3,3
sorts:<price> al_giorno|4,-4
sorts:<price> alle|3,-3
sorts:<price> allo|3,-3
sorts:<price> all|-3,3
sorts:<price> al|1,-1
sorts:<price> ancora|3,-3
sorts:<price> and|-9,9
sorts:<price> arrivati|4,-4
sorts:<price> arrived|3,-3
sorts:<price> as|3,-3
sorts:<price> at|2,-2
sorts:<price> a|11,-11
sorts:<price> back|4,-4
sorts:<price> before|-2,2
sorts:<price> by|-1,1
sorts:<price> cash|3,-3
sorts:<price> che|3,-3
sorts:<price> col|-4,4
sorts:<price> con|4,-4
sorts:<price> da_pagare|1,-1
sorts:<price> dalla|4,-4
sorts:<price> dal|-3,3
sorts:<price> da|-2,2
sorts:<price> del|2,-2
sorts:<price> di|1,-1
sorts:<price> done|-5,5
sorts:<price> dopo|-3,3
sorts:<price> due|5,-5
sorts:<price> each|4,-4
sorts:<price> extra|8,-8
sorts:<price> e|2,-2
sorts:<price> fine|5,-5
sorts:<price> for|5,-5
sorts:<price> from|6,-6
sorts:<price> got|-5,5
sorts:<price> has|-6,6
sorts:<price> ha|-5,5
sorts:<price> il|-6,6
sorts:<price> im|6,-6
sorts:<price> in_tutto|-3,3
sorts:<price> into|6,-6
sorts:<price> in|1,-1
sorts:<price> is|-4,4
sorts:<price> i|2,-2
sorts:<price> l_ora|4,-4
sorts:<price> l_una|3,-3
sorts:<price> l_uno|2,-2
sorts:<price> la|3,-3
sorts:<price> lol|4,-4
sorts:<price> l|3,-3
sorts:<price> ma|-4,4
sorts:<price> more|-7,7
sorts:<price> nel|3,-3
sorts:<price> not|-7,7
sorts:<price> now|-4,4
sorts:<price> of|-8,8
sorts:<price> on|-2,2
sorts:<price> out_of|-3,3
sorts:<price> out|5,-5
sorts:<price> paid|1,-1
sorts:<price> per_le|2,-2
sorts:<price> plus|5,-5
sorts:<price> presa|-5,5
sorts:<price> presi|3,-3
sorts:<price> received|2,-2
sorts:<price> rounds_of|-5,5
sorts:<price> scade|3,-3
sorts:<price> sent|3,-3
sorts:<price> still|5,-5
sorts:<price> sul|2,-2
sorts:<price> su|-3,3
sorts:<price> the|-4,4
sorts:<price> this|3,-3
sorts:<price> to|3,-3
sorts:<price> troppo|7,-7
sorts:<price> twice|-6,6
sorts:<price> una|-5,5
sorts:<price> un|4,-4
sorts:<price> wants|-7,7
sorts:<price> w|-3,3
sorts:<price> x|-1,1
sorts:<read> ,|-3,3
sorts:<read> .|-1,1
sorts:<read> <expense>|5,-5
sorts:<read> <listed=word>|13,-13
sorts:<read> <price>|1,-1
sorts:<read> <read>|3,-3
sorts:<read> <shop>|3,-3
sorts:<read> <work>|8,-8
sorts:<read> al|-6,6
sorts:<read> a|3,-3
sorts:<read> di|-3,3
sorts:<read> e|3,-3
sorts:<read> ho|-2,2
sorts:<read> of|3,-3
sorts:<read> scorso|4,-4
sorts:<shop> #|-2,2
sorts:<shop> ,|10,-10
sorts:<shop> .|9,-9
sorts:<shop> :|3,-3
sorts:<shop> <expense>|5,-5
sorts:<shop> <healthKind>|4,-4
sorts:<shop> <listed=past>|-7,7
sorts:<shop> <listed=word>|5,-5
sorts:<shop> <price>|6,-6
sorts:<shop> <read>|6,-6
sorts:<shop> <shop>|-5,5
sorts:<shop> <unlisted=participle>|4,-4
sorts:<shop> <unlisted=word>|2,-2
sorts:<shop> <work>|-4,4
sorts:<shop> account|3,-3
sorts:<shop> al|2,-2
sorts:<shop> and|-3,3
sorts:<shop> at|-4,4
sorts:<shop> by|-7,7
sorts:<shop> cost|2,-2
sorts:<shop> del|6,-6
sorts:<shop> di|2,-2
sorts:<shop> e|-8,8
sorts:<shop> for|-1,1
sorts:<shop> got|-3,3
sorts:<shop> has|-5,5
sorts:<shop> ho|-3,3
sorts:<shop> in|2,-2
sorts:<shop> is|-4,4
sorts:<shop> la|-5,5
sorts:<shop> mi_ha|2,-2
sorts:<shop> mi|-7,7
sorts:<shop> of|-6,6
sorts:<shop> per|4,-4
sorts:<shop> took|4,-4
sorts:<shop> to|7,-7
sorts:<shop> wants|-5,5
sorts:<sport> .|5,-5
sorts:<sport> <listed=word>|2,-2
sorts:<sport> <price>|-8,8
sorts:<sport> <read>|-9,9
sorts:<sport> <shop>|3,-3
sorts:<sport> <unlisted=word>|8,-8
sorts:<task> #|-9,9
sorts:<task> <expense>|-3,3
sorts:<task> <listed=word>|6,-6
sorts:<task> <price>|3,-3
sorts:<task> <shop>|5,-5
sorts:<task> <unlisted=word>|10,-10
sorts:<task> a|6,-6
sorts:<task> for|2,-2
sorts:<task> il|-2,2
sorts:<task> in|-6,6
sorts:<task> la|4,-4
sorts:<task> on|6,-6
sorts:<task> the|-4,4
sorts:<task> to|-3,3
sorts:<task> up|-7,7
sorts:<unlisted=future> <price>|6,-6
sorts:<unlisted=infinitive> .|-3,3
sorts:<unlisted=infinitive> <price>|5,-5
sorts:<unlisted=infinitive> a|-6,6
sorts:<unlisted=infinitive> da|-5,5
sorts:<unlisted=infinitive> il|-3,3
sorts:<unlisted=infinitive> l|-4,4
sorts:<unlisted=participle> #|3,-3
sorts:<unlisted=participle> ,|10,-10
sorts:<unlisted=participle> .|-4,4
sorts:<unlisted=participle> <price>|2,-2
sorts:<unlisted=participle> con|-9,9
sorts:<unlisted=participle> del|-5,5
sorts:<unlisted=participle> di|5,-5
sorts:<unlisted=participle> i|5,-5
sorts:<unlisted=participle> la|11,-11
sorts:<unlisted=participle> l|6,-6
sorts:<unlisted=participle> sul|4,-4
sorts:<unlisted=past> #|-5,5
sorts:<unlisted=past> <expense>|-3,3
sorts:<unlisted=past> <price>|3,-3
sorts:<unlisted=word> #|1,-1
sorts:<unlisted=word> .|-2,2
sorts:<unlisted=word> :|-5,5
sorts:<unlisted=word> <expense>|8,-8
sorts:<unlisted=word> <healthKind>|4,-4
sorts:<unlisted=word> <income>|5,-5
sorts:<unlisted=word> <label>|7,-7
sorts:<unlisted=word> <listed=infinitive>|6,-6
sorts:<unlisted=word> <listed=past>|2,-2
sorts:<unlisted=word> <listed=word>|-2,2
sorts:<unlisted=word> <money>|4,-4
sorts:<unlisted=word> <mood>|2,-2
sorts:<unlisted=word> <paperwork>|2,-2
sorts:<unlisted=word> <price>|3,-3
sorts:<unlisted=word> <read>|-10,10
sorts:<unlisted=word> <shop>|8,-8
sorts:<unlisted=word> <task>|8,-8
sorts:<unlisted=word> <unlisted=participle>|4,-4
sorts:<unlisted=word> <unlisted=past>|5,-5
sorts:<unlisted=word> <unlisted=word>|4,-4
sorts:<unlisted=word> about|-4,4
sorts:<unlisted=word> all|-6,6
sorts:<unlisted=word> al|-6,6
sorts:<unlisted=word> at|-1,1
sorts:<unlisted=word> a|-1,1
sorts:<unlisted=word> back|3,-3
sorts:<unlisted=word> bought|8,-8
sorts:<unlisted=word> by|9,-9
sorts:<unlisted=word> card|-5,5
sorts:<unlisted=word> che|3,-3
sorts:<unlisted=word> ci|-5,5
sorts:<unlisted=word> dal|-8,8
sorts:<unlisted=word> da|-11,11
sorts:<unlisted=word> dell|-3,3
sorts:<unlisted=word> del|-7,7
sorts:<unlisted=word> di|8,-8
sorts:<unlisted=word> down|-4,4
sorts:<unlisted=word> e|3,-3
sorts:<unlisted=word> for|-2,2
sorts:<unlisted=word> from|-4,4
sorts:<unlisted=word> fuori|-6,6
sorts:<unlisted=word> gave|-5,5
sorts:<unlisted=word> got|4,-4
sorts:<unlisted=word> has|4,-4
sorts:<unlisted=word> ha|2,-2
sorts:<unlisted=word> ho|-2,2
sorts:<unlisted=word> il|5,-5
sorts:<unlisted=word> in_vetrina|-5,5
sorts:<unlisted=word> in|2,-2
sorts:<unlisted=word> is|-6,6
sorts:<unlisted=word> i|3,-3
sorts:<unlisted=word> la|5,-5
sorts:<unlisted=word> lost|9,-9
sorts:<unlisted=word> lot|-7,7
sorts:<unlisted=word> me|2,-2
sorts:<unlisted=word> mi_ha|-3,3
sorts:<unlisted=word> mi|4,-4
sorts:<unlisted=word> my|5,-5
sorts:<unlisted=word> of|7,-7
sorts:<unlisted=word> on|-8,8
sorts:<unlisted=word> owes_me|1,-1
sorts:<unlisted=word> owes|4,-4
sorts:<unlisted=word> paid|1,-1
sorts:<unlisted=word> per|4,-4
sorts:<unlisted=word> sent|2,-2
sorts:<unlisted=word> set|-6,6
sorts:<unlisted=word> si|6,-6
sorts:<unlisted=word> sono|3,-3
sorts:<unlisted=word> spent|7,-7
sorts:<unlisted=word> su|6,-6
sorts:<unlisted=word> s|8,-8
sorts:<unlisted=word> wants|6,-6
sorts:<unlisted=word> was|3,-3
sorts:<unlisted=word> won|9,-9
sorts:<unlisted=word> x|6,-6
sorts:<work> #|-3,3
sorts:<work> ,|-1,1
sorts:<work> .|-3,3
sorts:<work> <income>|-4,4
sorts:<work> <listed=word>|-4,4
sorts:<work> <money>|3,-3
sorts:<work> <paperwork>|-4,4
sorts:<work> <price>|2,-2
sorts:<work> <read>|5,-5
sorts:<work> <task>|-4,4
sorts:<work> <unlisted=participle>|-7,7
sorts:<work> <unlisted=word>|12,-12
sorts:<work> <work>|2,-2
sorts:<work> at|-6,6
sorts:<work> a|-3,3
sorts:<work> by|-7,7
sorts:<work> da|9,-9
sorts:<work> dei|4,-4
sorts:<work> e|-4,4
sorts:<work> for|-10,10
sorts:<work> ha|6,-6
sorts:<work> il|2,-2
sorts:<work> in|-2,2
sorts:<work> is|6,-6
sorts:<work> mi_deve|-3,3
sorts:<work> of|-5,5
sorts:<work> on|-6,6
sorts:<work> says|5,-5
sorts:<work> s|-5,5
sorts:<work> the|4,-4
sorts:<work> up|-8,8
sorts:<work> x|4,-4
sorts:a #|-8,8
sorts:a <expense>|5,-5
sorts:a <income>|-3,3
sorts:a <label>|7,-7
sorts:a <listed=word>|-5,5
sorts:a <money>|-5,5
sorts:a <payer>|3,-3
sorts:a <person>|1,-1
sorts:a <price>|2,-2
sorts:a <task>|8,-8
sorts:a <unlisted=word>|-3,3
sorts:a <work>|1,-1
sorts:a me|3,-3
sorts:a set|6,-6
sorts:a week|3,-3
sorts:a year|3,-3
sorts:about <price>|3,-3
sorts:account <price>|3,-3
sorts:ad <unlisted=infinitive>|-5,5
sorts:ad <unlisted=word>|5,-5
sorts:after <expense>|-9,9
sorts:after <price>|-5,5
sorts:after all|7,-7
sorts:after the|6,-6
sorts:al <expense>|2,-2
sorts:al <listed=word>|3,-3
sorts:al <payer>|3,-3
sorts:al <person>|2,-2
sorts:al <price>|-9,9
sorts:al <shop>|-3,3
sorts:al <work>|5,-5
sorts:al mese|4,-4
sorts:al mio|2,-2
sorts:all <price>|-9,9
sorts:all <work>|3,-3
sorts:alla fine|4,-4
sorts:alle <expense>|4,-4
sorts:alle <read>|-6,6
sorts:allo <expense>|-4,4
sorts:altri <price>|3,-3
sorts:an <expense>|3,-3
sorts:an <listed=word>|-5,5
sorts:an <work>|6,-6
sorts:ancora <price>|3,-3
sorts:and #|-3,3
sorts:and <expense>|10,-10
sorts:and <listed=past>|-6,6
sorts:and <listed=word>|7,-7
sorts:and <price>|-8,8
sorts:and <unlisted=word>|16,-16
sorts:and a|-3,3
sorts:and he|-3,3
sorts:and i|-3,3
sorts:and my|-3,3
sorts:and still|-7,7
sorts:and the|-5,5
sorts:and we|-5,5
sorts:anni <price>|-5,5
sorts:another <price>|3,-3
sorts:are a|-8,8
sorts:around <price>|6,-6
sorts:arrivato <price>|3,-3
sorts:arrivato il|-7,7
sorts:at #|-9,9
sorts:at <expense>|-5,5
sorts:at <label>|-8,8
sorts:at <listed=word>|-3,3
sorts:at <mood>|4,-4
sorts:at <price>|6,-6
sorts:at <read>|2,-2
sorts:at <shop>|12,-12
sorts:at <unlisted=word>|6,-6
sorts:at a|-4,4
sorts:at the|5,-5
sorts:back .|-3,3
sorts:back <price>|2,-2
sorts:back for|5,-5
sorts:back to|-4,4
sorts:bank <listed=word>|9,-9
sorts:bank <price>|4,-4
sorts:be <unlisted=word>|-9,9
sorts:before <price>|-5,5
sorts:before im|-6,6
sorts:before the|-3,3
sorts:before_i_m <price>|-6,6
sorts:bought <price>|-5,5
sorts:bought a|8,-8
sorts:by <listed=word>|-3,3
sorts:by <price>|-11,11
sorts:by <read>|6,-6
sorts:by a|4,-4
sorts:by for|4,-4
sorts:by next|-5,5
sorts:by the|-3,3
sorts:c era|3,-3
sorts:cambiati <price>|-5,5
sorts:came back|-2,2
sorts:came_in <price>|5,-5
sorts:can <listed=word>|4,-4
sorts:card <price>|6,-6
sorts:carta .|-3,3
sorts:cassa <price>|-6,6
sorts:changed to|-6,6
sorts:charge <price>|5,-5
sorts:charged <price>|2,-2
sorts:che <unlisted=past>|3,-3
sorts:che <unlisted=word>|7,-7
sorts:chiede <price>|6,-6
sorts:christmas <listed=word>|5,-5
sorts:ci sono|6,-6
sorts:cm <price>|4,-4
sorts:comprato una|3,-3
sorts:comprato un|2,-2
sorts:con <price>|-9,9
sorts:con <shop>|3,-3
sorts:con <unlisted=word>|2,-2
sorts:con i|-3,3
sorts:con la|-4,4
sorts:con le|2,-2
sorts:conto <price>|2,-2
sorts:cost <price>|1,-1
sorts:cost me|3,-3
sorts:costa <price>|6,-6
sorts:costato <price>|2,-2
sorts:could be|5,-5
sorts:d <listed=word>|6,-6
sorts:da #|5,-5
sorts:da <listed=word>|-9,9
sorts:da <read>|-6,6
sorts:da <shop>|8,-8
sorts:da <unlisted=infinitive>|-3,3
sorts:da <unlisted=word>|2,-2
sorts:da <work>|-4,4
sorts:dal <expense>|3,-3
sorts:dal <listed=word>|-4,4
sorts:dal <price>|-7,7
sorts:dal mio|3,-3
sorts:dalla <person>|3,-3
sorts:dato <price>|-2,2
sorts:day .|5,-5
sorts:day <price>|-7,7
sorts:debito di|4,-4
sorts:dei <expense>|7,-7
sorts:dei <price>|-7,7
sorts:dei <unlisted=word>|-6,6
sorts:del <expense>|-1,1
sorts:del <healthKind>|5,-5
sorts:del <listed=word>|-4,4
sorts:del <payer>|4,-4
sorts:del <person>|-7,7
sorts:del <price>|-20,20
sorts:del <unlisted=word>|-2,2
sorts:del <work>|6,-6
sorts:del mese|4,-4
sorts:del mio|5,-5
sorts:dell <expense>|-4,4
sorts:della <expense>|9,-9
sorts:della <listed=word>|4,-4
sorts:della <shop>|2,-2
sorts:della <unlisted=word>|-5,5
sorts:delle <expense>|2,-2
sorts:delle <listed=word>|-3,3
sorts:delle <read>|3,-3
sorts:deve ancora|2,-2
sorts:devo <price>|7,-7
sorts:devo <unlisted=infinitive>|-5,5
sorts:di #|2,-2
sorts:di <bill>|-2,2
sorts:di <exercise>|-8,8
sorts:di <expense>|-4,4
sorts:di <income>|9,-9
sorts:di <label>|-5,5
sorts:di <person>|-8,8
sorts:di <price>|3,-3
sorts:di <read>|6,-6
sorts:di <shop>|-1,1
sorts:di <unlisted=infinitive>|3,-3
sorts:di <unlisted=word>|2,-2
sorts:di <work>|3,-3
sorts:did <price>|-6,6
sorts:did not|3,-3
sorts:done ,|-7,7
sorts:down for|-7,7
sorts:down to|3,-3
sorts:due ,|-4,4
sorts:due <read>|2,-2
sorts:e #|-3,3
sorts:e <expense>|11,-11
sorts:e <healthKind>|6,-6
sorts:e <unlisted=participle>|-2,2
sorts:e <unlisted=word>|10,-10
sorts:e <work>|4,-4
sorts:e al|-8,8
sorts:e a|-6,6
sorts:e ci|3,-3
sorts:e costato|2,-2
sorts:e il|-9,9
sorts:e la|-6,6
sorts:e le|2,-2
sorts:e sono|-3,3
sorts:e una|-4,4
sorts:e un|-5,5
sorts:e_di <price>|2,-2
sorts:earned <price>|-4,4
sorts:entro <read>|-2,2
sorts:entro fine|-4,4
sorts:entro il|8,-8
sorts:era <price>|-4,4
sorts:fatte <price>|-5,5
sorts:fatti <price>|-6,6
sorts:fatto <price>|-7,7
sorts:fatto il|4,-4
sorts:fine <read>|-3,3
sorts:first <listed=word>|6,-6
sorts:for #|5,-5
sorts:for <expense>|10,-10
sorts:for <listed=word>|2,-2
sorts:for <person>|3,-3
sorts:for <price>|-4,4
sorts:for <read>|-11,11
sorts:for <shop>|8,-8
sorts:for <unlisted=word>|2,-2
sorts:for <work>|3,-3
sorts:for an|3,-3
sorts:for a|4,-4
sorts:for her|10,-10
sorts:for his|4,-4
sorts:from #|6,-6
sorts:from <label>|-5,5
sorts:from <price>|-8,8
sorts:from <unlisted=word>|6,-6
sorts:from a|-5,5
sorts:from me|2,-2
sorts:from my|2,-2
sorts:from the|-1,1
sorts:full day|10,-10
sorts:fuori di|-8,8
sorts:g <price>|4,-4
sorts:gave <price>|2,-2
sorts:gave <unlisted=word>|-3,3
sorts:gave him|-4,4
sorts:gave me|3,-3
sorts:gave the|2,-2
sorts:gave us|-5,5
sorts:get <price>|8,-8
sorts:get my|-3,3
sorts:giorni di|-5,5
sorts:giorno <price>|-4,4
sorts:girato <price>|-3,3
sorts:go <shop>|7,-7
sorts:goes_up_to <price>|-6,6
sorts:going_to <price>|12,-12
sorts:got <price>|2,-2
sorts:got <shop>|-6,6
sorts:got a|3,-3
sorts:got my|8,-8
sorts:ha <listed=participle>|-5,5
sorts:ha <listed=word>|12,-12
sorts:ha <unlisted=participle>|2,-2
sorts:ha comprato|4,-4
sorts:ha dato|4,-4
sorts:ha fatto|-3,3
sorts:ha pagato|2,-2
sorts:ha preso|-3,3
sorts:ha speso|4,-4
sorts:had <price>|-2,2
sorts:half of|3,-3
sorts:has <price>|8,-8
sorts:has a|-6,6
sorts:has_to be|-4,4
sorts:have <price>|4,-4
sorts:her <expense>|-6,6
sorts:her <listed=word>|-4,4
sorts:her <person>|9,-9
sorts:her <price>|8,-8
sorts:him <price>|6,-6
sorts:him a|-5,5
sorts:his <listed=word>|-6,6
sorts:his <price>|7,-7
sorts:hit <price>|-9,9
sorts:ho #|7,-7
sorts:ho <listed=participle>|-2,2
sorts:ho <listed=word>|3,-3
sorts:ho <price>|4,-4
sorts:ho <unlisted=word>|4,-4
sorts:ho <work>|-5,5
sorts:ho dato|2,-2
sorts:ho fatto|1,-1
sorts:ho messo|-2,2
sorts:ho preso|-3,3
sorts:ho ricevuto|2,-2
sorts:ho saldato|-4,4
sorts:ho speso|-3,3
sorts:ho visto|3,-3
sorts:i <expense>|3,-3
sorts:i <healthKind>|-3,3
sorts:i <listed=past>|-2,2
sorts:i <listed=word>|2,-2
sorts:i <person>|-3,3
sorts:i <price>|2,-2
sorts:i <unlisted=word>|-3,3
sorts:i <work>|-3,3
sorts:i am|-4,4
sorts:i bought|-2,2
sorts:i d_like_to|-7,7
sorts:i gave|2,-2
sorts:i got|-9,9
sorts:i have|5,-5
sorts:i ll|6,-6
sorts:i made|-4,4
sorts:i m|-4,4
sorts:i owe|4,-4
sorts:i paid|-2,2
sorts:i saw|3,-3
sorts:i shall|-5,5
sorts:i suoi|6,-6
sorts:i ve|6,-6
sorts:if we|6,-6
sorts:il #|-6,6
sorts:il <expense>|1,-1
sorts:il <healthKind>|-6,6
sorts:il <income>|-5,5
sorts:il <label>|-9,9
sorts:il <listed=word>|4,-4
sorts:il <payer>|2,-2
sorts:il <person>|5,-5
sorts:il <price>|-18,18
sorts:il <read>|7,-7
sorts:il <shop>|15,-15
sorts:il <unlisted=word>|-1,1
sorts:il <work>|1,-1
sorts:il debito|4,-4
sorts:in #|-1,1
sorts:in <healthKind>|-4,4
sorts:in <label>|-10,10
sorts:in <listed=word>|1,-1
sorts:in <money>|4,-4
sorts:in <price>|-7,7
sorts:in <read>|-3,3
sorts:in <shop>|-4,4
sorts:in <unlisted=word>|8,-8
sorts:in <work>|-7,7
sorts:in cassa|3,-3
sorts:in my|-2,2
sorts:in piu|4,-4
sorts:in week|-8,8
sorts:incassati <price>|1,-1
sorts:into the|4,-4
sorts:io <price>|5,-5
sorts:is #|-13,13
sorts:is <label>|-5,5
sorts:is <listed=word>|-3,3
sorts:is <unlisted=word>|-9,9
sorts:is about|-8,8
sorts:is at|-7,7
sorts:is a|-17,17
sorts:is due|3,-3
sorts:is in|-7,7
sorts:is still|7,-7
sorts:is the|-8,8
sorts:is_now <price>|-6,6
sorts:it .|4,-4
sorts:it <listed=word>|-5,5
sorts:it s|-4,4
sorts:it was|-10,10
sorts:kg <price>|4,-4
sorts:l <bill>|-2,2
sorts:l <expense>|4,-4
sorts:l <healthKind>|-3,3
sorts:l <listed=word>|3,-3
sorts:l <price>|-6,6
sorts:l <shop>|4,-4
sorts:l <work>|-4,4
sorts:l anno|4,-4
sorts:l ho|6,-6
sorts:la <expense>|-3,3
sorts:la <healthKind>|-7,7
sorts:la <income>|6,-6
sorts:la <listed=word>|-2,2
sorts:la <price>|-15,15
sorts:la <shop>|7,-7
sorts:la <unlisted=participle>|6,-6
sorts:la <unlisted=word>|3,-3
sorts:la mia|4,-4
sorts:la sera|-7,7
sorts:la settimana|3,-3
sorts:la sua|5,-5
sorts:lasciato <price>|1,-1
sorts:le <expense>|2,-2
sorts:le <price>|-6,6
sorts:le <unlisted=word>|8,-8
sorts:le <work>|3,-3
sorts:left <price>|-2,2
sorts:li <unlisted=word>|7,-7
sorts:li ha|-4,4
sorts:litri <price>|5,-5
sorts:lo <expense>|-8,8
sorts:lo <listed=word>|3,-3
sorts:lo <unlisted=word>|12,-12
sorts:lost <price>|5,-5
sorts:lot <price>|-6,6
sorts:m #|6,-6
sorts:m <listed=word>|-4,4
sorts:m <price>|-4,4
sorts:ma <listed=word>|-7,7
sorts:made a|5,-5
sorts:me .|5,-5
sorts:me <listed=word>|5,-5
sorts:me <price>|6,-6
sorts:me a|-6,6
sorts:meno <price>|-7,7
sorts:mese <price>|-3,3
sorts:mi <listed=word>|4,-4
sorts:mi <mood>|-4,4
sorts:mi <unlisted=word>|6,-6
sorts:mi sono|4,-4
sorts:mi_deve <price>|-1,1
sorts:mi_deve ancora|3,-3
sorts:mi_ha <listed=participle>|2,-2
sorts:mi_ha <unlisted=participle>|4,-4
sorts:mi_ha dato|-5,5
sorts:mi_hanno dato|2,-2
sorts:mia <listed=word>|6,-6
sorts:mia <person>|-1,1
sorts:mio <person>|1,-1
sorts:month ,|3,-3
sorts:month .|3,-3
sorts:moved <price>|4,-4
sorts:my #|3,-3
sorts:my <expense>|-7,7
sorts:my <healthKind>|-8,8
sorts:my <income>|3,-3
sorts:my <label>|-7,7
sorts:my <listed=word>|-1,1
sorts:my <person>|6,-6
sorts:my <price>|4,-4
sorts:my <shop>|-9,9
sorts:my <unlisted=word>|-9,9
sorts:my <work>|-4,4
sorts:my account|2,-2
sorts:my card|3,-3
sorts:my own|-3,3
sorts:n <expense>|2,-2
sorts:ne <listed=word>|-5,5
sorts:ne <unlisted=word>|-7,7
sorts:ne ho|-2,2
sorts:nel <listed=word>|-4,4
sorts:nella <listed=word>|8,-8
sorts:never <listed=word>|5,-5
sorts:next <listed=word>|4,-4
sorts:next <shop>|6,-6
sorts:niente .|-5,5
sorts:night .|-5,5
sorts:night <price>|5,-5
sorts:nights .|-4,4
sorts:no #|-9,9
sorts:no ,|-4,4
sorts:no <listed=word>|-4,4
sorts:no <price>|-10,10
sorts:no <unlisted=word>|-7,7
sorts:non <unlisted=word>|3,-3
sorts:non ho|4,-4
sorts:non li|5,-5
sorts:non l|4,-4
sorts:not <price>|-7,7
sorts:notte <price>|-4,4
sorts:now <price>|3,-3
sorts:of #|5,-5
sorts:of <listed=word>|7,-7
sorts:of <price>|3,-3
sorts:of <unlisted=word>|-4,4
sorts:of <work>|-5,5
sorts:of them|-6,6
sorts:of us|4,-4
sorts:off <price>|-5,5
sorts:off i|-6,6
sorts:offered <price>|6,-6
sorts:on #|-13,13
sorts:on <expense>|13,-13
sorts:on <price>|-3,3
sorts:on <read>|-3,3
sorts:on <unlisted=word>|5,-5
sorts:on a|3,-3
sorts:on my|-3,3
sorts:on the|-1,1
sorts:ora <price>|-8,8
sorts:our #|4,-4
sorts:our <shop>|-6,6
sorts:our <work>|7,-7
sorts:out <price>|-3,3
sorts:out at|-7,7
sorts:out for|4,-4
sorts:out_of the|2,-2
sorts:outside the|-7,7
sorts:over to|4,-4
sorts:owe <price>|3,-3
sorts:owe <unlisted=word>|2,-2
sorts:owes <price>|3,-3
sorts:owes_me <price>|-2,2
sorts:own <expense>|-6,6
sorts:pagare <price>|2,-2
sorts:pagato <price>|2,-2
sorts:paid <price>|4,-4
sorts:paid <unlisted=word>|-3,3
sorts:paid the|5,-5
sorts:paying <price>|4,-4
sorts:per <expense>|-6,6
sorts:per <listed=infinitive>|-2,2
sorts:per <read>|-3,3
sorts:per <task>|3,-3
sorts:per <unlisted=infinitive>|3,-3
sorts:per <unlisted=word>|-5,5
sorts:per <work>|5,-5
sorts:per gli|2,-2
sorts:per il|-2,2
sorts:per la|3,-3
sorts:per l|-4,4
sorts:per me|-3,3
sorts:per una|2,-2
sorts:per un|6,-6
sorts:piu <price>|-4,4
sorts:plus <price>|-3,3
sorts:prelevati <price>|3,-3
sorts:presi <price>|5,-5
sorts:preso <price>|-7,7
sorts:prima dei|-5,5
sorts:primo <label>|5,-5
sorts:put <price>|5,-5
sorts:quest anno|-4,4
sorts:reached <price>|-7,7
sorts:received <price>|-3,3
sorts:reso <price>|-4,4
sorts:ricevuti <price>|2,-2
sorts:ridati <price>|4,-4
sorts:ritirati <price>|3,-3
sorts:s #|-4,4
sorts:s <expense>|3,-3
sorts:s <healthKind>|-5,5
sorts:s <income>|4,-4
sorts:s <label>|-6,6
sorts:s <listed=word>|4,-4
sorts:s <person>|7,-7
sorts:s <price>|2,-2
sorts:s <shop>|2,-2
sorts:sacchi <price>|4,-4
sorts:saldato <price>|-4,4
sorts:saranno <price>|6,-6
sorts:saved for|3,-3
sorts:saw a|5,-5
sorts:says the|-5,5
sorts:scade <read>|4,-4
sorts:second <listed=word>|5,-5
sorts:seen a|3,-3
sorts:segna <price>|-6,6
sorts:sent <price>|-5,5
sorts:sent me|-5,5
sorts:sent the|3,-3
sorts:si <listed=word>|-7,7
sorts:si <unlisted=word>|-5,5
sorts:si e|6,-6
sorts:so <price>|3,-3
sorts:so i|4,-4
sorts:so that|-5,5
sorts:sold <price>|-4,4
sorts:solo <price>|5,-5
sorts:sono <listed=participle>|4,-4
sorts:sono <listed=word>|-4,4
sorts:sono <unlisted=participle>|7,-7
sorts:sono arrivati|5,-5
sorts:sotto i|-4,4
sorts:speso <price>|2,-2
sorts:sta <price>|6,-6
sorts:still #|11,-11
sorts:su #|-11,11
sorts:su <label>|9,-9
sorts:su <shop>|7,-7
sorts:su <unlisted=word>|3,-3
sorts:sul <expense>|2,-2
sorts:sul <unlisted=word>|-3,3
sorts:sul conto|3,-3
sorts:sulla <expense>|-8,8
sorts:sulla <unlisted=word>|-6,6
sorts:sulla mia|2,-2
sorts:suoi <price>|6,-6
sorts:test <listed=word>|-6,6
sorts:that <expense>|3,-3
sorts:that <listed=word>|-3,3
sorts:that s|5,-5
sorts:the #|1,-1
sorts:the <expense>|5,-5
sorts:the <healthKind>|-4,4
sorts:the <label>|9,-9
sorts:the <listed=word>|-5,5
sorts:the <mood>|-4,4
sorts:the <payer>|-4,4
sorts:the <person>|-4,4
sorts:the <price>|5,-5
sorts:the <read>|4,-4
sorts:the <task>|5,-5
sorts:the <unlisted=word>|-4,4
sorts:the <work>|-2,2
sorts:the atm|2,-2
sorts:the back|-3,3
sorts:the bank|-11,11
sorts:the card|-3,3
sorts:the christmas|4,-4
sorts:the first|3,-3
sorts:the last|-2,2
sorts:the night|3,-3
sorts:the other|4,-4
sorts:the weekend|4,-4
sorts:the week|4,-4
sorts:the whole|-4,4
sorts:the_end of|3,-3
sorts:they <listed=word>|4,-4
sorts:this month|-3,3
sorts:this week|4,-4
sorts:through the|-4,4
sorts:tipped the|5,-5
sorts:to #|-9,9
sorts:to <listed=word>|1,-1
sorts:to <price>|-6,6
sorts:to <task>|6,-6
sorts:to <unlisted=word>|6,-6
sorts:to come|4,-4
sorts:to get|5,-5
sorts:to last|9,-9
sorts:to me|3,-3
sorts:to my|8,-8
sorts:took the|4,-4
sorts:transfer of|5,-5
sorts:transferred <price>|2,-2
sorts:twice a|-8,8
sorts:un <expense>|5,-5
sorts:un <income>|4,-4
sorts:un <listed=word>|3,-3
sorts:un <price>|-7,7
sorts:un <work>|-4,4
sorts:una <expense>|13,-13
sorts:una <healthKind>|5,-5
sorts:una <listed=word>|-9,9
sorts:una <unlisted=word>|2,-2
sorts:una volta|-5,5
sorts:up to|8,-8
sorts:via <unlisted=word>|-4,4
sorts:vicino <price>|-4,4
sorts:viene <price>|3,-3
sorts:vinto <price>|-2,2
sorts:vista <price>|4,-4
sorts:vista a|6,-6
sorts:visto <price>|-5,5
sorts:visto a|4,-4
sorts:visto un|3,-3
sorts:voglio <listed=infinitive>|-4,4
sorts:voglio <price>|4,-4
sorts:voglio <work>|6,-6
sorts:vuole <price>|4,-4
sorts:w <price>|-4,4
sorts:w <unlisted=word>|-4,4
sorts:want <price>|2,-2
sorts:want_to <listed=word>|-7,7
sorts:wants <price>|2,-2
sorts:was <price>|1,-1
sorts:was <unlisted=word>|-5,5
sorts:we <listed=past>|3,-3
sorts:we <listed=word>|2,-2
sorts:we had|-6,6
sorts:we have|-3,3
sorts:we re|4,-4
sorts:week #|-5,5
sorts:week <price>|-4,4
sorts:who is|-7,7
sorts:whole <price>|-5,5
sorts:will_be <price>|6,-6
sorts:with my|-6,6
sorts:with the|4,-4
sorts:with_a <price>|4,-4
sorts:won <price>|11,-11
sorts:would_be <price>|4,-4
sorts:would_have been|-6,6
sorts:wouldnt <listed=word>|8,-8
sorts:x #|-4,4
sorts:x <person>|3,-3
sorts:x <price>|-3,3
sorts:x <shop>|3,-3
sorts:x <unlisted=word>|7,-7
sorts:x il|4,-4
sorts:x la|6,-6
sorts:year .|-3,3
stem:a_head|4,-4
stem:a_he|4,-4
stem:a_kilo|6,-6
stem:a_ki|7,-7
stem:a_nigh|11,-11
stem:a_ni|6,-6
stem:a_nott|6,-6
stem:a_no|6,-6
stem:a_test|-2,2
stem:a_te|-4,4
stem:abbiam|1,-1
stem:abbi|-3,3
stem:abbona|2,-2
stem:abou|-2,2
stem:abov|-9,9
stem:accant|6,-6
stem:acca|6,-6
stem:access|4,-4
stem:acce|-4,4
stem:accomp|3,-3
stem:accont|2,-2
stem:accord|-6,6
stem:accoun|3,-3
stem:acco|-1,1
stem:accred|5,-5
stem:accr|4,-4
stem:acct|4,-4
stem:acid|-8,8
stem:acquar|4,-4
stem:acquis|-4,4
stem:acqu|-1,1
stem:across|-5,5
stem:acro|-5,5
stem:addebi|8,-8
stem:adde|12,-12
stem:addo|-9,9
stem:adesiv|4,-4
stem:ades|2,-2
stem:adva|5,-5
stem:advert|8,-8
stem:adve|9,-9
stem:affitt|10,-10
stem:affi|10,-10
stem:afte|-6,6
stem:agains|5,-5
stem:agency|5,-5
stem:agenzi|8,-8
stem:agen|4,-4
stem:aggi|3,-3
stem:agosto|4,-4
stem:agos|4,-4
stem:ahme|4,-4
stem:airl|-8,8
stem:airpod|4,-4
stem:airp|4,-4
stem:al_ban|4,-4
stem:al_b|4,-4
stem:al_gio|4,-4
stem:alar|-4,4
stem:albero|-9,9
stem:albe|-4,4
stem:albu|-5,5
stem:alcove|-6,6
stem:aldi|14,-14
stem:alim|3,-3
stem:all_in|6,-6
stem:all_|4,-4
stem:allarm|-7,7
stem:alla|-5,5
stem:alle|5,-5
stem:allowa|6,-6
stem:allo|-2,2
stem:allung|-5,5
stem:allu|-3,3
stem:alme|4,-4
stem:alread|-3,3
stem:alre|-3,3
stem:alta|5,-5
stem:altezz|-8,8
stem:alte|-11,11
stem:alti|-10,10
stem:alto|-11,11
stem:altr|6,-6
stem:alzare|8,-8
stem:alza|8,-8
stem:amazon|3,-3
stem:ambo|-5,5
stem:ambula|3,-3
stem:ambu|6,-6
stem:amic|4,-4
stem:ammini|3,-3
stem:ammi|3,-3
stem:anal|7,-7
stem:anatom|-5,5
stem:anat|-6,6
stem:anch|-3,3
stem:ancora|8,-8
stem:anco|8,-8
stem:andare|-8,8
stem:andata|5,-5
stem:anda|-3,3
stem:anel|-9,9
stem:anfibi|-7,7
stem:anfi|-7,7
stem:anna|-4,4
stem:anne|-8,8
stem:annive|2,-2
stem:anni|-4,4
stem:anno|6,-6
stem:annual|3,-3
stem:annull|-3,3
stem:annu|5,-5
stem:anothe|3,-3
stem:ante|-3,3
stem:antici|6,-6
stem:anti|8,-8
stem:apar|-3,3
stem:aperit|6,-6
stem:aperto|-6,6
stem:apertu|-7,7
stem:aper|-5,5
stem:appare|9,-9
stem:appa|7,-7
stem:appe|6,-6
stem:appl|7,-7
stem:appo|-7,7
stem:appren|7,-7
stem:approv|2,-2
stem:appr|7,-7
stem:aprile|7,-7
stem:apri|16,-16
stem:aranci|-9,9
stem:aran|-10,10
stem:arca|-6,6
stem:archiv|-8,8
stem:arch|-5,5
stem:argent|-5,5
stem:arge|-5,5
stem:argo|3,-3
stem:aria|5,-5
stem:arma|-5,5
stem:arni|-5,5
stem:around|7,-7
stem:arou|8,-8
stem:arretr|-6,6
stem:arriva|-6,6
stem:arri|-7,7
stem:artico|-5,5
stem:arti|-5,5
stem:ascens|-6,6
stem:asce|-5,5
stem:asciug|-4,4
stem:ascolt|-9,9
stem:asco|-12,12
stem:aske|-8,8
stem:aspett|7,-7
stem:aspe|7,-7
stem:aspira|3,-3
stem:aspi|3,-3
stem:assegn|3,-3
stem:assemb|4,-4
stem:asse|6,-6
stem:assist|-5,5
stem:associ|3,-3
stem:asso|7,-7
stem:asta|9,-9
stem:atec|-10,10
stem:atte|-8,8
stem:atti|-5,5
stem:auct|3,-3
stem:auditi|-8,8
stem:aula|-10,10
stem:aument|7,-7
stem:aume|10,-10
stem:aunt|3,-3
stem:aurora|-5,5
stem:autist|5,-5
stem:auti|5,-5
stem:autosc|6,-6
stem:auto|5,-5
stem:avanza|-4,4
stem:avan|-4,4
stem:aven|-7,7
stem:averag|-8,8
stem:aver|-7,7
stem:avev|-6,6
stem:avut|10,-10
stem:away|9,-9
stem:aziend|2,-2
stem:azzera|-9,9
stem:azze|-9,9
stem:b_&_|10,-10
stem:b_12|-5,5
stem:babysi|10,-10
stem:baby|12,-12
stem:bacc|3,-3
stem:baci|5,-5
stem:badg|-6,6
stem:bagagl|7,-7
stem:baga|4,-4
stem:bagn|-5,5
stem:bags|-2,2
stem:bait|6,-6
stem:bakery|3,-3
stem:bake|-10,10
stem:balanc|6,-6
stem:balaya|4,-4
stem:bala|7,-7
stem:balc|5,-5
stem:bald|-9,9
stem:bale|5,-5
stem:bali|4,-4
stem:balloo|-6,6
stem:ball|-6,6
stem:bambin|-7,7
stem:bamb|-3,3
stem:banana|-8,8
stem:banc|2,-2
stem:bank|4,-4
stem:baratt|5,-5
stem:bara|7,-7
stem:barber|4,-4
stem:barbie|4,-4
stem:barb|9,-9
stem:barc|5,-5
stem:bari|-5,5
stem:barn|-4,4
stem:barolo|-7,7
stem:baro|-5,5
stem:barr|-5,5
stem:baston|-7,7
stem:bast|-11,11
stem:batc|-11,11
stem:bathro|3,-3
stem:bath|6,-6
stem:battel|-9,9
stem:batter|-6,6
stem:battut|-8,8
stem:batt|-12,12
stem:beat|-3,3
stem:beau|4,-4
stem:been|-8,8
stem:beer|3,-3
stem:before|-4,4
stem:befo|-4,4
stem:behind|5,-5
stem:behi|5,-5
stem:bell|-5,5
stem:belt|-5,5
stem:benefi|3,-3
stem:benzin|9,-9
stem:benz|7,-7
stem:bere|-5,5
stem:berlin|-5,5
stem:berl|-5,5
stem:bert|8,-8
stem:best|3,-3
stem:better|5,-5
stem:bevu|-4,4
stem:bianch|5,-5
stem:bian|-4,4
stem:biblio|-6,6
stem:bibl|-3,3
stem:bicicl|6,-6
stem:bici|-2,2
stem:bigg|-6,6
stem:biglie|9,-9
stem:bigl|6,-6
stem:bike_l|-8,8
stem:bike|-2,2
stem:bila|3,-3
stem:bimb|-5,5
stem:binari|-7,7
stem:bing|3,-3
stem:birmin|-10,10
stem:birr|3,-3
stem:birthd|5,-5
stem:birt|2,-2
stem:bitrat|-12,12
stem:bitr|-13,13
stem:bivi|-8,8
stem:blac|3,-3
stem:blades|4,-4
stem:blad|-6,6
stem:blanke|5,-5
stem:blan|10,-10
stem:blee|-10,10
stem:blen|-4,4
stem:blocca|-7,7
stem:bloc|-2,2
stem:blow|4,-4
stem:boardi|-8,8
stem:boar|-8,8
stem:boat|12,-12
stem:boba|4,-4
stem:bobi|5,-5
stem:body|-6,6
stem:boiler|-4,4
stem:boil|-3,3
stem:bollet|2,-2
stem:bollin|-4,4
stem:boll|2,-2
stem:bombol|4,-4
stem:bomb|-4,4
stem:bond|5,-5
stem:bonifi|7,-7
stem:boni|7,-7
stem:bons|7,-7
stem:bonu|12,-12
stem:booked|-3,3
stem:boos|3,-3
stem:bootca|-4,4
stem:boot|2,-2
stem:bord|-4,4
stem:bore|-11,11
stem:borrow|5,-5
stem:borr|5,-5
stem:bors|12,-12
stem:boss|-3,3
stem:both|-3,3
stem:botteg|3,-3
stem:bottle|-2,2
stem:bott|-3,3
stem:bought|8,-8
stem:boug|8,-8
stem:boul|-4,4
stem:bowled|-9,9
stem:bowlin|-6,6
stem:bowl|-10,10
stem:boxi|5,-5
stem:brai|4,-4
stem:bran|-5,5
stem:breakf|3,-3
stem:breath|-6,6
stem:brea|3,-3
stem:bren|-5,5
stem:bridge|-4,4
stem:brid|-4,4
stem:bris|-6,6
stem:broa|-2,2
stem:brok|-2,2
stem:brothe|5,-5
stem:brot|7,-7
stem:brou|4,-4
stem:brunch|-5,5
stem:brun|-3,3
stem:bubble|5,-5
stem:bubb|8,-8
stem:budget|7,-7
stem:budg|8,-8
stem:buffer|10,-10
stem:buff|5,-5
stem:bugg|6,-6
stem:builde|3,-3
stem:buildi|8,-8
stem:bulb|-6,6
stem:bullon|-7,7
stem:bull|-6,6
stem:bump|7,-7
stem:bunc|-8,8
stem:bundle|3,-3
stem:bund|3,-3
stem:bunk|-4,4
stem:bunnin|4,-4
stem:buon|5,-5
stem:burd|-7,7
stem:burr|10,-10
stem:bus_pa|4,-4
stem:bus_|7,-7
stem:busine|3,-3
stem:busi|3,-3
stem:busker|-10,10
stem:busk|-6,6
stem:bustin|6,-6
stem:bust|1,-1
stem:butche|-9,9
stem:butc|-11,11
stem:butl|7,-7
stem:butt|-3,3
stem:buye|7,-7
stem:buzz|-7,7
stem:by_the|-7,7
stem:cabl|4,-4
stem:caccia|5,-5
stem:cacc|11,-11
stem:cadu|-5,5
stem:cafe|-6,6
stem:cala|-5,5
stem:calcul|-5,5
stem:calc|-2,2
stem:caldai|-3,3
stem:call_c|8,-8
stem:call|8,-8
stem:cambia|-6,6
stem:cambio|4,-4
stem:came_i|9,-9
stem:came_o|-11,11
stem:came_t|4,-4
stem:camera|-2,2
stem:came|-3,3
stem:camici|-4,4
stem:cammin|-4,4
stem:camm|-5,5
stem:campan|5,-5
stem:camper|5,-5
stem:campus|5,-5
stem:camp|9,-9
stem:canale|-6,6
stem:cancel|5,-5
stem:canc|5,-5
stem:candid|5,-5
stem:candle|5,-5
stem:cand|7,-7
stem:cane|4,-4
stem:cani|-8,8
stem:canned|-9,9
stem:cann|5,-5
stem:canoni|-7,7
stem:cano|3,-3
stem:cantie|8,-8
stem:cantin|-4,4
stem:capann|-4,4
stem:caparr|3,-3
stem:capa|-2,2
stem:cape|2,-2
stem:capi|-5,5
stem:capo|4,-4
stem:cappel|4,-4
stem:cappot|8,-8
stem:capp|13,-13
stem:caps|5,-5
stem:captio|-7,7
stem:capt|-9,9
stem:car_pa|9,-9
stem:car_se|-11,11
stem:car_wa|4,-4
stem:car_|-5,5
stem:carame|-6,6
stem:carava|6,-6
stem:cara|3,-3
stem:carbon|7,-7
stem:carb|3,-3
stem:cardig|5,-5
stem:cardio|-4,4
stem:card|5,-5
stem:carica|-6,6
stem:cari|-8,8
stem:carl|8,-8
stem:carn|3,-3
stem:carp|6,-6
stem:carrel|7,-7
stem:carr|6,-6
stem:cart|-1,1
stem:casale|-8,8
stem:casa|-1,1
stem:casc|7,-7
stem:casell|-7,7
stem:case|-3,3
stem:cash|1,-1
stem:casi|-7,7
stem:casset|-4,4
stem:cass|-3,3
stem:castel|9,-9
stem:cat_|3,-3
stem:catalo|3,-3
stem:catani|-5,5
stem:catc|-8,8
stem:catena|-3,3
stem:catene|-5,5
stem:cateri|4,-4
stem:cate|-3,3
stem:caught|-11,11
stem:caug|-10,10
stem:caus|8,-8
stem:cauzio|3,-3
stem:cauz|2,-2
stem:cavall|6,-6
stem:cava|8,-8
stem:cavo|8,-8
stem:cctv|-6,6
stem:cedo|2,-2
stem:cedu|4,-4
stem:cell|-4,4
stem:cena|-2,2
stem:centra|-8,8
stem:centre|-5,5
stem:cent|-6,6
stem:cerami|-7,7
stem:cerc|-3,3
stem:cere|3,-3
stem:cernie|-4,4
stem:cern|-6,6
stem:cert|2,-2
stem:cestin|8,-8
stem:cest|6,-6
stem:challa|-7,7
stem:channe|-7,7
stem:chan|-3,3
stem:chapel|-7,7
stem:chap|-6,6
stem:charge|6,-6
stem:charit|4,-4
stem:char|8,-8
stem:che_mi|-8,8
stem:che_|-9,9
stem:cheape|10,-10
stem:chea|12,-12
stem:check_|6,-6
stem:checki|5,-5
stem:chec|6,-6
stem:cheese|3,-3
stem:cheque|3,-3
stem:cheq|3,-3
stem:ches|-7,7
stem:chew|7,-7
stem:chiama|-5,5
stem:chiara|-5,5
stem:chiavi|8,-8
stem:chia|4,-4
stem:chicke|4,-4
stem:chic|4,-4
stem:chiede|9,-9
stem:chiedo|11,-11
stem:chiest|9,-9
stem:chie|21,-21
stem:child_|3,-3
stem:chil|-5,5
stem:chim|6,-6
stem:chio|3,-3
stem:chip|9,-9
stem:chirop|8,-8
stem:chir|5,-5
stem:chiusa|-8,8
stem:chiuso|-5,5
stem:chiu|-8,8
stem:chlo|-5,5
stem:chol|-5,5
stem:choo|10,-10
stem:choppe|-6,6
stem:chop|-6,6
stem:christ|6,-6
stem:chri|6,-6
stem:chucke|4,-4
stem:chuc|4,-4
stem:chur|2,-2
stem:ci_h|-2,2
stem:ci_v|-5,5
stem:cicl|4,-4
stem:cili|-5,5
stem:cinema|2,-2
stem:cine|11,-11
stem:cinghi|6,-6
stem:cing|-4,4
stem:cintiq|12,-12
stem:cintur|-7,7
stem:cint|6,-6
stem:ciocch|-8,8
stem:cioc|-9,9
stem:circui|-8,8
stem:circ|-2,2
stem:cister|-7,7
stem:cist|-7,7
stem:citofo|-6,6
stem:cito|-4,4
stem:clai|5,-5
stem:clas|-4,4
stem:clav|-9,9
stem:cleane|2,-2
stem:cleare|-6,6
stem:clea|8,-8
stem:clem|-7,7
stem:client|-2,2
stem:clie|5,-5
stem:clinic|-4,4
stem:cloa|5,-5
stem:cloc|-5,5
stem:clos|-7,7
stem:clot|-4,4
stem:club|2,-2
stem:clutch|5,-5
stem:clut|5,-5
stem:coachi|8,-8
stem:coac|5,-5
stem:coat_c|-13,13
stem:coda|-6,6
stem:code|-7,7
stem:codice|-6,6
stem:codi|-7,7
stem:coffee|3,-3
stem:coff|2,-2
stem:cogn|-3,3
stem:coin|9,-9
stem:colazi|-6,6
stem:cola|-4,4
stem:cold|3,-3
stem:colest|-5,5
stem:cole|-4,4
stem:coli|-5,5
stem:collau|-5,5
stem:collea|-5,5
stem:collec|2,-2
stem:colleg|-5,5
stem:colloc|-9,9
stem:coll|-5,5
stem:colomb|4,-4
stem:colore|-6,6
stem:colori|3,-3
stem:colour|5,-5
stem:colo|-4,4
stem:coltel|5,-5
stem:colt|5,-5
stem:comand|-7,7
stem:coma|-6,6
stem:come|-2,2
stem:coming|4,-4
stem:commen|4,-4
stem:commer|-3,3
stem:commis|8,-8
stem:comm|9,-9
stem:compan|5,-5
stem:compet|9,-9
stem:compla|-7,7
stem:comple|-8,8
stem:compos|4,-4
stem:compra|8,-8
stem:compre|3,-3
stem:compro|6,-6
stem:comput|8,-8
stem:comp|9,-9
stem:comu|2,-2
stem:concim|-8,8
stem:concor|11,-11
stem:condiv|-7,7
stem:confer|5,-5
stem:confir|-9,9
stem:conf|3,-3
stem:conged|-6,6
stem:cong|-2,2
stem:coni|3,-3
stem:conn|6,-6
stem:conseg|-1,1
stem:conser|4,-4
stem:consol|-8,8
stem:consul|8,-8
stem:consum|-4,4
stem:cons|3,-3
stem:contai|-8,8
stem:contan|6,-6
stem:contat|-15,15
stem:conten|-4,4
stem:contes|5,-5
stem:contin|7,-7
stem:contri|2,-2
stem:contro|3,-3
stem:cont|2,-2
stem:conven|6,-6
stem:conver|11,-11
stem:conv|9,-9
stem:cook|3,-3
stem:cooper|3,-3
stem:coop|4,-4
stem:copa|4,-4
stem:copert|-4,4
stem:cope|-9,9
stem:coppet|10,-10
stem:coppia|-5,5
stem:copp|2,-2
stem:cora|7,-7
stem:corean|-7,7
stem:cornic|-8,8
stem:coro|4,-4
stem:corpus|9,-9
stem:corp|10,-10
stem:corrad|7,-7
stem:correg|-9,9
stem:corren|5,-5
stem:corr|-2,2
stem:cors|-9,9
stem:cosc|-8,8
stem:costat|5,-5
stem:costum|-3,3
stem:cost|19,-19
stem:couc|4,-4
stem:coul|4,-4
stem:counci|3,-3
stem:counse|5,-5
stem:coun|-8,8
stem:course|3,-3
stem:cousin|7,-7
stem:cous|9,-9
stem:cove|1,-1
stem:cracke|4,-4
stem:crac|-7,7
stem:cram|-7,7
stem:cran|-7,7
stem:crat|7,-7
stem:creden|-7,7
stem:credit|3,-3
stem:crem|4,-4
stem:cresim|-5,5
stem:cric|-7,7
stem:cristi|6,-6
stem:cris|9,-9
stem:critic|-5,5
stem:crocch|-3,3
stem:crocie|6,-6
stem:cros|6,-6
stem:cruise|-4,4
stem:crui|-4,4
stem:crying|6,-6
stem:crypto|6,-6
stem:cryp|6,-6
stem:cubi|-7,7
stem:cuccet|-12,12
stem:cucc|-3,3
stem:cucina|-8,8
stem:cuci|-7,7
stem:cuffie|6,-6
stem:cuff|5,-5
stem:cugina|-4,4
stem:cull|-8,8
stem:cups|-4,4
stem:cura|9,-9
stem:cure|5,-5
stem:curl|-6,6
stem:curr|5,-5
stem:curv|-8,8
stem:cuscin|8,-8
stem:cusc|9,-9
stem:cushio|9,-9
stem:cush|11,-11
stem:custom|-1,1
stem:cust|-4,4
stem:cutter|6,-6
stem:cutt|4,-4
stem:cycl|-6,6
stem:d_like|-8,8
stem:d_li|-7,7
stem:da_c|-7,7
stem:da_pag|2,-2
stem:da_pre|-6,6
stem:da_p|-2,2
stem:da_sal|2,-2
stem:da_s|2,-2
stem:dair|6,-6
stem:dall|7,-7
stem:dann|6,-6
stem:darg|6,-6
stem:dart|-5,5
stem:data|6,-6
stem:dati|4,-4
stem:dato|7,-7
stem:daught|-4,4
stem:daug|4,-4
stem:day_ra|8,-8
stem:day_|5,-5
stem:daycar|3,-3
stem:dayc|3,-3
stem:days|4,-4
stem:deadli|-6,6
stem:dead|-10,10
stem:deal|8,-8
stem:debb|-8,8
stem:debite|3,-3
stem:debito|6,-6
stem:debi|5,-5
stem:debt|7,-7
stem:dece|-3,3
stem:decide|7,-7
stem:deci|9,-9
stem:declin|15,-15
stem:decl|10,-10
stem:decora|4,-4
stem:deco|-4,4
stem:deduct|6,-6
stem:dedu|9,-9
stem:deep|5,-5
stem:degl|7,-7
stem:degree|-7,7
stem:degr|-4,4
stem:dell|7,-7
stem:dentis|2,-2
stem:dentro|5,-5
stem:dent|4,-4
stem:deposi|3,-3
stem:depo|5,-5
stem:derb|-5,5
stem:dermot|8,-8
stem:derm|10,-10
stem:desk|-5,5
stem:deta|5,-5
stem:detect|-7,7
stem:dete|-4,4
stem:detraz|4,-4
stem:detr|6,-6
stem:dett|14,-14
stem:deve|2,-2
stem:devo|14,-14
stem:dice|-3,3
stem:dick|-10,10
stem:didnt_|6,-6
stem:didn|8,-8
stem:died|-7,7
stem:diesel|3,-3
stem:dies|5,-5
stem:digi|-3,3
stem:dilu|-10,10
stem:diment|-5,5
stem:dining|5,-5
stem:dini|4,-4
stem:dinner|-2,2
stem:dinn|-2,2
stem:diplom|-4,4
stem:dipl|-4,4
stem:dire|5,-5
stem:diritt|7,-7
stem:diri|8,-8
stem:discou|3,-3
stem:disc|3,-3
stem:displa|7,-7
stem:disp|8,-8
stem:distin|-7,7
stem:dist|-8,8
stem:dita|12,-12
stem:ditt|2,-2
stem:diva|-2,2
stem:divide|3,-3
stem:divisa|-3,3
stem:diviso|4,-4
stem:divi|-1,1
stem:dog_|5,-5
stem:dollar|9,-9
stem:doll|7,-7
stem:dome|3,-3
stem:domino|5,-5
stem:domi|4,-4
stem:donati|3,-3
stem:donazi|3,-3
stem:dona|-2,2
stem:done|-7,7
stem:doodle|7,-7
stem:dood|8,-8
stem:door|-9,9
stem:dopo|-10,10
stem:doppia|8,-8
stem:doppio|5,-5
stem:dopp|9,-9
stem:dorm|-6,6
stem:dose|-5,5
stem:dottor|-6,6
stem:dott|-5,5
stem:double|-5,5
stem:dove|-2,2
stem:dovreb|9,-9
stem:dovrei|5,-5
stem:dovr|9,-9
stem:down|2,-2
stem:doze|3,-3
stem:dran|-4,4
stem:draw|-5,5
stem:dres|11,-11
stem:drew|-2,2
stem:dril|-7,7
stem:driver|3,-3
stem:driv|3,-3
stem:droppe|5,-5
stem:drop|-4,4
stem:drov|-8,8
stem:drug|5,-5
stem:dual|6,-6
stem:ducati|-11,11
stem:duca|-8,8
stem:dues|5,-5
stem:duncan|7,-7
stem:dunc|6,-6
stem:dunn|5,-5
stem:duol|-5,5
stem:dyla|-7,7
stem:dyso|6,-6
stem:e_di|4,-4
stem:earned|-5,5
stem:earn|11,-11
stem:ebay|4,-4
stem:ebik|10,-10
stem:editio|5,-5
stem:editor|-4,4
stem:eggs|7,-7
stem:elde|-6,6
stem:electr|8,-8
stem:elec|11,-11
stem:eletto|-9,9
stem:elettr|7,-7
stem:elet|-2,2
stem:elli|-9,9
stem:emdr|9,-9
stem:emerge|7,-7
stem:emer|9,-9
stem:empt|-6,6
stem:ends|-15,15
stem:engi|3,-3
stem:entrar|-7,7
stem:entr|-1,1
stem:envelo|-5,5
stem:enve|-2,2
stem:epig|-9,9
stem:eravam|-8,8
stem:erav|-8,8
stem:ergo|4,-4
stem:errore|-8,8
stem:erro|-12,12
stem:esca|-7,7
stem:escurs|6,-6
stem:escu|8,-8
stem:essa|-7,7
stem:esselu|4,-4
stem:essere|-4,4
stem:estate|3,-3
stem:esta|6,-6
stem:estima|12,-12
stem:esting|-7,7
stem:esti|4,-4
stem:etto|4,-4
stem:europe|-7,7
stem:eutiro|-4,4
stem:evenin|-4,4
stem:even|-3,3
stem:everyw|13,-13
stem:ever|6,-6
stem:evitat|12,-12
stem:evit|10,-10
stem:exam|-7,7
stem:exch|-4,4
stem:exit|-5,5
stem:expa|-7,7
stem:expect|-4,4
stem:expens|8,-8
stem:expe|6,-6
stem:expl|-5,5
stem:extr|6,-6
stem:eye_dr|6,-6
stem:eye_|7,-7
stem:f_24|-3,3
stem:fabbro|3,-3
stem:fabb|3,-3
stem:faccia|4,-4
stem:faccio|7,-7
stem:facc|13,-13
stem:face|-5,5
stem:factor|7,-7
stem:fact|8,-8
stem:fahren|-9,9
stem:fahr|-8,8
stem:fail|11,-11
stem:fair|3,-3
stem:fall|8,-8
stem:family|-2,2
stem:fami|5,-5
stem:fantas|-6,6
stem:fant|-6,6
stem:fare|5,-5
stem:farina|-9,9
stem:fari|-6,6
stem:farmac|4,-4
stem:farm|7,-7
stem:fast|-10,10
stem:fattur|12,-12
stem:fatt|2,-2
stem:faul|-6,6
stem:favori|-8,8
stem:favo|-13,13
stem:feed|-3,3
stem:feel|7,-7
stem:fees|2,-2
stem:feli|-5,5
stem:fell|5,-5
stem:felp|5,-5
stem:felt|11,-11
stem:fenc|5,-5
stem:feri|-3,3
stem:fermen|-8,8
stem:ferm|-4,4
stem:ferrag|8,-8
stem:ferram|5,-5
stem:ferret|-9,9
stem:festiv|10,-10
stem:fest|4,-4
stem:fetc|-4,4
stem:fido|4,-4
stem:fiel|-5,5
stem:fien|-3,3
stem:fier|2,-2
stem:figlia|-3,3
stem:figlio|-2,2
stem:figl|-3,3
stem:figure|7,-7
stem:file|-4,4
stem:fili|5,-5
stem:filtro|-9,9
stem:filt|-7,7
stem:financ|10,-10
stem:fina|3,-3
stem:find|9,-9
stem:fine|6,-6
stem:finger|-6,6
stem:fing|-6,6
stem:finisc|-9,9
stem:finiti|-4,4
stem:finito|-8,8
stem:fini|-12,12
stem:fino_a|-2,2
stem:fino|-5,5
stem:firewo|4,-4
stem:fire|13,-13
stem:firm|3,-3
stem:first_|-3,3
stem:firs|-3,3
stem:fisc|3,-3
stem:fishin|-8,8
stem:fisica|-6,6
stem:fisi|-5,5
stem:fitted|11,-11
stem:fittin|4,-4
stem:fitt|13,-13
stem:fixing|5,-5
stem:flatma|4,-4
stem:flat|5,-5
stem:flea|4,-4
stem:flig|-2,2
stem:floate|6,-6
stem:floa|14,-14
stem:floo|5,-5
stem:flou|-4,4
stem:flower|5,-5
stem:flow|4,-4
stem:flui|-8,8
stem:flye|-8,8
stem:focacc|-3,3
stem:foil|-3,3
stem:follia|12,-12
stem:follow|-5,5
stem:fondo_|5,-5
stem:fondot|-9,9
stem:fond|4,-4
stem:food|8,-8
stem:footba|6,-6
stem:foot|2,-2
stem:forbic|5,-5
stem:foreca|7,-7
stem:foreig|-6,6
stem:forgot|3,-3
stem:formag|5,-5
stem:form|-3,3
stem:fornit|2,-2
stem:forn|-1,1
stem:fors|11,-11
stem:fotogr|-3,3
stem:frames|-13,13
stem:fram|-8,8
stem:franch|4,-4
stem:fran|4,-4
stem:fratel|-4,4
stem:frat|-2,2
stem:frecce|-7,7
stem:frec|-7,7
stem:fred|-8,8
stem:free|-2,2
stem:french|-5,5
stem:fren|-4,4
stem:freq|-10,10
stem:frie|5,-5
stem:friggi|10,-10
stem:frit|-4,4
stem:from|7,-7
stem:fron|-3,3
stem:fros|-4,4
stem:frulla|6,-6
stem:frut|3,-3
stem:fuel|3,-3
stem:full|6,-6
stem:fund|12,-12
stem:fune|-2,2
stem:furn|3,-3
stem:gabbia|-13,13
stem:gabb|-11,11
stem:gall|9,-9
stem:gamb|6,-6
stem:garage|-8,8
stem:garanz|7,-7
stem:gara|-4,4
stem:garden|9,-9
stem:gas_|-6,6
stem:gate_c|-6,6
stem:gatewa|-11,11
stem:gate|-13,13
stem:gaug|-9,9
stem:gave|1,-1
stem:gelato|3,-3
stem:gela|4,-4
stem:geme|3,-3
stem:gemm|9,-9
stem:genera|4,-4
stem:gene|4,-4
stem:gennai|9,-9
stem:genn|7,-7
stem:geno|-7,7
stem:gent|-7,7
stem:geomet|4,-4
stem:gess|7,-7
stem:gest|-3,3
stem:getton|3,-3
stem:gett|-5,5
stem:ghiacc|4,-4
stem:ghia|-4,4
stem:giac|-4,4
stem:gian|-8,8
stem:giappo|4,-4
stem:giap|5,-5
stem:giardi|5,-5
stem:giar|7,-7
stem:gift|7,-7
stem:ginocc|-6,6
stem:gino|-8,8
stem:gioc|13,-13
stem:giorna|14,-14
stem:giorni|-5,5
stem:giorno|-5,5
stem:gior|14,-14
stem:giradi|7,-7
stem:girato|-4,4
stem:giro|-3,3
stem:gita|7,-7
stem:giubbo|-10,10
stem:giub|-9,9
stem:giul|-4,4
stem:giuria|-9,9
stem:giur|-8,8
stem:give|5,-5
stem:glacie|-8,8
stem:glac|-7,7
stem:glasse|-7,7
stem:glasto|8,-8
stem:glas|7,-7
stem:glaz|-6,6
stem:glie|4,-4
stem:glor|-9,9
stem:gloves|-5,5
stem:glov|-6,6
stem:goal|3,-3
stem:goes_u|-9,9
stem:goes|-5,5
stem:going_|11,-11
stem:goin|9,-9
stem:golfin|6,-6
stem:golf|4,-4
stem:gommis|3,-3
stem:gommon|-8,8
stem:gone|2,-2
stem:gonn|3,-3
stem:good|-8,8
stem:got_|-10,10
stem:grac|6,-6
stem:graded|-9,9
stem:gradin|-6,6
stem:gradua|-6,6
stem:grad|-6,6
stem:graf|-8,8
stem:grammi|-5,5
stem:gram|10,-10
stem:granda|3,-3
stem:grande|4,-4
stem:grandm|3,-3
stem:grandp|-4,4
stem:gran|5,-5
stem:grap|5,-5
stem:gras|5,-5
stem:gratta|4,-4
stem:grav|-6,6
stem:grazie|7,-7
stem:graz|6,-6
stem:greg|5,-5
stem:grembi|-7,7
stem:grem|-5,5
stem:grig|-9,9
stem:grip|11,-11
stem:grocer|9,-9
stem:groc|7,-7
stem:groo|3,-3
stem:ground|10,-10
stem:grow|-7,7
stem:guadag|8,-8
stem:guad|4,-4
stem:guanti|-6,6
stem:guardi|-8,8
stem:guests|4,-4
stem:gues|-10,10
stem:guid|-3,3
stem:guil|-7,7
stem:guitar|7,-7
stem:guit|6,-6
stem:gustin|-10,10
stem:gust|-13,13
stem:gutter|4,-4
stem:gutt|4,-4
stem:haircu|6,-6
stem:hair|9,-9
stem:halfor|10,-10
stem:half|8,-8
stem:hallwa|-6,6
stem:hall|-3,3
stem:hambur|5,-5
stem:hamb|7,-7
stem:hamm|-5,5
stem:hamper|5,-5
stem:hand|13,-13
stem:hann|5,-5
stem:harold|-8,8
stem:haro|-6,6
stem:has_to|-7,7
stem:has_|-8,8
stem:haul|3,-3
stem:have_t|5,-5
stem:have|5,-5
stem:headph|3,-3
stem:head|-2,2
stem:health|-4,4
stem:heal|-6,6
stem:hearin|-3,3
stem:hear|-6,6
stem:heat_p|4,-4
stem:heatin|-3,3
stem:heat|-3,3
stem:hedg|6,-6
stem:held|8,-8
stem:helmet|-9,9
stem:helm|-14,14
stem:helpli|-12,12
stem:help|-2,2
stem:henn|5,-5
stem:here|-9,9
stem:hire|6,-6
stem:his_bi|5,-5
stem:his_|6,-6
stem:histor|-6,6
stem:hist|-8,8
stem:ho_chi|4,-4
stem:ho_c|3,-3
stem:hockey|4,-4
stem:hock|4,-4
stem:hold|-5,5
stem:holida|4,-4
stem:holi|2,-2
stem:home|7,-7
stem:hono|-4,4
stem:hoodie|7,-7
stem:hood|5,-5
stem:hook|-5,5
stem:hope|-5,5
stem:hopi|3,-3
stem:hors|7,-7
stem:hose|4,-4
stem:hospit|6,-6
stem:hostel|2,-2
stem:host|-3,3
stem:hote|-2,2
stem:hour|4,-4
stem:house_|8,-8
stem:humidi|-10,10
stem:humi|-7,7
stem:husb|7,-7
stem:hydrau|10,-10
stem:hymn|-12,12
stem:i_miei|2,-2
stem:i_mi|3,-3
stem:ibup|-8,8
stem:icloud|4,-4
stem:idea|7,-7
stem:idraul|5,-5
stem:idra|5,-5
stem:ielt|-10,10
stem:if_i|4,-4
stem:ikea|4,-4
stem:ilaria|7,-7
stem:ilar|7,-7
stem:imbott|-7,7
stem:imbo|-13,13
stem:impast|4,-4
stem:impa|9,-9
stem:impe|6,-6
stem:impi|5,-5
stem:implan|6,-6
stem:impl|6,-6
stem:impost|-5,5
stem:in_a|7,-7
stem:in_c|5,-5
stem:in_m|4,-4
stem:in_off|5,-5
stem:in_o|6,-6
stem:in_p|5,-5
stem:in_tut|-2,2
stem:in_t|-3,3
stem:in_vet|-6,6
stem:in_v|-4,4
stem:incass|3,-3
stem:inca|-5,5
stem:incent|7,-7
stem:ince|6,-6
stem:inchio|7,-7
stem:inch|4,-4
stem:inci|-6,6
stem:incl|3,-3
stem:inco|-3,3
stem:increa|-6,6
stem:incr|-5,5
stem:inde|6,-6
stem:indiet|4,-4
stem:indi|-5,5
stem:inferm|5,-5
stem:infe|6,-6
stem:infi|10,-10
stem:ingles|-3,3
stem:ingl|-5,5
stem:ingran|8,-8
stem:ingres|2,-2
stem:ingrid|6,-6
stem:ingr|7,-7
stem:insa|5,-5
stem:insegn|-3,3
stem:insolu|5,-5
stem:inso|7,-7
stem:inspec|-5,5
stem:insp|-5,5
stem:instal|3,-3
stem:inst|8,-8
stem:insu|4,-4
stem:integr|5,-5
stem:intera|-5,5
stem:intere|3,-3
stem:interf|-9,9
stem:intern|5,-5
stem:interv|-3,3
stem:inte|-2,2
stem:into|-1,1
stem:inva|-7,7
stem:invert|-5,5
stem:invest|9,-9
stem:inve|3,-3
stem:invi|-3,3
stem:invoic|9,-9
stem:invo|2,-2
stem:iris|4,-4
stem:ironma|9,-9
stem:iron|3,-3
stem:is_now|-6,6
stem:is_n|-3,3
stem:iscrit|-9,9
stem:iscriz|7,-7
stem:iscr|-7,7
stem:ista|6,-6
stem:italia|-7,7
stem:ital|-11,11
stem:item|-6,6
stem:jacket|3,-3
stem:jack|5,-5
stem:jean|5,-5
stem:jess|5,-5
stem:jogg|-7,7
stem:joiner|6,-6
stem:join|6,-6
stem:jordan|9,-9
stem:jord|10,-10
stem:jude|7,-7
stem:judg|-6,6
stem:july|5,-5
stem:jumped|6,-6
stem:jump|5,-5
stem:june|-4,4
stem:juni|-4,4
stem:just|2,-2
stem:kara|-5,5
stem:kate|4,-4
stem:kati|8,-8
stem:keba|3,-3
stem:keep|-2,2
stem:kept|-3,3
stem:kett|5,-5
stem:key_|-4,4
stem:keyc|9,-9
stem:keys|6,-6
stem:kicked|-4,4
stem:kick|5,-5
stem:kids|2,-2
stem:kindle|3,-3
stem:kirs|6,-6
stem:kitc|3,-3
stem:klarna|3,-3
stem:klar|4,-4
stem:knee|5,-5
stem:knit|6,-6
stem:knoc|4,-4
stem:l_or|3,-3
stem:l_un|5,-5
stem:labe|7,-7
stem:labour|7,-7
stem:labo|3,-3
stem:ladder|-7,7
stem:ladd|-8,8
stem:laid|-7,7
stem:lamb|4,-4
stem:lampad|-2,2
stem:lamp|-1,1
stem:lana|-5,5
stem:landed|-2,2
stem:landin|5,-5
stem:landlo|-2,2
stem:land|2,-2
stem:larg|-13,13
stem:lascia|9,-9
stem:lasc|7,-7
stem:lase|5,-5
stem:last|1,-1
stem:late|-6,6
stem:latt|2,-2
stem:laundr|-2,2
stem:laun|2,-2
stem:laurea|-7,7
stem:laur|-9,9
stem:lavagg|6,-6
stem:lavand|-3,3
stem:lavare|-9,9
stem:lavora|3,-3
stem:lavo|3,-3
stem:layers|-8,8
stem:laye|-9,9
stem:lead|-6,6
stem:leaf|3,-3
stem:league|5,-5
stem:leag|6,-6
stem:lear|-6,6
stem:leas|4,-4
stem:leav|-6,6
stem:lectur|-3,3
stem:lect|-3,3
stem:leed|-9,9
stem:left|-2,2
stem:legger|-4,4
stem:lego_s|-11,11
stem:lego|-3,3
stem:leic|6,-6
stem:lent|-7,7
stem:lesson|10,-10
stem:less|11,-11
stem:lettie|4,-4
stem:lettin|-3,3
stem:lettur|-5,5
stem:lett|-4,4
stem:lezion|-1,1
stem:libera|-12,12
stem:libe|-13,13
stem:licenz|3,-3
stem:lice|4,-4
stem:lift|-2,2
stem:lights|9,-9
stem:like|7,-7
stem:lime|3,-3
stem:line|9,-9
stem:lion|-4,4
stem:liquid|3,-3
stem:liqu|7,-7
stem:lire|8,-8
stem:lisa|7,-7
stem:listed|-5,5
stem:listin|8,-8
stem:list|3,-3
stem:litr|-3,3
stem:littma|4,-4
stem:liut|5,-5
stem:livell|7,-7
stem:live|2,-2
stem:livi|-10,10
stem:load|-4,4
stem:loan|8,-8
stem:lock|-2,2
stem:loft|-7,7
stem:londra|3,-3
stem:lond|4,-4
stem:long|-4,4
stem:looked|4,-4
stem:lookin|5,-5
stem:look|7,-7
stem:lord|9,-9
stem:lost|1,-1
stem:lotter|7,-7
stem:lott|5,-5
stem:lowe|-8,8
stem:luca|6,-6
stem:lucche|-8,8
stem:lucc|-5,5
stem:luce|-2,2
stem:luggag|-7,7
stem:lugg|-7,7
stem:lumi|4,-4
stem:luna|5,-5
stem:lunc|2,-2
stem:lung|-7,7
stem:macboo|6,-6
stem:macchi|7,-7
stem:macc|-1,1
stem:macell|6,-6
stem:mace|8,-8
stem:machin|14,-14
stem:mach|15,-15
stem:madame|10,-10
stem:mada|5,-5
stem:made|2,-2
stem:madr|-2,2
stem:maes|3,-3
stem:maga|-2,2
stem:magg|2,-2
stem:magi|5,-5
stem:magl|-8,8
stem:magnes|5,-5
stem:magnet|4,-4
stem:magn|7,-7
stem:main|-10,10
stem:make|-2,2
stem:mal_di|-6,6
stem:mal_|-6,6
stem:mala|4,-4
stem:male|7,-7
stem:mall|6,-6
stem:mancia|5,-5
stem:manc|-1,1
stem:mangia|-7,7
stem:mangim|4,-4
stem:manife|7,-7
stem:mani|15,-15
stem:mano|8,-8
stem:mansar|-5,5
stem:marc|2,-2
stem:mare|-5,5
stem:marghe|10,-10
stem:marg|12,-12
stem:marito|4,-4
stem:mari|-3,3
stem:marked|-6,6
stem:market|3,-3
stem:marm|3,-3
stem:marr|4,-4
stem:martin|-10,10
stem:mart|-5,5
stem:masc|3,-3
stem:mash|-9,9
stem:maso|-7,7
stem:mass|3,-3
stem:matc|-3,3
stem:matera|8,-8
stem:matern|-5,5
stem:math|-9,9
stem:matine|-7,7
stem:mati|-4,4
stem:matric|-8,8
stem:matr|-10,10
stem:matter|-5,5
stem:matt|-5,5
stem:matura|8,-8
stem:maturi|-9,9
stem:matu|3,-3
stem:maur|6,-6
stem:mayb|3,-3
stem:meal|2,-2
stem:mean|4,-4
stem:measur|-5,5
stem:meas|-7,7
stem:meat|4,-4
stem:mecc|2,-2
stem:medici|6,-6
stem:medico|-4,4
stem:medi|-7,7
stem:meetin|-8,8
stem:meet|-8,8
stem:melato|4,-4
stem:mela|6,-6
stem:member|-2,2
stem:memori|-9,9
stem:memo|-10,10
stem:meno|-3,3
stem:mensil|7,-7
stem:mens|1,-1
stem:menu|8,-8
stem:mercat|-6,6
stem:mese|6,-6
stem:meta|4,-4
stem:mete|5,-5
stem:metfor|-7,7
stem:metf|-8,8
stem:metron|-11,11
stem:metr|-10,10
stem:metter|11,-11
stem:mett|22,-22
stem:mi_dev|3,-3
stem:mi_d|1,-1
stem:mi_ha_|2,-2
stem:mi_han|5,-5
stem:mi_h|-3,3
stem:mi_res|-5,5
stem:mi_r|-9,9
stem:microc|6,-6
stem:micros|7,-7
stem:micr|7,-7
stem:midd|6,-6
stem:midw|-7,7
stem:miei|2,-2
stem:migh|14,-14
stem:mila|-3,3
stem:mileag|4,-4
stem:mile|7,-7
stem:mili|-7,7
stem:milk|5,-5
stem:mill|2,-2
stem:milo|4,-4
stem:mind|6,-6
stem:mine|4,-4
stem:minimo|14,-14
stem:minimu|6,-6
stem:mini|15,-15
stem:minu|-4,4
stem:missin|-4,4
stem:missio|5,-5
stem:misure|-7,7
stem:misu|-8,8
stem:mixe|3,-3
stem:mocass|-9,9
stem:mock|-8,8
stem:mode|-12,12
stem:moglie|5,-5
stem:mogl|4,-4
stem:moistu|-5,5
stem:mois|-5,5
stem:moll|-4,4
stem:mone|6,-6
stem:monito|-4,4
stem:moni|-6,6
stem:monopa|5,-5
stem:monste|3,-3
stem:mons|3,-3
stem:montat|3,-3
stem:monthl|5,-5
stem:mont|11,-11
stem:moorcr|9,-9
stem:moorin|-12,12
stem:more_t|4,-4
stem:more|-7,7
stem:mornin|-8,8
stem:morn|-9,9
stem:moro|8,-8
stem:mortga|3,-3
stem:mort|2,-2
stem:mosche|-6,6
stem:most|-4,4
stem:moth|-6,6
stem:motore|5,-5
stem:motori|6,-6
stem:moto|-2,2
stem:moul|-7,7
stem:move|-5,5
stem:moving|5,-5
stem:movi|5,-5
stem:much|5,-5
stem:mull|5,-5
stem:mult|8,-8
stem:munr|-5,5
stem:mura|3,-3
stem:museum|9,-9
stem:muse|5,-5
stem:musi|6,-6
stem:must_b|-9,9
stem:must|6,-6
stem:mutu|-7,7
stem:my_p|3,-3
stem:my_sha|2,-2
stem:my_s|2,-2
stem:nail|5,-5
stem:napo|-4,4
stem:nastro|-3,3
stem:nata|5,-5
stem:nation|-4,4
stem:navett|-9,9
stem:nave|-8,8
stem:navi|5,-5
stem:nearly|6,-6
stem:near|-3,3
stem:neck|9,-9
stem:need_t|3,-3
stem:needle|-5,5
stem:needs_|-7,7
stem:need|-3,3
stem:nego|6,-6
stem:negr|-6,6
stem:neighb|11,-11
stem:neig|5,-5
stem:neri|7,-7
stem:nerv|-8,8
stem:nessun|-4,4
stem:ness|-4,4
stem:nett|4,-4
stem:neve|2,-2
stem:new_ye|9,-9
stem:new_|6,-6
stem:newsle|-5,5
stem:news|-5,5
stem:next|6,-6
stem:nicchi|-8,8
stem:nicc|-11,11
stem:nido|-4,4
stem:niec|-5,5
stem:niente|3,-3
stem:nien|4,-4
stem:night_|-7,7
stem:nights|-6,6
stem:nigh|-5,5
stem:nipote|-5,5
stem:nipo|-5,5
stem:no_.|5,-5
stem:no_mor|5,-5
stem:noccio|-5,5
stem:nois|-6,6
stem:nolegg|7,-7
stem:nole|3,-3
stem:nolo|6,-6
stem:nomi|-5,5
stem:nonn|-1,1
stem:noon|-4,4
stem:nose|6,-6
stem:notaio|-5,5
stem:nota|-5,5
stem:nothin|-2,2
stem:noth|-3,3
stem:nottur|-5,5
stem:nott|-12,12
stem:nova|4,-4
stem:number|-8,8
stem:numb|-8,8
stem:numero|-5,5
stem:nume|-11,11
stem:nuov|4,-4
stem:nurs|-3,3
stem:nuts|-4,4
stem:obiett|-3,3
stem:obie|2,-2
stem:occhia|3,-3
stem:occh|9,-9
stem:occupa|-6,6
stem:occu|-5,5
stem:offere|10,-10
stem:offeri|2,-2
stem:offert|4,-4
stem:offe|12,-12
stem:office|5,-5
stem:offron|6,-6
stem:offr|13,-13
stem:oil_|4,-4
stem:oliv|-4,4
stem:ombrel|-2,2
stem:ombr|-4,4
stem:on_sal|8,-8
stem:on_s|7,-7
stem:once|-3,3
stem:online|6,-6
stem:onli|5,-5
stem:opac|-9,9
stem:opened|-6,6
stem:open|4,-4
stem:optici|5,-5
stem:option|-9,9
stem:oral|-8,8
stem:orat|7,-7
stem:orches|-8,8
stem:orch|-8,8
stem:ordere|-5,5
stem:orders|-4,4
stem:orde|-5,5
stem:ordina|3,-3
stem:ordine|-4,4
stem:ordi|3,-3
stem:orga|-4,4
stem:orlo|5,-5
stem:orma|-6,6
stem:orme|-8,8
stem:orto|-5,5
stem:oste|5,-5
stem:othe|6,-6
stem:otto|3,-3
stem:ouch|7,-7
stem:out_of|1,-1
stem:out_|-2,2
stem:outsid|-7,7
stem:outs|-2,2
stem:oven|-10,10
stem:overch|4,-4
stem:overdr|10,-10
stem:overdu|3,-3
stem:overpa|3,-3
stem:overti|3,-3
stem:over|5,-5
stem:owed|4,-4
stem:owes_m|-1,1
stem:pacche|4,-4
stem:pacchi|-9,9
stem:pacc|-3,3
stem:packag|3,-3
stem:packed|-7,7
stem:pack|4,-4
stem:paddle|-5,5
stem:padd|-5,5
stem:pade|5,-5
stem:padi|-7,7
stem:padloc|-12,12
stem:padr|2,-2
stem:paes|3,-3
stem:pagame|2,-2
stem:pagare|5,-5
stem:pagata|3,-3
stem:pagati|4,-4
stem:pagato|9,-9
stem:paga|17,-17
stem:page|-4,4
stem:pagher|5,-5
stem:paghet|3,-3
stem:pagh|10,-10
stem:pagina|-7,7
stem:pagi|-5,5
stem:pago|3,-3
stem:pagt|7,-7
stem:paia|-6,6
stem:paid|10,-10
stem:painti|-8,8
stem:pain|-5,5
stem:pair|2,-2
stem:palest|7,-7
stem:pale|6,-6
stem:pali|8,-8
stem:pallet|-4,4
stem:pall|-3,3
stem:panc|-6,6
stem:pane|-3,3
stem:pani|4,-4
stem:pannel|-4,4
stem:pant|-4,4
stem:papa|-3,3
stem:papers|-4,4
stem:pape|-3,3
stem:parati|7,-7
stem:para|9,-9
stem:parcel|-10,10
stem:parche|4,-4
stem:parc|-2,2
stem:parent|5,-5
stem:pare|-3,3
stem:parish|-6,6
stem:pari|-3,3
stem:parkin|3,-3
stem:park|-2,2
stem:parl|3,-3
stem:parm|4,-4
stem:partic|-6,6
stem:partit|2,-2
stem:part|1,-1
stem:pasqua|5,-5
stem:passat|-4,4
stem:passed|7,-7
stem:passpo|-6,6
stem:pass|-7,7
stem:pastic|4,-4
stem:pastie|-8,8
stem:pastig|9,-9
stem:pata|5,-5
stem:patche|5,-5
stem:patent|-7,7
stem:pate|-3,3
stem:path|-9,9
stem:patien|-6,6
stem:patr|5,-5
stem:paul|5,-5
stem:pay_ri|11,-11
stem:pay_|12,-12
stem:payd|3,-3
stem:paying|5,-5
stem:payi|5,-5
stem:paymen|-4,4
stem:paym|4,-4
stem:paypal|7,-7
stem:payp|8,-8
stem:payrol|-3,3
stem:payr|-6,6
stem:pays|10,-10
stem:pazien|-2,2
stem:peak|-5,5
stem:pedagg|5,-5
stem:pediat|-6,6
stem:pedi|-4,4
stem:pegasu|-5,5
stem:peggio|-7,7
stem:pegg|-8,8
stem:pelleg|4,-4
stem:pellet|3,-3
stem:pendin|-3,3
stem:pend|-5,5
stem:penn|-4,4
stem:pensie|4,-4
stem:pensio|-10,10
stem:pens|3,-3
stem:people|6,-6
stem:per_le|-1,1
stem:per_|11,-11
stem:perc|-3,3
stem:perd|-9,9
stem:pergol|5,-5
stem:perg|4,-4
stem:perm|4,-4
stem:person|4,-4
stem:pers|-8,8
stem:pesa|-13,13
stem:pescar|5,-5
stem:pesc|7,-7
stem:pete|7,-7
stem:petrol|9,-9
stem:petr|9,-9
stem:peugeo|-9,9
stem:pezz|3,-3
stem:pharma|-5,5
stem:phar|-5,5
stem:phone_|2,-2
stem:photos|3,-3
stem:phot|-6,6
stem:physio|-4,4
stem:pianta|-4,4
stem:pianti|-3,3
stem:pian|-6,6
stem:piastr|-3,3
stem:piatto|-6,6
stem:piat|-12,12
stem:piazza|-4,4
stem:piaz|-6,6
stem:piccol|3,-3
stem:picc|3,-3
stem:picked|-3,3
stem:pickup|-5,5
stem:pick|-4,4
stem:pieghe|9,-9
stem:pieg|6,-6
stem:pier|-8,8
stem:pigeon|4,-4
stem:pile|-4,4
stem:pill|-2,2
stem:pilo|5,-5
stem:pint|4,-4
stem:pipe|5,-5
stem:pist|7,-7
stem:pitc|-3,3
stem:piu_di|-6,6
stem:piu_|-7,7
stem:piumin|10,-10
stem:pizz|6,-6
stem:plan_t|5,-5
stem:plante|-7,7
stem:plan|11,-11
stem:plaste|-6,6
stem:plat|-5,5
stem:played|-3,3
stem:play|-2,2
stem:plot|3,-3
stem:plum|4,-4
stem:plus|4,-4
stem:pock|4,-4
stem:podolo|5,-5
stem:podo|5,-5
stem:poke|3,-3
stem:pola|7,-7
stem:polizz|-3,3
stem:poli|-2,2
stem:pollic|3,-3
stem:poll|-5,5
stem:polt|3,-3
stem:polytu|11,-11
stem:poly|11,-11
stem:pomodo|-5,5
stem:pomp|3,-3
stem:pont|4,-4
stem:pool|2,-2
stem:popcor|8,-8
stem:popc|6,-6
stem:portar|11,-11
stem:portat|-8,8
stem:portfo|8,-8
stem:port|-1,1
stem:posa|6,-6
stem:posi|-12,12
stem:poss|5,-5
stem:post_o|3,-3
stem:postal|-6,6
stem:posted|3,-3
stem:poster|-7,7
stem:posto_|-11,11
stem:post|-1,1
stem:pota|-4,4
stem:potr|8,-8
stem:pouc|4,-4
stem:powd|6,-6
stem:powe|3,-3
stem:pranzo|-4,4
stem:pran|5,-5
stem:pratic|-3,3
stem:prat|-5,5
stem:prelev|8,-8
stem:prel|12,-12
stem:premio|11,-11
stem:prem|13,-13
stem:prende|3,-3
stem:prendo|4,-4
stem:pren|7,-7
stem:preord|5,-5
stem:prep|-6,6
stem:presen|3,-3
stem:pressi|5,-5
stem:pressu|-5,5
stem:presta|-9,9
stem:presti|-5,5
stem:pres|-3,3
stem:preven|3,-3
stem:previs|5,-5
stem:prev|9,-9
stem:prezzo|11,-11
stem:prez|11,-11
stem:priced|8,-8
stem:pric|11,-11
stem:prima_|7,-7
stem:printe|2,-2
stem:printi|5,-5
stem:prin|4,-4
stem:privat|11,-11
stem:priv|8,-8
stem:priy|-6,6
stem:probab|6,-6
stem:prob|4,-4
stem:prod|-8,8
stem:prof|-4,4
stem:proget|-5,5
stem:prog|-4,4
stem:projec|-4,4
stem:proj|-4,4
stem:promes|3,-3
stem:promet|8,-8
stem:promoz|5,-5
stem:prom|18,-18
stem:pron|-7,7
stem:proper|-3,3
stem:propon|7,-7
stem:propri|8,-8
stem:prop|9,-9
stem:pros|6,-6
stem:prot|-12,12
stem:prov|2,-2
stem:pubbli|5,-5
stem:publ|3,-3
stem:puff|-6,6
stem:pulizi|-2,2
stem:puli|3,-3
stem:pulled|-4,4
stem:pull|-5,5
stem:pump|-6,6
stem:punteg|-10,10
stem:punt|-6,6
stem:pupi|-5,5
stem:purcha|6,-6
stem:purc|5,-5
stem:puttin|11,-11
stem:putt|12,-12
stem:puzzle|-4,4
stem:puzz|-6,6
stem:quad|3,-3
stem:qual|-13,13
stem:quar|-10,10
stem:quella|-3,3
stem:quello|2,-2
stem:quel|-4,4
stem:quer|-5,5
stem:questi|-11,11
stem:questo|3,-3
stem:ques|-11,11
stem:queu|-10,10
stem:quin|5,-5
stem:quit|-5,5
stem:quiz|-7,7
stem:quotat|12,-12
stem:quoted|9,-9
stem:quotid|-7,7
stem:quot|11,-11
stem:raccol|2,-2
stem:radi|-6,6
stem:raff|4,-4
stem:raga|-2,2
stem:railca|5,-5
stem:railwa|8,-8
stem:rail|11,-11
stem:rain|-3,3
stem:raised|8,-8
stem:rais|12,-12
stem:rame|5,-5
stem:rank|-15,15
stem:ranunc|6,-6
stem:rata|7,-7
stem:rate|3,-3
stem:rathmi|9,-9
stem:rath|7,-7
stem:rating|-13,13
stem:rati|-14,14
stem:rc_a|4,-4
stem:reache|-8,8
stem:reac|-10,10
stem:read|-7,7
stem:receip|3,-3
stem:receiv|-3,3
stem:rece|3,-3
stem:recita|-5,5
stem:reci|-6,6
stem:reckon|8,-8
stem:reck|11,-11
stem:recl|4,-4
stem:reco|3,-3
stem:recrui|11,-11
stem:recr|12,-12
stem:recupe|3,-3
stem:reel|-11,11
stem:refere|-11,11
stem:refe|-8,8
stem:refill|7,-7
stem:refi|9,-9
stem:refund|3,-3
stem:refurb|8,-8
stem:refuse|10,-10
stem:refu|12,-12
stem:regala|8,-8
stem:regalo|8,-8
stem:rega|10,-10
stem:regg|-12,12
stem:region|-5,5
stem:regist|-6,6
stem:regi|-6,6
stem:rego|-7,7
stem:regula|-9,9
stem:regu|-5,5
stem:rehe|5,-5
stem:reimbu|2,-2
stem:reim|3,-3
stem:reje|9,-9
stem:rela|-5,5
stem:releas|-5,5
stem:rele|-5,5
stem:reli|3,-3
stem:rema|5,-5
stem:rememb|-3,3
stem:remova|4,-4
stem:rend|4,-4
stem:renewa|13,-13
stem:rene|16,-16
stem:rental|3,-3
stem:rent|12,-12
stem:repaid|2,-2
stem:repair|6,-6
stem:repart|-5,5
stem:repa|4,-4
stem:repeat|-11,11
stem:reperi|9,-9
stem:replac|8,-8
stem:repl|2,-2
stem:requ|4,-4
stem:resa|-7,7
stem:reserv|3,-3
stem:rese|6,-6
stem:residu|4,-4
stem:resist|10,-10
stem:resi|11,-11
stem:reso|-4,4
stem:restin|-6,6
stem:restit|5,-5
stem:rest|5,-5
stem:result|-6,6
stem:retain|-4,4
stem:reta|-4,4
stem:retire|-5,5
stem:reti|-5,5
stem:retrea|5,-5
stem:retr|5,-5
stem:return|3,-3
stem:revers|5,-5
stem:reve|4,-4
stem:review|-7,7
stem:revi|-8,8
stem:revolu|2,-2
stem:revo|2,-2
stem:rewi|5,-5
stem:ribass|10,-10
stem:riba|9,-9
stem:ricari|5,-5
stem:rica|10,-10
stem:ricc|-4,4
stem:ricevu|3,-3
stem:richie|5,-5
stem:rich|5,-5
stem:rick|7,-7
stem:ricord|-5,5
stem:ricost|-5,5
stem:rico|-8,8
stem:ridati|4,-4
stem:ridato|3,-3
stem:rida|8,-8
stem:ride|-2,2
stem:rifare|-9,9
stem:rifiut|8,-8
stem:rifi|7,-7
stem:rifl|5,-5
stem:righ|-12,12
stem:rigi|8,-8
stem:rile|-8,8
stem:rimast|9,-9
stem:rima|14,-14
stem:rimbor|3,-3
stem:rimb|2,-2
stem:rimess|3,-3
stem:rinc|6,-6
stem:ring_l|4,-4
stem:ring|-12,12
stem:rinnov|4,-4
stem:rinn|10,-10
stem:rinu|4,-4
stem:ripaga|-10,10
stem:ripa|-3,3
stem:ripeti|3,-3
stem:ripe|6,-6
stem:riposo|-6,6
stem:ripo|-4,4
stem:ripres|5,-5
stem:ripr|4,-4
stem:risa|3,-3
stem:risc|2,-2
stem:rise|-8,8
stem:rispar|13,-13
stem:risp|5,-5
stem:ristor|-6,6
stem:rist|-6,6
stem:ritiro|4,-4
stem:riti|4,-4
stem:ritorn|-7,7
stem:rito|-4,4
stem:riusci|4,-4
stem:riva|4,-4
stem:rivede|-8,8
stem:roas|-8,8
stem:rode|-8,8
stem:rolled|-5,5
stem:roll|-3,3
stem:romani|5,-5
stem:rome|8,-8
stem:roof|3,-3
stem:room|-1,1
stem:rose|-6,6
stem:rosi|7,-7
stem:rota|-9,9
stem:rotoba|-8,8
stem:rotolo|-5,5
stem:roto|-4,4
stem:rott|-6,6
stem:rounds|-5,5
stem:roun|-8,8
stem:rowe|-6,6
stem:rull|4,-4
stem:runnin|-5,5
stem:runn|-5,5
stem:russ|-4,4
stem:sacche|4,-4
stem:sacchi|7,-7
stem:sacc|9,-9
stem:safety|6,-6
stem:sagg|-5,5
stem:sagr|6,-6
stem:said|12,-12
stem:salari|7,-7
stem:salary|6,-6
stem:sala|7,-7
stem:saldat|-11,11
stem:sald|-4,4
stem:sale|5,-5
stem:salire|-10,10
stem:salito|4,-4
stem:sali|-3,3
stem:salm|-5,5
stem:salone|3,-3
stem:salo|4,-4
stem:sals|4,-4
stem:salt|-9,9
stem:salv|4,-4
stem:sample|-5,5
stem:sander|7,-7
stem:sandwi|6,-6
stem:sand|12,-12
stem:sann|10,-10
stem:sant|3,-3
stem:sanzio|6,-6
stem:sanz|4,-4
stem:sapo|-4,4
stem:sara|-3,3
stem:sarebb|13,-13
stem:saremo|-7,7
stem:sare|7,-7
stem:satu|-7,7
stem:saun|-7,7
stem:save|2,-2
stem:saving|12,-12
stem:savi|15,-15
stem:says|4,-4
stem:sbag|-4,4
stem:scadut|-12,12
stem:scad|-3,3
stem:scaffa|-6,6
stem:scaffo|5,-5
stem:scal|6,-6
stem:scanne|-6,6
stem:scan|-3,3
stem:scarpe|3,-3
stem:scarpo|-4,4
stem:scar|-3,3
stem:scatol|2,-2
stem:scatti|-5,5
stem:scat|-3,3
stem:scav|-5,5
stem:scel|4,-4
stem:scen|-4,4
stem:sces|-5,5
stem:scheda|-10,10
stem:schedi|5,-5
stem:schien|-3,3
stem:schium|6,-6
stem:schi|4,-4
stem:scho|1,-1
stem:sciarp|4,-4
stem:scia|3,-3
stem:sconta|5,-5
stem:sconto|3,-3
stem:scon|2,-2
stem:scoote|7,-7
stem:scoo|5,-5
stem:scoper|8,-8
stem:scop|4,-4
stem:scored|-3,3
stem:scorso|5,-5
stem:scor|-8,8
stem:scratc|9,-9
stem:scra|5,-5
stem:scre|-2,2
stem:script|-11,11
stem:scrive|-4,4
stem:scri|-9,9
stem:scuo|4,-4
stem:sd_car|-5,5
stem:sd_c|-7,7
stem:season|8,-8
stem:seas|3,-3
stem:secc|-4,4
stem:second|5,-5
stem:seco|7,-7
stem:secu|6,-6
stem:sedi|-4,4
stem:sedute|4,-4
stem:sedu|5,-5
stem:seedli|-7,7
stem:seed|-2,2
stem:seen|10,-10
stem:seggio|3,-3
stem:segnat|-4,4
stem:segn|-8,8
stem:seller|4,-4
stem:sellin|5,-5
stem:sell|5,-5
stem:semb|-5,5
stem:semi|2,-2
stem:send|7,-7
stem:sensor|7,-7
stem:sens|4,-4
stem:sentie|-9,9
stem:sent|10,-10
stem:senz|-3,3
stem:sept|-10,10
stem:serata|3,-3
stem:sera|-5,5
stem:seri|-3,3
stem:serran|-4,4
stem:serrat|5,-5
stem:serr|-10,10
stem:sert|-5,5
stem:servit|-4,4
stem:serviz|2,-2
stem:serv|-3,3
stem:sess|-3,3
stem:set_as|5,-5
stem:set_me|6,-6
stem:set_|8,-8
stem:seta|-6,6
stem:settem|6,-6
stem:settin|-7,7
stem:settle|9,-9
stem:sett|6,-6
stem:sewing|4,-4
stem:sewi|4,-4
stem:shad|-9,9
stem:shal|-5,5
stem:sham|2,-2
stem:shares|7,-7
stem:shar|9,-9
stem:sheare|-5,5
stem:shea|-3,3
stem:shee|4,-4
stem:shei|6,-6
stem:shelfm|-10,10
stem:shel|3,-3
stem:shifte|-4,4
stem:shir|2,-2
stem:shoe|-8,8
stem:shop|4,-4
stem:shor|4,-4
stem:should|-5,5
stem:shou|-7,7
stem:showed|-3,3
stem:shower|4,-4
stem:showin|7,-7
stem:show|6,-6
stem:shut|-6,6
stem:si_e_p|6,-6
stem:si_e|3,-3
stem:siam|-4,4
stem:sick|3,-3
stem:side|-4,4
stem:sigm|6,-6
stem:signor|1,-1
stem:sign|5,-5
stem:silver|-5,5
stem:silv|-6,6
stem:simo|5,-5
stem:single|-5,5
stem:sister|3,-3
stem:sist|4,-4
stem:sittin|9,-9
stem:sitt|12,-12
stem:size|3,-3
stem:ski_pa|4,-4
stem:skil|6,-6
stem:skin|5,-5
stem:skippe|4,-4
stem:skippi|7,-7
stem:skip|3,-3
stem:skis|-7,7
stem:sleepe|8,-8
stem:sleeve|-5,5
stem:slee|-5,5
stem:slid|-8,8
stem:slippe|5,-5
stem:slip|5,-5
stem:slot|-11,11
stem:smalto|-5,5
stem:smal|-7,7
stem:smar|6,-6
stem:smonta|6,-6
stem:smon|4,-4
stem:smooth|8,-8
stem:smoo|5,-5
stem:snap|3,-3
stem:sneake|5,-5
stem:snea|7,-7
stem:snicke|8,-8
stem:snic|7,-7
stem:social|-3,3
stem:soci|2,-2
stem:soda|-10,10
stem:sofi|7,-7
stem:soft|-2,2
stem:sogn|8,-8
stem:solare|6,-6
stem:sola|6,-6
stem:sold|2,-2
stem:solito|5,-5
stem:soli|6,-6
stem:solo|4,-4
stem:someon|-2,2
stem:some|4,-4
stem:sommel|5,-5
stem:somm|7,-7
stem:sonn|-5,5
stem:sono|2,-2
stem:sopp|7,-7
stem:sopral|5,-5
stem:sopr|-5,5
stem:sorell|3,-3
stem:sore|4,-4
stem:sostit|4,-4
stem:sost|8,-8
stem:sott|3,-3
stem:soundc|-9,9
stem:soun|-4,4
stem:soup|4,-4
stem:spag|4,-4
stem:spanie|-6,6
stem:span|-8,8
stem:spar|6,-6
stem:spazzo|5,-5
stem:spaz|7,-7
stem:specia|4,-4
stem:specie|-6,6
stem:spec|2,-2
stem:spedit|-6,6
stem:spediz|4,-4
stem:sped|-2,2
stem:spee|2,-2
stem:spel|-5,5
stem:spende|17,-17
stem:spen|21,-21
stem:spese_|4,-4
stem:spes|14,-14
stem:spetta|-5,5
stem:spezza|9,-9
stem:spez|8,-8
stem:spiral|5,-5
stem:spir|6,-6
stem:splash|6,-6
stem:spli|3,-3
stem:sponso|8,-8
stem:spon|12,-12
stem:sporte|-5,5
stem:sporti|7,-7
stem:spor|2,-2
stem:sposta|-2,2
stem:spos|3,-3
stem:spotte|8,-8
stem:spot|5,-5
stem:spraye|-12,12
stem:spra|-2,2
stem:spread|-9,9
stem:sprint|-6,6
stem:spri|-5,5
stem:squa|-7,7
stem:stacco|-9,9
stem:stac|-12,12
stem:stagin|-6,6
stem:stagio|4,-4
stem:stag|4,-4
stem:stai|-9,9
stem:stal|-3,3
stem:stampa|2,-2
stem:stam|4,-4
stem:standi|8,-8
stem:stands|-4,4
stem:stan|-2,2
stem:starli|-5,5
stem:starte|-4,4
stem:starts|-7,7
stem:star|2,-2
stem:statio|3,-3
stem:stav|9,-9
stem:stay|4,-4
stem:stazio|5,-5
stem:steady|-8,8
stem:stea|-2,2
stem:ster|5,-5
stem:stic|2,-2
stem:stil|3,-3
stem:stim|7,-7
stem:stipen|4,-4
stem:stip|4,-4
stem:stival|-5,5
stem:stiv|2,-2
stem:stoc|9,-9
stem:stoppe|6,-6
stem:storag|-8,8
stem:storic|6,-6
stem:stor|-2,2
stem:strada|-4,4
stem:straor|4,-4
stem:stra|-5,5
stem:streak|-9,9
stem:stre|-7,7
stem:string|-7,7
stem:strips|3,-3
stem:stri|3,-3
stem:stro|-3,3
stem:stru|-6,6
stem:stuc|-6,6
stem:studen|3,-3
stem:studio|-3,3
stem:stud|5,-5
stem:stum|-5,5
stem:subito|2,-2
stem:subi|3,-3
stem:subl|6,-6
stem:subm|8,-8
stem:subs|-6,6
stem:succ|2,-2
stem:suga|-7,7
stem:suitca|-5,5
stem:suit|-5,5
stem:sull|8,-8
stem:summer|2,-2
stem:sumu|3,-3
stem:sungla|6,-6
stem:sung|10,-10
stem:sunr|-5,5
stem:suoi|7,-7
stem:superm|4,-4
stem:superv|4,-4
stem:supper|-4,4
stem:suppli|-7,7
stem:supply|6,-6
stem:supp|5,-5
stem:survey|3,-3
stem:svegli|-5,5
stem:sveg|-5,5
stem:svuo|3,-3
stem:swag|9,-9
stem:swap|4,-4
stem:swar|5,-5
stem:sweets|6,-6
stem:swee|10,-10
stem:swim|5,-5
stem:tables|-7,7
stem:tabl|-1,1
stem:tacchi|11,-11
stem:tachip|-3,3
stem:tach|-2,2
stem:taglia|-7,7
stem:taglio|3,-3
stem:tail|-4,4
stem:take|-5,5
stem:taking|7,-7
stem:taki|8,-8
stem:talked|6,-6
stem:talk|9,-9
stem:tall|-12,12
stem:tank|-3,3
stem:tantum|9,-9
stem:tant|9,-9
stem:tape|6,-6
stem:tappet|4,-4
stem:tapp|8,-8
stem:tard|-4,4
stem:target|-1,1
stem:targ|-4,4
stem:tari|3,-3
stem:taro|5,-5
stem:tartuf|-6,6
stem:tassel|-5,5
stem:tass|-9,9
stem:tatami|-9,9
stem:tata|-6,6
stem:tattoo|3,-3
stem:tatt|3,-3
stem:taught|-4,4
stem:taug|-3,3
stem:tavolo|7,-7
stem:tax_po|5,-5
stem:tax_|5,-5
stem:team|-9,9
stem:teatro|6,-6
stem:teat|6,-6
stem:tecnic|-3,3
stem:tela|9,-9
stem:teleca|8,-8
stem:teleco|-6,6
stem:telefo|-4,4
stem:telesc|6,-6
stem:tell|3,-3
stem:telo|5,-5
stem:tema|-11,11
stem:temp|-5,5
stem:tena|4,-4
stem:tend|-2,2
stem:teneri|5,-5
stem:tene|6,-6
stem:tenn|5,-5
stem:tentat|-5,5
stem:tent|4,-4
stem:termin|-3,3
stem:terz|4,-4
stem:tesser|-5,5
stem:tess|-3,3
stem:tested|-7,7
stem:testin|9,-9
stem:test|-7,7
stem:thanks|-7,7
stem:than|-5,5
stem:that|10,-10
stem:the_en|-4,4
stem:theatr|6,-6
stem:thea|5,-5
stem:thei|7,-7
stem:them|-7,7
stem:then|-2,2
stem:theory|-5,5
stem:therma|5,-5
stem:thermo|5,-5
stem:ther|8,-8
stem:they_w|4,-4
stem:they|3,-3
stem:thinkp|-12,12
stem:thin|-4,4
stem:thir|-5,5
stem:this|-6,6
stem:thor|-5,5
stem:though|8,-8
stem:thou|8,-8
stem:thread|-4,4
stem:thre|-3,3
stem:thri|5,-5
stem:throug|-8,8
stem:thum|5,-5
stem:tiktok|-8,8
stem:tikt|-8,8
stem:till|11,-11
stem:timb|-8,8
stem:time|-6,6
stem:tins|5,-5
stem:tipped|2,-2
stem:tipp|4,-4
stem:tips|5,-5
stem:tiragr|5,-5
stem:tirato|3,-3
stem:tiratu|-13,13
stem:tire|-5,5
stem:tiro|-4,4
stem:to_b|-4,4
stem:to_pay|6,-6
stem:to_p|3,-3
stem:toef|-10,10
stem:told|13,-13
stem:toll|-7,7
stem:tolt|-7,7
stem:tomato|-5,5
stem:tombol|3,-3
stem:tomm|-4,4
stem:tonali|-8,8
stem:tona|-9,9
stem:tond|-12,12
stem:tone|-7,7
stem:tonn|9,-9
stem:too_mu|-4,4
stem:tooth_|7,-7
stem:toot|5,-5
stem:top_|-2,2
stem:topped|3,-3
stem:topp|2,-2
stem:torc|6,-6
stem:tornat|-7,7
stem:torneo|7,-7
stem:tornio|6,-6
stem:torn|-2,2
stem:tort|-4,4
stem:tost|-6,6
stem:touc|-5,5
stem:touris|7,-7
stem:tovagl|-8,8
stem:tova|-10,10
stem:toward|2,-2
stem:towa|3,-3
stem:towe|3,-3
stem:trac|-8,8
stem:traduz|3,-3
stem:trad|8,-8
stem:traghe|-5,5
stem:trag|-4,4
stem:train_|6,-6
stem:traine|5,-5
stem:trai|-2,2
stem:transa|5,-5
stem:transf|1,-1
stem:tran|9,-9
stem:trasfe|3,-3
stem:tras|-2,2
stem:tratta|9,-9
stem:tratte|6,-6
stem:tratto|6,-6
stem:trat|13,-13
stem:travel|5,-5
stem:trav|6,-6
stem:treate|4,-4
stem:trea|2,-2
stem:tree|-3,3
stem:trek|-10,10
stem:trem|7,-7
stem:tren|-6,6
stem:tribut|-7,7
stem:trib|-4,4
stem:trig|-7,7
stem:triloc|5,-5
stem:trimes|6,-6
stem:trim|6,-6
stem:trip|3,-3
stem:tris|-7,7
stem:tron|5,-5
stem:troppo|8,-8
stem:trop|5,-5
stem:trou|-3,3
stem:trov|3,-3
stem:truc|3,-3
stem:trying|5,-5
stem:tubo|-4,4
stem:tuit|2,-2
stem:tulips|-5,5
stem:tuli|-7,7
stem:tune|-11,11
stem:tunnel|8,-8
stem:tunn|9,-9
stem:turn|-4,4
stem:tuta|-4,4
stem:tuto|2,-2
stem:tutt|-5,5
stem:twic|-8,8
stem:tyre|-5,5
stem:uber|4,-4
stem:uffici|4,-4
stem:uffi|3,-3
stem:ugello|-10,10
stem:ugel|-9,9
stem:ultimo|-11,11
stem:ulti|-9,9
stem:umbrel|5,-5
stem:umbr|6,-6
stem:umidit|-11,11
stem:umid|-14,14
stem:uncl|-2,2
stem:unghie|3,-3
stem:ungh|6,-6
stem:unic|-9,9
stem:unifor|-3,3
stem:unit|4,-4
stem:univer|5,-5
stem:unpaid|4,-4
stem:unpa|3,-3
stem:uova|-3,3
stem:upgrad|10,-10
stem:upgr|12,-12
stem:uric|-12,12
stem:usat|17,-17
stem:uscita|3,-3
stem:usciti|-3,3
stem:usci|4,-4
stem:used|8,-8
stem:usuall|6,-6
stem:usua|5,-5
stem:vacanz|6,-6
stem:vaca|4,-4
stem:vado|4,-4
stem:vago|-6,6
stem:valore|7,-7
stem:valo|5,-5
stem:valuta|6,-6
stem:valu|3,-3
stem:vasche|-7,7
stem:vaso|-5,5
stem:vecchi|-8,8
stem:vecc|-13,13
stem:vediam|6,-6
stem:vedi|4,-4
stem:vega|6,-6
stem:vendor|4,-4
stem:vendut|8,-8
stem:vend|16,-16
stem:vene|6,-6
stem:vent|-5,5
stem:venu|-2,2
stem:vera|5,-5
stem:verbal|-5,5
stem:verb|-5,5
stem:verd|6,-6
stem:veri|-4,4
stem:verr|4,-4
stem:versat|2,-2
stem:vers|5,-5
stem:vesp|-4,4
stem:vestit|5,-5
stem:vest|-4,4
stem:viaggi|3,-3
stem:viag|-4,4
stem:vicino|4,-4
stem:vien|4,-4
stem:view|5,-5
stem:vigi|3,-3
stem:vill|-2,2
stem:vinc|2,-2
stem:vino|6,-6
stem:vinted|2,-2
stem:vint|2,-2
stem:viol|-3,3
stem:visa|-7,7
stem:visite|-8,8
stem:visits|-7,7
stem:visi|-6,6
stem:vist|8,-8
stem:visu|-5,5
stem:vitami|8,-8
stem:vive|9,-9
stem:voca|-7,7
stem:voda|5,-5
stem:voglio|-9,9
stem:vogl|-2,2
stem:vola|-5,5
stem:voleva|5,-5
stem:vole|6,-6
stem:voli|6,-6
stem:volt|-9,9
stem:vorrei|6,-6
stem:vorr|5,-5
stem:vouc|-2,2
stem:vuol|-4,4
stem:wage|6,-6
stem:wais|-7,7
stem:wait_f|5,-5
stem:waitin|-3,3
stem:wait|-2,2
stem:walked|3,-3
stem:walk|-4,4
stem:wallet|6,-6
stem:wall|3,-3
stem:wand|4,-4
stem:want_t|-7,7
stem:wanted|5,-5
stem:ward|-7,7
stem:warfar|-9,9
stem:warf|-8,8
stem:warm|-5,5
stem:wash|-5,5
stem:wasn|4,-4
stem:wast|7,-7
stem:watche|-4,4
stem:water_|4,-4
stem:wate|-7,7
stem:webe|8,-8
stem:webi|-7,7
stem:weddin|-2,2
stem:wedd|-2,2
stem:weeken|9,-9
stem:weekly|2,-2
stem:weig|-9,9
stem:weld|4,-4
stem:well|6,-6
stem:went|-2,2
stem:were|5,-5
stem:wheelc|-6,6
stem:wheels|-6,6
stem:whee|-10,10
stem:whic|3,-3
stem:whil|-8,8
stem:whit|4,-4
stem:wickes|7,-7
stem:wick|8,-8
stem:wifi|-4,4
stem:will_b|9,-9
stem:will|7,-7
stem:window|6,-6
stem:wine|3,-3
stem:wins|5,-5
stem:wipe|-3,3
stem:wire|6,-6
stem:wishli|-5,5
stem:wish|-4,4
stem:with_a|3,-3
stem:withdr|1,-1
stem:withou|-7,7
stem:with|-2,2
stem:wont|5,-5
stem:word|-7,7
stem:work|-5,5
stem:wormer|5,-5
stem:worm|4,-4
stem:worth_|3,-3
stem:wort|6,-6
stem:would_|6,-6
stem:wouldn|9,-9
stem:woul|12,-12
stem:wrap|3,-3
stem:wreath|-4,4
stem:writ|-3,3
stem:wron|-4,4
stem:wrot|-10,10
stem:xmas|3,-3
stem:yamaha|8,-8
stem:yama|8,-8
stem:yard|-2,2
stem:yari|-7,7
stem:year|3,-3
stem:yogurt|-8,8
stem:yogu|-10,10
stem:youn|-3,3
stem:zanzar|4,-4
stem:zanz|4,-4
stem:zell|5,-5
stem:zinc|4,-4
stem:zona|-5,5
stem:zucc|-6,6
tail:#|-7,7
tail:+|8,-8
tail:.|4,-4
tail:/|7,-7
tail:<about>|-2,2
tail:<ambiguous>|-4,4
tail:<and>|5,-5
tail:<arrival>|2,-2
tail:<article=definite>|2,-2
tail:<article=indefinite>|28,-28
tail:<article>|22,-22
tail:<asideNext>|5,-5
tail:<asidePrevious>|12,-12
tail:<at>|4,-4
tail:<auxiliary>|-2,2
tail:<beforeCents>|6,-6
tail:<clock>|9,-9
tail:<copula>|-7,7
tail:<day=-1>|4,-4
tail:<day=0>|-4,4
tail:<day=1>|4,-4
tail:<day>|1,-1
tail:<deadline=by>|-5,5
tail:<deadline=due>|8,-8
tail:<deadline>|5,-5
tail:<dealing>|4,-4
tail:<destined>|-8,8
tail:<dimension>|-5,5
tail:<each>|5,-5
tail:<every>|4,-4
tail:<expense=books>|-11,11
tail:<expense=clothes>|2,-2
tail:<expense=courses>|4,-4
tail:<expense=electronics>|3,-3
tail:<expense=events>|4,-4
tail:<expense=family>|5,-5
tail:<expense=fuel>|3,-3
tail:<expense=furniture>|3,-3
tail:<expense=garden>|-4,4
tail:<expense=groceries>|-10,10
tail:<expense=household>|-5,5
tail:<expense=materials>|-3,3
tail:<expense=pets>|-7,7
tail:<expense=presents>|-9,9
tail:<expense=restaurant>|-2,2
tail:<expense=shopping>|-4,4
tail:<expense=snacks>|-7,7
tail:<expense=sport>|-7,7
tail:<expense=work>|-6,6
tail:<expense>|-9,9
tail:<filler>|5,-5
tail:<for>|1,-1
tail:<from>|2,-2
tail:<generic>|-4,4
tail:<give>|10,-10
tail:<heading=note>|-12,12
tail:<heading>|-7,7
tail:<health=1>|-9,9
tail:<health>|-7,7
tail:<healthKind>|-8,8
tail:<hence>|4,-4
tail:<hour=1>|-5,5
tail:<hour>|-6,6
tail:<in>|-3,3
tail:<income=refund>|2,-2
tail:<income>|8,-8
tail:<label>|-5,5
tail:<life=1>|-3,3
tail:<life=2>|-5,5
tail:<life>|-5,5
tail:<listed=infinitive>|4,-4
tail:<listed=participle>|-7,7
tail:<listed=past>|-3,3
tail:<listed=word>|-1,1
tail:<maybeCurrency=ALL>|-4,4
tail:<maybeCurrency=EUR>|4,-4
tail:<maybeCurrency>|-4,4
tail:<modal>|-4,4
tail:<money=2>|2,-2
tail:<money>|4,-4
tail:<mood>|1,-1
tail:<negation>|-4,4
tail:<note=2>|-5,5
tail:<note>|1,-1
tail:<of>|1,-1
tail:<offset>|-5,5
tail:<on>|2,-2
tail:<outcome=better>|4,-4
tail:<outcome>|10,-10
tail:<outward>|7,-7
tail:<over>|2,-2
tail:<owed=either>|1,-1
tail:<owed=out>|4,-4
tail:<owed>|6,-6
tail:<paperwork=invoice>|-3,3
tail:<paperwork>|-5,5
tail:<pause>|1,-1
tail:<payer>|-7,7
tail:<per>|16,-16
tail:<person>|-12,12
tail:<place>|2,-2
tail:<plain>|-1,1
tail:<read>|3,-3
tail:<receive=perhaps>|4,-4
tail:<receive=surely>|3,-3
tail:<receive>|10,-10
tail:<self>|1,-1
tail:<sets>|-5,5
tail:<shop=clothes>|-7,7
tail:<shop=drinks>|-6,6
tail:<shop=events>|-3,3
tail:<shop=presents>|-6,6
tail:<shop=school>|-5,5
tail:<shop=sport>|-7,7
tail:<shop>|-8,8
tail:<spend=paid>|3,-3
tail:<spend>|2,-2
tail:<sport>|-7,7
tail:<supposing>|4,-4
tail:<take>|-6,6
tail:<tense=future>|-11,11
tail:<tense=none>|-3,3
tail:<tense=past>|6,-6
tail:<times>|2,-2
tail:<to>|3,-3
tail:<total>|-2,2
tail:<training=2>|-4,4
tail:<training>|-5,5
tail:<transfer=internal>|3,-3
tail:<transfer=withdraw>|6,-6
tail:<transfer>|4,-4
tail:<unlisted=participle>|-5,5
tail:<unlisted=past>|-9,9
tail:<unlisted=word>|-8,8
tail:<unspent=perhaps>|-2,2
tail:<unspent=surely>|12,-12
tail:<unspent>|-2,2
tail:<wallet=cash>|4,-4
tail:<wallet>|6,-6
tail:<weekday>|-9,9
tail:<which=this>|1,-1
tail:<with>|2,-2
tail:<work=2.5>|-4,4
tail:<work=2>|-8,8
tail:<work=3>|-7,7
tail:<work>|-6,6
tail:^|3,-3
tail:a_night|5,-5
tail:across|-4,4
tail:ad|4,-4
tail:after|5,-5
tail:al_giorno|4,-4
tail:alla|3,-3
tail:all|-1,1
tail:al|9,-9
tail:ancora|2,-2
tail:and|2,-2
tail:as|3,-3
tail:at|4,-4
tail:a|11,-11
tail:back|7,-7
tail:before|-6,6
tail:by|-2,2
tail:cash|1,-1
tail:che|2,-2
tail:clienti|-5,5
tail:con|4,-4
tail:dalla|4,-4
tail:dal|-1,1
tail:da|-7,7
tail:del|3,-3
tail:di|4,-4
tail:done|-4,4
tail:dopo|-3,3
tail:due|6,-6
tail:each|3,-3
tail:e|4,-4
tail:fine|3,-3
tail:for|4,-4
tail:from|2,-2
tail:gone|6,-6
tail:g|-6,6
tail:has|-6,6
tail:ha|-6,6
tail:il|-2,2
tail:into|5,-5
tail:in|-2,2
tail:is|-3,3
tail:l_uno|2,-2
tail:la|2,-2
tail:left|5,-5
tail:libri|-4,4
tail:lol|4,-4
tail:l|5,-5
tail:more|-4,4
tail:nel|5,-5
tail:netti|8,-8
tail:new|-7,7
tail:next|-3,3
tail:non|4,-4
tail:now|-5,5
tail:of|-9,9
tail:online|6,-6
tail:ouch|5,-5
tail:out_of|-2,2
tail:out|4,-4
tail:over|5,-5
tail:paid|2,-2
tail:per_le|2,-2
tail:per|-3,3
tail:photos|-6,6
tail:piu|5,-5
tail:plus|5,-5
tail:presi|4,-4
tail:received|2,-2
tail:rounds_of|-5,5
tail:saved|5,-5
tail:scade|4,-4
tail:short|12,-12
tail:so|-3,3
tail:still|3,-3
tail:sulla|-2,2
tail:sul|1,-1
tail:su|-4,4
tail:the|-3,3
tail:this|3,-3
tail:to|3,-3
tail:troppo|5,-5
tail:una|-6,6
tail:un|4,-4
tail:uova|-8,8
tail:when|-4,4
tail:while|-6,6
word:!|-13,13
word:"|-17,17
word:#|-1,1
word:%36|2,-2
word:%37|10,-10
word:%55356%57225|-7,7
word:%55356%57263|10,-10
word:%55357%56384|9,-9
word:%55357%56458|10,-10
word:%55357%56877|10,-10
word:%55357%56900|7,-7
word:%55357%57010|9,-9
word:%9995|31,-31
word:&|18,-18
word:'|-7,7
word:(|3,-3
word:)|6,-6
word:+|-1,1
word:-|-5,5
word:.|-2,2
word:/|3,-3
word:12|-4,4
word:1|-2,2
word:24|-10,10
word:2|-9,9
word:3|4,-4
word:4|-4,4
word:5|7,-7
word::|-7,7
word:<price>|1,-1
word:=|-28,28
word:@|10,-10
word:a_gallon|8,-8
word:a_head|14,-14
word:a_kilo|12,-12
word:a_litre|10,-10
word:a_night|26,-26
word:a_notte|13,-13
word:a_persona|7,-7
word:a_pint|5,-5
word:a_seduta|10,-10
word:a_t_m|7,-7
word:a_testa|-6,6
word:abbiamo|2,-2
word:abbuonato|8,-8
word:abc|-29,29
word:abito|6,-6
word:above|-22,22
word:abuela|-8,8
word:acacia|-8,8
word:acai|8,-8
word:accantonato|15,-15
word:accanto|11,-11
word:acca|-13,13
word:accent|9,-9
word:acceptance|-17,17
word:access_code|11,-11
word:access|6,-6
word:accetta|5,-5
word:acciaio|13,-13
word:accompanist|9,-9
word:acconto|4,-4
word:accounts|-4,4
word:account|25,-25
word:accreditati|8,-8
word:accreditato|3,-3
word:acct|9,-9
word:acido|-19,19
word:acme|6,-6
word:acquario|4,-4
word:acquaticita|6,-6
word:acqua|-3,3
word:acquedotto|7,-7
word:acquerelli|10,-10
word:acquisti|13,-13
word:acres|6,-6
word:acre|11,-11
word:across|-9,9
word:act|-15,15
word:acustico|8,-8
word:ac|-9,9
word:adagio|-15,15
word:addebitato|10,-10
word:addebito|4,-4
word:addio_al_nubilato|7,-7
word:addome|-20,20
word:addominali|-13,13
word:adesivi|10,-10
word:adesso|27,-27
word:ads|6,-6
word:adulti|10,-10
word:advance|10,-10
word:advertised|14,-14
word:ad|11,-11
word:aeroporto|-10,10
word:affilatura|5,-5
word:affitto|12,-12
word:afford|14,-14
word:afternoon|-8,8
word:after|-3,3
word:against|10,-10
word:again|-9,9
word:agent|14,-14
word:agenzia_entrate|-6,6
word:agenzia|16,-16
word:age|-21,21
word:aggiornamento|8,-8
word:agolde|-17,17
word:agopuntura|9,-9
word:agosto|12,-12
word:agreed|4,-4
word:ahmed|13,-13
word:ah|6,-6
word:aida|10,-10
word:aid|10,-10
word:ail|11,-11
word:aim_to|9,-9
word:aiming|7,-7
word:aim|13,-13
word:aint|14,-14
word:airalo|8,-8
word:aircon|4,-4
word:airless|-8,8
word:airline|7,-7
word:airpods|13,-13
word:airport_bus|7,-7
word:airport_run|20,-20
word:airport|-18,18
word:airtag|14,-14
word:airwrap|11,-11
word:air|-3,3
word:aisle|-13,13
word:aiuto|-9,9
word:ai|-4,4
word:akern|12,-12
word:al_bancomat|13,-13
word:al_chilo|-13,13
word:al_giorno|-8,8
word:alarm|-17,17
word:albergo|6,-6
word:albergue|-14,14
word:albero|-22,22
word:album|-10,10
word:alcove|-12,12
word:aldi|28,-28
word:alert|10,-10
word:ale|-14,14
word:aliexpress|22,-22
word:alimentare|8,-8
word:ali|13,-13
word:all_in|12,-12
word:all_ora|12,-12
word:allarme|-27,27
word:alla|-2,2
word:allenamenti|11,-11
word:allevatore|9,-9
word:alle|5,-5
word:alloggio|7,-7
word:allora|-13,13
word:alloro|6,-6
word:allotment|-6,6
word:allowance|14,-14
word:allowed|8,-8
word:allowing|14,-14
word:allow|-15,15
word:allo|-9,9
word:allume|14,-14
word:allungata|-14,14
word:allungato|11,-11
word:all|4,-4
word:almost|-10,10
word:alone|4,-4
word:alphafly|15,-15
word:alta|-10,10
word:alterations|4,-4
word:alter|-18,18
word:altezza|-25,25
word:altimeter|-25,25
word:alto|-32,32
word:altra|12,-12
word:altri|-11,11
word:altro|18,-18
word:alt|-12,12
word:always|-4,4
word:alzare|25,-25
word:alzata|-19,19
word:al|1,-1
word:amazon|7,-7
word:ambo|-18,18
word:ambri|-9,9
word:ambulance|16,-16
word:amh|-11,11
word:amica|16,-16
word:amiche|-4,4
word:amico|8,-8
word:ami|-11,11
word:amlodipine|-12,12
word:ammenda|11,-11
word:amministratore|7,-7
word:ampere|-14,14
word:am|-7,7
word:analyst|15,-15
word:anatomy|-11,11
word:ancestry|7,-7
word:anche|3,-3
word:anchor|-11,11
word:ancora_no|-13,13
word:ancora|3,-3
word:andare|-20,20
word:andata_e_ritorno|12,-12
word:andata|22,-22
word:andate|-10,10
word:andati|3,-3
word:andato|3,-3
word:and|-4,4
word:anelli|-10,10
word:anello|-10,10
word:anfibi|-22,22
word:angolo|-11,11
word:anki|-12,12
word:anmeldung|-19,19
word:annata|-14,14
word:anna|5,-5
word:anneal|-18,18
word:anne|-8,8
word:anniversary|14,-14
word:anno|11,-11
word:annuale|9,-9
word:annual|4,-4
word:annui|15,-15
word:annullata|8,-8
word:annullato|-6,6
word:another|4,-4
word:answer|15,-15
word:ante|-9,9
word:antibiotics|-9,9
word:antibiotic|-9,9
word:anticipo|17,-17
word:antihistamines|8,-8
word:anvil|9,-9
word:anziani|-8,8
word:an|3,-3
word:apartment|-12,12
word:aperitivo|9,-9
word:aperte|-12,12
word:aperti|-11,11
word:aperto|-9,9
word:ape|-7,7
word:apiece|7,-7
word:apnea|-12,12
word:appalto|-11,11
word:apparecchio_acustico|8,-8
word:apparecchio|9,-9
word:apparently|15,-15
word:appartamento|-9,9
word:appeal|5,-5
word:appeared|9,-9
word:appena|7,-7
word:apples|6,-6
word:apple|11,-11
word:application|9,-9
word:appointment|-11,11
word:apprendista|8,-8
word:approvato|12,-12
word:approved|-10,10
word:app|10,-10
word:apre|-8,8
word:aprile|13,-13
word:april|15,-15
word:aqi|-12,12
word:aquarium|6,-6
word:arance|-7,7
word:arancini|-12,12
word:arancino|10,-10
word:arancio|-23,23
word:arbre|9,-9
word:archie|-5,5
word:archive|-14,14
word:arch|13,-13
word:arcobaleno|8,-8
word:arco|8,-8
word:area|14,-14
word:are|-5,5
word:argento|-8,8
word:argos|9,-9
word:ariats|15,-15
word:aria|13,-13
word:ariccia|6,-6
word:armadietto|-12,12
word:army|21,-21
word:arnia|-16,16
word:around|21,-21
word:arrears|11,-11
word:arretrata|7,-7
word:arretrate|-11,11
word:arretrati|-13,13
word:arrivare|-11,11
word:arrivata|11,-11
word:arrivati|18,-18
word:arrivato|-23,23
word:arrived|-8,8
word:arrivo|6,-6
word:arte|-9,9
word:arthur|-7,7
word:articolo|-13,13
word:art|-13,13
word:ar|11,-11
word:ascensore|-6,6
word:asciugamani|-10,10
word:asciugatrice|24,-24
word:ascolti|-26,26
word:aside|16,-16
word:ask_about|19,-19
word:asked|-2,2
word:asking|4,-4
word:asks|19,-19
word:ask|28,-28
word:asleep|-6,6
word:asl|-8,8
word:aspettare|12,-12
word:aspetto_i_saldi|7,-7
word:aspetto|2,-2
word:aspirapolvere|7,-7
word:assault_bike|14,-14
word:assegno|10,-10
word:assessment|6,-6
word:asse|-13,13
word:assicurazione|2,-2
word:assistere|-15,15
word:assistiti|-10,10
word:associazione|9,-9
word:asta|22,-22
word:as|2,-2
word:at_night|-10,10
word:atalanta|10,-10
word:ateco|-26,26
word:ate|-11,11
word:atm|18,-18
word:atomizzatore|9,-9
word:attention|-22,22
word:attenzione|-7,7
word:attesa|11,-11
word:attic|-16,16
word:atto|-11,11
word:attuale|9,-9
word:at|-1,1
word:auction|11,-11
word:audible|4,-4
word:audiometria|-13,13
word:audition|-15,15
word:auguri|-15,15
word:august|-11,11
word:aula|-15,15
word:aumento|22,-22
word:auntie|4,-4
word:aunty|6,-6
word:aunt|12,-12
word:auricolari|8,-8
word:aurora|-11,11
word:autista|10,-10
word:autobus|-12,12
word:autopaid|8,-8
word:autorizzato|-13,13
word:autostrada|8,-8
word:auto|6,-6
word:avambraccio|15,-15
word:avanzano|11,-11
word:avanzate|-13,13
word:avanzati|-14,14
word:avanzo|7,-7
word:ava|6,-6
word:avena|-17,17
word:average|-16,16
word:avere|10,-10
word:aveva|-10,10
word:ave|-7,7
word:avgas|16,-16
word:avg|-15,15
word:avuti|5,-5
word:avuto|17,-17
word:away|15,-15
word:aws|8,-8
word:axis|-15,15
word:azienda|11,-11
word:azimut|-14,14
word:azzeramento|-21,21
word:az|-27,27
word:a|4,-4
word:b_&_b|13,-13
word:b_12|-10,10
word:babysitter|11,-11
word:babysitting|20,-20
word:baby|3,-3
word:bach|-7,7
word:backlog|-8,8
word:backpiece|12,-12
word:badges|-15,15
word:badge|-6,6
word:badminton|12,-12
word:bad|-9,9
word:bagel|-4,4
word:bagnetto|-16,16
word:bagni|-15,15
word:bagno|-5,5
word:bags|-8,8
word:bag|-2,2
word:bakery|6,-6
word:baker|-17,17
word:bake|-19,19
word:balayage|4,-4
word:balcone|9,-9
word:baldi|-13,13
word:bald|-19,19
word:balikbayan|7,-7
word:bali|7,-7
word:ballet|8,-8
word:balloons|-25,25
word:balloon|7,-7
word:ballo|-7,7
word:balls|-4,4
word:bal|12,-12
word:bambino|-8,8
word:bambu|14,-14
word:bananas|-17,17
word:banana|12,-12
word:bancale|-7,7
word:banca|-9,9
word:bancomat|22,-22
word:bandierina|11,-11
word:bando|-7,7
word:bandsaw|-15,15
word:bands|8,-8
word:band|9,-9
word:bank|-4,4
word:ban|12,-12
word:barattolo|20,-20
word:barba|6,-6
word:barber|9,-9
word:barbiere|10,-10
word:barboncino|-9,9
word:bari|-23,23
word:barm|8,-8
word:barolo|-18,18
word:barrato|-12,12
word:barrel|8,-8
word:barre|-9,9
word:barrique|-7,7
word:barrys|-9,9
word:bars|12,-12
word:bar|2,-2
word:basale|-14,14
word:bassi|-12,12
word:basso|10,-10
word:basta|-13,13
word:bastia|-13,13
word:bastoncini|-17,17
word:batch|-28,28
word:bathroom|7,-7
word:bath|8,-8
word:battello|-25,25
word:batteria|3,-3
word:batteries|-6,6
word:battery|-22,22
word:battesimo|-5,5
word:battito|-14,14
word:battuto|-15,15
word:bat|8,-8
word:bay|-22,22
word:ba|-12,12
word:bbqs|15,-15
word:bcf|15,-15
word:beacon|6,-6
word:beans|-5,5
word:beard|5,-5
word:bear|6,-6
word:beat|-14,14
word:beauty|8,-8
word:bea|-8,8
word:bec|8,-8
word:bedroom|-7,7
word:beds|11,-11
word:bedtime|-6,6
word:bed|-10,10
word:been|-14,14
word:beer|10,-10
word:before_i_am|-10,10
word:before_i_m|-19,19
word:before_i_turn|-8,8
word:before|-4,4
word:behind|2,-2
word:being|10,-10
word:beko|14,-14
word:bellagio|-16,16
word:bella|16,-16
word:belle|-10,10
word:bellissimo|-9,9
word:belmont|11,-11
word:below|8,-8
word:belt|-7,7
word:bende|9,-9
word:benefit|10,-10
word:bene|-4,4
word:benidorm|-11,11
word:benza|6,-6
word:benzina|21,-21
word:bere|-5,5
word:berlin|-8,8
word:berth|16,-16
word:berto|9,-9
word:bert|6,-6
word:beside|10,-10
word:best_friend|11,-11
word:best|-11,11
word:beth|-10,10
word:better|17,-17
word:bet|7,-7
word:bevute|-13,13
word:bevuti|-6,6
word:bibita|8,-8
word:biblioteca|-5,5
word:biblio|-9,9
word:bicchiere|-6,6
word:bicchieri|-8,8
word:bicicletta|8,-8
word:bici|3,-3
word:bid|17,-17
word:bigger|-13,13
word:biggest|-10,10
word:biglietti_da_visita|-10,10
word:biglietti|3,-3
word:biglietto|24,-24
word:bike_lock|-20,20
word:bike_tyres|11,-11
word:bike|1,-1
word:bilancia|12,-12
word:bilanciere|-10,10
word:billed|-4,4
word:bills|7,-7
word:billy|-22,22
word:bill|23,-23
word:bilocale|-3,3
word:bimbi|-15,15
word:bimbo|-11,11
word:bimby|14,-14
word:binario|-11,11
word:binari|-10,10
word:bingo|13,-13
word:binocolo|14,-14
word:bins|7,-7
word:bio|6,-6
word:bird|13,-13
word:birmingham|-19,19
word:birra|2,-2
word:birre|-4,4
word:birthday|7,-7
word:biscuits|5,-5
word:biscuit|-9,9
word:bishop|9,-9
word:bitcoin|7,-7
word:bitrate|-26,26
word:bittern|-13,13
word:bivio|-21,21
word:biz|6,-6
word:blackout|5,-5
word:blackpool|7,-7
word:black|4,-4
word:blades|3,-3
word:blade|-11,11
word:blanket|19,-19
word:blank|10,-10
word:blazer|-7,7
word:bleach|4,-4
word:bleep|-17,17
word:blind|-10,10
word:bloccata|-11,11
word:bloccato|-6,6
word:block|8,-8
word:blog|-15,15
word:blood_test|-7,7
word:bloods|-16,16
word:blood|14,-14
word:blow|6,-6
word:blue|-3,3
word:blu|-4,4
word:board_game|8,-8
word:boarded|-13,13
word:boarding|-23,23
word:boards|6,-6
word:boat|16,-16
word:boba|12,-12
word:bob|-13,13
word:bodega|8,-8
word:body|-17,17
word:boeing|-16,16
word:boiler_service|8,-8
word:bolla|-7,7
word:bolletta|4,-4
word:bollini|-11,11
word:bolli|6,-6
word:bollo|5,-5
word:bombers|-16,16
word:bombola|-4,4
word:bomboloni|8,-8
word:bomboniere|5,-5
word:bond|14,-14
word:bone|-9,9
word:bonificato|3,-3
word:bonifico|19,-19
word:bonsai|8,-8
word:bonus|19,-19
word:booking_number|-13,13
word:booking|-2,2
word:books|6,-6
word:book|9,-9
word:booster|4,-4
word:boost|6,-6
word:booth|14,-14
word:boqueria|-18,18
word:bordo|-15,15
word:bore|-19,19
word:borraccia|6,-6
word:borrowed|11,-11
word:borsalino|16,-16
word:borsa|26,-26
word:boss|-6,6
word:boston|-15,15
word:both|-3,3
word:botticino|13,-13
word:bottiglie|-8,8
word:bottled|-17,17
word:bottles|15,-15
word:bottle|11,-11
word:bottom|-16,16
word:bought|18,-18
word:bouldering|-15,15
word:bouquet|-5,5
word:bowled|-24,24
word:bowling|-14,14
word:bowl|-5,5
word:boxes|4,-4
word:boxing|14,-14
word:box|9,-9
word:boyfriend|9,-9
word:boy|-8,8
word:braccio|-8,8
word:braces|7,-7
word:bracket|-9,9
word:brahms|9,-9
word:braids|7,-7
word:brakes|11,-11
word:brake|-7,7
word:bramble|-7,7
word:branch|-7,7
word:brandon|-15,15
word:brand|6,-6
word:bread|14,-14
word:break|-7,7
word:breathe|-11,11
word:brenda|-13,13
word:brevetto|8,-8
word:brew|10,-10
word:bridal|-10,10
word:bridesmaids|12,-12
word:brides|-24,24
word:bride|14,-14
word:bridge|-6,6
word:brillante|-19,19
word:brine|-9,9
word:briscola|-7,7
word:brisket|-15,15
word:brividi|-11,11
word:broadband|-6,6
word:brodo|-16,16
word:broken|-6,6
word:broker|9,-9
word:broke|7,-7
word:bros|-17,17
word:brother|21,-21
word:brought_in|4,-4
word:brought|9,-9
word:brows|6,-6
word:brufen|-10,10
word:brufoli|10,-10
word:brunch|-6,6
word:bruno|4,-4
word:brush|6,-6
word:bubble_tea|7,-7
word:bubble|18,-18
word:bucket|8,-8
word:budget|20,-20
word:buffalo|-12,12
word:buffer|21,-21
word:buggy|16,-16
word:bug|-5,5
word:builder|9,-9
word:building|10,-10
word:build|9,-9
word:built|-8,8
word:bulbi|-9,9
word:bulbs|9,-9
word:bulb|-9,9
word:bulk|6,-6
word:bulloni|-10,10
word:bumped|15,-15
word:bunch|-11,11
word:bundle|5,-5
word:bunk_beds|19,-19
word:bunk|-24,24
word:bunnings|11,-11
word:buona|11,-11
word:buoni|4,-4
word:buono|7,-7
word:burda|-23,23
word:burger|8,-8
word:burgos|-12,12
word:burraco|-9,9
word:burrito|9,-9
word:burro|23,-23
word:bus_eireann|11,-11
word:bus_fare|10,-10
word:bus_lane|5,-5
word:bus_pass|7,-7
word:business|11,-11
word:buskers|-22,22
word:busta|8,-8
word:buste|-8,8
word:bustine|16,-16
word:bust|-13,13
word:bus|-6,6
word:butcher|-12,12
word:butlins|14,-14
word:but|3,-3
word:buyers|17,-17
word:buyer|5,-5
word:buy|26,-26
word:buzzer|-15,15
word:by_easter|9,-9
word:by_fall|-8,8
word:by_spring|-10,10
word:by_summer|-7,7
word:by_the_time_i|-12,12
word:by|-4,4
word:b|-11,11
word:c_e|-6,6
word:cabina|-5,5
word:cab|8,-8
word:caccio|19,-19
word:cachet|6,-6
word:caduta|-8,8
word:cafe|-6,6
word:cakes|-7,7
word:cake|13,-13
word:calamite|10,-10
word:calciatori|13,-13
word:calcio|8,-8
word:calcolatrice|9,-9
word:calculator|-19,19
word:caldaia|-5,5
word:calda|10,-10
word:caldo|9,-9
word:calibration|6,-6
word:calibro|-19,19
word:cali|13,-13
word:call_center|23,-23
word:call_time|-17,17
word:called|8,-8
word:calls|-14,14
word:call|6,-6
word:calvino|9,-9
word:calzolaio|-6,6
word:cambiare|-8,8
word:cambiati|-16,16
word:cambiato|6,-6
word:cambusa|10,-10
word:came_in|12,-12
word:came_out|-12,12
word:came_through|3,-3
word:came_to|5,-5
word:camera_d_albergo|-29,29
word:camera|3,-3
word:came|4,-4
word:camicie|-8,8
word:campagna|8,-8
word:camper|19,-19
word:camping|6,-6
word:campioni|-12,12
word:campo|-7,7
word:campsite|11,-11
word:campus|15,-15
word:camp|23,-23
word:camry|-21,21
word:canale|-16,16
word:canalina|12,-12
word:cancellato|12,-12
word:cancelled|9,-9
word:cancelleria|-10,10
word:cancello|-15,15
word:candela|11,-11
word:candele|-5,5
word:candeline|-20,20
word:candidate|9,-9
word:candito|9,-9
word:candles|11,-11
word:cane|15,-15
word:canile|-19,19
word:cani|-18,18
word:canna|11,-11
word:canned|-22,22
word:canning|12,-12
word:cannocchiale|12,-12
word:cannoli|10,-10
word:canoe|8,-8
word:canone|5,-5
word:canonica|-5,5
word:cans|-13,13
word:cantiere|11,-11
word:cantina|-7,7
word:canto|-17,17
word:cant|14,-14
word:canvas|6,-6
word:canva|10,-10
word:can|-3,3
word:caparra|5,-5
word:capelli|4,-4
word:capi|-11,11
word:capocantiere|16,-16
word:caposala|6,-6
word:capo|3,-3
word:cappello|10,-10
word:cappotto|17,-17
word:capsule|9,-9
word:caps|9,-9
word:caption|-14,14
word:cap|5,-5
word:car_park|19,-19
word:car_seat|-15,15
word:car_tax|-14,14
word:car_wash|8,-8
word:caramello|-15,15
word:carasau|9,-9
word:carat|-11,11
word:caravan|14,-14
word:carbonio|21,-21
word:carbon|5,-5
word:carburante|-5,5
word:carciofi|-6,6
word:cardigan|13,-13
word:cardioaspirina|-8,8
word:card|-2,2
word:care_home|-11,11
word:carena|7,-7
word:carer|-15,15
word:care|14,-14
word:cargo|4,-4
word:caricati|-16,16
word:caricato|-11,11
word:caritas|-11,11
word:cari|13,-13
word:carlo|10,-10
word:carl|11,-11
word:carne|11,-11
word:carosello|-15,15
word:caro|14,-14
word:carpark|-12,12
word:carpa|11,-11
word:carpenter|8,-8
word:carpigiani|13,-13
word:carp|-17,17
word:carrello|15,-15
word:carrozza|-6,6
word:carrozziere|9,-9
word:carry|-13,13
word:carta_acquisti|13,-13
word:carta_vetro|-13,13
word:cartamodello|-22,22
word:carta|-3,3
word:carteggiate|-13,13
word:cartella|3,-3
word:cartellini|7,-7
word:cartellino|-7,7
word:carte|3,-3
word:cartridges|9,-9
word:cartucce|4,-4
word:cart|10,-10
word:car|2,-2
word:casale|-18,18
word:casa|5,-5
word:casco|14,-14
word:casella|-29,29
word:casello|13,-13
word:caserma|8,-8
word:casetta|18,-18
word:case|8,-8
word:cash_and_carry|-9,9
word:cash_app|4,-4
word:cash_machine|5,-5
word:cash_out|9,-9
word:cashback|4,-4
word:cashed_out|5,-5
word:cashed|6,-6
word:cashpoint|5,-5
word:casio|-10,10
word:casi|-14,14
word:casks|-9,9
word:cassa|2,-2
word:cassette|-5,5
word:cassetto|7,-7
word:cass|10,-10
word:casting|10,-10
word:cast|-7,7
word:catalogue|15,-15
word:catastale|6,-6
word:catch|-11,11
word:catena|-12,12
word:catene|-7,7
word:catenina|-9,9
word:caterer|6,-6
word:catering|6,-6
word:catfish|-10,10
word:cat|-15,15
word:caught|-17,17
word:caulk|12,-12
word:causa|12,-12
word:cauzione|4,-4
word:cavalli|18,-18
word:cavallo|4,-4
word:cavo|10,-10
word:cctv|-19,19
word:cedola|3,-3
word:cedolino|-5,5
word:ceduta|9,-9
word:cella|-10,10
word:cello|3,-3
word:cell|-18,18
word:cemento|-12,12
word:cement|8,-8
word:cena|5,-5
word:center|9,-9
word:centrale|-17,17
word:central|-14,14
word:centro_estivo|7,-7
word:centrotavola|-6,6
word:centro|13,-13
word:cent|9,-9
word:ceramic|-17,17
word:cerata|13,-13
word:cera|3,-3
word:cerchi|-5,5
word:ceremony|-6,6
word:ceretta|8,-8
word:cerniera|-15,15
word:cerniere|5,-5
word:certificate|12,-12
word:certificazione|-18,18
word:certificazioni|-9,9
word:cert|7,-7
word:cessione_del_quinto|12,-12
word:cessione|8,-8
word:cestino|16,-16
word:ce|17,-17
word:cfs|-14,14
word:chain|-10,10
word:chair|8,-8
word:chalk|5,-5
word:challah|-24,24
word:changed|-3,3
word:change|2,-2
word:channel|-17,17
word:charger|7,-7
word:charges|16,-16
word:charge|7,-7
word:charity|20,-20
word:charizard|10,-10
word:charlottes|-17,17
word:chaumont|-17,17
word:che_mi_piace|-7,7
word:cheaper|17,-17
word:cheapest|11,-11
word:cheating|20,-20
word:check_out|15,-15
word:check_up|6,-6
word:checked|11,-11
word:checking|8,-8
word:checkouts|-11,11
word:checkout|6,-6
word:checks|-10,10
word:check|5,-5
word:cheer|-15,15
word:cheese|-13,13
word:chef|6,-6
word:chemist|4,-4
word:cheque|12,-12
word:cherry|11,-11
word:chess|-10,10
word:chews|5,-5
word:cheyenne|10,-10
word:che|2,-2
word:chiamata|14,-14
word:chiamate|-9,9
word:chiara|-11,11
word:chiavarine|-15,15
word:chiavi|11,-11
word:chicken_rice|12,-12
word:chicken|11,-11
word:chicks|-11,11
word:chiedere|10,-10
word:chiede|24,-24
word:chiedono|9,-9
word:chiedo|18,-18
word:chiesa|-12,12
word:chiesto|29,-29
word:children_s_allowance|7,-7
word:children|-9,9
word:child|14,-14
word:chilo|-3,3
word:chime|14,-14
word:chimica|-4,4
word:chiodo|10,-10
word:chiosco|11,-11
word:chipper|6,-6
word:chips|7,-7
word:chip|20,-20
word:chiropodist|20,-20
word:chitarra|6,-6
word:chiusa|-19,19
word:chiusi|-6,6
word:chiuso|-6,6
word:chi|-6,6
word:chloe|-9,9
word:choosing|24,-24
word:christening|4,-4
word:christmas|10,-10
word:church|4,-4
word:ci_hanno|-8,8
word:ci_ha|4,-4
word:ci_penso|6,-6
word:ci_vogliono|-13,13
word:cibo|-7,7
word:ciclista|-23,23
word:ciclocomputer|15,-15
word:ciclo|-8,8
word:cielo|-12,12
word:cilindri|-8,8
word:cime|11,-11
word:cimici|-14,14
word:cimitero|-12,12
word:cinema|10,-10
word:cinese|-10,10
word:cinghia|8,-8
word:cingoli|-14,14
word:cintiq|21,-21
word:cintura|-14,14
word:cioe|-9,9
word:circa|13,-13
word:circolare|-11,11
word:circolo|13,-13
word:circuits|-9,9
word:circuit|-14,14
word:ciro|-5,5
word:cisterna|-17,17
word:citofono|-18,18
word:citra|10,-10
word:city|5,-5
word:civile|9,-9
word:ci|2,-2
word:claimed|10,-10
word:claims|-11,11
word:claim|15,-15
word:clapped|-9,9
word:clara|6,-6
word:classes|15,-15
word:classe|2,-2
word:class|1,-1
word:clave|-17,17
word:cleaned|12,-12
word:cleaner|5,-5
word:cleaning|9,-9
word:clean|3,-3
word:cleared|10,-10
word:clear|-11,11
word:clicked|7,-7
word:click|-7,7
word:cliente|-2,2
word:clienti|-4,4
word:clients|-5,5
word:client|3,-3
word:climb|-8,8
word:clinical|7,-7
word:clinica|3,-3
word:clinic|-12,12
word:clipped|7,-7
word:clips|7,-7
word:cloakroom|11,-11
word:clocks|-19,19
word:clock|4,-4
word:closed|-19,19
word:close|-14,14
word:clothes|-7,7
word:cloth|-6,6
word:cloud|-7,7
word:club_entry|8,-8
word:club|11,-11
word:clutch|12,-12
word:cm|8,-8
word:co_op|3,-3
word:coaching|18,-18
word:coach|-18,18
word:coast|-8,8
word:coat_check|-25,25
word:coat|3,-3
word:cobbler|9,-9
word:coca|7,-7
word:cocco|-9,9
word:cocodamol|9,-9
word:coconut|-6,6
word:coda|-14,14
word:code_review|-14,14
word:code|-26,26
word:codice|-21,21
word:coe|17,-17
word:coffee|7,-7
word:cognato|-9,9
word:coinquilina|14,-14
word:coinquilino|11,-11
word:coinqui|-18,18
word:coins|11,-11
word:coin|7,-7
word:coi|17,-17
word:coke|6,-6
word:colazione|-13,13
word:colazioni|-9,9
word:cola|9,-9
word:cold|12,-12
word:colesterolo|-8,8
word:colin|12,-12
word:collana|13,-13
word:collar|-7,7
word:colla|10,-10
word:colleague|3,-3
word:collected|-14,14
word:collection|16,-16
word:collector|11,-11
word:collect|14,-14
word:college|9,-9
word:colleghi|9,-9
word:colletta|8,-8
word:collezione|5,-5
word:collirio|6,-6
word:collocazione|-21,21
word:collo|-10,10
word:colombo|11,-11
word:colonia|-6,6
word:colore|-17,17
word:colori|9,-9
word:color|-10,10
word:colour|10,-10
word:coltelli|14,-14
word:col|-6,6
word:comandi|-14,14
word:combination|-13,13
word:combinazione|-15,15
word:combo|7,-7
word:comb|-11,11
word:come_in|-9,9
word:comes|-11,11
word:come|10,-10
word:comic|11,-11
word:coming|11,-11
word:comitiva|-11,11
word:commentato|9,-9
word:commercialista|4,-4
word:commerciali|-13,13
word:commessa|-9,9
word:commissione|2,-2
word:commissioni|3,-3
word:commission|13,-13
word:committente|-5,5
word:communion|5,-5
word:community|7,-7
word:como|-9,9
word:company|20,-20
word:compare|13,-13
word:comparsa|-8,8
word:compensation|6,-6
word:compenso|4,-4
word:competitor|13,-13
word:compie|-14,14
word:compiti|6,-6
word:complaints|-18,18
word:compleat|-13,13
word:compost|12,-12
word:comprata|15,-15
word:comprato|9,-9
word:compresa|9,-9
word:compresi|10,-10
word:compreso|5,-5
word:compresse|9,-9
word:compressione|-13,13
word:compression|-6,6
word:compressore|12,-12
word:compressor|-24,24
word:compro|17,-17
word:computo_metrico|20,-20
word:computo|22,-22
word:comunale|-6,6
word:comune|5,-5
word:concert_tickets|25,-25
word:concerti|-15,15
word:concerto|-15,15
word:concert|23,-23
word:concime|-14,14
word:concorrente|19,-19
word:concrete|-9,9
word:condiviso|-14,14
word:condizionatore|9,-9
word:condominiali|10,-10
word:condominio|-10,10
word:condomini|-7,7
word:conference_fee|12,-12
word:conference|7,-7
word:confermare|13,-13
word:confermate|-12,12
word:confetti|5,-5
word:confirmation|-16,16
word:congedo|-12,12
word:coniglio|10,-10
word:connor|9,-9
word:conosciamo|-12,12
word:consegnare|-17,17
word:consegnate|-11,11
word:consegnati|-14,14
word:consegna|7,-7
word:consegne|8,-8
word:conservatory|10,-10
word:considering|15,-15
word:consigliato|14,-14
word:consolato|-15,15
word:consorzio|5,-5
word:consultant|7,-7
word:consult|13,-13
word:consumer|-10,10
word:contacts|-10,10
word:contadino|5,-5
word:container|-21,21
word:contanti|16,-16
word:contati|-13,13
word:contatore|-23,23
word:contato|-14,14
word:contento|-10,10
word:contest|8,-8
word:contingency|20,-20
word:conti|-14,14
word:conto_deposito|2,-2
word:conto|21,-21
word:contractor|7,-7
word:contract|17,-17
word:contrada|-10,10
word:contrassegno|13,-13
word:contratto|-15,15
word:contributi|-19,19
word:contributo|14,-14
word:controllati|17,-17
word:convenienza|8,-8
word:convention|8,-8
word:convenzione|18,-18
word:conversion|25,-25
word:conviene|12,-12
word:convinto|8,-8
word:convocazione|-18,18
word:con|3,-3
word:cooked|6,-6
word:cooker|-7,7
word:cook|7,-7
word:cooperativa|8,-8
word:coop|5,-5
word:copay|7,-7
word:coperta|-19,19
word:coperte|-9,9
word:coperti|-6,6
word:copertoni|-16,16
word:coperto|9,-9
word:copia|14,-14
word:copie|4,-4
word:copione|-10,10
word:coppetta|15,-15
word:coppe|-14,14
word:coppia|6,-6
word:coppi|-14,14
word:cord|-7,7
word:coreano|-21,21
word:core|8,-8
word:cornice|-15,15
word:cornici|-14,14
word:corn|6,-6
word:coro|12,-12
word:corpus|26,-26
word:corrado|11,-11
word:corrected|-9,9
word:correggere|-9,9
word:corrente|8,-8
word:corridoio|-8,8
word:corriere|7,-7
word:corsa|-29,29
word:corse|-4,4
word:corso|12,-12
word:corto|-9,9
word:coscia|-16,16
word:cosplay|-13,13
word:costano|11,-11
word:costare|21,-21
word:costata|4,-4
word:costato|4,-4
word:costava|6,-6
word:costa|20,-20
word:costed|6,-6
word:costera|10,-10
word:costing|13,-13
word:costs|15,-15
word:costumi|-19,19
word:cost|22,-22
word:cos|8,-8
word:cotone|-10,10
word:cottage|6,-6
word:cot|5,-5
word:couch|8,-8
word:cough|7,-7
word:couldnt|11,-11
word:could|5,-5
word:council|12,-12
word:counselling|14,-14
word:counted|-12,12
word:counter|3,-3
word:counts|-17,17
word:county|3,-3
word:count|-29,29
word:couple|-5,5
word:courier|5,-5
word:course|17,-17
word:courts|10,-10
word:court|-10,10
word:cousin|17,-17
word:coverage|-11,11
word:covered|6,-6
word:covers|-7,7
word:cover|11,-11
word:cove|-14,14
word:coworker|11,-11
word:coworking|-13,13
word:cow|-13,13
word:co|5,-5
word:cpr|-9,9
word:cracked|5,-5
word:crack|-21,21
word:craft_fair|-8,8
word:craft|-5,5
word:craigslist|7,-7
word:craig|9,-9
word:crampi|-9,9
word:crampons|-17,17
word:cranici|-12,12
word:crate|17,-17
word:crazy|9,-9
word:cream|12,-12
word:credenziale|-13,13
word:credit_union|-5,5
word:credited|4,-4
word:crediti|10,-10
word:credito|18,-18
word:credits|6,-6
word:credo|-7,7
word:crema|13,-13
word:cresima|-8,8
word:crew|-3,3
word:crickets|10,-10
word:cricket|-8,8
word:cripto|11,-11
word:cristian|13,-13
word:cristina|8,-8
word:critical|-14,14
word:crit|11,-11
word:crocchette|-5,5
word:crociera|21,-21
word:crockpot|-16,16
word:crop|-13,13
word:crossing|15,-15
word:crowdfunding|12,-12
word:crowd|-12,12
word:crudo|8,-8
word:cruise|-13,13
word:crunches|-11,11
word:crying|15,-15
word:crypto|15,-15
word:ctr|-10,10
word:cubic|-17,17
word:cuccetta|-26,26
word:cuccia|8,-8
word:cucciolo|5,-5
word:cucina|-14,14
word:cuffie|13,-13
word:cugina|-8,8
word:cugino|-10,10
word:culled|-16,16
word:cuoco|8,-8
word:cupcakes|-7,7
word:cups|-10,10
word:cup|-15,15
word:cura|23,-23
word:cure|12,-12
word:curled|-17,17
word:current_account|3,-3
word:current|3,-3
word:curry|10,-10
word:curtains|-4,4
word:curtain|6,-6
word:curva|-11,11
word:curve|-17,17
word:cuscineria|12,-12
word:cuscinetto|14,-14
word:cuscino|12,-12
word:cushion|19,-19
word:custard|-13,13
word:custodia|8,-8
word:customers|-12,12
word:customer|-2,2
word:customs|10,-10
word:cuts|-5,5
word:cutters|8,-8
word:cut|-5,5
word:cycle|-9,9
word:c|3,-3
word:d_like_to|-16,16
word:da_consegnare|-13,13
word:da_incassare|8,-8
word:da_pagare|7,-7
word:da_prendere|-7,7
word:da_riscuotere|12,-12
word:da_saldare|7,-7
word:da_versare|5,-5
word:dacia|15,-15
word:dad|15,-15
word:dagli|5,-5
word:dairy|9,-9
word:dai|-4,4
word:daje|-13,13
word:dakar|-14,14
word:dalla|20,-20
word:dalle|-9,9
word:dall|3,-3
word:dal|1,-1
word:damaged|-11,11
word:damage|12,-12
word:damp|8,-8
word:dance|13,-13
word:danno|17,-17
word:dante|6,-6
word:dan|6,-6
word:darglieli|15,-15
word:darmi|5,-5
word:darts|-13,13
word:data|5,-5
word:dati|16,-16
word:dato|8,-8
word:daughter|-5,5
word:davanti|-4,4
word:day_hospital|-22,22
word:day_rate|18,-18
word:daycare|10,-10
word:days|3,-3
word:day|-2,2
word:da|1,-1
word:deadlift|-14,14
word:deadline|-6,6
word:dead|-9,9
word:dealer|6,-6
word:deal|30,-30
word:deano|11,-11
word:dean|6,-6
word:dear|11,-11
word:debby|-16,16
word:debito|4,-4
word:debit|3,-3
word:debt|20,-20
word:deb|-7,7
word:decathlon|8,-8
word:december|8,-8
word:decespugliatore|-11,11
word:decided|25,-25
word:deciso|16,-16
word:declinata|18,-18
word:declined|27,-27
word:decollete|-25,25
word:decorator|9,-9
word:decreto|-9,9
word:deductible|19,-19
word:deep_heat|8,-8
word:deep|17,-17
word:deer|6,-6
word:degli|12,-12
word:degrees|-11,11
word:degree|-8,8
word:degustazione|9,-9
word:dehumidifier|10,-10
word:dei|-2,2
word:delayed|-10,10
word:delay|4,-4
word:deliveroo|6,-6
word:delivery|16,-16
word:della|2,-2
word:delle|3,-3
word:dello|8,-8
word:dell|-10,10
word:del|-9,9
word:demolitore|8,-8
word:demo|11,-11
word:densita|-20,20
word:dentastix|13,-13
word:dente|-7,7
word:dentiera|4,-4
word:dentifricio|9,-9
word:dentista|7,-7
word:dentist|7,-7
word:dentro|10,-10
word:department|-5,5
word:deposito_gomme|19,-19
word:deposit|26,-26
word:derby|-25,25
word:dermatologo|9,-9
word:dermot|15,-15
word:desk|-6,6
word:destra|-15,15
word:detective|-20,20
word:detention_pay|6,-6
word:detention|8,-8
word:determina|-13,13
word:detrazione|11,-11
word:detto|41,-41
word:deumidificatore|7,-7
word:developer|6,-6
word:devono|5,-5
word:devo|21,-21
word:dev|-5,5
word:de|9,-9
word:dfgh|-15,15
word:diabete|-7,7
word:diamond|12,-12
word:dibase|-17,17
word:dice|-3,3
word:dickinson|-17,17
word:didnt_have_to_pay|12,-12
word:didnt|10,-10
word:did|-10,10
word:died|-16,16
word:diesel|15,-15
word:dietro|-6,6
word:die|-16,16
word:differenza|7,-7
word:digiuno|-9,9
word:digs|5,-5
word:dilatatore|-15,15
word:diluire|-12,12
word:diluizione|-17,17
word:dimenticato|-16,16
word:diner|6,-6
word:dining|10,-10
word:dinners|-11,11
word:dinner|-7,7
word:dino|8,-8
word:dip|14,-14
word:direct|9,-9
word:direi|13,-13
word:dire|-5,5
word:diritti|14,-14
word:diritto|-9,9
word:dirlo|10,-10
word:discogs|10,-10
word:discoteca|9,-9
word:discount|12,-12
word:disco|2,-2
word:disdetta|7,-7
word:dishes|-9,9
word:dishwasher|6,-6
word:disney|11,-11
word:dispense|8,-8
word:display|15,-15
word:dissertation|-11,11
word:distinction|-13,13
word:disto|15,-15
word:distribuiti|-10,10
word:distributore|-12,12
word:ditals|18,-18
word:dita|10,-10
word:ditta|10,-10
word:divano|9,-9
word:dividendi|3,-3
word:dividend|3,-3
word:divisa|-14,14
word:divise|7,-7
word:diviso|8,-8
word:di|4,-4
word:dj_set|11,-11
word:dj|9,-9
word:doblo|11,-11
word:doccia|-4,4
word:dock|-7,7
word:docs|-6,6
word:doc|9,-9
word:does|7,-7
word:dog_food|5,-5
word:dog|-7,7
word:doing|-12,12
word:dolce|9,-9
word:dollars|18,-18
word:dolo|-6,6
word:dolphin|9,-9
word:domanda|-5,5
word:domenica|-11,11
word:dometic|14,-14
word:domicilio|3,-3
word:donated|-15,15
word:donation|6,-6
word:donati|6,-6
word:donazione|11,-11
word:donedeal|12,-12
word:done|-13,13
word:donkey|9,-9
word:donna|-10,10
word:dont|9,-9
word:don|11,-11
word:doodles|16,-16
word:doorman|13,-13
word:doors|-5,5
word:door|-19,19
word:dopo|-10,10
word:doppia|17,-17
word:doppio|7,-7
word:doppi|-16,16
word:doppler|15,-15
word:dormito|-9,9
word:dorm|-4,4
word:dorso|-17,17
word:dose|-10,10
word:dottoressa|-19,19
word:dottore|-4,4
word:dot|-16,16
word:doubled|-10,10
word:dough|-10,10
word:doula|8,-8
word:dovevo|5,-5
word:dove|-9,9
word:dovrebbero|11,-11
word:dovrebbe|17,-17
word:dovrei|13,-13
word:dovuta|8,-8
word:dovuto|4,-4
word:down_from|-4,4
word:downloads|-16,16
word:down|-3,3
word:doyle|-6,6
word:dozen|5,-5
word:do|5,-5
word:dpi|-17,17
word:drafting|9,-9
word:draft|-12,12
word:dragons|-13,13
word:drain|4,-4
word:drank|-8,8
word:drawer|-7,7
word:draw|13,-13
word:dream|-8,8
word:dressage|-6,6
word:dress|28,-28
word:drew|-13,13
word:drilled|-18,18
word:drill|7,-7
word:drinks|9,-9
word:drink|-5,5
word:driver|6,-6
word:drives|-16,16
word:drive|3,-3
word:driving_instructor|-10,10
word:driving_lessons|16,-16
word:driving_lesson|6,-6
word:driving|13,-13
word:drone|-3,3
word:dropped|7,-7
word:dropping|15,-15
word:drops|5,-5
word:drop|-8,8
word:drove|-13,13
word:drugs|11,-11
word:dry_cleaner|-9,9
word:dry_cleaning|4,-4
word:dryer|-5,5
word:dry|-10,10
word:dr|10,-10
word:dual|12,-12
word:dublino|-14,14
word:dublin|7,-7
word:ducati|-19,19
word:dues|12,-12
word:due|4,-4
word:dug|-17,17
word:dumbbells|-10,10
word:duncan|14,-14
word:dunelm|13,-13
word:dunno|13,-13
word:duolingo|-5,5
word:durian|7,-7
word:duty_free|7,-7
word:duvet|-9,9
word:du|7,-7
word:dye|-13,13
word:dylan_dog|-9,9
word:dylan|-9,9
word:dyson|17,-17
word:d|-6,6
word:e_di|11,-11
word:each|9,-9
word:eagle|-16,16
word:early_bird|12,-12
word:early|-11,11
word:earned|2,-2
word:earns|26,-26
word:earn|18,-18
word:earth|-9,9
word:eat|9,-9
word:ebay|14,-14
word:ebike|10,-10
word:eclipse|14,-14
word:ecm|-9,9
word:ecografo|19,-19
word:economia|-11,11
word:economica|11,-11
word:ecoscandaglio|12,-12
word:edge|6,-6
word:edicola|5,-5
word:edith|-10,10
word:edition|10,-10
word:editore|5,-5
word:editors|-14,14
word:edizione|16,-16
word:edo|17,-17
word:education|10,-10
word:edx|9,-9
word:ed|5,-5
word:eftpos|11,-11
word:eggs|14,-14
word:egg|4,-4
word:eho|-10,10
word:eh|-7,7
word:eigenkapital|15,-15
word:eircode|-13,13
word:eireann|11,-11
word:eish|9,-9
word:elbows|9,-9
word:elbow|-7,7
word:elden|-12,12
word:electricity|9,-9
word:electric|14,-14
word:elec|10,-10
word:elettorale|-20,20
word:elettrica|6,-6
word:elettronica|8,-8
word:elgar|-15,15
word:elio|7,-7
word:elisa|-9,9
word:elk|-13,13
word:elo|-22,22
word:el|9,-9
word:emailed|8,-8
word:emdr|18,-18
word:emergency_fund|10,-10
word:emergency|16,-16
word:emergenza|5,-5
word:emergenze|9,-9
word:emesso|-12,12
word:emirates|10,-10
word:emptied|-17,17
word:empty_stomach|-10,10
word:empty|-15,15
word:ended|-8,8
word:ends|-27,27
word:endurance|-15,15
word:end|2,-2
word:energy|7,-7
word:engineer|10,-10
word:engine|4,-4
word:english|-3,3
word:engraved|10,-10
word:enjoy|9,-9
word:enquiry|10,-10
word:entrare|-16,16
word:entrata|-3,3
word:entrati|6,-6
word:entrato|6,-6
word:entra|-11,11
word:entro_l_estate|-10,10
word:entro|-3,3
word:entry|16,-16
word:envelopes|-12,12
word:envelope|8,-8
word:epc|-9,9
word:epigraph|-15,15
word:eravamo|-28,28
word:era|-5,5
word:erba|9,-9
word:ergonomica|16,-16
word:erg|-13,13
word:errore|-23,23
word:error|-16,16
word:er|-21,21
word:esame|-6,6
word:escalated|-16,16
word:escape|4,-4
word:esca|-14,14
word:esce|-8,8
word:escursione|20,-20
word:esim|4,-4
word:esposizione|-16,16
word:espresso_machine|12,-12
word:espresso|-6,6
word:essays|-13,13
word:essay|-9,9
word:esselunga|10,-10
word:estate_agent|5,-5
word:estate|7,-7
word:estimated|23,-23
word:estimate|20,-20
word:estinguere|-11,11
word:estivo|7,-7
word:est|10,-10
word:es|-10,10
word:etf|7,-7
word:etichettatrice|10,-10
word:etransfer|7,-7
word:etsy|-8,8
word:etti|8,-8
word:etto|10,-10
word:european|-13,13
word:eurostar|7,-7
word:euro|4,-4
word:eutirox|-13,13
word:evaso|-12,12
word:evening_class|13,-13
word:evenings|-22,22
word:even|8,-8
word:everywhere|28,-28
word:every|-17,17
word:ever|-5,5
word:eve|-8,8
word:evie|-10,10
word:evitato|29,-29
word:ev|-7,7
word:ewes|-7,7
word:exam_fee|6,-6
word:exam|-5,5
word:exchange|-15,15
word:exhaust|7,-7
word:exhibit|-11,11
word:exit|-12,12
word:expand|-21,21
word:expected|-12,12
word:expensed|22,-22
word:expenses|10,-10
word:expires|6,-6
word:explains|-9,9
word:export|7,-7
word:exposure|14,-14
word:expo|6,-6
word:express|9,-9
word:extension|-7,7
word:extractor|9,-9
word:extra|11,-11
word:ext|-9,9
word:ex|20,-20
word:eye_drops|13,-13
word:eye_test|13,-13
word:eyeing|8,-8
word:eyes|-6,6
word:eye|5,-5
word:f_24|-14,14
word:fabbro|13,-13
word:fabia|12,-12
word:facciamo|15,-15
word:facciata|10,-10
word:faccio|18,-18
word:faces|-18,18
word:face|5,-5
word:factory|21,-21
word:fade|11,-11
word:faggio|14,-14
word:fahrenheit|-20,20
word:faild|21,-21
word:failed|4,-4
word:fairy|17,-17
word:fair|-2,2
word:faldone|-13,13
word:falls|5,-5
word:falsi|-13,13
word:famiglia|13,-13
word:family|-5,5
word:fanno|8,-8
word:fantacalcio|-13,13
word:fantasanremo|-12,12
word:fanta|8,-8
word:fan|-13,13
word:farah|9,-9
word:farebbero|12,-12
word:farewell|6,-6
word:fare|10,-10
word:farinata|7,-7
word:farina|-18,18
word:farmacia|10,-10
word:farmcia|9,-9
word:farmer|6,-6
word:farmfoods|8,-8
word:farm|5,-5
word:farrier|4,-4
word:farsi|-11,11
word:far|10,-10
word:fascia|6,-6
word:faster|-9,9
word:fasting|-11,11
word:fast|-11,11
word:fatta|3,-3
word:fatte|-15,15
word:fatti|-6,6
word:fatto|-9,9
word:fatturare|17,-17
word:fattura|9,-9
word:fatt|7,-7
word:fault|-23,23
word:favori|-18,18
word:favours|-17,17
word:favour|12,-12
word:fax|10,-10
word:fa|-2,2
word:fc|-8,8
word:feature|-9,9
word:febbre|-10,10
word:feb|10,-10
word:fede|-11,11
word:fed|-10,10
word:feed|15,-15
word:feels|17,-17
word:feel|-4,4
word:fees|16,-16
word:feet|4,-4
word:fee|42,-42
word:feldspar|-11,11
word:felice|-17,17
word:fell|9,-9
word:felpa|12,-12
word:felt|15,-15
word:fence|11,-11
word:ferie|-15,15
word:fermi|12,-12
word:ferragosto|12,-12
word:ferramenta|6,-6
word:ferrata|9,-9
word:ferret|-9,9
word:ferri|-9,9
word:ferro|-6,6
word:ferry|6,-6
word:festa|-17,17
word:festival|21,-21
word:fest|13,-13
word:fetched|3,-3
word:fetch|-11,11
word:fete|5,-5
word:fetta|9,-9
word:fever|11,-11
word:fibra|7,-7
word:ficus|-13,13
word:fido|18,-18
word:field|3,-3
word:fiera|6,-6
word:fifth|-9,9
word:figlia|-6,6
word:figlio|-2,2
word:figli|6,-6
word:figure|16,-16
word:figurine|-8,8
word:fila|-13,13
word:file|-4,4
word:filled|-4,4
word:filler|6,-6
word:film|-6,6
word:filo|-7,7
word:filters|7,-7
word:filtri|7,-7
word:filtro|-20,20
word:finale|-16,16
word:finally|-4,4
word:finance|31,-31
word:finche|8,-8
word:findomestic|7,-7
word:find|11,-11
word:fine|14,-14
word:finger|-14,14
word:finire|-10,10
word:finisce|-22,22
word:finished|-10,10
word:finish|-12,12
word:finita|-9,9
word:finite|-19,19
word:finiti|-9,9
word:finito|-16,16
word:finn|12,-12
word:fino_al|12,-12
word:fino_a|-5,5
word:fino|4,-4
word:fiori|9,-9
word:fire|17,-17
word:firmare|-17,17
word:firma|5,-5
word:firm|23,-23
word:first_time|-23,23
word:first|-6,6
word:fischietto|11,-11
word:fishing_licence|-9,9
word:fishing|-15,15
word:fish|15,-15
word:fisica|-16,16
word:fisse|10,-10
word:fissi|14,-14
word:fisso|-8,8
word:fis|-12,12
word:fitness|-8,8
word:fits|9,-9
word:fitted|23,-23
word:fittings|4,-4
word:fit|18,-18
word:fiuggi|12,-12
word:five_a_side|6,-6
word:five|8,-8
word:fixed|5,-5
word:fi|8,-8
word:flagged|10,-10
word:flashing|10,-10
word:flash|-11,11
word:flat|-3,3
word:flea_drops|9,-9
word:flea|9,-9
word:fleet|-11,11
word:flette|-14,14
word:flew|-16,16
word:flex|-7,7
word:flights|22,-22
word:flight|-7,7
word:flip|16,-16
word:flir|17,-17
word:floated|19,-19
word:float|18,-18
word:floor|8,-8
word:florist|-10,10
word:flour|-16,16
word:flowers|16,-16
word:flow|-7,7
word:fluid|-8,8
word:flusso|-12,12
word:fluval|-10,10
word:flyer|-21,21
word:fly|6,-6
word:fob|12,-12
word:focaccia|-16,16
word:foglio|-7,7
word:fog|-8,8
word:foil|-5,5
word:folded|-9,9
word:fold|10,-10
word:folks|-8,8
word:follia|25,-25
word:follower|-18,18
word:fondazione|-6,6
word:fondi|11,-11
word:fondo_cassa|9,-9
word:fondo_pensione|8,-8
word:fondotinta|-23,23
word:fondo|24,-24
word:fonico|11,-11
word:food_bank|-14,14
word:foods|7,-7
word:food|7,-7
word:football_shirt|-18,18
word:football|4,-4
word:foot|7,-7
word:forbici|15,-15
word:forcella|-11,11
word:forecast|6,-6
word:foreign|-15,15
word:forfettario|11,-11
word:forgot|10,-10
word:forklift|-8,8
word:formaggi|12,-12
word:forma|-9,9
word:forme|-7,7
word:fornaio|8,-8
word:fornitore|9,-9
word:forno|-6,6
word:forse|23,-23
word:for|3,-3
word:foster|-11,11
word:foto_di_classe|9,-9
word:fotografo|12,-12
word:found|-10,10
word:fourth|-9,9
word:fox|7,-7
word:frames|-20,20
word:frame|-4,4
word:franato|-14,14
word:franchigia|8,-8
word:franchise|5,-5
word:fran|-13,13
word:fra|11,-11
word:freccette|-18,18
word:freddie|-11,11
word:freelance|8,-8
word:free|-4,4
word:french|-9,9
word:freni|8,-8
word:frequent|-14,14
word:frequenza|-13,13
word:friarielli|-17,17
word:friday|5,-5
word:fridge|9,-9
word:friends|5,-5
word:friggitrice|20,-20
word:frigo|-10,10
word:from_the_machine|7,-7
word:from|-1,1
word:fronte|7,-7
word:front|-8,8
word:frosinone|-10,10
word:frozen|4,-4
word:frullatore|12,-12
word:frutta|7,-7
word:fruttivendolo|5,-5
word:fry_up|8,-8
word:fry|9,-9
word:fr|-5,5
word:fsa|6,-6
word:fsh|-18,18
word:ftp|-22,22
word:fuel|5,-5
word:fuga|13,-13
word:full_set|6,-6
word:full|8,-8
word:fumetti|12,-12
word:fumo|-11,11
word:fund|30,-30
word:funeral|-14,14
word:funicolare|6,-6
word:fun|11,-11
word:fuochi|9,-9
word:fuoribordo|7,-7
word:fuori|-6,6
word:furgone|3,-3
word:furniture|7,-7
word:furto|5,-5
word:fuse|-11,11
word:fuso|-12,12
word:fusti|-10,10
word:fusto|16,-16
word:futbol|-11,11
word:fuzzy|-12,12
word:fx|-17,17
word:f|-30,30
word:gabapentin|-12,12
word:gabbia|-19,19
word:gain|-11,11
word:gallarate|19,-19
word:galline|4,-4
word:gallon|8,-8
word:galore|15,-15
word:galway|11,-11
word:gambe|6,-6
word:games|15,-15
word:gamma|-15,15
word:gap|-8,8
word:garage|-6,6
word:garanzia|12,-12
word:garden|18,-18
word:garrese|-14,14
word:gas_bill|5,-5
word:gas_mark|-24,24
word:gas_safe|6,-6
word:gas_station|-7,7
word:gasolio|-6,6
word:gastrite|-9,9
word:gas|-3,3
word:gate_code|-19,19
word:gateway|-13,13
word:gate|-13,13
word:gattile|10,-10
word:gauge|-17,17
word:gave_me_back|3,-3
word:gave|-3,3
word:gaviscon|10,-10
word:gazebo|6,-6
word:gaz|11,-11
word:ga|7,-7
word:gb|8,-8
word:gcse|7,-7
word:gearbox|10,-10
word:gear|4,-4
word:gelati|5,-5
word:gelato|7,-7
word:gel|20,-20
word:gemelli|9,-9
word:gemma|22,-22
word:genitori|-10,10
word:gennaio|16,-16
word:genoa|-10,10
word:genova|-18,18
word:gentleman|-7,7
word:gentle|-10,10
word:geography|-11,11
word:geometra|11,-11
word:gesso|13,-13
word:get_down_to|-15,15
word:gets|16,-16
word:getting|-6,6
word:gettone|11,-11
word:gettoni|11,-11
word:get|-5,5
word:ggt|-10,10
word:ghiaccio|11,-11
word:ghiaia|-18,18
word:giacca|4,-4
word:giacenza|-12,12
word:gianna|-12,12
word:giappone|10,-10
word:giardino|17,-17
word:gia|-3,3
word:giclee|8,-8
word:giffgaff|6,-6
word:gift_idea|17,-17
word:gift|18,-18
word:gigante|9,-9
word:giga|-9,9
word:gig|17,-17
word:gin_tonic|9,-9
word:ginocchio|-13,13
word:gino|-12,12
word:gin|3,-3
word:giocati|11,-11
word:giochi|4,-4
word:gioco|14,-14
word:giornaliera|22,-22
word:giornaliero|12,-12
word:giornata|15,-15
word:giornate|5,-5
word:giorni|2,-2
word:giorno|-16,16
word:gio|18,-18
word:giradischi|11,-11
word:giraffa|12,-12
word:girato|-9,9
word:girls|4,-4
word:girl|-9,9
word:girovita|-11,11
word:giro|-5,5
word:gita|8,-8
word:giubbotto|-15,15
word:giulia|-10,10
word:giulio|-4,4
word:giuria|-23,23
word:gives|-7,7
word:give|25,-25
word:glacier|-15,15
word:glasses|-17,17
word:glasswasher|8,-8
word:glass|20,-20
word:glasto|17,-17
word:glaze|-19,19
word:glen|6,-6
word:glicemia|12,-12
word:glieli|10,-10
word:gli|6,-6
word:gloves|3,-3
word:glovo|6,-6
word:glue|16,-16
word:gmat|-12,12
word:goal_for|-9,9
word:goal_is|-4,4
word:goals|14,-14
word:goal|-11,11
word:goat|6,-6
word:goblin|-11,11
word:gocce|-8,8
word:godmother|10,-10
word:godox|10,-10
word:godson|-10,10
word:goes_up_to|-24,24
word:goggles|4,-4
word:gohenry|10,-10
word:going_for|10,-10
word:going_to|17,-17
word:going|4,-4
word:gola|6,-6
word:golden|-7,7
word:goldfish|-12,12
word:gold|8,-8
word:golfino|12,-12
word:golf|5,-5
word:gol|-13,13
word:gomitoli|7,-7
word:gommapiuma|-18,18
word:gomma|6,-6
word:gomme|11,-11
word:gommista|9,-9
word:gommone|-20,20
word:gonal|-16,16
word:gone|9,-9
word:gonna_be|14,-14
word:gonna_get|13,-13
word:gonna|18,-18
word:good|-19,19
word:google|5,-5
word:got_out|-11,11
word:gottino|8,-8
word:got|4,-4
word:gout|-11,11
word:gown|7,-7
word:go|15,-15
word:gpa|-15,15
word:grab|4,-4
word:graco|17,-17
word:graded|-20,20
word:grade|-12,12
word:grading|9,-9
word:gradini|-18,18
word:graduatoria|-9,9
word:grad|8,-8
word:graffette|-21,21
word:graham|-9,9
word:grammo|17,-17
word:gram|19,-19
word:grana|-21,21
word:grand_so|16,-16
word:grandangolo|12,-12
word:granddaughter|4,-4
word:grande|12,-12
word:grandfather|-8,8
word:grandkids|-8,8
word:grandma|3,-3
word:grandmother|6,-6
word:grandparents|9,-9
word:grandpa|-13,13
word:grand|16,-16
word:granfondo|11,-11
word:grant|16,-16
word:gran|-5,5
word:grappa|6,-6
word:grass|8,-8
word:gratis|-5,5
word:gratta_e_vinci|11,-11
word:gratta|11,-11
word:gravity|-15,15
word:gray|-12,12
word:grazie|11,-11
word:greco|3,-3
word:greens|8,-8
word:greenway|-9,9
word:green|-8,8
word:greet|-13,13
word:greg|12,-12
word:grembiuli|-14,14
word:grest|-9,9
word:grey|10,-10
word:grid|-18,18
word:grigie|-19,19
word:grigliata|5,-5
word:grinder|6,-6
word:grips|10,-10
word:groceries|23,-23
word:gronchi|-14,14
word:groomer|-7,7
word:gross|7,-7
word:groundie|9,-9
word:ground|12,-12
word:group|-18,18
word:grout|-12,12
word:grown|-7,7
word:grp|19,-19
word:gruppo|3,-3
word:gru|-12,12
word:gsm|-14,14
word:gs|-15,15
word:gt|-14,14
word:guadagnato|5,-5
word:guadagna|10,-10
word:guanti|-8,8
word:guardaroba|15,-15
word:guardata|7,-7
word:guardato|7,-7
word:guardia_medica|-9,9
word:guardians|-9,9
word:guardia|-11,11
word:guarnizioni|12,-12
word:guest|-10,10
word:guidata|-9,9
word:guida|-3,3
word:guide|5,-5
word:guild|-11,11
word:guinea|8,-8
word:guitar|5,-5
word:gulp|20,-20
word:gun|7,-7
word:gusting|-22,22
word:gusti|-21,21
word:guts|14,-14
word:guwahati|13,-13
word:guy|3,-3
word:gwen|10,-10
word:gym|2,-2
word:g|-12,12
word:haccp|11,-11
word:had|-7,7
word:hail|14,-14
word:hain|13,-13
word:haircuts|8,-8
word:haircut|9,-9
word:hair|5,-5
word:hai|-7,7
word:halfords|14,-14
word:half|2,-2
word:halibut|-10,10
word:hallway|-17,17
word:hall|-3,3
word:hamburger|15,-15
word:hamper|14,-14
word:hamster|7,-7
word:ham|6,-6
word:handbag|11,-11
word:handed|5,-5
word:handicap|-13,13
word:handle|10,-10
word:hands|4,-4
word:hand|22,-22
word:hangers|13,-13
word:hanging|18,-18
word:hanno|-4,4
word:happy|-8,8
word:harness|-9,9
word:harold|-11,11
word:has_to|-12,12
word:hassan|5,-5
word:has|-4,4
word:hates|9,-9
word:hat|9,-9
word:hauled|-11,11
word:hauler|10,-10
word:haul|6,-6
word:have_to_pay|8,-8
word:have_to|12,-12
word:havent|12,-12
word:have|4,-4
word:having|-4,4
word:hay|22,-22
word:ha|4,-4
word:hba_1_c|-11,11
word:hba|-17,17
word:hb|-7,7
word:hdmi|-9,9
word:hd|-22,22
word:headache|-9,9
word:headcount|-20,20
word:headphones|8,-8
word:headset|13,-13
word:headshots|11,-11
word:head|7,-7
word:health_inspector|-14,14
word:health|-5,5
word:hearing|-12,12
word:heart|-16,16
word:hear|4,-4
word:heat_pump|10,-10
word:heater|-6,6
word:heating|-13,13
word:heatwave|-15,15
word:hedge|7,-7
word:heel|10,-10
word:held|4,-4
word:helmet|-24,24
word:helped|7,-7
word:helping|7,-7
word:helpline|-25,25
word:help|7,-7
word:hendersons|-10,10
word:henna|6,-6
word:henne|12,-12
word:henry|11,-11
word:hens|-7,7
word:hepa|-17,17
word:here|-9,9
word:herself|8,-8
word:her|14,-14
word:he|6,-6
word:high|-4,4
word:him|7,-7
word:hip|-12,12
word:hiren|-12,12
word:hire|30,-30
word:his_birthday|12,-12
word:history|-15,15
word:his|8,-8
word:hit|-12,12
word:hjk|-9,9
word:hmm|10,-10
word:ho_chiesto|12,-12
word:hobbycraft|9,-9
word:hockey|10,-10
word:holding|5,-5
word:holds|14,-14
word:hold|-12,12
word:hole_in_the_wall|6,-6
word:hole|14,-14
word:holiday|12,-12
word:homework|-18,18
word:home|14,-14
word:honey|10,-10
word:hoodie|18,-18
word:hooks|-11,11
word:hook|-9,9
word:hoover|9,-9
word:hope|-10,10
word:hoping|4,-4
word:hopped|-12,12
word:horses|11,-11
word:horse|15,-15
word:hospice|4,-4
word:hospital|-5,5
word:hostel|13,-13
word:hosting|5,-5
word:host|-10,10
word:hot|-21,21
word:hours|-5,5
word:hour|8,-8
word:house_deposit|11,-11
word:houses|5,-5
word:house|-7,7
word:ho|7,-7
word:hp|-22,22
word:hrv|-8,8
word:hr|11,-11
word:hsk|-12,12
word:hsp|10,-10
word:hub|10,-10
word:hugh|13,-13
word:hugo|8,-8
word:humidity|-18,18
word:hurley|9,-9
word:husband|12,-12
word:hut|14,-14
word:hwy|-20,20
word:hw|-15,15
word:hydrant|-11,11
word:hydration|-19,19
word:hydraulic|21,-21
word:hymn|-24,24
word:h|13,-13
word:i_miei|6,-6
word:ibuprofene|-11,11
word:ibu|-29,29
word:ice_cream|-12,12
word:iced_coffee|8,-8
word:iced|12,-12
word:ice|4,-4
word:icloud|13,-13
word:icsi|12,-12
word:idea|32,-32
word:identita|-8,8
word:idraulico|5,-5
word:id|-5,5
word:ielts|-17,17
word:if_i|8,-8
word:if|24,-24
word:igienista|8,-8
word:ikea|7,-7
word:ilaria|12,-12
word:illeggibile|-15,15
word:ill|9,-9
word:il|-6,6
word:imbarco|-14,14
word:imbianchino|6,-6
word:imboccatura|-22,22
word:imbottigliato|-18,18
word:impact|12,-12
word:impastatrice|12,-12
word:impedenziometro|17,-17
word:impianto|10,-10
word:implant|18,-18
word:imposed|12,-12
word:imran|11,-11
word:imu|3,-3
word:in_all|8,-8
word:in_boots|9,-9
word:in_corso|13,-13
word:in_meno|9,-9
word:in_offerta|14,-14
word:in_prestito|14,-14
word:in_ritardo|-5,5
word:in_the_shed|-14,14
word:in_the_window|9,-9
word:in_tutto|-3,3
word:in_vendita|4,-4
word:in_vetrina|-7,7
word:incassare|9,-9
word:incassati|6,-6
word:incassato|-3,3
word:incassi|6,-6
word:incasso|5,-5
word:incentivo|15,-15
word:inchiostro|15,-15
word:incident_report|-10,10
word:incident|-10,10
word:included|7,-7
word:increased|-12,12
word:indemnity|6,-6
word:indennita|11,-11
word:indice|-12,12
word:indietro|3,-3
word:indirizzo|-16,16
word:infermiera|8,-8
word:infills|9,-9
word:inflitta|9,-9
word:infusion|-17,17
word:inglese|-15,15
word:ingrandenti|13,-13
word:ingressi|-10,10
word:ingrid|7,-7
word:inlattinatrice|14,-14
word:inner|11,-11
word:inox|19,-19
word:inr|-10,10
word:insane|13,-13
word:insoles|8,-8
word:insoluto|17,-17
word:inspection|-10,10
word:inspector|-13,13
word:installs|-9,9
word:install|-13,13
word:instructor|-8,8
word:insulation|14,-14
word:insurance|15,-15
word:insurer|3,-3
word:intend_to|8,-8
word:intercity|-9,9
word:interessi|5,-5
word:interest|8,-8
word:interflora|-13,13
word:interfon|-23,23
word:interlinea|-13,13
word:internet|18,-18
word:interni|10,-10
word:interno|-18,18
word:interrail|7,-7
word:intervento|-10,10
word:invalidita|-9,9
word:invasettati|-13,13
word:inverter|5,-5
word:investire|13,-13
word:inviata|19,-19
word:inviate|-9,9
word:invitati|-19,19
word:invitato|11,-11
word:invoiced|13,-13
word:invoices|-12,12
word:invoice|16,-16
word:inv|7,-7
word:in|2,-2
word:io|3,-3
word:ipad|7,-7
word:iphone|10,-10
word:ipon|7,-7
word:ipotizzato|14,-14
word:iris|13,-13
word:ironing|9,-9
word:ironman|22,-22
word:iron|-17,17
word:ir|12,-12
word:isaac|-14,14
word:isa|8,-8
word:iscritti|-22,22
word:iscrizione|21,-21
word:ish|16,-16
word:iso|-23,23
word:issued|-8,8
word:iss|-21,21
word:istanbul|7,-7
word:istantaneo|7,-7
word:istruttore|12,-12
word:is|-6,6
word:italiana|-14,14
word:italiano|-10,10
word:italian|-11,11
word:items|-16,16
word:item|-12,12
word:its|2,-2
word:it|4,-4
word:ivano|17,-17
word:iva|10,-10
word:ivf|13,-13
word:ivy|5,-5
word:i|-6,6
word:jabs|6,-6
word:jacket|9,-9
word:jade|8,-8
word:january|-5,5
word:japan|13,-13
word:jars|-12,12
word:jasmine|-12,12
word:jay|12,-12
word:jeans|5,-5
word:jelly|-11,11
word:jess|10,-10
word:jet|-8,8
word:jeweller|10,-10
word:jigsaw|8,-8
word:jobcentre|-21,21
word:jobs|-6,6
word:joes|6,-6
word:joggen|-17,17
word:jog|-10,10
word:joiner|11,-11
word:joke|8,-8
word:jordan|18,-18
word:journal|5,-5
word:jo|6,-6
word:jr|20,-20
word:jude|10,-10
word:judges|-17,17
word:judogi|-28,28
word:judo|14,-14
word:juice|-8,8
word:july|10,-10
word:jummah|-25,25
word:jumped|12,-12
word:june|-11,11
word:junior|4,-4
word:juniper|-16,16
word:just|-2,2
word:juz|-13,13
word:j|8,-8
word:kaduna|-14,14
word:karaoke|-3,3
word:karate|6,-6
word:karcher|13,-13
word:kart|-7,7
word:katia|16,-16
word:kayak|4,-4
word:kebab|16,-16
word:keep|-2,2
word:kefir|10,-10
word:kennels|8,-8
word:kept|-5,5
word:kettlebell|-15,15
word:kettle|22,-22
word:kevin|-7,7
word:key_safe|-6,6
word:keychron|12,-12
word:keys_cut|10,-10
word:keys|12,-12
word:key|9,-9
word:kg|4,-4
word:kibble|-6,6
word:kicked|-11,11
word:kicker|22,-22
word:kids|8,-8
word:kid|-4,4
word:kildare|9,-9
word:kill|6,-6
word:kiln|-7,7
word:kilos|5,-5
word:kilo|21,-21
word:kim|-4,4
word:kindergarten|-7,7
word:kindergeld|9,-9
word:kindle|10,-10
word:kindly|7,-7
word:kira|-14,14
word:kirsty|13,-13
word:kitchen|4,-4
word:kitengela|12,-12
word:kitty|11,-11
word:kit|33,-33
word:kiwisaver|9,-9
word:klarna|11,-11
word:km|-4,4
word:knees|-10,10
word:knee|11,-11
word:knit|7,-7
word:ko|12,-12
word:kp|-12,12
word:kryptonite|9,-9
word:kwh|-10,10
word:kyc|-12,12
word:l_ora|13,-13
word:l_una|15,-15
word:l_uno|10,-10
word:la_mia_parte|5,-5
word:labels|7,-7
word:label|16,-16
word:laboratorio|-4,4
word:labour|16,-16
word:lab|-3,3
word:lacey|-14,14
word:lactation|8,-8
word:ladder|-16,16
word:ladri|10,-10
word:lads|8,-8
word:lady|4,-4
word:lad|-8,8
word:lagga|-18,18
word:lagotto|16,-16
word:lago|-9,9
word:lagree|-16,16
word:lah|11,-11
word:laid|-15,15
word:lamette|11,-11
word:lame|9,-9
word:lamine|9,-9
word:lampada|11,-11
word:lampadina|9,-9
word:lampadine|-7,7
word:lampredotto|9,-9
word:lamp|-2,2
word:lana|-9,9
word:landed|-2,2
word:landing|12,-12
word:landlord|-2,2
word:language|7,-7
word:lapide|6,-6
word:laptop|3,-3
word:lap|-29,29
word:larga|-11,11
word:largo|-17,17
word:lasciare|-7,7
word:lasciate|8,-8
word:lasciato|23,-23
word:laser|15,-15
word:lashes|8,-8
word:last|-3,3
word:latency|-17,17
word:later|12,-12
word:late|-12,12
word:latino|-9,9
word:latte|8,-8
word:latur|14,-14
word:laundromat|-9,9
word:laundry|5,-5
word:laureata|-12,12
word:laurea|4,-4
word:lavaggio|12,-12
word:lavanderia|7,-7
word:lavare|-22,22
word:lavasciuga|17,-17
word:lavastoviglie|-10,10
word:lavatazzine|15,-15
word:lavorato|-6,6
word:lavorazione|8,-8
word:lavori|5,-5
word:lavoro|2,-2
word:law|3,-3
word:layers|-9,9
word:la|-1,1
word:ldl|-5,5
word:le_devo|-6,6
word:leads|8,-8
word:lead|9,-9
word:leafs|-9,9
word:leaf|16,-16
word:league|10,-10
word:learner|7,-7
word:learn|-30,30
word:lease|9,-9
word:leaves|-7,7
word:leave|-6,6
word:leaving|-11,11
word:lecce|8,-8
word:lecture|-15,15
word:ledger|-11,11
word:led|6,-6
word:leeds|-9,9
word:leeks|-16,16
word:leetcode|-11,11
word:left|-7,7
word:legal|-12,12
word:leggere|-17,17
word:leggero|13,-13
word:legna|12,-12
word:lego_set|-27,27
word:lego|-13,13
word:legs|-8,8
word:leg|6,-6
word:leica|15,-15
word:lei|-6,6
word:lemon|14,-14
word:lemsip|7,-7
word:lens|-5,5
word:lenti|-8,8
word:lent|-15,15
word:lenzuola|-9,9
word:leo|-21,21
word:lessons|19,-19
word:lesson|14,-14
word:less|19,-19
word:lettere|6,-6
word:letter|-10,10
word:lettiera|10,-10
word:lettini|4,-4
word:lettino|-10,10
word:letti|-9,9
word:lettura|-9,9
word:let|16,-16
word:levels|-14,14
word:level|11,-11
word:levis|-7,7
word:levothyroxine|-13,13
word:levy|6,-6
word:lezione_di_piano|8,-8
word:lezione|10,-10
word:lezioni|9,-9
word:le|3,-3
word:liberato|-16,16
word:libera|-21,21
word:libero|-6,6
word:library|-18,18
word:libretto|2,-2
word:libri|-2,2
word:libro|-2,2
word:license|5,-5
word:licenza|9,-9
word:liceo|8,-8
word:lidl|6,-6
word:lieutenant|-17,17
word:lievito|-5,5
word:lie|8,-8
word:life|7,-7
word:lifted|5,-5
word:lifter|16,-16
word:lift|-9,9
word:light_bulbs|7,-7
word:lightstick|18,-18
word:lights|9,-9
word:light|2,-2
word:liked|14,-14
word:likes|-9,9
word:like|-14,14
word:lil|-5,5
word:limite|12,-12
word:limit|-14,14
word:line_dancing|12,-12
word:linea|16,-16
word:liner|13,-13
word:lines|6,-6
word:lining|-9,9
word:linkedin|10,-10
word:link|-10,10
word:lino|-4,4
word:lintel|-18,18
word:lione|-21,21
word:lion|9,-9
word:lip|4,-4
word:liquido|11,-11
word:lire|19,-19
word:lisa|25,-25
word:lista|25,-25
word:listed_for|11,-11
word:listings|-9,9
word:listing|12,-12
word:listino|21,-21
word:list|-18,18
word:lithium|15,-15
word:litre|5,-5
word:litri_d_acqua|-13,13
word:litri|2,-2
word:litro|-14,14
word:litter|8,-8
word:little|-11,11
word:littmann|14,-14
word:liutaio|9,-9
word:livello|12,-12
word:live|9,-9
word:living|-13,13
word:li|14,-14
word:ll|19,-19
word:loaded|-8,8
word:load|-6,6
word:loans|-14,14
word:loan|16,-16
word:lobster|12,-12
word:locale|11,-11
word:lockbox|-11,11
word:locked|5,-5
word:locker|6,-6
word:locksmith|6,-6
word:lock|-27,27
word:locomotiva|11,-11
word:loco|-10,10
word:locum|6,-6
word:lodger|4,-4
word:lodge|4,-4
word:loft|-6,6
word:logbook|-14,14
word:logo|4,-4
word:log|-18,18
word:lol|19,-19
word:london|8,-8
word:londra|11,-11
word:long|-4,4
word:looked|14,-14
word:looking|14,-14
word:looks|-11,11
word:look|16,-16
word:loop|-14,14
word:lopapeysa|13,-13
word:lordi|6,-6
word:loro|9,-9
word:lost|2,-2
word:lots|-11,11
word:lottery|-4,4
word:lotto|-9,9
word:lot|-18,18
word:lourdes|10,-10
word:louvre|8,-8
word:lovely|15,-15
word:love|10,-10
word:lower|-20,20
word:lowes|11,-11
word:low|-22,22
word:loyalty|-13,13
word:lo|12,-12
word:luca|6,-6
word:lucca|8,-8
word:lucchetto|-15,15
word:lucia|9,-9
word:lucidati|-13,13
word:lucido|13,-13
word:lugano|-9,9
word:luggage|-13,13
word:lug|-14,14
word:lumen|8,-8
word:luna_park|8,-8
word:lunch|20,-20
word:lunga|-22,22
word:lungo|-12,12
word:lusso|9,-9
word:lu|7,-7
word:lyft|6,-6
word:l|6,-6
word:m_ha|4,-4
word:maalox|12,-12
word:mac_and_cheese|-24,24
word:macarons|-16,16
word:macbook|20,-20
word:macchia|-18,18
word:macchina_da_cucire|11,-11
word:macchina|10,-10
word:macchinette|6,-6
word:macellaio|15,-15
word:machine|32,-32
word:mac|-20,20
word:madame|15,-15
word:made|-3,3
word:madre|-9,9
word:mad|11,-11
word:maestra|9,-9
word:magari|10,-10
word:magazzino|5,-5
word:maggio|10,-10
word:magic|8,-8
word:magique|9,-9
word:maglia|-12,12
word:maglietta|9,-9
word:maglie|-14,14
word:magnesium|10,-10
word:maid|4,-4
word:mail|-11,11
word:maintenance|3,-3
word:main|-21,21
word:makes|12,-12
word:makeup|-12,12
word:make|-4,4
word:mal_di_denti|-10,10
word:malaria|9,-9
word:malati|-4,4
word:maledetti|9,-9
word:male|4,-4
word:malik|12,-12
word:mall|19,-19
word:malpensa_express|9,-9
word:malpensa|9,-9
word:malta|-5,5
word:malto|9,-9
word:mal|-15,15
word:mamma|-3,3
word:mam|-5,5
word:managed|-10,10
word:manager|9,-9
word:mancano|3,-3
word:manca|-12,12
word:mance|16,-16
word:mancia|11,-11
word:mandare|10,-10
word:mandata|-8,8
word:mandati|-6,6
word:mandato|10,-10
word:manga|11,-11
word:mangiata|-10,10
word:mangiate|-8,8
word:mangiati|-8,8
word:mangiato|-4,4
word:mangime|11,-11
word:manicure|6,-6
word:manic|9,-9
word:manifesting|22,-22
word:manila|10,-10
word:mani|17,-17
word:manodopera|6,-6
word:mano|19,-19
word:mansarda|-13,13
word:mantenimento|9,-9
word:mantova|-10,10
word:manubrio|9,-9
word:many|-8,8
word:man|19,-19
word:maple|-6,6
word:mappa|9,-9
word:map|-6,6
word:marathon|-7,7
word:maratona|8,-8
word:marco|3,-3
word:mare|-23,23
word:marge|7,-7
word:margherita|24,-24
word:marito|13,-13
word:marked|-15,15
word:markers|6,-6
word:marketplace|7,-7
word:market|16,-16
word:mark|-13,13
word:marocco|11,-11
word:martens|11,-11
word:martindale|-26,26
word:mary|9,-9
word:marzo|4,-4
word:maschera|5,-5
word:maschere|6,-6
word:mascherina|-15,15
word:mash|-19,19
word:mason|-14,14
word:massage|10,-10
word:massaggi|-10,10
word:massima|-8,8
word:massimo|-9,9
word:mass|-10,10
word:masterclass|10,-10
word:masters|-18,18
word:mastice|6,-6
word:matcha|7,-7
word:matches|-10,10
word:matematica|-14,14
word:materasso|14,-14
word:maternita|-11,11
word:mate|13,-13
word:maths|-20,20
word:matinee|-12,12
word:matricola|-12,12
word:matric|-11,11
word:matter|-22,22
word:mattia|-17,17
word:mattina|8,-8
word:mattino|-10,10
word:matti|13,-13
word:mattress|4,-4
word:maturato|12,-12
word:maturita|-11,11
word:mat|15,-15
word:mauro|12,-12
word:max|-12,12
word:maybe|26,-26
word:may|11,-11
word:mazzo|5,-5
word:ma|5,-5
word:mcat|-17,17
word:mcdonalds|-19,19
word:mc|6,-6
word:meals|8,-8
word:meal|7,-7
word:means|12,-12
word:meat|15,-15
word:meccanica|6,-6
word:meccanico|10,-10
word:mechanic|3,-3
word:medal|-9,9
word:media|-17,17
word:medica|-9,9
word:medicine|8,-8
word:medico|-7,7
word:meditate|-14,14
word:medium|-13,13
word:meeting|-14,14
word:meets|-17,17
word:meetup|-9,9
word:meet|-14,14
word:melatonin|11,-11
word:mele|-7,7
word:meloxicam|-14,14
word:melts|9,-9
word:membership|11,-11
word:member|-10,10
word:memorise|-18,18
word:memory|-7,7
word:meno|-4,4
word:mensile|19,-19
word:mentawais|12,-12
word:menu_fisso|8,-8
word:menu|25,-25
word:men|11,-11
word:mercatino|-14,14
word:mercato|16,-16
word:merce|12,-12
word:merch|6,-6
word:merino|6,-6
word:mese|5,-5
word:mesi|12,-12
word:messa|8,-8
word:messicana|10,-10
word:messo|9,-9
word:metal|6,-6
word:meta|-9,9
word:meteo|16,-16
word:meter|-9,9
word:metformina|-8,8
word:metformin|-11,11
word:metre|6,-6
word:metrico|13,-13
word:metri|12,-12
word:metro_card|7,-7
word:metrocard|6,-6
word:metronome|-7,7
word:metronomo|-21,21
word:metro|7,-7
word:mettere_da_parte|13,-13
word:mettere_via|6,-6
word:mettere|24,-24
word:mette|8,-8
word:metti|10,-10
word:metto|25,-25
word:mezzo|3,-3
word:me|8,-8
word:mg|8,-8
word:mi_deve|1,-1
word:mi_devono|4,-4
word:mi_ha_reso|2,-2
word:mi_ha_ridato|3,-3
word:mi_hanno|7,-7
word:mi_ha|3,-3
word:mi_impegno|-10,10
word:mi_piacerebbe|7,-7
word:mi_restano|-16,16
word:mi_sono_data|-10,10
word:mia|-3,3
word:mica|10,-10
word:mici|9,-9
word:microcenter|15,-15
word:microchip|-11,11
word:microscope|8,-8
word:mic|-11,11
word:middle|13,-13
word:midterm|-8,8
word:midwife|-10,10
word:miei|11,-11
word:miele|4,-4
word:mie|4,-4
word:might|21,-21
word:migliore|-9,9
word:milano|-14,14
word:mileage|10,-10
word:miles|16,-16
word:militare|-19,19
word:milk|4,-4
word:miller|9,-9
word:millesimi|-20,20
word:millimetri|-10,10
word:mill|10,-10
word:mil|-7,7
word:mimmo|6,-6
word:mind|14,-14
word:mine|16,-16
word:minibus|-5,5
word:miniescavatore|9,-9
word:minimo|38,-38
word:minimum|19,-19
word:minor|9,-9
word:minus|-10,10
word:miopia|-15,15
word:mirka|10,-10
word:mirror|5,-5
word:missed|-7,7
word:missing|-3,3
word:missione|12,-12
word:missus|-8,8
word:misurare|-15,15
word:misure|-17,17
word:mixer|8,-8
word:mi|4,-4
word:mk|11,-11
word:mobile|11,-11
word:mobility|10,-10
word:mobili|7,-7
word:mocassini|-19,19
word:mock|-17,17
word:modello|-12,12
word:model|-15,15
word:modulare|9,-9
word:moglie|8,-8
word:moisture|-14,14
word:mole|5,-5
word:mollette|15,-15
word:molle|-21,21
word:molo|-10,10
word:momo|-15,15
word:moms|10,-10
word:mom|11,-11
word:mondello|14,-14
word:mondo_convenienza|10,-10
word:mondo|9,-9
word:money|25,-25
word:monitors|16,-16
word:monitor|-12,12
word:monociclo|17,-17
word:monolocale|7,-7
word:monopattino|10,-10
word:monospazzola|-16,16
word:monouso|10,-10
word:monstera|5,-5
word:monster|5,-5
word:montaggio|5,-5
word:montata|9,-9
word:montate|14,-14
word:montati|-15,15
word:montato|15,-15
word:montatura|15,-15
word:monthly|19,-19
word:months|8,-8
word:month|9,-9
word:monzo|11,-11
word:moorcroft|15,-15
word:mooring|-15,15
word:mop|6,-6
word:moq|-18,18
word:more_than|12,-12
word:more|-10,10
word:mornings|-14,14
word:morning|-13,13
word:morosita|9,-9
word:moroso|9,-9
word:morsetti|10,-10
word:morta|-17,17
word:mortgage|10,-10
word:moschea|-23,23
word:moschettoni|9,-9
word:moss|-16,16
word:mostly|-8,8
word:mostra|5,-5
word:mother|-2,2
word:moths|-12,12
word:moth|-8,8
word:motogp|-13,13
word:motore|14,-14
word:motorino|8,-8
word:motor|8,-8
word:motosega|-12,12
word:moto|-14,14
word:motrice|7,-7
word:mot|7,-7
word:moulded|13,-13
word:mouline|-23,23
word:moved|-6,6
word:moving|10,-10
word:mpb|9,-9
word:mrr|15,-15
word:mrs|-12,12
word:mr|-14,14
word:ms|-28,28
word:much|8,-8
word:mucked|-11,11
word:mud|9,-9
word:mugs|-14,14
word:mulch|9,-9
word:muletto|-9,9
word:multa|18,-18
word:mum|-2,2
word:munros|-16,16
word:munro|-12,12
word:mural|9,-9
word:muretto|12,-12
word:muro|-6,6
word:museo|10,-10
word:museum|21,-21
word:musica|8,-8
word:music|7,-7
word:must_be|-20,20
word:must_pay|8,-8
word:must|-4,4
word:muta|11,-11
word:mutuo|-15,15
word:my_aim|6,-6
word:my_dream|-12,12
word:my_half|6,-6
word:my_part|9,-9
word:my_share|10,-10
word:my_target|12,-12
word:myprotein|5,-5
word:myself|2,-2
word:mystery|9,-9
word:my|-1,1
word:nadia|10,-10
word:nah|14,-14
word:nails_done|6,-6
word:nails|16,-16
word:nanay|-10,10
word:nana|10,-10
word:napoli|-8,8
word:nascita|-7,7
word:naspi|4,-4
word:nastro|-7,7
word:nas|-11,11
word:natale|11,-11
word:nationals|-15,15
word:national|7,-7
word:navetta|-14,14
word:navigli|12,-12
word:na|9,-9
word:ncs|-23,23
word:nct|-10,10
word:nd|-10,10
word:nearer|-15,15
word:nearly|9,-9
word:near|-6,6
word:necklace|14,-14
word:neck|13,-13
word:ned|9,-9
word:need_to|17,-17
word:needed|4,-4
word:needles|-14,14
word:needs_to|-16,16
word:needs|-19,19
word:negotiated|17,-17
word:negozio|11,-11
word:negroni|-15,15
word:neighbors|-6,6
word:neighbor|-7,7
word:neighbours|6,-6
word:neighbour|29,-29
word:nei|7,-7
word:nel_carrello|9,-9
word:nell_occhio|8,-8
word:nella|-9,9
word:nello|-22,22
word:nell|5,-5
word:nel|-6,6
word:nephew|-4,4
word:neri|13,-13
word:nero|-16,16
word:nerve|9,-9
word:nervi|-13,13
word:nervous|-17,17
word:nessuno|-4,4
word:nest|10,-10
word:netflix|8,-8
word:netti|19,-19
word:netto|-10,10
word:network|8,-8
word:net|6,-6
word:never|-5,5
word:new_balance|-12,12
word:new_roof|8,-8
word:new_year|27,-27
word:newsletter|-10,10
word:newspaper|-9,9
word:news|-9,9
word:new|11,-11
word:next|3,-3
word:ne|-28,28
word:ngk|-14,14
word:nia|-16,16
word:nicchia|-26,26
word:niche|18,-18
word:nicked|12,-12
word:nido|-8,8
word:niente|-4,4
word:night_bus|-16,16
word:night_in|-13,13
word:nights|-11,11
word:night|-3,3
word:nil|-15,15
word:nina|-13,13
word:nipote|-10,10
word:nipotina|5,-5
word:nipoti|-5,5
word:nm|-21,21
word:no_.|19,-19
word:no_more|12,-12
word:no_show|-8,8
word:noah|-4,4
word:nobody|-5,5
word:nocciole|-14,14
word:noce|11,-11
word:nodi|-10,10
word:noise|-14,14
word:noi|-12,12
word:noleggio|21,-21
word:nolo|17,-17
word:nominal|-15,15
word:non_so|5,-5
word:nonna|-8,8
word:nonni|6,-6
word:nonslip|11,-11
word:non|9,-9
word:noon|-12,12
word:noor|12,-12
word:nora|7,-7
word:normal|-9,9
word:norma|-11,11
word:nose|11,-11
word:notaio|-10,10
word:notary|7,-7
word:nota|-12,12
word:notch|-15,15
word:note|3,-3
word:nothing|-6,6
word:notice|3,-3
word:notte|2,-2
word:notti|5,-5
word:notturno|-20,20
word:not|-3,3
word:nova|9,-9
word:novembre|6,-6
word:nowruz|-17,17
word:nozze|-7,7
word:nozzles|11,-11
word:no|-5,5
word:nps|-13,13
word:nubilato|7,-7
word:nuki|19,-19
word:numbers|-22,22
word:number|-9,9
word:numeri|-11,11
word:numero|-20,20
word:nuova|16,-16
word:nuove|9,-9
word:nuovi|-7,7
word:nursery|6,-6
word:nurse|-5,5
word:nuts|-14,14
word:n|19,-19
word:oak|6,-6
word:oars|-19,19
word:oatcakes|9,-9
word:oat|7,-7
word:obbiettivo|17,-17
word:obiettivo|-8,8
word:obscure|-14,14
word:occhiali_da_sole|8,-8
word:occhiali|5,-5
word:occhio|5,-5
word:occhi|6,-6
word:occupancy|-17,17
word:octagon|12,-12
word:odd|22,-22
word:odio|9,-9
word:offered|22,-22
word:offering|15,-15
word:offers|7,-7
word:offerta_economica|13,-13
word:offerta|30,-30
word:offertorio|-18,18
word:offerto|9,-9
word:offer|12,-12
word:office|11,-11
word:officina|-4,4
word:offre|22,-22
word:offrivano|12,-12
word:offrono|21,-21
word:off|-1,1
word:ogni|-7,7
word:og|-38,38
word:oh|-8,8
word:oil_delivery|11,-11
word:oilskins|11,-11
word:oil|-6,6
word:okay|-8,8
word:oki|10,-10
word:olaplex|8,-8
word:olbia|11,-11
word:old|16,-16
word:olga|15,-15
word:olio|-11,11
word:olives|13,-13
word:olive|-11,11
word:olmi|-19,19
word:ombra|-6,6
word:ombrellone|-13,13
word:ombrelloni|-6,6
word:ombrello|8,-8
word:omega|-8,8
word:omelia|-13,13
word:ometti|-21,21
word:omocisteina|-16,16
word:on_offer|9,-9
word:on_sale|17,-17
word:once|-6,6
word:one|-10,10
word:onion|5,-5
word:online|17,-17
word:only|3,-3
word:onomastico|9,-9
word:oops|9,-9
word:opaca|-18,18
word:open_water|12,-12
word:opened|-8,8
word:open|-3,3
word:opi|5,-5
word:ops|8,-8
word:optician|17,-17
word:option|-24,24
word:op|3,-3
word:orale|-19,19
word:orata|18,-18
word:ora|-3,3
word:orca|12,-12
word:orchard|8,-8
word:orchestra|-14,14
word:order_number|-16,16
word:orders|-5,5
word:order|-11,11
word:ordinanza|9,-9
word:ordinare|-7,7
word:ordine|-6,6
word:orecchini|4,-4
word:ore|-19,19
word:organ|-9,9
word:orgo|-11,11
word:originale|9,-9
word:orlo|12,-12
word:ormai|-10,10
word:ormeggio|-18,18
word:orologio|5,-5
word:oro|10,-10
word:ortopedico|9,-9
word:orto|-13,13
word:or|20,-20
word:ospedaliera|-19,19
word:ospite|11,-11
word:ospiti|-10,10
word:oss|20,-20
word:ostello|7,-7
word:os|-10,10
word:other|12,-12
word:ottenuto|7,-7
word:otter|9,-9
word:ottobre|6,-6
word:otturatore|-13,13
word:ouch|15,-15
word:oura|-14,14
word:ours|-11,11
word:our|-5,5
word:out_of_pocket|17,-17
word:out_of|-13,13
word:outlet|5,-5
word:outline|14,-14
word:outrageous|10,-10
word:outside|-10,10
word:outta|8,-8
word:out|2,-2
word:oven|-16,16
word:overalls|-11,11
word:overcharged|6,-6
word:overdraft|15,-15
word:overdrawn|9,-9
word:overdue|6,-6
word:overhead|-13,13
word:overnight|-6,6
word:overpaid|7,-7
word:overtime|7,-7
word:over|4,-4
word:owed|17,-17
word:owes|17,-17
word:owe|21,-21
word:owner|-6,6
word:own|-7,7
word:oxfam|10,-10
word:oysters|7,-7
word:oyster|4,-4
word:o|7,-7
word:pacchetto|12,-12
word:pacchi|-17,17
word:pacco|9,-9
word:package|6,-6
word:packed|-15,15
word:packers|18,-18
word:packing|-16,16
word:packraft|10,-10
word:packs|7,-7
word:pack|-3,3
word:pac|12,-12
word:padala|7,-7
word:paddle|-10,10
word:padel|20,-20
word:padiglione|-20,20
word:padlock|-8,8
word:padre|9,-9
word:padrone|5,-5
word:pads|12,-12
word:pad|11,-11
word:paediatric|8,-8
word:paese|7,-7
word:pagamento|6,-6
word:pagani|-11,11
word:pagano|12,-12
word:pagare|19,-19
word:pagata|9,-9
word:pagati|11,-11
word:pagato|24,-24
word:paga|24,-24
word:pages|-10,10
word:page|-5,5
word:pagherebbe|12,-12
word:paghetta|10,-10
word:pagina|-14,14
word:pago|8,-8
word:pagre|8,-8
word:pagto|12,-12
word:paia|-10,10
word:paid_back|3,-3
word:paid_out|2,-2
word:paid|24,-24
word:painting|-8,8
word:paints|8,-8
word:paint|-4,4
word:pain|-11,11
word:pairs|10,-10
word:pair|4,-4
word:palco|-6,6
word:palestra|14,-14
word:palio|14,-14
word:pallets|-14,14
word:palm|8,-8
word:panca|-12,12
word:panda|4,-4
word:panettoni|-12,12
word:panini|-7,7
word:panino|6,-6
word:pannello|10,-10
word:pannolini|-4,4
word:pantaloni|-12,12
word:pantone|-13,13
word:panto|8,-8
word:paolo|3,-3
word:papa|-2,2
word:papers|-8,8
word:paper|17,-17
word:parabola|-14,14
word:paraspigoli|7,-7
word:paratie|15,-15
word:parcella|-15,15
word:parcels|-10,10
word:parcel|-8,8
word:parenti|-7,7
word:parents|13,-13
word:parent|-7,7
word:parete|-15,15
word:parish|-7,7
word:parka|10,-10
word:parking_permit|9,-9
word:parking|15,-15
word:parkin|-9,9
word:parma|10,-10
word:parole|-14,14
word:parquet|5,-5
word:partecipazioni|-14,14
word:parte|16,-16
word:particella|-22,22
word:partire|8,-8
word:partita|9,-9
word:partitella|-14,14
word:partito|-10,10
word:partner|5,-5
word:parto|14,-14
word:party|12,-12
word:pasqua|14,-14
word:passaggio|-6,6
word:passano|12,-12
word:passare|-15,15
word:passata|9,-9
word:passato|-13,13
word:passa|-3,3
word:passed|-3,3
word:passenger|-12,12
word:passes|6,-6
word:passo|4,-4
word:passport_photos|8,-8
word:passport|-10,10
word:password|-8,8
word:pass|4,-4
word:pasta|-14,14
word:pasticceria|6,-6
word:pasticcini|-8,8
word:pastiera|-19,19
word:pastiglie|13,-13
word:pastore|8,-8
word:past|-9,9
word:patagonia|6,-6
word:patate|9,-9
word:patatine|7,-7
word:patches|12,-12
word:patch|-10,10
word:patel|9,-9
word:patente|-17,17
word:patentino|-8,8
word:paths|-15,15
word:path|-10,10
word:patients|-16,16
word:patio|5,-5
word:pattern|-12,12
word:pattinaggio|11,-11
word:pattini|-6,6
word:paul|9,-9
word:pavement|14,-14
word:pax|-14,14
word:pay_off|8,-8
word:pay_rise|20,-20
word:paying|15,-15
word:payment_plan|11,-11
word:payment|1,-1
word:paymnt|27,-27
word:payout|3,-3
word:paypal|20,-20
word:payroll|-15,15
word:pays|24,-24
word:pay|24,-24
word:paziente|3,-3
word:pazienti|-5,5
word:pa|7,-7
word:peak_flow|-7,7
word:peak|-8,8
word:peal|-14,14
word:peas|-9,9
word:pece|7,-7
word:pecorino|-5,5
word:pedaggio|8,-8
word:pedata|-13,13
word:pediatrician|-16,16
word:peggiorata|-12,12
word:pellegrinaggio|10,-10
word:pellets|12,-12
word:pellet|5,-5
word:pelle|18,-18
word:pelliccia|12,-12
word:pellicola|-18,18
word:pelo|-9,9
word:penalties|-8,8
word:penalty|8,-8
word:pending|-9,9
word:pennelli|-7,7
word:penne|6,-6
word:pensano|14,-14
word:pensarci|7,-7
word:pensionamento|6,-6
word:pensione|-16,16
word:pension|22,-22
word:pentole|-9,9
word:pen|9,-9
word:peonies|13,-13
word:people|-3,3
word:peppe|5,-5
word:per_head|8,-8
word:per_kilo|8,-8
word:per_le|1,-1
word:per_metre|13,-13
word:percorso|-10,10
word:perdere|5,-5
word:perde|-8,8
word:perdita|-10,10
word:perdo|-12,12
word:perfume|4,-4
word:pergola|22,-22
word:period|-5,5
word:permesso|-3,3
word:permit|14,-14
word:pero|7,-7
word:persiane|-16,16
word:persi|4,-4
word:personal|5,-5
word:persona|12,-12
word:persone|15,-15
word:perso|-3,3
word:per|2,-2
word:pesa|-23,23
word:pescara|13,-13
word:pesi|9,-9
word:peso|-6,6
word:pete|21,-21
word:petrol|17,-17
word:peugeot|-13,13
word:pezzi|9,-9
word:pe|11,-11
word:pg|-5,5
word:pharmacy|-5,5
word:phone_bill|3,-3
word:phone_case|10,-10
word:phone|2,-2
word:photocopier|-11,11
word:photo|-11,11
word:physio|-5,5
word:ph|-24,24
word:piacerebbe|7,-7
word:piace|-10,10
word:pianerottolo|-25,25
word:piano_lesson|7,-7
word:pianoforte|7,-7
word:piantare|-8,8
word:piante|-11,11
word:piantine|-7,7
word:piastra|-7,7
word:piastrelle|-10,10
word:piatte|-16,16
word:piatti|-6,6
word:piatto|-23,23
word:piazzola|-19,19
word:piccola|19,-19
word:piccolo|-12,12
word:picco|-10,10
word:picked_up|-15,15
word:picked|-14,14
word:pickers|6,-6
word:pickup|-6,6
word:pick|7,-7
word:pidocchi|5,-5
word:pieces|9,-9
word:piece|-5,5
word:piedi|11,-11
word:piega|17,-17
word:pieghevole|11,-11
word:pieghevoli|12,-12
word:pieghe|-8,8
word:pieno|-11,11
word:pierogi|-10,10
word:piero|4,-4
word:pier|-19,19
word:pietro|8,-8
word:pie|-4,4
word:pigeons|9,-9
word:pigeon|5,-5
word:pig|11,-11
word:pila|-8,8
word:pile|-13,13
word:pillows|-13,13
word:pills|12,-12
word:pilot|17,-17
word:pimple|11,-11
word:pina|-9,9
word:pins|15,-15
word:pints|11,-11
word:pint|14,-14
word:pin|-32,32
word:pipe|10,-10
word:piraeus|10,-10
word:piranesi|12,-12
word:piscina|13,-13
word:piscine|-9,9
word:pistacchio|12,-12
word:pitched|-10,10
word:pitch|-4,4
word:pit|12,-12
word:piu_di|-20,20
word:piumini|14,-14
word:piumoni|-14,14
word:piu|8,-8
word:pixel|-11,11
word:pix|13,-13
word:pizza|16,-16
word:pizze|10,-10
word:pizzoccheri|9,-9
word:place|-9,9
word:plan_to|18,-18
word:planted|-17,17
word:plant|-4,4
word:plan|30,-30
word:plaster|-13,13
word:platea|-7,7
word:plate|14,-14
word:platform|-9,9
word:played|-13,13
word:play|8,-8
word:plettri|10,-10
word:plod|-16,16
word:plot|13,-13
word:plumbase|10,-10
word:plumber|4,-4
word:plunger|9,-9
word:plus|8,-8
word:pluviometro|-22,22
word:pmt|10,-10
word:pnr|-9,9
word:pocket_money|20,-20
word:pocket|15,-15
word:podiatrist|6,-6
word:podologo|10,-10
word:pointe|-8,8
word:points|8,-8
word:point|-15,15
word:poi|-6,6
word:pokemon|9,-9
word:poker|13,-13
word:poke|4,-4
word:polacco|17,-17
word:polene|14,-14
word:poles|-10,10
word:pole|6,-6
word:poliambulatorio|7,-7
word:police|-10,10
word:policy|7,-7
word:polizza|-3,3
word:polizze|-11,11
word:pollaio|-13,13
word:pollici|14,-14
word:pollo|6,-6
word:polso|9,-9
word:poltrona|4,-4
word:polvere|-9,9
word:polytunnel|27,-27
word:pomata|8,-8
word:pomeriggio|9,-9
word:pomeriggi|-9,9
word:pomodoro|-10,10
word:ponte|7,-7
word:pony|-6,6
word:pool|15,-15
word:poo|7,-7
word:popcorn|14,-14
word:pop|7,-7
word:porchetta|5,-5
word:porch|-6,6
word:pork|-18,18
word:portachiavi|15,-15
word:portafoglio|4,-4
word:portare|7,-7
word:portarlo|13,-13
word:portata|-19,19
word:portatile|-9,9
word:portato_a_casa|11,-11
word:portato|2,-2
word:porta|-15,15
word:porter|-10,10
word:porte|11,-11
word:portfolio|14,-14
word:portinaio|-16,16
word:portone|-5,5
word:porto|10,-10
word:portrait|9,-9
word:portra|6,-6
word:port|-14,14
word:posa|26,-26
word:positivo|-12,12
word:posizione|-16,16
word:posso|10,-10
word:post_it|-12,12
word:post_office|16,-16
word:postage|8,-8
word:postale|-13,13
word:postamat|7,-7
word:posta|21,-21
word:postcode|11,-11
word:posted|9,-9
word:posteggiatore|13,-13
word:posteggio|-8,8
word:postepay|8,-8
word:poster|-12,12
word:poste|9,-9
word:posto_auto|-23,23
word:posto|-20,20
word:post|14,-14
word:pos|6,-6
word:potatoes|7,-7
word:pottery|5,-5
word:pot|15,-15
word:pouches|11,-11
word:powder|15,-15
word:powerbank|8,-8
word:po|-19,19
word:ppm|-18,18
word:practice|-5,5
word:pram|14,-14
word:pranzo|-3,3
word:pratica|-20,20
word:prato|4,-4
word:precisely|13,-13
word:prelevati|14,-14
word:prelevato|10,-10
word:prelevo|8,-8
word:prelievo|4,-4
word:premio_produzione|7,-7
word:premio|29,-29
word:premium|7,-7
word:prendere|-18,18
word:prendeva|20,-20
word:prende|20,-20
word:prendi|-11,11
word:prendono|9,-9
word:prendo|6,-6
word:prenotata|-10,10
word:prenotate|-12,12
word:preordine|15,-15
word:preordini|-22,22
word:prepaid|5,-5
word:prepping|-15,15
word:presa|-6,6
word:prescription|-6,6
word:presented|19,-19
word:presents|-12,12
word:present|2,-2
word:presepe|9,-9
word:prese|7,-7
word:presi|7,-7
word:preso|-10,10
word:pressed|-5,5
word:pressure|-17,17
word:press|8,-8
word:prestati|7,-7
word:prestato|-20,20
word:prestiti|-21,21
word:prestito|18,-18
word:pretend|7,-7
word:preventivati|9,-9
word:preventivato|7,-7
word:preventivi|-29,29
word:preventivo|30,-30
word:prevista|14,-14
word:prev|18,-18
word:prezzo|21,-21
word:pre|-21,21
word:price_of|7,-7
word:priced_at|5,-5
word:priced|22,-22
word:price|9,-9
word:pricing|11,-11
word:prima_del|8,-8
word:primavera|8,-8
word:prima|2,-2
word:prime|10,-10
word:primi|-15,15
word:primo|6,-6
word:printed|12,-12
word:printer|-9,9
word:printing|14,-14
word:print|8,-8
word:privata|15,-15
word:private|27,-27
word:privato|6,-6
word:priya|-5,5
word:prize|13,-13
word:pro_loco|-8,8
word:probably|11,-11
word:probate|-8,8
word:probe|12,-12
word:processione|-9,9
word:process|15,-15
word:produzione|5,-5
word:prod|-16,16
word:professor|-8,8
word:profit|4,-4
word:profumo|4,-4
word:progetto|-8,8
word:programma|-10,10
word:program|-9,9
word:project|-11,11
word:promessa|15,-15
word:promesso|-9,9
word:promette|15,-15
word:promised|4,-4
word:promozione|19,-19
word:promo|10,-10
word:prom|7,-7
word:pronte|-15,15
word:propane|11,-11
word:proper|-8,8
word:propone|16,-16
word:proporrei|14,-14
word:proposal|3,-3
word:proposti|-8,8
word:proposto|15,-15
word:proprietario|18,-18
word:props|7,-7
word:prosciutto|8,-8
word:prossimo|6,-6
word:proteine|-8,8
word:protezione|-10,10
word:protocollata|-19,19
word:proud|19,-19
word:provati|25,-25
word:prova|-8,8
word:prove|11,-11
word:provvigioni|4,-4
word:pro|8,-8
word:prs|-7,7
word:pr|-32,32
word:ps_5|7,-7
word:psa|-9,9
word:psi|-18,18
word:ps|7,-7
word:pt|-4,4
word:pub|-11,11
word:puff|-7,7
word:pulizia|4,-4
word:pulizie|-2,2
word:pull_ups|11,-11
word:pulled|-17,17
word:pullman|-13,13
word:pulse|-13,13
word:pumpkin|-9,9
word:pump|6,-6
word:puncture|4,-4
word:punteggio|-24,24
word:punte|8,-8
word:puntiamo_a|12,-12
word:puntiamo|13,-13
word:punti|-19,19
word:punto|-3,3
word:punzone|-15,15
word:pupils|4,-4
word:puppy|5,-5
word:purchased|-7,7
word:purchase|16,-16
word:purificatore|-21,21
word:push_up|-8,8
word:pushed|7,-7
word:push|-9,9
word:putting|28,-28
word:put|26,-26
word:puzzle|-10,10
word:px|11,-11
word:pyrenees|19,-19
word:pz|9,-9
word:p|-17,17
word:q_1|12,-12
word:q_3|5,-5
word:q_4|-12,12
word:qq|-24,24
word:quaderni|9,-9
word:quad|10,-10
word:qualita|-22,22
word:quarterly|5,-5
word:quarters|10,-10
word:quarto|-8,8
word:quarts|-10,10
word:quasi|-9,9
word:quella|-14,14
word:quelle|-9,9
word:quello|4,-4
word:quel|6,-6
word:query|-14,14
word:questions|-14,14
word:question|-26,26
word:quest|-4,4
word:queued|-6,6
word:queue|-11,11
word:quince|-9,9
word:quinn|7,-7
word:quintale|8,-8
word:quintali|5,-5
word:quinto|6,-6
word:quit|-10,10
word:quiz|-11,11
word:qui|-9,9
word:quotata|12,-12
word:quotati|12,-12
word:quotato|25,-25
word:quota|-6,6
word:quoted|25,-25
word:quote|29,-29
word:quotidiani|-16,16
word:qwerty|-26,26
word:q|18,-18
word:rabbia|-14,14
word:rabbit|6,-6
word:rabies|-10,10
word:raccolta|7,-7
word:raccomandata|10,-10
word:race|6,-6
word:radio|-20,20
word:radon|-13,13
word:rad|-17,17
word:raffle|-3,3
word:ragazzo|-6,6
word:raggio|-17,17
word:raggi|8,-8
word:rags|13,-13
word:railcard|14,-14
word:railway|16,-16
word:rainy|10,-10
word:raised|19,-19
word:raise|21,-21
word:raising|16,-16
word:raj|10,-10
word:ral|-19,19
word:ramadan|-8,8
word:ramen|7,-7
word:rame|9,-9
word:ramipril|-6,6
word:ramon|6,-6
word:rampa|-14,14
word:ranch|-9,9
word:ranger|11,-11
word:rang|-4,4
word:rank|-26,26
word:ranuncoli|11,-11
word:ran|-15,15
word:rapido|6,-6
word:rata|21,-21
word:rated|-14,14
word:rates|5,-5
word:rate|-9,9
word:rathmines|15,-15
word:rating|-30,30
word:rawl|-15,15
word:ray|12,-12
word:rc|9,-9
word:rd|-6,6
word:reached|-17,17
word:reach|-12,12
word:reader|17,-17
word:readiness|-12,12
word:reading_glasses|-11,11
word:reading|-6,6
word:ready|14,-14
word:read|-27,27
word:reagenti|9,-9
word:real|3,-3
word:rear|-6,6
word:receipt|9,-9
word:received|3,-3
word:receive|14,-14
word:recharge|4,-4
word:recipes|-8,8
word:recital|-19,19
word:reckons|22,-22
word:recliner|11,-11
word:record|-5,5
word:recovery|-7,7
word:recruiter|23,-23
word:recuperare|7,-7
word:recupero|5,-5
word:rec|28,-28
word:reduced|9,-9
word:red|5,-5
word:reeds|7,-7
word:reel|-24,24
word:reference|-25,25
word:referral|11,-11
word:refills|7,-7
word:refill|19,-19
word:refit|14,-14
word:reformer|-10,10
word:refunded|6,-6
word:refurbished|15,-15
word:refurb|9,-9
word:refused|25,-25
word:refuso|-11,11
word:ref|-19,19
word:regalata|15,-15
word:regalato|4,-4
word:regali|-4,4
word:regalo|17,-17
word:reggiseno|-16,16
word:reggono|-21,21
word:regina|-13,13
word:regionale|-16,16
word:register|-22,22
word:registration|8,-8
word:registratore|10,-10
word:regolarita|-9,9
word:regolati|-21,21
word:regolato|11,-11
word:regola|-10,10
word:regulars|-12,12
word:regular|-7,7
word:regus|13,-13
word:rehearsal|-6,6
word:reimbursed|5,-5
word:reimburse|9,-9
word:rejected|13,-13
word:relatives|-8,8
word:relax|11,-11
word:relay|-14,14
word:release|-11,11
word:relief|9,-9
word:remaining|6,-6
word:remarkable|16,-16
word:remember|-6,6
word:removal|16,-16
word:rendere|5,-5
word:renewal|26,-26
word:renewed|3,-3
word:renewing|12,-12
word:renew|14,-14
word:rental|11,-11
word:rent|28,-28
word:reopened|-15,15
word:repaid|3,-3
word:repaired|6,-6
word:repair|14,-14
word:reparto|-15,15
word:repay|5,-5
word:repeater|-18,18
word:repeat|-8,8
word:reperibilita|25,-25
word:replaced|8,-8
word:report|-14,14
word:request|7,-7
word:req|-13,13
word:resale|14,-14
word:resa|-23,23
word:rescue|5,-5
word:reserved|-10,10
word:reserve|31,-31
word:residue|-15,15
word:residuo|12,-12
word:resisted|21,-21
word:resisto|14,-14
word:resi|5,-5
word:resolution|10,-10
word:reso|-10,10
word:restano|-7,7
word:restaurant|-9,9
word:restauro|13,-13
word:resting|-16,16
word:restituire|8,-8
word:restituiti|3,-3
word:restituito|2,-2
word:restock|5,-5
word:restorer|10,-10
word:resto|4,-4
word:rest|4,-4
word:result|-10,10
word:retainer|-12,12
word:rete|3,-3
word:retirement|12,-12
word:retire|-21,21
word:retreat|18,-18
word:retta|6,-6
word:returned|11,-11
word:returns|-10,10
word:return|8,-8
word:reversed|6,-6
word:reversibilita|10,-10
word:reviewer|-7,7
word:reviews|-23,23
word:review|-15,15
word:revisione|12,-12
word:revisioni|-15,15
word:revision|8,-8
word:revolut|6,-6
word:rewiring|15,-15
word:re|6,-6
word:ribassati|21,-21
word:ricamo|13,-13
word:ricarica|17,-17
word:ricci|-13,13
word:rice_cooker|-10,10
word:ricetta|16,-16
word:ricette|-9,9
word:ricevo|-10,10
word:ricevuta|8,-8
word:ricevute|-10,10
word:ricevuti|2,-2
word:ricevuto|5,-5
word:rice|6,-6
word:richiesta|14,-14
word:rick|15,-15
word:ricordato|-10,10
word:ridarmi|8,-8
word:ridati|13,-13
word:ridato|11,-11
word:rides|9,-9
word:ride|-8,8
word:ridotto|10,-10
word:rientrare|-9,9
word:rifatto|-5,5
word:riffa|17,-17
word:rifiutata|12,-12
word:rifiuto|16,-16
word:riga|-11,11
word:right|-26,26
word:rig|-12,12
word:rilancio|22,-22
word:rilegatura|6,-6
word:riletto|-21,21
word:rimandato|8,-8
word:rimasta|14,-14
word:rimasti|18,-18
word:rimasto|11,-11
word:rimborsati|4,-4
word:rimborsato|5,-5
word:rimborso_spese|9,-9
word:rimborso|-6,6
word:rimessaggio|7,-7
word:rimorchio|-8,8
word:rinegoziato|19,-19
word:ring_light|6,-6
word:ringers|-13,13
word:ringhiera|-9,9
word:ring|-18,18
word:rink|10,-10
word:rinnovare|9,-9
word:rinnovo|21,-21
word:rinunciato|14,-14
word:ripagato|-9,9
word:riparare|10,-10
word:riparato|9,-9
word:riparazione|-10,10
word:ripassare|-18,18
word:ripetizioni|8,-8
word:ripiani|13,-13
word:riportato|5,-5
word:riposo|-19,19
word:ripresi|10,-10
word:riscaldamento|6,-6
word:riscosso|6,-6
word:riservato|-12,12
word:riser|-10,10
word:rises|26,-26
word:rise|10,-10
word:riso|4,-4
word:risparmiare|10,-10
word:risparmiati|11,-11
word:risparmiato|11,-11
word:risparmi|8,-8
word:risponde|-10,10
word:ristorante|-13,13
word:ristorno|8,-8
word:risuolate|-12,12
word:risuolatura|9,-9
word:ritardo|-2,2
word:rita|-8,8
word:ritenuta|9,-9
word:ritirate|-7,7
word:ritirati|6,-6
word:ritiro|7,-7
word:riuscito|11,-11
word:rivarossi|11,-11
word:rivedere|-17,17
word:rivenditore|9,-9
word:river|-20,20
word:rivista|9,-9
word:rj|9,-9
word:rl|-12,12
word:rnli|12,-12
word:rn|9,-9
word:roast|-18,18
word:roba|5,-5
word:robbed|-17,17
word:robbery|12,-12
word:rob|-5,5
word:rocci|9,-9
word:rocky|-11,11
word:rodeo|-12,12
word:rode|-20,20
word:rofco|13,-13
word:rolled|-16,16
word:roller|-6,6
word:rolling|14,-14
word:rolls|-3,3
word:roll|10,-10
word:roma|-15,15
word:rome|20,-20
word:roof|17,-17
word:rooms|16,-16
word:room|-4,4
word:roots_done|7,-7
word:roots|7,-7
word:roses|-4,4
word:rosetta|10,-10
word:rosette|-17,17
word:rose|-27,27
word:rosin|16,-16
word:rossa|-6,6
word:rosso|5,-5
word:rota|-13,13
word:roth|4,-4
word:rotis|-12,12
word:rotoballe|-19,19
word:rotoli|10,-10
word:rotolo|-20,20
word:rotta|-10,10
word:rotti|-11,11
word:rotto|4,-4
word:rounds_of|-15,15
word:rounds|-18,18
word:router|-5,5
word:route|9,-9
word:rowed|-8,8
word:rowing|-8,8
word:row|-6,6
word:rtn|15,-15
word:rtx|18,-18
word:rubbish|-9,9
word:rug|15,-15
word:running|-15,15
word:run|3,-3
word:ruota|-5,5
word:ruote|-16,16
word:rupes|11,-11
word:russo|-12,12
word:rx|-16,16
word:r|-3,3
word:sacchetti|5,-5
word:sacchi|11,-11
word:sacco|-15,15
word:sac|8,-8
word:saddle|-8,8
word:safari|6,-6
word:safety_boots|12,-12
word:safety|12,-12
word:safe|-7,7
word:saggio|-6,6
word:sagra|16,-16
word:said|11,-11
word:sainsbury|10,-10
word:sala_prove|9,-9
word:salame|6,-6
word:salary|19,-19
word:saldate|5,-5
word:saldati|5,-5
word:saldatore|-29,29
word:saldato|-12,12
word:saldatura|8,-8
word:saldi|13,-13
word:saldo_attuale|9,-9
word:saldo|24,-24
word:sales|2,-2
word:sale|12,-12
word:salire|-26,26
word:salito|5,-5
word:salmo|-17,17
word:salone|9,-9
word:salsa|9,-9
word:saltata|8,-8
word:saltato|-12,12
word:salt|-15,15
word:salvadanaio|5,-5
word:sal|22,-22
word:same|4,-4
word:samples|-11,11
word:sam|4,-4
word:sanctuary|10,-10
word:sandals|10,-10
word:sandero|16,-16
word:sandra|8,-8
word:sandwiches|9,-9
word:sandwich|10,-10
word:sand|-17,17
word:sangue|-9,9
word:sanna|14,-14
word:santa|7,-7
word:santo|9,-9
word:sanzione|9,-9
word:san|5,-5
word:saponi|-12,12
word:sara|3,-3
word:sarebbero|25,-25
word:sarebbe|10,-10
word:saremo|-17,17
word:sarta|6,-6
word:satispay|4,-4
word:saturimetro|-8,8
word:sat|-13,13
word:sauna|-4,4
word:saved|5,-5
word:saver|3,-3
word:saves|-14,14
word:save|25,-25
word:savings_goal|23,-23
word:savings|24,-24
word:saving|14,-14
word:saw|8,-8
word:says|4,-4
word:sbagliato|6,-6
word:sbarra|-9,9
word:sbrang|-15,15
word:scacchi|-8,8
word:scade|16,-16
word:scaduta|-15,15
word:scaduti|-12,12
word:scaffale|-17,17
word:scaffold|13,-13
word:scalare|10,-10
word:scaldabagno|-12,12
word:scales|9,-9
word:scale|3,-3
word:scanned|-9,9
word:scanner|-8,8
word:scarabeo|-19,19
word:scarico|9,-9
word:scarpette|12,-12
word:scarpe|9,-9
word:scarpini|7,-7
word:scarponi|7,-7
word:scarti|-15,15
word:scatola|6,-6
word:scatole|18,-18
word:scatolone|-9,9
word:scatoloni|-17,17
word:scattate|-11,11
word:scatta|13,-13
word:scatti|-11,11
word:scavo|-13,13
word:scenda|11,-11
word:scendere|-14,14
word:scesa|-12,12
word:sceso|-17,17
word:scheda_video|-9,9
word:scheda|-18,18
word:schedina|10,-10
word:scheme|6,-6
word:scherma|-10,10
word:schermo|6,-6
word:schiena|-7,7
word:schiuma|16,-16
word:school_dinners|-10,10
word:school|6,-6
word:sciarpa|11,-11
word:science|-13,13
word:sciolina|9,-9
word:sci|16,-16
word:scontata|9,-9
word:sconto|13,-13
word:scontrini|-10,10
word:scontrino|-10,10
word:scooter|18,-18
word:scoperto|18,-18
word:scored|-3,3
word:score|-21,21
word:scorsa|11,-11
word:scorso|14,-14
word:scorta|-8,8
word:scout|6,-6
word:scrabble|-15,15
word:scrapped|13,-13
word:scrap|-13,13
word:scratchcards|9,-9
word:scratchcard|10,-10
word:scratch|7,-7
word:screenshot|-15,15
word:screenwash|10,-10
word:screwfix|8,-8
word:scripts|-15,15
word:script|-12,12
word:scrivener|9,-9
word:scrivere|-9,9
word:scrub|7,-7
word:scuola_calcio|6,-6
word:scuola|8,-8
word:sd_card|-12,12
word:sd|-21,21
word:se_accetta|5,-5
word:seal|-6,6
word:season_pass|8,-8
word:season_ticket|-4,4
word:season|9,-9
word:seating|-20,20
word:seats|-8,8
word:seat|-17,17
word:secco|-13,13
word:seconda|-5,5
word:secondhand|11,-11
word:secondo|7,-7
word:second|-9,9
word:secret_santa|4,-4
word:secret|5,-5
word:sedia|17,-17
word:sedie|-13,13
word:seduta|8,-8
word:sedute|8,-8
word:seedlings|-13,13
word:seeds|12,-12
word:seed|6,-6
word:seen|11,-11
word:seestar|12,-12
word:see|-24,24
word:seggiolone|5,-5
word:segnale|-16,16
word:segnaposto|11,-11
word:segnare|-17,17
word:segnata|-17,17
word:segnato|5,-5
word:segnava|-11,11
word:segna|-2,2
word:self_tape|-10,10
word:sellers|10,-10
word:selling|15,-15
word:semplice|12,-12
word:senape|9,-9
word:sending|9,-9
word:send|14,-14
word:senior|6,-6
word:sensore|11,-11
word:sensory|9,-9
word:sensor|8,-8
word:sens|-13,13
word:sentiero|-18,18
word:sento|12,-12
word:sent|9,-9
word:september|-8,8
word:septic_tank|-12,12
word:septic|-16,16
word:sep|-12,12
word:serale|11,-11
word:serata|10,-10
word:serate|-8,8
word:sera|-18,18
word:serbatoio|-20,20
word:serial|-17,17
word:serraggio|-11,11
word:serranda|-12,12
word:serratura|9,-9
word:serra|-12,12
word:sertraline|-11,11
word:services|11,-11
word:service|-2,2
word:servito|-15,15
word:servizio|7,-7
word:servono|10,-10
word:sessions|-4,4
word:set_aside|15,-15
word:set_menu|11,-11
word:seta|-17,17
word:settembre|19,-19
word:settimana|-9,9
word:setting|-18,18
word:settled|17,-17
word:settlement|5,-5
word:settle|9,-9
word:setup|15,-15
word:set|-5,5
word:sewing_machine|10,-10
word:sewing|11,-11
word:sezione|-17,17
word:se|19,-19
word:sfera|11,-11
word:sfida|18,-18
word:sgrunt|-19,19
word:shade|-9,9
word:shall|-6,6
word:shame|10,-10
word:shanghai|12,-12
word:shared|8,-8
word:shares|15,-15
word:share|7,-7
word:sharpened|14,-14
word:sharper|-16,16
word:sharps|9,-9
word:shave|7,-7
word:shed|3,-3
word:sheepdog|-16,16
word:sheep|9,-9
word:sheets|3,-3
word:shein|9,-9
word:shelfmark|-18,18
word:shelf|9,-9
word:shell|7,-7
word:shelves|10,-10
word:sherwin|-15,15
word:she|-5,5
word:shifted|-8,8
word:shift|-9,9
word:shimpo|12,-12
word:shipping|10,-10
word:ship|-5,5
word:shirts|-6,6
word:shirt|4,-4
word:shoes|-2,2
word:shoe|-11,11
word:shoot|7,-7
word:shopping|3,-3
word:shop|15,-15
word:shorts|-17,17
word:short|21,-21
word:shot|-7,7
word:should_be|5,-5
word:shoulder|-6,6
word:should|-5,5
word:shout|-7,7
word:showed|-10,10
word:showered|18,-18
word:showers|-17,17
word:showing|16,-16
word:showreel|13,-13
word:shows|-12,12
word:show|6,-6
word:shrimp|11,-11
word:shure|10,-10
word:shutter|5,-5
word:si_e_presa|15,-15
word:si_sente|-13,13
word:siae|4,-4
word:siamo|-10,10
word:siao|16,-16
word:sia|-16,16
word:sick|12,-12
word:sicurezza|-5,5
word:side|-3,3
word:siepe|5,-5
word:sifone|10,-10
word:sigma|18,-18
word:signature|10,-10
word:signed|4,-4
word:signora|-6,6
word:signor|15,-15
word:signup|7,-7
word:silage|6,-6
word:silenzio|-10,10
word:silicone|12,-12
word:silk|4,-4
word:silo|-14,14
word:silver|-21,21
word:simone|10,-10
word:sim|11,-11
word:sindrome|-16,16
word:singing|-10,10
word:single|-16,16
word:singola|15,-15
word:sintetica|12,-12
word:sip|-9,9
word:sistemato|5,-5
word:sister|6,-6
word:sis|-10,10
word:site|-6,6
word:sito|4,-4
word:sitter|9,-9
word:sitting|26,-26
word:sit|-14,14
word:siviglia|-11,11
word:size|-13,13
word:skates|-8,8
word:skate|11,-11
word:skating|8,-8
word:sketchbooks|-10,10
word:ski_boots|-13,13
word:ski_pass|18,-18
word:skills|14,-14
word:skins|11,-11
word:skipass|5,-5
word:skipped|7,-7
word:skip|-13,13
word:skis|-4,4
word:ski|16,-16
word:skydive|10,-10
word:sky|12,-12
word:slab|11,-11
word:slack|-12,12
word:slates|-8,8
word:sleeper_bus|13,-13
word:sleeper|16,-16
word:sleeping|-13,13
word:sleepover|-13,13
word:sleeves|-6,6
word:sleeve|-8,8
word:slice|6,-6
word:slide|-19,19
word:slipped|6,-6
word:slippers|10,-10
word:slots|7,-7
word:slot|-27,27
word:smaltire|-13,13
word:smaltiti|-15,15
word:smalti|11,-11
word:smalto|-11,11
word:smarrito|10,-10
word:smart|7,-7
word:smear|-14,14
word:smette|-14,14
word:smielatore|8,-8
word:smokes|-11,11
word:smontagomme|15,-15
word:smontato|-11,11
word:smoothies|10,-10
word:sm|21,-21
word:snacks|6,-6
word:sneakers|12,-12
word:snickers|19,-19
word:snips|7,-7
word:snooker|-11,11
word:snorkeling|9,-9
word:snowblower|-8,8
word:soap|9,-9
word:sober|-7,7
word:sociale|6,-6
word:social|-10,10
word:societa|10,-10
word:society|11,-11
word:soda|-15,15
word:sodio|-11,11
word:sodium|-9,9
word:sofa|-4,4
word:soffiatore|13,-13
word:sofia|6,-6
word:soft_play|6,-6
word:softair|13,-13
word:soft|-13,13
word:soggiorno|11,-11
word:soglie|-16,16
word:sognato|-16,16
word:sogno|5,-5
word:solare|17,-17
word:sola|-11,11
word:soldi|15,-15
word:sold|-2,2
word:sole|8,-8
word:solforosa|-18,18
word:solito|5,-5
word:solo|3,-3
word:solve|-9,9
word:something|10,-10
word:somewhere|-6,6
word:some|15,-15
word:somma|7,-7
word:sommelier|15,-15
word:sonda|8,-8
word:songs|-10,10
word:sonnet|-16,16
word:sono|7,-7
word:sony|13,-13
word:son|-7,7
word:soon|5,-5
word:sophie|9,-9
word:soppalco|15,-15
word:sopralluogo|10,-10
word:sopra|-14,14
word:sorella|12,-12
word:sorpresa|-10,10
word:sort|-11,11
word:sospeso|8,-8
word:sosta|16,-16
word:sostituto|9,-9
word:sotto|-5,5
word:soundcheck|-19,19
word:sound|13,-13
word:soup|9,-9
word:soybean|20,-20
word:so|-5,5
word:space|5,-5
word:spades|-17,17
word:spaghetti|12,-12
word:spaniel|-13,13
word:span|-16,16
word:sparato|8,-8
word:spare_key|-11,11
word:sparky|8,-8
word:spars|-10,10
word:spayed|-8,8
word:spazzole|10,-10
word:spa|4,-4
word:speaking|5,-5
word:specchio|5,-5
word:special|8,-8
word:species|-10,10
word:specific|-16,16
word:specsavers|9,-9
word:spedite|-13,13
word:spelling|-14,14
word:spello|-9,9
word:spendere|23,-23
word:spende|11,-11
word:spending|10,-10
word:spend|24,-24
word:spent|22,-22
word:spero|9,-9
word:spesa|23,-23
word:spese_condominiali|8,-8
word:spese|7,-7
word:spesi|8,-8
word:speso|3,-3
word:spezzatrice|17,-17
word:spiaggia|-6,6
word:spice_bag|10,-10
word:spiral|9,-9
word:spirit|7,-7
word:spite|-14,14
word:splashed_out|13,-13
word:splashed|8,-8
word:splash|12,-12
word:splitwise|7,-7
word:split|-3,3
word:sponsor|14,-14
word:spoon|6,-6
word:sportello|-7,7
word:sportiva|12,-12
word:sports|14,-14
word:sposa|10,-10
word:sposi|10,-10
word:sposo|-12,12
word:spostato|-16,16
word:spotify|5,-5
word:spotted|14,-14
word:spotter|8,-8
word:sprayer|-17,17
word:spread|-20,20
word:springs|-14,14
word:sprints|-14,14
word:sprint|-11,11
word:sprung|14,-14
word:spugne|5,-5
word:sq_ft|-16,16
word:square|-7,7
word:squash|9,-9
word:squats|-12,12
word:squat|-14,14
word:sta_a|11,-11
word:stabilo|10,-10
word:stacco|-16,16
word:stack|-10,10
word:staff|-5,5
word:stage|9,-9
word:staging|-14,14
word:stagionale|20,-20
word:stagionali|-17,17
word:stagiona|-17,17
word:stagione|24,-24
word:stain|-9,9
word:stairlift|8,-8
word:stairs|-5,5
word:stair|-18,18
word:stalled|-16,16
word:stall|17,-17
word:stampante|9,-9
word:stampare|-10,10
word:stampa|17,-17
word:stampo|-17,17
word:stamps|6,-6
word:standing_desk|23,-23
word:standing|22,-22
word:stands|-7,7
word:stand|-17,17
word:stanley|11,-11
word:stanza|-5,5
word:stare|20,-20
word:stars|-16,16
word:started|-18,18
word:starting|-5,5
word:starts|-15,15
word:start|14,-14
word:star|-9,9
word:stata|7,-7
word:states|-6,6
word:state|-9,9
word:station|2,-2
word:statistica|-14,14
word:stati|-13,13
word:stato|7,-7
word:stava|16,-16
word:stavolta|-5,5
word:stayed|-14,14
word:stay|11,-11
word:stazione|16,-16
word:sta|13,-13
word:steady|-15,15
word:steak|10,-10
word:steam|-4,4
word:steel|9,-9
word:steers|-16,16
word:stepped|-13,13
word:stepping|-12,12
word:steps|9,-9
word:step|-7,7
word:steres|8,-8
word:stessa|-8,8
word:stesso|-6,6
word:steuerklasse|-19,19
word:stickley|13,-13
word:stick|7,-7
word:still_owed|6,-6
word:still_owes|12,-12
word:still|-7,7
word:stilts|15,-15
word:stima|12,-12
word:stipendio|13,-13
word:stirato|-6,6
word:stiro|-8,8
word:stivali|-7,7
word:stocks|5,-5
word:stockx|10,-10
word:stomach|-10,10
word:stones|-8,8
word:stone|13,-13
word:stopped|9,-9
word:stoppino|-13,13
word:stops|-9,9
word:stop|-4,4
word:storage_unit|-21,21
word:storage|-9,9
word:store|13,-13
word:storia|-8,8
word:storico|19,-19
word:story|-7,7
word:stove|8,-8
word:sto|21,-21
word:strada|-14,14
word:straordinari|6,-6
word:strappo|-14,14
word:streak|-19,19
word:streamlight|11,-11
word:street|-4,4
word:strictly|-14,14
word:stringere|-17,17
word:strings|5,-5
word:strips|12,-12
word:strisce_blu|9,-9
word:strisce|15,-15
word:stroller|4,-4
word:stromovka|-13,13
word:strutto|-9,9
word:stucco|10,-10
word:stuck|-19,19
word:studded|9,-9
word:studenti|10,-10
word:student|2,-2
word:studio|-2,2
word:study|-3,3
word:stufetta|7,-7
word:stump|-16,16
word:st|3,-3
word:sua|23,-23
word:subito|10,-10
word:sublet|7,-7
word:submitted|8,-8
word:subscription|9,-9
word:subsonica|-19,19
word:subs|-16,16
word:sub|-24,24
word:sucker|14,-14
word:sud|8,-8
word:sue|14,-14
word:sugar|-16,16
word:sugli|-11,11
word:suitcase|-16,16
word:suite|-15,15
word:suit|15,-15
word:sui|-2,2
word:sulla|3,-3
word:sull|12,-12
word:sul|1,-1
word:summer|12,-12
word:sumup|10,-10
word:sunglasses|23,-23
word:sunrise|-13,13
word:sunscreen|8,-8
word:suocera|-7,7
word:suoi|14,-14
word:superare|-10,10
word:superenalotto|-4,4
word:supermercato|8,-8
word:supervision|8,-8
word:supervisor|10,-10
word:super|-12,12
word:supper|-15,15
word:supplier|-13,13
word:supply|25,-25
word:support|9,-9
word:supposed_to|7,-7
word:supposed|7,-7
word:survey|9,-9
word:surya|-7,7
word:sushi|4,-4
word:susi|8,-8
word:su|7,-7
word:sveglia|-14,14
word:svuotando|9,-9
word:svuotata|-6,6
word:svuotato|8,-8
word:swag|16,-16
word:swam|-7,7
word:swap|3,-3
word:swarovski|14,-14
word:sweets|12,-12
word:swing|-8,8
word:switch|9,-9
word:swung|-10,10
word:sw|-20,20
word:sydney|-19,19
word:synagogue|-9,9
word:s|5,-5
word:table_for|9,-9
word:tablecloths|-14,14
word:tables|-18,18
word:tablets|5,-5
word:table|-7,7
word:tab|10,-10
word:tacchetti|-16,16
word:tacchi|20,-20
word:tacco|-11,11
word:taccuino|12,-12
word:tachipirina|-5,5
word:tacos|4,-4
word:tagliacuci|23,-23
word:tagliando|8,-8
word:tagliati|-22,22
word:taglia|-3,3
word:taglio|14,-14
word:tagli|-11,11
word:tags|4,-4
word:tag|-17,17
word:tahdig|-12,12
word:tai_chi|-9,9
word:tailor|7,-7
word:tail|-17,17
word:tai|-9,9
word:takeaway|4,-4
word:taken|12,-12
word:takes|-18,18
word:take|-7,7
word:takings|15,-15
word:takkies|9,-9
word:talked|8,-8
word:talk|6,-6
word:tally|-16,16
word:tank|-12,12
word:tano|12,-12
word:tantum|18,-18
word:tape|10,-10
word:tapis|-3,3
word:tappeto|8,-8
word:tappi|13,-13
word:taralli|-8,8
word:tardi|-16,16
word:targa|-22,22
word:target_is|17,-17
word:target|7,-7
word:tarot|13,-13
word:tartufo|-16,16
word:tasca|-3,3
word:tassametro|10,-10
word:tassa|5,-5
word:tasselli|-14,14
word:tasse|11,-11
word:tasso|-11,11
word:tasted|-11,11
word:tastiera|7,-7
word:tatami|-21,21
word:tata|17,-17
word:taught|-10,10
word:tavola|-11,11
word:tavolo|5,-5
word:tax_bill|4,-4
word:tax_pot|6,-6
word:taxi|9,-9
word:tax|3,-3
word:taylor|12,-12
word:tazzine|9,-9
word:tb|9,-9
word:teacher|-3,3
word:teams|-10,10
word:team|-16,16
word:teatro|4,-4
word:tea|30,-30
word:tecnico|-5,5
word:teglia|-15,15
word:telaio|9,-9
word:tela|13,-13
word:telecaster|19,-19
word:telecomando|-18,18
word:telefonate|-11,11
word:telematico|11,-11
word:telescope|16,-16
word:teli|12,-12
word:tell|8,-8
word:telma|-16,16
word:telo|18,-18
word:tema|-18,18
word:temi|-10,10
word:temperare|-17,17
word:tempi|-7,7
word:tempted|18,-18
word:temp|-9,9
word:temu|8,-8
word:tenancy|9,-9
word:tenant|2,-2
word:tenda|-5,5
word:tende|8,-8
word:tenere|-6,6
word:tenerife|15,-15
word:tennis|14,-14
word:tentativo|-10,10
word:tentato|15,-15
word:tentazione|12,-12
word:tent|16,-16
word:tenuta|-5,5
word:teo|4,-4
word:termica|10,-10
word:terminale|-13,13
word:terminal|-11,11
word:termocamera|13,-13
word:termostato|-14,14
word:term|20,-20
word:terza|-13,13
word:terzo|3,-3
word:tesi|-6,6
word:tessera|-13,13
word:testa|-6,6
word:tested|-12,12
word:tests|-12,12
word:test|-9,9
word:textbook|6,-6
word:tfl|7,-7
word:tg|-15,15
word:thanksgiving|-12,12
word:thanks|-8,8
word:than|4,-4
word:thats|-8,8
word:that|17,-17
word:the_end|7,-7
word:the_goal|-8,8
word:theatre|7,-7
word:their|14,-14
word:them|-2,2
word:then|-9,9
word:theory|-9,9
word:theo|11,-11
word:there|19,-19
word:thermal|12,-12
word:thermomix|13,-13
word:they_want|-4,4
word:they|11,-11
word:things|6,-6
word:thing|-11,11
word:thinking|8,-8
word:thinkpad|-18,18
word:thinks|8,-8
word:think|18,-18
word:third|-5,5
word:this|-3,3
word:thor|-16,16
word:thought|12,-12
word:though|-5,5
word:threading|7,-7
word:thread|-10,10
word:threatening|10,-10
word:thrifted|12,-12
word:throat|7,-7
word:thyronorm|-9,9
word:th|-10,10
word:tibetana|13,-13
word:ticket_aperti|-9,9
word:tickets_closed|-14,14
word:tickets|15,-15
word:ticket|-4,4
word:tide|-13,13
word:tigers|-14,14
word:tiger|7,-7
word:tight|11,-11
word:tiktok|-23,23
word:tiles|-5,5
word:till|18,-18
word:tilo|-15,15
word:til|-6,6
word:timbrato|-17,17
word:timbri|-13,13
word:timer|-16,16
word:times|7,-7
word:time|-11,11
word:timido|-17,17
word:tim|-15,15
word:tina|6,-6
word:tino|-13,13
word:tins|12,-12
word:tinta|-10,10
word:tint|10,-10
word:tin|10,-10
word:tip_jar|9,-9
word:tipografia|5,-5
word:tipo|-20,20
word:tipped|-6,6
word:tip|2,-2
word:tirati|8,-8
word:tirato|9,-9
word:tiratura|-21,21
word:tira|14,-14
word:tires|6,-6
word:tire|-11,11
word:tiroide|-9,9
word:tix|8,-8
word:tizio|14,-14
word:to_be|-12,12
word:to_pay|12,-12
word:toast|7,-7
word:toefl|-20,20
word:toe|16,-16
word:together|8,-8
word:told|28,-28
word:tolerance|-16,16
word:tolleranza|-24,24
word:tolls|14,-14
word:toll|13,-13
word:tolti|-13,13
word:tolto|-8,8
word:tomatoes|6,-6
word:tomato|-7,7
word:tombola|10,-10
word:tonalita|-22,22
word:tonde|-18,18
word:tondo|-12,12
word:toner|-18,18
word:tonic|5,-5
word:tonno|7,-7
word:ton|-5,5
word:too_dear|10,-10
word:took|-4,4
word:toolstation|11,-11
word:tools|-13,13
word:tooth_fairy|14,-14
word:tooth|11,-11
word:too|-3,3
word:topped_up|6,-6
word:topped|10,-10
word:top|-11,11
word:torch|11,-11
word:torcia|10,-10
word:tornare|-7,7
word:tornata|-13,13
word:tornato|-4,4
word:torna|9,-9
word:torneo|10,-10
word:tornio|12,-12
word:torque|-12,12
word:torta|-6,6
word:torte|-17,17
word:torvast|-9,9
word:tosaerba|9,-9
word:tosca|8,-8
word:tosto|-16,16
word:totale|3,-3
word:total|-7,7
word:totes|-11,11
word:tote|9,-9
word:toto|8,-8
word:touch|-10,10
word:tourist|13,-13
word:tournament|-19,19
word:tour|-5,5
word:tovaglie|-22,22
word:towards|5,-5
word:towed|10,-10
word:to|-1,1
word:tracking|-13,13
word:track|-6,6
word:tractor|-7,7
word:trader_joes|6,-6
word:trade|4,-4
word:traeger|12,-12
word:traghetto|3,-3
word:traguardo|7,-7
word:trailer|-8,8
word:train_fare|14,-14
word:training|-10,10
word:train|-5,5
word:tramezzini|-11,11
word:tranquillo|-9,9
word:transcript|7,-7
word:transferred|16,-16
word:transfer|9,-9
word:transit|13,-13
word:translation|3,-3
word:traps|6,-6
word:trap|-10,10
word:trasferimento|8,-8
word:trasferiti|2,-2
word:trasferito|4,-4
word:trasferta|8,-8
word:trattabili|17,-17
word:trattato|8,-8
word:trattenuta|11,-11
word:trattore|8,-8
word:trattoria|9,-9
word:travel_insurance|11,-11
word:travel|16,-16
word:trays|13,-13
word:tra|-2,2
word:tread|-15,15
word:treated|10,-10
word:treatment|7,-7
word:trees|-10,10
word:tree|8,-8
word:trekking|-9,9
word:trek|-17,17
word:tremiti|20,-20
word:trench|16,-16
word:treno|-15,15
word:trento|-13,13
word:trials|-11,11
word:trial|11,-11
word:tribunale|5,-5
word:tributo|-12,12
word:tried|15,-15
word:trigliceridi|-17,17
word:trilocale|12,-12
word:trimestre|12,-12
word:trim|6,-6
word:trips|-9,9
word:trip|7,-7
word:trisnonno|-15,15
word:triste|-10,10
word:trivia_night|-8,8
word:trivia|-5,5
word:trolley|-20,20
word:troncatrice|18,-18
word:troppo|20,-20
word:trousers|9,-9
word:trovato|-13,13
word:trowel|6,-6
word:trucco|11,-11
word:truck|-5,5
word:trying|14,-14
word:tryna|6,-6
word:try|-4,4
word:tsh|-14,14
word:tsp|17,-17
word:tubes|4,-4
word:tube|10,-10
word:tubi|-8,8
word:tubo|-15,15
word:tubs|16,-16
word:tucked|7,-7
word:tuffi|-13,13
word:tuk|12,-12
word:tulips|-13,13
word:tuned|-21,21
word:tune|-9,9
word:tuning|-8,8
word:tunnels|22,-22
word:tunnel|9,-9
word:turco|14,-14
word:turkey|-8,8
word:turn_off|-12,12
word:turned_down|11,-11
word:turno|-6,6
word:turn|-18,18
word:tuta|-21,21
word:tutoring|5,-5
word:tutor|9,-9
word:tutta|-7,7
word:tutte_le|-6,6
word:tutti_i|-13,13
word:tutti|-15,15
word:tutto|4,-4
word:tv|5,-5
word:twice|-5,5
word:twine|7,-7
word:twins|-10,10
word:twin|-8,8
word:twitch|8,-8
word:two|5,-5
word:type|-17,17
word:tyre_pressure|-8,8
word:tyres|-21,21
word:uber|15,-15
word:udienza|-10,10
word:ufficio|12,-12
word:uffizi|-8,8
word:ugello|-14,14
word:ugo|9,-9
word:ulivi|-7,7
word:ultima|-5,5
word:ultimo|-15,15
word:ultrasound|11,-11
word:umbrella|11,-11
word:umidita|-32,32
word:umore|-15,15
word:um|9,-9
word:una|-1,1
word:unbelievable|12,-12
word:uncinetto|-8,8
word:uncle|-5,5
word:underfoot|-20,20
word:under|-8,8
word:unemployment|5,-5
word:unghie|11,-11
word:unico|9,-9
word:unicycle|-20,20
word:unieuro|8,-8
word:uniforms|-13,13
word:uniform|13,-13
word:union|4,-4
word:unisalute|4,-4
word:united|-12,12
word:units|7,-7
word:unit|5,-5
word:universal_credit|11,-11
word:universal|10,-10
word:uno|-3,3
word:unpaid|8,-8
word:until|-13,13
word:un|3,-3
word:uomo|-9,9
word:uova|-9,9
word:update|9,-9
word:upgrade|25,-25
word:uprights|-14,14
word:ups|-5,5
word:up|-1,1
word:urico|-18,18
word:uric|-14,14
word:usata|20,-20
word:usate|11,-11
word:usato|25,-25
word:usb_c|7,-7
word:usb|8,-8
word:uscire|-6,6
word:uscita|9,-9
word:usciti|-8,8
word:used|18,-18
word:use|3,-3
word:uso|-10,10
word:usually|8,-8
word:us|-8,8
word:uvb|9,-9
word:u|-5,5
word:vacanza|8,-8
word:vacanze|10,-10
word:vaccino|12,-12
word:vagone|-19,19
word:valentines|7,-7
word:valentino|-12,12
word:valeted|-10,10
word:vale|11,-11
word:valle|-12,12
word:valore|5,-5
word:valued|6,-6
word:value|-25,25
word:valuto|10,-10
word:valzer|-8,8
word:vano|-25,25
word:vans|-13,13
word:van|4,-4
word:vaporetto|-6,6
word:vaschette|-9,9
word:vasetti|-7,7
word:vasi|6,-6
word:vaso|-5,5
word:vat_return|-10,10
word:vat|13,-13
word:va|-15,15
word:vecchia|-6,6
word:vecchie|-20,20
word:vecchio|-14,14
word:vecchi|5,-5
word:vedere|-10,10
word:vede|12,-12
word:vediamo|15,-15
word:vegas|14,-14
word:veg|7,-7
word:velcro|10,-10
word:veliero|12,-12
word:velluto|-8,8
word:veloce|-9,9
word:vendono|8,-8
word:vendor|11,-11
word:venduta|5,-5
word:venduti|10,-10
word:venduto|11,-11
word:veneer|13,-13
word:vengono|6,-6
word:venmo|5,-5
word:ventose|-23,23
word:venue|8,-8
word:venuta|-4,4
word:venute|-10,10
word:vera|19,-19
word:verbale|-8,8
word:verbalizzato|-13,13
word:verdura|8,-8
word:verifica|-9,9
word:verifiche|-8,8
word:vermont|9,-9
word:vernice|4,-4
word:verona|-8,8
word:verrebbe|11,-11
word:versare|5,-5
word:versato|3,-3
word:vers|12,-12
word:very|4,-4
word:vesa|-23,23
word:vestito|13,-13
word:vestry|-18,18
word:veterinario|5,-5
word:vetrata|-8,8
word:vetrina|-8,8
word:vetro|-11,11
word:vet|7,-7
word:ve|15,-15
word:vhf|-20,20
word:viaggio|9,-9
word:viaggi|-21,21
word:via|-2,2
word:vicina|10,-10
word:vicino|8,-8
word:videoispezione|15,-15
word:video|-6,6
word:viene|19,-19
word:vienna|-8,8
word:vincitore|11,-11
word:vinci|5,-5
word:vinile|9,-9
word:vino|-5,5
word:vintage|6,-6
word:vinted|13,-13
word:vinte|-11,11
word:vinto|-2,2
word:vinyl|13,-13
word:viola|-12,12
word:visa|-17,17
word:visita_guidata|-7,7
word:visitati|-9,9
word:visita|-4,4
word:visite|-20,20
word:visits|-24,24
word:visit|12,-12
word:viso|11,-11
word:vista|9,-9
word:viste|7,-7
word:visto|8,-8
word:visual|-20,20
word:vitamina|-9,9
word:vitamins|10,-10
word:vitamin|5,-5
word:vita|-11,11
word:vitto|8,-8
word:vit|-12,12
word:vivaio|4,-4
word:vivere|13,-13
word:vlan|-14,14
word:vocab|-17,17
word:voce|-5,5
word:vodafone|15,-15
word:vogliono|4,-4
word:voglio|-2,2
word:vojo|13,-13
word:volantini|10,-10
word:volantino|12,-12
word:volato|-14,14
word:volevano|12,-12
word:voleva|4,-4
word:voli|16,-16
word:volontario|8,-8
word:volta|-18,18
word:volte|-7,7
word:volumi|-9,9
word:vorrei|10,-10
word:voto|-17,17
word:voucher|-3,3
word:vs|-8,8
word:vuole|4,-4
word:vuoto|8,-8
word:v|11,-11
word:wages|14,-14
word:wage|6,-6
word:waist|-12,12
word:wait_for_sale|9,-9
word:waited|-13,13
word:waiting_for|-8,8
word:waiting_on|-7,7
word:waiting|-8,8
word:wait|12,-12
word:walk_in|-9,9
word:walked|4,-4
word:walking|9,-9
word:walk|-18,18
word:wallet|22,-22
word:walling|-13,13
word:wall|3,-3
word:wanda|8,-8
word:wanna|-13,13
word:wanted|12,-12
word:wanting|13,-13
word:wants|7,-7
word:want|-1,1
word:wardrobe|-8,8
word:ward|-17,17
word:warehouse|8,-8
word:warfarin|-19,19
word:warhammer|5,-5
word:warm|-9,9
word:warranty|6,-6
word:warrington|-14,14
word:wasnt|4,-4
word:wasted|10,-10
word:waste|9,-9
word:watch_battery|-15,15
word:watching|7,-7
word:water_bill|3,-3
word:water_company|5,-5
word:water_rates|8,-8
word:watercolours|-11,11
word:water|-2,2
word:wattle|-10,10
word:watt|5,-5
word:wax|15,-15
word:way|4,-4
word:wc|9,-9
word:wean|-15,15
word:webbing|10,-10
word:weber|18,-18
word:webinar|-17,17
word:website|10,-10
word:weddings|-13,13
word:wedding|-3,3
word:weekend|15,-15
word:weekly|21,-21
word:weeks|4,-4
word:week|-5,5
word:wee|-6,6
word:weighed_in|7,-7
word:weighed|9,-9
word:weighs|-11,11
word:weighted|9,-9
word:weight|-23,23
word:weigh|-20,20
word:welcome|10,-10
word:welding|10,-10
word:wellies|5,-5
word:well|10,-10
word:went_halves|13,-13
word:went_in|5,-5
word:went_through|4,-4
word:went_up|5,-5
word:went|-4,4
word:were|3,-3
word:western|-9,9
word:west|4,-4
word:wetsuit|-10,10
word:wet|-4,4
word:wharf|7,-7
word:what|-6,6
word:wheelchairs|-14,14
word:wheels|-11,11
word:which|6,-6
word:while|-14,14
word:whisky|5,-5
word:white|12,-12
word:whiting|-12,12
word:wholesale_order|-11,11
word:whole|-13,13
word:who|-13,13
word:why|-6,6
word:wibble|-15,15
word:wickes|21,-21
word:wide|-5,5
word:widow_s_pension|7,-7
word:widow|12,-12
word:wife|2,-2
word:wig|5,-5
word:will_be|13,-13
word:willhaben|12,-12
word:williams|-9,9
word:will|18,-18
word:window_cleaner|7,-7
word:windows|14,-14
word:window|4,-4
word:wind|-16,16
word:wine|15,-15
word:winter|9,-9
word:win|5,-5
word:wiper_blades|-6,6
word:wiper|-8,8
word:wired|9,-9
word:wire|3,-3
word:wisc|7,-7
word:wise|2,-2
word:wishlist|-9,9
word:wish|9,-9
word:with_a|-6,6
word:withdrawal|8,-8
word:withdrawn|-13,13
word:withdrew|7,-7
word:within|9,-9
word:without|-6,6
word:with|-3,3
word:wks|7,-7
word:wk|-15,15
word:woman|7,-7
word:wont|14,-14
word:won|7,-7
word:wool|-3,3
word:words|-16,16
word:worked|-5,5
word:worksheets|-9,9
word:workshop|9,-9
word:work|-3,3
word:wormer|12,-12
word:worth|16,-16
word:would_be|21,-21
word:would_cost|3,-3
word:would_have|-9,9
word:wouldnt|20,-20
word:wrap|8,-8
word:wreath|-9,9
word:write|-12,12
word:written|-9,9
word:wrong|-10,10
word:wrote|-19,19
word:ws|-17,17
word:w|-6,6
word:xa|-10,10
word:xbox|5,-5
word:xe|-15,15
word:xl|-17,17
word:xmas|10,-10
word:xx|-22,22
word:x|10,-10
word:yamaha|18,-18
word:yaris|-11,11
word:yarn|16,-16
word:yasmin|9,-9
word:year_old|5,-5
word:years|6,-6
word:year|-2,2
word:yellow|6,-6
word:yet|7,-7
word:yikes|9,-9
word:yoga|9,-9
word:yogurt|-21,21
word:you_can_eat|9,-9
word:young|-3,3
word:your|6,-6
word:you|5,-5
word:y|-7,7
word:zaino|-5,5
word:zane|13,-13
word:zanzare|9,-9
word:zara|5,-5
word:zelle|13,-13
word:zeno|10,-10
word:zia|20,-20
word:zii|9,-9
word:zio|7,-7
word:zip_code|-10,10
word:zip|-8,8
word:zoe|-13,13
word:zona|-11,11
word:zone|11,-11
word:zoo|16,-16
word:zorp|-15,15
word:ztl|7,-7
word:zzz|-16,16
word:z|-14,14
`,
};
