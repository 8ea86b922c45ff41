// Written by `npm run fit`.
export default {
  outcomes: ['money', 'other'],
  rows: `
beside:after about|-6,6
beside:after ambiguous|-3,3
beside:after and|-2,2
beside:after arrival|4,-4
beside:after article=indefinite|2,-2
beside:after article|3,-3
beside:after asideNext|10,-10
beside:after asidePrevious|9,-9
beside:after at|-4,4
beside:after auxiliary|-6,6
beside:after beforeCents|3,-3
beside:after bill|3,-3
beside:after cent=any|-6,6
beside:after cent|-6,6
beside:after client|2,-2
beside:after clock|-2,2
beside:after contrast|8,-8
beside:after copula|-1,1
beside:after correction=perhaps|3,-3
beside:after currencyLetter|-5,5
beside:after day=-1|7,-7
beside:after day=0|-4,4
beside:after day|-5,5
beside:after deadline=by|-3,3
beside:after deadline=due|3,-3
beside:after deadline|-3,3
beside:after dealing|-6,6
beside:after declares=work|-4,4
beside:after declares|1,-1
beside:after destined=courses|-4,4
beside:after destined=pets|-2,2
beside:after destined=presents|5,-5
beside:after destined=vehicle|2,-2
beside:after destined=work|6,-6
beside:after destined|3,-3
beside:after dimension|-10,10
beside:after each|2,-2
beside:after endOf|-4,4
beside:after every|3,-3
beside:after exercise|-7,7
beside:after expense=beauty|2,-2
beside:after expense=bills|2,-2
beside:after expense=charity|3,-3
beside:after expense=childcare|8,-8
beside:after expense=clothes|2,-2
beside:after expense=coffee|-2,2
beside:after expense=courses|-2,2
beside:after expense=drinks|-2,2
beside:after expense=electricity|3,-3
beside:after expense=electronics|-4,4
beside:after expense=events|-6,6
beside:after expense=family|4,-4
beside:after expense=fines|5,-5
beside:after expense=flights|4,-4
beside:after expense=fuel|7,-7
beside:after expense=furniture|-8,8
beside:after expense=games|10,-10
beside:after expense=garden|-6,6
beside:after expense=groceries|-2,2
beside:after expense=hair|-3,3
beside:after expense=heating|-4,4
beside:after expense=household|-5,5
beside:after expense=lodging|-3,3
beside:after expense=materials|-3,3
beside:after expense=other|4,-4
beside:after expense=parking|7,-7
beside:after expense=pets|-4,4
beside:after expense=pharmacy|4,-4
beside:after expense=phone|-6,6
beside:after expense=presents|-7,7
beside:after expense=rent|-2,2
beside:after expense=repairs|2,-2
beside:after expense=restaurant|-7,7
beside:after expense=school|-2,2
beside:after expense=shopping|5,-5
beside:after expense=snacks|-2,2
beside:after expense=sport|-2,2
beside:after expense=taxes|-1,1
beside:after expense=taxi|5,-5
beside:after expense=therapy|3,-3
beside:after expense=toiletries|4,-4
beside:after expense=transit|-3,3
beside:after expense=travel|6,-6
beside:after expense=vehicle|-4,4
beside:after expense=work|-5,5
beside:after expense|-2,2
beside:after feast|3,-3
beside:after filler|-3,3
beside:after fixture|7,-7
beside:after fraction=0.25|-5,5
beside:after fraction=0.5|-5,5
beside:after fraction|-8,8
beside:after from|5,-5
beside:after generic|7,-7
beside:after give|3,-3
beside:after goals|-3,3
beside:after heading=goals|4,-4
beside:after heading=note|-6,6
beside:after heading=work|-2,2
beside:after heading|4,-4
beside:after health=1|-8,8
beside:after health=2|-3,3
beside:after healthKind=sleep|2,-2
beside:after healthKind=symptom|-4,4
beside:after healthKind=visit|-4,4
beside:after healthKind|-8,8
beside:after health|-8,8
beside:after hence|2,-2
beside:after hour=1|-2,2
beside:after hour|-3,3
beside:after inLanes|-6,6
beside:after income=bonus|5,-5
beside:after income=gifts|5,-5
beside:after income=interest|2,-2
beside:after income=other|3,-3
beside:after income=pension|4,-4
beside:after income=refund|1,-1
beside:after income=tips|7,-7
beside:after income|15,-15
beside:after intention=5|3,-3
beside:after intention=6|3,-3
beside:after intention|4,-4
beside:after in|-1,1
beside:after label|-6,6
beside:after life=1|-2,2
beside:after life=2|2,-2
beside:after life=3|-5,5
beside:after life|-6,6
beside:after listed=infinitive|-7,7
beside:after listed=participle|1,-1
beside:after listed=past|1,-1
beside:after listed=word|-1,1
beside:after loan|-7,7
beside:after maybeCurrency=ALL|2,-2
beside:after maybeCurrency=EUR|-1,1
beside:after maybeCurrency|-1,1
beside:after meridiem=am|-6,6
beside:after metres=1|4,-4
beside:after metres|10,-10
beside:after modal|1,-1
beside:after money=2|10,-10
beside:after money|8,-8
beside:after month|-3,3
beside:after mood=0|-5,5
beside:after mood=5|-4,4
beside:after mood|-4,4
beside:after negation|1,-1
beside:after note=1|12,-12
beside:after note=2|-3,3
beside:after note=3|4,-4
beside:after note=6|-5,5
beside:after note|6,-6
beside:after offset|-5,5
beside:after of|1,-1
beside:after ordinalSuffix|6,-6
beside:after outcome=better|-2,2
beside:after outcome=worse|4,-4
beside:after outcome|4,-4
beside:after outward|3,-3
beside:after over|2,-2
beside:after owed=either|1,-1
beside:after owed=in|2,-2
beside:after owed=out|10,-10
beside:after owed|7,-7
beside:after paperwork=invoice|-3,3
beside:after paperwork|-2,2
beside:after payer|-6,6
beside:after period=days|2,-2
beside:after period=months|4,-4
beside:after period=weeks|-4,4
beside:after period=years|-1,1
beside:after period|-1,1
beside:after person|-1,1
beside:after per|12,-12
beside:after place|2,-2
beside:after plain|-2,2
beside:after possessive|9,-9
beside:after pronoun=person|7,-7
beside:after pronoun=thing|-1,1
beside:after pronoun|-1,1
beside:after receive=perhaps|2,-2
beside:after receive=surely|10,-10
beside:after receive|4,-4
beside:after secondHand|5,-5
beside:after seconds=3600|8,-8
beside:after seconds|-1,1
beside:after self|5,-5
beside:after sets|-2,2
beside:after shop=bills|-2,2
beside:after shop=coffee|-4,4
beside:after shop=events|-6,6
beside:after shop=fuel|-4,4
beside:after shop=groceries|2,-2
beside:after shop=home|2,-2
beside:after shop=lodging|-3,3
beside:after shop=other|3,-3
beside:after shop=presents|-4,4
beside:after shop=repairs|5,-5
beside:after shop=school|-6,6
beside:after shop=shopping|7,-7
beside:after shop=sport|-12,12
beside:after shop=travel|1,-1
beside:after shop=vehicle|3,-3
beside:after slimming|-14,14
beside:after spectator|-5,5
beside:after spend=bought|-5,5
beside:after spend=handed|1,-1
beside:after spend=paid|-2,2
beside:after spend|1,-1
beside:after sport|-9,9
beside:after stranger|3,-3
beside:after supposing|10,-10
beside:after take|1,-1
beside:after task|4,-4
beside:after tense=future|-1,1
beside:after tense=none|-5,5
beside:after tense=past|2,-2
beside:after thirdPerson|-9,9
beside:after times|-2,2
beside:after toMe=after|3,-3
beside:after toMe|-2,2
beside:after to|-1,1
beside:after transfer=deposit|2,-2
beside:after transfer=move|2,-2
beside:after transfer=withdraw|5,-5
beside:after transfer|8,-8
beside:after unit|-5,5
beside:after unlisted=infinitive|-8,8
beside:after unlisted=participle|-11,11
beside:after unlisted=past|-4,4
beside:after unlisted=word|-5,5
beside:after unspent=surely|3,-3
beside:after unspent|4,-4
beside:after wallet=account|7,-7
beside:after wallet=card|-2,2
beside:after wallet=cash|7,-7
beside:after wallet=savings|9,-9
beside:after wallet|14,-14
beside:after weekday|-1,1
beside:after which=last|7,-7
beside:after which=this|-3,3
beside:after which|-3,3
beside:after with|4,-4
beside:after work=0.8|-2,2
beside:after work=1|3,-3
beside:after work=2.4|-3,3
beside:after work=2.5|-4,4
beside:after work=2|-6,6
beside:after work=3|-2,2
beside:after work|1,-1
beside:bare about|1,-1
beside:bare arrival|5,-5
beside:bare article=definite|-1,1
beside:bare asideNext|5,-5
beside:bare at|-1,1
beside:bare auxiliary|-3,3
beside:bare beforeCents|-1,1
beside:bare between|-2,2
beside:bare bill|8,-8
beside:bare clock|-4,4
beside:bare contrast|5,-5
beside:bare copula|-4,4
beside:bare correction=perhaps|-1,1
beside:bare correction=surely|7,-7
beside:bare correction|2,-2
beside:bare currencyLetter|4,-4
beside:bare currency|4,-4
beside:bare day=-1|7,-7
beside:bare day=0|-2,2
beside:bare day=1|-4,4
beside:bare day|-3,3
beside:bare deadline=by|-3,3
beside:bare deadline=due|2,-2
beside:bare deadline=until|3,-3
beside:bare deadline|-3,3
beside:bare dealing|1,-1
beside:bare declares=goals|5,-5
beside:bare declares=money|1,-1
beside:bare declares=work|-2,2
beside:bare declares|7,-7
beside:bare destined=courses|2,-2
beside:bare destined=lodging|3,-3
beside:bare destined=presents|6,-6
beside:bare destined=vehicle|-3,3
beside:bare destined|3,-3
beside:bare dimension|-6,6
beside:bare dispenser|3,-3
beside:bare each|9,-9
beside:bare endOf|1,-1
beside:bare every|-1,1
beside:bare exercise|-10,10
beside:bare expense=beauty|8,-8
beside:bare expense=bills|2,-2
beside:bare expense=books|2,-2
beside:bare expense=charity|3,-3
beside:bare expense=childcare|9,-9
beside:bare expense=clothes|5,-5
beside:bare expense=courses|-3,3
beside:bare expense=dentist|4,-4
beside:bare expense=doctor|4,-4
beside:bare expense=drinks|-1,1
beside:bare expense=electricity|1,-1
beside:bare expense=electronics|2,-2
beside:bare expense=family|3,-3
beside:bare expense=fees|9,-9
beside:bare expense=fines|8,-8
beside:bare expense=fuel|6,-6
beside:bare expense=furniture|-1,1
beside:bare expense=games|2,-2
beside:bare expense=garden|2,-2
beside:bare expense=groceries|-2,2
beside:bare expense=hair|9,-9
beside:bare expense=health|7,-7
beside:bare expense=heating|3,-3
beside:bare expense=hobbies|-1,1
beside:bare expense=household|-2,2
beside:bare expense=insurance|4,-4
beside:bare expense=leisure|4,-4
beside:bare expense=lodging|-1,1
beside:bare expense=materials|-3,3
beside:bare expense=mortgage|-2,2
beside:bare expense=parking|-2,2
beside:bare expense=pets|-2,2
beside:bare expense=pharmacy|4,-4
beside:bare expense=presents|4,-4
beside:bare expense=rent|-1,1
beside:bare expense=school|7,-7
beside:bare expense=snacks|-2,2
beside:bare expense=sport|2,-2
beside:bare expense=streaming|4,-4
beside:bare expense=takeaway|4,-4
beside:bare expense=taxes|2,-2
beside:bare expense=therapy|2,-2
beside:bare expense=tobacco|5,-5
beside:bare expense=toiletries|4,-4
beside:bare expense=tools|4,-4
beside:bare expense=transit|-3,3
beside:bare expense=travel|-2,2
beside:bare expense=vehicle|-2,2
beside:bare expense=vet|1,-1
beside:bare expense=work|-1,1
beside:bare expense|2,-2
beside:bare feast=12-25|4,-4
beside:bare feast|7,-7
beside:bare filler|2,-2
beside:bare fixture|-3,3
beside:bare for|1,-1
beside:bare fraction=0.25|-4,4
beside:bare fraction=0.5|-4,4
beside:bare fraction|-6,6
beside:bare from|1,-1
beside:bare gaining=made|-4,4
beside:bare gaining|-3,3
beside:bare generic|-2,2
beside:bare give|4,-4
beside:bare goals=2|4,-4
beside:bare goals|-3,3
beside:bare heading=goals|-1,1
beside:bare heading=life|-3,3
beside:bare heading=money|3,-3
beside:bare heading=note|-3,3
beside:bare heading=training|2,-2
beside:bare heading=work|-1,1
beside:bare heading|1,-1
beside:bare health=2|-3,3
beside:bare healthKind=measurement|-12,12
beside:bare healthKind=medicine|-2,2
beside:bare healthKind=symptom|-2,2
beside:bare healthKind=visit|2,-2
beside:bare healthKind|-4,4
beside:bare health|-3,3
beside:bare hence|-2,2
beside:bare hour=1|6,-6
beside:bare hour|-2,2
beside:bare inLanes|-6,6
beside:bare income=bonus|9,-9
beside:bare income=dividends|2,-2
beside:bare income=gifts|5,-5
beside:bare income=interest|2,-2
beside:bare income=investments|1,-1
beside:bare income=other|1,-1
beside:bare income=pension|1,-1
beside:bare income=refund|3,-3
beside:bare income=salary|11,-11
beside:bare income=sales|6,-6
beside:bare income=tips|3,-3
beside:bare income=work|8,-8
beside:bare income|17,-17
beside:bare intention=5|-2,2
beside:bare intention=6|-2,2
beside:bare intention|-1,1
beside:bare in|-3,3
beside:bare kilos|1,-1
beside:bare label|-5,5
beside:bare life=1|1,-1
beside:bare life=2|-4,4
beside:bare life=3|-6,6
beside:bare life|-2,2
beside:bare listed=future|5,-5
beside:bare listed=infinitive|-5,5
beside:bare listed=participle|-2,2
beside:bare listed=past|2,-2
beside:bare loan|-1,1
beside:bare maybeCurrency=ALL|5,-5
beside:bare maybeCurrency=EUR|-5,5
beside:bare maybeCurrency=GEL|3,-3
beside:bare measure=pressure|-4,4
beside:bare measure=weight|-3,3
beside:bare measure|-5,5
beside:bare meridiem=am|4,-4
beside:bare meridiem|1,-1
beside:bare metres=1000|-5,5
beside:bare metres=1|1,-1
beside:bare metres|-2,2
beside:bare modal|4,-4
beside:bare money=2|5,-5
beside:bare money|6,-6
beside:bare month|6,-6
beside:bare mood=0|-4,4
beside:bare mood=4|-4,4
beside:bare negation|5,-5
beside:bare note=1|-3,3
beside:bare note=2|-4,4
beside:bare note=3|-4,4
beside:bare note=6|-4,4
beside:bare note|-3,3
beside:bare offer|17,-17
beside:bare of|-3,3
beside:bare on|-5,5
beside:bare ordinalSuffix|5,-5
beside:bare outcome=better|4,-4
beside:bare outcome|4,-4
beside:bare outward|6,-6
beside:bare owed=either|-1,1
beside:bare owed=in|9,-9
beside:bare owed=out|10,-10
beside:bare owed|13,-13
beside:bare own|-2,2
beside:bare pace|-4,4
beside:bare paperwork=invoice|-3,3
beside:bare paperwork=quote|11,-11
beside:bare paperwork|10,-10
beside:bare pause|-2,2
beside:bare payer|2,-2
beside:bare period=days|-5,5
beside:bare period=months|6,-6
beside:bare period=weeks|-2,2
beside:bare period|2,-2
beside:bare person|4,-4
beside:bare per|7,-7
beside:bare place|-1,1
beside:bare plain|-1,1
beside:bare point|-5,5
beside:bare possessive|2,-2
beside:bare pronoun=person|2,-2
beside:bare pronoun|5,-5
beside:bare receive=perhaps|1,-1
beside:bare receive=surely|6,-6
beside:bare receive|1,-1
beside:bare rescheduled|-2,2
beside:bare secondHand|13,-13
beside:bare seconds=1|1,-1
beside:bare seconds=3600|6,-6
beside:bare seconds|4,-4
beside:bare self|-2,2
beside:bare sets|-7,7
beside:bare shared|6,-6
beside:bare shop=beauty|7,-7
beside:bare shop=bills|-2,2
beside:bare shop=books|5,-5
beside:bare shop=charity|-12,12
beside:bare shop=coffee|-2,2
beside:bare shop=drinks|-2,2
beside:bare shop=electricity|2,-2
beside:bare shop=electronics|12,-12
beside:bare shop=events|-2,2
beside:bare shop=family|2,-2
beside:bare shop=garden|-2,2
beside:bare shop=groceries|5,-5
beside:bare shop=home|-7,7
beside:bare shop=household|-3,3
beside:bare shop=lodging|6,-6
beside:bare shop=materials|3,-3
beside:bare shop=other|-5,5
beside:bare shop=pets|2,-2
beside:bare shop=phone|3,-3
beside:bare shop=presents|-2,2
beside:bare shop=restaurant|-3,3
beside:bare shop=shopping|6,-6
beside:bare shop=software|3,-3
beside:bare shop=sport|-3,3
beside:bare shop=takeaway|6,-6
beside:bare shop=taxi|3,-3
beside:bare shop=tools|5,-5
beside:bare shop=transit|-1,1
beside:bare shop=travel|5,-5
beside:bare shop=vehicle|1,-1
beside:bare shop=work|-6,6
beside:bare shop|2,-2
beside:bare short|-7,7
beside:bare slimming|5,-5
beside:bare spectator|2,-2
beside:bare spend=bought|3,-3
beside:bare spend=paid|11,-11
beside:bare spend=returned|5,-5
beside:bare spend|4,-4
beside:bare sport|-4,4
beside:bare stop|-1,1
beside:bare stranger|5,-5
beside:bare supposing|9,-9
beside:bare take|-4,4
beside:bare tense=future|-2,2
beside:bare tense|-1,1
beside:bare thirdPerson|4,-4
beside:bare times|1,-1
beside:bare toMe=after|4,-4
beside:bare toMe=before|-4,4
beside:bare toMe|-3,3
beside:bare total|-1,1
beside:bare training=1|2,-2
beside:bare training=2.5|-7,7
beside:bare training=3|-7,7
beside:bare training|-2,2
beside:bare transfer=deposit|3,-3
beside:bare transfer=internal|6,-6
beside:bare transfer=move|-1,1
beside:bare transfer=withdraw|6,-6
beside:bare transfer|4,-4
beside:bare unit|-1,1
beside:bare unlisted=future|7,-7
beside:bare unlisted=infinitive|-5,5
beside:bare unlisted=participle|2,-2
beside:bare unlisted=past|-3,3
beside:bare unlisted=word|1,-1
beside:bare unspent=perhaps|1,-1
beside:bare unspent=surely|10,-10
beside:bare unspent|2,-2
beside:bare wallet=account|6,-6
beside:bare wallet=card|1,-1
beside:bare wallet=cash|1,-1
beside:bare wallet=savings|11,-11
beside:bare wallet|7,-7
beside:bare weekday|-5,5
beside:bare which=last|-3,3
beside:bare which=next|8,-8
beside:bare which=this|-4,4
beside:bare with|-1,1
beside:bare work=0.8|-6,6
beside:bare work=1|-3,3
beside:bare work=2.4|-4,4
beside:bare work=2.5|2,-2
beside:bare work=3.5|-6,6
beside:bare work=3|1,-1
beside:bare work|-1,1
beside:before about|5,-5
beside:before ago|-2,2
beside:before ambiguous|-3,3
beside:before and|4,-4
beside:before arrival|-1,1
beside:before article=indefinite|3,-3
beside:before article|3,-3
beside:before asideNext|1,-1
beside:before asidePrevious|-1,1
beside:before at|2,-2
beside:before auxiliary|3,-3
beside:before between|2,-2
beside:before bill|12,-12
beside:before cent=any|6,-6
beside:before cent|8,-8
beside:before client|7,-7
beside:before clock|-2,2
beside:before copula|-5,5
beside:before correction=surely|9,-9
beside:before correction|8,-8
beside:before currencyLetter|7,-7
beside:before currency|5,-5
beside:before day=-1|2,-2
beside:before day=0|-4,4
beside:before day|1,-1
beside:before deadline=by|-8,8
beside:before deadline=until|2,-2
beside:before deadline|-3,3
beside:before dealing|-1,1
beside:before declares=goals|3,-3
beside:before declares=work|4,-4
beside:before declares|3,-3
beside:before destined=courses|6,-6
beside:before destined=lodging|5,-5
beside:before destined=pets|-5,5
beside:before destined=presents|6,-6
beside:before destined=vehicle|-6,6
beside:before destined=vet|2,-2
beside:before destined=work|4,-4
beside:before destined|-1,1
beside:before dimension|-6,6
beside:before every|2,-2
beside:before exercise|-6,6
beside:before expense=beauty|4,-4
beside:before expense=bills|2,-2
beside:before expense=books|4,-4
beside:before expense=charity|7,-7
beside:before expense=childcare|2,-2
beside:before expense=clothes|5,-5
beside:before expense=coffee|4,-4
beside:before expense=courses|-1,1
beside:before expense=dentist|5,-5
beside:before expense=doctor|5,-5
beside:before expense=drinks|4,-4
beside:before expense=electricity|2,-2
beside:before expense=electronics|2,-2
beside:before expense=events|1,-1
beside:before expense=family|2,-2
beside:before expense=fees|6,-6
beside:before expense=fines|6,-6
beside:before expense=food|3,-3
beside:before expense=fuel|6,-6
beside:before expense=furniture|4,-4
beside:before expense=games|-3,3
beside:before expense=garden|8,-8
beside:before expense=groceries|-2,2
beside:before expense=hair|8,-8
beside:before expense=health|11,-11
beside:before expense=heating|7,-7
beside:before expense=hobbies|3,-3
beside:before expense=household|5,-5
beside:before expense=insurance|3,-3
beside:before expense=internet|2,-2
beside:before expense=leisure|4,-4
beside:before expense=lodging|3,-3
beside:before expense=materials|2,-2
beside:before expense=mortgage|-3,3
beside:before expense=optician|2,-2
beside:before expense=other|-2,2
beside:before expense=pharmacy|-3,3
beside:before expense=phone|9,-9
beside:before expense=presents|7,-7
beside:before expense=rent|2,-2
beside:before expense=repairs|-1,1
beside:before expense=restaurant|7,-7
beside:before expense=school|10,-10
beside:before expense=shopping|6,-6
beside:before expense=snacks|4,-4
beside:before expense=software|1,-1
beside:before expense=sport|-5,5
beside:before expense=streaming|4,-4
beside:before expense=takeaway|5,-5
beside:before expense=taxes|3,-3
beside:before expense=taxi|3,-3
beside:before expense=therapy|3,-3
beside:before expense=tobacco|3,-3
beside:before expense=tools|-3,3
beside:before expense=toys|2,-2
beside:before expense=transit|-5,5
beside:before expense=travel|-3,3
beside:before expense=vet|5,-5
beside:before expense=water|2,-2
beside:before expense|5,-5
beside:before feast=08-15|6,-6
beside:before feast=12-25|4,-4
beside:before feast|8,-8
beside:before filler|7,-7
beside:before for|1,-1
beside:before fraction=0.25|3,-3
beside:before from|1,-1
beside:before gaining=made|-4,4
beside:before gaining=won|4,-4
beside:before gaining|-2,2
beside:before generic|2,-2
beside:before give|4,-4
beside:before goals=2|4,-4
beside:before goals|2,-2
beside:before heading=life|-3,3
beside:before heading=note|-1,1
beside:before heading|6,-6
beside:before health=2|-4,4
beside:before healthKind=measurement|-9,9
beside:before healthKind=medicine|2,-2
beside:before healthKind=symptom|-4,4
beside:before healthKind|-4,4
beside:before health|1,-1
beside:before hence|-5,5
beside:before hour=1|4,-4
beside:before hour|5,-5
beside:before income=bonus|6,-6
beside:before income=dividends|2,-2
beside:before income=investments|2,-2
beside:before income=other|-3,3
beside:before income=refund|2,-2
beside:before income=salary|10,-10
beside:before income=sales|1,-1
beside:before income=work|5,-5
beside:before income|9,-9
beside:before intention=3|3,-3
beside:before intention=6|-1,1
beside:before intention|-6,6
beside:before in|-1,1
beside:before kilos=1|2,-2
beside:before kilos|-1,1
beside:before label|-5,5
beside:before life=1|1,-1
beside:before life=3|-1,1
beside:before listed=future|2,-2
beside:before listed=participle|1,-1
beside:before listed=word|2,-2
beside:before maybeCurrency=ALL|3,-3
beside:before maybeCurrency=EUR|-3,3
beside:before maybeCurrency=GEL|3,-3
beside:before maybeCurrency=KRW|3,-3
beside:before maybeCurrency|3,-3
beside:before measure|-5,5
beside:before meridiem|-2,2
beside:before metres=1609.344|-4,4
beside:before metres=1|-4,4
beside:before metres|-6,6
beside:before modal|8,-8
beside:before money=2|7,-7
beside:before money|7,-7
beside:before month|11,-11
beside:before mood|1,-1
beside:before negation|7,-7
beside:before note=1|-4,4
beside:before note=2|1,-1
beside:before note=3|-8,8
beside:before note=6|2,-2
beside:before note|-4,4
beside:before offer|15,-15
beside:before offset|3,-3
beside:before of|-1,1
beside:before on|-2,2
beside:before outcome=better|-2,2
beside:before outcome|-4,4
beside:before outward|2,-2
beside:before over|1,-1
beside:before owed=either|-1,1
beside:before owed=in|7,-7
beside:before owed=out|7,-7
beside:before owed|8,-8
beside:before pace|-5,5
beside:before paperwork=invoice|3,-3
beside:before paperwork=quote|16,-16
beside:before paperwork|13,-13
beside:before pause|-3,3
beside:before payer|1,-1
beside:before period=days|4,-4
beside:before period=months|3,-3
beside:before period=weeks|1,-1
beside:before period=years|2,-2
beside:before person|3,-3
beside:before place|-2,2
beside:before point|-4,4
beside:before possessive|-2,2
beside:before pronoun=person|-4,4
beside:before pronoun=thing|5,-5
beside:before pronoun|4,-4
beside:before receive=perhaps|-1,1
beside:before receive=surely|9,-9
beside:before receive|2,-2
beside:before repay|-1,1
beside:before rescheduled|6,-6
beside:before scale=1000|-5,5
beside:before secondHand|6,-6
beside:before seconds=1|3,-3
beside:before seconds=3600|-5,5
beside:before seconds=60|-2,2
beside:before seconds|-1,1
beside:before self|-3,3
beside:before shared|3,-3
beside:before shop=beauty|8,-8
beside:before shop=bills|1,-1
beside:before shop=books|2,-2
beside:before shop=charity|-5,5
beside:before shop=clothes|2,-2
beside:before shop=coffee|10,-10
beside:before shop=doctor|-3,3
beside:before shop=drinks|-3,3
beside:before shop=electricity|5,-5
beside:before shop=electronics|9,-9
beside:before shop=events|8,-8
beside:before shop=family|-1,1
beside:before shop=flights|3,-3
beside:before shop=fuel|3,-3
beside:before shop=games|-2,2
beside:before shop=groceries|5,-5
beside:before shop=home|-3,3
beside:before shop=household|-2,2
beside:before shop=internet|2,-2
beside:before shop=lodging|8,-8
beside:before shop=materials|3,-3
beside:before shop=other|-6,6
beside:before shop=pets|-7,7
beside:before shop=pharmacy|-2,2
beside:before shop=phone|5,-5
beside:before shop=presents|8,-8
beside:before shop=school|2,-2
beside:before shop=shopping|5,-5
beside:before shop=sport|5,-5
beside:before shop=takeaway|6,-6
beside:before shop=taxi|3,-3
beside:before shop=transit|4,-4
beside:before shop=travel|4,-4
beside:before shop=vehicle|-1,1
beside:before shop=work|-2,2
beside:before shop|4,-4
beside:before short|-3,3
beside:before slimming|-3,3
beside:before spectator|4,-4
beside:before spend=bought|7,-7
beside:before spend=paid|9,-9
beside:before spend=returned|5,-5
beside:before spend|4,-4
beside:before stranger|6,-6
beside:before take|1,-1
beside:before tense=none|1,-1
beside:before tense=past|2,-2
beside:before tense|-1,1
beside:before thirdPerson|7,-7
beside:before times|7,-7
beside:before toMe=after|-1,1
beside:before toMe|3,-3
beside:before total|4,-4
beside:before to|-2,2
beside:before training=1|2,-2
beside:before training=2.5|-9,9
beside:before training=2|3,-3
beside:before training=3|-7,7
beside:before training|2,-2
beside:before transfer=deposit|3,-3
beside:before transfer=internal|7,-7
beside:before transfer=move|-1,1
beside:before transfer=withdraw|4,-4
beside:before transfer|4,-4
beside:before unit|4,-4
beside:before unlisted=future|6,-6
beside:before unlisted=infinitive|-3,3
beside:before unlisted=participle|4,-4
beside:before unlisted=past|4,-4
beside:before unlisted=word|4,-4
beside:before unspent=surely|14,-14
beside:before unspent|2,-2
beside:before wallet=account|8,-8
beside:before wallet=card|4,-4
beside:before wallet=cash|5,-5
beside:before wallet=savings|3,-3
beside:before wallet|6,-6
beside:before weekday|-6,6
beside:before which=last|-4,4
beside:before which=next|6,-6
beside:before which=this|2,-2
beside:before which|-1,1
beside:before with|-5,5
beside:before work=1|1,-1
beside:before work=2.4|3,-3
beside:before work=2.5|-1,1
beside:before work=2|2,-2
beside:before work=3|-1,1
beside:before work|2,-2
beside:large about|5,-5
beside:large and|-6,6
beside:large arrival|1,-1
beside:large article=indefinite|1,-1
beside:large article|-3,3
beside:large asideNext|1,-1
beside:large asidePrevious|5,-5
beside:large at|7,-7
beside:large auxiliary|-4,4
beside:large beforeCents|-5,5
beside:large bill|12,-12
beside:large cent=any|6,-6
beside:large client|6,-6
beside:large contrast|3,-3
beside:large copula|1,-1
beside:large correction=perhaps|-8,8
beside:large correction|-6,6
beside:large day=-1|-3,3
beside:large day|-4,4
beside:large deadline=by|10,-10
beside:large deadline=due|-3,3
beside:large deadline|10,-10
beside:large declares=goals|5,-5
beside:large declares|6,-6
beside:large destined=courses|5,-5
beside:large destined=pets|-4,4
beside:large destined=vehicle|2,-2
beside:large destined|3,-3
beside:large endOf|4,-4
beside:large every|-4,4
beside:large expense=bills|-6,6
beside:large expense=books|3,-3
beside:large expense=charity|7,-7
beside:large expense=dentist|3,-3
beside:large expense=drinks|-8,8
beside:large expense=electricity|-4,4
beside:large expense=electronics|-3,3
beside:large expense=family|-2,2
beside:large expense=flights|-9,9
beside:large expense=fuel|-7,7
beside:large expense=furniture|15,-15
beside:large expense=games|-6,6
beside:large expense=garden|-3,3
beside:large expense=groceries|-9,9
beside:large expense=hair|-4,4
beside:large expense=health|3,-3
beside:large expense=heating|-5,5
beside:large expense=hobbies|-3,3
beside:large expense=household|8,-8
beside:large expense=insurance|-2,2
beside:large expense=lodging|-3,3
beside:large expense=materials|2,-2
beside:large expense=mortgage|6,-6
beside:large expense=other|2,-2
beside:large expense=pharmacy|-9,9
beside:large expense=presents|3,-3
beside:large expense=rent|9,-9
beside:large expense=repairs|-2,2
beside:large expense=restaurant|-5,5
beside:large expense=school|1,-1
beside:large expense=shopping|-14,14
beside:large expense=sport|-3,3
beside:large expense=taxes|-2,2
beside:large expense=tools|9,-9
beside:large expense=transit|-6,6
beside:large expense=travel|-7,7
beside:large expense=vehicle|5,-5
beside:large expense=work|7,-7
beside:large expense|-8,8
beside:large filler|-3,3
beside:large fixture|-3,3
beside:large for|4,-4
beside:large from|5,-5
beside:large gaining=made|6,-6
beside:large gaining=won|4,-4
beside:large gaining|7,-7
beside:large generic|5,-5
beside:large give|-5,5
beside:large goals=2|7,-7
beside:large goals=3|8,-8
beside:large goals|10,-10
beside:large heading=goals|4,-4
beside:large heading=note|10,-10
beside:large heading=work|5,-5
beside:large heading|3,-3
beside:large health=1|7,-7
beside:large health=2|3,-3
beside:large healthKind=medicine|-8,8
beside:large healthKind=symptom|-6,6
beside:large healthKind|-4,4
beside:large health|6,-6
beside:large hour=1|-8,8
beside:large hour|-6,6
beside:large income=bonus|8,-8
beside:large income=other|4,-4
beside:large income=pension|3,-3
beside:large income=refund|-7,7
beside:large income=salary|6,-6
beside:large income=sales|2,-2
beside:large income=work|5,-5
beside:large income|9,-9
beside:large intention=2|7,-7
beside:large intention=5|16,-16
beside:large intention=6|21,-21
beside:large intention|22,-22
beside:large in|5,-5
beside:large label|-4,4
beside:large life=2|-2,2
beside:large life|1,-1
beside:large listed=infinitive|5,-5
beside:large listed=participle|1,-1
beside:large listed=word|3,-3
beside:large maybeCurrency=ALL|2,-2
beside:large maybeCurrency=EUR|-6,6
beside:large maybeCurrency=KRW|4,-4
beside:large maybeCurrency|4,-4
beside:large meridiem=am|3,-3
beside:large meridiem|5,-5
beside:large metres=1000|-4,4
beside:large metres=1609.344|4,-4
beside:large metres=1|4,-4
beside:large modal|1,-1
beside:large money=2|3,-3
beside:large money|3,-3
beside:large month|3,-3
beside:large negation|-8,8
beside:large note=1|-4,4
beside:large note=2|-3,3
beside:large note=3|-9,9
beside:large note=6|-11,11
beside:large note|-6,6
beside:large offer|15,-15
beside:large offset|3,-3
beside:large of|-7,7
beside:large on|4,-4
beside:large ordinalSuffix|3,-3
beside:large ordinal|1,-1
beside:large outcome=better|-1,1
beside:large outcome|2,-2
beside:large outward|-6,6
beside:large over|3,-3
beside:large owed=either|1,-1
beside:large owed=out|2,-2
beside:large owed|5,-5
beside:large paperwork=invoice|3,-3
beside:large paperwork=quote|16,-16
beside:large paperwork|19,-19
beside:large pause|-1,1
beside:large payer|2,-2
beside:large period=days|-3,3
beside:large period=months|2,-2
beside:large period=weeks|7,-7
beside:large period=years|9,-9
beside:large period|2,-2
beside:large person|-4,4
beside:large place|-1,1
beside:large plain|4,-4
beside:large possessive|8,-8
beside:large pronoun=person|3,-3
beside:large pronoun|3,-3
beside:large receive=perhaps|-1,1
beside:large receive=surely|6,-6
beside:large receive|5,-5
beside:large rescheduled|-8,8
beside:large secondHand|9,-9
beside:large seconds=1|1,-1
beside:large seconds=3600|-3,3
beside:large seconds=60|9,-9
beside:large seconds|1,-1
beside:large self|5,-5
beside:large shop=bills|3,-3
beside:large shop=charity|-4,4
beside:large shop=clothes|5,-5
beside:large shop=events|-4,4
beside:large shop=groceries|6,-6
beside:large shop=home|4,-4
beside:large shop=pets|-5,5
beside:large shop=presents|2,-2
beside:large shop=repairs|-5,5
beside:large shop=restaurant|-9,9
beside:large shop=school|6,-6
beside:large shop=sport|-15,15
beside:large shop=tools|4,-4
beside:large shop=travel|6,-6
beside:large shop=vehicle|11,-11
beside:large shop=work|4,-4
beside:large shop|-2,2
beside:large slimming|3,-3
beside:large spectator|-2,2
beside:large spend=bought|5,-5
beside:large spend=handed|3,-3
beside:large spend=paid|6,-6
beside:large spend|11,-11
beside:large sport|5,-5
beside:large stop|4,-4
beside:large stranger|4,-4
beside:large take|6,-6
beside:large task|5,-5
beside:large tense=future|1,-1
beside:large tense=none|-2,2
beside:large tense=past|3,-3
beside:large tense|1,-1
beside:large thirdPerson|11,-11
beside:large times|-4,4
beside:large toMe=after|-7,7
beside:large toMe=before|-2,2
beside:large toMe|-5,5
beside:large total|3,-3
beside:large to|4,-4
beside:large transfer=internal|4,-4
beside:large transfer=move|3,-3
beside:large transfer=withdraw|-5,5
beside:large transfer|3,-3
beside:large unit|-6,6
beside:large unlisted=infinitive|2,-2
beside:large unlisted=participle|1,-1
beside:large unlisted=past|-3,3
beside:large unlisted=word|6,-6
beside:large unspent=perhaps|1,-1
beside:large unspent=surely|10,-10
beside:large unspent|6,-6
beside:large wallet=card|-4,4
beside:large wallet=cash|-11,11
beside:large wallet=savings|9,-9
beside:large wallet|-3,3
beside:large weekday|-4,4
beside:large which=last|-7,7
beside:large which=next|7,-7
beside:large which=this|11,-11
beside:large which|8,-8
beside:large with|-1,1
beside:large work=1|-4,4
beside:large work=2.5|1,-1
beside:large work=2|-1,1
beside:large work=3|14,-14
beside:large work|3,-3
end:&_b|4,-4
end:_al|4,-4
end:_at|3,-3
end:_be|5,-5
end:_di|-5,5
end:_ha|-1,1
end:_in|7,-7
end:_is|5,-5
end:_it|-6,6
end:_le|1,-1
end:_me|-2,2
end:_of|-2,2
end:_on|-3,3
end:_to|-6,6
end:_up|8,-8
end:aca|-6,6
end:ach|-8,8
end:ack|-1,1
end:act|8,-8
end:ada|2,-2
end:ade|-4,4
end:adi|4,-4
end:ado|2,-2
end:afo|4,-4
end:aft|2,-2
end:ags|4,-4
end:aha|8,-8
end:aia|-4,4
end:aid|9,-9
end:ail|3,-3
end:aim|6,-6
end:ain|-7,7
end:aio|6,-6
end:ale|4,-4
end:ali|-6,6
end:alk|3,-3
end:alo|3,-3
end:als|-2,2
end:ami|-7,7
end:amo|-3,3
end:ana|2,-2
end:and|-1,1
end:ane|5,-5
end:ani|-4,4
end:ank|-5,5
end:ano|4,-4
end:ans|-3,3
end:ant|4,-4
end:any|3,-3
end:aph|-7,7
end:aps|4,-4
end:ard|4,-4
end:are|1,-1
end:ari|5,-5
end:ark|-11,11
end:arm|-3,3
end:arn|-7,7
end:art|8,-8
end:ary|4,-4
end:asa|2,-2
end:ase|4,-4
end:ash|6,-6
end:asi|-3,3
end:ass|11,-11
end:ast|-7,7
end:ata|4,-4
end:ate|-5,5
end:ati|-3,3
end:ato|4,-4
end:ats|-5,5
end:ava|3,-3
end:ave|-6,6
end:avi|7,-7
end:avo|-2,2
end:ays|2,-2
end:bab|3,-3
end:bag|4,-4
end:bbe|17,-17
end:bed|-4,4
end:bel|4,-4
end:ber|-5,5
end:bes|5,-5
end:bia|-5,5
end:bin|-3,3
end:ble|3,-3
end:blu|4,-4
end:bon|4,-4
end:box|-3,3
end:bre|7,-7
end:bri|-8,8
end:bro|-2,2
end:bus|1,-1
end:cal|-6,6
end:can|4,-4
end:car|3,-3
end:cca|3,-3
end:cce|3,-3
end:cha|4,-4
end:che|4,-4
end:chi|-7,7
end:cia|6,-6
end:cil|-2,2
end:cio|10,-10
end:cle|-3,3
end:clo|3,-3
end:con|6,-6
end:cut|3,-3
end:dal|-4,4
end:day|4,-4
end:ddy|-5,5
end:ded|-2,2
end:der|2,-2
end:dge|1,-1
end:dia|1,-1
end:die|-3,3
end:dio|-5,5
end:dle|2,-2
end:dnt|11,-11
end:don|-5,5
end:dor|4,-4
end:dra|3,-3
end:dre|-4,4
end:dry|3,-3
end:ead|-6,6
end:eak|-4,4
end:eal|3,-3
end:ear|2,-2
end:eca|3,-3
end:eck|-5,5
end:eco|-6,6
end:ect|2,-2
end:ede|7,-7
end:edo|4,-4
end:eds|-2,2
end:eel|3,-3
end:eep|-4,4
end:eet|-2,2
end:efl|-6,6
end:ega|1,-1
end:ege|-3,3
end:ein|2,-2
end:eir|5,-5
end:eks|-2,2
end:eld|-4,4
end:elf|6,-6
end:eli|3,-3
end:ell|-3,3
end:els|4,-4
end:ely|6,-6
end:ema|1,-1
end:eme|5,-5
end:emo|-4,4
end:ems|-5,5
end:ena|-5,5
end:end|9,-9
end:eno|-4,4
end:ens|3,-3
end:ent|8,-8
end:era|3,-3
end:ere|3,-3
end:eri|7,-7
end:ern|-3,3
end:ero|4,-4
end:ers|2,-2
end:ert|5,-5
end:ery|-3,3
end:esa|2,-2
end:ese|-5,5
end:esi|5,-5
end:esk|4,-4
end:est|-2,2
end:eta|5,-5
end:ete|-6,6
end:eth|-3,3
end:eto|4,-4
end:ets|9,-9
end:ety|3,-3
end:eue|-4,4
end:eum|6,-6
end:eva|6,-6
end:eve|-2,2
end:evo|6,-6
end:fee|11,-11
end:fer|8,-8
end:ffa|7,-7
end:ffe|3,-3
end:fia|4,-4
end:fie|2,-2
end:fit|3,-3
end:for|4,-4
end:fre|6,-6
end:ful|3,-3
end:gan|-3,3
end:gar|-6,6
end:gas|5,-5
end:ged|-4,4
end:gen|-3,3
end:ger|8,-8
end:ges|4,-4
end:get|10,-10
end:ggi|-6,6
end:ggy|4,-4
end:ghe|-2,2
end:ghi|-3,3
end:ght|1,-1
end:gia|-5,5
end:gio|5,-5
end:gle|-5,5
end:gli|10,-10
end:gma|4,-4
end:gno|5,-5
end:got|-3,3
end:gra|3,-3
end:ham|-7,7
end:hed|-9,9
end:hen|2,-2
end:her|6,-6
end:hes|4,-4
end:hia|-7,7
end:hie|4,-4
end:hin|5,-5
end:hio|2,-2
end:hly|5,-5
end:hop|6,-6
end:hts|3,-3
end:i_i|-4,4
end:i_m|-5,5
end:ial|-3,3
end:ian|3,-3
end:ibi|-6,6
end:ica|6,-6
end:ice|7,-7
end:ich|3,-3
end:ick|3,-3
end:ico|9,-9
end:ics|4,-4
end:idi|-8,8
end:ido|5,-5
end:ids|-3,3
end:iei|-1,1
end:ier|-5,5
end:ies|6,-6
end:ife|2,-2
end:ift|-3,3
end:igh|-6,6
end:ike|7,-7
end:ild|6,-6
end:ile|7,-7
end:ili|-3,3
end:ill|8,-8
end:ils|3,-3
end:ily|-2,2
end:imi|-4,4
end:imo|4,-4
end:ina|-2,2
end:ine|3,-3
end:ing|7,-7
end:ini|-7,7
end:ink|7,-7
end:inn|4,-4
end:ino|6,-6
end:ins|5,-5
end:int|-6,6
end:ion|-3,3
end:ips|8,-8
end:ird|4,-4
end:ire|-6,6
end:iro|2,-2
end:iry|5,-5
end:ise|1,-1
end:ish|-6,6
end:ist|6,-6
end:ita|1,-1
end:ite|-2,2
end:iti|-2,2
end:ito|7,-7
end:its|-2,2
end:ity|-2,2
end:ium|5,-5
end:iva|6,-6
end:ive|-2,2
end:ivo|8,-8
end:iya|-4,4
end:ked|3,-3
end:ker|6,-6
end:ket|-4,4
end:kly|7,-7
end:kup|-2,2
end:lar|-2,2
end:lax|5,-5
end:lco|4,-4
end:lde|-7,7
end:ldi|3,-3
end:ldo|7,-7
end:led|-4,4
end:ler|4,-4
end:les|9,-9
end:let|5,-5
end:lex|4,-4
end:ley|4,-4
end:lic|7,-7
end:lie|-7,7
end:lin|-7,7
end:lio|3,-3
end:lit|4,-4
end:lla|-3,3
end:lle|-3,3
end:lli|5,-5
end:llo|-8,8
end:lls|6,-6
end:lly|-2,2
end:lon|4,-4
end:lot|6,-6
end:low|-2,2
end:lpa|4,-4
end:lsa|3,-3
end:lta|-1,1
end:lte|-4,4
end:lth|-3,3
end:lti|-5,5
end:lto|-4,4
end:lts|-2,2
end:lue|-7,7
end:man|8,-8
end:mas|4,-4
end:mat|1,-1
end:mbi|3,-3
end:mbo|5,-5
end:med|5,-5
end:men|6,-6
end:mer|2,-2
end:mes|-4,4
end:met|-5,5
end:mia|-4,4
end:min|3,-3
end:mio|7,-7
end:mit|-4,4
end:mma|3,-3
end:mmi|-8,8
end:mmo|4,-4
end:mon|4,-4
end:mot|7,-7
end:mpa|2,-2
end:nal|-8,8
end:nar|-4,4
end:nca|-8,8
end:nce|-3,3
end:nch|-3,3
end:nco|-2,2
end:ncy|7,-7
end:nda|-2,2
end:ndi|-5,5
end:ndo|4,-4
end:nds|2,-2
end:nea|-4,4
end:ned|-2,2
end:nee|-5,5
end:nel|8,-8
end:neo|5,-5
end:ner|4,-4
end:nes|7,-7
end:net|2,-2
end:ney|7,-7
end:nga|-3,3
end:nge|-3,3
end:ngo|-4,4
end:nic|3,-3
end:nio|6,-6
end:nis|3,-3
end:nna|-2,2
end:nne|3,-3
end:nor|6,-6
end:now|-3,3
end:nso|4,-4
end:nst|5,-5
end:nte|3,-3
end:nth|5,-5
end:nti|-2,2
end:nto|3,-3
end:nts|-5,5
end:nty|4,-4
end:nza|-3,3
end:nze|3,-3
end:nzo|6,-6
end:oal|5,-5
end:oat|8,-8
end:oba|4,-4
end:obe|-4,4
end:ock|-4,4
end:ode|-6,6
end:ods|-3,3
end:off|-2,2
end:ogo|6,-6
end:oio|-2,2
end:oks|2,-2
end:ola|-4,4
end:ole|4,-4
end:olf|7,-7
end:oli|2,-2
end:oll|-3,3
end:olo|-6,6
end:ome|-9,9
end:omo|-2,2
end:ona|2,-2
end:one|4,-4
end:ong|-2,2
end:oni|-8,8
end:ono|4,-4
end:ons|-1,1
end:ood|4,-4
end:ook|3,-3
end:ool|4,-4
end:oom|5,-5
end:oon|5,-5
end:oor|5,-5
end:oot|-4,4
end:ope|4,-4
end:ora|-1,1
end:ore|1,-1
end:ori|-3,3
end:orm|-3,3
end:orn|6,-6
end:oro|2,-2
end:ors|-3,3
end:ort|-2,2
end:ory|2,-2
end:ose|-4,4
end:osi|5,-5
end:oso|-4,4
end:oss|-2,2
end:ost|-3,3
end:ota|-1,1
end:ote|-1,1
end:oth|4,-4
end:oud|5,-5
end:our|12,-12
end:ous|-4,4
end:out|-2,2
end:ova|1,-1
end:ove|-6,6
end:ovi|-3,3
end:ovo|-1,1
end:own|-4,4
end:pad|-6,6
end:pal|5,-5
end:pay|12,-12
end:ped|-1,1
end:pel|-5,5
end:per|-2,2
end:pia|3,-3
end:pio|4,-4
end:ple|-2,2
end:ply|5,-5
end:poo|4,-4
end:pot|4,-4
end:ppe|5,-5
end:ppi|-4,4
end:ppy|-2,2
end:pra|-5,5
end:pro|5,-5
end:pto|6,-6
end:pts|-6,6
end:pus|9,-9
end:qua|3,-3
end:que|-1,1
end:ran|5,-5
end:rba|2,-2
end:rca|5,-5
end:rce|5,-5
end:rch|6,-6
end:rci|3,-3
end:rco|-3,3
end:rde|2,-2
end:rdi|-3,3
end:rea|-3,3
end:red|-1,1
end:rei|10,-10
end:ren|-4,4
end:res|-4,4
end:ret|-6,6
end:rga|-5,5
end:rge|8,-8
end:rgo|-5,5
end:ria|-1,1
end:ric|3,-3
end:rin|-4,4
end:rip|2,-2
end:ris|-5,5
end:rks|4,-4
end:rla|2,-2
end:rlo|6,-6
end:rly|3,-3
end:rma|-2,2
end:rme|-10,10
end:rmi|6,-6
end:rmo|2,-2
end:rni|4,-4
end:rno|-5,5
end:rns|4,-4
end:rol|2,-2
end:ron|5,-5
end:ros|-3,3
end:row|3,-3
end:rpa|4,-4
end:rra|-2,2
end:rro|4,-4
end:rry|5,-5
end:rsa|-3,3
end:rse|6,-6
end:rsi|-4,4
end:rta|-3,3
end:rte|4,-4
end:rti|-9,9
end:rto|2,-2
end:rts|-2,2
end:rty|5,-5
end:rve|6,-6
end:rzo|-2,2
end:saw|-6,6
end:sca|-2,2
end:sce|-5,5
end:sed|8,-8
end:sel|-2,2
end:ser|5,-5
end:ses|10,-10
end:set|-6,6
end:shi|3,-3
end:sia|-7,7
end:sin|7,-7
end:sio|-3,3
end:sit|5,-5
end:ski|4,-4
end:snt|2,-2
end:spa|-3,3
end:sse|2,-2
end:ssi|-3,3
end:sso|3,-3
end:sta|9,-9
end:ste|4,-4
end:sti|-1,1
end:sto|9,-9
end:sts|3,-3
end:sty|3,-3
end:tal|-8,8
end:tar|8,-8
end:tas|4,-4
end:tax|-1,1
end:tch|-3,3
end:ted|6,-6
end:tel|3,-3
end:ten|-3,3
end:teo|5,-5
end:tes|-3,3
end:ths|-8,8
end:tie|7,-7
end:tin|-4,4
end:tis|-3,3
end:tle|2,-2
end:tly|-3,3
end:top|4,-4
end:tor|1,-1
end:tra|2,-2
end:tre|4,-4
end:tri|6,-6
end:tro|-1,1
end:try|8,-8
end:tta|5,-5
end:tte|-4,4
end:tti|-1,1
end:tto|5,-5
end:tuo|-3,3
end:uch|-4,4
end:uck|-5,5
end:ued|-5,5
end:ufo|-4,4
end:uge|-7,7
end:ugh|-6,6
end:ula|2,-2
end:uld|6,-6
end:ule|3,-3
end:ult|-4,4
end:ume|2,-2
end:umi|-8,8
end:una|-3,3
end:und|14,-14
end:ung|-4,4
end:uno|4,-4
end:unt|-4,4
end:ura|2,-2
end:urn|1,-1
end:uro|9,-9
end:urs|-5,5
end:use|-2,2
end:usi|-4,4
end:ust|3,-3
end:uti|-3,3
end:uto|7,-7
end:uts|-4,4
end:val|3,-3
end:van|7,-7
end:ved|-2,2
end:vel|4,-4
end:ven|3,-3
end:ves|-6,6
end:via|2,-2
end:vio|-4,4
end:wal|7,-7
end:way|-2,2
end:wed|-2,2
end:wer|-11,11
end:wes|2,-2
end:xed|4,-4
end:xer|5,-5
end:xes|-2,2
end:yed|-9,9
end:yer|-7,7
end:yor|-5,5
end:zer|-3,3
end:zia|8,-8
end:zie|4,-4
end:zio|6,-6
end:zle|-4,4
end:zza|-5,5
end:zze|-2,2
end:zzi|4,-4
end:zzo|7,-7
first:#|12,-12
first:-|6,-6
first:<about>|11,-11
first:<ambiguous>|3,-3
first:<and>|3,-3
first:<arrival>|-6,6
first:<article=definite>|-2,2
first:<article=indefinite>|14,-14
first:<article>|-1,1
first:<asideNext>|-5,5
first:<asidePrevious>|-8,8
first:<at>|2,-2
first:<auxiliary>|-4,4
first:<beforeCents>|1,-1
first:<bill>|5,-5
first:<clock>|5,-5
first:<copula>|-1,1
first:<currencyLetter>|-4,4
first:<day=-1>|-1,1
first:<day=0>|1,-1
first:<day>|-1,1
first:<deadline=by>|4,-4
first:<deadline=until>|7,-7
first:<deadline>|9,-9
first:<dealing>|-9,9
first:<declares=goals>|4,-4
first:<destined=pets>|5,-5
first:<destined=vehicle>|-2,2
first:<destined=vet>|2,-2
first:<destined>|-3,3
first:<dimension>|-1,1
first:<exercise>|-6,6
first:<expense=bills>|7,-7
first:<expense=books>|2,-2
first:<expense=charity>|8,-8
first:<expense=childcare>|4,-4
first:<expense=clothes>|-8,8
first:<expense=coffee>|-2,2
first:<expense=dentist>|2,-2
first:<expense=drinks>|5,-5
first:<expense=electricity>|2,-2
first:<expense=electronics>|-5,5
first:<expense=events>|1,-1
first:<expense=family>|1,-1
first:<expense=fees>|3,-3
first:<expense=fines>|4,-4
first:<expense=fuel>|11,-11
first:<expense=furniture>|-11,11
first:<expense=garden>|3,-3
first:<expense=groceries>|1,-1
first:<expense=health>|6,-6
first:<expense=heating>|3,-3
first:<expense=hobbies>|-5,5
first:<expense=household>|-1,1
first:<expense=insurance>|2,-2
first:<expense=lodging>|-2,2
first:<expense=materials>|2,-2
first:<expense=mortgage>|4,-4
first:<expense=optician>|2,-2
first:<expense=parking>|-4,4
first:<expense=petfood>|2,-2
first:<expense=pets>|3,-3
first:<expense=pharmacy>|-2,2
first:<expense=phone>|3,-3
first:<expense=presents>|3,-3
first:<expense=rent>|1,-1
first:<expense=repairs>|1,-1
first:<expense=restaurant>|8,-8
first:<expense=school>|1,-1
first:<expense=shopping>|-5,5
first:<expense=snacks>|4,-4
first:<expense=software>|4,-4
first:<expense=sport>|-2,2
first:<expense=streaming>|3,-3
first:<expense=taxes>|4,-4
first:<expense=taxi>|-5,5
first:<expense=therapy>|3,-3
first:<expense=tobacco>|5,-5
first:<expense=tools>|-3,3
first:<expense=toys>|-4,4
first:<expense=travel>|-4,4
first:<expense=vehicle>|1,-1
first:<expense>|2,-2
first:<filler>|5,-5
first:<fixture>|2,-2
first:<fraction=0.5>|5,-5
first:<fraction>|4,-4
first:<from>|2,-2
first:<gaining=made>|-4,4
first:<gaining>|-3,3
first:<generic>|-4,4
first:<give>|3,-3
first:<goals=2>|2,-2
first:<goals=3>|-4,4
first:<goals>|-4,4
first:<heading=goals>|-2,2
first:<heading=note>|-5,5
first:<heading>|-3,3
first:<health=1>|-3,3
first:<health>|-8,8
first:<healthKind=measurement>|-13,13
first:<healthKind=medicine>|-2,2
first:<healthKind=visit>|5,-5
first:<hence>|-3,3
first:<hour=1>|9,-9
first:<hour>|7,-7
first:<in>|7,-7
first:<inLanes>|-7,7
first:<income=pension>|2,-2
first:<income=refund>|2,-2
first:<income=sales>|-3,3
first:<income=work>|1,-1
first:<income>|-1,1
first:<intention=5>|-1,1
first:<intention=6>|-7,7
first:<intention>|2,-2
first:<label>|-1,1
first:<life=2>|-4,4
first:<life=3>|-4,4
first:<life>|2,-2
first:<listed=future>|3,-3
first:<listed=infinitive>|-7,7
first:<listed=participle>|-7,7
first:<listed=past>|-3,3
first:<listed=word>|1,-1
first:<loan>|-6,6
first:<maybeCurrency=EUR>|3,-3
first:<maybeCurrency=KRW>|-3,3
first:<maybeCurrency>|2,-2
first:<measure=pressure>|-4,4
first:<metres=1>|-4,4
first:<metres>|-3,3
first:<modal>|1,-1
first:<money=2>|-6,6
first:<money>|-4,4
first:<mood>|4,-4
first:<negation>|10,-10
first:<note=1>|-5,5
first:<note=2>|-1,1
first:<note=3>|-8,8
first:<note=6>|3,-3
first:<note>|-3,3
first:<offer>|9,-9
first:<on>|1,-1
first:<ordinal>|2,-2
first:<owed=out>|-4,4
first:<owed>|-5,5
first:<pace>|-4,4
first:<paperwork=invoice>|7,-7
first:<paperwork=quote>|2,-2
first:<paperwork>|6,-6
first:<payer>|1,-1
first:<period>|-3,3
first:<person>|-1,1
first:<place>|5,-5
first:<plain>|1,-1
first:<possessive>|-3,3
first:<price>|3,-3
first:<pronoun=thing>|-2,2
first:<read>|4,-4
first:<receive=perhaps>|-6,6
first:<receive=surely>|-6,6
first:<receive>|1,-1
first:<repay>|-2,2
first:<secondHand>|4,-4
first:<seconds=60>|5,-5
first:<self>|-1,1
first:<shop=beauty>|4,-4
first:<shop=clothes>|2,-2
first:<shop=coffee>|4,-4
first:<shop=doctor>|-3,3
first:<shop=electricity>|2,-2
first:<shop=electronics>|11,-11
first:<shop=events>|-2,2
first:<shop=family>|5,-5
first:<shop=flights>|3,-3
first:<shop=fuel>|2,-2
first:<shop=games>|3,-3
first:<shop=groceries>|-5,5
first:<shop=household>|3,-3
first:<shop=internet>|2,-2
first:<shop=lodging>|6,-6
first:<shop=materials>|-2,2
first:<shop=other>|-8,8
first:<shop=pets>|8,-8
first:<shop=pharmacy>|-5,5
first:<shop=phone>|3,-3
first:<shop=presents>|-3,3
first:<shop=school>|3,-3
first:<shop=shopping>|-2,2
first:<shop=takeaway>|7,-7
first:<shop=taxi>|4,-4
first:<shop=tools>|7,-7
first:<shop=transit>|7,-7
first:<shop=vehicle>|-9,9
first:<shop>|4,-4
first:<slimming>|3,-3
first:<spectator>|-2,2
first:<spend=bought>|1,-1
first:<spend=handed>|1,-1
first:<spend=paid>|-4,4
first:<spend>|-3,3
first:<sport>|-4,4
first:<stop>|3,-3
first:<supposing>|4,-4
first:<take>|-4,4
first:<task>|-5,5
first:<tense=future>|4,-4
first:<tense=none>|-1,1
first:<tense=past>|-4,4
first:<times>|2,-2
first:<to>|-6,6
first:<toMe=before>|-4,4
first:<toMe>|-2,2
first:<training=2.5>|-3,3
first:<training=2>|1,-1
first:<training>|-4,4
first:<transfer=internal>|2,-2
first:<transfer=move>|-2,2
first:<transfer=withdraw>|4,-4
first:<unit>|-4,4
first:<unlisted=future>|6,-6
first:<unlisted=participle>|-1,1
first:<unlisted=past>|-1,1
first:<unlisted=word>|1,-1
first:<unspent=perhaps>|2,-2
first:<unspent=surely>|20,-20
first:<unspent>|9,-9
first:<wallet=account>|11,-11
first:<wallet=card>|3,-3
first:<wallet=cash>|6,-6
first:<wallet=savings>|3,-3
first:<wallet>|11,-11
first:<weekday>|5,-5
first:<which>|4,-4
first:<with>|4,-4
first:<work=1>|3,-3
first:<work=2>|-5,5
first:<work=3>|-2,2
first:<work>|-2,2
first:abbiamo|3,-3
first:agenzia|5,-5
first:airport|-5,5
first:alla|-4,4
first:all|3,-3
first:al|-1,1
first:arrivare|-8,8
first:arrivato|-10,10
first:aspetto|-8,8
first:a|5,-5
first:badge|-5,5
first:bank|6,-6
first:bea|-5,5
first:bici|-4,4
first:biglietti|-5,5
first:biglietto|3,-3
first:bingo|-4,4
first:boots|-6,6
first:borsa|4,-4
first:bought|-2,2
first:buono|6,-6
first:burro|6,-6
first:busta|-6,6
first:bus|-3,3
first:butcher|-6,6
first:camera|4,-4
first:cancelled|5,-5
first:car_seat|-9,9
first:caricati|-5,5
first:carta|3,-3
first:car|-5,5
first:cassetta|-4,4
first:catena|-4,4
first:caught|-5,5
first:cena|-3,3
first:cinema|3,-3
first:cliente|4,-4
first:coach|-4,4
first:codice|-7,7
first:concerto|-5,5
first:concime|-7,7
first:contanti|4,-4
first:con|3,-3
first:corso|2,-2
first:coworking|-4,4
first:credito|5,-5
first:dai|-5,5
first:dal|4,-4
first:dati|4,-4
first:da|6,-6
first:deposit|4,-4
first:detto|7,-7
first:devo|5,-5
first:did|-4,4
first:dinner|-5,5
first:dog|5,-5
first:dopo|3,-3
first:dropped|4,-4
first:drove|-5,5
first:dual|6,-6
first:earned|-3,3
first:eggs|5,-5
first:electric|4,-4
first:farina|6,-6
first:fatto|-5,5
first:filtro|-7,7
first:fire|7,-7
first:flat|6,-6
first:focaccia|-4,4
first:fondotinta|-7,7
first:found|-4,4
first:full|6,-6
first:funeral|-5,5
first:fusto|6,-6
first:garage|-3,3
first:gas|8,-8
first:gate|-9,9
first:gave|2,-2
first:get|-4,4
first:gli|-3,3
first:goal|-6,6
first:gold|7,-7
first:golf|4,-4
first:gomme|-6,6
first:guanti|-4,4
first:half|3,-3
first:his|-5,5
first:hostel|3,-3
first:hotel|4,-4
first:house|-3,3
first:ho|-6,6
first:ibu|-7,7
first:il|-2,2
first:it|-10,10
first:i|-2,2
first:keep|6,-6
first:key|7,-7
first:klarna|3,-3
first:laptop|-4,4
first:laser|4,-4
first:lavaggio|3,-3
first:la|-4,4
first:load|4,-4
first:lotto|-4,4
first:low|-9,9
first:lo|-7,7
first:lucchetto|-5,5
first:l|8,-8
first:made|6,-6
first:mancia|4,-4
first:meter|-6,6
first:metro|5,-5
first:mi_hanno|-2,2
first:mia|-2,2
first:mio|-2,2
first:mi|6,-6
first:monitor|-6,6
first:mooring|-5,5
first:moved|-2,2
first:mrs|-5,5
first:mr|-7,7
first:mum|-5,5
first:my|-6,6
first:navetta|-6,6
first:need_to|4,-4
first:nella|9,-9
first:new|7,-7
first:noah|-6,6
first:nonna|-3,3
first:non|1,-1
first:not|5,-5
first:nuova|-6,6
first:obiettivo|-5,5
first:only|-4,4
first:ordine|3,-3
first:our|-1,1
first:oven|-7,7
first:owe|3,-3
first:pacchetto|4,-4
first:pacco|4,-4
first:paid|-2,2
first:paper|5,-5
first:parcheggio|3,-3
first:pasta|-6,6
first:payment|-5,5
first:payroll|-4,4
first:pay|-6,6
first:per|1,-1
first:petrol|3,-3
first:phone|6,-6
first:poltrona|4,-4
first:pranzo|3,-3
first:prelevati|3,-3
first:presa|-4,4
first:presi|-5,5
first:preso|-3,3
first:preventivo|2,-2
first:prev|5,-5
first:prezzo|5,-5
first:pre|-5,5
first:prima|6,-6
first:printer|-5,5
first:private|4,-4
first:pulled|-3,3
first:putting|8,-8
first:put|9,-9
first:p|-7,7
first:read|-4,4
first:received|-4,4
first:recruiter|6,-6
first:reperibilita|7,-7
first:resa|-8,8
first:reso|-4,4
first:ricevuti|-3,3
first:rimborso|2,-2
first:room|3,-3
first:rosa|4,-4
first:run|-5,5
first:said|7,-7
first:saldo|6,-6
first:sauna|-7,7
first:saved|-6,6
first:save|3,-3
first:scarpe|-3,3
first:scored|-4,4
first:scuola|4,-4
first:segna|4,-4
first:shed|9,-9
first:shoes|4,-4
first:sofa|-8,8
first:sold|-3,3
first:sono|1,-1
first:spent|-3,3
first:spesa|2,-2
first:standing_desk|5,-5
first:stand|-6,6
first:stanza|3,-3
first:stivali|-3,3
first:sto|5,-5
first:studio|-8,8
first:sul|7,-7
first:supplier|-7,7
first:su|4,-4
first:tappi|5,-5
first:targa|-5,5
first:target|-4,4
first:taxi|-5,5
first:that|8,-8
first:they|3,-3
first:the|-6,6
first:ticket|-6,6
first:till|7,-7
first:tim|-5,5
first:tip|-5,5
first:toefl|-5,5
first:told|8,-8
first:toner|-8,8
first:took|-4,4
first:traghetto|-3,3
first:transfer|5,-5
first:treno|-3,3
first:tv|4,-4
first:tyres|-6,6
first:una|7,-7
first:uscita|6,-6
first:used|2,-2
first:van|-6,6
first:visa|-5,5
first:visto|-3,3
first:vodafone|4,-4
first:voglio|-3,3
first:volo|5,-5
first:want_to|-4,4
first:water|4,-4
first:wedding|2,-2
first:we|1,-1
first:wool|-5,5
found:bare -1|-13,13
found:bare -2|-11,11
found:bare 0|-27,27
found:bare 10|6,-6
found:bare 12|13,-13
found:bare 1|-7,7
found:bare 2|-2,2
found:bare 3|-1,1
found:bare 4|5,-5
found:bare 5|8,-8
found:bare 7|2,-2
found:bare 8|4,-4
found:bare apart unclear|-16,16
found:bare in 0|2,-2
found:bare in 1|-2,2
found:bare in 2|2,-2
found:bare in 3|1,-1
found:bare in 4|-13,13
found:bare joined plain|-2,2
found:bare labelled 2|-8,8
found:bare labelled 3|-17,17
found:bare nothing -1|-13,13
found:bare nothing -2|-10,10
found:bare nothing 0|-18,18
found:bare nothing 1|-3,3
found:bare nothing 2|1,-1
found:bare nothing 3|4,-4
found:bare noun 0|-24,24
found:bare noun 1|-20,20
found:bare noun 2|-9,9
found:bare noun 3|3,-3
found:bare past sum|-9,9
found:bare plural 0|-38,38
found:bare plural 1|-23,23
found:bare plural 2|-33,33
found:bare plural 3|-13,13
found:bare present alone|-1,1
found:bare present sum|-6,6
found:between wallets|8,-8
found:clock|-7,7
found:date|-2,2
found:deadline|3,-3
found:denied|12,-12
found:distance|-10,10
found:duration 0|-10,10
found:duration 2|-10,10
found:duration 3|11,-11
found:duration 5|6,-6
found:duration 6|6,-6
found:duration 8|-8,8
found:duration|-9,9
found:from a wallet|-2,2
found:future|1,-1
found:goals bare|-17,17
found:goals named|12,-12
found:goals priced|7,-7
found:goals|-13,13
found:health bare|-74,74
found:health named|-42,42
found:health priced|-33,33
found:health|-77,77
found:length 12|-8,8
found:length 15|-7,7
found:length 18|5,-5
found:length 1|-39,39
found:length 21|2,-2
found:length 2|6,-6
found:length 4|-1,1
found:length 6|2,-2
found:length 9|1,-1
found:life bare|-35,35
found:life named|2,-2
found:life priced|-15,15
found:life|-35,35
found:money bare|89,-89
found:money named|57,-57
found:money priced|69,-69
found:money|93,-93
found:named -1|-19,19
found:named -2|-13,13
found:named 0|-14,14
found:named 10|3,-3
found:named 12|4,-4
found:named 1|20,-20
found:named 2|14,-14
found:named 3|24,-24
found:named 4|10,-10
found:named 5|20,-20
found:named 6|13,-13
found:named 7|13,-13
found:named 8|5,-5
found:named 9|8,-8
found:named apart plain|31,-31
found:named apart unclear|-2,2
found:named in 1|15,-15
found:named in 2|16,-16
found:named in 3|13,-13
found:named in 4|24,-24
found:named labelled 2|6,-6
found:named labelled 3|5,-5
found:named nothing -1|-12,12
found:named nothing -2|-11,11
found:named nothing 0|-8,8
found:named nothing 1|14,-14
found:named nothing 2|12,-12
found:named nothing 3|25,-25
found:named noun 1|5,-5
found:named noun 2|13,-13
found:named noun 3|14,-14
found:named past alone|21,-21
found:named past sum|5,-5
found:named plural 1|3,-3
found:named plural 2|7,-7
found:named plural 3|15,-15
found:named present alone|13,-13
found:named present sum|3,-3
found:note bare|-15,15
found:note named|3,-3
found:note priced|-13,13
found:note|-13,13
found:past|1,-1
found:pounds apart plain|-11,11
found:pounds apart unclear|-9,9
found:priced -1|-12,12
found:priced -2|-14,14
found:priced 10|6,-6
found:priced 11|8,-8
found:priced 12|9,-9
found:priced 1|7,-7
found:priced 2|5,-5
found:priced 3|18,-18
found:priced 4|16,-16
found:priced 5|5,-5
found:priced 6|-5,5
found:priced 7|3,-3
found:priced 8|1,-1
found:priced 9|7,-7
found:priced apart plain|7,-7
found:priced apart unclear|-5,5
found:priced in 0|12,-12
found:priced in 1|-1,1
found:priced in 2|7,-7
found:priced in 3|5,-5
found:priced in 4|8,-8
found:priced joined plain|-4,4
found:priced labelled 3|9,-9
found:priced nothing -1|-10,10
found:priced nothing -2|-11,11
found:priced nothing 0|4,-4
found:priced nothing 1|-1,1
found:priced nothing 3|7,-7
found:priced noun 1|13,-13
found:priced noun 2|10,-10
found:priced noun 3|26,-26
found:priced past alone|1,-1
found:priced past sum|6,-6
found:priced plural 0|13,-13
found:priced plural 1|8,-8
found:priced plural 2|14,-14
found:priced plural 3|-8,8
found:priced present alone|3,-3
found:priced present sum|10,-10
found:shape %163|29,-29
found:shape %36|29,-29
found:shape %8364|8,-8
found:shape %8377|2,-2
found:shape 9'999|4,-4
found:shape 9,999,999|11,-11
found:shape 9,999.99|6,-6
found:shape 9,999|29,-29
found:shape 9,99|16,-16
found:shape 9,9|-24,24
found:shape 9.999,99|2,-2
found:shape 9.999|18,-18
found:shape 9.99|-10,10
found:shape 9.9|-35,35
found:shape 99,999|18,-18
found:shape 99,99|27,-27
found:shape 99,9|-19,19
found:shape 99.999|22,-22
found:shape 99.99|-5,5
found:shape 99.9|-27,27
found:shape 999,999|12,-12
found:shape 999,99|10,-10
found:shape 999.999|3,-3
found:shape 999.99|13,-13
found:shape 999.9|-11,11
found:shape 99999|-18,18
found:shape 9999|-9,9
found:shape 999|6,-6
found:shape 99|-1,1
found:shape 9|-6,6
found:shape w|-9,9
found:themed|2,-2
found:to a wallet|24,-24
found:training bare|-62,62
found:training named|-19,19
found:training priced|-54,54
found:training|-70,70
found:unclear bare|-51,51
found:unclear priced|-16,16
found:unclear|-51,51
found:work bare|-31,31
found:work named|-2,2
found:work priced|-17,17
found:work|-29,29
last:!|-5,5
last:#|-3,3
last:.|-1,1
last:<about>|-6,6
last:<ambiguous>|-2,2
last:<and>|4,-4
last:<arrival>|3,-3
last:<asidePrevious>|5,-5
last:<bill>|8,-8
last:<clock>|-5,5
last:<copula>|-4,4
last:<correction=perhaps>|5,-5
last:<correction>|5,-5
last:<day=-1>|4,-4
last:<day=0>|1,-1
last:<day=1>|-4,4
last:<day>|1,-1
last:<deadline>|-1,1
last:<dealing>|-5,5
last:<declares>|-4,4
last:<destined=pets>|3,-3
last:<destined=presents>|9,-9
last:<destined=vehicle>|-2,2
last:<destined=work>|4,-4
last:<destined>|3,-3
last:<dimension>|-12,12
last:<each>|7,-7
last:<every>|5,-5
last:<exercise>|-5,5
last:<expense=beauty>|5,-5
last:<expense=charity>|6,-6
last:<expense=clothes>|8,-8
last:<expense=electricity>|5,-5
last:<expense=electronics>|3,-3
last:<expense=events>|-8,8
last:<expense=family>|3,-3
last:<expense=fuel>|3,-3
last:<expense=furniture>|-5,5
last:<expense=games>|12,-12
last:<expense=garden>|-6,6
last:<expense=groceries>|-9,9
last:<expense=hair>|-3,3
last:<expense=household>|3,-3
last:<expense=lodging>|-3,3
last:<expense=materials>|-5,5
last:<expense=parking>|4,-4
last:<expense=phone>|-6,6
last:<expense=presents>|4,-4
last:<expense=rent>|-2,2
last:<expense=repairs>|4,-4
last:<expense=school>|3,-3
last:<expense=shopping>|3,-3
last:<expense=snacks>|3,-3
last:<expense=taxes>|-5,5
last:<expense=transit>|-5,5
last:<expense=travel>|2,-2
last:<expense=vehicle>|4,-4
last:<expense=work>|-4,4
last:<expense>|-3,3
last:<filler>|4,-4
last:<fraction=0.25>|-6,6
last:<fraction>|-6,6
last:<give>|5,-5
last:<goals=2>|-4,4
last:<goals=3>|-5,5
last:<goals>|-7,7
last:<heading=goals>|5,-5
last:<heading=note>|-2,2
last:<heading>|4,-4
last:<health=2>|-2,2
last:<health>|-3,3
last:<healthKind=medicine>|6,-6
last:<healthKind=symptom>|-5,5
last:<healthKind>|-5,5
last:<hence>|3,-3
last:<in>|3,-3
last:<income=other>|4,-4
last:<income=refund>|-4,4
last:<income=tips>|6,-6
last:<income>|8,-8
last:<label>|-7,7
last:<life=1>|1,-1
last:<life=2>|-2,2
last:<life=3>|-9,9
last:<life>|-5,5
last:<listed=past>|-1,1
last:<listed=word>|-2,2
last:<meridiem=am>|-5,5
last:<meridiem>|-5,5
last:<metres>|3,-3
last:<modal>|-3,3
last:<money=2>|4,-4
last:<money>|4,-4
last:<month>|4,-4
last:<mood>|3,-3
last:<negation>|10,-10
last:<note=1>|4,-4
last:<note=3>|6,-6
last:<note=6>|-7,7
last:<note>|6,-6
last:<offset>|-7,7
last:<ordinal>|-2,2
last:<ordinalSuffix>|9,-9
last:<outcome=better>|-2,2
last:<outcome>|-5,5
last:<outward>|-7,7
last:<owed=either>|2,-2
last:<owed=out>|1,-1
last:<owed>|4,-4
last:<own>|3,-3
last:<pause>|-3,3
last:<payer>|-4,4
last:<per>|6,-6
last:<period=months>|-5,5
last:<period=weeks>|2,-2
last:<period>|-2,2
last:<person>|-5,5
last:<place>|5,-5
last:<plain>|-3,3
last:<possessive>|5,-5
last:<price>|3,-3
last:<pronoun=thing>|2,-2
last:<pronoun>|6,-6
last:<read>|2,-2
last:<receive=perhaps>|-3,3
last:<receive=surely>|5,-5
last:<receive>|2,-2
last:<secondHand>|-5,5
last:<seconds=1>|-5,5
last:<seconds=3600>|11,-11
last:<seconds=60>|-7,7
last:<seconds>|3,-3
last:<self>|-2,2
last:<shop=bills>|-3,3
last:<shop=clothes>|-3,3
last:<shop=coffee>|-5,5
last:<shop=drinks>|-4,4
last:<shop=furniture>|7,-7
last:<shop=groceries>|3,-3
last:<shop=home>|4,-4
last:<shop=presents>|-7,7
last:<shop=school>|-5,5
last:<shop=shopping>|6,-6
last:<shop=travel>|-4,4
last:<shop=vehicle>|6,-6
last:<shop>|2,-2
last:<spectator>|5,-5
last:<spend=paid>|2,-2
last:<sport>|-4,4
last:<stop>|-3,3
last:<take>|4,-4
last:<task>|-2,2
last:<tense=future>|-7,7
last:<tense=none>|-3,3
last:<tense=past>|1,-1
last:<tense>|-2,2
last:<total>|6,-6
last:<training=1>|7,-7
last:<training>|-2,2
last:<transfer>|2,-2
last:<unit>|-12,12
last:<unlisted=infinitive>|-5,5
last:<unlisted=participle>|-4,4
last:<unlisted=word>|-5,5
last:<unspent=perhaps>|9,-9
last:<unspent=surely>|3,-3
last:<unspent>|14,-14
last:<wallet=account>|-1,1
last:<wallet=card>|5,-5
last:<wallet=cash>|6,-6
last:<wallet=savings>|7,-7
last:<wallet>|6,-6
last:<weekday>|-1,1
last:<which>|2,-2
last:<work=0.8>|-6,6
last:<work=1>|6,-6
last:<work=2.5>|-3,3
last:<work=2>|-1,1
last:<work>|-6,6
last:again|-8,8
last:aiuto|-4,4
last:aldi|6,-6
last:back|-3,3
last:booked|-6,6
last:busta|6,-6
last:b|-7,7
last:came_out|-7,7
last:card|3,-3
last:cash|4,-4
last:cena|3,-3
last:conto|2,-2
last:corsa|-10,10
last:days|3,-3
last:day|-3,3
last:desk|6,-6
last:dinner|3,-3
last:each|5,-5
last:fine|-3,3
last:flat|-10,10
last:follia|8,-8
last:here|-7,7
last:in_tutto|-3,3
last:in|3,-3
last:it|4,-4
last:job|3,-3
last:lol|4,-4
last:mamma|7,-7
last:market|5,-5
last:mese|-4,4
last:month|-5,5
last:negozio|-7,7
last:new|4,-4
last:now|6,-6
last:no|6,-6
last:off|3,-3
last:online|4,-4
last:out|-8,8
last:paid|1,-1
last:pranzo|4,-4
last:received|2,-2
last:regalo|4,-4
last:sera|-5,5
last:sogno|7,-7
last:ticket|4,-4
last:total|5,-5
last:trip|6,-6
last:troppo|8,-8
last:us|4,-4
last:wedding|-5,5
last:year|-2,2
last:yet|2,-2
lead:,|5,-5
lead:-|-5,5
lead::|-2,2
lead:<about>|-3,3
lead:<ambiguous>|-2,2
lead:<and>|-8,8
lead:<arrival>|-3,3
lead:<article=definite>|-4,4
lead:<article=indefinite>|-6,6
lead:<article>|-6,6
lead:<asideNext>|2,-2
lead:<asidePrevious>|-2,2
lead:<at>|1,-1
lead:<auxiliary>|-2,2
lead:<beforeCents>|-1,1
lead:<bill>|5,-5
lead:<client>|-3,3
lead:<clock>|-6,6
lead:<copula>|4,-4
lead:<correction=perhaps>|2,-2
lead:<correction=surely>|6,-6
lead:<correction>|2,-2
lead:<day=-1>|3,-3
lead:<day=0>|-6,6
lead:<day>|-9,9
lead:<deadline=by>|-7,7
lead:<deadline=until>|-5,5
lead:<deadline>|-5,5
lead:<dealing>|1,-1
lead:<declares=goals>|-2,2
lead:<declares>|-2,2
lead:<destined=presents>|4,-4
lead:<destined=vehicle>|-7,7
lead:<destined=work>|2,-2
lead:<destined>|3,-3
lead:<dimension>|-4,4
lead:<every>|-7,7
lead:<exercise>|-14,14
lead:<expense=beauty>|11,-11
lead:<expense=bills>|-3,3
lead:<expense=books>|2,-2
lead:<expense=childcare>|2,-2
lead:<expense=clothes>|-7,7
lead:<expense=coffee>|3,-3
lead:<expense=courses>|2,-2
lead:<expense=drinks>|4,-4
lead:<expense=electricity>|2,-2
lead:<expense=electronics>|5,-5
lead:<expense=events>|-3,3
lead:<expense=family>|7,-7
lead:<expense=flights>|-13,13
lead:<expense=fuel>|4,-4
lead:<expense=furniture>|-3,3
lead:<expense=games>|-3,3
lead:<expense=groceries>|7,-7
lead:<expense=hair>|8,-8
lead:<expense=health>|3,-3
lead:<expense=home>|4,-4
lead:<expense=household>|6,-6
lead:<expense=insurance>|3,-3
lead:<expense=internet>|4,-4
lead:<expense=lodging>|-10,10
lead:<expense=materials>|-3,3
lead:<expense=petfood>|3,-3
lead:<expense=pets>|6,-6
lead:<expense=pharmacy>|7,-7
lead:<expense=phone>|2,-2
lead:<expense=presents>|6,-6
lead:<expense=rent>|-8,8
lead:<expense=restaurant>|8,-8
lead:<expense=school>|4,-4
lead:<expense=snacks>|7,-7
lead:<expense=software>|2,-2
lead:<expense=sport>|3,-3
lead:<expense=takeaway>|3,-3
lead:<expense=taxes>|7,-7
lead:<expense=therapy>|6,-6
lead:<expense=tobacco>|5,-5
lead:<expense=tolls>|-2,2
lead:<expense=tools>|14,-14
lead:<expense=toys>|4,-4
lead:<expense=transit>|-6,6
lead:<expense=travel>|7,-7
lead:<expense=work>|-2,2
lead:<expense>|3,-3
lead:<filler>|1,-1
lead:<for>|-2,2
lead:<from>|-6,6
lead:<gaining=made>|-4,4
lead:<gaining=won>|11,-11
lead:<gaining>|3,-3
lead:<generic>|-1,1
lead:<give>|2,-2
lead:<goals=3>|8,-8
lead:<heading=goals>|-2,2
lead:<heading=note>|2,-2
lead:<heading=work>|3,-3
lead:<heading>|2,-2
lead:<health=1>|-1,1
lead:<health>|-5,5
lead:<healthKind=measurement>|-7,7
lead:<healthKind=symptom>|8,-8
lead:<healthKind=visit>|12,-12
lead:<healthKind>|-4,4
lead:<hence>|-2,2
lead:<in>|-7,7
lead:<income=pension>|2,-2
lead:<income=refund>|2,-2
lead:<income=salary>|4,-4
lead:<income=sales>|-6,6
lead:<income>|4,-4
lead:<intention=2>|6,-6
lead:<intention=5>|-10,10
lead:<intention=6>|2,-2
lead:<intention>|2,-2
lead:<kilos=1>|7,-7
lead:<kilos>|6,-6
lead:<label>|-12,12
lead:<life=1>|4,-4
lead:<life=2>|-3,3
lead:<life=3>|2,-2
lead:<life>|6,-6
lead:<listed=future>|5,-5
lead:<listed=participle>|-1,1
lead:<listed=past>|-6,6
lead:<loan>|-3,3
lead:<maybeCurrency=ALL>|-10,10
lead:<maybeCurrency=EUR>|-5,5
lead:<maybeCurrency=KRW>|6,-6
lead:<maybeCurrency>|-5,5
lead:<measure>|-5,5
lead:<meridiem=am>|-3,3
lead:<metres>|2,-2
lead:<modal>|15,-15
lead:<money=2>|4,-4
lead:<money>|3,-3
lead:<month>|2,-2
lead:<mood=0>|5,-5
lead:<mood>|6,-6
lead:<negation>|-12,12
lead:<note=2>|4,-4
lead:<note=3>|-3,3
lead:<note>|1,-1
lead:<of>|-6,6
lead:<offer>|14,-14
lead:<on>|-13,13
lead:<outcome=better>|1,-1
lead:<over>|-7,7
lead:<owed=either>|4,-4
lead:<owed=in>|6,-6
lead:<owed=out>|5,-5
lead:<owed>|9,-9
lead:<paperwork=invoice>|-8,8
lead:<paperwork=quote>|8,-8
lead:<paperwork>|5,-5
lead:<pause>|2,-2
lead:<payer>|3,-3
lead:<period=days>|-7,7
lead:<period=months>|-5,5
lead:<period=years>|-6,6
lead:<period>|-11,11
lead:<person>|3,-3
lead:<place>|-3,3
lead:<plain>|2,-2
lead:<possessive>|8,-8
lead:<pronoun=thing>|3,-3
lead:<pronoun>|3,-3
lead:<read>|-4,4
lead:<receive=perhaps>|3,-3
lead:<receive=surely>|2,-2
lead:<receive>|3,-3
lead:<repay>|2,-2
lead:<rescheduled>|7,-7
lead:<secondHand>|8,-8
lead:<seconds=1>|2,-2
lead:<seconds=3600>|-10,10
lead:<self>|-3,3
lead:<shared>|5,-5
lead:<shop=charity>|4,-4
lead:<shop=clothes>|5,-5
lead:<shop=coffee>|7,-7
lead:<shop=drinks>|2,-2
lead:<shop=events>|-5,5
lead:<shop=groceries>|5,-5
lead:<shop=home>|3,-3
lead:<shop=household>|3,-3
lead:<shop=lodging>|3,-3
lead:<shop=materials>|3,-3
lead:<shop=other>|-7,7
lead:<shop=pharmacy>|-5,5
lead:<shop=phone>|2,-2
lead:<shop=presents>|-3,3
lead:<shop=repairs>|-8,8
lead:<shop=restaurant>|4,-4
lead:<shop=school>|-3,3
lead:<shop=shopping>|2,-2
lead:<shop=snacks>|4,-4
lead:<shop=sport>|5,-5
lead:<shop=takeaway>|4,-4
lead:<shop=vehicle>|2,-2
lead:<shop=work>|-3,3
lead:<shop>|4,-4
lead:<short>|-9,9
lead:<spectator>|-6,6
lead:<spend=bought>|-7,7
lead:<spend=handed>|3,-3
lead:<spend=paid>|12,-12
lead:<spend=returned>|4,-4
lead:<spend>|6,-6
lead:<sport>|-6,6
lead:<stop>|-3,3
lead:<take>|-3,3
lead:<task>|4,-4
lead:<tense=future>|7,-7
lead:<tense=none>|1,-1
lead:<tense=past>|2,-2
lead:<tense>|1,-1
lead:<times>|-6,6
lead:<to>|-1,1
lead:<toMe=after>|3,-3
lead:<toMe>|6,-6
lead:<total>|7,-7
lead:<training=2.5>|-5,5
lead:<training=2>|-9,9
lead:<training>|-6,6
lead:<transfer=deposit>|2,-2
lead:<transfer=internal>|4,-4
lead:<transfer=move>|3,-3
lead:<transfer=withdraw>|8,-8
lead:<transfer>|9,-9
lead:<unit>|3,-3
lead:<unlisted=future>|6,-6
lead:<unlisted=infinitive>|6,-6
lead:<unlisted=participle>|-4,4
lead:<unlisted=past>|2,-2
lead:<unlisted=word>|2,-2
lead:<unspent=perhaps>|9,-9
lead:<unspent=surely>|14,-14
lead:<unspent>|9,-9
lead:<wallet=account>|7,-7
lead:<wallet=card>|2,-2
lead:<wallet=cash>|-6,6
lead:<wallet=savings>|4,-4
lead:<wallet>|2,-2
lead:<weekday>|-7,7
lead:<which>|3,-3
lead:<with>|-3,3
lead:<work=0.8>|-4,4
lead:<work=1>|-3,3
lead:<work=2.5>|-3,3
lead:<work=2>|4,-4
lead:<work=3>|-3,3
lead:^|-4,4
lead:acqua|3,-3
lead:after|-4,4
lead:all|-10,10
lead:alto|-10,10
lead:altri|3,-3
lead:al|-11,11
lead:ancora|4,-4
lead:and|-8,8
lead:another|4,-4
lead:are|5,-5
lead:around|4,-4
lead:arrivati|4,-4
lead:arrivato|4,-4
lead:at|2,-2
lead:avuto|4,-4
lead:az|-9,9
lead:back|1,-1
lead:banco|-5,5
lead:bank|4,-4
lead:before_i_m|-5,5
lead:before|-5,5
lead:bid|4,-4
lead:bill|2,-2
lead:blew|4,-4
lead:boat|9,-9
lead:boots|-4,4
lead:boxes|4,-4
lead:break|-8,8
lead:busta|-5,5
lead:bus|-8,8
lead:by|-8,8
lead:cambiati|-6,6
lead:came_in|3,-3
lead:came_to|3,-3
lead:cards|5,-5
lead:card|3,-3
lead:caricato|-4,4
lead:casa|6,-6
lead:cassa|-7,7
lead:certificate|6,-6
lead:charge|3,-3
lead:chiede|4,-4
lead:chiesto|7,-7
lead:class|-4,4
lead:cliente|-3,3
lead:coach|-5,5
lead:code|-4,4
lead:collect|5,-5
lead:conto|3,-3
lead:con|-4,4
lead:corso|-5,5
lead:costato|4,-4
lead:costa|2,-2
lead:costs|4,-4
lead:cost|5,-5
lead:course|8,-8
lead:court|-5,5
lead:cover|4,-4
lead:cucina|-5,5
lead:dad|4,-4
lead:dal|-8,8
lead:dati|5,-5
lead:dato|3,-3
lead:days|3,-3
lead:day|-3,3
lead:da|-3,3
lead:dei|-9,9
lead:del|-15,15
lead:desk|-6,6
lead:detto|7,-7
lead:devo|6,-6
lead:di|1,-1
lead:door|-6,6
lead:e_di|3,-3
lead:earns|8,-8
lead:ends|-14,14
lead:errore|-9,9
lead:est|5,-5
lead:fare|-9,9
lead:fatte|-5,5
lead:fatti|-3,3
lead:fatto|-7,7
lead:fee|4,-4
lead:filter|6,-6
lead:forno|-4,4
lead:for|4,-4
lead:from|-8,8
lead:front|-5,5
lead:gas|3,-3
lead:gauge|-6,6
lead:get|5,-5
lead:giorni|3,-3
lead:girato|-4,4
lead:goal|-5,5
lead:goes_up_to|-5,5
lead:going_to|9,-9
lead:got|2,-2
lead:grande|-8,8
lead:g|5,-5
lead:had|-2,2
lead:has|5,-5
lead:have|3,-3
lead:her|7,-7
lead:him|4,-4
lead:hire|5,-5
lead:his|5,-5
lead:hit|-5,5
lead:home|6,-6
lead:hoodie|3,-3
lead:ho|6,-6
lead:ielts|-4,4
lead:il|-17,17
lead:incassato|-4,4
lead:ingressi|-5,5
lead:in|-6,6
lead:is|-1,1
lead:i|-1,1
lead:jeans|-5,5
lead:kg|3,-3
lead:kit|3,-3
lead:laboratorio|5,-5
lead:lasciato|1,-1
lead:la|-16,16
lead:leo|-4,4
lead:letto|-9,9
lead:le|-7,7
lead:livello|6,-6
lead:locker|-5,5
lead:lost|10,-10
lead:machine|12,-12
lead:made|2,-2
lead:makes|8,-8
lead:mamma|-3,3
lead:mancano|-4,4
lead:meno|-9,9
lead:mese|-5,5
lead:messo|-3,3
lead:mettere_da_parte|4,-4
lead:me|8,-8
lead:minus|-5,5
lead:model|-9,9
lead:moved|4,-4
lead:my|2,-2
lead:m|-4,4
lead:negozio|4,-4
lead:neri|6,-6
lead:night|7,-7
lead:notte|-4,4
lead:not|-7,7
lead:now|4,-4
lead:no|-10,10
lead:number|-9,9
lead:numero|-8,8
lead:nuova|8,-8
lead:nuovo|9,-9
lead:obiettivo|-3,3
lead:offered|7,-7
lead:offre|6,-6
lead:offrono|4,-4
lead:olio|-7,7
lead:ora|-9,9
lead:ordine|-7,7
lead:oven|-7,7
lead:owes|3,-3
lead:padlock|-8,8
lead:pagato|4,-4
lead:paid|-2,2
lead:parte|-4,4
lead:pass|3,-3
lead:pasta|-8,8
lead:paying|4,-4
lead:pays|6,-6
lead:perso|5,-5
lead:per|1,-1
lead:ph|-9,9
lead:piu|-6,6
lead:posto|-6,6
lead:prelevati|2,-2
lead:prelevato|2,-2
lead:prende|11,-11
lead:presi|5,-5
lead:preso|-9,9
lead:preventivo|4,-4
lead:primi|-5,5
lead:put|6,-6
lead:quotato|4,-4
lead:quoted|4,-4
lead:raised|8,-8
lead:ral|-7,7
lead:rate|-8,8
lead:reached|-6,6
lead:reach|-6,6
lead:received|-5,5
lead:renewal|3,-3
lead:restano|-3,3
lead:ridati|3,-3
lead:risparmiare|3,-3
lead:ritorno|-8,8
lead:roof|8,-8
lead:round|3,-3
lead:said|14,-14
lead:saldato|-3,3
lead:saranno|7,-7
lead:save|7,-7
lead:score|-5,5
lead:segna|-4,4
lead:service|5,-5
lead:settimana|-3,3
lead:share|7,-7
lead:shoes|-4,4
lead:sold|-4,4
lead:sono|3,-3
lead:spent|6,-6
lead:speso|2,-2
lead:spostato|3,-3
lead:stand|-8,8
lead:stanza|-8,8
lead:steam|-6,6
lead:stivali|-7,7
lead:studio|6,-6
lead:subs|6,-6
lead:sub|-4,4
lead:sugar|-4,4
lead:sui|4,-4
lead:suoi|3,-3
lead:su|-5,5
lead:swim|6,-6
lead:s|3,-3
lead:table|-5,5
lead:tachipirina|-4,4
lead:take|-4,4
lead:tape|10,-10
lead:target|2,-2
lead:tavolo|-6,6
lead:the|9,-9
lead:ticket|-3,3
lead:tip|-8,8
lead:took|-3,3
lead:top|-6,6
lead:to|-3,3
lead:train|-9,9
lead:tram|-6,6
lead:treno|-5,5
lead:under|-5,5
lead:un|-12,12
lead:usato|5,-5
lead:us|-5,5
lead:viene|5,-5
lead:vinto|3,-3
lead:vista|4,-4
lead:vogliono|4,-4
lead:voglio|4,-4
lead:volo|-8,8
lead:vuole|4,-4
lead:wants|2,-2
lead:want|4,-4
lead:was|1,-1
lead:water|-5,5
lead:weekend|4,-4
lead:week|-4,4
lead:went|-6,6
lead:were|5,-5
lead:with|4,-4
lead:won|10,-10
lead:would_be|5,-5
lead:x|-6,6
pair:! ^|-7,7
pair:# %176|3,-3
pair:# ,|-2,2
pair:# -|2,-2
pair:# .|-12,12
pair:# /|-4,4
pair:# :|-5,5
pair:# <price>|-6,6
pair:# ^|-5,5
pair:# al|6,-6
pair:# and|-12,12
pair:# anni|6,-6
pair:# at|5,-5
pair:# a|-6,6
pair:# bags|3,-3
pair:# bed|-4,4
pair:# but|-6,6
pair:# by|-4,4
pair:# chili|5,-5
pair:# cm|5,-5
pair:# col|7,-7
pair:# days|10,-10
pair:# day|-8,8
pair:# da|3,-3
pair:# di|-7,7
pair:# dozen|5,-5
pair:# d|7,-7
pair:# euro|5,-5
pair:# foot|-5,5
pair:# f|-10,10
pair:# giorni|-2,2
pair:# gradi|-9,9
pair:# g|-3,3
pair:# ho|6,-6
pair:# in|-8,8
pair:# i|4,-4
pair:# kg|-2,2
pair:# k|6,-6
pair:# left|-5,5
pair:# lezioni|6,-6
pair:# litri|4,-4
pair:# mesi|4,-4
pair:# metri|3,-3
pair:# mm|-4,4
pair:# months|2,-2
pair:# m|10,-10
pair:# nd|5,-5
pair:# nights|4,-4
pair:# notti|7,-7
pair:# off|-9,9
pair:# of|-5,5
pair:# on|8,-8
pair:# paia|4,-4
pair:# pairs|7,-7
pair:# per|-12,12
pair:# pezzi|6,-6
pair:# pints|4,-4
pair:# pollici|4,-4
pair:# sacchi|10,-10
pair:# sedute|4,-4
pair:# subs|-14,14
pair:# tb|6,-6
pair:# th|-8,8
pair:# to|-6,6
pair:# volte|-6,6
pair:# v|5,-5
pair:# was|-7,7
pair:# weeks|4,-4
pair:# x|-13,13
pair:# years|10,-10
pair:%55357%56877 ^|4,-4
pair:) ^|5,-5
pair:+ #|-7,7
pair:+ <price>|-3,3
pair:, <price>|7,-7
pair:, <read>|-6,6
pair:, all|-5,5
pair:, and|4,-4
pair:, aspetto|11,-11
pair:, a|-3,3
pair:, ci|9,-9
pair:, day|-7,7
pair:, da|-3,3
pair:, due|2,-2
pair:, entro|8,-8
pair:, follia|9,-9
pair:, gloves|-10,10
pair:, got|8,-8
pair:, he|-4,4
pair:, ho|2,-2
pair:, il|-5,5
pair:, io|8,-8
pair:, it|10,-10
pair:, i|-4,4
pair:, just|-9,9
pair:, last|-8,8
pair:, la|3,-3
pair:, left|11,-11
pair:, maybe|9,-9
pair:, might|7,-7
pair:, mi|4,-4
pair:, my|-7,7
pair:, non|9,-9
pair:, not|5,-5
pair:, no|4,-4
pair:, obiettivo|7,-7
pair:, only|-5,5
pair:, pay|4,-4
pair:, per|-3,3
pair:, presi|3,-3
pair:, preventivo|9,-9
pair:, received|4,-4
pair:, ridati|5,-5
pair:, said|16,-16
pair:, she|5,-5
pair:, solo|4,-4
pair:, so|6,-6
pair:, took|5,-5
pair:, tutti|-6,6
pair:, una|5,-5
pair:, un|-12,12
pair:, was|8,-8
pair:, which|2,-2
pair:, who|-4,4
pair:- <price>|-7,7
pair:- ^|5,-5
pair:. -|6,-6
pair:/ #|-10,10
pair:: #|-11,11
pair:: <price>|-2,2
pair:<price> !|-3,3
pair:<price> #|-5,5
pair:<price> %55357%56877|5,-5
pair:<price> +|4,-4
pair:<price> ,|-3,3
pair:<price> .|5,-5
pair:<price> /|10,-10
pair:<price> :|-6,6
pair:<price> <read>|10,-10
pair:<price> ^|3,-3
pair:<price> a_head|6,-6
pair:<price> a_kilo|11,-11
pair:<price> a_night|10,-10
pair:<price> a_notte|6,-6
pair:<price> a_testa|-5,5
pair:<price> across|-6,6
pair:<price> ad|4,-4
pair:<price> after|2,-2
pair:<price> again|-4,4
pair:<price> al_chilo|4,-4
pair:<price> al_giorno|9,-9
pair:<price> al_metro|6,-6
pair:<price> al_quintale|5,-5
pair:<price> alle|6,-6
pair:<price> all|-5,5
pair:<price> al|9,-9
pair:<price> ancora|3,-3
pair:<price> and|-2,2
pair:<price> approved|-7,7
pair:<price> arrived|3,-3
pair:<price> as|3,-3
pair:<price> at|6,-6
pair:<price> a|14,-14
pair:<price> back|14,-14
pair:<price> bags|-9,9
pair:<price> before|-3,3
pair:<price> books|-5,5
pair:<price> bottle|16,-16
pair:<price> boxes|-6,6
pair:<price> bus|-6,6
pair:<price> by|-2,2
pair:<price> caffe|-4,4
pair:<price> came_in|3,-3
pair:<price> cash|3,-3
pair:<price> charge|10,-10
pair:<price> che|8,-8
pair:<price> con|2,-2
pair:<price> course|5,-5
pair:<price> cups|-5,5
pair:<price> da_pagare|1,-1
pair:<price> dalla|6,-6
pair:<price> dal|1,-1
pair:<price> da|1,-1
pair:<price> dei|3,-3
pair:<price> della|3,-3
pair:<price> dell|5,-5
pair:<price> del|2,-2
pair:<price> didnt|6,-6
pair:<price> di|4,-4
pair:<price> done|-8,8
pair:<price> dopo|-6,6
pair:<price> due|9,-9
pair:<price> each|7,-7
pair:<price> emergency_fund|5,-5
pair:<price> entro|-2,2
pair:<price> extra|13,-13
pair:<price> e|-2,2
pair:<price> fine|5,-5
pair:<price> for|8,-8
pair:<price> foto|-7,7
pair:<price> from|8,-8
pair:<price> f|-6,6
pair:<price> gol|-8,8
pair:<price> gone|5,-5
pair:<price> guitar|8,-8
pair:<price> g|-10,10
pair:<price> has|-12,12
pair:<price> ha|-11,11
pair:<price> if_i|6,-6
pair:<price> if|5,-5
pair:<price> im|12,-12
pair:<price> in_attesa|5,-5
pair:<price> in_meno|4,-4
pair:<price> in_prestito|7,-7
pair:<price> in_tutto|-3,3
pair:<price> into|9,-9
pair:<price> invoice|3,-3
pair:<price> in|3,-3
pair:<price> is|-7,7
pair:<price> just|6,-6
pair:<price> l_ora|7,-7
pair:<price> l_una|4,-4
pair:<price> labour|9,-9
pair:<price> lah|6,-6
pair:<price> left|5,-5
pair:<price> libri|-5,5
pair:<price> lol|7,-7
pair:<price> lo|6,-6
pair:<price> l|8,-8
pair:<price> ma|-4,4
pair:<price> montato|7,-7
pair:<price> monthly|4,-4
pair:<price> more|-13,13
pair:<price> nella|3,-3
pair:<price> nel|5,-5
pair:<price> netti|9,-9
pair:<price> never|-9,9
pair:<price> new|-3,3
pair:<price> next|-3,3
pair:<price> night|-10,10
pair:<price> non|2,-2
pair:<price> not|-13,13
pair:<price> now|-3,3
pair:<price> no|5,-5
pair:<price> off|4,-4
pair:<price> of|-13,13
pair:<price> ok|-6,6
pair:<price> online|11,-11
pair:<price> only|-8,8
pair:<price> on|-2,2
pair:<price> ouch|7,-7
pair:<price> out_of_pocket|9,-9
pair:<price> out_of|-8,8
pair:<price> out|8,-8
pair:<price> over|9,-9
pair:<price> owed|8,-8
pair:<price> paid|2,-2
pair:<price> past|-8,8
pair:<price> patients|-7,7
pair:<price> per_le|-9,9
pair:<price> per|1,-1
pair:<price> pe|4,-4
pair:<price> piu|4,-4
pair:<price> plus|11,-11
pair:<price> pocket_money|5,-5
pair:<price> presi|3,-3
pair:<price> prima|-5,5
pair:<price> psi|-8,8
pair:<price> raise|5,-5
pair:<price> received|4,-4
pair:<price> ricevuti|3,-3
pair:<price> rounds_of|-8,8
pair:<price> round|-7,7
pair:<price> saved|6,-6
pair:<price> scade|3,-3
pair:<price> sent|4,-4
pair:<price> se|5,-5
pair:<price> short|17,-17
pair:<price> since|-4,4
pair:<price> sono|-5,5
pair:<price> sotto|-7,7
pair:<price> so|3,-3
pair:<price> still|5,-5
pair:<price> su|-6,6
pair:<price> tax|8,-8
pair:<price> then|-6,6
pair:<price> they|5,-5
pair:<price> the|-6,6
pair:<price> this|8,-8
pair:<price> through|-5,5
pair:<price> till|7,-7
pair:<price> tip|4,-4
pair:<price> to_be|-3,3
pair:<price> total|-3,3
pair:<price> to|3,-3
pair:<price> twice|-10,10
pair:<price> una|-8,8
pair:<price> un|5,-5
pair:<price> uova|-11,11
pair:<price> va|-5,5
pair:<price> wants|-9,9
pair:<price> went|4,-4
pair:<price> when|4,-4
pair:<price> while|-7,7
pair:<price> will|-9,9
pair:<price> with_a|-5,5
pair:<price> with|4,-4
pair:<price> x|1,-1
pair:<read> ,|-5,5
pair:<read> .|-1,1
pair:<read> :|3,-3
pair:<read> <price>|2,-2
pair:<read> <read>|-1,1
pair:<read> ^|1,-1
pair:<read> al|-8,8
pair:<read> a|7,-7
pair:<read> e|4,-4
pair:<read> fa|5,-5
pair:<read> for|5,-5
pair:<read> ho|-7,7
pair:<read> in|-4,4
pair:<read> it|5,-5
pair:<read> i|4,-4
pair:<read> on|-5,5
pair:<read> scorso|4,-4
pair:<read> sera|8,-8
pair:<read> to|-12,12
pair:<read> was|4,-4
pair:= <price>|-10,10
pair:^ #|10,-10
pair:^ -|11,-11
pair:^ <price>|1,-1
pair:^ <read>|-11,11
pair:^ abbiamo|2,-2
pair:^ abbonamento|-4,4
pair:^ abc|-8,8
pair:^ acqua|-8,8
pair:^ after|3,-3
pair:^ agenzia|11,-11
pair:^ aim|7,-7
pair:^ air_fryer|-7,7
pair:^ airpods|5,-5
pair:^ airport|-7,7
pair:^ air|9,-9
pair:^ albergo|4,-4
pair:^ alcove|-6,6
pair:^ alla|-7,7
pair:^ all|2,-2
pair:^ al|-2,2
pair:^ amazon|-6,6
pair:^ ambo|-7,7
pair:^ anfibi|-8,8
pair:^ another|5,-5
pair:^ anticipo|5,-5
pair:^ an|8,-8
pair:^ appena|5,-5
pair:^ apple|4,-4
pair:^ armadietto|-5,5
pair:^ arrivare|-14,14
pair:^ arrivato|-11,11
pair:^ asciugamani|-7,7
pair:^ aspetto|-11,11
pair:^ ava|10,-10
pair:^ aws|4,-4
pair:^ a|5,-5
pair:^ badge|-9,9
pair:^ bagno|6,-6
pair:^ bait|9,-9
pair:^ bancomat|3,-3
pair:^ band|5,-5
pair:^ bank|8,-8
pair:^ bathroom|-8,8
pair:^ battery|-8,8
pair:^ bea|-7,7
pair:^ benzina|4,-4
pair:^ be|-10,10
pair:^ bici|-8,8
pair:^ bid|4,-4
pair:^ biglietti|-6,6
pair:^ biglietto|7,-7
pair:^ bike|-11,11
pair:^ bill|3,-3
pair:^ bingo|-6,6
pair:^ block|11,-11
pair:^ blue|5,-5
pair:^ bonifico|2,-2
pair:^ booking|-4,4
pair:^ book|6,-6
pair:^ boots|-7,7
pair:^ borrowed|5,-5
pair:^ borsa|7,-7
pair:^ boss|5,-5
pair:^ bottle|-8,8
pair:^ bowling|-6,6
pair:^ boxing|6,-6
pair:^ box|-7,7
pair:^ break|-8,8
pair:^ broadband|-6,6
pair:^ budget|5,-5
pair:^ buono|6,-6
pair:^ busta|-9,9
pair:^ bus|-9,9
pair:^ butcher|-11,11
pair:^ butter|7,-7
pair:^ cabina|-10,10
pair:^ cabin|-5,5
pair:^ cab|4,-4
pair:^ cafe|4,-4
pair:^ calcolatrice|5,-5
pair:^ camera|12,-12
pair:^ camicia|6,-6
pair:^ canale|-6,6
pair:^ cancelled|10,-10
pair:^ candele|-8,8
pair:^ cap|-7,7
pair:^ car_seat|-10,10
pair:^ caricati|-8,8
pair:^ carta|4,-4
pair:^ cartucce|6,-6
pair:^ car|-9,9
pair:^ casco|4,-4
pair:^ cassetta|-10,10
pair:^ catena|-8,8
pair:^ cat|5,-5
pair:^ caught|-13,13
pair:^ cauzione|5,-5
pair:^ cera|7,-7
pair:^ changed|9,-9
pair:^ ci_hanno|-5,5
pair:^ cialde|-7,7
pair:^ cintura|-9,9
pair:^ ci|6,-6
pair:^ class|-6,6
pair:^ cliente|9,-9
pair:^ closed|8,-8
pair:^ coach|-5,5
pair:^ codice|-8,8
pair:^ colazione|-4,4
pair:^ col|4,-4
pair:^ concerto|-8,8
pair:^ concime|-10,10
pair:^ conference|4,-4
pair:^ contanti|7,-7
pair:^ con|-2,2
pair:^ corda|7,-7
pair:^ corso|11,-11
pair:^ costume|7,-7
pair:^ cover|5,-5
pair:^ credito|6,-6
pair:^ crociera|6,-6
pair:^ dad|3,-3
pair:^ dai|-7,7
pair:^ dal|4,-4
pair:^ data|4,-4
pair:^ dati|8,-8
pair:^ day_rate|5,-5
pair:^ daycare|3,-3
pair:^ day|-7,7
pair:^ da|10,-10
pair:^ delivery|-5,5
pair:^ department|5,-5
pair:^ deposito|-9,9
pair:^ deposit|6,-6
pair:^ detto|11,-11
pair:^ devo|10,-10
pair:^ did|-12,12
pair:^ diesel|4,-4
pair:^ dinner|-4,4
pair:^ distributore|6,-6
pair:^ doccia|6,-6
pair:^ dog|9,-9
pair:^ donated|-4,4
pair:^ dopo|5,-5
pair:^ down|10,-10
pair:^ drew|4,-4
pair:^ dropped|8,-8
pair:^ drove|-9,9
pair:^ dry|-9,9
pair:^ dual|10,-10
pair:^ dyson|4,-4
pair:^ earned|-6,6
pair:^ eggs|9,-9
pair:^ egg|6,-6
pair:^ electric|7,-7
pair:^ entrata|9,-9
pair:^ esame|-6,6
pair:^ espresso|-8,8
pair:^ eutirox|-8,8
pair:^ exam|5,-5
pair:^ ex|6,-6
pair:^ eye|-7,7
pair:^ e|3,-3
pair:^ fantacalcio|-9,9
pair:^ fantasy|-6,6
pair:^ fatto|-6,6
pair:^ fattura|2,-2
pair:^ fede|-6,6
pair:^ fee|4,-4
pair:^ ferry|3,-3
pair:^ festa|5,-5
pair:^ filo|-8,8
pair:^ filter|-12,12
pair:^ filtro|-8,8
pair:^ finished|-6,6
pair:^ finish|-9,9
pair:^ fire|12,-12
pair:^ first|7,-7
pair:^ fish|5,-5
pair:^ flash|-5,5
pair:^ flat|14,-14
pair:^ flights|7,-7
pair:^ flight|-6,6
pair:^ flowers|4,-4
pair:^ foam|-9,9
pair:^ focaccia|-5,5
pair:^ fondotinta|-11,11
pair:^ fondo|8,-8
pair:^ forbici|5,-5
pair:^ forno|-10,10
pair:^ french|-7,7
pair:^ fuel|3,-3
pair:^ full|9,-9
pair:^ funeral|-5,5
pair:^ funicolare|6,-6
pair:^ fusto|12,-12
pair:^ gamma|-8,8
pair:^ garage|-5,5
pair:^ gas|11,-11
pair:^ gate_code|-6,6
pair:^ gate|-17,17
pair:^ gel|3,-3
pair:^ gio|8,-8
pair:^ girato|-7,7
pair:^ giro|-7,7
pair:^ gli|-6,6
pair:^ goal|-5,5
pair:^ gold|9,-9
pair:^ golf|7,-7
pair:^ gomme|-5,5
pair:^ got|-1,1
pair:^ grad|7,-7
pair:^ grandad|4,-4
pair:^ grandpa|-5,5
pair:^ grant|7,-7
pair:^ gran|-5,5
pair:^ grasso|7,-7
pair:^ grout|-7,7
pair:^ guadagnati|-6,6
pair:^ guanti|-4,4
pair:^ had|3,-3
pair:^ half|8,-8
pair:^ hall|8,-8
pair:^ he|4,-4
pair:^ his|-8,8
pair:^ holiday|5,-5
pair:^ home|5,-5
pair:^ hostel|5,-5
pair:^ hot|-5,5
pair:^ house_deposit|6,-6
pair:^ house|-7,7
pair:^ ho|1,-1
pair:^ hrv|-5,5
pair:^ hydraulic|11,-11
pair:^ i_was_paid|5,-5
pair:^ ibuprofene|-6,6
pair:^ ibu|-10,10
pair:^ if|6,-6
pair:^ il|2,-2
pair:^ indennita|5,-5
pair:^ ingresso|-5,5
pair:^ into|-7,7
pair:^ invoiced|5,-5
pair:^ invoice|3,-3
pair:^ iris|7,-7
pair:^ it|-5,5
pair:^ i|-3,3
pair:^ jeans|-9,9
pair:^ job|-7,7
pair:^ jordan|6,-6
pair:^ jo|6,-6
pair:^ keep|14,-14
pair:^ key|12,-12
pair:^ kids|5,-5
pair:^ kirsty|7,-7
pair:^ kit|4,-4
pair:^ knee|8,-8
pair:^ lampadine|-5,5
pair:^ lamp|-10,10
pair:^ lana|-11,11
pair:^ landed|-6,6
pair:^ laptop|-7,7
pair:^ lashes|6,-6
pair:^ latte|-6,6
pair:^ lavaggio|5,-5
pair:^ lavanderia|5,-5
pair:^ la|-3,3
pair:^ learn|-9,9
pair:^ lecture|-8,8
pair:^ lego|6,-6
pair:^ let|5,-5
pair:^ lezioni|4,-4
pair:^ light|-6,6
pair:^ lisa|11,-11
pair:^ lista|6,-6
pair:^ littmann|8,-8
pair:^ loaded|-4,4
pair:^ load|6,-6
pair:^ locker|-3,3
pair:^ lock|9,-9
pair:^ locomotiva|7,-7
pair:^ lost|4,-4
pair:^ lotto|-7,7
pair:^ low|-7,7
pair:^ lo|-8,8
pair:^ lucchetto|-10,10
pair:^ luce|-4,4
pair:^ lucy|5,-5
pair:^ l|10,-10
pair:^ made|2,-2
pair:^ malta|-5,5
pair:^ mancano|-6,6
pair:^ mancia|7,-7
pair:^ mandata|4,-4
pair:^ mandato|5,-5
pair:^ manga|5,-5
pair:^ mason|-7,7
pair:^ materasso|7,-7
pair:^ melatonin|8,-8
pair:^ metano|5,-5
pair:^ meter|-9,9
pair:^ metro|8,-8
pair:^ metti|5,-5
pair:^ mi_hanno|-4,4
pair:^ mi_restano|-6,6
pair:^ minibus|6,-6
pair:^ mini|-6,6
pair:^ mio|-4,4
pair:^ missed|-7,7
pair:^ mi|10,-10
pair:^ model|6,-6
pair:^ monitor|-11,11
pair:^ monopattino|4,-4
pair:^ monzo|5,-5
pair:^ mooring|-12,12
pair:^ mortgage|5,-5
pair:^ moved|-1,1
pair:^ mr|-11,11
pair:^ mum|-7,7
pair:^ muta|5,-5
pair:^ my|-6,6
pair:^ m|8,-8
pair:^ navetta|-13,13
pair:^ need_to|8,-8
pair:^ nella|11,-11
pair:^ never|8,-8
pair:^ new|11,-11
pair:^ niente|5,-5
pair:^ night|-5,5
pair:^ noah|-11,11
pair:^ nobody|-4,4
pair:^ noleggio|4,-4
pair:^ nonna|-4,4
pair:^ non|2,-2
pair:^ not|12,-12
pair:^ number|7,-7
pair:^ nuova|-6,6
pair:^ nuovo|7,-7
pair:^ obiettivo|-5,5
pair:^ old|3,-3
pair:^ ombrello|5,-5
pair:^ only|-4,4
pair:^ on|-10,10
pair:^ order|4,-4
pair:^ ormeggio|-8,8
pair:^ oura|-8,8
pair:^ our|-4,4
pair:^ oven|-9,9
pair:^ overdraft|5,-5
pair:^ owe|4,-4
pair:^ pacchetto|5,-5
pair:^ pagato|1,-1
pair:^ paid|-1,1
pair:^ paint|-7,7
pair:^ pane|5,-5
pair:^ pantaloni|-6,6
pair:^ papa|8,-8
pair:^ paper|6,-6
pair:^ parcheggio|5,-5
pair:^ parking|3,-3
pair:^ passato|4,-4
pair:^ passed|5,-5
pair:^ pass|-11,11
pair:^ pasta|-10,10
pair:^ pastiglie|5,-5
pair:^ payment|-6,6
pair:^ payroll|-10,10
pair:^ pay|-7,7
pair:^ pedaggio|4,-4
pair:^ per|-1,1
pair:^ petrol|4,-4
pair:^ pettorale|-11,11
pair:^ phone|11,-11
pair:^ physio|-9,9
pair:^ piazzola|-7,7
pair:^ pin|-8,8
pair:^ pitch|-9,9
pair:^ poltrona|8,-8
pair:^ portfolio|7,-7
pair:^ posteggio|-7,7
pair:^ pranzo|5,-5
pair:^ prelevati|2,-2
pair:^ presa|-9,9
pair:^ presi|-4,4
pair:^ preso|-11,11
pair:^ preventivo|5,-5
pair:^ prev|9,-9
pair:^ pre|-7,7
pair:^ priced|4,-4
pair:^ prima_di|6,-6
pair:^ prima|10,-10
pair:^ printer|-12,12
pair:^ private|6,-6
pair:^ probate|-4,4
pair:^ propane|5,-5
pair:^ pub|-4,4
pair:^ pulled|-8,8
pair:^ putting|13,-13
pair:^ put|17,-17
pair:^ p|-11,11
pair:^ quasi|8,-8
pair:^ quiz|4,-4
pair:^ quota|2,-2
pair:^ quoted|2,-2
pair:^ radio|-7,7
pair:^ raise|7,-7
pair:^ ral|-11,11
pair:^ read|-8,8
pair:^ received|-4,4
pair:^ recruiter|11,-11
pair:^ refund|2,-2
pair:^ refused|6,-6
pair:^ reperibilita|9,-9
pair:^ resa|-15,15
pair:^ reserved|-7,7
pair:^ reso|-10,10
pair:^ resting|-5,5
pair:^ retention|-6,6
pair:^ revisione|3,-3
pair:^ ricevuti|-4,4
pair:^ rifiutato|-5,5
pair:^ rimborso|2,-2
pair:^ ring_light|6,-6
pair:^ rinnovo|3,-3
pair:^ ritirati|3,-3
pair:^ ritirato|-5,5
pair:^ ritiro|5,-5
pair:^ rob|7,-7
pair:^ roof|-9,9
pair:^ room|7,-7
pair:^ rosa|7,-7
pair:^ rose|-7,7
pair:^ rtx|7,-7
pair:^ rugby|-6,6
pair:^ run|-7,7
pair:^ said|18,-18
pair:^ salary|5,-5
pair:^ saldato|-8,8
pair:^ saldo|7,-7
pair:^ sale|-9,9
pair:^ saved|-9,9
pair:^ save|10,-10
pair:^ scala|8,-8
pair:^ scarpe|-7,7
pair:^ scarponi|6,-6
pair:^ sci|5,-5
pair:^ sconto|-9,9
pair:^ scored|-5,5
pair:^ scrap|-5,5
pair:^ scuola|7,-7
pair:^ seconda|5,-5
pair:^ sedia|9,-9
pair:^ seen|4,-4
pair:^ segna|5,-5
pair:^ sell|-6,6
pair:^ servono|7,-7
pair:^ se|7,-7
pair:^ shampoo|-7,7
pair:^ shed|12,-12
pair:^ she|-6,6
pair:^ shoes|-4,4
pair:^ shutter|-6,6
pair:^ signora|-8,8
pair:^ sim|4,-4
pair:^ ski_pass|10,-10
pair:^ skip|-6,6
pair:^ sofa|-9,9
pair:^ sofia|6,-6
pair:^ sold|-5,5
pair:^ spent|-7,7
pair:^ spesi|3,-3
pair:^ split|-7,7
pair:^ sponsor|8,-8
pair:^ spostato|-7,7
pair:^ spotify|-4,4
pair:^ stage|7,-7
pair:^ staging|-8,8
pair:^ stagionale|4,-4
pair:^ stair|-6,6
pair:^ stampa|6,-6
pair:^ standing_desk|8,-8
pair:^ stand|-16,16
pair:^ stanza|-3,3
pair:^ stivali|-9,9
pair:^ storage_unit|-12,12
pair:^ store|5,-5
pair:^ sto|7,-7
pair:^ stuck|-4,4
pair:^ studio|-11,11
pair:^ sub|-10,10
pair:^ sugar|-8,8
pair:^ sulla|9,-9
pair:^ sul|11,-11
pair:^ super|-6,6
pair:^ supplier|-9,9
pair:^ su|9,-9
pair:^ tablet|-5,5
pair:^ tachipirina|6,-6
pair:^ tagliando|5,-5
pair:^ taglia|8,-8
pair:^ taglio|5,-5
pair:^ take|-6,6
pair:^ tappi|7,-7
pair:^ targa|-9,9
pair:^ target|-6,6
pair:^ tartufo|-9,9
pair:^ teacher|-6,6
pair:^ tea|7,-7
pair:^ telecaster|8,-8
pair:^ term|7,-7
pair:^ tessera|5,-5
pair:^ te|7,-7
pair:^ that|12,-12
pair:^ there|9,-9
pair:^ thermal|6,-6
pair:^ they_want|5,-5
pair:^ they|2,-2
pair:^ the|-3,3
pair:^ threw|-5,5
pair:^ ticket|-13,13
pair:^ till|13,-13
pair:^ tim|-6,6
pair:^ tinta|-8,8
pair:^ tipped|-8,8
pair:^ tips|-10,10
pair:^ tip|-10,10
pair:^ toefl|-9,9
pair:^ told|12,-12
pair:^ toner|-11,11
pair:^ took|-6,6
pair:^ torta|5,-5
pair:^ track|7,-7
pair:^ traghetto|5,-5
pair:^ trainers|-7,7
pair:^ train|-4,4
pair:^ transfer|7,-7
pair:^ trasferiti|3,-3
pair:^ travel|5,-5
pair:^ treno|-3,3
pair:^ tubo|-8,8
pair:^ turno|4,-4
pair:^ tuta|-6,6
pair:^ tv|7,-7
pair:^ ultimo|-11,11
pair:^ umidita|-7,7
pair:^ una|14,-14
pair:^ un|7,-7
pair:^ uscita|6,-6
pair:^ u|-9,9
pair:^ vaccino|5,-5
pair:^ van|-4,4
pair:^ vendor|6,-6
pair:^ vinile|5,-5
pair:^ visa|-10,10
pair:^ visita|-4,4
pair:^ visto|-6,6
pair:^ vodafone|7,-7
pair:^ volevo|6,-6
pair:^ volo|-3,3
pair:^ vorrei|4,-4
pair:^ wages|3,-3
pair:^ waiting_for|-7,7
pair:^ walk|-7,7
pair:^ wallet|7,-7
pair:^ want_to|-3,3
pair:^ ward|-6,6
pair:^ warhammer|7,-7
pair:^ wash|-7,7
pair:^ was|5,-5
pair:^ water|8,-8
pair:^ wedding|3,-3
pair:^ weighed_in|6,-6
pair:^ we|4,-4
pair:^ wifi|-4,4
pair:^ wool|-6,6
pair:^ work|3,-3
pair:^ wrote|-7,7
pair:^ x|4,-4
pair:^ yard|5,-5
pair:^ zelle|4,-4
pair:^ zoe|-6,6
pair:^ zoo|6,-6
pair:a #|-13,13
pair:a 4|-8,8
pair:a <price>|2,-2
pair:a <read>|-4,4
pair:a casa|2,-2
pair:a cena|-10,10
pair:a cheque|4,-4
pair:a coat|5,-5
pair:a colazione|-13,13
pair:a colleague|-8,8
pair:a customer|-2,2
pair:a gift|-7,7
pair:a little|-7,7
pair:a loan|5,-5
pair:a mamma|8,-8
pair:a meno|-10,10
pair:a me|4,-4
pair:a mia|-7,7
pair:a mio|3,-3
pair:a noleggio|5,-5
pair:a pranzo|-5,5
pair:a price|-7,7
pair:a quote|11,-11
pair:a refund|-6,6
pair:a riposo|-6,6
pair:a scratchcard|6,-6
pair:a secco|-6,6
pair:a set|10,-10
pair:a tavola|-10,10
pair:a un|-6,6
pair:a week|8,-8
pair:a year|7,-7
pair:a_testa ^|-4,4
pair:abbiamo preso|4,-4
pair:account <price>|3,-3
pair:account ^|2,-2
pair:accreditati <price>|3,-3
pair:acqua #|5,-5
pair:acqua <price>|8,-8
pair:acqua del|-8,8
pair:addebitato <price>|4,-4
pair:advertised at|6,-6
pair:affitto ^|4,-4
pair:after <price>|-11,11
pair:after all|14,-14
pair:after lunch|-8,8
pair:after the|11,-11
pair:air_fryer at|7,-7
pair:airwrap <price>|5,-5
pair:al <price>|-16,16
pair:al banco|10,-10
pair:al canile|-6,6
pair:al cliente|4,-4
pair:al mercatino|-9,9
pair:al mercato|5,-5
pair:al mese|11,-11
pair:al vicino|4,-4
pair:al_chilo ^|-5,5
pair:al_giorno ,|-7,7
pair:al_giorno ^|6,-6
pair:alarm <price>|-9,9
pair:all <price>|-13,13
pair:all ^|7,-7
pair:all asta|7,-7
pair:all night|-8,8
pair:all_in ^|6,-6
pair:alla fine|4,-4
pair:alla maturita|-6,6
pair:alla posta|4,-4
pair:alla sua|6,-6
pair:allarme <price>|-13,13
pair:alle <read>|-4,4
pair:almeno <price>|3,-3
pair:alto <price>|-18,18
pair:alzare a|21,-21
pair:am <price>|-4,4
pair:an <price>|-5,5
pair:ancora <price>|7,-7
pair:ancora la|-5,5
pair:and #|-5,5
pair:and <price>|-12,12
pair:and <read>|-3,3
pair:and a|-5,5
pair:and had|4,-4
pair:and i|2,-2
pair:and not|-8,8
pair:and now|-4,4
pair:and only|-5,5
pair:and she|-3,3
pair:and still|-9,9
pair:and then|4,-4
pair:and they|-5,5
pair:and the|-9,9
pair:and took|-11,11
pair:and we|-11,11
pair:andata_e_ritorno <price>|7,-7
pair:andato a|6,-6
pair:anni <price>|-5,5
pair:anno ,|6,-6
pair:anno .|-6,6
pair:another <price>|7,-7
pair:april ^|7,-7
pair:are <price>|3,-3
pair:are a|-13,13
pair:around <price>|7,-7
pair:arrivare a|-10,10
pair:arrivati <price>|3,-3
pair:arrivato <price>|5,-5
pair:arrivato ^|3,-3
pair:arrivato il|-14,14
pair:arrived ^|-5,5
pair:aspetto che|6,-6
pair:at #|-13,13
pair:at <price>|2,-2
pair:at <read>|5,-5
pair:at age|-8,8
pair:at aldi|10,-10
pair:at a|-4,4
pair:at bingo|8,-8
pair:at no|-5,5
pair:at the|5,-5
pair:ate <price>|-5,5
pair:aula <price>|-8,8
pair:aumento di|5,-5
pair:auto <price>|5,-5
pair:ava s|9,-9
pair:avuto <price>|4,-4
pair:away .|7,-7
pair:az <price>|-12,12
pair:b #|-3,3
pair:b <price>|-4,4
pair:b ^|-9,9
pair:back .|-5,5
pair:back <price>|8,-8
pair:back at|-5,5
pair:back door|-9,9
pair:back for|6,-6
pair:back on|4,-4
pair:back to|-4,4
pair:bag ^|-5,5
pair:bags <price>|3,-3
pair:bags of|-4,4
pair:bait <price>|9,-9
pair:balance <price>|3,-3
pair:balloons <price>|-7,7
pair:bank <price>|6,-6
pair:bank ^|-2,2
pair:bar <price>|3,-3
pair:bar ^|-5,5
pair:barca <price>|6,-6
pair:base d|10,-10
pair:battery <price>|6,-6
pair:bay #|-8,8
pair:beans <price>|-6,6
pair:bed <price>|-5,5
pair:been #|-8,8
pair:been <price>|-9,9
pair:before <price>|-10,10
pair:before <read>|7,-7
pair:before im|-9,9
pair:before the|-5,5
pair:before_i_m <price>|-6,6
pair:before_i_turn <price>|-9,9
pair:behind the|-5,5
pair:below <price>|7,-7
pair:benzina <price>|6,-6
pair:bianco <price>|11,-11
pair:bici di|-10,10
pair:bid <price>|5,-5
pair:biglietto da|6,-6
pair:billed <price>|-7,7
pair:bilocale <price>|-7,7
pair:bimbi <price>|-6,6
pair:bingo ^|6,-6
pair:birra <price>|4,-4
pair:blanket <price>|9,-9
pair:blew <price>|6,-6
pair:block of|7,-7
pair:board <price>|-4,4
pair:boat <price>|11,-11
pair:booked ^|-10,10
pair:boots <price>|-20,20
pair:boots ^|8,-8
pair:bought a|11,-11
pair:bought her|-5,5
pair:bowling <price>|-7,7
pair:box <price>|-3,3
pair:box of|8,-8
pair:boxes <price>|9,-9
pair:bread <price>|6,-6
pair:break <price>|-12,12
pair:bridal party|-9,9
pair:brother <price>|8,-8
pair:brunch <price>|6,-6
pair:buffer ^|9,-9
pair:buono da|7,-7
pair:bus #|-8,8
pair:bus <price>|-11,11
pair:bus to|-7,7
pair:bus_pass <price>|5,-5
pair:busta <price>|-7,7
pair:busta ^|10,-10
pair:buy a|6,-6
pair:buy the|8,-8
pair:by <price>|-15,15
pair:by <read>|2,-2
pair:by a|6,-6
pair:by for|7,-7
pair:by next|-5,5
pair:by_summer ^|-8,8
pair:c era|6,-6
pair:cabina <price>|-5,5
pair:caffe <price>|2,-2
pair:caffe e|4,-4
pair:calibro <price>|-10,10
pair:cambiati <price>|-8,8
pair:came back|-7,7
pair:came_in <price>|8,-8
pair:came_in at|5,-5
pair:came_out ^|-12,12
pair:came_to <price>|7,-7
pair:camera <price>|-5,5
pair:camera ^|-9,9
pair:camera for|6,-6
pair:camp <price>|9,-9
pair:cans at|-8,8
pair:cantina <price>|-6,6
pair:capo <price>|-5,5
pair:card .|-6,6
pair:card <price>|5,-5
pair:card ^|3,-3
pair:cards <price>|5,-5
pair:cargo bike|9,-9
pair:caricati <price>|-8,8
pair:caricato <price>|-6,6
pair:carta .|-7,7
pair:casa .|5,-5
pair:casa <price>|11,-11
pair:casa mia|-9,9
pair:cash ^|8,-8
pair:cassa <price>|-11,11
pair:cassa di|6,-6
pair:cena .|-6,6
pair:cena ^|8,-8
pair:cena in|-6,6
pair:certificate <price>|6,-6
pair:changed my|11,-11
pair:charge <price>|9,-9
pair:charged ^|5,-5
pair:charged my|-8,8
pair:charges <price>|7,-7
pair:che devo|5,-5
pair:che ho|2,-2
pair:check for|6,-6
pair:chews <price>|8,-8
pair:chiara <price>|-6,6
pair:chiede <price>|8,-8
pair:chiedo <price>|12,-12
pair:chiedono <price>|3,-3
pair:chiesto <price>|12,-12
pair:ci ho|6,-6
pair:ci sono|7,-7
pair:ci_hanno dato|-6,6
pair:ci_vogliono <price>|-7,7
pair:civico #|7,-7
pair:civico <price>|-7,7
pair:client <price>|4,-4
pair:client ^|-6,6
pair:cliente <price>|-7,7
pair:cliente vuole|6,-6
pair:clienti <price>|5,-5
pair:clinic .|-9,9
pair:club ,|-6,6
pair:club <price>|6,-6
pair:cm ,|-10,10
pair:coach <price>|-9,9
pair:coat <price>|7,-7
pair:coat for|6,-6
pair:code for|-12,12
pair:codice del|-5,5
pair:colazione .|-11,11
pair:colesterolo <price>|-6,6
pair:collana da|7,-7
pair:collect <price>|6,-6
pair:collected <price>|-4,4
pair:collection ^|5,-5
pair:collega mi_deve|-7,7
pair:come to|5,-5
pair:comes out|8,-8
pair:compleanno .|-5,5
pair:comprato una|5,-5
pair:con #|-2,2
pair:con <price>|-10,10
pair:con i|-7,7
pair:con la|-7,7
pair:con le|5,-5
pair:con lo|5,-5
pair:con paypal|5,-5
pair:con un|-4,4
pair:contanti in|5,-5
pair:conto <price>|2,-2
pair:conto ^|4,-4
pair:conto delle|-5,5
pair:corsa ^|-16,16
pair:corso <price>|-12,12
pair:corso di|2,-2
pair:corso oss|9,-9
pair:cost <price>|10,-10
pair:costa <price>|7,-7
pair:costato <price>|7,-7
pair:costs <price>|5,-5
pair:could be|8,-8
pair:count <price>|-8,8
pair:course <price>|15,-15
pair:course ^|7,-7
pair:cover <price>|6,-6
pair:coworking desk|-6,6
pair:cream <price>|6,-6
pair:credit score|-7,7
pair:cucina <price>|-6,6
pair:customer s|10,-10
pair:cut <price>|5,-5
pair:d <price>|-5,5
pair:d be|5,-5
pair:da #|1,-1
pair:da <price>|-2,2
pair:da <read>|-12,12
pair:da aprile|10,-10
pair:da fare|-14,14
pair:da gennaio|6,-6
pair:da mamma|-6,6
pair:da parte|9,-9
pair:da portare|9,-9
pair:da rinnovare|7,-7
pair:da un|4,-4
pair:dad .|6,-6
pair:dad <price>|6,-6
pair:dal #|9,-9
pair:dal <price>|-14,14
pair:dal mio|6,-6
pair:dalla nonna|5,-5
pair:dati <price>|5,-5
pair:dato <price>|1,-1
pair:dato il|-6,6
pair:dato i|5,-5
pair:day ,|-4,4
pair:day .|3,-3
pair:day <price>|-5,5
pair:day ^|-7,7
pair:days <price>|6,-6
pair:days ^|3,-3
pair:debito di|5,-5
pair:decided against|8,-8
pair:deck #|-7,7
pair:dei #|7,-7
pair:dei <price>|-9,9
pair:del #|2,-2
pair:del <price>|-31,31
pair:del <read>|7,-7
pair:del box|-9,9
pair:del cancello|-5,5
pair:del cinema|-8,8
pair:del cliente|4,-4
pair:del corso|4,-4
pair:del gas|4,-4
pair:del libro|-6,6
pair:del mese|-3,3
pair:del mio|8,-8
pair:del nonno|-8,8
pair:delivery ^|5,-5
pair:dell acqua|-5,5
pair:dell anno|8,-8
pair:della canonica|-7,7
pair:della luce|4,-4
pair:delle <read>|6,-6
pair:deposit of|8,-8
pair:deposited <price>|3,-3
pair:deposito ,|-8,8
pair:desk .|-4,4
pair:desk <price>|-17,17
pair:desk ^|12,-12
pair:detto <price>|17,-17
pair:detto no|7,-7
pair:deve <price>|2,-2
pair:deve ancora|4,-4
pair:devo <price>|10,-10
pair:di #|7,-7
pair:di <price>|6,-6
pair:di <read>|11,-11
pair:di affitto|4,-4
pair:di casa|-8,8
pair:di cemento|-9,9
pair:di contributi|-7,7
pair:di corsa|-13,13
pair:di farina|-8,8
pair:di gasolio|4,-4
pair:di italiano|-5,5
pair:di leo|-8,8
pair:di luce|5,-5
pair:di mamma|-7,7
pair:di mance|4,-4
pair:di paghetta|6,-6
pair:di papa|-3,3
pair:di piu|-5,5
pair:di pomodoro|-6,6
pair:di preventivo|5,-5
pair:di sicurezza|-6,6
pair:di stacco|-9,9
pair:di un|4,-4
pair:di vino|7,-7
pair:dice <price>|9,-9
pair:did <price>|-5,5
pair:did a|-4,4
pair:did not|11,-11
pair:did the|-6,6
pair:diesel <price>|6,-6
pair:dinner ^|6,-6
pair:dinner for|-8,8
pair:do the|5,-5
pair:doccia <price>|-10,10
pair:donation <price>|4,-4
pair:done ,|-11,11
pair:door <price>|-10,10
pair:door ^|-5,5
pair:door is|-10,10
pair:dopo #|3,-3
pair:dopo il|-9,9
pair:dopo le|-10,10
pair:down .|-4,4
pair:down for|-8,8
pair:down the|5,-5
pair:down to|8,-8
pair:drank <price>|-6,6
pair:drew <price>|-8,8
pair:dropped to|-6,6
pair:due ,|-8,8
pair:due <read>|3,-3
pair:due by|-2,2
pair:due in|2,-2
pair:dues <price>|2,-2
pair:dyson airwrap|6,-6
pair:e <price>|-9,9
pair:e alla|-10,10
pair:e al|-9,9
pair:e arrivato|5,-5
pair:e a|-5,5
pair:e costata|2,-2
pair:e costato|3,-3
pair:e ho|1,-1
pair:e il|-14,14
pair:e la|-11,11
pair:e l|3,-3
pair:e mi|-3,3
pair:e non|-2,2
pair:e partito|-7,7
pair:e patatine|5,-5
pair:e stata|3,-3
pair:e stato|5,-5
pair:e una|-10,10
pair:e un|-4,4
pair:e_di <price>|3,-3
pair:each ^|9,-9
pair:early ^|-7,7
pair:earn <price>|4,-4
pair:earned <price>|2,-2
pair:earns <price>|15,-15
pair:emergency_fund ^|5,-5
pair:end of|5,-5
pair:ends <price>|-21,21
pair:entrati <price>|5,-5
pair:entro <read>|-4,4
pair:entro fine|-7,7
pair:entro il|11,-11
pair:entro l|-6,6
pair:entry <price>|-6,6
pair:era <price>|-3,3
pair:era la|-6,6
pair:eravamo <price>|-6,6
pair:errore <price>|-13,13
pair:est <price>|8,-8
pair:estimated <price>|8,-8
pair:exam <price>|-4,4
pair:exit <price>|-6,6
pair:eyes <price>|7,-7
pair:fantacalcio <price>|-7,7
pair:fare <price>|-12,12
pair:fare la|5,-5
pair:farina <price>|-5,5
pair:fatte <price>|-6,6
pair:fatti <price>|-9,9
pair:fatto <price>|-13,13
pair:fatto il|4,-4
pair:fatto un|5,-5
pair:fatturare <price>|5,-5
pair:fee <price>|7,-7
pair:fees <price>|2,-2
pair:ferry to|5,-5
pair:fiera <price>|6,-6
pair:figlia <price>|-5,5
pair:figlia ha|5,-5
pair:figlio ha|-7,7
pair:filter <price>|8,-8
pair:filter is|-7,7
pair:filtri <price>|5,-5
pair:finally ^|-6,6
pair:fine <read>|-2,2
pair:fine on|9,-9
pair:first aid|5,-5
pair:first edition|5,-5
pair:fix the|-7,7
pair:flat ^|-11,11
pair:flex <price>|-5,5
pair:flight <price>|-9,9
pair:flight is|-7,7
pair:flight to|15,-15
pair:flights to|5,-5
pair:flour <price>|-7,7
pair:focaccia ^|-8,8
pair:follia ^|14,-14
pair:for #|5,-5
pair:for <price>|-2,2
pair:for <read>|-18,18
pair:for an|5,-5
pair:for a|8,-8
pair:for babysitting|12,-12
pair:for both|5,-5
pair:for dinner|5,-5
pair:for her|14,-14
pair:for his_birthday|5,-5
pair:for his|8,-8
pair:for its|-9,9
pair:for lunch|4,-4
pair:for my|-5,5
pair:for sale|9,-9
pair:for the|-3,3
pair:for work|6,-6
pair:forno <price>|-9,9
pair:found a|-6,6
pair:from <price>|-13,13
pair:from <read>|-7,7
pair:from april|6,-6
pair:from dad|-5,5
pair:from her|6,-6
pair:from me|2,-2
pair:from my|5,-5
pair:from the|-2,2
pair:front <price>|-10,10
pair:full day|13,-13
pair:fund <price>|4,-4
pair:fund ^|4,-4
pair:g <price>|8,-8
pair:gas <price>|7,-7
pair:gas ^|4,-4
pair:gas was|6,-6
pair:gate <price>|-5,5
pair:gauge <price>|-11,11
pair:gave <price>|1,-1
pair:gave a|7,-7
pair:gave her|7,-7
pair:gave him|-7,7
pair:gave me|-6,6
pair:gave my|5,-5
pair:gave the|2,-2
pair:gave us|-6,6
pair:gb <price>|4,-4
pair:get <price>|13,-13
pair:get my|-9,9
pair:get the|-3,3
pair:giorni <price>|4,-4
pair:giorni di|-9,9
pair:giorno #|-4,4
pair:giorno <price>|-7,7
pair:girato <price>|-9,9
pair:gita a|-8,8
pair:give <price>|4,-4
pair:gli stivali|5,-5
pair:gloves <price>|-3,3
pair:goal <price>|-9,9
pair:goes_up_to <price>|-12,12
pair:going_for <price>|5,-5
pair:going_to <price>|18,-18
pair:gone ^|5,-5
pair:good for|-9,9
pair:got #|6,-6
pair:got <price>|-5,5
pair:got a|2,-2
pair:got my|12,-12
pair:grande <price>|-14,14
pair:groceries ^|5,-5
pair:gt <price>|-7,7
pair:guadagna <price>|4,-4
pair:guadagnati <price>|-5,5
pair:guanti <price>|9,-9
pair:guide <price>|8,-8
pair:h <read>|5,-5
pair:ha avuto|9,-9
pair:ha chiesto|-5,5
pair:ha comprato|3,-3
pair:ha dato|7,-7
pair:ha fatto|-5,5
pair:ha mandato|-7,7
pair:ha pagato|3,-3
pair:ha perso|12,-12
pair:ha speso|9,-9
pair:ha venduto|5,-5
pair:ha vinto|3,-3
pair:had #|4,-4
pair:had <price>|-6,6
pair:had a|5,-5
pair:had my|7,-7
pair:had the|6,-6
pair:has <price>|5,-5
pair:has a|-7,7
pair:has_to be|-7,7
pair:have <price>|2,-2
pair:have not|-5,5
pair:he s|6,-6
pair:hedge .|6,-6
pair:helmet <price>|-8,8
pair:her <price>|10,-10
pair:here ^|-12,12
pair:him <price>|6,-6
pair:him ^|6,-6
pair:him a|-6,6
pair:hire <price>|5,-5
pair:his <price>|13,-13
pair:hit <price>|-11,11
pair:ho #|12,-12
pair:ho <price>|11,-11
pair:ho caricato|-7,7
pair:ho comprato|1,-1
pair:ho dato|8,-8
pair:ho detto|5,-5
pair:ho fatto|7,-7
pair:ho inviato|-5,5
pair:ho mandato|-5,5
pair:ho messo|-4,4
pair:ho pagato|3,-3
pair:ho portato|-3,3
pair:ho preso|-4,4
pair:ho rifiutato|10,-10
pair:ho saldato|-6,6
pair:ho solo|6,-6
pair:ho speso|-3,3
pair:ho_chiesto <price>|5,-5
pair:home <price>|6,-6
pair:home with|5,-5
pair:hoodie <price>|4,-4
pair:hotel <price>|5,-5
pair:house <price>|-6,6
pair:house ^|6,-6
pair:house in|7,-7
pair:i #|-4,4
pair:i <price>|2,-2
pair:i asked|5,-5
pair:i bought|-2,2
pair:i cani|-7,7
pair:i cant|5,-5
pair:i charged|-9,9
pair:i could|5,-5
pair:i d_like_to|-10,10
pair:i did|-5,5
pair:i d|6,-6
pair:i earned|-4,4
pair:i found|-5,5
pair:i gave|3,-3
pair:i got|-8,8
pair:i had|-5,5
pair:i have|3,-3
pair:i jeans|8,-8
pair:i like|7,-7
pair:i ll|9,-9
pair:i m|-11,11
pair:i owe|4,-4
pair:i paid|-5,5
pair:i primi|-7,7
pair:i saw|8,-8
pair:i sent|-6,6
pair:i sold|-3,3
pair:i spent|-2,2
pair:i suoi|7,-7
pair:i ve_got|-5,5
pair:i ve|10,-10
pair:i voli|10,-10
pair:i want|6,-6
pair:i won|-2,2
pair:i_miei <price>|-6,6
pair:i_was_paid <price>|5,-5
pair:ibuprofen <price>|-11,11
pair:ibuprofene <price>|-7,7
pair:ielts <price>|-8,8
pair:il #|-8,8
pair:il <price>|-23,23
pair:il <read>|15,-15
pair:il banco|-11,11
pair:il biglietto|7,-7
pair:il bonifico|4,-4
pair:il calzolaio|5,-5
pair:il capo|5,-5
pair:il cliente|3,-3
pair:il codice|-7,7
pair:il contatore|-9,9
pair:il conto|-4,4
pair:il corso|5,-5
pair:il debito|5,-5
pair:il divano|-7,7
pair:il dottore|-4,4
pair:il giro|5,-5
pair:il gommista|7,-7
pair:il latte|5,-5
pair:il matrimonio|5,-5
pair:il mese|3,-3
pair:il mio|4,-4
pair:il notaio|-8,8
pair:il numero|-7,7
pair:il pacco|-4,4
pair:il parcheggio|-6,6
pair:il premio|7,-7
pair:il preventivo|4,-4
pair:il progetto|-6,6
pair:il regalo|4,-4
pair:il rimborso|-12,12
pair:il sacco|-6,6
pair:il signor|6,-6
pair:il telecomando|-9,9
pair:il telefono|-4,4
pair:il tetto|3,-3
pair:il treno|-8,8
pair:il vicino|5,-5
pair:im <price>|-9,9
pair:in #|-2,2
pair:in ,|-4,4
pair:in .|10,-10
pair:in <price>|-7,7
pair:in <read>|-8,8
pair:in ^|6,-6
pair:in april|10,-10
pair:in argos|7,-7
pair:in banca|3,-3
pair:in busta|11,-11
pair:in camera|-6,6
pair:in carbonio|8,-8
pair:in cassa|4,-4
pair:in farmacia|8,-8
pair:in fiera|6,-6
pair:in it|6,-6
pair:in june|-7,7
pair:in macchina|-7,7
pair:in mano|10,-10
pair:in may|-7,7
pair:in my|-6,6
pair:in pensione|-16,16
pair:in piu|8,-8
pair:in pocket_money|7,-7
pair:in posta|4,-4
pair:in savings|5,-5
pair:in spring|6,-6
pair:in tasca|7,-7
pair:in una|3,-3
pair:in vegas|8,-8
pair:in via|-6,6
pair:in week|-9,9
pair:in_tutto ^|-7,7
pair:incassati <price>|2,-2
pair:incassato <price>|-5,5
pair:ingressi <price>|-5,5
pair:internet <price>|3,-3
pair:into a|-7,7
pair:into my|2,-2
pair:into the|3,-3
pair:inviato <price>|-4,4
pair:invoiced the|4,-4
pair:io <price>|7,-7
pair:is #|-13,13
pair:is <price>|6,-6
pair:is about|-12,12
pair:is at|-14,14
pair:is a|-24,24
pair:is behind|5,-5
pair:is due|3,-3
pair:is in|-6,6
pair:is number|-7,7
pair:is paid|4,-4
pair:is the|-17,17
pair:is to|-4,4
pair:it .|2,-2
pair:it ^|4,-4
pair:it back|-7,7
pair:it for|3,-3
pair:it is|5,-5
pair:it s|-6,6
pair:it was|-12,12
pair:iva ^|6,-6
pair:jeans ,|12,-12
pair:jeans <price>|-6,6
pair:job ^|8,-8
pair:job at|-6,6
pair:june ^|-9,9
pair:kebab <price>|6,-6
pair:kg <price>|5,-5
pair:kim :|4,-4
pair:kit <price>|6,-6
pair:kitchen .|6,-6
pair:klarna <price>|5,-5
pair:l <price>|-4,4
pair:l <read>|-6,6
pair:l affitto|6,-6
pair:l albergo|3,-3
pair:l anno|10,-10
pair:l auto|6,-6
pair:l esame|6,-6
pair:l f_24|-5,5
pair:l ha|-5,5
pair:l ho|13,-13
pair:l_ora ^|6,-6
pair:l_una ^|4,-4
pair:l_uno ^|4,-4
pair:la <price>|-21,21
pair:la banca|-5,5
pair:la bici|9,-9
pair:la caldaia|-4,4
pair:la classe|5,-5
pair:la collega|4,-4
pair:la coppia|6,-6
pair:la ditta|4,-4
pair:la festa|-11,11
pair:la fibra|-5,5
pair:la friggitrice|6,-6
pair:la laurea|4,-4
pair:la legna|7,-7
pair:la luce|-4,4
pair:la maestra|-6,6
pair:la media|-7,7
pair:la mia|7,-7
pair:la minima|-5,5
pair:la moto|-9,9
pair:la paga|10,-10
pair:la palestra|7,-7
pair:la pensione|5,-5
pair:la promozione|6,-6
pair:la quota|5,-5
pair:la rata|4,-4
pair:la riparazione|5,-5
pair:la sala|5,-5
pair:la sera|-11,11
pair:la settimana|8,-8
pair:la stagione|8,-8
pair:la sua|6,-6
pair:la tata|7,-7
pair:la tenda|-10,10
pair:la zia|6,-6
pair:labels <price>|6,-6
pair:laboratorio ,|-5,5
pair:laboratorio <price>|9,-9
pair:laid <price>|-6,6
pair:lampadine e|-10,10
pair:laptop ^|8,-8
pair:lasciato <price>|2,-2
pair:lasciato a|6,-6
pair:lashes done|7,-7
pair:laurea <price>|5,-5
pair:ldl <price>|-4,4
pair:le <price>|-12,12
pair:le pile|-6,6
pair:le scarpe|11,-11
pair:league <price>|8,-8
pair:leave <price>|-6,6
pair:left <price>|-6,6
pair:left for|6,-6
pair:left the|4,-4
pair:leggere <price>|-9,9
pair:leo <price>|-11,11
pair:letto <price>|-15,15
pair:lezione <price>|-12,12
pair:lezioni di|7,-7
pair:li ho|2,-2
pair:library <price>|7,-7
pair:like is|7,-7
pair:lima <price>|6,-6
pair:line <price>|8,-8
pair:litri <price>|5,-5
pair:littmann <price>|8,-8
pair:livello #|-9,9
pair:livello <price>|12,-12
pair:lo studio|-7,7
pair:loaded <price>|-4,4
pair:lock <price>|-8,8
pair:locker #|8,-8
pair:locker <price>|-11,11
pair:lodged <price>|5,-5
pair:loft conversion|6,-6
pair:lol ^|5,-5
pair:lost <price>|7,-7
pair:lot <price>|-12,12
pair:lotto #|-8,8
pair:lotto <price>|-5,5
pair:luce <price>|-3,3
pair:lunch ^|6,-6
pair:m #|12,-12
pair:m <price>|-7,7
pair:ma non|5,-5
pair:macchina ^|-5,5
pair:macellaio <price>|5,-5
pair:machine <price>|20,-20
pair:made <price>|3,-3
pair:made a|5,-5
pair:magazzino <price>|-6,6
pair:makes <price>|14,-14
pair:mamma <price>|-9,9
pair:mamma ^|7,-7
pair:mance ^|6,-6
pair:mandato <price>|-1,1
pair:mano ^|10,-10
pair:mark <price>|-9,9
pair:market ^|11,-11
pair:mason s|-10,10
pair:matrimonio ^|-7,7
pair:maturato <price>|7,-7
pair:max <price>|-8,8
pair:maybe ^|8,-8
pair:me .|5,-5
pair:me <price>|6,-6
pair:me ^|-3,3
pair:me and|7,-7
pair:me a|-8,8
pair:me for|6,-6
pair:me in|-6,6
pair:me la|10,-10
pair:me l|-5,5
pair:melatonin <price>|6,-6
pair:meno <price>|-5,5
pair:meno di|6,-6
pair:mensile <price>|3,-3
pair:mese ,|3,-3
pair:mese .|-9,9
pair:mese <price>|-9,9
pair:mese ^|-5,5
pair:mese con|5,-5
pair:mese di|4,-4
pair:mese prossimo|5,-5
pair:mettere_da_parte <price>|7,-7
pair:metto <price>|12,-12
pair:metto a|9,-9
pair:mi sono|9,-9
pair:mi_deve <price>|-5,5
pair:mi_deve ancora|8,-8
pair:mi_ha dato|-6,6
pair:mi_ha fatto|4,-4
pair:mi_ha messo|-4,4
pair:mi_ha_ridato <price>|3,-3
pair:mi_hanno dato|-3,3
pair:mia cugina|4,-4
pair:mia figlia|-2,2
pair:mia madre|-8,8
pair:mia moglie|4,-4
pair:mia sorella|5,-5
pair:middle of|10,-10
pair:milano <price>|-11,11
pair:minus <price>|-9,9
pair:mio amico|5,-5
pair:mio cognato|-5,5
pair:mio conto|1,-1
pair:mio cugino|-4,4
pair:mio figlio|4,-4
pair:mio nipote|-5,5
pair:mio vecchio|-6,6
pair:misura #|-8,8
pair:model <price>|-18,18
pair:modello <price>|-9,9
pair:monitor #|11,-11
pair:month #|4,-4
pair:month ,|6,-6
pair:month .|6,-6
pair:month ^|-5,5
pair:morta ^|-7,7
pair:moved <price>|6,-6
pair:moved my|-7,7
pair:moved to|-5,5
pair:mum <price>|3,-3
pair:museum .|10,-10
pair:my #|7,-7
pair:my <price>|-3,3
pair:my account|3,-3
pair:my aunt|8,-8
pair:my brother|4,-4
pair:my card|3,-3
pair:my cousin|13,-13
pair:my daughter|3,-3
pair:my flatmate|4,-4
pair:my grandson|5,-5
pair:my neighbour|8,-8
pair:my nephew|4,-4
pair:my niece|-5,5
pair:my own|-4,4
pair:my phone|-14,14
pair:my quote|10,-10
pair:my seat|-8,8
pair:my sister|3,-3
pair:my ticket|-8,8
pair:my wife|-4,4
pair:myself .|-5,5
pair:n .|-4,4
pair:nascita <price>|6,-6
pair:natale <price>|6,-6
pair:ne restano|-10,10
pair:need <price>|5,-5
pair:need_to pay|4,-4
pair:needs a|-9,9
pair:needs_to be|-6,6
pair:negozio <price>|3,-3
pair:negozio ^|-5,5
pair:neighbour ,|5,-5
pair:nella busta|5,-5
pair:neri <price>|8,-8
pair:new #|5,-5
pair:new ^|8,-8
pair:new glasses|-8,8
pair:next month|-4,4
pair:niente .|-4,4
pair:night .|-8,8
pair:night <price>|8,-8
pair:night ^|-3,3
pair:night train|-6,6
pair:nights .|-4,4
pair:no #|-4,4
pair:no ,|-4,4
pair:no <price>|-11,11
pair:no ^|15,-15
pair:no_. ^|7,-7
pair:nolo <price>|6,-6
pair:non e|4,-4
pair:non ho|6,-6
pair:non li|7,-7
pair:non l|8,-8
pair:non me|7,-7
pair:non mi|-4,4
pair:not <price>|-10,10
pair:not a|-8,8
pair:not paid|5,-5
pair:now <price>|7,-7
pair:now ^|5,-5
pair:now i|-4,4
pair:number #|10,-10
pair:number <price>|-18,18
pair:number ends|-7,7
pair:number is|9,-9
pair:numero <price>|-16,16
pair:nuova ,|7,-7
pair:nuova <price>|13,-13
pair:nuove <price>|7,-7
pair:nuovi ,|7,-7
pair:nuovo ,|6,-6
pair:nuovo <price>|15,-15
pair:nuovo ^|4,-4
pair:obbiettivo <price>|6,-6
pair:obiettivo <price>|-8,8
pair:of #|5,-5
pair:of <price>|2,-2
pair:of <read>|-5,5
pair:of a|3,-3
pair:of them|-8,8
pair:of the|-4,4
pair:of us|3,-3
pair:off ,|-7,7
pair:off <price>|-7,7
pair:off ^|7,-7
pair:off the|3,-3
pair:offered <price>|8,-8
pair:offering <price>|3,-3
pair:offerta di|5,-5
pair:offre <price>|12,-12
pair:offrono <price>|8,-8
pair:offset ^|5,-5
pair:oil <price>|4,-4
pair:oil ^|-8,8
pair:old #|-4,4
pair:olio <price>|-10,10
pair:on #|-12,12
pair:on <read>|-6,6
pair:on a|11,-11
pair:on day|-6,6
pair:on it|6,-6
pair:on my|-8,8
pair:on the|-3,3
pair:on time|-5,5
pair:online .|5,-5
pair:only <price>|5,-5
pair:option <price>|-8,8
pair:ora <price>|-8,8
pair:ordine <price>|-13,13
pair:ordine da|13,-13
pair:ormeggio <price>|-8,8
pair:ouch ^|8,-8
pair:our first|7,-7
pair:out <read>|8,-8
pair:out ^|-10,10
pair:out at|-13,13
pair:out for|6,-6
pair:out on|5,-5
pair:out_of my|-5,5
pair:out_of the|5,-5
pair:outside the|-12,12
pair:outstanding .|-5,5
pair:oven <price>|-15,15
pair:over #|7,-7
pair:over the|3,-3
pair:over to|3,-3
pair:owed <price>|4,-4
pair:owed ^|5,-5
pair:owed to|8,-8
pair:owes <price>|8,-8
pair:owes_me <price>|-4,4
pair:p #|-4,4
pair:padlock <price>|-14,14
pair:padre .|6,-6
pair:paga <price>|4,-4
pair:pagano <price>|5,-5
pair:pagare <price>|5,-5
pair:pagato <price>|5,-5
pair:pagato il|2,-2
pair:pagherebbe <price>|7,-7
pair:paid <price>|1,-1
pair:paid ^|5,-5
pair:paid a|-3,3
pair:paid me|1,-1
pair:paid the|8,-8
pair:paid to|3,-3
pair:pane <price>|5,-5
pair:papa <price>|-4,4
pair:papa ^|-6,6
pair:parte .|9,-9
pair:parte <price>|-8,8
pair:party ^|7,-7
pair:pass <price>|10,-10
pair:passato a|5,-5
pair:passed <price>|-9,9
pair:passed on|6,-6
pair:pasta <price>|-12,12
pair:patatine <price>|5,-5
pair:patente <price>|-8,8
pair:pattinaggio <price>|6,-6
pair:paying <price>|6,-6
pair:pays <price>|9,-9
pair:pellegrinaggio a|5,-5
pair:pens <price>|6,-6
pair:per #|2,-2
pair:per <price>|-4,4
pair:per andare|-8,8
pair:per gli|6,-6
pair:per il|1,-1
pair:per i|-3,3
pair:per la|4,-4
pair:per lo|-4,4
pair:per l|-2,2
pair:per me|-6,6
pair:per natale|7,-7
pair:per ora|-8,8
pair:per rifare|8,-8
pair:per tutti|4,-4
pair:per una|15,-15
pair:per un|4,-4
pair:perso <price>|8,-8
pair:personal ^|6,-6
pair:pesa <price>|-11,11
pair:ph <price>|-9,9
pair:pharmacy ^|6,-6
pair:phone <price>|5,-5
pair:phone ^|-7,7
pair:piano <price>|8,-8
pair:pickup <price>|-6,6
pair:pie and|-6,6
pair:piu .|-3,3
pair:piu <price>|-4,4
pair:piu ^|5,-5
pair:plan <price>|9,-9
pair:planted <price>|-7,7
pair:pocket_money .|6,-6
pair:popcorn <price>|5,-5
pair:portare a|17,-17
pair:portato a|-8,8
pair:porto <price>|-8,8
pair:porto a|16,-16
pair:posizione <price>|-13,13
pair:posta <price>|7,-7
pair:posto <price>|-11,11
pair:pranzo ^|7,-7
pair:prelevati <price>|5,-5
pair:prende <price>|19,-19
pair:presi <price>|10,-10
pair:presi ^|3,-3
pair:preso #|5,-5
pair:preso <price>|-14,14
pair:preso ^|5,-5
pair:preso a|6,-6
pair:pressed <price>|-5,5
pair:preventivo <price>|7,-7
pair:preventivo da|5,-5
pair:prevista <price>|7,-7
pair:prezzo di|6,-6
pair:priced_at <price>|3,-3
pair:prima che|4,-4
pair:prima dei|-14,14
pair:primi <price>|-8,8
pair:primo livello|9,-9
pair:privata <price>|8,-8
pair:propone <price>|10,-10
pair:pullman <price>|-7,7
pair:put <price>|8,-8
pair:quello nuovo|7,-7
pair:questo mese|-6,6
pair:quotato <price>|6,-6
pair:quote <price>|4,-4
pair:quote of|10,-10
pair:quoted <price>|8,-8
pair:r #|-8,8
pair:r <price>|7,-7
pair:raffle ^|6,-6
pair:raised <price>|7,-7
pair:ral <price>|-14,14
pair:rank <price>|-13,13
pair:rate <price>|-10,10
pair:rating <price>|-5,5
pair:reach <price>|-7,7
pair:reached <price>|-10,10
pair:read <price>|-4,4
pair:received .|3,-3
pair:received <price>|-5,5
pair:received ^|2,-2
pair:reel <price>|-7,7
pair:refund ^|-8,8
pair:registration <price>|4,-4
pair:removal firm|6,-6
pair:rent is|6,-6
pair:replacing the|7,-7
pair:reso <price>|-3,3
pair:restauro del|5,-5
pair:restituire <price>|6,-6
pair:retire at|-11,11
pair:return <price>|4,-4
pair:ricevute <price>|-5,5
pair:ricevuti ^|3,-3
pair:ricevuto <price>|1,-1
pair:ridati <price>|6,-6
pair:rimesso <price>|4,-4
pair:rises to|6,-6
pair:risparmiare <price>|4,-4
pair:risparmiati <price>|6,-6
pair:ristorante <price>|-5,5
pair:ritirati <price>|2,-2
pair:ritorno <price>|-15,15
pair:rode the|-6,6
pair:rolls <price>|5,-5
pair:roof <price>|8,-8
pair:room <price>|-8,8
pair:room in|7,-7
pair:round <price>|7,-7
pair:rug for|6,-6
pair:run <price>|-6,6
pair:s #|-3,3
pair:s <price>|5,-5
pair:s ^|-4,4
pair:s account|4,-4
pair:s a|5,-5
pair:s birthday|4,-4
pair:s card|10,-10
pair:s car|6,-6
pair:s new|-6,6
pair:s rent|6,-6
pair:sacchi <price>|5,-5
pair:sacchi a|5,-5
pair:said <price>|16,-16
pair:said he|-6,6
pair:saldato <price>|-7,7
pair:sale ^|6,-6
pair:sale at|5,-5
pair:sale a|10,-10
pair:sales <price>|4,-4
pair:salone <price>|5,-5
pair:saranno <price>|12,-12
pair:sarebbe <price>|5,-5
pair:sauna <price>|6,-6
pair:save <price>|9,-9
pair:saved for|6,-6
pair:savings to|3,-3
pair:saw a|9,-9
pair:says <price>|3,-3
pair:says he|4,-4
pair:says the|-9,9
pair:scade <read>|3,-3
pair:scarpe a|6,-6
pair:scarpette <price>|6,-6
pair:sceso a|-10,10
pair:schedina <price>|6,-6
pair:score <price>|-5,5
pair:scuola di|4,-4
pair:seat <price>|-4,4
pair:see <price>|-8,8
pair:seen a|4,-4
pair:segna <price>|-9,9
pair:sent ,|6,-6
pair:sent <price>|-3,3
pair:sent ^|5,-5
pair:sent a|4,-4
pair:sent her|7,-7
pair:sent me|-11,11
pair:sent my|-4,4
pair:sent to|4,-4
pair:sera .|-5,5
pair:sera ^|-10,10
pair:serata ^|7,-7
pair:service <price>|6,-6
pair:service at|-15,15
pair:settimana <price>|-5,5
pair:settimana ^|4,-4
pair:settled the|5,-5
pair:share <price>|10,-10
pair:shoes <price>|-4,4
pair:shop ^|9,-9
pair:shows <price>|-5,5
pair:si e|6,-6
pair:siamo a|-8,8
pair:sitting at|7,-7
pair:size #|8,-8
pair:skipped the|10,-10
pair:sm #|8,-8
pair:so i|3,-3
pair:so that|-7,7
pair:socks <price>|4,-4
pair:soda <price>|-6,6
pair:sofa ^|-6,6
pair:sofa at|8,-8
pair:sold <price>|-9,9
pair:sold my|6,-6
pair:solo <price>|7,-7
pair:son got|-8,8
pair:sono <price>|6,-6
pair:sono andato|4,-4
pair:sono arrivati|11,-11
pair:sotto di|5,-5
pair:sotto i|-5,5
pair:spend <price>|4,-4
pair:spendere <price>|6,-6
pair:spent <price>|7,-7
pair:spent the|7,-7
pair:spesa ^|6,-6
pair:spesi <price>|5,-5
pair:speso <price>|3,-3
pair:sportello <price>|-6,6
pair:spray <price>|6,-6
pair:squat <price>|-8,8
pair:sta <price>|6,-6
pair:sta sui|7,-7
pair:stand <price>|-12,12
pair:standing_desk <price>|8,-8
pair:stands at|-8,8
pair:stanza <price>|-16,16
pair:stanza a|9,-9
pair:start at|18,-18
pair:stazione <price>|6,-6
pair:steam <price>|-9,9
pair:still #|14,-14
pair:still to|-3,3
pair:stivali <price>|-8,8
pair:strips <price>|6,-6
pair:strisce_blu <price>|7,-7
pair:studio <price>|5,-5
pair:su #|-18,18
pair:su <price>|-9,9
pair:su misura|7,-7
pair:su subito|6,-6
pair:sub <price>|-4,4
pair:subs <price>|13,-13
pair:sugar <price>|-5,5
pair:sui <price>|4,-4
pair:sul conto|8,-8
pair:sul tavolo|9,-9
pair:sulla mia|3,-3
pair:suoi <price>|10,-10
pair:table <price>|-11,11
pair:taglia #|8,-8
pair:taglia <price>|-10,10
pair:takes <price>|-9,9
pair:takes a|-7,7
pair:tape <price>|15,-15
pair:target_is <price>|9,-9
pair:tavola ^|-9,9
pair:tavolo <price>|-10,10
pair:tax free|5,-5
pair:tax refund|5,-5
pair:te e|5,-5
pair:test ^|-8,8
pair:th <price>|5,-5
pair:that i|-4,4
pair:the #|-1,1
pair:the <price>|6,-6
pair:the <read>|11,-11
pair:the air_fryer|6,-6
pair:the airport|-5,5
pair:the atm|3,-3
pair:the baby|-7,7
pair:the bank|-16,16
pair:the bathroom|9,-9
pair:the bed|6,-6
pair:the bike|5,-5
pair:the boots|5,-5
pair:the bottom|-8,8
pair:the bride|6,-6
pair:the building|7,-7
pair:the butcher|5,-5
pair:the cafe|-7,7
pair:the car_park|9,-9
pair:the car|4,-4
pair:the cat|-5,5
pair:the chiropodist|7,-7
pair:the choir|8,-8
pair:the christmas|5,-5
pair:the church|-5,5
pair:the class|-6,6
pair:the client|-4,4
pair:the clinic|-4,4
pair:the co_op|3,-3
pair:the council|3,-3
pair:the couple|-6,6
pair:the credit_union|3,-3
pair:the dentist|3,-3
pair:the dog|-9,9
pair:the dress|4,-4
pair:the driver|-6,6
pair:the fair|-4,4
pair:the final|-10,10
pair:the flat|4,-4
pair:the flight|10,-10
pair:the garden_centre|5,-5
pair:the gate|10,-10
pair:the hospital|3,-3
pair:the jeans|6,-6
pair:the kids|-3,3
pair:the lads|5,-5
pair:the last|-3,3
pair:the library|-6,6
pair:the lift|-10,10
pair:the line|7,-7
pair:the loft|6,-6
pair:the market|9,-9
pair:the match|9,-9
pair:the matinee|-7,7
pair:the move|7,-7
pair:the museum|11,-11
pair:the new|-2,2
pair:the night|11,-11
pair:the old|6,-6
pair:the other|6,-6
pair:the park|-6,6
pair:the pier|-5,5
pair:the pitch|-12,12
pair:the pub|-11,11
pair:the removal|6,-6
pair:the rewiring|6,-6
pair:the sale|5,-5
pair:the school|-2,2
pair:the shop|-2,2
pair:the show|5,-5
pair:the sofa|8,-8
pair:the studio|10,-10
pair:the taxi|5,-5
pair:the tin|15,-15
pair:the tooth_fairy|6,-6
pair:the train|-5,5
pair:the tram|10,-10
pair:the truck|-7,7
pair:the twins|-6,6
pair:the van|3,-3
pair:the watch|6,-6
pair:the way|6,-6
pair:the wedding|-2,2
pair:the weekend|7,-7
pair:the week|5,-5
pair:the whole|-5,5
pair:the yard|-8,8
pair:the year|-6,6
pair:them <price>|4,-4
pair:there is|5,-5
pair:there s|3,-3
pair:they gave|-6,6
pair:they offered|7,-7
pair:they ve|-5,5
pair:thinking ^|10,-10
pair:this month|-5,5
pair:this season|-8,8
pair:this week|-3,3
pair:through the|-7,7
pair:ticket <price>|-5,5
pair:ticket ^|9,-9
pair:till <read>|4,-4
pair:time .|-5,5
pair:tip <price>|-8,8
pair:tip for|6,-6
pair:tipped <price>|-6,6
pair:tipped the|7,-7
pair:tips ^|6,-6
pair:to #|-18,18
pair:to <price>|-9,9
pair:to a|-3,3
pair:to checking|4,-4
pair:to come|4,-4
pair:to do|6,-6
pair:to get|6,-6
pair:to give|3,-3
pair:to go|-4,4
pair:to last|10,-10
pair:to make|5,-5
pair:to my|2,-2
pair:to personal|4,-4
pair:to see|-5,5
pair:token <price>|-5,5
pair:told him|7,-7
pair:told the|6,-6
pair:toner <price>|7,-7
pair:took <price>|11,-11
pair:took <read>|-10,10
pair:took the|5,-5
pair:top <price>|-13,13
pair:top_up <price>|3,-3
pair:topped_up my|4,-4
pair:torneo di|6,-6
pair:total ^|9,-9
pair:trailer <price>|-11,11
pair:train <price>|-16,16
pair:train to|8,-8
pair:tram <price>|-7,7
pair:transfer of|8,-8
pair:treno <price>|-8,8
pair:trip ^|7,-7
pair:troppo ^|13,-13
pair:tutti <price>|6,-6
pair:tutti_i <price>|-7,7
pair:twice a|-12,12
pair:tyres <price>|-6,6
pair:un <price>|-15,15
pair:un altra|4,-4
pair:un chilo|-6,6
pair:un cliente|4,-4
pair:un collega|-10,10
pair:un mese|-8,8
pair:un telefono|5,-5
pair:una volta|-11,11
pair:under #|7,-7
pair:under <price>|-9,9
pair:unit #|5,-5
pair:until i|-5,5
pair:until the|8,-8
pair:uova ^|-6,6
pair:up from|-5,5
pair:up to|3,-3
pair:us ,|-5,5
pair:us .|4,-4
pair:us <price>|-7,7
pair:usata <price>|5,-5
pair:usata ^|7,-7
pair:usato <price>|9,-9
pair:uscita con|-5,5
pair:va in|-5,5
pair:vado a|7,-7
pair:van <price>|11,-11
pair:van ^|6,-6
pair:van s|-8,8
pair:venduto il|4,-4
pair:venuto <price>|-4,4
pair:verrebbe <price>|4,-4
pair:versati <price>|2,-2
pair:via <price>|4,-4
pair:viene <price>|9,-9
pair:vinti <price>|3,-3
pair:vinto #|-8,8
pair:vinto <price>|6,-6
pair:visita <price>|10,-10
pair:vista <price>|7,-7
pair:vista a|13,-13
pair:visto <price>|-7,7
pair:visto a|3,-3
pair:visto un|4,-4
pair:voglio <price>|4,-4
pair:vogliono <price>|10,-10
pair:vol ^|-8,8
pair:volo <price>|-11,11
pair:volo di|-8,8
pair:volo per|14,-14
pair:vuole <price>|9,-9
pair:vuole il|-10,10
pair:w #|7,-7
pair:w <price>|-7,7
pair:wages are|7,-7
pair:waiting_for the|-9,9
pair:walk <price>|-6,6
pair:want <price>|5,-5
pair:want_to be|-6,6
pair:want_to have|6,-6
pair:wanted <price>|4,-4
pair:wants <price>|8,-8
pair:was #|6,-6
pair:was <price>|5,-5
pair:wash <price>|-12,12
pair:water <price>|-3,3
pair:we had|-9,9
pair:we have|-5,5
pair:we paid|-6,6
pair:we re|5,-5
pair:we went|-7,7
pair:wedding ^|-9,9
pair:week <price>|-7,7
pair:week ^|-5,5
pair:weekend <price>|5,-5
pair:went <price>|-14,14
pair:went for|4,-4
pair:were #|4,-4
pair:were <price>|7,-7
pair:wheel <price>|-7,7
pair:when i|6,-6
pair:which is|-4,4
pair:who is|-10,10
pair:whole <price>|-6,6
pair:will get|6,-6
pair:will pay|3,-3
pair:will_be <price>|5,-5
pair:wishlist ^|-8,8
pair:with #|-5,5
pair:with <price>|11,-11
pair:with my|-3,3
pair:with the|-2,2
pair:with_a <price>|9,-9
pair:won <price>|16,-16
pair:won a|-7,7
pair:work <price>|6,-6
pair:work ^|-7,7
pair:would_be <price>|9,-9
pair:would_have been|-11,11
pair:x #|-7,7
pair:x <price>|-11,11
pair:x il|-2,2
pair:x la|8,-8
pair:year .|-6,6
pair:year ^|-6,6
pair:yet ^|5,-5
role:and|5,-5
role:article=indefinite|1,-1
role:article|1,-1
role:asideNext|4,-4
role:beforeCents|2,-2
role:between|1,-1
role:bill|6,-6
role:cent=GBP|-5,5
role:client|3,-3
role:contrast|4,-4
role:copula|-2,2
role:correction=perhaps|-1,1
role:correction=surely|10,-10
role:correction|2,-2
role:currencyLetter|7,-7
role:currency|5,-5
role:day=-1|4,-4
role:day=0|-1,1
role:day=1|-3,3
role:day|3,-3
role:deadline=by|-4,4
role:deadline=due|-4,4
role:deadline=until|2,-2
role:deadline|1,-1
role:declares=goals|2,-2
role:declares=life|-3,3
role:declares=money|3,-3
role:declares=work|-2,2
role:declares|3,-3
role:destined=courses|4,-4
role:destined=lodging|5,-5
role:destined=pets|-6,6
role:destined=presents|7,-7
role:destined=vehicle|-8,8
role:destined|-2,2
role:dimension|-5,5
role:dispenser|2,-2
role:each|4,-4
role:endOf|-1,1
role:every|-1,1
role:exercise|-15,15
role:expense=beauty|8,-8
role:expense=bills|4,-4
role:expense=books|1,-1
role:expense=charity|4,-4
role:expense=childcare|11,-11
role:expense=clothes|8,-8
role:expense=courses|-1,1
role:expense=dentist|4,-4
role:expense=doctor|4,-4
role:expense=electricity|3,-3
role:expense=events|3,-3
role:expense=family|6,-6
role:expense=fees|7,-7
role:expense=fines|7,-7
role:expense=flights|4,-4
role:expense=food|-3,3
role:expense=fuel|8,-8
role:expense=games|6,-6
role:expense=groceries|-2,2
role:expense=hair|7,-7
role:expense=health|10,-10
role:expense=heating|6,-6
role:expense=hobbies|-3,3
role:expense=insurance|4,-4
role:expense=lodging|2,-2
role:expense=materials|-1,1
role:expense=optician|3,-3
role:expense=other|-1,1
role:expense=parking|1,-1
role:expense=pets|1,-1
role:expense=pharmacy|2,-2
role:expense=phone|3,-3
role:expense=presents|4,-4
role:expense=rent|1,-1
role:expense=repairs|3,-3
role:expense=school|6,-6
role:expense=shopping|-3,3
role:expense=snacks|-2,2
role:expense=software|2,-2
role:expense=sport|1,-1
role:expense=streaming|3,-3
role:expense=takeaway|4,-4
role:expense=taxes|1,-1
role:expense=taxi|4,-4
role:expense=therapy|6,-6
role:expense=tobacco|5,-5
role:expense=toiletries|4,-4
role:expense=tools|1,-1
role:expense=toys|2,-2
role:expense=transit|1,-1
role:expense=travel|-3,3
role:expense=vehicle|2,-2
role:expense=vet|4,-4
role:expense=water|1,-1
role:expense|3,-3
role:feast=12-25|5,-5
role:feast|9,-9
role:filler|1,-1
role:fixture|-2,2
role:for|4,-4
role:fraction=0.5|-4,4
role:from|-2,2
role:gaining=made|-3,3
role:gaining=won|5,-5
role:gaining|3,-3
role:generic|2,-2
role:give|5,-5
role:goals=1|-5,5
role:goals=2|1,-1
role:heading=goals|2,-2
role:heading=money|1,-1
role:heading=note|-2,2
role:heading=training|3,-3
role:heading|1,-1
role:health=1|-1,1
role:health=2|-2,2
role:healthKind=measurement|-13,13
role:healthKind=symptom|-2,2
role:healthKind=visit|2,-2
role:healthKind|-4,4
role:health|-1,1
role:hence|-1,1
role:hour=1|1,-1
role:hour|-3,3
role:inLanes|-3,3
role:income=bonus|9,-9
role:income=dividends|2,-2
role:income=gifts|3,-3
role:income=interest|3,-3
role:income=investments|2,-2
role:income=other|4,-4
role:income=pension|3,-3
role:income=refund|1,-1
role:income=salary|9,-9
role:income=sales|1,-1
role:income=tips|4,-4
role:income=work|7,-7
role:income|14,-14
role:intention=5|-6,6
role:intention=6|-5,5
role:intention|-1,1
role:in|-3,3
role:kilos=1|-2,2
role:kilos|-3,3
role:label|-3,3
role:life=1|-1,1
role:life=2|1,-1
role:life=3|-1,1
role:life|-1,1
role:listed=future|7,-7
role:listed=infinitive|1,-1
role:listed=participle|1,-1
role:listed=past|1,-1
role:listed=word|1,-1
role:loan|-6,6
role:maybeCurrency=ALL|-3,3
role:maybeCurrency=EUR|-2,2
role:maybeCurrency|-3,3
role:measure=pressure|-2,2
role:measure=weight|-5,5
role:measure|-8,8
role:meridiem=am|-7,7
role:meridiem|-5,5
role:metres|-4,4
role:modal|3,-3
role:money=2|11,-11
role:money|9,-9
role:mood=5|-4,4
role:mood|-1,1
role:negation|5,-5
role:note=1|1,-1
role:note=2|-1,1
role:note=3|-1,1
role:note=6|-4,4
role:note|-3,3
role:offer|17,-17
role:of|-2,2
role:on|1,-1
role:ordinalSuffix|3,-3
role:ordinal|-2,2
role:outcome=better|1,-1
role:outcome=worse|4,-4
role:outcome|1,-1
role:outward|-3,3
role:over|1,-1
role:owed=in|10,-10
role:owed=out|9,-9
role:owed|16,-16
role:own|-6,6
role:pace|-3,3
role:paperwork=invoice|2,-2
role:paperwork=quote|16,-16
role:paperwork|11,-11
role:payer|7,-7
role:period=days|-1,1
role:period=months|9,-9
role:period=weeks|-1,1
role:period=years|-5,5
role:period|1,-1
role:person|1,-1
role:per|12,-12
role:place|-1,1
role:point|-6,6
role:possessive|3,-3
role:pronoun=person|3,-3
role:pronoun=thing|3,-3
role:pronoun|4,-4
role:receive=surely|15,-15
role:receive|2,-2
role:repay|1,-1
role:scale=1000|-4,4
role:scale|-5,5
role:secondHand|8,-8
role:seconds=1|-1,1
role:seconds=3600|3,-3
role:seconds=60|-3,3
role:seconds|1,-1
role:self|1,-1
role:sets|-2,2
role:shared|4,-4
role:shop=beauty|8,-8
role:shop=bills|-2,2
role:shop=books|4,-4
role:shop=charity|-11,11
role:shop=clothes|1,-1
role:shop=coffee|6,-6
role:shop=doctor|-2,2
role:shop=electricity|4,-4
role:shop=electronics|10,-10
role:shop=events|3,-3
role:shop=family|-4,4
role:shop=flights|3,-3
role:shop=games|-2,2
role:shop=garden|-2,2
role:shop=groceries|4,-4
role:shop=hair|2,-2
role:shop=home|-1,1
role:shop=household|-5,5
role:shop=internet|2,-2
role:shop=lodging|5,-5
role:shop=materials|2,-2
role:shop=other|-2,2
role:shop=pets|-6,6
role:shop=pharmacy|2,-2
role:shop=phone|3,-3
role:shop=presents|2,-2
role:shop=repairs|-5,5
role:shop=restaurant|-2,2
role:shop=shopping|6,-6
role:shop=sport|-5,5
role:shop=takeaway|4,-4
role:shop=taxes|-1,1
role:shop=taxi|4,-4
role:shop=tools|7,-7
role:shop=transit|3,-3
role:shop=travel|3,-3
role:shop=work|-5,5
role:shop|4,-4
role:short|-3,3
role:slimming|-1,1
role:spectator|2,-2
role:spend=bought|5,-5
role:spend=handed|1,-1
role:spend=paid|12,-12
role:spend=returned|5,-5
role:spend|3,-3
role:sport|-5,5
role:stranger|5,-5
role:supposing|9,-9
role:take|-1,1
role:tense=future|-2,2
role:tense=none|1,-1
role:tense=past|1,-1
role:thirdPerson|5,-5
role:toMe=after|2,-2
role:toMe=before|2,-2
role:toMe|1,-1
role:total|3,-3
role:to|-1,1
role:training=1|-2,2
role:training=2.5|-7,7
role:training=2|1,-1
role:training=3|-7,7
role:training|-2,2
role:transfer=deposit|2,-2
role:transfer=internal|5,-5
role:transfer=move|-1,1
role:transfer=withdraw|8,-8
role:transfer|9,-9
role:unlisted=future|8,-8
role:unlisted=infinitive|1,-1
role:unlisted=participle|1,-1
role:unlisted=past|4,-4
role:unlisted=word|1,-1
role:unspent=perhaps|-3,3
role:unspent=surely|14,-14
role:unspent|6,-6
role:wallet=account|7,-7
role:wallet=card|-1,1
role:wallet=cash|3,-3
role:wallet=savings|12,-12
role:wallet|12,-12
role:weekday|-4,4
role:which=last|1,-1
role:which=this|-1,1
role:work=1|-2,2
role:work=2.5|3,-3
role:work=2|1,-1
role:work=3.5|-4,4
role:work=3|-1,1
role:work|-1,1
side:after !|-5,5
side:after #|-5,5
side:after +|2,-2
side:after ,|3,-3
side:after -|3,-3
side:after /|3,-3
side:after <price>|1,-1
side:after <read>|-5,5
side:after a_night|5,-5
side:after a_notte|4,-4
side:after a_testa|-3,3
side:after account|5,-5
side:after again|-4,4
side:after al_chilo|-3,3
side:after al_giorno|-3,3
side:after aldi|9,-9
side:after all|-5,5
side:after al|4,-4
side:after ancora|-2,2
side:after andato|6,-6
side:after and|-2,2
side:after anno|4,-4
side:after another|-3,3
side:after an|5,-5
side:after april|5,-5
side:after arrived|-3,3
side:after asked|-3,3
side:after aspetto|5,-5
side:after as|2,-2
side:after atm|3,-3
side:after at|1,-1
side:after away|7,-7
side:after a|2,-2
side:after babysitting|7,-7
side:after baby|4,-4
side:after bad|-6,6
side:after bank|-7,7
side:after bar|-3,3
side:after bed|-3,3
side:after been|4,-4
side:after bingo|4,-4
side:after blu|-6,6
side:after booked|-4,4
side:after books|-4,4
side:after book|5,-5
side:after boots|3,-3
side:after bottle|6,-6
side:after bottom|-6,6
side:after bought|-4,4
side:after box|5,-5
side:after buffer|7,-7
side:after building|5,-5
side:after busta|8,-8
side:after bus|4,-4
side:after but|3,-3
side:after by|-2,2
side:after b|-4,4
side:after came_out|-7,7
side:after came|-2,2
side:after cancelled|-4,4
side:after can|4,-4
side:after carta|-5,5
side:after casa|3,-3
side:after cash|6,-6
side:after cat|-5,5
side:after charge|6,-6
side:after checking|1,-1
side:after che|3,-3
side:after christmas|3,-3
side:after ci|3,-3
side:after clienti|-5,5
side:after client|-5,5
side:after colazione|-6,6
side:after compleanno|3,-3
side:after compresa|6,-6
side:after conto|3,-3
side:after contributi|-7,7
side:after con|2,-2
side:after corsa|-6,6
side:after course|-5,5
side:after credit|4,-4
side:after cut|-4,4
side:after da_pagare|2,-2
side:after dad|5,-5
side:after dalla|6,-6
side:after dal|2,-2
side:after dati|3,-3
side:after day|5,-5
side:after da|1,-1
side:after dei|2,-2
side:after delivery|5,-5
side:after della|4,-4
side:after delle|2,-2
side:after dell|4,-4
side:after del|3,-3
side:after dice|-9,9
side:after did|3,-3
side:after diesel|3,-3
side:after dinner|3,-3
side:after di|3,-3
side:after done|-5,5
side:after doors|-5,5
side:after dopo|-5,5
side:after down|-7,7
side:after driver|-6,6
side:after due|2,-2
side:after d|3,-3
side:after each|-1,1
side:after early|-6,6
side:after emergency|5,-5
side:after entro|5,-5
side:after even|5,-5
side:after every|-5,5
side:after exam|-8,8
side:after e|2,-2
side:after felt|6,-6
side:after fine|3,-3
side:after fitted|9,-9
side:after flat|-12,12
side:after follia|8,-8
side:after fondo|4,-4
side:after for|2,-2
side:after from|5,-5
side:after full|-4,4
side:after gas|4,-4
side:after get|2,-2
side:after giornata|4,-4
side:after gloves|-7,7
side:after got|4,-4
side:after go|7,-7
side:after gradini|-6,6
side:after groceries|4,-4
side:after guitar|5,-5
side:after g|-8,8
side:after had|-4,4
side:after has|-4,4
side:after havent|3,-3
side:after have|-3,3
side:after ha|-10,10
side:after here|-7,7
side:after her|7,-7
side:after he|3,-3
side:after him|4,-4
side:after his|3,-3
side:after hour|5,-5
side:after house|4,-4
side:after ho|7,-7
side:after if|4,-4
side:after il|-2,2
side:after into|6,-6
side:after in|-1,1
side:after io|3,-3
side:after is|-4,4
side:after iva|4,-4
side:after i|-2,2
side:after june|-5,5
side:after keep|-5,5
side:after kitchen|-3,3
side:after l_ora|4,-4
side:after l_una|3,-3
side:after l_uno|2,-2
side:after laptop|5,-5
side:after last|9,-9
side:after late|-5,5
side:after la|2,-2
side:after left|-4,4
side:after lent|-7,7
side:after le|6,-6
side:after libri|-3,3
side:after lift|5,-5
side:after like|3,-3
side:after li|5,-5
side:after load|-7,7
side:after lol|5,-5
side:after long|-5,5
side:after lo|2,-2
side:after l|-2,2
side:after mamma|7,-7
side:after mare|-6,6
side:after market|5,-5
side:after maths|-7,7
side:after maybe|6,-6
side:after ma|-3,3
side:after mese|5,-5
side:after me|2,-2
side:after mia|-1,1
side:after might|4,-4
side:after mine|-2,2
side:after mio|8,-8
side:after month|1,-1
side:after more|-7,7
side:after myself|-4,4
side:after my|-3,3
side:after m|6,-6
side:after name|5,-5
side:after nearly|-6,6
side:after need|-6,6
side:after negozio|-5,5
side:after nella|-4,4
side:after nel|-3,3
side:after netti|3,-3
side:after never|-3,3
side:after new|-2,2
side:after next|-3,3
side:after niente|-5,5
side:after nights|-3,3
side:after night|-6,6
side:after nipote|-3,3
side:after non|5,-5
side:after notaio|-6,6
side:after not|-1,1
side:after n|3,-3
side:after off|4,-4
side:after of|-8,8
side:after oil|-5,5
side:after old|6,-6
side:after olio|-5,5
side:after only|-5,5
side:after oops|3,-3
side:after open|4,-4
side:after ouch|5,-5
side:after out|2,-2
side:after over|4,-4
side:after pagata|2,-2
side:after pagati|1,-1
side:after paid|9,-9
side:after painting|-6,6
side:after papa|-3,3
side:after parte|5,-5
side:after paypal|2,-2
side:after pay|2,-2
side:after per|4,-4
side:after phone|-6,6
side:after photos|-6,6
side:after pie|-7,7
side:after piu|5,-5
side:after plus|6,-6
side:after pocket|4,-4
side:after post|6,-6
side:after pranzo|5,-5
side:after preso|3,-3
side:after quasi|-4,4
side:after received|2,-2
side:after refund|-2,2
side:after regalo|4,-4
side:after right|-4,4
side:after ring|-5,5
side:after rinnovo|5,-5
side:after rose|-6,6
side:after sat|-5,5
side:after savings|3,-3
side:after scade|2,-2
side:after scarpe|4,-4
side:after sconto|5,-5
side:after scuola|-5,5
side:after seats|-5,5
side:after sento|5,-5
side:after sent|6,-6
side:after senza|3,-3
side:after sera|-8,8
side:after service|-4,4
side:after settimana|5,-5
side:after se|7,-7
side:after she|3,-3
side:after shop|4,-4
side:after siamo|6,-6
side:after since|5,-5
side:after si|-11,11
side:after sogno|7,-7
side:after sono|-2,2
side:after so|-6,6
side:after spesa|3,-3
side:after still|2,-2
side:after subs|-9,9
side:after sulla|-2,2
side:after sul|1,-1
side:after suo|4,-4
side:after s|5,-5
side:after tavola|-6,6
side:after tavolo|5,-5
side:after taxi|3,-3
side:after tax|4,-4
side:after test|-5,5
side:after thanks|5,-5
side:after that|11,-11
side:after them|-6,6
side:after there|-3,3
side:after they|4,-4
side:after the|-5,5
side:after think|4,-4
side:after this|-1,1
side:after ticket|8,-8
side:after tin|7,-7
side:after tips|5,-5
side:after tip|2,-2
side:after took|-5,5
side:after total|-6,6
side:after to|2,-2
side:after tram|4,-4
side:after trip|6,-6
side:after try|6,-6
side:after tutti|-4,4
side:after twice|-6,6
side:after una|-4,4
side:after unpaid|2,-2
side:after un|-3,3
side:after uova|-6,6
side:after up|-4,4
side:after us|2,-2
side:after vat|4,-4
side:after va|-4,4
side:after visits|-6,6
side:after volo|4,-4
side:after walked|4,-4
side:after wants|-6,6
side:after was|-7,7
side:after water|-3,3
side:after way|4,-4
side:after wedding|-8,8
side:after weeks|-3,3
side:after week|-3,3
side:after went|5,-5
side:after were|3,-3
side:after we|9,-9
side:after which|-3,3
side:after while|-4,4
side:after who|3,-3
side:after will|-4,4
side:after with_a|3,-3
side:after without|-5,5
side:after with|-1,1
side:after work|-5,5
side:after x|3,-3
side:after years|6,-6
side:after yet|6,-6
side:before %176|3,-3
side:before '|4,-4
side:before +|2,-2
side:before ,|-2,2
side:before -|-4,4
side:before .|11,-11
side:before /|-4,4
side:before :|-3,3
side:before <price>|-8,8
side:before <read>|5,-5
side:before =|-7,7
side:before abbiamo|-4,4
side:before about|-4,4
side:before above|-7,7
side:before account|5,-5
side:before addebitato|2,-2
side:before add|-4,4
side:before advertised|6,-6
side:before ad|3,-3
side:before affitto|2,-2
side:before against|6,-6
side:before agency|-2,2
side:before agenzia|6,-6
side:before age|-4,4
side:before airport|-3,3
side:before alarm|-10,10
side:before albergo|6,-6
side:before allarme|-7,7
side:before alla|-7,7
side:before alle|2,-2
side:before allora|-3,3
side:before allowance|4,-4
side:before allo|-3,3
side:before all|4,-4
side:before alto|-5,5
side:before altri|3,-3
side:before altro|3,-3
side:before alzare|5,-5
side:before al|-2,2
side:before amazon|-3,3
side:before amico|4,-4
side:before amp|-4,4
side:before am|-4,4
side:before ancora|5,-5
side:before andato|-3,3
side:before and|10,-10
side:before anfibi|-6,6
side:before anni|-2,2
side:before anno|4,-4
side:before another|4,-4
side:before anticipo|3,-3
side:before an|3,-3
side:before apple|2,-2
side:before app|2,-2
side:before archive|-6,6
side:before are|-5,5
side:before around|4,-4
side:before arrivare|-8,8
side:before arrivati|2,-2
side:before arrivato|-5,5
side:before asciugamani|-7,7
side:before aspetto|-6,6
side:before asta|7,-7
side:before ate|-6,6
side:before aumento|5,-5
side:before aunt|5,-5
side:before auto|3,-3
side:before ava|6,-6
side:before avuto|7,-7
side:before away|3,-3
side:before az|-6,6
side:before a|2,-2
side:before b_&_b|4,-4
side:before baby|-6,6
side:before back|-2,2
side:before bagno|3,-3
side:before bags|2,-2
side:before bakery|4,-4
side:before balance|2,-2
side:before bananas|-6,6
side:before banca|-2,2
side:before banco|3,-3
side:before band|4,-4
side:before bank|5,-5
side:before barber|3,-3
side:before barca|3,-3
side:before battello|-7,7
side:before battery|-3,3
side:before battesimo|-3,3
side:before been|-9,9
side:before before_i_m|-6,6
side:before before_i_turn|-7,7
side:before benzina|6,-6
side:before be|-4,4
side:before bici|-3,3
side:before bid|6,-6
side:before biglietti|-3,3
side:before biglietto|8,-8
side:before big|3,-3
side:before bingo|-3,3
side:before birra|-2,2
side:before blade|-5,5
side:before blanket|5,-5
side:before blew|-3,3
side:before board|-3,3
side:before boat|7,-7
side:before bonifico|3,-3
side:before bonus|5,-5
side:before booked|3,-3
side:before boots|-2,2
side:before borrowed|4,-4
side:before borsa|4,-4
side:before bought|5,-5
side:before boxes|7,-7
side:before box|7,-7
side:before break|-4,4
side:before bride|3,-3
side:before brioche|-4,4
side:before broadband|-3,3
side:before brother|5,-5
side:before budget|4,-4
side:before buggy|5,-5
side:before bug|-5,5
side:before buono|4,-4
side:before busta|-3,3
side:before bus|-6,6
side:before butcher|-6,6
side:before buy|10,-10
side:before by|-3,3
side:before b|-4,4
side:before cabin|-3,3
side:before caffe|2,-2
side:before cake|3,-3
side:before call|-4,4
side:before came_in|7,-7
side:before came_to|4,-4
side:before camera|7,-7
side:before came|-3,3
side:before camper|5,-5
side:before camp|8,-8
side:before cancelled|8,-8
side:before cancello|-3,3
side:before canonica|-5,5
side:before cantina|-4,4
side:before capo|-5,5
side:before cappello|4,-4
side:before cappotto|2,-2
side:before car_park|4,-4
side:before car_seat|-8,8
side:before cards|5,-5
side:before card|-4,4
side:before caricati|-3,3
side:before caricato|-4,4
side:before carta|3,-3
side:before cartucce|4,-4
side:before casa|-1,1
side:before casco|3,-3
side:before cash|-3,3
side:before casio|-6,6
side:before cassa|-4,4
side:before cassetta|-5,5
side:before catena|-3,3
side:before cat|-2,2
side:before caught|-8,8
side:before cauzione|3,-3
side:before cena|-3,3
side:before cera|5,-5
side:before chain|-3,3
side:before changed|-4,4
side:before charged|-5,5
side:before charges|3,-3
side:before charity|4,-4
side:before check|3,-3
side:before cheque|3,-3
side:before chess|-5,5
side:before che|6,-6
side:before chiede|6,-6
side:before chiedo|8,-8
side:before chiesto|10,-10
side:before chip|5,-5
side:before chiusa|-5,5
side:before chiuso|-2,2
side:before christmas|3,-3
side:before church|3,-3
side:before cintura|-4,4
side:before citofono|-8,8
side:before ci|-2,2
side:before class|-6,6
side:before cleaned|4,-4
side:before clean|6,-6
side:before cleared|-2,2
side:before cliente|-5,5
side:before client|4,-4
side:before club|4,-4
side:before clutch|4,-4
side:before coach|-2,2
side:before coat|5,-5
side:before code|-5,5
side:before codice|-5,5
side:before coffee|4,-4
side:before colleague|-3,3
side:before collected|-2,2
side:before collector|5,-5
side:before collect|5,-5
side:before colore|-4,4
side:before colour|5,-5
side:before company|3,-3
side:before comprato|4,-4
side:before concert_tickets|6,-6
side:before concerto|-5,5
side:before concime|-5,5
side:before concorrente|6,-6
side:before congedo|-5,5
side:before consolato|-5,5
side:before contanti|4,-4
side:before contatore|-6,6
side:before conti|-7,7
side:before conto|5,-5
side:before contract|6,-6
side:before conversion|6,-6
side:before con|1,-1
side:before corrente|3,-3
side:before costato|4,-4
side:before costa|5,-5
side:before costs|4,-4
side:before cost|9,-9
side:before count|-10,10
side:before course|10,-10
side:before cousin|5,-5
side:before cover|9,-9
side:before coworking|-5,5
side:before credito|5,-5
side:before credit|-5,5
side:before crocchette|4,-4
side:before cruise|-4,4
side:before cucina|-2,2
side:before cugino|-3,3
side:before curva|-5,5
side:before cut|4,-4
side:before d_like_to|-6,6
side:before dad|2,-2
side:before dalla|2,-2
side:before dal|-4,4
side:before danno|6,-6
side:before dati|2,-2
side:before dato|3,-3
side:before day_rate|4,-4
side:before days|3,-3
side:before day|-3,3
side:before da|-1,1
side:before debito|3,-3
side:before decided|7,-7
side:before deck|-3,3
side:before declined|7,-7
side:before dei|-4,4
side:before delivery|-3,3
side:before della|1,-1
side:before delle|-1,1
side:before dello|4,-4
side:before dell|-1,1
side:before del|-8,8
side:before deposito|-3,3
side:before deposit|4,-4
side:before derby|-5,5
side:before detto|12,-12
side:before deve|1,-1
side:before devo|2,-2
side:before dev|-6,6
side:before did|-5,5
side:before dimenticato|-4,4
side:before dinner|-6,6
side:before dip|8,-8
side:before diritto|5,-5
side:before disco|3,-3
side:before ditta|2,-2
side:before divano|5,-5
side:before di|2,-2
side:before dog|-5,5
side:before door|-9,9
side:before dopo|-5,5
side:before doppia|8,-8
side:before dottoressa|-4,4
side:before down|1,-1
side:before dress|6,-6
side:before drew|-3,3
side:before driver|4,-4
side:before dropped|2,-2
side:before drove|-5,5
side:before due|-4,4
side:before duolingo|-5,5
side:before dyson|4,-4
side:before d|2,-2
side:before earns|8,-8
side:before ed|5,-5
side:before eggs|6,-6
side:before egg|4,-4
side:before electric|2,-2
side:before emdr|7,-7
side:before emma|-3,3
side:before emptied|-4,4
side:before ends|-14,14
side:before entrati|3,-3
side:before entro|-5,5
side:before entry|3,-3
side:before eravamo|-5,5
side:before era|-2,2
side:before er|-5,5
side:before estimated|6,-6
side:before estimate|4,-4
side:before est|6,-6
side:before etsy|-6,6
side:before eutirox|-4,4
side:before ex|4,-4
side:before e|2,-2
side:before faccio|6,-6
side:before family|-3,3
side:before fare|-3,3
side:before fatto|-7,7
side:before fattura|3,-3
side:before fee|6,-6
side:before field|-3,3
side:before figlia|-6,6
side:before figlio|-2,2
side:before filo|-5,5
side:before filtro|-6,6
side:before finalmente|2,-2
side:before findomestic|5,-5
side:before fine|3,-3
side:before finisce|-7,7
side:before finished|-6,6
side:before finish|-4,4
side:before finito|-3,3
side:before fire|7,-7
side:before first|-1,1
side:before fixed|3,-3
side:before flat|10,-10
side:before flights|7,-7
side:before flight|-6,6
side:before float|7,-7
side:before flowers|5,-5
side:before foam|-4,4
side:before focaccia|-3,3
side:before fondo|6,-6
side:before food|3,-3
side:before for|3,-3
side:before found|-3,3
side:before free|-4,4
side:before friggitrice|5,-5
side:before frigo|-7,7
side:before from|-1,1
side:before front|-5,5
side:before ft|3,-3
side:before full|6,-6
side:before fund|5,-5
side:before funeral|-6,6
side:before fuoribordo|5,-5
side:before fuori|-4,4
side:before f|-6,6
side:before garage|-3,3
side:before garden|4,-4
side:before gasolio|-4,4
side:before gas|1,-1
side:before gauge|-9,9
side:before gel|3,-3
side:before gemma|7,-7
side:before gennaio|5,-5
side:before getting|-5,5
side:before get|-5,5
side:before giardino|4,-4
side:before giorni|-3,3
side:before giorno|-5,5
side:before girato|-2,2
side:before giro|-5,5
side:before gita|-2,2
side:before giubbotto|-9,9
side:before give|6,-6
side:before gli|6,-6
side:before gloves|3,-3
side:before goal|-3,3
side:before goes_up_to|-6,6
side:before goes|6,-6
side:before going_to|6,-6
side:before going|-3,3
side:before gold|4,-4
side:before golf|5,-5
side:before gomme|-3,3
side:before good|-9,9
side:before got|1,-1
side:before go|4,-4
side:before grant|2,-2
side:before gran|-4,4
side:before groceries|6,-6
side:before guanti|-4,4
side:before guest|-3,3
side:before guida|-4,4
side:before guide|3,-3
side:before gym|-2,2
side:before had|-3,3
side:before half|3,-3
side:before hanno|4,-4
side:before has_to|-4,4
side:before has|7,-7
side:before have|3,-3
side:before hay|4,-4
side:before ha|5,-5
side:before head|3,-3
side:before helmet|-7,7
side:before here|3,-3
side:before hire|8,-8
side:before his|2,-2
side:before hit|-6,6
side:before holding|-4,4
side:before holiday|3,-3
side:before home|9,-9
side:before hospital|-5,5
side:before house|-2,2
side:before ho|1,-1
side:before hrv|-4,4
side:before husband|5,-5
side:before hydraulic|8,-8
side:before idea|6,-6
side:before idraulico|3,-3
side:before il|-6,6
side:before im|-5,5
side:before in_offerta|5,-5
side:before in_vetrina|-6,6
side:before incassato|-2,2
side:before ingresso|3,-3
side:before interno|-8,8
side:before into|-4,4
side:before invoice|4,-4
side:before in|-2,2
side:before io|1,-1
side:before is_now|-5,5
side:before iscrizione|3,-3
side:before iso|-7,7
side:before is|-8,8
side:before it|5,-5
side:before jab|-7,7
side:before jacket|2,-2
side:before jeans|4,-4
side:before just|-3,3
side:before kebab|4,-4
side:before keep|3,-3
side:before kg|-1,1
side:before kids|2,-2
side:before kitchen|3,-3
side:before kit|12,-12
side:before klarna|3,-3
side:before lab|-3,3
side:before lad|-3,3
side:before lampada|4,-4
side:before landed|-3,3
side:before landing|6,-6
side:before largo|-9,9
side:before lasciato|4,-4
side:before lashes|5,-5
side:before last|-7,7
side:before laundry|2,-2
side:before laurea|-4,4
side:before lavaggio|7,-7
side:before lavoro|2,-2
side:before la|-3,3
side:before league|6,-6
side:before learn|-5,5
side:before lease|3,-3
side:before leave|-4,4
side:before left|-3,3
side:before legna|3,-3
side:before lego|5,-5
side:before lent|5,-5
side:before leo|-6,6
side:before lessons|6,-6
side:before letto|-5,5
side:before lettura|-6,6
side:before let|3,-3
side:before lezione|-6,6
side:before libri|3,-3
side:before libro|-5,5
side:before lift|-10,10
side:before line|2,-2
side:before lione|-6,6
side:before lisa|5,-5
side:before lista|4,-4
side:before list|-4,4
side:before litri|6,-6
side:before livello|4,-4
side:before li|-3,3
side:before ll|5,-5
side:before load|5,-5
side:before local|-4,4
side:before locker|-5,5
side:before lock|-5,5
side:before loft|-5,5
side:before lost|4,-4
side:before lotto|-3,3
side:before lot|-7,7
side:before low|-7,7
side:before lo|4,-4
side:before lucchetto|-8,8
side:before luce|-3,3
side:before l|7,-7
side:before macellaio|4,-4
side:before machine|14,-14
side:before made|1,-1
side:before makes|4,-4
side:before malta|-5,5
side:before mamma|-8,8
side:before mancia|3,-3
side:before man|4,-4
side:before margherita|7,-7
side:before mason|-4,4
side:before massimo|-4,4
side:before maternita|-4,4
side:before matrimonio|3,-3
side:before ma|3,-3
side:before membership|3,-3
side:before meno|-3,3
side:before mensile|4,-4
side:before mercato|3,-3
side:before mese|-4,4
side:before mesi|2,-2
side:before messi|2,-2
side:before messo|-2,2
side:before meter|-3,3
side:before mettere_da_parte|4,-4
side:before mettere|4,-4
side:before metto|10,-10
side:before met|-4,4
side:before mezza|-5,5
side:before me|6,-6
side:before mi_deve|2,-2
side:before mi_ha_reso|2,-2
side:before mi_ha|-1,1
side:before mi_restano|-5,5
side:before mia|-2,2
side:before milano|-5,5
side:before mine|4,-4
side:before minimo|7,-7
side:before minus|-6,6
side:before mio|-1,1
side:before misura|2,-2
side:before mixer|4,-4
side:before mi|5,-5
side:before modello|-5,5
side:before model|-6,6
side:before moglie|2,-2
side:before montati|-6,6
side:before month|4,-4
side:before mooring|-7,7
side:before mortgage|-3,3
side:before moto|-5,5
side:before moved|-5,5
side:before mrs|-2,2
side:before mr|-2,2
side:before ms|-8,8
side:before multa|2,-2
side:before must|3,-3
side:before my_share|3,-3
side:before myself|3,-3
side:before my|-1,1
side:before nails|4,-4
side:before name|-3,3
side:before natale|3,-3
side:before navetta|-6,6
side:before nearly|4,-4
side:before need_to|2,-2
side:before needs_to|-7,7
side:before needs|-8,8
side:before need|6,-6
side:before negozio|5,-5
side:before neighbours|3,-3
side:before neighbour|10,-10
side:before nel|-4,4
side:before neri|6,-6
side:before never|3,-3
side:before new|8,-8
side:before next|5,-5
side:before ne|-8,8
side:before niente|9,-9
side:before night|5,-5
side:before nina|-5,5
side:before nipote|3,-3
side:before noleggio|7,-7
side:before nolo|4,-4
side:before nonna|-5,5
side:before non|4,-4
side:before notaio|3,-3
side:before notte|-3,3
side:before notti|2,-2
side:before notturno|-6,6
side:before not|4,-4
side:before no|-8,8
side:before number|-2,2
side:before numero|-5,5
side:before nuova|3,-3
side:before nuove|7,-7
side:before nuovi|4,-4
side:before nuovo|-2,2
side:before nuts|-5,5
side:before n|6,-6
side:before obiettivo|-4,4
side:before occhiali|3,-3
side:before offered|8,-8
side:before offering|4,-4
side:before offerta|3,-3
side:before offre|5,-5
side:before offrono|7,-7
side:before off|-7,7
side:before of|4,-4
side:before oil|3,-3
side:before old|-2,2
side:before olio|-3,3
side:before online|3,-3
side:before on|-3,3
side:before ora|-7,7
side:before order|4,-4
side:before ordine|-3,3
side:before ore|-3,3
side:before ormeggio|-7,7
side:before oro|7,-7
side:before orto|-4,4
side:before oss|6,-6
side:before our|-7,7
side:before oven|-4,4
side:before overdraft|5,-5
side:before over|4,-4
side:before owes_me|-3,3
side:before owes|5,-5
side:before owe|3,-3
side:before own|-4,4
side:before pacchi|-6,6
side:before pacco|2,-2
side:before padlock|-5,5
side:before pagare|2,-2
side:before pagato|4,-4
side:before paga|9,-9
side:before paia|-3,3
side:before paid|4,-4
side:before paint|-4,4
side:before palestra|5,-5
side:before papa|-2,2
side:before paper|2,-2
side:before parcella|-8,8
side:before parte|-4,4
side:before partito|-4,4
side:before party|5,-5
side:before passare|-5,5
side:before passed|3,-3
side:before passport|-6,6
side:before pass|-2,2
side:before pasta|-4,4
side:before paying|4,-4
side:before payment|-5,5
side:before paypal|2,-2
side:before payroll|-5,5
side:before pays|7,-7
side:before pellet|3,-3
side:before pensione|-7,7
side:before people|5,-5
side:before per_le|2,-2
side:before permit|3,-3
side:before per|2,-2
side:before pesa|-6,6
side:before petrol|3,-3
side:before pezzi|2,-2
side:before phone|-2,2
side:before photo|-7,7
side:before ph|-5,5
side:before pickup|-6,6
side:before pieno|-5,5
side:before pile|-4,4
side:before pilot|6,-6
side:before pin|-8,8
side:before pitch|-3,3
side:before pizza|5,-5
side:before plan|5,-5
side:before plus|-5,5
side:before poi|-4,4
side:before polizza|-2,2
side:before pony|-4,4
side:before portare|8,-8
side:before portatile|-4,4
side:before portato|-1,1
side:before porta|-3,3
side:before portone|-5,5
side:before port|-5,5
side:before posizione|-7,7
side:before posta|6,-6
side:before posted|3,-3
side:before posto_auto|-7,7
side:before posto|-7,7
side:before pratica|-4,4
side:before prelevati|3,-3
side:before premio|5,-5
side:before premium|2,-2
side:before prendere|-3,3
side:before presa|-5,5
side:before preso|-7,7
side:before pressure|-3,3
side:before preventivo|9,-9
side:before prev|5,-5
side:before prezzo|8,-8
side:before priced|4,-4
side:before prima|-4,4
side:before primi|-4,4
side:before primo|2,-2
side:before printing|3,-3
side:before private|4,-4
side:before proposto|3,-3
side:before proprietario|3,-3
side:before pr|-6,6
side:before pulled|-5,5
side:before pump|-3,3
side:before punteggio|-8,8
side:before punti|-5,5
side:before putting|7,-7
side:before put|5,-5
side:before quello|4,-4
side:before queue|-7,7
side:before quotato|5,-5
side:before quota|2,-2
side:before quoted|4,-4
side:before quote|14,-14
side:before radio|-6,6
side:before railway|4,-4
side:before raised|8,-8
side:before raise|3,-3
side:before ral|-7,7
side:before rank|-8,8
side:before ran|-4,4
side:before rata|3,-3
side:before rate|-4,4
side:before rating|-8,8
side:before reached|-6,6
side:before reach|-4,4
side:before read|-4,4
side:before reckons|5,-5
side:before recruiter|6,-6
side:before reel|-12,12
side:before reference|-6,6
side:before refill|5,-5
side:before refunded|1,-1
side:before refund|2,-2
side:before refused|5,-5
side:before register|-7,7
side:before rejected|7,-7
side:before renewal|3,-3
side:before renewed|2,-2
side:before rental|3,-3
side:before rent|6,-6
side:before repair|5,-5
side:before resa|-7,7
side:before reserve|9,-9
side:before reso|-3,3
side:before restauro|4,-4
side:before retire|-5,5
side:before returned|3,-3
side:before return|2,-2
side:before ricevuto|2,-2
side:before ridati|3,-3
side:before right|-6,6
side:before rimandato|4,-4
side:before rimasti|5,-5
side:before rimborso|-6,6
side:before rimesso|3,-3
side:before ring|-3,3
side:before rinnovo|2,-2
side:before ripagato|-6,6
side:before riparazione|-4,4
side:before riser|-6,6
side:before rises|8,-8
side:before ristorante|-4,4
side:before ritirati|4,-4
side:before river|-6,6
side:before rode|-3,3
side:before rolled|-4,4
side:before roll|3,-3
side:before room|-2,2
side:before run|2,-2
side:before sacchi|2,-2
side:before safe|-5,5
side:before said|5,-5
side:before salary|5,-5
side:before saldato|-4,4
side:before saldo|6,-6
side:before salon|-3,3
side:before sal|8,-8
side:before sand|-5,5
side:before save|4,-4
side:before savings|3,-3
side:before saw|4,-4
side:before scarponi|5,-5
side:before scendere|-5,5
side:before sceso|-5,5
side:before sciarpa|4,-4
side:before sci|3,-3
side:before scooter|3,-3
side:before score|-4,4
side:before scrivania|5,-5
side:before scuola|3,-3
side:before seconda|3,-3
side:before secondo|8,-8
side:before second|-3,3
side:before seen|6,-6
side:before see|-5,5
side:before sent|-4,4
side:before sera|3,-3
side:before service|-2,2
side:before servizio|3,-3
side:before settled|3,-3
side:before sezione|-7,7
side:before se|2,-2
side:before sharpened|4,-4
side:before she|-5,5
side:before shirt|4,-4
side:before shoes|-2,2
side:before shop|-4,4
side:before short|4,-4
side:before showing|7,-7
side:before siamo|-9,9
side:before signora|-4,4
side:before signor|3,-3
side:before sim|4,-4
side:before since|-3,3
side:before sitting|9,-9
side:before si|3,-3
side:before ski_pass|5,-5
side:before slot|-14,14
side:before sofia|3,-3
side:before soggiorno|3,-3
side:before sold|2,-2
side:before some|4,-4
side:before sono|4,-4
side:before sotto|-2,2
side:before so|3,-3
side:before spendere|7,-7
side:before spend|10,-10
side:before spent|7,-7
side:before spesa|5,-5
side:before spesi|2,-2
side:before speso|4,-4
side:before sposi|3,-3
side:before spotted|5,-5
side:before staff|3,-3
side:before stage|3,-3
side:before stagione|9,-9
side:before stair|-5,5
side:before stampa|6,-6
side:before standing_desk|4,-4
side:before stand|-6,6
side:before stanza|-4,4
side:before starts|-7,7
side:before start|5,-5
side:before stati|-7,7
side:before stato|3,-3
side:before stava|5,-5
side:before stazione|4,-4
side:before sta|8,-8
side:before steam|-2,2
side:before still_owes|2,-2
side:before still|-1,1
side:before stima|3,-3
side:before stipendio|2,-2
side:before storage_unit|-5,5
side:before strada|-5,5
side:before strisce_blu|4,-4
side:before stuck|-7,7
side:before student|2,-2
side:before sua|3,-3
side:before subito|4,-4
side:before sub|-5,5
side:before sugar|-4,4
side:before sui|6,-6
side:before sulla|2,-2
side:before sul|5,-5
side:before suoi|6,-6
side:before supplier|-5,5
side:before su|6,-6
side:before s|1,-1
side:before tablet|-4,4
side:before table|-2,2
side:before tachipirina|-6,6
side:before tagliati|-9,9
side:before taglia|4,-4
side:before taglio|5,-5
side:before tag|-8,8
side:before takes|-8,8
side:before take|-4,4
side:before talked|8,-8
side:before tank|-8,8
side:before tape|5,-5
side:before tappi|5,-5
side:before targa|-4,4
side:before target|-4,4
side:before tasse|3,-3
side:before taxi|2,-2
side:before tax|3,-3
side:before team|-4,4
side:before tea|3,-3
side:before telecaster|4,-4
side:before telefono|-2,2
side:before tenda|-4,4
side:before tennis|4,-4
side:before term|6,-6
side:before tessera|-6,6
side:before tetto|3,-3
side:before te|3,-3
side:before that|-3,3
side:before them|5,-5
side:before there|4,-4
side:before they|2,-2
side:before the|4,-4
side:before thinkpad|-9,9
side:before this|4,-4
side:before through|-4,4
side:before th|-5,5
side:before tickets|7,-7
side:before tiles|-5,5
side:before till|4,-4
side:before tipo|-6,6
side:before tips|-3,3
side:before tip|-5,5
side:before told|9,-9
side:before toner|-3,3
side:before took|-1,1
side:before topped_up|2,-2
side:before top|-5,5
side:before torta|-5,5
side:before tourist|5,-5
side:before tovaglie|-6,6
side:before trailer|-4,4
side:before train|-3,3
side:before tram|-3,3
side:before transfer|3,-3
side:before treno|-4,4
side:before trip|-3,3
side:before truck|-3,3
side:before try|-6,6
side:before tuned|-6,6
side:before turno|-4,4
side:before tuta|-4,4
side:before tutto|7,-7
side:before tv|5,-5
side:before tyres|-8,8
side:before ufficio|3,-3
side:before ultimo|-7,7
side:before umidita|-5,5
side:before under|3,-3
side:before unit|7,-7
side:before un|3,-3
side:before uova|5,-5
side:before upgrade|9,-9
side:before up|-1,1
side:before usata|3,-3
side:before usato|10,-10
side:before used|6,-6
side:before us|-4,4
side:before u|-4,4
side:before valore|5,-5
side:before vecchio|-2,2
side:before venduta|2,-2
side:before venduto|2,-2
side:before vespa|-4,4
side:before vetro|5,-5
side:before ve|7,-7
side:before via|-2,2
side:before vicina|4,-4
side:before vicino|5,-5
side:before viene|4,-4
side:before vinto|-2,2
side:before visa|-5,5
side:before visita|6,-6
side:before visto|5,-5
side:before vita|-3,3
side:before voglio|-5,5
side:before voli|4,-4
side:before volo|-2,2
side:before vorrei|4,-4
side:before wages|1,-1
side:before waiting_for|-4,4
side:before walked|-2,2
side:before walk|-6,6
side:before wallet|3,-3
side:before want_to|-8,8
side:before wanted|2,-2
side:before wants|3,-3
side:before ward|-7,7
side:before warm|-5,5
side:before was|1,-1
side:before webinar|-5,5
side:before wedding|4,-4
side:before weekend|5,-5
side:before weekly|4,-4
side:before week|-7,7
side:before went|-3,3
side:before were|2,-2
side:before wet|4,-4
side:before we|-2,2
side:before which|3,-3
side:before who|-8,8
side:before will|6,-6
side:before window|-4,4
side:before with_a|-5,5
side:before with|-5,5
side:before wont|4,-4
side:before won|-3,3
side:before workshop|3,-3
side:before work|3,-3
side:before would_be|4,-4
side:before would_have|-7,7
side:before would|3,-3
side:before wrote|-5,5
side:before w|-4,4
side:before x|1,-1
side:before yamaha|8,-8
side:before year|2,-2
side:before zara|-5,5
side:before zia|2,-2
side:before zoo|4,-4
side:large #|-7,7
side:large ,|4,-4
side:large .|-3,3
side:large :|3,-3
side:large <price>|4,-4
side:large <read>|-6,6
side:large about|3,-3
side:large account|4,-4
side:large affitto|3,-3
side:large agency|-6,6
side:large agenzia|4,-4
side:large aim_to|6,-6
side:large allarme|-7,7
side:large alla|3,-3
side:large all|4,-4
side:large altro|7,-7
side:large al|-2,2
side:large am|4,-4
side:large ancora|2,-2
side:large and|-8,8
side:large approved|-6,6
side:large are|-4,4
side:large arrivare|-4,4
side:large arrived|-3,3
side:large as|3,-3
side:large at|-1,1
side:large aunt|5,-5
side:large a|2,-2
side:large bank|-7,7
side:large barca|5,-5
side:large bed|6,-6
side:large been|-5,5
side:large be|-3,3
side:large bike|7,-7
side:large bill|2,-2
side:large boat|4,-4
side:large bonus|4,-4
side:large bought|5,-5
side:large box|-9,9
side:large budget|5,-5
side:large buffer|7,-7
side:large building|6,-6
side:large by|3,-3
side:large came|2,-2
side:large camper|6,-6
side:large card|-5,5
side:large carta|5,-5
side:large car|3,-3
side:large casa|3,-3
side:large cash|-5,5
side:large cassa|-8,8
side:large che|-3,3
side:large chiesto|7,-7
side:large chiudere|6,-6
side:large claim|5,-5
side:large code|-10,10
side:large codice|-7,7
side:large collected|-4,4
side:large contatore|-7,7
side:large conti|-6,6
side:large conto|1,-1
side:large conversion|6,-6
side:large corpus|10,-10
side:large course|6,-6
side:large crociera|4,-4
side:large dalla|2,-2
side:large dal|-7,7
side:large danno|5,-5
side:large day|-4,4
side:large da|10,-10
side:large dei|-5,5
side:large della|5,-5
side:large dell|-5,5
side:large del|-5,5
side:large deposit|3,-3
side:large di|3,-3
side:large done|-7,7
side:large door|-8,8
side:large dropped|6,-6
side:large due|-3,3
side:large earns|6,-6
side:large ends|-8,8
side:large entro|4,-4
side:large er|-5,5
side:large estimate|3,-3
side:large e|-6,6
side:large family|-7,7
side:large felt|6,-6
side:large flat|8,-8
side:large flight|-6,6
side:large fondo|5,-5
side:large for|5,-5
side:large found|-8,8
side:large friend|-8,8
side:large from|-4,4
side:large full|4,-4
side:large fund|3,-3
side:large gate_code|-4,4
side:large gave|3,-3
side:large gemma|7,-7
side:large gli|5,-5
side:large goal|-10,10
side:large gold|4,-4
side:large got|7,-7
side:large go|7,-7
side:large grant|3,-3
side:large had|-8,8
side:large hanno|4,-4
side:large has|-1,1
side:large have|-2,2
side:large ha|9,-9
side:large here|-5,5
side:large her|2,-2
side:large he|3,-3
side:large hit|-6,6
side:large holiday|5,-5
side:large home|9,-9
side:large house|7,-7
side:large ho|2,-2
side:large il|5,-5
side:large interno|-7,7
side:large inverter|5,-5
side:large in|4,-4
side:large is|11,-11
side:large iva|4,-4
side:large i|-10,10
side:large just|-3,3
side:large key|6,-6
side:large kitchen|-3,3
side:large laptop|8,-8
side:large la|9,-9
side:large lift|-6,6
side:large load|-8,8
side:large lockbox|-6,6
side:large lo|2,-2
side:large lucchetto|-6,6
side:large l|-2,2
side:large machine|7,-7
side:large mese|-6,6
side:large me|-6,6
side:large mi_ha|-3,3
side:large mia|3,-3
side:large mio|6,-6
side:large mi|7,-7
side:large month|4,-4
side:large mortgage|4,-4
side:large moto|-7,7
side:large my|4,-4
side:large m|7,-7
side:large needs|-6,6
side:large negozio|5,-5
side:large nel|-5,5
side:large never|-4,4
side:large new|10,-10
side:large next|5,-5
side:large now|3,-3
side:large no|-7,7
side:large numero|-6,6
side:large nuova|13,-13
side:large nuovo|7,-7
side:large obiettivo|8,-8
side:large offerta|2,-2
side:large off|3,-3
side:large of|-5,5
side:large only|-6,6
side:large on|3,-3
side:large open|7,-7
side:large our|-4,4
side:large out|-4,4
side:large over|4,-4
side:large own|8,-8
side:large paga|4,-4
side:large paid|3,-3
side:large park|-7,7
side:large parte|10,-10
side:large passed|-6,6
side:large payment|-5,5
side:large payroll|-5,5
side:large pays|4,-4
side:large pay|1,-1
side:large per|8,-8
side:large pin|-6,6
side:large piu|6,-6
side:large plan|7,-7
side:large pratica|-7,7
side:large premio|3,-3
side:large prende|8,-8
side:large preso|6,-6
side:large preventivo|5,-5
side:large prev|5,-5
side:large quello|4,-4
side:large quotato|4,-4
side:large quoted|5,-5
side:large quote|8,-8
side:large raised|3,-3
side:large raise|4,-4
side:large ral|-10,10
side:large received|1,-1
side:large reel|-11,11
side:large reference|-9,9
side:large refund|-5,5
side:large renewal|5,-5
side:large rent|6,-6
side:large reserve|4,-4
side:large reso|-8,8
side:large rifare|-5,5
side:large roof|7,-7
side:large room|-3,3
side:large salary|3,-3
side:large sal|9,-9
side:large sat|-5,5
side:large save|2,-2
side:large saw|3,-3
side:large scala|5,-5
side:large season|5,-5
side:large secondo|6,-6
side:large sent|-3,3
side:large service|-5,5
side:large shares|6,-6
side:large site|-7,7
side:large sono|-5,5
side:large son|5,-5
side:large sponsor|6,-6
side:large spostato|-5,5
side:large stagione|9,-9
side:large sta|6,-6
side:large still|7,-7
side:large stipendio|2,-2
side:large subs|-10,10
side:large sub|-8,8
side:large sui|-4,4
side:large sul|-4,4
side:large su|10,-10
side:large tachipirina|-4,4
side:large takings|4,-4
side:large tax|3,-3
side:large term|6,-6
side:large the|-4,4
side:large this|8,-8
side:large to|1,-1
side:large trailer|-9,9
side:large turned|6,-6
side:large tutto|4,-4
side:large una|-4,4
side:large unit|7,-7
side:large un|-3,3
side:large up|-3,3
side:large usata|7,-7
side:large usato|4,-4
side:large used|6,-6
side:large vat|4,-4
side:large visto|-3,3
side:large voglio|6,-6
side:large volo|-4,4
side:large vorrei|3,-3
side:large wants|4,-4
side:large want|8,-8
side:large was|-7,7
side:large week|2,-2
side:large we|4,-4
side:large with_a|-5,5
side:large with|5,-5
side:large won|4,-4
side:large would|5,-5
side:large x|-5,5
side:large yamaha|7,-7
side:large year|11,-11
sorts:! ^|-4,4
sorts:# %176|3,-3
sorts:# ,|-4,4
sorts:# .|-10,10
sorts:# <expense>|11,-11
sorts:# <label>|-4,4
sorts:# <listed=participle>|5,-5
sorts:# <listed=past>|3,-3
sorts:# <listed=word>|-2,2
sorts:# <person>|2,-2
sorts:# <price>|-1,1
sorts:# <shop>|-3,3
sorts:# <sport>|3,-3
sorts:# <unlisted=word>|-4,4
sorts:# <work>|-6,6
sorts:# ^|-4,4
sorts:# and|-11,11
sorts:# anni|2,-2
sorts:# at|2,-2
sorts:# a|-5,5
sorts:# by|-4,4
sorts:# days|7,-7
sorts:# day|-4,4
sorts:# di|-4,4
sorts:# d|5,-5
sorts:# e|-2,2
sorts:# giorni|2,-2
sorts:# gradi|-5,5
sorts:# grammi|-4,4
sorts:# in|-3,3
sorts:# kg|1,-1
sorts:# k|4,-4
sorts:# litri|2,-2
sorts:# mesi|2,-2
sorts:# m|6,-6
sorts:# nights|2,-2
sorts:# notti|4,-4
sorts:# off|-4,4
sorts:# per|-8,8
sorts:# pezzi|4,-4
sorts:# sacchi|5,-5
sorts:# to|-7,7
sorts:# volte|-3,3
sorts:# x|-5,5
sorts:# years|7,-7
sorts:+ <expense>|6,-6
sorts:+ <price>|-3,3
sorts:, #|-1,1
sorts:, <expense>|-3,3
sorts:, <healthKind>|-8,8
sorts:, <label>|-6,6
sorts:, <listed=infinitive>|-5,5
sorts:, <listed=word>|-7,7
sorts:, <mood>|-4,4
sorts:, <paperwork>|5,-5
sorts:, <person>|4,-4
sorts:, <price>|7,-7
sorts:, <read>|-6,6
sorts:, <shop>|-9,9
sorts:, <task>|4,-4
sorts:, <unlisted=participle>|3,-3
sorts:, <unlisted=past>|-8,8
sorts:, <unlisted=word>|-13,13
sorts:, <work>|-4,4
sorts:, and|2,-2
sorts:, aspetto|6,-6
sorts:, ci|4,-4
sorts:, da|-3,3
sorts:, e|2,-2
sorts:, got|4,-4
sorts:, he|3,-3
sorts:, il|-2,2
sorts:, io|4,-4
sorts:, it|5,-5
sorts:, i|-2,2
sorts:, just|-5,5
sorts:, la|3,-3
sorts:, maybe|5,-5
sorts:, non|6,-6
sorts:, no|3,-3
sorts:, paid|2,-2
sorts:, so|-2,2
sorts:, the|-5,5
sorts:, un|-7,7
sorts:, was|4,-4
sorts:, we|5,-5
sorts:, which|2,-2
sorts:- <price>|-5,5
sorts:. ^|-1,1
sorts:/ #|-5,5
sorts:: #|-8,8
sorts:: <listed=word>|-6,6
sorts:: <price>|-1,1
sorts:: <unlisted=word>|-8,8
sorts:<bill> ,|1,-1
sorts:<bill> .|-6,6
sorts:<bill> <income>|2,-2
sorts:<bill> <label>|-6,6
sorts:<bill> <listed=word>|2,-2
sorts:<bill> <price>|7,-7
sorts:<bill> <unlisted=word>|1,-1
sorts:<bill> ^|8,-8
sorts:<bill> and|3,-3
sorts:<bill> a|4,-4
sorts:<bill> da|2,-2
sorts:<bill> di|3,-3
sorts:<bill> for|3,-3
sorts:<bill> is|7,-7
sorts:<bill> of|1,-1
sorts:<exercise> <price>|-10,10
sorts:<exercise> ^|-4,4
sorts:<expense> #|5,-5
sorts:<expense> +|5,-5
sorts:<expense> .|-1,1
sorts:<expense> <bill>|2,-2
sorts:<expense> <expense>|-1,1
sorts:<expense> <healthKind>|2,-2
sorts:<expense> <income>|5,-5
sorts:<expense> <label>|-13,13
sorts:<expense> <listed=participle>|-4,4
sorts:<expense> <listed=past>|8,-8
sorts:<expense> <listed=word>|3,-3
sorts:<expense> <money>|2,-2
sorts:<expense> <mood>|4,-4
sorts:<expense> <paperwork>|9,-9
sorts:<expense> <person>|5,-5
sorts:<expense> <price>|8,-8
sorts:<expense> <read>|7,-7
sorts:<expense> <shop>|3,-3
sorts:<expense> <task>|-2,2
sorts:<expense> <unlisted=participle>|-3,3
sorts:<expense> <unlisted=word>|3,-3
sorts:<expense> <work>|-3,3
sorts:<expense> ^|2,-2
sorts:<expense> alla|2,-2
sorts:<expense> all|3,-3
sorts:<expense> al|2,-2
sorts:<expense> and|4,-4
sorts:<expense> are|-5,5
sorts:<expense> at|10,-10
sorts:<expense> a|3,-3
sorts:<expense> back|4,-4
sorts:<expense> by|-12,12
sorts:<expense> che|2,-2
sorts:<expense> con|3,-3
sorts:<expense> day|5,-5
sorts:<expense> da|11,-11
sorts:<expense> della|-3,3
sorts:<expense> del|-4,4
sorts:<expense> deve|-4,4
sorts:<expense> di|2,-2
sorts:<expense> due|-6,6
sorts:<expense> e|-4,4
sorts:<expense> for|7,-7
sorts:<expense> from|2,-2
sorts:<expense> got|3,-3
sorts:<expense> has|5,-5
sorts:<expense> ha|2,-2
sorts:<expense> ho|-3,3
sorts:<expense> in|1,-1
sorts:<expense> is|-3,3
sorts:<expense> i|7,-7
sorts:<expense> la|5,-5
sorts:<expense> li|-6,6
sorts:<expense> lo|6,-6
sorts:<expense> made|4,-4
sorts:<expense> mi_ha|3,-3
sorts:<expense> mi|-2,2
sorts:<expense> non|3,-3
sorts:<expense> no|-9,9
sorts:<expense> n|8,-8
sorts:<expense> per|-2,2
sorts:<expense> segna|-6,6
sorts:<expense> set|-6,6
sorts:<expense> sono|-6,6
sorts:<expense> the|7,-7
sorts:<expense> this|-4,4
sorts:<expense> took|3,-3
sorts:<expense> to|-4,4
sorts:<expense> up|9,-9
sorts:<expense> wants|-3,3
sorts:<expense> was|3,-3
sorts:<expense> were|3,-3
sorts:<expense> x|10,-10
sorts:<healthKind> #|-4,4
sorts:<healthKind> ,|-4,4
sorts:<healthKind> <price>|-2,2
sorts:<healthKind> <unlisted=word>|3,-3
sorts:<healthKind> ^|-4,4
sorts:<healthKind> a|-7,7
sorts:<healthKind> da|-4,4
sorts:<healthKind> di|3,-3
sorts:<healthKind> on|-5,5
sorts:<healthKind> was|3,-3
sorts:<income> .|8,-8
sorts:<income> <bill>|-3,3
sorts:<income> <expense>|4,-4
sorts:<income> <label>|-8,8
sorts:<income> <price>|12,-12
sorts:<income> <unlisted=word>|2,-2
sorts:<income> <work>|2,-2
sorts:<income> ^|10,-10
sorts:<income> con|-6,6
sorts:<income> da|4,-4
sorts:<income> del|-5,5
sorts:<income> di|6,-6
sorts:<income> e|-3,3
sorts:<income> from|2,-2
sorts:<income> is|5,-5
sorts:<income> of|5,-5
sorts:<label> #|-1,1
sorts:<label> ,|2,-2
sorts:<label> .|-2,2
sorts:<label> :|5,-5
sorts:<label> <bill>|4,-4
sorts:<label> <expense>|-7,7
sorts:<label> <listed=word>|-3,3
sorts:<label> <money>|4,-4
sorts:<label> <price>|-9,9
sorts:<label> <shop>|-6,6
sorts:<label> <unlisted=word>|-10,10
sorts:<label> a|-4,4
sorts:<label> dell|-4,4
sorts:<label> e|-5,5
sorts:<label> for|-8,8
sorts:<label> in|4,-4
sorts:<label> is|-4,4
sorts:<label> of|-8,8
sorts:<listed=infinitive> .|-5,5
sorts:<listed=infinitive> <price>|2,-2
sorts:<listed=infinitive> a|5,-5
sorts:<listed=infinitive> da|-5,5
sorts:<listed=infinitive> un|-5,5
sorts:<listed=participle> ,|-9,9
sorts:<listed=participle> <expense>|5,-5
sorts:<listed=participle> <listed=word>|6,-6
sorts:<listed=participle> <price>|-2,2
sorts:<listed=participle> <unlisted=word>|5,-5
sorts:<listed=participle> ^|-4,4
sorts:<listed=participle> a|4,-4
sorts:<listed=participle> in|6,-6
sorts:<listed=participle> i|6,-6
sorts:<listed=participle> mi_ha|-7,7
sorts:<listed=past> #|-5,5
sorts:<listed=past> ,|5,-5
sorts:<listed=past> .|3,-3
sorts:<listed=past> <price>|-2,2
sorts:<listed=past> ^|-4,4
sorts:<listed=past> against|6,-6
sorts:<listed=past> at|-5,5
sorts:<listed=past> a|4,-4
sorts:<listed=past> from|5,-5
sorts:<listed=past> it|5,-5
sorts:<listed=past> myself|9,-9
sorts:<listed=past> my|2,-2
sorts:<listed=past> the|5,-5
sorts:<listed=past> to|-6,6
sorts:<listed=past> up|7,-7
sorts:<listed=past> with|-5,5
sorts:<listed=word> #|-4,4
sorts:<listed=word> .|-7,7
sorts:<listed=word> :|-2,2
sorts:<listed=word> <expense>|8,-8
sorts:<listed=word> <healthKind>|3,-3
sorts:<listed=word> <income>|4,-4
sorts:<listed=word> <label>|2,-2
sorts:<listed=word> <listed=infinitive>|10,-10
sorts:<listed=word> <listed=past>|7,-7
sorts:<listed=word> <listed=word>|2,-2
sorts:<listed=word> <payer>|-6,6
sorts:<listed=word> <person>|-3,3
sorts:<listed=word> <price>|-2,2
sorts:<listed=word> <read>|4,-4
sorts:<listed=word> <shop>|-3,3
sorts:<listed=word> <unlisted=participle>|8,-8
sorts:<listed=word> <unlisted=past>|7,-7
sorts:<listed=word> <unlisted=word>|7,-7
sorts:<listed=word> ^|-5,5
sorts:<listed=word> about|-3,3
sorts:<listed=word> all|-7,7
sorts:<listed=word> al|-6,6
sorts:<listed=word> and|11,-11
sorts:<listed=word> at|-4,4
sorts:<listed=word> a|-2,2
sorts:<listed=word> back|-4,4
sorts:<listed=word> before|-4,4
sorts:<listed=word> by|-2,2
sorts:<listed=word> day|3,-3
sorts:<listed=word> da|8,-8
sorts:<listed=word> della|2,-2
sorts:<listed=word> dell|3,-3
sorts:<listed=word> del|6,-6
sorts:<listed=word> down|-8,8
sorts:<listed=word> d|4,-4
sorts:<listed=word> era|-6,6
sorts:<listed=word> e|-8,8
sorts:<listed=word> from|-6,6
sorts:<listed=word> gave|-7,7
sorts:<listed=word> had|-6,6
sorts:<listed=word> ha|3,-3
sorts:<listed=word> him|4,-4
sorts:<listed=word> ho|3,-3
sorts:<listed=word> il|4,-4
sorts:<listed=word> in|-3,3
sorts:<listed=word> la|-4,4
sorts:<listed=word> my|2,-2
sorts:<listed=word> ne|-5,5
sorts:<listed=word> non|-4,4
sorts:<listed=word> now|-5,5
sorts:<listed=word> no|3,-3
sorts:<listed=word> off|-4,4
sorts:<listed=word> of|3,-3
sorts:<listed=word> paid|2,-2
sorts:<listed=word> per|-7,7
sorts:<listed=word> su|-3,3
sorts:<listed=word> s|-8,8
sorts:<listed=word> the|-8,8
sorts:<listed=word> una|-3,3
sorts:<listed=word> was|-11,11
sorts:<listed=word> with|-7,7
sorts:<money> .|-3,3
sorts:<money> <expense>|-4,4
sorts:<money> <listed=word>|2,-2
sorts:<money> <price>|11,-11
sorts:<money> ^|5,-5
sorts:<money> del|-7,7
sorts:<money> of|5,-5
sorts:<money> to|2,-2
sorts:<mood> ,|-3,3
sorts:<mood> .|-3,3
sorts:<mood> <expense>|-3,3
sorts:<mood> <price>|5,-5
sorts:<mood> <unlisted=word>|3,-3
sorts:<mood> ^|-8,8
sorts:<mood> da|6,-6
sorts:<mood> il|-6,6
sorts:<paperwork> #|2,-2
sorts:<paperwork> .|-6,6
sorts:<paperwork> <price>|2,-2
sorts:<paperwork> ^|-3,3
sorts:<paperwork> da|-4,4
sorts:<paperwork> for|4,-4
sorts:<paperwork> the|2,-2
sorts:<payer> .|5,-5
sorts:<payer> <listed=word>|-6,6
sorts:<payer> <unlisted=word>|-5,5
sorts:<payer> ha|2,-2
sorts:<payer> mi_ha|2,-2
sorts:<payer> s|7,-7
sorts:<person> ,|8,-8
sorts:<person> .|1,-1
sorts:<person> <expense>|5,-5
sorts:<person> <label>|-4,4
sorts:<person> <price>|4,-4
sorts:<person> <task>|5,-5
sorts:<person> <unlisted=past>|-3,3
sorts:<person> <unlisted=word>|9,-9
sorts:<person> ^|-8,8
sorts:<person> al|4,-4
sorts:<person> and|-3,3
sorts:<person> asked|-8,8
sorts:<person> di|2,-2
sorts:<person> e|-7,7
sorts:<person> gave|4,-4
sorts:<person> got|-5,5
sorts:<person> has|6,-6
sorts:<person> ha|4,-4
sorts:<person> is|-13,13
sorts:<person> i|-9,9
sorts:<person> mi_deve|3,-3
sorts:<person> mi_ha|-2,2
sorts:<person> per|4,-4
sorts:<person> sent|5,-5
sorts:<person> si|-7,7
sorts:<person> spent|4,-4
sorts:<person> s|4,-4
sorts:<person> who|-6,6
sorts:<person> won|4,-4
sorts:<price> #|-6,6
sorts:<price> +|3,-3
sorts:<price> ,|-1,1
sorts:<price> .|2,-2
sorts:<price> /|6,-6
sorts:<price> <bill>|2,-2
sorts:<price> <expense>|-4,4
sorts:<price> <healthKind>|-7,7
sorts:<price> <income>|4,-4
sorts:<price> <label>|-7,7
sorts:<price> <listed=participle>|-4,4
sorts:<price> <listed=past>|-6,6
sorts:<price> <listed=word>|-8,8
sorts:<price> <money>|-3,3
sorts:<price> <paperwork>|-8,8
sorts:<price> <payer>|-5,5
sorts:<price> <person>|-12,12
sorts:<price> <read>|4,-4
sorts:<price> <shop>|-8,8
sorts:<price> <sport>|-8,8
sorts:<price> <task>|-10,10
sorts:<price> <unlisted=word>|-9,9
sorts:<price> <work>|-4,4
sorts:<price> ^|4,-4
sorts:<price> a_notte|5,-5
sorts:<price> a_testa|-5,5
sorts:<price> across|-4,4
sorts:<price> al_giorno|4,-4
sorts:<price> alla|4,-4
sorts:<price> all|-1,1
sorts:<price> al|5,-5
sorts:<price> and|-8,8
sorts:<price> at|4,-4
sorts:<price> a|10,-10
sorts:<price> back|2,-2
sorts:<price> before|-6,6
sorts:<price> by|-2,2
sorts:<price> cash|5,-5
sorts:<price> che|3,-3
sorts:<price> col|-3,3
sorts:<price> con|7,-7
sorts:<price> da_pagare|2,-2
sorts:<price> dalla|2,-2
sorts:<price> da|2,-2
sorts:<price> dei|3,-3
sorts:<price> dell|2,-2
sorts:<price> del|1,-1
sorts:<price> di|5,-5
sorts:<price> done|-4,4
sorts:<price> dopo|-4,4
sorts:<price> due|6,-6
sorts:<price> each|7,-7
sorts:<price> entro|-3,3
sorts:<price> extra|7,-7
sorts:<price> e|1,-1
sorts:<price> fine|3,-3
sorts:<price> for|5,-5
sorts:<price> from|9,-9
sorts:<price> g|-6,6
sorts:<price> has|-6,6
sorts:<price> ha|-8,8
sorts:<price> in_tutto|-3,3
sorts:<price> into|6,-6
sorts:<price> in|3,-3
sorts:<price> is|-6,6
sorts:<price> l_una|2,-2
sorts:<price> l_uno|2,-2
sorts:<price> left|7,-7
sorts:<price> lol|3,-3
sorts:<price> l|3,-3
sorts:<price> more|-6,6
sorts:<price> nel|5,-5
sorts:<price> not|-4,4
sorts:<price> off|-2,2
sorts:<price> of|-6,6
sorts:<price> out_of|-4,4
sorts:<price> out|7,-7
sorts:<price> over|4,-4
sorts:<price> paid|2,-2
sorts:<price> per_le|4,-4
sorts:<price> piu|4,-4
sorts:<price> plus|5,-5
sorts:<price> presi|3,-3
sorts:<price> received|2,-2
sorts:<price> rounds_of|-5,5
sorts:<price> saved|4,-4
sorts:<price> still|5,-5
sorts:<price> sulla|3,-3
sorts:<price> sul|4,-4
sorts:<price> su|-2,2
sorts:<price> then|-6,6
sorts:<price> the|-5,5
sorts:<price> this|4,-4
sorts:<price> to|1,-1
sorts:<price> troppo|5,-5
sorts:<price> un|3,-3
sorts:<price> was|3,-3
sorts:<price> when|-5,5
sorts:<price> with|2,-2
sorts:<read> ,|2,-2
sorts:<read> .|-3,3
sorts:<read> <listed=word>|11,-11
sorts:<read> <price>|-2,2
sorts:<read> <read>|1,-1
sorts:<read> <work>|4,-4
sorts:<read> ^|-3,3
sorts:<read> al|-4,4
sorts:<read> a|6,-6
sorts:<read> e|3,-3
sorts:<read> ho|-5,5
sorts:<read> in|-2,2
sorts:<read> on|-4,4
sorts:<read> sera|3,-3
sorts:<read> to|-4,4
sorts:<shop> #|1,-1
sorts:<shop> ,|10,-10
sorts:<shop> .|11,-11
sorts:<shop> :|6,-6
sorts:<shop> <bill>|2,-2
sorts:<shop> <expense>|6,-6
sorts:<shop> <income>|-2,2
sorts:<shop> <label>|-6,6
sorts:<shop> <listed=past>|3,-3
sorts:<shop> <listed=word>|7,-7
sorts:<shop> <price>|5,-5
sorts:<shop> <read>|5,-5
sorts:<shop> <shop>|-4,4
sorts:<shop> <unlisted=participle>|3,-3
sorts:<shop> <work>|1,-1
sorts:<shop> ^|-2,2
sorts:<shop> and|-3,3
sorts:<shop> at|-3,3
sorts:<shop> by|-6,6
sorts:<shop> carta|-7,7
sorts:<shop> con|3,-3
sorts:<shop> cost|4,-4
sorts:<shop> da|5,-5
sorts:<shop> del|3,-3
sorts:<shop> e|-7,7
sorts:<shop> for|-1,1
sorts:<shop> got|-6,6
sorts:<shop> has|-5,5
sorts:<shop> ho|-2,2
sorts:<shop> is|-7,7
sorts:<shop> la|-4,4
sorts:<shop> mi_ha|4,-4
sorts:<shop> mi|-6,6
sorts:<shop> of|-6,6
sorts:<shop> per|4,-4
sorts:<shop> s|3,-3
sorts:<shop> took|4,-4
sorts:<shop> to|9,-9
sorts:<sport> <listed=word>|3,-3
sorts:<sport> <price>|-12,12
sorts:<sport> <read>|-10,10
sorts:<sport> <shop>|5,-5
sorts:<sport> <unlisted=word>|8,-8
sorts:<sport> <work>|3,-3
sorts:<sport> ^|-5,5
sorts:<task> #|-10,10
sorts:<task> ,|-3,3
sorts:<task> <expense>|-3,3
sorts:<task> <listed=word>|8,-8
sorts:<task> <price>|3,-3
sorts:<task> <shop>|7,-7
sorts:<task> <unlisted=word>|8,-8
sorts:<task> ^|3,-3
sorts:<task> a|11,-11
sorts:<task> il|-2,2
sorts:<task> in|-5,5
sorts:<task> it|3,-3
sorts:<task> the|-10,10
sorts:<task> up|-6,6
sorts:<unlisted=future> <price>|7,-7
sorts:<unlisted=infinitive> .|-3,3
sorts:<unlisted=infinitive> <price>|8,-8
sorts:<unlisted=infinitive> ^|-5,5
sorts:<unlisted=infinitive> a|-4,4
sorts:<unlisted=infinitive> l|-5,5
sorts:<unlisted=participle> #|3,-3
sorts:<unlisted=participle> ,|9,-9
sorts:<unlisted=participle> .|-5,5
sorts:<unlisted=participle> :|-5,5
sorts:<unlisted=participle> <price>|-4,4
sorts:<unlisted=participle> <shop>|5,-5
sorts:<unlisted=participle> ^|-9,9
sorts:<unlisted=participle> a|-7,7
sorts:<unlisted=participle> con|-9,9
sorts:<unlisted=participle> del|-5,5
sorts:<unlisted=participle> di|5,-5
sorts:<unlisted=participle> la|6,-6
sorts:<unlisted=participle> l|6,-6
sorts:<unlisted=past> #|-5,5
sorts:<unlisted=past> .|-4,4
sorts:<unlisted=past> <expense>|-7,7
sorts:<unlisted=past> <price>|3,-3
sorts:<unlisted=past> <unlisted=word>|3,-3
sorts:<unlisted=past> a|3,-3
sorts:<unlisted=past> my|4,-4
sorts:<unlisted=past> to|-7,7
sorts:<unlisted=word> .|-4,4
sorts:<unlisted=word> :|-7,7
sorts:<unlisted=word> <bill>|2,-2
sorts:<unlisted=word> <expense>|9,-9
sorts:<unlisted=word> <healthKind>|6,-6
sorts:<unlisted=word> <income>|4,-4
sorts:<unlisted=word> <label>|5,-5
sorts:<unlisted=word> <listed=infinitive>|4,-4
sorts:<unlisted=word> <listed=participle>|-2,2
sorts:<unlisted=word> <listed=word>|-1,1
sorts:<unlisted=word> <money>|4,-4
sorts:<unlisted=word> <mood>|4,-4
sorts:<unlisted=word> <person>|-3,3
sorts:<unlisted=word> <price>|3,-3
sorts:<unlisted=word> <read>|-5,5
sorts:<unlisted=word> <shop>|6,-6
sorts:<unlisted=word> <task>|6,-6
sorts:<unlisted=word> <unlisted=past>|3,-3
sorts:<unlisted=word> <unlisted=word>|5,-5
sorts:<unlisted=word> <work>|2,-2
sorts:<unlisted=word> ^|-3,3
sorts:<unlisted=word> all|-8,8
sorts:<unlisted=word> al|-4,4
sorts:<unlisted=word> at|2,-2
sorts:<unlisted=word> a|-3,3
sorts:<unlisted=word> back|5,-5
sorts:<unlisted=word> bought|7,-7
sorts:<unlisted=word> by|6,-6
sorts:<unlisted=word> ci|-5,5
sorts:<unlisted=word> collected|-6,6
sorts:<unlisted=word> dal|-4,4
sorts:<unlisted=word> da|-11,11
sorts:<unlisted=word> del|-6,6
sorts:<unlisted=word> di|2,-2
sorts:<unlisted=word> e|3,-3
sorts:<unlisted=word> for|1,-1
sorts:<unlisted=word> from|-8,8
sorts:<unlisted=word> gave|-3,3
sorts:<unlisted=word> has|5,-5
sorts:<unlisted=word> ho|-2,2
sorts:<unlisted=word> il|5,-5
sorts:<unlisted=word> in_vetrina|-5,5
sorts:<unlisted=word> in|-3,3
sorts:<unlisted=word> is|-3,3
sorts:<unlisted=word> it|-4,4
sorts:<unlisted=word> i|6,-6
sorts:<unlisted=word> la|5,-5
sorts:<unlisted=word> lost|12,-12
sorts:<unlisted=word> lot|-6,6
sorts:<unlisted=word> mi_deve|2,-2
sorts:<unlisted=word> mi_ha|3,-3
sorts:<unlisted=word> mi|4,-4
sorts:<unlisted=word> my|4,-4
sorts:<unlisted=word> non|-2,2
sorts:<unlisted=word> of|5,-5
sorts:<unlisted=word> on|-7,7
sorts:<unlisted=word> paid|2,-2
sorts:<unlisted=word> piu|-5,5
sorts:<unlisted=word> set|-5,5
sorts:<unlisted=word> si|9,-9
sorts:<unlisted=word> spent|4,-4
sorts:<unlisted=word> su|4,-4
sorts:<unlisted=word> s|2,-2
sorts:<unlisted=word> the|-3,3
sorts:<unlisted=word> to|-5,5
sorts:<unlisted=word> una|-4,4
sorts:<unlisted=word> un|4,-4
sorts:<unlisted=word> wants|4,-4
sorts:<unlisted=word> was|7,-7
sorts:<unlisted=word> x|5,-5
sorts:<work> #|3,-3
sorts:<work> ,|-1,1
sorts:<work> .|-3,3
sorts:<work> :|-3,3
sorts:<work> <expense>|-3,3
sorts:<work> <income>|-5,5
sorts:<work> <label>|3,-3
sorts:<work> <listed=word>|-4,4
sorts:<work> <paperwork>|-4,4
sorts:<work> <read>|2,-2
sorts:<work> <shop>|6,-6
sorts:<work> <task>|-6,6
sorts:<work> <unlisted=participle>|-7,7
sorts:<work> <unlisted=past>|4,-4
sorts:<work> <unlisted=word>|14,-14
sorts:<work> <work>|4,-4
sorts:<work> ^|-3,3
sorts:<work> and|-2,2
sorts:<work> at|-5,5
sorts:<work> by|-5,5
sorts:<work> con|-4,4
sorts:<work> da|10,-10
sorts:<work> di|-1,1
sorts:<work> done|-7,7
sorts:<work> entro|-5,5
sorts:<work> e|-3,3
sorts:<work> for|-8,8
sorts:<work> ha|6,-6
sorts:<work> il|-3,3
sorts:<work> is|2,-2
sorts:<work> i|-4,4
sorts:<work> me|-3,3
sorts:<work> my|-4,4
sorts:<work> of|-7,7
sorts:<work> on|-6,6
sorts:<work> owes_me|-5,5
sorts:<work> paid|2,-2
sorts:<work> s|-4,4
sorts:<work> the|2,-2
sorts:<work> up|-6,6
sorts:<work> x|4,-4
sorts:= <price>|-5,5
sorts:^ #|5,-5
sorts:^ -|5,-5
sorts:^ <bill>|7,-7
sorts:^ <exercise>|-11,11
sorts:^ <expense>|2,-2
sorts:^ <healthKind>|-5,5
sorts:^ <income>|2,-2
sorts:^ <label>|1,-1
sorts:^ <listed=infinitive>|-9,9
sorts:^ <listed=participle>|-4,4
sorts:^ <listed=past>|-5,5
sorts:^ <listed=word>|-1,1
sorts:^ <money>|3,-3
sorts:^ <mood>|4,-4
sorts:^ <paperwork>|7,-7
sorts:^ <person>|-3,3
sorts:^ <price>|-1,1
sorts:^ <shop>|2,-2
sorts:^ <sport>|-7,7
sorts:^ <unlisted=infinitive>|-10,10
sorts:^ <unlisted=participle>|-1,1
sorts:^ <unlisted=word>|2,-2
sorts:^ <work>|-3,3
sorts:^ abbiamo|4,-4
sorts:^ alla|-2,2
sorts:^ all|5,-5
sorts:^ al|-5,5
sorts:^ an|4,-4
sorts:^ arrivato|-6,6
sorts:^ aspetto|-7,7
sorts:^ a|-2,2
sorts:^ bought|-2,2
sorts:^ budget|3,-3
sorts:^ changed|5,-5
sorts:^ con|3,-3
sorts:^ dal|3,-3
sorts:^ da|6,-6
sorts:^ deposito|-5,5
sorts:^ devo|4,-4
sorts:^ didnt|3,-3
sorts:^ did|-3,3
sorts:^ dopo|3,-3
sorts:^ dropped|4,-4
sorts:^ earned|-3,3
sorts:^ entrata|4,-4
sorts:^ e|4,-4
sorts:^ fatto|-3,3
sorts:^ first|2,-2
sorts:^ full|7,-7
sorts:^ gave|5,-5
sorts:^ girato|-5,5
sorts:^ gli|-3,3
sorts:^ got|1,-1
sorts:^ had|2,-2
sorts:^ her|-4,4
sorts:^ his|-4,4
sorts:^ ho|-3,3
sorts:^ il|1,-1
sorts:^ it|-3,3
sorts:^ i|-5,5
sorts:^ la|-1,1
sorts:^ le|2,-2
sorts:^ lost|3,-3
sorts:^ lo|-6,6
sorts:^ l|4,-4
sorts:^ made|2,-2
sorts:^ messi|-2,2
sorts:^ meter|-5,5
sorts:^ mi_restano|-4,4
sorts:^ mio|-4,4
sorts:^ mi|7,-7
sorts:^ my|-4,4
sorts:^ need_to|6,-6
sorts:^ nella|7,-7
sorts:^ not|4,-4
sorts:^ obbiettivo|4,-4
sorts:^ obiettivo|-6,6
sorts:^ on|-6,6
sorts:^ our|-3,3
sorts:^ owe|2,-2
sorts:^ paid|-3,3
sorts:^ pay|-7,7
sorts:^ prelevati|3,-3
sorts:^ presa|-4,4
sorts:^ presi|-7,7
sorts:^ preso|-3,3
sorts:^ prezzo|6,-6
sorts:^ put|8,-8
sorts:^ received|-3,3
sorts:^ reso|-3,3
sorts:^ ritirati|4,-4
sorts:^ saved|-9,9
sorts:^ saw|2,-2
sorts:^ segna|4,-4
sorts:^ sent|-2,2
sorts:^ sold|5,-5
sorts:^ spent|-5,5
sorts:^ sto|5,-5
sorts:^ sul|6,-6
sorts:^ su|3,-3
sorts:^ that|7,-7
sorts:^ there|5,-5
sorts:^ till|7,-7
sorts:^ took|-3,3
sorts:^ transfer|2,-2
sorts:^ una|7,-7
sorts:^ visto|-4,4
sorts:^ voglio|-3,3
sorts:^ vorrei|3,-3
sorts:^ want|-3,3
sorts:^ we|3,-3
sorts:^ won|-2,2
sorts:^ x|4,-4
sorts:a #|-9,9
sorts:a <expense>|7,-7
sorts:a <income>|-3,3
sorts:a <listed=word>|-6,6
sorts:a <money>|-7,7
sorts:a <payer>|4,-4
sorts:a <price>|1,-1
sorts:a <read>|-3,3
sorts:a <shop>|7,-7
sorts:a <task>|5,-5
sorts:a <unlisted=infinitive>|3,-3
sorts:a <unlisted=word>|-7,7
sorts:a me|4,-4
sorts:a mia|-3,3
sorts:a mio|2,-2
sorts:a un|-2,2
sorts:a week|5,-5
sorts:about <price>|-4,4
sorts:ad <unlisted=word>|3,-3
sorts:after <expense>|-8,8
sorts:after <price>|-6,6
sorts:after all|8,-8
sorts:after the|4,-4
sorts:al <expense>|8,-8
sorts:al <label>|-4,4
sorts:al <listed=word>|6,-6
sorts:al <person>|3,-3
sorts:al <price>|-11,11
sorts:al <shop>|-2,2
sorts:al <unlisted=word>|-2,2
sorts:al <work>|8,-8
sorts:al mese|7,-7
sorts:all <expense>|-2,2
sorts:all <listed=word>|3,-3
sorts:all <price>|-8,8
sorts:all <shop>|4,-4
sorts:all <work>|3,-3
sorts:all night|-7,7
sorts:all_in ^|5,-5
sorts:alla <expense>|5,-5
sorts:alla <shop>|2,-2
sorts:alla <work>|-3,3
sorts:alle <expense>|3,-3
sorts:alle <read>|-5,5
sorts:allo <expense>|-6,6
sorts:an <unlisted=word>|2,-2
sorts:an <work>|4,-4
sorts:ancora <price>|2,-2
sorts:and #|-2,2
sorts:and <expense>|10,-10
sorts:and <listed=word>|7,-7
sorts:and <price>|-9,9
sorts:and <unlisted=word>|14,-14
sorts:and a|-5,5
sorts:and gave|-3,3
sorts:and it|-1,1
sorts:and i|-1,1
sorts:and my|-4,4
sorts:and still|-6,6
sorts:and the|-3,3
sorts:and took|-3,3
sorts:and we|-8,8
sorts:are a|-8,8
sorts:around <price>|3,-3
sorts:arrivati <price>|5,-5
sorts:arrivato <price>|3,-3
sorts:arrivato il|-9,9
sorts:arrived ^|-3,3
sorts:at #|-6,6
sorts:at <label>|-6,6
sorts:at <listed=word>|-9,9
sorts:at <price>|1,-1
sorts:at <read>|-2,2
sorts:at <shop>|10,-10
sorts:at the|-1,1
sorts:back <listed=word>|5,-5
sorts:back <price>|4,-4
sorts:back <shop>|-4,4
sorts:back for|3,-3
sorts:banca <price>|2,-2
sorts:bank <listed=word>|9,-9
sorts:bank <price>|3,-3
sorts:bank ^|-2,2
sorts:be <price>|4,-4
sorts:be <unlisted=word>|-6,6
sorts:before <price>|-5,5
sorts:before_i_m <price>|-4,4
sorts:bought a|6,-6
sorts:by #|-2,2
sorts:by <listed=word>|-4,4
sorts:by <price>|-5,5
sorts:by <read>|1,-1
sorts:by the|-2,2
sorts:came back|-3,3
sorts:came_to <price>|4,-4
sorts:card <price>|4,-4
sorts:card ^|3,-3
sorts:caricato <price>|-4,4
sorts:cash <listed=word>|-7,7
sorts:cash ^|4,-4
sorts:cash into|3,-3
sorts:cassa <price>|-6,6
sorts:charge <price>|3,-3
sorts:che <unlisted=past>|2,-2
sorts:che <unlisted=word>|4,-4
sorts:chiede <price>|4,-4
sorts:ci <unlisted=word>|5,-5
sorts:ci sono|6,-6
sorts:cm <price>|3,-3
sorts:collected <price>|-2,2
sorts:con <price>|-6,6
sorts:con <shop>|3,-3
sorts:con i|-3,3
sorts:con le|4,-4
sorts:con un|-2,2
sorts:conto <price>|3,-3
sorts:cost <price>|5,-5
sorts:costa <price>|5,-5
sorts:costato <price>|3,-3
sorts:costs <price>|3,-3
sorts:d <listed=word>|5,-5
sorts:d <price>|-5,5
sorts:d <unlisted=word>|5,-5
sorts:da #|2,-2
sorts:da <listed=infinitive>|-4,4
sorts:da <listed=word>|-2,2
sorts:da <read>|-3,3
sorts:da <shop>|8,-8
sorts:da <unlisted=infinitive>|3,-3
sorts:da <unlisted=word>|3,-3
sorts:da <work>|-3,3
sorts:dal <expense>|2,-2
sorts:dal <listed=word>|-3,3
sorts:dal <price>|-6,6
sorts:dal <unlisted=word>|-2,2
sorts:dal mio|4,-4
sorts:dalla <person>|5,-5
sorts:dati <price>|5,-5
sorts:day #|-5,5
sorts:day .|3,-3
sorts:day <price>|-9,9
sorts:day ^|-2,2
sorts:days ^|3,-3
sorts:dei #|3,-3
sorts:dei <expense>|7,-7
sorts:dei <price>|-8,8
sorts:dei <unlisted=word>|-3,3
sorts:del #|3,-3
sorts:del <expense>|-3,3
sorts:del <healthKind>|4,-4
sorts:del <label>|5,-5
sorts:del <listed=word>|-10,10
sorts:del <person>|-9,9
sorts:del <price>|-16,16
sorts:del <read>|3,-3
sorts:del <shop>|-2,2
sorts:del <unlisted=word>|-4,4
sorts:del <work>|5,-5
sorts:del mio|6,-6
sorts:della <expense>|8,-8
sorts:della <person>|-3,3
sorts:della <unlisted=word>|-4,4
sorts:delle <listed=word>|-4,4
sorts:devo <price>|6,-6
sorts:devo <unlisted=infinitive>|-4,4
sorts:di #|4,-4
sorts:di <bill>|-5,5
sorts:di <exercise>|-7,7
sorts:di <expense>|-1,1
sorts:di <healthKind>|-3,3
sorts:di <income>|10,-10
sorts:di <label>|-4,4
sorts:di <listed=word>|5,-5
sorts:di <paperwork>|3,-3
sorts:di <person>|-2,2
sorts:di <price>|6,-6
sorts:di <read>|8,-8
sorts:di <shop>|1,-1
sorts:di <unlisted=word>|1,-1
sorts:did not|5,-5
sorts:didnt <listed=word>|-4,4
sorts:done ,|-6,6
sorts:down_from #|4,-4
sorts:drew <price>|-5,5
sorts:due on|-1,1
sorts:e #|-3,3
sorts:e <expense>|12,-12
sorts:e <healthKind>|8,-8
sorts:e <listed=word>|-1,1
sorts:e <price>|-3,3
sorts:e <unlisted=word>|9,-9
sorts:e <work>|3,-3
sorts:e arrivato|2,-2
sorts:e a|-7,7
sorts:e costato|1,-1
sorts:e ho|2,-2
sorts:e il|-9,9
sorts:e la|-6,6
sorts:e l|3,-3
sorts:e stato|3,-3
sorts:e una|-5,5
sorts:each ^|5,-5
sorts:earned <price>|3,-3
sorts:end of|3,-3
sorts:entrati <price>|3,-3
sorts:entro il|11,-11
sorts:fatti <price>|-3,3
sorts:fatto <price>|-10,10
sorts:fatto un|3,-3
sorts:fine <read>|-2,2
sorts:fine ^|-3,3
sorts:first <listed=word>|4,-4
sorts:for #|2,-2
sorts:for <expense>|6,-6
sorts:for <listed=word>|2,-2
sorts:for <person>|7,-7
sorts:for <price>|-1,1
sorts:for <read>|-9,9
sorts:for <shop>|7,-7
sorts:for <unlisted=word>|4,-4
sorts:for <work>|3,-3
sorts:for an|3,-3
sorts:for a|2,-2
sorts:for her|9,-9
sorts:for his|3,-3
sorts:for my|-3,3
sorts:for our|-3,3
sorts:for the|3,-3
sorts:found a|-4,4
sorts:from <label>|-5,5
sorts:from <listed=word>|3,-3
sorts:from <price>|-7,7
sorts:from <read>|-4,4
sorts:from <unlisted=word>|7,-7
sorts:from the|2,-2
sorts:full day|10,-10
sorts:fuori di|-6,6
sorts:gave <unlisted=word>|-4,4
sorts:gave her|5,-5
sorts:gave him|-3,3
sorts:gave me|-2,2
sorts:gave my|3,-3
sorts:get <price>|6,-6
sorts:get my|-4,4
sorts:giorni di|-4,4
sorts:girato <price>|-6,6
sorts:goes_up_to <price>|-9,9
sorts:going_to <price>|10,-10
sorts:got <listed=word>|-4,4
sorts:got <price>|4,-4
sorts:got <shop>|-5,5
sorts:got a|6,-6
sorts:got my|5,-5
sorts:ha <listed=participle>|-4,4
sorts:ha <listed=word>|11,-11
sorts:ha <unlisted=participle>|2,-2
sorts:ha comprato|3,-3
sorts:ha dato|7,-7
sorts:ha preso|-5,5
sorts:ha speso|5,-5
sorts:had my|3,-3
sorts:had the|3,-3
sorts:has <price>|4,-4
sorts:has a|-6,6
sorts:has been|-3,3
sorts:has_to be|-5,5
sorts:have <price>|2,-2
sorts:have <unlisted=word>|5,-5
sorts:he <listed=word>|4,-4
sorts:her <person>|4,-4
sorts:her <price>|8,-8
sorts:him <price>|4,-4
sorts:his <expense>|6,-6
sorts:his <listed=word>|-6,6
sorts:his <price>|6,-6
sorts:his <unlisted=word>|-3,3
sorts:hit <price>|-5,5
sorts:ho #|11,-11
sorts:ho <listed=participle>|-7,7
sorts:ho <price>|8,-8
sorts:ho <unlisted=participle>|-3,3
sorts:ho <work>|-9,9
sorts:ho fatto|3,-3
sorts:ho mandato|-3,3
sorts:ho pagato|1,-1
sorts:ho preso|-2,2
sorts:ho speso|-2,2
sorts:i <expense>|-3,3
sorts:i <healthKind>|-4,4
sorts:i <listed=past>|-7,7
sorts:i <mood>|6,-6
sorts:i <price>|3,-3
sorts:i <shop>|-4,4
sorts:i <unlisted=word>|-5,5
sorts:i <work>|-3,3
sorts:i am|-2,2
sorts:i bought|-2,2
sorts:i d_like_to|-5,5
sorts:i did|-3,3
sorts:i gave|1,-1
sorts:i got|-2,2
sorts:i have|4,-4
sorts:i ll|5,-5
sorts:i made|-7,7
sorts:i m|-8,8
sorts:i owe|2,-2
sorts:i paid|-2,2
sorts:i sent|-2,2
sorts:i spent|2,-2
sorts:i suoi|3,-3
sorts:i ve|9,-9
sorts:i want_to|-3,3
sorts:il #|-3,3
sorts:il <expense>|2,-2
sorts:il <healthKind>|-10,10
sorts:il <income>|-5,5
sorts:il <label>|-6,6
sorts:il <listed=word>|6,-6
sorts:il <paperwork>|3,-3
sorts:il <payer>|4,-4
sorts:il <price>|-17,17
sorts:il <read>|7,-7
sorts:il <shop>|11,-11
sorts:il <unlisted=word>|-3,3
sorts:il <work>|1,-1
sorts:il conto|-3,3
sorts:il debito|3,-3
sorts:in .|6,-6
sorts:in <expense>|2,-2
sorts:in <label>|-5,5
sorts:in <listed=word>|-4,4
sorts:in <money>|3,-3
sorts:in <price>|-3,3
sorts:in <read>|-5,5
sorts:in <shop>|-5,5
sorts:in <sport>|-6,6
sorts:in <unlisted=word>|7,-7
sorts:in <work>|-13,13
sorts:in ^|2,-2
sorts:in banca|2,-2
sorts:in june|-5,5
sorts:in my|-1,1
sorts:in piu|5,-5
sorts:in tasca|4,-4
sorts:in_tutto ^|-3,3
sorts:into a|-6,6
sorts:into the|5,-5
sorts:is #|-11,11
sorts:is <label>|-4,4
sorts:is <listed=word>|1,-1
sorts:is <price>|2,-2
sorts:is <unlisted=word>|-17,17
sorts:is about|-7,7
sorts:is at|-6,6
sorts:is a|-16,16
sorts:is still|5,-5
sorts:is the|-7,7
sorts:is_now <price>|-4,4
sorts:it ^|4,-4
sorts:it s|-3,3
sorts:it was|-8,8
sorts:kg <price>|6,-6
sorts:l <bill>|-1,1
sorts:l <expense>|8,-8
sorts:l <healthKind>|-3,3
sorts:l <listed=word>|-3,3
sorts:l <shop>|3,-3
sorts:l <work>|-4,4
sorts:l anno|3,-3
sorts:l ho|5,-5
sorts:la <bill>|3,-3
sorts:la <expense>|-6,6
sorts:la <healthKind>|-9,9
sorts:la <income>|7,-7
sorts:la <label>|-3,3
sorts:la <listed=participle>|3,-3
sorts:la <listed=word>|-7,7
sorts:la <person>|3,-3
sorts:la <price>|-16,16
sorts:la <shop>|8,-8
sorts:la <unlisted=participle>|4,-4
sorts:la <unlisted=word>|5,-5
sorts:la banca|-4,4
sorts:la mia|6,-6
sorts:la sera|-10,10
sorts:la settimana|3,-3
sorts:la sua|4,-4
sorts:lasciato <price>|2,-2
sorts:le <unlisted=word>|6,-6
sorts:le <work>|4,-4
sorts:left <price>|-4,4
sorts:left ^|-3,3
sorts:li <unlisted=word>|6,-6
sorts:li ha|-5,5
sorts:litri <price>|2,-2
sorts:litri a|4,-4
sorts:lo <expense>|-4,4
sorts:lo <listed=word>|3,-3
sorts:lo <unlisted=word>|12,-12
sorts:lo <work>|-7,7
sorts:lol ^|3,-3
sorts:lost <price>|9,-9
sorts:lot <price>|-5,5
sorts:m #|6,-6
sorts:m <listed=word>|-4,4
sorts:m <price>|-3,3
sorts:made <price>|2,-2
sorts:made a|5,-5
sorts:mandato <price>|-1,1
sorts:maybe ^|4,-4
sorts:me ,|-2,2
sorts:me .|2,-2
sorts:me <price>|4,-4
sorts:me and|3,-3
sorts:me a|-4,4
sorts:me for|4,-4
sorts:meno <price>|-6,6
sorts:mese <price>|-7,7
sorts:mi <listed=word>|6,-6
sorts:mi <unlisted=word>|3,-3
sorts:mi sono|4,-4
sorts:mi_deve <price>|-4,4
sorts:mi_deve ancora|2,-2
sorts:mi_ha dato|-4,4
sorts:mia <listed=word>|3,-3
sorts:mia <person>|1,-1
sorts:mio <listed=word>|4,-4
sorts:mio <person>|-3,3
sorts:month .|3,-3
sorts:moved <price>|2,-2
sorts:my #|5,-5
sorts:my <expense>|-8,8
sorts:my <healthKind>|-6,6
sorts:my <income>|2,-2
sorts:my <label>|-5,5
sorts:my <paperwork>|5,-5
sorts:my <person>|3,-3
sorts:my <shop>|-5,5
sorts:my <unlisted=word>|-3,3
sorts:my <work>|-3,3
sorts:my account|3,-3
sorts:my own|-3,3
sorts:n <expense>|4,-4
sorts:n <unlisted=word>|3,-3
sorts:ne <listed=word>|-6,6
sorts:ne <unlisted=word>|-4,4
sorts:need_to <listed=word>|4,-4
sorts:need_to pay|2,-2
sorts:needs_to be|-7,7
sorts:nel <unlisted=word>|7,-7
sorts:nella <listed=word>|7,-7
sorts:next <shop>|4,-4
sorts:next month|-3,3
sorts:night .|-5,5
sorts:night <expense>|-4,4
sorts:night <price>|5,-5
sorts:no #|-5,5
sorts:no <price>|-8,8
sorts:no <unlisted=word>|-6,6
sorts:no ^|6,-6
sorts:non <listed=word>|-4,4
sorts:non ho|2,-2
sorts:non li|4,-4
sorts:non l|5,-5
sorts:non me|7,-7
sorts:not <listed=word>|-5,5
sorts:not <price>|-9,9
sorts:not a|-6,6
sorts:not paid|4,-4
sorts:obiettivo <price>|-5,5
sorts:of #|5,-5
sorts:of <expense>|4,-4
sorts:of <listed=word>|8,-8
sorts:of <shop>|5,-5
sorts:of <unlisted=word>|-2,2
sorts:of my|7,-7
sorts:of them|-5,5
sorts:of the|-3,3
sorts:off <price>|-6,6
sorts:off ^|7,-7
sorts:off the|-2,2
sorts:offered <price>|6,-6
sorts:on #|-10,10
sorts:on <expense>|13,-13
sorts:on <label>|-7,7
sorts:on <listed=word>|-6,6
sorts:on <price>|-5,5
sorts:on <unlisted=word>|-3,3
sorts:on my|-8,8
sorts:on the|-2,2
sorts:ora <price>|-6,6
sorts:our <expense>|-3,3
sorts:our <shop>|-6,6
sorts:our <unlisted=word>|-2,2
sorts:out <read>|5,-5
sorts:out ^|-9,9
sorts:out at|-6,6
sorts:out_of #|-5,5
sorts:out_of my|-3,3
sorts:out_of the|2,-2
sorts:outside the|-7,7
sorts:owe <unlisted=word>|2,-2
sorts:owes <price>|4,-4
sorts:owes_me <price>|-2,2
sorts:own <expense>|-3,3
sorts:pagare <price>|3,-3
sorts:pagato <price>|2,-2
sorts:paid ^|4,-4
sorts:paid a|-2,2
sorts:paid the|4,-4
sorts:pay <listed=word>|-10,10
sorts:pay <unlisted=word>|4,-4
sorts:paying <price>|4,-4
sorts:per #|1,-1
sorts:per <expense>|-4,4
sorts:per <price>|3,-3
sorts:per <read>|-5,5
sorts:per <unlisted=infinitive>|2,-2
sorts:per <unlisted=word>|-2,2
sorts:per <work>|7,-7
sorts:per gli|3,-3
sorts:per il|2,-2
sorts:per la|-4,4
sorts:per lo|-2,2
sorts:per una|9,-9
sorts:per un|3,-3
sorts:piu <price>|-4,4
sorts:plus <price>|-3,3
sorts:prelevato <price>|2,-2
sorts:presi <price>|5,-5
sorts:preso #|2,-2
sorts:preso <price>|-6,6
sorts:prima dei|-7,7
sorts:primo <label>|5,-5
sorts:put <price>|4,-4
sorts:quest anno|-3,3
sorts:quotato <price>|5,-5
sorts:reached <price>|-6,6
sorts:received <price>|-3,3
sorts:reso <price>|-3,3
sorts:ridati <price>|3,-3
sorts:s #|-5,5
sorts:s <income>|5,-5
sorts:s <person>|5,-5
sorts:s <price>|5,-5
sorts:s <shop>|4,-4
sorts:s <task>|-5,5
sorts:s <unlisted=word>|-5,5
sorts:saldato <price>|-3,3
sorts:saranno <price>|8,-8
sorts:saved <price>|-2,2
sorts:saved for|3,-3
sorts:saw a|3,-3
sorts:says <price>|4,-4
sorts:says the|-4,4
sorts:segna <price>|-6,6
sorts:sent <price>|-2,2
sorts:sent <unlisted=word>|2,-2
sorts:sent her|4,-4
sorts:sent me|-5,5
sorts:sent to|2,-2
sorts:sera ^|-4,4
sorts:set <price>|4,-4
sorts:settimana <price>|-4,4
sorts:she <listed=word>|-3,3
sorts:si <listed=word>|-5,5
sorts:si <unlisted=word>|-7,7
sorts:si e|3,-3
sorts:since <listed=word>|8,-8
sorts:so <listed=word>|-4,4
sorts:so i|-1,1
sorts:so that|-4,4
sorts:sold <price>|-3,3
sorts:sold my|3,-3
sorts:solo <price>|5,-5
sorts:sono <listed=participle>|2,-2
sorts:sono <price>|-2,2
sorts:sono <unlisted=participle>|5,-5
sorts:sono arrivati|4,-4
sorts:sotto i|-6,6
sorts:spent <price>|1,-1
sorts:speso <price>|3,-3
sorts:still <listed=word>|-3,3
sorts:su #|-9,9
sorts:su <label>|7,-7
sorts:su <price>|-5,5
sorts:su <shop>|10,-10
sorts:sui <price>|4,-4
sorts:sul <unlisted=word>|-5,5
sorts:sul conto|7,-7
sorts:sul mio|1,-1
sorts:sulla <expense>|-5,5
sorts:sulla <unlisted=word>|-6,6
sorts:suoi <price>|5,-5
sorts:that <expense>|3,-3
sorts:that s|3,-3
sorts:the #|7,-7
sorts:the <expense>|9,-9
sorts:the <healthKind>|-1,1
sorts:the <label>|7,-7
sorts:the <listed=word>|-3,3
sorts:the <payer>|-4,4
sorts:the <price>|4,-4
sorts:the <read>|5,-5
sorts:the <shop>|1,-1
sorts:the <task>|6,-6
sorts:the <work>|-1,1
sorts:the bank|-11,11
sorts:the cash|-7,7
sorts:the week|4,-4
sorts:the yard|-5,5
sorts:the year|-3,3
sorts:them <price>|4,-4
sorts:they offered|6,-6
sorts:thinking ^|7,-7
sorts:this month|-3,3
sorts:this week|-3,3
sorts:through the|-4,4
sorts:tipped <price>|-5,5
sorts:to #|-10,10
sorts:to <expense>|-2,2
sorts:to <listed=word>|-3,3
sorts:to <person>|4,-4
sorts:to <price>|-5,5
sorts:to <task>|3,-3
sorts:to <unlisted=word>|9,-9
sorts:to a|2,-2
sorts:to come|3,-3
sorts:to go|-2,2
sorts:to last|8,-8
sorts:to my|2,-2
sorts:took <price>|4,-4
sorts:took <read>|-6,6
sorts:took the|3,-3
sorts:total ^|5,-5
sorts:transfer of|4,-4
sorts:troppo ^|8,-8
sorts:tutto <listed=word>|5,-5
sorts:twice a|-7,7
sorts:un <expense>|9,-9
sorts:un <listed=word>|2,-2
sorts:un <payer>|2,-2
sorts:un <person>|2,-2
sorts:un <price>|-9,9
sorts:un <unlisted=word>|-2,2
sorts:un mese|-5,5
sorts:una <expense>|12,-12
sorts:una <healthKind>|4,-4
sorts:una <listed=participle>|-5,5
sorts:una <listed=word>|-11,11
sorts:una <unlisted=word>|2,-2
sorts:una volta|-6,6
sorts:under #|4,-4
sorts:up the|-4,4
sorts:up to|4,-4
sorts:us <price>|-3,3
sorts:via <unlisted=word>|-5,5
sorts:viene <price>|5,-5
sorts:vinto <price>|-5,5
sorts:vista a|7,-7
sorts:visto <price>|-6,6
sorts:visto un|3,-3
sorts:voglio <listed=infinitive>|-7,7
sorts:voglio <work>|5,-5
sorts:vuole <price>|5,-5
sorts:vuole il|-6,6
sorts:want_to <listed=word>|-9,9
sorts:wants <price>|3,-3
sorts:was #|2,-2
sorts:was <price>|-3,3
sorts:was <unlisted=word>|-4,4
sorts:we <listed=word>|2,-2
sorts:we <mood>|5,-5
sorts:we got|-4,4
sorts:week ^|-2,2
sorts:were <price>|4,-4
sorts:which is|-3,3
sorts:who is|-6,6
sorts:will_be <price>|3,-3
sorts:wishlist ^|-5,5
sorts:with #|-3,3
sorts:with <expense>|4,-4
sorts:with <price>|1,-1
sorts:with <unlisted=word>|-5,5
sorts:with_a <listed=word>|-5,5
sorts:with_a <price>|5,-5
sorts:won <price>|4,-4
sorts:would_be <price>|6,-6
sorts:x #|1,-1
sorts:x <price>|-5,5
sorts:x <shop>|5,-5
sorts:x <unlisted=word>|3,-3
sorts:x il|4,-4
sorts:x la|7,-7
sorts:year .|-5,5
sorts:yet ^|1,-1
stem:a_he|5,-5
stem:a_kilo|6,-6
stem:a_nigh|8,-8
stem:a_ni|10,-10
stem:a_nott|5,-5
stem:a_no|5,-5
stem:a_test|-5,5
stem:abbi|2,-2
stem:abbona|-2,2
stem:abbu|6,-6
stem:abov|-7,7
stem:accant|8,-8
stem:acca|4,-4
stem:accept|-8,8
stem:access|3,-3
stem:accont|5,-5
stem:accoun|7,-7
stem:acco|7,-7
stem:accred|6,-6
stem:accr|5,-5
stem:acquar|3,-3
stem:acquis|-3,3
stem:acqu|5,-5
stem:acre|6,-6
stem:across|-5,5
stem:acro|-5,5
stem:addebi|5,-5
stem:addest|7,-7
stem:adde|7,-7
stem:addo|-8,8
stem:adesiv|4,-4
stem:adesso|5,-5
stem:ades|7,-7
stem:advert|9,-9
stem:adve|8,-8
stem:affitt|11,-11
stem:affi|9,-9
stem:afte|-1,1
stem:agains|8,-8
stem:agai|1,-1
stem:agency|3,-3
stem:agenzi|8,-8
stem:agen|7,-7
stem:aggi|4,-4
stem:agosto|3,-3
stem:ahme|4,-4
stem:aim_to|4,-4
stem:aim_|8,-8
stem:air_fr|4,-4
stem:air_|4,-4
stem:airles|-8,8
stem:airl|-7,7
stem:airpod|4,-4
stem:airpor|-3,3
stem:airwra|5,-5
stem:aiut|-4,4
stem:al_gio|-9,9
stem:al_m|5,-5
stem:alar|-11,11
stem:alberg|4,-4
stem:albero|-8,8
stem:albe|-5,5
stem:albu|-4,4
stem:alco|-4,4
stem:aldi|12,-12
stem:aliexp|7,-7
stem:alie|7,-7
stem:alimen|5,-5
stem:alim|4,-4
stem:all_in|5,-5
stem:all_|4,-4
stem:allarm|-8,8
stem:alla|-5,5
stem:alle|7,-7
stem:alliev|3,-3
stem:alli|3,-3
stem:allora|-3,3
stem:allowa|5,-5
stem:allung|-6,6
stem:allu|-6,6
stem:almo|-8,8
stem:alon|-4,4
stem:altezz|-9,9
stem:alte|-15,15
stem:alti|-13,13
stem:alto|-12,12
stem:altr|5,-5
stem:alzare|8,-8
stem:alza|9,-9
stem:amaz|4,-4
stem:ambu|4,-4
stem:amic|8,-8
stem:amme|4,-4
stem:ammi|2,-2
stem:analis|3,-3
stem:anat|-5,5
stem:anch|-6,6
stem:ancora|4,-4
stem:anco|4,-4
stem:andare|-7,7
stem:andata|7,-7
stem:andato|3,-3
stem:anello|-7,7
stem:anel|-9,9
stem:anfibi|-9,9
stem:anfi|-8,8
stem:anna|-6,6
stem:anneal|-9,9
stem:anne|-8,8
stem:annive|3,-3
stem:anni|-7,7
stem:anno|7,-7
stem:annual|4,-4
stem:annu|5,-5
stem:anothe|2,-2
stem:antici|3,-3
stem:antihi|7,-7
stem:anti|13,-13
stem:apar|-5,5
stem:aperit|5,-5
stem:aperti|-6,6
stem:aperto|-4,4
stem:apertu|-5,5
stem:aper|-8,8
stem:apne|-8,8
stem:appa|3,-3
stem:appeal|4,-4
stem:appena|4,-4
stem:appe|6,-6
stem:appl|4,-4
stem:appoin|-6,6
stem:appren|4,-4
stem:approv|5,-5
stem:appr|5,-5
stem:aprile|7,-7
stem:apri|13,-13
stem:aranci|-8,8
stem:aran|-10,10
stem:arch|-4,4
stem:argent|-4,4
stem:argo|6,-6
stem:aria|9,-9
stem:arma|-3,3
stem:army|9,-9
stem:arni|-7,7
stem:around|8,-8
stem:arou|5,-5
stem:arra|3,-3
stem:arrear|4,-4
stem:arretr|-4,4
stem:arriva|1,-1
stem:arri|-7,7
stem:arth|-6,6
stem:ascens|-8,8
stem:asce|-6,6
stem:asciug|-3,3
stem:ascolt|-10,10
stem:asco|-9,9
stem:aske|3,-3
stem:aspett|8,-8
stem:aspe|9,-9
stem:aspira|5,-5
stem:aspi|6,-6
stem:assegn|5,-5
stem:asse|-2,2
stem:assicu|2,-2
stem:assi|-2,2
stem:asso|3,-3
stem:asta|9,-9
stem:atec|-11,11
stem:atta|-5,5
stem:atte|-7,7
stem:atti|-10,10
stem:atto|-6,6
stem:auctio|3,-3
stem:auct|3,-3
stem:auditi|-7,7
stem:augu|-4,4
stem:aula|-6,6
stem:aument|5,-5
stem:aume|5,-5
stem:aunt|3,-3
stem:aurora|-5,5
stem:autist|4,-4
stem:autocl|-5,5
stem:auto|9,-9
stem:avam|8,-8
stem:avanza|-3,3
stem:avan|-2,2
stem:aven|-4,4
stem:averag|-9,9
stem:aver|-2,2
stem:avev|-6,6
stem:avut|8,-8
stem:away|7,-7
stem:azzera|-10,10
stem:azze|-9,9
stem:b_&_|4,-4
stem:babysi|11,-11
stem:baby|11,-11
stem:bach|-4,4
stem:back|1,-1
stem:badg|-5,5
stem:bagagl|6,-6
stem:baga|6,-6
stem:bagnet|-10,10
stem:bagn|-6,6
stem:bags|-8,8
stem:bait|4,-4
stem:bakery|5,-5
stem:bake|-4,4
stem:balanc|4,-4
stem:bala|6,-6
stem:balc|7,-7
stem:bald|-7,7
stem:balloo|-5,5
stem:ball|-9,9
stem:bambin|-6,6
stem:bamb|-4,4
stem:banana|-4,4
stem:bana|-7,7
stem:bancom|2,-2
stem:banc|2,-2
stem:band|3,-3
stem:banked|4,-4
stem:bank|3,-3
stem:baratt|10,-10
stem:bara|8,-8
stem:barber|5,-5
stem:barb|11,-11
stem:barc|6,-6
stem:bari|-5,5
stem:barolo|-6,6
stem:baro|-7,7
stem:barrel|5,-5
stem:base|4,-4
stem:basket|-4,4
stem:bass|4,-4
stem:bast|-9,9
stem:batc|-9,9
stem:bath|7,-7
stem:battel|-6,6
stem:batter|-5,5
stem:battes|-3,3
stem:battut|-6,6
stem:batt|-11,11
stem:bean|-5,5
stem:beau|4,-4
stem:been|-4,4
stem:before|-5,5
stem:befo|-2,2
stem:behind|5,-5
stem:behi|5,-5
stem:belt|-4,4
stem:benzin|10,-10
stem:benz|9,-9
stem:berlin|-4,4
stem:bert|6,-6
stem:best|2,-2
stem:beta|-5,5
stem:better|8,-8
stem:bett|8,-8
stem:bevu|-6,6
stem:bianco|-5,5
stem:bian|4,-4
stem:bigg|-5,5
stem:biglie|6,-6
stem:bigl|7,-7
stem:bike_l|-9,9
stem:bike|-6,6
stem:billed|-6,6
stem:bimb|2,-2
stem:binari|-4,4
stem:bina|-7,7
stem:bing|3,-3
stem:birc|7,-7
stem:birr|2,-2
stem:birthd|1,-1
stem:biscui|-4,4
stem:bitr|-11,11
stem:blac|3,-3
stem:blad|-4,4
stem:blanke|5,-5
stem:blan|7,-7
stem:bleach|5,-5
stem:blee|-9,9
stem:blin|-4,4
stem:blocca|-4,4
stem:blog|-7,7
stem:blood_|7,-7
stem:bloo|3,-3
stem:blue|4,-4
stem:boar|-10,10
stem:boat|11,-11
stem:bocc|-5,5
stem:body|-4,4
stem:bollet|3,-3
stem:bollin|-4,4
stem:boll|2,-2
stem:bombol|3,-3
stem:bomb|8,-8
stem:bond|6,-6
stem:bonifi|4,-4
stem:boni|7,-7
stem:bonu|10,-10
stem:booked|-2,2
stem:book|5,-5
stem:boos|5,-5
stem:boot|-1,1
stem:bore|-8,8
stem:borrow|4,-4
stem:borr|4,-4
stem:bors|8,-8
stem:boss|-3,3
stem:bottig|-4,4
stem:bottle|-4,4
stem:bottom|-7,7
stem:bott|-2,2
stem:bought|11,-11
stem:boug|8,-8
stem:boulde|-7,7
stem:boul|-5,5
stem:bowled|-8,8
stem:bowlin|-6,6
stem:bowl|-9,9
stem:boxing|6,-6
stem:brak|3,-3
stem:brea|-4,4
stem:bree|5,-5
stem:bren|-4,4
stem:brev|4,-4
stem:brew|-4,4
stem:bridge|-3,3
stem:brin|-9,9
stem:brioch|-6,6
stem:brio|-4,4
stem:briske|-5,5
stem:bris|-3,3
stem:brit|5,-5
stem:broadb|-3,3
stem:broa|-4,4
stem:brok|3,-3
stem:brothe|6,-6
stem:brot|4,-4
stem:brough|2,-2
stem:brunch|5,-5
stem:brun|2,-2
stem:brus|3,-3
stem:bubble|9,-9
stem:bubb|7,-7
stem:budget|9,-9
stem:budg|12,-12
stem:buffer|10,-10
stem:buff|3,-3
stem:bugg|5,-5
stem:builde|3,-3
stem:buildi|6,-6
stem:buil|3,-3
stem:bulb|-7,7
stem:bull|-5,5
stem:bumped|6,-6
stem:bump|6,-6
stem:bund|3,-3
stem:bunk|-5,5
stem:buon|7,-7
stem:burd|-7,7
stem:burrit|5,-5
stem:burr|5,-5
stem:bus_fa|7,-7
stem:bus_|3,-3
stem:busine|4,-4
stem:busi|3,-3
stem:busker|-8,8
stem:busk|-7,7
stem:bustin|4,-4
stem:bust|-3,3
stem:butche|-4,4
stem:butc|-12,12
stem:butt|-4,4
stem:buye|5,-5
stem:buzz|-7,7
stem:by_the|-7,7
stem:by_t|-7,7
stem:cacc|7,-7
stem:caff|-2,2
stem:cake|7,-7
stem:cala|4,-4
stem:calcet|-8,8
stem:calcul|-10,10
stem:calc|-8,8
stem:calibr|-5,5
stem:call|2,-2
stem:calz|8,-8
stem:cambia|-2,2
stem:cambio|4,-4
stem:camb|2,-2
stem:came_i|7,-7
stem:came_o|-10,10
stem:came_t|7,-7
stem:camera|-4,4
stem:camici|3,-3
stem:cami|-4,4
stem:cammin|-5,5
stem:camm|-4,4
stem:campeg|-3,3
stem:camper|11,-11
stem:camp|10,-10
stem:camr|-11,11
stem:canale|-5,5
stem:cana|-3,3
stem:cancel|1,-1
stem:canc|2,-2
stem:candel|-4,4
stem:candle|4,-4
stem:cand|7,-7
stem:cane|3,-3
stem:canile|-6,6
stem:cani|-7,7
stem:canned|-10,10
stem:canoni|-6,6
stem:cano|-6,6
stem:cant|5,-5
stem:caparr|3,-3
stem:capa|3,-3
stem:capell|-3,3
stem:capi|-5,5
stem:capo|5,-5
stem:cappel|7,-7
stem:cappot|4,-4
stem:capp|9,-9
stem:caps|8,-8
stem:captio|-8,8
stem:car_pa|5,-5
stem:car_se|-9,9
stem:car_ta|-8,8
stem:car_wa|4,-4
stem:car_|-6,6
stem:carame|-6,6
stem:cara|-3,3
stem:carbon|9,-9
stem:carb|4,-4
stem:carc|-4,4
stem:card|5,-5
stem:care_h|-5,5
stem:care|-4,4
stem:carg|6,-6
stem:carica|-6,6
stem:cari|-2,2
stem:carl|8,-8
stem:carnev|5,-5
stem:carn|5,-5
stem:caro|-3,3
stem:carr|8,-8
stem:cartuc|4,-4
stem:cart|-4,4
stem:casale|-7,7
stem:casc|4,-4
stem:casell|-8,8
stem:casett|6,-6
stem:case|-3,3
stem:cash_a|-5,5
stem:cashba|3,-3
stem:cash|5,-5
stem:casi|-6,6
stem:casset|6,-6
stem:castel|5,-5
stem:cast|2,-2
stem:catc|-12,12
stem:caught|-8,8
stem:caug|-10,10
stem:caus|7,-7
stem:cauzio|5,-5
stem:cauz|2,-2
stem:cavall|8,-8
stem:cava|9,-9
stem:cavo|6,-6
stem:cctv|-7,7
stem:cell|-4,4
stem:cena|-4,4
stem:centra|-5,5
stem:centre|-6,6
stem:centri|-4,4
stem:cent|-7,7
stem:cerami|-5,5
stem:certif|-2,2
stem:cert|3,-3
stem:cestin|6,-6
stem:cest|6,-6
stem:chai|-4,4
stem:challa|-7,7
stem:chal|-4,4
stem:channe|-5,5
stem:chapel|-8,8
stem:chap|-7,7
stem:charge|8,-8
stem:charit|5,-5
stem:char|12,-12
stem:che_|-10,10
stem:cheape|11,-11
stem:chea|16,-16
stem:check_|7,-7
stem:checki|4,-4
stem:chec|8,-8
stem:cheese|3,-3
stem:chee|-2,2
stem:chen|4,-4
stem:cheque|4,-4
stem:cheq|4,-4
stem:cher|7,-7
stem:ches|-6,6
stem:chew|8,-8
stem:chiama|-7,7
stem:chiara|-5,5
stem:chiavi|7,-7
stem:chia|3,-3
stem:chicke|5,-5
stem:chiede|9,-9
stem:chiedo|11,-11
stem:chiesa|-6,6
stem:chiest|5,-5
stem:chie|22,-22
stem:chil|-5,5
stem:chim|6,-6
stem:chin|3,-3
stem:chiosc|4,-4
stem:chio|5,-5
stem:chip|10,-10
stem:chirop|8,-8
stem:chir|7,-7
stem:chiusa|-7,7
stem:chiusi|-6,6
stem:chiuso|-2,2
stem:chiu|-10,10
stem:choi|3,-3
stem:choles|-5,5
stem:choo|9,-9
stem:choppe|-6,6
stem:chop|-5,5
stem:christ|10,-10
stem:chri|6,-6
stem:church|3,-3
stem:chur|5,-5
stem:ci_han|-3,3
stem:ci_h|-3,3
stem:ci_v|-6,6
stem:cial|-6,6
stem:ciccio|6,-6
stem:ciglia|-6,6
stem:cimi|-4,4
stem:cinema|4,-4
stem:cine|5,-5
stem:cinghi|4,-4
stem:cing|-7,7
stem:cintiq|10,-10
stem:cintur|-6,6
stem:ciocch|-7,7
stem:cioc|-7,7
stem:circui|-6,6
stem:cister|-6,6
stem:citofo|-8,8
stem:cito|-7,7
stem:city|4,-4
stem:civi|6,-6
stem:clai|6,-6
stem:classe|2,-2
stem:clas|-3,3
stem:claw|5,-5
stem:cleane|4,-4
stem:cleani|2,-2
stem:cleare|-2,2
stem:clea|8,-8
stem:client|-2,2
stem:clie|-4,4
stem:clinic|-4,4
stem:clin|2,-2
stem:clip|9,-9
stem:cloakr|5,-5
stem:cloc|-7,7
stem:closed|-4,4
stem:clos|-6,6
stem:clothe|-4,4
stem:club|-2,2
stem:clutch|5,-5
stem:clut|4,-4
stem:co_o|2,-2
stem:coachi|8,-8
stem:coac|-6,6
stem:coat_c|-12,12
stem:coat|8,-8
stem:cocc|-6,6
stem:code|-7,7
stem:codice|-6,6
stem:codi|-5,5
stem:coffee|6,-6
stem:coff|3,-3
stem:cogn|-3,3
stem:coin|3,-3
stem:cola|-6,6
stem:cold|3,-3
stem:colest|-3,3
stem:cole|-4,4
stem:collan|8,-8
stem:collec|6,-6
stem:colleg|-2,2
stem:colloc|-11,11
stem:coll|-4,4
stem:colore|-7,7
stem:colour|6,-6
stem:coltel|5,-5
stem:colt|9,-9
stem:comand|-9,9
stem:coma|-6,6
stem:comb|3,-3
stem:come|-1,1
stem:coming|4,-4
stem:commis|8,-8
stem:comm|9,-9
stem:como|-4,4
stem:compan|4,-4
stem:compar|-3,3
stem:compen|2,-2
stem:compet|5,-5
stem:compla|-5,5
stem:comple|-4,4
stem:compos|5,-5
stem:compra|12,-12
stem:compre|-3,3
stem:compro|7,-7
stem:comput|6,-6
stem:comp|11,-11
stem:comu|2,-2
stem:concer|2,-2
stem:concim|-8,8
stem:concor|4,-4
stem:conc|2,-2
stem:condom|-4,4
stem:cond|2,-2
stem:confer|8,-8
stem:confir|-5,5
stem:conf|3,-3
stem:conged|-6,6
stem:conges|4,-4
stem:cong|-3,3
stem:coni|3,-3
stem:conn|7,-7
stem:conseg|-6,6
stem:consol|-7,7
stem:consul|4,-4
stem:contai|-7,7
stem:contan|1,-1
stem:contat|-12,12
stem:contin|6,-6
stem:contro|-3,3
stem:cont|1,-1
stem:conven|7,-7
stem:conver|12,-12
stem:convey|-8,8
stem:conv|2,-2
stem:coop|2,-2
stem:copa|3,-3
stem:copert|-3,3
stem:cope|-6,6
stem:coppet|8,-8
stem:copp|-2,2
stem:copr|4,-4
stem:cora|5,-5
stem:cord|5,-5
stem:corean|-6,6
stem:core|-4,4
stem:cornet|3,-3
stem:cornic|-10,10
stem:corona|4,-4
stem:coro|10,-10
stem:corpus|12,-12
stem:corp|11,-11
stem:correg|-7,7
stem:corren|4,-4
stem:corris|3,-3
stem:corr|2,-2
stem:cors|-11,11
stem:cosc|-7,7
stem:costan|6,-6
stem:costar|6,-6
stem:costat|6,-6
stem:costco|-3,3
stem:costum|-5,5
stem:cost|13,-13
stem:cott|-5,5
stem:coul|3,-3
stem:coumad|-7,7
stem:counci|3,-3
stem:coun|-10,10
stem:coup|2,-2
stem:course|2,-2
stem:cour|4,-4
stem:cousin|8,-8
stem:cous|10,-10
stem:covere|3,-3
stem:cove|-2,2
stem:crac|-7,7
stem:cram|-9,9
stem:cranic|-7,7
stem:cran|-5,5
stem:crea|5,-5
stem:creden|-7,7
stem:credit|3,-3
stem:crem|4,-4
stem:cresim|-5,5
stem:cres|-3,3
stem:cric|-3,3
stem:cristi|9,-9
stem:cris|6,-6
stem:crocie|5,-5
stem:crowdf|5,-5
stem:crow|-3,3
stem:cruise|-6,6
stem:cryi|8,-8
stem:crypto|9,-9
stem:cryp|8,-8
stem:cubi|-5,5
stem:cuccet|-11,11
stem:cucc|-13,13
stem:cuci|-3,3
stem:cugi|-5,5
stem:cups|-4,4
stem:cura|8,-8
stem:cure|5,-5
stem:curl|-9,9
stem:curr|2,-2
stem:curv|-5,5
stem:cuscin|6,-6
stem:cusc|5,-5
stem:cushio|8,-8
stem:cush|7,-7
stem:custom|-4,4
stem:cust|-2,2
stem:cutt|6,-6
stem:d_like|-5,5
stem:d_li|-9,9
stem:da_c|-5,5
stem:da_dar|3,-3
stem:da_d|3,-3
stem:da_pag|3,-3
stem:da_p|-1,1
stem:da_ris|6,-6
stem:da_r|6,-6
stem:dall|8,-8
stem:danc|-3,3
stem:dann|9,-9
stem:date|-3,3
stem:dati|12,-12
stem:dato|6,-6
stem:daught|3,-3
stem:daug|-9,9
stem:day_ra|6,-6
stem:daycar|5,-5
stem:dayc|5,-5
stem:days|4,-4
stem:deadli|-7,7
stem:dead|-5,5
stem:deal|7,-7
stem:dean|5,-5
stem:debb|-7,7
stem:debito|4,-4
stem:debi|6,-6
stem:debt|4,-4
stem:decide|11,-11
stem:deci|13,-13
stem:declin|17,-17
stem:decl|15,-15
stem:decora|6,-6
stem:deco|-11,11
stem:deduct|9,-9
stem:dedu|8,-8
stem:degl|5,-5
stem:degree|-4,4
stem:degr|-4,4
stem:delive|-3,3
stem:deli|-1,1
stem:dell|2,-2
stem:demand|3,-3
stem:dema|4,-4
stem:dentis|7,-7
stem:dent|5,-5
stem:deposi|3,-3
stem:depo|2,-2
stem:derb|-5,5
stem:dermot|10,-10
stem:derm|10,-10
stem:design|4,-4
stem:desi|7,-7
stem:detent|6,-6
stem:dete|-3,3
stem:detraz|7,-7
stem:dett|17,-17
stem:develo|5,-5
stem:deve|5,-5
stem:devo|7,-7
stem:dice|-3,3
stem:dich|-4,4
stem:dick|-11,11
stem:didnt_|8,-8
stem:didn|10,-10
stem:died|-4,4
stem:diesel|8,-8
stem:dies|8,-8
stem:diet|-5,5
stem:differ|6,-6
stem:diff|3,-3
stem:dilu|-10,10
stem:diment|-9,9
stem:dime|-8,8
stem:dina|4,-4
stem:dini|8,-8
stem:dinner|-5,5
stem:dinn|-4,4
stem:dire|4,-4
stem:diri|4,-4
stem:discou|4,-4
stem:disc|2,-2
stem:disdet|4,-4
stem:disney|4,-4
stem:disn|4,-4
stem:displa|5,-5
stem:disp|7,-7
stem:distri|-5,5
stem:dist|-2,2
stem:dita|13,-13
stem:divide|3,-3
stem:divi|-2,2
stem:doccia|-4,4
stem:doctor|-3,3
stem:doct|-2,2
stem:dog_|6,-6
stem:dogs|4,-4
stem:dolc|4,-4
stem:dollar|7,-7
stem:doll|9,-9
stem:doma|-4,4
stem:dome|3,-3
stem:domino|4,-4
stem:domi|5,-5
stem:donazi|4,-4
stem:dona|-3,3
stem:done|-4,4
stem:dont|3,-3
stem:doodle|7,-7
stem:dood|5,-5
stem:doorma|5,-5
stem:door|-10,10
stem:dopo|-11,11
stem:doppia|11,-11
stem:dorm|-6,6
stem:dose|-5,5
stem:dottor|-11,11
stem:dott|-7,7
stem:double|3,-3
stem:doug|-8,8
stem:dove|2,-2
stem:dovreb|8,-8
stem:dovr|11,-11
stem:dovuta|5,-5
stem:dovu|3,-3
stem:down|-8,8
stem:draf|-7,7
stem:drag|-6,6
stem:dran|-5,5
stem:drawer|-7,7
stem:draw|-6,6
stem:drea|3,-3
stem:dres|9,-9
stem:drew|-5,5
stem:dril|-6,6
stem:drivin|5,-5
stem:driv|-2,2
stem:droppe|5,-5
stem:droppi|6,-6
stem:drop|-2,2
stem:drov|-6,6
stem:dual|10,-10
stem:dublin|-4,4
stem:ducati|-8,8
stem:duca|-6,6
stem:dues|2,-2
stem:dyso|5,-5
stem:e_di|4,-4
stem:each|-1,1
stem:early_|5,-5
stem:earl|-3,3
stem:earned|-4,4
stem:earn|11,-11
stem:ebay|5,-5
stem:ebik|6,-6
stem:ecogra|4,-4
stem:econom|-5,5
stem:econ|-6,6
stem:editio|4,-4
stem:edit|4,-4
stem:ediz|5,-5
stem:eggs|7,-7
stem:electr|9,-9
stem:elec|8,-8
stem:elettr|10,-10
stem:elet|-2,2
stem:elli|-8,8
stem:emdr|11,-11
stem:emerge|10,-10
stem:emer|8,-8
stem:emma|-4,4
stem:emptie|-5,5
stem:empt|-8,8
stem:ends|-16,16
stem:ener|5,-5
stem:engine|6,-6
stem:engi|4,-4
stem:engrav|6,-6
stem:engr|6,-6
stem:ente|3,-3
stem:entrat|3,-3
stem:entr|-3,3
stem:epigra|-10,10
stem:eravam|-7,7
stem:erav|-8,8
stem:ergo|7,-7
stem:errore|-5,5
stem:erro|-8,8
stem:esclus|6,-6
stem:escl|7,-7
stem:escurs|9,-9
stem:escu|8,-8
stem:espo|-7,7
stem:estate|5,-5
stem:esta|5,-5
stem:este|3,-3
stem:estima|11,-11
stem:esting|-7,7
stem:esti|7,-7
stem:estrat|6,-6
stem:etic|4,-4
stem:etsy|-8,8
stem:etto|3,-3
stem:eutiro|-6,6
stem:euti|-4,4
stem:evenin|-9,9
stem:everyw|13,-13
stem:ever|3,-3
stem:evitat|8,-8
stem:evit|7,-7
stem:exam|-8,8
stem:exit|-4,4
stem:expens|11,-11
stem:expe|4,-4
stem:extens|-4,4
stem:exte|-6,6
stem:extrac|4,-4
stem:extr|14,-14
stem:eye_dr|6,-6
stem:eye_|9,-9
stem:fabbro|3,-3
stem:fabb|3,-3
stem:faccia|7,-7
stem:faccio|8,-8
stem:facc|9,-9
stem:factor|8,-8
stem:fact|9,-9
stem:fagg|6,-6
stem:fahren|-8,8
stem:fahr|-9,9
stem:fail|8,-8
stem:fair|3,-3
stem:fake|4,-4
stem:fall|3,-3
stem:fals|-6,6
stem:famigl|5,-5
stem:family|-6,6
stem:fantac|-7,7
stem:fant|-8,8
stem:fare|-2,2
stem:farina|-5,5
stem:fari|-5,5
stem:farmac|2,-2
stem:farm|2,-2
stem:fasc|-4,4
stem:fast|-11,11
stem:fattur|13,-13
stem:fatt|1,-1
stem:faul|-6,6
stem:favour|-9,9
stem:favo|-13,13
stem:feel|5,-5
stem:fees|2,-2
stem:felt|5,-5
stem:fenc|6,-6
stem:fermat|-4,4
stem:ferm|-10,10
stem:ferrit|-6,6
stem:ferr|2,-2
stem:festiv|5,-5
stem:fest|10,-10
stem:fida|5,-5
stem:fiel|-4,4
stem:fier|5,-5
stem:figlia|-3,3
stem:figl|-4,4
stem:figure|6,-6
stem:figu|3,-3
stem:file|-6,6
stem:fili|5,-5
stem:fill|-4,4
stem:film|-5,5
stem:filo|3,-3
stem:filter|4,-4
stem:filtro|-6,6
stem:filt|-9,9
stem:finalm|3,-3
stem:financ|10,-10
stem:findom|6,-6
stem:find|9,-9
stem:fine|10,-10
stem:fing|-5,5
stem:finisc|-9,9
stem:finish|-9,9
stem:finita|-4,4
stem:finite|-7,7
stem:finiti|-4,4
stem:finito|-5,5
stem:fini|-12,12
stem:fino_a|6,-6
stem:fior|5,-5
stem:fire|10,-10
stem:firm|3,-3
stem:first_|-7,7
stem:firs|-3,3
stem:fitted|8,-8
stem:fittin|6,-6
stem:fitt|14,-14
stem:five|5,-5
stem:fixe|7,-7
stem:fixi|-4,4
stem:flas|6,-6
stem:flat|3,-3
stem:flig|-6,6
stem:flir|8,-8
stem:floate|6,-6
stem:floa|13,-13
stem:flou|-7,7
stem:flower|7,-7
stem:flow|9,-9
stem:flui|-7,7
stem:flye|-8,8
stem:focacc|-7,7
stem:foca|-7,7
stem:fold|4,-4
stem:follow|-9,9
stem:foll|5,-5
stem:fondo_|7,-7
stem:fondot|-9,9
stem:fond|4,-4
stem:food|3,-3
stem:footba|4,-4
stem:forbic|4,-4
stem:forb|4,-4
stem:foreig|-5,5
stem:forf|7,-7
stem:formag|4,-4
stem:form|4,-4
stem:fors|11,-11
stem:fotogr|3,-3
stem:foto|2,-2
stem:foun|-5,5
stem:frames|-7,7
stem:fram|-6,6
stem:franto|4,-4
stem:fran|1,-1
stem:frec|-4,4
stem:freddi|-9,9
stem:freeze|-4,4
stem:french|-5,5
stem:fren|-5,5
stem:freque|-7,7
stem:freq|-7,7
stem:fres|3,-3
stem:fridge|-3,3
stem:friend|-4,4
stem:friggi|7,-7
stem:from|-4,4
stem:fron|-3,3
stem:frulla|5,-5
stem:frut|2,-2
stem:fuel|2,-2
stem:full|2,-2
stem:fund|9,-9
stem:fune|-10,10
stem:funico|5,-5
stem:funi|5,-5
stem:fuoc|4,-4
stem:fuorib|9,-9
stem:fuor|-3,3
stem:furgon|3,-3
stem:furg|-3,3
stem:furt|4,-4
stem:fust|6,-6
stem:gabbia|-11,11
stem:gabb|-9,9
stem:gain|-6,6
stem:gall|7,-7
stem:game|-2,2
stem:gamm|-6,6
stem:garage|-4,4
stem:garanz|6,-6
stem:garden|3,-3
stem:gas_|-8,8
stem:gate_c|-6,6
stem:gatewa|-11,11
stem:gate|-10,10
stem:gatt|2,-2
stem:gaug|-6,6
stem:gave|-1,1
stem:gavi|7,-7
stem:gela|5,-5
stem:gemm|9,-9
stem:genera|3,-3
stem:gennai|7,-7
stem:genn|7,-7
stem:genova|-8,8
stem:geno|-7,7
stem:geom|4,-4
stem:gess|4,-4
stem:gest|-2,2
stem:get_|-7,7
stem:gets|5,-5
stem:gettin|-7,7
stem:getton|4,-4
stem:gett|-3,3
stem:ghiacc|3,-3
stem:giac|-6,6
stem:gian|-4,4
stem:giappo|4,-4
stem:giap|4,-4
stem:giardi|5,-5
stem:giar|7,-7
stem:gift|6,-6
stem:giga|-4,4
stem:gimm|-9,9
stem:gino|-10,10
stem:giocat|3,-3
stem:gioc|5,-5
stem:giorna|18,-18
stem:giorni|-4,4
stem:giorno|-7,7
stem:gior|6,-6
stem:girato|-4,4
stem:gira|-2,2
stem:giro|-4,4
stem:gita|2,-2
stem:giubbo|-11,11
stem:giub|-7,7
stem:giulio|-6,6
stem:giur|-6,6
stem:give|9,-9
stem:glacie|-7,7
stem:glasse|-4,4
stem:glasto|7,-7
stem:glaz|-8,8
stem:glov|2,-2
stem:gmat|-5,5
stem:goal|-6,6
stem:goes_u|-7,7
stem:going_|4,-4
stem:goin|5,-5
stem:gommis|5,-5
stem:gommon|-7,7
stem:gomm|-6,6
stem:gone|2,-2
stem:gonna_|6,-6
stem:gonn|6,-6
stem:good|-5,5
stem:got_ou|-8,8
stem:got_|-7,7
stem:grab|4,-4
stem:grac|8,-8
stem:graded|-8,8
stem:grad|-3,3
stem:graf|-10,10
stem:gram|9,-9
stem:granda|-3,3
stem:grandd|3,-3
stem:grande|4,-4
stem:grandm|3,-3
stem:grands|4,-4
stem:gran|3,-3
stem:gras|6,-6
stem:gratis|-5,5
stem:gratta|7,-7
stem:grat|3,-3
stem:grazie|5,-5
stem:graz|11,-11
stem:gree|-6,6
stem:greg|3,-3
stem:grembi|-3,3
stem:grem|-5,5
stem:grip|6,-6
stem:grocer|5,-5
stem:groc|12,-12
stem:groo|-3,3
stem:grossi|3,-3
stem:gros|7,-7
stem:ground|4,-4
stem:grou|-4,4
stem:grow|-7,7
stem:grup|5,-5
stem:guadag|3,-3
stem:guad|6,-6
stem:guan|-4,4
stem:guardi|-9,9
stem:guar|-5,5
stem:gues|-7,7
stem:guil|-6,6
stem:guin|4,-4
stem:guitar|8,-8
stem:guit|9,-9
stem:gustin|-9,9
stem:gust|-12,12
stem:hail|6,-6
stem:haircu|4,-4
stem:hair|7,-7
stem:halfor|6,-6
stem:half|2,-2
stem:hallwa|-8,8
stem:hall|-6,6
stem:hand|9,-9
stem:hann|7,-7
stem:harnes|-5,5
stem:harn|-5,5
stem:has_to|-2,2
stem:has_|-10,10
stem:haul|3,-3
stem:have_t|6,-6
stem:havent|8,-8
stem:have|4,-4
stem:hba_1_|-5,5
stem:hba_|-5,5
stem:headsh|4,-4
stem:hear|-7,7
stem:heat_p|6,-6
stem:heatin|-3,3
stem:heat|-8,8
stem:hedg|7,-7
stem:height|-6,6
stem:held|4,-4
stem:helmet|-9,9
stem:helm|-11,11
stem:helpli|-11,11
stem:help|-10,10
stem:hend|-4,4
stem:here|-7,7
stem:high|-4,4
stem:hire|5,-5
stem:hist|-7,7
stem:ho_chi|5,-5
stem:ho_c|5,-5
stem:hold|3,-3
stem:holida|6,-6
stem:holi|3,-3
stem:home|10,-10
stem:hoodie|9,-9
stem:hood|7,-7
stem:hors|5,-5
stem:hospit|6,-6
stem:hosp|-3,3
stem:hostel|3,-3
stem:host|-4,4
stem:hote|-2,2
stem:hour|4,-4
stem:house_|6,-6
stem:humidi|-8,8
stem:humi|-8,8
stem:hydrau|9,-9
stem:hymn|-10,10
stem:i_miei|-4,4
stem:i_mi|-2,2
stem:i_wa|5,-5
stem:ibup|-5,5
stem:ice_cr|-3,3
stem:icloud|5,-5
stem:iclo|5,-5
stem:idea|12,-12
stem:idraul|6,-6
stem:ielt|-4,4
stem:if_i|5,-5
stem:igie|5,-5
stem:ikea|2,-2
stem:ilar|5,-5
stem:imba|-5,5
stem:imbi|3,-3
stem:imbott|-7,7
stem:imbo|-12,12
stem:impact|6,-6
stem:impara|-4,4
stem:impa|3,-3
stem:impe|5,-5
stem:impian|3,-3
stem:impi|4,-4
stem:impl|6,-6
stem:impost|-5,5
stem:impo|3,-3
stem:in_att|4,-4
stem:in_a|6,-6
stem:in_c|4,-4
stem:in_m|4,-4
stem:in_off|7,-7
stem:in_o|5,-5
stem:in_pre|4,-4
stem:in_p|6,-6
stem:in_s|3,-3
stem:in_tut|-3,3
stem:in_t|-6,6
stem:in_vet|-7,7
stem:in_v|-3,3
stem:incass|1,-1
stem:inca|-3,3
stem:ince|6,-6
stem:inchio|6,-6
stem:incide|-5,5
stem:inci|-5,5
stem:indenn|3,-3
stem:inde|5,-5
stem:indiet|6,-6
stem:indi|-2,2
stem:indu|4,-4
stem:inferm|5,-5
stem:infe|5,-5
stem:infi|8,-8
stem:ingles|-6,6
stem:ingl|-4,4
stem:ingran|8,-8
stem:ingres|-7,7
stem:ingr|9,-9
stem:insegn|-4,4
stem:inso|4,-4
stem:inspec|-6,6
stem:insp|-9,9
stem:instea|-4,4
stem:inst|-1,1
stem:insuli|-5,5
stem:insura|3,-3
stem:insu|10,-10
stem:integr|4,-4
stem:intere|4,-4
stem:interf|-7,7
stem:inte|-6,6
stem:into|-1,1
stem:invert|-4,4
stem:invest|8,-8
stem:inve|-3,3
stem:inviat|-4,4
stem:invoic|2,-2
stem:invo|2,-2
stem:iphone|4,-4
stem:ipho|3,-3
stem:iren|3,-3
stem:iris|4,-4
stem:iron|5,-5
stem:is_now|-4,4
stem:is_n|-3,3
stem:iscrit|-9,9
stem:iscriz|8,-8
stem:iscr|-5,5
stem:italia|-6,6
stem:ital|-14,14
stem:item|-6,6
stem:jacket|4,-4
stem:jack|6,-6
stem:japa|6,-6
stem:jars|-5,5
stem:jean|4,-4
stem:jell|-5,5
stem:jess|6,-6
stem:join|7,-7
stem:jordan|8,-8
stem:jord|9,-9
stem:jude|6,-6
stem:judg|-8,8
stem:judo|-9,9
stem:jumped|7,-7
stem:june|-6,6
stem:karaok|-5,5
stem:kara|-3,3
stem:kate|5,-5
stem:kaya|4,-4
stem:keba|4,-4
stem:keep|6,-6
stem:kett|-2,2
stem:key_|5,-5
stem:keyc|8,-8
stem:kick|4,-4
stem:kirsty|7,-7
stem:kirs|5,-5
stem:kitche|-3,3
stem:klarna|5,-5
stem:klar|4,-4
stem:l_un|5,-5
stem:labels|5,-5
stem:labe|7,-7
stem:labora|-2,2
stem:labour|10,-10
stem:labo|6,-6
stem:ladder|-7,7
stem:ladd|-6,6
stem:lads|6,-6
stem:laid|-5,5
stem:lamb|4,-4
stem:lampad|-6,6
stem:lamp|-3,3
stem:lana|-4,4
stem:landed|-5,5
stem:landlo|2,-2
stem:land|3,-3
stem:lant|-5,5
stem:laptop|4,-4
stem:lapt|4,-4
stem:larg|-14,14
stem:lascia|8,-8
stem:lasc|6,-6
stem:lase|5,-5
stem:lashes|4,-4
stem:lash|5,-5
stem:late|-4,4
stem:latino|-4,4
stem:latt|4,-4
stem:laundr|-5,5
stem:laun|3,-3
stem:laurea|-10,10
stem:laur|-8,8
stem:lavagg|10,-10
stem:lavare|-10,10
stem:lava|2,-2
stem:lavora|-3,3
stem:lavore|4,-4
stem:lavoro|2,-2
stem:lavo|2,-2
stem:league|3,-3
stem:leag|5,-5
stem:lear|-3,3
stem:leas|3,-3
stem:lect|-6,6
stem:leed|-7,7
stem:left|-5,5
stem:lega|4,-4
stem:legger|-5,5
stem:legg|-4,4
stem:legn|7,-7
stem:lego_s|-14,14
stem:lego|-5,5
stem:lent|-9,9
stem:lenzuo|-5,5
stem:lesson|12,-12
stem:less|7,-7
stem:letter|-3,3
stem:lettin|4,-4
stem:lettur|-8,8
stem:lett|-9,9
stem:lezi|-4,4
stem:libera|-6,6
stem:libe|-9,9
stem:libr|8,-8
stem:licenc|2,-2
stem:lice|2,-2
stem:life|3,-3
stem:lifted|6,-6
stem:lights|8,-8
stem:ligh|6,-6
stem:like|5,-5
stem:limite|7,-7
stem:line|7,-7
stem:lining|-5,5
stem:link|-4,4
stem:lion|-7,7
stem:liquid|2,-2
stem:liqu|5,-5
stem:lire|7,-7
stem:lisa|12,-12
stem:listin|5,-5
stem:list|5,-5
stem:little|-5,5
stem:littma|7,-7
stem:livell|5,-5
stem:live|2,-2
stem:livi|-9,9
stem:load|4,-4
stem:loan|2,-2
stem:lobste|5,-5
stem:locale|3,-3
stem:loca|4,-4
stem:lock|-5,5
stem:loco|6,-6
stem:lodg|5,-5
stem:loft|-4,4
stem:long|-5,5
stem:lookin|4,-4
stem:look|10,-10
stem:lord|9,-9
stem:lost|5,-5
stem:lotter|5,-5
stem:lovely|5,-5
stem:love|5,-5
stem:lucche|-10,10
stem:lucc|-6,6
stem:luci|3,-3
stem:lucy|4,-4
stem:lugano|-4,4
stem:luga|-4,4
stem:lugg|-6,6
stem:lunc|6,-6
stem:lung|-11,11
stem:macboo|5,-5
stem:macc|2,-2
stem:macell|4,-4
stem:mace|11,-11
stem:machin|15,-15
stem:mach|11,-11
stem:mada|4,-4
stem:madr|-2,2
stem:maes|4,-4
stem:maglia|-6,6
stem:mailed|4,-4
stem:main|-8,8
stem:makeup|-4,4
stem:mal_di|-6,6
stem:male|5,-5
stem:mali|5,-5
stem:mall|5,-5
stem:malt|-3,3
stem:mama|4,-4
stem:mamm|-3,3
stem:mancan|-2,2
stem:mancia|6,-6
stem:manc|3,-3
stem:mandat|-4,4
stem:mand|2,-2
stem:mangia|-4,4
stem:mang|-6,6
stem:mani|14,-14
stem:mano|10,-10
stem:mansar|-6,6
stem:mans|-7,7
stem:mant|-4,4
stem:manu|2,-2
stem:marc|3,-3
stem:mare|-9,9
stem:marghe|11,-11
stem:marg|4,-4
stem:marito|2,-2
stem:mari|-4,4
stem:market|3,-3
stem:mark|-4,4
stem:mars|5,-5
stem:martin|-12,12
stem:mart|-7,7
stem:masc|3,-3
stem:mash|-7,7
stem:massag|3,-3
stem:massim|-3,3
stem:mass|-6,6
stem:master|-2,2
stem:mast|2,-2
stem:matc|6,-6
stem:matema|-5,5
stem:matera|4,-4
stem:matern|-5,5
stem:mate|2,-2
stem:math|-13,13
stem:matine|-8,8
stem:mati|-6,6
stem:matric|-4,4
stem:matr|-5,5
stem:matter|-6,6
stem:mattia|-6,6
stem:matura|8,-8
stem:maturi|-7,7
stem:maur|7,-7
stem:meal_d|4,-4
stem:meal|3,-3
stem:mean|7,-7
stem:measur|-8,8
stem:meas|-8,8
stem:mechan|3,-3
stem:meda|-5,5
stem:medica|-2,2
stem:medici|5,-5
stem:medi|-1,1
stem:meetin|-5,5
stem:meet|-9,9
stem:melato|6,-6
stem:memori|-10,10
stem:memo|-10,10
stem:mensil|10,-10
stem:mens|3,-3
stem:menu|8,-8
stem:mercat|-2,2
stem:mese|3,-3
stem:mesi|3,-3
stem:meta|4,-4
stem:metfor|-7,7
stem:metf|-5,5
stem:metron|-12,12
stem:metr|-3,3
stem:metter|8,-8
stem:mett|19,-19
stem:mezz|-3,3
stem:mi_d|1,-1
stem:mi_ha_|5,-5
stem:mi_h|-3,3
stem:mi_res|-4,4
stem:mi_r|-7,7
stem:mich|4,-4
stem:microc|6,-6
stem:micros|6,-6
stem:micr|8,-8
stem:midd|6,-6
stem:midnig|5,-5
stem:midwif|-8,8
stem:midw|-7,7
stem:migh|7,-7
stem:milano|-5,5
stem:mila|-3,3
stem:mileag|4,-4
stem:mile|4,-4
stem:milk|-2,2
stem:mill|-2,2
stem:mind|6,-6
stem:mine|3,-3
stem:minimo|12,-12
stem:minimu|9,-9
stem:mini|14,-14
stem:minu|-4,4
stem:misc|3,-3
stem:misure|-7,7
stem:misu|-4,4
stem:mobi|3,-3
stem:mocass|-10,10
stem:moca|-9,9
stem:mock|-5,5
stem:modell|-4,4
stem:mode|-9,9
stem:moglie|3,-3
stem:mogl|3,-3
stem:mois|-5,5
stem:moll|-6,6
stem:monete|4,-4
stem:mone|3,-3
stem:monopa|3,-3
stem:monste|3,-3
stem:montat|7,-7
stem:monthl|6,-6
stem:months|3,-3
stem:mont|11,-11
stem:monz|7,-7
stem:moorin|-9,9
stem:more|-4,4
stem:mornin|-11,11
stem:morn|-13,13
stem:morosi|7,-7
stem:moro|12,-12
stem:mosche|-8,8
stem:mosc|-6,6
stem:mother|2,-2
stem:motori|5,-5
stem:moto|3,-3
stem:moulde|8,-8
stem:moul|-5,5
stem:moun|3,-3
stem:move|-12,12
stem:much|4,-4
stem:mugs|-9,9
stem:mull|6,-6
stem:mult|7,-7
stem:munr|-6,6
stem:mura|5,-5
stem:museum|8,-8
stem:muse|9,-9
stem:musi|3,-3
stem:must_b|-7,7
stem:must_p|3,-3
stem:mutu|-4,4
stem:my_sha|4,-4
stem:my_s|3,-3
stem:nail|8,-8
stem:name|3,-3
stem:nappie|-5,5
stem:nasc|-3,3
stem:natale|6,-6
stem:nata|5,-5
stem:nation|-6,6
stem:nati|-4,4
stem:navett|-8,8
stem:nave|-8,8
stem:navi|5,-5
stem:near|-9,9
stem:neck|9,-9
stem:need_t|8,-8
stem:needle|-7,7
stem:needs_|-9,9
stem:need|-5,5
stem:negozi|-3,3
stem:nego|3,-3
stem:negron|-9,9
stem:negr|-7,7
stem:neighb|8,-8
stem:neig|11,-11
stem:nel_ca|3,-3
stem:nell|-2,2
stem:neri|4,-4
stem:nerv|-10,10
stem:nett|5,-5
stem:neve|-6,6
stem:new_ye|11,-11
stem:new_|10,-10
stem:news|-4,4
stem:next|4,-4
stem:nicc|-12,12
stem:nich|9,-9
stem:nido|-3,3
stem:niec|3,-3
stem:niente|7,-7
stem:nien|3,-3
stem:night_|-2,2
stem:nights|-7,7
stem:nigh|-10,10
stem:nina|-3,3
stem:nipote|-2,2
stem:nipoti|3,-3
stem:nipo|-5,5
stem:nite|7,-7
stem:no_mor|5,-5
stem:no_m|6,-6
stem:nobody|-3,3
stem:nobo|-2,2
stem:nois|-6,6
stem:nolegg|9,-9
stem:nole|7,-7
stem:nolo|4,-4
stem:nomi|-6,6
stem:nonn|-2,2
stem:normal|-5,5
stem:norm|-4,4
stem:notaio|-4,4
stem:nothin|-5,5
stem:nottur|-4,4
stem:nott|-8,8
stem:novemb|4,-4
stem:number|-8,8
stem:numb|-7,7
stem:numero|-8,8
stem:nume|-11,11
stem:nuot|-6,6
stem:nuov|1,-1
stem:nurs|-3,3
stem:obie|2,-2
stem:occhia|4,-4
stem:occhio|5,-5
stem:occh|5,-5
stem:occupa|-8,8
stem:occu|-7,7
stem:offere|12,-12
stem:offert|4,-4
stem:offe|13,-13
stem:office|5,-5
stem:offi|4,-4
stem:offron|6,-6
stem:offr|13,-13
stem:ogni|-3,3
stem:oil_|4,-4
stem:olio|-7,7
stem:on_sal|9,-9
stem:on_s|6,-6
stem:online|3,-3
stem:onli|10,-10
stem:only|-8,8
stem:oops|4,-4
stem:opac|-10,10
stem:opened|-4,4
stem:optici|4,-4
stem:option|-6,6
stem:oral|-11,11
stem:orches|-8,8
stem:orch|-4,4
stem:order_|-7,7
stem:orde|-3,3
stem:ordini|-4,4
stem:orlo|6,-6
stem:orma|-6,6
stem:orme|-5,5
stem:orto|-9,9
stem:ospeda|-7,7
stem:ospe|-5,5
stem:oste|5,-5
stem:ouch|5,-5
stem:ours|-7,7
stem:out_of|4,-4
stem:out_|-2,2
stem:outsid|-5,5
stem:outsta|-4,4
stem:outs|-3,3
stem:oven|-5,5
stem:overdr|10,-10
stem:overdu|3,-3
stem:overni|-4,4
stem:overpa|3,-3
stem:over|1,-1
stem:owed|7,-7
stem:owes_m|-3,3
stem:owes|3,-3
stem:owin|-2,2
stem:pacche|5,-5
stem:pacchi|-9,9
stem:pacc|-3,3
stem:packed|-8,8
stem:packer|10,-10
stem:pack|6,-6
stem:pade|3,-3
stem:padigl|-5,5
stem:padi|-6,6
stem:padr|-2,2
stem:pagano|6,-6
stem:pagare|4,-4
stem:pagata|3,-3
stem:pagati|3,-3
stem:pagato|8,-8
stem:paga|18,-18
stem:pagher|5,-5
stem:paghet|5,-5
stem:pagh|7,-7
stem:pagi|-6,6
stem:paia|-8,8
stem:paid|10,-10
stem:painti|-5,5
stem:pain|-4,4
stem:pair|6,-6
stem:palest|7,-7
stem:pale|11,-11
stem:pali|5,-5
stem:pallet|-10,10
stem:pall|-7,7
stem:panc|-6,6
stem:panett|-5,5
stem:pane|-2,2
stem:panini|-3,3
stem:pani|7,-7
stem:pannel|6,-6
stem:pantal|-6,6
stem:pant|-2,2
stem:paol|3,-3
stem:papa|-3,3
stem:pape|6,-6
stem:parati|6,-6
stem:para|5,-5
stem:parcel|-6,6
stem:parche|5,-5
stem:parc|-3,3
stem:pare|-6,6
stem:parish|-7,7
stem:pari|-4,4
stem:parkin|-3,3
stem:park|-2,2
stem:parl|-3,3
stem:partic|-8,8
stem:partit|-4,4
stem:part|1,-1
stem:pasqua|4,-4
stem:passar|-6,6
stem:passat|-3,3
stem:passpo|-8,8
stem:pass|-6,6
stem:pastic|3,-3
stem:pastie|-7,7
stem:pastig|4,-4
stem:past|-1,1
stem:patati|5,-5
stem:pata|4,-4
stem:patche|4,-4
stem:patc|5,-5
stem:path|-5,5
stem:patien|-4,4
stem:pati|-5,5
stem:patr|4,-4
stem:patter|-5,5
stem:patt|-6,6
stem:paul|3,-3
stem:pay_ri|14,-14
stem:pay_|16,-16
stem:paying|5,-5
stem:payi|8,-8
stem:paym|7,-7
stem:paypal|11,-11
stem:payp|11,-11
stem:payrol|-6,6
stem:payr|-4,4
stem:pays|12,-12
stem:pazien|-3,3
stem:pedagg|7,-7
stem:peda|-2,2
stem:pediat|-5,5
stem:peggio|-7,7
stem:pegg|-7,7
stem:pelleg|4,-4
stem:pellet|8,-8
stem:pellic|-5,5
stem:pell|3,-3
stem:pelo|5,-5
stem:pena|6,-6
stem:pendin|-2,2
stem:pensio|-3,3
stem:pent|-6,6
stem:peonie|5,-5
stem:peon|8,-8
stem:people|10,-10
stem:peop|9,-9
stem:per_le|3,-3
stem:per_|3,-3
stem:perc|-3,3
stem:perd|-6,6
stem:perf|-4,4
stem:permit|3,-3
stem:perm|3,-3
stem:pero|5,-5
stem:person|7,-7
stem:pers|-3,3
stem:pesa|-13,13
stem:pesc|10,-10
stem:pest|5,-5
stem:pete|5,-5
stem:petrol|5,-5
stem:petr|5,-5
stem:pettor|-4,4
stem:pett|-4,4
stem:peug|-9,9
stem:pezz|4,-4
stem:pharma|-3,3
stem:phone_|5,-5
stem:phon|-5,5
stem:photos|-3,3
stem:phot|-13,13
stem:physio|-3,3
stem:phys|-6,6
stem:pianti|-4,4
stem:pian|-9,9
stem:pias|-7,7
stem:piatte|-12,12
stem:piatto|-7,7
stem:piat|-13,13
stem:piazzo|-8,8
stem:piaz|-8,8
stem:piccol|3,-3
stem:picc|4,-4
stem:picked|-2,2
stem:pickup|-6,6
stem:pict|-5,5
stem:pied|3,-3
stem:pieghe|5,-5
stem:pieg|5,-5
stem:pien|-5,5
stem:pile|-9,9
stem:pill|-3,3
stem:pilo|8,-8
stem:pint|4,-4
stem:pipe|4,-4
stem:pira|4,-4
stem:pisc|3,-3
stem:pitc|6,-6
stem:piu_|-6,6
stem:piumin|8,-8
stem:pium|6,-6
stem:pizz|8,-8
stem:plac|-6,6
stem:plan_t|6,-6
stem:plante|-8,8
stem:plan|3,-3
stem:plaste|-6,6
stem:plas|-3,3
stem:plates|-3,3
stem:plat|-10,10
stem:play|5,-5
stem:plot|-3,3
stem:plumbe|4,-4
stem:plum|2,-2
stem:plus|2,-2
stem:pocket|8,-8
stem:pock|9,-9
stem:points|5,-5
stem:poin|-4,4
stem:poke|8,-8
stem:pole|7,-7
stem:policy|5,-5
stem:polizz|-5,5
stem:poli|1,-1
stem:poll|-3,3
stem:poltro|3,-3
stem:polytu|13,-13
stem:poly|11,-11
stem:pomeri|-6,6
stem:pome|-4,4
stem:pomodo|-7,7
stem:pomo|-7,7
stem:pool|3,-3
stem:popcor|4,-4
stem:popc|5,-5
stem:popp|-5,5
stem:porc|2,-2
stem:pork|-4,4
stem:portaf|3,-3
stem:portar|8,-8
stem:portat|-2,2
stem:portfo|7,-7
stem:portin|-7,7
stem:porton|-7,7
stem:portra|4,-4
stem:port|-2,2
stem:posa|9,-9
stem:positi|-5,5
stem:posizi|-7,7
stem:posi|-11,11
stem:postag|3,-3
stem:postal|-5,5
stem:poster|-4,4
stem:posto_|-10,10
stem:post|-1,1
stem:potass|-7,7
stem:pota|-4,4
stem:potr|6,-6
stem:powder|9,-9
stem:powd|7,-7
stem:powe|5,-5
stem:practi|4,-4
stem:pram|6,-6
stem:pranzo|5,-5
stem:pran|5,-5
stem:pratic|-4,4
stem:prelev|6,-6
stem:prel|10,-10
stem:premio|8,-8
stem:premiu|4,-4
stem:prem|16,-16
stem:prende|10,-10
stem:prenot|-2,2
stem:pren|6,-6
stem:preord|7,-7
stem:preo|4,-4
stem:prepar|-3,3
stem:prep|-5,5
stem:presen|3,-3
stem:pressi|4,-4
stem:pressu|-5,5
stem:presta|-9,9
stem:presti|-9,9
stem:pres|-3,3
stem:preven|6,-6
stem:previs|6,-6
stem:prev|14,-14
stem:prezzo|15,-15
stem:prez|14,-14
stem:priced|6,-6
stem:pric|14,-14
stem:primav|4,-4
stem:printe|5,-5
stem:printi|5,-5
stem:prints|-4,4
stem:prin|2,-2
stem:privat|11,-11
stem:priv|12,-12
stem:priy|-4,4
stem:priz|-2,2
stem:proces|5,-5
stem:prod|-6,6
stem:prof|-2,2
stem:prog|-9,9
stem:projec|-6,6
stem:proj|-5,5
stem:promes|6,-6
stem:promis|3,-3
stem:promoz|9,-9
stem:prom|14,-14
stem:propon|11,-11
stem:propos|-2,2
stem:propri|8,-8
stem:prop|5,-5
stem:prossi|5,-5
stem:pros|4,-4
stem:protoc|-4,4
stem:prot|-5,5
stem:provat|6,-6
stem:prov|4,-4
stem:pulizi|3,-3
stem:puli|5,-5
stem:pulled|-8,8
stem:pullma|-4,4
stem:pull|-8,8
stem:punteg|-12,12
stem:puntia|5,-5
stem:punto_|6,-6
stem:puntur|5,-5
stem:punt|-8,8
stem:pupi|-4,4
stem:purcha|5,-5
stem:purc|4,-4
stem:put_aw|4,-4
stem:put_|6,-6
stem:puttin|15,-15
stem:putt|15,-15
stem:quader|4,-4
stem:qual|-6,6
stem:quar|-2,2
stem:quella|-7,7
stem:quelle|-6,6
stem:quello|-4,4
stem:questi|-18,18
stem:questo|-3,3
stem:ques|-8,8
stem:queu|-9,9
stem:quin|3,-3
stem:quiz|-5,5
stem:quotat|13,-13
stem:quoted|10,-10
stem:quotid|-7,7
stem:quot|13,-13
stem:racc|-3,3
stem:rack|3,-3
stem:radi|-10,10
stem:raffle|-4,4
stem:ragazz|-2,2
stem:rail|9,-9
stem:rain|3,-3
stem:raised|6,-6
stem:rais|16,-16
stem:rame|3,-3
stem:rami|-5,5
stem:rank|-6,6
stem:rata|6,-6
stem:rate|-7,7
stem:rathmi|9,-9
stem:rath|4,-4
stem:rating|-12,12
stem:rati|-13,13
stem:reache|-8,8
stem:reac|-8,8
stem:readin|-5,5
stem:read|-2,2
stem:receiv|8,-8
stem:rece|3,-3
stem:recita|-7,7
stem:reci|-5,5
stem:reckon|7,-7
stem:reck|7,-7
stem:recl|3,-3
stem:record|3,-3
stem:reco|4,-4
stem:recrui|8,-8
stem:recr|10,-10
stem:redu|3,-3
stem:reel|-14,14
stem:refere|-11,11
stem:refe|-8,8
stem:refill|5,-5
stem:refi|6,-6
stem:refl|5,-5
stem:refr|5,-5
stem:refurb|8,-8
stem:refuse|11,-11
stem:refu|19,-19
stem:regala|9,-9
stem:regalo|5,-5
stem:rega|6,-6
stem:regg|-13,13
stem:region|-4,4
stem:regist|-4,4
stem:regi|-1,1
stem:rego|-3,3
stem:regula|-10,10
stem:reimbu|3,-3
stem:reim|5,-5
stem:reject|8,-8
stem:reje|10,-10
stem:rela|-4,4
stem:rele|-4,4
stem:rema|6,-6
stem:rememb|-4,4
stem:remi|4,-4
stem:remova|6,-6
stem:remo|5,-5
stem:render|5,-5
stem:renewa|7,-7
stem:renewe|3,-3
stem:rene|16,-16
stem:rental|5,-5
stem:rent|14,-14
stem:repaid|2,-2
stem:repair|9,-9
stem:repart|-5,5
stem:repeat|-12,12
stem:reperi|7,-7
stem:replac|6,-6
stem:repl|11,-11
stem:reserv|9,-9
stem:rese|11,-11
stem:resist|8,-8
stem:resi|2,-2
stem:reso|-6,6
stem:restan|3,-3
stem:restin|-5,5
stem:restit|6,-6
stem:rest|5,-5
stem:result|-5,5
stem:resu|-4,4
stem:reta|5,-5
stem:retent|-6,6
stem:rete|-3,3
stem:retire|-4,4
stem:reti|-7,7
stem:return|7,-7
stem:retu|4,-4
stem:revers|5,-5
stem:review|-10,10
stem:revisi|4,-4
stem:revolu|2,-2
stem:revo|3,-3
stem:rewire|6,-6
stem:rewi|8,-8
stem:riav|3,-3
stem:riba|6,-6
stem:ricamo|6,-6
stem:ricari|4,-4
stem:rica|11,-11
stem:ricc|-4,4
stem:ricevu|1,-1
stem:rice|1,-1
stem:richie|8,-8
stem:rich|4,-4
stem:ricord|-5,5
stem:ricost|-8,8
stem:rico|-7,7
stem:ridati|4,-4
stem:rida|11,-11
stem:ride|4,-4
stem:rientr|-4,4
stem:rien|-4,4
stem:rifatt|3,-3
stem:rifiut|7,-7
stem:rifi|10,-10
stem:riga|-6,6
stem:righ|-12,12
stem:rilanc|12,-12
stem:rila|12,-12
stem:rile|-7,7
stem:rimast|9,-9
stem:rima|15,-15
stem:rimbor|5,-5
stem:rimess|4,-4
stem:rime|3,-3
stem:rimo|-4,4
stem:ring|-7,7
stem:rinnov|8,-8
stem:rinn|11,-11
stem:rinu|4,-4
stem:ripaga|-6,6
stem:ripara|6,-6
stem:ripass|-8,8
stem:ripa|-4,4
stem:ripeti|3,-3
stem:riposo|-7,7
stem:ripo|-9,9
stem:risa|-3,3
stem:riscos|3,-3
stem:risc|8,-8
stem:riserv|-6,6
stem:rispar|11,-11
stem:ristor|-8,8
stem:rist|-5,5
stem:risuol|-4,4
stem:risu|-4,4
stem:ritira|4,-4
stem:ritiro|5,-5
stem:riti|3,-3
stem:ritorn|-5,5
stem:ritr|5,-5
stem:riva|4,-4
stem:rivend|5,-5
stem:roas|-9,9
stem:robb|-6,6
stem:rode|-9,9
stem:roller|5,-5
stem:romani|5,-5
stem:roma|2,-2
stem:rome|6,-6
stem:roof|7,-7
stem:roomma|-4,4
stem:rosa|-2,2
stem:rose|-4,4
stem:ross|-4,4
stem:rota|-8,8
stem:roti|-7,7
stem:rotoba|-7,7
stem:rotolo|-7,7
stem:roto|-5,5
stem:rott|-9,9
stem:rounds|-6,6
stem:roun|-4,4
stem:rout|3,-3
stem:rove|-3,3
stem:rugb|5,-5
stem:russ|-4,4
stem:sacche|3,-3
stem:sacchi|5,-5
stem:sacc|3,-3
stem:sagg|-4,4
stem:sagr|4,-4
stem:said|3,-3
stem:sain|4,-4
stem:salary|8,-8
stem:sala|9,-9
stem:saldat|-11,11
stem:sald|-4,4
stem:sale|2,-2
stem:salito|4,-4
stem:sali|-7,7
stem:salo|3,-3
stem:salt|-11,11
stem:salv|1,-1
stem:same|3,-3
stem:sander|7,-7
stem:sandwi|7,-7
stem:sand|10,-10
stem:sann|11,-11
stem:sapone|7,-7
stem:sapo|-4,4
stem:sara|7,-7
stem:sarebb|9,-9
stem:sare|7,-7
stem:satu|-4,4
stem:saun|-7,7
stem:save|1,-1
stem:saving|12,-12
stem:savi|15,-15
stem:says|-2,2
stem:sbag|-4,4
stem:scadut|-10,10
stem:scad|-3,3
stem:scaffa|-5,5
stem:scaf|-4,4
stem:scal|4,-4
stem:scam|5,-5
stem:scarpe|2,-2
stem:scar|-2,2
stem:scatol|-4,4
stem:scat|-8,8
stem:scav|-7,7
stem:scel|4,-4
stem:sces|-6,6
stem:scheda|-8,8
stem:schedi|5,-5
stem:scheme|6,-6
stem:schi|6,-6
stem:school|4,-4
stem:sciarp|6,-6
stem:sconta|6,-6
stem:scontr|-6,6
stem:scon|7,-7
stem:scoote|6,-6
stem:scoper|7,-7
stem:scorso|3,-3
stem:scor|-6,6
stem:scot|4,-4
stem:scratc|6,-6
stem:scra|2,-2
stem:screen|-5,5
stem:scre|2,-2
stem:script|-7,7
stem:scrive|-5,5
stem:scri|-8,8
stem:scuo|-4,4
stem:sd_car|-8,8
stem:season|10,-10
stem:seas|10,-10
stem:seat|-7,7
stem:second|2,-2
stem:seco|3,-3
stem:secure|7,-7
stem:secu|8,-8
stem:seduta|4,-4
stem:sedu|2,-2
stem:seed|-4,4
stem:seen|12,-12
stem:segnal|-5,5
stem:segn|-13,13
stem:seller|4,-4
stem:sellin|6,-6
stem:sell|7,-7
stem:sembra|-5,5
stem:semb|-4,4
stem:semi|4,-4
stem:semp|5,-5
stem:send|6,-6
stem:sensor|4,-4
stem:sens|4,-4
stem:senz|-2,2
stem:sept|-8,8
stem:serata|4,-4
stem:sera|-1,1
stem:seri|-5,5
stem:serr|-6,6
stem:server|-5,5
stem:servic|-7,7
stem:serv|-3,3
stem:sessio|4,-4
stem:sess|2,-2
stem:set_me|4,-4
stem:set_|4,-4
stem:settem|5,-5
stem:settim|5,-5
stem:settle|8,-8
stem:sett|3,-3
stem:sezion|-9,9
stem:sezi|-10,10
stem:sfid|9,-9
stem:sfor|-10,10
stem:shad|-9,9
stem:sham|-3,3
stem:shares|6,-6
stem:sharpe|7,-7
stem:shar|7,-7
stem:shav|4,-4
stem:sheets|4,-4
stem:shee|-3,3
stem:shei|4,-4
stem:shelfm|-10,10
stem:shel|3,-3
stem:shif|-2,2
stem:shim|6,-6
stem:shippi|5,-5
stem:ship|-4,4
stem:shoe|-9,9
stem:shop|1,-1
stem:shor|6,-6
stem:shot|-3,3
stem:should|-2,2
stem:showed|-5,5
stem:shower|4,-4
stem:showin|11,-11
stem:show|2,-2
stem:shre|-7,7
stem:shri|6,-6
stem:shutte|-5,5
stem:si_e_p|4,-4
stem:si_e|4,-4
stem:siam|-5,5
stem:sick|4,-4
stem:side|-4,4
stem:sigm|6,-6
stem:signor|-4,4
stem:sign|7,-7
stem:silo|-8,8
stem:silver|-6,6
stem:silv|-9,9
stem:simo|4,-4
stem:sinc|-3,3
stem:sind|-4,4
stem:singin|-8,8
stem:sing|-4,4
stem:sist|8,-8
stem:site|-3,3
stem:sittin|6,-6
stem:sitt|12,-12
stem:skates|-5,5
stem:skat|-2,2
stem:ski_pa|8,-8
stem:ski_|4,-4
stem:skin|6,-6
stem:skip|5,-5
stem:skis|-4,4
stem:sleeve|-5,5
stem:slee|-2,2
stem:slic|4,-4
stem:slid|-7,7
stem:slippe|5,-5
stem:slip|3,-3
stem:slot|-13,13
stem:smalti|-5,5
stem:smal|-8,8
stem:smar|3,-3
stem:smooth|9,-9
stem:smoo|5,-5
stem:sneake|7,-7
stem:snea|5,-5
stem:snic|10,-10
stem:societ|5,-5
stem:soci|1,-1
stem:sock|-4,4
stem:sofi|6,-6
stem:solare|9,-9
stem:sola|6,-6
stem:sold|-1,1
stem:soli|9,-9
stem:solo|-4,4
stem:some|6,-6
stem:sommel|9,-9
stem:somm|6,-6
stem:sonn|-8,8
stem:sono|1,-1
stem:sopp|6,-6
stem:sorell|4,-4
stem:sore|5,-5
stem:sort|-5,5
stem:sost|8,-8
stem:sott|-6,6
stem:soun|-6,6
stem:spac|-5,5
stem:span|-9,9
stem:spar|5,-5
stem:spaz|6,-6
stem:specia|6,-6
stem:specie|-6,6
stem:spec|-3,3
stem:spedit|-8,8
stem:spediz|4,-4
stem:sped|-6,6
stem:speedi|3,-3
stem:spel|-4,4
stem:spende|16,-16
stem:spen|21,-21
stem:spese_|4,-4
stem:spes|9,-9
stem:spetta|-6,6
stem:spez|7,-7
stem:spiagg|-5,5
stem:spia|-4,4
stem:spic|4,-4
stem:spit|-7,7
stem:spla|6,-6
stem:spli|4,-4
stem:sponso|9,-9
stem:spon|8,-8
stem:sporte|-5,5
stem:sporti|7,-7
stem:sports|5,-5
stem:spor|6,-6
stem:sposta|-7,7
stem:spotif|-2,2
stem:spotte|8,-8
stem:spraye|-9,9
stem:spra|-7,7
stem:spre|-7,7
stem:spri|-3,3
stem:spru|10,-10
stem:squa|-7,7
stem:stabil|-3,3
stem:stacco|-7,7
stem:stac|-7,7
stem:stag|3,-3
stem:stai|-6,6
stem:stampa|-2,2
stem:stam|1,-1
stem:standi|9,-9
stem:stands|-8,8
stem:stan|-4,4
stem:starte|-5,5
stem:starti|-6,6
stem:starts|-10,10
stem:star|3,-3
stem:statio|2,-2
stem:stat|-8,8
stem:stav|9,-9
stem:stazio|3,-3
stem:staz|6,-6
stem:stea|-7,7
stem:stee|5,-5
stem:stel|6,-6
stem:step|-4,4
stem:stesso|-3,3
stem:stes|-3,3
stem:stic|7,-7
stem:still_|4,-4
stem:stilts|8,-8
stem:stil|-2,2
stem:stimat|5,-5
stem:stim|6,-6
stem:stipen|6,-6
stem:stip|6,-6
stem:stir|-4,4
stem:stival|-5,5
stem:stiv|3,-3
stem:stoc|9,-9
stem:stoo|3,-3
stem:stop|-6,6
stem:storag|-3,3
stem:storia|-4,4
stem:storic|8,-8
stem:stor|-2,2
stem:strada|-6,6
stem:stra|-8,8
stem:streak|-10,10
stem:street|-6,6
stem:stre|-10,10
stem:strips|3,-3
stem:strisc|3,-3
stem:stri|2,-2
stem:stro|-3,3
stem:stuc|-5,5
stem:studen|4,-4
stem:studio|-2,2
stem:stud|3,-3
stem:stuf|3,-3
stem:subito|5,-5
stem:subi|5,-5
stem:submit|4,-4
stem:subm|4,-4
stem:subscr|3,-3
stem:subs|-9,9
stem:suga|-5,5
stem:suitca|-6,6
stem:suit|-8,8
stem:sull|3,-3
stem:summ|-4,4
stem:sungla|9,-9
stem:sung|9,-9
stem:suocer|3,-3
stem:suoc|3,-3
stem:suoi|8,-8
stem:supera|-7,7
stem:superm|4,-4
stem:superv|5,-5
stem:supper|-6,6
stem:suppli|-5,5
stem:supply|6,-6
stem:supp|-4,4
stem:surv|2,-2
stem:svegli|-7,7
stem:sveg|-9,9
stem:svuota|7,-7
stem:svuo|6,-6
stem:swap|-4,4
stem:swar|6,-6
stem:sweets|4,-4
stem:swee|8,-8
stem:swel|-5,5
stem:swim|4,-4
stem:tabacc|4,-4
stem:tacchi|7,-7
stem:taglia|-6,6
stem:taglie|4,-4
stem:taglio|6,-6
stem:tagl|-4,4
stem:tail|-4,4
stem:take|-6,6
stem:taking|7,-7
stem:taki|9,-9
stem:talked|8,-8
stem:talk|10,-10
stem:tall|-6,6
stem:tank|-7,7
stem:tant|6,-6
stem:tape|4,-4
stem:tappet|2,-2
stem:tapp|9,-9
stem:targ|-4,4
stem:tari|2,-2
stem:tartuf|-5,5
stem:tasc|-7,7
stem:tass|-3,3
stem:tatami|-11,11
stem:tata|-5,5
stem:tatt|4,-4
stem:taug|-5,5
stem:tavola|-6,6
stem:tavo|-4,4
stem:tax_|5,-5
stem:taxi|4,-4
stem:team|-10,10
stem:teatro|4,-4
stem:tecn|2,-2
stem:tela|3,-3
stem:teleca|8,-8
stem:teleco|-7,7
stem:telefo|-7,7
stem:tele|5,-5
stem:tell|7,-7
stem:temp|-2,2
stem:tena|4,-4
stem:tend|3,-3
stem:tenere|5,-5
stem:tene|3,-3
stem:tenn|3,-3
stem:tent|8,-8
stem:termin|-8,8
stem:tesc|3,-3
stem:tesi|-3,3
stem:tesser|-5,5
stem:tess|-3,3
stem:tested|-7,7
stem:test|-9,9
stem:tett|-4,4
stem:than|-4,4
stem:that|12,-12
stem:the_en|-2,2
stem:the_|-2,2
stem:thea|4,-4
stem:thei|7,-7
stem:then|-10,10
stem:theo|4,-4
stem:thermo|4,-4
stem:ther|7,-7
stem:they|7,-7
stem:thinkp|-14,14
stem:thin|-7,7
stem:this|-7,7
stem:thor|-7,7
stem:though|7,-7
stem:thou|3,-3
stem:thread|-3,3
stem:thre|-4,4
stem:ticket|2,-2
stem:tigh|7,-7
stem:tiktok|-8,8
stem:tikt|-8,8
stem:tile|-7,7
stem:till|9,-9
stem:timb|-7,7
stem:time|-4,4
stem:tins|5,-5
stem:tint|-3,3
stem:tipo|-3,3
stem:tipped|4,-4
stem:tips|-2,2
stem:tirato|3,-3
stem:tira|-3,3
stem:tire|-4,4
stem:tiro|-8,8
stem:to_pay|1,-1
stem:to_p|3,-3
stem:toas|3,-3
stem:toef|-10,10
stem:toelet|3,-3
stem:toge|4,-4
stem:toke|-4,4
stem:told|14,-14
stem:toll|-4,4
stem:tolt|-3,3
stem:toma|-4,4
stem:tombol|5,-5
stem:tomb|4,-4
stem:tonali|-8,8
stem:tona|-7,7
stem:tond|-11,11
stem:tone|-8,8
stem:toni|4,-4
stem:tonn|5,-5
stem:too_|4,-4
stem:took|1,-1
stem:tooth_|8,-8
stem:toot|8,-8
stem:topped|4,-4
stem:topp|7,-7
stem:torc|3,-3
stem:torino|5,-5
stem:tori|5,-5
stem:tornat|-4,4
stem:torneo|7,-7
stem:tort|-4,4
stem:tost|-9,9
stem:touc|-4,4
stem:touris|5,-5
stem:tourna|-7,7
stem:tour|-2,2
stem:tovagl|-9,9
stem:tova|-7,7
stem:toward|5,-5
stem:towa|6,-6
stem:town|-3,3
stem:traduz|3,-3
stem:trad|10,-10
stem:trag|-3,3
stem:train_|6,-6
stem:traini|-5,5
stem:trai|-3,3
stem:tram|-2,2
stem:transa|7,-7
stem:transf|9,-9
stem:tran|14,-14
stem:trasfe|3,-3
stem:tras|-4,4
stem:tratta|10,-10
stem:tratte|4,-4
stem:trat|16,-16
stem:travel|2,-2
stem:trav|3,-3
stem:tray|6,-6
stem:trea|-1,1
stem:trek|-8,8
stem:trem|6,-6
stem:tren|-3,3
stem:tria|3,-3
stem:trie|4,-4
stem:trigli|-5,5
stem:trig|-4,4
stem:tril|6,-6
stem:trimes|3,-3
stem:trim|7,-7
stem:trip|5,-5
stem:trolle|-6,6
stem:trol|-4,4
stem:tron|5,-5
stem:troppo|8,-8
stem:trop|8,-8
stem:trouse|5,-5
stem:trou|-5,5
stem:trovat|-4,4
stem:trov|2,-2
stem:tryi|4,-4
stem:tube|5,-5
stem:tubo|-4,4
stem:tuitio|-3,3
stem:tuli|-7,7
stem:tune|-9,9
stem:tunnel|7,-7
stem:tunn|8,-8
stem:turkey|-4,4
stem:turned|3,-3
stem:turn|-10,10
stem:tuta|-4,4
stem:tutti_|-4,4
stem:tutt|-4,4
stem:twic|-7,7
stem:twin|-6,6
stem:tyre|-8,8
stem:uber|2,-2
stem:uffici|6,-6
stem:ugello|-9,9
stem:ugel|-7,7
stem:ultimo|-11,11
stem:ulti|-7,7
stem:umbrel|4,-4
stem:umbr|6,-6
stem:umidit|-13,13
stem:umid|-12,12
stem:ungh|5,-5
stem:unic|-12,12
stem:unif|-3,3
stem:unit|7,-7
stem:univer|7,-7
stem:univ|4,-4
stem:unpa|4,-4
stem:uova|-3,3
stem:upgrad|10,-10
stem:upgr|13,-13
stem:uric|-5,5
stem:usat|20,-20
stem:uscita|10,-10
stem:usci|5,-5
stem:used|4,-4
stem:usua|7,-7
stem:util|4,-4
stem:vacanz|7,-7
stem:vaca|6,-6
stem:vado|6,-6
stem:vale|-8,8
stem:valore|7,-7
stem:valuta|5,-5
stem:valv|3,-3
stem:vapore|-5,5
stem:vasche|-5,5
stem:vasc|-5,5
stem:vaso|-5,5
stem:ve_got|-4,4
stem:vecchi|-10,10
stem:vecc|-10,10
stem:vediam|4,-4
stem:vedi|4,-4
stem:vell|-5,5
stem:vendor|5,-5
stem:vendut|8,-8
stem:vend|14,-14
stem:vene|5,-5
stem:ventos|-8,8
stem:venuto|-3,3
stem:venu|-2,2
stem:vera|5,-5
stem:verifi|-7,7
stem:veri|-5,5
stem:vernic|4,-4
stem:verreb|4,-4
stem:verr|4,-4
stem:versat|2,-2
stem:vers|3,-3
stem:vesp|-4,4
stem:vestit|-3,3
stem:vest|-8,8
stem:veteri|5,-5
stem:vete|2,-2
stem:vetr|3,-3
stem:viag|-5,5
stem:vicina|6,-6
stem:vicino|2,-2
stem:vici|9,-9
stem:vide|4,-4
stem:vienna|-5,5
stem:vien|5,-5
stem:vincit|7,-7
stem:vinc|7,-7
stem:vintag|4,-4
stem:vinted|5,-5
stem:viny|-5,5
stem:visa|-7,7
stem:visite|-5,5
stem:visits|-11,11
stem:visi|-5,5
stem:vist|5,-5
stem:visu|-5,5
stem:vitami|3,-3
stem:vitell|5,-5
stem:vite|7,-7
stem:vive|7,-7
stem:voce|4,-4
stem:vodafo|6,-6
stem:voda|5,-5
stem:voglio|-3,3
stem:vogl|2,-2
stem:voic|-4,4
stem:volant|5,-5
stem:vola|-4,4
stem:voleva|8,-8
stem:vole|8,-8
stem:voli|7,-7
stem:volt|-9,9
stem:vongol|6,-6
stem:vorrei|7,-7
stem:vorr|7,-7
stem:vuot|6,-6
stem:wage|8,-8
stem:waitin|-3,3
stem:wait|2,-2
stem:walked|4,-4
stem:walk|-2,2
stem:wallet|8,-8
stem:wann|-4,4
stem:want_t|6,-6
stem:want|-5,5
stem:ward|-9,9
stem:warfar|-7,7
stem:warf|-7,7
stem:warham|5,-5
stem:warran|4,-4
stem:wast|3,-3
stem:watch_|-8,8
stem:watche|-4,4
stem:watc|-3,3
stem:water_|2,-2
stem:wate|-2,2
stem:webe|8,-8
stem:webina|-6,6
stem:webi|-6,6
stem:weddin|-5,5
stem:wedd|-3,3
stem:weeken|8,-8
stem:weekly|11,-11
stem:week|-2,2
stem:weight|6,-6
stem:weig|-4,4
stem:well|9,-9
stem:went_o|2,-2
stem:went|6,-6
stem:were|9,-9
stem:west|-3,3
stem:wheelc|-7,7
stem:wheels|-7,7
stem:whee|-7,7
stem:whic|3,-3
stem:whil|-7,7
stem:whit|-4,4
stem:wickes|8,-8
stem:wide|-5,5
stem:will_b|6,-6
stem:will|12,-12
stem:wine|2,-2
stem:wing|3,-3
stem:wire|3,-3
stem:wish|-4,4
stem:with_a|-2,2
stem:within|4,-4
stem:withou|-6,6
stem:with|-3,3
stem:word|-8,8
stem:worksh|3,-3
stem:work|-3,3
stem:wort|3,-3
stem:wouldn|14,-14
stem:woul|13,-13
stem:wrap|6,-6
stem:writ|-3,3
stem:wrot|-12,12
stem:yard|5,-5
stem:yari|-9,9
stem:yasm|5,-5
stem:yiel|-5,5
stem:yoga|3,-3
stem:zell|3,-3
stem:zinc|4,-4
stem:zoccol|4,-4
stem:zoom|6,-6
stem:zorp|-11,11
stem:zucche|-4,4
tail:!|-3,3
tail:#|-5,5
tail:+|2,-2
tail:,|1,-1
tail:.|3,-3
tail:/|4,-4
tail:<about>|-2,2
tail:<ambiguous>|-6,6
tail:<arrival>|3,-3
tail:<article=definite>|1,-1
tail:<article=indefinite>|28,-28
tail:<article>|23,-23
tail:<asideNext>|5,-5
tail:<asidePrevious>|8,-8
tail:<at>|2,-2
tail:<beforeCents>|4,-4
tail:<bill>|2,-2
tail:<clock>|6,-6
tail:<copula>|-8,8
tail:<day=-1>|8,-8
tail:<day=0>|-6,6
tail:<deadline=by>|5,-5
tail:<deadline=due>|6,-6
tail:<deadline=until>|5,-5
tail:<deadline>|4,-4
tail:<dealing>|2,-2
tail:<destined=pets>|-6,6
tail:<destined>|-8,8
tail:<dimension>|-11,11
tail:<each>|5,-5
tail:<every>|9,-9
tail:<expense=books>|-9,9
tail:<expense=charity>|5,-5
tail:<expense=clothes>|6,-6
tail:<expense=coffee>|4,-4
tail:<expense=courses>|5,-5
tail:<expense=fines>|3,-3
tail:<expense=garden>|-7,7
tail:<expense=groceries>|-7,7
tail:<expense=hobbies>|3,-3
tail:<expense=household>|-2,2
tail:<expense=materials>|-6,6
tail:<expense=pets>|-7,7
tail:<expense=presents>|-8,8
tail:<expense=snacks>|-9,9
tail:<expense=sport>|-7,7
tail:<expense=transit>|-4,4
tail:<expense=work>|-10,10
tail:<expense>|-10,10
tail:<filler>|7,-7
tail:<for>|5,-5
tail:<generic>|-4,4
tail:<give>|6,-6
tail:<heading=note>|-9,9
tail:<heading>|-10,10
tail:<health=1>|-9,9
tail:<health=2>|3,-3
tail:<health>|-4,4
tail:<healthKind=medicine>|-4,4
tail:<healthKind>|-7,7
tail:<hence>|1,-1
tail:<in>|-3,3
tail:<income=refund>|2,-2
tail:<income>|4,-4
tail:<label>|-6,6
tail:<life=2>|-3,3
tail:<life>|-4,4
tail:<listed=participle>|-2,2
tail:<maybeCurrency=EUR>|3,-3
tail:<maybeCurrency>|2,-2
tail:<modal>|-5,5
tail:<money=2>|5,-5
tail:<negation>|-4,4
tail:<note=2>|-5,5
tail:<note>|-3,3
tail:<of>|-3,3
tail:<offset>|-4,4
tail:<on>|-1,1
tail:<outcome=better>|3,-3
tail:<outcome=worse>|4,-4
tail:<outcome>|11,-11
tail:<outward>|5,-5
tail:<over>|2,-2
tail:<owed=either>|5,-5
tail:<owed=out>|4,-4
tail:<owed>|9,-9
tail:<paperwork>|-7,7
tail:<pause>|2,-2
tail:<payer>|-7,7
tail:<per>|18,-18
tail:<person>|-13,13
tail:<place>|3,-3
tail:<plain>|-3,3
tail:<possessive>|-4,4
tail:<read>|11,-11
tail:<receive=perhaps>|5,-5
tail:<receive=surely>|5,-5
tail:<receive>|6,-6
tail:<secondHand>|6,-6
tail:<shop=clothes>|-6,6
tail:<shop=drinks>|-8,8
tail:<shop=family>|-5,5
tail:<shop=presents>|-7,7
tail:<shop>|-9,9
tail:<spend=handed>|2,-2
tail:<spend=paid>|4,-4
tail:<spend>|1,-1
tail:<sport>|-11,11
tail:<stop>|2,-2
tail:<take>|-2,2
tail:<task>|-4,4
tail:<tense=future>|-8,8
tail:<tense=none>|-5,5
tail:<tense=past>|5,-5
tail:<tense>|-5,5
tail:<thirdPerson>|-5,5
tail:<times>|1,-1
tail:<to>|4,-4
tail:<training=2>|-4,4
tail:<training>|-5,5
tail:<transfer=withdraw>|4,-4
tail:<transfer>|6,-6
tail:<unlisted=participle>|-10,10
tail:<unlisted=word>|-7,7
tail:<unspent=perhaps>|-1,1
tail:<unspent=surely>|13,-13
tail:<unspent>|3,-3
tail:<wallet=cash>|3,-3
tail:<wallet>|6,-6
tail:<weekday>|-3,3
tail:<which=last>|-4,4
tail:<which=next>|-3,3
tail:<with>|2,-2
tail:<work=2.5>|-6,6
tail:<work=2>|-5,5
tail:<work=3>|-4,4
tail:<work>|-4,4
tail:^|2,-2
tail:a_night|7,-7
tail:across|-3,3
tail:after|4,-4
tail:al_giorno|5,-5
tail:alla|4,-4
tail:alle|4,-4
tail:all|-7,7
tail:al|5,-5
tail:arrived|2,-2
tail:at|9,-9
tail:a|8,-8
tail:back|6,-6
tail:bags|-7,7
tail:before|-5,5
tail:books|-5,5
tail:bottle|10,-10
tail:by|-3,3
tail:cash|3,-3
tail:che|3,-3
tail:da_pagare|2,-2
tail:dalla|3,-3
tail:dal|2,-2
tail:da|1,-1
tail:dei|2,-2
tail:dell|3,-3
tail:del|4,-4
tail:di|7,-7
tail:dopo|-3,3
tail:due|6,-6
tail:each|1,-1
tail:extra|5,-5
tail:e|3,-3
tail:fine|6,-6
tail:for|7,-7
tail:foto|-5,5
tail:from|8,-8
tail:gone|4,-4
tail:g|-7,7
tail:has|-5,5
tail:ha|-5,5
tail:il|-2,2
tail:im|7,-7
tail:into|5,-5
tail:in|-2,2
tail:is|-6,6
tail:i|3,-3
tail:l_una|2,-2
tail:l_uno|2,-2
tail:left|4,-4
tail:libri|-4,4
tail:l|4,-4
tail:more|-7,7
tail:nel|6,-6
tail:netti|5,-5
tail:new|-4,4
tail:not|-2,2
tail:now|-3,3
tail:off|3,-3
tail:of|-6,6
tail:online|6,-6
tail:only|-4,4
tail:on|1,-1
tail:ouch|5,-5
tail:out_of|-3,3
tail:out|5,-5
tail:over|6,-6
tail:owed|7,-7
tail:paid|2,-2
tail:per|-2,2
tail:piu|3,-3
tail:plus|6,-6
tail:presi|3,-3
tail:received|3,-3
tail:saved|4,-4
tail:sent|4,-4
tail:short|10,-10
tail:sulla|3,-3
tail:sul|1,-1
tail:tax|4,-4
tail:the|-4,4
tail:this|-2,2
tail:to|5,-5
tail:una|-7,7
tail:until|5,-5
tail:un|5,-5
tail:uova|-4,4
tail:while|-5,5
tail:wide|-6,6
tail:with|2,-2
tail:x|-2,2
word:!|-9,9
word:"|-26,26
word:%176|14,-14
word:%36|3,-3
word:%37|5,-5
word:%55356%57187|11,-11
word:%55357%56384|9,-9
word:%55357%56453|8,-8
word:%55357%56877|7,-7
word:%9995|30,-30
word:&|22,-22
word:'|-2,2
word:(|10,-10
word:+|2,-2
word:,|-1,1
word:/|9,-9
word:12|-8,8
word:1_c|-11,11
word:1|-4,4
word:24|-7,7
word:2|-14,14
word:3|4,-4
word:4|-13,13
word:5|4,-4
word::|2,-2
word:<price>|1,-1
word:=|-24,24
word:?|-5,5
word:@|6,-6
word:a_head|16,-16
word:a_kilo|22,-22
word:a_litre|10,-10
word:a_night|19,-19
word:a_notte|13,-13
word:a_persona|10,-10
word:a_testa|4,-4
word:aa|6,-6
word:abbiamo|-2,2
word:abbonamento|-2,2
word:abc|-19,19
word:abito|8,-8
word:above|-17,17
word:abuela|-8,8
word:accantonato|11,-11
word:accanto|10,-10
word:acca|-10,10
word:accent|11,-11
word:acceptance|-16,16
word:accese|-16,16
word:access|10,-10
word:acciaio|11,-11
word:acciughe|-11,11
word:acconto|1,-1
word:accordare|-11,11
word:accordatore|9,-9
word:accounts|-6,6
word:account|28,-28
word:accreditata|3,-3
word:accreditato|2,-2
word:acct|11,-11
word:acft|-15,15
word:acido|-9,9
word:acme|4,-4
word:acquario|6,-6
word:acquaticita|7,-7
word:acqua|-7,7
word:acquerelli|6,-6
word:acquisti|12,-12
word:acquisto|-9,9
word:acres|6,-6
word:across|-7,7
word:act|-14,14
word:acupuncture|6,-6
word:ac|-9,9
word:addebitato|6,-6
word:added|10,-10
word:addestrato|16,-16
word:addome|-9,9
word:addominali|-16,16
word:address|-9,9
word:adele|-11,11
word:adesso|5,-5
word:adottato|7,-7
word:ads|13,-13
word:adult|-8,8
word:advance|6,-6
word:advertised|21,-21
word:aeroporto|4,-4
word:affitta|7,-7
word:affitto|21,-21
word:afford|16,-16
word:afternoon|6,-6
word:after|-2,2
word:against|15,-15
word:again|-4,4
word:agency|-4,4
word:agent|15,-15
word:agenzia_entrate|-8,8
word:agenzia|13,-13
word:age|-22,22
word:aghi|-13,13
word:agli|-4,4
word:agolde|-17,17
word:agopuntura|9,-9
word:agosto|10,-10
word:ahmed|11,-11
word:ah|6,-6
word:aida|10,-10
word:aid|16,-16
word:aim_to|9,-9
word:aiming|10,-10
word:aim|10,-10
word:aint|12,-12
word:air_ambulance|10,-10
word:airbnb|3,-3
word:aircon|4,-4
word:airless|-11,11
word:airpods|10,-10
word:airport_run|15,-15
word:airport|-4,4
word:airwrap|12,-12
word:air|-9,9
word:aisle|-12,12
word:aiuto|-10,10
word:akern|19,-19
word:ako|9,-9
word:al_bancomat|3,-3
word:al_giorno|-5,5
word:al_metro|13,-13
word:alarm|-16,16
word:alba|6,-6
word:albergo|3,-3
word:albergue|-20,20
word:albero|-11,11
word:album|-8,8
word:alcove|-11,11
word:aldi|23,-23
word:alert|10,-10
word:ale|-16,16
word:algebra|-9,9
word:aliexpress|12,-12
word:alimenti|5,-5
word:ali|19,-19
word:all_in|12,-12
word:all_ora|8,-8
word:allarme|-27,27
word:allergiche|9,-9
word:allevatore|7,-7
word:alle|11,-11
word:allievo|5,-5
word:allora|-12,12
word:allotment|-9,9
word:allowance|24,-24
word:allowing|16,-16
word:allow|-16,16
word:allo|-13,13
word:allungata|-17,17
word:all|1,-1
word:almeno|4,-4
word:almost_bought|9,-9
word:along|-9,9
word:alpeggio|8,-8
word:alta|-8,8
word:altezza|-23,23
word:altimeter|-23,23
word:alto|-21,21
word:altra|14,-14
word:altri|5,-5
word:altro|16,-16
word:always|-10,10
word:alzare|16,-16
word:alzato|7,-7
word:am_owed|7,-7
word:amarillo|7,-7
word:ambri|-13,13
word:ambulance|20,-20
word:ambulatorio|-7,7
word:amh|-10,10
word:amica|7,-7
word:amico|6,-6
word:ami|-11,11
word:amlodipine|-9,9
word:amp|-21,21
word:amtrak|8,-8
word:am|-5,5
word:anatomia|9,-9
word:anatomy|-14,14
word:anche|6,-6
word:ancora_no|-14,14
word:ancora|14,-14
word:andare|-12,12
word:andata_e_ritorno|12,-12
word:andata|13,-13
word:andate|-12,12
word:and|-7,7
word:anelli|-12,12
word:anfibi|-14,14
word:angolo|-13,13
word:anki|-7,7
word:annata|-20,20
word:anneal|-22,22
word:anne|-10,10
word:anniversario|-9,9
word:anniversary|9,-9
word:anni|1,-1
word:anno|14,-14
word:annuale|7,-7
word:annual|4,-4
word:annui|13,-13
word:annullata|7,-7
word:annullato|-8,8
word:annunci|-5,5
word:another|10,-10
word:ansia|-10,10
word:antibiotics|7,-7
word:anticipato|9,-9
word:anticipo|12,-12
word:antihistamines|7,-7
word:antipulci|6,-6
word:anvil|10,-10
word:an|9,-9
word:aoife|-6,6
word:apartment|-11,11
word:aperitivo|9,-9
word:aperte|-8,8
word:aperti|-17,17
word:aperto|-5,5
word:apertura|-10,10
word:ape|5,-5
word:api|7,-7
word:apnea|-17,17
word:apob|-12,12
word:apparecchio|2,-2
word:apparently|15,-15
word:appartamento|-11,11
word:appeal|10,-10
word:appena|11,-11
word:apples|6,-6
word:apple|7,-7
word:application|11,-11
word:appointment|-10,10
word:appraisal|8,-8
word:apprendista|19,-19
word:approvato|15,-15
word:approved|-18,18
word:app|12,-12
word:apre|-8,8
word:aprile|19,-19
word:april|26,-26
word:arancio|-31,31
word:araroa|-14,14
word:archive|-17,17
word:archivio|7,-7
word:arco|-15,15
word:area|12,-12
word:are|-7,7
word:argento|-4,4
word:argos|14,-14
word:aria|12,-12
word:ariete|8,-8
word:armadietto|-14,14
word:army|29,-29
word:arnia|-14,14
word:arnie|-6,6
word:around|18,-18
word:arran|11,-11
word:arrears|12,-12
word:arretrata|7,-7
word:arretrate|-13,13
word:arretrati|-11,11
word:arrivare|-9,9
word:arrivata|6,-6
word:arrivate|12,-12
word:arrivati|17,-17
word:arrivato|-20,20
word:arriva|-5,5
word:arrived|-3,3
word:arriving|-7,7
word:artboards|-13,13
word:arthur|-13,13
word:articolo|-12,12
word:artva|9,-9
word:art|-14,14
word:ar|5,-5
word:ascensore|-11,11
word:asciugamani|-9,9
word:asciugatrice|12,-12
word:ascolti|-20,20
word:aside|23,-23
word:ask_about|15,-15
word:asked|2,-2
word:asking|5,-5
word:asks|15,-15
word:ask|23,-23
word:asl|-7,7
word:asma|-7,7
word:aspettare|21,-21
word:aspettavo|10,-10
word:aspirapolvere|6,-6
word:aspiratore|8,-8
word:assegno_unico|3,-3
word:assegno|13,-13
word:asse|-21,21
word:assicurazione|6,-6
word:asta|16,-16
word:as|14,-14
word:ateco|-15,15
word:ate|-18,18
word:atlante|7,-7
word:atm|18,-18
word:atomizzatore|13,-13
word:attachment|-16,16
word:attendance|-7,7
word:attendere|17,-17
word:attendo|3,-3
word:attention|-25,25
word:attenzione|-14,14
word:attesa|12,-12
word:attic|-17,17
word:atto|-15,15
word:at|2,-2
word:auction|13,-13
word:auc|-13,13
word:audible|12,-12
word:audition|-12,12
word:augmentin|-16,16
word:aula|-20,20
word:aumento|18,-18
word:auntie|4,-4
word:aunt|19,-19
word:auricolari|8,-8
word:aurora|-12,12
word:autista|12,-12
word:autoclave|6,-6
word:autogrill|6,-6
word:autolavaggio|7,-7
word:automatica|9,-9
word:autorizzato|-18,18
word:autostrada|4,-4
word:autotrader|14,-14
word:auto|6,-6
word:autumn|12,-12
word:avambraccio|18,-18
word:avanzano|6,-6
word:avanzate|-11,11
word:avanzati|-19,19
word:ava|15,-15
word:avena|-18,18
word:average|-25,25
word:avere|6,-6
word:avergli|10,-10
word:aveva|-4,4
word:avevo|-7,7
word:avgas|14,-14
word:avg|-11,11
word:avuto|20,-20
word:avvenire|9,-9
word:away|26,-26
word:aws|9,-9
word:axis|-17,17
word:azienda|3,-3
word:azimut|-13,13
word:azzeramento|-21,21
word:az|-24,24
word:a|3,-3
word:b_&_b|10,-10
word:b_12|-12,12
word:babysat|9,-9
word:babysitting|19,-19
word:baccala|5,-5
word:backdrop|8,-8
word:backlog|-12,12
word:back|-6,6
word:bacon|11,-11
word:badge|-5,5
word:badminton|13,-13
word:bad|-9,9
word:bagaglio|13,-13
word:bagel|-5,5
word:bagnetto|-16,16
word:bagni|-21,21
word:bagno|-9,9
word:bags|2,-2
word:baguette|7,-7
word:bag|-4,4
word:baia|-13,13
word:bait|20,-20
word:baked|-14,14
word:bakery|3,-3
word:baker|-14,14
word:bake|-14,14
word:balance|-5,5
word:balayage|5,-5
word:balcone|17,-17
word:bald|-18,18
word:balikbayan|12,-12
word:bali|5,-5
word:ballet|7,-7
word:balle|-12,12
word:balloons|-13,13
word:ballo|-11,11
word:ball|-3,3
word:bambini|-6,6
word:bambino|-10,10
word:bambu|8,-8
word:bananas|-16,16
word:banca|-9,9
word:banchetto|6,-6
word:banchi|-12,12
word:bancomat|19,-19
word:banco|5,-5
word:bando|-6,6
word:bandsaw|-11,11
word:bands|8,-8
word:band|9,-9
word:banked|12,-12
word:ban|13,-13
word:barattolo|18,-18
word:barberries|9,-9
word:barber|11,-11
word:barbiere|5,-5
word:barboncino|-15,15
word:barbour|10,-10
word:bari|-15,15
word:barley|-8,8
word:barm|10,-10
word:barn|-10,10
word:barolo|-9,9
word:barrato|-9,9
word:barrel|10,-10
word:barrique|-7,7
word:barrys|-9,9
word:basco|-18,18
word:base|4,-4
word:basket|9,-9
word:bassi|-10,10
word:basso|5,-5
word:basta|-10,10
word:bastia|-12,12
word:bastoncini|-14,14
word:batch|-20,20
word:bathroom|14,-14
word:bath|4,-4
word:battaglia|9,-9
word:battello|-19,19
word:batteria|-4,4
word:batteries|-8,8
word:battery|-13,13
word:battesimo|-6,6
word:battiti|-6,6
word:battito|-10,10
word:battuto|-12,12
word:bay|-5,5
word:ba|-18,18
word:bbqs|15,-15
word:bcf|12,-12
word:beach|-4,4
word:beacon|10,-10
word:beans|-14,14
word:beard|5,-5
word:bearings|9,-9
word:bearing|-10,10
word:beat|-12,12
word:beauty|8,-8
word:bea|-5,5
word:bedroom|-8,8
word:beds|16,-16
word:bedtime|-13,13
word:bed|-5,5
word:been|-2,2
word:before_i_m|-14,14
word:before|-10,10
word:behind|3,-3
word:beko|14,-14
word:bellagio|-24,24
word:belle|-9,9
word:bell|8,-8
word:below|-6,6
word:belt|-14,14
word:beneficenza|7,-7
word:benefit|3,-3
word:bene|-5,5
word:benidorm|-7,7
word:benza|4,-4
word:benzina|26,-26
word:beppe|6,-6
word:bere|-7,7
word:berlin|-8,8
word:berto|5,-5
word:bert|14,-14
word:beside|10,-10
word:best_friend|9,-9
word:best|2,-2
word:beth|-16,16
word:better|19,-19
word:bet|12,-12
word:bevute|-8,8
word:be|2,-2
word:bianca|10,-10
word:biancheria|11,-11
word:bianco|-7,7
word:biblioteca|4,-4
word:bid|22,-22
word:biglietti_da_visita|-9,9
word:biglietti|4,-4
word:biglietto|26,-26
word:big|3,-3
word:bike_lock|-25,25
word:bike_tyres|10,-10
word:bike|-4,4
word:bikini_wax|9,-9
word:bilanciere|-14,14
word:bill|24,-24
word:bilocale|-9,9
word:bimbi|-3,3
word:bimbo|-11,11
word:binario|-10,10
word:bingo|10,-10
word:binocolo|11,-11
word:bin|18,-18
word:bio|6,-6
word:bira|9,-9
word:bird|17,-17
word:birmingham|-12,12
word:birthday_card|5,-5
word:birthday|4,-4
word:birth|5,-5
word:biscotti|10,-10
word:biscuit|-13,13
word:bishop|12,-12
word:bitrate|-22,22
word:bittern|-13,13
word:bivio|-18,18
word:black_friday|13,-13
word:blackout|6,-6
word:blackpool|11,-11
word:blacks|8,-8
word:blades|10,-10
word:blade|-17,17
word:blanket|23,-23
word:bleach|6,-6
word:bleep|-25,25
word:blender|11,-11
word:blew|-12,12
word:blind|-8,8
word:bloccata|-8,8
word:bloccato|-6,6
word:blocco|5,-5
word:blocked|7,-7
word:block|4,-4
word:blog|-18,18
word:blood_pressure_monitors|12,-12
word:bloods|-15,15
word:blood|5,-5
word:blouse|-9,9
word:blue|8,-8
word:blu|-12,12
word:bmi|-12,12
word:boarded|-19,19
word:boardies|13,-13
word:boarding|-20,20
word:boards|8,-8
word:boat_trip|8,-8
word:boat|19,-19
word:boba|7,-7
word:bob|-14,14
word:bocciofila|-11,11
word:bodija|12,-12
word:boeing|-21,21
word:boiler|-4,4
word:bolla|-8,8
word:bolletta_del_telefono|8,-8
word:bolletta|5,-5
word:bollette|5,-5
word:bollini|-10,10
word:bollino|5,-5
word:bollitore|7,-7
word:bolli|4,-4
word:bollo|6,-6
word:bologna|4,-4
word:bolt|5,-5
word:bombola|-4,4
word:bond|12,-12
word:bonifico|18,-18
word:bonsai|6,-6
word:bonus|18,-18
word:bookcase|11,-11
word:booked|-5,5
word:booking_number|-10,10
word:booking|-11,11
word:booksy|9,-9
word:books|-5,5
word:book|10,-10
word:booster|12,-12
word:boost|11,-11
word:bootcamp|6,-6
word:booth|15,-15
word:boots|3,-3
word:bordo|-10,10
word:bore|-16,16
word:boring|-12,12
word:borraccia|8,-8
word:borsa|20,-20
word:boss|-2,2
word:boston|-9,9
word:bottega|-3,3
word:bottiglia|8,-8
word:bottiglie|-11,11
word:bottled|-24,24
word:bottles|9,-9
word:bottle|5,-5
word:bottom|-19,19
word:bought|18,-18
word:bouldering|-14,14
word:bowled|-15,15
word:bowling|-9,9
word:bowl|-4,4
word:bow|4,-4
word:boxes|3,-3
word:box|5,-5
word:boyfriend|9,-9
word:boy|-4,4
word:braces|13,-13
word:brakes|7,-7
word:brake|-7,7
word:bramble|-6,6
word:branch|-9,9
word:brandon|-17,17
word:brand|15,-15
word:bread|21,-21
word:breakfast|7,-7
word:break|5,-5
word:breathe|-12,12
word:bree|13,-13
word:brevetto|9,-9
word:bridal|-18,18
word:brides|-20,20
word:bride|11,-11
word:bridge|-8,8
word:brillante|-17,17
word:brindisi|-14,14
word:brioche|-9,9
word:briscola|8,-8
word:brita|10,-10
word:brividi|-8,8
word:broadband|-4,4
word:brodo|-11,11
word:broken|-10,10
word:broker|5,-5
word:broke|10,-10
word:bros|-14,14
word:brother|20,-20
word:brought_in|4,-4
word:brought|6,-6
word:brufen|-7,7
word:brunch|-10,10
word:brush|7,-7
word:bubble_wrap|9,-9
word:bubble|16,-16
word:bucket|8,-8
word:buddy|-11,11
word:budget|13,-13
word:budgie|11,-11
word:buffalo|-9,9
word:buffer|20,-20
word:bugaboo|12,-12
word:buggy|12,-12
word:bug|-18,18
word:building|8,-8
word:build|4,-4
word:built|-14,14
word:bulbs|-6,6
word:bulb|-6,6
word:bulk|8,-8
word:bulloni|-15,15
word:bumped|16,-16
word:bundle|5,-5
word:bungalow|-7,7
word:bunk_beds|11,-11
word:bunk|-22,22
word:bunnings|7,-7
word:buono|5,-5
word:burda|-15,15
word:burger_van|10,-10
word:burger|11,-11
word:burgos|-11,11
word:burn|8,-8
word:burpees|-11,11
word:burraco|-12,12
word:burrito|6,-6
word:burro|15,-15
word:bus_fare|20,-20
word:bus_lane|6,-6
word:bus_ticket|-12,12
word:business|10,-10
word:buskers|-18,18
word:busta|11,-11
word:bustine|13,-13
word:bust|-6,6
word:bus|-7,7
word:butcher|-14,14
word:butlins|15,-15
word:buttato|5,-5
word:butter|3,-3
word:buttes|-13,13
word:but|8,-8
word:buyers|14,-14
word:buying|9,-9
word:buy|38,-38
word:buzzer|-13,13
word:buzzing|-11,11
word:by_spring|-12,12
word:by_summer|4,-4
word:by|-5,5
word:b|-3,3
word:c_/_c|9,-9
word:cabina|-8,8
word:cabinet|-8,8
word:cab|11,-11
word:cacao|-9,9
word:caccio|17,-17
word:caduta|-13,13
word:caduto|7,-7
word:cadwell|-17,17
word:cafe|-4,4
word:caffe|23,-23
word:caf|6,-6
word:cake|11,-11
word:calabria|-15,15
word:calamite|10,-10
word:calcetto|-7,7
word:calcio|6,-6
word:calcolatrice|14,-14
word:calculator|-22,22
word:caldaia|-6,6
word:calibration|9,-9
word:calibro|-18,18
word:cali|17,-17
word:call_center|17,-17
word:call_time|-12,12
word:callebaut|8,-8
word:called|12,-12
word:calls|-17,17
word:call|7,-7
word:calore|7,-7
word:calvino|11,-11
word:calze|7,-7
word:calzini|10,-10
word:calzolaio|-9,9
word:cambiare|-7,7
word:cambiati|-13,13
word:cambiato|11,-11
word:cambio|12,-12
word:came_in|22,-22
word:came_out|-13,13
word:came_to|9,-9
word:camera_d_albergo|-21,21
word:camera|-8,8
word:cameriere|6,-6
word:came|-1,1
word:camicia|-7,7
word:camicie|-4,4
word:camino|-9,9
word:camminato|-11,11
word:campagna|5,-5
word:campana|9,-9
word:camped|-12,12
word:campeggio|-5,5
word:campervan|6,-6
word:camper|18,-18
word:campioni|-9,9
word:campo|-5,5
word:campsite|11,-11
word:campus|10,-10
word:camp|16,-16
word:camry|-18,18
word:canale|-14,14
word:cancellato|9,-9
word:cancelled|12,-12
word:cancello|-6,6
word:candela|5,-5
word:candele|-17,17
word:candeline|-10,10
word:candidate|11,-11
word:candito|12,-12
word:candles|4,-4
word:candle|11,-11
word:cane|3,-3
word:canile|-18,18
word:cani|-10,10
word:canna|12,-12
word:canned|-15,15
word:canning|20,-20
word:cannocchiale|19,-19
word:canone|7,-7
word:canonica|-14,14
word:canteen|11,-11
word:cantiere|6,-6
word:cantina|-6,6
word:canto|-18,18
word:cant|12,-12
word:canva|9,-9
word:can|-3,3
word:capannone|-5,5
word:caparra|8,-8
word:capelli|-6,6
word:capitals|-10,10
word:capi|-7,7
word:capocantiere|14,-14
word:caposala|5,-5
word:capote|13,-13
word:cappello|16,-16
word:cappotto|20,-20
word:capsule|5,-5
word:caps|11,-11
word:caption|-17,17
word:capture|8,-8
word:car_park|21,-21
word:car_seat|-22,22
word:car_tax|-18,18
word:car_wash|-4,4
word:carasau|17,-17
word:caravan|20,-20
word:carbonara|10,-10
word:carbonio|16,-16
word:carbon|10,-10
word:carburante|-10,10
word:carciofi|-12,12
word:card_fee|10,-10
word:card_reader|13,-13
word:cardigan|10,-10
word:card|-2,2
word:care_home|-14,14
word:carer|-13,13
word:care|9,-9
word:cargo|9,-9
word:caricati|-10,10
word:caricato|-6,6
word:carico|-8,8
word:cari|9,-9
word:carlo|13,-13
word:carl|10,-10
word:carnevale|12,-12
word:carne|11,-11
word:carosello|-15,15
word:caro|13,-13
word:carpark|-10,10
word:carpa|14,-14
word:carpenter|14,-14
word:carpigiani|15,-15
word:carp|-15,15
word:carrello|19,-19
word:carrier|8,-8
word:carry|-16,16
word:cars|-9,9
word:carta_di_credito|10,-10
word:carta_vetro|-17,17
word:cartamodello|-16,16
word:carta|9,-9
word:carteggiate|-14,14
word:cartine|5,-5
word:cartons|6,-6
word:cartucce|17,-17
word:cart|4,-4
word:car|-2,2
word:casale|-16,16
word:casa|12,-12
word:casco|11,-11
word:casella|-29,29
word:casello|4,-4
word:casetta|14,-14
word:case|12,-12
word:cash_and_carry|-9,9
word:cash_in|3,-3
word:cash_out|12,-12
word:cashback|14,-14
word:cashie|6,-6
word:cash|-4,4
word:casio|-14,14
word:cassetta|-9,9
word:cassette|7,-7
word:cassetto|15,-15
word:cassonetto|-13,13
word:cass|8,-8
word:casting|10,-10
word:castle|-8,8
word:cast|-21,21
word:catalogue|15,-15
word:catania|-10,10
word:catch|-12,12
word:catena|-6,6
word:catene|-8,8
word:caterer|7,-7
word:catering|12,-12
word:cat|-2,2
word:caught|-22,22
word:causa|15,-15
word:cauzione|8,-8
word:cavalli|8,-8
word:cavallo|7,-7
word:cavolo|10,-10
word:cavo|11,-11
word:ca|-7,7
word:cb|5,-5
word:cctv|-18,18
word:cebu|-10,10
word:cedolino|-8,8
word:ceilidh|6,-6
word:cella|-11,11
word:cellulare|11,-11
word:cell|-13,13
word:cemento|-18,18
word:center|11,-11
word:centrale|-10,10
word:central|-13,13
word:centrepieces|-13,13
word:centres|-17,17
word:centrifuga|-10,10
word:centro|2,-2
word:ceramic|-18,18
word:cerata|7,-7
word:cera|4,-4
word:cerchi|-10,10
word:ceremony|-7,7
word:ceretta|8,-8
word:cerniera|-9,9
word:cerniere|10,-10
word:cero|7,-7
word:certificates|7,-7
word:certificate|14,-14
word:certificato|12,-12
word:certificazione|-13,13
word:certificazioni|-10,10
word:cert|9,-9
word:cesoie|9,-9
word:cessione_del_quinto|10,-10
word:cestino|8,-8
word:ce|22,-22
word:cfs|-14,14
word:chain|-20,20
word:chairs|7,-7
word:chair|-4,4
word:chai|5,-5
word:chalk|12,-12
word:challah|-23,23
word:change|9,-9
word:channel|-18,18
word:chapel|-13,13
word:charged|-3,3
word:charger|14,-14
word:charges|17,-17
word:charge|4,-4
word:charity|15,-15
word:charizard|6,-6
word:charlottes|-19,19
word:charter|8,-8
word:che_mi_piace|-15,15
word:cheaper|18,-18
word:cheapest|10,-10
word:cheating|16,-16
word:check_out|7,-7
word:checking|13,-13
word:checkout|6,-6
word:check|2,-2
word:cheer|-14,14
word:cheese|-27,27
word:chef|-5,5
word:chegg|8,-8
word:cheque|10,-10
word:cherries|7,-7
word:chess|-10,10
word:chews|21,-21
word:cheyenne|10,-10
word:che|4,-4
word:chiamata|16,-16
word:chiamato|-10,10
word:chiara|-4,4
word:chiave|-4,4
word:chiavi|7,-7
word:chicken|9,-9
word:chiedere|11,-11
word:chiede|22,-22
word:chiedono|8,-8
word:chiedo|26,-26
word:chiesa|3,-3
word:chiesto|23,-23
word:children_s_allowance|10,-10
word:children|-9,9
word:child|11,-11
word:chili|-6,6
word:chilo|-5,5
word:chimney_sweep|4,-4
word:chimney|4,-4
word:chiosco|10,-10
word:chipped|-6,6
word:chipper|6,-6
word:chips|11,-11
word:chip|17,-17
word:chiropodist|14,-14
word:chitarra|6,-6
word:chiusa|-16,16
word:chiusi|-15,15
word:chiuso|-9,9
word:chloe|-8,8
word:chocolate|7,-7
word:cholesterol|-9,9
word:choosing|27,-27
word:chopper|-9,9
word:christening|9,-9
word:christmas|4,-4
word:ci_hanno|-5,5
word:ci_vogliono|-7,7
word:ciabatte|5,-5
word:cialde|-8,8
word:cibo|-10,10
word:ciccio|7,-7
word:cicheti|9,-9
word:ciclista|-17,17
word:ciclocomputer|20,-20
word:cielo|-17,17
word:cifra|9,-9
word:ciglia|-13,13
word:cila|-13,13
word:cilindri|-7,7
word:cimitero|-9,9
word:cinderella|-14,14
word:cinema|9,-9
word:cinese|-4,4
word:cinghie|5,-5
word:cingoli|-16,16
word:cintiq|25,-25
word:cintura|-10,10
word:ciocchi|-15,15
word:circa|16,-16
word:circolo|10,-10
word:circuit|-8,8
word:cisterna|-13,13
word:citofono|-14,14
word:citra|10,-10
word:city|12,-12
word:civile|9,-9
word:ci|-2,2
word:claim|19,-19
word:claire|9,-9
word:classes|13,-13
word:classroom|7,-7
word:clave|-16,16
word:clay|8,-8
word:cleaned|11,-11
word:cleaner|9,-9
word:cleaning|4,-4
word:clean|14,-14
word:cleared|-5,5
word:clearing|9,-9
word:clears|14,-14
word:clementi|-17,17
word:clerk|5,-5
word:click|-9,9
word:cliente|4,-4
word:clienti|-6,6
word:clients|-4,4
word:client|2,-2
word:climbing|10,-10
word:clinica|5,-5
word:clinic|-7,7
word:clio|-7,7
word:clipped|6,-6
word:clippers|9,-9
word:clipper|-10,10
word:clipping|9,-9
word:clips|11,-11
word:cloakroom|12,-12
word:clock|4,-4
word:cloro|-10,10
word:closed|-5,5
word:close|-12,12
word:clothes|-3,3
word:cloth|-11,11
word:club_entry|11,-11
word:club|14,-14
word:clutch|15,-15
word:cm|9,-9
word:co_op|6,-6
word:coaching|19,-19
word:coach|-12,12
word:coast|-9,9
word:coat_check|-20,20
word:coat|-4,4
word:cobalt|9,-9
word:cobbler|6,-6
word:coca|10,-10
word:cockapoo|9,-9
word:coda|-6,6
word:code_review|-11,11
word:code|-15,15
word:codice_sconto|9,-9
word:codice|-20,20
word:codici|8,-8
word:cod|-12,12
word:coe|13,-13
word:coffees|7,-7
word:coffee|15,-15
word:cognato|-9,9
word:coinquilina|7,-7
word:coinquilino|8,-8
word:coins|9,-9
word:coin|6,-6
word:coi|5,-5
word:coke|5,-5
word:colazione|-17,17
word:cold|3,-3
word:cole|-9,9
word:collana|15,-15
word:collar|-9,9
word:collaudare|-16,16
word:colla|9,-9
word:collected|-14,14
word:collection|12,-12
word:collector|10,-10
word:collect|18,-18
word:collegati|-14,14
word:colleghi|11,-11
word:colletta|10,-10
word:collirio|14,-14
word:colli|-6,6
word:collocazione|-25,25
word:collo|-19,19
word:colombo|14,-14
word:colonia|-11,11
word:colorati|-13,13
word:colore|-14,14
word:color|-4,4
word:colour|15,-15
word:coltelli|13,-13
word:coltri|18,-18
word:col|-5,5
word:comandi|-21,21
word:combinazione|-11,11
word:comb|-16,16
word:come_in|-6,6
word:comes|-7,7
word:come|1,-1
word:coming|11,-11
word:comitiva|-9,9
word:commentato|9,-9
word:commercialista|7,-7
word:commissione|8,-8
word:commission|10,-10
word:community|6,-6
word:como|-10,10
word:compagno|9,-9
word:company|8,-8
word:compare|9,-9
word:compensation|5,-5
word:competitor|20,-20
word:compiti|-7,7
word:complaints|-15,15
word:compleat|-15,15
word:completed|-10,10
word:compost|14,-14
word:comprata|15,-15
word:comprato|15,-15
word:compresa|18,-18
word:compreso|10,-10
word:compressione|-7,7
word:compression|-10,10
word:compressore|13,-13
word:compressor|-29,29
word:compro|15,-15
word:computo_metrico|17,-17
word:computo|14,-14
word:comunale|6,-6
word:comune|4,-4
word:com|7,-7
word:concert_tickets|15,-15
word:concerto|-7,7
word:concert|20,-20
word:concime|-16,16
word:concorrente|16,-16
word:concorso|-13,13
word:condizionatore|4,-4
word:condominiali|10,-10
word:condominio|-5,5
word:condomini|-6,6
word:cones|6,-6
word:conference|17,-17
word:confermare|10,-10
word:confirmation|-13,13
word:congedo|-15,15
word:congestion|9,-9
word:coniglio|4,-4
word:connor|12,-12
word:consegnare|-18,18
word:consegnate|-9,9
word:consegnati|-6,6
word:consegne|3,-3
word:conservatory|6,-6
word:consigliato|15,-15
word:consiglio|-10,10
word:consolato|-20,20
word:consorzio|4,-4
word:consultant|8,-8
word:consult|10,-10
word:consumer|-11,11
word:contacts|-7,7
word:contadino|10,-10
word:container|-19,19
word:contanti|7,-7
word:contati|-17,17
word:contatore|-23,23
word:contato|-17,17
word:contatto|9,-9
word:contento|-12,12
word:contest|8,-8
word:contingency|14,-14
word:continuo|-6,6
word:conti|-11,11
word:conto_deposito|2,-2
word:conto|21,-21
word:contract|16,-16
word:contrada|-11,11
word:contrassegno|15,-15
word:contratto|-14,14
word:contributi|-18,18
word:contributo|12,-12
word:controllare|-12,12
word:controllati|14,-14
word:controlli|-13,13
word:convegno|5,-5
word:convention|8,-8
word:convenzione|17,-17
word:conversion|24,-24
word:conveyor|-18,18
word:conviene|12,-12
word:convocazione|-15,15
word:con|2,-2
word:cooked|-8,8
word:cooker|-9,9
word:cook|6,-6
word:coop|4,-4
word:copay|6,-6
word:coperta|-16,16
word:coperti|-9,9
word:copertone|12,-12
word:copertoni|-13,13
word:coperto|7,-7
word:coppetta|13,-13
word:coppia|-8,8
word:coppi|-16,16
word:copy|6,-6
word:corazzato|17,-17
word:corda|8,-8
word:cord|-9,9
word:coreano|-18,18
word:corner|5,-5
word:cornetto|13,-13
word:cornice|-18,18
word:cornici|-11,11
word:corn|4,-4
word:corolla|4,-4
word:corona|6,-6
word:coro|10,-10
word:corpo|-9,9
word:corpus|20,-20
word:correction|10,-10
word:correggere|-16,16
word:corrente|14,-14
word:corriera|-6,6
word:corriere|11,-11
word:corsa|-29,29
word:corse|-6,6
word:corso|3,-3
word:cortesia|7,-7
word:cortisone|12,-12
word:corto|-8,8
word:cosplay|-11,11
word:costare|19,-19
word:costata|6,-6
word:costato|15,-15
word:costava|5,-5
word:costa|20,-20
word:costed|6,-6
word:costing|10,-10
word:costituzionale|-12,12
word:costs|17,-17
word:costume|-7,7
word:costumi|-14,14
word:cost|28,-28
word:cos|7,-7
word:cotone|-9,9
word:cottage|5,-5
word:cotta|-8,8
word:cot|3,-3
word:couch|9,-9
word:cough|5,-5
word:could_have|10,-10
word:couldnt|7,-7
word:could|2,-2
word:coumadin|-16,16
word:council|8,-8
word:counted|-10,10
word:countries|-5,5
word:counts|-15,15
word:count|-23,23
word:couple|-3,3
word:courier|10,-10
word:course|4,-4
word:courts|11,-11
word:court|-5,5
word:cousin|24,-24
word:covered|8,-8
word:covers|-8,8
word:cover|19,-19
word:coworker|8,-8
word:coworking|-19,19
word:cow|-14,14
word:cozze|11,-11
word:co|7,-7
word:crab|8,-8
word:crack|-21,21
word:crampons|-15,15
word:crane|-8,8
word:cranici|-12,12
word:crate|7,-7
word:crazy_golf|10,-10
word:crazy|10,-10
word:cream|3,-3
word:creatina|7,-7
word:creatinine|-10,10
word:credenza|7,-7
word:credit_union|-2,2
word:credited|4,-4
word:crediti|7,-7
word:credito|20,-20
word:credits|-5,5
word:credit|1,-1
word:creels|-11,11
word:crema|14,-14
word:cresima|-11,11
word:crew|-6,6
word:cricket_nets|10,-10
word:crickets|7,-7
word:cried|-8,8
word:cripto|11,-11
word:cristina|9,-9
word:critical|-11,11
word:crit|12,-12
word:crocchette|-5,5
word:crociera|18,-18
word:crocieristi|9,-9
word:crockpot|-14,14
word:croissant|8,-8
word:crono|10,-10
word:crop|-11,11
word:crossed|5,-5
word:crossword|-7,7
word:cross|10,-10
word:crowdfunding|10,-10
word:crowd|-14,14
word:crs|-14,14
word:cruise|-13,13
word:crying|13,-13
word:crypto|9,-9
word:ctr|-13,13
word:ct|12,-12
word:cubic|-13,13
word:cuccetta|-23,23
word:cucciolo|9,-9
word:cucina|-15,15
word:cucire|-11,11
word:cuciti|13,-13
word:cuffie|9,-9
word:cugina|-5,5
word:cugino|-11,11
word:culla|-7,7
word:culled|-15,15
word:cumple|-12,12
word:cunei|9,-9
word:cuoio|8,-8
word:cuore|-5,5
word:cups|-13,13
word:cup|-4,4
word:cura|22,-22
word:cure|14,-14
word:curled|-15,15
word:current_account|3,-3
word:current|6,-6
word:currys|9,-9
word:curry|9,-9
word:curva|-12,12
word:curve|-13,13
word:cuscinetto|15,-15
word:cuscino|9,-9
word:cushion|23,-23
word:custodia|6,-6
word:customers|-16,16
word:customer|-5,5
word:cutter|17,-17
word:cycle|-12,12
word:czerny|-13,13
word:c|-4,4
word:d_like_to|-18,18
word:d_love_to|11,-11
word:da_dare|9,-9
word:da_incassare|6,-6
word:da_pagare|10,-10
word:da_prendere|-12,12
word:da_ricevere|5,-5
word:da_ridare|6,-6
word:da_riscuotere|10,-10
word:da_versare|4,-4
word:dacia|17,-17
word:dad|15,-15
word:daje|-13,13
word:dalla|20,-20
word:dall|2,-2
word:dal|-1,1
word:damaged|-9,9
word:damage|15,-15
word:damp|-6,6
word:danced|-14,14
word:dance|11,-11
word:dancing|-13,13
word:danni|6,-6
word:danno|11,-11
word:dante|9,-9
word:dan|6,-6
word:dare|2,-2
word:darts|-17,17
word:data|10,-10
word:dati|8,-8
word:daughter|-3,3
word:david|10,-10
word:day_hospital|-18,18
word:day_pass|6,-6
word:day_rate|16,-16
word:day_ticket|5,-5
word:daycare|14,-14
word:days_sober|-11,11
word:days|4,-4
word:day|3,-3
word:dazn|8,-8
word:da|2,-2
word:dd|4,-4
word:deadlift|-16,16
word:dead|-9,9
word:dealer|6,-6
word:deal|25,-25
word:deano|8,-8
word:dean|7,-7
word:dearer|12,-12
word:dear|10,-10
word:debby|-14,14
word:debited|6,-6
word:debito|11,-11
word:debit|3,-3
word:debt_free|9,-9
word:debt|16,-16
word:deb|-7,7
word:decathlon|6,-6
word:december|5,-5
word:decided|24,-24
word:deciso|8,-8
word:deck|-10,10
word:declinata|24,-24
word:declined|29,-29
word:decollete|-23,23
word:decolorante|7,-7
word:decolorati|-12,12
word:decorator|13,-13
word:decreto|-12,12
word:deductible|12,-12
word:deed|9,-9
word:deep|9,-9
word:degli|16,-16
word:degrees|-17,17
word:degustazione|6,-6
word:dei|-5,5
word:delayed|-12,12
word:delay|7,-7
word:delibera|-13,13
word:delivered|-5,5
word:delivery|18,-18
word:della|6,-6
word:dello|12,-12
word:dell|-4,4
word:del|-7,7
word:demolitore|7,-7
word:demo|13,-13
word:densita|-21,21
word:dental|-5,5
word:dente|-8,8
word:denti|8,-8
word:dentro|6,-6
word:denver|-7,7
word:deposited|4,-4
word:deposito_gomme|19,-19
word:deposito|-13,13
word:deposit|19,-19
word:derby|-17,17
word:dermot|19,-19
word:desert|9,-9
word:desideri|10,-10
word:design|10,-10
word:desk|2,-2
word:desperate|-7,7
word:detective|-17,17
word:detector|6,-6
word:detention_pay|12,-12
word:detention|11,-11
word:determined_to|-8,8
word:detrazione|12,-12
word:detto|34,-34
word:deve|13,-13
word:devono|5,-5
word:devo|18,-18
word:dev|-17,17
word:de|10,-10
word:dfgh|-16,16
word:di_ritardo|-6,6
word:diabete|-9,9
word:diamantato|10,-10
word:diaz|-10,10
word:dibase|-20,20
word:dichiarazioni|-10,10
word:dickinson|-17,17
word:dicono|7,-7
word:didnt_buy|8,-8
word:didnt_have_to_pay|13,-13
word:didnt|7,-7
word:did|-14,14
word:died|-11,11
word:diesel|16,-16
word:die|-10,10
word:difference|10,-10
word:different|-8,8
word:differenza|7,-7
word:digs|8,-8
word:dilatatore|-19,19
word:diluire|-18,18
word:diluizione|-15,15
word:dimenticato|-15,15
word:dimesso|-9,9
word:dining|14,-14
word:dinners|-13,13
word:dinner|-4,4
word:dipingere|-11,11
word:diplomata|-14,14
word:dip|11,-11
word:direct_debit|6,-6
word:direct|10,-10
word:direi|10,-10
word:dire|-8,8
word:diritti|12,-12
word:diritto|7,-7
word:dirlo|10,-10
word:dischi|-5,5
word:disclosure|-12,12
word:discoteca|9,-9
word:discount|19,-19
word:disco|-3,3
word:disdetta|10,-10
word:dishes|-8,8
word:disney|11,-11
word:dispense|6,-6
word:display|12,-12
word:disponibile|9,-9
word:distanza|-10,10
word:distinction|-14,14
word:disto|12,-12
word:distribuiti|-15,15
word:distrokid|5,-5
word:ditale|16,-16
word:dita|9,-9
word:ditta|2,-2
word:divano|11,-11
word:dividendi|4,-4
word:dividends|5,-5
word:divisa|-7,7
word:diwali|5,-5
word:di|3,-3
word:dm|-14,14
word:dnd|12,-12
word:doccia|-5,5
word:dock|-6,6
word:docs|-8,8
word:doctor|-4,4
word:doc|10,-10
word:does|7,-7
word:dog_sitter|10,-10
word:dogs|4,-4
word:dog|-11,11
word:doing|-9,9
word:dolce|5,-5
word:dollars|18,-18
word:dollar|9,-9
word:dolomiti|8,-8
word:dolo|7,-7
word:dolphin|12,-12
word:domenica|-10,10
word:dometic|14,-14
word:domicilio|3,-3
word:dominos|7,-7
word:donated|-10,10
word:donation|9,-9
word:donazioni|8,-8
word:donedeal|11,-11
word:done|-7,7
word:donkey|7,-7
word:donna|-12,12
word:dont_forget|9,-9
word:dont|7,-7
word:don|9,-9
word:doodles|20,-20
word:doorman|9,-9
word:door|-12,12
word:dopo|-15,15
word:doppiaggio|7,-7
word:doppia|16,-16
word:doppi|-6,6
word:doppler|16,-16
word:dorm|-6,6
word:dorso|-16,16
word:dose|-7,7
word:dot_physical|9,-9
word:dottoressa|-15,15
word:dottore|-7,7
word:dot|-12,12
word:doublebase|12,-12
word:doubled|-7,7
word:doubles|9,-9
word:double|-3,3
word:dough|-15,15
word:dovevo|8,-8
word:dove|-8,8
word:dovrebbero|11,-11
word:dovrebbe|6,-6
word:dovrei|10,-10
word:dovuta|7,-7
word:dovuto_pagare|6,-6
word:dovuto|7,-7
word:downloads|-13,13
word:down|4,-4
word:doyle|-9,9
word:dozen|9,-9
word:do|8,-8
word:dpi|-13,13
word:draft|-18,18
word:dragons|-15,15
word:drain|3,-3
word:drama|-9,9
word:drank|-10,10
word:drawer|-16,16
word:drawings|-7,7
word:draw|4,-4
word:dreaming|11,-11
word:dream|-9,9
word:dressings|13,-13
word:dress|28,-28
word:drew|-18,18
word:drill_bits|8,-8
word:drilled|-18,18
word:drill|6,-6
word:drinks|10,-10
word:drink|-9,9
word:dritto|10,-10
word:drivers|10,-10
word:driving_instructor|-8,8
word:driving_lessons|15,-15
word:driving_lesson|4,-4
word:driving_test|-9,9
word:driving|8,-8
word:dropped|3,-3
word:dropping|14,-14
word:drops|12,-12
word:drop|-19,19
word:drove|-10,10
word:dry_cleaning|4,-4
word:dryer|-13,13
word:dry|-10,10
word:dr|3,-3
word:dtf|10,-10
word:dual|21,-21
word:dublino|-19,19
word:ducati|-26,26
word:duck|7,-7
word:dues|6,-6
word:due|6,-6
word:dug|-16,16
word:dumbbells|-9,9
word:duncan|11,-11
word:dunelm|10,-10
word:duplicato|4,-4
word:duty_free|5,-5
word:duty|-3,3
word:duvet|-10,10
word:du|7,-7
word:dylan|-11,11
word:dyson|18,-18
word:d|-8,8
word:e_di|13,-13
word:each|9,-9
word:eagle|-18,18
word:early|-11,11
word:earned|2,-2
word:earns|31,-31
word:earn|11,-11
word:ears|20,-20
word:ear|-7,7
word:easter|8,-8
word:eating|8,-8
word:ebay|14,-14
word:ebike|19,-19
word:ecg|7,-7
word:eclipse|16,-16
word:ecm|-5,5
word:ecografia|-5,5
word:ecografo|17,-17
word:economia|-10,10
word:economica|11,-11
word:ecoscandaglio|11,-11
word:edith|-10,10
word:edition|16,-16
word:editore|6,-6
word:edizione|10,-10
word:edo|18,-18
word:ed|20,-20
word:eftpos|16,-16
word:eggs|13,-13
word:egg|23,-23
word:eho|-13,13
word:eidi|5,-5
word:eigenkapital|13,-13
word:elden|-16,16
word:electricity|2,-2
word:electric|11,-11
word:elettorale|-14,14
word:elettrodi|9,-9
word:elettronica|9,-9
word:elgar|-14,14
word:elk|-16,16
word:ellie|-10,10
word:elm|5,-5
word:elo|-28,28
word:el|6,-6
word:emailed|5,-5
word:ematocrito|-14,14
word:emdr|20,-20
word:emergency_fund|10,-10
word:emergency|20,-20
word:emergenze|14,-14
word:emessa|4,-4
word:emirates|10,-10
word:emla|11,-11
word:emma|-5,5
word:emoglobina|-10,10
word:emptied|-14,14
word:empty|-16,16
word:enamel|-16,16
word:ended|-10,10
word:ending|-8,8
word:ends|-34,34
word:energy_drinks|11,-11
word:energy|13,-13
word:engineer|15,-15
word:ennesima|9,-9
word:enquiry|10,-10
word:entered|11,-11
word:entrare|-7,7
word:entrate|-10,10
word:entrati|11,-11
word:entrato|4,-4
word:entra|-15,15
word:entro_l_estate|-7,7
word:entry|14,-14
word:envelopes|-4,4
word:envelope|4,-4
word:enzo|9,-9
word:epc|-20,20
word:epigraph|-18,18
word:ep|9,-9
word:eravamo|-21,21
word:era|5,-5
word:erg|-10,10
word:errore|-16,16
word:error|-16,16
word:er|-19,19
word:esame|-16,16
word:esami|-11,11
word:escalated|-10,10
word:escape_room|4,-4
word:escape|4,-4
word:esche|9,-9
word:escrow|8,-8
word:esercizi|8,-8
word:esimo|-6,6
word:esim|11,-11
word:espresso|-10,10
word:essays|-15,15
word:esselunga|5,-5
word:estate|5,-5
word:estathe|6,-6
word:estimated|20,-20
word:estimate|14,-14
word:estinguere|-10,10
word:est|15,-15
word:es|-11,11
word:etf|8,-8
word:etichettate|-13,13
word:etichette|10,-10
word:etsy|-14,14
word:ettaro|10,-10
word:etti|7,-7
word:ettore|5,-5
word:etto|10,-10
word:eucalipto|9,-9
word:european|-13,13
word:eurostar|7,-7
word:euro|11,-11
word:eutirox|-13,13
word:eva|-8,8
word:evening_class|14,-14
word:evenings|-18,18
word:event|9,-9
word:even|21,-21
word:everyone|7,-7
word:everything|5,-5
word:everywhere|24,-24
word:every|-23,23
word:eve|-14,14
word:evitato|19,-19
word:ev|-10,10
word:ewes|-6,6
word:exam|-7,7
word:exchange|-5,5
word:exhaust|9,-9
word:exit|-12,12
word:expected|-6,6
word:expensed|26,-26
word:expenses|3,-3
word:explains|-8,8
word:export|-9,9
word:express|6,-6
word:extension|-9,9
word:extract|11,-11
word:extra|10,-10
word:ext|-15,15
word:ex|22,-22
word:eye_drops|16,-16
word:eye_test|11,-11
word:eyebrows|8,-8
word:eyebrow|-8,8
word:eyeing|8,-8
word:eye|3,-3
word:ezlink|9,-9
word:e|3,-3
word:f_24|-7,7
word:fabbro|5,-5
word:facciamo|16,-16
word:facciata|8,-8
word:faccio|18,-18
word:facebook|6,-6
word:faces|-22,22
word:face|8,-8
word:factory|16,-16
word:fade|4,-4
word:fae|16,-16
word:faggio|15,-15
word:fahrenheit|-13,13
word:faild|25,-25
word:fail|-10,10
word:fairy|14,-14
word:fair|11,-11
word:fake|9,-9
word:faldone|-15,15
word:falls|14,-14
word:fall|6,-6
word:falsi|-10,10
word:famiglia|19,-19
word:familiare|8,-8
word:family|-9,9
word:fancy|15,-15
word:fantacalcio|-18,18
word:fan|-14,14
word:farebbero|12,-12
word:farewell|4,-4
word:fare|14,-14
word:farina|-19,19
word:farmacia|9,-9
word:farm|8,-8
word:farrier|4,-4
word:farsi|-9,9
word:fase|-15,15
word:faster|-10,10
word:fatte|-9,9
word:fatti|-16,16
word:fatturare|19,-19
word:fattura|11,-11
word:fatt|8,-8
word:fault|-19,19
word:favorite|-7,7
word:favori|-16,16
word:favours|-17,17
word:fax|12,-12
word:fa|-3,3
word:fc|-11,11
word:feature|-6,6
word:feb|11,-11
word:fede|-15,15
word:fed|-11,11
word:feedback|-20,20
word:feed|11,-11
word:feels|15,-15
word:feel|-8,8
word:fees|19,-19
word:fee|36,-36
word:feijoas|9,-9
word:feldspar|-11,11
word:fell|7,-7
word:felpa|10,-10
word:felt|22,-22
word:fence|11,-11
word:ferie|-6,6
word:fermata|-9,9
word:ferma|-4,4
word:fermentatore|-15,15
word:fermenter|-15,15
word:fermenti_lattici|7,-7
word:fermenti|17,-17
word:fermi|9,-9
word:fermo|4,-4
word:ferragosto|13,-13
word:ferramenta|17,-17
word:ferrata|7,-7
word:ferret|-16,16
word:ferritina|-10,10
word:ferri|-13,13
word:ferry|6,-6
word:festa|-2,2
word:festival|20,-20
word:festool|5,-5
word:fest|13,-13
word:fetch|-9,9
word:fever|11,-11
word:fev|-14,14
word:few|-12,12
word:ffs|10,-10
word:fianchi|-13,13
word:fiat|-14,14
word:fiber|6,-6
word:ficus|-20,20
word:fidanzato|9,-9
word:fideiussione|8,-8
word:fido|13,-13
word:fieno|-4,4
word:fiera|13,-13
word:fifa|6,-6
word:fifth|-11,11
word:figlia|-12,12
word:figlio|-3,3
word:figure|9,-9
word:fila|-6,6
word:fill|-6,6
word:film|-4,4
word:filo|-3,3
word:filters|5,-5
word:filter|3,-3
word:filtri|13,-13
word:filtro|-19,19
word:fil|7,-7
word:finally|-11,11
word:finalmente|10,-10
word:final|-13,13
word:finance|27,-27
word:findomestic|8,-8
word:find|10,-10
word:fined|4,-4
word:fine|19,-19
word:fingers|6,-6
word:finger|-6,6
word:finisce|-19,19
word:finished|6,-6
word:finish|-5,5
word:finita|-13,13
word:finite|-17,17
word:finito|-16,16
word:finn|10,-10
word:fino_alla|-12,12
word:fino_al|-5,5
word:fino_a|-3,3
word:fino|7,-7
word:fiori|11,-11
word:fireworks|7,-7
word:fire|13,-13
word:firing|7,-7
word:firmare|-17,17
word:firma|-7,7
word:firm|23,-23
word:firr|12,-12
word:first_time|-11,11
word:first|-12,12
word:fischietto|8,-8
word:fishing|-8,8
word:fish|7,-7
word:fisica|-11,11
word:fissato|9,-9
word:fissi|12,-12
word:fisso|-14,14
word:fis|-18,18
word:fitted|20,-20
word:fittings|10,-10
word:fitting|6,-6
word:fit|12,-12
word:fiuggi|13,-13
word:five|13,-13
word:fixed|12,-12
word:fixing|10,-10
word:fix|-5,5
word:fi|12,-12
word:flaconi|12,-12
word:flagged|8,-8
word:flashing|12,-12
word:flash|-10,10
word:flatmate|8,-8
word:flat|-1,1
word:flea|9,-9
word:fleece|9,-9
word:flessibili|-9,9
word:flew|-13,13
word:flex|-5,5
word:flights|25,-25
word:flight|-13,13
word:flir|11,-11
word:floated|12,-12
word:float|18,-18
word:floor|13,-13
word:florist|-8,8
word:flour|-15,15
word:flowers|16,-16
word:flower|6,-6
word:flow|-7,7
word:fluid|-6,6
word:flusso|-10,10
word:flux|5,-5
word:flu|-10,10
word:flyer|-19,19
word:flying|9,-9
word:fly|11,-11
word:foam|-6,6
word:fob|13,-13
word:focaccia|-11,11
word:fod|11,-11
word:foglio|-9,9
word:foil|-7,7
word:folder|-6,6
word:folding|9,-9
word:fold|10,-10
word:follia|24,-24
word:follower|-11,11
word:fondo_emergenze|6,-6
word:fondotinta|-21,21
word:fondo|20,-20
word:font|-7,7
word:food_bank|-5,5
word:food|16,-16
word:football|8,-8
word:footy|8,-8
word:foot|5,-5
word:forbici|13,-13
word:forcella|-11,11
word:force|9,-9
word:ford|-13,13
word:forecast|10,-10
word:foreign|-11,11
word:forfettario|19,-19
word:forgot|6,-6
word:formaggi|10,-10
word:forme|7,-7
word:form|-4,4
word:fornaio|7,-7
word:fornitore|4,-4
word:forno|-9,9
word:forse|22,-22
word:for|5,-5
word:fotocamera|5,-5
word:fotocopie|5,-5
word:fotografare|-11,11
word:fotografo|12,-12
word:foto|-7,7
word:foundation|9,-9
word:found|-10,10
word:fountain|7,-7
word:frames|-17,17
word:frame|4,-4
word:franchigia|6,-6
word:francobolli|8,-8
word:fran|-13,13
word:fra|5,-5
word:freccette|-15,15
word:freddie|-11,11
word:freddo|8,-8
word:freesias|9,-9
word:free|-8,8
word:french|-12,12
word:frequent|-12,12
word:friarielli|-19,19
word:friday|10,-10
word:fridge|2,-2
word:fries|8,-8
word:friggitrice|16,-16
word:frigo|-12,12
word:frizione|4,-4
word:from_the_machine|7,-7
word:from|5,-5
word:front|-4,4
word:frosinone|-13,13
word:frost|-13,13
word:frozen|5,-5
word:fruits|-8,8
word:fruit|9,-9
word:frullatore|11,-11
word:fruttivendolo|4,-4
word:fry_up|6,-6
word:fryer|11,-11
word:fry|10,-10
word:fsa|7,-7
word:fsh|-15,15
word:ftp|-24,24
word:fuel|4,-4
word:fuga|13,-13
word:full_english|6,-6
word:full|9,-9
word:fuma|-15,15
word:fumetti|12,-12
word:fumo|-12,12
word:function|7,-7
word:fund|25,-25
word:funeral|-16,16
word:funicolare|14,-14
word:funivia|7,-7
word:fun|12,-12
word:fuochi|9,-9
word:fuoribordo|11,-11
word:fuori|-10,10
word:furgone|8,-8
word:furnace|-5,5
word:furto|10,-10
word:fuse|-14,14
word:fuso|-11,11
word:fusti|-8,8
word:fusto|17,-17
word:fuzzy|-9,9
word:fx|-10,10
word:f|-17,17
word:gaa|7,-7
word:gabapentin|-12,12
word:gabbia|-23,23
word:gachapon|7,-7
word:gaffer|8,-8
word:gaia|-7,7
word:gain|-14,14
word:gallarate|21,-21
word:galleggianti|13,-13
word:gallery|-6,6
word:galline|-4,4
word:galore|13,-13
word:galway|11,-11
word:gambe|-5,5
word:games|5,-5
word:game|5,-5
word:gaming|6,-6
word:gamma|-13,13
word:gap|-10,10
word:garage|-7,7
word:garanzia|10,-10
word:gara|-3,3
word:garden|-4,4
word:gas_mark|-27,27
word:gasolio|-2,2
word:gas|3,-3
word:gate_code|-16,16
word:gateway|-17,17
word:gate|-10,10
word:gattile|13,-13
word:gatto|8,-8
word:gauge|-27,27
word:gave_back|3,-3
word:gave|-3,3
word:gavino|10,-10
word:ga|6,-6
word:gb|9,-9
word:gelati|5,-5
word:gelato|9,-9
word:gels|8,-8
word:gel|17,-17
word:gemma|14,-14
word:general|11,-11
word:genitori|-14,14
word:gennaio|12,-12
word:genoa|-8,8
word:genova|-16,16
word:gentle|-10,10
word:geography|-10,10
word:geometra|4,-4
word:gesso|10,-10
word:gestore|4,-4
word:get_down_to|-16,16
word:gets|12,-12
word:getting|-12,12
word:gettoni|6,-6
word:get|-2,2
word:gg|7,-7
word:ghd|9,-9
word:ghiaccio|14,-14
word:ghiaia|-19,19
word:giacenza|-13,13
word:giacomo|-7,7
word:gianicolo|-12,12
word:gianna|-12,12
word:giappone|12,-12
word:giardino|6,-6
word:giffgaff|7,-7
word:gift_idea|16,-16
word:gift|12,-12
word:gigante|15,-15
word:giga|-10,10
word:gig|14,-14
word:gimmi|-16,16
word:ginocchio|-7,7
word:gino|-19,19
word:gin|-4,4
word:giochi|-10,10
word:gioco|13,-13
word:giornale|4,-4
word:giornaliera|21,-21
word:giornaliero|12,-12
word:giornata|24,-24
word:giorni|5,-5
word:giorno|-8,8
word:giostre|5,-5
word:gio|14,-14
word:giradischi|17,-17
word:giraffa|12,-12
word:girato|-11,11
word:gira|-13,13
word:girls|7,-7
word:girl|-3,3
word:girovita|-13,13
word:giro|6,-6
word:gita|8,-8
word:giubbotto|-25,25
word:giulia|-8,8
word:giulio|-12,12
word:giurata|-9,9
word:giuria|-16,16
word:giuro|12,-12
word:given|11,-11
word:give|16,-16
word:glacier|-25,25
word:glasses|-7,7
word:glasswasher|16,-16
word:glass|14,-14
word:glasto|20,-20
word:glaze|-14,14
word:glicemia|7,-7
word:gli|9,-9
word:gloves|-7,7
word:glovo|4,-4
word:glue|11,-11
word:gmat|-11,11
word:goal|-7,7
word:goblin|-11,11
word:gocce|-7,7
word:godson|-5,5
word:goes_up_to|-24,24
word:goes|-2,2
word:goggles|7,-7
word:gohenry|11,-11
word:going_to|14,-14
word:going|13,-13
word:golden|-12,12
word:gold|11,-11
word:golf|-4,4
word:gol|-12,12
word:gomitoli|5,-5
word:gommapiuma|-15,15
word:gomma|6,-6
word:gomme|10,-10
word:gommista|11,-11
word:gommone|-16,16
word:gonal|-17,17
word:gone_up|9,-9
word:gone|2,-2
word:gonna_be|16,-16
word:gonna|15,-15
word:good|-21,21
word:got_out|-10,10
word:got_to|-9,9
word:gout|-10,10
word:gown|7,-7
word:go|7,-7
word:gpa|-18,18
word:gp|-5,5
word:grabbed|7,-7
word:grab|6,-6
word:grace|6,-6
word:graco|12,-12
word:graded|-15,15
word:grade|-9,9
word:gradinata|10,-10
word:gradini|-15,15
word:graduation|6,-6
word:graduatoria|-9,9
word:grad|14,-14
word:graffette|-17,17
word:grammi|-13,13
word:gram|23,-23
word:grana|-16,16
word:grand_so|12,-12
word:grandad|-14,14
word:grandangolo|13,-13
word:granddaughter|11,-11
word:grandma|10,-10
word:grandmother|-9,9
word:grandparents|9,-9
word:grandpa|-9,9
word:grand|16,-16
word:grant|11,-11
word:gran|-13,13
word:grasso|15,-15
word:grass|5,-5
word:gratis|-10,10
word:gratta_e_sosta|12,-12
word:gratta_e_vinci|9,-9
word:gratta|13,-13
word:gratuity|7,-7
word:gravity|-15,15
word:graze|15,-15
word:grazie|13,-13
word:grazing|7,-7
word:great|-10,10
word:greek|-7,7
word:greenhouse|-9,9
word:greens|9,-9
word:green|6,-6
word:grembiule|-10,10
word:grembiuli|-9,9
word:grest|-9,9
word:grey|9,-9
word:grid|-9,9
word:grigie|-20,20
word:grips|8,-8
word:groceries|20,-20
word:gronchi|-15,15
word:grondaie|8,-8
word:grossista|9,-9
word:gross|9,-9
word:ground|10,-10
word:group|-14,14
word:grout|-12,12
word:grow|-18,18
word:grp|22,-22
word:gruppo|4,-4
word:gru|-15,15
word:gt|-16,16
word:guadagnati|-8,8
word:guadagna|12,-12
word:guanti|-5,5
word:guardaroba|8,-8
word:guardata|8,-8
word:guardia_medica|-13,13
word:guardians|-11,11
word:guardia|-14,14
word:guard|-4,4
word:guarnizioni|9,-9
word:guessed|-9,9
word:guest|-15,15
word:guida|-6,6
word:guides|10,-10
word:guide|-6,6
word:guild|-16,16
word:guinea|10,-10
word:guitar|14,-14
word:gulp|18,-18
word:gun|12,-12
word:gurdwara|-12,12
word:gusting|-23,23
word:gusti|-28,28
word:gutermann|-12,12
word:guts|14,-14
word:guy|8,-8
word:g|-7,7
word:haccp|9,-9
word:had|-10,10
word:hail|13,-13
word:hain|11,-11
word:haircuts|6,-6
word:haircut|12,-12
word:hair|11,-11
word:half_marathon|8,-8
word:halfords|17,-17
word:halibut|-12,12
word:hallway|-18,18
word:hall|4,-4
word:halves|9,-9
word:hamburger|17,-17
word:handbag|9,-9
word:handed|2,-2
word:handicap|-10,10
word:handle|11,-11
word:hands|8,-8
word:hand|15,-15
word:hanging|16,-16
word:hanno|3,-3
word:happy|-6,6
word:harness|-10,10
word:harold|-8,8
word:harry|8,-8
word:has_to|-20,20
word:hasnt|2,-2
word:hassan|5,-5
word:has|-1,1
word:hat|7,-7
word:hauled|-18,18
word:haul|7,-7
word:have_to_pay|12,-12
word:have_to|5,-5
word:havent|13,-13
word:hay_fever|9,-9
word:hay|8,-8
word:ha|3,-3
word:hba|-19,19
word:hb|-9,9
word:hcg|-15,15
word:hdmi|-9,9
word:hd|-19,19
word:headcount|-13,13
word:headphones|4,-4
word:headset|9,-9
word:headshots|6,-6
word:heads|5,-5
word:head|9,-9
word:hearing_aid_batteries|5,-5
word:hearing|-3,3
word:heart|-16,16
word:hear|5,-5
word:heat_pump|14,-14
word:heater|-13,13
word:heating|-4,4
word:heatwave|-13,13
word:hedge|17,-17
word:height|-8,8
word:held|6,-6
word:helmet|-26,26
word:helping|-6,6
word:helpline|-25,25
word:help|4,-4
word:hendersons|6,-6
word:henle|9,-9
word:henne|8,-8
word:henry|5,-5
word:hepa|-13,13
word:her_birthday|-8,8
word:herastrau|-15,15
word:here|-8,8
word:herself|7,-7
word:her|14,-14
word:he|6,-6
word:high|-5,5
word:hike|-7,7
word:him|18,-18
word:hip|-13,13
word:hiren|-17,17
word:hire|25,-25
word:his_birthday|10,-10
word:history|-22,22
word:his|10,-10
word:hitch|-16,16
word:hit|-10,10
word:ho_chiesto|12,-12
word:hobbycraft|11,-11
word:hockey|5,-5
word:holding|8,-8
word:holds|14,-14
word:hold|-6,6
word:holiday|6,-6
word:home|6,-6
word:honey|8,-8
word:hoodie|17,-17
word:hoof|8,-8
word:hope|-5,5
word:hopped|-15,15
word:horses|14,-14
word:horse|10,-10
word:hose|7,-7
word:hospital|-7,7
word:hostel|8,-8
word:hostess|5,-5
word:host|-11,11
word:hot_dog|8,-8
word:hotel|-12,12
word:hot|-3,3
word:hours|-5,5
word:house_deposit|17,-17
word:house|-4,4
word:ho|9,-9
word:hp|-15,15
word:hrv|-13,13
word:hr|20,-20
word:hsk|-16,16
word:hugh|10,-10
word:hull|6,-6
word:humidity|-16,16
word:hut|8,-8
word:hwy|-13,13
word:hw|-13,13
word:hydrant|-15,15
word:hydration|-13,13
word:hydraulic|20,-20
word:hymns|-9,9
word:hymn|-23,23
word:hype|-5,5
word:i_miei|-3,3
word:i_was_paid|10,-10
word:ibi|8,-8
word:ibuprofen|15,-15
word:ibu|-23,23
word:ice|7,-7
word:icloud|5,-5
word:icom|20,-20
word:idea|29,-29
word:idonea|-14,14
word:idraulico|15,-15
word:id|-4,4
word:ielts|-16,16
word:if_i|5,-5
word:if|10,-10
word:igiene|11,-11
word:ikea|6,-6
word:il_mio_sogno|-16,16
word:ilaria|12,-12
word:iliad|4,-4
word:il|-4,4
word:imbarco|-16,16
word:imbiancare|-6,6
word:imboccatura|-15,15
word:impact|15,-15
word:imparare|-11,11
word:impastatrice|10,-10
word:impedenziometro|14,-14
word:impegno|-8,8
word:impianto|12,-12
word:implant|10,-10
word:imposed|11,-11
word:imposta|3,-3
word:imran|11,-11
word:in_all|9,-9
word:in_attesa|10,-10
word:in_corso|18,-18
word:in_meno|9,-9
word:in_offerta|13,-13
word:in_prestito|18,-18
word:in_ritardo|-4,4
word:in_sospeso|8,-8
word:in_the_shed|-11,11
word:in_the_window|9,-9
word:in_tutto|-15,15
word:in_vendita|10,-10
word:in_vetrina|-11,11
word:inarcassa|12,-12
word:inbox|-9,9
word:incassare|7,-7
word:incassata|6,-6
word:incassati|8,-8
word:incassato|-8,8
word:incasso|6,-6
word:incastonato|-13,13
word:incastra|-18,18
word:incentivo|18,-18
word:inchiostro|15,-15
word:inch|-7,7
word:incident_report|-10,10
word:incident|-11,11
word:incisione|9,-9
word:incoming|-9,9
word:inc|7,-7
word:indennita|11,-11
word:india|-10,10
word:indietro|15,-15
word:indirizzo|-13,13
word:induzione|7,-7
word:inesitate|-14,14
word:infermieri|11,-11
word:infills|12,-12
word:inflitta|12,-12
word:infradito|9,-9
word:ingiuntivo|-12,12
word:inglese|-8,8
word:ingrandenti|15,-15
word:ingredients|11,-11
word:ingressi|-5,5
word:ingrosso|8,-8
word:inox|26,-26
word:inr|-5,5
word:insane|9,-9
word:inside|-8,8
word:insoles|10,-10
word:insoluto|11,-11
word:inspections|-13,13
word:inspection|-13,13
word:inspector|-12,12
word:instagram|9,-9
word:installed|10,-10
word:install|-13,13
word:instalment|8,-8
word:instead_of|7,-7
word:instead|-7,7
word:instrument|6,-6
word:insulation|12,-12
word:insulina|-10,10
word:insurance|16,-16
word:insurence|10,-10
word:insurer|3,-3
word:intercity|-7,7
word:interessi|8,-8
word:interest|8,-8
word:interflora|-9,9
word:interfon|-23,23
word:internet|11,-11
word:interni|9,-9
word:interno|-15,15
word:interrail|7,-7
word:intervento|-11,11
word:invalidita|-6,6
word:inverter|-6,6
word:investiti|7,-7
word:inviata|14,-14
word:inviate|-12,12
word:inviato|-6,6
word:invitati|-22,22
word:invitato|11,-11
word:invoiced|13,-13
word:invoices|-12,12
word:invoice|17,-17
word:in|1,-1
word:io|8,-8
word:iphone|11,-11
word:ipo|-13,13
word:irene|5,-5
word:iris|7,-7
word:ironing|9,-9
word:ironman|26,-26
word:iron|-12,12
word:irrigazione|7,-7
word:is_now|-7,7
word:isaac|-15,15
word:isa|8,-8
word:iscritti|-28,28
word:iscrizione|19,-19
word:isee|-7,7
word:ish|17,-17
word:iso|-23,23
word:issued|-6,6
word:issue|11,-11
word:iss|-24,24
word:istruttore|7,-7
word:is|-6,6
word:italiana|-13,13
word:italiano|-10,10
word:italian|-13,13
word:items|-11,11
word:its|2,-2
word:it|2,-2
word:ivano|11,-11
word:iva|17,-17
word:izzy|8,-8
word:i|-3,3
word:jabs|8,-8
word:jab|-16,16
word:jacket|9,-9
word:jack|4,-4
word:jade|10,-10
word:jam|-9,9
word:japan|15,-15
word:jars|-4,4
word:jar|3,-3
word:jasmine|-13,13
word:jay|12,-12
word:jeans|8,-8
word:jelly_beans|-14,14
word:jelly|-20,20
word:jessica|8,-8
word:jess|16,-16
word:jet|-8,8
word:jeweller|11,-11
word:jigger|9,-9
word:jobcentre|-21,21
word:job|-2,2
word:joe|10,-10
word:joiner|13,-13
word:jordans|11,-11
word:jordan|9,-9
word:jr|16,-16
word:jude|10,-10
word:judogi|-24,24
word:juki|14,-14
word:july|5,-5
word:jumble|-9,9
word:jummah|-20,20
word:jumped|13,-13
word:jumping|-11,11
word:jump|-6,6
word:june|-11,11
word:junior|4,-4
word:juniper|-9,9
word:just|-6,6
word:juz|-16,16
word:kai|4,-4
word:karaoke|5,-5
word:karcher|15,-15
word:kate|12,-12
word:kathmandu|12,-12
word:katia|12,-12
word:kayak|9,-9
word:kay|9,-9
word:kebab|7,-7
word:kept|5,-5
word:kettlebell|-9,9
word:kettle|17,-17
word:key_safe|-13,13
word:keybox|-13,13
word:keychron|18,-18
word:keys|6,-6
word:key|9,-9
word:kg|6,-6
word:kibble|-7,7
word:kicked|6,-6
word:kicker|23,-23
word:kickoff|-16,16
word:kid|-4,4
word:killed|-7,7
word:kill|14,-14
word:kiln_firing|7,-7
word:kilo|15,-15
word:kimchi|-9,9
word:kim|-15,15
word:kindergarten|-8,8
word:kindle|5,-5
word:kira|-11,11
word:kirsty|16,-16
word:kitchenaid|12,-12
word:kitchen|-2,2
word:kitengela|12,-12
word:kitty|10,-10
word:kit|34,-34
word:klarna|11,-11
word:km|6,-6
word:knees|-9,9
word:knee|6,-6
word:koha|9,-9
word:kohli|-20,20
word:ko|-6,6
word:kp|-13,13
word:krankenkasse|6,-6
word:kwh|-9,9
word:kwik|8,-8
word:kyc|-14,14
word:l_ora|6,-6
word:l_una|13,-13
word:l_uno|8,-8
word:labbra|13,-13
word:labels|14,-14
word:label|18,-18
word:laboratorio|-7,7
word:labour|16,-16
word:lab|-13,13
word:lactation|9,-9
word:ladder|-11,11
word:lads|16,-16
word:lad|-7,7
word:lagotto|13,-13
word:lago|-9,9
word:lah|13,-13
word:laid|-14,14
word:lama|-7,7
word:lamb|7,-7
word:lamette|6,-6
word:lame|8,-8
word:lampada|14,-14
word:lampadina|7,-7
word:lamp|7,-7
word:lana|-6,6
word:landing|19,-19
word:lane|-4,4
word:language|8,-8
word:lanterne|-14,14
word:lantus|-9,9
word:laptop|9,-9
word:lap|-25,25
word:lara|9,-9
word:larga|-11,11
word:largo|-26,26
word:lars|12,-12
word:lasciare|-10,10
word:lasciate|11,-11
word:lasciato|19,-19
word:laser|16,-16
word:lashes|17,-17
word:lastra|8,-8
word:lastre|9,-9
word:last|4,-4
word:lat_machine|-18,18
word:late_fee|7,-7
word:latex|8,-8
word:late|-11,11
word:latte|12,-12
word:lattici|7,-7
word:lattine|-14,14
word:latur|17,-17
word:lat|-12,12
word:laughed|18,-18
word:launderette|12,-12
word:laundromat|-15,15
word:laundry|14,-14
word:laureata|-16,16
word:laureato|-13,13
word:laurea|-6,6
word:lavaggio|24,-24
word:lavanderia|12,-12
word:lavare|-27,27
word:lavasciuga|18,-18
word:lavastoviglie|-10,10
word:lavori|7,-7
word:lawyer|5,-5
word:law|-5,5
word:layers|-12,12
word:la|2,-2
word:ldl|-11,11
word:le_devo|-7,7
word:lead|6,-6
word:leaf|8,-8
word:league|11,-11
word:learner|9,-9
word:learn|-24,24
word:lease|9,-9
word:least|-8,8
word:leaves|-12,12
word:leave|6,-6
word:leeds|-17,17
word:leeks|-13,13
word:leetcode|-9,9
word:lee|4,-4
word:left|-8,8
word:legal|-4,4
word:leggere|-19,19
word:leggero|13,-13
word:legge|-16,16
word:legna|8,-8
word:legno|7,-7
word:lego_set|-26,26
word:lego|-20,20
word:legs|-11,11
word:leg|-6,6
word:leica|11,-11
word:lei|-10,10
word:lemon|10,-10
word:lend|12,-12
word:length|9,-9
word:lens|-4,4
word:lenta|-13,13
word:lent|-9,9
word:lenzuola|-15,15
word:leo|-3,3
word:lessons|28,-28
word:lesson|18,-18
word:letter|-10,10
word:lettiera|9,-9
word:lettini|12,-12
word:lettino|-7,7
word:letto|-17,17
word:lettura|-15,15
word:let|11,-11
word:levels|-13,13
word:level|2,-2
word:levothyroxine|-12,12
word:levy|10,-10
word:lezione|-6,6
word:lezioni|-5,5
word:le|4,-4
word:liability|4,-4
word:liberato|-9,9
word:libera|-11,11
word:library|-5,5
word:libreria|6,-6
word:libri|2,-2
word:licence|-9,9
word:license|4,-4
word:licenza|4,-4
word:lichess|-15,15
word:lidl|5,-5
word:lido|-8,8
word:lids|7,-7
word:lievito|-8,8
word:lie|14,-14
word:life|7,-7
word:lifted|14,-14
word:lifter|12,-12
word:lift|-13,13
word:lights|12,-12
word:liked|21,-21
word:likes|-10,10
word:lil|-7,7
word:limite|18,-18
word:limit|-10,10
word:limoni|6,-6
word:linea|17,-17
word:linen|7,-7
word:liner|17,-17
word:lineup|10,-10
word:line|4,-4
word:lining|-5,5
word:links|-14,14
word:lintel|-13,13
word:lione|-20,20
word:lip|8,-8
word:liquidati|6,-6
word:liquid|7,-7
word:lire|18,-18
word:lisa|18,-18
word:lisbon|6,-6
word:lista|28,-28
word:listed_at|8,-8
word:listed_for|9,-9
word:listed|-7,7
word:listing|11,-11
word:listino|18,-18
word:list|-14,14
word:liter|-13,13
word:lithium|15,-15
word:litres|5,-5
word:litre|8,-8
word:litri_d_acqua|-10,10
word:litro|-17,17
word:litter|4,-4
word:little|-20,20
word:littmann|19,-19
word:livello|5,-5
word:living|-19,19
word:li|7,-7
word:ll|17,-17
word:load|-6,6
word:loans|-11,11
word:loan|15,-15
word:loaves|-10,10
word:locale|11,-11
word:local|-22,22
word:lockbox|-11,11
word:locked|6,-6
word:locker|8,-8
word:locksmith|4,-4
word:lock|-23,23
word:locomotiva|10,-10
word:locum|6,-6
word:lodged|9,-9
word:loft|-6,6
word:loghi|-20,20
word:logo|11,-11
word:logs|-7,7
word:log|-23,23
word:lol|21,-21
word:londra|6,-6
word:long|-3,3
word:looked|8,-8
word:looking|12,-12
word:looks|-8,8
word:look|14,-14
word:loop|-15,15
word:lopapeysa|18,-18
word:lorda|20,-20
word:lost|-4,4
word:lots|-10,10
word:lotteria|6,-6
word:lottery|9,-9
word:lotto|-8,8
word:lot|-24,24
word:lourdes|8,-8
word:louvre|11,-11
word:lovely|14,-14
word:loves|-9,9
word:love|5,-5
word:lowballed|14,-14
word:lower|-21,21
word:lowes|11,-11
word:low|-24,24
word:lo|13,-13
word:ltd|9,-9
word:lucca_comics|8,-8
word:lucchetto|-29,29
word:luce|-5,5
word:lucia|9,-9
word:luck|6,-6
word:lucy|10,-10
word:lugano|-6,6
word:luggage|-7,7
word:lug|-21,21
word:lulu|-11,11
word:luna|5,-5
word:lunchbox|9,-9
word:lunch|2,-2
word:lunga|-18,18
word:lungo|-10,10
word:luton|7,-7
word:lux|-13,13
word:lu|10,-10
word:lviv|12,-12
word:l|3,-3
word:m_ha|7,-7
word:mac_and_cheese|-31,31
word:macarons|-16,16
word:macbeth|-13,13
word:macbook|13,-13
word:macchia|-12,12
word:macchina_da_cucire|8,-8
word:macchinetta|4,-4
word:macchinette|17,-17
word:macellaio|16,-16
word:machine|33,-33
word:mac|-19,19
word:made|4,-4
word:madonna|7,-7
word:madre|-12,12
word:mad|8,-8
word:maestre|9,-9
word:maggio|4,-4
word:maglia|-9,9
word:maglietta|8,-8
word:maglie|-15,15
word:mag|-11,11
word:mailed|10,-10
word:mail|-7,7
word:maintenance|4,-4
word:main|-18,18
word:mais|-7,7
word:mai|-2,2
word:makes|22,-22
word:makeup|-11,11
word:make|-5,5
word:mal_di_denti|-9,9
word:maledetti|19,-19
word:male|3,-3
word:mall|12,-12
word:malpensa|12,-12
word:malta|-12,12
word:malto|8,-8
word:mal|-9,9
word:mama|7,-7
word:managed|-13,13
word:manager|5,-5
word:mancano|-4,4
word:manca|-15,15
word:mance|14,-14
word:mancia|16,-16
word:mandare|10,-10
word:mandata|-8,8
word:manga|8,-8
word:mangiata|-10,10
word:mangiate|-7,7
word:mangiati|-7,7
word:manicure|3,-3
word:manifesting|27,-27
word:manila|8,-8
word:mani|13,-13
word:manodopera|10,-10
word:mano|19,-19
word:mansarda|-16,16
word:mantenimento|2,-2
word:mantova|-11,11
word:manuale|3,-3
word:many|-7,7
word:man|21,-21
word:mappa|13,-13
word:map|-4,4
word:marae|8,-8
word:maratona|6,-6
word:march|6,-6
word:marco|-3,3
word:mare|-22,22
word:margherita|28,-28
word:marito|10,-10
word:marked|-13,13
word:markers|5,-5
word:marketplace|3,-3
word:market|9,-9
word:mark|-17,17
word:marlboro|13,-13
word:marta|6,-6
word:martens|11,-11
word:martindale|-26,26
word:marzo|6,-6
word:mar|16,-16
word:maschera|5,-5
word:mascherina|-9,9
word:mash|-26,26
word:mask|10,-10
word:mason|-12,12
word:massage|7,-7
word:massaggio|6,-6
word:massaggi|-16,16
word:massimale|15,-15
word:massimo|-10,10
word:mass|-8,8
word:masterclass|10,-10
word:masters|-17,17
word:mastro|14,-14
word:matcha|5,-5
word:match|7,-7
word:matematica|-10,10
word:materassi|-12,12
word:materasso|7,-7
word:maternita|-10,10
word:mate|18,-18
word:maths|-28,28
word:math|-12,12
word:matinee|-16,16
word:matricola|-11,11
word:matrimoniale|-13,13
word:matrimonio|10,-10
word:matter|-20,20
word:mattia|-9,9
word:mattino|-10,10
word:matti|11,-11
word:mattress|6,-6
word:maturato|20,-20
word:maturita|-12,12
word:mat|18,-18
word:mauro|14,-14
word:max|-13,13
word:maybe|20,-20
word:may|-9,9
word:ma|7,-7
word:mcat|-14,14
word:mcdonalds|-10,10
word:mc|7,-7
word:meal_deal|5,-5
word:meals|5,-5
word:meal|-2,2
word:means|13,-13
word:measure|-17,17
word:meccanico|3,-3
word:mechanic|9,-9
word:media|-3,3
word:medical|-3,3
word:medicine|13,-13
word:medico|-9,9
word:medio|-13,13
word:medium|-15,15
word:meds|9,-9
word:meets|-17,17
word:meet|-11,11
word:megabus|6,-6
word:meglio|-5,5
word:melatonin|13,-13
word:mele|-8,8
word:meloxicam|-17,17
word:meltdown|-14,14
word:membership|14,-14
word:member|-9,9
word:memorise|-17,17
word:menards|8,-8
word:meno|-4,4
word:mensile|15,-15
word:menta|7,-7
word:mentioned|5,-5
word:menu_fisso|6,-6
word:menu|25,-25
word:men|12,-12
word:mercatino|-15,15
word:mercato|15,-15
word:merce|14,-14
word:merch|9,-9
word:merino|6,-6
word:mese|7,-7
word:mesi|9,-9
word:messaggi|-7,7
word:messa|3,-3
word:messicana|9,-9
word:messi|-8,8
word:messo|8,-8
word:metal|7,-7
word:meta|-3,3
word:meter|-8,8
word:metformina|-11,11
word:metformin|-8,8
word:metre|10,-10
word:metrico|21,-21
word:metri|6,-6
word:metronome|-18,18
word:metronomo|-21,21
word:metro|4,-4
word:mettere_da_parte|9,-9
word:mettere_via|5,-5
word:mettere|22,-22
word:metto|25,-25
word:met|-15,15
word:mezza|-11,11
word:mezzo|3,-3
word:me|14,-14
word:mi_deve|2,-2
word:mi_ha_reso|12,-12
word:mi_ha_restituito|3,-3
word:mi_ha_ridato|5,-5
word:mi_hanno|-7,7
word:mi_impegno|-12,12
word:mi_piacerebbe|8,-8
word:mi_restano|-14,14
word:mia|-3,3
word:mica|10,-10
word:mick|7,-7
word:microcenter|28,-28
word:microchip|-9,9
word:microscope|10,-10
word:microscopio|14,-14
word:mic|-10,10
word:midge|7,-7
word:midnight|12,-12
word:midterm|-8,8
word:midwife|-18,18
word:mid|7,-7
word:miei|11,-11
word:miele|9,-9
word:might|20,-20
word:migliore|-10,10
word:milano|-5,5
word:mileage|4,-4
word:miles|14,-14
word:militare|-12,12
word:milk|10,-10
word:miller|5,-5
word:millesimi|-16,16
word:mill|5,-5
word:milonga|6,-6
word:mil|-9,9
word:mimmo|6,-6
word:mind|5,-5
word:mine|10,-10
word:minibus|-8,8
word:miniescavatore|12,-12
word:minigolf|9,-9
word:minima|-12,12
word:minimo|36,-36
word:minimum|17,-17
word:mini|7,-7
word:minus|-20,20
word:miopia|-20,20
word:mio|-1,1
word:miscela|-9,9
word:missed|-6,6
word:missione|10,-10
word:misurare|-19,19
word:misura|2,-2
word:misure|-11,11
word:mixer|15,-15
word:mix|-6,6
word:mi|8,-8
word:mk|15,-15
word:ml|-5,5
word:mm|6,-6
word:mobile|5,-5
word:mobility|9,-9
word:mocassini|-17,17
word:mock|-11,11
word:modelling|8,-8
word:modello|-15,15
word:model|-15,15
word:modulare|7,-7
word:module|6,-6
word:modulo|-11,11
word:moglie|9,-9
word:moisture|-10,10
word:moka|12,-12
word:molle|-17,17
word:mollo|9,-9
word:molo|-14,14
word:momo|-11,11
word:monete|12,-12
word:money|19,-19
word:monica|5,-5
word:monitors|18,-18
word:monitor|-4,4
word:monopattino|14,-14
word:monospazzola|-15,15
word:montata|17,-17
word:montate|6,-6
word:montati|-18,18
word:montato|11,-11
word:montatura|17,-17
word:monthly|19,-19
word:months|2,-2
word:month|1,-1
word:monzo|13,-13
word:moorcroft|21,-21
word:mooring|-20,20
word:moq|-21,21
word:more_than|5,-5
word:more|-5,5
word:morfologica|7,-7
word:mornings|-12,12
word:morning|-13,13
word:morn|-13,13
word:morosita|12,-12
word:moroso|14,-14
word:morta|-14,14
word:moschea|-14,14
word:moss|-15,15
word:mostly|-10,10
word:mostra|6,-6
word:motoclub|12,-12
word:motorbike|8,-8
word:motore|13,-13
word:motorino|6,-6
word:motor|8,-8
word:motosega|-7,7
word:moto|-9,9
word:mot|9,-9
word:moulded|14,-14
word:mouline|-23,23
word:mountain|7,-7
word:mount|-7,7
word:moved|-5,5
word:mowing|4,-4
word:mo|11,-11
word:mpb|9,-9
word:mrr|17,-17
word:mrs|-10,10
word:mr|-7,7
word:ms|-23,23
word:mt|-15,15
word:much|12,-12
word:muck|-9,9
word:mud|14,-14
word:mugs|-17,17
word:muletto|-9,9
word:multa|13,-13
word:multi|12,-12
word:munros|-17,17
word:mural|4,-4
word:muro|-12,12
word:museum|18,-18
word:musica|9,-9
word:music|7,-7
word:must_be|-15,15
word:must_pay|9,-9
word:must|-12,12
word:muta|15,-15
word:mutuo|-17,17
word:my_aim|8,-8
word:my_part|8,-8
word:my_share|14,-14
word:myself|4,-4
word:my|-3,3
word:m|-4,4
word:nah|14,-14
word:nails_done|9,-9
word:nails|20,-20
word:name|7,-7
word:nana|9,-9
word:nan|5,-5
word:napoli|-8,8
word:nappies|-6,6
word:nascita|-8,8
word:naso|5,-5
word:nastro|-7,7
word:nas|-18,18
word:natale|21,-21
word:nationals|-11,11
word:national|9,-9
word:navetta|-14,14
word:navigli|8,-8
word:naw|9,-9
word:na|11,-11
word:ncs|-17,17
word:nd|-6,6
word:nearly|3,-3
word:necklace|10,-10
word:ned|9,-9
word:need_to|13,-13
word:needed|4,-4
word:needles|-14,14
word:needs_to|-15,15
word:needs|-27,27
word:need|7,-7
word:negotiated|21,-21
word:negozio|4,-4
word:negroni|-14,14
word:neighbors|-5,5
word:neighbor|5,-5
word:neighbours|12,-12
word:neighbour|12,-12
word:nei|-4,4
word:nel_carrello|13,-13
word:nel_cassetto|-8,8
word:nell_occhio|7,-7
word:nello|-17,17
word:nell|11,-11
word:nel|-8,8
word:nephew|4,-4
word:neri|15,-15
word:nero|-11,11
word:nervi|-17,17
word:nervous|-18,18
word:nessuno|-7,7
word:netball|5,-5
word:netflix|4,-4
word:netti|4,-4
word:network|11,-11
word:net|10,-10
word:never|-12,12
word:new_balance|-12,12
word:new_job|8,-8
word:new_year|12,-12
word:newsletter|-5,5
word:newspaper|-7,7
word:new|8,-8
word:next_time|9,-9
word:next|4,-4
word:ne|-31,31
word:ngk|-16,16
word:nguyens|7,-7
word:nia|-11,11
word:nicchia|-26,26
word:niche|15,-15
word:nicked|11,-11
word:niece|-5,5
word:niente|15,-15
word:night_bus|-15,15
word:night_out|-7,7
word:nightjars|-22,22
word:nights|-11,11
word:night|-7,7
word:nina|-13,13
word:nipote|-11,11
word:nipotina|9,-9
word:nites|12,-12
word:nite|5,-5
word:nitro|9,-9
word:nm|-11,11
word:no_.|13,-13
word:no_more|18,-18
word:nobody|-11,11
word:nocciole|-9,9
word:noce|14,-14
word:nodi|-13,13
word:noise|-8,8
word:noi|-4,4
word:noleggio|20,-20
word:nolo|16,-16
word:nominal|-19,19
word:non_passa|-12,12
word:non_so|11,-11
word:nonna|-10,10
word:nonni|5,-5
word:nonno|11,-11
word:non|4,-4
word:noon|-8,8
word:normal|-9,9
word:northgate|7,-7
word:nostra|10,-10
word:notaio|-8,8
word:nota|-13,13
word:notebooks|8,-8
word:note|13,-13
word:nothing|-7,7
word:notice|-3,3
word:notifica|10,-10
word:notte|2,-2
word:notti|16,-16
word:notturne|-9,9
word:notturno|-20,20
word:not|-3,3
word:nova|13,-13
word:novels|-8,8
word:novembre|8,-8
word:nowruz|-17,17
word:now|-2,2
word:nozze|-6,6
word:no|-6,6
word:nps|-13,13
word:ns|8,-8
word:nubilato|7,-7
word:numbers|-19,19
word:number|-17,17
word:numeri|-11,11
word:numero|-13,13
word:nuova|14,-14
word:nuove|5,-5
word:nuovo|3,-3
word:nurofen|6,-6
word:nurse|-6,6
word:nuts|-19,19
word:nyc|15,-15
word:n|13,-13
word:o_t|11,-11
word:oars|-17,17
word:oasis|9,-9
word:oats|-9,9
word:oat|7,-7
word:obbiettivo|5,-5
word:obiettivo|-2,2
word:obscure|-20,20
word:occhiali_da_sole|6,-6
word:occhiali|9,-9
word:occhio|15,-15
word:occupancy|-19,19
word:oculare|6,-6
word:odd|21,-21
word:offered|31,-31
word:offering|15,-15
word:offers|9,-9
word:offerta|28,-28
word:offertorio|-17,17
word:offerto|6,-6
word:offer|7,-7
word:office|12,-12
word:officina|-9,9
word:offre|21,-21
word:offrono|22,-22
word:offset|-8,8
word:off|-3,3
word:of|1,-1
word:ogni|-5,5
word:og|-31,31
word:oh|-4,4
word:oil_change|7,-7
word:oil_delivery|12,-12
word:oils|-9,9
word:oil|-2,2
word:okay|-7,7
word:olaplex|10,-10
word:olbia|7,-7
word:old|15,-15
word:olga|8,-8
word:olio|-13,13
word:olive|-3,3
word:oli|10,-10
word:ollie|14,-14
word:olmi|-14,14
word:olx|8,-8
word:ombrello|10,-10
word:omega|-9,9
word:omiyage|9,-9
word:omny|6,-6
word:on_offer|8,-8
word:on_sale|22,-22
word:once|-7,7
word:ones|-10,10
word:one|-13,13
word:onion|5,-5
word:online|16,-16
word:only|2,-2
word:onto|5,-5
word:on|-1,1
word:oops|4,-4
word:opaca|-22,22
word:opal|7,-7
word:open_house|-7,7
word:open_studio|-10,10
word:open_water|17,-17
word:opened|-5,5
word:opening|10,-10
word:open|6,-6
word:opi|4,-4
word:optician|10,-10
word:option|-17,17
word:opus|-15,15
word:op|2,-2
word:orale|-15,15
word:oral|-10,10
word:oranges|7,-7
word:orata|13,-13
word:ora|-8,8
word:orchestra|-22,22
word:order_number|-13,13
word:orders|-12,12
word:order|-5,5
word:ordine|2,-2
word:ordini|-14,14
word:orecchie|9,-9
word:ore|-17,17
word:organo|5,-5
word:organ|-13,13
word:orgo|-16,16
word:orientata|12,-12
word:orlo|15,-15
word:ormai|-15,15
word:ormeggio|-15,15
word:orologio|10,-10
word:oro|17,-17
word:ortopedico|10,-10
word:orto|-16,16
word:or|10,-10
word:ospedale|6,-6
word:ospedaliera|-16,16
word:ospite|10,-10
word:ospiti|-13,13
word:ossigeno|5,-5
word:oss|14,-14
word:osteria|9,-9
word:os|-11,11
word:other|15,-15
word:ottenuto|8,-8
word:ottobre|10,-10
word:otturatore|-13,13
word:ot|7,-7
word:ouch|14,-14
word:ours|-17,17
word:our|-1,1
word:out_of_pocket|19,-19
word:out_of|-7,7
word:outrageous|9,-9
word:outside|-9,9
word:outstanding|-2,2
word:outta|9,-9
word:out|4,-4
word:oven|-14,14
word:overdraft|20,-20
word:overdrawn|8,-8
word:overdue|3,-3
word:overhead|-15,15
word:overleaf|6,-6
word:overlocker|9,-9
word:overnight|-5,5
word:overpaid|6,-6
word:overtime|7,-7
word:over|-4,4
word:ovile|8,-8
word:owed|22,-22
word:owen|10,-10
word:owes_me|-5,5
word:owes|6,-6
word:owe|21,-21
word:owing|-5,5
word:owner|-6,6
word:own|-16,16
word:ozzy|8,-8
word:o|11,-11
word:pablo|8,-8
word:pacchetto|17,-17
word:pacchi|-11,11
word:pacco|8,-8
word:package|7,-7
word:packed|-25,25
word:packers|18,-18
word:packing|-10,10
word:packraft|14,-14
word:pack|6,-6
word:pac|8,-8
word:pad_thai|6,-6
word:padala|9,-9
word:padel|6,-6
word:padiglione|-13,13
word:padlock|-12,12
word:padre|6,-6
word:pads|15,-15
word:pagamento|5,-5
word:pagani|-15,15
word:pagano|15,-15
word:pagare|22,-22
word:pagata|8,-8
word:pagati|7,-7
word:pagato|21,-21
word:pagavo|18,-18
word:paga|29,-29
word:pages|-6,6
word:page|-12,12
word:pagherebbe|10,-10
word:paghetta|6,-6
word:pagina|-8,8
word:pagre|8,-8
word:pag|-9,9
word:paia|-9,9
word:paid_out|3,-3
word:paid|22,-22
word:paints|8,-8
word:paint|-6,6
word:pain|-15,15
word:pairs|11,-11
word:pair|3,-3
word:palestra|17,-17
word:pale|10,-10
word:palio|11,-11
word:pallavolo|9,-9
word:pallets|-23,23
word:pampers|7,-7
word:panca|-8,8
word:panels|4,-4
word:panettoni|-9,9
word:pane|-4,4
word:panini|-7,7
word:panino|10,-10
word:pannello|9,-9
word:pannolini|6,-6
word:pantaloni|-16,16
word:pantone|-6,6
word:panto|5,-5
word:paola|9,-9
word:papers|-4,4
word:paper|7,-7
word:pappa|-8,8
word:parabola|-10,10
word:paratie|14,-14
word:parcella|-25,25
word:parcel|-3,3
word:parcheggio|19,-19
word:parco|7,-7
word:parents|11,-11
word:parent|-8,8
word:parete|-14,14
word:parigi|5,-5
word:parish|-6,6
word:parked|-6,6
word:parking_fine|7,-7
word:parking_permit|7,-7
word:parking|12,-12
word:parkin|-11,11
word:parkrun|-13,13
word:park|2,-2
word:parole|-14,14
word:parquet|6,-6
word:parrocchia|8,-8
word:parrucchiere|4,-4
word:part_time|-5,5
word:partecipazioni|-6,6
word:parte|13,-13
word:particella|-19,19
word:partire|6,-6
word:partita|9,-9
word:partite|10,-10
word:partito|-17,17
word:parto|9,-9
word:party|7,-7
word:pasqua|11,-11
word:passaggio|-13,13
word:passare|-16,16
word:passata|3,-3
word:passati|-4,4
word:passato|-12,12
word:passeggino|3,-3
word:passo|3,-3
word:passport_photos|11,-11
word:passport|-11,11
word:pass|2,-2
word:pasta|-15,15
word:paste|7,-7
word:pasticche|11,-11
word:pastiera|-16,16
word:pastiglie_freni|6,-6
word:pastiglie|12,-12
word:patagonia|9,-9
word:patatine|13,-13
word:patches|12,-12
word:patel|7,-7
word:patente|-12,12
word:patentino|-4,4
word:paths|-16,16
word:patients|-15,15
word:patio|6,-6
word:patrimonio|11,-11
word:pattern|-9,9
word:pattinaggio|10,-10
word:pattini|-9,9
word:pax|-14,14
word:pay_off|8,-8
word:pay_rise|26,-26
word:paying|16,-16
word:payment_plan|10,-10
word:payment|7,-7
word:paymnt|25,-25
word:payout|2,-2
word:paypal|24,-24
word:payroll|-10,10
word:pays|26,-26
word:pay|27,-27
word:paziente|4,-4
word:pazienti|-13,13
word:pa|9,-9
word:pc|-7,7
word:peal|-14,14
word:peas|-9,9
word:pecorino|-7,7
word:pedaggio|12,-12
word:pedals|-10,10
word:pegasus|-7,7
word:peggiorata|-10,10
word:pellegrinaggio|13,-13
word:pellets|10,-10
word:pellet|16,-16
word:pelle|9,-9
word:pelliccia|11,-11
word:pellicola|-16,16
word:peloton|15,-15
word:penale|7,-7
word:penalty|9,-9
word:pendant|9,-9
word:pending|-14,14
word:pennelli|-7,7
word:penne|10,-10
word:penny|6,-6
word:pensano|15,-15
word:pensarci|8,-8
word:pensione|-3,3
word:pension|14,-14
word:pens|12,-12
word:pentalobe|-14,14
word:peonies|11,-11
word:people|12,-12
word:pepper|-7,7
word:peppe|14,-14
word:per_head|10,-10
word:per_le|7,-7
word:perdere|14,-14
word:perde|-9,9
word:perdita|-9,9
word:perdo|-10,10
word:perfume|4,-4
word:pergola|16,-16
word:period|-5,5
word:permesso|-6,6
word:permit|15,-15
word:pero|12,-12
word:persa|-4,4
word:persiane|-11,11
word:personal_trainer|10,-10
word:personal|3,-3
word:persona|9,-9
word:persone|9,-9
word:perso|-3,3
word:per|2,-2
word:pesa|-26,26
word:pescara|14,-14
word:pesca|6,-6
word:pesce|8,-8
word:peso|-8,8
word:pest_control|8,-8
word:pesto|13,-13
word:pest|8,-8
word:pete|14,-14
word:petorl|9,-9
word:petrol|18,-18
word:pettorale|-12,12
word:peugeot|-22,22
word:pezzi|15,-15
word:pe|12,-12
word:pg|-17,17
word:phone_bill|3,-3
word:phone_case|10,-10
word:photos|-6,6
word:photo|-14,14
word:physical|9,-9
word:physio|-4,4
word:ph|-23,23
word:piacerebbe|8,-8
word:piace|-11,11
word:pianerottolo|-26,26
word:pianoforte|9,-9
word:piano|6,-6
word:piantare|-8,8
word:piantina|7,-7
word:piantine|-18,18
word:piastra|-8,8
word:piastrelle|-16,16
word:piattaforma|10,-10
word:piatto|-24,24
word:piazzola|-15,15
word:pia|5,-5
word:piccola|15,-15
word:piccolo|-16,16
word:picco|-13,13
word:picked_up|-19,19
word:picked|-11,11
word:pickup|-14,14
word:pick|4,-4
word:pictures|8,-8
word:piece|6,-6
word:piedi|10,-10
word:piega|11,-11
word:pieghevole|13,-13
word:pieghevoli|11,-11
word:pieghe|-13,13
word:pieno|-13,13
word:pier|-17,17
word:pietro|9,-9
word:pie|-3,3
word:pigione|6,-6
word:pig|11,-11
word:pila|-9,9
word:pile|-14,14
word:pillola|-8,8
word:pillows|-13,13
word:pills|6,-6
word:pilot|19,-19
word:pina|5,-5
word:pinged|6,-6
word:pins|6,-6
word:pints|12,-12
word:pint|12,-12
word:pin|-30,30
word:pioggia|-9,9
word:piombi|10,-10
word:pioveva|5,-5
word:pip|9,-9
word:piscina|15,-15
word:pistacchio|17,-17
word:pitch|-12,12
word:pit|14,-14
word:piu_di|-16,16
word:piumini|16,-16
word:piu|4,-4
word:pix|18,-18
word:pizza|15,-15
word:pi|10,-10
word:pk|9,-9
word:plan_to|11,-11
word:plane|-10,10
word:planning|5,-5
word:planted|-8,8
word:plant|-8,8
word:plan|31,-31
word:plasma|6,-6
word:plaster|-13,13
word:plateatico|5,-5
word:platea|-16,16
word:plates|-10,10
word:plate|13,-13
word:played|-9,9
word:play|7,-7
word:pla|-6,6
word:plettri|8,-8
word:plumber|11,-11
word:plunger|10,-10
word:plus|15,-15
word:pluviometro|-28,28
word:pmt|10,-10
word:pocket_money|19,-19
word:pocket|23,-23
word:points|13,-13
word:point|-13,13
word:poi|-3,3
word:poke_bowl|11,-11
word:pokemon|11,-11
word:poker|17,-17
word:poke|11,-11
word:polacco|18,-18
word:polene|10,-10
word:polenta|7,-7
word:police|-10,10
word:policy|7,-7
word:polizza|-8,8
word:polizze|-10,10
word:pollaio|-12,12
word:pollice|7,-7
word:pollici|10,-10
word:pollini|-17,17
word:pollo|4,-4
word:polvere|4,-4
word:polytunnel|25,-25
word:pomata|9,-9
word:pomeriggio|7,-7
word:pomeriggi|-12,12
word:pomodoro|-7,7
word:pompa|7,-7
word:ponte|7,-7
word:poo_bags|8,-8
word:pool_chemicals|9,-9
word:pool|5,-5
word:poor|9,-9
word:popcorn|13,-13
word:poppy|-5,5
word:pop|6,-6
word:porchetta|4,-4
word:porch|-6,6
word:pork|-20,20
word:portachiavi|7,-7
word:portafoglio|9,-9
word:portare|29,-29
word:portarlo|15,-15
word:portata|-10,10
word:portatile|-11,11
word:portato_a_casa|15,-15
word:porta|-21,21
word:porte|16,-16
word:portfolio|16,-16
word:portinaio|-11,11
word:portland|10,-10
word:portone|-12,12
word:porto|11,-11
word:portra|10,-10
word:port|-23,23
word:posate|-6,6
word:posa|26,-26
word:poshmark|5,-5
word:positivi|-9,9
word:posizione|-14,14
word:posso|6,-6
word:post_it|-12,12
word:post_office|9,-9
word:postage|12,-12
word:postale|-11,11
word:posta|23,-23
word:posted|3,-3
word:posteggio|-11,11
word:postepay|2,-2
word:poster|-6,6
word:poste|9,-9
word:posto_auto|-23,23
word:posto|-17,17
word:post|21,-21
word:pos|5,-5
word:potassium|-12,12
word:potrebbe|13,-13
word:pot|20,-20
word:pouches|9,-9
word:powder|18,-18
word:power_bill|6,-6
word:powerbank|8,-8
word:power|11,-11
word:po|-19,19
word:practice|-6,6
word:practising|7,-7
word:pram|11,-11
word:pranzo|5,-5
word:pratica|-11,11
word:prato|12,-12
word:prelevati|10,-10
word:prelevato|10,-10
word:prelevo|6,-6
word:prelievo|5,-5
word:premio_produzione|8,-8
word:premio|25,-25
word:premium|10,-10
word:prendere|-24,24
word:prendeva|13,-13
word:prende|15,-15
word:prendono|6,-6
word:prendo|5,-5
word:prenotata|-16,16
word:prenotate|-14,14
word:prenotato|17,-17
word:preorder|10,-10
word:preordine|20,-20
word:prepagata|3,-3
word:prepaid|4,-4
word:preparato|-9,9
word:prepping|-19,19
word:prep|6,-6
word:prescriptions|-8,8
word:presented|13,-13
word:presents|-7,7
word:present|11,-11
word:prese|7,-7
word:presi|3,-3
word:preso|-12,12
word:pressatrice|8,-8
word:pressed|-10,10
word:pressing|6,-6
word:pressione|6,-6
word:pressure|-6,6
word:press|6,-6
word:prestare|-10,10
word:prestati|7,-7
word:prestato|-17,17
word:prestiti|-22,22
word:prestito|19,-19
word:presto|-6,6
word:preventivati|7,-7
word:preventivato|8,-8
word:preventivi|-31,31
word:preventivo|29,-29
word:prevista|15,-15
word:prev|19,-19
word:prezzo|30,-30
word:pre|-20,20
word:price_of|5,-5
word:priced_at|8,-8
word:priced|23,-23
word:price|10,-10
word:prima_del|14,-14
word:primavera|12,-12
word:prima|7,-7
word:prime|18,-18
word:primi|-12,12
word:primo|9,-9
word:printer|-3,3
word:printing|15,-15
word:print|5,-5
word:privata|21,-21
word:privately|9,-9
word:private|17,-17
word:privato|4,-4
word:priya|-5,5
word:pro_loco|-6,6
word:probably|11,-11
word:probate|-9,9
word:process|16,-16
word:procreate|7,-7
word:produzione|4,-4
word:profondo|-13,13
word:profumo|5,-5
word:progetto|-6,6
word:program|-10,10
word:project|-14,14
word:promessa|19,-19
word:promette|19,-19
word:promised|-4,4
word:promozione|20,-20
word:promo|10,-10
word:pronte|-13,13
word:proofreading|7,-7
word:propane|10,-10
word:propone|19,-19
word:proporrei|20,-20
word:proposals|-19,19
word:proposed|7,-7
word:proposti|-15,15
word:proposto|12,-12
word:proprietario|13,-13
word:prossimo|11,-11
word:proteine|-7,7
word:protein|-6,6
word:protezione|-11,11
word:protocollata|-13,13
word:proud|15,-15
word:provati|22,-22
word:prova|4,-4
word:pro|5,-5
word:pr|-30,30
word:ps_5|8,-8
word:psa|-4,4
word:psi|-18,18
word:psu|-13,13
word:ps|7,-7
word:pt|-4,4
word:pub_quiz|-11,11
word:pubblicizzato|12,-12
word:public|6,-6
word:pub|-16,16
word:puff|-11,11
word:pulizia|3,-3
word:pulled|-16,16
word:pullman|-5,5
word:pulls|-12,12
word:pulse|-6,6
word:puncture|7,-7
word:punta|-11,11
word:punteggio|-23,23
word:puntiamo_a|11,-11
word:puntiamo|15,-15
word:punti|-20,20
word:punto_a|18,-18
word:punto|3,-3
word:puntura|8,-8
word:punzone|-16,16
word:puppy|6,-6
word:pup|6,-6
word:purchased|-7,7
word:purificatore|-21,21
word:pushed|10,-10
word:push|-7,7
word:put_aside|13,-13
word:put_away|10,-10
word:put_on|-7,7
word:putting|25,-25
word:put|12,-12
word:puzzle|-10,10
word:px|12,-12
word:pyrenees|19,-19
word:pz|7,-7
word:p|-14,14
word:q_1|11,-11
word:q_4|-9,9
word:qq|-19,19
word:quadro|-4,4
word:quad|6,-6
word:qualche|-11,11
word:qualita|-25,25
word:quarter_past|-15,15
word:quarterly|5,-5
word:quarters|7,-7
word:quartino|10,-10
word:quella|-21,21
word:quelle|-10,10
word:quello|4,-4
word:quel|7,-7
word:questions|-12,12
word:question|-23,23
word:questo|-7,7
word:quest|-6,6
word:queued|-7,7
word:queue|-16,16
word:quilts|-10,10
word:quinn|15,-15
word:quintale|10,-10
word:quintali|4,-4
word:quinto|11,-11
word:quit|-13,13
word:quiz|-18,18
word:qui|-14,14
word:quotata|8,-8
word:quotati|17,-17
word:quotato|17,-17
word:quota|-6,6
word:quoted|20,-20
word:quote|32,-32
word:quotidiani|-20,20
word:qwerty|-15,15
word:q|18,-18
word:rabies|-11,11
word:raccolta|6,-6
word:raccolti|7,-7
word:raccomandate|-9,9
word:races|12,-12
word:race|-7,7
word:rack|6,-6
word:radioline|-9,9
word:radio|-18,18
word:raduno|9,-9
word:rad|-17,17
word:raffle|8,-8
word:raggio|-14,14
word:railcard|16,-16
word:railway|8,-8
word:rail|4,-4
word:rainy|9,-9
word:rain|-3,3
word:raised|6,-6
word:raise|19,-19
word:raising|14,-14
word:ral|-21,21
word:ramen|5,-5
word:ramipril|-14,14
word:ramponi|9,-9
word:ramp|-9,9
word:ram|-12,12
word:ranger|9,-9
word:rang|6,-6
word:ranking|-15,15
word:rank|-27,27
word:ranuncoli|11,-11
word:ran|-11,11
word:rasoi|10,-10
word:raspberry|11,-11
word:rata|14,-14
word:rated|-12,12
word:rates|4,-4
word:rate|11,-11
word:rathmines|12,-12
word:rating|-23,23
word:rawl|-15,15
word:ray|15,-15
word:rc_auto|11,-11
word:rc|11,-11
word:rd|-10,10
word:reached|-19,19
word:reach|-10,10
word:reader|18,-18
word:readiness|-16,16
word:reading_glasses|-10,10
word:reading|-11,11
word:ready|9,-9
word:read|-30,30
word:real|5,-5
word:rear|-5,5
word:reason|6,-6
word:rebate|4,-4
word:receipts|-6,6
word:receipt|5,-5
word:received|6,-6
word:receive|13,-13
word:recharge|4,-4
word:recital|-16,16
word:reckons|12,-12
word:recliner|9,-9
word:records|10,-10
word:record|-12,12
word:recruiter|18,-18
word:recupero|4,-4
word:rec|23,-23
word:redirection|7,-7
word:redmi|-8,8
word:reduced_from|-6,6
word:reduced|6,-6
word:reels|9,-9
word:reel|-28,28
word:reference|-18,18
word:referral|4,-4
word:refill|13,-13
word:refit|13,-13
word:reformer|-7,7
word:refresher|14,-14
word:refunded|10,-10
word:refund|-5,5
word:refurbished|10,-10
word:refurb|14,-14
word:refused_to_pay|10,-10
word:refused|26,-26
word:ref|-9,9
word:regalata|18,-18
word:regali|-4,4
word:regalo|16,-16
word:reggiseno|-17,17
word:reggono|-18,18
word:regina|-16,16
word:regionale|-12,12
word:regione|6,-6
word:register|-17,17
word:registration|11,-11
word:registratore|11,-11
word:registro|11,-11
word:regolati|-23,23
word:regolato|15,-15
word:regola|-10,10
word:rego|3,-3
word:regulars|-14,14
word:regular|-9,9
word:regus|15,-15
word:reg|18,-18
word:rehearsal_room|7,-7
word:rehearsal|-10,10
word:reimburse|4,-4
word:rejected|18,-18
word:relatives|-12,12
word:relax|9,-9
word:relay|-8,8
word:release|-9,9
word:remarkable|16,-16
word:reminder|7,-7
word:remoergometro|-16,16
word:removal|14,-14
word:rems|7,-7
word:rendere|11,-11
word:rendimento|-10,10
word:renewal|25,-25
word:renewed|9,-9
word:renewing|6,-6
word:renew|13,-13
word:rental|17,-17
word:rent|25,-25
word:repaid|7,-7
word:repair|22,-22
word:reparto|-4,4
word:repast|-13,13
word:repay|2,-2
word:repeater|-17,17
word:repeat|-8,8
word:reperibilita|18,-18
word:replaced|16,-16
word:replacing|14,-14
word:reporter|9,-9
word:report|-15,15
word:resale|16,-16
word:resa|-23,23
word:rescue|7,-7
word:reselling|9,-9
word:reserve|32,-32
word:residue|-9,9
word:residuo|15,-15
word:resin|9,-9
word:resistance|-10,10
word:resisted|17,-17
word:reso|-14,14
word:restano|-10,10
word:restaurant|-9,9
word:restauro|9,-9
word:resting|-16,16
word:restituire|6,-6
word:restituito|4,-4
word:restorer|9,-9
word:resto|10,-10
word:result|-17,17
word:retail|9,-9
word:retainer|-3,3
word:retention|-9,9
word:retired|-7,7
word:retirement|8,-8
word:retire|-17,17
word:retreat|9,-9
word:returned|16,-16
word:returns|-9,9
word:return|7,-7
word:reunion|-5,5
word:reversibilita|11,-11
word:reviewer|-12,12
word:reviews|-24,24
word:review|-8,8
word:revisione|10,-10
word:revision|9,-9
word:revolut|7,-7
word:rev|-9,9
word:rewire|9,-9
word:rewiring|10,-10
word:re|9,-9
word:rhyme|9,-9
word:riaccreditato|4,-4
word:riavere|6,-6
word:ribassati|18,-18
word:ricamo|17,-17
word:ricaricato|3,-3
word:ricarica|5,-5
word:rica|9,-9
word:ricci|-9,9
word:ricetta|14,-14
word:ricette|-12,12
word:ricevuta|6,-6
word:ricevute|-4,4
word:ricevuti|6,-6
word:ricevuto|8,-8
word:ricev|15,-15
word:rice|4,-4
word:richiesta|11,-11
word:richiesti|17,-17
word:rick|13,-13
word:ricordato|-9,9
word:ricordava|-12,12
word:ridare|11,-11
word:ridarmi|9,-9
word:ridati|13,-13
word:ridato|8,-8
word:rider|12,-12
word:rides|9,-9
word:ride|-9,9
word:ridotto|6,-6
word:rientrare|-12,12
word:rientrati|12,-12
word:rientro|-6,6
word:rifare|-3,3
word:rifatta|8,-8
word:riffa|12,-12
word:rifiutata|10,-10
word:rifiutato|13,-13
word:rifiuti|9,-9
word:rifletto|15,-15
word:rifugio|9,-9
word:riga|-11,11
word:right|-25,25
word:rig|-11,11
word:rilegate|-14,14
word:rilegatura|7,-7
word:rileggere|-14,14
word:riletto|-14,14
word:rimandato|13,-13
word:rimasta|9,-9
word:rimasti|16,-16
word:rimasto|8,-8
word:rimborsati|7,-7
word:rimborsato|4,-4
word:rimborso|-5,5
word:rimb|15,-15
word:rimesso|3,-3
word:rimorchio|-5,5
word:ring_light|10,-10
word:ringhiera|-12,12
word:ring|-15,15
word:rink|7,-7
word:rinnovare|8,-8
word:rinnovo|17,-17
word:rinunciato|7,-7
word:ripagato|-15,15
word:riparato|10,-10
word:riparazione|-9,9
word:ripassare|-18,18
word:riposo|-19,19
word:riscaldamento|4,-4
word:riscosse|7,-7
word:riscosso|6,-6
word:riscuotere|15,-15
word:riservato|-15,15
word:riser|-19,19
word:rises|27,-27
word:risonanza|6,-6
word:risparmiare|11,-11
word:risparmiati|11,-11
word:risparmiato|6,-6
word:risparmio|4,-4
word:risparmi|3,-3
word:risponde|-9,9
word:risposta|7,-7
word:ristorante|-19,19
word:risuolatura|6,-6
word:ritirate|-7,7
word:ritirati|10,-10
word:ritirato|5,-5
word:ritiro|11,-11
word:ritorno|7,-7
word:riuscito|10,-10
word:rivarossi|10,-10
word:rivedere|-15,15
word:river|-17,17
word:rl|-16,16
word:rn|6,-6
word:roast|-19,19
word:robbed|-16,16
word:robbery|11,-11
word:robotic|-9,9
word:robot|-10,10
word:rodeo|-23,23
word:rode|-11,11
word:rod|10,-10
word:rolex|10,-10
word:rolled|-18,18
word:rollers|10,-10
word:roller|6,-6
word:rolling|13,-13
word:rolls|-4,4
word:roll|15,-15
word:romania|8,-8
word:roma|-9,9
word:rome|23,-23
word:roof|3,-3
word:room_rent|8,-8
word:roommate|-4,4
word:room|-5,5
word:rope|7,-7
word:rosa|4,-4
word:roses|-3,3
word:rosette|-9,9
word:rose|-29,29
word:rossi|5,-5
word:rosso|-5,5
word:rota|-21,21
word:roth|6,-6
word:rotis|-16,16
word:rotoballe|-16,16
word:rotoli|11,-11
word:rotolo|-9,9
word:rotta|-12,12
word:rotti|-16,16
word:rotto|3,-3
word:rounds_of|-12,12
word:rounds|-14,14
word:router|-5,5
word:route|8,-8
word:rovinato|7,-7
word:rowed|-12,12
word:row|-6,6
word:rtn|17,-17
word:rtx|13,-13
word:rubbish|-10,10
word:rugby|-7,7
word:rug|12,-12
word:running|-7,7
word:run|3,-3
word:ruota|-6,6
word:ruote|-12,12
word:rupes|14,-14
word:rush|10,-10
word:russo|-8,8
word:rx|-16,16
word:rye|-11,11
word:r|-5,5
word:sacchetti|8,-8
word:sacchi|13,-13
word:sacco|-6,6
word:safari|10,-10
word:safety|9,-9
word:safe|-7,7
word:sagra|8,-8
word:said|22,-22
word:salary|18,-18
word:sala|3,-3
word:saldare|8,-8
word:saldata|3,-3
word:saldate|4,-4
word:saldatore|-27,27
word:saldato|-6,6
word:saldatura|11,-11
word:saldi|9,-9
word:saldo|28,-28
word:sales|17,-17
word:sale|11,-11
word:salire|-12,12
word:salita|-9,9
word:salito|12,-12
word:salmo|-22,22
word:salone|11,-11
word:salon|-3,3
word:salsa|11,-11
word:saltata|9,-9
word:saltato|-13,13
word:salt|-12,12
word:salvario|9,-9
word:salvo|-11,11
word:sal|19,-19
word:same|12,-12
word:samosa|-9,9
word:samples|-7,7
word:samuele|-7,7
word:sanctuary|7,-7
word:sandero|18,-18
word:sandra|9,-9
word:sandwiches|8,-8
word:sandwich|12,-12
word:sand|-12,12
word:sangue|-11,11
word:sanjay|9,-9
word:sanna|15,-15
word:santo|5,-5
word:santuario|-10,10
word:san|6,-6
word:sapone|-6,6
word:saponi|-19,19
word:saranno|-5,5
word:sara|12,-12
word:sardegna|-7,7
word:sarebbero|22,-22
word:sarebbe|14,-14
word:saremo|-19,19
word:saturazione|-6,6
word:sat|-11,11
word:sauce|-6,6
word:sauna|-10,10
word:sausage|5,-5
word:saved|13,-13
word:saver|10,-10
word:save|30,-30
word:saving_for|7,-7
word:savings_goal|13,-13
word:savings|26,-26
word:saving|9,-9
word:saw|8,-8
word:says|6,-6
word:say|10,-10
word:sbagliata|-9,9
word:sbarra|-12,12
word:sbrisolona|9,-9
word:scacchi|-6,6
word:scade|9,-9
word:scaduta|-18,18
word:scaduti|-15,15
word:scaffale|-15,15
word:scaffold|11,-11
word:scalare|12,-12
word:scale|8,-8
word:scambio|8,-8
word:scanned|-12,12
word:scantrons|9,-9
word:scan|11,-11
word:scarf|8,-8
word:scarpette|15,-15
word:scarpe|2,-2
word:scarpini|8,-8
word:scarponi|15,-15
word:scarti|-13,13
word:scatola|6,-6
word:scatole|9,-9
word:scatolone|-16,16
word:scatoloni|-14,14
word:scatti|-12,12
word:scavo|-17,17
word:scesa|-14,14
word:scese|16,-16
word:scesi|-13,13
word:sceso|-24,24
word:scheda_video|-11,11
word:scheda|-26,26
word:schedina|15,-15
word:scheme|11,-11
word:schermo|8,-8
word:schiena|-6,6
word:schiuma|13,-13
word:school_dinners|-8,8
word:school|1,-1
word:scialle|-10,10
word:sciarpa|16,-16
word:science|-10,10
word:sciroppo|7,-7
word:sci|20,-20
word:scones|-9,9
word:scontata|9,-9
word:scontato|5,-5
word:sconto|4,-4
word:scontrini|-12,12
word:scontrino|-8,8
word:scooter|20,-20
word:scopa|-6,6
word:scoperto|21,-21
word:scorecard|-13,13
word:scored|-10,10
word:score|-27,27
word:scorsa|9,-9
word:scorso|13,-13
word:scorta|-5,5
word:scrabble|-9,9
word:scrapped|14,-14
word:scrap|-10,10
word:scratchcard|11,-11
word:scratcher|8,-8
word:scratch|4,-4
word:screed|-13,13
word:screen_repair|10,-10
word:screen|9,-9
word:screwfix|8,-8
word:screws|14,-14
word:scripts|-15,15
word:scrivere|-15,15
word:scuola_guida|4,-4
word:scuola|-4,4
word:sd_card|-19,19
word:sd|-17,17
word:seal|-10,10
word:season|12,-12
word:seating|-16,16
word:seats|-20,20
word:seat|-7,7
word:sea|7,-7
word:secco|-9,9
word:secondhand|7,-7
word:second|-11,11
word:section|-11,11
word:secure|11,-11
word:sedia|15,-15
word:sedie|-12,12
word:seduta|16,-16
word:sedute|11,-11
word:seedlings|-10,10
word:seeds|6,-6
word:seed|8,-8
word:seen|9,-9
word:seestar|14,-14
word:see|-17,17
word:seggiolone|7,-7
word:segheria|6,-6
word:segnaposto|11,-11
word:segnata|-16,16
word:segnava|-10,10
word:segretaria|9,-9
word:self|8,-8
word:selling|14,-14
word:selma|11,-11
word:semaforo|9,-9
word:sembra|-10,10
word:semipermanente|4,-4
word:semplice|14,-14
word:sending|10,-10
word:send|10,-10
word:sensor|8,-8
word:sente|-11,11
word:sentiero|-20,20
word:sento|12,-12
word:sent|7,-7
word:senza|-11,11
word:september|-9,9
word:septic_tank|-15,15
word:septic|-10,10
word:sep|-10,10
word:serafe|7,-7
word:serale|14,-14
word:serata|5,-5
word:serate|-16,16
word:sera|-5,5
word:serbatoio|-14,14
word:serranda|-13,13
word:serrare|-13,13
word:serratura|16,-16
word:serra|-13,13
word:sertraline|-10,10
word:server|-11,11
word:serve|-6,6
word:service_charge|3,-3
word:servito|-12,12
word:servizio|13,-13
word:servono|12,-12
word:session|8,-8
word:set_aside|10,-10
word:set_menu|13,-13
word:seta|-15,15
word:settembre|13,-13
word:settimana|2,-2
word:setting|-13,13
word:settled|11,-11
word:settlement|9,-9
word:settle|6,-6
word:setup|11,-11
word:seva|-16,16
word:sewing_machine|7,-7
word:sewing|11,-11
word:sewn|7,-7
word:sezione|-26,26
word:se|15,-15
word:sfera|9,-9
word:sfida|12,-12
word:sgrunt|-18,18
word:shade|-11,11
word:shading|-12,12
word:shame|10,-10
word:shanghai|16,-16
word:shares|10,-10
word:share|3,-3
word:sharing|-7,7
word:sharon|7,-7
word:sharpened|13,-13
word:sharper|-9,9
word:shave|9,-9
word:shed|-9,9
word:sheet_music|8,-8
word:sheets|11,-11
word:sheet|-4,4
word:sheila|7,-7
word:shein|9,-9
word:shelfmark|-24,24
word:shelf|11,-11
word:shelter|10,-10
word:shelves|9,-9
word:sherwin|-11,11
word:she|-6,6
word:shifted|-2,2
word:shift|-2,2
word:shipping|14,-14
word:ship|-12,12
word:shirts|-11,11
word:shoes|-6,6
word:shoe|-11,11
word:shooting|11,-11
word:shops|-15,15
word:shop|4,-4
word:shorts|-16,16
word:short|18,-18
word:shot|-11,11
word:should_be|-7,7
word:should_like_to|-7,7
word:should|-5,5
word:shout|-8,8
word:showed|-10,10
word:showers|-10,10
word:shower|5,-5
word:showing|15,-15
word:showreel|12,-12
word:shows|-12,12
word:show|7,-7
word:shrimp|16,-16
word:shure|13,-13
word:shutout|-14,14
word:shutter|-7,7
word:si_e_presa|10,-10
word:si_trova|11,-11
word:siamo|-7,7
word:siao|17,-17
word:siccita|9,-9
word:sick|14,-14
word:side|-3,3
word:sifone|7,-7
word:sigma|12,-12
word:signed|7,-7
word:signora|-15,15
word:signor|13,-13
word:sign|3,-3
word:silica|-9,9
word:silicone|5,-5
word:silo|-13,13
word:silver|-21,21
word:simone|9,-9
word:sim|9,-9
word:since|-9,9
word:singing|-20,20
word:single|-12,12
word:singola|9,-9
word:sinking|7,-7
word:sister|6,-6
word:sis|-9,9
word:sits|-9,9
word:sitter|10,-10
word:sitting|24,-24
word:siviglia|-12,12
word:si|3,-3
word:skates|-8,8
word:skate|10,-10
word:skermi|-13,13
word:ski_boots|-17,17
word:ski_pass|17,-17
word:skills|7,-7
word:skipass|6,-6
word:skipped|8,-8
word:skipping|10,-10
word:skip|-3,3
word:skis|-3,3
word:ski|11,-11
word:sky|5,-5
word:slab|10,-10
word:slack|-15,15
word:sleeper|12,-12
word:sleeping_bag|-12,12
word:sleepover|-11,11
word:sleep|3,-3
word:sleeves|-8,8
word:sleeve|-12,12
word:slept|-10,10
word:slices|11,-11
word:slide|-14,14
word:slipped|7,-7
word:slippers|10,-10
word:slittino|9,-9
word:slots|13,-13
word:slot|-24,24
word:slow|-11,11
word:small|-9,9
word:smaltiti|-13,13
word:smalti|7,-7
word:smalto|-12,12
word:smarrito|9,-9
word:smart|9,-9
word:smear|-13,13
word:smielatore|10,-10
word:smokes|-9,9
word:smontagomme|18,-18
word:smoothies|13,-13
word:sm|18,-18
word:snacks|7,-7
word:snapped|11,-11
word:snap|-6,6
word:sneakers|12,-12
word:snickers|20,-20
word:snips|7,-7
word:snooker|-17,17
word:snowblower|-10,10
word:snow|3,-3
word:soap|5,-5
word:sober|-12,12
word:sociale|10,-10
word:social|-7,7
word:societa|7,-7
word:society|9,-9
word:socio|4,-4
word:socket|-11,11
word:socks|3,-3
word:soda|-16,16
word:sodio|-16,16
word:sodium|-14,14
word:sofia|10,-10
word:soft_play|6,-6
word:softair|8,-8
word:soft|-17,17
word:soggiorno|11,-11
word:soglie|-16,16
word:sognato|-17,17
word:sogno|7,-7
word:soia|9,-9
word:solare|17,-17
word:sola|-5,5
word:soldi|4,-4
word:sold|7,-7
word:sole|6,-6
word:solicitor|2,-2
word:solido|12,-12
word:soliloquy|-13,13
word:solito|15,-15
word:sollecito|5,-5
word:soloist|9,-9
word:solve|-9,9
word:sol|12,-12
word:somebody|10,-10
word:someday|-9,9
word:someone|-4,4
word:something|9,-9
word:somewhere|-9,9
word:some|22,-22
word:sommelier|16,-16
word:songs|-8,8
word:sonnet|-14,14
word:son|4,-4
word:soon|6,-6
word:sophie|7,-7
word:sopralluogo|10,-10
word:sorella|11,-11
word:sorpresa|-7,7
word:sort_code|-13,13
word:sort|-22,22
word:sospeso|14,-14
word:sosta|12,-12
word:sostituzione|7,-7
word:sotto|-3,3
word:soundcheck|-15,15
word:sounds|-9,9
word:sound|9,-9
word:soybean|18,-18
word:so|2,-2
word:spacing|-18,18
word:spada|15,-15
word:spalla|6,-6
word:spaniel|-18,18
word:span|-14,14
word:sparky|10,-10
word:spars|-9,9
word:spazio|8,-8
word:spazzola|9,-9
word:spa|14,-14
word:speciali|7,-7
word:special|7,-7
word:species|-18,18
word:specific|-15,15
word:spedite|-20,20
word:spedito|3,-3
word:spedizioni|10,-10
word:spelling|-11,11
word:spendere|17,-17
word:spende|14,-14
word:spending|7,-7
word:spendo|11,-11
word:spend|26,-26
word:spent|20,-20
word:spesa|25,-25
word:spese_condominiali|10,-10
word:spese|7,-7
word:spesi|9,-9
word:speso|9,-9
word:spettatori|-11,11
word:spezzatrice|10,-10
word:spiccioli|9,-9
word:spice|10,-10
word:spinning|-8,8
word:spin|-10,10
word:spiral|9,-9
word:spite|-19,19
word:splashed_out|17,-17
word:splashed|10,-10
word:splitwise|5,-5
word:split|4,-4
word:splurged|7,-7
word:sponsored|5,-5
word:sponsor|17,-17
word:sportello|-5,5
word:sports|13,-13
word:sport|10,-10
word:sposa|8,-8
word:sposi|10,-10
word:sposo|-9,9
word:spostato|-7,7
word:spotify|-5,5
word:spotted|16,-16
word:spotter|10,-10
word:spot|-5,5
word:sprayer|-19,19
word:spray|12,-12
word:spread|-19,19
word:springs|-13,13
word:spring|-8,8
word:sprint|-10,10
word:spritz|-6,6
word:sprung|16,-16
word:sq_ft|-12,12
word:squadra|-6,6
word:squared|8,-8
word:squash|6,-6
word:squats|-12,12
word:squat|-5,5
word:sq|-14,14
word:srl|6,-6
word:sta_a|10,-10
word:stacco|-17,17
word:stack|-11,11
word:stage|5,-5
word:staging|-13,13
word:stagionale|16,-16
word:stagionali|-19,19
word:stagione|35,-35
word:stain|-11,11
word:staircase|13,-13
word:stairlift|6,-6
word:stairmaster|-16,16
word:stairs|-5,5
word:stair|-19,19
word:stalled|-15,15
word:stall|8,-8
word:stampante|12,-12
word:stampare|-13,13
word:stampa|8,-8
word:stamps|4,-4
word:stamp|-7,7
word:standing_desk|20,-20
word:standing|16,-16
word:stands|-13,13
word:stand|-16,16
word:stanley|9,-9
word:stanno|-5,5
word:stanza|4,-4
word:stare|17,-17
word:stars|-22,22
word:started|-17,17
word:starts|-21,21
word:start|10,-10
word:star|-20,20
word:stata|8,-8
word:states|-7,7
word:state|-4,4
word:station|7,-7
word:statistica|-7,7
word:stati|-8,8
word:stato|11,-11
word:stava|22,-22
word:stavolta|4,-4
word:stayed|-8,8
word:stazione|13,-13
word:sta|17,-17
word:steady|-11,11
word:steak|9,-9
word:steam|-5,5
word:steel|13,-13
word:steers|-12,12
word:step|-9,9
word:sticker|9,-9
word:stick|7,-7
word:stile|-15,15
word:still_owes|11,-11
word:still|-1,1
word:stilts|12,-12
word:stimato|11,-11
word:stima|8,-8
word:stipendio|13,-13
word:stiro|-13,13
word:stivaletti|6,-6
word:stivali|-9,9
word:stockx|13,-13
word:stock|8,-8
word:stones|-5,5
word:stool|7,-7
word:stopped|7,-7
word:stop|16,-16
word:storage_unit|-22,22
word:storage|-10,10
word:store|4,-4
word:storia|-10,10
word:storico|20,-20
word:sto|17,-17
word:strada|-21,21
word:strappo|-14,14
word:streak|-24,24
word:streams|-11,11
word:stream|8,-8
word:street|-11,11
word:strimmer|11,-11
word:stringere|-12,12
word:strings|9,-9
word:strips|20,-20
word:strisce_blu|4,-4
word:strisce|12,-12
word:stromovka|-15,15
word:strudel|8,-8
word:strutto|-10,10
word:stuck|-13,13
word:studenti|10,-10
word:students|-5,5
word:student|-3,3
word:studio|-4,4
word:study|6,-6
word:stufa|5,-5
word:stufetta|9,-9
word:stuff|7,-7
word:st|10,-10
word:sua|15,-15
word:subito|11,-11
word:submariner|10,-10
word:submitted|12,-12
word:subscription|11,-11
word:subsidy|6,-6
word:subsonica|-15,15
word:subs|-11,11
word:sub|-22,22
word:sue|18,-18
word:sugar|-7,7
word:suitcase|-15,15
word:suite|-9,9
word:suit|17,-17
word:sui|4,-4
word:sull|6,-6
word:sul|1,-1
word:summer|8,-8
word:sunglasses|16,-16
word:sunrise|-10,10
word:suocera|-4,4
word:suoceri|6,-6
word:suoi|15,-15
word:suo|8,-8
word:superare|-11,11
word:superhost|-12,12
word:supermercato|11,-11
word:super|-9,9
word:supper|-9,9
word:supplier|-13,13
word:suppli|6,-6
word:supply|17,-17
word:support|6,-6
word:supposed_to|4,-4
word:survey|5,-5
word:sushi|7,-7
word:susi|5,-5
word:su|9,-9
word:sveglia|-19,19
word:svuotando|16,-16
word:svuotato|13,-13
word:swag|21,-21
word:swap|5,-5
word:swarovski|15,-15
word:swears|10,-10
word:sweepstake|10,-10
word:sweep|6,-6
word:sweets|11,-11
word:swell|-9,9
word:swimming|-7,7
word:swing|-14,14
word:swung|-20,20
word:sw|-19,19
word:sydney|-20,20
word:s|3,-3
word:table_for|9,-9
word:tablecloths|-15,15
word:tables|-18,18
word:tablets|11,-11
word:tabs|-8,8
word:tab|4,-4
word:tacchetti|-26,26
word:tacchi|16,-16
word:tacco|-8,8
word:taccuini|9,-9
word:tachipirina|-12,12
word:tacos|9,-9
word:tagliacuci|20,-20
word:tagliando|12,-12
word:tagliate|-17,17
word:tagliati|-24,24
word:taglia|-2,2
word:taglierina|11,-11
word:taglio|7,-7
word:tag|-19,19
word:tail|-22,22
word:takeaway|7,-7
word:taken|9,-9
word:takes|-12,12
word:take|-10,10
word:takings|6,-6
word:talked|21,-21
word:tally|-20,20
word:tamales|-9,9
word:tango|6,-6
word:tank|-19,19
word:tantum|10,-10
word:tapes|7,-7
word:tape|5,-5
word:tapparella|8,-8
word:tappeto|9,-9
word:tappi|17,-17
word:tap|-6,6
word:taralli|-17,17
word:tardi|-10,10
word:targa|-13,13
word:target_is|21,-21
word:target_weight|-19,19
word:target|11,-11
word:tartufo|-11,11
word:tassametro|9,-9
word:tassa|3,-3
word:tasselli|-5,5
word:tasse|8,-8
word:tasso|-22,22
word:tasted|-11,11
word:tastiera|7,-7
word:tatami|-23,23
word:tata|14,-14
word:tate|8,-8
word:taught|-8,8
word:tavola|-10,10
word:tax_pot|10,-10
word:taxi|12,-12
word:tax|14,-14
word:taylor|17,-17
word:teams|-10,10
word:team|-7,7
word:teatro|13,-13
word:tea|19,-19
word:tecnico|-3,3
word:teddy|-9,9
word:teglia|-9,9
word:teglie|13,-13
word:telaio|14,-14
word:telai|-7,7
word:tela|9,-9
word:telecaster|14,-14
word:telecomando|-8,8
word:telepass|8,-8
word:telescope|7,-7
word:teli|5,-5
word:tell|7,-7
word:telma|-10,10
word:tema|-18,18
word:temi|-11,11
word:tempi|-13,13
word:tempo|-7,7
word:tempted|9,-9
word:temp|-5,5
word:temu|9,-9
word:tenancy|9,-9
word:tender|9,-9
word:tende|13,-13
word:tenere|15,-15
word:tenerife|12,-12
word:tentativo|-13,13
word:tentato|8,-8
word:tentazione|16,-16
word:tent|13,-13
word:teoria|-7,7
word:terme|4,-4
word:termica|7,-7
word:terminale|-9,9
word:terminal|-7,7
word:termocamera|12,-12
word:termometro|-9,9
word:termostato|-15,15
word:term|18,-18
word:terrazza|-13,13
word:terreno|8,-8
word:terza|-8,8
word:tesco|7,-7
word:tesseramento|9,-9
word:tessera|-6,6
word:tested|-15,15
word:testine|11,-11
word:tests|-15,15
word:test|-15,15
word:tetto|-4,4
word:textbooks|8,-8
word:textbook|4,-4
word:tex|8,-8
word:te|-6,6
word:tfl|7,-7
word:tg|-11,11
word:thanksgiving|-8,8
word:thanks|-5,5
word:than|-7,7
word:that|12,-12
word:theatre|8,-8
word:their|13,-13
word:them|-6,6
word:then|-9,9
word:theory_test|6,-6
word:theo|16,-16
word:there|16,-16
word:thermal|11,-11
word:thermomix|14,-14
word:they|-3,3
word:the|2,-2
word:things|3,-3
word:thinking|-3,3
word:thinkpad|-28,28
word:thinks|6,-6
word:think|24,-24
word:this|-4,4
word:thomann|11,-11
word:thor|-6,6
word:those|8,-8
word:thought|10,-10
word:threaded|8,-8
word:threading|6,-6
word:thread|-17,17
word:threatening|11,-11
word:threw|-4,4
word:through|8,-8
word:thru|6,-6
word:thumb|8,-8
word:tibetana|12,-12
word:tickets_closed|-14,14
word:tickets|9,-9
word:ticket|4,-4
word:tide|-13,13
word:tiger|6,-6
word:tight|11,-11
word:tiktok|-18,18
word:tiles|-9,9
word:till|26,-26
word:tilo|-17,17
word:timbri|-8,8
word:timbro|-5,5
word:timer|-24,24
word:times|6,-6
word:time|-10,10
word:timido|-20,20
word:tim|-18,18
word:tino|-18,18
word:tins|18,-18
word:tinta|-13,13
word:tin|7,-7
word:tipografia|6,-6
word:tipo|-16,16
word:tipped|5,-5
word:tips|4,-4
word:tirare|6,-6
word:tiratura|-23,23
word:tira|15,-15
word:tire|-10,10
word:tirocinio|-11,11
word:tiroide|-11,11
word:titolare|7,-7
word:tix|11,-11
word:tizio|6,-6
word:to_be|-5,5
word:to_pay|10,-10
word:toast|10,-10
word:toefl|-27,27
word:toelettatura|7,-7
word:toe|8,-8
word:together|4,-4
word:tokens|9,-9
word:tokyo|8,-8
word:told|25,-25
word:tolerance|-15,15
word:tolleranza|-15,15
word:tolls|10,-10
word:toll|8,-8
word:tolti|-14,14
word:tolto|-15,15
word:tombola|4,-4
word:tonalita|-17,17
word:tondo|-14,14
word:toner|-10,10
word:toni|11,-11
word:ton|-11,11
word:too_dear|11,-11
word:took|1,-1
word:toolstation|10,-10
word:tools|-13,13
word:tooth_fairy|12,-12
word:tooth|13,-13
word:too|14,-14
word:top_up|2,-2
word:topped_up|10,-10
word:topup|11,-11
word:top|-12,12
word:torch|4,-4
word:torcia|9,-9
word:torino|9,-9
word:tornare|-6,6
word:tornata|-9,9
word:tornati|-4,4
word:tornato|-8,8
word:torneo|17,-17
word:torque|-10,10
word:torte|-6,6
word:torvast|-11,11
word:tosto|-20,20
word:total_tools|8,-8
word:total|-3,3
word:totes|-9,9
word:toto|9,-9
word:touch|-12,12
word:tourist|18,-18
word:tournament|-27,27
word:tour|-6,6
word:tovaglie|-12,12
word:towards|8,-8
word:toward|10,-10
word:towels|7,-7
word:towel|12,-12
word:town|11,-11
word:toy|5,-5
word:tracking|-19,19
word:track|-5,5
word:trade|14,-14
word:traduzione|12,-12
word:traghetto|-7,7
word:trailer|-12,12
word:trail|-12,12
word:trainer|11,-11
word:training|10,-10
word:train|8,-8
word:tramezzini|-9,9
word:tramezzino|11,-11
word:trampoline|11,-11
word:transferred|4,-4
word:transfer|16,-16
word:transmission|9,-9
word:transport|-5,5
word:trap|-16,16
word:trasferiti|9,-9
word:trasferta|-5,5
word:trash|15,-15
word:trasmittanza|-18,18
word:trattabili|16,-16
word:trattato|8,-8
word:trattenuta|14,-14
word:trattoria|4,-4
word:travel_insurance|8,-8
word:travel|20,-20
word:tray|6,-6
word:tra|-4,4
word:treadmill|-4,4
word:treated|8,-8
word:treatment|-4,4
word:treats|9,-9
word:tree|-4,4
word:trek|-11,11
word:tremiti|15,-15
word:treno|-15,15
word:trento|-15,15
word:tressette|-13,13
word:tre|12,-12
word:tribuna|8,-8
word:tributo|-7,7
word:tried|8,-8
word:trigliceridi|-10,10
word:trilocale|18,-18
word:trimestre|3,-3
word:trim|5,-5
word:trips|-15,15
word:trip|7,-7
word:triste|-9,9
word:trivia_night|-13,13
word:trivia|-10,10
word:troppo|10,-10
word:trousers|9,-9
word:trovati|6,-6
word:trovato|3,-3
word:trova|11,-11
word:truck|3,-3
word:trust|12,-12
word:trying|10,-10
word:tryna|9,-9
word:tsh|-9,9
word:tsp|20,-20
word:tubes|9,-9
word:tube|11,-11
word:tubo|-10,10
word:tuition|-5,5
word:tuk_tuk|10,-10
word:tuk|22,-22
word:tulips|-15,15
word:tulle|7,-7
word:tuned|-18,18
word:tune|-9,9
word:tunnel|8,-8
word:turco|8,-8
word:turisti|4,-4
word:turkey|14,-14
word:turkish|8,-8
word:turned|11,-11
word:turno|-2,2
word:turns|-5,5
word:turn|-17,17
word:tuta|-14,14
word:tutoring|4,-4
word:tutor|9,-9
word:tutta|-4,4
word:tutte_le|-8,8
word:tutti_i|-18,18
word:tutti|-3,3
word:tutto|9,-9
word:tv|20,-20
word:twice|-14,14
word:twine|8,-8
word:twins|-7,7
word:twin|-7,7
word:type|-12,12
word:tyre_pressure|-9,9
word:tyres|-22,22
word:tyre|-7,7
word:t|3,-3
word:uber|12,-12
word:udemy|8,-8
word:udienza|-12,12
word:ue|8,-8
word:ufficio|14,-14
word:uffizi|-7,7
word:ugello|-14,14
word:ugo|15,-15
word:ukulele|8,-8
word:uk|7,-7
word:ulivi|-7,7
word:ultimo|-21,21
word:ultrasound|12,-12
word:uma|9,-9
word:umbrella|13,-13
word:umidita|-32,32
word:umido|5,-5
word:una|2,-2
word:unbelievable|21,-21
word:unblocker|9,-9
word:uncinetto|-13,13
word:underfoot|-20,20
word:under|-3,3
word:unghie|15,-15
word:unico|4,-4
word:unicycle|-14,14
word:unieuro|6,-6
word:uniforms|-9,9
word:union|7,-7
word:united|-13,13
word:universal_credit|10,-10
word:universal|10,-10
word:universita|4,-4
word:university|7,-7
word:unlimited|8,-8
word:uno|-4,4
word:unpaid|10,-10
word:until|-4,4
word:un|3,-3
word:uomo|-9,9
word:uova|-11,11
word:update|6,-6
word:upgrade|16,-16
word:upi|7,-7
word:upstairs|4,-4
word:urania|13,-13
word:urgent_care|5,-5
word:urgent|6,-6
word:urico|-10,10
word:usata|25,-25
word:usate|6,-6
word:usato|31,-31
word:uscita|14,-14
word:usciti|-13,13
word:uscito|3,-3
word:used|16,-16
word:usually|17,-17
word:us|-11,11
word:utilities|7,-7
word:utili|11,-11
word:vacanza|14,-14
word:vacanze|15,-15
word:vaccini|-9,9
word:vaccino|10,-10
word:vado|20,-20
word:vagone|-23,23
word:valentines|12,-12
word:valentino|-17,17
word:valeted|-10,10
word:vale|8,-8
word:valigia|-10,10
word:valle|-17,17
word:valore|16,-16
word:valued|6,-6
word:value|-24,24
word:valuto|10,-10
word:valvole|8,-8
word:vanno|12,-12
word:vano|-17,17
word:vans|-13,13
word:van|-6,6
word:vaporetto|-7,7
word:varenyky|-14,14
word:varroa|-7,7
word:vaso|-7,7
word:vat_return|-10,10
word:vat|10,-10
word:va|-19,19
word:ve_got|-9,9
word:vecchia|-3,3
word:vecchie|-18,18
word:vecchio|-14,14
word:vedere|-9,9
word:vede|10,-10
word:vediamo|13,-13
word:veg_box|6,-6
word:vegas|17,-17
word:veg|8,-8
word:velcro|10,-10
word:vende|9,-9
word:vendita|8,-8
word:vendono|8,-8
word:vendor|14,-14
word:venduta|4,-4
word:venduti|5,-5
word:venduto|17,-17
word:vengono|5,-5
word:venmo|6,-6
word:ventose|-17,17
word:venue|5,-5
word:venuto|-8,8
word:vera|14,-14
word:verdi|-7,7
word:verifiche|-11,11
word:verona|-8,8
word:verrebbe|5,-5
word:versare|4,-4
word:versati|7,-7
word:versato|1,-1
word:very|-3,3
word:vesa|-25,25
word:vespa|-3,3
word:vestiti|-10,10
word:vestito|3,-3
word:vestry|-23,23
word:vet_bill|6,-6
word:veterinario|14,-14
word:vetrata|-19,19
word:vetrina|-16,16
word:vetri|7,-7
word:vetro|-12,12
word:vets|-14,14
word:vettura|-13,13
word:vet|13,-13
word:ve|15,-15
word:vhf|-23,23
word:viaggi|-11,11
word:viale|-18,18
word:via|8,-8
word:vicina|14,-14
word:vicino|10,-10
word:viene|23,-23
word:vienna|-16,16
word:viewers|-10,10
word:vincitore|11,-11
word:vinci|8,-8
word:vinile|11,-11
word:vino|-6,6
word:vintage|12,-12
word:vinted|13,-13
word:vinte|-9,9
word:vinti|8,-8
word:vinto|-4,4
word:visa|-13,13
word:visita_guidata|-14,14
word:visita_medica|11,-11
word:visitati|-10,10
word:visita|10,-10
word:visite|-15,15
word:visits|-23,23
word:visit|11,-11
word:viso|10,-10
word:vista|5,-5
word:viste|8,-8
word:visto|9,-9
word:visual|-19,19
word:vitamins|8,-8
word:vita|-13,13
word:vitello|14,-14
word:viti|6,-6
word:vito|7,-7
word:vit|-5,5
word:vivaio|4,-4
word:vivere|11,-11
word:vivo|7,-7
word:vlan|-21,21
word:vo_2_max|-11,11
word:vocab|-16,16
word:voce_andata|-13,13
word:voce|6,-6
word:vodafone|14,-14
word:vogliono|-4,4
word:volantini|11,-11
word:volantino|10,-10
word:volate|-14,14
word:volato|-17,17
word:volevano|12,-12
word:voleva|10,-10
word:volevo|6,-6
word:voli|19,-19
word:volta|-5,5
word:volte|-14,14
word:volume|-12,12
word:volumi|-10,10
word:vongole|12,-12
word:vonno|10,-10
word:vorrebbero|5,-5
word:vorrei|14,-14
word:voto|-10,10
word:voucher|-3,3
word:vo|-16,16
word:vs|-9,9
word:vuole|3,-3
word:vuoto|7,-7
word:v|18,-18
word:wacom|7,-7
word:waffle|6,-6
word:wages|22,-22
word:wage|5,-5
word:wahl|10,-10
word:waist|-14,14
word:wait_for_sale|5,-5
word:waited|-9,9
word:waiting_for|-7,7
word:waiting_on|-7,7
word:waiting|-5,5
word:wait|5,-5
word:walked|-6,6
word:walker|5,-5
word:walking|8,-8
word:walk|-11,11
word:wallet|22,-22
word:walling|-14,14
word:wall|6,-6
word:wand|12,-12
word:wanna|-7,7
word:want_to|-6,6
word:wanted|11,-11
word:wanting|13,-13
word:wants|12,-12
word:wardrobes|8,-8
word:ward|-15,15
word:warehouse|4,-4
word:warfarin|-15,15
word:warm|-18,18
word:warranty|12,-12
word:washer|5,-5
word:wash|3,-3
word:waste|10,-10
word:was|5,-5
word:watch_battery|-24,24
word:watch|-6,6
word:water_company|8,-8
word:water_heater|-8,8
word:waterproofs|9,-9
word:water|-1,1
word:watt|7,-7
word:wave|-12,12
word:wax|14,-14
word:way|4,-4
word:weber|13,-13
word:webinar|-17,17
word:website|6,-6
word:wedding|-5,5
word:weekend|20,-20
word:weekly|12,-12
word:weeks|-6,6
word:week|6,-6
word:wee|-10,10
word:weigh_in|-9,9
word:weighed_in|13,-13
word:weighs|-13,13
word:weights|8,-8
word:weight|-19,19
word:weigh|-23,23
word:wellies|7,-7
word:well|4,-4
word:welsh|13,-13
word:went_halves|8,-8
word:went_out|6,-6
word:went|3,-3
word:were|3,-3
word:we|-2,2
word:what|3,-3
word:wheelchairs|-15,15
word:wheelchair|6,-6
word:wheels|-17,17
word:wheel|-10,10
word:when|-8,8
word:where|9,-9
word:whetstone|7,-7
word:which|7,-7
word:while|-9,9
word:whip_round|8,-8
word:whiting|-10,10
word:wholesale_order|-11,11
word:wholesale|8,-8
word:whole|-10,10
word:who|-10,10
word:wickes|16,-16
word:wide|-17,17
word:widow_s_pension|9,-9
word:widow|9,-9
word:wife|2,-2
word:wifi|9,-9
word:wig|6,-6
word:will_be|15,-15
word:willhaben|10,-10
word:will|19,-19
word:windows|17,-17
word:window|-2,2
word:windscreen|6,-6
word:wind|-8,8
word:wing|8,-8
word:winter_boots|6,-6
word:win|6,-6
word:wiper_blades|-6,6
word:wiper|-5,5
word:wired|6,-6
word:wise|4,-4
word:wishlists|-13,13
word:wishlist|-12,12
word:wish|9,-9
word:with_a|6,-6
word:withdrawal|5,-5
word:withdrawn|-6,6
word:withdrew|8,-8
word:within|4,-4
word:without|-12,12
word:with|-1,1
word:wit|-15,15
word:woke|-10,10
word:woman|11,-11
word:wont|14,-14
word:won|10,-10
word:words|-14,14
word:worked|-10,10
word:worker|-10,10
word:workshop|11,-11
word:work|-4,4
word:world|7,-7
word:wormer|4,-4
word:worth_of|5,-5
word:worth|6,-6
word:would_be|18,-18
word:would_cost|6,-6
word:would_have|-13,13
word:wouldnt|18,-18
word:would|2,-2
word:wrapping_paper|8,-8
word:wrapping|8,-8
word:wrap|8,-8
word:wreath|-8,8
word:wrist|-6,6
word:writer|9,-9
word:write|-11,11
word:written|-7,7
word:wrote|-24,24
word:ws|-21,21
word:w|-3,3
word:xa|-10,10
word:xl|-13,13
word:xmas|11,-11
word:xx|-19,19
word:x|8,-8
word:yamaha|21,-21
word:yard|4,-4
word:yaris|-19,19
word:yarn|6,-6
word:yasmin|16,-16
word:years|3,-3
word:year|7,-7
word:yet|15,-15
word:yield|-10,10
word:yikes|15,-15
word:yoga|8,-8
word:yogurt|-16,16
word:york|7,-7
word:young|-9,9
word:you|4,-4
word:yr|12,-12
word:y|-13,13
word:zaino|-3,3
word:zane|15,-15
word:zanzariera|7,-7
word:zara|-7,7
word:zavorra|-12,12
word:zelle|18,-18
word:zeno|14,-14
word:zia|13,-13
word:zii|12,-12
word:zio|4,-4
word:zip_code|-12,12
word:zips|11,-11
word:zip|-7,7
word:zoccoli|9,-9
word:zoe|-13,13
word:zomato|9,-9
word:zona|-12,12
word:zone|14,-14
word:zoom|6,-6
word:zooplus|14,-14
word:zoo|18,-18
word:zorp|-22,22
word:zs|-15,15
word:zucchero|-12,12
word:zumba|9,-9
word:zv|15,-15
word:zzz|-17,17
`,
};
