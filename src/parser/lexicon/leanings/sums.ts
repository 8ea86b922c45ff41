// Written by `npm run fit`.
export default {
  outcomes: ['money', 'other'],
  rows: `
beside:after about|-3,3
beside:after ambiguous|-3,3
beside:after and|-3,3
beside:after arrival|4,-4
beside:after article=indefinite|2,-2
beside:after article|1,-1
beside:after asideNext|10,-10
beside:after asidePrevious|10,-10
beside:after at|-1,1
beside:after auxiliary|-2,2
beside:after bill|1,-1
beside:after cent=any|-5,5
beside:after cent|-7,7
beside:after clock|-1,1
beside:after contrast|5,-5
beside:after copula|-3,3
beside:after correction=perhaps|-3,3
beside:after currency|2,-2
beside:after day=-1|8,-8
beside:after day=0|-2,2
beside:after day=1|-3,3
beside:after deadline=by|-1,1
beside:after deadline=due|4,-4
beside:after deadline|1,-1
beside:after dealing|-2,2
beside:after declares=money|3,-3
beside:after destined=courses|-7,7
beside:after destined=presents|2,-2
beside:after destined=vehicle|2,-2
beside:after destined=work|4,-4
beside:after destined|2,-2
beside:after dimension|-7,7
beside:after each|6,-6
beside:after endOf|-3,3
beside:after every|-3,3
beside:after exercise|-6,6
beside:after expense=beauty|8,-8
beside:after expense=bills|2,-2
beside:after expense=charity|-1,1
beside:after expense=childcare|6,-6
beside:after expense=clothes|3,-3
beside:after expense=coffee|-3,3
beside:after expense=drinks|-7,7
beside:after expense=events|4,-4
beside:after expense=fines|2,-2
beside:after expense=flights|5,-5
beside:after expense=fuel|8,-8
beside:after expense=furniture|-7,7
beside:after expense=games|9,-9
beside:after expense=garden|-3,3
beside:after expense=groceries|-7,7
beside:after expense=hair|-3,3
beside:after expense=household|-6,6
beside:after expense=lodging|-2,2
beside:after expense=materials|-8,8
beside:after expense=other|4,-4
beside:after expense=pharmacy|5,-5
beside:after expense=phone|-4,4
beside:after expense=repairs|8,-8
beside:after expense=restaurant|-2,2
beside:after expense=shopping|3,-3
beside:after expense=sport|-4,4
beside:after expense=streaming|5,-5
beside:after expense=taxi|2,-2
beside:after expense=toiletries|3,-3
beside:after expense=tolls|3,-3
beside:after expense=tools|-3,3
beside:after expense=toys|-3,3
beside:after expense=transit|-3,3
beside:after expense=travel|5,-5
beside:after expense=vehicle|-5,5
beside:after expense=work|-5,5
beside:after expense|-1,1
beside:after filler|-2,2
beside:after fixture|4,-4
beside:after for|3,-3
beside:after fraction=0.5|-5,5
beside:after fraction|-4,4
beside:after from|3,-3
beside:after generic|5,-5
beside:after give|4,-4
beside:after goals|-4,4
beside:after heading=note|-3,3
beside:after health=1|-10,10
beside:after health=2|-4,4
beside:after healthKind=measurement|-6,6
beside:after healthKind=medicine|-2,2
beside:after healthKind=symptom|-2,2
beside:after healthKind=visit|2,-2
beside:after healthKind|-8,8
beside:after health|-10,10
beside:after hence|-1,1
beside:after hour=1|-2,2
beside:after hour|-3,3
beside:after inLanes|-6,6
beside:after income=bonus|2,-2
beside:after income=gifts|4,-4
beside:after income=interest|2,-2
beside:after income=investments|3,-3
beside:after income=other|6,-6
beside:after income=pension|2,-2
beside:after income=refund|4,-4
beside:after income=salary|2,-2
beside:after income=tips|6,-6
beside:after income=work|2,-2
beside:after income|17,-17
beside:after intention=5|2,-2
beside:after intention|6,-6
beside:after in|-3,3
beside:after label|-9,9
beside:after life=1|-4,4
beside:after life=2|-2,2
beside:after life=3|-4,4
beside:after life|-3,3
beside:after listed=infinitive|-2,2
beside:after listed=participle|-1,1
beside:after listed=past|4,-4
beside:after listed=word|-1,1
beside:after loan|-7,7
beside:after maybeCurrency=ALL|-3,3
beside:after maybeCurrency=EUR|1,-1
beside:after maybeCurrency|-5,5
beside:after meridiem=am|-4,4
beside:after meridiem|-3,3
beside:after metres=1609.344|4,-4
beside:after metres=1|8,-8
beside:after metres|8,-8
beside:after modal|2,-2
beside:after money=2|14,-14
beside:after money|11,-11
beside:after mood=0|-6,6
beside:after mood=4|-3,3
beside:after mood|-3,3
beside:after negation|-5,5
beside:after note=1|8,-8
beside:after note=2|-3,3
beside:after note=3|7,-7
beside:after note=6|-6,6
beside:after note|1,-1
beside:after offer|3,-3
beside:after offset|-7,7
beside:after of|2,-2
beside:after on|-1,1
beside:after ordinalSuffix|5,-5
beside:after ordinal|-1,1
beside:after outcome=better|-4,4
beside:after outcome|4,-4
beside:after outward|-2,2
beside:after over|1,-1
beside:after owed=either|-1,1
beside:after owed=in|4,-4
beside:after owed=out|7,-7
beside:after owed|13,-13
beside:after pace|-4,4
beside:after paperwork|-5,5
beside:after pause|-1,1
beside:after period=days|2,-2
beside:after period=months|1,-1
beside:after period=weeks|-4,4
beside:after period=years|-2,2
beside:after period|-1,1
beside:after person|1,-1
beside:after per|13,-13
beside:after place|1,-1
beside:after plain|-4,4
beside:after possessive|10,-10
beside:after pronoun=person|4,-4
beside:after pronoun=thing|1,-1
beside:after receive=perhaps|4,-4
beside:after receive=surely|7,-7
beside:after receive|3,-3
beside:after seconds=1|2,-2
beside:after seconds=3600|4,-4
beside:after seconds=60|-2,2
beside:after seconds|1,-1
beside:after self|7,-7
beside:after sets|-4,4
beside:after shop=bills|-3,3
beside:after shop=drinks|-3,3
beside:after shop=events|-2,2
beside:after shop=fuel|-4,4
beside:after shop=furniture|5,-5
beside:after shop=groceries|2,-2
beside:after shop=home|-4,4
beside:after shop=lodging|-3,3
beside:after shop=other|5,-5
beside:after shop=presents|-4,4
beside:after shop=school|-8,8
beside:after shop=shopping|9,-9
beside:after shop=sport|-7,7
beside:after shop=tools|4,-4
beside:after shop=travel|4,-4
beside:after shop=vehicle|2,-2
beside:after slimming|-10,10
beside:after spectator|-4,4
beside:after spend=bought|-5,5
beside:after spend=handed|-5,5
beside:after spend|2,-2
beside:after sport|-11,11
beside:after stop|-1,1
beside:after supposing|5,-5
beside:after take|2,-2
beside:after task|4,-4
beside:after tense=future|-1,1
beside:after tense=none|-6,6
beside:after tense=past|-1,1
beside:after thirdPerson|-12,12
beside:after times|-4,4
beside:after toMe=after|-1,1
beside:after toMe|-4,4
beside:after total|-4,4
beside:after training=1|-3,3
beside:after training=2|-3,3
beside:after training|-5,5
beside:after transfer=deposit|2,-2
beside:after transfer=withdraw|7,-7
beside:after transfer|4,-4
beside:after unit|-7,7
beside:after unlisted=infinitive|-6,6
beside:after unlisted=participle|-9,9
beside:after unlisted=past|-3,3
beside:after unlisted=word|-5,5
beside:after unspent=perhaps|1,-1
beside:after unspent=surely|1,-1
beside:after unspent|9,-9
beside:after wallet=account|4,-4
beside:after wallet=card|-2,2
beside:after wallet=cash|8,-8
beside:after wallet=savings|11,-11
beside:after wallet|15,-15
beside:after weekday|-1,1
beside:after which=last|4,-4
beside:after which=this|-3,3
beside:after which|-3,3
beside:after with|-1,1
beside:after work=2.4|-4,4
beside:after work=2.5|-3,3
beside:after work=2|-3,3
beside:after work=3|-2,2
beside:after work|-1,1
beside:bare about|-4,4
beside:bare ago|-3,3
beside:bare and|-2,2
beside:bare arrival|6,-6
beside:bare article=definite|-3,3
beside:bare article=indefinite|1,-1
beside:bare at|-1,1
beside:bare auxiliary|-4,4
beside:bare beforeCents|-2,2
beside:bare bill|5,-5
beside:bare cent|-2,2
beside:bare client|-1,1
beside:bare clock|-3,3
beside:bare contrast|4,-4
beside:bare copula|-2,2
beside:bare correction=perhaps|3,-3
beside:bare correction=surely|7,-7
beside:bare currencyLetter|2,-2
beside:bare currency|4,-4
beside:bare day=-1|5,-5
beside:bare day=0|-3,3
beside:bare day=1|-2,2
beside:bare day|-3,3
beside:bare deadline=by|-2,2
beside:bare deadline=due|1,-1
beside:bare deadline=until|3,-3
beside:bare deadline|-2,2
beside:bare dealing|-2,2
beside:bare declares=money|3,-3
beside:bare declares|5,-5
beside:bare destined=courses|3,-3
beside:bare destined=pets|-1,1
beside:bare destined=presents|13,-13
beside:bare destined=vehicle|-7,7
beside:bare destined=work|2,-2
beside:bare dimension|-11,11
beside:bare each|5,-5
beside:bare every|-2,2
beside:bare exercise|-12,12
beside:bare expense=beauty|3,-3
beside:bare expense=bills|-2,2
beside:bare expense=books|1,-1
beside:bare expense=charity|2,-2
beside:bare expense=childcare|11,-11
beside:bare expense=clothes|4,-4
beside:bare expense=dentist|5,-5
beside:bare expense=doctor|3,-3
beside:bare expense=electricity|2,-2
beside:bare expense=electronics|-2,2
beside:bare expense=events|-1,1
beside:bare expense=family|5,-5
beside:bare expense=fees|9,-9
beside:bare expense=fines|10,-10
beside:bare expense=flights|2,-2
beside:bare expense=food|6,-6
beside:bare expense=fuel|5,-5
beside:bare expense=furniture|-1,1
beside:bare expense=games|-1,1
beside:bare expense=garden|3,-3
beside:bare expense=groceries|-4,4
beside:bare expense=hair|1,-1
beside:bare expense=health|6,-6
beside:bare expense=heating|3,-3
beside:bare expense=hobbies|2,-2
beside:bare expense=household|-2,2
beside:bare expense=leisure|4,-4
beside:bare expense=lodging|2,-2
beside:bare expense=materials|1,-1
beside:bare expense=other|-2,2
beside:bare expense=parking|-1,1
beside:bare expense=petfood|3,-3
beside:bare expense=pets|-3,3
beside:bare expense=pharmacy|3,-3
beside:bare expense=phone|2,-2
beside:bare expense=presents|1,-1
beside:bare expense=rent|1,-1
beside:bare expense=repairs|3,-3
beside:bare expense=restaurant|-2,2
beside:bare expense=school|1,-1
beside:bare expense=shopping|-1,1
beside:bare expense=snacks|1,-1
beside:bare expense=software|3,-3
beside:bare expense=sport|4,-4
beside:bare expense=streaming|6,-6
beside:bare expense=takeaway|6,-6
beside:bare expense=taxes|-1,1
beside:bare expense=tobacco|3,-3
beside:bare expense=toiletries|4,-4
beside:bare expense=tolls|-1,1
beside:bare expense=toys|3,-3
beside:bare expense=transit|1,-1
beside:bare expense=travel|1,-1
beside:bare expense=vehicle|-2,2
beside:bare expense=vet|4,-4
beside:bare expense=work|-4,4
beside:bare expense|2,-2
beside:bare feast=12-25|4,-4
beside:bare feast|7,-7
beside:bare filler|3,-3
beside:bare fraction=0.25|-7,7
beside:bare fraction|-4,4
beside:bare from|-2,2
beside:bare gaining=made|-6,6
beside:bare gaining|-2,2
beside:bare generic|3,-3
beside:bare give|4,-4
beside:bare goals=2|2,-2
beside:bare goals=3|-5,5
beside:bare goals|-2,2
beside:bare heading=goals|-1,1
beside:bare heading=money|4,-4
beside:bare heading=note|3,-3
beside:bare heading=training|5,-5
beside:bare heading|-5,5
beside:bare health=2.6|-3,3
beside:bare health=2|-5,5
beside:bare health=3|-5,5
beside:bare healthKind=measurement|-14,14
beside:bare healthKind=medicine|-3,3
beside:bare healthKind=sleep|3,-3
beside:bare healthKind=symptom|-6,6
beside:bare healthKind=visit|1,-1
beside:bare healthKind|-5,5
beside:bare health|-3,3
beside:bare hence|-2,2
beside:bare hour=1|2,-2
beside:bare hour|3,-3
beside:bare inLanes|-5,5
beside:bare income=bonus|7,-7
beside:bare income=gifts|4,-4
beside:bare income=investments|2,-2
beside:bare income=other|2,-2
beside:bare income=pension|2,-2
beside:bare income=refund|-1,1
beside:bare income=salary|10,-10
beside:bare income=tips|4,-4
beside:bare income=work|4,-4
beside:bare income|16,-16
beside:bare intention=2|3,-3
beside:bare intention=6|-2,2
beside:bare in|-1,1
beside:bare kilos=1|-3,3
beside:bare label|-4,4
beside:bare life=1|3,-3
beside:bare life=2|-2,2
beside:bare life=3|-5,5
beside:bare life|-3,3
beside:bare listed=future|4,-4
beside:bare listed=infinitive|-1,1
beside:bare listed=past|1,-1
beside:bare loan|-1,1
beside:bare maybeCurrency=ALL|-1,1
beside:bare maybeCurrency=EUR|-4,4
beside:bare maybeCurrency=GEL|3,-3
beside:bare maybeCurrency=KRW|2,-2
beside:bare maybeCurrency|1,-1
beside:bare measure=weight|-6,6
beside:bare measure|-8,8
beside:bare meridiem=am|4,-4
beside:bare metres=1000|-3,3
beside:bare metres=1|-3,3
beside:bare metres|3,-3
beside:bare money=2|5,-5
beside:bare money|7,-7
beside:bare month|6,-6
beside:bare mood=0|-3,3
beside:bare mood=4|-3,3
beside:bare mood|1,-1
beside:bare negation|3,-3
beside:bare note=1|3,-3
beside:bare note=2|-2,2
beside:bare note=3|-5,5
beside:bare note=6|-3,3
beside:bare note|-3,3
beside:bare offer|12,-12
beside:bare of|-3,3
beside:bare on|-5,5
beside:bare ordinalSuffix|1,-1
beside:bare ordinal|-3,3
beside:bare outcome=better|3,-3
beside:bare outcome|3,-3
beside:bare outward|-3,3
beside:bare over|-2,2
beside:bare owed=either|1,-1
beside:bare owed=in|4,-4
beside:bare owed=out|11,-11
beside:bare owed|10,-10
beside:bare own|-6,6
beside:bare pace|-4,4
beside:bare paperwork=invoice|-2,2
beside:bare paperwork=quote|17,-17
beside:bare paperwork|6,-6
beside:bare pause|-1,1
beside:bare payer|6,-6
beside:bare period=days|-3,3
beside:bare period=months|5,-5
beside:bare period=weeks|-3,3
beside:bare period|-1,1
beside:bare person|-1,1
beside:bare per|9,-9
beside:bare place|-3,3
beside:bare plain|-2,2
beside:bare point|-4,4
beside:bare pronoun=person|2,-2
beside:bare pronoun=thing|4,-4
beside:bare receive=perhaps|-1,1
beside:bare receive=surely|7,-7
beside:bare receive|3,-3
beside:bare repay|3,-3
beside:bare rescheduled|-6,6
beside:bare scale|-5,5
beside:bare secondHand|8,-8
beside:bare seconds=1|5,-5
beside:bare seconds=3600|10,-10
beside:bare seconds=60|-2,2
beside:bare seconds|1,-1
beside:bare self|-3,3
beside:bare sets|-5,5
beside:bare shared|4,-4
beside:bare shop=beauty|8,-8
beside:bare shop=bills|-3,3
beside:bare shop=books|4,-4
beside:bare shop=charity|-7,7
beside:bare shop=clothes|-2,2
beside:bare shop=coffee|2,-2
beside:bare shop=drinks|2,-2
beside:bare shop=electricity|5,-5
beside:bare shop=electronics|11,-11
beside:bare shop=events|-3,3
beside:bare shop=family|-2,2
beside:bare shop=furniture|3,-3
beside:bare shop=garden|-2,2
beside:bare shop=groceries|-1,1
beside:bare shop=health|4,-4
beside:bare shop=household|-4,4
beside:bare shop=lodging|4,-4
beside:bare shop=materials|2,-2
beside:bare shop=other|-2,2
beside:bare shop=pets|2,-2
beside:bare shop=phone|4,-4
beside:bare shop=presents|-2,2
beside:bare shop=repairs|-4,4
beside:bare shop=restaurant|-4,4
beside:bare shop=school|-3,3
beside:bare shop=shopping|5,-5
beside:bare shop=takeaway|2,-2
beside:bare shop=taxi|5,-5
beside:bare shop=tools|3,-3
beside:bare shop=transit|1,-1
beside:bare shop=travel|5,-5
beside:bare shop=vehicle|2,-2
beside:bare shop=work|-6,6
beside:bare shop|2,-2
beside:bare slimming|4,-4
beside:bare spectator|4,-4
beside:bare spend=bought|6,-6
beside:bare spend=handed|-1,1
beside:bare spend=paid|13,-13
beside:bare spend=returned|5,-5
beside:bare spend|4,-4
beside:bare sport|-2,2
beside:bare stop|-1,1
beside:bare supposing|6,-6
beside:bare take|-2,2
beside:bare tense=none|1,-1
beside:bare tense=past|1,-1
beside:bare tense|-2,2
beside:bare thirdPerson|5,-5
beside:bare times|-2,2
beside:bare toMe=after|-4,4
beside:bare toMe=before|-4,4
beside:bare toMe|-2,2
beside:bare total|2,-2
beside:bare to|-2,2
beside:bare training=1|-2,2
beside:bare training=2.5|-5,5
beside:bare transfer=internal|8,-8
beside:bare transfer=move|-5,5
beside:bare transfer=withdraw|11,-11
beside:bare transfer|8,-8
beside:bare unit|-1,1
beside:bare unlisted=future|7,-7
beside:bare unlisted=infinitive|-5,5
beside:bare unlisted=participle|-1,1
beside:bare unlisted=past|-2,2
beside:bare unlisted=word|1,-1
beside:bare unspent=perhaps|2,-2
beside:bare unspent=surely|16,-16
beside:bare unspent|4,-4
beside:bare wallet=account|7,-7
beside:bare wallet=card|-1,1
beside:bare wallet=cash|5,-5
beside:bare wallet=savings|9,-9
beside:bare wallet|7,-7
beside:bare weekday|-4,4
beside:bare which=last|2,-2
beside:bare which=next|2,-2
beside:bare which=this|-6,6
beside:bare which|1,-1
beside:bare work=0.8|2,-2
beside:bare work=1|-2,2
beside:bare work=2.5|-1,1
beside:bare work=2|-1,1
beside:bare work=3.5|-4,4
beside:bare work|-1,1
beside:before about|6,-6
beside:before ambiguous|4,-4
beside:before and|6,-6
beside:before article=definite|1,-1
beside:before article=indefinite|2,-2
beside:before article|1,-1
beside:before asideNext|2,-2
beside:before at|2,-2
beside:before beforeCents|-2,2
beside:before between|-2,2
beside:before bill|9,-9
beside:before cent=any|8,-8
beside:before cent|6,-6
beside:before client|2,-2
beside:before clock|3,-3
beside:before copula|-3,3
beside:before correction=perhaps|1,-1
beside:before correction=surely|7,-7
beside:before correction|3,-3
beside:before currencyLetter|3,-3
beside:before currency|5,-5
beside:before day=-1|-1,1
beside:before day=0|2,-2
beside:before deadline=by|-5,5
beside:before deadline=due|-4,4
beside:before deadline=until|3,-3
beside:before deadline|-1,1
beside:before dealing|3,-3
beside:before declares=goals|6,-6
beside:before declares=work|1,-1
beside:before declares|3,-3
beside:before destined=courses|7,-7
beside:before destined=pets|-6,6
beside:before destined=presents|7,-7
beside:before destined=vehicle|2,-2
beside:before destined=work|-2,2
beside:before destined|-2,2
beside:before dimension|-2,2
beside:before endOf|2,-2
beside:before every|3,-3
beside:before exercise|-11,11
beside:before expense=beauty|5,-5
beside:before expense=books|4,-4
beside:before expense=charity|7,-7
beside:before expense=childcare|7,-7
beside:before expense=clothes|4,-4
beside:before expense=coffee|4,-4
beside:before expense=courses|-1,1
beside:before expense=dentist|7,-7
beside:before expense=doctor|4,-4
beside:before expense=drinks|6,-6
beside:before expense=electronics|2,-2
beside:before expense=events|-2,2
beside:before expense=family|2,-2
beside:before expense=fees|7,-7
beside:before expense=fines|10,-10
beside:before expense=food|3,-3
beside:before expense=fuel|7,-7
beside:before expense=furniture|2,-2
beside:before expense=games|-3,3
beside:before expense=garden|5,-5
beside:before expense=hair|7,-7
beside:before expense=health|8,-8
beside:before expense=heating|1,-1
beside:before expense=hobbies|3,-3
beside:before expense=household|2,-2
beside:before expense=insurance|5,-5
beside:before expense=internet|3,-3
beside:before expense=leisure|6,-6
beside:before expense=lodging|-5,5
beside:before expense=mortgage|-5,5
beside:before expense=other|-4,4
beside:before expense=parking|-2,2
beside:before expense=petfood|2,-2
beside:before expense=pets|2,-2
beside:before expense=pharmacy|-2,2
beside:before expense=phone|11,-11
beside:before expense=presents|7,-7
beside:before expense=restaurant|7,-7
beside:before expense=school|9,-9
beside:before expense=shopping|-5,5
beside:before expense=snacks|3,-3
beside:before expense=software|5,-5
beside:before expense=sport|3,-3
beside:before expense=streaming|2,-2
beside:before expense=takeaway|4,-4
beside:before expense=taxes|2,-2
beside:before expense=taxi|2,-2
beside:before expense=tobacco|8,-8
beside:before expense=tolls|-3,3
beside:before expense=transit|-4,4
beside:before expense=travel|-6,6
beside:before expense=vehicle|3,-3
beside:before expense=vet|3,-3
beside:before expense=work|2,-2
beside:before expense|4,-4
beside:before feast=12-25|6,-6
beside:before feast|7,-7
beside:before filler|9,-9
beside:before fixture|-2,2
beside:before for|5,-5
beside:before fraction=0.5|1,-1
beside:before from|3,-3
beside:before gaining=made|-2,2
beside:before gaining=won|4,-4
beside:before gaining|2,-2
beside:before give|8,-8
beside:before goals=2|2,-2
beside:before goals=3|2,-2
beside:before goals|3,-3
beside:before heading=goals|1,-1
beside:before heading=note|2,-2
beside:before heading=training|2,-2
beside:before heading=work|5,-5
beside:before health=1|1,-1
beside:before health=2|1,-1
beside:before healthKind=measurement|-8,8
beside:before healthKind=symptom|2,-2
beside:before healthKind=visit|3,-3
beside:before healthKind|-2,2
beside:before health|-3,3
beside:before hence|-6,6
beside:before hour=1|-1,1
beside:before hour|-1,1
beside:before inLanes|-2,2
beside:before income=bonus|5,-5
beside:before income=other|4,-4
beside:before income=pension|-1,1
beside:before income=refund|2,-2
beside:before income=salary|8,-8
beside:before income=sales|-1,1
beside:before income=tips|-5,5
beside:before income=work|6,-6
beside:before income|12,-12
beside:before intention=3|3,-3
beside:before intention=5|-4,4
beside:before intention|-4,4
beside:before label|-5,5
beside:before life=1|2,-2
beside:before life=2|-1,1
beside:before life=3|1,-1
beside:before life|2,-2
beside:before listed=future|3,-3
beside:before listed=infinitive|-2,2
beside:before listed=participle|-1,1
beside:before listed=past|2,-2
beside:before listed=word|2,-2
beside:before maybeCurrency=ALL|-3,3
beside:before maybeCurrency=EUR|3,-3
beside:before maybeCurrency=GEL|3,-3
beside:before maybeCurrency=TRY|-8,8
beside:before measure=pressure|-5,5
beside:before measure|-2,2
beside:before meridiem=am|-2,2
beside:before meridiem|-2,2
beside:before metres=1609.344|-2,2
beside:before metres=1|-3,3
beside:before metres|-6,6
beside:before modal|5,-5
beside:before money=2|5,-5
beside:before money|5,-5
beside:before month|10,-10
beside:before mood|3,-3
beside:before negation|6,-6
beside:before note=1|-4,4
beside:before note=2|1,-1
beside:before note=3|-6,6
beside:before note=6|5,-5
beside:before note|-4,4
beside:before offer|14,-14
beside:before offset|6,-6
beside:before of|2,-2
beside:before on|-3,3
beside:before ordinalSuffix|-3,3
beside:before ordinal|-1,1
beside:before outcome=better|-2,2
beside:before outcome|-1,1
beside:before outward|-4,4
beside:before over|-2,2
beside:before owed=either|-6,6
beside:before owed=in|8,-8
beside:before owed=out|8,-8
beside:before owed|4,-4
beside:before own|-3,3
beside:before paperwork=invoice|2,-2
beside:before paperwork=quote|16,-16
beside:before paperwork|14,-14
beside:before payer|3,-3
beside:before period=days|2,-2
beside:before period=months|3,-3
beside:before period=weeks|1,-1
beside:before period=years|-1,1
beside:before period|3,-3
beside:before person|4,-4
beside:before per|-3,3
beside:before place|-3,3
beside:before plain|1,-1
beside:before point|-5,5
beside:before pronoun=person|-6,6
beside:before pronoun=thing|2,-2
beside:before pronoun|3,-3
beside:before receive=perhaps|-3,3
beside:before receive=surely|12,-12
beside:before receive|1,-1
beside:before repay|4,-4
beside:before rescheduled|-2,2
beside:before scale|-3,3
beside:before secondHand|13,-13
beside:before seconds=1|4,-4
beside:before seconds=3600|1,-1
beside:before seconds|-4,4
beside:before self|-2,2
beside:before sets|2,-2
beside:before shop=beauty|10,-10
beside:before shop=bills|-1,1
beside:before shop=books|3,-3
beside:before shop=charity|-8,8
beside:before shop=clothes|-1,1
beside:before shop=coffee|5,-5
beside:before shop=doctor|5,-5
beside:before shop=electricity|4,-4
beside:before shop=electronics|11,-11
beside:before shop=events|4,-4
beside:before shop=family|2,-2
beside:before shop=furniture|2,-2
beside:before shop=garden|-3,3
beside:before shop=groceries|6,-6
beside:before shop=hair|3,-3
beside:before shop=health|3,-3
beside:before shop=home|-9,9
beside:before shop=household|-4,4
beside:before shop=internet|2,-2
beside:before shop=lodging|4,-4
beside:before shop=materials|3,-3
beside:before shop=other|-3,3
beside:before shop=pets|-5,5
beside:before shop=phone|3,-3
beside:before shop=presents|5,-5
beside:before shop=repairs|-5,5
beside:before shop=restaurant|-1,1
beside:before shop=school|2,-2
beside:before shop=shopping|1,-1
beside:before shop=snacks|4,-4
beside:before shop=sport|9,-9
beside:before shop=takeaway|4,-4
beside:before shop=taxes|1,-1
beside:before shop=taxi|4,-4
beside:before shop=tools|2,-2
beside:before shop=transit|-2,2
beside:before shop=travel|3,-3
beside:before shop=vehicle|-3,3
beside:before shop=work|-4,4
beside:before shop|4,-4
beside:before spectator|5,-5
beside:before spend=bought|5,-5
beside:before spend=handed|-2,2
beside:before spend=paid|8,-8
beside:before spend=returned|4,-4
beside:before spend|4,-4
beside:before stranger|8,-8
beside:before supposing|5,-5
beside:before task|-3,3
beside:before tense=future|-3,3
beside:before tense=none|2,-2
beside:before tense=past|1,-1
beside:before thirdPerson|6,-6
beside:before times|4,-4
beside:before toMe=after|-3,3
beside:before toMe=before|1,-1
beside:before toMe|-4,4
beside:before total|5,-5
beside:before training=2.5|-7,7
beside:before training=3|-6,6
beside:before training|1,-1
beside:before transfer=deposit|4,-4
beside:before transfer=internal|6,-6
beside:before transfer=withdraw|4,-4
beside:before transfer|6,-6
beside:before unit|4,-4
beside:before unlisted=future|7,-7
beside:before unlisted=infinitive|3,-3
beside:before unlisted=participle|1,-1
beside:before unlisted=past|6,-6
beside:before unlisted=word|3,-3
beside:before unspent=perhaps|-1,1
beside:before unspent=surely|13,-13
beside:before wallet=account|8,-8
beside:before wallet=card|2,-2
beside:before wallet=savings|7,-7
beside:before wallet|6,-6
beside:before weekday|-4,4
beside:before which=last|-5,5
beside:before which=next|7,-7
beside:before which|8,-8
beside:before with|-4,4
beside:before work=1|-1,1
beside:before work=2|2,-2
beside:before work=3|1,-1
beside:before work|1,-1
beside:large about|8,-8
beside:large and|-4,4
beside:large arrival|2,-2
beside:large article=definite|-2,2
beside:large article=indefinite|-1,1
beside:large article|1,-1
beside:large asidePrevious|4,-4
beside:large at|6,-6
beside:large auxiliary|1,-1
beside:large beforeCents|-5,5
beside:large bill|7,-7
beside:large client|5,-5
beside:large clock|-3,3
beside:large contrast|3,-3
beside:large correction=perhaps|-5,5
beside:large correction|-4,4
beside:large day=0|5,-5
beside:large day|-1,1
beside:large deadline=by|12,-12
beside:large deadline=due|-1,1
beside:large deadline=until|-5,5
beside:large deadline|4,-4
beside:large dealing|2,-2
beside:large declares=goals|5,-5
beside:large declares|5,-5
beside:large destined=vehicle|5,-5
beside:large destined|6,-6
beside:large dimension|-3,3
beside:large endOf|4,-4
beside:large every|-5,5
beside:large expense=bills|-4,4
beside:large expense=charity|9,-9
beside:large expense=clothes|6,-6
beside:large expense=courses|6,-6
beside:large expense=dentist|3,-3
beside:large expense=drinks|-5,5
beside:large expense=electricity|-6,6
beside:large expense=events|2,-2
beside:large expense=family|-4,4
beside:large expense=flights|-9,9
beside:large expense=fuel|-8,8
beside:large expense=furniture|15,-15
beside:large expense=games|3,-3
beside:large expense=garden|-7,7
beside:large expense=groceries|-12,12
beside:large expense=health|4,-4
beside:large expense=heating|-6,6
beside:large expense=hobbies|-2,2
beside:large expense=household|5,-5
beside:large expense=lodging|-6,6
beside:large expense=mortgage|4,-4
beside:large expense=other|3,-3
beside:large expense=pharmacy|-10,10
beside:large expense=presents|4,-4
beside:large expense=rent|9,-9
beside:large expense=repairs|-3,3
beside:large expense=restaurant|-8,8
beside:large expense=school|4,-4
beside:large expense=shopping|-11,11
beside:large expense=taxes|3,-3
beside:large expense=tools|4,-4
beside:large expense=transit|-7,7
beside:large expense=travel|-2,2
beside:large expense=vehicle|6,-6
beside:large expense=work|2,-2
beside:large expense|-7,7
beside:large for|3,-3
beside:large from|8,-8
beside:large gaining=made|3,-3
beside:large gaining=won|5,-5
beside:large gaining|9,-9
beside:large generic|1,-1
beside:large give|-4,4
beside:large goals=2|7,-7
beside:large goals=3|8,-8
beside:large goals|10,-10
beside:large heading=note|10,-10
beside:large heading=work|2,-2
beside:large heading|9,-9
beside:large health=1|7,-7
beside:large healthKind=medicine|-5,5
beside:large healthKind=symptom|-8,8
beside:large healthKind=visit|3,-3
beside:large healthKind|-4,4
beside:large health|4,-4
beside:large hence|2,-2
beside:large hour=1|-6,6
beside:large hour|-6,6
beside:large income=bonus|5,-5
beside:large income=other|4,-4
beside:large income=pension|1,-1
beside:large income=refund|-9,9
beside:large income=salary|7,-7
beside:large income=sales|3,-3
beside:large income=work|8,-8
beside:large income|8,-8
beside:large intention=2|6,-6
beside:large intention=5|17,-17
beside:large intention=6|15,-15
beside:large intention|25,-25
beside:large in|2,-2
beside:large label|-2,2
beside:large life=2|-1,1
beside:large life|1,-1
beside:large listed=infinitive|5,-5
beside:large listed=participle|6,-6
beside:large listed=past|-3,3
beside:large listed=word|2,-2
beside:large loan|-5,5
beside:large maybeCurrency=EUR|-8,8
beside:large maybeCurrency=KRW|3,-3
beside:large maybeCurrency|1,-1
beside:large measure|-4,4
beside:large meridiem|7,-7
beside:large metres=1609.344|4,-4
beside:large metres=1|6,-6
beside:large modal|3,-3
beside:large money=2|4,-4
beside:large money|4,-4
beside:large month|8,-8
beside:large mood=0|-4,4
beside:large mood|-2,2
beside:large negation|-10,10
beside:large note=1|-7,7
beside:large note=2|2,-2
beside:large note=3|-5,5
beside:large note=6|-6,6
beside:large note|-6,6
beside:large offer|15,-15
beside:large offset|2,-2
beside:large of|-5,5
beside:large on|2,-2
beside:large ordinalSuffix|4,-4
beside:large ordinal|3,-3
beside:large outcome|2,-2
beside:large outward|-4,4
beside:large over|10,-10
beside:large owed=either|4,-4
beside:large owed=out|5,-5
beside:large owed|8,-8
beside:large pace|5,-5
beside:large paperwork=invoice|4,-4
beside:large paperwork=quote|14,-14
beside:large paperwork|15,-15
beside:large pause|-1,1
beside:large payer|7,-7
beside:large period=months|-2,2
beside:large period=weeks|-3,3
beside:large period=years|5,-5
beside:large period|7,-7
beside:large person|-2,2
beside:large plain|4,-4
beside:large possessive|8,-8
beside:large pronoun=person|3,-3
beside:large pronoun|3,-3
beside:large receive=perhaps|4,-4
beside:large receive=surely|5,-5
beside:large receive|4,-4
beside:large rescheduled|-8,8
beside:large secondHand|11,-11
beside:large seconds=60|2,-2
beside:large seconds|1,-1
beside:large self|1,-1
beside:large shop=clothes|7,-7
beside:large shop=electronics|5,-5
beside:large shop=groceries|5,-5
beside:large shop=home|2,-2
beside:large shop=lodging|-4,4
beside:large shop=pets|-4,4
beside:large shop=presents|1,-1
beside:large shop=repairs|-8,8
beside:large shop=restaurant|-8,8
beside:large shop=school|5,-5
beside:large shop=shopping|-4,4
beside:large shop=sport|-15,15
beside:large shop=tools|5,-5
beside:large shop=travel|7,-7
beside:large shop=vehicle|7,-7
beside:large shop=work|3,-3
beside:large slimming|-5,5
beside:large spectator|-7,7
beside:large spend=bought|4,-4
beside:large spend=handed|4,-4
beside:large spend=paid|5,-5
beside:large spend|5,-5
beside:large stop|3,-3
beside:large stranger|2,-2
beside:large take|9,-9
beside:large task|7,-7
beside:large tense=future|3,-3
beside:large tense=past|1,-1
beside:large thirdPerson|12,-12
beside:large times|2,-2
beside:large toMe=after|-5,5
beside:large toMe=before|-2,2
beside:large toMe|-6,6
beside:large to|5,-5
beside:large training=1|-7,7
beside:large training=2|1,-1
beside:large transfer=internal|6,-6
beside:large transfer|-2,2
beside:large unit|-5,5
beside:large unlisted=infinitive|4,-4
beside:large unlisted=participle|5,-5
beside:large unlisted=past|-7,7
beside:large unlisted=word|6,-6
beside:large unspent=perhaps|6,-6
beside:large unspent=surely|5,-5
beside:large unspent|5,-5
beside:large wallet=account|-2,2
beside:large wallet=cash|-4,4
beside:large wallet=savings|15,-15
beside:large wallet|-3,3
beside:large which=last|-10,10
beside:large which=next|9,-9
beside:large which=this|5,-5
beside:large which|7,-7
beside:large with|1,-1
beside:large work=0.8|-4,4
beside:large work=1|-1,1
beside:large work=2|1,-1
beside:large work=3|9,-9
beside:large work|2,-2
end:_at|3,-3
end:_be|3,-3
end:_di|-5,5
end:_ha|-4,4
end:_in|3,-3
end:_is|5,-5
end:_it|-6,6
end:_le|-2,2
end:_me|1,-1
end:_of|-4,4
end:_on|-2,2
end:_so|7,-7
end:_to|-5,5
end:_up|2,-2
end:a_a|3,-3
end:ace|3,-3
end:ach|-6,6
end:ack|-8,8
end:act|8,-8
end:acy|-6,6
end:ada|-4,4
end:ado|2,-2
end:ady|-4,4
end:afo|5,-5
end:aft|-6,6
end:age|1,-1
end:ags|3,-3
end:aia|-4,4
end:aid|8,-8
end:ail|5,-5
end:aim|4,-4
end:ain|-4,4
end:aio|2,-2
end:air|1,-1
end:ake|3,-3
end:ale|1,-1
end:ali|-6,6
end:all|6,-6
end:alo|7,-7
end:ame|3,-3
end:ami|-4,4
end:amo|-1,1
end:ams|-3,3
end:ana|4,-4
end:ane|4,-4
end:ani|-8,8
end:ank|-4,4
end:ann|4,-4
end:ano|4,-4
end:ans|-2,2
end:ant|-2,2
end:any|2,-2
end:apa|4,-4
end:aph|-7,7
end:aps|5,-5
end:ard|5,-5
end:ari|9,-9
end:ark|-6,6
end:arm|-8,8
end:arn|-6,6
end:art|5,-5
end:ary|3,-3
end:ash|5,-5
end:asi|-5,5
end:ass|7,-7
end:ast|-8,8
end:ata|6,-6
end:ate|-6,6
end:ati|-1,1
end:ato|5,-5
end:ats|-6,6
end:ava|6,-6
end:ave|-8,8
end:avi|7,-7
end:avo|2,-2
end:bbe|15,-15
end:bby|-5,5
end:bee|5,-5
end:ber|-6,6
end:bes|3,-3
end:bia|-4,4
end:bin|-4,4
end:bio|4,-4
end:box|-5,5
end:bre|6,-6
end:bri|-6,6
end:bro|-3,3
end:bus|3,-3
end:cal|-3,3
end:car|3,-3
end:cca|2,-2
end:cci|5,-5
end:cco|-4,4
end:ced|6,-6
end:cer|5,-5
end:cha|5,-5
end:che|2,-2
end:chi|-3,3
end:cia|6,-6
end:cil|2,-2
end:cio|10,-10
end:cks|1,-1
end:cle|-4,4
end:con|4,-4
end:cut|5,-5
end:dal|-3,3
end:dan|5,-5
end:day|3,-3
end:den|-4,4
end:deo|-4,4
end:der|5,-5
end:die|-2,2
end:din|-4,4
end:dio|-3,3
end:dle|3,-3
end:dnt|10,-10
end:don|-5,5
end:dor|4,-4
end:dpa|-4,4
end:dra|3,-3
end:dre|2,-2
end:dro|2,-2
end:dry|4,-4
end:ead|-3,3
end:eak|-9,9
end:eam|3,-3
end:ean|2,-2
end:ear|2,-2
end:eat|-2,2
end:eck|-7,7
end:eco|-4,4
end:ect|4,-4
end:ede|9,-9
end:edi|4,-4
end:edo|5,-5
end:eds|-4,4
end:eed|3,-3
end:ees|7,-7
end:efl|-7,7
end:ega|2,-2
end:ege|-2,2
end:ein|5,-5
end:eir|3,-3
end:eks|-2,2
end:ela|3,-3
end:ele|-2,2
end:elf|3,-3
end:eli|4,-4
end:ell|-4,4
end:els|5,-5
end:ely|9,-9
end:eme|6,-6
end:ena|-5,5
end:end|4,-4
end:ene|5,-5
end:eno|-10,10
end:ens|4,-4
end:ent|6,-6
end:ept|-3,3
end:era|3,-3
end:ere|3,-3
end:eri|4,-4
end:ern|-4,4
end:ero|6,-6
end:ers|1,-1
end:ert|5,-5
end:ery|1,-1
end:ese|-4,4
end:esi|6,-6
end:esk|4,-4
end:eso|-4,4
end:eta|4,-4
end:ete|-4,4
end:eth|-3,3
end:eto|6,-6
end:ets|9,-9
end:ety|3,-3
end:eue|-7,7
end:eup|-4,4
end:eva|6,-6
end:eve|1,-1
end:evo|7,-7
end:ews|-3,3
end:fee|7,-7
end:fer|7,-7
end:ffa|8,-8
end:ffe|4,-4
end:fia|3,-3
end:fie|3,-3
end:for|4,-4
end:fre|6,-6
end:gan|3,-3
end:gar|-5,5
end:gas|8,-8
end:gby|4,-4
end:ged|-3,3
end:gen|-4,4
end:ger|8,-8
end:ges|4,-4
end:get|6,-6
end:ggi|-6,6
end:ggy|6,-6
end:ghi|-6,6
end:ght|-1,1
end:gia|-2,2
end:gie|-5,5
end:gio|4,-4
end:gle|-6,6
end:gli|3,-3
end:gma|3,-3
end:gna|8,-8
end:gno|2,-2
end:gon|4,-4
end:gos|3,-3
end:gra|3,-3
end:hai|5,-5
end:ham|-9,9
end:han|3,-3
end:hed|1,-1
end:her|7,-7
end:hes|2,-2
end:hia|-6,6
end:hin|4,-4
end:hio|-2,2
end:hop|5,-5
end:hts|7,-7
end:i_i|-4,4
end:i_m|-5,5
end:ial|-2,2
end:ian|2,-2
end:ica|2,-2
end:ice|8,-8
end:ico|15,-15
end:ics|2,-2
end:ida|4,-4
end:ide|-1,1
end:idi|-5,5
end:iei|-1,1
end:ier|-2,2
end:ies|7,-7
end:iew|-3,3
end:ign|-3,3
end:igo|-5,5
end:ike|6,-6
end:ila|3,-3
end:ild|10,-10
end:ile|3,-3
end:ill|6,-6
end:ilo|2,-2
end:ils|2,-2
end:ima|-6,6
end:imi|-7,7
end:imo|5,-5
end:ina|-4,4
end:ind|5,-5
end:ine|6,-6
end:ing|6,-6
end:ini|-4,4
end:ink|5,-5
end:ino|7,-7
end:ins|3,-3
end:int|-3,3
end:ion|-2,2
end:ips|8,-8
end:ira|4,-4
end:ire|-7,7
end:iro|-2,2
end:irs|-3,3
end:iry|9,-9
end:ish|-4,4
end:isi|2,-2
end:iso|-2,2
end:ist|1,-1
end:ita|3,-3
end:ite|-3,3
end:iti|-4,4
end:ito|8,-8
end:its|-4,4
end:ity|-5,5
end:iva|3,-3
end:ive|-6,6
end:ivi|-4,4
end:ivo|7,-7
end:ize|3,-3
end:ked|3,-3
end:ker|4,-4
end:ket|-4,4
end:kin|-5,5
end:kly|3,-3
end:kup|-3,3
end:lah|-7,7
end:law|3,-3
end:lce|4,-4
end:lco|4,-4
end:lde|-6,6
end:ldi|-2,2
end:ldo|8,-8
end:led|-8,8
end:ler|9,-9
end:les|10,-10
end:let|9,-9
end:lex|5,-5
end:ley|-3,3
end:lic|8,-8
end:lin|-4,4
end:lio|7,-7
end:lit|5,-5
end:lla|-4,4
end:lle|-4,4
end:llo|-5,5
end:lls|-1,1
end:lly|-2,2
end:lma|-5,5
end:lon|2,-2
end:lot|6,-6
end:low|-3,3
end:lta|-3,3
end:lte|-3,3
end:lti|-2,2
end:lto|-3,3
end:lts|-3,3
end:lub|6,-6
end:lue|-8,8
end:lus|5,-5
end:lut|2,-2
end:mai|-4,4
end:man|4,-4
end:mas|7,-7
end:mat|3,-3
end:mbi|-3,3
end:mbs|-4,4
end:med|2,-2
end:men|4,-4
end:mes|-4,4
end:met|-4,4
end:mio|8,-8
end:mma|1,-1
end:mme|5,-5
end:mmi|-6,6
end:mmo|8,-8
end:mon|3,-3
end:mpa|4,-4
end:mpo|-3,3
end:mps|4,-4
end:nal|-6,6
end:nar|-3,3
end:nas|-4,4
end:nca|-6,6
end:nce|-3,3
end:nch|-1,1
end:ncy|3,-3
end:nda|3,-3
end:nde|8,-8
end:ndi|-7,7
end:ndo|5,-5
end:nds|5,-5
end:ned|-1,1
end:nee|-4,4
end:nel|4,-4
end:neo|8,-8
end:ner|3,-3
end:nes|8,-8
end:net|3,-3
end:ney|7,-7
end:nge|-5,5
end:ngs|-2,2
end:nia|-5,5
end:nic|5,-5
end:nie|-3,3
end:nio|6,-6
end:nis|3,-3
end:nit|-6,6
end:nks|2,-2
end:nna|-2,2
end:nni|4,-4
end:nno|4,-4
end:nny|2,-2
end:nor|5,-5
end:nry|5,-5
end:nse|2,-2
end:nso|3,-3
end:nst|5,-5
end:nta|-7,7
end:nth|5,-5
end:nti|-1,1
end:nto|3,-3
end:nts|-3,3
end:nty|5,-5
end:nue|2,-2
end:nus|1,-1
end:nza|-4,4
end:nze|9,-9
end:nzo|-1,1
end:oat|4,-4
end:obe|-3,3
end:oco|7,-7
end:ode|-7,7
end:oes|-5,5
end:off|-3,3
end:oft|9,-9
end:ogi|-10,10
end:ogo|4,-4
end:ogy|-4,4
end:ole|-2,2
end:oli|3,-3
end:oll|-2,2
end:olo|-6,6
end:ome|-7,7
end:oms|4,-4
end:ona|4,-4
end:one|1,-1
end:ong|-2,2
end:oni|-7,7
end:ono|3,-3
end:ons|-4,4
end:ont|-3,3
end:ood|7,-7
end:ool|5,-5
end:oom|3,-3
end:oon|5,-5
end:oor|5,-5
end:oot|-3,3
end:ope|8,-8
end:ora|-3,3
end:ord|5,-5
end:ori|-4,4
end:orm|-2,2
end:orn|6,-6
end:oro|3,-3
end:ors|-2,2
end:ort|-2,2
end:osa|-3,3
end:ose|-5,5
end:oso|-3,3
end:oss|-4,4
end:ota|-5,5
end:ote|1,-1
end:oth|4,-4
end:ots|2,-2
end:oup|-6,6
end:our|9,-9
end:out|-5,5
end:ove|-9,9
end:ovo|6,-6
end:ows|7,-7
end:pad|-10,10
end:pal|3,-3
end:pay|12,-12
end:ped|8,-8
end:pel|-5,5
end:pes|2,-2
end:pia|2,-2
end:pie|3,-3
end:pio|5,-5
end:ple|-5,5
end:ply|4,-4
end:poo|3,-3
end:pot|3,-3
end:ppa|3,-3
end:ppe|4,-4
end:ppo|5,-5
end:ppy|-4,4
end:pto|6,-6
end:pts|-5,5
end:pus|9,-9
end:que|-3,3
end:rah|-4,4
end:ran|4,-4
end:rap|-3,3
end:ray|2,-2
end:rba|6,-6
end:rby|-5,5
end:rca|6,-6
end:rch|3,-3
end:rco|2,-2
end:rda|-5,5
end:rdi|-4,4
end:rdo|-4,4
end:rds|1,-1
end:rea|-5,5
end:red|1,-1
end:rei|15,-15
end:rel|4,-4
end:ren|-9,9
end:rer|-3,3
end:res|-4,4
end:ret|-4,4
end:rew|2,-2
end:rga|-6,6
end:rge|6,-6
end:rgo|-4,4
end:ria|1,-1
end:ric|4,-4
end:rin|-3,3
end:rip|2,-2
end:ris|-6,6
end:rks|6,-6
end:rla|2,-2
end:rle|3,-3
end:rlo|4,-4
end:rly|-3,3
end:rma|-2,2
end:rme|-5,5
end:rmi|4,-4
end:rna|3,-3
end:rni|-2,2
end:rno|-3,3
end:rns|5,-5
end:roa|-7,7
end:rol|5,-5
end:ron|6,-6
end:ros|-4,4
end:row|3,-3
end:rox|-5,5
end:rpa|6,-6
end:rra|-1,1
end:rsa|-5,5
end:rse|9,-9
end:rsi|-2,2
end:rso|-3,3
end:rst|-1,1
end:rta|-5,5
end:rte|5,-5
end:rth|-2,2
end:rti|-6,6
end:rto|1,-1
end:rts|-7,7
end:rva|-3,3
end:rve|5,-5
end:rzo|-4,4
end:sca|-1,1
end:sce|-4,4
end:sco|2,-2
end:sed|8,-8
end:sel|2,-2
end:ser|3,-3
end:ses|6,-6
end:set|-5,5
end:sia|-5,5
end:sic|3,-3
end:sin|4,-4
end:sio|-8,8
end:sit|7,-7
end:ski|5,-5
end:snt|5,-5
end:son|2,-2
end:sor|-3,3
end:ssa|5,-5
end:sse|6,-6
end:ssi|3,-3
end:sso|4,-4
end:sta|12,-12
end:ste|-1,1
end:sti|3,-3
end:sto|5,-5
end:sty|4,-4
end:tal|-4,4
end:tan|-5,5
end:tar|11,-11
end:tax|-1,1
end:tch|-4,4
end:ted|4,-4
end:tel|3,-3
end:tes|-5,5
end:the|2,-2
end:ths|-11,11
end:tic|3,-3
end:tie|9,-9
end:tis|-6,6
end:tle|3,-3
end:tly|-4,4
end:ton|4,-4
end:top|3,-3
end:tra|3,-3
end:tri|6,-6
end:tro|-2,2
end:try|3,-3
end:tta|4,-4
end:tte|-2,2
end:tti|3,-3
end:tto|3,-3
end:tuo|-4,4
end:ual|-4,4
end:uck|-4,4
end:ued|-7,7
end:uge|-8,8
end:ugh|-6,6
end:uit|-2,2
end:ula|3,-3
end:uld|3,-3
end:ult|-8,8
end:ume|-2,2
end:umi|-4,4
end:und|9,-9
end:ung|-5,5
end:uno|-1,1
end:unt|-7,7
end:ura|1,-1
end:ure|1,-1
end:uro|8,-8
end:urs|-9,9
end:urt|-6,6
end:ury|4,-4
end:usa|-2,2
end:use|3,-3
end:ust|2,-2
end:uta|3,-3
end:uti|-1,1
end:uto|10,-10
end:val|8,-8
end:van|3,-3
end:ved|-6,6
end:vel|4,-4
end:ver|-4,4
end:ves|-3,3
end:vey|4,-4
end:via|3,-3
end:vio|-3,3
end:wal|8,-8
end:wed|-3,3
end:wer|-9,9
end:wes|2,-2
end:wns|-6,6
end:xer|5,-5
end:xes|8,-8
end:ybe|8,-8
end:yed|-5,5
end:yer|-7,7
end:zen|2,-2
end:zer|-6,6
end:zia|11,-11
end:zio|2,-2
end:zle|-3,3
end:zon|2,-2
end:zza|-1,1
end:zzi|6,-6
end:zzo|6,-6
first:#|17,-17
first:+|4,-4
first:<about>|11,-11
first:<ambiguous>|3,-3
first:<and>|6,-6
first:<arrival>|-5,5
first:<article=definite>|-3,3
first:<article=indefinite>|18,-18
first:<article>|1,-1
first:<asideNext>|-9,9
first:<asidePrevious>|-5,5
first:<at>|-2,2
first:<auxiliary>|-2,2
first:<bill>|10,-10
first:<cent=any>|4,-4
first:<client>|5,-5
first:<clock>|3,-3
first:<copula>|3,-3
first:<day=0>|-7,7
first:<day>|-7,7
first:<deadline=until>|9,-9
first:<deadline>|11,-11
first:<dealing>|-9,9
first:<declares>|7,-7
first:<destined=courses>|3,-3
first:<destined=pets>|2,-2
first:<destined=presents>|2,-2
first:<destined=vehicle>|-4,4
first:<destined=work>|-4,4
first:<dimension>|2,-2
first:<every>|6,-6
first:<exercise>|-7,7
first:<expense=bills>|4,-4
first:<expense=books>|2,-2
first:<expense=charity>|7,-7
first:<expense=childcare>|5,-5
first:<expense=clothes>|-8,8
first:<expense=coffee>|2,-2
first:<expense=courses>|3,-3
first:<expense=dentist>|4,-4
first:<expense=drinks>|3,-3
first:<expense=electricity>|3,-3
first:<expense=electronics>|-3,3
first:<expense=family>|2,-2
first:<expense=fees>|5,-5
first:<expense=fines>|8,-8
first:<expense=flights>|-2,2
first:<expense=fuel>|10,-10
first:<expense=furniture>|-5,5
first:<expense=games>|4,-4
first:<expense=garden>|6,-6
first:<expense=groceries>|6,-6
first:<expense=hair>|6,-6
first:<expense=health>|2,-2
first:<expense=heating>|-1,1
first:<expense=hobbies>|-5,5
first:<expense=insurance>|1,-1
first:<expense=internet>|-4,4
first:<expense=materials>|1,-1
first:<expense=petfood>|5,-5
first:<expense=phone>|7,-7
first:<expense=presents>|3,-3
first:<expense=rent>|2,-2
first:<expense=repairs>|-5,5
first:<expense=restaurant>|9,-9
first:<expense=school>|5,-5
first:<expense=shopping>|-4,4
first:<expense=snacks>|1,-1
first:<expense=software>|6,-6
first:<expense=sport>|-1,1
first:<expense=streaming>|4,-4
first:<expense=takeaway>|3,-3
first:<expense=taxes>|7,-7
first:<expense=taxi>|-2,2
first:<expense=therapy>|4,-4
first:<expense=tolls>|-3,3
first:<expense=tools>|-5,5
first:<expense=transit>|-2,2
first:<expense=travel>|-1,1
first:<expense=vet>|3,-3
first:<expense>|1,-1
first:<fixture>|-2,2
first:<for>|4,-4
first:<fraction=0.5>|3,-3
first:<fraction>|5,-5
first:<gaining=made>|-3,3
first:<gaining=won>|-2,2
first:<gaining>|-5,5
first:<generic>|-8,8
first:<give>|2,-2
first:<goals>|-1,1
first:<heading=goals>|-2,2
first:<heading=note>|-6,6
first:<heading=training>|2,-2
first:<heading>|-8,8
first:<health=1>|-8,8
first:<health=2>|-6,6
first:<health>|-4,4
first:<healthKind=measurement>|-9,9
first:<healthKind=medicine>|-1,1
first:<healthKind=sleep>|3,-3
first:<healthKind=symptom>|-2,2
first:<healthKind=visit>|2,-2
first:<healthKind>|-3,3
first:<hour=1>|6,-6
first:<hour>|8,-8
first:<in>|8,-8
first:<inLanes>|-3,3
first:<income=bonus>|2,-2
first:<income=pension>|3,-3
first:<income=salary>|-1,1
first:<income=sales>|-4,4
first:<income=tips>|-6,6
first:<income=work>|4,-4
first:<income>|5,-5
first:<intention=5>|-2,2
first:<intention=6>|-3,3
first:<intention>|-1,1
first:<label>|-2,2
first:<life=1>|2,-2
first:<life=2>|1,-1
first:<life>|-1,1
first:<listed=future>|5,-5
first:<listed=infinitive>|-7,7
first:<listed=participle>|-7,7
first:<listed=past>|-3,3
first:<loan>|-6,6
first:<maybeCurrency=EUR>|2,-2
first:<maybeCurrency=KRW>|-2,2
first:<measure=pressure>|-3,3
first:<measure=weight>|-5,5
first:<measure>|-5,5
first:<money=2>|-6,6
first:<month>|4,-4
first:<mood=0>|-5,5
first:<mood>|4,-4
first:<negation>|13,-13
first:<note=1>|-7,7
first:<note=2>|3,-3
first:<note=3>|-8,8
first:<note=6>|2,-2
first:<note>|-5,5
first:<of>|-6,6
first:<offer>|11,-11
first:<on>|4,-4
first:<ordinal>|2,-2
first:<owed=either>|-2,2
first:<owed=out>|-5,5
first:<owed>|-3,3
first:<own>|-6,6
first:<pace>|-4,4
first:<paperwork=invoice>|3,-3
first:<paperwork=quote>|10,-10
first:<paperwork>|7,-7
first:<pause>|5,-5
first:<period=days>|-7,7
first:<period>|-4,4
first:<person>|-4,4
first:<place>|5,-5
first:<plain>|2,-2
first:<possessive>|-9,9
first:<price>|-2,2
first:<pronoun=thing>|-4,4
first:<pronoun>|-2,2
first:<read>|2,-2
first:<receive=perhaps>|-3,3
first:<receive=surely>|-4,4
first:<receive>|-4,4
first:<secondHand>|6,-6
first:<seconds>|2,-2
first:<self>|-1,1
first:<shop=beauty>|7,-7
first:<shop=bills>|4,-4
first:<shop=books>|4,-4
first:<shop=coffee>|4,-4
first:<shop=drinks>|3,-3
first:<shop=electricity>|3,-3
first:<shop=electronics>|8,-8
first:<shop=events>|-2,2
first:<shop=family>|4,-4
first:<shop=games>|5,-5
first:<shop=groceries>|-4,4
first:<shop=household>|2,-2
first:<shop=lodging>|7,-7
first:<shop=other>|-6,6
first:<shop=pets>|3,-3
first:<shop=pharmacy>|-7,7
first:<shop=phone>|2,-2
first:<shop=presents>|-3,3
first:<shop=restaurant>|4,-4
first:<shop=shopping>|5,-5
first:<shop=sport>|1,-1
first:<shop=takeaway>|5,-5
first:<shop=taxi>|4,-4
first:<shop=tools>|4,-4
first:<shop=transit>|3,-3
first:<shop=travel>|-3,3
first:<shop=vehicle>|-13,13
first:<shop=work>|-5,5
first:<shop>|3,-3
first:<spectator>|-4,4
first:<spend=bought>|-4,4
first:<spend=paid>|-5,5
first:<spend>|1,-1
first:<sport>|-7,7
first:<stop>|1,-1
first:<stranger>|-2,2
first:<supposing>|7,-7
first:<take>|-3,3
first:<task>|-4,4
first:<tense=future>|8,-8
first:<tense=none>|1,-1
first:<tense=past>|-4,4
first:<tense>|-2,2
first:<times>|5,-5
first:<to>|-8,8
first:<toMe=before>|-3,3
first:<total>|4,-4
first:<training=1>|-1,1
first:<training>|-6,6
first:<transfer=deposit>|-3,3
first:<transfer=internal>|2,-2
first:<transfer=move>|-6,6
first:<transfer=withdraw>|3,-3
first:<transfer>|-3,3
first:<unit>|-3,3
first:<unlisted=future>|6,-6
first:<unlisted=infinitive>|-11,11
first:<unlisted=past>|2,-2
first:<unlisted=word>|2,-2
first:<unspent=surely>|14,-14
first:<unspent>|11,-11
first:<wallet=account>|9,-9
first:<wallet=card>|2,-2
first:<wallet=cash>|4,-4
first:<wallet=savings>|-3,3
first:<wallet>|10,-10
first:<weekday>|-2,2
first:<which=last>|3,-3
first:<which>|3,-3
first:<with>|3,-3
first:<work=0.8>|-5,5
first:<work=2.5>|2,-2
first:<work=2>|-6,6
first:<work=3>|-4,4
first:<work>|-3,3
first:abbonamento|-3,3
first:abc|-6,6
first:acqua|-2,2
first:agenzia|5,-5
first:aim|6,-6
first:air_fryer|-6,6
first:air|7,-7
first:alla|-5,5
first:allora|-2,2
first:al|-2,2
first:amazon|-6,6
first:ammenda|5,-5
first:anfibi|-6,6
first:an|2,-2
first:armadietto|-4,4
first:arrivare|-8,8
first:arrivato|-10,10
first:aspetto|-5,5
first:atm|2,-2
first:a|5,-5
first:bait|4,-4
first:banco|6,-6
first:bank|7,-7
first:benzina|4,-4
first:bid|4,-4
first:biglietto|3,-3
first:bike|-6,6
first:block|6,-6
first:boots|-8,8
first:borsa|4,-4
first:bought|-3,3
first:buono|5,-5
first:burro|6,-6
first:busta|-7,7
first:bus|-8,8
first:butcher|-5,5
first:cambiato|6,-6
first:cancelled|6,-6
first:car_seat|-6,6
first:card|3,-3
first:caricati|-4,4
first:carta|4,-4
first:car|-8,8
first:cassa|4,-4
first:cassetta|-5,5
first:cinema|4,-4
first:ci|4,-4
first:client|3,-3
first:coach|-8,8
first:codice|-10,10
first:colesterolo|-4,4
first:concerto|-7,7
first:corso|4,-4
first:council_tax|3,-3
first:court|-6,6
first:coworking|-4,4
first:cut|-4,4
first:dad|-4,4
first:dai|-7,7
first:day_rate|5,-5
first:day|-6,6
first:da|8,-8
first:deposito|-9,9
first:deposit|3,-3
first:devo|5,-5
first:did|-2,2
first:diesel|3,-3
first:dog|3,-3
first:dopo|3,-3
first:dropped|6,-6
first:drove|-6,6
first:earned|-4,4
first:eggs|7,-7
first:entrata|6,-6
first:exam|5,-5
first:e|2,-2
first:fantacalcio|-6,6
first:ferry|5,-5
first:filtro|-5,5
first:fire|5,-5
first:first|3,-3
first:flat|8,-8
first:flight|-4,4
first:fondotinta|-6,6
first:full|8,-8
first:funeral|-4,4
first:funivia|4,-4
first:gas|8,-8
first:gate|-9,9
first:gave|9,-9
first:get|-5,5
first:girato|-5,5
first:gli|-5,5
first:goal|-4,4
first:gold|6,-6
first:gomme|-5,5
first:got|-1,1
first:gran|-5,5
first:gruppo|-4,4
first:had|4,-4
first:half|5,-5
first:hall|5,-5
first:his|-3,3
first:hit|-5,5
first:hotel|3,-3
first:ho|-1,1
first:hydraulic|6,-6
first:ibu|-8,8
first:if|6,-6
first:il|-4,4
first:in|5,-5
first:it|-8,8
first:i|-5,5
first:jeans|-5,5
first:kebab|3,-3
first:keep|6,-6
first:key|5,-5
first:lampadine|-6,6
first:lamp|-7,7
first:laundry|3,-3
first:lavaggio|4,-4
first:la|-6,6
first:learn|-5,5
first:lezione|4,-4
first:libri|4,-4
first:light|-4,4
first:lost|-5,5
first:lotto|-5,5
first:low|-6,6
first:lo|-6,6
first:lucchetto|-9,9
first:l|8,-8
first:made|6,-6
first:malta|-5,5
first:mark|7,-7
first:messi|3,-3
first:meter|-5,5
first:metro|4,-4
first:mia|-2,2
first:mi|6,-6
first:model|5,-5
first:monitor|-4,4
first:mr|-3,3
first:mum|-7,7
first:my|-3,3
first:m|4,-4
first:navetta|-7,7
first:need_to|3,-3
first:nella|8,-8
first:new|7,-7
first:noleggio|3,-3
first:non|6,-6
first:not|5,-5
first:no|4,-4
first:nuova|-8,8
first:obiettivo|-4,4
first:on|-6,6
first:open|-6,6
first:ormeggio|-6,6
first:oven|-5,5
first:owe|2,-2
first:pagato|2,-2
first:paid|1,-1
first:paint|-7,7
first:papa|3,-3
first:parcheggio|3,-3
first:passed|6,-6
first:pass|-8,8
first:pasta|-4,4
first:pastiglie|6,-6
first:payment|-4,4
first:payroll|-5,5
first:pay|-6,6
first:pedaggio|5,-5
first:per|4,-4
first:petrol|3,-3
first:phone|5,-5
first:pitch|-6,6
first:pizza|3,-3
first:plotter|-5,5
first:poltrona|6,-6
first:pranzo|4,-4
first:presi|-8,8
first:preso|-7,7
first:preventivo|3,-3
first:prev|5,-5
first:prima|4,-4
first:printer|-5,5
first:pulled|-5,5
first:putting|9,-9
first:put|7,-7
first:ral|-10,10
first:rata|3,-3
first:read|-5,5
first:received|-3,3
first:refused|5,-5
first:rent|2,-2
first:reperibilita|11,-11
first:resa|-7,7
first:reso|-5,5
first:ricevuti|-3,3
first:rimborso|3,-3
first:rinnovo|3,-3
first:ritirati|4,-4
first:roof|-6,6
first:room|5,-5
first:rosa|5,-5
first:rose|-5,5
first:run|-6,6
first:said|9,-9
first:saldato|-5,5
first:saldo|5,-5
first:saved|-6,6
first:save|4,-4
first:scarpe|-4,4
first:scarponi|5,-5
first:sci|5,-5
first:segna|4,-4
first:sent|2,-2
first:se|4,-4
first:shampoo|4,-4
first:shed|7,-7
first:skip|-7,7
first:sofa|-9,9
first:sofia|4,-4
first:sold|-6,6
first:sono|3,-3
first:spent|-3,3
first:sponsor|5,-5
first:standing_desk|5,-5
first:stand|-8,8
first:stivali|-7,7
first:storage_unit|-5,5
first:sto|4,-4
first:studio|-8,8
first:sub|-6,6
first:sugar|-6,6
first:sulla|6,-6
first:sul|5,-5
first:supplier|-7,7
first:su|6,-6
first:tablet|-6,6
first:take|-6,6
first:targa|-4,4
first:target|-10,10
first:tessera|7,-7
first:that|9,-9
first:there|4,-4
first:they|-3,3
first:the|-3,3
first:ticket|-7,7
first:till|9,-9
first:tim|-6,6
first:tinta|-3,3
first:tipped|-5,5
first:tips|-4,4
first:tip|-8,8
first:toefl|-7,7
first:told|8,-8
first:toner|-8,8
first:train|2,-2
first:transfer|6,-6
first:treno|-4,4
first:tuta|-6,6
first:tyres|-4,4
first:ultimo|-7,7
first:una|9,-9
first:un|3,-3
first:van|-2,2
first:visa|-4,4
first:visto|-5,5
first:voglio|-2,2
first:vorrei|8,-8
first:wallet|4,-4
first:want_to|-6,6
first:wedding|6,-6
first:we|2,-2
first:wool|-5,5
first:wrote|-5,5
first:x|3,-3
first:zara|-4,4
found:bare -1|-14,14
found:bare -2|-8,8
found:bare 0|-25,25
found:bare 10|12,-12
found:bare 11|4,-4
found:bare 12|9,-9
found:bare 1|-6,6
found:bare 2|-3,3
found:bare 3|-1,1
found:bare 4|5,-5
found:bare 5|10,-10
found:bare 7|2,-2
found:bare 8|7,-7
found:bare apart plain|1,-1
found:bare apart unclear|-14,14
found:bare in 0|3,-3
found:bare in 2|1,-1
found:bare in 4|-20,20
found:bare labelled 2|-12,12
found:bare labelled 3|-18,18
found:bare nothing -1|-13,13
found:bare nothing -2|-10,10
found:bare nothing 0|-19,19
found:bare nothing 1|-5,5
found:bare nothing 2|1,-1
found:bare nothing 3|5,-5
found:bare noun 0|-24,24
found:bare noun 1|-19,19
found:bare noun 2|-10,10
found:bare noun 3|2,-2
found:bare past alone|-1,1
found:bare past sum|-8,8
found:bare plural 0|-44,44
found:bare plural 1|-28,28
found:bare plural 2|-35,35
found:bare plural 3|-13,13
found:bare present sum|-3,3
found:between wallets|3,-3
found:clock|-5,5
found:date|-1,1
found:deadline|5,-5
found:denied|14,-14
found:distance|-7,7
found:duration 0|-6,6
found:duration 2|-3,3
found:duration 3|4,-4
found:duration 4|-10,10
found:duration 5|5,-5
found:duration 6|5,-5
found:duration|-4,4
found:from a wallet|-1,1
found:future|-3,3
found:goals bare|-17,17
found:goals named|8,-8
found:goals priced|7,-7
found:goals|-13,13
found:health bare|-71,71
found:health named|-40,40
found:health priced|-35,35
found:health|-76,76
found:length 12|-4,4
found:length 15|-10,10
found:length 18|6,-6
found:length 1|-39,39
found:length 21|-2,2
found:length 2|6,-6
found:length 3|-1,1
found:length 4|-2,2
found:length 5|-1,1
found:length 6|3,-3
found:length 9|3,-3
found:life bare|-35,35
found:life named|-7,7
found:life priced|-15,15
found:life|-34,34
found:measurement|-7,7
found:money bare|94,-94
found:money named|58,-58
found:money priced|70,-70
found:money|95,-95
found:named -1|-18,18
found:named -2|-10,10
found:named 0|-11,11
found:named 10|4,-4
found:named 12|-8,8
found:named 1|19,-19
found:named 2|18,-18
found:named 3|26,-26
found:named 4|17,-17
found:named 5|18,-18
found:named 6|17,-17
found:named 7|13,-13
found:named 8|9,-9
found:named 9|7,-7
found:named apart plain|30,-30
found:named in 1|13,-13
found:named in 2|13,-13
found:named in 3|10,-10
found:named in 4|25,-25
found:named labelled 3|8,-8
found:named nothing -1|-8,8
found:named nothing -2|-10,10
found:named nothing 0|-6,6
found:named nothing 1|16,-16
found:named nothing 2|7,-7
found:named nothing 3|24,-24
found:named noun 2|13,-13
found:named noun 3|13,-13
found:named past alone|21,-21
found:named past sum|7,-7
found:named plural 1|5,-5
found:named plural 2|11,-11
found:named plural 3|13,-13
found:named present alone|12,-12
found:named present sum|5,-5
found:note bare|-15,15
found:note named|7,-7
found:note priced|-11,11
found:note|-14,14
found:past|3,-3
found:pounds apart plain|-9,9
found:pounds apart unclear|-9,9
found:present|1,-1
found:priced -1|-11,11
found:priced -2|-21,21
found:priced 0|4,-4
found:priced 10|8,-8
found:priced 11|3,-3
found:priced 12|5,-5
found:priced 1|8,-8
found:priced 2|3,-3
found:priced 3|19,-19
found:priced 4|20,-20
found:priced 5|8,-8
found:priced 7|2,-2
found:priced 8|3,-3
found:priced 9|10,-10
found:priced apart plain|6,-6
found:priced apart unclear|-7,7
found:priced in 0|7,-7
found:priced in 1|3,-3
found:priced in 2|5,-5
found:priced in 3|5,-5
found:priced joined plain|-6,6
found:priced labelled 3|10,-10
found:priced nothing -1|-9,9
found:priced nothing -2|-11,11
found:priced nothing 0|-1,1
found:priced nothing 1|1,-1
found:priced nothing 2|3,-3
found:priced nothing 3|8,-8
found:priced noun 1|21,-21
found:priced noun 2|5,-5
found:priced noun 3|19,-19
found:priced past alone|5,-5
found:priced plural 0|11,-11
found:priced plural 1|6,-6
found:priced plural 2|14,-14
found:priced plural 3|-15,15
found:priced present alone|4,-4
found:priced present sum|15,-15
found:shape %163|31,-31
found:shape %36|29,-29
found:shape %8364|7,-7
found:shape %8377|3,-3
found:shape 9,999,999|15,-15
found:shape 9,999.99|4,-4
found:shape 9,999|33,-33
found:shape 9,99|12,-12
found:shape 9,9|-24,24
found:shape 9.999|17,-17
found:shape 9.99|-8,8
found:shape 9.9|-34,34
found:shape 99,999|20,-20
found:shape 99,99|29,-29
found:shape 99,9|-18,18
found:shape 99.999|23,-23
found:shape 99.99|-2,2
found:shape 99.9|-25,25
found:shape 999,999|15,-15
found:shape 999,99|7,-7
found:shape 999.999|12,-12
found:shape 999.99|12,-12
found:shape 999.9|-7,7
found:shape 99999|-19,19
found:shape 9999|-8,8
found:shape 999|7,-7
found:shape 9|-6,6
found:shape w|-10,10
found:themed|2,-2
found:to a wallet|24,-24
found:training bare|-63,63
found:training named|-15,15
found:training priced|-55,55
found:training|-72,72
found:unclear bare|-47,47
found:unclear priced|-16,16
found:unclear|-51,51
found:work bare|-30,30
found:work named|5,-5
found:work priced|-16,16
found:work|-30,30
last:!|-3,3
last:#|-7,7
last:.|-2,2
last:<about>|-8,8
last:<arrival>|4,-4
last:<article>|6,-6
last:<asidePrevious>|5,-5
last:<bill>|6,-6
last:<clock>|-5,5
last:<correction=perhaps>|7,-7
last:<correction>|10,-10
last:<day=-1>|4,-4
last:<day=0>|3,-3
last:<day=1>|-4,4
last:<deadline=due>|-3,3
last:<dealing>|-3,3
last:<declares=work>|-4,4
last:<destined=vehicle>|-4,4
last:<destined=work>|3,-3
last:<destined>|3,-3
last:<dimension>|-12,12
last:<each>|6,-6
last:<every>|6,-6
last:<exercise>|-5,5
last:<expense=beauty>|5,-5
last:<expense=charity>|3,-3
last:<expense=clothes>|5,-5
last:<expense=drinks>|-6,6
last:<expense=electronics>|-4,4
last:<expense=events>|-7,7
last:<expense=family>|6,-6
last:<expense=flights>|4,-4
last:<expense=fuel>|4,-4
last:<expense=furniture>|-5,5
last:<expense=games>|10,-10
last:<expense=garden>|-8,8
last:<expense=groceries>|-7,7
last:<expense=hair>|-2,2
last:<expense=hobbies>|-3,3
last:<expense=household>|-2,2
last:<expense=materials>|-4,4
last:<expense=pharmacy>|4,-4
last:<expense=presents>|-2,2
last:<expense=rent>|-2,2
last:<expense=repairs>|7,-7
last:<expense=snacks>|3,-3
last:<expense=sport>|-4,4
last:<expense=taxes>|-5,5
last:<expense=travel>|3,-3
last:<expense=vehicle>|3,-3
last:<expense=work>|-7,7
last:<expense>|-2,2
last:<filler>|3,-3
last:<fraction=0.25>|-7,7
last:<fraction>|-7,7
last:<generic>|-1,1
last:<give>|4,-4
last:<goals=2>|-5,5
last:<goals>|-7,7
last:<heading=goals>|5,-5
last:<heading=note>|-3,3
last:<heading>|2,-2
last:<health=1>|-4,4
last:<health>|-3,3
last:<healthKind=symptom>|-5,5
last:<healthKind>|-6,6
last:<hence>|5,-5
last:<in>|4,-4
last:<income=refund>|-3,3
last:<income=tips>|7,-7
last:<income>|9,-9
last:<intention>|-3,3
last:<label>|-4,4
last:<life=1>|-3,3
last:<life=3>|-9,9
last:<life>|-1,1
last:<listed=infinitive>|-2,2
last:<listed=participle>|2,-2
last:<listed=past>|-1,1
last:<listed=word>|-2,2
last:<maybeCurrency=ALL>|5,-5
last:<maybeCurrency>|7,-7
last:<metres>|4,-4
last:<modal>|3,-3
last:<money=2>|6,-6
last:<money>|5,-5
last:<month>|-2,2
last:<mood>|-6,6
last:<negation>|9,-9
last:<note=1>|6,-6
last:<note=3>|8,-8
last:<note=6>|-4,4
last:<note>|3,-3
last:<offset>|-12,12
last:<ordinal>|-3,3
last:<ordinalSuffix>|8,-8
last:<outcome=better>|-2,2
last:<outcome>|-2,2
last:<outward>|-8,8
last:<owed=either>|3,-3
last:<owed=out>|2,-2
last:<owed>|5,-5
last:<paperwork=quote>|-4,4
last:<pause>|-2,2
last:<per>|9,-9
last:<period=days>|-4,4
last:<period=months>|-4,4
last:<period=years>|-2,2
last:<period>|-4,4
last:<person>|-4,4
last:<place>|9,-9
last:<plain>|-3,3
last:<possessive>|4,-4
last:<price>|4,-4
last:<pronoun=thing>|5,-5
last:<pronoun>|3,-3
last:<read>|-2,2
last:<receive=perhaps>|-5,5
last:<receive=surely>|6,-6
last:<receive>|-2,2
last:<secondHand>|-4,4
last:<seconds=1>|-4,4
last:<seconds=3600>|8,-8
last:<seconds=60>|-6,6
last:<seconds>|3,-3
last:<self>|-4,4
last:<shop=clothes>|-3,3
last:<shop=events>|-4,4
last:<shop=furniture>|8,-8
last:<shop=groceries>|4,-4
last:<shop=home>|2,-2
last:<shop=presents>|-7,7
last:<shop=restaurant>|5,-5
last:<shop=school>|-4,4
last:<shop=vehicle>|7,-7
last:<shop>|1,-1
last:<spectator>|3,-3
last:<spend=paid>|1,-1
last:<spend>|-1,1
last:<sport>|-7,7
last:<stop>|1,-1
last:<take>|5,-5
last:<task>|-4,4
last:<tense=future>|-8,8
last:<tense=none>|-7,7
last:<tense=past>|-3,3
last:<tense>|1,-1
last:<toMe>|5,-5
last:<total>|5,-5
last:<training=1>|4,-4
last:<training>|5,-5
last:<transfer>|-1,1
last:<unit>|-10,10
last:<unlisted=infinitive>|-3,3
last:<unlisted=participle>|-10,10
last:<unlisted=word>|-6,6
last:<unspent=perhaps>|11,-11
last:<unspent=surely>|4,-4
last:<unspent>|13,-13
last:<wallet=account>|-2,2
last:<wallet=card>|7,-7
last:<wallet=cash>|3,-3
last:<wallet=savings>|7,-7
last:<wallet>|6,-6
last:<work=0.8>|-9,9
last:<work=1>|3,-3
last:<work=2>|-4,4
last:<work>|-1,1
last:a_testa|-8,8
last:across|-7,7
last:again|-5,5
last:all_in|5,-5
last:all|6,-6
last:away|-8,8
last:back|-2,2
last:booked|-6,6
last:busta|8,-8
last:bus|6,-6
last:card|3,-3
last:cash|3,-3
last:checking|-3,3
last:client|-5,5
last:conto|4,-4
last:corsa|-9,9
last:days|6,-6
last:day|-4,4
last:desk|8,-8
last:dinner|4,-4
last:due|3,-3
last:each|8,-8
last:flat|-9,9
last:follia|11,-11
last:go|-3,3
last:groceries|4,-4
last:here|-6,6
last:home|-4,4
last:in_tutto|-3,3
last:in|4,-4
last:it|6,-6
last:laptop|6,-6
last:left|-3,3
last:mamma|5,-5
last:mano|5,-5
last:market|6,-6
last:month|-8,8
last:negozio|-5,5
last:now|7,-7
last:no|8,-8
last:off|6,-6
last:out|-14,14
last:paid|2,-2
last:papa|-4,4
last:phone|-5,5
last:pot|4,-4
last:pranzo|6,-6
last:preso|4,-4
last:rent|3,-3
last:sent|3,-3
last:settimana|5,-5
last:sogno|6,-6
last:test|-5,5
last:them|-3,3
last:ticket|6,-6
last:total|5,-5
last:trip|5,-5
last:troppo|7,-7
last:us|4,-4
last:van|4,-4
last:wedding|-6,6
last:week|-3,3
last:wishlist|-7,7
lead:!|3,-3
lead:#|-4,4
lead:+|-4,4
lead:,|6,-6
lead:-|-3,3
lead::|-4,4
lead:<about>|1,-1
lead:<ambiguous>|-2,2
lead:<and>|-9,9
lead:<arrival>|-2,2
lead:<article=definite>|-8,8
lead:<article=indefinite>|-8,8
lead:<article>|-8,8
lead:<asideNext>|1,-1
lead:<auxiliary>|-1,1
lead:<beforeCents>|-4,4
lead:<bill>|5,-5
lead:<client>|-2,2
lead:<clock>|1,-1
lead:<copula>|7,-7
lead:<correction=surely>|8,-8
lead:<day=-1>|3,-3
lead:<day=1>|-5,5
lead:<day>|-4,4
lead:<deadline=by>|-12,12
lead:<deadline=due>|-3,3
lead:<deadline=until>|-5,5
lead:<deadline>|-3,3
lead:<dealing>|5,-5
lead:<declares>|-4,4
lead:<destined=courses>|-4,4
lead:<destined=pets>|4,-4
lead:<destined=presents>|2,-2
lead:<destined=vehicle>|-9,9
lead:<destined=work>|3,-3
lead:<destined>|4,-4
lead:<dimension>|-3,3
lead:<every>|-3,3
lead:<exercise>|-15,15
lead:<expense=beauty>|8,-8
lead:<expense=books>|4,-4
lead:<expense=childcare>|6,-6
lead:<expense=clothes>|-12,12
lead:<expense=courses>|-1,1
lead:<expense=drinks>|9,-9
lead:<expense=electricity>|4,-4
lead:<expense=electronics>|10,-10
lead:<expense=events>|1,-1
lead:<expense=family>|6,-6
lead:<expense=fines>|2,-2
lead:<expense=flights>|-11,11
lead:<expense=fuel>|1,-1
lead:<expense=furniture>|-1,1
lead:<expense=games>|-2,2
lead:<expense=garden>|-3,3
lead:<expense=groceries>|3,-3
lead:<expense=hair>|5,-5
lead:<expense=health>|2,-2
lead:<expense=heating>|3,-3
lead:<expense=hobbies>|-8,8
lead:<expense=home>|3,-3
lead:<expense=household>|8,-8
lead:<expense=insurance>|3,-3
lead:<expense=internet>|6,-6
lead:<expense=lodging>|-11,11
lead:<expense=materials>|4,-4
lead:<expense=optician>|4,-4
lead:<expense=parking>|-3,3
lead:<expense=pets>|7,-7
lead:<expense=pharmacy>|4,-4
lead:<expense=phone>|2,-2
lead:<expense=presents>|2,-2
lead:<expense=rent>|-8,8
lead:<expense=repairs>|1,-1
lead:<expense=restaurant>|14,-14
lead:<expense=school>|9,-9
lead:<expense=shopping>|1,-1
lead:<expense=snacks>|9,-9
lead:<expense=software>|2,-2
lead:<expense=sport>|4,-4
lead:<expense=takeaway>|3,-3
lead:<expense=taxes>|6,-6
lead:<expense=therapy>|3,-3
lead:<expense=tobacco>|4,-4
lead:<expense=tolls>|-2,2
lead:<expense=tools>|11,-11
lead:<expense=transit>|-8,8
lead:<expense=travel>|6,-6
lead:<expense=vehicle>|-3,3
lead:<expense=work>|1,-1
lead:<expense>|4,-4
lead:<filler>|1,-1
lead:<fixture>|5,-5
lead:<for>|-1,1
lead:<from>|-6,6
lead:<gaining=made>|-1,1
lead:<gaining=won>|9,-9
lead:<gaining>|-1,1
lead:<generic>|1,-1
lead:<give>|1,-1
lead:<goals=2>|1,-1
lead:<goals=3>|6,-6
lead:<goals>|5,-5
lead:<heading=goals>|-1,1
lead:<heading=note>|2,-2
lead:<heading=work>|3,-3
lead:<heading>|1,-1
lead:<health=1>|-2,2
lead:<health=2>|-2,2
lead:<health>|-4,4
lead:<healthKind=measurement>|-10,10
lead:<healthKind=medicine>|3,-3
lead:<healthKind=symptom>|4,-4
lead:<healthKind=visit>|9,-9
lead:<healthKind>|4,-4
lead:<hence>|2,-2
lead:<in>|-11,11
lead:<income=pension>|1,-1
lead:<income=refund>|5,-5
lead:<income=salary>|4,-4
lead:<income=sales>|-3,3
lead:<income=work>|3,-3
lead:<income>|8,-8
lead:<intention=2>|7,-7
lead:<intention=5>|-6,6
lead:<intention=6>|4,-4
lead:<intention>|-2,2
lead:<kilos=1>|5,-5
lead:<kilos>|6,-6
lead:<label>|-13,13
lead:<life=1>|3,-3
lead:<life=2>|3,-3
lead:<life>|3,-3
lead:<listed=future>|4,-4
lead:<listed=infinitive>|2,-2
lead:<listed=participle>|2,-2
lead:<listed=past>|-7,7
lead:<maybeCurrency=ALL>|-9,9
lead:<maybeCurrency=EUR>|-8,8
lead:<maybeCurrency=KRW>|3,-3
lead:<maybeCurrency>|-1,1
lead:<metres=1>|4,-4
lead:<modal>|9,-9
lead:<money=2>|6,-6
lead:<money>|4,-4
lead:<mood=0>|-3,3
lead:<mood>|3,-3
lead:<negation>|-11,11
lead:<note=1>|2,-2
lead:<note=2>|2,-2
lead:<note=3>|-5,5
lead:<note>|2,-2
lead:<of>|-6,6
lead:<offer>|15,-15
lead:<on>|-13,13
lead:<outcome>|4,-4
lead:<outward>|2,-2
lead:<over>|-4,4
lead:<owed=either>|5,-5
lead:<owed=in>|5,-5
lead:<owed=out>|10,-10
lead:<owed>|9,-9
lead:<paperwork=invoice>|-4,4
lead:<paperwork=quote>|8,-8
lead:<paperwork>|6,-6
lead:<pause>|3,-3
lead:<period=days>|-4,4
lead:<period=months>|-3,3
lead:<period=weeks>|-2,2
lead:<period=years>|-3,3
lead:<period>|-7,7
lead:<person>|5,-5
lead:<place>|-6,6
lead:<plain>|3,-3
lead:<possessive>|5,-5
lead:<read>|-1,1
lead:<receive=perhaps>|2,-2
lead:<receive=surely>|3,-3
lead:<receive>|5,-5
lead:<rescheduled>|5,-5
lead:<secondHand>|7,-7
lead:<seconds=1>|5,-5
lead:<seconds=3600>|-7,7
lead:<seconds>|-8,8
lead:<self>|1,-1
lead:<shared>|6,-6
lead:<shop=beauty>|3,-3
lead:<shop=charity>|4,-4
lead:<shop=clothes>|8,-8
lead:<shop=coffee>|10,-10
lead:<shop=family>|-2,2
lead:<shop=games>|-4,4
lead:<shop=groceries>|3,-3
lead:<shop=household>|4,-4
lead:<shop=materials>|5,-5
lead:<shop=other>|-9,9
lead:<shop=phone>|6,-6
lead:<shop=presents>|-2,2
lead:<shop=repairs>|-6,6
lead:<shop=shopping>|4,-4
lead:<shop=sport>|11,-11
lead:<shop=transit>|2,-2
lead:<shop=vehicle>|-4,4
lead:<shop>|5,-5
lead:<short>|-7,7
lead:<slimming>|2,-2
lead:<spectator>|-6,6
lead:<spend=bought>|-6,6
lead:<spend=handed>|1,-1
lead:<spend=paid>|10,-10
lead:<spend=returned>|3,-3
lead:<spend>|7,-7
lead:<sport>|-6,6
lead:<stop>|-3,3
lead:<take>|-3,3
lead:<task>|5,-5
lead:<tense=future>|8,-8
lead:<tense>|1,-1
lead:<times>|-3,3
lead:<to>|-2,2
lead:<toMe=after>|3,-3
lead:<toMe>|-2,2
lead:<total>|6,-6
lead:<training=2.5>|-8,8
lead:<training=2>|-7,7
lead:<training>|-7,7
lead:<transfer=deposit>|-2,2
lead:<transfer=internal>|6,-6
lead:<transfer=move>|3,-3
lead:<transfer=withdraw>|11,-11
lead:<transfer>|10,-10
lead:<unit>|3,-3
lead:<unlisted=future>|6,-6
lead:<unlisted=infinitive>|8,-8
lead:<unlisted=participle>|-1,1
lead:<unlisted=past>|2,-2
lead:<unlisted=word>|2,-2
lead:<unspent=perhaps>|9,-9
lead:<unspent=surely>|14,-14
lead:<unspent>|8,-8
lead:<wallet=account>|3,-3
lead:<wallet=card>|2,-2
lead:<wallet=cash>|-10,10
lead:<wallet=savings>|2,-2
lead:<wallet>|4,-4
lead:<weekday>|-10,10
lead:<which=last>|2,-2
lead:<which>|4,-4
lead:<with>|-2,2
lead:<work=0.8>|-3,3
lead:<work=1>|-2,2
lead:<work=2.5>|3,-3
lead:<work=2>|2,-2
lead:<work=3>|-4,4
lead:after|-5,5
lead:allarme|-6,6
lead:all|-11,11
lead:alto|-9,9
lead:al|-10,10
lead:am|-5,5
lead:and|-7,7
lead:around|5,-5
lead:arrivati|4,-4
lead:arrivato|2,-2
lead:at|-1,1
lead:avuto|3,-3
lead:az|-8,8
lead:a|3,-3
lead:back|3,-3
lead:bags|3,-3
lead:banco|-5,5
lead:bank|4,-4
lead:before_i_turn|-5,5
lead:before|-5,5
lead:bici|-4,4
lead:bill|3,-3
lead:bonificato|2,-2
lead:boots|-4,4
lead:bowling|-5,5
lead:boxes|5,-5
lead:brunch|6,-6
lead:bus|-6,6
lead:by|-5,5
lead:came_in|2,-2
lead:came_to|1,-1
lead:camp|6,-6
lead:capo|-6,6
lead:card|4,-4
lead:caricati|-6,6
lead:casa|7,-7
lead:cassa|-4,4
lead:charges|5,-5
lead:charge|3,-3
lead:chiede|4,-4
lead:chiedono|3,-3
lead:chiedo|6,-6
lead:chiesto|6,-6
lead:cliente|-5,5
lead:clienti|3,-3
lead:cm|3,-3
lead:coach|-6,6
lead:code|-4,4
lead:collect|5,-5
lead:conto|2,-2
lead:con|-8,8
lead:corso|-5,5
lead:costato|3,-3
lead:costa|3,-3
lead:costs|3,-3
lead:cost|5,-5
lead:course|7,-7
lead:cut|3,-3
lead:dal|-8,8
lead:day|-4,4
lead:da|-4,4
lead:dei|-6,6
lead:del|-18,18
lead:desk|-7,7
lead:detto|7,-7
lead:devo|7,-7
lead:di|4,-4
lead:door|-4,4
lead:drew|-4,4
lead:e_di|3,-3
lead:earns|9,-9
lead:earn|6,-6
lead:ends|-13,13
lead:eravamo|-6,6
lead:e|-3,3
lead:fare|-4,4
lead:fatto|-7,7
lead:fee|3,-3
lead:flight|-5,5
lead:forno|-5,5
lead:from|-7,7
lead:fund|3,-3
lead:gas|3,-3
lead:gate|-4,4
lead:gauge|-7,7
lead:get|9,-9
lead:girato|-4,4
lead:goal|-6,6
lead:goes_up_to|-8,8
lead:going_to|8,-8
lead:guadagna|4,-4
lead:g|6,-6
lead:has|7,-7
lead:have|5,-5
lead:her|8,-8
lead:him|2,-2
lead:hire|5,-5
lead:his|7,-7
lead:hit|-7,7
lead:hoodie|4,-4
lead:ho|7,-7
lead:i_miei|-2,2
lead:ielts|-9,9
lead:il|-18,18
lead:incassato|-2,2
lead:ingresso|4,-4
lead:internet|3,-3
lead:in|-6,6
lead:is|1,-1
lead:i|2,-2
lead:jeans|-4,4
lead:job|3,-3
lead:kg|3,-3
lead:kids|3,-3
lead:kit|6,-6
lead:lasciato|2,-2
lead:la|-13,13
lead:leggere|-5,5
lead:letto|-9,9
lead:livello|8,-8
lead:load|5,-5
lead:lock|-8,8
lead:lost|6,-6
lead:lot|-7,7
lead:machine|13,-13
lead:made|3,-3
lead:makes|9,-9
lead:mamma|-2,2
lead:mancano|-3,3
lead:mandati|-3,3
lead:mandato|-2,2
lead:maturato|6,-6
lead:max|-3,3
lead:meno|-9,9
lead:mensile|5,-5
lead:mese|-4,4
lead:messi|-3,3
lead:metri|5,-5
lead:mettere_da_parte|4,-4
lead:me|5,-5
lead:misura|-7,7
lead:model|-5,5
lead:moved|5,-5
lead:m|-6,6
lead:need|6,-6
lead:negozio|4,-4
lead:notte|-5,5
lead:not|-11,11
lead:now|5,-5
lead:no|-7,7
lead:number|-7,7
lead:numero|-10,10
lead:nuova|8,-8
lead:nuovo|7,-7
lead:offered|3,-3
lead:offre|4,-4
lead:offrono|4,-4
lead:of|-1,1
lead:on|-7,7
lead:ora|-7,7
lead:ormeggio|-7,7
lead:our|-4,4
lead:out_of|-5,5
lead:oven|-7,7
lead:owed|5,-5
lead:owes_me|-2,2
lead:owes|5,-5
lead:padlock|-7,7
lead:pagare|2,-2
lead:pagata|1,-1
lead:pagato|5,-5
lead:paga|3,-3
lead:paid|-1,1
lead:parte|-4,4
lead:patente|-6,6
lead:paying|3,-3
lead:pays|5,-5
lead:per|1,-1
lead:pesa|-7,7
lead:ph|-6,6
lead:plan|4,-4
lead:porto|-5,5
lead:posizione|-5,5
lead:posto|-6,6
lead:pratica|-5,5
lead:prelevati|3,-3
lead:prende|7,-7
lead:presi|7,-7
lead:preso|-6,6
lead:preventivo|4,-4
lead:privata|5,-5
lead:put|4,-4
lead:quotato|5,-5
lead:quoted|2,-2
lead:raised|7,-7
lead:ral|-13,13
lead:rank|-7,7
lead:rate|-7,7
lead:reach|-7,7
lead:read|-3,3
lead:received|-2,2
lead:refunded|2,-2
lead:renewal|2,-2
lead:rental|3,-3
lead:reso|-4,4
lead:return|4,-4
lead:ricevuti|-2,2
lead:risparmiare|3,-3
lead:ritirati|4,-4
lead:ritorno|-7,7
lead:roof|6,-6
lead:room|-3,3
lead:said|14,-14
lead:saranno|6,-6
lead:save|8,-8
lead:segna|-7,7
lead:sent|-4,4
lead:service|5,-5
lead:settimana|-3,3
lead:share|4,-4
lead:shoes|-6,6
lead:sold|-5,5
lead:spent|2,-2
lead:speso|4,-4
lead:standing_desk|5,-5
lead:stand|-7,7
lead:stanza|-7,7
lead:steam|-6,6
lead:stivali|-11,11
lead:strips|4,-4
lead:studio|5,-5
lead:subs|7,-7
lead:suoi|3,-3
lead:su|-9,9
lead:s|5,-5
lead:tachipirina|-4,4
lead:takes|-7,7
lead:tape|7,-7
lead:tavolo|-7,7
lead:the|3,-3
lead:ticket|-7,7
lead:tipped|-6,6
lead:tip|-8,8
lead:took|2,-2
lead:top|-8,8
lead:to|-5,5
lead:trailer|-6,6
lead:train|-7,7
lead:tram|-6,6
lead:treno|-5,5
lead:un|-7,7
lead:usato|4,-4
lead:us|-6,6
lead:van|4,-4
lead:venduti|2,-2
lead:viene|4,-4
lead:vinti|2,-2
lead:visto|-5,5
lead:vogliono|4,-4
lead:voglio|5,-5
lead:volo|-7,7
lead:vuole|4,-4
lead:wants|2,-2
lead:was|4,-4
lead:weekend|3,-3
lead:week|-3,3
lead:will_be|4,-4
lead:with_a|4,-4
lead:withdrew|3,-3
lead:with|3,-3
lead:won|6,-6
lead:would_be|5,-5
lead:x|-5,5
lead:yoga|-5,5
pair:# %37|4,-4
pair:# ,|-6,6
pair:# -|6,-6
pair:# .|-10,10
pair:# <price>|-4,4
pair:# and|-13,13
pair:# anni|3,-3
pair:# at|8,-8
pair:# a|-7,7
pair:# bags|6,-6
pair:# bottles|4,-4
pair:# boxes|3,-3
pair:# by|-11,11
pair:# b|-7,7
pair:# change|6,-6
pair:# chili|6,-6
pair:# classes|5,-5
pair:# days|16,-16
pair:# day|-5,5
pair:# da|9,-9
pair:# di|-3,3
pair:# dozen|5,-5
pair:# drops|-8,8
pair:# d|9,-9
pair:# etti|4,-4
pair:# e|-3,3
pair:# for|-1,1
pair:# ft|4,-4
pair:# f|-11,11
pair:# gb|5,-5
pair:# giornate|8,-8
pair:# got|-5,5
pair:# gradi|-6,6
pair:# g|3,-3
pair:# ho|9,-9
pair:# in|-2,2
pair:# kg|3,-3
pair:# k|4,-4
pair:# litres|3,-3
pair:# litre|5,-5
pair:# litri|3,-3
pair:# mesi|3,-3
pair:# metri|4,-4
pair:# mm|3,-3
pair:# month|6,-6
pair:# m|9,-9
pair:# nights|5,-5
pair:# non|-9,9
pair:# notti|2,-2
pair:# off|-5,5
pair:# pack|4,-4
pair:# paia|4,-4
pair:# partite|6,-6
pair:# persone|11,-11
pair:# per|-10,10
pair:# pezzi|7,-7
pair:# pollici|6,-6
pair:# pz|4,-4
pair:# sacchi|8,-8
pair:# scatole|6,-6
pair:# stroke|-6,6
pair:# subs|-11,11
pair:# tb|5,-5
pair:# to|-2,2
pair:# usato|5,-5
pair:# volte|-6,6
pair:# was|-7,7
pair:# weeks|7,-7
pair:# week|5,-5
pair:# w|4,-4
pair:# x|-9,9
pair:# years|6,-6
pair:+ #|-4,4
pair:+ <price>|-3,3
pair:, <price>|4,-4
pair:, <read>|-2,2
pair:, and|3,-3
pair:, aspetto|7,-7
pair:, a|-6,6
pair:, call|-7,7
pair:, ci|9,-9
pair:, entro|5,-5
pair:, e|-4,4
pair:, follia|13,-13
pair:, forse|7,-7
pair:, for|-6,6
pair:, gloves|-10,10
pair:, got|3,-3
pair:, had|-7,7
pair:, io|7,-7
pair:, it|10,-10
pair:, i|-6,6
pair:, just|-7,7
pair:, last|-8,8
pair:, left|6,-6
pair:, lost|-7,7
pair:, made|5,-5
pair:, maybe|10,-10
pair:, might|7,-7
pair:, mi|6,-6
pair:, my|-6,6
pair:, need|6,-6
pair:, new|5,-5
pair:, ne|4,-4
pair:, non|8,-8
pair:, not|5,-5
pair:, only|-8,8
pair:, on|-5,5
pair:, paid|6,-6
pair:, per|3,-3
pair:, presi|3,-3
pair:, said|17,-17
pair:, she|4,-4
pair:, solo|5,-5
pair:, so|-3,3
pair:, ticket|8,-8
pair:, tutti|-6,6
pair:, waiting|8,-8
pair:, which|4,-4
pair:- #|5,-5
pair:- <price>|-4,4
pair:/ #|-5,5
pair:: #|-14,14
pair:<price> !|-9,9
pair:<price> #|-11,11
pair:<price> +|3,-3
pair:<price> .|5,-5
pair:<price> /|9,-9
pair:<price> <read>|12,-12
pair:<price> a_head|6,-6
pair:<price> a_night|10,-10
pair:<price> a_notte|8,-8
pair:<price> a_persona|6,-6
pair:<price> a_testa|-3,3
pair:<price> across|-11,11
pair:<price> after|2,-2
pair:<price> again|-8,8
pair:<price> al_bancomat|6,-6
pair:<price> al_giorno|5,-5
pair:<price> all_in|5,-5
pair:<price> all_ora|6,-6
pair:<price> alla|4,-4
pair:<price> alle|4,-4
pair:<price> all|-11,11
pair:<price> al|6,-6
pair:<price> ancora|8,-8
pair:<price> and|-2,2
pair:<price> as|4,-4
pair:<price> at|6,-6
pair:<price> a|13,-13
pair:<price> back|10,-10
pair:<price> bar|-6,6
pair:<price> because|5,-5
pair:<price> before|-3,3
pair:<price> bloccato|6,-6
pair:<price> books|-7,7
pair:<price> bottle|14,-14
pair:<price> bus|-7,7
pair:<price> but|5,-5
pair:<price> by|1,-1
pair:<price> capi|-7,7
pair:<price> charge|6,-6
pair:<price> che|4,-4
pair:<price> clienti|-8,8
pair:<price> comes|9,-9
pair:<price> contanti|4,-4
pair:<price> con|2,-2
pair:<price> cups|-5,5
pair:<price> cushion|8,-8
pair:<price> da_pagare|1,-1
pair:<price> dalla|4,-4
pair:<price> da|-3,3
pair:<price> dei|3,-3
pair:<price> della|4,-4
pair:<price> dell|5,-5
pair:<price> del|2,-2
pair:<price> di|8,-8
pair:<price> done|-8,8
pair:<price> dopo|-10,10
pair:<price> down|-5,5
pair:<price> due|4,-4
pair:<price> expected|-7,7
pair:<price> extra|12,-12
pair:<price> e|4,-4
pair:<price> fine|11,-11
pair:<price> fitted|7,-7
pair:<price> for|6,-6
pair:<price> foto|-9,9
pair:<price> from|12,-12
pair:<price> f|-6,6
pair:<price> gol|-7,7
pair:<price> gone|9,-9
pair:<price> got|-5,5
pair:<price> g|-6,6
pair:<price> has|-7,7
pair:<price> ha|-12,12
pair:<price> il|-3,3
pair:<price> im|13,-13
pair:<price> in_meno|8,-8
pair:<price> in_prestito|5,-5
pair:<price> in_tutto|-5,5
pair:<price> into|7,-7
pair:<price> in|-1,1
pair:<price> is|-13,13
pair:<price> items|-9,9
pair:<price> i|5,-5
pair:<price> just|7,-7
pair:<price> l_ora|4,-4
pair:<price> l_una|5,-5
pair:<price> l_uno|2,-2
pair:<price> labour|9,-9
pair:<price> la|6,-6
pair:<price> left|3,-3
pair:<price> libri|-4,4
pair:<price> lol|9,-9
pair:<price> lo|5,-5
pair:<price> l|9,-9
pair:<price> montato|7,-7
pair:<price> monthly|5,-5
pair:<price> more|-10,10
pair:<price> nella|3,-3
pair:<price> nel|14,-14
pair:<price> netti|7,-7
pair:<price> never|-13,13
pair:<price> new|-6,6
pair:<price> next|-4,4
pair:<price> nm|-7,7
pair:<price> non|7,-7
pair:<price> not|-8,8
pair:<price> now|-5,5
pair:<price> no|3,-3
pair:<price> of|-12,12
pair:<price> ok|-8,8
pair:<price> online|10,-10
pair:<price> only|-9,9
pair:<price> ordini|-8,8
pair:<price> ouch|6,-6
pair:<price> out_of_pocket|7,-7
pair:<price> out_of|-4,4
pair:<price> outta|6,-6
pair:<price> out|6,-6
pair:<price> over|4,-4
pair:<price> pagati|2,-2
pair:<price> paia|-7,7
pair:<price> past|-9,9
pair:<price> patients|-5,5
pair:<price> per_le|-5,5
pair:<price> per|4,-4
pair:<price> piece|-7,7
pair:<price> piu|4,-4
pair:<price> plus|7,-7
pair:<price> pocket_money|6,-6
pair:<price> presi|3,-3
pair:<price> prize|5,-5
pair:<price> psi|-8,8
pair:<price> received|3,-3
pair:<price> ricevuti|5,-5
pair:<price> right|-5,5
pair:<price> rounds_of|-11,11
pair:<price> saved|4,-4
pair:<price> scade|3,-3
pair:<price> sent|3,-3
pair:<price> se|7,-7
pair:<price> short|12,-12
pair:<price> since|10,-10
pair:<price> sotto|-10,10
pair:<price> so|6,-6
pair:<price> sui|-6,6
pair:<price> sulla|3,-3
pair:<price> su|-5,5
pair:<price> tax|5,-5
pair:<price> the|-6,6
pair:<price> tip|6,-6
pair:<price> to_be|-4,4
pair:<price> to_pay|2,-2
pair:<price> to|3,-3
pair:<price> tra|-5,5
pair:<price> troppo|10,-10
pair:<price> tutto|6,-6
pair:<price> twice|-7,7
pair:<price> una|-8,8
pair:<price> un|5,-5
pair:<price> uova|-11,11
pair:<price> usata|8,-8
pair:<price> wants|-10,10
pair:<price> was|6,-6
pair:<price> while|-6,6
pair:<price> wide|-9,9
pair:<price> will|-6,6
pair:<price> with_a|-4,4
pair:<price> w|5,-5
pair:<read> ,|-2,2
pair:<read> .|-1,1
pair:<read> al|-11,11
pair:<read> at|-5,5
pair:<read> a|5,-5
pair:<read> di|-5,5
pair:<read> era|-6,6
pair:<read> e|6,-6
pair:<read> fa|8,-8
pair:<read> ho|-12,12
pair:<read> in|-6,6
pair:<read> it|6,-6
pair:<read> i|2,-2
pair:<read> sera|7,-7
pair:<read> to|-6,6
pair:= <price>|-8,8
pair:a #|-14,14
pair:a 1_c|-6,6
pair:a <read>|-8,8
pair:a cardigan|7,-7
pair:a casa|-6,6
pair:a colazione|-9,9
pair:a little|-5,5
pair:a mamma|9,-9
pair:a man|4,-4
pair:a meno|-7,7
pair:a me|4,-4
pair:a month|3,-3
pair:a new|6,-6
pair:a papa|5,-5
pair:a pranzo|-6,6
pair:a price|-6,6
pair:a quote|7,-7
pair:a refund|-10,10
pair:a rug|7,-7
pair:a set|5,-5
pair:a tavola|-14,14
pair:a tent|8,-8
pair:a una|2,-2
pair:a wedding|-7,7
pair:a year|6,-6
pair:a_testa ,|5,-5
pair:about <price>|-5,5
pair:about a|-5,5
pair:account .|5,-5
pair:account <price>|3,-3
pair:account is|4,-4
pair:acqua <price>|4,-4
pair:across to|5,-5
pair:advertised at|12,-12
pair:affitto di|4,-4
pair:after #|2,-2
pair:after <price>|-13,13
pair:after all|15,-15
pair:after lunch|-5,5
pair:after the|5,-5
pair:against the|6,-6
pair:ai <price>|-7,7
pair:air_fryer at|10,-10
pair:al <price>|-20,20
pair:al banco|6,-6
pair:al cliente|11,-11
pair:al lotto|5,-5
pair:al mercatino|-12,12
pair:al mese|8,-8
pair:al mio|3,-3
pair:al parco|6,-6
pair:al pub|-4,4
pair:al ristorante|-4,4
pair:al vicino|7,-7
pair:al_giorno ,|-7,7
pair:alarm <price>|-9,9
pair:all .|5,-5
pair:all <price>|-12,12
pair:all night|-10,10
pair:alla fine|3,-3
pair:alla maturita|-8,8
pair:alla mia|3,-3
pair:allarme <price>|-12,12
pair:alle <read>|-8,8
pair:alle slot|7,-7
pair:allo sportello|-3,3
pair:alto <price>|-14,14
pair:altri <price>|4,-4
pair:alzare a|17,-17
pair:am <price>|-7,7
pair:ancora <price>|7,-7
pair:ancora la|-5,5
pair:and #|2,-2
pair:and <price>|-15,15
pair:and <read>|-3,3
pair:and a|-6,6
pair:and gave|-3,3
pair:and got|6,-6
pair:and it|-5,5
pair:and i|4,-4
pair:and my|-4,4
pair:and not|-7,7
pair:and only|-5,5
pair:and still|-11,11
pair:and they|-8,8
pair:and the|-6,6
pair:and took|-6,6
pair:and was|4,-4
pair:and we|-11,11
pair:anno ,|6,-6
pair:anno prossimo|9,-9
pair:another <price>|4,-4
pair:are a|-13,13
pair:around <price>|9,-9
pair:arrivare a|-14,14
pair:arrivati <price>|7,-7
pair:arrivato <price>|3,-3
pair:arrivato il|-12,12
pair:asked <price>|6,-6
pair:at #|-10,10
pair:at <price>|6,-6
pair:at <read>|4,-4
pair:at age|-8,8
pair:at aldi|8,-8
pair:at a|-5,5
pair:at exit|-8,8
pair:at last|4,-4
pair:at me|-7,7
pair:at no|-6,6
pair:at the|-2,2
pair:aumento di|5,-5
pair:autolavaggio <price>|5,-5
pair:ava s|10,-10
pair:avanza <price>|6,-6
pair:avuto <price>|7,-7
pair:away .|8,-8
pair:az <price>|-11,11
pair:back .|-9,9
pair:back for|4,-4
pair:back on|5,-5
pair:back to|-9,9
pair:bags <price>|4,-4
pair:bags of|-6,6
pair:banco <price>|-5,5
pair:bank <price>|5,-5
pair:barca <price>|6,-6
pair:base d|8,-8
pair:bay #|-10,10
pair:be <price>|-6,6
pair:be off|-5,5
pair:bed .|-9,9
pair:bed by|-6,6
pair:been #|-9,9
pair:before <price>|-8,8
pair:before <read>|3,-3
pair:before im|-8,8
pair:before the|8,-8
pair:before_i_m <price>|-10,10
pair:before_i_turn <price>|-8,8
pair:behind the|-5,5
pair:bianco <price>|8,-8
pair:bici a|8,-8
pair:bici di|-8,8
pair:bid <price>|6,-6
pair:bike <price>|-6,6
pair:bike is|-8,8
pair:bill <price>|3,-3
pair:bimbi <price>|-4,4
pair:birra <price>|3,-3
pair:blanket <price>|8,-8
pair:blew a|-7,7
pair:block of|12,-12
pair:boat <price>|14,-14
pair:bonificato <price>|5,-5
pair:bonus di|7,-7
pair:boots <price>|-17,17
pair:borsa :|6,-6
pair:bought <price>|-8,8
pair:bought a|11,-11
pair:bought her|-5,5
pair:bought my|5,-5
pair:bought the|5,-5
pair:bowling <price>|-12,12
pair:boxes <price>|8,-8
pair:bread <price>|4,-4
pair:break <price>|-8,8
pair:brunch <price>|6,-6
pair:buono da|7,-7
pair:bus #|-7,7
pair:bus <price>|-15,15
pair:bus to|-5,5
pair:busta <price>|-6,6
pair:but the|5,-5
pair:buy the|6,-6
pair:by #|2,-2
pair:by <price>|-9,9
pair:by <read>|3,-3
pair:by a|8,-8
pair:by for|5,-5
pair:by me|5,-5
pair:by the_end|-4,4
pair:by the|-4,4
pair:c erano|-5,5
pair:c era|11,-11
pair:cab <price>|5,-5
pair:cabina <price>|-8,8
pair:cable <price>|5,-5
pair:calibro <price>|-7,7
pair:cambiati <price>|-6,6
pair:came <price>|4,-4
pair:came back|-3,3
pair:came up|-5,5
pair:came_in <price>|7,-7
pair:came_in at|3,-3
pair:came_to <price>|2,-2
pair:camp <price>|6,-6
pair:cane <price>|5,-5
pair:canna da|7,-7
pair:cans at|-7,7
pair:cantina <price>|-7,7
pair:capo <price>|-8,8
pair:car guard|5,-5
pair:card .|-10,10
pair:card <price>|7,-7
pair:card for|6,-6
pair:cards <price>|6,-6
pair:cargo bike|9,-9
pair:caricati <price>|-4,4
pair:caricato <price>|-4,4
pair:carta .|-5,5
pair:casa <price>|6,-6
pair:casa mia|-12,12
pair:cassa <price>|-10,10
pair:ce la|7,-7
pair:cena .|-5,5
pair:cert <price>|5,-5
pair:changed my|10,-10
pair:charge <price>|7,-7
pair:charges <price>|6,-6
pair:che devo|-3,3
pair:che ho|4,-4
pair:che il|5,-5
pair:chews <price>|7,-7
pair:chiara <price>|-7,7
pair:chiave dinamometrica|6,-6
pair:chiede <price>|5,-5
pair:chiedo <price>|9,-9
pair:chiedono <price>|5,-5
pair:chiesto <price>|15,-15
pair:chilo di|-5,5
pair:christmas club|8,-8
pair:ci ho|5,-5
pair:ci sono|10,-10
pair:ci_vogliono <price>|-8,8
pair:cinema <price>|5,-5
pair:civico <price>|-6,6
pair:cliente .|7,-7
pair:cliente <price>|-10,10
pair:cliente vuole|8,-8
pair:clienti <price>|5,-5
pair:cloakroom <price>|6,-6
pair:club ,|-6,6
pair:club <price>|6,-6
pair:cm <price>|5,-5
pair:code <price>|-6,6
pair:code for|-15,15
pair:codice del|-5,5
pair:colazione .|-6,6
pair:colesterolo <price>|-7,7
pair:collana da|9,-9
pair:collect <price>|6,-6
pair:collected <price>|3,-3
pair:collega ha|6,-6
pair:come to|8,-8
pair:comprato una|3,-3
pair:con #|-5,5
pair:con <price>|-5,5
pair:con i|-10,10
pair:con la|-3,3
pair:con le|7,-7
pair:con un|-5,5
pair:contanti in|5,-5
pair:conto <price>|4,-4
pair:conto delle|-6,6
pair:corso di|2,-2
pair:cost <price>|8,-8
pair:costa <price>|7,-7
pair:costano <price>|6,-6
pair:costato <price>|8,-8
pair:costera <price>|5,-5
pair:costs <price>|6,-6
pair:costume <price>|-7,7
pair:could be|5,-5
pair:council_tax <price>|5,-5
pair:count <price>|-6,6
pair:course <price>|9,-9
pair:court <price>|-5,5
pair:court fine|8,-8
pair:coworking desk|-10,10
pair:cream <price>|5,-5
pair:credit score|-6,6
pair:customer s|4,-4
pair:cut <price>|9,-9
pair:da #|6,-6
pair:da <price>|2,-2
pair:da <read>|-6,6
pair:da aprile|11,-11
pair:da fare|-12,12
pair:da firmare|-6,6
pair:da gennaio|9,-9
pair:da parte|11,-11
pair:da portare|10,-10
pair:da riavere|5,-5
pair:da sola|-5,5
pair:da_saldare entro|4,-4
pair:dad .|6,-6
pair:dad s|6,-6
pair:dal <price>|-12,12
pair:dal cliente|3,-3
pair:dal conto|2,-2
pair:dal mio|8,-8
pair:dalla nonna|5,-5
pair:dare <price>|3,-3
pair:dati <price>|4,-4
pair:dati a|5,-5
pair:dato <price>|2,-2
pair:dato a|4,-4
pair:dato il|-7,7
pair:day #|-8,8
pair:day .|5,-5
pair:day <price>|-10,10
pair:deck #|-6,6
pair:dei #|7,-7
pair:dei <price>|-12,12
pair:del <price>|-29,29
pair:del <read>|5,-5
pair:del box|-6,6
pair:del cliente|7,-7
pair:del forno|4,-4
pair:del gas|-3,3
pair:del libro|-8,8
pair:del mese|-4,4
pair:del mio|7,-7
pair:del nonno|-8,8
pair:della canonica|-7,7
pair:della cucina|-7,7
pair:della mia|-5,5
pair:della nonna|-4,4
pair:delle <read>|5,-5
pair:delle chiavi|-5,5
pair:deposit of|4,-4
pair:deposito ,|-9,9
pair:desk <price>|-15,15
pair:detto <price>|19,-19
pair:deve <price>|6,-6
pair:deve ancora|4,-4
pair:devo <price>|12,-12
pair:di #|6,-6
pair:di <price>|4,-4
pair:di <read>|9,-9
pair:di casa|-10,10
pair:di cemento|-6,6
pair:di chiara|-6,6
pair:di contributi|-8,8
pair:di corsa|-12,12
pair:di farina|-10,10
pair:di gasolio|5,-5
pair:di interessi|4,-4
pair:di italiano|-5,5
pair:di leo|-7,7
pair:di mance|7,-7
pair:di multa|2,-2
pair:di nuovo|-4,4
pair:di papa|-6,6
pair:di pomodoro|-5,5
pair:di premio|8,-8
pair:di sicurezza|-6,6
pair:di spesa|7,-7
pair:di stacco|-7,7
pair:di turno|-6,6
pair:di vino|7,-7
pair:did a|-4,4
pair:did my|4,-4
pair:did not|4,-4
pair:did the|-4,4
pair:dinner for|-8,8
pair:dinner with|6,-6
pair:disco <price>|6,-6
pair:divano da|7,-7
pair:do the|7,-7
pair:doccia <price>|-7,7
pair:doctor s|5,-5
pair:done ,|-10,10
pair:door <price>|-6,6
pair:door is|-7,7
pair:dopo pranzo|-6,6
pair:down .|-5,5
pair:down <price>|-3,3
pair:down for|-7,7
pair:down the|5,-5
pair:down to|4,-4
pair:dress <price>|5,-5
pair:drew <price>|-4,4
pair:drop <price>|-7,7
pair:due ,|-7,7
pair:due <price>|3,-3
pair:due <read>|-2,2
pair:due on|-4,4
pair:dues <price>|2,-2
pair:e #|-7,7
pair:e <price>|-3,3
pair:e alla|-10,10
pair:e al|-9,9
pair:e arrivata|8,-8
pair:e arrivato|7,-7
pair:e a|-11,11
pair:e ci|4,-4
pair:e costato|5,-5
pair:e ha|-4,4
pair:e ho|9,-9
pair:e il|-10,10
pair:e la|-10,10
pair:e l|4,-4
pair:e non|-6,6
pair:e passato|4,-4
pair:e poi|7,-7
pair:e sceso|-5,5
pair:e si|-5,5
pair:e sono|-5,5
pair:e stata|3,-3
pair:e stato|9,-9
pair:e una|-10,10
pair:e un|-8,8
pair:e venuta|-4,4
pair:e_di <price>|8,-8
pair:each for|3,-3
pair:earn <price>|10,-10
pair:earned <price>|-2,2
pair:earns <price>|11,-11
pair:eggs <price>|5,-5
pair:end of|-3,3
pair:ends <price>|-20,20
pair:ends in|-7,7
pair:entro <read>|-1,1
pair:entro il|11,-11
pair:entro l|-5,5
pair:era <price>|-10,10
pair:era un|6,-6
pair:eravamo <price>|-12,12
pair:eravamo in|6,-6
pair:errore <price>|-11,11
pair:est <price>|5,-5
pair:etsy <price>|-9,9
pair:exam <price>|-4,4
pair:exit <price>|-8,8
pair:fantacalcio <price>|-10,10
pair:fare <price>|-11,11
pair:farina <price>|-4,4
pair:farinata <price>|7,-7
pair:farmacia <price>|3,-3
pair:fatta ,|-5,5
pair:fatte <price>|-6,6
pair:fatti <price>|-3,3
pair:fatto <price>|-6,6
pair:fatto il|3,-3
pair:fatto la|-4,4
pair:fatto un|2,-2
pair:fatturare <price>|5,-5
pair:fee .|6,-6
pair:fee <price>|6,-6
pair:festival ticket|10,-10
pair:fiera ,|-6,6
pair:fiera <price>|9,-9
pair:figlio ha|-5,5
pair:filter <price>|6,-6
pair:filter is|-8,8
pair:fine <read>|-2,2
pair:fine on|7,-7
pair:finestra della|-7,7
pair:fiori per|-6,6
pair:first edition|6,-6
pair:flex <price>|-5,5
pair:flight <price>|-13,13
pair:flight is|-10,10
pair:flight to|14,-14
pair:foot <price>|-7,7
pair:for #|5,-5
pair:for <price>|-2,2
pair:for <read>|-16,16
pair:for an|6,-6
pair:for a|11,-11
pair:for babysitting|11,-11
pair:for her|17,-17
pair:for his|6,-6
pair:for japan|5,-5
pair:for sale|6,-6
pair:for the|2,-2
pair:forno <price>|-4,4
pair:foto del|-5,5
pair:found <price>|6,-6
pair:found a|-5,5
pair:from <price>|-16,16
pair:from <read>|-5,5
pair:from april|6,-6
pair:from a|-11,11
pair:from her|10,-10
pair:from me|3,-3
pair:from nan|7,-7
pair:from the|4,-4
pair:front <price>|-6,6
pair:full day|12,-12
pair:fund <price>|7,-7
pair:fuori di|-12,12
pair:g <price>|11,-11
pair:gas <price>|6,-6
pair:gasolio <price>|-7,7
pair:gate #|-6,6
pair:gate <price>|-6,6
pair:gauge <price>|-7,7
pair:gave her|9,-9
pair:gave him|-6,6
pair:gave my|3,-3
pair:gave the|5,-5
pair:gave us|-11,11
pair:gb <price>|4,-4
pair:gel <price>|5,-5
pair:gennaio <price>|8,-8
pair:get <price>|12,-12
pair:get my|-8,8
pair:giorni <price>|3,-3
pair:giorni di|-10,10
pair:giorno <price>|-5,5
pair:girato <price>|-3,3
pair:gli <price>|4,-4
pair:gli ospiti|-5,5
pair:gli stivali|6,-6
pair:gloves <price>|-8,8
pair:goal <price>|-9,9
pair:goes_up_to <price>|-11,11
pair:going_to <price>|14,-14
pair:good for|-7,7
pair:good to|6,-6
pair:got #|3,-3
pair:got <price>|2,-2
pair:got a|4,-4
pair:got her|-4,4
pair:got my|7,-7
pair:grande <price>|-10,10
pair:guadagnati <price>|-5,5
pair:guanti <price>|4,-4
pair:h <read>|4,-4
pair:ha avuto|12,-12
pair:ha comprato|3,-3
pair:ha dato|10,-10
pair:ha lasciato|4,-4
pair:ha mandato|-8,8
pair:ha pagato|7,-7
pair:ha perso|16,-16
pair:ha preso|-6,6
pair:ha ricevuto|4,-4
pair:ha speso|4,-4
pair:ha venduto|4,-4
pair:ha vinto|-3,3
pair:had a|-4,4
pair:had my|4,-4
pair:half of|3,-3
pair:half the|-6,6
pair:has <price>|8,-8
pair:has a|-12,12
pair:has_to be|-12,12
pair:have <price>|9,-9
pair:have had|4,-4
pair:have not|-4,4
pair:have the|-4,4
pair:he s|6,-6
pair:hedge .|6,-6
pair:helmet <price>|-10,10
pair:her .|4,-4
pair:her <price>|14,-14
pair:her old|5,-5
pair:her phone|-7,7
pair:him <price>|7,-7
pair:him a|-6,6
pair:hire <price>|9,-9
pair:his <price>|11,-11
pair:hit <price>|-13,13
pair:hit a|-8,8
pair:hit with_a|6,-6
pair:ho #|17,-17
pair:ho <price>|7,-7
pair:ho caricato|-5,5
pair:ho dato|7,-7
pair:ho detto|13,-13
pair:ho fatto|-3,3
pair:ho finito|-6,6
pair:ho lasciato|3,-3
pair:ho perso|-3,3
pair:ho presa|5,-5
pair:ho preso|-8,8
pair:ho ricaricato|5,-5
pair:ho ricevuto|-3,3
pair:ho rifiutato|7,-7
pair:ho saldato|-4,4
pair:ho visto|2,-2
pair:home <price>|7,-7
pair:hotel <price>|5,-5
pair:house <price>|-6,6
pair:house in|10,-10
pair:i <price>|9,-9
pair:i am|-4,4
pair:i bambini|-4,4
pair:i bought|-5,5
pair:i cant|5,-5
pair:i charged|-9,9
pair:i could|5,-5
pair:i d_like_to|-9,9
pair:i dont|6,-6
pair:i found|-4,4
pair:i gave|2,-2
pair:i got|-12,12
pair:i had|-6,6
pair:i havent|7,-7
pair:i have|5,-5
pair:i jeans|11,-11
pair:i like|6,-6
pair:i ll|8,-8
pair:i lost|5,-5
pair:i made|-10,10
pair:i moved|-5,5
pair:i must|6,-6
pair:i m|-7,7
pair:i owe|5,-5
pair:i paid|-3,3
pair:i put|3,-3
pair:i said|-7,7
pair:i saw|5,-5
pair:i sent|-7,7
pair:i shall|-7,7
pair:i should_like_to|-5,5
pair:i should|5,-5
pair:i sold|-3,3
pair:i suoi|8,-8
pair:i took|-2,2
pair:i ve|10,-10
pair:i voli|6,-6
pair:i want_to|-3,3
pair:i want|5,-5
pair:i was|4,-4
pair:i won|-4,4
pair:ibuprofen <price>|-6,6
pair:ielts <price>|-12,12
pair:if it|-8,8
pair:il #|-9,9
pair:il <price>|-26,26
pair:il <read>|11,-11
pair:il banco|-15,15
pair:il biglietto|7,-7
pair:il capo|6,-6
pair:il codice|-5,5
pair:il coinquilino|5,-5
pair:il contatore|-7,7
pair:il conto|-5,5
pair:il corso|6,-6
pair:il divano|-5,5
pair:il fabbro|5,-5
pair:il frigo|4,-4
pair:il furgone|6,-6
pair:il latte|7,-7
pair:il mantenimento|5,-5
pair:il matrimonio|4,-4
pair:il medico|-7,7
pair:il mio|-3,3
pair:il notaio|-12,12
pair:il numero|-4,4
pair:il pranzo|6,-6
pair:il premio|10,-10
pair:il preventivo|4,-4
pair:il primo|5,-5
pair:il progetto|-6,6
pair:il proprietario|5,-5
pair:il regalo|8,-8
pair:il rimborso|-13,13
pair:il signor|6,-6
pair:il suo|-5,5
pair:il taglio|9,-9
pair:il telecomando|-7,7
pair:il telefono|-4,4
pair:il treno|-6,6
pair:il turno|6,-6
pair:il volo|-4,4
pair:im <price>|-8,8
pair:in #|3,-3
pair:in ,|-5,5
pair:in .|5,-5
pair:in <price>|-8,8
pair:in <read>|-4,4
pair:in april|7,-7
pair:in argos|7,-7
pair:in a|-3,3
pair:in banca|2,-2
pair:in bed|-8,8
pair:in busta|15,-15
pair:in carbonio|7,-7
pair:in cassa|7,-7
pair:in chiesa|-8,8
pair:in contanti|6,-6
pair:in farmacia|6,-6
pair:in fiera|10,-10
pair:in graduatoria|-6,6
pair:in it|-4,4
pair:in macchina|-8,8
pair:in mano|11,-11
pair:in my|-7,7
pair:in negozio|-3,3
pair:in pensione|-16,16
pair:in piu|7,-7
pair:in savings|4,-4
pair:in the|-1,1
pair:in tips|12,-12
pair:in una|6,-6
pair:in vegas|7,-7
pair:in week|-15,15
pair:incassati <price>|2,-2
pair:incassato <price>|-3,3
pair:ingresso <price>|7,-7
pair:interessi .|4,-4
pair:internet <price>|4,-4
pair:into a|-11,11
pair:into my|4,-4
pair:into the|8,-8
pair:invoice for|3,-3
pair:invoiced the|4,-4
pair:is #|-12,12
pair:is <price>|-1,1
pair:is about|-12,12
pair:is advertised|8,-8
pair:is at|-13,13
pair:is a|-22,22
pair:is behind|6,-6
pair:is due|6,-6
pair:is in|-7,7
pair:is number|-9,9
pair:is only|10,-10
pair:is selling|5,-5
pair:is still|9,-9
pair:is the|-17,17
pair:is to|-3,3
pair:is_now <price>|-8,8
pair:iscrizione <price>|3,-3
pair:it .|7,-7
pair:it for|4,-4
pair:it is|6,-6
pair:it was|-7,7
pair:jeans ,|11,-11
pair:jeans <price>|-4,4
pair:job <price>|3,-3
pair:just to|6,-6
pair:kebab <price>|3,-3
pair:kg <price>|10,-10
pair:kg di|4,-4
pair:kid s|-4,4
pair:kids <price>|5,-5
pair:kim :|6,-6
pair:kit <price>|7,-7
pair:klarna <price>|4,-4
pair:l <read>|-9,9
pair:l affitto|8,-8
pair:l agenzia|4,-4
pair:l albergo|-3,3
pair:l altro|-6,6
pair:l auto|5,-5
pair:l erba|5,-5
pair:l f_24|-7,7
pair:l ho|10,-10
pair:la #|6,-6
pair:la <price>|-21,21
pair:la banca|-6,6
pair:la bici|7,-7
pair:la busta|5,-5
pair:la classe|5,-5
pair:la farmacia|-6,6
pair:la festa|-9,9
pair:la focaccia|-7,7
pair:la friggitrice|6,-6
pair:la gita|4,-4
pair:la lavatrice|-6,6
pair:la macchina|6,-6
pair:la media|-7,7
pair:la mia|5,-5
pair:la minima|-5,5
pair:la moto|-8,8
pair:la paga|5,-5
pair:la palestra|6,-6
pair:la pensione|2,-2
pair:la sala|6,-6
pair:la scuola|-4,4
pair:la sera|-13,13
pair:la signora|5,-5
pair:la stagione|12,-12
pair:la sua|3,-3
pair:la tata|9,-9
pair:la tessera|5,-5
pair:la torta|-5,5
pair:la zia|5,-5
pair:label printer|7,-7
pair:laboratorio <price>|3,-3
pair:lad <price>|5,-5
pair:laid <price>|-5,5
pair:lampadine e|-10,10
pair:lasciato <price>|3,-3
pair:last #|6,-6
pair:latte <price>|7,-7
pair:ldl <price>|-5,5
pair:le <price>|-9,9
pair:le pile|-10,10
pair:le scarpe|5,-5
pair:league <price>|6,-6
pair:learn <price>|-4,4
pair:left .|-5,5
pair:left for|8,-8
pair:leggere <price>|-7,7
pair:leo <price>|-6,6
pair:letto <price>|-13,13
pair:lezione <price>|-10,10
pair:lezione di|5,-5
pair:li ha|-7,7
pair:line <price>|10,-10
pair:litri <price>|8,-8
pair:livello #|-9,9
pair:livello <price>|13,-13
pair:ll be|10,-10
pair:lo studio|-9,9
pair:lo zucchero|-7,7
pair:load <price>|5,-5
pair:lock <price>|-10,10
pair:locker <price>|-5,5
pair:lol no|8,-8
pair:lost <price>|13,-13
pair:lot <price>|-11,11
pair:lotto #|-7,7
pair:lunch ,|7,-7
pair:m #|13,-13
pair:m <price>|-8,8
pair:ma non|9,-9
pair:machine <price>|19,-19
pair:made <price>|8,-8
pair:made a|9,-9
pair:makes <price>|12,-12
pair:mamma <price>|-5,5
pair:mamma e|-8,8
pair:mandati <price>|-2,2
pair:mandato <price>|-5,5
pair:mark <price>|-6,6
pair:market for|-7,7
pair:mason s|-10,10
pair:maturato <price>|8,-8
pair:max <price>|-7,7
pair:me .|3,-3
pair:me <price>|14,-14
pair:me a|-10,10
pair:me back|5,-5
pair:me for|7,-7
pair:me her|-8,8
pair:me la|8,-8
pair:meno <price>|-11,11
pair:meno di|10,-10
pair:mensile <price>|5,-5
pair:mese <price>|-7,7
pair:mese di|5,-5
pair:messo <price>|4,-4
pair:metri <price>|6,-6
pair:mettere <price>|7,-7
pair:metto <price>|10,-10
pair:metto a|11,-11
pair:mi e|2,-2
pair:mi offrono|5,-5
pair:mi sono|3,-3
pair:mi_deve <price>|1,-1
pair:mi_deve ancora|6,-6
pair:mi_ha chiesto|4,-4
pair:mi_ha dato|-10,10
pair:mi_ha fatto|4,-4
pair:mi_restano <price>|-6,6
pair:mia <price>|-4,4
pair:mia cugina|5,-5
pair:mia figlia|-8,8
pair:mia madre|-4,4
pair:mia nipote|-3,3
pair:mia sorella|3,-3
pair:middle of|6,-6
pair:milano <price>|-6,6
pair:minus <price>|-7,7
pair:mio conto|3,-3
pair:mio ex|6,-6
pair:mio figlio|-8,8
pair:mio nipote|-8,8
pair:mio nonno|9,-9
pair:mio padre|-3,3
pair:misura <price>|-11,11
pair:ml <price>|4,-4
pair:mm <price>|3,-3
pair:model <price>|-16,16
pair:modello <price>|-6,6
pair:monitor #|8,-8
pair:month ,|4,-4
pair:month .|2,-2
pair:month <price>|5,-5
pair:morning .|-10,10
pair:moved <price>|7,-7
pair:moved to|-10,10
pair:multa di|4,-4
pair:mum <price>|4,-4
pair:mum s|-3,3
pair:must give|4,-4
pair:my #|6,-6
pair:my <price>|3,-3
pair:my account|4,-4
pair:my best|-6,6
pair:my birthday|6,-6
pair:my brother|9,-9
pair:my card|3,-3
pair:my cousin|8,-8
pair:my coworker|8,-8
pair:my daughter|-2,2
pair:my flatmate|7,-7
pair:my friend|7,-7
pair:my mother|-3,3
pair:my neighbour|7,-7
pair:my nephew|5,-5
pair:my phone|-10,10
pair:my quote|9,-9
pair:my sister|6,-6
pair:my ticket|-10,10
pair:my twins|-8,8
pair:my_share of|7,-7
pair:n .|-5,5
pair:ne ho|-5,5
pair:ne restano|-7,7
pair:need <price>|6,-6
pair:needs a|-8,8
pair:needs_to be|-14,14
pair:negozio <price>|8,-8
pair:nella busta|7,-7
pair:net <price>|6,-6
pair:new #|9,-9
pair:next door|4,-4
pair:next month|-11,11
pair:niece <price>|-5,5
pair:niente .|-7,7
pair:night .|-3,3
pair:night <price>|9,-9
pair:nights .|-6,6
pair:nights <price>|-3,3
pair:no #|-11,11
pair:no ,|-6,6
pair:no <price>|-12,12
pair:nolo <price>|7,-7
pair:non ho|5,-5
pair:non li|6,-6
pair:non l|9,-9
pair:non me|8,-8
pair:non va|-8,8
pair:nonna ha|-6,6
pair:not <price>|-13,13
pair:not a|-7,7
pair:not paid|4,-4
pair:not paying|6,-6
pair:now .|-10,10
pair:now <price>|9,-9
pair:nozze d|-7,7
pair:number #|7,-7
pair:number <price>|-13,13
pair:number ends|-8,8
pair:number is|9,-9
pair:numero <price>|-13,13
pair:nuova ,|5,-5
pair:nuova <price>|14,-14
pair:nuovo <price>|12,-12
pair:obiettivo :|6,-6
pair:obiettivo <price>|-4,4
pair:of #|3,-3
pair:of <price>|3,-3
pair:of it|5,-5
pair:of my|-3,3
pair:of them|-7,7
pair:of the|-5,5
pair:of us|-11,11
pair:off <price>|-7,7
pair:off i|-8,8
pair:off me|4,-4
pair:off the|-2,2
pair:offered <price>|5,-5
pair:offering <price>|4,-4
pair:offerta <price>|7,-7
pair:offre <price>|11,-11
pair:offrono <price>|11,-11
pair:oil <price>|6,-6
pair:olio <price>|-8,8
pair:on #|-10,10
pair:on <read>|-1,1
pair:on an|-5,5
pair:on a|3,-3
pair:on day|-6,6
pair:on his|-8,8
pair:on it|5,-5
pair:on my|-13,13
pair:on that|-7,7
pair:on the|-2,2
pair:online .|5,-5
pair:only <price>|7,-7
pair:option <price>|-8,8
pair:ora <price>|-14,14
pair:ordine <price>|-12,12
pair:ordine da|13,-13
pair:ormeggio <price>|-10,10
pair:our <price>|-8,8
pair:out <price>|4,-4
pair:out at|-10,10
pair:out for|4,-4
pair:out in|6,-6
pair:out on|8,-8
pair:out_of #|-5,5
pair:out_of <price>|6,-6
pair:out_of my|-4,4
pair:out_of the|2,-2
pair:outside the|-12,12
pair:oven <price>|-13,13
pair:over #|4,-4
pair:over <price>|-9,9
pair:over the|8,-8
pair:over to|5,-5
pair:owed <price>|5,-5
pair:owes <price>|10,-10
pair:owes_me <price>|-2,2
pair:padlock <price>|-10,10
pair:paga del|5,-5
pair:pagare <price>|6,-6
pair:pagata <price>|3,-3
pair:pagati <price>|2,-2
pair:pagato <price>|8,-8
pair:page <price>|-6,6
pair:paid <price>|-4,4
pair:paid the|8,-8
pair:palestra <price>|4,-4
pair:pane <price>|5,-5
pair:pantone <price>|-6,6
pair:parking <price>|8,-8
pair:part of|-6,6
pair:parte <price>|-9,9
pair:passa_a <price>|6,-6
pair:passed my|-5,5
pair:passed on|12,-12
pair:passed the|-6,6
pair:pasta <price>|-11,11
pair:patatine <price>|5,-5
pair:patente <price>|-11,11
pair:pay <price>|3,-3
pair:paying <price>|3,-3
pair:payout <price>|2,-2
pair:paypal .|5,-5
pair:pays <price>|7,-7
pair:per #|9,-9
pair:per <price>|-5,5
pair:per <read>|-3,3
pair:per andare|-7,7
pair:per i_miei|-7,7
pair:per il|3,-3
pair:per i|-2,2
pair:per la|5,-5
pair:per lo|2,-2
pair:per l|-7,7
pair:per me|-4,4
pair:per ora|-5,5
pair:per rifare|5,-5
pair:per tutti|4,-4
pair:per una|11,-11
pair:per un|7,-7
pair:perso <price>|10,-10
pair:pesa <price>|-12,12
pair:pezzi a|-7,7
pair:ph <price>|-14,14
pair:piano <price>|6,-6
pair:picked_up a|-5,5
pair:pie and|-10,10
pair:pitch #|-8,8
pair:piu <price>|-2,2
pair:pizza <price>|4,-4
pair:plan <price>|12,-12
pair:pole <price>|6,-6
pair:portare a|19,-19
pair:porto <price>|-8,8
pair:porto a|17,-17
pair:posizione <price>|-9,9
pair:posta <price>|9,-9
pair:posto #|-7,7
pair:posto <price>|-7,7
pair:pranzo .|-6,6
pair:pranzo <price>|6,-6
pair:pratica <price>|-12,12
pair:prelevati <price>|5,-5
pair:prelevato <price>|3,-3
pair:prende <price>|14,-14
pair:presi <price>|7,-7
pair:preso #|5,-5
pair:preso <price>|-10,10
pair:preso il|4,-4
pair:pressed <price>|-5,5
pair:preventivo <price>|5,-5
pair:prevista <price>|7,-7
pair:priced_at <price>|4,-4
pair:prima dei|-8,8
pair:prima edizione|6,-6
pair:primi <price>|-6,6
pair:primo livello|7,-7
pair:privata <price>|9,-9
pair:pull_ups <price>|7,-7
pair:pulled <price>|5,-5
pair:pulled a|-8,8
pair:put <price>|9,-9
pair:put by|6,-6
pair:put_aside <price>|5,-5
pair:quarter .|8,-8
pair:questo mese|-5,5
pair:quotato <price>|6,-6
pair:quote <price>|3,-3
pair:quote of|12,-12
pair:quoted <price>|5,-5
pair:r <price>|8,-8
pair:rainy day|9,-9
pair:raise to|7,-7
pair:raised <price>|12,-12
pair:ral <price>|-17,17
pair:ran <price>|-6,6
pair:rank <price>|-8,8
pair:rata del|5,-5
pair:rate <price>|-8,8
pair:rating <price>|-9,9
pair:reach <price>|-10,10
pair:reached <price>|-11,11
pair:read <price>|-7,7
pair:received <price>|-5,5
pair:reckons <price>|7,-7
pair:reel <price>|-7,7
pair:refund <price>|2,-2
pair:refunded <price>|3,-3
pair:regalo di|4,-4
pair:registration <price>|4,-4
pair:release <price>|-6,6
pair:renewal <price>|5,-5
pair:replacing the|6,-6
pair:reso <price>|-8,8
pair:restano <price>|-4,4
pair:rete <price>|7,-7
pair:retire at|-6,6
pair:return <price>|6,-6
pair:ricaricato la|5,-5
pair:rice <price>|5,-5
pair:ricevuti <price>|-5,5
pair:ricevuto il|5,-5
pair:rimborso <price>|4,-4
pair:rimborso del|-16,16
pair:riparato <price>|6,-6
pair:riposo <price>|-6,6
pair:rises to|11,-11
pair:risparmiare <price>|5,-5
pair:ritirati <price>|4,-4
pair:ritorno <price>|-16,16
pair:rode the|-5,5
pair:roll <price>|8,-8
pair:rolls <price>|7,-7
pair:roof <price>|13,-13
pair:room <price>|-12,12
pair:room in|9,-9
pair:room is|-10,10
pair:rope <price>|6,-6
pair:roughly <price>|6,-6
pair:round <price>|3,-3
pair:run ,|5,-5
pair:s #|-10,10
pair:s <price>|4,-4
pair:s a|9,-9
pair:s new|-5,5
pair:sacchi <price>|5,-5
pair:safe deposit|-7,7
pair:said <price>|17,-17
pair:saldato <price>|-8,8
pair:sale .|-10,10
pair:sale at|6,-6
pair:salito a|7,-7
pair:saranno <price>|7,-7
pair:save <price>|13,-13
pair:saved for|4,-4
pair:saw a|2,-2
pair:says <price>|3,-3
pair:says he|5,-5
pair:says the|-5,5
pair:scade il|2,-2
pair:scarpe da|-5,5
pair:sceso a|-14,14
pair:sciroppo <price>|6,-6
pair:scooter <price>|4,-4
pair:scooter for|5,-5
pair:score <price>|-5,5
pair:scored <price>|-5,5
pair:season .|6,-6
pair:seat <price>|-4,4
pair:second hand|3,-3
pair:seduta <price>|-8,8
pair:seen a|7,-7
pair:segna <price>|-13,13
pair:sent ,|7,-7
pair:sent <price>|-4,4
pair:sent me|-6,6
pair:sent my|-5,5
pair:sent the|3,-3
pair:sent to|3,-3
pair:sera .|-7,7
pair:service <price>|13,-13
pair:service at|-12,12
pair:session <price>|-4,4
pair:set <price>|-5,5
pair:settimana .|-4,4
pair:settimana <price>|-9,9
pair:share <price>|6,-6
pair:sharpened <price>|5,-5
pair:she s|8,-8
pair:she was|-6,6
pair:shoes <price>|-5,5
pair:short by|6,-6
pair:si e|7,-7
pair:siamo a|-8,8
pair:sitting at|6,-6
pair:sitting on|6,-6
pair:size #|12,-12
pair:skipped the|12,-12
pair:sm #|6,-6
pair:smalto <price>|-6,6
pair:so far|5,-5
pair:so i|5,-5
pair:so that|-6,6
pair:socks <price>|7,-7
pair:soda <price>|-8,8
pair:sofa at|6,-6
pair:sold <price>|-6,6
pair:sold a|3,-3
pair:solo <price>|7,-7
pair:son got|-5,5
pair:sono <price>|-4,4
pair:sono arrivati|5,-5
pair:sono fatta|4,-4
pair:sono sotto|8,-8
pair:sotto di|5,-5
pair:spend <price>|4,-4
pair:spendere <price>|7,-7
pair:spent <price>|3,-3
pair:spent the|9,-9
pair:spesa al|5,-5
pair:spesi <price>|2,-2
pair:speso <price>|2,-2
pair:sportello <price>|-8,8
pair:spostati <price>|3,-3
pair:spotify <price>|-5,5
pair:spray <price>|10,-10
pair:sta <price>|8,-8
pair:sta sui|8,-8
pair:stand <price>|-16,16
pair:standing_desk <price>|7,-7
pair:stands at|-4,4
pair:stanza <price>|-13,13
pair:stanza a|11,-11
pair:stare sotto|6,-6
pair:start at|18,-18
pair:stava a|7,-7
pair:steam <price>|-11,11
pair:still #|15,-15
pair:still outstanding|-5,5
pair:still to_pay|3,-3
pair:still_owes me|4,-4
pair:stipendio di|4,-4
pair:stivali <price>|-14,14
pair:straps <price>|5,-5
pair:strisce_blu <price>|5,-5
pair:studio <price>|7,-7
pair:studio a|5,-5
pair:su #|-15,15
pair:su <price>|-8,8
pair:su amazon|6,-6
pair:su misura|10,-10
pair:su vinted|4,-4
pair:sub <price>|-4,4
pair:subs <price>|9,-9
pair:sugar <price>|-6,6
pair:sul <price>|-7,7
pair:sul conto|12,-12
pair:sul mio|7,-7
pair:sul tavolo|6,-6
pair:sulla carta|8,-8
pair:suoi <price>|5,-5
pair:table <price>|-4,4
pair:tachipirina <price>|-10,10
pair:taglia #|4,-4
pair:taglia <price>|-6,6
pair:take <price>|-5,5
pair:takes <price>|-9,9
pair:tape <price>|11,-11
pair:tappeto a|6,-6
pair:target <price>|2,-2
pair:tavolo <price>|-11,11
pair:tax refund|5,-5
pair:te e|6,-6
pair:teacher s|5,-5
pair:teacher training|-7,7
pair:tent .|6,-6
pair:tessera del|5,-5
pair:test <price>|4,-4
pair:thanks to|8,-8
pair:that i|-5,5
pair:that s|3,-3
pair:the #|1,-1
pair:the <price>|14,-14
pair:the <read>|6,-6
pair:the account|5,-5
pair:the air_fryer|7,-7
pair:the airport|-3,3
pair:the baby|-6,6
pair:the back|-3,3
pair:the band|6,-6
pair:the bank|-10,10
pair:the bathroom|8,-8
pair:the bed|9,-9
pair:the building|8,-8
pair:the bus|4,-4
pair:the cafe|-3,3
pair:the car_park|5,-5
pair:the car|6,-6
pair:the cash|-8,8
pair:the casino|5,-5
pair:the catalogue|10,-10
pair:the cat|-6,6
pair:the chiropodist|10,-10
pair:the city|-4,4
pair:the class|-6,6
pair:the clinic|-6,6
pair:the club|-5,5
pair:the couch|7,-7
pair:the council|4,-4
pair:the counter|4,-4
pair:the day|-4,4
pair:the dentist|4,-4
pair:the doctor|5,-5
pair:the dog|-3,3
pair:the dress|4,-4
pair:the driver|-5,5
pair:the fair|-5,5
pair:the ferry|-5,5
pair:the first_time|-4,4
pair:the flat|5,-5
pair:the gallery|-4,4
pair:the garden_centre|-4,4
pair:the gate|4,-4
pair:the groceries|7,-7
pair:the guest|-8,8
pair:the hearing|-7,7
pair:the hedge|5,-5
pair:the hospital|-6,6
pair:the jeweller|7,-7
pair:the job|-5,5
pair:the kitchen|4,-4
pair:the last|-5,5
pair:the library|-5,5
pair:the lift|-10,10
pair:the loft|6,-6
pair:the market|12,-12
pair:the match|11,-11
pair:the matinee|-9,9
pair:the middle|5,-5
pair:the month|3,-3
pair:the museum|10,-10
pair:the new|-7,7
pair:the night|7,-7
pair:the office|3,-3
pair:the old|5,-5
pair:the other|7,-7
pair:the pier|-5,5
pair:the pitch|-10,10
pair:the post|5,-5
pair:the pub|-13,13
pair:the rain|5,-5
pair:the roof|4,-4
pair:the room|-6,6
pair:the sale|5,-5
pair:the same|3,-3
pair:the school|3,-3
pair:the second|-4,4
pair:the shop|3,-3
pair:the show|4,-4
pair:the sofa|6,-6
pair:the spaniel|-6,6
pair:the studio|11,-11
pair:the suit|7,-7
pair:the taxi|10,-10
pair:the tin|13,-13
pair:the trailer|4,-4
pair:the tram|11,-11
pair:the truck|-9,9
pair:the vet|-5,5
pair:the village|5,-5
pair:the watch|7,-7
pair:the way|3,-3
pair:the website|4,-4
pair:the weekend|6,-6
pair:the week|5,-5
pair:the whole|-4,4
pair:the year|-3,3
pair:the young|-8,8
pair:the_end of|3,-3
pair:there s|6,-6
pair:they gave|-8,8
pair:this month|4,-4
pair:this quarter|6,-6
pair:this season|-10,10
pair:through the|-6,6
pair:ticket <price>|-9,9
pair:tickets <price>|2,-2
pair:till <read>|7,-7
pair:tip <price>|-7,7
pair:tipped <price>|-6,6
pair:tipped the|4,-4
pair:to #|-10,10
pair:to <price>|-7,7
pair:to come|4,-4
pair:to go|-5,5
pair:to last|13,-13
pair:to look|6,-6
pair:to me|2,-2
pair:to my|6,-6
pair:to personal|5,-5
pair:to the|2,-2
pair:to_pay <price>|3,-3
pair:token <price>|-6,6
pair:told her|7,-7
pair:told him|9,-9
pair:told the|5,-5
pair:tolti <price>|-5,5
pair:too good|7,-7
pair:took <price>|10,-10
pair:took <read>|-7,7
pair:took the|5,-5
pair:top <price>|-14,14
pair:top_up <price>|2,-2
pair:torneo <price>|7,-7
pair:torneo di|5,-5
pair:tra un|4,-4
pair:trailer <price>|-10,10
pair:train <price>|-14,14
pair:train to|4,-4
pair:training <price>|-7,7
pair:tram <price>|-8,8
pair:transferred <price>|3,-3
pair:trasferiti <price>|4,-4
pair:treno <price>|-6,6
pair:trip <price>|5,-5
pair:trovato <price>|-5,5
pair:truck stop|6,-6
pair:trying to|6,-6
pair:turned up|-4,4
pair:turno <price>|-8,8
pair:tutti <price>|4,-4
pair:tutti_i <price>|-7,7
pair:tutto compreso|6,-6
pair:twice a|-10,10
pair:umbrella <price>|6,-6
pair:un <price>|-13,13
pair:un cliente|5,-5
pair:un collega|-9,9
pair:un fondo|6,-6
pair:una volta|-9,9
pair:under <price>|-5,5
pair:until the|8,-8
pair:up a|10,-10
pair:up for|5,-5
pair:up from|-8,8
pair:up to|6,-6
pair:us ,|5,-5
pair:us <price>|-7,7
pair:usata <price>|4,-4
pair:usato <price>|8,-8
pair:uscita con|-6,6
pair:va in|-5,5
pair:van <price>|11,-11
pair:venduto il|4,-4
pair:venuta <price>|-4,4
pair:verrebbe <price>|6,-6
pair:versato <price>|1,-1
pair:viaggio .|5,-5
pair:vicino <price>|-4,4
pair:vicino al|6,-6
pair:viene <price>|10,-10
pair:vino <price>|-5,5
pair:vinto #|-12,12
pair:vista <price>|5,-5
pair:vista a|10,-10
pair:visto <price>|-5,5
pair:visto a|3,-3
pair:visto un|4,-4
pair:vitamin d|7,-7
pair:vodafone <price>|5,-5
pair:voglio <price>|5,-5
pair:voglio arrivare|4,-4
pair:vogliono <price>|10,-10
pair:volo <price>|-12,12
pair:volo az|-11,11
pair:volo per|13,-13
pair:vuole <price>|8,-8
pair:vuole il|-9,9
pair:w #|5,-5
pair:waiting_for the|-9,9
pair:walk <price>|-7,7
pair:walk the|-6,6
pair:walked away|9,-9
pair:want <price>|-2,2
pair:want the|6,-6
pair:want_to be|-6,6
pair:want_to have|6,-6
pair:wants <price>|8,-8
pair:was #|7,-7
pair:was <read>|6,-6
pair:was paid|3,-3
pair:wash <price>|-7,7
pair:watch ,|8,-8
pair:water <price>|-5,5
pair:wax <price>|4,-4
pair:we got|-4,4
pair:we had|-9,9
pair:we have|-5,5
pair:we made|-6,6
pair:we paid|-7,7
pair:we took|-4,4
pair:week #|-4,4
pair:week .|-4,4
pair:week <price>|-5,5
pair:weekend <price>|4,-4
pair:went <price>|-7,7
pair:went for|3,-3
pair:were <price>|7,-7
pair:wheel <price>|-7,7
pair:which is|-5,5
pair:who is|-7,7
pair:whole <price>|-7,7
pair:wifi <price>|5,-5
pair:will get|6,-6
pair:will_be <price>|7,-7
pair:wipes <price>|4,-4
pair:with #|3,-3
pair:with <price>|6,-6
pair:with my|3,-3
pair:with the|10,-10
pair:with_a <price>|11,-11
pair:withdrew <price>|6,-6
pair:won <price>|13,-13
pair:would_be <price>|8,-8
pair:would_cost <price>|5,-5
pair:would_have been|-6,6
pair:x #|1,-1
pair:x <price>|-6,6
pair:x il|2,-2
pair:x i|8,-8
pair:x la|5,-5
pair:x mamma|5,-5
pair:year ,|-4,4
pair:year .|-10,10
pair:year <price>|-9,9
pair:yoga <price>|-7,7
pair:zia .|6,-6
role:about|2,-2
role:ago|4,-4
role:ambiguous|-2,2
role:and|2,-2
role:arrival|2,-2
role:article=definite|1,-1
role:article=indefinite|4,-4
role:article|1,-1
role:asideNext|5,-5
role:asidePrevious|5,-5
role:auxiliary|3,-3
role:between|3,-3
role:bill|11,-11
role:cent=GBP|-4,4
role:client|3,-3
role:clock|-1,1
role:contrast|7,-7
role:copula|-4,4
role:correction=surely|10,-10
role:correction|6,-6
role:currencyLetter|4,-4
role:currency|9,-9
role:day=-1|8,-8
role:day=0|-2,2
role:day=1|-4,4
role:deadline=by|-3,3
role:deadline=due|-4,4
role:deadline=until|8,-8
role:deadline|-2,2
role:dealing|-1,1
role:declares=goals|2,-2
role:declares=money|3,-3
role:declares=work|-2,2
role:declares|4,-4
role:destined=courses|2,-2
role:destined=pets|-3,3
role:destined=presents|6,-6
role:destined=vehicle|-4,4
role:destined=work|2,-2
role:dimension|-11,11
role:dispenser|3,-3
role:each|5,-5
role:every|2,-2
role:exercise|-13,13
role:expense=beauty|9,-9
role:expense=bills|4,-4
role:expense=books|1,-1
role:expense=charity|3,-3
role:expense=childcare|13,-13
role:expense=clothes|7,-7
role:expense=coffee|3,-3
role:expense=courses|-2,2
role:expense=dentist|7,-7
role:expense=doctor|3,-3
role:expense=drinks|2,-2
role:expense=electricity|2,-2
role:expense=electronics|4,-4
role:expense=family|4,-4
role:expense=fees|10,-10
role:expense=fines|7,-7
role:expense=flights|6,-6
role:expense=food|4,-4
role:expense=fuel|7,-7
role:expense=furniture|-2,2
role:expense=games|6,-6
role:expense=garden|-2,2
role:expense=groceries|-2,2
role:expense=hair|9,-9
role:expense=health|11,-11
role:expense=heating|2,-2
role:expense=hobbies|-1,1
role:expense=home|1,-1
role:expense=leisure|3,-3
role:expense=materials|-2,2
role:expense=optician|4,-4
role:expense=other|-2,2
role:expense=parking|3,-3
role:expense=pets|-4,4
role:expense=phone|4,-4
role:expense=presents|2,-2
role:expense=repairs|2,-2
role:expense=restaurant|-2,2
role:expense=school|7,-7
role:expense=shopping|4,-4
role:expense=snacks|2,-2
role:expense=software|4,-4
role:expense=sport|-2,2
role:expense=streaming|2,-2
role:expense=takeaway|6,-6
role:expense=taxes|4,-4
role:expense=taxi|3,-3
role:expense=therapy|2,-2
role:expense=tobacco|5,-5
role:expense=toiletries|6,-6
role:expense=tolls|8,-8
role:expense=tools|3,-3
role:expense=vehicle|2,-2
role:expense=vet|2,-2
role:expense|4,-4
role:feast=12-25|7,-7
role:feast|8,-8
role:filler|3,-3
role:for|4,-4
role:fraction=0.25|-3,3
role:fraction|-3,3
role:gaining=made|-4,4
role:gaining|-2,2
role:generic|3,-3
role:give|4,-4
role:goals=3|-2,2
role:goals|-3,3
role:heading=goals|4,-4
role:heading=life|-2,2
role:heading=money|4,-4
role:heading=note|-3,3
role:heading=training|7,-7
role:heading|3,-3
role:health=1|-1,1
role:health=2|3,-3
role:health=3|-3,3
role:healthKind=measurement|-11,11
role:healthKind=medicine|-4,4
role:healthKind=symptom|-4,4
role:healthKind=visit|-1,1
role:healthKind|-3,3
role:health|-4,4
role:hence|-2,2
role:hour=1|-2,2
role:hour|-2,2
role:inLanes|-4,4
role:income=bonus|8,-8
role:income=gifts|4,-4
role:income=interest|3,-3
role:income=investments|4,-4
role:income=other|9,-9
role:income=pension|1,-1
role:income=refund|4,-4
role:income=salary|14,-14
role:income=sales|5,-5
role:income=tips|2,-2
role:income=work|2,-2
role:income|13,-13
role:intention=3|2,-2
role:intention=5|-6,6
role:intention=6|1,-1
role:intention|-3,3
role:in|-2,2
role:kilos=1|-2,2
role:kilos|-5,5
role:label|-4,4
role:life=1|-1,1
role:life=3|-3,3
role:listed=future|4,-4
role:listed=infinitive|1,-1
role:listed=participle|-1,1
role:listed=past|1,-1
role:listed=word|1,-1
role:loan|-5,5
role:maybeCurrency=EUR|-2,2
role:maybeCurrency=GEL|4,-4
role:maybeCurrency=KRW|5,-5
role:maybeCurrency|3,-3
role:measure=pressure|-2,2
role:measure=weight|-5,5
role:measure|-5,5
role:meridiem=am|-3,3
role:meridiem=pm|-3,3
role:meridiem|-4,4
role:metres=1000|-2,2
role:metres=1609.344|4,-4
role:metres=1|-4,4
role:modal|4,-4
role:money=2|11,-11
role:money|7,-7
role:month|4,-4
role:mood=0|3,-3
role:mood=4|-3,3
role:mood|-1,1
role:negation|6,-6
role:note=2|-2,2
role:note=3|-5,5
role:note|-3,3
role:offer|18,-18
role:offset|-3,3
role:of|-3,3
role:on|3,-3
role:ordinalSuffix|5,-5
role:ordinal|-2,2
role:outcome=better|-3,3
role:outcome=worse|6,-6
role:outcome|3,-3
role:outward|1,-1
role:over|1,-1
role:owed=either|1,-1
role:owed=in|10,-10
role:owed=out|11,-11
role:owed|13,-13
role:own|-3,3
role:pace|-5,5
role:paperwork=invoice|-1,1
role:paperwork=quote|15,-15
role:paperwork|14,-14
role:pause|-2,2
role:payer|2,-2
role:period=days|4,-4
role:period=months|6,-6
role:period=weeks|2,-2
role:period=years|2,-2
role:person|1,-1
role:per|13,-13
role:plain|-1,1
role:point|-6,6
role:possessive|2,-2
role:pronoun=person|7,-7
role:pronoun=thing|4,-4
role:pronoun|-2,2
role:receive=perhaps|1,-1
role:receive=surely|9,-9
role:receive|3,-3
role:repay|3,-3
role:rescheduled|-2,2
role:scale=1000|-4,4
role:scale|-3,3
role:secondHand|9,-9
role:seconds=1|1,-1
role:seconds=3600|3,-3
role:seconds=60|2,-2
role:seconds|1,-1
role:self|2,-2
role:sets|-2,2
role:shop=beauty|6,-6
role:shop=books|5,-5
role:shop=charity|-10,10
role:shop=clothes|-1,1
role:shop=coffee|2,-2
role:shop=courses|-3,3
role:shop=drinks|-2,2
role:shop=electricity|5,-5
role:shop=electronics|11,-11
role:shop=events|6,-6
role:shop=family|-2,2
role:shop=furniture|5,-5
role:shop=garden|-3,3
role:shop=groceries|9,-9
role:shop=health|4,-4
role:shop=home|-1,1
role:shop=household|2,-2
role:shop=internet|4,-4
role:shop=lodging|3,-3
role:shop=materials|3,-3
role:shop=other|-6,6
role:shop=pets|-3,3
role:shop=pharmacy|6,-6
role:shop=phone|3,-3
role:shop=presents|1,-1
role:shop=repairs|-3,3
role:shop=restaurant|2,-2
role:shop=school|2,-2
role:shop=shopping|5,-5
role:shop=snacks|2,-2
role:shop=sport|-4,4
role:shop=takeaway|4,-4
role:shop=taxes|1,-1
role:shop=taxi|6,-6
role:shop=tools|5,-5
role:shop=transit|2,-2
role:shop=travel|3,-3
role:shop=vehicle|3,-3
role:shop=work|-5,5
role:shop|4,-4
role:short|-7,7
role:slimming|-3,3
role:spectator|2,-2
role:spend=bought|8,-8
role:spend=paid|11,-11
role:spend=returned|5,-5
role:spend|5,-5
role:sport|-7,7
role:stranger|5,-5
role:supposing|6,-6
role:take|-2,2
role:task|2,-2
role:tense=future|1,-1
role:tense=none|-1,1
role:tense=past|1,-1
role:tense|1,-1
role:thirdPerson|6,-6
role:times|-1,1
role:toMe=after|-1,1
role:toMe=before|-2,2
role:toMe|2,-2
role:to|-1,1
role:training=1|4,-4
role:training=2.5|-6,6
role:training=2|2,-2
role:training=3|-7,7
role:training|-2,2
role:transfer=deposit|4,-4
role:transfer=internal|8,-8
role:transfer=move|-1,1
role:transfer=withdraw|11,-11
role:transfer|8,-8
role:unit|-1,1
role:unlisted=future|8,-8
role:unlisted=infinitive|-6,6
role:unlisted=participle|1,-1
role:unlisted=past|-1,1
role:unlisted=word|2,-2
role:unspent=surely|10,-10
role:unspent|3,-3
role:wallet=account|9,-9
role:wallet=card|5,-5
role:wallet=cash|2,-2
role:wallet=savings|11,-11
role:wallet|10,-10
role:weekday|-6,6
role:which=last|-2,2
role:which=next|2,-2
role:which=this|-4,4
role:which|-1,1
role:with|-2,2
role:work=0.8|-5,5
role:work=1|-3,3
role:work=2.5|-2,2
role:work=3.5|-5,5
role:work=3|2,-2
side:after #|-6,6
side:after +|3,-3
side:after ,|6,-6
side:after .|-1,1
side:after /|5,-5
side:after <price>|1,-1
side:after <read>|-4,4
side:after a_night|5,-5
side:after a_notte|5,-5
side:after about|2,-2
side:after account|6,-6
side:after after|-2,2
side:after again|-5,5
side:after ai|2,-2
side:after al_bancomat|4,-4
side:after aldi|9,-9
side:after alla|5,-5
side:after al|-3,3
side:after amazon|4,-4
side:after ancora|-2,2
side:after and|-3,3
side:after anni|3,-3
side:after april|5,-5
side:after arrivati|3,-3
side:after aspetto|3,-3
side:after at|6,-6
side:after away|-3,3
side:after a|-2,2
side:after babysitting|7,-7
side:after bank|-3,3
side:after bar|-4,4
side:after bed|-4,4
side:after been|6,-6
side:after bene|-6,6
side:after best|-4,4
side:after boat|-4,4
side:after bonus|4,-4
side:after book|3,-3
side:after boots|4,-4
side:after bottle|5,-5
side:after boxes|-4,4
side:after buffer|7,-7
side:after busta|6,-6
side:after buste|-5,5
side:after bus|3,-3
side:after by|-1,1
side:after b|-5,5
side:after came_out|-7,7
side:after camera|-5,5
side:after came|-4,4
side:after cancelled|-6,6
side:after cans|-6,6
side:after can|4,-4
side:after card|1,-1
side:after carta|-2,2
side:after cash|6,-6
side:after checking|-4,4
side:after children|-4,4
side:after clienti|-5,5
side:after client|-7,7
side:after closed|-6,6
side:after coaching|5,-5
side:after coat|4,-4
side:after colazione|-6,6
side:after collected|-6,6
side:after comes|6,-6
side:after come|-2,2
side:after contanti|4,-4
side:after conto|7,-7
side:after contributi|-7,7
side:after con|-3,3
side:after corsa|-8,8
side:after course|-5,5
side:after credit|4,-4
side:after cut|-7,7
side:after c|-7,7
side:after da_pagare|2,-2
side:after dad|6,-6
side:after daily|-6,6
side:after dalla|6,-6
side:after dati|3,-3
side:after days|6,-6
side:after da|-2,2
side:after dei|2,-2
side:after delivery|5,-5
side:after della|2,-2
side:after delle|3,-3
side:after dell|3,-3
side:after del|1,-1
side:after detto|6,-6
side:after dice|-8,8
side:after did|6,-6
side:after dinner|4,-4
side:after discount|3,-3
side:after di|3,-3
side:after done|-4,4
side:after down|-9,9
side:after driving|6,-6
side:after due|5,-5
side:after d|3,-3
side:after each|6,-6
side:after early|-6,6
side:after entro|3,-3
side:after every|-4,4
side:after exam|-7,7
side:after fare|4,-4
side:after fatto|-3,3
side:after fee|3,-3
side:after felt|8,-8
side:after finance|7,-7
side:after fine|2,-2
side:after fitted|9,-9
side:after flat|-8,8
side:after follia|9,-9
side:after for|-2,2
side:after foto|-6,6
side:after from|3,-3
side:after full|-4,4
side:after game|-4,4
side:after gasolio|5,-5
side:after gas|2,-2
side:after gate|-4,4
side:after get|2,-2
side:after giornata|5,-5
side:after gli|-3,3
side:after golf|-6,6
side:after got|3,-3
side:after go|6,-6
side:after gradini|-6,6
side:after had|-6,6
side:after half|-3,3
side:after has|-4,4
side:after havent|4,-4
side:after ha|-11,11
side:after held|4,-4
side:after here|-5,5
side:after her|9,-9
side:after he|3,-3
side:after him|6,-6
side:after his|1,-1
side:after hospital|5,-5
side:after hour|5,-5
side:after house|2,-2
side:after ho|8,-8
side:after il|-4,4
side:after in_tutto|-5,5
side:after into|5,-5
side:after in|3,-3
side:after is|-5,5
side:after iva|3,-3
side:after i|-3,3
side:after just|6,-6
side:after keep|-4,4
side:after l_una|2,-2
side:after laptop|5,-5
side:after last|2,-2
side:after later|3,-3
side:after late|-6,6
side:after la|3,-3
side:after left|-4,4
side:after lent|-7,7
side:after le|6,-6
side:after lift|7,-7
side:after like|2,-2
side:after li|8,-8
side:after load|-6,6
side:after lol|4,-4
side:after look|5,-5
side:after lunch|4,-4
side:after l|-2,2
side:after mamma|5,-5
side:after mano|7,-7
side:after market|4,-4
side:after maybe|6,-6
side:after mercatino|-6,6
side:after mese|10,-10
side:after me|4,-4
side:after mia|-4,4
side:after mio|4,-4
side:after mi|-2,2
side:after month|-4,4
side:after more|-7,7
side:after morning|-6,6
side:after museum|5,-5
side:after myself|-4,4
side:after my|-1,1
side:after m|5,-5
side:after name|4,-4
side:after nd|3,-3
side:after nearly|-7,7
side:after needs|-5,5
side:after need|-6,6
side:after negozio|-7,7
side:after nella|-3,3
side:after netti|6,-6
side:after never|-6,6
side:after night|-2,2
side:after non|5,-5
side:after now|3,-3
side:after no|5,-5
side:after off|2,-2
side:after of|-11,11
side:after oil|-4,4
side:after old|6,-6
side:after olio|-5,5
side:after only|-6,6
side:after on|1,-1
side:after other|4,-4
side:after our|5,-5
side:after out|5,-5
side:after over|-2,2
side:after owed|4,-4
side:after pagati|2,-2
side:after paid|6,-6
side:after painting|-6,6
side:after pair|-3,3
side:after parte|7,-7
side:after paypal|2,-2
side:after per_le|-5,5
side:after per|4,-4
side:after photos|-4,4
side:after pie|-5,5
side:after pizza|4,-4
side:after plant|-5,5
side:after plus|5,-5
side:after posto|-5,5
side:after post|8,-8
side:after presi|4,-4
side:after pub|-6,6
side:after quarter|4,-4
side:after quasi|-6,6
side:after quello|-6,6
side:after raffle|5,-5
side:after received|2,-2
side:after regalo|4,-4
side:after rent|2,-2
side:after rifare|-4,4
side:after right|-6,6
side:after rinnovo|5,-5
side:after rose|-9,9
side:after saved|4,-4
side:after savings|2,-2
side:after scade|3,-3
side:after scaduta|-6,6
side:after sconto|4,-4
side:after season|3,-3
side:after see|3,-3
side:after sento|5,-5
side:after sent|3,-3
side:after sera|-6,6
side:after settimana|3,-3
side:after shares|5,-5
side:after she|3,-3
side:after shop|5,-5
side:after siamo|5,-5
side:after since|3,-3
side:after si|-7,7
side:after sogno|8,-8
side:after solo|-2,2
side:after sono|-3,3
side:after sotto|-4,4
side:after so|-5,5
side:after spesa|5,-5
side:after still|-3,3
side:after subs|-8,8
side:after sulla|-2,2
side:after sul|1,-1
side:after summer|5,-5
side:after suo|6,-6
side:after su|2,-2
side:after s|-4,4
side:after take|4,-4
side:after tavola|-7,7
side:after taxi|3,-3
side:after tax|2,-2
side:after term|-3,3
side:after test|-8,8
side:after that|4,-4
side:after them|-7,7
side:after then|-6,6
side:after they|2,-2
side:after think|5,-5
side:after this|-1,1
side:after through|6,-6
side:after ticket|9,-9
side:after till|3,-3
side:after tips|8,-8
side:after tip|3,-3
side:after took|-5,5
side:after total|-4,4
side:after to|3,-3
side:after tram|4,-4
side:after trip|4,-4
side:after tutti|-6,6
side:after una|-3,3
side:after under|-3,3
side:after until|-4,4
side:after un|1,-1
side:after uova|-4,4
side:after up|4,-4
side:after us|2,-2
side:after van|4,-4
side:after va|-6,6
side:after vediamo|3,-3
side:after visits|-8,8
side:after voce|5,-5
side:after volo|4,-4
side:after volta|-6,6
side:after waiting|5,-5
side:after walked|8,-8
side:after wants|-5,5
side:after was|-2,2
side:after watch|4,-4
side:after water|-4,4
side:after wedding|-4,4
side:after weekend|-5,5
side:after week|1,-1
side:after went|4,-4
side:after we|11,-11
side:after when|-3,3
side:after which|-3,3
side:after while|-5,5
side:after who|4,-4
side:after will|-5,5
side:after wishlist|-8,8
side:after without|-7,7
side:after with|6,-6
side:after work|-5,5
side:after x|-2,2
side:after zia|4,-4
side:before !|3,-3
side:before "|-6,6
side:before +|-2,2
side:before ,|-2,2
side:before -|-5,5
side:before .|9,-9
side:before :|4,-4
side:before <price>|-9,9
side:before <read>|3,-3
side:before =|-5,5
side:before abbonamento|-2,2
side:before acconto|2,-2
side:before advertised|8,-8
side:before ad|4,-4
side:before affitto|5,-5
side:before after|-7,7
side:before against|6,-6
side:before agency|2,-2
side:before agent|3,-3
side:before agenzia|6,-6
side:before aim|6,-6
side:before ai|-2,2
side:before alarm|-7,7
side:before albergo|6,-6
side:before ale|-5,5
side:before allarme|-9,9
side:before alla|-4,4
side:before alle|2,-2
side:before allora|-3,3
side:before allowance|4,-4
side:before allo|-3,3
side:before alto|-10,10
side:before altri|2,-2
side:before altro|7,-7
side:before alzare|6,-6
side:before al|2,-2
side:before amazon|-2,2
side:before amp|-4,4
side:before am|-3,3
side:before ancora|7,-7
side:before andare|-6,6
side:before and|10,-10
side:before anello|-6,6
side:before anni|-3,3
side:before anno|4,-4
side:before annuale|2,-2
side:before another|3,-3
side:before anticipo|3,-3
side:before apartment|-3,3
side:before appena|4,-4
side:before are|-7,7
side:before armadietto|-3,3
side:before army|6,-6
side:before around|5,-5
side:before arrivare|-5,5
side:before arrivata|4,-4
side:before arrivato|-10,10
side:before art|-4,4
side:before asciugamani|-5,5
side:before aspetto|-8,8
side:before assegno|2,-2
side:before asta|4,-4
side:before atm|2,-2
side:before at|-3,3
side:before aunt|4,-4
side:before auto|3,-3
side:before ava|4,-4
side:before average|-6,6
side:before avevo|-2,2
side:before avuto|6,-6
side:before avvocato|-3,3
side:before az|-7,7
side:before a|2,-2
side:before b_12|-7,7
side:before baby|-2,2
side:before back|-1,1
side:before bag|-2,2
side:before bait|6,-6
side:before banco|5,-5
side:before band|4,-4
side:before bank|1,-1
side:before bar|2,-2
side:before battello|-7,7
side:before battuto|-5,5
side:before been|-9,9
side:before belt|-7,7
side:before benzina|4,-4
side:before be|-8,8
side:before bianco|-5,5
side:before bid|4,-4
side:before biglietto|8,-8
side:before big|4,-4
side:before billy|-5,5
side:before bill|4,-4
side:before bins|4,-4
side:before blew|-3,3
side:before bloccato|-6,6
side:before blue|3,-3
side:before board|-4,4
side:before boat|5,-5
side:before body|3,-3
side:before bond|3,-3
side:before bonifico|3,-3
side:before bonus|4,-4
side:before book|5,-5
side:before boots|-3,3
side:before borrowed|3,-3
side:before borsa|5,-5
side:before bottles|3,-3
side:before bought|10,-10
side:before bowling|-5,5
side:before boxes|9,-9
side:before box|-5,5
side:before boy|-3,3
side:before break|-6,6
side:before bridal|-6,6
side:before budget|6,-6
side:before buggy|4,-4
side:before bug|-7,7
side:before buono|5,-5
side:before burro|5,-5
side:before bus|-9,9
side:before butcher|-9,9
side:before buy|7,-7
side:before by|-5,5
side:before b|3,-3
side:before caffe|3,-3
side:before calcetto|5,-5
side:before call_center|5,-5
side:before called|4,-4
side:before call|-5,5
side:before cambiati|-4,4
side:before cambiato|3,-3
side:before came_in|2,-2
side:before came_out|-4,4
side:before camera|7,-7
side:before came|-1,1
side:before campo|-4,4
side:before camp|8,-8
side:before canale|-7,7
side:before cancelled|9,-9
side:before cancello|-4,4
side:before candele|-4,4
side:before cane|3,-3
side:before canone|3,-3
side:before cantiere|3,-3
side:before cantina|-4,4
side:before caparra|2,-2
side:before cappotto|5,-5
side:before car_seat|-6,6
side:before cardigan|5,-5
side:before care|4,-4
side:before carta|6,-6
side:before cartucce|4,-4
side:before car|-2,2
side:before casa|-1,1
side:before cash|-5,5
side:before casio|-6,6
side:before cast|-5,5
side:before cat|-8,8
side:before caught|-5,5
side:before chain|-5,5
side:before charged|-3,3
side:before charges|6,-6
side:before checking|3,-3
side:before check|4,-4
side:before che|7,-7
side:before chiede|4,-4
side:before chiedono|3,-3
side:before chiedo|5,-5
side:before chiesa|-4,4
side:before chiesto|9,-9
side:before chili|-3,3
side:before chip|7,-7
side:before chiropodist|5,-5
side:before chiuso|-4,4
side:before christmas|2,-2
side:before cinema|2,-2
side:before claim|5,-5
side:before clean|7,-7
side:before cleared|-3,3
side:before cliente|2,-2
side:before client|3,-3
side:before closed|5,-5
side:before club|7,-7
side:before coach|-5,5
side:before coat|2,-2
side:before code|-6,6
side:before codice|-5,5
side:before coffee|3,-3
side:before collect|5,-5
side:before collega|2,-2
side:before come|2,-2
side:before commission|4,-4
side:before company|3,-3
side:before comprata|4,-4
side:before comprato|2,-2
side:before concert_tickets|7,-7
side:before concerto|-6,6
side:before concert|4,-4
side:before concime|-8,8
side:before concorrente|6,-6
side:before confirmation|-6,6
side:before congedo|-6,6
side:before contanti|5,-5
side:before contatore|-5,5
side:before conti|-7,7
side:before conto|4,-4
side:before contract|5,-5
side:before conversion|6,-6
side:before con|3,-3
side:before costato|3,-3
side:before costa|3,-3
side:before costs|2,-2
side:before costume|-3,3
side:before cost|5,-5
side:before cottage|3,-3
side:before council_tax|3,-3
side:before counted|-5,5
side:before count|-10,10
side:before course|9,-9
side:before cousin|4,-4
side:before cover|6,-6
side:before coworking|-3,3
side:before credito|3,-3
side:before credit|-3,3
side:before cricket|-4,4
side:before crocchette|3,-3
side:before cucina|-6,6
side:before cuffie|3,-3
side:before cup|-5,5
side:before customer|-3,3
side:before c|5,-5
side:before dai|-6,6
side:before dalla|2,-2
side:before dall|-3,3
side:before dal|-5,5
side:before danno|5,-5
side:before dare|3,-3
side:before dati|2,-2
side:before dato|2,-2
side:before daughter|-5,5
side:before day_rate|6,-6
side:before day|4,-4
side:before da|-1,1
side:before decided|9,-9
side:before deck|-4,4
side:before declined|7,-7
side:before della|2,-2
side:before delle|-1,1
side:before dello|3,-3
side:before dell|-3,3
side:before del|-10,10
side:before dentist|3,-3
side:before deposito|-7,7
side:before desk|-7,7
side:before detto|12,-12
side:before devo|6,-6
side:before dev|-5,5
side:before didnt|6,-6
side:before did|-6,6
side:before diesel|4,-4
side:before dimenticato|-4,4
side:before dinner|-4,4
side:before dip|5,-5
side:before disco|4,-4
side:before distributore|5,-5
side:before divano|7,-7
side:before di|3,-3
side:before dog|-6,6
side:before donation|2,-2
side:before done|-6,6
side:before door|-8,8
side:before dopo|-7,7
side:before doppia|5,-5
side:before doppi|-7,7
side:before dottoressa|-5,5
side:before down|2,-2
side:before draft|-7,7
side:before dress|6,-6
side:before drew|-3,3
side:before driver|6,-6
side:before drove|-6,6
side:before dry|-4,4
side:before dual|6,-6
side:before due|-3,3
side:before dug|-7,7
side:before dyson|3,-3
side:before d|4,-4
side:before e_di|2,-2
side:before each|4,-4
side:before earned|-5,5
side:before earns|8,-8
side:before earn|6,-6
side:before ed|5,-5
side:before eggs|6,-6
side:before egg|5,-5
side:before electric|5,-5
side:before ends|-17,17
side:before entrata|-3,3
side:before entro|-7,7
side:before entry|7,-7
side:before eravamo|-7,7
side:before era|-2,2
side:before er|-7,7
side:before esame|3,-3
side:before espresso|-7,7
side:before estimate|2,-2
side:before etsy|-4,4
side:before eutirox|-4,4
side:before exam|-3,3
side:before extension|-5,5
side:before extra|3,-3
side:before ex|6,-6
side:before e|-1,1
side:before fabbro|4,-4
side:before famiglia|4,-4
side:before family|-3,3
side:before fare|5,-5
side:before farina|-7,7
side:before farmacia|-3,3
side:before fatta|2,-2
side:before fatto|-5,5
side:before fatturare|5,-5
side:before fees|2,-2
side:before fee|6,-6
side:before ferry|5,-5
side:before festa|-4,4
side:before field|-5,5
side:before fiera|4,-4
side:before figlia|-7,7
side:before figlio|-3,3
side:before finally|2,-2
side:before fine|4,-4
side:before finisce|-5,5
side:before finish|-4,4
side:before finito|-4,4
side:before fino_al|4,-4
side:before fiori|4,-4
side:before fire|6,-6
side:before firm|5,-5
side:before first|-3,3
side:before flat|13,-13
side:before flex|-6,6
side:before flights|6,-6
side:before flight|-4,4
side:before float|11,-11
side:before fondo|4,-4
side:before forno|-3,3
side:before for|1,-1
side:before free|-4,4
side:before french|-5,5
side:before fridge|4,-4
side:before from|-3,3
side:before ft|3,-3
side:before full|8,-8
side:before fund|6,-6
side:before funeral|-4,4
side:before funivia|4,-4
side:before fuori|-3,3
side:before f|-8,8
side:before game|4,-4
side:before garage|-3,3
side:before garden|4,-4
side:before gasolio|-4,4
side:before gas|4,-4
side:before gate|-3,3
side:before gauge|-6,6
side:before gave|-4,4
side:before gel|5,-5
side:before gemma|6,-6
side:before gennaio|4,-4
side:before getting|-5,5
side:before gettoni|4,-4
side:before get|-7,7
side:before ghiaccio|4,-4
side:before giornaliera|8,-8
side:before giorni|-6,6
side:before giorno|-5,5
side:before gio|5,-5
side:before girato|-2,2
side:before giubbotto|-7,7
side:before give|5,-5
side:before gli|2,-2
side:before goal|-5,5
side:before goes_up_to|-6,6
side:before goes|7,-7
side:before going_to|4,-4
side:before going|-4,4
side:before gold|4,-4
side:before golf|4,-4
side:before good|-9,9
side:before got|1,-1
side:before grad|5,-5
side:before grandpa|-4,4
side:before grant|3,-3
side:before gran|-3,3
side:before groceries|4,-4
side:before guanti|-4,4
side:before guida|-3,3
side:before guy|6,-6
side:before gym|3,-3
side:before had|-6,6
side:before hallway|-8,8
side:before hand|3,-3
side:before hanno|4,-4
side:before has_to|-4,4
side:before has|6,-6
side:before have_to|3,-3
side:before have|5,-5
side:before ha|9,-9
side:before head|4,-4
side:before helmet|-8,8
side:before her|3,-3
side:before him|3,-3
side:before hire|3,-3
side:before his|4,-4
side:before hit|-5,5
side:before holding|-4,4
side:before home|7,-7
side:before hoodie|6,-6
side:before hospital|-4,4
side:before house|-5,5
side:before ho|1,-1
side:before hp|-6,6
side:before hydraulic|6,-6
side:before hype|-6,6
side:before h|4,-4
side:before i_miei|-2,2
side:before ibu|-9,9
side:before idea|7,-7
side:before ielts|-3,3
side:before il|-4,4
side:before in_offerta|4,-4
side:before in_vetrina|-4,4
side:before indennita|3,-3
side:before ingresso|-3,3
side:before inspection|-6,6
side:before internet|3,-3
side:before interno|-6,6
side:before into|-4,4
side:before invitati|-6,6
side:before invoiced|5,-5
side:before invoice|3,-3
side:before iron|-5,5
side:before iscrizione|2,-2
side:before iso|-7,7
side:before is|-7,7
side:before it|4,-4
side:before i|-4,4
side:before jab|-6,6
side:before job|2,-2
side:before jo|5,-5
side:before just|-5,5
side:before kebab|4,-4
side:before key|7,-7
side:before kids|6,-6
side:before kit|15,-15
side:before label|5,-5
side:before laboratorio|-2,2
side:before ladder|-7,7
side:before lad|-4,4
side:before laid|-6,6
side:before lampadine|-5,5
side:before landing|6,-6
side:before lasciato|4,-4
side:before laser|3,-3
side:before last|-6,6
side:before laundry|3,-3
side:before lavaggio|5,-5
side:before la|1,-1
side:before league|4,-4
side:before learn|-9,9
side:before lease|5,-5
side:before lecture|-6,6
side:before left|-4,4
side:before leggere|-5,5
side:before lenti|-6,6
side:before lent|4,-4
side:before leo|-3,3
side:before lessons|4,-4
side:before letto|-4,4
side:before lettura|-4,4
side:before let|6,-6
side:before lezione|-5,5
side:before lezioni|2,-2
side:before library|-3,3
side:before libri|4,-4
side:before licence|3,-3
side:before lift|-5,5
side:before limit|-7,7
side:before lisa|9,-9
side:before list|-5,5
side:before litri|8,-8
side:before littmann|5,-5
side:before li|-4,4
side:before ll|5,-5
side:before load|4,-4
side:before loan|2,-2
side:before local|-4,4
side:before locker|-2,2
side:before lock|-7,7
side:before loft|-4,4
side:before lottery|4,-4
side:before lotto|-2,2
side:before lot|-11,11
side:before low|-11,11
side:before lo|7,-7
side:before lucchetto|-6,6
side:before luce|-1,1
side:before lunch|-3,3
side:before l|-1,1
side:before macchina|4,-4
side:before machine|12,-12
side:before made|5,-5
side:before mamma|-4,4
side:before mandati|-3,3
side:before mandato|-3,3
side:before mantenimento|3,-3
side:before man|4,-4
side:before margherita|9,-9
side:before marito|5,-5
side:before matcha|5,-5
side:before match|-4,4
side:before maternita|-3,3
side:before matricola|-6,6
side:before matrimonio|3,-3
side:before max|-6,6
side:before meno|-4,4
side:before mensile|6,-6
side:before menu|4,-4
side:before mercato|2,-2
side:before mese|-5,5
side:before messo|2,-2
side:before meta|2,-2
side:before meter|-4,4
side:before mettere|5,-5
side:before metto|8,-8
side:before me|7,-7
side:before mi_deve|3,-3
side:before mi_hanno|-2,2
side:before mi_ha|-4,4
side:before mia|-2,2
side:before mine|4,-4
side:before minimo|9,-9
side:before mio|3,-3
side:before misura|3,-3
side:before mi|9,-9
side:before mobile|3,-3
side:before model|-4,4
side:before monitor|-5,5
side:before montati|-7,7
side:before monthly|3,-3
side:before month|4,-4
side:before mooring|-5,5
side:before moto|-6,6
side:before moved|-7,7
side:before multa|3,-3
side:before must|4,-4
side:before mutuo|-4,4
side:before myself|6,-6
side:before my|-3,3
side:before m|-5,5
side:before nearly|9,-9
side:before needs_to|-6,6
side:before needs|-4,4
side:before need|3,-3
side:before negozio|10,-10
side:before neighbour|6,-6
side:before nella|3,-3
side:before neri|5,-5
side:before never|-4,4
side:before new|7,-7
side:before next|7,-7
side:before ne|-13,13
side:before niente|5,-5
side:before nights|-4,4
side:before night|2,-2
side:before nipote|-4,4
side:before noleggio|4,-4
side:before nolo|3,-3
side:before nonna|-6,6
side:before non|5,-5
side:before notaio|5,-5
side:before notte|-2,2
side:before notturno|-8,8
side:before nozze|-4,4
side:before no|-10,10
side:before number|-3,3
side:before numero|-7,7
side:before nuove|4,-4
side:before nuovo|-4,4
side:before nuts|-3,3
side:before n|5,-5
side:before obiettivo|-2,2
side:before offered|5,-5
side:before offering|2,-2
side:before offerta|5,-5
side:before offer|3,-3
side:before offre|6,-6
side:before offrono|3,-3
side:before off|-4,4
side:before of|2,-2
side:before oil|4,-4
side:before old|4,-4
side:before olio|-2,2
side:before online|7,-7
side:before only|3,-3
side:before on|-3,3
side:before option|-5,5
side:before ordered|-3,3
side:before orders|5,-5
side:before order|2,-2
side:before orlo|5,-5
side:before oro|6,-6
side:before orto|-5,5
side:before os|-6,6
side:before our|-1,1
side:before out|6,-6
side:before oven|-3,3
side:before overdraft|6,-6
side:before owed|5,-5
side:before owes_me|-2,2
side:before owes|6,-6
side:before owe|4,-4
side:before own|-6,6
side:before pacchi|-4,4
side:before pacco|3,-3
side:before padlock|-5,5
side:before pagare|2,-2
side:before pagata|1,-1
side:before pagato|4,-4
side:before paga|8,-8
side:before paid|4,-4
side:before paint|-8,8
side:before palestra|3,-3
side:before pane|-5,5
side:before panini|5,-5
side:before parcella|-5,5
side:before parcheggio|-2,2
side:before partito|-4,4
side:before party|7,-7
side:before passed|4,-4
side:before pass|-4,4
side:before pasta|-4,4
side:before pastiera|-7,7
side:before pastiglie|6,-6
side:before patente|-5,5
side:before paying|3,-3
side:before pays|6,-6
side:before pay|-2,2
side:before pedaggio|4,-4
side:before pensione|-8,8
side:before per_le|2,-2
side:before persone|5,-5
side:before perso|2,-2
side:before per|4,-4
side:before pesa|-5,5
side:before petrol|4,-4
side:before pharmacy|-5,5
side:before phone|-2,2
side:before photos|5,-5
side:before photo|-5,5
side:before ph|-7,7
side:before piccola|5,-5
side:before picked_up|3,-3
side:before pickup|-4,4
side:before pieno|-6,6
side:before pietro|4,-4
side:before pin|-6,6
side:before pitch|-5,5
side:before piu|-2,2
side:before pizza|3,-3
side:before plan|5,-5
side:before played|-3,3
side:before poi|-8,8
side:before polizza|-2,2
side:before pool|3,-3
side:before portare|8,-8
side:before portata|-5,5
side:before portato|-3,3
side:before porta|-10,10
side:before porto|2,-2
side:before port|-7,7
side:before posizione|-7,7
side:before posta|4,-4
side:before posto_auto|-7,7
side:before posto|-3,3
side:before powder|5,-5
side:before po|-6,6
side:before prelevati|3,-3
side:before prelevato|2,-2
side:before prelievo|2,-2
side:before premio|5,-5
side:before prendere|-4,4
side:before prende|4,-4
side:before presa|-6,6
side:before presi|6,-6
side:before preso|-3,3
side:before pressione|4,-4
side:before prestito|4,-4
side:before preventivo|7,-7
side:before prev|5,-5
side:before prezzo|8,-8
side:before pre|-6,6
side:before priced|3,-3
side:before primo|6,-6
side:before printing|3,-3
side:before print|4,-4
side:before privata|5,-5
side:before private|5,-5
side:before promised|4,-4
side:before promozione|5,-5
side:before proprietario|4,-4
side:before pr|-9,9
side:before pulizie|-4,4
side:before pulled|-4,4
side:before punti|-6,6
side:before putting|11,-11
side:before put|5,-5
side:before p|-5,5
side:before quello|5,-5
side:before questo|-4,4
side:before queue|-8,8
side:before quotato|7,-7
side:before quota|-1,1
side:before quoted|4,-4
side:before quote|10,-10
side:before radio|-6,6
side:before raised|2,-2
side:before raise|3,-3
side:before ral|-11,11
side:before ran|-2,2
side:before rata|4,-4
side:before rate|-5,5
side:before rating|-9,9
side:before reached|-7,7
side:before reach|-7,7
side:before read|-5,5
side:before reckons|5,-5
side:before reel|-7,7
side:before reference|-6,6
side:before refund|2,-2
side:before ref|-7,7
side:before regalo|3,-3
side:before registration|2,-2
side:before rejected|6,-6
side:before renewal|5,-5
side:before rental|5,-5
side:before rent|7,-7
side:before repair|2,-2
side:before reparto|-4,4
side:before resa|-8,8
side:before reserve|9,-9
side:before reso|-6,6
side:before restano|3,-3
side:before restauro|4,-4
side:before retire|-6,6
side:before returned|1,-1
side:before return|5,-5
side:before re|4,-4
side:before ricaricato|3,-3
side:before ricevuta|2,-2
side:before ricevuto|3,-3
side:before rice|3,-3
side:before richiesta|5,-5
side:before right|-5,5
side:before rimandato|3,-3
side:before rimasti|8,-8
side:before rimborsato|2,-2
side:before rimborso|-5,5
side:before rinnovo|3,-3
side:before ripagato|-6,6
side:before riposo|-4,4
side:before rises|8,-8
side:before risparmiare|2,-2
side:before ristorante|-5,5
side:before ritirati|4,-4
side:before ritiro|3,-3
side:before river|-6,6
side:before rob|5,-5
side:before rode|-6,6
side:before rolled|-8,8
side:before roma|-4,4
side:before roof|4,-4
side:before rope|5,-5
side:before round|-3,3
side:before row|4,-4
side:before rug|4,-4
side:before sacco|-3,3
side:before said|9,-9
side:before salary|4,-4
side:before saldato|-1,1
side:before saldo|7,-7
side:before sale|2,-2
side:before salire|-8,8
side:before salone|4,-4
side:before salon|-4,4
side:before saltato|-4,4
side:before sal|6,-6
side:before sand|-5,5
side:before sara|5,-5
side:before satispay|3,-3
side:before save|6,-6
side:before savings|2,-2
side:before saw|7,-7
side:before scendere|-6,6
side:before sceso|-7,7
side:before sciarpa|4,-4
side:before sconto|-4,4
side:before scooter|5,-5
side:before scoperto|6,-6
side:before score|-5,5
side:before scrap|-4,4
side:before scrivania|7,-7
side:before scuola|3,-3
side:before seats|3,-3
side:before seat|3,-3
side:before secondo|5,-5
side:before second|-4,4
side:before sedia|4,-4
side:before seduta|3,-3
side:before seen|6,-6
side:before see|-5,5
side:before segna|-4,4
side:before sent|2,-2
side:before service|-4,4
side:before servizio|3,-3
side:before settembre|5,-5
side:before settimana|-5,5
side:before settled|2,-2
side:before sezione|-8,8
side:before se|4,-4
side:before share|4,-4
side:before shein|3,-3
side:before she|-4,4
side:before shoes|-3,3
side:before showing|8,-8
side:before shows|-5,5
side:before show|2,-2
side:before siamo|-9,9
side:before side|-3,3
side:before signor|3,-3
side:before since|-5,5
side:before sister|3,-3
side:before sitting|5,-5
side:before size|-3,3
side:before ski_pass|6,-6
side:before skip|-5,5
side:before slot|-10,10
side:before socks|3,-3
side:before sofa|-3,3
side:before sofia|3,-3
side:before sold|-1,1
side:before solo|3,-3
side:before some|3,-3
side:before sommelier|6,-6
side:before so|1,-1
side:before spare|3,-3
side:before spendere|7,-7
side:before spend|7,-7
side:before spent|6,-6
side:before spesa|3,-3
side:before sponsor|4,-4
side:before sportello|-3,3
side:before spostato|-3,3
side:before spotted|6,-6
side:before spray|3,-3
side:before squat|-4,4
side:before stagione|6,-6
side:before stampa|5,-5
side:before stands|-4,4
side:before stand|-3,3
side:before stare|6,-6
side:before started|-5,5
side:before starts|-7,7
side:before star|-5,5
side:before sta|7,-7
side:before steam|-4,4
side:before still_owes|3,-3
side:before stipendio|3,-3
side:before stivali|-3,3
side:before storage_unit|-5,5
side:before store|4,-4
side:before sto|3,-3
side:before streak|-7,7
side:before strips|4,-4
side:before stuck|-4,4
side:before studio|-2,2
side:before subs|5,-5
side:before sub|-11,11
side:before sugar|-7,7
side:before suit|5,-5
side:before sui|4,-4
side:before sulla|3,-3
side:before sul|1,-1
side:before suoi|6,-6
side:before supplier|-5,5
side:before su|8,-8
side:before swim|4,-4
side:before s|-4,4
side:before table|2,-2
side:before tagliati|-8,8
side:before taglia|3,-3
side:before taglio|3,-3
side:before tag|-8,8
side:before takes|-9,9
side:before take|-2,2
side:before takings|4,-4
side:before talked|4,-4
side:before tank|-5,5
side:before tape|5,-5
side:before tasca|-4,4
side:before taxi|5,-5
side:before tax|2,-2
side:before teacher|-3,3
side:before team|-4,4
side:before tea|3,-3
side:before tecnico|-3,3
side:before telecaster|5,-5
side:before telecomando|-7,7
side:before telefono|-2,2
side:before tenda|-5,5
side:before terminal|-5,5
side:before term|6,-6
side:before tessera|-2,2
side:before test|-2,2
side:before tetto|3,-3
side:before te|4,-4
side:before that|4,-4
side:before theatre|5,-5
side:before their|3,-3
side:before there|6,-6
side:before they|6,-6
side:before the|4,-4
side:before thinkpad|-11,11
side:before this|3,-3
side:before through|-5,5
side:before th|-2,2
side:before tickets|5,-5
side:before ticket|-2,2
side:before till|8,-8
side:before time|4,-4
side:before tim|-5,5
side:before tins|4,-4
side:before tipo|-6,6
side:before tips|-8,8
side:before tip|-7,7
side:before to_pay|2,-2
side:before toefl|-10,10
side:before told|8,-8
side:before toll|3,-3
side:before toner|-9,9
side:before took|5,-5
side:before top|-10,10
side:before tourist|5,-5
side:before tour|-2,2
side:before tovaglie|-7,7
side:before to|-3,3
side:before trade|3,-3
side:before traghetto|-2,2
side:before trailer|-5,5
side:before train|-3,3
side:before transfer|6,-6
side:before treno|-7,7
side:before tried|4,-4
side:before trovato|-3,3
side:before truck|-3,3
side:before try|-5,5
side:before tuned|-8,8
side:before turno|-5,5
side:before tutti|3,-3
side:before tutto|7,-7
side:before twins|-5,5
side:before tyres|-7,7
side:before tyre|4,-4
side:before ultimo|-5,5
side:before umidita|-8,8
side:before una|1,-1
side:before under|4,-4
side:before uniform|5,-5
side:before unit|8,-8
side:before un|-1,1
side:before upgrade|7,-7
side:before up|4,-4
side:before usata|5,-5
side:before usato|7,-7
side:before used|5,-5
side:before us|-9,9
side:before vaccino|4,-4
side:before value|-8,8
side:before vedere|-4,4
side:before venduto|3,-3
side:before verrebbe|3,-3
side:before vespa|-5,5
side:before ve|5,-5
side:before via|-2,2
side:before vicino|3,-3
side:before viene|5,-5
side:before vinti|2,-2
side:before vinto|2,-2
side:before visa|-4,4
side:before visit|4,-4
side:before visto|2,-2
side:before vita|-3,3
side:before vodafone|3,-3
side:before vogliono|7,-7
side:before voglio|-2,2
side:before voli|5,-5
side:before vorrei|5,-5
side:before v|4,-4
side:before wages|4,-4
side:before waiting_for|-7,7
side:before walked|-7,7
side:before wallet|6,-6
side:before want_to|-3,3
side:before wanted|3,-3
side:before wants|4,-4
side:before ward|-7,7
side:before warm|-5,5
side:before was|4,-4
side:before watch|5,-5
side:before water|-6,6
side:before wax|4,-4
side:before wedding|7,-7
side:before weekend|7,-7
side:before week|-3,3
side:before went|-5,5
side:before were|-2,2
side:before whole|-4,4
side:before who|-4,4
side:before will_be|4,-4
side:before will|5,-5
side:before windows|6,-6
side:before with|-3,3
side:before work|2,-2
side:before would_be|4,-4
side:before would_have|-5,5
side:before would|4,-4
side:before w|2,-2
side:before x|8,-8
side:before yamaha|6,-6
side:before year|-3,3
side:before yogurt|-5,5
side:before young|-4,4
side:before zara|-6,6
side:before zoo|4,-4
side:before zucchero|-4,4
side:large #|-5,5
side:large ,|4,-4
side:large .|4,-4
side:large <price>|4,-4
side:large <read>|-6,6
side:large about|6,-6
side:large account|2,-2
side:large affitto|2,-2
side:large agency|-5,5
side:large agenzia|6,-6
side:large aim|6,-6
side:large allarme|-6,6
side:large alla|4,-4
side:large all|2,-2
side:large altro|5,-5
side:large al|4,-4
side:large amazon|-6,6
side:large am|4,-4
side:large ancora|5,-5
side:large and|-9,9
side:large anticipo|4,-4
side:large are|-5,5
side:large arrivato|-4,4
side:large arrived|-4,4
side:large asta|5,-5
side:large as|3,-3
side:large at|-3,3
side:large away|-5,5
side:large a|4,-4
side:large bank|-5,5
side:large barca|4,-4
side:large base|7,-7
side:large bathroom|5,-5
side:large bed|7,-7
side:large been|-7,7
side:large before|3,-3
side:large bid|4,-4
side:large bike|6,-6
side:large boat|6,-6
side:large bonus|4,-4
side:large bought|5,-5
side:large box|-8,8
side:large buffer|7,-7
side:large by|7,-7
side:large came_in|5,-5
side:large came|2,-2
side:large card|-6,6
side:large carta|5,-5
side:large car|6,-6
side:large casa|2,-2
side:large case|-6,6
side:large cash|-4,4
side:large cassa|-7,7
side:large chair|6,-6
side:large chiesto|5,-5
side:large cliente|4,-4
side:large client|-4,4
side:large closed|-6,6
side:large code|-9,9
side:large codice|-8,8
side:large col|-5,5
side:large conti|-7,7
side:large conto|1,-1
side:large conversion|7,-7
side:large corpus|7,-7
side:large corso|-4,4
side:large cost|5,-5
side:large could|4,-4
side:large course|3,-3
side:large dal|-6,6
side:large day|-4,4
side:large da|17,-17
side:large deal|6,-6
side:large dei|-7,7
side:large dell|-2,2
side:large del|-9,9
side:large deposit|4,-4
side:large dice|5,-5
side:large didnt|-5,5
side:large did|3,-3
side:large di|4,-4
side:large done|-9,9
side:large door|-4,4
side:large dopo|-3,3
side:large dropped|7,-7
side:large due|-3,3
side:large earn|4,-4
side:large ends|-8,8
side:large entro|4,-4
side:large er|-8,8
side:large estimate|2,-2
side:large e|-5,5
side:large f_24|-4,4
side:large family|-4,4
side:large fatturare|5,-5
side:large felt|8,-8
side:large finisce|-7,7
side:large first|2,-2
side:large flat|13,-13
side:large flight|-7,7
side:large floor|9,-9
side:large for|2,-2
side:large friend|-5,5
side:large from|-6,6
side:large full|4,-4
side:large fund|3,-3
side:large gasolio|-5,5
side:large gas|-6,6
side:large gate|-3,3
side:large gave|5,-5
side:large get|5,-5
side:large gli|4,-4
side:large goal|-9,9
side:large golf|5,-5
side:large got|8,-8
side:large go|5,-5
side:large grant|3,-3
side:large had|-10,10
side:large hanno|3,-3
side:large has_to|-4,4
side:large has|-2,2
side:large have|-2,2
side:large ha|9,-9
side:large her|2,-2
side:large him|5,-5
side:large his|-4,4
side:large hit|-3,3
side:large home|9,-9
side:large house_deposit|4,-4
side:large house|4,-4
side:large ho|1,-1
side:large il|3,-3
side:large in|3,-3
side:large is|6,-6
side:large it|3,-3
side:large i|-7,7
side:large job|3,-3
side:large keep|5,-5
side:large key|7,-7
side:large laptop|5,-5
side:large last|-6,6
side:large la|8,-8
side:large le|2,-2
side:large line|6,-6
side:large load|-6,6
side:large loan|3,-3
side:large lo|3,-3
side:large lucchetto|-5,5
side:large l|-3,3
side:large macchina|3,-3
side:large machine|12,-12
side:large matricola|-6,6
side:large ma|3,-3
side:large mese|-7,7
side:large me|-6,6
side:large mi_ha|-3,3
side:large mid|5,-5
side:large mio|8,-8
side:large misura|7,-7
side:large mi|3,-3
side:large month|4,-4
side:large mortgage|4,-4
side:large my|5,-5
side:large m|7,-7
side:large negozio|5,-5
side:large nel|-5,5
side:large netti|3,-3
side:large never|-5,5
side:large new|8,-8
side:large next|7,-7
side:large non|-2,2
side:large notaio|3,-3
side:large now|8,-8
side:large no|-4,4
side:large number|-3,3
side:large numero|-5,5
side:large nuova|10,-10
side:large nuovo|9,-9
side:large obiettivo|7,-7
side:large offerta|5,-5
side:large of|-6,6
side:large on|1,-1
side:large ordine|-6,6
side:large out|-7,7
side:large over|4,-4
side:large own|7,-7
side:large paga|4,-4
side:large paid|1,-1
side:large parte|9,-9
side:large passed|-6,6
side:large payment|-7,7
side:large payroll|-5,5
side:large pays|5,-5
side:large pay|3,-3
side:large per|6,-6
side:large pin|-6,6
side:large piu|6,-6
side:large plan|7,-7
side:large pratica|-7,7
side:large premio|6,-6
side:large prende|5,-5
side:large preso|7,-7
side:large preventivo|3,-3
side:large prev|5,-5
side:large quotato|5,-5
side:large quoted|2,-2
side:large quote|2,-2
side:large raised|4,-4
side:large raise|5,-5
side:large ral|-14,14
side:large rate|6,-6
side:large received|1,-1
side:large reel|-11,11
side:large reference|-8,8
side:large refund|-4,4
side:large renewal|7,-7
side:large rent|5,-5
side:large roof|7,-7
side:large room|-7,7
side:large safe|-5,5
side:large salary|3,-3
side:large sal|9,-9
side:large saved|2,-2
side:large save|4,-4
side:large savings|4,-4
side:large saw|5,-5
side:large scala|5,-5
side:large season|4,-4
side:large segna|-6,6
side:large sent|-2,2
side:large service|-7,7
side:large settimana|4,-4
side:large shares|4,-4
side:large since|-4,4
side:large site|-8,8
side:large si|6,-6
side:large solo|4,-4
side:large sono|-7,7
side:large sotto|-6,6
side:large so|3,-3
side:large spent|2,-2
side:large stagione|11,-11
side:large stato|4,-4
side:large still|7,-7
side:large stipendio|3,-3
side:large studio|-3,3
side:large subs|-13,13
side:large sub|-6,6
side:large sul|-7,7
side:large su|8,-8
side:large table|5,-5
side:large tachipirina|-6,6
side:large take|5,-5
side:large takings|4,-4
side:large target|5,-5
side:large term|4,-4
side:large that|-8,8
side:large they|3,-3
side:large the|-5,5
side:large this|9,-9
side:large total|-5,5
side:large trailer|-6,6
side:large truck|-3,3
side:large turned|5,-5
side:large tutto|6,-6
side:large una|-5,5
side:large under|6,-6
side:large unit|5,-5
side:large un|-4,4
side:large usata|7,-7
side:large usato|3,-3
side:large used|4,-4
side:large vat|3,-3
side:large visto|-3,3
side:large voglio|5,-5
side:large volo|-6,6
side:large vorrei|5,-5
side:large want_to|7,-7
side:large wants|5,-5
side:large want|7,-7
side:large was|-5,5
side:large wedding|-3,3
side:large weekend|-9,9
side:large week|6,-6
side:large we|3,-3
side:large when|-6,6
side:large whole|-4,4
side:large windows|5,-5
side:large with|5,-5
side:large won|5,-5
side:large would|5,-5
side:large x|-3,3
side:large year|8,-8
sorts:# -|3,-3
sorts:# .|-6,6
sorts:# <expense>|9,-9
sorts:# <healthKind>|5,-5
sorts:# <label>|-2,2
sorts:# <listed=participle>|5,-5
sorts:# <listed=past>|5,-5
sorts:# <listed=word>|-4,4
sorts:# <mood>|-6,6
sorts:# <price>|-4,4
sorts:# <shop>|4,-4
sorts:# <task>|-4,4
sorts:# <unlisted=word>|-6,6
sorts:# and|-6,6
sorts:# anni|2,-2
sorts:# at|5,-5
sorts:# a|-5,5
sorts:# chili|3,-3
sorts:# days|9,-9
sorts:# da|5,-5
sorts:# d|6,-6
sorts:# ft|3,-3
sorts:# gradi|-6,6
sorts:# g|4,-4
sorts:# is|-3,3
sorts:# mesi|3,-3
sorts:# metri|4,-4
sorts:# months|2,-2
sorts:# m|4,-4
sorts:# nights|3,-3
sorts:# off|-5,5
sorts:# of|-2,2
sorts:# persone|5,-5
sorts:# per|-5,5
sorts:# pezzi|4,-4
sorts:# sacchi|3,-3
sorts:# th|-3,3
sorts:# to|-2,2
sorts:# volte|-3,3
sorts:# x|-8,8
sorts:# years|4,-4
sorts:+ <expense>|8,-8
sorts:, #|2,-2
sorts:, <expense>|-3,3
sorts:, <healthKind>|-12,12
sorts:, <listed=infinitive>|-5,5
sorts:, <listed=participle>|5,-5
sorts:, <listed=word>|-5,5
sorts:, <mood>|-2,2
sorts:, <person>|4,-4
sorts:, <price>|7,-7
sorts:, <read>|-6,6
sorts:, <shop>|-6,6
sorts:, <task>|5,-5
sorts:, <unlisted=past>|-5,5
sorts:, <unlisted=word>|-14,14
sorts:, <work>|-2,2
sorts:, and|1,-1
sorts:, aspetto|4,-4
sorts:, a|-3,3
sorts:, ci|7,-7
sorts:, da|-4,4
sorts:, for|-5,5
sorts:, it|8,-8
sorts:, i|-3,3
sorts:, just|-5,5
sorts:, la|3,-3
sorts:, mi|3,-3
sorts:, my|-5,5
sorts:, non|4,-4
sorts:, no|3,-3
sorts:, ricevuti|2,-2
sorts:, which|2,-2
sorts:- <price>|-4,4
sorts:. <unlisted=word>|5,-5
sorts:/ #|-6,6
sorts:: #|-6,6
sorts:: <listed=word>|-4,4
sorts:: <money>|4,-4
sorts:: <price>|-1,1
sorts:: <unlisted=word>|4,-4
sorts:<bill> ,|2,-2
sorts:<bill> .|-3,3
sorts:<bill> :|-3,3
sorts:<bill> <income>|2,-2
sorts:<bill> <label>|-5,5
sorts:<bill> <price>|2,-2
sorts:<bill> <shop>|3,-3
sorts:<bill> <unlisted=word>|4,-4
sorts:<bill> <work>|3,-3
sorts:<bill> da|2,-2
sorts:<bill> di|2,-2
sorts:<bill> for|2,-2
sorts:<bill> is|5,-5
sorts:<bill> of|3,-3
sorts:<exercise> <price>|-12,12
sorts:<expense> #|3,-3
sorts:<expense> +|5,-5
sorts:<expense> ,|-1,1
sorts:<expense> <bill>|2,-2
sorts:<expense> <expense>|-1,1
sorts:<expense> <income>|7,-7
sorts:<expense> <label>|-8,8
sorts:<expense> <listed=participle>|-4,4
sorts:<expense> <listed=past>|2,-2
sorts:<expense> <listed=word>|2,-2
sorts:<expense> <money>|3,-3
sorts:<expense> <mood>|4,-4
sorts:<expense> <paperwork>|8,-8
sorts:<expense> <payer>|-4,4
sorts:<expense> <person>|5,-5
sorts:<expense> <price>|5,-5
sorts:<expense> <read>|7,-7
sorts:<expense> <shop>|2,-2
sorts:<expense> <sport>|2,-2
sorts:<expense> <unlisted=infinitive>|-3,3
sorts:<expense> <unlisted=participle>|-5,5
sorts:<expense> <unlisted=word>|3,-3
sorts:<expense> <work>|-8,8
sorts:<expense> after|-3,3
sorts:<expense> al|6,-6
sorts:<expense> and|7,-7
sorts:<expense> are|-11,11
sorts:<expense> arrivato|7,-7
sorts:<expense> at|10,-10
sorts:<expense> a|2,-2
sorts:<expense> by|-8,8
sorts:<expense> che|2,-2
sorts:<expense> cost|2,-2
sorts:<expense> da|10,-10
sorts:<expense> della|-5,5
sorts:<expense> dell|-2,2
sorts:<expense> del|-4,4
sorts:<expense> di|-1,1
sorts:<expense> dopo|4,-4
sorts:<expense> for|4,-4
sorts:<expense> from|2,-2
sorts:<expense> fuori|5,-5
sorts:<expense> got|3,-3
sorts:<expense> has|2,-2
sorts:<expense> ha|2,-2
sorts:<expense> ho|-3,3
sorts:<expense> in|3,-3
sorts:<expense> is|-6,6
sorts:<expense> i|9,-9
sorts:<expense> la|5,-5
sorts:<expense> li|-7,7
sorts:<expense> lo|8,-8
sorts:<expense> made|5,-5
sorts:<expense> mi_ha|4,-4
sorts:<expense> non|5,-5
sorts:<expense> now|-6,6
sorts:<expense> no|-6,6
sorts:<expense> n|5,-5
sorts:<expense> of|2,-2
sorts:<expense> ora|-7,7
sorts:<expense> over|-5,5
sorts:<expense> per|-1,1
sorts:<expense> segna|-6,6
sorts:<expense> sono|-7,7
sorts:<expense> sulla|-5,5
sorts:<expense> su|2,-2
sorts:<expense> s|2,-2
sorts:<expense> the|7,-7
sorts:<expense> un|-3,3
sorts:<expense> up|11,-11
sorts:<expense> wants|-5,5
sorts:<expense> was|2,-2
sorts:<expense> x|9,-9
sorts:<healthKind> ,|-3,3
sorts:<healthKind> .|-3,3
sorts:<healthKind> <expense>|-3,3
sorts:<healthKind> <listed=word>|-5,5
sorts:<healthKind> <price>|1,-1
sorts:<healthKind> <read>|-3,3
sorts:<healthKind> and|4,-4
sorts:<healthKind> a|-3,3
sorts:<healthKind> da|-5,5
sorts:<healthKind> e|5,-5
sorts:<healthKind> in|5,-5
sorts:<healthKind> on|-8,8
sorts:<healthKind> s|3,-3
sorts:<income> ,|1,-1
sorts:<income> .|5,-5
sorts:<income> <bill>|-6,6
sorts:<income> <expense>|2,-2
sorts:<income> <label>|-9,9
sorts:<income> <listed=word>|2,-2
sorts:<income> <price>|12,-12
sorts:<income> <unlisted=word>|5,-5
sorts:<income> con|-5,5
sorts:<income> da|3,-3
sorts:<income> del|-6,6
sorts:<income> di|10,-10
sorts:<income> from|4,-4
sorts:<income> in|3,-3
sorts:<income> is|9,-9
sorts:<income> of|5,-5
sorts:<income> on|5,-5
sorts:<income> was|4,-4
sorts:<label> ,|-2,2
sorts:<label> :|5,-5
sorts:<label> <bill>|4,-4
sorts:<label> <expense>|-7,7
sorts:<label> <listed=word>|4,-4
sorts:<label> <price>|-10,10
sorts:<label> <shop>|-6,6
sorts:<label> <unlisted=word>|-6,6
sorts:<label> <work>|5,-5
sorts:<label> and|3,-3
sorts:<label> a|-3,3
sorts:<label> dell|-5,5
sorts:<label> del|-2,2
sorts:<label> di|-7,7
sorts:<label> e|2,-2
sorts:<label> for|-7,7
sorts:<label> of|-5,5
sorts:<listed=infinitive> <price>|-2,2
sorts:<listed=infinitive> un|-6,6
sorts:<listed=participle> ,|-5,5
sorts:<listed=participle> <listed=word>|6,-6
sorts:<listed=participle> <price>|-6,6
sorts:<listed=participle> <unlisted=word>|3,-3
sorts:<listed=participle> a|3,-3
sorts:<listed=participle> in|5,-5
sorts:<listed=participle> i|4,-4
sorts:<listed=participle> la|-4,4
sorts:<listed=participle> mi_ha|-6,6
sorts:<listed=past> #|-3,3
sorts:<listed=past> ,|4,-4
sorts:<listed=past> <price>|-7,7
sorts:<listed=past> at|3,-3
sorts:<listed=past> a|4,-4
sorts:<listed=past> for|-4,4
sorts:<listed=past> in|-4,4
sorts:<listed=past> it|5,-5
sorts:<listed=past> me|3,-3
sorts:<listed=past> myself|6,-6
sorts:<listed=past> on|3,-3
sorts:<listed=past> over|-6,6
sorts:<listed=past> the|7,-7
sorts:<listed=past> to|-9,9
sorts:<listed=past> up|5,-5
sorts:<listed=word> #|-5,5
sorts:<listed=word> ,|2,-2
sorts:<listed=word> .|-2,2
sorts:<listed=word> :|-2,2
sorts:<listed=word> <bill>|-4,4
sorts:<listed=word> <expense>|7,-7
sorts:<listed=word> <income>|4,-4
sorts:<listed=word> <label>|5,-5
sorts:<listed=word> <listed=infinitive>|7,-7
sorts:<listed=word> <listed=past>|5,-5
sorts:<listed=word> <money>|3,-3
sorts:<listed=word> <paperwork>|2,-2
sorts:<listed=word> <payer>|-4,4
sorts:<listed=word> <person>|-6,6
sorts:<listed=word> <price>|-1,1
sorts:<listed=word> <read>|-4,4
sorts:<listed=word> <shop>|-1,1
sorts:<listed=word> <task>|-3,3
sorts:<listed=word> <unlisted=participle>|4,-4
sorts:<listed=word> <unlisted=past>|6,-6
sorts:<listed=word> <unlisted=word>|8,-8
sorts:<listed=word> ai|6,-6
sorts:<listed=word> all|-5,5
sorts:<listed=word> al|-3,3
sorts:<listed=word> and|6,-6
sorts:<listed=word> at|-3,3
sorts:<listed=word> a|-1,1
sorts:<listed=word> back|2,-2
sorts:<listed=word> before|-5,5
sorts:<listed=word> con|3,-3
sorts:<listed=word> day|6,-6
sorts:<listed=word> da|6,-6
sorts:<listed=word> dei|4,-4
sorts:<listed=word> della|5,-5
sorts:<listed=word> del|7,-7
sorts:<listed=word> di|-5,5
sorts:<listed=word> down|-11,11
sorts:<listed=word> e|2,-2
sorts:<listed=word> from|-7,7
sorts:<listed=word> gave|-5,5
sorts:<listed=word> got|5,-5
sorts:<listed=word> had|-5,5
sorts:<listed=word> her|3,-3
sorts:<listed=word> him|7,-7
sorts:<listed=word> ho|4,-4
sorts:<listed=word> il|-2,2
sorts:<listed=word> in|-3,3
sorts:<listed=word> is|-1,1
sorts:<listed=word> la|-5,5
sorts:<listed=word> no|4,-4
sorts:<listed=word> of|7,-7
sorts:<listed=word> out|3,-3
sorts:<listed=word> paid|2,-2
sorts:<listed=word> per|-4,4
sorts:<listed=word> sotto|5,-5
sorts:<listed=word> sulla|6,-6
sorts:<listed=word> s|-5,5
sorts:<listed=word> that|3,-3
sorts:<listed=word> the|-2,2
sorts:<listed=word> to|-1,1
sorts:<listed=word> una|-5,5
sorts:<listed=word> up|2,-2
sorts:<listed=word> was|-7,7
sorts:<listed=word> with|-5,5
sorts:<money> .|2,-2
sorts:<money> <listed=word>|-7,7
sorts:<money> <price>|13,-13
sorts:<money> del|-5,5
sorts:<money> for|2,-2
sorts:<money> of|7,-7
sorts:<mood> .|-3,3
sorts:<mood> <expense>|-3,3
sorts:<mood> il|-6,6
sorts:<paperwork> #|6,-6
sorts:<paperwork> .|-7,7
sorts:<paperwork> <price>|3,-3
sorts:<paperwork> da|-9,9
sorts:<paperwork> for|3,-3
sorts:<paperwork> the|7,-7
sorts:<payer> .|4,-4
sorts:<payer> <expense>|-4,4
sorts:<payer> <listed=word>|-7,7
sorts:<payer> <price>|2,-2
sorts:<payer> <unlisted=word>|-3,3
sorts:<payer> e|4,-4
sorts:<payer> ha|7,-7
sorts:<payer> in|-5,5
sorts:<payer> s|7,-7
sorts:<payer> vuole|5,-5
sorts:<person> ,|7,-7
sorts:<person> .|2,-2
sorts:<person> :|-4,4
sorts:<person> <expense>|4,-4
sorts:<person> <listed=past>|-4,4
sorts:<person> <listed=word>|-3,3
sorts:<person> <price>|3,-3
sorts:<person> <shop>|-4,4
sorts:<person> <unlisted=past>|-4,4
sorts:<person> <unlisted=word>|11,-11
sorts:<person> and|-3,3
sorts:<person> asked|-7,7
sorts:<person> bought|5,-5
sorts:<person> di|2,-2
sorts:<person> e|-5,5
sorts:<person> gave|3,-3
sorts:<person> got|-5,5
sorts:<person> has|5,-5
sorts:<person> is|-6,6
sorts:<person> i|-7,7
sorts:<person> mi_ha|2,-2
sorts:<person> paid|3,-3
sorts:<person> sent|5,-5
sorts:<person> spent|4,-4
sorts:<person> who|-6,6
sorts:<person> won|7,-7
sorts:<price> !|-5,5
sorts:<price> #|-4,4
sorts:<price> +|3,-3
sorts:<price> ,|-4,4
sorts:<price> .|2,-2
sorts:<price> /|4,-4
sorts:<price> <expense>|-3,3
sorts:<price> <healthKind>|-5,5
sorts:<price> <income>|3,-3
sorts:<price> <label>|-9,9
sorts:<price> <listed=participle>|-7,7
sorts:<price> <listed=past>|-9,9
sorts:<price> <listed=word>|-8,8
sorts:<price> <mood>|-5,5
sorts:<price> <paperwork>|-8,8
sorts:<price> <payer>|-5,5
sorts:<price> <person>|-9,9
sorts:<price> <read>|4,-4
sorts:<price> <shop>|-9,9
sorts:<price> <sport>|-5,5
sorts:<price> <task>|-9,9
sorts:<price> <unlisted=participle>|-9,9
sorts:<price> <unlisted=past>|-3,3
sorts:<price> <unlisted=word>|-7,7
sorts:<price> <work>|-4,4
sorts:<price> a_night|6,-6
sorts:<price> a_notte|4,-4
sorts:<price> a_testa|-5,5
sorts:<price> across|-3,3
sorts:<price> after|-2,2
sorts:<price> again|-3,3
sorts:<price> al_giorno|3,-3
sorts:<price> alla|-3,3
sorts:<price> alle|3,-3
sorts:<price> all|-4,4
sorts:<price> al|9,-9
sorts:<price> ancora|3,-3
sorts:<price> and|-4,4
sorts:<price> as|3,-3
sorts:<price> at|7,-7
sorts:<price> a|10,-10
sorts:<price> back|6,-6
sorts:<price> before|-4,4
sorts:<price> by|-2,2
sorts:<price> cash|3,-3
sorts:<price> che|4,-4
sorts:<price> col|3,-3
sorts:<price> con|3,-3
sorts:<price> da_pagare|2,-2
sorts:<price> da_saldare|3,-3
sorts:<price> dalla|2,-2
sorts:<price> dal|-1,1
sorts:<price> della|2,-2
sorts:<price> dell|3,-3
sorts:<price> di|3,-3
sorts:<price> done|-5,5
sorts:<price> dopo|-3,3
sorts:<price> due|5,-5
sorts:<price> each|2,-2
sorts:<price> entro|-2,2
sorts:<price> extra|5,-5
sorts:<price> e|1,-1
sorts:<price> fine|8,-8
sorts:<price> for|6,-6
sorts:<price> from|6,-6
sorts:<price> g|-7,7
sorts:<price> ha|-8,8
sorts:<price> il|-2,2
sorts:<price> im|7,-7
sorts:<price> in_meno|5,-5
sorts:<price> into|5,-5
sorts:<price> in|1,-1
sorts:<price> is|-10,10
sorts:<price> i|3,-3
sorts:<price> l_una|2,-2
sorts:<price> la|2,-2
sorts:<price> left|3,-3
sorts:<price> l|6,-6
sorts:<price> nel|6,-6
sorts:<price> not|-4,4
sorts:<price> of|-10,10
sorts:<price> on|-1,1
sorts:<price> out_of|-4,4
sorts:<price> out|5,-5
sorts:<price> over|4,-4
sorts:<price> pagati|4,-4
sorts:<price> per|2,-2
sorts:<price> piu|3,-3
sorts:<price> plus|5,-5
sorts:<price> ricevuti|3,-3
sorts:<price> rounds_of|-5,5
sorts:<price> saved|3,-3
sorts:<price> scade|2,-2
sorts:<price> since|3,-3
sorts:<price> sotto|-7,7
sorts:<price> sulla|-3,3
sorts:<price> sul|3,-3
sorts:<price> su|-5,5
sorts:<price> till|4,-4
sorts:<price> to|2,-2
sorts:<price> troppo|6,-6
sorts:<price> una|-8,8
sorts:<price> un|3,-3
sorts:<price> va|-4,4
sorts:<price> was|3,-3
sorts:<price> while|-6,6
sorts:<read> ,|-1,1
sorts:<read> .|-4,4
sorts:<read> <expense>|6,-6
sorts:<read> <listed=word>|10,-10
sorts:<read> <price>|-1,1
sorts:<read> <read>|-1,1
sorts:<read> <unlisted=word>|-3,3
sorts:<read> <work>|3,-3
sorts:<read> al|-6,6
sorts:<read> a|4,-4
sorts:<read> di|-3,3
sorts:<read> era|-4,4
sorts:<read> e|2,-2
sorts:<read> ho|-5,5
sorts:<read> to|-4,4
sorts:<shop> #|-1,1
sorts:<shop> ,|11,-11
sorts:<shop> :|3,-3
sorts:<shop> <expense>|5,-5
sorts:<shop> <income>|-3,3
sorts:<shop> <label>|-9,9
sorts:<shop> <listed=past>|-7,7
sorts:<shop> <listed=word>|6,-6
sorts:<shop> <money>|4,-4
sorts:<shop> <person>|3,-3
sorts:<shop> <price>|5,-5
sorts:<shop> <read>|3,-3
sorts:<shop> <shop>|-3,3
sorts:<shop> <unlisted=participle>|6,-6
sorts:<shop> <work>|-2,2
sorts:<shop> account|3,-3
sorts:<shop> al|3,-3
sorts:<shop> at|-4,4
sorts:<shop> by|-9,9
sorts:<shop> carta|-6,6
sorts:<shop> con|4,-4
sorts:<shop> cost|5,-5
sorts:<shop> del|3,-3
sorts:<shop> e|-9,9
sorts:<shop> for|-3,3
sorts:<shop> has|-4,4
sorts:<shop> ha|2,-2
sorts:<shop> ho|-2,2
sorts:<shop> in|-3,3
sorts:<shop> is|-8,8
sorts:<shop> la|-5,5
sorts:<shop> mi_ha|2,-2
sorts:<shop> mia|-8,8
sorts:<shop> mi|-4,4
sorts:<shop> of|-7,7
sorts:<shop> on|2,-2
sorts:<shop> per|7,-7
sorts:<shop> s|2,-2
sorts:<shop> to|7,-7
sorts:<shop> was|4,-4
sorts:<shop> with|6,-6
sorts:<sport> <listed=word>|3,-3
sorts:<sport> <price>|-12,12
sorts:<sport> <read>|-7,7
sorts:<sport> <unlisted=word>|11,-11
sorts:<sport> <work>|5,-5
sorts:<task> #|-9,9
sorts:<task> ,|-3,3
sorts:<task> .|-4,4
sorts:<task> <expense>|-3,3
sorts:<task> <listed=word>|7,-7
sorts:<task> <price>|2,-2
sorts:<task> <shop>|6,-6
sorts:<task> <unlisted=word>|11,-11
sorts:<task> <work>|-6,6
sorts:<task> a|6,-6
sorts:<task> in|-4,4
sorts:<task> it|3,-3
sorts:<task> on|5,-5
sorts:<task> the|-9,9
sorts:<unlisted=future> <price>|6,-6
sorts:<unlisted=infinitive> #|-4,4
sorts:<unlisted=infinitive> .|-3,3
sorts:<unlisted=infinitive> <price>|5,-5
sorts:<unlisted=infinitive> a|-6,6
sorts:<unlisted=infinitive> il|-4,4
sorts:<unlisted=infinitive> l|-8,8
sorts:<unlisted=participle> #|3,-3
sorts:<unlisted=participle> ,|10,-10
sorts:<unlisted=participle> .|-8,8
sorts:<unlisted=participle> :|-3,3
sorts:<unlisted=participle> <price>|-2,2
sorts:<unlisted=participle> con|-10,10
sorts:<unlisted=participle> dal|6,-6
sorts:<unlisted=participle> del|-5,5
sorts:<unlisted=participle> di|8,-8
sorts:<unlisted=participle> i|5,-5
sorts:<unlisted=participle> la|10,-10
sorts:<unlisted=participle> l|8,-8
sorts:<unlisted=participle> per|4,-4
sorts:<unlisted=participle> un|2,-2
sorts:<unlisted=past> #|-6,6
sorts:<unlisted=past> ,|-4,4
sorts:<unlisted=past> <expense>|-6,6
sorts:<unlisted=past> <listed=word>|4,-4
sorts:<unlisted=past> <price>|5,-5
sorts:<unlisted=past> a|5,-5
sorts:<unlisted=past> by|-6,6
sorts:<unlisted=past> the|3,-3
sorts:<unlisted=past> to|-5,5
sorts:<unlisted=word> #|-2,2
sorts:<unlisted=word> .|-3,3
sorts:<unlisted=word> :|-6,6
sorts:<unlisted=word> <bill>|-2,2
sorts:<unlisted=word> <expense>|5,-5
sorts:<unlisted=word> <healthKind>|4,-4
sorts:<unlisted=word> <income>|4,-4
sorts:<unlisted=word> <label>|3,-3
sorts:<unlisted=word> <listed=participle>|-2,2
sorts:<unlisted=word> <listed=word>|1,-1
sorts:<unlisted=word> <money>|3,-3
sorts:<unlisted=word> <mood>|2,-2
sorts:<unlisted=word> <paperwork>|-4,4
sorts:<unlisted=word> <person>|-2,2
sorts:<unlisted=word> <price>|2,-2
sorts:<unlisted=word> <read>|-8,8
sorts:<unlisted=word> <shop>|7,-7
sorts:<unlisted=word> <task>|3,-3
sorts:<unlisted=word> <unlisted=participle>|5,-5
sorts:<unlisted=word> <unlisted=past>|4,-4
sorts:<unlisted=word> <unlisted=word>|2,-2
sorts:<unlisted=word> again|-6,6
sorts:<unlisted=word> all|-4,4
sorts:<unlisted=word> al|-7,7
sorts:<unlisted=word> and|1,-1
sorts:<unlisted=word> at|2,-2
sorts:<unlisted=word> a|-2,2
sorts:<unlisted=word> bought|7,-7
sorts:<unlisted=word> by|9,-9
sorts:<unlisted=word> card|-3,3
sorts:<unlisted=word> che|2,-2
sorts:<unlisted=word> ci|-6,6
sorts:<unlisted=word> collected|-6,6
sorts:<unlisted=word> dal|-8,8
sorts:<unlisted=word> da|-11,11
sorts:<unlisted=word> del|-6,6
sorts:<unlisted=word> di|5,-5
sorts:<unlisted=word> e|6,-6
sorts:<unlisted=word> for|-2,2
sorts:<unlisted=word> from|-3,3
sorts:<unlisted=word> fuori|-9,9
sorts:<unlisted=word> gave|-2,2
sorts:<unlisted=word> got|4,-4
sorts:<unlisted=word> had|4,-4
sorts:<unlisted=word> has|5,-5
sorts:<unlisted=word> ho|-5,5
sorts:<unlisted=word> il|3,-3
sorts:<unlisted=word> in_vetrina|-7,7
sorts:<unlisted=word> in|2,-2
sorts:<unlisted=word> is|-4,4
sorts:<unlisted=word> la|5,-5
sorts:<unlisted=word> lost|8,-8
sorts:<unlisted=word> lot|-5,5
sorts:<unlisted=word> lo|8,-8
sorts:<unlisted=word> me|3,-3
sorts:<unlisted=word> mi|3,-3
sorts:<unlisted=word> my|5,-5
sorts:<unlisted=word> nel|-5,5
sorts:<unlisted=word> of|-2,2
sorts:<unlisted=word> on|-11,11
sorts:<unlisted=word> paid|1,-1
sorts:<unlisted=word> pay|3,-3
sorts:<unlisted=word> piu|-5,5
sorts:<unlisted=word> set|-5,5
sorts:<unlisted=word> si|10,-10
sorts:<unlisted=word> spent|4,-4
sorts:<unlisted=word> su|6,-6
sorts:<unlisted=word> s|-1,1
sorts:<unlisted=word> the|-2,2
sorts:<unlisted=word> to|-3,3
sorts:<unlisted=word> una|-6,6
sorts:<unlisted=word> un|3,-3
sorts:<unlisted=word> wants|5,-5
sorts:<unlisted=word> was|8,-8
sorts:<unlisted=word> won|6,-6
sorts:<unlisted=word> x|6,-6
sorts:<work> ,|4,-4
sorts:<work> .|-7,7
sorts:<work> :|-6,6
sorts:<work> <income>|-3,3
sorts:<work> <listed=word>|-5,5
sorts:<work> <paperwork>|-4,4
sorts:<work> <read>|6,-6
sorts:<work> <shop>|2,-2
sorts:<work> <unlisted=participle>|-4,4
sorts:<work> <unlisted=word>|9,-9
sorts:<work> <work>|3,-3
sorts:<work> at|-2,2
sorts:<work> a|-3,3
sorts:<work> by|-4,4
sorts:<work> da|7,-7
sorts:<work> dei|4,-4
sorts:<work> delle|3,-3
sorts:<work> del|-2,2
sorts:<work> di|3,-3
sorts:<work> entro|-4,4
sorts:<work> e|-4,4
sorts:<work> fine|5,-5
sorts:<work> for|-5,5
sorts:<work> ha|5,-5
sorts:<work> il|-3,3
sorts:<work> is|3,-3
sorts:<work> i|-4,4
sorts:<work> me|-4,4
sorts:<work> mi_deve|-4,4
sorts:<work> of|-7,7
sorts:<work> on|-6,6
sorts:<work> owes_me|-3,3
sorts:<work> per|2,-2
sorts:<work> says|5,-5
sorts:<work> sent|4,-4
sorts:<work> s|-3,3
sorts:<work> up|-4,4
sorts:a #|-11,11
sorts:a <expense>|8,-8
sorts:a <healthKind>|-5,5
sorts:a <income>|-3,3
sorts:a <label>|5,-5
sorts:a <listed=word>|-1,1
sorts:a <money>|-4,4
sorts:a <mood>|3,-3
sorts:a <payer>|4,-4
sorts:a <price>|1,-1
sorts:a <read>|-5,5
sorts:a <task>|7,-7
sorts:a <unlisted=word>|-9,9
sorts:a day|-2,2
sorts:a set|6,-6
sorts:a un|-4,4
sorts:a week|4,-4
sorts:a year|3,-3
sorts:about <price>|-2,2
sorts:account .|3,-3
sorts:after #|4,-4
sorts:after <expense>|-8,8
sorts:after <listed=word>|-4,4
sorts:after <price>|-7,7
sorts:after all|6,-6
sorts:after the|5,-5
sorts:al <expense>|2,-2
sorts:al <listed=word>|4,-4
sorts:al <payer>|4,-4
sorts:al <person>|2,-2
sorts:al <price>|-13,13
sorts:al <shop>|-6,6
sorts:al <unlisted=word>|-2,2
sorts:al <work>|5,-5
sorts:al mese|9,-9
sorts:al mio|1,-1
sorts:all <price>|-9,9
sorts:all <unlisted=word>|-2,2
sorts:all <work>|4,-4
sorts:all night|-6,6
sorts:alla <person>|4,-4
sorts:alla <shop>|2,-2
sorts:alla <unlisted=word>|3,-3
sorts:alla fine|4,-4
sorts:alle <expense>|6,-6
sorts:alle <read>|-2,2
sorts:allo sportello|-2,2
sorts:altri <price>|2,-2
sorts:am <price>|-6,6
sorts:ancora <price>|1,-1
sorts:and <expense>|12,-12
sorts:and <listed=word>|7,-7
sorts:and <price>|-8,8
sorts:and <unlisted=word>|16,-16
sorts:and a|1,-1
sorts:and got|3,-3
sorts:and it|-3,3
sorts:and i|1,-1
sorts:and my|-3,3
sorts:and still|-7,7
sorts:and they|-3,3
sorts:and the|-4,4
sorts:and took|-4,4
sorts:and we|-2,2
sorts:are a|-9,9
sorts:around <price>|5,-5
sorts:arrivata la|3,-3
sorts:arrivati <price>|6,-6
sorts:arrivato il|-12,12
sorts:at #|-8,8
sorts:at <expense>|-2,2
sorts:at <label>|-5,5
sorts:at <listed=word>|-3,3
sorts:at <price>|2,-2
sorts:at <read>|4,-4
sorts:at <shop>|13,-13
sorts:at the|2,-2
sorts:back .|-3,3
sorts:back <price>|2,-2
sorts:back for|2,-2
sorts:back to|-3,3
sorts:bank <listed=word>|7,-7
sorts:been #|-5,5
sorts:before <price>|-4,4
sorts:before the|5,-5
sorts:before_i_m <price>|-6,6
sorts:bought a|8,-8
sorts:bought her|-4,4
sorts:by <price>|-4,4
sorts:by <unlisted=word>|-3,3
sorts:by a|4,-4
sorts:by for|5,-5
sorts:by the|-4,4
sorts:c era|6,-6
sorts:came <price>|2,-2
sorts:came back|-3,3
sorts:came_in <price>|4,-4
sorts:card .|-5,5
sorts:card for|3,-3
sorts:carta .|-3,3
sorts:cassa <price>|-7,7
sorts:changed my|7,-7
sorts:charges <price>|5,-5
sorts:che <unlisted=word>|7,-7
sorts:che ho|3,-3
sorts:chiede <price>|6,-6
sorts:chiedono <price>|3,-3
sorts:ci sono|6,-6
sorts:col <shop>|-5,5
sorts:collected <price>|3,-3
sorts:con #|-3,3
sorts:con <price>|-6,6
sorts:con <unlisted=word>|6,-6
sorts:con i|-5,5
sorts:con le|2,-2
sorts:con un|-3,3
sorts:conto <price>|2,-2
sorts:cost <price>|4,-4
sorts:costa <price>|4,-4
sorts:costato <price>|3,-3
sorts:d <listed=word>|5,-5
sorts:d <unlisted=word>|5,-5
sorts:da #|3,-3
sorts:da <expense>|4,-4
sorts:da <person>|-4,4
sorts:da <price>|-2,2
sorts:da <read>|-5,5
sorts:da <shop>|9,-9
sorts:da <unlisted=word>|-3,3
sorts:da gennaio|6,-6
sorts:dal #|6,-6
sorts:dal <expense>|2,-2
sorts:dal <listed=word>|-5,5
sorts:dal <price>|-8,8
sorts:dal <shop>|2,-2
sorts:dal <work>|-6,6
sorts:dal mio|5,-5
sorts:dalla <person>|6,-6
sorts:day #|-7,7
sorts:degli <expense>|5,-5
sorts:dei #|4,-4
sorts:dei <expense>|5,-5
sorts:dei <price>|-6,6
sorts:del #|2,-2
sorts:del <expense>|-4,4
sorts:del <healthKind>|4,-4
sorts:del <listed=word>|-6,6
sorts:del <person>|-8,8
sorts:del <price>|-19,19
sorts:del <shop>|1,-1
sorts:del <unlisted=word>|-2,2
sorts:del <work>|6,-6
sorts:del mio|5,-5
sorts:dell <listed=word>|-3,3
sorts:dell <shop>|-2,2
sorts:della <expense>|10,-10
sorts:della <listed=word>|-3,3
sorts:della <unlisted=word>|-2,2
sorts:delle <listed=word>|-4,4
sorts:delle <read>|4,-4
sorts:deve <price>|3,-3
sorts:devo <price>|5,-5
sorts:devo <unlisted=infinitive>|-4,4
sorts:di #|4,-4
sorts:di <bill>|-4,4
sorts:di <exercise>|-7,7
sorts:di <income>|9,-9
sorts:di <listed=word>|1,-1
sorts:di <person>|-6,6
sorts:di <price>|2,-2
sorts:di <read>|5,-5
sorts:di <shop>|-3,3
sorts:di <unlisted=word>|1,-1
sorts:did not|4,-4
sorts:did the|-3,3
sorts:didnt <listed=word>|-4,4
sorts:done ,|-5,5
sorts:dont <task>|4,-4
sorts:down .|-5,5
sorts:down to|6,-6
sorts:dropped <price>|4,-4
sorts:due <read>|-2,2
sorts:due on|-4,4
sorts:e #|-6,6
sorts:e <expense>|11,-11
sorts:e <healthKind>|8,-8
sorts:e <listed=word>|4,-4
sorts:e <price>|-3,3
sorts:e <unlisted=participle>|2,-2
sorts:e <unlisted=word>|9,-9
sorts:e <work>|5,-5
sorts:e arrivata|4,-4
sorts:e arrivato|4,-4
sorts:e costato|2,-2
sorts:e ho|5,-5
sorts:e il|-8,8
sorts:e la|-7,7
sorts:e mi|-3,3
sorts:e non|-3,3
sorts:e stato|4,-4
sorts:e una|-4,4
sorts:e un|-7,7
sorts:e_di <price>|4,-4
sorts:entrata <price>|-4,4
sorts:entro <read>|-1,1
sorts:entro il|5,-5
sorts:era <price>|-5,5
sorts:eravamo <price>|-7,7
sorts:fatto <price>|-6,6
sorts:fine <read>|-3,3
sorts:first <listed=word>|4,-4
sorts:first <unlisted=word>|-4,4
sorts:for #|6,-6
sorts:for <expense>|7,-7
sorts:for <healthKind>|-5,5
sorts:for <listed=word>|-1,1
sorts:for <person>|5,-5
sorts:for <price>|1,-1
sorts:for <read>|-10,10
sorts:for <shop>|7,-7
sorts:for <unlisted=word>|9,-9
sorts:for <work>|4,-4
sorts:for an|3,-3
sorts:for a|2,-2
sorts:for her|10,-10
sorts:for his|2,-2
sorts:for that|3,-3
sorts:for the|-2,2
sorts:found a|-4,4
sorts:from #|2,-2
sorts:from <person>|4,-4
sorts:from <price>|-10,10
sorts:from <unlisted=word>|5,-5
sorts:from a|-3,3
sorts:from her|6,-6
sorts:from the|1,-1
sorts:full day|8,-8
sorts:g <expense>|-6,6
sorts:gave <price>|2,-2
sorts:gave <unlisted=word>|-2,2
sorts:gave her|4,-4
sorts:gave me|-2,2
sorts:gave the|5,-5
sorts:gave us|-7,7
sorts:get <price>|8,-8
sorts:get my|-5,5
sorts:giorni <price>|3,-3
sorts:giorni di|-5,5
sorts:giorno <price>|-4,4
sorts:girato <price>|-2,2
sorts:gli ho|3,-3
sorts:goes_up_to <price>|-6,6
sorts:going_to <price>|13,-13
sorts:got #|6,-6
sorts:got <listed=past>|6,-6
sorts:got <price>|-1,1
sorts:got <shop>|-5,5
sorts:got her|-3,3
sorts:got my|4,-4
sorts:ha <listed=participle>|-5,5
sorts:ha <listed=word>|8,-8
sorts:ha <unlisted=participle>|4,-4
sorts:ha dato|6,-6
sorts:ha pagato|2,-2
sorts:ha preso|-4,4
sorts:ha speso|3,-3
sorts:had a|-4,4
sorts:has <listed=past>|3,-3
sorts:has <price>|7,-7
sorts:has a|-6,6
sorts:has_to be|-6,6
sorts:have <price>|5,-5
sorts:have not|-5,5
sorts:her <expense>|-4,4
sorts:her <income>|5,-5
sorts:her <listed=word>|-2,2
sorts:her <person>|8,-8
sorts:her <price>|9,-9
sorts:him <price>|4,-4
sorts:his <listed=word>|-2,2
sorts:his <person>|4,-4
sorts:his <price>|6,-6
sorts:hit <price>|-7,7
sorts:hit with_a|6,-6
sorts:ho #|6,-6
sorts:ho <listed=participle>|2,-2
sorts:ho <listed=word>|6,-6
sorts:ho <price>|10,-10
sorts:ho <unlisted=participle>|1,-1
sorts:ho <work>|-9,9
sorts:ho dato|4,-4
sorts:ho fatto|-4,4
sorts:ho mandato|-2,2
sorts:ho offerto|3,-3
sorts:ho presa|4,-4
sorts:ho preso|-2,2
sorts:ho ricevuto|-2,2
sorts:ho saldato|-5,5
sorts:ho solo|6,-6
sorts:ho speso|-2,2
sorts:ho visto|2,-2
sorts:i #|-2,2
sorts:i <expense>|2,-2
sorts:i <healthKind>|-5,5
sorts:i <listed=past>|-2,2
sorts:i <listed=word>|1,-1
sorts:i <mood>|3,-3
sorts:i <person>|-3,3
sorts:i <price>|9,-9
sorts:i <unlisted=word>|-6,6
sorts:i <work>|-8,8
sorts:i am|-3,3
sorts:i bought|-2,2
sorts:i d_like_to|-5,5
sorts:i did|-2,2
sorts:i gave|2,-2
sorts:i got|-5,5
sorts:i had|-5,5
sorts:i havent|4,-4
sorts:i have|3,-3
sorts:i ll|5,-5
sorts:i made|-3,3
sorts:i moved|-2,2
sorts:i m|-8,8
sorts:i owe|3,-3
sorts:i paid|-1,1
sorts:i put|2,-2
sorts:i saw|3,-3
sorts:i sent|-2,2
sorts:i suoi|4,-4
sorts:i ve|6,-6
sorts:i was|2,-2
sorts:il #|-5,5
sorts:il <expense>|-3,3
sorts:il <healthKind>|-6,6
sorts:il <income>|-4,4
sorts:il <label>|-6,6
sorts:il <listed=word>|2,-2
sorts:il <paperwork>|3,-3
sorts:il <payer>|6,-6
sorts:il <person>|-3,3
sorts:il <price>|-14,14
sorts:il <read>|8,-8
sorts:il <shop>|10,-10
sorts:il <sport>|-5,5
sorts:il <unlisted=word>|-2,2
sorts:il <work>|3,-3
sorts:il conto|-3,3
sorts:il mio|-1,1
sorts:in <expense>|4,-4
sorts:in <label>|-4,4
sorts:in <listed=word>|2,-2
sorts:in <price>|-6,6
sorts:in <read>|-3,3
sorts:in <shop>|-7,7
sorts:in <unlisted=word>|9,-9
sorts:in <work>|-6,6
sorts:in a|-2,2
sorts:in cassa|3,-3
sorts:in my|-5,5
sorts:in piu|5,-5
sorts:in the|5,-5
sorts:in week|-7,7
sorts:into a|-5,5
sorts:into my|2,-2
sorts:into the|4,-4
sorts:is #|-8,8
sorts:is <label>|-7,7
sorts:is <price>|2,-2
sorts:is <unlisted=word>|-11,11
sorts:is at|-6,6
sorts:is a|-11,11
sorts:is due|3,-3
sorts:is only|7,-7
sorts:is still|5,-5
sorts:is the|-13,13
sorts:is_now <price>|-4,4
sorts:it .|4,-4
sorts:it <listed=word>|-4,4
sorts:it for|4,-4
sorts:it is|4,-4
sorts:it s|-3,3
sorts:it was|-7,7
sorts:kg <price>|5,-5
sorts:l <bill>|-1,1
sorts:l <expense>|6,-6
sorts:l <healthKind>|-3,3
sorts:l <payer>|3,-3
sorts:l <shop>|2,-2
sorts:l anno|7,-7
sorts:l ho|8,-8
sorts:la <bill>|1,-1
sorts:la <healthKind>|-6,6
sorts:la <income>|6,-6
sorts:la <listed=participle>|3,-3
sorts:la <person>|2,-2
sorts:la <price>|-14,14
sorts:la <shop>|8,-8
sorts:la <unlisted=participle>|4,-4
sorts:la <unlisted=word>|7,-7
sorts:la <work>|-2,2
sorts:la banca|-5,5
sorts:la mia|4,-4
sorts:la sera|-7,7
sorts:lasciato <price>|3,-3
sorts:le <shop>|-5,5
sorts:le <unlisted=word>|6,-6
sorts:le <work>|3,-3
sorts:left <price>|-3,3
sorts:li <unlisted=word>|7,-7
sorts:lo <expense>|-4,4
sorts:lo <listed=word>|7,-7
sorts:lo <unlisted=word>|13,-13
sorts:lo <work>|-5,5
sorts:lost <price>|4,-4
sorts:lot <price>|-8,8
sorts:m #|7,-7
sorts:m <price>|-3,3
sorts:mandato <price>|-4,4
sorts:me .|3,-3
sorts:me <listed=word>|3,-3
sorts:me <price>|6,-6
sorts:me a|-5,5
sorts:me for|4,-4
sorts:meno <price>|-4,4
sorts:messi <price>|-2,2
sorts:mi <listed=word>|5,-5
sorts:mi <unlisted=word>|3,-3
sorts:mi e|1,-1
sorts:mi_deve <price>|1,-1
sorts:mi_deve ancora|3,-3
sorts:mi_ha <listed=participle>|-3,3
sorts:mi_ha <listed=word>|4,-4
sorts:mi_ha <unlisted=participle>|4,-4
sorts:mi_ha dato|-7,7
sorts:mia <listed=word>|4,-4
sorts:mia <person>|1,-1
sorts:mia <unlisted=word>|-5,5
sorts:mio <listed=word>|2,-2
sorts:mio <work>|3,-3
sorts:mio conto|2,-2
sorts:moved <price>|5,-5
sorts:my #|3,-3
sorts:my <bill>|3,-3
sorts:my <expense>|-3,3
sorts:my <healthKind>|-5,5
sorts:my <income>|2,-2
sorts:my <label>|-4,4
sorts:my <listed=word>|3,-3
sorts:my <mood>|-5,5
sorts:my <paperwork>|3,-3
sorts:my <person>|4,-4
sorts:my <price>|-1,1
sorts:my <shop>|-3,3
sorts:my <unlisted=word>|-5,5
sorts:my <work>|-6,6
sorts:my account|2,-2
sorts:my own|-6,6
sorts:my_share of|3,-3
sorts:n <expense>|5,-5
sorts:n <unlisted=word>|3,-3
sorts:ne <listed=word>|-5,5
sorts:ne <unlisted=word>|-6,6
sorts:needs_to be|-9,9
sorts:nel <unlisted=word>|7,-7
sorts:nella <expense>|4,-4
sorts:nella <listed=word>|9,-9
sorts:never <listed=word>|5,-5
sorts:next <shop>|2,-2
sorts:next month|-7,7
sorts:night <expense>|-3,3
sorts:no #|-6,6
sorts:no <listed=word>|-7,7
sorts:no <price>|-7,7
sorts:no <unlisted=word>|-6,6
sorts:non <listed=word>|-5,5
sorts:non ho|2,-2
sorts:non li|4,-4
sorts:non l|4,-4
sorts:not <listed=word>|-5,5
sorts:not <price>|-10,10
sorts:not <work>|7,-7
sorts:not paid|2,-2
sorts:now ,|-5,5
sorts:now .|-4,4
sorts:obiettivo <price>|-3,3
sorts:of #|5,-5
sorts:of <listed=word>|4,-4
sorts:of <price>|-1,1
sorts:of <shop>|8,-8
sorts:of <unlisted=word>|-2,2
sorts:of <work>|-4,4
sorts:of my|-2,2
sorts:of them|-5,5
sorts:of the|1,-1
sorts:off the|-2,2
sorts:offered <price>|3,-3
sorts:on #|-4,4
sorts:on <expense>|15,-15
sorts:on <listed=word>|-2,2
sorts:on <read>|-3,3
sorts:on <shop>|2,-2
sorts:on <unlisted=word>|-2,2
sorts:on my|2,-2
sorts:ora <price>|-9,9
sorts:our <price>|-4,4
sorts:our <shop>|-5,5
sorts:out at|-6,6
sorts:out on|4,-4
sorts:out_of #|-4,4
sorts:out_of the|2,-2
sorts:outside the|-8,8
sorts:over to|3,-3
sorts:owe <unlisted=word>|3,-3
sorts:owes <price>|5,-5
sorts:owes_me <price>|-4,4
sorts:own <expense>|-6,6
sorts:pagata <price>|1,-1
sorts:pagato <price>|5,-5
sorts:paid <price>|-3,3
sorts:paid <unlisted=word>|2,-2
sorts:paid the|5,-5
sorts:pay <price>|3,-3
sorts:paying <price>|4,-4
sorts:per #|6,-6
sorts:per <expense>|-5,5
sorts:per <person>|-4,4
sorts:per <price>|2,-2
sorts:per <shop>|4,-4
sorts:per <unlisted=infinitive>|3,-3
sorts:per <unlisted=word>|-3,3
sorts:per <work>|4,-4
sorts:per il|-2,2
sorts:per i|3,-3
sorts:per la|-2,2
sorts:per l|-2,2
sorts:per me|-4,4
sorts:per una|6,-6
sorts:per_le <expense>|-6,6
sorts:per_le <unlisted=word>|4,-4
sorts:prelevati <price>|3,-3
sorts:prelevato <price>|2,-2
sorts:presi <price>|4,-4
sorts:preso #|3,-3
sorts:preso <price>|-7,7
sorts:preso il|3,-3
sorts:preso la|-3,3
sorts:prima dei|-6,6
sorts:primo <label>|6,-6
sorts:put <price>|4,-4
sorts:put by|3,-3
sorts:put in|4,-4
sorts:quarter .|6,-6
sorts:questo mese|-3,3
sorts:quotato <price>|4,-4
sorts:reached <price>|-5,5
sorts:received <price>|-2,2
sorts:refunded <price>|2,-2
sorts:reso <price>|-3,3
sorts:ricevuti <price>|-1,1
sorts:ricevuto <price>|-2,2
sorts:ritirati <price>|3,-3
sorts:s #|-3,3
sorts:s <expense>|4,-4
sorts:s <healthKind>|-7,7
sorts:s <income>|4,-4
sorts:s <label>|-5,5
sorts:s <listed=word>|3,-3
sorts:s <paperwork>|2,-2
sorts:s <person>|4,-4
sorts:s <shop>|2,-2
sorts:s <task>|-5,5
sorts:s <unlisted=word>|-4,4
sorts:s account|5,-5
sorts:s due|-4,4
sorts:saldato <price>|-4,4
sorts:saw a|2,-2
sorts:scade <read>|4,-4
sorts:second <listed=word>|3,-3
sorts:seen a|3,-3
sorts:segna <price>|-5,5
sorts:sent <price>|-3,3
sorts:sent <unlisted=word>|2,-2
sorts:sent me|-4,4
sorts:sera .|-6,6
sorts:settimana <price>|-3,3
sorts:she <listed=word>|-3,3
sorts:she s|4,-4
sorts:si <listed=word>|-6,6
sorts:si <unlisted=word>|-6,6
sorts:si e|8,-8
sorts:since <listed=word>|5,-5
sorts:so i|3,-3
sorts:so that|-6,6
sorts:so we|-3,3
sorts:sold <price>|-5,5
sorts:solo <price>|6,-6
sorts:sono <listed=participle>|3,-3
sorts:sono <price>|-4,4
sorts:sono <unlisted=participle>|7,-7
sorts:sono arrivati|4,-4
sorts:sotto di|5,-5
sorts:speso <price>|5,-5
sorts:still <listed=word>|-5,5
sorts:su #|-8,8
sorts:su <label>|7,-7
sorts:su <shop>|10,-10
sorts:su <unlisted=word>|3,-3
sorts:sul <unlisted=word>|-6,6
sorts:sul conto|6,-6
sorts:sul mio|4,-4
sorts:sulla <unlisted=word>|-5,5
sorts:suoi <price>|5,-5
sorts:test <price>|3,-3
sorts:th <shop>|4,-4
sorts:that <expense>|5,-5
sorts:the #|4,-4
sorts:the <bill>|2,-2
sorts:the <expense>|4,-4
sorts:the <healthKind>|-1,1
sorts:the <income>|2,-2
sorts:the <label>|12,-12
sorts:the <listed=word>|-4,4
sorts:the <payer>|-3,3
sorts:the <person>|-4,4
sorts:the <price>|6,-6
sorts:the <read>|4,-4
sorts:the <shop>|1,-1
sorts:the <sport>|4,-4
sorts:the <task>|5,-5
sorts:the <unlisted=word>|-5,5
sorts:the <work>|-5,5
sorts:the back|-3,3
sorts:the bank|-10,10
sorts:the cash|-7,7
sorts:the christmas|4,-4
sorts:the last|-2,2
sorts:the second|-4,4
sorts:the weekend|5,-5
sorts:the week|3,-3
sorts:the whole|-3,3
sorts:the year|-6,6
sorts:they <task>|-5,5
sorts:this week|5,-5
sorts:this year|2,-2
sorts:tipped <price>|-4,4
sorts:to #|-7,7
sorts:to <listed=word>|-3,3
sorts:to <price>|-1,1
sorts:to <task>|6,-6
sorts:to <unlisted=word>|9,-9
sorts:to come|4,-4
sorts:to get|2,-2
sorts:to go|-3,3
sorts:to last|7,-7
sorts:to my|3,-3
sorts:to the|-1,1
sorts:took <price>|9,-9
sorts:took <read>|-6,6
sorts:took the|5,-5
sorts:twice a|-8,8
sorts:un <expense>|8,-8
sorts:un <listed=word>|8,-8
sorts:un <payer>|3,-3
sorts:un <price>|-8,8
sorts:un <work>|-2,2
sorts:una <expense>|12,-12
sorts:una <listed=word>|-7,7
sorts:una volta|-5,5
sorts:up <price>|-2,2
sorts:up a|6,-6
sorts:up the|-4,4
sorts:up to|5,-5
sorts:us <price>|-7,7
sorts:venduti <price>|2,-2
sorts:via <unlisted=word>|-6,6
sorts:vinti <price>|2,-2
sorts:vinto <price>|3,-3
sorts:vista a|5,-5
sorts:voglio <listed=infinitive>|-7,7
sorts:voglio <price>|4,-4
sorts:vorrei <listed=infinitive>|3,-3
sorts:vuole <price>|4,-4
sorts:w <unlisted=word>|-5,5
sorts:wants <price>|6,-6
sorts:was #|2,-2
sorts:was <listed=past>|-7,7
sorts:was <listed=word>|4,-4
sorts:was <price>|4,-4
sorts:was <read>|3,-3
sorts:was <unlisted=word>|-5,5
sorts:we <listed=past>|7,-7
sorts:we got|-4,4
sorts:we had|-4,4
sorts:we paid|-5,5
sorts:week <price>|-3,3
sorts:weekend <price>|3,-3
sorts:will_be <price>|4,-4
sorts:with <price>|6,-6
sorts:with_a <listed=word>|-5,5
sorts:won <price>|7,-7
sorts:would_be <price>|6,-6
sorts:would_have been|-9,9
sorts:wouldnt <listed=word>|8,-8
sorts:x #|-3,3
sorts:x <person>|4,-4
sorts:x <price>|-8,8
sorts:x <work>|3,-3
sorts:x i|3,-3
sorts:x la|4,-4
stem:a_head|4,-4
stem:a_he|7,-7
stem:a_kilo|5,-5
stem:a_ki|5,-5
stem:a_nigh|9,-9
stem:a_ni|9,-9
stem:a_nott|7,-7
stem:a_no|4,-4
stem:a_pe|5,-5
stem:a_test|-3,3
stem:a_te|-4,4
stem:abba|3,-3
stem:abbiam|2,-2
stem:abbi|3,-3
stem:abou|-6,6
stem:abov|-8,8
stem:accant|8,-8
stem:acca|8,-8
stem:access|3,-3
stem:acce|-3,3
stem:accomp|3,-3
stem:accont|4,-4
stem:accoun|7,-7
stem:acco|6,-6
stem:accred|1,-1
stem:accr|2,-2
stem:acid|-6,6
stem:acme|5,-5
stem:acquar|6,-6
stem:acqu|6,-6
stem:across|-4,4
stem:acro|-3,3
stem:adat|-6,6
stem:addebi|5,-5
stem:adde|10,-10
stem:addi|4,-4
stem:addo|-7,7
stem:adesso|3,-3
stem:ades|5,-5
stem:advert|11,-11
stem:adve|8,-8
stem:advi|4,-4
stem:aeropo|-4,4
stem:aero|-4,4
stem:affitt|11,-11
stem:affi|9,-9
stem:afte|-2,2
stem:agains|6,-6
stem:agai|-6,6
stem:agency|-3,3
stem:agenzi|7,-7
stem:agen|6,-6
stem:aggi|4,-4
stem:agosto|4,-4
stem:agreed|4,-4
stem:airpod|4,-4
stem:airpor|3,-3
stem:airp|4,-4
stem:al_ban|4,-4
stem:al_b|5,-5
stem:al_gio|-2,2
stem:al_g|-4,4
stem:al_met|6,-6
stem:alar|-8,8
stem:alberg|-4,4
stem:albero|-7,7
stem:albe|-3,3
stem:alcove|-7,7
stem:aldi|10,-10
stem:alie|7,-7
stem:all_in|8,-8
stem:all_|7,-7
stem:allarm|-10,10
stem:alla|-7,7
stem:alle|4,-4
stem:allora|-4,4
stem:allotm|-5,5
stem:allowa|6,-6
stem:almo|-5,5
stem:altera|3,-3
stem:altezz|-9,9
stem:alte|-7,7
stem:alti|-11,11
stem:alto|-17,17
stem:altr|2,-2
stem:alzare|6,-6
stem:alza|6,-6
stem:amazon|-3,3
stem:amaz|-4,4
stem:ambula|4,-4
stem:ambu|5,-5
stem:amic|5,-5
stem:ammend|7,-7
stem:anatom|-5,5
stem:anat|-5,5
stem:anch|-5,5
stem:ancora|3,-3
stem:anco|3,-3
stem:andare|-7,7
stem:andata|6,-6
stem:andr|3,-3
stem:anello|-8,8
stem:anel|-7,7
stem:anfibi|-8,8
stem:anfi|-9,9
stem:annata|-9,9
stem:anna|-7,7
stem:anne|-11,11
stem:annive|4,-4
stem:anni|-1,1
stem:anno|6,-6
stem:annual|5,-5
stem:annull|4,-4
stem:annu|9,-9
stem:anot|-2,2
stem:antici|5,-5
stem:anti|7,-7
stem:apartm|-5,5
stem:aperit|4,-4
stem:aperti|-5,5
stem:aper|-4,4
stem:appare|7,-7
stem:appa|5,-5
stem:appe|7,-7
stem:apples|5,-5
stem:appl|9,-9
stem:appoin|-6,6
stem:appo|-6,6
stem:appren|6,-6
stem:approv|6,-6
stem:appr|6,-6
stem:aprile|6,-6
stem:apri|11,-11
stem:aranci|-11,11
stem:aran|-12,12
stem:archiv|-7,7
stem:arch|2,-2
stem:area|3,-3
stem:arge|-5,5
stem:argo|4,-4
stem:aria|8,-8
stem:armadi|-3,3
stem:army|11,-11
stem:arni|-7,7
stem:around|6,-6
stem:arou|8,-8
stem:arra|7,-7
stem:arriva|-5,5
stem:arrive|-3,3
stem:arrivo|4,-4
stem:arri|-1,1
stem:artico|-4,4
stem:ascens|-6,6
stem:ascolt|-10,10
stem:asco|-8,8
stem:aske|-5,5
stem:asks|8,-8
stem:aspett|9,-9
stem:aspe|6,-6
stem:aspira|7,-7
stem:aspi|7,-7
stem:assegn|3,-3
stem:asse|4,-4
stem:assicu|3,-3
stem:assist|-6,6
stem:asso|6,-6
stem:asta|11,-11
stem:atec|-9,9
stem:atta|5,-5
stem:attend|4,-4
stem:atte|-7,7
stem:atti|-12,12
stem:auditi|-5,5
stem:audi|-4,4
stem:aula|-5,5
stem:aument|7,-7
stem:aume|4,-4
stem:aunt|9,-9
stem:aurora|-5,5
stem:autocl|-5,5
stem:autopa|4,-4
stem:auto|13,-13
stem:avambr|7,-7
stem:avam|7,-7
stem:avanza|-4,4
stem:avan|-3,3
stem:aven|-5,5
stem:averag|-9,9
stem:aver|-7,7
stem:avev|-2,2
stem:avut|8,-8
stem:avvi|-3,3
stem:azzera|-9,9
stem:azze|-11,11
stem:b_&_|5,-5
stem:b_12|-5,5
stem:babysi|10,-10
stem:baby|8,-8
stem:badg|-11,11
stem:bagagl|3,-3
stem:baga|6,-6
stem:bage|-4,4
stem:bagn|-9,9
stem:bags|-3,3
stem:baguet|-4,4
stem:bait|7,-7
stem:bake|-6,6
stem:balanc|5,-5
stem:bala|5,-5
stem:bald|-8,8
stem:bale|3,-3
stem:ball|-5,5
stem:bambin|-4,4
stem:bamb|3,-3
stem:banana|-7,7
stem:bana|-7,7
stem:bancom|3,-3
stem:band|4,-4
stem:bank|3,-3
stem:baratt|9,-9
stem:bara|7,-7
stem:barber|6,-6
stem:barbie|3,-3
stem:barb|8,-8
stem:barc|4,-4
stem:bari|-9,9
stem:barn|-4,4
stem:barrel|7,-7
stem:barr|2,-2
stem:base|3,-3
stem:basket|-4,4
stem:bass|3,-3
stem:baston|-7,7
stem:bast|-11,11
stem:batc|-9,9
stem:bathro|3,-3
stem:battel|-11,11
stem:battit|-9,9
stem:battut|-8,8
stem:batt|-12,12
stem:bday|3,-3
stem:beat|-3,3
stem:been|-3,3
stem:beer|3,-3
stem:before|-5,5
stem:befo|-5,5
stem:behind|6,-6
stem:behi|6,-6
stem:bell|-8,8
stem:belt|-6,6
stem:benefi|3,-3
stem:bene|-4,4
stem:beni|-6,6
stem:benzin|11,-11
stem:benz|5,-5
stem:berl|-3,3
stem:bert|4,-4
stem:best|-6,6
stem:better|7,-7
stem:bett|5,-5
stem:bevu|-5,5
stem:bian|3,-3
stem:bicchi|-4,4
stem:bicycl|6,-6
stem:biglie|3,-3
stem:bigl|2,-2
stem:bike_l|-10,10
stem:bike|1,-1
stem:billed|-4,4
stem:bill|3,-3
stem:bimb|-3,3
stem:binari|-4,4
stem:bina|-5,5
stem:bins|4,-4
stem:birm|-10,10
stem:birr|-4,4
stem:birthd|5,-5
stem:birt|4,-4
stem:bisc|-2,2
stem:bitrat|-14,14
stem:bitr|-9,9
stem:bitt|-6,6
stem:bivi|-7,7
stem:blad|-4,4
stem:blanke|5,-5
stem:blan|7,-7
stem:blee|-9,9
stem:blen|-4,4
stem:blew|-6,6
stem:blocca|-7,7
stem:blog|-7,7
stem:blue|3,-3
stem:boar|-3,3
stem:boat|8,-8
stem:bollet|3,-3
stem:bollin|-4,4
stem:boll|3,-3
stem:bombon|3,-3
stem:bomb|3,-3
stem:bond|5,-5
stem:bonifi|11,-11
stem:boni|9,-9
stem:bonu|8,-8
stem:bookin|-2,2
stem:book|5,-5
stem:bore|-8,8
stem:borr|7,-7
stem:bors|14,-14
stem:both|4,-4
stem:bottig|-8,8
stem:bottle|-4,4
stem:bottom|-6,6
stem:bott|-1,1
stem:bought|5,-5
stem:boug|4,-4
stem:boulde|-6,6
stem:boul|-8,8
stem:bowlin|-4,4
stem:bowl|-10,10
stem:boxe|4,-4
stem:brac|3,-3
stem:bran|3,-3
stem:breakf|6,-6
stem:brea|-5,5
stem:bric|3,-3
stem:brid|-4,4
stem:brin|-7,7
stem:brioch|-5,5
stem:brio|-3,3
stem:briske|-6,6
stem:bris|-4,4
stem:broadb|-3,3
stem:broa|-2,2
stem:broken|-3,3
stem:brok|5,-5
stem:brothe|12,-12
stem:brot|8,-8
stem:brunch|-5,5
stem:brun|-6,6
stem:brus|4,-4
stem:bubble|5,-5
stem:bubb|4,-4
stem:buck|3,-3
stem:budget|9,-9
stem:budg|10,-10
stem:buffer|10,-10
stem:buffet|4,-4
stem:buff|13,-13
stem:bugg|6,-6
stem:buildi|4,-4
stem:buil|5,-5
stem:bull|-6,6
stem:bumped|8,-8
stem:bump|8,-8
stem:bundle|4,-4
stem:bund|4,-4
stem:bunk|-5,5
stem:buon|4,-4
stem:burd|-9,9
stem:burg|-5,5
stem:burn|4,-4
stem:burrac|-6,6
stem:burr|7,-7
stem:bus_pa|-4,4
stem:bus_|3,-3
stem:busine|5,-5
stem:busi|5,-5
stem:busker|-10,10
stem:busk|-9,9
stem:bustin|5,-5
stem:butche|-6,6
stem:butc|-8,8
stem:butl|10,-10
stem:buye|6,-6
stem:buzz|-4,4
stem:cabi|-2,2
stem:cabl|6,-6
stem:caccia|5,-5
stem:cacc|9,-9
stem:cadu|-6,6
stem:cafe|-7,7
stem:cake|-2,2
stem:cala|-4,4
stem:calcul|-7,7
stem:calc|-2,2
stem:caldai|3,-3
stem:cald|2,-2
stem:cale|7,-7
stem:calibr|-5,5
stem:call_c|8,-8
stem:called|7,-7
stem:call|5,-5
stem:calz|2,-2
stem:cambia|-5,5
stem:came_i|7,-7
stem:came_o|-5,5
stem:came_t|5,-5
stem:camera|-2,2
stem:camere|3,-3
stem:came|-5,5
stem:camici|-5,5
stem:cami|-3,3
stem:cammin|-4,4
stem:camm|-4,4
stem:campan|4,-4
stem:camper|8,-8
stem:camp|9,-9
stem:camr|-11,11
stem:canale|-10,10
stem:cana|-3,3
stem:canc|9,-9
stem:candel|-4,4
stem:candit|6,-6
stem:candle|6,-6
stem:cand|3,-3
stem:cane|5,-5
stem:canile|-7,7
stem:cani|-11,11
stem:canned|-12,12
stem:cann|4,-4
stem:canone|2,-2
stem:canoni|-6,6
stem:cano|-2,2
stem:cans|-8,8
stem:cantin|-3,3
stem:capann|-4,4
stem:caparr|4,-4
stem:capi|-3,3
stem:capo|7,-7
stem:cappel|5,-5
stem:cappot|5,-5
stem:cappuc|3,-3
stem:capp|14,-14
stem:caps|4,-4
stem:captio|-7,7
stem:capt|-9,9
stem:car_pa|7,-7
stem:car_se|-4,4
stem:car_ta|-8,8
stem:car_wa|4,-4
stem:car_|2,-2
stem:cara|-6,6
stem:carbon|10,-10
stem:carb|4,-4
stem:card_r|6,-6
stem:cardig|6,-6
stem:cardio|-4,4
stem:card|-3,3
stem:care_h|-5,5
stem:carica|-8,8
stem:cari|-6,6
stem:carl|7,-7
stem:carn|5,-5
stem:carrel|3,-3
stem:carr|6,-6
stem:cartuc|5,-5
stem:cart|-2,2
stem:casa|-4,4
stem:casc|7,-7
stem:casell|-9,9
stem:case|-6,6
stem:cash_a|-4,4
stem:cash_o|3,-3
stem:cashba|4,-4
stem:cash|6,-6
stem:casino|4,-4
stem:casi|-4,4
stem:casset|-7,7
stem:cass|2,-2
stem:castag|6,-6
stem:castel|4,-4
stem:cat_|3,-3
stem:catalo|3,-3
stem:cata|-2,2
stem:catc|-10,10
stem:catena|-3,3
stem:cate|-3,3
stem:caught|-9,9
stem:caug|-7,7
stem:caus|9,-9
stem:cavall|8,-8
stem:cava|10,-10
stem:cavo|10,-10
stem:cctv|-5,5
stem:cedr|6,-6
stem:cell|-5,5
stem:ceme|-4,4
stem:cena|2,-2
stem:center|-4,4
stem:centra|-7,7
stem:centre|-8,8
stem:centri|-4,4
stem:centro|4,-4
stem:cent|-9,9
stem:cerami|-6,6
stem:cera|2,-2
stem:cerchi|-6,6
stem:cerc|-3,3
stem:cern|-5,5
stem:cero|5,-5
stem:cert|7,-7
stem:cest|6,-6
stem:chai|-4,4
stem:challa|-6,6
stem:chal|-4,4
stem:change|3,-3
stem:chan|-4,4
stem:chap|-3,3
stem:charge|10,-10
stem:charit|6,-6
stem:char|6,-6
stem:che_|-10,10
stem:cheape|8,-8
stem:chea|16,-16
stem:check_|8,-8
stem:checke|5,-5
stem:checki|-1,1
stem:chec|10,-10
stem:cheese|6,-6
stem:chee|2,-2
stem:cheque|3,-3
stem:cheq|3,-3
stem:ches|-3,3
stem:chew|8,-8
stem:chiama|4,-4
stem:chiavi|7,-7
stem:chia|4,-4
stem:chicke|4,-4
stem:chic|5,-5
stem:chiede|10,-10
stem:chiedo|11,-11
stem:chiest|12,-12
stem:chie|18,-18
stem:childr|-4,4
stem:chil|-3,3
stem:chim|6,-6
stem:chiosc|5,-5
stem:chio|5,-5
stem:chip|9,-9
stem:chirop|8,-8
stem:chir|7,-7
stem:chiusa|-9,9
stem:chiusi|-5,5
stem:chiusu|5,-5
stem:chiu|-4,4
stem:chlo|-7,7
stem:choi|-3,3
stem:christ|5,-5
stem:chri|5,-5
stem:chur|2,-2
stem:ci_han|-6,6
stem:cicc|5,-5
stem:cicl|4,-4
stem:cinema|4,-4
stem:cine|6,-6
stem:cinghi|4,-4
stem:cing|-3,3
stem:cintiq|13,-13
stem:cintur|-5,5
stem:cint|5,-5
stem:cioc|-6,6
stem:circui|-7,7
stem:circ|-2,2
stem:cister|-8,8
stem:cist|-8,8
stem:civi|4,-4
stem:clai|7,-7
stem:clar|5,-5
stem:classe|5,-5
stem:clas|-7,7
stem:cleane|4,-4
stem:cleare|-4,4
stem:clea|9,-9
stem:client|-3,3
stem:clie|-2,2
stem:clim|-6,6
stem:clinic|-4,4
stem:clippe|-4,4
stem:clip|3,-3
stem:cloa|6,-6
stem:cloc|-6,6
stem:clos|-8,8
stem:clothe|3,-3
stem:clut|4,-4
stem:coachi|7,-7
stem:coac|-2,2
stem:coas|-6,6
stem:coat_c|-13,13
stem:coat|2,-2
stem:code|-11,11
stem:codice|-13,13
stem:codici|5,-5
stem:codi|2,-2
stem:coffee|8,-8
stem:coff|2,-2
stem:coin|14,-14
stem:colazi|-6,6
stem:cola|-6,6
stem:cold|3,-3
stem:colest|-5,5
stem:cole|-4,4
stem:collan|7,-7
stem:collec|6,-6
stem:colleg|5,-5
stem:collez|5,-5
stem:colloc|-10,10
stem:coll|-1,1
stem:colo|-6,6
stem:coltel|6,-6
stem:colt|7,-7
stem:comand|-9,9
stem:coma|-10,10
stem:combin|-4,4
stem:come|-3,3
stem:comi|2,-2
stem:commis|10,-10
stem:comm|10,-10
stem:compan|3,-3
stem:compar|-3,3
stem:compet|8,-8
stem:comple|-6,6
stem:compos|5,-5
stem:compra|8,-8
stem:compre|-3,3
stem:compro|4,-4
stem:comput|5,-5
stem:comp|9,-9
stem:comu|2,-2
stem:concer|6,-6
stem:conces|3,-3
stem:concim|-5,5
stem:concor|9,-9
stem:conc|-1,1
stem:cond|4,-4
stem:confer|7,-7
stem:confir|-8,8
stem:conf|-5,5
stem:conged|-7,7
stem:cong|-8,8
stem:coni|4,-4
stem:conseg|-5,5
stem:consig|7,-7
stem:consol|-7,7
stem:consul|6,-6
stem:cons|-1,1
stem:contai|-5,5
stem:contan|6,-6
stem:contat|-14,14
stem:contin|3,-3
stem:contra|2,-2
stem:contri|-1,1
stem:contro|5,-5
stem:cont|2,-2
stem:conven|5,-5
stem:conver|5,-5
stem:convoc|-9,9
stem:conv|4,-4
stem:cookie|4,-4
stem:cook|2,-2
stem:copa|3,-3
stem:copert|-10,10
stem:cope|-10,10
stem:coppet|7,-7
stem:copp|3,-3
stem:copy|3,-3
stem:cora|6,-6
stem:cord|5,-5
stem:corean|-8,8
stem:core|-4,4
stem:cornic|-9,9
stem:corn|-2,2
stem:coro|5,-5
stem:corpus|8,-8
stem:corp|5,-5
stem:corren|3,-3
stem:corr|-6,6
stem:corso_|4,-4
stem:cors|-6,6
stem:cort|-6,6
stem:cosc|-9,9
stem:costan|4,-4
stem:costat|7,-7
stem:coster|3,-3
stem:costum|-5,5
stem:cost|17,-17
stem:cottag|5,-5
stem:cott|-3,3
stem:couc|6,-6
stem:couldn|6,-6
stem:coul|5,-5
stem:counci|7,-7
stem:counte|-3,3
stem:coun|-10,10
stem:coup|-2,2
stem:course|5,-5
stem:cour|8,-8
stem:cousin|7,-7
stem:cous|10,-10
stem:covere|4,-4
stem:cove|5,-5
stem:cracke|6,-6
stem:crac|-7,7
stem:cram|-4,4
stem:cran|-10,10
stem:crat|6,-6
stem:creden|-7,7
stem:credit|1,-1
stem:crem|5,-5
stem:cresim|-6,6
stem:cricke|3,-3
stem:cristi|5,-5
stem:cris|4,-4
stem:croc|4,-4
stem:cros|5,-5
stem:crow|-4,4
stem:cruise|-5,5
stem:crui|-4,4
stem:cryp|5,-5
stem:cubi|-6,6
stem:cuccet|-13,13
stem:cucc|-10,10
stem:cucina|-6,6
stem:cuffie|2,-2
stem:cuff|3,-3
stem:cugina|4,-4
stem:cugi|3,-3
stem:cull|-6,6
stem:cura|9,-9
stem:curl|-8,8
stem:curr|3,-3
stem:curv|-7,7
stem:cuscin|6,-6
stem:cusc|5,-5
stem:cushio|9,-9
stem:cush|6,-6
stem:custod|3,-3
stem:custom|-2,2
stem:cust|-4,4
stem:cutter|4,-4
stem:cutt|4,-4
stem:cycl|-6,6
stem:d_like|-7,7
stem:d_li|-4,4
stem:da_c|-8,8
stem:da_pag|3,-3
stem:da_pre|-7,7
stem:da_p|-2,2
stem:da_r|5,-5
stem:da_sal|5,-5
stem:da_s|5,-5
stem:dail|4,-4
stem:dair|6,-6
stem:daje|-7,7
stem:dall|8,-8
stem:dama|-3,3
stem:danc|6,-6
stem:dann|10,-10
stem:dati|10,-10
stem:daught|-3,3
stem:daug|3,-3
stem:davant|3,-3
stem:davi|3,-3
stem:day_ra|10,-10
stem:days|4,-4
stem:deadli|-4,4
stem:dead|-8,8
stem:deal|9,-9
stem:dean|8,-8
stem:debb|-11,11
stem:debito|2,-2
stem:debi|5,-5
stem:debt|11,-11
stem:decath|5,-5
stem:decide|12,-12
stem:deci|12,-12
stem:declin|11,-11
stem:decl|14,-14
stem:decoll|-9,9
stem:deduct|3,-3
stem:dedu|6,-6
stem:deep|6,-6
stem:degl|5,-5
stem:degree|-5,5
stem:degr|-5,5
stem:degu|5,-5
stem:deli|3,-3
stem:dell|2,-2
stem:dema|4,-4
stem:demo|6,-6
stem:dens|-10,10
stem:dentis|6,-6
stem:dentro|5,-5
stem:dent|6,-6
stem:depart|-3,3
stem:deposi|4,-4
stem:depo|1,-1
stem:dermot|8,-8
stem:derm|8,-8
stem:deside|6,-6
stem:desi|6,-6
stem:desk|-3,3
stem:detect|-8,8
stem:determ|-6,6
stem:dete|-6,6
stem:detraz|5,-5
stem:dett|16,-16
stem:deve|8,-8
stem:devo|13,-13
stem:dice|3,-3
stem:didnt_|5,-5
stem:didn|8,-8
stem:died|-5,5
stem:diesel|6,-6
stem:dies|8,-8
stem:differ|3,-3
stem:diff|5,-5
stem:dilu|-11,11
stem:dinamo|6,-6
stem:dining|5,-5
stem:dini|6,-6
stem:dinner|-2,2
stem:dinn|-7,7
stem:dire|4,-4
stem:diritt|4,-4
stem:diri|6,-6
stem:disb|-6,6
stem:dischi|-5,5
stem:discou|5,-5
stem:disn|4,-4
stem:displa|5,-5
stem:disp|12,-12
stem:distin|-6,6
stem:distri|-3,3
stem:dist|-4,4
stem:dita|12,-12
stem:ditt|2,-2
stem:divano|4,-4
stem:divide|2,-2
stem:divise|5,-5
stem:docc|-4,4
stem:dock|-5,5
stem:dog_|3,-3
stem:dollar|8,-8
stem:doll|5,-5
stem:dome|4,-4
stem:domici|3,-3
stem:domi|5,-5
stem:donati|4,-4
stem:done|-5,5
stem:dont|2,-2
stem:doodle|10,-10
stem:dood|11,-11
stem:doorma|5,-5
stem:door|-8,8
stem:dopo|-7,7
stem:doppia|8,-8
stem:doppio|6,-6
stem:dorm|-3,3
stem:dottor|-3,3
stem:dott|-8,8
stem:doub|-6,6
stem:dovreb|7,-7
stem:dovr|6,-6
stem:dovu|4,-4
stem:downlo|-8,8
stem:down|-2,2
stem:draf|-8,8
stem:draw|-5,5
stem:drea|-3,3
stem:dres|16,-16
stem:drew|-6,6
stem:drille|-8,8
stem:dron|-3,3
stem:droppi|7,-7
stem:drop|2,-2
stem:drov|-7,7
stem:dual|8,-8
stem:ducati|-7,7
stem:duca|-6,6
stem:dues|2,-2
stem:duolin|-5,5
stem:duty_f|3,-3
stem:dyla|-7,7
stem:dyso|3,-3
stem:e_di|3,-3
stem:each|3,-3
stem:earned|-1,1
stem:earn|10,-10
stem:ebay|3,-3
stem:ecog|4,-4
stem:econ|-8,8
stem:editio|4,-4
stem:editor|-4,4
stem:edit|3,-3
stem:edizio|5,-5
stem:eggs|9,-9
stem:elde|-6,6
stem:electr|9,-9
stem:elec|10,-10
stem:elettr|9,-9
stem:elli|-8,8
stem:emdr|8,-8
stem:emerge|11,-11
stem:emer|14,-14
stem:empt|-12,12
stem:ends|-17,17
stem:energy|6,-6
stem:ener|5,-5
stem:enri|6,-6
stem:ente|5,-5
stem:entrar|-6,6
stem:entr|5,-5
stem:envelo|-5,5
stem:enve|-3,3
stem:eran|-4,4
stem:eravam|-3,3
stem:erav|-11,11
stem:erba|5,-5
stem:ergo|5,-5
stem:errore|-7,7
stem:erro|-12,12
stem:esam|-4,4
stem:esca|-4,4
stem:esclus|7,-7
stem:escurs|8,-8
stem:esposi|-6,6
stem:espo|-4,4
stem:espres|-3,3
stem:essa|-7,7
stem:essere|-5,5
stem:esse|7,-7
stem:estate|4,-4
stem:esta|3,-3
stem:este|2,-2
stem:estima|8,-8
stem:esting|-7,7
stem:estint|4,-4
stem:esti|4,-4
stem:etic|5,-5
stem:europe|-7,7
stem:evenin|-9,9
stem:even|2,-2
stem:everyw|11,-11
stem:ever|5,-5
stem:evitat|10,-10
stem:evit|11,-11
stem:exam|-6,6
stem:exchan|-4,4
stem:expect|-3,3
stem:expens|7,-7
stem:expe|11,-11
stem:extens|-5,5
stem:exte|-3,3
stem:extr|12,-12
stem:eye_|10,-10
stem:f_24|-6,6
stem:fabbro|4,-4
stem:fabb|6,-6
stem:faccia|7,-7
stem:faccio|8,-8
stem:facc|11,-11
stem:faci|-3,3
stem:factor|10,-10
stem:fact|8,-8
stem:fagg|5,-5
stem:fahren|-8,8
stem:failed|5,-5
stem:fail|10,-10
stem:fall|5,-5
stem:famigl|2,-2
stem:famili|5,-5
stem:family|-5,5
stem:fami|7,-7
stem:fantac|-8,8
stem:fant|-9,9
stem:farebb|8,-8
stem:farina|-6,6
stem:fari|-5,5
stem:farmac|3,-3
stem:farm|8,-8
stem:fasc|-6,6
stem:fast|-8,8
stem:fattur|13,-13
stem:faul|-10,10
stem:favori|-8,8
stem:favour|-8,8
stem:favo|-12,12
stem:fede|-3,3
stem:feed|-3,3
stem:feelin|-12,12
stem:feel|-5,5
stem:fees|2,-2
stem:felp|4,-4
stem:felt|10,-10
stem:fenc|6,-6
stem:fermat|-4,4
stem:fermen|-4,4
stem:ferm|-4,4
stem:ferret|-8,8
stem:ferr|-5,5
stem:festiv|10,-10
stem:fest|4,-4
stem:fida|4,-4
stem:fido|6,-6
stem:fien|-4,4
stem:fier|6,-6
stem:fift|-5,5
stem:figlia|-6,6
stem:figlio|-3,3
stem:figu|3,-3
stem:file|3,-3
stem:fill|-3,3
stem:film|-5,5
stem:filtro|-5,5
stem:financ|10,-10
stem:find|8,-8
stem:finger|-3,3
stem:fing|-6,6
stem:finire|-5,5
stem:finisc|-11,11
stem:finish|-6,6
stem:finito|-6,6
stem:fini|-17,17
stem:finn|6,-6
stem:fior|2,-2
stem:fire|12,-12
stem:firm|2,-2
stem:first_|-3,3
stem:firs|-4,4
stem:fishin|-7,7
stem:fish|-3,3
stem:fisi|-3,3
stem:fitted|9,-9
stem:fitt|10,-10
stem:five|6,-6
stem:flas|5,-5
stem:flat|8,-8
stem:flessi|-5,5
stem:flex|-5,5
stem:floa|17,-17
stem:floo|3,-3
stem:flou|-7,7
stem:flower|7,-7
stem:flow|9,-9
stem:flui|-7,7
stem:flye|-10,10
stem:focacc|-7,7
stem:foca|-10,10
stem:foil|-5,5
stem:follia|10,-10
stem:follow|-6,6
stem:foll|6,-6
stem:fondo_|4,-4
stem:fondot|-10,10
stem:fond|8,-8
stem:food_b|-4,4
stem:food|3,-3
stem:foot|2,-2
stem:fora|5,-5
stem:forbic|6,-6
stem:forb|6,-6
stem:formag|4,-4
stem:formul|-5,5
stem:forn|-3,3
stem:fors|9,-9
stem:foto|1,-1
stem:foun|5,-5
stem:frames|-5,5
stem:fram|-4,4
stem:frecce|-6,6
stem:frec|-5,5
stem:freddi|-9,9
stem:fred|-8,8
stem:freela|3,-3
stem:french|-6,6
stem:freque|-8,8
stem:freq|-7,7
stem:friggi|7,-7
stem:fros|-7,7
stem:frulla|7,-7
stem:fuel|4,-4
stem:full|7,-7
stem:fuma|-6,6
stem:fund|11,-11
stem:fune|-5,5
stem:funi|7,-7
stem:fuor|-4,4
stem:furgon|5,-5
stem:furg|3,-3
stem:gabape|-14,14
stem:gaba|-10,10
stem:gabbia|-11,11
stem:gall|11,-11
stem:gamb|5,-5
stem:game|-3,3
stem:gara|-3,3
stem:gas_|-7,7
stem:gasoli|3,-3
stem:gaso|5,-5
stem:gate_c|-5,5
stem:gatewa|-12,12
stem:gate|-11,11
stem:gatt|6,-6
stem:gaug|-11,11
stem:gave|3,-3
stem:gelato|3,-3
stem:gela|3,-3
stem:gemm|11,-11
stem:gennai|5,-5
stem:genn|6,-6
stem:genova|-7,7
stem:geno|-5,5
stem:gentle|-7,7
stem:gent|-7,7
stem:geomet|6,-6
stem:gess|7,-7
stem:get_|-8,8
stem:gets|5,-5
stem:gettin|-5,5
stem:getton|7,-7
stem:ghiacc|6,-6
stem:giacca|-2,2
stem:giac|-3,3
stem:gian|-9,9
stem:giappo|5,-5
stem:giap|7,-7
stem:giar|4,-4
stem:gift|11,-11
stem:gino|-7,7
stem:giocat|6,-6
stem:gioc|12,-12
stem:giorna|20,-20
stem:giorno|-3,3
stem:gior|4,-4
stem:gios|6,-6
stem:girato|-4,4
stem:girl|-3,3
stem:giro|-3,3
stem:giubbo|-10,10
stem:giulia|-8,8
stem:giul|-6,6
stem:give|10,-10
stem:glacie|-8,8
stem:glasse|-3,3
stem:glaz|-5,5
stem:gloves|-6,6
stem:glov|-4,4
stem:goal|-3,3
stem:goes_u|-12,12
stem:going_|12,-12
stem:goin|5,-5
stem:golf|3,-3
stem:gommis|4,-4
stem:gomm|-7,7
stem:gone|4,-4
stem:gonna_|5,-5
stem:gonn|7,-7
stem:good|-6,6
stem:got_ou|-7,7
stem:got_|-8,8
stem:grab|4,-4
stem:grac|7,-7
stem:graded|-7,7
stem:gradin|-7,7
stem:gradua|-3,3
stem:grad|-2,2
stem:graf|-8,8
stem:gram|11,-11
stem:granda|3,-3
stem:grande|3,-3
stem:grandp|-5,5
stem:gran|-3,3
stem:grap|4,-4
stem:gratta|4,-4
stem:grav|-6,6
stem:grazie|6,-6
stem:graz|11,-11
stem:gree|-4,4
stem:grembi|-6,6
stem:grem|-6,6
stem:gres|-5,5
stem:grey|4,-4
stem:grig|-8,8
stem:grin|4,-4
stem:grip|6,-6
stem:grocer|11,-11
stem:groc|9,-9
stem:grossi|3,-3
stem:gros|8,-8
stem:ground|7,-7
stem:guadag|5,-5
stem:guad|4,-4
stem:guardi|-7,7
stem:guar|-3,3
stem:gues|-9,9
stem:guid|-2,2
stem:guil|-5,5
stem:guitar|7,-7
stem:guit|6,-6
stem:gust|-13,13
stem:gutter|6,-6
stem:gutt|5,-5
stem:hail|6,-6
stem:haircu|6,-6
stem:hair|11,-11
stem:half|3,-3
stem:hallwa|-10,10
stem:hall|-6,6
stem:hamb|8,-8
stem:hand|11,-11
stem:hann|8,-8
stem:harnes|-6,6
stem:harn|-6,6
stem:haro|-6,6
stem:harves|-5,5
stem:has_to|-5,5
stem:has_|-6,6
stem:have_t|6,-6
stem:havent|5,-5
stem:have|4,-4
stem:headsh|4,-4
stem:head|4,-4
stem:health|-3,3
stem:hearin|-6,6
stem:hear|-3,3
stem:heat_p|8,-8
stem:heat|-8,8
stem:hedg|3,-3
stem:held|9,-9
stem:helmet|-9,9
stem:helm|-9,9
stem:help|-10,10
stem:hend|-3,3
stem:her_bi|-5,5
stem:her_|-5,5
stem:here|-7,7
stem:high|-3,3
stem:hire|7,-7
stem:histor|-5,5
stem:hist|-9,9
stem:ho_c|3,-3
stem:holi|-2,2
stem:home|7,-7
stem:hoodie|9,-9
stem:hood|8,-8
stem:hope|-4,4
stem:horses|6,-6
stem:hors|7,-7
stem:hosp|3,-3
stem:hostel|3,-3
stem:host|-4,4
stem:hote|-1,1
stem:housin|3,-3
stem:hous|-4,4
stem:humidi|-8,8
stem:humi|-8,8
stem:husban|6,-6
stem:husb|4,-4
stem:hydrau|11,-11
stem:hydr|3,-3
stem:hymn|-8,8
stem:hype|-3,3
stem:i_miei|4,-4
stem:i_mi|-2,2
stem:i_wa|4,-4
stem:ibup|-3,3
stem:ice_cr|-4,4
stem:iclo|7,-7
stem:idea|13,-13
stem:idraul|4,-4
stem:idra|4,-4
stem:ielt|-12,12
stem:ikea|2,-2
stem:imbo|-14,14
stem:impact|9,-9
stem:impa|5,-5
stem:impe|6,-6
stem:impi|5,-5
stem:impo|6,-6
stem:impr|4,-4
stem:in_a|3,-3
stem:in_c|5,-5
stem:in_men|3,-3
stem:in_m|3,-3
stem:in_o|5,-5
stem:in_pre|4,-4
stem:in_p|4,-4
stem:in_tut|-7,7
stem:in_t|-3,3
stem:incass|2,-2
stem:incast|-10,10
stem:inca|-6,6
stem:incent|6,-6
stem:ince|5,-5
stem:inco|3,-3
stem:incr|-5,5
stem:indenn|5,-5
stem:inde|6,-6
stem:indi|-6,6
stem:indu|5,-5
stem:inferm|6,-6
stem:infi|6,-6
stem:infl|6,-6
stem:ingl|-3,3
stem:ingran|8,-8
stem:ingres|1,-1
stem:ingr|7,-7
stem:insala|6,-6
stem:insa|7,-7
stem:insegn|-5,5
stem:insole|5,-5
stem:insolu|4,-4
stem:inso|6,-6
stem:inspec|-7,7
stem:insp|-8,8
stem:instal|2,-2
stem:insura|2,-2
stem:insu|7,-7
stem:intera|-7,7
stem:intere|4,-4
stem:interf|-8,8
stem:intern|2,-2
stem:interv|-3,3
stem:inte|-5,5
stem:invest|9,-9
stem:inve|3,-3
stem:inviat|4,-4
stem:invita|-4,4
stem:invi|-1,1
stem:invoic|8,-8
stem:invo|2,-2
stem:ipad|5,-5
stem:iphone|4,-4
stem:ipot|5,-5
stem:iron|7,-7
stem:iscrit|-9,9
stem:iscriz|8,-8
stem:iscr|-6,6
stem:ista|5,-5
stem:italia|-8,8
stem:ital|-10,10
stem:item|-9,9
stem:jacket|5,-5
stem:jack|7,-7
stem:jean|6,-6
stem:jess|5,-5
stem:jewell|6,-6
stem:jewe|7,-7
stem:join|8,-8
stem:joll|6,-6
stem:jordan|9,-9
stem:jord|11,-11
stem:judg|-5,5
stem:judo|-13,13
stem:jump|5,-5
stem:june|-4,4
stem:junior|5,-5
stem:just|-2,2
stem:kaya|5,-5
stem:keba|4,-4
stem:keep|8,-8
stem:kett|-4,4
stem:keyb|-6,6
stem:kick|5,-5
stem:kids|2,-2
stem:kindle|4,-4
stem:klarna|3,-3
stem:klar|3,-3
stem:knee|4,-4
stem:knoc|4,-4
stem:l_un|6,-6
stem:la_mia|4,-4
stem:la_m|4,-4
stem:labe|7,-7
stem:labora|-2,2
stem:labour|9,-9
stem:labo|3,-3
stem:lace|-6,6
stem:ladder|-7,7
stem:ladd|-7,7
stem:lago|4,-4
stem:laid|-7,7
stem:lama|-6,6
stem:lame|4,-4
stem:lami|3,-3
stem:lamp|-2,2
stem:lana|-4,4
stem:landed|2,-2
stem:landin|11,-11
stem:land|3,-3
stem:laptop|4,-4
stem:lapt|4,-4
stem:larg|-14,14
stem:lascia|6,-6
stem:lasc|9,-9
stem:lase|6,-6
stem:late|-5,5
stem:latt|6,-6
stem:laundr|5,-5
stem:laurea|-12,12
stem:laur|-8,8
stem:lavagg|5,-5
stem:lavare|-10,10
stem:lavatr|3,-3
stem:lavoro|-3,3
stem:leaf|7,-7
stem:league|6,-6
stem:lear|-10,10
stem:leas|5,-5
stem:leav|-5,5
stem:lectur|-6,6
stem:lect|-7,7
stem:leed|-7,7
stem:left|-2,2
stem:lega|-3,3
stem:legg|-6,6
stem:legn|4,-4
stem:lego_s|-12,12
stem:lego|-4,4
stem:lent|-5,5
stem:lesson|11,-11
stem:less|14,-14
stem:lettie|4,-4
stem:lettur|-7,7
stem:lett|-5,5
stem:lezi|1,-1
stem:liabil|6,-6
stem:liab|7,-7
stem:libera|-12,12
stem:libe|-10,10
stem:libret|2,-2
stem:lice|3,-3
stem:life|7,-7
stem:lift|2,-2
stem:lights|7,-7
stem:ligh|8,-8
stem:like|8,-8
stem:lime|5,-5
stem:limi|-5,5
stem:line|10,-10
stem:link|-4,4
stem:lion|-4,4
stem:liquid|3,-3
stem:liqu|4,-4
stem:lire|8,-8
stem:lisa|8,-8
stem:listin|6,-6
stem:list|3,-3
stem:litr|-2,2
stem:littma|5,-5
stem:live|6,-6
stem:living|-5,5
stem:livi|-8,8
stem:load|2,-2
stem:loan|-4,4
stem:lobste|5,-5
stem:locale|4,-4
stem:loca|-2,2
stem:lock|-6,6
stem:locomo|5,-5
stem:loco|6,-6
stem:logo|4,-4
stem:londra|3,-3
stem:lond|3,-3
stem:looked|4,-4
stem:lookin|6,-6
stem:look|11,-11
stem:lord|9,-9
stem:lotter|5,-5
stem:louv|7,-7
stem:lovely|5,-5
stem:lowe|-8,8
stem:lucche|-8,8
stem:lucc|-11,11
stem:luce|2,-2
stem:lucida|-6,6
stem:luci|-4,4
stem:lugano|-5,5
stem:luggag|-6,6
stem:lugg|-8,8
stem:lunc|2,-2
stem:lung|-9,9
stem:m_ha|3,-3
stem:macc|3,-3
stem:macell|4,-4
stem:mace|9,-9
stem:machin|16,-16
stem:mach|16,-16
stem:made|2,-2
stem:maestr|-3,3
stem:maes|-4,4
stem:magazz|-3,3
stem:maggio|3,-3
stem:magg|3,-3
stem:maglie|-5,5
stem:magl|-3,3
stem:magn|5,-5
stem:mailed|4,-4
stem:main|-5,5
stem:maki|3,-3
stem:mal_di|-5,5
stem:mall|4,-4
stem:malt|-5,5
stem:mamm|-1,1
stem:mancan|-3,3
stem:mancia|3,-3
stem:mandat|-1,1
stem:mand|5,-5
stem:mangia|-6,6
stem:mang|2,-2
stem:manife|9,-9
stem:mani|13,-13
stem:mano|11,-11
stem:mansar|-7,7
stem:mans|-6,6
stem:manten|4,-4
stem:manu|2,-2
stem:mapp|5,-5
stem:marc|3,-3
stem:mare|-4,4
stem:marghe|10,-10
stem:marg|9,-9
stem:marito|7,-7
stem:mari|2,-2
stem:market|4,-4
stem:marm|3,-3
stem:martin|-8,8
stem:mart|-8,8
stem:mash|-6,6
stem:maso|-6,6
stem:massag|-2,2
stem:mass|-5,5
stem:master|-2,2
stem:matera|4,-4
stem:matern|-3,3
stem:math|-11,11
stem:matine|-5,5
stem:mati|-5,5
stem:matric|-8,8
stem:matrim|-4,4
stem:matr|-5,5
stem:mattin|4,-4
stem:mattre|4,-4
stem:matt|-6,6
stem:matura|7,-7
stem:matu|-4,4
stem:maur|5,-5
stem:mayb|6,-6
stem:meal|3,-3
stem:mean|4,-4
stem:measur|-9,9
stem:meas|-10,10
stem:meccan|5,-5
stem:mecc|7,-7
stem:medici|3,-3
stem:medico|-4,4
stem:medi|-5,5
stem:meet|-14,14
stem:mega|4,-4
stem:melo|-6,6
stem:memori|-8,8
stem:memo|-8,8
stem:meno|-2,2
stem:mensil|7,-7
stem:mens|5,-5
stem:menu|6,-6
stem:merc|7,-7
stem:mese|3,-3
stem:mess|-2,2
stem:metano|4,-4
stem:mete|-3,3
stem:metfor|-10,10
stem:metf|-11,11
stem:metron|-8,8
stem:metter|10,-10
stem:mett|16,-16
stem:mezz|-2,2
stem:mi_dev|4,-4
stem:mi_d|4,-4
stem:mi_ha_|3,-3
stem:mi_han|-4,4
stem:mi_h|-1,1
stem:mi_res|-7,7
stem:mi_r|-5,5
stem:mi_son|-3,3
stem:mi_s|-2,2
stem:mich|6,-6
stem:microc|7,-7
stem:microf|4,-4
stem:micros|7,-7
stem:micr|7,-7
stem:middle|8,-8
stem:midd|6,-6
stem:miei|3,-3
stem:migh|12,-12
stem:mila|-3,3
stem:mile|8,-8
stem:milita|-7,7
stem:milk|4,-4
stem:mind|9,-9
stem:mine|8,-8
stem:minimo|14,-14
stem:minimu|6,-6
stem:mini|14,-14
stem:minu|-6,6
stem:missed|-4,4
stem:missio|4,-4
stem:miss|3,-3
stem:misura|-3,3
stem:misure|-8,8
stem:misu|-7,7
stem:mixe|4,-4
stem:mobile|5,-5
stem:mobi|4,-4
stem:mocass|-9,9
stem:moca|-7,7
stem:mock|-8,8
stem:mode|-16,16
stem:module|6,-6
stem:moglie|2,-2
stem:mogl|2,-2
stem:moistu|-5,5
stem:mone|7,-7
stem:monito|-7,7
stem:moni|-2,2
stem:monopa|5,-5
stem:mono|4,-4
stem:montat|13,-13
stem:months|-3,3
stem:mont|8,-8
stem:monz|4,-4
stem:moorcr|11,-11
stem:moorin|-10,10
stem:more|-9,9
stem:mornin|-15,15
stem:morn|-13,13
stem:moro|11,-11
stem:mosche|-7,7
stem:moss|-6,6
stem:mostly|-4,4
stem:most|-4,4
stem:moth|-4,4
stem:motore|5,-5
stem:motori|6,-6
stem:moul|-10,10
stem:move|-3,3
stem:movi|5,-5
stem:muck|-6,6
stem:mugs|-5,5
stem:mull|5,-5
stem:mult|15,-15
stem:munr|-6,6
stem:mura|5,-5
stem:museum|6,-6
stem:muse|9,-9
stem:must_b|-7,7
stem:mutu|-7,7
stem:my_sha|3,-3
stem:my_s|5,-5
stem:myself|4,-4
stem:myse|7,-7
stem:nail|3,-3
stem:name|7,-7
stem:nana|-4,4
stem:nasc|-3,3
stem:natale|3,-3
stem:nation|-6,6
stem:nati|-3,3
stem:navett|-7,7
stem:nave|-7,7
stem:navi|5,-5
stem:near|-7,7
stem:neck|5,-5
stem:need_t|6,-6
stem:needs_|-10,10
stem:need|-9,9
stem:negozi|2,-2
stem:nego|2,-2
stem:neighb|10,-10
stem:neig|11,-11
stem:nell|-4,4
stem:neph|3,-3
stem:neri|7,-7
stem:netfli|3,-3
stem:netf|2,-2
stem:nett|5,-5
stem:neve|-9,9
stem:new_ba|-6,6
stem:new_ye|7,-7
stem:new_|7,-7
stem:newspa|-5,5
stem:news|-5,5
stem:next|4,-4
stem:nicchi|-9,9
stem:nicc|-9,9
stem:nido|-3,3
stem:niente|3,-3
stem:nien|6,-6
stem:night_|-5,5
stem:nights|-9,9
stem:nigh|-5,5
stem:nina|-7,7
stem:nipote|-7,7
stem:nipoti|4,-4
stem:nipo|-1,1
stem:no_.|4,-4
stem:no_m|8,-8
stem:nobo|-3,3
stem:noccio|-6,6
stem:nocc|-5,5
stem:nois|-6,6
stem:nolegg|8,-8
stem:nole|7,-7
stem:nolo|5,-5
stem:nomina|-8,8
stem:nomi|-10,10
stem:nonn|-2,2
stem:norm|-5,5
stem:nose|5,-5
stem:nost|-2,2
stem:nota|-3,3
stem:note|3,-3
stem:nothin|4,-4
stem:notice|3,-3
stem:nottur|-11,11
stem:nott|-8,8
stem:number|-6,6
stem:numb|-6,6
stem:numero|-10,10
stem:nume|-8,8
stem:nuov|5,-5
stem:nurs|-5,5
stem:nuts|-4,4
stem:occhia|3,-3
stem:occh|8,-8
stem:occupa|-8,8
stem:offere|5,-5
stem:offert|8,-8
stem:offe|15,-15
stem:office|4,-4
stem:offron|10,-10
stem:offr|11,-11
stem:offs|-3,3
stem:olio|-10,10
stem:olli|6,-6
stem:ombr|-3,3
stem:on_sal|9,-9
stem:on_s|7,-7
stem:onio|6,-6
stem:online|4,-4
stem:onli|9,-9
stem:only|-2,2
stem:opac|-8,8
stem:opened|-5,5
stem:open|-5,5
stem:optici|6,-6
stem:option|-8,8
stem:oral|-6,6
stem:orat|4,-4
stem:orches|-8,8
stem:orch|-5,5
stem:ordere|-4,4
stem:orders|-3,3
stem:orde|-3,3
stem:ordine|3,-3
stem:ordini|-4,4
stem:organi|3,-3
stem:orma|-5,5
stem:ormegg|-6,6
stem:orme|-6,6
stem:orolog|3,-3
stem:orol|2,-2
stem:orto|-8,8
stem:ospeda|-4,4
stem:ospi|2,-2
stem:oste|6,-6
stem:othe|2,-2
stem:ouch|5,-5
stem:oura|-7,7
stem:out_|-1,1
stem:outl|6,-6
stem:outs|-5,5
stem:outt|6,-6
stem:oven|-6,6
stem:overdr|10,-10
stem:overti|3,-3
stem:over|4,-4
stem:owed|11,-11
stem:owes_m|-3,3
stem:owes|2,-2
stem:owin|-3,3
stem:owne|-3,3
stem:pacche|4,-4
stem:pacchi|-4,4
stem:packed|-6,6
stem:packer|9,-9
stem:pack|2,-2
stem:paddle|-5,5
stem:pade|6,-6
stem:padigl|-6,6
stem:padl|-6,6
stem:padr|4,-4
stem:pagano|4,-4
stem:pagare|4,-4
stem:pagata|4,-4
stem:pagate|2,-2
stem:pagati|6,-6
stem:pagato|8,-8
stem:paga|18,-18
stem:page|-4,4
stem:pagher|9,-9
stem:pagh|9,-9
stem:paia|-7,7
stem:paid_o|2,-2
stem:paid|8,-8
stem:painti|-4,4
stem:pain|-11,11
stem:pala|3,-3
stem:palest|5,-5
stem:pale|10,-10
stem:pali|4,-4
stem:pallet|-10,10
stem:pall|-6,6
stem:panc|-5,5
stem:pand|4,-4
stem:panett|-4,4
stem:pane|-2,2
stem:pann|6,-6
stem:paol|4,-4
stem:papa|-2,2
stem:para|4,-4
stem:parcel|-9,9
stem:parche|5,-5
stem:parc|-1,1
stem:pare|-2,2
stem:parruc|-3,3
stem:parr|4,-4
stem:partne|-3,3
stem:part|-2,2
stem:passag|-7,7
stem:passar|-6,6
stem:passat|-8,8
stem:passed|-4,4
stem:passpo|-5,5
stem:pass|-9,9
stem:pastic|4,-4
stem:pastie|-10,10
stem:pastig|4,-4
stem:past|-5,5
stem:pata|7,-7
stem:pate|-5,5
stem:path|-8,8
stem:patien|-5,5
stem:patr|3,-3
stem:patter|-6,6
stem:pattin|4,-4
stem:paul|4,-4
stem:pay_ri|11,-11
stem:pay_|11,-11
stem:payd|2,-2
stem:paying|8,-8
stem:payi|8,-8
stem:paymen|2,-2
stem:paym|5,-5
stem:payout|2,-2
stem:payo|2,-2
stem:paypal|6,-6
stem:payp|7,-7
stem:payrol|-8,8
stem:payr|-6,6
stem:pays|9,-9
stem:peak|-7,7
stem:pedagg|6,-6
stem:pediat|-5,5
stem:pedi|-6,6
stem:pegg|-6,6
stem:pellet|5,-5
stem:pellic|-7,7
stem:pendin|-5,5
stem:pend|-5,5
stem:pensio|-4,4
stem:pens|6,-6
stem:pent|-6,6
stem:peonie|5,-5
stem:peon|5,-5
stem:per_le|-4,4
stem:per_|7,-7
stem:perd|-4,4
stem:pergol|6,-6
stem:perg|4,-4
stem:permit|5,-5
stem:perm|8,-8
stem:persia|-5,5
stem:person|7,-7
stem:pers|-2,2
stem:pesa|-9,9
stem:pesc|8,-8
stem:pete|6,-6
stem:petrol|4,-4
stem:petr|5,-5
stem:peugeo|-9,9
stem:pezz|6,-6
stem:phar|3,-3
stem:phone_|5,-5
stem:phon|-3,3
stem:photos|-5,5
stem:phot|-6,6
stem:pianti|-4,4
stem:pian|-5,5
stem:piastr|-6,6
stem:pias|-5,5
stem:piatte|-9,9
stem:piatto|-11,11
stem:piat|-9,9
stem:piazza|-4,4
stem:piazzo|-6,6
stem:piaz|-6,6
stem:picc|-3,3
stem:picked|-6,6
stem:pickup|-6,6
stem:picnic|-6,6
stem:pied|5,-5
stem:pieghe|8,-8
stem:pieg|7,-7
stem:pien|-10,10
stem:pier|-5,5
stem:pietro|3,-3
stem:pila|-3,3
stem:pile|-5,5
stem:pilo|9,-9
stem:pint|4,-4
stem:pipe|5,-5
stem:pira|5,-5
stem:pist|5,-5
stem:pitc|-5,5
stem:piu_di|-8,8
stem:piu_|-6,6
stem:piumin|8,-8
stem:pixe|-7,7
stem:pizz|8,-8
stem:plac|-2,2
stem:plante|-5,5
stem:plan|3,-3
stem:plaste|-3,3
stem:plasti|3,-3
stem:plates|-4,4
stem:plat|3,-3
stem:play|-2,2
stem:plot|4,-4
stem:plumbe|3,-3
stem:plum|3,-3
stem:plus|2,-2
stem:pocket|4,-4
stem:pock|4,-4
stem:poin|-3,3
stem:poke|6,-6
stem:pole|3,-3
stem:polizz|-3,3
stem:poli|-4,4
stem:pollic|3,-3
stem:polt|4,-4
stem:polytu|13,-13
stem:poly|13,-13
stem:pomodo|-4,4
stem:pomo|-4,4
stem:pomp|3,-3
stem:pool|5,-5
stem:popcor|3,-3
stem:popp|-4,4
stem:porc|3,-3
stem:pork|-8,8
stem:portaf|2,-2
stem:portar|5,-5
stem:portat|-4,4
stem:portra|5,-5
stem:port|4,-4
stem:posa|13,-13
stem:posizi|-8,8
stem:posi|-7,7
stem:post_o|4,-4
stem:postag|6,-6
stem:postal|-6,6
stem:poster|-11,11
stem:posto_|-7,7
stem:pota|-6,6
stem:potr|6,-6
stem:pouc|5,-5
stem:powder|9,-9
stem:powd|7,-7
stem:powe|2,-2
stem:pran|-1,1
stem:prat|-5,5
stem:prelev|5,-5
stem:prelie|3,-3
stem:prel|10,-10
stem:premio|12,-12
stem:premiu|4,-4
stem:prem|11,-11
stem:prende|5,-5
stem:prendo|5,-5
stem:pren|7,-7
stem:preord|6,-6
stem:preo|7,-7
stem:prepai|3,-3
stem:prepar|-3,3
stem:prep|-3,3
stem:presen|9,-9
stem:presse|-5,5
stem:pressi|7,-7
stem:pressu|-5,5
stem:presta|-7,7
stem:presti|-6,6
stem:pres|-4,4
stem:pret|4,-4
stem:preven|2,-2
stem:previs|6,-6
stem:prev|13,-13
stem:prezzo|11,-11
stem:prez|12,-12
stem:priced|9,-9
stem:pric|9,-9
stem:prim|1,-1
stem:printe|-2,2
stem:printi|5,-5
stem:prin|2,-2
stem:privat|8,-8
stem:priv|11,-11
stem:priy|-7,7
stem:priz|7,-7
stem:proc|2,-2
stem:proget|-5,5
stem:progre|4,-4
stem:prog|-4,4
stem:promes|6,-6
stem:promet|6,-6
stem:promoz|4,-4
stem:prom|14,-14
stem:propon|4,-4
stem:propos|2,-2
stem:propri|7,-7
stem:prop|13,-13
stem:prossi|11,-11
stem:pros|-2,2
stem:protoc|-5,5
stem:prot|-11,11
stem:provat|5,-5
stem:prov|8,-8
stem:pubbli|5,-5
stem:publ|4,-4
stem:pulizi|-3,3
stem:puli|2,-2
stem:pull|-6,6
stem:pump|-2,2
stem:punctu|4,-4
stem:punc|4,-4
stem:punteg|-11,11
stem:puntia|7,-7
stem:punto_|5,-5
stem:punt|-12,12
stem:pupi|3,-3
stem:purcha|7,-7
stem:purc|8,-8
stem:pure|4,-4
stem:put_|4,-4
stem:puttin|13,-13
stem:putt|12,-12
stem:qual|-8,8
stem:quar|-11,11
stem:quas|-3,3
stem:quello|-4,4
stem:quel|-8,8
stem:quer|-5,5
stem:questi|-14,14
stem:questo|-6,6
stem:ques|-11,11
stem:queu|-5,5
stem:quit|-6,6
stem:quiz|-13,13
stem:quotat|13,-13
stem:quoted|9,-9
stem:quot|12,-12
stem:racc|2,-2
stem:radiol|-6,6
stem:radi|-8,8
stem:raffle|4,-4
stem:ragg|-4,4
stem:rail|9,-9
stem:rain|2,-2
stem:raised|4,-4
stem:raisin|6,-6
stem:rais|16,-16
stem:rami|-6,6
stem:rang|4,-4
stem:rank|-9,9
stem:rata|8,-8
stem:rath|6,-6
stem:rating|-12,12
stem:rati|-15,15
stem:reache|-4,4
stem:reac|-7,7
stem:readin|-4,4
stem:read|-12,12
stem:real|4,-4
stem:reba|2,-2
stem:receiv|3,-3
stem:rece|1,-1
stem:reci|-3,3
stem:reckon|10,-10
stem:reck|8,-8
stem:record|2,-2
stem:recrui|7,-7
stem:recr|8,-8
stem:recupe|3,-3
stem:reduce|3,-3
stem:redu|3,-3
stem:reel|-11,11
stem:refere|-5,5
stem:refe|-12,12
stem:refill|6,-6
stem:refi|8,-8
stem:reform|-6,6
stem:refr|5,-5
stem:refurb|8,-8
stem:refuse|11,-11
stem:refu|16,-16
stem:regala|7,-7
stem:regali|-4,4
stem:regalo|6,-6
stem:rega|9,-9
stem:regg|-10,10
stem:region|-4,4
stem:regist|-2,2
stem:regi|-3,3
stem:regola|-6,6
stem:rego|-3,3
stem:regula|-5,5
stem:regu|-10,10
stem:rehe|5,-5
stem:reimbu|1,-1
stem:reim|2,-2
stem:reject|7,-7
stem:reje|5,-5
stem:rela|-4,4
stem:releas|-5,5
stem:rema|7,-7
stem:remova|6,-6
stem:remo|6,-6
stem:render|4,-4
stem:rend|4,-4
stem:renewa|13,-13
stem:rene|19,-19
stem:rental|8,-8
stem:rent|14,-14
stem:repair|6,-6
stem:repart|-3,3
stem:repa|4,-4
stem:repeat|-11,11
stem:reperi|14,-14
stem:replac|5,-5
stem:repl|4,-4
stem:repo|-4,4
stem:resa|-5,5
stem:reserv|4,-4
stem:rese|11,-11
stem:resist|7,-7
stem:resi|10,-10
stem:reso|-8,8
stem:restan|6,-6
stem:restin|-5,5
stem:restit|3,-3
stem:rest|-3,3
stem:resu|-5,5
stem:retire|-5,5
stem:reti|-4,4
stem:retr|4,-4
stem:return|2,-2
stem:revers|5,-5
stem:reve|3,-3
stem:review|-7,7
stem:revisi|3,-3
stem:revi|-4,4
stem:revolu|4,-4
stem:revo|4,-4
stem:rewi|6,-6
stem:riba|9,-9
stem:ricamo|6,-6
stem:ricari|5,-5
stem:rica|14,-14
stem:riceve|-4,4
stem:ricevu|-1,1
stem:rice|8,-8
stem:richia|-5,5
stem:richie|5,-5
stem:rich|4,-4
stem:rick|8,-8
stem:rico|-2,2
stem:ridati|3,-3
stem:rida|7,-7
stem:ride|5,-5
stem:rien|-3,3
stem:rifare|-6,6
stem:rifa|-4,4
stem:rifiut|10,-10
stem:rifi|9,-9
stem:rifu|3,-3
stem:righ|-10,10
stem:rigi|6,-6
stem:rilanc|10,-10
stem:rile|-9,9
stem:rimast|12,-12
stem:rima|12,-12
stem:rimbor|-6,6
stem:rimess|2,-2
stem:rime|-2,2
stem:rinc|5,-5
stem:ring|-8,8
stem:rinnov|12,-12
stem:rinn|12,-12
stem:rinunc|6,-6
stem:rinu|5,-5
stem:ripaga|-7,7
stem:ripara|3,-3
stem:ripa|-4,4
stem:ripeti|3,-3
stem:ripe|4,-4
stem:riposo|-5,5
stem:ripo|-4,4
stem:riscos|4,-4
stem:risc|6,-6
stem:rise|-3,3
stem:riso|3,-3
stem:rispar|10,-10
stem:risp|4,-4
stem:ristor|-7,7
stem:rist|-7,7
stem:rita|-4,4
stem:ritiro|5,-5
stem:riti|5,-5
stem:rito|-10,10
stem:riva|5,-5
stem:rivend|3,-3
stem:rive|-3,3
stem:road|-7,7
stem:roas|-8,8
stem:rocc|6,-6
stem:rode|-8,8
stem:rolled|-8,8
stem:roll|-3,3
stem:romani|7,-7
stem:rome|7,-7
stem:roof|2,-2
stem:room|-2,2
stem:rope|7,-7
stem:rosa|8,-8
stem:rose|-7,7
stem:ross|5,-5
stem:rotoli|3,-3
stem:rottam|4,-4
stem:rott|-5,5
stem:rounds|-8,8
stem:roun|-7,7
stem:rubbis|-5,5
stem:runn|-3,3
stem:ruot|-6,6
stem:sabbia|4,-4
stem:sacche|5,-5
stem:sacchi|2,-2
stem:safety|5,-5
stem:sagr|4,-4
stem:said|7,-7
stem:salari|6,-6
stem:salary|4,-4
stem:sala|13,-13
stem:saldat|-11,11
stem:sald|-2,2
stem:sale|2,-2
stem:salire|-10,10
stem:sali|-4,4
stem:salone|5,-5
stem:salo|6,-6
stem:saltat|-8,8
stem:salt|-8,8
stem:salvad|2,-2
stem:same|3,-3
stem:samu|-3,3
stem:sander|9,-9
stem:sandwi|5,-5
stem:sand|5,-5
stem:sann|7,-7
stem:sapone|4,-4
stem:sarann|-5,5
stem:sara|11,-11
stem:sarebb|9,-9
stem:sare|5,-5
stem:sart|3,-3
stem:satisp|4,-4
stem:sati|4,-4
stem:satu|-9,9
stem:saun|-4,4
stem:save|3,-3
stem:saving|12,-12
stem:savi|15,-15
stem:says|2,-2
stem:scadut|-9,9
stem:scad|-2,2
stem:scaffa|-6,6
stem:scaffo|7,-7
stem:scal|5,-5
stem:scam|4,-4
stem:scanne|-7,7
stem:scar|7,-7
stem:scat|-5,5
stem:scav|-5,5
stem:scel|4,-4
stem:scen|-3,3
stem:sces|-9,9
stem:scheda|-9,9
stem:schedi|4,-4
stem:scheme|6,-6
stem:schi|11,-11
stem:school|-3,3
stem:scho|5,-5
stem:sciarp|5,-5
stem:scir|4,-4
stem:sconta|5,-5
stem:sconto|5,-5
stem:scontr|-6,6
stem:scoote|5,-5
stem:scoo|3,-3
stem:scoper|11,-11
stem:scop|4,-4
stem:scored|-6,6
stem:scor|-5,5
stem:scrapp|6,-6
stem:scratc|5,-5
stem:screen|-3,3
stem:script|-9,9
stem:scrive|-5,5
stem:scri|-9,9
stem:scuo|2,-2
stem:sd_car|-9,9
stem:sd_c|-6,6
stem:season|2,-2
stem:seat|-3,3
stem:second|-3,3
stem:seco|-1,1
stem:secu|8,-8
stem:sedute|5,-5
stem:sedu|4,-4
stem:seed|-4,4
stem:seen|3,-3
stem:segnat|-6,6
stem:segn|-9,9
stem:sellin|4,-4
stem:sell|4,-4
stem:semi|4,-4
stem:semp|7,-7
stem:send|4,-4
stem:sensor|5,-5
stem:sens|3,-3
stem:sent|3,-3
stem:septic|-5,5
stem:sept|-10,10
stem:serale|4,-4
stem:serata|6,-6
stem:sera|-2,2
stem:serb|-9,9
stem:serran|-8,8
stem:serrat|7,-7
stem:serr|-11,11
stem:servon|7,-7
stem:serv|-3,3
stem:sessio|-3,3
stem:set_as|4,-4
stem:set_me|4,-4
stem:set_|10,-10
stem:settem|10,-10
stem:settim|2,-2
stem:settin|-8,8
stem:settle|6,-6
stem:sett|7,-7
stem:setu|6,-6
stem:sezion|-8,8
stem:sezi|-8,8
stem:sfid|9,-9
stem:sfor|-9,9
stem:shad|-11,11
stem:sham|6,-6
stem:shares|7,-7
stem:shar|11,-11
stem:shav|5,-5
stem:shee|-3,3
stem:shei|4,-4
stem:shelfm|-10,10
stem:shelve|5,-5
stem:shoe|-5,5
stem:shop|6,-6
stem:shorts|-6,6
stem:shor|5,-5
stem:shou|5,-5
stem:showed|-7,7
stem:shower|2,-2
stem:showin|7,-7
stem:show|4,-4
stem:shut|-3,3
stem:si_e_p|5,-5
stem:si_e|4,-4
stem:siam|-7,7
stem:sick|6,-6
stem:side|-5,5
stem:signed|4,-4
stem:signor|-3,3
stem:sign|4,-4
stem:silo|-7,7
stem:silver|-7,7
stem:silv|-7,7
stem:simo|4,-4
stem:sinc|-4,4
stem:single|-5,5
stem:sister|4,-4
stem:sist|7,-7
stem:sittin|9,-9
stem:sitt|11,-11
stem:skates|-5,5
stem:skat|-3,3
stem:ski_pa|4,-4
stem:ski_|4,-4
stem:skin|5,-5
stem:skippe|9,-9
stem:skip|-2,2
stem:skis|-6,6
stem:sleepe|4,-4
stem:slee|-3,3
stem:slid|-4,4
stem:slip|2,-2
stem:slot|-12,12
stem:smalti|-5,5
stem:smal|-12,12
stem:smar|4,-4
stem:smonta|6,-6
stem:smooth|6,-6
stem:smoo|6,-6
stem:snea|7,-7
stem:snicke|7,-7
stem:snic|9,-9
stem:snooke|-6,6
stem:snow|3,-3
stem:societ|3,-3
stem:soci|5,-5
stem:soda|-9,9
stem:sofi|7,-7
stem:soft|-3,3
stem:soggio|5,-5
stem:sogg|5,-5
stem:sogn|7,-7
stem:sola|3,-3
stem:sold|-2,2
stem:soli|4,-4
stem:solo|2,-2
stem:some|5,-5
stem:sommel|9,-9
stem:somm|8,-8
stem:sono|-1,1
stem:sopp|5,-5
stem:sopral|4,-4
stem:sorell|4,-4
stem:sore|8,-8
stem:sort|-5,5
stem:sostit|3,-3
stem:sost|3,-3
stem:sott|-7,7
stem:soundc|-9,9
stem:soun|-8,8
stem:soup|4,-4
stem:span|-6,6
stem:spar|4,-4
stem:spaz|3,-3
stem:specch|4,-4
stem:specia|4,-4
stem:specie|-8,8
stem:spediz|5,-5
stem:sped|3,-3
stem:spelli|-5,5
stem:spende|15,-15
stem:spen|19,-19
stem:spes|17,-17
stem:spetta|-6,6
stem:spet|-9,9
stem:spez|5,-5
stem:spiral|5,-5
stem:spit|-8,8
stem:splash|7,-7
stem:spla|6,-6
stem:spli|3,-3
stem:sponso|8,-8
stem:spon|11,-11
stem:sporte|-5,5
stem:sporti|7,-7
stem:sposta|-3,3
stem:spos|2,-2
stem:spotte|10,-10
stem:spot|3,-3
stem:spraye|-10,10
stem:spra|-2,2
stem:spread|-9,9
stem:spring|-5,5
stem:sprint|-5,5
stem:spri|-4,4
stem:squa|-10,10
stem:stacco|-5,5
stem:stac|-9,9
stem:stagin|-6,6
stem:stagio|6,-6
stem:stag|2,-2
stem:stai|-12,12
stem:stalle|-9,9
stem:stampa|5,-5
stem:stamps|3,-3
stem:stam|-2,2
stem:standi|8,-8
stem:stanle|6,-6
stem:stan|-2,2
stem:stap|-7,7
stem:starli|-4,4
stem:starte|-6,6
stem:starts|-11,11
stem:star|-2,2
stem:stat|-2,2
stem:stav|10,-10
stem:stazio|5,-5
stem:stea|-6,6
stem:stem|8,-8
stem:step|-9,9
stem:stes|-6,6
stem:stic|6,-6
stem:still_|4,-4
stem:stil|3,-3
stem:stim|9,-9
stem:stipen|2,-2
stem:stip|6,-6
stem:stoc|7,-7
stem:stoppe|4,-4
stem:stop|2,-2
stem:storag|-5,5
stem:storic|5,-5
stem:strada|-7,7
stem:straps|4,-4
stem:stra|-6,6
stem:streak|-7,7
stem:stre|-10,10
stem:strips|4,-4
stem:strisc|4,-4
stem:stroke|-6,6
stem:stroll|4,-4
stem:studen|4,-4
stem:studio|-3,3
stem:stud|4,-4
stem:stuf|8,-8
stem:stum|-8,8
stem:subito|2,-2
stem:subi|3,-3
stem:subscr|3,-3
stem:subs|-10,10
stem:suga|-6,6
stem:suitca|-9,9
stem:sull|8,-8
stem:summer|5,-5
stem:summ|6,-6
stem:sungla|10,-10
stem:sung|12,-12
stem:sunris|-5,5
stem:sunr|-6,6
stem:suoi|9,-9
stem:superv|5,-5
stem:supper|-5,5
stem:suppli|-8,8
stem:supply|8,-8
stem:supp|-5,5
stem:survey|4,-4
stem:surv|4,-4
stem:svegli|-11,11
stem:sveg|-6,6
stem:svuo|-3,3
stem:swarov|7,-7
stem:swar|5,-5
stem:sweets|4,-4
stem:swee|10,-10
stem:swel|-6,6
stem:swim|7,-7
stem:swit|3,-3
stem:taba|3,-3
stem:tabl|-3,3
stem:tacche|-9,9
stem:tacc|-5,5
stem:tachip|3,-3
stem:taglia|-4,4
stem:taglio|7,-7
stem:tagl|-8,8
stem:tail|-8,8
stem:takeaw|4,-4
stem:take|-8,8
stem:taking|8,-8
stem:taki|8,-8
stem:talked|12,-12
stem:talk|6,-6
stem:tall|-8,8
stem:tank|-4,4
stem:tant|8,-8
stem:tappet|5,-5
stem:tapp|12,-12
stem:targ|-3,3
stem:tasc|-5,5
stem:tassel|-4,4
stem:tastie|4,-4
stem:tast|6,-6
stem:tata|-7,7
stem:taught|-3,3
stem:taug|-5,5
stem:tavola|-8,8
stem:tavolo|2,-2
stem:tavo|-6,6
stem:tax_po|5,-5
stem:tax_|7,-7
stem:taxi|4,-4
stem:teac|2,-2
stem:team|-9,9
stem:teat|4,-4
stem:tela|5,-5
stem:teleca|8,-8
stem:teleco|-9,9
stem:telefo|-9,9
stem:telesc|8,-8
stem:tele|4,-4
stem:tell|5,-5
stem:telo|5,-5
stem:tema|-8,8
stem:temp|-4,4
stem:tena|6,-6
stem:tene|4,-4
stem:tenn|4,-4
stem:tent|8,-8
stem:termin|-6,6
stem:termos|-6,6
stem:terr|3,-3
stem:terz|-6,6
stem:tesc|4,-4
stem:tesser|-5,5
stem:tess|-7,7
stem:testin|6,-6
stem:test|-9,9
stem:textbo|2,-2
stem:thanks|-8,8
stem:than|-8,8
stem:that|6,-6
stem:the_en|-4,4
stem:theatr|6,-6
stem:thea|7,-7
stem:thei|7,-7
stem:them|-6,6
stem:then|-4,4
stem:theo|3,-3
stem:therma|7,-7
stem:thermo|10,-10
stem:ther|12,-12
stem:they_w|4,-4
stem:they|5,-5
stem:thinki|4,-4
stem:thinkp|-12,12
stem:thir|-5,5
stem:this|-4,4
stem:thor|-5,5
stem:though|4,-4
stem:thou|7,-7
stem:thread|-4,4
stem:thre|-5,5
stem:throug|-2,2
stem:thro|-2,2
stem:thum|5,-5
stem:ticket|2,-2
stem:tick|-1,1
stem:tide|-10,10
stem:tile|-3,3
stem:till|13,-13
stem:tilo|-8,8
stem:timb|-8,8
stem:time|-6,6
stem:timi|-6,6
stem:tins|7,-7
stem:tint|-4,4
stem:tipo|-7,7
stem:tipped|-5,5
stem:tirato|3,-3
stem:tiratu|-10,10
stem:tire|-6,6
stem:tiro|-3,3
stem:to_b|2,-2
stem:to_pay|5,-5
stem:to_p|4,-4
stem:toef|-12,12
stem:toelet|3,-3
stem:toke|-5,5
stem:told|14,-14
stem:toll|-4,4
stem:tolt|-5,5
stem:tonali|-7,7
stem:tona|-9,9
stem:tond|-9,9
stem:tone|-10,10
stem:tonn|8,-8
stem:took|4,-4
stem:tooth_|7,-7
stem:toot|10,-10
stem:topp|2,-2
stem:tornat|-3,3
stem:torneo|6,-6
stem:torn|2,-2
stem:torque|-6,6
stem:tort|-2,2
stem:tost|-8,8
stem:totali|-6,6
stem:tota|-5,5
stem:touc|-9,9
stem:touris|8,-8
stem:tourna|-9,9
stem:tour|-6,6
stem:tovagl|-6,6
stem:tova|-9,9
stem:toward|3,-3
stem:traduz|7,-7
stem:trad|10,-10
stem:train_|7,-7
stem:traine|-3,3
stem:trai|-2,2
stem:trampo|3,-3
stem:transa|6,-6
stem:transf|3,-3
stem:tran|9,-9
stem:traspo|3,-3
stem:tras|5,-5
stem:tratta|9,-9
stem:tratte|8,-8
stem:tratto|4,-4
stem:trat|15,-15
stem:travel|4,-4
stem:trav|5,-5
stem:tray|4,-4
stem:trek|-7,7
stem:trem|5,-5
stem:tren|-3,3
stem:trib|-4,4
stem:trie|7,-7
stem:trigli|-5,5
stem:trig|-5,5
stem:trimes|5,-5
stem:trim|6,-6
stem:trip|-3,3
stem:tris|-7,7
stem:trolle|-6,6
stem:troppo|8,-8
stem:trop|11,-11
stem:trou|-4,4
stem:trovat|-4,4
stem:truc|3,-3
stem:trus|4,-4
stem:trying|4,-4
stem:tryi|4,-4
stem:tubo|-6,6
stem:tune|-10,10
stem:tunnel|8,-8
stem:tunn|6,-6
stem:turkey|-4,4
stem:turned|7,-7
stem:turn|-3,3
stem:tuto|6,-6
stem:twic|-5,5
stem:twin|-6,6
stem:tyre|-6,6
stem:uber|3,-3
stem:udienz|-6,6
stem:uffici|5,-5
stem:ugello|-9,9
stem:ugel|-7,7
stem:ultimo|-7,7
stem:ulti|-7,7
stem:ultras|6,-6
stem:ultr|5,-5
stem:umbr|8,-8
stem:umidit|-12,12
stem:umid|-7,7
stem:uncl|-4,4
stem:underp|7,-7
stem:unghie|5,-5
stem:ungh|7,-7
stem:unic|-10,10
stem:unieur|4,-4
stem:unie|5,-5
stem:unio|3,-3
stem:unit|4,-4
stem:univer|5,-5
stem:univ|5,-5
stem:unpaid|3,-3
stem:unpa|3,-3
stem:upgrad|13,-13
stem:upgr|12,-12
stem:uric|-6,6
stem:usat|24,-24
stem:uscita|4,-4
stem:usci|2,-2
stem:used|10,-10
stem:usua|7,-7
stem:util|4,-4
stem:vacanz|3,-3
stem:vaca|9,-9
stem:vacc|3,-3
stem:vado|6,-6
stem:vago|-7,7
stem:valent|-7,7
stem:vali|-4,4
stem:valore|8,-8
stem:valo|9,-9
stem:valuta|4,-4
stem:valu|4,-4
stem:valv|3,-3
stem:vann|-5,5
stem:vasc|-5,5
stem:vecchi|-11,11
stem:vecc|-7,7
stem:vedere|-5,5
stem:vede|-4,4
stem:vediam|5,-5
stem:vedi|4,-4
stem:vega|7,-7
stem:vegeta|5,-5
stem:vege|6,-6
stem:vendor|7,-7
stem:vendut|8,-8
stem:vend|15,-15
stem:vene|8,-8
stem:ventos|-10,10
stem:vent|-4,4
stem:venuta|-3,3
stem:vera|4,-4
stem:verifi|-5,5
stem:verreb|3,-3
stem:verr|4,-4
stem:versat|4,-4
stem:vesp|-5,5
stem:vest|-8,8
stem:veteri|3,-3
stem:vete|3,-3
stem:vetr|-4,4
stem:viaggi|2,-2
stem:viag|-2,2
stem:vicina|5,-5
stem:vicino|4,-4
stem:vici|-1,1
stem:vide|3,-3
stem:vienna|-5,5
stem:vien|9,-9
stem:vign|3,-3
stem:villag|4,-4
stem:vill|3,-3
stem:vincit|4,-4
stem:vinc|5,-5
stem:vini|3,-3
stem:vino|5,-5
stem:vinted|7,-7
stem:vint|3,-3
stem:visa|-7,7
stem:visita|4,-4
stem:visite|-7,7
stem:visits|-13,13
stem:visi|-12,12
stem:vist|5,-5
stem:visual|-8,8
stem:visu|-4,4
stem:vitami|8,-8
stem:viti|6,-6
stem:vive|9,-9
stem:voca|-5,5
stem:voce|3,-3
stem:vodafo|4,-4
stem:voda|4,-4
stem:voglio|-1,1
stem:vogl|-2,2
stem:volant|6,-6
stem:vola|-3,3
stem:voleva|4,-4
stem:volevo|5,-5
stem:vole|7,-7
stem:voli|4,-4
stem:volo|2,-2
stem:volt|-6,6
stem:vorrei|6,-6
stem:vorr|6,-6
stem:vuot|4,-4
stem:wage|6,-6
stem:wahl|7,-7
stem:waitin|-3,3
stem:wait|-8,8
stem:walked|2,-2
stem:walk|2,-2
stem:wallet|7,-7
stem:wall|5,-5
stem:wand|5,-5
stem:want_t|-8,8
stem:wanted|4,-4
stem:want|-2,2
stem:ward|-8,8
stem:warm|-7,7
stem:warran|8,-8
stem:warr|4,-4
stem:wash|-4,4
stem:wast|5,-5
stem:watch_|-10,10
stem:water_|5,-5
stem:wate|-2,2
stem:watt|4,-4
stem:wave|-6,6
stem:webe|8,-8
stem:webina|-7,7
stem:websit|3,-3
stem:webs|3,-3
stem:weddin|-4,4
stem:wedd|-4,4
stem:weeken|-3,3
stem:weekly|7,-7
stem:weig|-4,4
stem:well|3,-3
stem:went|4,-4
stem:were|1,-1
stem:whee|-9,9
stem:whil|-7,7
stem:whis|4,-4
stem:wholes|4,-4
stem:whol|-2,2
stem:wick|7,-7
stem:wide|-7,7
stem:widow_|8,-8
stem:wife|3,-3
stem:will_b|8,-8
stem:will|7,-7
stem:wind|-5,5
stem:wine|2,-2
stem:winn|6,-6
stem:wint|-2,2
stem:wipe|-4,4
stem:wire|5,-5
stem:wishli|-5,5
stem:within|4,-4
stem:withou|-2,2
stem:with|-2,2
stem:woke|-6,6
stem:wont|6,-6
stem:word|-3,3
stem:work|-3,3
stem:wormer|4,-4
stem:wort|3,-3
stem:would_|2,-2
stem:wouldn|7,-7
stem:woul|7,-7
stem:wrot|-12,12
stem:xmas|4,-4
stem:yama|9,-9
stem:yard|3,-3
stem:yari|-6,6
stem:yasmin|5,-5
stem:year|-3,3
stem:yogu|-6,6
stem:youn|-5,5
stem:zara|-4,4
stem:zell|6,-6
stem:zinc|5,-5
stem:zocc|4,-4
stem:zucche|-8,8
stem:zucc|-9,9
tail:!|-3,3
tail:#|-6,6
tail:+|5,-5
tail:,|-3,3
tail:.|3,-3
tail:/|5,-5
tail:<about>|-5,5
tail:<and>|-1,1
tail:<arrival>|2,-2
tail:<article=definite>|2,-2
tail:<article=indefinite>|28,-28
tail:<article>|23,-23
tail:<asideNext>|5,-5
tail:<asidePrevious>|6,-6
tail:<at>|2,-2
tail:<beforeCents>|1,-1
tail:<bill>|2,-2
tail:<clock>|5,-5
tail:<copula>|-4,4
tail:<day=-1>|11,-11
tail:<day=0>|-1,1
tail:<day>|-2,2
tail:<deadline=by>|-2,2
tail:<deadline=due>|4,-4
tail:<deadline=until>|3,-3
tail:<deadline>|2,-2
tail:<destined=pets>|-5,5
tail:<destined>|-13,13
tail:<dimension>|-7,7
tail:<each>|8,-8
tail:<every>|1,-1
tail:<expense=books>|-14,14
tail:<expense=clothes>|2,-2
tail:<expense=drinks>|4,-4
tail:<expense=electronics>|7,-7
tail:<expense=events>|7,-7
tail:<expense=family>|5,-5
tail:<expense=flights>|7,-7
tail:<expense=garden>|-7,7
tail:<expense=groceries>|-4,4
tail:<expense=hobbies>|6,-6
tail:<expense=household>|-3,3
tail:<expense=materials>|-7,7
tail:<expense=pets>|-7,7
tail:<expense=presents>|-9,9
tail:<expense=repairs>|-4,4
tail:<expense=shopping>|-4,4
tail:<expense=snacks>|-3,3
tail:<expense=sport>|-9,9
tail:<expense=work>|-7,7
tail:<expense>|-9,9
tail:<filler>|7,-7
tail:<for>|5,-5
tail:<from>|4,-4
tail:<generic>|-6,6
tail:<give>|8,-8
tail:<heading=note>|-8,8
tail:<heading>|-10,10
tail:<health=1>|-8,8
tail:<health=2>|-3,3
tail:<health>|-9,9
tail:<healthKind=medicine>|-3,3
tail:<healthKind>|-11,11
tail:<hence>|4,-4
tail:<hour=1>|-7,7
tail:<hour>|-6,6
tail:<in>|1,-1
tail:<income=other>|5,-5
tail:<income=refund>|3,-3
tail:<income>|8,-8
tail:<label>|-9,9
tail:<life=2>|-5,5
tail:<life=3>|-6,6
tail:<life>|-5,5
tail:<listed=participle>|-3,3
tail:<listed=word>|-2,2
tail:<maybeCurrency=ALL>|-2,2
tail:<maybeCurrency=EUR>|4,-4
tail:<maybeCurrency>|1,-1
tail:<modal>|-7,7
tail:<money=2>|3,-3
tail:<money>|2,-2
tail:<mood=0>|-2,2
tail:<mood>|3,-3
tail:<negation>|-5,5
tail:<note=2>|-5,5
tail:<note>|-7,7
tail:<of>|-5,5
tail:<offset>|-5,5
tail:<on>|-2,2
tail:<outcome=better>|3,-3
tail:<outcome=worse>|4,-4
tail:<outcome>|9,-9
tail:<outward>|5,-5
tail:<owed=either>|6,-6
tail:<owed=out>|6,-6
tail:<owed>|8,-8
tail:<paperwork=invoice>|-6,6
tail:<paperwork=quote>|-5,5
tail:<paperwork>|-8,8
tail:<payer>|-5,5
tail:<per>|15,-15
tail:<person>|-7,7
tail:<place>|1,-1
tail:<plain>|-3,3
tail:<possessive>|-3,3
tail:<read>|7,-7
tail:<receive=perhaps>|3,-3
tail:<receive=surely>|6,-6
tail:<receive>|6,-6
tail:<secondHand>|4,-4
tail:<seconds>|-7,7
tail:<self>|4,-4
tail:<sets>|-7,7
tail:<shop=drinks>|-9,9
tail:<shop=home>|-3,3
tail:<shop=presents>|-5,5
tail:<shop=school>|-5,5
tail:<shop=sport>|-8,8
tail:<shop>|-9,9
tail:<spend=handed>|1,-1
tail:<spend=paid>|7,-7
tail:<spend>|4,-4
tail:<sport>|-13,13
tail:<stop>|1,-1
tail:<task>|-4,4
tail:<tense=future>|-9,9
tail:<tense=none>|-5,5
tail:<tense=past>|8,-8
tail:<tense>|-7,7
tail:<thirdPerson>|-6,6
tail:<times>|1,-1
tail:<to>|3,-3
tail:<training=2>|-4,4
tail:<training>|-6,6
tail:<transfer=deposit>|2,-2
tail:<transfer=withdraw>|1,-1
tail:<transfer>|4,-4
tail:<unit>|-3,3
tail:<unlisted=participle>|-4,4
tail:<unlisted=past>|-5,5
tail:<unlisted=word>|-10,10
tail:<unspent=perhaps>|-7,7
tail:<unspent=surely>|13,-13
tail:<unspent>|1,-1
tail:<wallet=cash>|3,-3
tail:<wallet>|7,-7
tail:<weekday>|-4,4
tail:<which=last>|-4,4
tail:<which=this>|3,-3
tail:<which>|3,-3
tail:<with>|4,-4
tail:<work=2.5>|-5,5
tail:<work=2>|-5,5
tail:<work=3>|-6,6
tail:<work>|-5,5
tail:^|4,-4
tail:a_head|4,-4
tail:a_night|6,-6
tail:a_notte|5,-5
tail:a_testa|-3,3
tail:after|-6,6
tail:again|-4,4
tail:alla|4,-4
tail:alle|3,-3
tail:all|-5,5
tail:al|9,-9
tail:ancora|4,-4
tail:and|-3,3
tail:at|3,-3
tail:a|10,-10
tail:back|3,-3
tail:before|-4,4
tail:bottle|8,-8
tail:cash|3,-3
tail:che|4,-4
tail:comes|6,-6
tail:con|8,-8
tail:dalla|2,-2
tail:dal|-1,1
tail:della|-2,2
tail:del|2,-2
tail:di|4,-4
tail:done|-5,5
tail:dopo|-6,6
tail:due|4,-4
tail:each|4,-4
tail:entro|-2,2
tail:fine|4,-4
tail:for|4,-4
tail:foto|-4,4
tail:from|4,-4
tail:gone|4,-4
tail:g|-8,8
tail:has|-6,6
tail:ha|-5,5
tail:if|-4,4
tail:im|8,-8
tail:into|4,-4
tail:in|-2,2
tail:is|-7,7
tail:i|2,-2
tail:just|4,-4
tail:la|5,-5
tail:lol|6,-6
tail:l|6,-6
tail:more|-8,8
tail:nella|-3,3
tail:nel|3,-3
tail:netti|5,-5
tail:never|-6,6
tail:new|-3,3
tail:not|-3,3
tail:of|-8,8
tail:online|5,-5
tail:on|-2,2
tail:out_of|-4,4
tail:out|5,-5
tail:pagati|3,-3
tail:per_le|2,-2
tail:per|-2,2
tail:piu|4,-4
tail:plus|5,-5
tail:received|2,-2
tail:ricevuti|3,-3
tail:rounds_of|-5,5
tail:saved|4,-4
tail:scade|4,-4
tail:senza|4,-4
tail:short|9,-9
tail:sotto|-7,7
tail:sul|1,-1
tail:the|-3,3
tail:this|6,-6
tail:to_be|-2,2
tail:to|1,-1
tail:troppo|7,-7
tail:twice|-5,5
tail:una|-8,8
tail:un|3,-3
tail:uova|-6,6
tail:was|4,-4
tail:while|-6,6
tail:with|1,-1
word:!|-8,8
word:"|-20,20
word:%36|7,-7
word:%37|11,-11
word:%55356%57210|7,-7
word:%55356%57291|10,-10
word:%55357%56415|11,-11
word:%55357%56453|6,-6
word:%55357%56455|10,-10
word:%55357%56458|14,-14
word:%55357%56877|7,-7
word:%55357%56900|9,-9
word:%9992|9,-9
word:%9995|27,-27
word:&|20,-20
word:'|7,-7
word:)|5,-5
word:+|7,-7
word:,|-1,1
word:-|-6,6
word:.|-1,1
word:/|11,-11
word:12|-11,11
word:1_c|-12,12
word:1_st|-5,5
word:24|-10,10
word:2|-24,24
word:3|5,-5
word:4|-17,17
word:5|5,-5
word::|-6,6
word:;|-4,4
word:<price>|1,-1
word:=|-21,21
word:?|8,-8
word:@|4,-4
word:a_gallon|5,-5
word:a_head|9,-9
word:a_kilo|14,-14
word:a_litre|12,-12
word:a_night|17,-17
word:a_notte|12,-12
word:a_persona|11,-11
word:a_seduta|9,-9
word:a_testa|-9,9
word:aa|9,-9
word:abbassare|-10,10
word:abbiamo|2,-2
word:abbonamento|-5,5
word:abc|-25,25
word:abito|10,-10
word:about|8,-8
word:above|-20,20
word:abuela|-10,10
word:ab|10,-10
word:accantonato|8,-8
word:accanto|14,-14
word:accaparrata|9,-9
word:acca|-15,15
word:accent|9,-9
word:acceptance|-21,21
word:accepted|10,-10
word:accept|8,-8
word:accese|-14,14
word:access_code|14,-14
word:access|11,-11
word:acciaio|14,-14
word:acciughe|-7,7
word:accompagnamento|7,-7
word:acconto|3,-3
word:accorciare|-15,15
word:accordare|-9,9
word:accounts|-6,6
word:account|22,-22
word:accreditati|5,-5
word:acct|11,-11
word:acido|-13,13
word:acme|9,-9
word:acquario|13,-13
word:acqua|-5,5
word:acquisti|12,-12
word:acquisto|-17,17
word:acre|11,-11
word:across|-12,12
word:act|-12,12
word:acustico|4,-4
word:ac|-6,6
word:adagio|-20,20
word:adblue|7,-7
word:addebitati|3,-3
word:addebitato|2,-2
word:addebito|10,-10
word:added|5,-5
word:addio_al_nubilato|13,-13
word:addio|6,-6
word:addome|-9,9
word:addominali|-14,14
word:add|-4,4
word:adele|-15,15
word:adesivi|8,-8
word:adesso|3,-3
word:adi|8,-8
word:ads|14,-14
word:advertised|13,-13
word:advil|10,-10
word:ad|10,-10
word:aeroporto|-6,6
word:aesop|9,-9
word:affittato|5,-5
word:affitta|8,-8
word:affitto|15,-15
word:afford|14,-14
word:afternoon|-10,10
word:after|-9,9
word:against|18,-18
word:again|-12,12
word:aged|9,-9
word:agency|-5,5
word:agent|7,-7
word:agenzia|11,-11
word:age|-19,19
word:aggiungi|7,-7
word:agnolotti|9,-9
word:agolde|-13,13
word:agosto|12,-12
word:agreeable|-14,14
word:ahmed|6,-6
word:aida|6,-6
word:aid|13,-13
word:ail|10,-10
word:aiming|8,-8
word:aim|18,-18
word:aint|13,-13
word:air_fryer|-6,6
word:airbnb|2,-2
word:airpods|7,-7
word:airport_bus|10,-10
word:airport_run|7,-7
word:airport|-4,4
word:airwrap|14,-14
word:air|-3,3
word:aisle|-15,15
word:aiutato|6,-6
word:aiuto|-9,9
word:ai|-9,9
word:akern|16,-16
word:al_bancomat|5,-5
word:al_giorno|-9,9
word:al_metro|8,-8
word:al_quintale|9,-9
word:alarm_code|-8,8
word:alarm|-18,18
word:albergo|-2,2
word:albergue|-20,20
word:albero|-12,12
word:alcove|-12,12
word:aldi|31,-31
word:alert|5,-5
word:ale|-15,15
word:alginato|10,-10
word:aliexpress|18,-18
word:ali|13,-13
word:all_in|21,-21
word:allarme|-30,30
word:alla|3,-3
word:allestimento|8,-8
word:allevatore|8,-8
word:alle|4,-4
word:alloggio|9,-9
word:allora|-5,5
word:allotment|-12,12
word:allowance|18,-18
word:allowing|10,-10
word:allow|-15,15
word:allo|-8,8
word:allume|12,-12
word:allungato|7,-7
word:all|5,-5
word:almost|-9,9
word:along|-15,15
word:alphafly|13,-13
word:alter|-13,13
word:altezza|-23,23
word:altimeter|-30,30
word:alto|-32,32
word:altra|4,-4
word:altri|-8,8
word:altro|12,-12
word:always|-4,4
word:alzare|28,-28
word:alzata|-13,13
word:amarillo|10,-10
word:amazon|-7,7
word:ambo|-14,14
word:ambri|-19,19
word:ambulance|14,-14
word:ambulatorio|-9,9
word:amex|5,-5
word:amh|-10,10
word:amica|17,-17
word:amiche|-4,4
word:amico|14,-14
word:ami|-7,7
word:ammenda|12,-12
word:ampere|-19,19
word:ampli|11,-11
word:amp|-9,9
word:am|-11,11
word:analisi|-3,3
word:analyst|9,-9
word:anatomy|-13,13
word:ance|-7,7
word:anche|-12,12
word:anchor|-12,12
word:ancora_no|-7,7
word:ancora|10,-10
word:and_back|-9,9
word:andare|-24,24
word:andata_e_ritorno|13,-13
word:andata|12,-12
word:andate|-10,10
word:andato|10,-10
word:andrea|7,-7
word:andre|6,-6
word:and|-8,8
word:anelli|-10,10
word:anello|-10,10
word:anfibi|-14,14
word:angolo|-7,7
word:annata|-14,14
word:anna|6,-6
word:anneal|-14,14
word:anne|-11,11
word:anni|-4,4
word:annuale|11,-11
word:annual|5,-5
word:annui|13,-13
word:annullata|5,-5
word:annullato|-4,4
word:annunci|-9,9
word:another|3,-3
word:ansia|-17,17
word:answer|9,-9
word:antenna|8,-8
word:anticipo|12,-12
word:antistaminico|-9,9
word:antitaglio|8,-8
word:anziani|-9,9
word:an|11,-11
word:apartment|-9,9
word:aperitivo|5,-5
word:aperti|-18,18
word:aperto|3,-3
word:apertura|-13,13
word:ape|-5,5
word:apnea|-10,10
word:apparecchio|11,-11
word:apparently|8,-8
word:appartamento|-5,5
word:appeal|7,-7
word:appena|14,-14
word:apples|6,-6
word:apple|10,-10
word:application_fees|14,-14
word:application|11,-11
word:appointment|-10,10
word:appraisal|11,-11
word:apprendista|17,-17
word:approved|-7,7
word:appuntamento|-8,8
word:appunti|6,-6
word:apre|-16,16
word:aprile|24,-24
word:april|24,-24
word:aprire|-6,6
word:aqi|-16,16
word:aquarium|5,-5
word:aqua|-8,8
word:arance|-7,7
word:arancini|-11,11
word:arancio|-25,25
word:araroa|-19,19
word:arcade|-7,7
word:archive|-16,16
word:archivio|-7,7
word:arch|12,-12
word:arcobaleno|11,-11
word:arco|-7,7
word:area|13,-13
word:are|-4,4
word:argos|12,-12
word:aria|15,-15
word:ariccia|8,-8
word:armadietto|-12,12
word:army|11,-11
word:arm|13,-13
word:arnia|-11,11
word:arnica|10,-10
word:arnie|-17,17
word:around|23,-23
word:arrampicata|7,-7
word:arran|9,-9
word:arrears|7,-7
word:arretrata|9,-9
word:arretrate|-8,8
word:arretrati|-6,6
word:arretrato|16,-16
word:arrival|-9,9
word:arrivare|-7,7
word:arrivata|13,-13
word:arrivate|-8,8
word:arrivati|25,-25
word:arrivato|-19,19
word:arrived|-7,7
word:arrivo|12,-12
word:artboards|-20,20
word:articolo|-17,17
word:art|-21,21
word:ar|7,-7
word:asciugamani|-17,17
word:asciugatrice|14,-14
word:ascolti|-20,20
word:ascot|15,-15
word:asda|8,-8
word:ase|-9,9
word:aside|15,-15
word:ask_about|23,-23
word:asked|10,-10
word:asking|7,-7
word:asks|15,-15
word:ask|20,-20
word:asl|-5,5
word:aspettare|18,-18
word:aspirapolvere|14,-14
word:aspiratore|12,-12
word:aspirina|11,-11
word:assault|14,-14
word:assegno_unico|5,-5
word:assegno|14,-14
word:assessment|7,-7
word:asse|-13,13
word:assicurazione|9,-9
word:assistere|-12,12
word:assistiti|-9,9
word:association|5,-5
word:associazione|5,-5
word:asta|21,-21
word:as|7,-7
word:at_night|-11,11
word:atac|8,-8
word:atalanta|7,-7
word:ateco|-30,30
word:ate|-4,4
word:atm|12,-12
word:atomizzatore|18,-18
word:attempt|7,-7
word:attendere|16,-16
word:attention|-19,19
word:attesa|10,-10
word:attic|-15,15
word:atto|-7,7
word:at|1,-1
word:audiobook|6,-6
word:audition|-16,16
word:august|-14,14
word:aula|-16,16
word:aumentare|13,-13
word:aumentato|-11,11
word:aumento|17,-17
word:auntie|9,-9
word:aunty|7,-7
word:aunt|12,-12
word:auricolari|6,-6
word:aurora|-13,13
word:autista|9,-9
word:autoclave|-7,7
word:autolavaggio|10,-10
word:autorizzato|-13,13
word:autoscuola|5,-5
word:autostrada|10,-10
word:avambraccio|14,-14
word:avanzano|12,-12
word:avanzate|-7,7
word:avanzati|-7,7
word:avanza|8,-8
word:avanzo|8,-8
word:ava|7,-7
word:avena|-19,19
word:average|-13,13
word:avere|15,-15
word:aveva|-4,4
word:avevo|-5,5
word:avg|-13,13
word:avuto|20,-20
word:avvocato|9,-9
word:away|-7,7
word:aws|6,-6
word:axis|-19,19
word:azzeramento|-22,22
word:az|-22,22
word:a|3,-3
word:b_&_b|7,-7
word:b_&_q|10,-10
word:b_12|-22,22
word:babysat|13,-13
word:babysitter|3,-3
word:babysitting|21,-21
word:bacchette|10,-10
word:bach|-7,7
word:bacinella|10,-10
word:back|2,-2
word:badges|-13,13
word:badge|-6,6
word:bad|-5,5
word:bag_fee|9,-9
word:bagaglio|12,-12
word:bagagli|9,-9
word:bagel|-9,9
word:bagna_cauda|-10,10
word:bagnetto|-15,15
word:bagnino|5,-5
word:bagni|-19,19
word:bagno|3,-3
word:bags|-4,4
word:baguettes|-14,14
word:bag|-2,2
word:baked|-10,10
word:bakery|8,-8
word:baker|-15,15
word:bake|-10,10
word:balcone|11,-11
word:bald|-17,17
word:bali|12,-12
word:ballet|8,-8
word:balloons|-18,18
word:balloon|10,-10
word:ballo|-12,12
word:ball|-5,5
word:balm|5,-5
word:bambini|-8,8
word:bambino|-7,7
word:bamboo|9,-9
word:bambu|10,-10
word:bananas|-20,20
word:banana|13,-13
word:banca|3,-3
word:banchetto|12,-12
word:banchi|-8,8
word:bancomat|18,-18
word:banco|7,-7
word:bandsaw|-18,18
word:bands|11,-11
word:band|7,-7
word:banh|6,-6
word:banked|10,-10
word:bank|-1,1
word:ban|8,-8
word:barattoli|-6,6
word:barattolo|17,-17
word:barbecue|6,-6
word:barber|9,-9
word:barbiere|8,-8
word:barboncino|-10,10
word:barca|6,-6
word:barista|7,-7
word:bari|-19,19
word:barley|-7,7
word:barm|9,-9
word:barn|-10,10
word:barolo|-14,14
word:barrato|-11,11
word:barrel|14,-14
word:bar|-5,5
word:basco|-15,15
word:base|11,-11
word:basket|-4,4
word:basso|9,-9
word:basta|-11,11
word:bastia|-15,15
word:bastoncini|-11,11
word:batch|-23,23
word:bathroom|3,-3
word:bath|6,-6
word:battello|-15,15
word:batteria|-3,3
word:battery|-18,18
word:battesimo|-5,5
word:battiscopa|9,-9
word:battiti|-10,10
word:battito|-15,15
word:battuto|-14,14
word:bay|-16,16
word:baz|7,-7
word:ba|-16,16
word:bbqs|19,-19
word:bcf|16,-16
word:bday|7,-7
word:bdi|-15,15
word:beach|-4,4
word:beans|-7,7
word:bearing|-11,11
word:beat|-16,16
word:beauty|8,-8
word:bea|-6,6
word:bedroom|-9,9
word:beds|12,-12
word:been|-10,10
word:beer|5,-5
word:before_i_am|-10,10
word:before_i_m|-18,18
word:before|-7,7
word:behind|6,-6
word:being|6,-6
word:beko|12,-12
word:bellagio|-16,16
word:bella|14,-14
word:belle|-15,15
word:bello|-8,8
word:belt|-8,8
word:bench|-8,8
word:benefica|8,-8
word:benefit|3,-3
word:bene|-15,15
word:benza|4,-4
word:benzinaio|-8,8
word:benzina|21,-21
word:ben|-2,2
word:beppe|-10,10
word:bere|-6,6
word:berlin|-11,11
word:berto|14,-14
word:bert|6,-6
word:best_buy|8,-8
word:best|-15,15
word:beta|-7,7
word:betoniera|9,-9
word:better|10,-10
word:bet|5,-5
word:beyond|9,-9
word:be|3,-3
word:bianca|10,-10
word:bianco|-4,4
word:biasca|-18,18
word:biblioteca|-10,10
word:bicchieri|-6,6
word:bici_da_corsa|-9,9
word:bicycle|12,-12
word:bid|23,-23
word:biennale|6,-6
word:bigger|-10,10
word:biglietti_da_visita|-12,12
word:biglietto|25,-25
word:big|7,-7
word:bike_lights|7,-7
word:bike_lock|-24,24
word:bike_tyres|10,-10
word:bilanciere|-11,11
word:bilico|8,-8
word:billed|-10,10
word:billy|-15,15
word:bill|20,-20
word:bilocale|-3,3
word:bimba|5,-5
word:bimbi|-10,10
word:bimbo|-6,6
word:bimby|10,-10
word:binario|-5,5
word:binari|-10,10
word:bingo|6,-6
word:binocolo|11,-11
word:bins|-7,7
word:bin|6,-6
word:bio|9,-9
word:birch|7,-7
word:bird|6,-6
word:birmingham|-22,22
word:birra|3,-3
word:birre|-3,3
word:birthday_money|10,-10
word:birthday|12,-12
word:biscuits|11,-11
word:biscuit|-10,10
word:bishop|11,-11
word:bistecca|10,-10
word:bitcoin|7,-7
word:bite|-5,5
word:bitrate|-23,23
word:bits|10,-10
word:bivio|-20,20
word:bizum|9,-9
word:blablacar|6,-6
word:black_friday|10,-10
word:blackout|9,-9
word:black|-4,4
word:blade|-11,11
word:blanket|15,-15
word:blatte|-6,6
word:blazer|-8,8
word:bleep|-20,20
word:blend|-13,13
word:blew|-14,14
word:blind|-13,13
word:blink|8,-8
word:blog|-20,20
word:blood_pressure_monitors|14,-14
word:blood_test|-8,8
word:bloods|-17,17
word:blood|18,-18
word:blouse|-7,7
word:blum|5,-5
word:blu|-9,9
word:board_game|-12,12
word:boarded|-9,9
word:boarding|-22,22
word:boards|7,-7
word:board|-5,5
word:boat|12,-12
word:boba|10,-10
word:bob|-9,9
word:body|-9,9
word:boeing|-20,20
word:boiler|5,-5
word:bolletta_del_telefono|7,-7
word:bollini|-11,11
word:bolli|6,-6
word:bollo|11,-11
word:bolster|10,-10
word:bolt|9,-9
word:bombola|3,-3
word:bomboloni|10,-10
word:bomboniere|8,-8
word:bonds|9,-9
word:bond|15,-15
word:bonificato|7,-7
word:bonifico|18,-18
word:bonsai|10,-10
word:bonus|22,-22
word:booked|-11,11
word:booking_number|-11,11
word:books|-7,7
word:book|9,-9
word:booster|4,-4
word:boost|7,-7
word:bootcamp|10,-10
word:booth|11,-11
word:boots|2,-2
word:boot|3,-3
word:boqueria|-16,16
word:borace|12,-12
word:bora|-7,7
word:border|10,-10
word:bordo|-8,8
word:bore|-16,16
word:borraccia|8,-8
word:borrowed|11,-11
word:borsa|25,-25
word:boss|-4,4
word:boston|-10,10
word:both|-4,4
word:bottiglie|-4,4
word:bottled|-23,23
word:bottles|12,-12
word:bottle|10,-10
word:bottom|-20,20
word:bottoni|-11,11
word:bought|7,-7
word:bouldering|-15,15
word:bouquet|-8,8
word:bowled|-14,14
word:bowling|-10,10
word:bowls|5,-5
word:box_doccia|10,-10
word:boxes|7,-7
word:boxing|6,-6
word:box|11,-11
word:boyfriend|6,-6
word:boys|7,-7
word:boy|-13,13
word:braccialetto|8,-8
word:braccio|-9,9
word:braces|11,-11
word:braids|4,-4
word:brake_pads|6,-6
word:brakes|9,-9
word:brake|-9,9
word:brandon|-17,17
word:brand|10,-10
word:bread|17,-17
word:breakfast_club|15,-15
word:breakfast|5,-5
word:breathe|-9,9
word:brenda|-11,11
word:brevetto|7,-7
word:brewery|6,-6
word:brezel|14,-14
word:brico|9,-9
word:bridal|-16,16
word:bridesmaids|13,-13
word:brides|-18,18
word:bride|8,-8
word:bridge|-13,13
word:brioche|-8,8
word:brisket|-17,17
word:brividi|-9,9
word:broadband|-7,7
word:broadway|-7,7
word:brodo|-12,12
word:broken|-8,8
word:broker|4,-4
word:broke|9,-9
word:bros|-9,9
word:brother|12,-12
word:brought|3,-3
word:brown|-6,6
word:brufen|-12,12
word:brushes|5,-5
word:brush|7,-7
word:bubble_tea|9,-9
word:bubble|17,-17
word:bucket|8,-8
word:budget|22,-22
word:budgie|6,-6
word:buffer|20,-20
word:buffetti|12,-12
word:buggy|18,-18
word:bug|-12,12
word:building|20,-20
word:built|-10,10
word:bulbi|-8,8
word:bulb|-5,5
word:bulloni|-15,15
word:bumped|18,-18
word:bunch|-10,10
word:bundle|10,-10
word:bunged|8,-8
word:bunk_beds|7,-7
word:bunk|-19,19
word:bunnings|6,-6
word:bun|5,-5
word:buono|14,-14
word:bupa|5,-5
word:burda|-19,19
word:burger|9,-9
word:burn|10,-10
word:burraco|-11,11
word:burrito|9,-9
word:burro|23,-23
word:bus_fare|16,-16
word:bus_pass|-8,8
word:buses|10,-10
word:business|16,-16
word:buskers|-18,18
word:busta|3,-3
word:buste|-7,7
word:bustine|12,-12
word:bust|-11,11
word:bus|-4,4
word:butcher|-21,21
word:butlins|16,-16
word:butter|-5,5
word:buyers|15,-15
word:buy|32,-32
word:buzzer|-14,14
word:by_easter|11,-11
word:by_spring|-12,12
word:by_summer|5,-5
word:by_the_time_i|-5,5
word:by|-4,4
word:b|-6,6
word:c_/_c|8,-8
word:cabina|-4,4
word:cabin|4,-4
word:cab|13,-13
word:caccio|13,-13
word:cachet|6,-6
word:cadauna|11,-11
word:caduta|-10,10
word:cadwell|-13,13
word:caffe|6,-6
word:caglio|5,-5
word:cake|8,-8
word:calabria|-11,11
word:calcetto|14,-14
word:calcolatrice|7,-7
word:calculator|-14,14
word:caldaia|-13,13
word:caldaista|11,-11
word:caleb|6,-6
word:calibro|-17,17
word:cali|16,-16
word:call_center|12,-12
word:call_out|5,-5
word:called|9,-9
word:callout|7,-7
word:calls|-10,10
word:call|2,-2
word:calore|-6,6
word:calpol|-5,5
word:calvino|13,-13
word:calzolaio|-8,8
word:cambiati|-13,13
word:cambiato|8,-8
word:cambio|5,-5
word:came_in|19,-19
word:came_out|-22,22
word:came_through|7,-7
word:came_to|10,-10
word:camera_d_albergo|-18,18
word:camera|-6,6
word:cameretta|4,-4
word:camere|5,-5
word:came|-1,1
word:camicia|-6,6
word:camicie|-9,9
word:campana|12,-12
word:camper|7,-7
word:campioni|-8,8
word:campo|11,-11
word:campsite|11,-11
word:campus|12,-12
word:camp|15,-15
word:camry|-26,26
word:canale|-19,19
word:canali|5,-5
word:canas|11,-11
word:cancellato|15,-15
word:cancelled|6,-6
word:candela|17,-17
word:candele|-8,8
word:candeline|-18,18
word:candidate|7,-7
word:candito|11,-11
word:candles|11,-11
word:candle|4,-4
word:cane|9,-9
word:canile|-17,17
word:canna|15,-15
word:canned|-23,23
word:canning|13,-13
word:cannocchiale|19,-19
word:cannoli|12,-12
word:canone|11,-11
word:canonica|-10,10
word:cans|-8,8
word:cantiere|12,-12
word:cantina|-3,3
word:canto|-19,19
word:cant|7,-7
word:can|-9,9
word:capannone|-9,9
word:caparra|11,-11
word:capocantiere|18,-18
word:capote|12,-12
word:cappello|16,-16
word:cappotto|14,-14
word:cappuccio|13,-13
word:caps|8,-8
word:caption|-15,15
word:cap|10,-10
word:car_park|15,-15
word:car_seat|-16,16
word:car_tax|-9,9
word:car_wash|7,-7
word:caramello|-19,19
word:carat|-9,9
word:caravan|9,-9
word:carbonio|14,-14
word:carbon|6,-6
word:carciofi|-10,10
word:card_reader|14,-14
word:cardigan|18,-18
word:cards|5,-5
word:card|-1,1
word:care_home|-6,6
word:carena|9,-9
word:care|4,-4
word:cargo|15,-15
word:caricati|-22,22
word:caricato|-9,9
word:carico|-5,5
word:caritas|-7,7
word:cari|16,-16
word:carlo|11,-11
word:carne|12,-12
word:caro|13,-13
word:carpark|-12,12
word:carpa|13,-13
word:carpenter|7,-7
word:carp|-20,20
word:carrello|10,-10
word:carriage|7,-7
word:carrozza|-6,6
word:carrozziere|11,-11
word:carry|-13,13
word:cars|-10,10
word:carta_acquisti|13,-13
word:carta_vetro|-21,21
word:cartamodello|-19,19
word:carteggiate|-16,16
word:cartella|4,-4
word:cartelle|6,-6
word:cartine|5,-5
word:cartucce|9,-9
word:cart|10,-10
word:car|-7,7
word:casale|-16,16
word:casa|7,-7
word:casco|11,-11
word:casella|-16,16
word:casello|12,-12
word:caseload|-11,11
word:cases|8,-8
word:casetta|9,-9
word:case|18,-18
word:cash_and_carry|-16,16
word:cash_in|7,-7
word:cashback|10,-10
word:cashed|5,-5
word:cashout|7,-7
word:cash|3,-3
word:casino|10,-10
word:casio|-22,22
word:casi|-11,11
word:casks|-11,11
word:cassa|5,-5
word:cassetta|-3,3
word:cassette|-8,8
word:cassetto|14,-14
word:casse|6,-6
word:cassonetto|-14,14
word:cass|10,-10
word:casting|8,-8
word:cast|-17,17
word:cat_litter|8,-8
word:catalogato|-14,14
word:catalogo|10,-10
word:catalogued|-19,19
word:catalogue|18,-18
word:catania|-11,11
word:catan|-9,9
word:catastale|7,-7
word:catch|-21,21
word:catechismo|9,-9
word:catena|-5,5
word:catene|-13,13
word:catering|10,-10
word:cat|-9,9
word:cauda|-10,10
word:caught|-18,18
word:caulk|9,-9
word:causa|25,-25
word:cauzione|12,-12
word:cavalli|15,-15
word:cavallo|13,-13
word:cavolate|11,-11
word:cavolo|9,-9
word:cavo|10,-10
word:cbt|8,-8
word:cctv|-14,14
word:cedolino|-8,8
word:cedro|15,-15
word:cellar|10,-10
word:cella|-8,8
word:cello|7,-7
word:cell|-17,17
word:cemento|-7,7
word:cena|1,-1
word:center|17,-17
word:centrale|-9,9
word:central|-16,16
word:centres|-12,12
word:centrotavola|-9,9
word:centro|2,-2
word:ceramic|-15,15
word:cerata|8,-8
word:cera|10,-10
word:cerchi|-5,5
word:ceremony|-6,6
word:ceretta|8,-8
word:cerniera|-19,19
word:cerniere|13,-13
word:cerotti|8,-8
word:cero|7,-7
word:certificates|10,-10
word:certificate|11,-11
word:certificato|7,-7
word:certificazione|-18,18
word:cert|12,-12
word:cesoie|9,-9
word:cessione_del_quinto|8,-8
word:cessione|12,-12
word:ce|24,-24
word:cfs|-16,16
word:cgpa|-10,10
word:chad|8,-8
word:chain|-15,15
word:chair|2,-2
word:chai|5,-5
word:chalk|6,-6
word:challah|-20,20
word:changed|8,-8
word:change|9,-9
word:channel|-14,14
word:chapel|-19,19
word:chap|11,-11
word:character|-8,8
word:charged|4,-4
word:charger|12,-12
word:charges|17,-17
word:charge|11,-11
word:charity|11,-11
word:charizard|15,-15
word:che_bello|-13,13
word:che_mi_piace|-12,12
word:cheaper|25,-25
word:cheapest|9,-9
word:cheating|15,-15
word:check_out|13,-13
word:checked|10,-10
word:checking|-2,2
word:checkouts|-16,16
word:check|-9,9
word:cheer|-14,14
word:cheese|-15,15
word:chemist|7,-7
word:chem|8,-8
word:chen|8,-8
word:cheque|10,-10
word:chess|-13,13
word:chest|5,-5
word:chews|12,-12
word:che|6,-6
word:chiamate|-8,8
word:chiamato|-7,7
word:chiara|-4,4
word:chiavarine|-15,15
word:chiave|-5,5
word:chiavi|16,-16
word:chicken|11,-11
word:chicks|-14,14
word:chiede|25,-25
word:chiedono|5,-5
word:chiedo|25,-25
word:chiesa|-4,4
word:chiesto|23,-23
word:childminder|6,-6
word:child|20,-20
word:chili|-3,3
word:chilo|-18,18
word:chime|10,-10
word:china|8,-8
word:chinese|9,-9
word:chiosco|17,-17
word:chipped|-4,4
word:chips|8,-8
word:chip|17,-17
word:chiropodist|8,-8
word:chitarra|8,-8
word:chiusa|-26,26
word:chiusi|-11,11
word:chiuso|-6,6
word:chiusura_cassa|9,-9
word:chiusura|5,-5
word:chi|7,-7
word:chloe|-10,10
word:choir|-4,4
word:cholesterol|-10,10
word:choosing|18,-18
word:chopper|-8,8
word:christmas_cards|-9,9
word:christmas|12,-12
word:church|-5,5
word:ci_hanno|-7,7
word:ci_penso|8,-8
word:ci_vogliono|-10,10
word:ciapa|12,-12
word:ciclista|-14,14
word:ciclocomputer|20,-20
word:ciclofficina|9,-9
word:ciclo|5,-5
word:cielo|-15,15
word:ciglia|-10,10
word:cila|-14,14
word:cime|8,-8
word:cimici|-9,9
word:cimitero|-8,8
word:cinderella|-14,14
word:cinema|9,-9
word:cinesini|10,-10
word:cinghie|5,-5
word:cingoli|-20,20
word:cintiq|19,-19
word:cintura|-16,16
word:ciocchi|-14,14
word:cioe|-8,8
word:circa|12,-12
word:circolare|-12,12
word:circolo|6,-6
word:circuit|-14,14
word:ciro|-5,5
word:cisterna|-13,13
word:citizenship|-9,9
word:citofono|-23,23
word:city|4,-4
word:ci|-1,1
word:claimed|8,-8
word:claim|13,-13
word:classes|11,-11
word:classe|4,-4
word:class|-10,10
word:clave|-17,17
word:cleaner|9,-9
word:cleaning|13,-13
word:clean|12,-12
word:clearance|5,-5
word:cleared|-7,7
word:clearing|5,-5
word:cleats|5,-5
word:clementi|-15,15
word:click|-9,9
word:cliente|3,-3
word:clienti|-9,9
word:clients|-3,3
word:client|17,-17
word:climbing|7,-7
word:climbs|-19,19
word:clinic|-10,10
word:clio|-9,9
word:clipper|-8,8
word:clips|14,-14
word:cloakroom|10,-10
word:clocks|-14,14
word:closed|-6,6
word:cloths|8,-8
word:cloud|-7,7
word:club_membership|5,-5
word:clubbercise|-15,15
word:club|14,-14
word:clutch|10,-10
word:cm|7,-7
word:co_op|3,-3
word:coaching|17,-17
word:coast|-9,9
word:coat_check|-21,21
word:coat|5,-5
word:coca|7,-7
word:cocco|-10,10
word:cocktail|6,-6
word:coda|-15,15
word:code_review|-17,17
word:code|-18,18
word:codice_sconto|9,-9
word:codice|-14,14
word:codici|13,-13
word:cod|-13,13
word:coffee_beans|10,-10
word:coffee|7,-7
word:cognato|-6,6
word:coinquilina|8,-8
word:coinquilino|11,-11
word:coinqui|-19,19
word:coins|6,-6
word:cointestato|5,-5
word:coin|13,-13
word:coi|5,-5
word:colazione|-8,8
word:cola|10,-10
word:cold|8,-8
word:colesterolo|-6,6
word:cole|-8,8
word:collana|18,-18
word:collant|9,-9
word:collar|-12,12
word:collaudare|-18,18
word:collaudo|9,-9
word:colleague|-3,3
word:collected|-10,10
word:collection|13,-13
word:collector|4,-4
word:collect|13,-13
word:collegati|-16,16
word:collega|10,-10
word:college|4,-4
word:collezione|6,-6
word:collirio|10,-10
word:collocazione|-20,20
word:collo|-9,9
word:colombo|9,-9
word:colonia|-12,12
word:colore|-7,7
word:color|-5,5
word:colour|15,-15
word:coltelli|14,-14
word:coltri|16,-16
word:col|-2,2
word:comandi|-13,13
word:combinazione|-10,10
word:combo|11,-11
word:comb|-8,8
word:come_in|-8,8
word:comedy|6,-6
word:comes|-10,10
word:coming|9,-9
word:comitiva|-18,18
word:commercialista|5,-5
word:commercio|6,-6
word:commessa|-12,12
word:commissione|8,-8
word:commission|19,-19
word:community|6,-6
word:como|-10,10
word:company|5,-5
word:compare|6,-6
word:comparsa|-14,14
word:competitor|19,-19
word:compiti|-5,5
word:complaints|-15,15
word:compleanno|3,-3
word:compleat|-17,17
word:completed|-8,8
word:compost|12,-12
word:comprarmi|9,-9
word:comprata|6,-6
word:comprati|4,-4
word:comprato|10,-10
word:compresa|15,-15
word:compreso|4,-4
word:compression|-7,7
word:compressore|11,-11
word:compressor|-26,26
word:compro|16,-16
word:computo_metrico|17,-17
word:computo|17,-17
word:comune|3,-3
word:comunione|4,-4
word:conad|5,-5
word:concert_tickets|15,-15
word:concerto|-9,9
word:concert|23,-23
word:concime|-21,21
word:concorrente|25,-25
word:concorso|-4,4
word:concrete|-9,9
word:conditioner|10,-10
word:condiviso|-14,14
word:condizionatore|12,-12
word:condominio|-5,5
word:cones|9,-9
word:conference_fee|10,-10
word:conference|16,-16
word:confermare|17,-17
word:confetti|4,-4
word:confidenze|13,-13
word:confirmation|-15,15
word:congedo|-13,13
word:congestion_charge|4,-4
word:congestion|7,-7
word:conifer|10,-10
word:connor|14,-14
word:conosciamo|-16,16
word:consegnare|-22,22
word:consegnate|-10,10
word:consegnati|-15,15
word:conservatory|10,-10
word:considering|15,-15
word:consigliato|17,-17
word:consolato|-8,8
word:consulenze|10,-10
word:consultant|13,-13
word:consult|7,-7
word:contabilita|-6,6
word:contacts|-5,5
word:container|-16,16
word:contanti|16,-16
word:contati|-13,13
word:contatore|-18,18
word:contato|-18,18
word:contatto|7,-7
word:contest|6,-6
word:contingency|25,-25
word:conti|-25,25
word:conto|23,-23
word:contract|20,-20
word:contrada|-9,9
word:contrassegno|9,-9
word:contratto|-14,14
word:contributi|-18,18
word:contributo|7,-7
word:controlli|-14,14
word:controls|8,-8
word:control|5,-5
word:convention|6,-6
word:convenzione|10,-10
word:conversion|19,-19
word:conviene|12,-12
word:convocazione|-17,17
word:con|1,-1
word:cooked|-5,5
word:cooker|-8,8
word:cookies|-5,5
word:cook|-9,9
word:coop|3,-3
word:coords|-13,13
word:copay|5,-5
word:copertina|-11,11
word:copertoni|-21,21
word:coperto|8,-8
word:copia|11,-11
word:copies|-7,7
word:copie|8,-8
word:copper|5,-5
word:coppetta|13,-13
word:coppe|-12,12
word:coppia|-7,7
word:coppi|-13,13
word:coprire|5,-5
word:copy|7,-7
word:corazzato|13,-13
word:cora|9,-9
word:cord|-10,10
word:coreano|-19,19
word:core|7,-7
word:corner|10,-10
word:cornice|-10,10
word:cornici|-8,8
word:corn|5,-5
word:corolla|-6,6
word:corona|5,-5
word:coro|13,-13
word:corpo|-8,8
word:corpus|23,-23
word:corrado|15,-15
word:correggere|-17,17
word:corrente|10,-10
word:corriera|-6,6
word:corriere|12,-12
word:corsa|-22,22
word:corsi|-10,10
word:corso|4,-4
word:cortesia|8,-8
word:cortilia|8,-8
word:corto|-12,12
word:cosa|4,-4
word:coscia|-17,17
word:cose|5,-5
word:cosi|6,-6
word:cosplay|-11,11
word:costano|10,-10
word:costare|19,-19
word:costati|3,-3
word:costato|10,-10
word:costava|7,-7
word:costa|24,-24
word:costed|7,-7
word:costera|11,-11
word:costing|17,-17
word:costs|15,-15
word:costume|-3,3
word:costumi|-19,19
word:costumone|16,-16
word:cost|35,-35
word:cos|17,-17
word:cotone|-14,14
word:cottage|11,-11
word:cotta|-9,9
word:cot|5,-5
word:couch|11,-11
word:cough|9,-9
word:could_have|8,-8
word:couldnt|11,-11
word:could|13,-13
word:coumadin|-13,13
word:council_tax|10,-10
word:council|14,-14
word:counted|-13,13
word:counter|8,-8
word:country|11,-11
word:counts|-12,12
word:count|-29,29
word:couple|-4,4
word:course|11,-11
word:courts|11,-11
word:court|-9,9
word:cousin|21,-21
word:coverage|-16,16
word:covered|5,-5
word:cover|16,-16
word:cove|-13,13
word:covid|11,-11
word:cowboys|-10,10
word:coworker|7,-7
word:coworking|-15,15
word:cow|-8,8
word:co|9,-9
word:cpc|9,-9
word:cpd|7,-7
word:crabbing|-9,9
word:cracked|8,-8
word:cracker|8,-8
word:crack|-15,15
word:craft_fair|-6,6
word:craft|-5,5
word:craig|12,-12
word:crampons|-14,14
word:crane|-12,12
word:cranici|-8,8
word:crate|14,-14
word:crazy|9,-9
word:cream|4,-4
word:creatina|10,-10
word:creatine|-11,11
word:credenziale|-14,14
word:credited|6,-6
word:credito|19,-19
word:credits|-16,16
word:crema|10,-10
word:crew|-8,8
word:crickets|6,-6
word:cricket|-10,10
word:cried|-15,15
word:cripto|10,-10
word:crisps|-7,7
word:critical|-11,11
word:crit|8,-8
word:cri|9,-9
word:crocchette|3,-3
word:croce|9,-9
word:crociera|12,-12
word:crono|9,-9
word:crop|-6,6
word:crossing|9,-9
word:crossword|6,-6
word:crowdfunding|10,-10
word:crowd|-14,14
word:crowns|-7,7
word:cruciverba|10,-10
word:cruise|-6,6
word:crying|12,-12
word:crypto|13,-13
word:ctr|-7,7
word:ct|10,-10
word:cubic|-10,10
word:cuccetta|-25,25
word:cucciolo|12,-12
word:cucina|-12,12
word:cucire|4,-4
word:cuciti|18,-18
word:cue|8,-8
word:cuffie|13,-13
word:cugina|11,-11
word:cugino|-5,5
word:culled|-19,19
word:cumple|-18,18
word:cuore|8,-8
word:cups|-16,16
word:cup|-16,16
word:cura|25,-25
word:cure|12,-12
word:curled|-18,18
word:curl|7,-7
word:current_account|7,-7
word:current|6,-6
word:curry|8,-8
word:curtain|9,-9
word:curva_glicemica|-14,14
word:curva|-16,16
word:curve|-15,15
word:cuscinetto|14,-14
word:cuscini|-7,7
word:cuscino|12,-12
word:cushion|26,-26
word:custodia|13,-13
word:customers|-13,13
word:customer|3,-3
word:cuts|-8,8
word:cutters|7,-7
word:cutter|9,-9
word:cut|-3,3
word:cv|-7,7
word:cya|-15,15
word:cycled|-7,7
word:cyclette|-15,15
word:cycling|-11,11
word:c|-12,12
word:d_like_to|-16,16
word:da_consegnare|-12,12
word:da_dare|3,-3
word:da_incassare|8,-8
word:da_pagare|10,-10
word:da_prendere|-14,14
word:da_saldare|10,-10
word:dacia|13,-13
word:dad|8,-8
word:dairy|16,-16
word:dai|5,-5
word:daje|-18,18
word:dakar|-15,15
word:dalla|19,-19
word:dalle|-8,8
word:dall|-5,5
word:dal|-4,4
word:damaged|-15,15
word:damage|8,-8
word:dance|17,-17
word:danno|14,-14
word:dante|8,-8
word:danza|4,-4
word:dare|-2,2
word:darglieli|9,-9
word:darmi|8,-8
word:darts|-7,7
word:data|4,-4
word:date|-7,7
word:dati|10,-10
word:dato|3,-3
word:daughter|-6,6
word:dave|6,-6
word:day_hospital|-17,17
word:day_pass|10,-10
word:day_rate|17,-17
word:daycare|4,-4
word:days|4,-4
word:da|2,-2
word:dbs|4,-4
word:dd|6,-6
word:deadlift|-14,14
word:deadline|-7,7
word:dead|-17,17
word:dealer|3,-3
word:deal|24,-24
word:deano|11,-11
word:dearer|12,-12
word:dearly|-14,14
word:dear|11,-11
word:debby|-20,20
word:debito|5,-5
word:debt|27,-27
word:decathlon|13,-13
word:decespugliatore|-9,9
word:decided|18,-18
word:deciso|7,-7
word:decks|14,-14
word:deck|-4,4
word:declinata|13,-13
word:declined|25,-25
word:decollete|-22,22
word:decolorati|-13,13
word:decorator|8,-8
word:decreto_ingiuntivo|-9,9
word:decreto|-9,9
word:deductible|16,-16
word:deed|6,-6
word:deep_heat|7,-7
word:deep|8,-8
word:defenders|-10,10
word:degli|8,-8
word:degree|-11,11
word:dei|-6,6
word:delayed|-12,12
word:deliveroo|5,-5
word:delivery|12,-12
word:della|-1,1
word:delle|7,-7
word:dello|12,-12
word:dell|-3,3
word:del|-5,5
word:demand|11,-11
word:demo|12,-12
word:denari|9,-9
word:densita|-18,18
word:dental|4,-4
word:dente|-15,15
word:dentista|9,-9
word:dentist|4,-4
word:dentro|9,-9
word:denver|-9,9
word:depop|5,-5
word:deposited|7,-7
word:deposito_bagagli|9,-9
word:deposito|-7,7
word:deposit|19,-19
word:derby|-20,20
word:dermot|21,-21
word:desert|9,-9
word:desideri|11,-11
word:desk|3,-3
word:desperate|-13,13
word:destra|-15,15
word:detective|-13,13
word:detector|7,-7
word:detention|6,-6
word:detergent|9,-9
word:determined_to|-9,9
word:determined|-14,14
word:detersivi|4,-4
word:detrazione|11,-11
word:detto|40,-40
word:deumidificatore|10,-10
word:deve_restituirmi|5,-5
word:deve|7,-7
word:devono|4,-4
word:devo|26,-26
word:dev|-15,15
word:de|6,-6
word:dialisi|8,-8
word:dialysis|-7,7
word:diamantato|13,-13
word:diavolina|12,-12
word:dibase|-13,13
word:dice|-15,15
word:dichiarazioni|-8,8
word:dickinson|-19,19
word:didnt_have_to_pay|10,-10
word:didnt|16,-16
word:did|-14,14
word:died|-9,9
word:diesel|10,-10
word:dietro|-12,12
word:die|-13,13
word:difference|7,-7
word:different|-8,8
word:differenza|7,-7
word:digitale|6,-6
word:digiuno|-9,9
word:digoxin|-16,16
word:dilatatore|-16,16
word:diluire|-19,19
word:diluizione|-13,13
word:dimenticata|9,-9
word:dimenticato|-20,20
word:dine|12,-12
word:dining|10,-10
word:dinners|-16,16
word:dinner|-7,7
word:dino|6,-6
word:dip|20,-20
word:direi|15,-15
word:dire|-4,4
word:diritti|8,-8
word:dirt|10,-10
word:disburse|-12,12
word:discharge|-13,13
word:dischi|-16,16
word:discoteca|9,-9
word:discount|10,-10
word:disco|-8,8
word:disc|6,-6
word:disdetta|9,-9
word:disdette|-11,11
word:dishes|-10,10
word:disney|12,-12
word:dispense|8,-8
word:display|20,-20
word:disposto|7,-7
word:dissertation|-11,11
word:distinction|-15,15
word:disto|9,-9
word:distribuiti|-10,10
word:distributore|-5,5
word:distrokid|8,-8
word:ditale|13,-13
word:ditals|16,-16
word:dita|13,-13
word:ditched|12,-12
word:dito|9,-9
word:ditta|7,-7
word:divano|-3,3
word:divisa|-13,13
word:divise|9,-9
word:diviso|5,-5
word:diwali|6,-6
word:di|3,-3
word:dj_set|8,-8
word:dm|-7,7
word:doblo|11,-11
word:docente|17,-17
word:dock|-12,12
word:doc|5,-5
word:doesnt|-8,8
word:dogs|8,-8
word:dog|-14,14
word:doing|-10,10
word:dollars|20,-20
word:dollar|4,-4
word:dolomiti|10,-10
word:dolore|6,-6
word:dolo|-8,8
word:domenica|-7,7
word:domicilio|3,-3
word:domino|7,-7
word:donation|12,-12
word:donazione|7,-7
word:donedeal|12,-12
word:done|-16,16
word:donkey|6,-6
word:donna|-5,5
word:dono|10,-10
word:dont|12,-12
word:don|15,-15
word:doodles|18,-18
word:doorman|10,-10
word:doors|-19,19
word:door|-21,21
word:doposcuola|6,-6
word:dopo|-16,16
word:doppiaggio|10,-10
word:doppia|26,-26
word:doppi|-15,15
word:doppler|13,-13
word:dorm|-11,11
word:dorso|-7,7
word:dosette|13,-13
word:dose|-9,9
word:dottoressa|-18,18
word:dot|-16,16
word:doubled|-13,13
word:dough|-15,15
word:dovevo|3,-3
word:dovrebbe|15,-15
word:dovuto|4,-4
word:downloads|-16,16
word:down|-3,3
word:doyle|-6,6
word:dozen|-4,4
word:do|6,-6
word:dpi|-13,13
word:drafting|12,-12
word:draft|-16,16
word:dragons|-10,10
word:drama|-10,10
word:drank|-12,12
word:draught|11,-11
word:drawer|-9,9
word:draw|8,-8
word:dreaming|7,-7
word:dream|-8,8
word:dressage|-8,8
word:dressings|9,-9
word:dress|27,-27
word:drew|-8,8
word:drilled|-15,15
word:drill|5,-5
word:drinks|10,-10
word:drivers|7,-7
word:driver|13,-13
word:drives|-17,17
word:drive|14,-14
word:driving_lessons|15,-15
word:driving_test|-8,8
word:drop_in|7,-7
word:drop_off|7,-7
word:dropped|5,-5
word:dropping|15,-15
word:drops|5,-5
word:drop|-11,11
word:drove|-22,22
word:dryer|-9,9
word:dry|-12,12
word:dr|5,-5
word:dtf|14,-14
word:dual|14,-14
word:dubai|5,-5
word:dublino|-14,14
word:dublin|8,-8
word:ducati|-18,18
word:dues|4,-4
word:due|11,-11
word:dug|-16,16
word:duncan|21,-21
word:dunelm|10,-10
word:duolingo|-9,9
word:durian|7,-7
word:dusk|-14,14
word:duty_free|10,-10
word:duty|3,-3
word:dye|-7,7
word:dylan|-7,7
word:dyson|16,-16
word:d|-4,4
word:e_bike|6,-6
word:e_di|20,-20
word:each|1,-1
word:eagle|-14,14
word:early_bird|15,-15
word:early|-5,5
word:earned|-9,9
word:earns|30,-30
word:earn|10,-10
word:ears|5,-5
word:easy|7,-7
word:ebay|12,-12
word:ebike|17,-17
word:ebook|-11,11
word:ecg|9,-9
word:eclipse|12,-12
word:ecografo|15,-15
word:economia|-14,14
word:economica|13,-13
word:economist|9,-9
word:ecoscandaglio|7,-7
word:edge|8,-8
word:edicola|10,-10
word:edition|17,-17
word:editore|5,-5
word:edizione|15,-15
word:edo|18,-18
word:ed|18,-18
word:eggs|14,-14
word:egg|11,-11
word:eho|-10,10
word:eh|-6,6
word:elbow|-9,9
word:elden|-11,11
word:electricity|9,-9
word:electric|16,-16
word:elena|5,-5
word:elettorale|-24,24
word:elettrica|7,-7
word:elettricista|9,-9
word:elgar|-18,18
word:eliquis|-10,10
word:elk|-15,15
word:ella|5,-5
word:elliptical|-9,9
word:elm|6,-6
word:elo|-33,33
word:el|11,-11
word:ematocrito|-9,9
word:emdr|18,-18
word:emergency|14,-14
word:emergenze|15,-15
word:emesso|-12,12
word:emla|9,-9
word:emma|-8,8
word:employer|5,-5
word:emptied|-10,10
word:empty|-9,9
word:ended|-6,6
word:ends|-29,29
word:endurance|-16,16
word:end|1,-1
word:energy|16,-16
word:engineer|8,-8
word:engine|4,-4
word:english|-5,5
word:engraving|7,-7
word:eni|4,-4
word:enquiry|16,-16
word:enrico|15,-15
word:enrolled|7,-7
word:entrare|-16,16
word:entrata|-6,6
word:entrato|4,-4
word:entra|-14,14
word:entries|8,-8
word:entro_l_estate|-8,8
word:entro|-9,9
word:entry|24,-24
word:envelopes|-12,12
word:envelope|9,-9
word:epc|-11,11
word:epigraph|-21,21
word:equity|9,-9
word:erano|-12,12
word:eravamo|-6,6
word:ergonomica|17,-17
word:errore|-20,20
word:error|-19,19
word:er|-17,17
word:esame|-3,3
word:escalated|-13,13
word:escape_room|4,-4
word:escape|5,-5
word:esce|-10,10
word:escursione|13,-13
word:esim|7,-7
word:esistono|-15,15
word:esposizione|-17,17
word:espresso_machine|11,-11
word:espresso|-11,11
word:essays|-15,15
word:essay|6,-6
word:esselunga|10,-10
word:estate_agent|5,-5
word:estate|3,-3
word:estetista|4,-4
word:estimated|19,-19
word:estimate|20,-20
word:estinguere|-13,13
word:estintore|11,-11
word:estivo|7,-7
word:est|19,-19
word:etf|9,-9
word:etichettatrice|17,-17
word:etsy|-9,9
word:ettaro|10,-10
word:etti|9,-9
word:ettore|7,-7
word:etto|8,-8
word:european|-12,12
word:eurostar|8,-8
word:euro|5,-5
word:eutirox|-4,4
word:evening_class|11,-11
word:evenings|-18,18
word:evening|-4,4
word:even|15,-15
word:every_day|-6,6
word:everything|6,-6
word:everywhere|17,-17
word:every|-25,25
word:ever|-4,4
word:evie|-10,10
word:evitato|25,-25
word:ev|-10,10
word:ewes|-12,12
word:exactly|-7,7
word:exam_fee|3,-3
word:exam|-9,9
word:exchange|-18,18
word:exhaust|9,-9
word:exit|-8,8
word:expand|-20,20
word:expected|-7,7
word:expecting|7,-7
word:expensed|21,-21
word:expenses|10,-10
word:export|-6,6
word:express|12,-12
word:extension|-17,17
word:extra|17,-17
word:ext|-9,9
word:ex|19,-19
word:eye_drops|8,-8
word:eye_test|13,-13
word:eyeing|11,-11
word:eyes|4,-4
word:eye|14,-14
word:ezlink|6,-6
word:f_24|-10,10
word:fabbro|17,-17
word:facciamo|13,-13
word:facciata|12,-12
word:faccio|15,-15
word:faces|-20,20
word:face|12,-12
word:facial|5,-5
word:factory|21,-21
word:fade|4,-4
word:fae|11,-11
word:faggio|10,-10
word:fahrenheit|-14,14
word:faild|25,-25
word:failed|13,-13
word:fairy|12,-12
word:fair|-3,3
word:fake|5,-5
word:faldone|-17,17
word:faldoni|10,-10
word:falls|7,-7
word:falsi|-9,9
word:famiglia|12,-12
word:familiare|13,-13
word:fancy|13,-13
word:fantacalcio|-19,19
word:fantasy|-10,10
word:fan|-9,9
word:farebbero|9,-9
word:farewell|8,-8
word:fare|6,-6
word:farinata|7,-7
word:farina|-20,20
word:farmacia|-6,6
word:farmer|13,-13
word:farsi|-14,14
word:far|10,-10
word:fascette|-9,9
word:fascicoli|-7,7
word:fast|-6,6
word:fat_quarters|8,-8
word:fatbike|14,-14
word:fatte|-14,14
word:fatti|-8,8
word:fatto|-7,7
word:fatturare|18,-18
word:fattura|12,-12
word:fatture|-8,8
word:fat|5,-5
word:fault|-19,19
word:favore|7,-7
word:favorite|-8,8
word:favori|-24,24
word:favours|-13,13
word:fa|-7,7
word:fc|-8,8
word:feb|10,-10
word:fede|-18,18
word:fed|-8,8
word:feed|14,-14
word:feeling|-25,25
word:feels|19,-19
word:fees|21,-21
word:feet|-5,5
word:fee|36,-36
word:feldspar|-9,9
word:felice|-13,13
word:fell|13,-13
word:felpa|8,-8
word:felt|14,-14
word:fence|14,-14
word:ferie|-13,13
word:fermata|-9,9
word:fermenter|-13,13
word:fermenti|21,-21
word:fermi|10,-10
word:fermo|-4,4
word:ferragosto|14,-14
word:ferramenta|3,-3
word:ferret|-18,18
word:ferrino|12,-12
word:ferritina|-10,10
word:ferri|-11,11
word:ferro|-10,10
word:ferry|3,-3
word:festa|-11,11
word:festival|15,-15
word:festool|7,-7
word:fest|13,-13
word:fetched|6,-6
word:fetch|-6,6
word:fever|-8,8
word:few|-11,11
word:fiacca|13,-13
word:fiat|-14,14
word:fiber|7,-7
word:fibre|6,-6
word:ficus|-18,18
word:fidanzato|8,-8
word:fido|17,-17
word:field|-8,8
word:fieno|-4,4
word:fifa_points|7,-7
word:fifa|6,-6
word:fifth|-9,9
word:figlia|-9,9
word:figlio|-2,2
word:figli|7,-7
word:figure|14,-14
word:figurine|-8,8
word:fila|-9,9
word:file|-6,6
word:filled|3,-3
word:fills|-9,9
word:fill|-4,4
word:film|-10,10
word:filters|10,-10
word:filter|-6,6
word:filtro|-9,9
word:finale|-10,10
word:finally|4,-4
word:finalmente|11,-11
word:final|-14,14
word:finance|25,-25
word:finche|8,-8
word:findomestic|11,-11
word:find|11,-11
word:fined|7,-7
word:finestre|-8,8
word:fine|18,-18
word:fingers|4,-4
word:finger|-19,19
word:finire|-4,4
word:finisce|-20,20
word:finished|-4,4
word:finish|-6,6
word:finita|-8,8
word:finite|-17,17
word:finiti|-6,6
word:finito|-17,17
word:finn|14,-14
word:fino_a|8,-8
word:fino|2,-2
word:fiori|5,-5
word:fireworks|11,-11
word:fire|24,-24
word:firmare|-15,15
word:firm|22,-22
word:first_time|-11,11
word:first|-8,8
word:fishing|-14,14
word:fish|10,-10
word:fisica|-16,16
word:fissi|16,-16
word:fisso|-4,4
word:fis|-19,19
word:fitted|7,-7
word:fitter|6,-6
word:fittings|7,-7
word:fit|11,-11
word:fiuggi|11,-11
word:five_a_side|7,-7
word:five|14,-14
word:fixed|9,-9
word:fixing|8,-8
word:fizz|8,-8
word:fi|13,-13
word:flaconi|5,-5
word:flash|-6,6
word:flatmate|8,-8
word:flat|-8,8
word:fleet|-15,15
word:flessibili|-7,7
word:flette|-13,13
word:flew|-14,14
word:flex|-16,16
word:flights|23,-23
word:flight|-12,12
word:flip|12,-12
word:flir|18,-18
word:floated|16,-16
word:float|11,-11
word:floor|7,-7
word:flour|-13,13
word:flowers|17,-17
word:flow|-9,9
word:fluid|-9,9
word:flusso|-11,11
word:fluval|-9,9
word:flux|5,-5
word:flyer|-20,20
word:flying|8,-8
word:fly|13,-13
word:foam|-15,15
word:fob|9,-9
word:focaccia|-21,21
word:focus_group|8,-8
word:focus|6,-6
word:foglia|13,-13
word:foglio|-7,7
word:fog|-8,8
word:folded|-12,12
word:folding|10,-10
word:fold|8,-8
word:follia|24,-24
word:follower|-14,14
word:fondi|8,-8
word:fondo_cassa|5,-5
word:fondotinta|-21,21
word:fondo|12,-12
word:fonico|10,-10
word:food_truck|14,-14
word:food|18,-18
word:football_shirt|-16,16
word:football|7,-7
word:foot|6,-6
word:forbici|13,-13
word:ford|-13,13
word:forecast|19,-19
word:foreign|-9,9
word:forfettario|12,-12
word:forgot|4,-4
word:forklift|-15,15
word:fornitore|4,-4
word:forno|-10,10
word:forse|20,-20
word:for|5,-5
word:foster|-14,14
word:fotocamera|6,-6
word:fotocopie|4,-4
word:fotografare|-11,11
word:fotografo|12,-12
word:foto|-9,9
word:foulard|8,-8
word:found|-16,16
word:fourth|-8,8
word:frames|-18,18
word:framing|12,-12
word:franchigia|6,-6
word:francobolli|8,-8
word:fran|-14,14
word:fratello|4,-4
word:freccette|-14,14
word:freddie|-17,17
word:freddo|-7,7
word:freelancer|7,-7
word:free|-3,3
word:french|-16,16
word:freni|4,-4
word:frequenza|-7,7
word:friarielli|-9,9
word:friday|19,-19
word:friends|5,-5
word:friend|-7,7
word:friggitrice|17,-17
word:frigo|-9,9
word:frizione|6,-6
word:from_now_on|8,-8
word:from|3,-3
word:front|-13,13
word:frost|-12,12
word:frullatore|18,-18
word:fry_up|8,-8
word:fryer|10,-10
word:fry|9,-9
word:fsa|9,-9
word:fsh|-10,10
word:ftp|-22,22
word:ft|-4,4
word:fuel|-4,4
word:fuga|13,-13
word:full|12,-12
word:fuma|-15,15
word:fumo|-11,11
word:fund|31,-31
word:funeral|-9,9
word:funicolare|9,-9
word:fun|11,-11
word:fuochi|11,-11
word:fuoribordo|9,-9
word:fuori|-9,9
word:furgone|7,-7
word:furnace|-5,5
word:fuse|-13,13
word:fuso|-13,13
word:fusti|-8,8
word:fusto|15,-15
word:fuzzy|-10,10
word:fx|-14,14
word:f|-32,32
word:gabapentin|-24,24
word:gabbia|-18,18
word:gacha|13,-13
word:gain|-11,11
word:gallarate|15,-15
word:gallery|-8,8
word:galline|-5,5
word:gallon|6,-6
word:galway|15,-15
word:gambe|8,-8
word:gamma|-11,11
word:gap|-8,8
word:garage|-12,12
word:garanzia|16,-16
word:garden_centre|-6,6
word:garmin|-6,6
word:garrese|-13,13
word:garzone|8,-8
word:gas_mark|-19,19
word:gas_meter|7,-7
word:gas_refill|9,-9
word:gas_safe|6,-6
word:gasolio|-5,5
word:gastronomia|6,-6
word:gas|6,-6
word:gate_code|-16,16
word:gateway|-22,22
word:gate|-4,4
word:gattile|18,-18
word:gauge|-23,23
word:gave_back|4,-4
word:gave|-9,9
word:gavino|12,-12
word:gaviscon|10,-10
word:gaz|12,-12
word:ga|9,-9
word:gearbox|8,-8
word:gelato|13,-13
word:gelcoat|9,-9
word:gel|17,-17
word:gemma|28,-28
word:genealogy|-11,11
word:genitori|-10,10
word:gennaio|23,-23
word:genoa|-8,8
word:genova|-15,15
word:gentleman|-8,8
word:gentle|-15,15
word:geography|-12,12
word:geometra|8,-8
word:german|-3,3
word:get_down_to|-12,12
word:gets|13,-13
word:getting|-9,9
word:getti|-14,14
word:gettone|7,-7
word:gettoni|12,-12
word:get|1,-1
word:ggt|-12,12
word:ghiaccio|15,-15
word:ghiaia|-9,9
word:giacenza|-11,11
word:giacomo|-5,5
word:giada|4,-4
word:gianicolo|-17,17
word:gianna|-6,6
word:giappone|11,-11
word:giardino|9,-9
word:gift_idea|19,-19
word:gifted|8,-8
word:gigante|15,-15
word:giga|-9,9
word:gig|9,-9
word:gillette|10,-10
word:gin_tonic|12,-12
word:ginocchio|-12,12
word:gino|-8,8
word:gin|-6,6
word:giocati|12,-12
word:gioco|17,-17
word:giornaliera|23,-23
word:giornaliero|13,-13
word:giornata|10,-10
word:giornate|16,-16
word:giorni|-3,3
word:giorno|-13,13
word:giostre|8,-8
word:gio|19,-19
word:giradischi|12,-12
word:giraffa|13,-13
word:girati|3,-3
word:girato|-9,9
word:gira|-9,9
word:girls|3,-3
word:girl|-6,6
word:girovita|-6,6
word:giro|-9,9
word:girth|-18,18
word:gita|10,-10
word:giubbotto|-25,25
word:giulio|-14,14
word:giuria|-9,9
word:giuro|9,-9
word:giu|8,-8
word:giveaway|9,-9
word:given|9,-9
word:give|22,-22
word:glacier|-21,21
word:glasses|-11,11
word:glasswasher|19,-19
word:glass|5,-5
word:glasto|13,-13
word:glaze|-18,18
word:glicata|-8,8
word:glicemia|12,-12
word:gli|7,-7
word:gloves|-9,9
word:glovo|6,-6
word:glue|5,-5
word:gmat|-19,19
word:go_for|8,-8
word:goal|-3,3
word:gocce|-11,11
word:godmother|7,-7
word:godson|-9,9
word:goes_up_to|-23,23
word:goes|-8,8
word:goggles|6,-6
word:gohenry|10,-10
word:going_for|4,-4
word:going_to|19,-19
word:going|13,-13
word:golden|-12,12
word:goldfish|-8,8
word:gold|12,-12
word:golfino|8,-8
word:golf|-3,3
word:gol|-14,14
word:gommapiuma|-13,13
word:gomma|9,-9
word:gomme|5,-5
word:gommone|-20,20
word:gonal|-15,15
word:gone_up|13,-13
word:gone|4,-4
word:gonna_read|-13,13
word:gonna_save|11,-11
word:gonna|22,-22
word:good|-27,27
word:google|-4,4
word:got_out|-12,12
word:got_paid|2,-2
word:got|2,-2
word:go|12,-12
word:gpa|-19,19
word:grabbed|4,-4
word:grab|4,-4
word:graco|16,-16
word:graded|-16,16
word:grade|-5,5
word:gradini|-19,19
word:grado|-10,10
word:graduatoria|-18,18
word:grad|22,-22
word:graffette|-16,16
word:graham|-10,10
word:grammi|-5,5
word:grammo|19,-19
word:gram|24,-24
word:grana|-15,15
word:grand_so|14,-14
word:grandad|-5,5
word:grandangolo|14,-14
word:grandchildren|-6,6
word:granddaughter|6,-6
word:grande|8,-8
word:grandma|7,-7
word:grandpa|-13,13
word:grand|13,-13
word:grant|15,-15
word:gran|-7,7
word:grappa|10,-10
word:grass|6,-6
word:gratis|-8,8
word:gratta_e_vinci|12,-12
word:gratta|11,-11
word:grave|-9,9
word:gravity|-17,17
word:gray|-15,15
word:grazie|19,-19
word:greenhouse|-12,12
word:greens|10,-10
word:greenway|-12,12
word:green|10,-10
word:greg|7,-7
word:grembiuli|-11,11
word:grest|-15,15
word:grey|10,-10
word:grid|-15,15
word:grigie|-17,17
word:grips|17,-17
word:groceries|21,-21
word:groomer|-4,4
word:grossa|9,-9
word:grossista|10,-10
word:ground|10,-10
word:group|-13,13
word:grown|-13,13
word:grp|18,-18
word:gruppo|-2,2
word:gru|-16,16
word:gt|-12,12
word:guadagnano|12,-12
word:guadagnare|8,-8
word:guadagna|11,-11
word:guanti|-8,8
word:guardano|-13,13
word:guardaroba|4,-4
word:guardata|11,-11
word:guardians|-14,14
word:guardia|-9,9
word:guard|-14,14
word:guessed|-8,8
word:guests|-14,14
word:guest|-5,5
word:guidata|-11,11
word:guida|-8,8
word:guides|9,-9
word:guild|-14,14
word:guitar|13,-13
word:gulp|20,-20
word:gun|9,-9
word:gusting|-19,19
word:gusti|-18,18
word:gutermann|-13,13
word:guts|17,-17
word:gutters|5,-5
word:gutter|6,-6
word:guy|3,-3
word:gym|13,-13
word:g|-12,12
word:had|-10,10
word:hail|15,-15
word:haircuts|12,-12
word:haircut|18,-18
word:hair|4,-4
word:hai|6,-6
word:halal|8,-8
word:hale|-7,7
word:halfords|17,-17
word:half|4,-4
word:halibut|-18,18
word:hallway|-5,5
word:hall|7,-7
word:halves|8,-8
word:hamburger|17,-17
word:handbag|10,-10
word:handicap|-13,13
word:handle|14,-14
word:hand|23,-23
word:hanging|12,-12
word:hanno|-1,1
word:happy|-3,3
word:harold|-11,11
word:harriet|6,-6
word:harvest|-8,8
word:has_to|-12,12
word:hasnt|8,-8
word:has|-2,2
word:hates|7,-7
word:hat|14,-14
word:hauler|9,-9
word:haul|11,-11
word:have_to|18,-18
word:havent|9,-9
word:have|3,-3
word:hay|16,-16
word:ha|2,-2
word:hba|-18,18
word:hd|-17,17
word:head_teacher|13,-13
word:headcount|-14,14
word:headphones|7,-7
word:headset|10,-10
word:head|14,-14
word:health|-10,10
word:hearing|-13,13
word:heart|-12,12
word:hear|4,-4
word:heat_pump|16,-16
word:heated|9,-9
word:heater|-6,6
word:heatwave|-15,15
word:heat|-3,3
word:hedge|9,-9
word:height|-9,9
word:helmet|-21,21
word:helpline|-27,27
word:help|-7,7
word:hen_do|7,-7
word:hendersons|-8,8
word:henne|8,-8
word:henry|11,-11
word:hens|-10,10
word:hepa|-19,19
word:her_birthday|-10,10
word:here|-11,11
word:herself|11,-11
word:her|15,-15
word:he|14,-14
word:high|-8,8
word:hija|-17,17
word:him|14,-14
word:hired|6,-6
word:hiren|-13,13
word:hire|19,-19
word:his_birthday|9,-9
word:history|-17,17
word:his|13,-13
word:hitch|-10,10
word:hit|-19,19
word:hive|8,-8
word:ho_chiesto|10,-10
word:hobby_lobby|9,-9
word:hobbycraft|11,-11
word:hobby|10,-10
word:hockey|3,-3
word:hog|7,-7
word:holding|-12,12
word:holds|14,-14
word:hole|3,-3
word:holiday|9,-9
word:homework|-14,14
word:honey|6,-6
word:hoodie|16,-16
word:hooks|-6,6
word:hope|-15,15
word:hoping|5,-5
word:horses|15,-15
word:horse|9,-9
word:hose|10,-10
word:hospital|-8,8
word:hostess|5,-5
word:hosting|6,-6
word:host|-11,11
word:hotel|6,-6
word:hot|-14,14
word:hours|-9,9
word:hour|13,-13
word:house_deposit|20,-20
word:housemate|5,-5
word:house|-2,2
word:housing|10,-10
word:ho|10,-10
word:hp|-18,18
word:hrv|-6,6
word:hr|18,-18
word:hsk|-13,13
word:humidity|-17,17
word:husband|6,-6
word:hut|10,-10
word:hydrant|-11,11
word:hydration|-16,16
word:hydraulic|19,-19
word:hymns|-10,10
word:hymn|-21,21
word:h|19,-19
word:i_miei|-4,4
word:i_want_is|10,-10
word:ibuprofene|-15,15
word:ibu|-21,21
word:ice_cream|-8,8
word:iced|5,-5
word:ice|9,-9
word:icloud|19,-19
word:icom|21,-21
word:icsi|13,-13
word:idea|27,-27
word:identita|-9,9
word:idraulico|9,-9
word:idropittura|7,-7
word:id|-11,11
word:ielts|-12,12
word:if_i|4,-4
word:if|24,-24
word:ikea|6,-6
word:ikon|10,-10
word:ilaria|12,-12
word:illeggibile|-14,14
word:il|-4,4
word:imbarco|-16,16
word:imboccatura|-16,16
word:imbottigliato|-21,21
word:impact|18,-18
word:impastatrice|16,-16
word:impedenziometro|16,-16
word:impegno|-12,12
word:impianto|9,-9
word:implant|20,-20
word:imposed|14,-14
word:imposte|3,-3
word:imran|8,-8
word:imu|3,-3
word:im|-4,4
word:in_attesa|4,-4
word:in_corso|17,-17
word:in_meno|11,-11
word:in_offerta|13,-13
word:in_prestito|11,-11
word:in_ritardo|-5,5
word:in_the_shed|-10,10
word:in_vendita|4,-4
word:in_vetrina|-13,13
word:inail|4,-4
word:incassati|7,-7
word:incassato|1,-1
word:incasso|4,-4
word:incentivo|20,-20
word:incident_report|-14,14
word:incident|-11,11
word:income|4,-4
word:incontri|8,-8
word:increased|-13,13
word:indennita|13,-13
word:indennizzo|4,-4
word:index|-10,10
word:india|-8,8
word:indice|-12,12
word:indietro|12,-12
word:indirizzo|-14,14
word:induzione|7,-7
word:infant|-13,13
word:infermieri|9,-9
word:infills|12,-12
word:inflitta|12,-12
word:infradito|11,-11
word:ingiuntivo|-10,10
word:inglese|-9,9
word:ingrandenti|17,-17
word:ingressi|-13,13
word:inhaler|7,-7
word:inherited|10,-10
word:injection|5,-5
word:ink|9,-9
word:inox|21,-21
word:insalatona|14,-14
word:insane|14,-14
word:insegnato|-11,11
word:insoles|12,-12
word:inspection|-9,9
word:inspector|-11,11
word:instagram|7,-7
word:installed|15,-15
word:install|-7,7
word:instalment|3,-3
word:instead|-6,6
word:instructor|-16,16
word:insulation|15,-15
word:insurance|17,-17
word:insurer|5,-5
word:intercity|-11,11
word:interessi|11,-11
word:interest|2,-2
word:interfon|-19,19
word:internet|14,-14
word:interno|-21,21
word:interrail|5,-5
word:intervento|-9,9
word:invalidita|-8,8
word:inventory|7,-7
word:inverter|-11,11
word:investire|11,-11
word:investiti|6,-6
word:investments|12,-12
word:inviata|11,-11
word:inviate|-10,10
word:inviati|5,-5
word:invitati|-19,19
word:invitato|10,-10
word:invoiced|20,-20
word:invoices|-10,10
word:invoice|12,-12
word:ipad|4,-4
word:iphone|20,-20
word:irctc|9,-9
word:iris|10,-10
word:ironman|19,-19
word:iron|-13,13
word:is_now|-5,5
word:isaac|-13,13
word:isa|10,-10
word:iscritti|-24,24
word:iscrizione|17,-17
word:ish|15,-15
word:isopropyl|9,-9
word:iso|-22,22
word:issue|7,-7
word:iss|-23,23
word:istanbul|8,-8
word:istruttore|9,-9
word:is|-5,5
word:italiana|-15,15
word:italiano|-9,9
word:italian|-7,7
word:italo|-4,4
word:items|-14,14
word:item|-13,13
word:its|-4,4
word:it|7,-7
word:ivano|11,-11
word:ivan|-6,6
word:iva|15,-15
word:i|-2,2
word:jabs|8,-8
word:jab|-14,14
word:jacket|17,-17
word:january|5,-5
word:jan|6,-6
word:japan|12,-12
word:jars|-5,5
word:jar|6,-6
word:jasmine|-18,18
word:jay|9,-9
word:jeans|5,-5
word:jelly|-9,9
word:jess|8,-8
word:jet|-5,5
word:jeweller|11,-11
word:jobcentre|-16,16
word:jobs|-6,6
word:job|-5,5
word:john_lewis|6,-6
word:joiner|15,-15
word:jollibee|11,-11
word:jollof|8,-8
word:jordans|18,-18
word:jordan|13,-13
word:jo|15,-15
word:jr|25,-25
word:jude|10,-10
word:judges|-13,13
word:judogi|-22,22
word:judo|8,-8
word:juki|19,-19
word:july|6,-6
word:jumble_sale|-12,12
word:jummah|-18,18
word:jumped|6,-6
word:jumper|5,-5
word:junior|10,-10
word:just|-12,12
word:j|5,-5
word:karaoke|-3,3
word:karate|-9,9
word:karcher|17,-17
word:kate|10,-10
word:katia|16,-16
word:kayak|12,-12
word:kebab|14,-14
word:keeper|-9,9
word:kept|-8,8
word:kettlebell|-17,17
word:kettle|16,-16
word:key_safe|-9,9
word:keybox|-18,18
word:keycaps|8,-8
word:keychron|17,-17
word:keys|10,-10
word:key|4,-4
word:kg|4,-4
word:kicked|-10,10
word:kicker|18,-18
word:kickoff|-14,14
word:kids|-4,4
word:kid|-9,9
word:kill|11,-11
word:kilos|5,-5
word:kilo|18,-18
word:kim|-19,19
word:kindergarten|-7,7
word:kindergeld|7,-7
word:kindle|4,-4
word:kira|-15,15
word:kirsty|11,-11
word:kitchen|3,-3
word:kitengela|10,-10
word:kitten|-9,9
word:kitty|13,-13
word:kit|41,-41
word:klarna|6,-6
word:knee|11,-11
word:knife|5,-5
word:knit|13,-13
word:knock|9,-9
word:kobo|7,-7
word:kohli|-21,21
word:kryptonite|9,-9
word:kwh|-5,5
word:k|-4,4
word:l_ora|5,-5
word:l_una|11,-11
word:l_uno|5,-5
word:la_mia_parte|8,-8
word:labbra|9,-9
word:labels|5,-5
word:label|20,-20
word:laboratorio|-6,6
word:labour|16,-16
word:lab|-9,9
word:lacey|-12,12
word:ladder|-10,10
word:lads|10,-10
word:lady|2,-2
word:lad|-14,14
word:lagga|-12,12
word:lagotto|13,-13
word:lagree|-10,10
word:lah|7,-7
word:laid|-10,10
word:lama|-19,19
word:lamette|8,-8
word:lame|8,-8
word:lampada|11,-11
word:lampadine|-18,18
word:lampredotto|11,-11
word:lamp|-9,9
word:landed|5,-5
word:landing|21,-21
word:lane|6,-6
word:lanterne|-6,6
word:lapillo|8,-8
word:laptop|3,-3
word:lap|-20,20
word:larga|-17,17
word:largo|-20,20
word:lasciare|-6,6
word:lasciate|7,-7
word:lasciato|25,-25
word:laser|13,-13
word:lashes|4,-4
word:lasted|-10,10
word:last|-7,7
word:later|13,-13
word:late|-14,14
word:latino|-8,8
word:latte|3,-3
word:lattine|-9,9
word:latur|13,-13
word:laundrette|11,-11
word:laundromat|-12,12
word:laundry|8,-8
word:laureato|-13,13
word:laurea|-7,7
word:lavaggio|17,-17
word:lavalier|9,-9
word:lavare|-28,28
word:lavasciuga|13,-13
word:lavastoviglie|4,-4
word:lavatrice|-11,11
word:lavorato|-8,8
word:lavori|5,-5
word:lavoro|8,-8
word:lawn|9,-9
word:law|4,-4
word:layers|-16,16
word:la|-7,7
word:ldl|-5,5
word:leads|8,-8
word:leaf|13,-13
word:league|13,-13
word:learn|-23,23
word:lease|16,-16
word:leasing|5,-5
word:leaves|-12,12
word:leave|3,-3
word:leaving|-7,7
word:lecce|5,-5
word:lecture|-19,19
word:leeds|-14,14
word:leeks|-11,11
word:leetcode|-7,7
word:left_luggage|9,-9
word:left|-11,11
word:legal|-5,5
word:leggere|-16,16
word:leggero|12,-12
word:legge|-9,9
word:legna|14,-14
word:lego_set|-18,18
word:lego|-24,24
word:legs|-7,7
word:leg|-11,11
word:leica|13,-13
word:lei|-6,6
word:lemsip|10,-10
word:length|8,-8
word:lens|-6,6
word:lenta|-7,7
word:lenti_a_contatto|11,-11
word:lenti|-20,20
word:lent|-9,9
word:lenzuola|-8,8
word:leo|-24,24
word:lessons|35,-35
word:lesson|17,-17
word:less|12,-12
word:lettere|7,-7
word:letter|-5,5
word:lettiera|5,-5
word:lettini|5,-5
word:lettino|-8,8
word:lettore|10,-10
word:letto|-4,4
word:lettura|-17,17
word:let|15,-15
word:level|3,-3
word:lever|8,-8
word:levigatrice|9,-9
word:levothyroxine|-7,7
word:levy|9,-9
word:lewis|6,-6
word:lezione_privata|10,-10
word:lezione|2,-2
word:le|9,-9
word:liability_insurance|10,-10
word:liability|9,-9
word:liam|7,-7
word:liberato|-19,19
word:libera|-16,16
word:library|-5,5
word:libreria|8,-8
word:libretto|5,-5
word:libri|5,-5
word:libro|6,-6
word:license|4,-4
word:licenza|9,-9
word:lichess|-18,18
word:lieutenant|-10,10
word:lie|7,-7
word:life|16,-16
word:lifted|11,-11
word:lifter|13,-13
word:lift|-6,6
word:lightstick|21,-21
word:lights|14,-14
word:light|3,-3
word:liked|11,-11
word:likes|-11,11
word:like|-9,9
word:lil|-7,7
word:limite|9,-9
word:limit|-13,13
word:linea|12,-12
word:line|-2,2
word:linkedin|9,-9
word:link|-8,8
word:lione|-15,15
word:lipasi|-13,13
word:lip|12,-12
word:liquidati|9,-9
word:lire|16,-16
word:lisa|20,-20
word:lista|17,-17
word:listed_for|21,-21
word:listing|6,-6
word:listino|18,-18
word:list|-25,25
word:lithium|12,-12
word:litres|6,-6
word:litri_d_acqua|-7,7
word:litri|3,-3
word:litro|-13,13
word:litter|9,-9
word:little|-9,9
word:littmann|22,-22
word:lit|11,-11
word:livello|6,-6
word:live|8,-8
word:living|-6,6
word:ll|20,-20
word:load_in|-12,12
word:loaded|-6,6
word:load|-8,8
word:loafers|9,-9
word:loans|-18,18
word:loan|19,-19
word:loaves|-9,9
word:lobby|8,-8
word:lobster|16,-16
word:locale|6,-6
word:local|-6,6
word:lockbox|-11,11
word:locker|4,-4
word:locksmith|3,-3
word:locks|-9,9
word:lock|-20,20
word:locomotiva|6,-6
word:locum|-4,4
word:loft|-10,10
word:loghi|-21,21
word:logopedista|8,-8
word:logo|9,-9
word:logs|-4,4
word:log|-16,16
word:lol|9,-9
word:lombare|5,-5
word:london|8,-8
word:londra|14,-14
word:long|-5,5
word:looked|11,-11
word:looking|10,-10
word:look|17,-17
word:loop|-10,10
word:loo|8,-8
word:lopapeysa|17,-17
word:lorda|18,-18
word:lordi|6,-6
word:lost|3,-3
word:lots|-12,12
word:lottery|8,-8
word:lotto|-13,13
word:lot|-29,29
word:lourdes|8,-8
word:louvre|17,-17
word:lou|12,-12
word:lovely|7,-7
word:loves|-9,9
word:love|7,-7
word:lower|-16,16
word:low|-23,23
word:lo|7,-7
word:lt|8,-8
word:lucca_comics|8,-8
word:lucchetto|-18,18
word:luce|-8,8
word:lucido|8,-8
word:ludoteca|7,-7
word:lugano|-12,12
word:luggage|-11,11
word:lug|-20,20
word:lulu|-10,10
word:lunch|11,-11
word:lunga|-21,21
word:lungo|-15,15
word:lu|12,-12
word:lyft|5,-5
word:l|3,-3
word:m_ha|7,-7
word:mac_and_cheese|-31,31
word:macarons|-17,17
word:macbook|14,-14
word:macchia|-12,12
word:macchina_da_cucire|11,-11
word:macchinetta|8,-8
word:macchinette|14,-14
word:macellaio|5,-5
word:macerie|6,-6
word:machine|34,-34
word:mac|-22,22
word:madame|19,-19
word:made|-5,5
word:madre|-11,11
word:mad|21,-21
word:maestra|4,-4
word:magazine|4,-4
word:magazzino|-4,4
word:maggio|6,-6
word:maglia|-9,9
word:maglietta|8,-8
word:magliette|4,-4
word:maglie|-13,13
word:magnesite|9,-9
word:mailed|11,-11
word:mail|-9,9
word:maintenance|12,-12
word:main|-28,28
word:mais|-10,10
word:makes|15,-15
word:makeup|-5,5
word:makita|9,-9
word:mal_di_testa|-9,9
word:maledetti|11,-11
word:mall|13,-13
word:malpensa|9,-9
word:mal|-13,13
word:mama|5,-5
word:mamma|6,-6
word:managed|-11,11
word:manager|11,-11
word:mancano|3,-3
word:manca|-20,20
word:mance|8,-8
word:mancia|4,-4
word:mandata|3,-3
word:mandate|-12,12
word:mandati|-5,5
word:mandato|3,-3
word:maneggio|8,-8
word:mangiate|-10,10
word:mangime|10,-10
word:manicure|4,-4
word:manifesting|25,-25
word:mani|6,-6
word:mannaggia|-9,9
word:manodopera|11,-11
word:mano|16,-16
word:mansarda|-16,16
word:mantenimento|10,-10
word:mantova|-13,13
word:manuale|9,-9
word:manure|8,-8
word:man|12,-12
word:maple|-9,9
word:mappa|11,-11
word:marathon|4,-4
word:marcus|8,-8
word:marea|-11,11
word:mare|-22,22
word:margherita|14,-14
word:margit|-16,16
word:marina|-10,10
word:mario|-10,10
word:maritozzo|11,-11
word:marito|20,-20
word:marked|-6,6
word:marketplace|8,-8
word:market|6,-6
word:mark|-20,20
word:marlboro|11,-11
word:marmellata|-8,8
word:marocco|10,-10
word:married|7,-7
word:marta|-13,13
word:martens|9,-9
word:martindale|-20,20
word:marzo|3,-3
word:maschere|7,-7
word:mascherina|-13,13
word:mash|-15,15
word:mason|-5,5
word:massage|4,-4
word:massaggio|9,-9
word:massaggi|-19,19
word:massima|-10,10
word:massimo|-16,16
word:mass|-10,10
word:masterclass|13,-13
word:masters|-16,16
word:mastice|11,-11
word:matcha|15,-15
word:matches|-15,15
word:match|-4,4
word:matematica|-15,15
word:materasso|13,-13
word:maternita|-4,4
word:mate|11,-11
word:maths|-18,18
word:math|-10,10
word:matinee|-15,15
word:matricola|-12,12
word:matrimoniale|-12,12
word:matrimonio|-2,2
word:matterhorn|17,-17
word:matter|-17,17
word:mattia|-18,18
word:mattina|14,-14
word:mattino|-9,9
word:matti|8,-8
word:mattress|9,-9
word:maturato|13,-13
word:maturita|-21,21
word:mat|14,-14
word:mauro|12,-12
word:max|-8,8
word:maybe|18,-18
word:mayor|13,-13
word:may|-5,5
word:mazza|9,-9
word:mazzo|10,-10
word:ma|5,-5
word:mcdonalds|-18,18
word:mc|11,-11
word:meal_deal|4,-4
word:meals|4,-4
word:means|14,-14
word:measure|-14,14
word:meat|6,-6
word:meccanica|9,-9
word:mechanic|5,-5
word:media|-12,12
word:medical|3,-3
word:medica|-6,6
word:medicine|8,-8
word:medico|-13,13
word:medio|-9,9
word:meds|9,-9
word:meeting|-15,15
word:meets|-15,15
word:meet|-15,15
word:megabus|5,-5
word:mehndi|-12,12
word:melatonin|8,-8
word:mele|-6,6
word:meltdown|-12,12
word:melts|9,-9
word:membership|9,-9
word:memorise|-18,18
word:memorized|-13,13
word:memory|-8,8
word:meno|-3,3
word:mensa|-4,4
word:mensile|27,-27
word:menu_fisso|8,-8
word:menu|26,-26
word:mercatino|-21,21
word:mercato|13,-13
word:merce|14,-14
word:merchant|8,-8
word:merit|-9,9
word:mese|11,-11
word:mesi|11,-11
word:messa|6,-6
word:messicana|12,-12
word:messi|-3,3
word:messo|10,-10
word:metal|7,-7
word:metano|7,-7
word:meta|6,-6
word:meter|-11,11
word:metformina|-21,21
word:metformin|-12,12
word:metre|13,-13
word:metrico|17,-17
word:metri|13,-13
word:metrocard|7,-7
word:metronome|-18,18
word:metronomo|-14,14
word:mettere_da_parte|7,-7
word:mettere_via|5,-5
word:mettere|27,-27
word:mette|9,-9
word:metti|10,-10
word:metto|23,-23
word:mezza_pensione|10,-10
word:mezza|-5,5
word:me|15,-15
word:mi_deve|4,-4
word:mi_ha_reso|5,-5
word:mi_ha_ridato|3,-3
word:mi_hanno|10,-10
word:mi_ha|11,-11
word:mi_impegno|-12,12
word:mi_piacerebbe|9,-9
word:mi_restano|-15,15
word:mica|12,-12
word:microcenter|22,-22
word:microchip|-9,9
word:microfilm|-19,19
word:microfoni|10,-10
word:microscope|12,-12
word:midnight|4,-4
word:midterm|-13,13
word:midwife|-12,12
word:mid|17,-17
word:miei|6,-6
word:miele|14,-14
word:might|26,-26
word:milano|-16,16
word:mileage|7,-7
word:miles|13,-13
word:militare|-13,13
word:milk|4,-4
word:miller|11,-11
word:millesimi|-22,22
word:millimetri|-10,10
word:mill|12,-12
word:mil|-7,7
word:mimmo|10,-10
word:mind|20,-20
word:mine|11,-11
word:miniescavatore|6,-6
word:minima|-8,8
word:minimo|30,-30
word:minimum|14,-14
word:mini|4,-4
word:minus|-21,21
word:miopia|-18,18
word:mio|2,-2
word:mirka|9,-9
word:mirror|8,-8
word:miscela|-4,4
word:missed|-7,7
word:missing|9,-9
word:missione|9,-9
word:missus|-5,5
word:misurare|-15,15
word:misura|11,-11
word:misure|-17,17
word:mixer|4,-4
word:mi|4,-4
word:mk|13,-13
word:mobile|14,-14
word:mobility|11,-11
word:mocassini|-18,18
word:mock|-22,22
word:modello|-14,14
word:model|-12,12
word:modulare|9,-9
word:module|14,-14
word:moglie|8,-8
word:moka|7,-7
word:mollette|10,-10
word:molle|-19,19
word:mollo|12,-12
word:molo|-8,8
word:momo|-10,10
word:mom|2,-2
word:mondo|5,-5
word:monete|10,-10
word:money|22,-22
word:monica|7,-7
word:monitors|11,-11
word:monolocale|7,-7
word:monopattino|13,-13
word:monster|9,-9
word:montata|12,-12
word:montati|-21,21
word:montato|15,-15
word:montatura|19,-19
word:monthly|8,-8
word:months|-4,4
word:month|8,-8
word:monzo|16,-16
word:moorcroft|17,-17
word:mooring|-21,21
word:mop|8,-8
word:moq|-18,18
word:more|-5,5
word:morfologica|12,-12
word:mornings|-8,8
word:morning|-9,9
word:morosita|14,-14
word:moroso|13,-13
word:morta|-20,20
word:mortgage|9,-9
word:moschea|-14,14
word:moss|-15,15
word:mostly|-8,8
word:mosto|-14,14
word:mostra|4,-4
word:motel|13,-13
word:mother_in_law|-4,4
word:mother|-4,4
word:moths|-11,11
word:motore|16,-16
word:motorino|12,-12
word:motorway|7,-7
word:motor|11,-11
word:motozappa|-10,10
word:moto|-15,15
word:mot|9,-9
word:moulded|18,-18
word:mouline|-20,20
word:moved|-4,4
word:movers|5,-5
word:move|4,-4
word:movie|8,-8
word:mo|8,-8
word:mq|5,-5
word:mrr|12,-12
word:mrs|6,-6
word:mr|-18,18
word:ms|-23,23
word:mt|-17,17
word:much|13,-13
word:muck|-10,10
word:mud|19,-19
word:mugs|-19,19
word:mug|5,-5
word:mulch|6,-6
word:muletto|-11,11
word:multa|21,-21
word:multistrato|13,-13
word:multi|11,-11
word:mum|-5,5
word:munros|-9,9
word:mural|11,-11
word:muro|-12,12
word:musei|-7,7
word:museo|6,-6
word:museum|17,-17
word:music|7,-7
word:must_be|-17,17
word:must_pay|4,-4
word:must|-3,3
word:muta|11,-11
word:mutuo|-12,12
word:my_aim|8,-8
word:my_goal|-6,6
word:my_half|8,-8
word:my_part|7,-7
word:my_share|11,-11
word:my_target|11,-11
word:myprotein|5,-5
word:myself|-3,3
word:my|-5,5
word:nadia|6,-6
word:nah|12,-12
word:nails_done|10,-10
word:nails|16,-16
word:name|15,-15
word:nanay|-19,19
word:nan|9,-9
word:nappies|-7,7
word:naso|8,-8
word:nastro|-12,12
word:nas|-13,13
word:natale|19,-19
word:nationals|-17,17
word:national|3,-3
word:navetta|-11,11
word:navigli|12,-12
word:na|5,-5
word:ncs|-15,15
word:nct|-17,17
word:nduja|10,-10
word:nd|-7,7
word:nearer|-12,12
word:nearly|4,-4
word:necklace|16,-16
word:need_to|8,-8
word:needles|-17,17
word:needs_to|-15,15
word:needs|-15,15
word:need|11,-11
word:negative|-11,11
word:negotiated|19,-19
word:negroni|-14,14
word:neighbors|-6,6
word:neighbours|4,-4
word:neighbour|27,-27
word:nel_carrello|12,-12
word:nel_cassetto|-6,6
word:nell_occhio|7,-7
word:nella|6,-6
word:nello|-15,15
word:nell|10,-10
word:nel|-9,9
word:neri|12,-12
word:nero|-4,4
word:nervi|-15,15
word:nervous|-14,14
word:nessuno|-6,6
word:nest|9,-9
word:netball|-7,7
word:netflix|4,-4
word:nets|8,-8
word:netti|12,-12
word:network|12,-12
word:net|8,-8
word:never|2,-2
word:new_balance|-12,12
word:new_job|8,-8
word:new_year|19,-19
word:newsletter|-10,10
word:newspaper|-11,11
word:news|-9,9
word:newton|-17,17
word:new|12,-12
word:next_time|8,-8
word:next|-5,5
word:ne|-27,27
word:ngk|-10,10
word:niamh|10,-10
word:nia|-14,14
word:nicchia|-25,25
word:niche|21,-21
word:nicked|10,-10
word:nido|-12,12
word:niente|10,-10
word:nie|-8,8
word:nightjars|-16,16
word:nights|-6,6
word:night|-9,9
word:nina|-10,10
word:nipote|-16,16
word:nipotino|-5,5
word:nipoti|7,-7
word:nite|14,-14
word:nm|-8,8
word:no_.|11,-11
word:no_more|15,-15
word:no_show|-10,10
word:nobody|-11,11
word:nocciole|-12,12
word:noce|9,-9
word:noise|-16,16
word:noi|4,-4
word:noleggio|21,-21
word:nolo|18,-18
word:nominal|-21,21
word:nomi|-9,9
word:non_so|6,-6
word:nonna|-5,5
word:nonni|6,-6
word:nonno|8,-8
word:non|6,-6
word:noodles|-3,3
word:noor|8,-8
word:normal|-9,9
word:northern|9,-9
word:north|-7,7
word:nosebleeds|13,-13
word:nose|15,-15
word:nostra|9,-9
word:notary|5,-5
word:nota|-13,13
word:nothing|-3,3
word:noticed|8,-8
word:notte|3,-3
word:notti|6,-6
word:notturne|-12,12
word:notturno|-17,17
word:not|2,-2
word:nova|14,-14
word:novels|-5,5
word:novembre|4,-4
word:now|-8,8
word:nozze|-11,11
word:nozzles|7,-7
word:no|-5,5
word:nubilato|7,-7
word:nuki|13,-13
word:numbers|-13,13
word:number|-14,14
word:numero|-14,14
word:nuova|16,-16
word:nuove|10,-10
word:nuovo|-2,2
word:nurofen|-9,9
word:nursery|6,-6
word:nurse|-8,8
word:nuts|-9,9
word:nyc|12,-12
word:n|17,-17
word:o_2|-8,8
word:oars|-13,13
word:oatcakes|9,-9
word:oats|-10,10
word:obiettivo|-3,3
word:obscure|-17,17
word:occhiali|8,-8
word:octopus|6,-6
word:oct|13,-13
word:oculare|11,-11
word:oculista|6,-6
word:odd|27,-27
word:offered|20,-20
word:offering|10,-10
word:offerta|33,-33
word:offertorio|-14,14
word:offerto|10,-10
word:offer|8,-8
word:office|13,-13
word:officina|-10,10
word:offre|13,-13
word:offrono|20,-20
word:offset|-7,7
word:off|-4,4
word:of|2,-2
word:ogni|-3,3
word:og|-30,30
word:oil_delivery|10,-10
word:oil|-4,4
word:oki|8,-8
word:ok|-12,12
word:olaplex|5,-5
word:old|25,-25
word:olga|12,-12
word:olio|-10,10
word:olive_oil|9,-9
word:olivetti|-7,7
word:ollie|12,-12
word:olmi|-16,16
word:ombra|-5,5
word:ombrellone|-3,3
word:ombrelloni|-7,7
word:omega|-6,6
word:omelia|-13,13
word:ometti|-14,14
word:omogeneizzati|8,-8
word:on_offer|7,-7
word:on_sale|23,-23
word:once|-6,6
word:one_day|-8,8
word:one|-7,7
word:onion|15,-15
word:online|17,-17
word:only|-5,5
word:on|3,-3
word:oops|4,-4
word:opaca|-22,22
word:opal|5,-5
word:open_water|10,-10
word:opened|-11,11
word:opening|-4,4
word:open|-4,4
word:opi|10,-10
word:ops|10,-10
word:optician|11,-11
word:option|-15,15
word:opus|-15,15
word:opzione|13,-13
word:op|3,-3
word:orale|-20,20
word:oranges|11,-11
word:ora|-5,5
word:orchestra|-21,21
word:order_number|-22,22
word:ordered|-11,11
word:orders|-5,5
word:order|-6,6
word:ordinare|-8,8
word:ordinary|8,-8
word:ordine|9,-9
word:ordini|-14,14
word:ore|-20,20
word:orgo|-15,15
word:orli|-9,9
word:orlo|16,-16
word:ormai|-9,9
word:ormeggio|-13,13
word:orologio|9,-9
word:oro|21,-21
word:ortopedico|10,-10
word:orto|-14,14
word:or|16,-16
word:ospedaliera|-13,13
word:ospite|11,-11
word:ospiti|-17,17
word:ossigeno|7,-7
word:oss|18,-18
word:ostello|4,-4
word:osteopath|5,-5
word:osteria|9,-9
word:os|-18,18
word:other|12,-12
word:ottenuto|13,-13
word:otter|10,-10
word:ottico|7,-7
word:ottobre|5,-5
word:otturatore|-14,14
word:ot|10,-10
word:ouch|19,-19
word:oura|-11,11
word:ours|-9,9
word:our|-7,7
word:out_of_pocket|9,-9
word:out_of|-6,6
word:outside|-10,10
word:outta|8,-8
word:out|3,-3
word:oven|-12,12
word:overalls|-12,12
word:overcharge|8,-8
word:overdraft|27,-27
word:overdue|7,-7
word:overhead|-15,15
word:overleaf|13,-13
word:oversize|-9,9
word:overtime|9,-9
word:owed|24,-24
word:owen|6,-6
word:owes_me|5,-5
word:owes|8,-8
word:owe|19,-19
word:owing|-4,4
word:owner|-7,7
word:own|-10,10
word:o|9,-9
word:pablo|10,-10
word:pacchetto|13,-13
word:pacchi|-16,16
word:pacco|13,-13
word:pace|8,-8
word:package|10,-10
word:packed|-16,16
word:packers|19,-19
word:packing_list|-14,14
word:packing|-9,9
word:packraft|10,-10
word:pack|5,-5
word:pac|9,-9
word:padala|7,-7
word:paddle|-9,9
word:padella|7,-7
word:padel|14,-14
word:padiglione|-17,17
word:padlock|-19,19
word:padre|5,-5
word:pad|9,-9
word:pagamento|6,-6
word:pagani|-19,19
word:pagano|15,-15
word:pagare|22,-22
word:pagata|12,-12
word:pagate|7,-7
word:pagati|9,-9
word:pagato|22,-22
word:paga|24,-24
word:page|-16,16
word:pagherebbe|15,-15
word:paghetta|8,-8
word:pagina|-16,16
word:pagine|4,-4
word:pago|3,-3
word:pag|-8,8
word:paia|-18,18
word:paid_back|4,-4
word:paid_in|4,-4
word:paid_out|2,-2
word:paid_up|9,-9
word:paid|19,-19
word:painting|-18,18
word:paints|9,-9
word:paint|-3,3
word:pain|-9,9
word:pairs|7,-7
word:pair|7,-7
word:palazzo|-6,6
word:palestra|19,-19
word:pale|9,-9
word:palio|12,-12
word:pallets|-27,27
word:pallet|6,-6
word:palm|5,-5
word:palo|-12,12
word:pancakes|-8,8
word:panca|-10,10
word:panda|9,-9
word:panels|6,-6
word:panettiere|10,-10
word:panettoni|-11,11
word:pane|-7,7
word:panino|5,-5
word:pannello|10,-10
word:pannolini|-5,5
word:pantaloni|-16,16
word:pantofole|8,-8
word:pan|-4,4
word:paolo|5,-5
word:papa|-1,1
word:papers|-3,3
word:paper|8,-8
word:parabola|-11,11
word:paratie|16,-16
word:parcella|-20,20
word:parcel|4,-4
word:parcheggio|13,-13
word:parental|9,-9
word:parenti|-7,7
word:parents|10,-10
word:parete|-14,14
word:parish|-5,5
word:parka|13,-13
word:parked|9,-9
word:parking_meter|10,-10
word:parking|9,-9
word:parkrun|-11,11
word:park|2,-2
word:parole|-6,6
word:parrocchia|5,-5
word:parrucca|-7,7
word:part_time|-9,9
word:partecipazioni|-9,9
word:parte|12,-12
word:particella|-20,20
word:partita|9,-9
word:partite|9,-9
word:partito|-15,15
word:partner|-10,10
word:parto|15,-15
word:party|10,-10
word:part|5,-5
word:pasqua|10,-10
word:passaggio|-13,13
word:passano|14,-14
word:passare|-15,15
word:passata|3,-3
word:passato|-8,8
word:passed|2,-2
word:passeggino|5,-5
word:passenger|-10,10
word:passes|10,-10
word:passport_photos|10,-10
word:password|-9,9
word:pass|-6,6
word:pasta|-8,8
word:paste|6,-6
word:pasticceria|-6,6
word:pasticche|12,-12
word:pastiera|-17,17
word:pastiglie|19,-19
word:pasti|-6,6
word:patatine|11,-11
word:patch|6,-6
word:patel|7,-7
word:patente|-10,10
word:patentino|-5,5
word:path|-8,8
word:patients|-10,10
word:pattern|-18,18
word:pattinaggio|15,-15
word:paul|11,-11
word:pax|-14,14
word:pay_off|6,-6
word:pay_rise|20,-20
word:payed|4,-4
word:paying|14,-14
word:payment|8,-8
word:paymnt|20,-20
word:payout|8,-8
word:paypal|19,-19
word:payroll|-10,10
word:pays|18,-18
word:pay|26,-26
word:paziente|5,-5
word:pazienti|-5,5
word:pcv|-13,13
word:pc|-4,4
word:pdf|11,-11
word:peak_flow|-13,13
word:peak|-10,10
word:peal|-13,13
word:pedaggio|19,-19
word:pedata|-13,13
word:pedemontana|5,-5
word:pediatrician|-18,18
word:pedicure|6,-6
word:peggiorata|-14,14
word:peg|8,-8
word:pellegrinaggio|7,-7
word:pellet|12,-12
word:pelle|9,-9
word:pelliccia|14,-14
word:pellicola|-16,16
word:penalties|-9,9
word:penalty|4,-4
word:pennelli|4,-4
word:penny|5,-5
word:pensare|5,-5
word:pensione|-10,10
word:pension|26,-26
word:peonies|14,-14
word:people|9,-9
word:peppe|11,-11
word:per_kilo|8,-8
word:per_le|11,-11
word:per_liter|-15,15
word:perdere|7,-7
word:perde|-12,12
word:perdita|-9,9
word:perfume|11,-11
word:pergola|13,-13
word:permit|7,-7
word:pero|10,-10
word:persiane|-12,12
word:persi|5,-5
word:personal_trainer|7,-7
word:personale|3,-3
word:personal|13,-13
word:persona|12,-12
word:persone|8,-8
word:person|-6,6
word:perso|-12,12
word:per|1,-1
word:pesa|-27,27
word:pescara|10,-10
word:pesca|12,-12
word:pesce|8,-8
word:peso|-11,11
word:pete|13,-13
word:petrol|22,-22
word:pettorale|-11,11
word:pet|12,-12
word:peugeot|-20,20
word:pezzi|4,-4
word:pe|15,-15
word:pg|-14,14
word:phone_case|10,-10
word:phone_plan|9,-9
word:phone|-4,4
word:photo_booth|6,-6
word:photo|-14,14
word:ph|-17,17
word:piacerebbe|9,-9
word:piace|-10,10
word:pianerottolo|-17,17
word:piani|7,-7
word:pianoforte|4,-4
word:piano|-2,2
word:piantare|-6,6
word:piantine|-11,11
word:piastra|-6,6
word:piastrelle|-9,9
word:piattaforma|5,-5
word:piatte|-18,18
word:piatti|9,-9
word:piatto|-19,19
word:piazza|-3,3
word:pia|9,-9
word:piccola|19,-19
word:piccolo|-10,10
word:picco|-16,16
word:picked_up|-7,7
word:picked|-10,10
word:pickleball|11,-11
word:pickup|-18,18
word:pick|7,-7
word:pictures|-12,12
word:pidocchi|6,-6
word:piece|-5,5
word:piedi|16,-16
word:piega|17,-17
word:pieghevole|15,-15
word:pieghevoli|16,-16
word:pieni|-7,7
word:pieno|-7,7
word:piero|5,-5
word:pier|-12,12
word:pietro|14,-14
word:pie|-9,9
word:piggy|7,-7
word:pilates|6,-6
word:pila|-10,10
word:pile|-13,13
word:pillola|7,-7
word:pillows|-18,18
word:pilot|18,-18
word:pina|-7,7
word:pinged|7,-7
word:ping|-8,8
word:pints|11,-11
word:pint|7,-7
word:pin|-28,28
word:piping|7,-7
word:pipi|-16,16
word:piraeus|10,-10
word:piscina|10,-10
word:piscine|-9,9
word:pistacchio|19,-19
word:pitched|-6,6
word:pitch|-3,3
word:pit|10,-10
word:piu_di|-10,10
word:piumini|15,-15
word:piumoni|-16,16
word:pixel|-15,15
word:pizzata|-9,9
word:pizza|24,-24
word:place|-5,5
word:planted|-12,12
word:plants|5,-5
word:plant|-10,10
word:plan|27,-27
word:plasma|5,-5
word:plaster|-15,15
word:platea|-15,15
word:plates|-9,9
word:plate|7,-7
word:played|-11,11
word:play|5,-5
word:plot|7,-7
word:plumber|8,-8
word:plus|14,-14
word:pluviometro|-23,23
word:pocket_money|15,-15
word:pocketed|10,-10
word:pocket|18,-18
word:pods|-7,7
word:poesia|-9,9
word:points|13,-13
word:point|-20,20
word:poi|-10,10
word:pokemon|7,-7
word:poker|13,-13
word:polacco|17,-17
word:polene|17,-17
word:poles|-10,10
word:pole|11,-11
word:police|-8,8
word:policy|9,-9
word:polizza|-3,3
word:polizze|-11,11
word:pollaio|-12,12
word:pollici|11,-11
word:pollini|-16,16
word:pollo|4,-4
word:poltrona|3,-3
word:polytunnel|21,-21
word:poly|7,-7
word:pomeriggio|11,-11
word:pomeriggi|-14,14
word:pompa|8,-8
word:pond|11,-11
word:ponte|4,-4
word:pool|6,-6
word:popcorn|7,-7
word:pop|7,-7
word:porchetta|8,-8
word:porcini|-9,9
word:pork|-9,9
word:portachiavi|7,-7
word:portafoglio|8,-8
word:portare|32,-32
word:portarlo|15,-15
word:portata|-13,13
word:portatile|-11,11
word:portato_a_casa|11,-11
word:portato|-5,5
word:porta|-23,23
word:porter|-10,10
word:porte|10,-10
word:portfolio|17,-17
word:portiera|9,-9
word:portiere|-5,5
word:portinaio|-12,12
word:porto|13,-13
word:portra|4,-4
word:port|-14,14
word:posa|23,-23
word:posizione|-19,19
word:posso|8,-8
word:post_it|-14,14
word:post_office|10,-10
word:postage|16,-16
word:postale|-20,20
word:posta|20,-20
word:posteggio|-6,6
word:postepay|3,-3
word:poster|-15,15
word:poste|10,-10
word:posti|-7,7
word:posto_auto|-19,19
word:posto|-32,32
word:post|10,-10
word:posy|10,-10
word:pos|9,-9
word:potassio|-13,13
word:potrebbe|10,-10
word:pot|18,-18
word:pouches|9,-9
word:powder|6,-6
word:powerbank|8,-8
word:power|5,-5
word:pozzo|8,-8
word:po|-17,17
word:ppm|-12,12
word:practice|-9,9
word:pram|8,-8
word:pranzo|7,-7
word:pratica|-17,17
word:prato|4,-4
word:preapproved|13,-13
word:prelevati|12,-12
word:prelevato|7,-7
word:prelevo|6,-6
word:prelievo|5,-5
word:prel|9,-9
word:premaman|8,-8
word:premio|27,-27
word:premium|9,-9
word:prendere|-26,26
word:prenderle|10,-10
word:prendeva|20,-20
word:prende|22,-22
word:prendi|-10,10
word:prendono|14,-14
word:prendo|-4,4
word:prenotare|10,-10
word:prenotata|-14,14
word:prenotate|-13,13
word:preorder|9,-9
word:preordine|12,-12
word:preordini|-16,16
word:prepagata|3,-3
word:prepaid|9,-9
word:prepping|-18,18
word:prep|8,-8
word:presale|20,-20
word:presa|-2,2
word:prescription|-4,4
word:presented|15,-15
word:present|13,-13
word:presepe|11,-11
word:presi|5,-5
word:preso|-9,9
word:pressa|-11,11
word:pressed|-11,11
word:pressing|10,-10
word:pressure|-7,7
word:press|5,-5
word:prestati|7,-7
word:prestato|-15,15
word:prestiti|-23,23
word:prestito|20,-20
word:prevendita|4,-4
word:preventivate|10,-10
word:preventivati|17,-17
word:preventivato|4,-4
word:preventivi|-22,22
word:preventivo|34,-34
word:prevista|21,-21
word:prev|22,-22
word:prezzo|21,-21
word:pre|-19,19
word:priced_at|4,-4
word:priced|24,-24
word:price|7,-7
word:pricing|15,-15
word:prima_del|10,-10
word:prima_di|6,-6
word:prima_nota|-15,15
word:prima_o_poi|12,-12
word:primavera|7,-7
word:prima|8,-8
word:prime|14,-14
word:primi|-12,12
word:printed|9,-9
word:printing|11,-11
word:prints|-5,5
word:print|14,-14
word:privata|16,-16
word:privately|16,-16
word:private|18,-18
word:privato|-13,13
word:priya|-14,14
word:prize|4,-4
word:probably|8,-8
word:problems|-9,9
word:processione|-9,9
word:process|17,-17
word:profondo|-13,13
word:proforma|9,-9
word:progetto|-11,11
word:programma|-13,13
word:programme|12,-12
word:program|-12,12
word:project|-7,7
word:prolunga|9,-9
word:promessa|11,-11
word:promette|16,-16
word:promise|11,-11
word:promo_code|14,-14
word:promozione|20,-20
word:promo|15,-15
word:pronte|-14,14
word:proofreading|8,-8
word:propane|8,-8
word:properly|8,-8
word:propone|9,-9
word:propongo|9,-9
word:proporrei|15,-15
word:proposals|-20,20
word:proposed|9,-9
word:proposti|-10,10
word:proposto|14,-14
word:proprietario|16,-16
word:props|9,-9
word:prosecco|-4,4
word:prossimo|4,-4
word:protein|-8,8
word:protezione|-11,11
word:protocollata|-15,15
word:proud|15,-15
word:provata|-18,18
word:provati|20,-20
word:pro|4,-4
word:pr|-33,33
word:ps_5|6,-6
word:psi|-13,13
word:psu|-16,16
word:ps|8,-8
word:pt|-13,13
word:pub_quiz|-8,8
word:public|9,-9
word:pub|-8,8
word:pulcini|9,-9
word:pulizia|5,-5
word:pulizie|-10,10
word:pull_ups|8,-8
word:pullman|-14,14
word:pull|-10,10
word:puncture|6,-6
word:punta|-8,8
word:punteggio|-20,20
word:puntiamo_a|16,-16
word:puntiamo|11,-11
word:punti|-11,11
word:punto_a|10,-10
word:punto|-6,6
word:punzone|-16,16
word:puo|-9,9
word:puppy|8,-8
word:pup|7,-7
word:purchased|-7,7
word:purchase|11,-11
word:pure|7,-7
word:purificatore|-17,17
word:purse|6,-6
word:put_aside|10,-10
word:put_away|7,-7
word:putting|25,-25
word:put|20,-20
word:puzzle|-10,10
word:px|11,-11
word:pyrenees|19,-19
word:pz|11,-11
word:p|-4,4
word:q_1|12,-12
word:q_4|-10,10
word:qq|-25,25
word:quadro|-4,4
word:qualita|-15,15
word:quarantena|-17,17
word:quarter_past|-13,13
word:quarters|7,-7
word:quarto|-20,20
word:quarts|-8,8
word:quasi|-8,8
word:quella|-22,22
word:quelle|-13,13
word:quello|17,-17
word:quel|6,-6
word:query|-18,18
word:questions|-12,12
word:question|-21,21
word:questo|-7,7
word:queue|-19,19
word:quince|-5,5
word:quinn|10,-10
word:quintale|9,-9
word:quintali|5,-5
word:quinto|13,-13
word:quit|-14,14
word:quizzone|-15,15
word:quiz|-22,22
word:qui|-9,9
word:quotata|13,-13
word:quotati|12,-12
word:quotato|23,-23
word:quota|-4,4
word:quoted|20,-20
word:quote|33,-33
word:quotidiani|-20,20
word:qwerty|-15,15
word:q|16,-16
word:rabies|-11,11
word:raccolti|9,-9
word:raccomandata|4,-4
word:raccomandate|-15,15
word:races|6,-6
word:race|-11,11
word:rack|5,-5
word:radioline|-10,10
word:radio|-20,20
word:raduno|-4,4
word:rad|-19,19
word:raffle|6,-6
word:ragazzo|-11,11
word:raggio|-14,14
word:railcard|22,-22
word:railway|12,-12
word:rail|4,-4
word:rainy|9,-9
word:rain|-5,5
word:raised|19,-19
word:raise|21,-21
word:raising|15,-15
word:rally|8,-8
word:ral|-24,24
word:ramadan|-9,9
word:ramen|3,-3
word:rame|8,-8
word:ramipril|-17,17
word:ramon|6,-6
word:ram|-12,12
word:ran_out|-8,8
word:ranger|17,-17
word:range|-8,8
word:rang|-8,8
word:ranking|-19,19
word:rank|-14,14
word:ranuncoli|15,-15
word:ran|-13,13
word:rapido|8,-8
word:rare|10,-10
word:rata|20,-20
word:rated|-14,14
word:rate|3,-3
word:rathmines|21,-21
word:rating|-34,34
word:ray|17,-17
word:razzi|8,-8
word:rc_auto|10,-10
word:rc|12,-12
word:reached|-20,20
word:reach|-11,11
word:reader|18,-18
word:readiness|-15,15
word:reading_glasses|-8,8
word:reading|-3,3
word:ready|4,-4
word:read|-27,27
word:real|10,-10
word:rear|-6,6
word:rebate|7,-7
word:received|3,-3
word:recensioni|-12,12
word:recharge|3,-3
word:recinto|6,-6
word:recital|-10,10
word:reckons|23,-23
word:recliner|8,-8
word:record|-5,5
word:recruiter|24,-24
word:recurrent|-12,12
word:rec|23,-23
word:reduced_from|8,-8
word:reduced|12,-12
word:redundancy_pay|7,-7
word:redundancy|6,-6
word:red|13,-13
word:reels|8,-8
word:reel|-21,21
word:reference|-17,17
word:refills|11,-11
word:refill|12,-12
word:reformer|-13,13
word:refresher|10,-10
word:refunded|6,-6
word:refund|3,-3
word:refurbished|14,-14
word:refurb|11,-11
word:refused_to_pay|13,-13
word:refused|33,-33
word:ref|-17,17
word:regalata|13,-13
word:regalo|16,-16
word:reggiseno|-14,14
word:reggono|-19,19
word:regina|-13,13
word:regionale|-4,4
word:registered|-8,8
word:register|-18,18
word:registration|13,-13
word:registratore|6,-6
word:registrazione|6,-6
word:regolati|-20,20
word:regolato|17,-17
word:regrets|4,-4
word:regulars|-10,10
word:regular|-12,12
word:reg|10,-10
word:rehearsal|-8,8
word:reimbursed|3,-3
word:rejected|12,-12
word:relatives|-8,8
word:relay|-11,11
word:released|-7,7
word:release|-14,14
word:relieved|-5,5
word:remarkable|18,-18
word:remember|-5,5
word:removal|8,-8
word:rendere|10,-10
word:rende|8,-8
word:renewal|23,-23
word:renewing|12,-12
word:renew|10,-10
word:rental|17,-17
word:renters|5,-5
word:rents|8,-8
word:rent|22,-22
word:reopened|-13,13
word:repaid|3,-3
word:repair|22,-22
word:reparto|-11,11
word:repast|-14,14
word:repeater|-19,19
word:repeat|-8,8
word:reperibilita|28,-28
word:replaced|10,-10
word:replacement|3,-3
word:replacing|12,-12
word:report|-14,14
word:requested|5,-5
word:resale|15,-15
word:resa|-22,22
word:rescue|13,-13
word:reserve|20,-20
word:rese|-10,10
word:residence|3,-3
word:residue|-14,14
word:residuo|18,-18
word:resin|9,-9
word:resisted|18,-18
word:resisto|16,-16
word:resit|-10,10
word:resolution|9,-9
word:reso|-15,15
word:restano|-5,5
word:restaurant|-8,8
word:restaurare|-11,11
word:restauro|15,-15
word:resta|4,-4
word:resting|-11,11
word:restituire|9,-9
word:restituirmi|5,-5
word:restituiti|5,-5
word:restituito|5,-5
word:restock|7,-7
word:restorer|18,-18
word:resto|3,-3
word:rest|9,-9
word:result|-13,13
word:retail|9,-9
word:retainer|-7,7
word:retention|-17,17
word:rete|4,-4
word:retirement|8,-8
word:retire|-22,22
word:retreat|15,-15
word:returned|7,-7
word:returns|-12,12
word:reversed|9,-9
word:reversibilita|8,-8
word:reviewer|-10,10
word:reviews|-18,18
word:review|-11,11
word:revised|-7,7
word:revisione|3,-3
word:revisioni|-13,13
word:revision|7,-7
word:revolut|11,-11
word:rewiring|15,-15
word:re|11,-11
word:rhys|10,-10
word:riavere|8,-8
word:ribassati|19,-19
word:ricambi|5,-5
word:ricamo|12,-12
word:ricaricato|10,-10
word:ricarica|6,-6
word:ricci|-12,12
word:ricetta|8,-8
word:ricette|-5,5
word:riceve|-15,15
word:ricevuta|6,-6
word:ricevute|-6,6
word:ricevuti|3,-3
word:ricevuto|10,-10
word:rice|-7,7
word:richiesta|16,-16
word:richiesti|15,-15
word:rick|10,-10
word:ricostruire|-16,16
word:ridare|7,-7
word:ridarmi|7,-7
word:ridati|14,-14
word:ridato|11,-11
word:rides|6,-6
word:ride|-8,8
word:ridotto|5,-5
word:rid|8,-8
word:rientrare|-11,11
word:rientrati|9,-9
word:rientro|-5,5
word:rifare|-9,9
word:riffa|15,-15
word:rifiutata|9,-9
word:rifiuti|6,-6
word:rifugio|10,-10
word:rif|-16,16
word:right|-21,21
word:rilancio|21,-21
word:rilegatura|6,-6
word:riletto|-14,14
word:rilevatore|11,-11
word:rimandato|12,-12
word:rimasta|13,-13
word:rimasti|16,-16
word:rimasto|10,-10
word:rimborsati|3,-3
word:rimborsato|8,-8
word:rimborso|5,-5
word:rimessaggio|8,-8
word:rimorchio|-13,13
word:rimowa|13,-13
word:ring_light|7,-7
word:ringers|-13,13
word:ringhiera|-14,14
word:rings|-7,7
word:ring|-11,11
word:rinnovare|7,-7
word:rinnovo|24,-24
word:rinunciato|7,-7
word:rinuncio|11,-11
word:ripagato|-18,18
word:riparata|7,-7
word:riparato|15,-15
word:riparazione|-9,9
word:ripassare|-19,19
word:ripetizioni|9,-9
word:riposo|-10,10
word:ripresi|8,-8
word:riscosse|10,-10
word:riscosso|5,-5
word:riser|-10,10
word:rises|21,-21
word:rise|14,-14
word:risonanza|7,-7
word:riso|-6,6
word:risparmiare|11,-11
word:risparmiati|11,-11
word:risparmiato|10,-10
word:risparmi|8,-8
word:risponde|-10,10
word:ristorante|-11,11
word:risuolatura|11,-11
word:ritardo|-2,2
word:rita|-8,8
word:ritirate|-15,15
word:ritirati|12,-12
word:ritiro|6,-6
word:ritorno|11,-11
word:rivedere|-13,13
word:riverford|9,-9
word:river|-15,15
word:rn|15,-15
word:roast|-15,15
word:roba|5,-5
word:robbery|10,-10
word:robux|6,-6
word:rob|-5,5
word:rocci|11,-11
word:rocky|-9,9
word:rodeo|-13,13
word:rode|-18,18
word:rod|12,-12
word:role|-9,9
word:rolled|-11,11
word:rolls|-6,6
word:roll|12,-12
word:romania|17,-17
word:romanzi|-10,10
word:roma|-19,19
word:rome|18,-18
word:roof|19,-19
word:roomie|-6,6
word:rooms|19,-19
word:room|3,-3
word:rope|8,-8
word:rosa|-3,3
word:rosetta|15,-15
word:rosette|-13,13
word:rose|-18,18
word:rosin|9,-9
word:rossi|5,-5
word:rota|-21,21
word:roth|8,-8
word:rotis|-13,13
word:rotoballe|-10,10
word:rotoli|9,-9
word:rotolo|-6,6
word:rotopressa|12,-12
word:rotta|-8,8
word:rotti|-12,12
word:rounds_of|-18,18
word:rounds|-12,12
word:router|-8,8
word:rowed|-8,8
word:rowing|-5,5
word:rtn|15,-15
word:rtx|25,-25
word:rubbers|10,-10
word:rubbish|-12,12
word:rug|14,-14
word:rulli|-10,10
word:running|-13,13
word:run|3,-3
word:ruolo|-15,15
word:ruota|-8,8
word:ruote|-11,11
word:rupes|16,-16
word:rush|8,-8
word:russo|-9,9
word:rx|-16,16
word:sabato|7,-7
word:sabbia|8,-8
word:sacchetti|11,-11
word:sacchi|11,-11
word:sacco|-13,13
word:saddle|-6,6
word:safety_boots|11,-11
word:safety|16,-16
word:safe|-6,6
word:sagra|12,-12
word:said|17,-17
word:sailing|-12,12
word:salary|15,-15
word:sala|11,-11
word:saldare|13,-13
word:saldate|8,-8
word:saldatore|-25,25
word:saldato|-17,17
word:saldatura|8,-8
word:saldi|8,-8
word:saldo|29,-29
word:sales|8,-8
word:sale|8,-8
word:salire|-20,20
word:salito|10,-10
word:salmo|-15,15
word:salone|8,-8
word:salon|-11,11
word:salotto|9,-9
word:salsa|8,-8
word:saltato|-14,14
word:salt|-5,5
word:salvadanaio|4,-4
word:salvo|-15,15
word:sal|22,-22
word:samosa|-7,7
word:samples|-14,14
word:samuele|-9,9
word:sam|-3,3
word:sanctuary|5,-5
word:sandals|9,-9
word:sandero|15,-15
word:sandra|9,-9
word:sandwich|3,-3
word:sand|-5,5
word:sanna|25,-25
word:santiago|-7,7
word:santuario|-12,12
word:san|9,-9
word:sapone|11,-11
word:saponi|-21,21
word:sara|16,-16
word:sardegna|-10,10
word:sarebbero|21,-21
word:sarebbe|4,-4
word:saremo|-10,10
word:sarta|7,-7
word:satispay|3,-3
word:saturazione|-10,10
word:sat|-18,18
word:sauce|-6,6
word:saved|3,-3
word:saver|8,-8
word:saves|-14,14
word:save|25,-25
word:saving_for|12,-12
word:savings_goal|20,-20
word:savings|26,-26
word:saving|14,-14
word:saw|2,-2
word:saying|8,-8
word:say|7,-7
word:sbagliato|-4,4
word:scade|13,-13
word:scaduta|-13,13
word:scaduti|-13,13
word:scaffale|-23,23
word:scaffold|15,-15
word:scalare|13,-13
word:scala|-2,2
word:scale|4,-4
word:scambio|5,-5
word:scanned|-10,10
word:scanner|-10,10
word:scan|4,-4
word:scarabeo|-16,16
word:scaricati|-7,7
word:scarico|10,-10
word:scarpette|15,-15
word:scarpe|2,-2
word:scarponi|6,-6
word:scarti|-20,20
word:scatola|-6,6
word:scatole|8,-8
word:scatolone|-10,10
word:scatoloni|-10,10
word:scattate|-13,13
word:scatti|-12,12
word:scavo|-15,15
word:scenda|13,-13
word:scendere|-6,6
word:scende|10,-10
word:scene|-14,14
word:scesa|-12,12
word:scesi|-8,8
word:sceso|-34,34
word:scheda|-19,19
word:schedina|18,-18
word:schei|9,-9
word:scheme|20,-20
word:schermo|9,-9
word:schiena|-4,4
word:schiuma|8,-8
word:school_dinners|-14,14
word:school_shoes|4,-4
word:school_trip|11,-11
word:schools|-10,10
word:school|2,-2
word:scialle|-11,11
word:sciarpa|15,-15
word:science|-10,10
word:sciolina|8,-8
word:sci|16,-16
word:scolastico|12,-12
word:scones|8,-8
word:scontata|8,-8
word:sconto|9,-9
word:scontrino|-11,11
word:scooter|15,-15
word:scopa|-8,8
word:scoperto|10,-10
word:scopone|-17,17
word:scorecard|-16,16
word:scored|-11,11
word:score|-18,18
word:scorso|7,-7
word:scorta|-4,4
word:scorzonera|13,-13
word:scrapped|15,-15
word:scrap|-16,16
word:scratch|5,-5
word:screenshot|-15,15
word:screws|5,-5
word:scripts|-17,17
word:scrivere|-17,17
word:scuola_guida|8,-8
word:scuola|-1,1
word:sd_card|-18,18
word:sds|10,-10
word:sd|-13,13
word:seal|-11,11
word:season_ticket|-4,4
word:season|15,-15
word:seating|-15,15
word:seats|-17,17
word:seat|-13,13
word:sea|8,-8
word:seconda|12,-12
word:secondhand|12,-12
word:secondo|11,-11
word:second|-8,8
word:section|-12,12
word:secure|12,-12
word:sedia|20,-20
word:sedie|-13,13
word:seduta|7,-7
word:sedute|8,-8
word:seedlings|-11,11
word:seeds|14,-14
word:seed|9,-9
word:seen|10,-10
word:seestar|13,-13
word:see|-15,15
word:seggiolone|7,-7
word:segna_che|6,-6
word:segnalazione|6,-6
word:segnale|-16,16
word:segnaposto|16,-16
word:segnare|-14,14
word:segna|-10,10
word:segno|8,-8
word:segretaria|7,-7
word:sella|-5,5
word:selling|11,-11
word:sells_for|10,-10
word:sells|10,-10
word:semester|-8,8
word:semestre|8,-8
word:semplice|15,-15
word:send|14,-14
word:sensore|12,-12
word:sens|-17,17
word:sentiero|-21,21
word:sento|10,-10
word:sent|12,-12
word:senza|-6,6
word:seppie|9,-9
word:september|-8,8
word:septic_tank|-16,16
word:septic|-13,13
word:sep|-8,8
word:serafe|9,-9
word:serale|15,-15
word:sera|-10,10
word:serbatoio|-11,11
word:sere|-14,14
word:serial|-14,14
word:seriously|10,-10
word:serraggio|-12,12
word:serranda|-10,10
word:serratura|17,-17
word:sertraline|-7,7
word:served|-9,9
word:server|-9,9
word:services|6,-6
word:service|-3,3
word:servito|-5,5
word:servono|12,-12
word:servo|7,-7
word:session|7,-7
word:set_aside|12,-12
word:set_menu|14,-14
word:seta|-18,18
word:settembre|15,-15
word:settimanale|4,-4
word:settimana|3,-3
word:settimane|8,-8
word:setting|-15,15
word:settled|13,-13
word:settlement|13,-13
word:settle|3,-3
word:setup|16,-16
word:sewing_machine|5,-5
word:sewing|6,-6
word:sezione|-19,19
word:se|20,-20
word:sfera|14,-14
word:sfida|10,-10
word:sfogliatelle|8,-8
word:sfornate|-15,15
word:sforzo|-9,9
word:shade|-12,12
word:shall|-5,5
word:shame|7,-7
word:shampoo|-6,6
word:shanghai|16,-16
word:shannon|-13,13
word:shared|6,-6
word:shares|13,-13
word:share|15,-15
word:sharing|-6,6
word:sharpened|15,-15
word:sharpening|6,-6
word:shavings|10,-10
word:sheared|-11,11
word:shearer|8,-8
word:shea|10,-10
word:sheepdog|-8,8
word:sheep|4,-4
word:sheets|4,-4
word:sheet|5,-5
word:shein|11,-11
word:shelfmark|-21,21
word:shelf|20,-20
word:shell|8,-8
word:shelter|7,-7
word:shelves|10,-10
word:she|-8,8
word:shifted|3,-3
word:shift|-4,4
word:shimpo|14,-14
word:shipping|8,-8
word:ship|-15,15
word:shirts|-8,8
word:shirt|6,-6
word:shoes|3,-3
word:shoe|-7,7
word:shooting|-5,5
word:shopping|7,-7
word:shop|9,-9
word:shorts|-13,13
word:short|13,-13
word:shot|-5,5
word:should_like_to|-11,11
word:shovel|-8,8
word:showed|-15,15
word:showers|-15,15
word:shower|-5,5
word:showing|19,-19
word:showroom|-11,11
word:shows|-15,15
word:show|5,-5
word:shure|16,-16
word:shutter|-6,6
word:si_e_presa|9,-9
word:si_trova|9,-9
word:siamo|-8,8
word:sia|-9,9
word:sick|14,-14
word:sicurezza|-4,4
word:side|-9,9
word:siepe|4,-4
word:sifone|7,-7
word:sigh|11,-11
word:sigma|17,-17
word:signora|-6,6
word:signor|10,-10
word:sig|4,-4
word:silent|5,-5
word:silenzio|-7,7
word:silica|-13,13
word:silicone|6,-6
word:silk|14,-14
word:silo|-18,18
word:silver|-17,17
word:simone|7,-7
word:sim|13,-13
word:since|-13,13
word:singing|-12,12
word:single|-9,9
word:singola|6,-6
word:sinistra|-9,9
word:sink|7,-7
word:sintetica|9,-9
word:sip|-10,10
word:sistemato|5,-5
word:sister|13,-13
word:sito|6,-6
word:sitter|6,-6
word:sitting|26,-26
word:siviglia|-13,13
word:size|6,-6
word:si|-4,4
word:skates|-15,15
word:skate|11,-11
word:skating|8,-8
word:ski_pass|19,-19
word:skin|6,-6
word:skipass|4,-4
word:skipped|4,-4
word:skip|-9,9
word:skis|-11,11
word:ski|11,-11
word:sky|11,-11
word:slab|13,-13
word:slack|-11,11
word:sleeper|14,-14
word:sleeping_bag|-11,11
word:sleepover|-11,11
word:sleep|4,-4
word:sleeves|8,-8
word:sleeve|-14,14
word:slept|-4,4
word:slice|7,-7
word:slide|-23,23
word:slipped|8,-8
word:slots|10,-10
word:slot|-32,32
word:slow|-5,5
word:small|-4,4
word:smaltimento|6,-6
word:smaltiti|-15,15
word:smalto|-6,6
word:smarrito|11,-11
word:smette|-18,18
word:smielatore|14,-14
word:smontagomme|10,-10
word:smoothies|10,-10
word:sm|18,-18
word:snacks|6,-6
word:snapped|10,-10
word:snap|-7,7
word:snarf|-15,15
word:sneakers|13,-13
word:snickers|18,-18
word:snooker|-15,15
word:snow|8,-8
word:soap|8,-8
word:sober|-11,11
word:soccer|5,-5
word:sociale|5,-5
word:social|-3,3
word:societa|8,-8
word:society|11,-11
word:soda|-23,23
word:sofa|-8,8
word:sofia|13,-13
word:soft_play|6,-6
word:software|6,-6
word:soft|-11,11
word:soggiorno|11,-11
word:soglie|-16,16
word:sognato|-14,14
word:sogno|4,-4
word:solare|16,-16
word:solar|7,-7
word:sola|6,-6
word:soldi|5,-5
word:sold|1,-1
word:sole|7,-7
word:solicitor|7,-7
word:soliloquy|-14,14
word:solista|15,-15
word:soloist|10,-10
word:solo|-6,6
word:solve|-13,13
word:some|15,-15
word:sommelier|15,-15
word:sonia|-7,7
word:sonnet|-16,16
word:sono|3,-3
word:sony|14,-14
word:son|6,-6
word:soppalco|10,-10
word:sopralluogo|15,-15
word:sopra|-13,13
word:sorella|7,-7
word:sorpresa|-7,7
word:sort_code|-13,13
word:sospeso|6,-6
word:sosta|5,-5
word:sostituzione|15,-15
word:sotto|-8,8
word:soundcheck|-11,11
word:sound|7,-7
word:soup|14,-14
word:sow|10,-10
word:so|-6,6
word:spacers|15,-15
word:space|4,-4
word:spacing|-16,16
word:spago|10,-10
word:spaniel|-10,10
word:spanner|10,-10
word:span|-13,13
word:spare_key|-10,10
word:spare|-5,5
word:sparky|9,-9
word:spayed|-10,10
word:spa|7,-7
word:specchio|8,-8
word:special|5,-5
word:species|-15,15
word:specie|-10,10
word:specsavers|7,-7
word:spedita|7,-7
word:spedite|-16,16
word:spedito|6,-6
word:spedizione|12,-12
word:speeding|3,-3
word:speed|4,-4
word:spelling|-17,17
word:spendere|21,-21
word:spende|15,-15
word:spend|16,-16
word:spent|21,-21
word:spesa|20,-20
word:spese|10,-10
word:spesi|7,-7
word:speso|3,-3
word:spettacolo|-13,13
word:spettatori|-15,15
word:spezzatrice|13,-13
word:spiaggia|-7,7
word:spin|-12,12
word:spirit|12,-12
word:spite|-18,18
word:splashed_out|10,-10
word:splashed|10,-10
word:split|11,-11
word:sponsor|20,-20
word:spoons|9,-9
word:spoon|8,-8
word:sportello|-13,13
word:sportiva|17,-17
word:sportivo|10,-10
word:sports_direct|13,-13
word:sports|16,-16
word:sposa|3,-3
word:sposi|11,-11
word:sposo|-9,9
word:spostati|5,-5
word:spostato|-8,8
word:spotted|19,-19
word:spotter|14,-14
word:spot|-6,6
word:sprayer|-9,9
word:spread|-20,20
word:spremuta|10,-10
word:springs|-17,17
word:spring|-5,5
word:sprints|-11,11
word:sprung|20,-20
word:squadra|-6,6
word:squared|10,-10
word:squat|-16,16
word:sq|-15,15
word:sta_a|7,-7
word:stacco|-24,24
word:stack|-6,6
word:stadio|-5,5
word:stadium|7,-7
word:staff|3,-3
word:stage|-2,2
word:staging|-16,16
word:stagionale|14,-14
word:stagionali|-21,21
word:stagiona|-15,15
word:stagione|25,-25
word:stairlift|5,-5
word:stairmaster|-14,14
word:stairs|-5,5
word:stair|-9,9
word:stalled|-20,20
word:stall|11,-11
word:stampante|10,-10
word:stampare|-20,20
word:stampa|20,-20
word:stampe|11,-11
word:stampo|-12,12
word:stamps|7,-7
word:stamp|-6,6
word:standing_desk|13,-13
word:standing|19,-19
word:stands|-11,11
word:stand|-14,14
word:stanley|14,-14
word:stanza|-7,7
word:stare|16,-16
word:stars|-14,14
word:started|-15,15
word:starts|-19,19
word:start|16,-16
word:star|-17,17
word:stata|9,-9
word:state_pension|5,-5
word:state|-2,2
word:static|7,-7
word:statistica|-8,8
word:stati|-8,8
word:stato|16,-16
word:stats|-6,6
word:statuario|12,-12
word:stava|21,-21
word:stayed|-6,6
word:stazione|10,-10
word:sta|14,-14
word:steady|-16,16
word:steak|10,-10
word:steam|-13,13
word:steel|10,-10
word:steers|-12,12
word:stelo|-9,9
word:stem|13,-13
word:steno|-13,13
word:stepped|-12,12
word:stessa|-10,10
word:steuerklasse|-15,15
word:stiamo|10,-10
word:stick|6,-6
word:stihl|6,-6
word:still_owes|11,-11
word:still|6,-6
word:stilts|19,-19
word:stimato|11,-11
word:stima|13,-13
word:stipendio|13,-13
word:stirato|-11,11
word:stivali|-5,5
word:stocks|5,-5
word:stockx|12,-12
word:stock|4,-4
word:stokke|9,-9
word:stones|-12,12
word:stone|10,-10
word:stopcock|-9,9
word:stopped|11,-11
word:stop|-3,3
word:storage_unit|-15,15
word:storage|-18,18
word:store|7,-7
word:storia|-13,13
word:storico|12,-12
word:stornato|7,-7
word:storno|8,-8
word:story|-7,7
word:stove|11,-11
word:sto|20,-20
word:strada|-24,24
word:straordinari|8,-8
word:strappo|-13,13
word:straps|9,-9
word:strava|5,-5
word:streak|-17,17
word:streamer|9,-9
word:street|3,-3
word:strimmer|9,-9
word:stringere|-18,18
word:strings|11,-11
word:strips|12,-12
word:strisce_blu|11,-11
word:strisce|10,-10
word:stroke|-9,9
word:stroller|5,-5
word:stucco|9,-9
word:stuck|-18,18
word:students|5,-5
word:student|5,-5
word:studio|11,-11
word:stufa|9,-9
word:stuff|9,-9
word:stung|7,-7
word:st|8,-8
word:sua|18,-18
word:subito|12,-12
word:submariner|12,-12
word:submitted|9,-9
word:subscription|11,-11
word:subsonica|-16,16
word:subs|-11,11
word:sub|-26,26
word:sucker|14,-14
word:sue|11,-11
word:sugar|-12,12
word:sugli|-6,6
word:suitcase|-16,16
word:suite|-8,8
word:suits|7,-7
word:suit|15,-15
word:sui|5,-5
word:sull|5,-5
word:sul|-2,2
word:summer|-3,3
word:sumup|7,-7
word:sunglasses|20,-20
word:sunrise|-10,10
word:suocera|-9,9
word:suoceri|4,-4
word:suoi|23,-23
word:suolo|9,-9
word:suo|15,-15
word:superare|-10,10
word:superenalotto|6,-6
word:superhost|-13,13
word:supermarket|6,-6
word:supermercato|3,-3
word:super|-9,9
word:supper|-10,10
word:supplier|-8,8
word:supply|16,-16
word:support|7,-7
word:surah|-14,14
word:survey|12,-12
word:sushi|6,-6
word:su|5,-5
word:sveglia|-11,11
word:svuotata|-10,10
word:svuotato|11,-11
word:swag|21,-21
word:swarovski|13,-13
word:sweepstake|7,-7
word:sweep|10,-10
word:sweets|11,-11
word:swell|-16,16
word:swimming|-7,7
word:swim|6,-6
word:swing|-7,7
word:switching|9,-9
word:swung|-15,15
word:sw|-21,21
word:sydney|-13,13
word:synagogue|-10,10
word:s|1,-1
word:tabacco|6,-6
word:table_for|10,-10
word:tablecloths|-15,15
word:tables|-14,14
word:tablets|5,-5
word:tablet|-5,5
word:tab|11,-11
word:tacchetti|-29,29
word:tacchi|20,-20
word:tachipirina|-13,13
word:tachipirna|14,-14
word:tagliacuci|20,-20
word:tagliando|8,-8
word:tagliate|-14,14
word:tagliati|-24,24
word:taglia|6,-6
word:taglio|10,-10
word:tagli|-11,11
word:tags|6,-6
word:tag|-16,16
word:tahdig|-13,13
word:tail|-23,23
word:taken|11,-11
word:takes|-24,24
word:take|-13,13
word:takings|16,-16
word:talked|14,-14
word:talks|11,-11
word:tally|-18,18
word:tank|-26,26
word:tantum|16,-16
word:tape|10,-10
word:tapparella|7,-7
word:tappeto|10,-10
word:tappi|8,-8
word:tap|-4,4
word:taralli|-7,7
word:tardi|-9,9
word:targa|-18,18
word:target_is|17,-17
word:target_weight|-21,21
word:target|8,-8
word:tariffa|12,-12
word:tartufo|-15,15
word:tassametro|10,-10
word:tassa|6,-6
word:tasse|11,-11
word:tasso|-17,17
word:tasting|9,-9
word:tatami|-15,15
word:tata|11,-11
word:tattoo|4,-4
word:tatuaggio|5,-5
word:taught|-15,15
word:tavola|-18,18
word:tavolo|10,-10
word:tax_pot|11,-11
word:taxes|7,-7
word:taxidermy|13,-13
word:taxi|4,-4
word:tax|23,-23
word:taylor|14,-14
word:tb|15,-15
word:tcs|-15,15
word:teacher|2,-2
word:teams|-7,7
word:team|-16,16
word:teatro|9,-9
word:tea|20,-20
word:teething|6,-6
word:teeth|-5,5
word:teglia|-11,11
word:telaio|9,-9
word:telai|-7,7
word:tela|13,-13
word:telecaster|12,-12
word:telecomando|-17,17
word:telefonate|-9,9
word:telefono|-6,6
word:telescope|15,-15
word:telethon|7,-7
word:teli|6,-6
word:tell|12,-12
word:telma|-14,14
word:telo|12,-12
word:telstra|5,-5
word:tel|-9,9
word:tema|-14,14
word:temi|-18,18
word:tempere|10,-10
word:tempi|-10,10
word:temple|-8,8
word:tempo|-4,4
word:tempted|7,-7
word:temp|-8,8
word:tenancy|9,-9
word:tenda|-12,12
word:tende|11,-11
word:tenere|10,-10
word:tenerife|7,-7
word:tennis|4,-4
word:tentativo|-18,18
word:tentato|12,-12
word:tentazione|14,-14
word:tent|11,-11
word:tenuta|-11,11
word:teoria|-5,5
word:teorica|12,-12
word:terminale|-11,11
word:terminal|-24,24
word:termocamera|13,-13
word:termometro|7,-7
word:term|12,-12
word:terza|-10,10
word:terzo|-11,11
word:tesco|9,-9
word:tessera|-7,7
word:tested|-16,16
word:testina|13,-13
word:tests|-17,17
word:test|-8,8
word:tetto|4,-4
word:te|4,-4
word:tg|-9,9
word:thanksgiving|-9,9
word:thanks|5,-5
word:that|19,-19
word:the_end|-6,6
word:theatre|9,-9
word:their|19,-19
word:them|6,-6
word:then|-8,8
word:theory_test|-5,5
word:theory|-15,15
word:theo|8,-8
word:there|8,-8
word:thermal|8,-8
word:thermomix|12,-12
word:they_want|11,-11
word:they|8,-8
word:thieves|13,-13
word:things|5,-5
word:thinking|5,-5
word:thinkpad|-26,26
word:thinks|9,-9
word:think|14,-14
word:this|-8,8
word:thor|-12,12
word:those|11,-11
word:thought|15,-15
word:threading|13,-13
word:thread|-15,15
word:thru|10,-10
word:th|6,-6
word:tibetana|14,-14
word:ticket_aperti|-11,11
word:tickets_closed|-16,16
word:tickets|8,-8
word:ticket|-2,2
word:tide|-22,22
word:tigers|-14,14
word:tiger|8,-8
word:tights|7,-7
word:tiles|-18,18
word:till|22,-22
word:tilo|-8,8
word:timbrato|-13,13
word:timbri|-8,8
word:timer|-15,15
word:times|5,-5
word:time|-4,4
word:timido|-15,15
word:tim|-13,13
word:tino|-22,22
word:tins|19,-19
word:tinta|-15,15
word:tint|10,-10
word:tiny|-10,10
word:tin|11,-11
word:tipo|-15,15
word:tipped|-3,3
word:tips|5,-5
word:tip|1,-1
word:tiragraffi|7,-7
word:tirati_su|7,-7
word:tirato_fuori|7,-7
word:tirato|14,-14
word:tiratura|-22,22
word:tira|15,-15
word:tires|4,-4
word:tire|-11,11
word:tiro_con_l_arco|10,-10
word:tirocinio|-15,15
word:tiro|11,-11
word:titoli|5,-5
word:tix|8,-8
word:tizio|12,-12
word:to_be|-3,3
word:to_pay|12,-12
word:toast|9,-9
word:toefl|-27,27
word:toes|6,-6
word:toe|16,-16
word:together|-6,6
word:tokens|9,-9
word:token|-9,9
word:tokyo|12,-12
word:told|22,-22
word:tolerance|-16,16
word:tolleranza|-20,20
word:tolls|6,-6
word:toll|17,-17
word:tolti|11,-11
word:tolto|-16,16
word:tomato|-7,7
word:tombola|14,-14
word:tom|5,-5
word:tonalita|-17,17
word:tonde|-16,16
word:tondo|-13,13
word:toner|-9,9
word:tonic|13,-13
word:tonner|12,-12
word:tonne|6,-6
word:ton|-10,10
word:too_dear|12,-12
word:took_out|3,-3
word:took|-9,9
word:toolstation|14,-14
word:tools|-4,4
word:tool|5,-5
word:tooth_fairy|11,-11
word:tooth|18,-18
word:too|8,-8
word:top_up|-6,6
word:topped|3,-3
word:topup|7,-7
word:top|-13,13
word:torch|9,-9
word:tornare|-11,11
word:tornata|-9,9
word:tornati|5,-5
word:tornato|-9,9
word:torneo|16,-16
word:tornio|10,-10
word:torque|-14,14
word:torta|-18,18
word:torte|-12,12
word:tosto|-21,21
word:total|-3,3
word:totes|-12,12
word:toto|5,-5
word:touch|-11,11
word:tourist|20,-20
word:tournament|-11,11
word:tour|10,-10
word:tovaglie|-24,24
word:towards|6,-6
word:towed|10,-10
word:towel|8,-8
word:tower|-8,8
word:town|-6,6
word:tracking|-13,13
word:track|-5,5
word:tractor|-5,5
word:trader|4,-4
word:trade|14,-14
word:traduzione|20,-20
word:traghetto|-8,8
word:traguardo|4,-4
word:trailer|-9,9
word:trail|-8,8
word:train_fare|10,-10
word:trainer|5,-5
word:training|5,-5
word:train|-8,8
word:tramezzini|8,-8
word:transferred|10,-10
word:transfer|12,-12
word:transit|8,-8
word:transport|-9,9
word:trappole|8,-8
word:trasferiti|13,-13
word:trasferta|-3,3
word:trash|10,-10
word:traslochi|-7,7
word:trasmittanza|-21,21
word:trasporto|8,-8
word:trattabili|12,-12
word:trattato|11,-11
word:trattenuta|6,-6
word:trattore|11,-11
word:travel_insurance|7,-7
word:travel|19,-19
word:trays|8,-8
word:tra|-7,7
word:treadmill|8,-8
word:tread|-9,9
word:treated|3,-3
word:treatment|-7,7
word:treats|5,-5
word:treat|5,-5
word:trees|-9,9
word:tree|9,-9
word:trekking|-10,10
word:trek|-10,10
word:tremiti|16,-16
word:trench|13,-13
word:trenitalia|5,-5
word:treno|-11,11
word:trento|-13,13
word:tressette|-17,17
word:trials|-12,12
word:trial|8,-8
word:tributo|-8,8
word:tried|18,-18
word:trigliceridi|-9,9
word:trilocale|17,-17
word:trimestre|11,-11
word:trim|13,-13
word:triple|-5,5
word:trip|6,-6
word:trisnonno|-12,12
word:triste|-11,11
word:trivia_night|-9,9
word:trivia|-5,5
word:troncatrice|15,-15
word:troppi|10,-10
word:troppo|13,-13
word:trovati|11,-11
word:trovato|-8,8
word:trova|12,-12
word:trucco|5,-5
word:truck_payment|10,-10
word:truck|12,-12
word:trust|9,-9
word:trying|13,-13
word:tsh|-6,6
word:tsp|20,-20
word:tubes|7,-7
word:tube|12,-12
word:tubing|10,-10
word:tubi|-7,7
word:tubo|-20,20
word:tubs|6,-6
word:tuk_tuk|10,-10
word:tuk|17,-17
word:tulips|-6,6
word:tulle|7,-7
word:tullio|13,-13
word:tuned|-17,17
word:tuner|7,-7
word:tuning|5,-5
word:tunnels|17,-17
word:turco|13,-13
word:turisti|4,-4
word:turkish|5,-5
word:turn_off|-14,14
word:turned_down|12,-12
word:turned|-3,3
word:turni|6,-6
word:turno|-11,11
word:turns|-11,11
word:turn|-23,23
word:tuta|-10,10
word:tutored|8,-8
word:tutor|10,-10
word:tutte_le|-6,6
word:tutte|-5,5
word:tutti_i|-13,13
word:tutti|-10,10
word:tutto|10,-10
word:tv|19,-19
word:twice|-19,19
word:twine|11,-11
word:twins|-11,11
word:twisting|-19,19
word:twitch|4,-4
word:tylenol|9,-9
word:typewriter|13,-13
word:type|-12,12
word:tyre_pressure|-9,9
word:tyres|-19,19
word:tyre|-3,3
word:t|-3,3
word:uber|9,-9
word:uchikomi|-15,15
word:udienza|-10,10
word:ufficio|11,-11
word:uffizi|-7,7
word:ugello|-15,15
word:ugh|6,-6
word:ugo|10,-10
word:uk|12,-12
word:ulivi|-4,4
word:ultima|-15,15
word:ultimo|-17,17
word:ultrasound|8,-8
word:umbrella|15,-15
word:umbria|10,-10
word:umidita|-21,21
word:um|3,-3
word:una|2,-2
word:unbelievable|21,-21
word:uncinetto|-13,13
word:uncle|-5,5
word:underfoot|-12,12
word:under|-4,4
word:unghie|15,-15
word:unico|6,-6
word:unicycle|-16,16
word:unieuro|10,-10
word:uniforms|-10,10
word:union|12,-12
word:unisalute|7,-7
word:united|-15,15
word:units|7,-7
word:unit|-6,6
word:universal_credit|10,-10
word:universal|10,-10
word:university|4,-4
word:unlimited|9,-9
word:uno|4,-4
word:unpaid|5,-5
word:untappd|-13,13
word:until|-13,13
word:un|2,-2
word:uomo|-9,9
word:uova|-8,8
word:upgrade|22,-22
word:upi|8,-8
word:upper|11,-11
word:upstairs|6,-6
word:up|5,-5
word:urania|12,-12
word:urea|8,-8
word:urico|-12,12
word:usata|23,-23
word:usate|18,-18
word:usato|30,-30
word:usb|11,-11
word:uscire|-9,9
word:uscita|27,-27
word:usciti|-10,10
word:used|19,-19
word:usher|-12,12
word:usually|17,-17
word:us|5,-5
word:ute|-9,9
word:vabbe|6,-6
word:vacanza|15,-15
word:vacanze|3,-3
word:vaccino|20,-20
word:vacuum|-9,9
word:vado|16,-16
word:vagone|-13,13
word:valentines|7,-7
word:valentino|-11,11
word:vale|10,-10
word:valigia|-9,9
word:valore|9,-9
word:value|-21,21
word:valutando|11,-11
word:valuta|11,-11
word:valuto|12,-12
word:valvole|8,-8
word:valzer|-10,10
word:vanno|5,-5
word:vano|-12,12
word:vans|-18,18
word:van|-4,4
word:vaporetto|-7,7
word:varco|-12,12
word:varenyky|-12,12
word:varroa|-12,12
word:vasanth|11,-11
word:vasca|7,-7
word:vasche|-9,9
word:vaso|-4,4
word:vat|17,-17
word:va|-13,13
word:ve_got|-8,8
word:vecchia|-10,10
word:vecchie|-15,15
word:vecchio|-9,9
word:vedere|-7,7
word:vediamo|13,-13
word:veg_box|9,-9
word:vegan|-8,8
word:vegas|12,-12
word:vegetables|10,-10
word:vella|-14,14
word:vende|8,-8
word:vendita|4,-4
word:vendono|4,-4
word:vendor|12,-12
word:venduta|11,-11
word:vendute|3,-3
word:venduti|15,-15
word:venduto|7,-7
word:veneer|15,-15
word:vengono|8,-8
word:ventose|-17,17
word:venue|9,-9
word:venuta|-7,7
word:vera|15,-15
word:verdi|-9,9
word:verifica|-6,6
word:verifiche|-11,11
word:vernice|9,-9
word:verona|-7,7
word:verrebbe|17,-17
word:versati|3,-3
word:versato|3,-3
word:versione|-10,10
word:vers|11,-11
word:very|6,-6
word:vesa|-27,27
word:vestiti|-4,4
word:vestito|9,-9
word:vestry|-21,21
word:vet_bill|9,-9
word:veterinario|10,-10
word:vetrata|-9,9
word:vetrina|-12,12
word:vetri|-7,7
word:vetro|-9,9
word:vet|13,-13
word:ve|17,-17
word:vhf|-23,23
word:viaggio|2,-2
word:viaggi|-15,15
word:via|4,-4
word:vicina|6,-6
word:vicino|4,-4
word:video|-4,4
word:viene|20,-20
word:vienna|-11,11
word:villa|4,-4
word:villetta|8,-8
word:vincitore|10,-10
word:vinci|10,-10
word:vinile|5,-5
word:vintage|7,-7
word:vinted|15,-15
word:vinte|-11,11
word:vinti|8,-8
word:vinto|1,-1
word:vinyl|9,-9
word:visa|-16,16
word:visita|13,-13
word:visite|-15,15
word:visits|-21,21
word:visit|4,-4
word:vista|6,-6
word:viste|9,-9
word:visto|13,-13
word:visual|-21,21
word:vitamins|8,-8
word:vita|-13,13
word:vitto|9,-9
word:vit|-10,10
word:vivere|7,-7
word:vivo|6,-6
word:vlan|-20,20
word:vocab|-17,17
word:vodafone|11,-11
word:vogliono|-9,9
word:voglio|-6,6
word:vojo|10,-10
word:volantinaggio|8,-8
word:volato|-19,19
word:volevano|10,-10
word:volevo|13,-13
word:voli|17,-17
word:volo|4,-4
word:voltaren|8,-8
word:volta|-13,13
word:volte|-9,9
word:voltura|8,-8
word:volume|-9,9
word:vol|-11,11
word:vongole|7,-7
word:vonno|12,-12
word:vorrei|8,-8
word:voto|-13,13
word:vo|-15,15
word:vpn|10,-10
word:vuole|-3,3
word:v|15,-15
word:wages|13,-13
word:wage|13,-13
word:wahl|13,-13
word:waist|-10,10
word:wait_for_sale|10,-10
word:waited|-9,9
word:waiting_for|-12,12
word:waiting_on|-10,10
word:waiting|-5,5
word:wait|10,-10
word:waking|-10,10
word:walked|2,-2
word:walker|6,-6
word:walk|-3,3
word:wallet|14,-14
word:walling|-19,19
word:wall|4,-4
word:wand|11,-11
word:wanna|-6,6
word:want_my|-9,9
word:want_to|-6,6
word:wanted|10,-10
word:wanting|16,-16
word:wants|1,-1
word:want|-4,4
word:wardrobe|-6,6
word:ward|-11,11
word:warehouse|9,-9
word:warfarin|-11,11
word:warhammer|8,-8
word:warm|-14,14
word:warranty|11,-11
word:warrington|-14,14
word:was_charged|6,-6
word:washing|4,-4
word:wasnt|7,-7
word:wasted|11,-11
word:was|-2,2
word:watch_battery|-18,18
word:watching|6,-6
word:watch|-2,2
word:water_bill|4,-4
word:water_heater|11,-11
word:watercolours|-13,13
word:wattle|-11,11
word:wave|-11,11
word:wax|14,-14
word:weber|17,-17
word:webinar|-20,20
word:website|9,-9
word:weddings|-13,13
word:wedding|-3,3
word:weekly|16,-16
word:weeks|6,-6
word:week|-4,4
word:wee|-8,8
word:weighed_in|10,-10
word:weighted|17,-17
word:weights|8,-8
word:weight|-22,22
word:weigh|-18,18
word:welcome|9,-9
word:welding|5,-5
word:welsh|6,-6
word:went_halves|7,-7
word:went_out|3,-3
word:went_up|5,-5
word:went|-1,1
word:were|5,-5
word:west|-5,5
word:wes|9,-9
word:we|-5,5
word:whale|7,-7
word:wheelchairs|-16,16
word:wheels|-11,11
word:wheel|-4,4
word:when|-3,3
word:which|-7,7
word:while|-17,17
word:whisky|8,-8
word:white|5,-5
word:whiting|-12,12
word:wholesale_order|-14,14
word:whole|-20,20
word:wickes|11,-11
word:widow_s_pension|11,-11
word:widow|18,-18
word:wifi|2,-2
word:wikipedia|5,-5
word:will_be|24,-24
word:willhaben|11,-11
word:williams|-10,10
word:will|22,-22
word:windows|19,-19
word:window|-10,10
word:wind|-19,19
word:wine|7,-7
word:winner|9,-9
word:winter|7,-7
word:wiper_blades|-8,8
word:wiper|-7,7
word:wipes|-5,5
word:wired|8,-8
word:wireless|10,-10
word:wise|3,-3
word:wish_to|12,-12
word:wishlist|-4,4
word:wish|11,-11
word:with_a|-8,8
word:withdrawn|-6,6
word:withdrew|6,-6
word:within|10,-10
word:without|-21,21
word:with|-3,3
word:wit|-21,21
word:woke|-8,8
word:wont|15,-15
word:won|5,-5
word:words|-12,12
word:worked|-4,4
word:worksheets|-10,10
word:workshop|6,-6
word:work|6,-6
word:wormer|10,-10
word:worm|-10,10
word:worth|17,-17
word:would_be|13,-13
word:would_cost|11,-11
word:would_have|-13,13
word:wouldnt|20,-20
word:would|12,-12
word:wound|18,-18
word:wrapping|9,-9
word:wrap|3,-3
word:wreath|-7,7
word:wristband|10,-10
word:wrist|-11,11
word:writer|11,-11
word:write|-12,12
word:writing|10,-10
word:written|-14,14
word:wrote|-26,26
word:ws|-13,13
word:w|-7,7
word:xl|-17,17
word:xmas|10,-10
word:xx|-21,21
word:x|10,-10
word:yamaha|9,-9
word:yam|9,-9
word:yard|11,-11
word:yaris|-17,17
word:yarra|-12,12
word:yasmin|11,-11
word:years|11,-11
word:year|11,-11
word:yelled|-12,12
word:yellow|7,-7
word:yet|18,-18
word:yield|-11,11
word:yikes|9,-9
word:yoga|4,-4
word:yogurt|-9,9
word:young|-6,6
word:your|6,-6
word:you|-9,9
word:yr|11,-11
word:y|-10,10
word:zaino|-13,13
word:zakat|7,-7
word:zane|9,-9
word:zecche|-9,9
word:zelle|14,-14
word:zeno|16,-16
word:zia|19,-19
word:zinc|7,-7
word:zio|4,-4
word:zip_code|-12,12
word:zips|8,-8
word:zip|-14,14
word:zoe|-8,8
word:zomato|9,-9
word:zona|-7,7
word:zone|4,-4
word:zooplus|15,-15
word:zoo|12,-12
word:zorp|-16,16
word:zosia|-12,12
word:zs|-16,16
word:ztl|4,-4
word:zucchero|-12,12
word:zv|14,-14
word:zzz|-24,24
word:z|-15,15
`,
};
