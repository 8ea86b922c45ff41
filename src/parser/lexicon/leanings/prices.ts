// Written by `npm run fit`.
export default {
  outcomes: ['other', 'price', 'each'],
  rows: `
far:+ #|-1,-2,7
far:+ %37|18,-18
far:+ )|-7,8
far:+ ,|5,-2,-11
far:+ .|-3,3,1
far:+ :|13,-13
far:+ <about>|-3,5,-4
far:+ <ambiguous>|,,-2
far:+ <and>|3,-2,-4
far:+ <arrival>|,-4,4
far:+ <article=definite>|-3,1,3
far:+ <article=indefinite>|-5,5,1
far:+ <article>|-3,2
far:+ <asideNext>|4,-2,-3
far:+ <asidePrevious>|-14,14,-2
far:+ <at>|6,-7,1
far:+ <auxiliary>|4,-5,-1
far:+ <beforeCents>|3,-2,-2
far:+ <bill>|-9,10
far:+ <clock>|6,-5
far:+ <copula>|,,-1
far:+ <correction=perhaps>|-8,5
far:+ <correction>|-6
far:+ <day=0>|-3,,4
far:+ <day>|-11,9,1
far:+ <deadline=by>|-3,7,-5
far:+ <deadline=due>|8,-7
far:+ <deadline>|,5,-5
far:+ <dealing>|3,-3
far:+ <declares>|-5,6
far:+ <destined=pets>|-3,3
far:+ <destined=vehicle>|2
far:+ <destined>|1,,-1
far:+ <dimension>|-5,7
far:+ <each>|21,-21
far:+ <endOf>|5,-4
far:+ <every>|11,-11
far:+ <expense=bills>|-8,8
far:+ <expense=books>|3
far:+ <expense=charity>|,2
far:+ <expense=clothes>|-8,8
far:+ <expense=coffee>|-4,3,3
far:+ <expense=courses>|,,4
far:+ <expense=drinks>|5,-5,2
far:+ <expense=electronics>|-3,7,-4
far:+ <expense=events>|,,2
far:+ <expense=fines>|-5,5
far:+ <expense=groceries>|-5,8,-7
far:+ <expense=hair>|-7,7
far:+ <expense=hobbies>|-10,6,5
far:+ <expense=materials>|-7,7
far:+ <expense=pharmacy>|-8,7
far:+ <expense=presents>|-6,6
far:+ <expense=rent>|5,-5
far:+ <expense=repairs>|,-2,4
far:+ <expense=restaurant>|9,-8
far:+ <expense=school>|-3,3
far:+ <expense=snacks>|9,-8
far:+ <expense=tools>|-7,7
far:+ <expense=transit>|-4,5
far:+ <expense=vehicle>|-2,3
far:+ <expense>|-6,6,5
far:+ <filler>|,1
far:+ <for>|-4,2,5
far:+ <fraction=0.5>|-5,5
far:+ <fraction>|-4,6
far:+ <from>|-8,3,11
far:+ <gaining=made>|6,-6
far:+ <gaining>|6,-6
far:+ <generic>|9,-9,-2
far:+ <give>|-2,-3,6
far:+ <heading=note>|3,-3
far:+ <heading=work>|-6,6
far:+ <heading>|4,-4
far:+ <health=1>|-3,3
far:+ <health>|-5,6
far:+ <healthKind=symptom>|-7,7
far:+ <healthKind>|-14,14
far:+ <hence>|2,1,-5
far:+ <hour=1>|5,-5
far:+ <hour>|5,-5
far:+ <in>|-5,5
far:+ <income=refund>|,5
far:+ <income=work>|4,-2
far:+ <income>|-4,7,-5
far:+ <intention>|-4,4
far:+ <label>|-9,9
far:+ <life=1>|,2,-6
far:+ <life=2>|-6,-1,9
far:+ <life=3>|-7,8
far:+ <life>|,-2,6
far:+ <listed=infinitive>|-5,7,-2
far:+ <listed=participle>|3,-2
far:+ <listed=past>|-2,6,-10
far:+ <listed=word>|,4,-4
far:+ <loan>|-12,12
far:+ <maybeCurrency=EUR>|7,-6,-4
far:+ <maybeCurrency>|,2,-4
far:+ <meridiem>|5,-5
far:+ <metres=1>|7,-7
far:+ <modal>|9,-8,-3
far:+ <money=2>|-6,6,-1
far:+ <money>|-6,7,-2
far:+ <month>|-6,8,-2
far:+ <mood>|-6,5
far:+ <negation>|-6,8,-3
far:+ <note=1>|,4
far:+ <note=2>|2
far:+ <note=3>|5,-4
far:+ <note>|5,-3,-2
far:+ <of>|-5,4,1
far:+ <offset>|-8,8
far:+ <on>|1,1,-3
far:+ <ordinal>|10,-10
far:+ <ordinalSuffix>|-6,7,-1
far:+ <outcome=better>|6,-6
far:+ <outcome>|4,-4
far:+ <over>|-7,8
far:+ <owed=either>|5,-4,-3
far:+ <owed=out>|,3,-5
far:+ <owed>|8,-4,-7
far:+ <paperwork=invoice>|-5,5
far:+ <paperwork=quote>|-11,10
far:+ <paperwork>|-18,17,3
far:+ <pause>|5,-3,-5
far:+ <period=days>|-9,10,-1
far:+ <period=months>|-7,9,-2
far:+ <period=weeks>|,2
far:+ <period=years>|,2,-2
far:+ <period>|-7,11,-6
far:+ <person>|-6,-4,13
far:+ <place>|1,,-1
far:+ <plain>|-10,9,-1
far:+ <possessive>|-5,4
far:+ <price>|9,-6,-7
far:+ <pronoun=thing>|3,,-5
far:+ <pronoun>|3,,-8
far:+ <read>|-2,8,-7
far:+ <receive=perhaps>|4,-5
far:+ <receive=surely>|8,-6,-4
far:+ <receive>|9,-9
far:+ <repay>|9,-4,-4
far:+ <seconds=1>|2,-2
far:+ <seconds=3600>|-5,6
far:+ <seconds=60>|5,-4
far:+ <seconds>|-4,4
far:+ <self>|1,-2,3
far:+ <shop=drinks>|-5,5
far:+ <shop=family>|5,-5
far:+ <shop=groceries>|,-2,3
far:+ <shop=home>|,3,-3
far:+ <shop=lodging>|8,-8
far:+ <shop=presents>|-7,7
far:+ <shop=school>|8,-9
far:+ <shop=shopping>|11,-10
far:+ <shop=software>|6,-6
far:+ <shop=travel>|-5,6
far:+ <shop=vehicle>|-3,4
far:+ <shop>|-1,3,-2
far:+ <slimming>|8,-8
far:+ <spectator>|-6,7
far:+ <spend=bought>|8,-7
far:+ <spend=handed>|-2,3,-3
far:+ <spend=paid>|5,-6,1
far:+ <spend=returned>|8,-7
far:+ <spend>|9,-9,1
far:+ <sport>|6,-6
far:+ <stop>|1,1,-3
far:+ <take>|8,-6,-3
far:+ <task>|-2,3,-2
far:+ <tense=none>|-3,8,-6
far:+ <tense=past>|7,-8,5
far:+ <tense>|5,-6,1
far:+ <thirdPerson>|6,-3
far:+ <times>|-2,1,2
far:+ <to>|2,1,-4
far:+ <toMe>|,4,-4
far:+ <total>|20,-19,-4
far:+ <training=1>|,-3,2
far:+ <training=2>|-8,8
far:+ <training>|-3,2
far:+ <transfer=deposit>|7,-7
far:+ <transfer=withdraw>|-6,6
far:+ <transfer>|3,-3
far:+ <unit>|13,-10,-8
far:+ <unlisted=infinitive>|-5,6
far:+ <unlisted=participle>|3,-4
far:+ <unlisted=past>|7,-7
far:+ <unlisted=word>|-8,7,-3
far:+ <unspent=perhaps>|-4,5,-3
far:+ <unspent=surely>|-5,7,-3
far:+ <unspent>|-4,7,-5
far:+ <wallet=account>|-11,12,-2
far:+ <wallet=card>|-6,7
far:+ <wallet=cash>|7,-7
far:+ <wallet=savings>|-7,8,-2
far:+ <wallet>|-8,10,-4
far:+ <weekday>|-16,18,-3
far:+ <which=last>|-8,8
far:+ <which>|-12,12
far:+ <with>|4,-4
far:+ <work=1>|-9,10,-1
far:+ <work=2>|5,-7,2
far:+ <work=3>|,2
far:+ <work>|-7,9,-5
far:+ ^|2,2,-4
far:+ altri|9,-9
far:+ al|,-1,2
far:+ and|5,-5
far:+ anyway|-9,9
far:+ atm|,3
far:+ at|8,-8
far:+ a|-1,2,-3
far:+ bank|-3,3
far:+ before|-6,6
far:+ bought|8,-8
far:+ by|-5,6
far:+ change|-13,13
far:+ che|-4,5
far:+ col|7,-7
far:+ come|-4,4
far:+ conto|-6,6
far:+ con|-6,6
far:+ da_pagare|3,,-2
far:+ dal|-4
far:+ dati|5,-5
far:+ days|-10,10
far:+ da|-2,-2,6
far:+ della|,-5,4
far:+ del|-11,11
far:+ devo|10,-10
far:+ discount|6,-6
far:+ di|2,-1
far:+ due|6,-6
far:+ each|17,-16
far:+ entro|4,-2,-2
far:+ e|-1,3,-4
far:+ fatto|,-6
far:+ fine|6,-6
far:+ for|,,2
far:+ from|2,-2
far:+ giorni|-5,5
far:+ got|8,-6,-4
far:+ go|-10,10
far:+ had|-6,6
far:+ have|,-5
far:+ ha|10,-8
far:+ him|-5,5
far:+ ho|4,-4
far:+ il|4,-3,-2
far:+ in_tutto|13,-11
far:+ in|-4,4
far:+ io|13,-12
far:+ is|4,-4
far:+ it|,,-2
far:+ i|-4,2,3
far:+ last|-7,7
far:+ late|-6,6
far:+ la|,2,-2
far:+ left|-21,21
far:+ libretto|-3,3
far:+ like|-7,7
far:+ lo|5,-5
far:+ me|,-3,2
far:+ mia|7,-7
far:+ mio|,2,-2
far:+ months|-9,9
far:+ my|-6,,5
far:+ nd|,4
far:+ ne|10,-10
far:+ night|17,-17
far:+ non|,3
far:+ not|-7,8
far:+ no|-9,5
far:+ off|-5,5
far:+ of|4,-2,-2
far:+ only|7,-6
far:+ on|-6,6,1
far:+ own|-4,4
far:+ pagata|4,-6,3
far:+ pagati|,-5,6
far:+ pagato|7,-5,-4
far:+ paid|9,-11,4
far:+ payment|-10,10
far:+ per|-2,,5
far:+ resto|-6,6
far:+ ricevuti|6,-6
far:+ savings|-4,5
far:+ sconto|9,-6
far:+ solo|,5
far:+ so|12,-12
far:+ still|-4,5
far:+ subito|,5,-5
far:+ sul|8,-8
far:+ s|-6,7
far:+ them|,,-4
far:+ the|-3,2,2
far:+ things|-7,7
far:+ th|-4,5
far:+ totale|9,-9
far:+ total|16,-16
far:+ to|-5,5
far:+ una|5,-5
far:+ un|-7,7
far:+ up|6,-6
far:+ week|,3
far:+ yet|-5,7
far:- #|-14,-5,13
far:- %37|-5,6
far:- '|-2,-3,5
far:- (|-7,9
far:- +|-3,4
far:- ,|,-2,1
far:- -|,6,-6
far:- .|-6,4
far:- /|-5,7
far:- :|-3,-1,4
far:- <about>|2,5,-13
far:- <ambiguous>|-1,8,-11
far:- <and>|-8,10,-4
far:- <arrival>|9,-9
far:- <article=definite>|-1,6,-9
far:- <article=indefinite>|-4,17,-19
far:- <article>|2,6,-17
far:- <asideNext>|-11,15,-7
far:- <asidePrevious>|10,-9
far:- <at>|2,5,-9
far:- <auxiliary>|3,4,-10
far:- <beforeCents>|-5,8,-4
far:- <bill>|-1,3,-3
far:- <client>|-5,1,4
far:- <clock>|3,1,-6
far:- <copula>|1,-2
far:- <correction=perhaps>|-10,11
far:- <correction>|-13,13
far:- <currencyLetter>|-4,4
far:- <day=-1>|-6,6
far:- <day>|-5,6,-1
far:- <deadline=by>|4,-3
far:- <deadline=due>|-4,6
far:- <deadline>|5,-4,-2
far:- <dealing>|-4,-3,6
far:- <declares=goals>|2
far:- <declares>|6,-4,-3
far:- <destined=courses>|7,-6
far:- <destined=pets>|-2,4,-2
far:- <destined=vehicle>|-5,8,-4
far:- <destined=vet>|-3,3
far:- <destined=work>|4,-5
far:- <destined>|3,-1,-2
far:- <dimension>|-10,10
far:- <each>|,-8,9
far:- <every>|-8,-5,14
far:- <expense=beauty>|3,4,-9
far:- <expense=bills>|2
far:- <expense=books>|7,-7
far:- <expense=charity>|-5,5
far:- <expense=childcare>|4,-7,3
far:- <expense=clothes>|1,-4,4
far:- <expense=coffee>|-4,3
far:- <expense=courses>|9,-8
far:- <expense=dentist>|-7,4,3
far:- <expense=drinks>|-4,,5
far:- <expense=electricity>|,3
far:- <expense=electronics>|,7,-10
far:- <expense=events>|-3,-6,12
far:- <expense=family>|-4,7,-6
far:- <expense=fees>|7,-8
far:- <expense=flights>|,2
far:- <expense=fuel>|20,-9,-15
far:- <expense=furniture>|5,3,-10
far:- <expense=games>|3,,-3
far:- <expense=garden>|-8,8,-2
far:- <expense=groceries>|-23,12,10
far:- <expense=hair>|8,-5,-5
far:- <expense=health>|-4,5,-2
far:- <expense=heating>|4,-10,8
far:- <expense=hobbies>|-12,10
far:- <expense=household>|,-5,8
far:- <expense=insurance>|7,-5,-3
far:- <expense=lodging>|-10,2,8
far:- <expense=materials>|-11,5,7
far:- <expense=mortgage>|-5,5
far:- <expense=other>|6,-6
far:- <expense=parking>|-5,5
far:- <expense=petfood>|-4,4
far:- <expense=pets>|2,-4,3
far:- <expense=pharmacy>|-3,5
far:- <expense=phone>|5,-4
far:- <expense=presents>|-3,-3,7
far:- <expense=rent>|-3,,4
far:- <expense=repairs>|-1,,2
far:- <expense=restaurant>|1,-2
far:- <expense=school>|-6,3,4
far:- <expense=shopping>|,,-2
far:- <expense=snacks>|-11,9
far:- <expense=software>|,-4,5
far:- <expense=sport>|5,-3,-3
far:- <expense=streaming>|-3,5,-3
far:- <expense=taxes>|2,-4,3
far:- <expense=taxi>|2,2,-6
far:- <expense=therapy>|-3,,3
far:- <expense=toiletries>|-5,5
far:- <expense=tolls>|,4,-3
far:- <expense=tools>|4,-3
far:- <expense=transit>|-5,8,-3
far:- <expense=travel>|-5,4
far:- <expense=vehicle>|,3,-5
far:- <expense=vet>|-4,5
far:- <expense=work>|-3,-2,6
far:- <expense>|-1,3,-3
far:- <filler>|-5,11,-9
far:- <for>|7,-1,-7
far:- <fraction=0.5>|7,-6
far:- <fraction>|4,-3,-3
far:- <from>|-2,9,-10
far:- <gaining=made>|4,-2,-3
far:- <gaining=won>|9,-5,-4
far:- <gaining>|11,-6,-7
far:- <generic>|,-6,9
far:- <give>|6,-4,-2
far:- <goals>|4,-3
far:- <heading=goals>|9,-7,-3
far:- <heading=note>|,8,-6
far:- <heading>|6,3,-12
far:- <health=1>|-7,5
far:- <health=2>|-5,10,-6
far:- <health>|-8,11,-4
far:- <healthKind=medicine>|,1
far:- <healthKind=visit>|,-5,8
far:- <healthKind>|-2,-1,5
far:- <hence>|13,-9,-7
far:- <hour=1>|,10,-9
far:- <hour>|,12,-11
far:- <in>|,-2,4
far:- <income=investments>|-7,7
far:- <income=other>|6,-4,-3
far:- <income=pension>|2,,-2
far:- <income=refund>|7,-18,11
far:- <income=salary>|-4,3,2
far:- <income=sales>|-3,10,-10
far:- <income=tips>|-4,5
far:- <income=work>|-5,5
far:- <income>|4,1,-5
far:- <intention=5>|4,,-5
far:- <intention=6>|-2,3
far:- <intention>|3,1,-6
far:- <kilos=1>|,-3,4
far:- <kilos>|,-2,2
far:- <label>|-2,3,-2
far:- <life=1>|2,3,-6
far:- <life=2>|-5,,7
far:- <life=3>|2,-2
far:- <life>|-4,1,4
far:- <listed=future>|-4,7,-3
far:- <listed=infinitive>|7,-11,8
far:- <listed=participle>|5,-2,-7
far:- <listed=past>|-2,4,-3
far:- <listed=word>|1,3,-3
far:- <maybeCurrency=ALL>|,3
far:- <maybeCurrency=EUR>|1,4,-6
far:- <maybeCurrency>|-2,6,-6
far:- <metres=1000>|-6,6
far:- <metres=1>|-4,11,-8
far:- <metres>|,6,-8
far:- <modal>|2,,-2
far:- <money=2>|9,-5,-8
far:- <money>|10,-4,-14
far:- <month>|10,-9
far:- <mood=0>|-2,3
far:- <mood>|-4,6,-3
far:- <negation>|-4,8,-7
far:- <note=1>|,-3,4
far:- <note=2>|-2,2
far:- <note>|-4,6,-2
far:- <of>|-3,-4,9
far:- <offer>|3,,-4
far:- <on>|6,-1,-9
far:- <ordinal>|,-2
far:- <ordinalSuffix>|-2,5,-3
far:- <outcome=better>|-3,,3
far:- <outcome>|2,-4
far:- <over>|5,1,-10
far:- <owed=either>|6,-4,-2
far:- <owed=in>|14,-11,-8
far:- <owed=out>|-2,-2,5
far:- <owed>|11,-15,4
far:- <paperwork=invoice>|-5,6,-2
far:- <paperwork=quote>|-3,7,-5
far:- <paperwork>|-8,15,-11
far:- <pause>|-2,1,-2
far:- <payer>|3,2,-8
far:- <period=days>|-7,9,-4
far:- <period=months>|,5,-4
far:- <period=weeks>|-6,8
far:- <period=years>|3
far:- <period>|-4,9,-11
far:- <person>|-8,4,4
far:- <place>|1,-2,-1
far:- <plain>|3,-1,-4
far:- <possessive>|2,-4,3
far:- <price>|6,-4,-5
far:- <pronoun=thing>|-3,,4
far:- <pronoun>|2,-4
far:- <read>|1,4,-6
far:- <receive=perhaps>|6,-6
far:- <receive=surely>|-1,2,-3
far:- <receive>|2,-1,-3
far:- <repay>|10,-9
far:- <rescheduled>|7,-7
far:- <secondHand>|,7,-10
far:- <seconds=1>|-7,10,-3
far:- <seconds=3600>|-3,,4
far:- <seconds=60>|-5,3
far:- <seconds>|-10,1,5
far:- <self>|3,-3
far:- <sets>|-3,6,-3
far:- <shop=bills>|-3,6,-4
far:- <shop=books>|,4
far:- <shop=clothes>|6,-6,2
far:- <shop=coffee>|2
far:- <shop=doctor>|,-5,5
far:- <shop=drinks>|-12,8,5
far:- <shop=electronics>|,7,-8
far:- <shop=events>|7,-17,10
far:- <shop=family>|-3,,3
far:- <shop=flights>|,3
far:- <shop=fuel>|6,-5
far:- <shop=furniture>|-5,6
far:- <shop=games>|,7,-9
far:- <shop=groceries>|6,-9,4
far:- <shop=home>|9,-7,-2
far:- <shop=household>|-3,5
far:- <shop=lodging>|-4,5
far:- <shop=materials>|-5,,4
far:- <shop=other>|-7,7
far:- <shop=pets>|,3
far:- <shop=phone>|-3,4
far:- <shop=presents>|,8,-10
far:- <shop=school>|-6,8,-2
far:- <shop=sport>|4,-4
far:- <shop=takeaway>|-5,8,-4
far:- <shop=taxi>|-5,6
far:- <shop=transit>|-5,5
far:- <shop=travel>|-3,4
far:- <shop=vehicle>|-8,14,-7
far:- <shop=work>|-4,-5,9
far:- <shop>|1,2,-4
far:- <spend=bought>|-16,4,8
far:- <spend=handed>|6,-7,1
far:- <spend=paid>|,-1,3
far:- <spend=returned>|8,-6
far:- <spend>|3,-3
far:- <sport>|,2
far:- <stop>|2,4,-10
far:- <stranger>|-3
far:- <take>|3,-3
far:- <task>|-4,4
far:- <tense=future>|1,,-3
far:- <tense=none>|,-2,4
far:- <tense=past>|1,-6,6
far:- <tense>|-1,,1
far:- <thirdPerson>|7,-7
far:- <times>|2,1,-3
far:- <to>|6,-4,-2
far:- <toMe=after>|-7,,7
far:- <toMe=before>|,1
far:- <toMe>|-5,,6
far:- <total>|3
far:- <training=1>|3,-4
far:- <training=2>|-9,8
far:- <training>|-4,3,1
far:- <transfer=deposit>|-5,6,-2
far:- <transfer=internal>|7,-7
far:- <transfer=move>|6,-6
far:- <transfer=withdraw>|11,-9,-3
far:- <transfer>|13,-9,-8
far:- <unit>|-4,8,-8
far:- <unlisted=infinitive>|-6,7
far:- <unlisted=participle>|,-3,3
far:- <unlisted=past>|-8,10,-5
far:- <unlisted=word>|1,3,-7
far:- <unspent=perhaps>|-4,9,-7
far:- <unspent=surely>|-3,6,-3
far:- <unspent>|-4,12,-11
far:- <wallet=account>|3,-3,-2
far:- <wallet=card>|-2
far:- <wallet=savings>|8,-6
far:- <wallet>|6,-6
far:- <weekday>|-7,4,3
far:- <which=next>|7,-7
far:- <which>|5,-6
far:- <with>|-7,11,-6
far:- <work=0.8>|6,-6
far:- <work=1>|,-4,8
far:- <work=2.5>|-7,3,4
far:- <work=2>|4,-5,2
far:- <work=3>|-8,9,-2
far:- <work>|-5,,6
far:- ^|-3,3
far:- ad|7,-7
far:- ai|,-5,5
far:- alle|5,,-4
far:- al|-3,3
far:- ancora|-4,5
far:- and|-11,14,-6
far:- anni|,4
far:- at|6,-2,-5
far:- a|5,-2,-3
far:- back|4,-8,6
far:- bank|13,-6,-10
far:- bought|-10,9,2
far:- but|-3,4
far:- by|5,-5
far:- came_in|8,-5,-5
far:- came|5,-5
far:- card|-5,6
far:- ceduto|,6,-7
far:- charged|-6,,4
far:- che|3,-3
far:- col|-6,7
far:- comprato|-2,6,-4
far:- contanti|-5,5
far:- conto|5,-2,-3
far:- con|-4,9,-6
far:- cost|5,-5
far:- dal|-4,4
far:- dati|9,-9
far:- dato|10,-9
far:- da|-6,13,-10
far:- dei|-4,5
far:- della|,,-2
far:- delle|,3
far:- del|-7,10,-3
far:- di|3,-5,2
far:- dopo|-3,4
far:- d|-5,,5
far:- each|-6,-7,13
far:- entrato|-4,4
far:- e|,4,-5
far:- fatto|4,-2,-3
far:- first|5,-7
far:- for|5,-1,-7
far:- from|3,-2,-2
far:- ft|7,-6
far:- gave|-9,,10
far:- giorni|,4
far:- giroconto|7,-7
far:- got|-8,2,7
far:- had|8,-6,-2
far:- handed|5,,-10
far:- hasnt|-4,5
far:- has|,3
far:- ha|4,-4
far:- ho|-1,5,-7
far:- h|,5,-6
far:- il|-3,6,-5
far:- incasso|-8,8
far:- it|-6,,7
far:- i|,-4,5
far:- lasciato|9,-7
far:- la|10,-1,-15
far:- le|-8,6,3
far:- litri|-4,,4
far:- lo|5,-4
far:- l|-3,6,-6
far:- ma|-5,6
far:- messo|5
far:- metri|,5
far:- me|4,-5
far:- mi_ha|-2,2
far:- mia|4,-4
far:- mio|3,-6,6
far:- mi|-4,5,-2
far:- mm|,6,-5
far:- moved|8,-8
far:- my|-4,-2,7
far:- m|-4,6
far:- next|7,-7
far:- ne|-6,7
far:- non|-8,13,-6
far:- no|-14,14
far:- off|8,-7
far:- of|-9,-1,12
far:- only|7,-7
far:- on|5,-6,2
far:- our|-5,6
far:- over|,11,-9
far:- owe_me|11,-11
far:- owe|,-7,7
far:- pagata|,4,-3
far:- pagato|-4,5
far:- paid|3,-7,6
far:- pay|6,-4,-3
far:- per|4,-5,3
far:- prelevati|9,-9
far:- presa|-6,8
far:- presi|8,-8
far:- preso|3,-5,3
far:- put|4
far:- received|6,-6
far:- refunded|-7,-12,14
far:- renewed|6,-5
far:- reso|6,-5
far:- ricarica|12,-12
far:- ricevuta|6,-6
far:- rinnovato|,3
far:- ritirati|8,-7
far:- savings|4,-4
far:- scade|,7
far:- sent|-10,-7,12
far:- serie|,8,-7
far:- sold|-6,10,-7
far:- sono|-3,4
far:- so|-2,4,-3
far:- still|,2
far:- sulla|7,-6
far:- sul|8,-6,-4
far:- su|,-4,3
far:- s|-5,7,-2
far:- that|5,-5
far:- they|,,3
far:- the|-1,,3
far:- took|10,-6,-5
far:- topped_up|-7,7
far:- to|4,,-7
far:- una|-3,12,-10
far:- un|-12,23,-16
far:- up|-6,8
far:- us|-9,,8
far:- venduta|,7,-10
far:- vendute|,,6
far:- venduti|,-6,6
far:- venduto|4,6,-11
far:- versato|-6,7
far:- visto|-5,9,-5
far:- voglio|,4
far:- waiting_on|9,-9
far:- was|-4,5,-3
far:- week|,4
far:- were|3
far:- with|,4,-4
far:- w|,4
far:- x|-3,7,-5
far:- yet|6
found:-2 then al_litro|9
found:0 then +|-11,11
found:0 then ,|,5,-4
found:0 then .|7,,-13
found:0 then <bill>|11,-9
found:0 then <expense>|17,-20,3
found:0 then <label>|9,-9
found:0 then <listed=participle>|7,-6
found:0 then <listed=past>|-10,,12
found:0 then <listed=word>|20,-38,10
found:0 then <mood>|,-16,13
found:0 then <price>|11,-9
found:0 then <shop>|-3,,5
found:0 then <unlisted=word>|19,-39,11
found:0 then <work>|,-12,17
found:0 then ^|-2,-23,20
found:0 then and|-7,7
found:0 then at|23,-23
found:0 then a|7,-7
found:0 then da|10,-9
found:0 then each|5,,-4
found:0 then e|-10,10
found:0 then for|20,-19
found:0 then in|12,-11
found:0 then night|,-15,18
found:0 then of|-5,4
found:1 then ,|-7,5,5
found:1 then <expense>|-6,7,-6
found:1 then <listed=word>|3
found:1 then <paperwork>|12,-12
found:1 then <price>|8,-7
found:1 then <shop>|9,-8
found:1 then <unlisted=word>|-2,3
found:1 then <work>|11,-11
found:1 then ^|3,4,-9
found:1 then al|-10,10
found:1 then at|12,-12
found:1 then a|6,-6
found:1 then da|-6,6
found:1 then each|-7,-7,13
found:1 then e|-5,,5
found:1 then for|-5,6
found:1 then of|22,-22
found:1 then pagata|13,-14
found:1 then things|8,-5
found:1 then to|7,-7
found:1 then was|9,-9
found:10 then ^|14,-14
found:2 then "|7,-7
found:2 then +|-12,13
found:2 then ,|-7,4,10
found:2 then .|10,-9
found:2 then <expense>|-7,9,-4
found:2 then <income>|-7,8
found:2 then <label>|8,-7
found:2 then <mood>|-9,10
found:2 then <price>|4
found:2 then <shop>|2
found:2 then <unlisted=word>|-12,13,-2
found:2 then <work>|5,-4
found:2 then ^|1,3,-11
found:2 then a_testa|-19,8,10
found:2 then and|-16,16
found:2 then at|-10,10
found:2 then a|-4,5
found:2 then back|-5,6
found:2 then cad|,-10,10
found:2 then con|9,-9
found:2 then da_pagare|14,-13
found:2 then da|12,-12
found:2 then each|,-14,14
found:2 then e|,3,-3
found:2 then for|3,-3,-2
found:2 then il|,10
found:2 then on|11,-11
found:2 then reduced_from|-12,12
found:2 then was|11,-11
found:3 then ,|-5,2,2
found:3 then .|,,-6
found:3 then <bill>|-12,12
found:3 then <expense>|-8,8
found:3 then <listed=past>|10,-10
found:3 then <listed=word>|,5,-12
found:3 then <money>|,7
found:3 then <price>|10,-10
found:3 then <read>|-14,11,4
found:3 then <shop>|-4,5
found:3 then <unlisted=participle>|8,-8
found:3 then <unlisted=word>|,,-7
found:3 then ^|-14,13
found:3 then alla|-6,6
found:3 then al|-5,7
found:3 then at|-9,9
found:3 then a|6,,-5
found:3 then del|10,-10
found:3 then di|-4,5
found:3 then each|6,-15,4
found:3 then e|-3,3
found:3 then for|7,-6,-3
found:3 then from|-6,6
found:3 then in_tutto|-6,7
found:3 then into|-5,5
found:3 then in|,,-4
found:3 then la|11
found:3 then now|9,-9
found:3 then of|-6,6
found:3 then paid|-5,7
found:3 then per|14,-13
found:3 then piu|4,-4
found:3 then plus|-14,14
found:3 then refunded|-9,9
found:3 then so|-10,10
found:3 then total|,8
found:3 then unpaid|-8,9
found:3 then was|-15,15
found:4 then +|-11,11
found:4 then ,|-4,6,-5
found:4 then .|-10,10
found:4 then <expense>|21,-20
found:4 then <income>|,5
found:4 then <listed=word>|-4,4
found:4 then <price>|13,-13
found:4 then <read>|-7,7
found:4 then <unlisted=participle>|10,-9
found:4 then <work>|,4,-6
found:4 then ^|-7,18,-22
found:4 then al|-4,5
found:4 then and|-7,7
found:4 then but|7,-7
found:4 then da_pagare|-4,5
found:4 then dato|12,-12
found:4 then da|-7,8
found:4 then dei|-10,10
found:4 then di|-7,8
found:4 then due|-8,8
found:4 then each|-6,-9,12
found:4 then entro|-5,5
found:4 then e|-8,8
found:4 then for|-4,5
found:4 then from|-4,4
found:4 then g|14,-14
found:4 then off|-6,7
found:4 then of|-17,18
found:4 then on|,3
found:4 then out_of|-5,5
found:4 then pagata|-11,11
found:4 then pagato|-4,5
found:4 then per|-5,5
found:4 then presa|8,-8
found:4 then sul|-5,5
found:4 then to|-5,5
found:5 then #|10,-10
found:5 then ,|,3,-6
found:5 then .|7,-7
found:5 then <expense>|10,-10
found:5 then <listed=word>|18,-17
found:5 then <paperwork>|-9,9
found:5 then <unlisted=word>|3
found:5 then ^|-6,18,-29
found:5 then al|12,-12
found:5 then ancora|-6,6
found:5 then and|-7,7
found:5 then at|-4,4
found:5 then a|6,-6
found:5 then con|,8
found:5 then da_pagare|-8,9
found:5 then da|6
found:5 then del|-7,7
found:5 then di|-8,9
found:5 then entro|-3,3
found:5 then for|-20,20
found:5 then from|-4,4
found:5 then in|9,-9
found:5 then i|5,-5
found:5 then of|-5,5
found:5 then pagata|-7,7
found:5 then paid|-3,3
found:5 then preso|-12,12
found:5 then su|-4,5
found:5 then to|-5,6
found:5 then up|-10,10
found:6 then ,|11,-8,-6
found:6 then :|9,-9
found:6 then <expense>|-7,7
found:6 then <listed=word>|14,-10,-5
found:6 then <price>|8,-8
found:6 then <unlisted=word>|10,-9
found:6 then ^|6,,-20
found:6 then at|-7,8
found:6 then dei|11,-11
found:6 then for|-14,15
found:6 then received|-9,9
found:6 then su|-9,9
found:7 then ,|22,-18,-4
found:7 then <paperwork>|8,-8
found:7 then ^|-2,10,-11
found:7 then for|-7,7
found:8 then <unlisted=word>|12,-12
found:8 then for|-5,5
found:9 then ^|8,-7
found:after # #|11,-11
found:after # ,|-3,4
found:after # <expense>|10,-6
found:after # <healthKind>|-10,13
found:after # <listed=word>|-4
found:after # <person>|,-8,8
found:after # <unlisted=word>|-4,5
found:after # anni|-5,6
found:after # at|,-9,9
found:after # a|,,6
found:after # cm|,3
found:after # days|-4,6,-3
found:after # da|-6,6
found:after # for|-5,6
found:after # gb|,4
found:after # giorni|,8,-6
found:after # kg|,5,-3
found:after # litri|,,-3
found:after # l|,,-6
found:after # mesi|-3,6,-3
found:after # metri|-6,7
found:after # mg|11,-10
found:after # m|,6
found:after # pezzi|,5,-4
found:after # x|,-18,18
found:after + <expense>|-6,12,-6
found:after + <unlisted=word>|-5,5
found:after , <bill>|11,-11
found:after , <expense>|-19,20
found:after , <healthKind>|-7,7
found:after , <income>|-11,11
found:after , <listed=word>|5,-5
found:after , <read>|-11,11
found:after , <shop>|-16,16
found:after , <unlisted=word>|-7,7
found:after , <work>|-5,5
found:after , asking|9,-9
found:after , da|7,-7
found:after , down_from|14,-14
found:after , got|11,-11
found:after , incassati|-5,6
found:after , io|-10,10
found:after , la_mia_parte|-7,7
found:after , normally|14,-14
found:after , pagati|-7,7
found:after , pagato|6,-6
found:after , paid|-10,10
found:after , reduced_from|9,-9
found:after , resto|12,-12
found:after , ricevuti|-8,8
found:after , ridati|-7,7
found:after , total|-5,6
found:after , usually|12,-12
found:after , was|20,-20
found:after , were|11,-11
found:after : <unlisted=word>|10,-10
found:after : <work>|-14,14
found:after <bill> <expense>|4,-4
found:after <bill> <listed=word>|-7,8
found:after <bill> <shop>|-6,6
found:after <bill> <unlisted=word>|5,-5
found:after <bill> by|-16,16
found:after <bill> da|-6,7
found:after <bill> for|8,-8
found:after <bill> of|-13,14
found:after <bill> paid|,2
found:after <expense> ,|9,-2,-12
found:after <expense> :|3,,-3
found:after <expense> <bill>|,4,-4
found:after <expense> <expense>|-1
found:after <expense> <listed=past>|9,-8
found:after <expense> <listed=word>|-8,13,-10
found:after <expense> <money>|-3,4
found:after <expense> <price>|19,-18
found:after <expense> <read>|-3,5
found:after <expense> <shop>|-8,9,-3
found:after <expense> <task>|,6
found:after <expense> <unlisted=past>|10,-9
found:after <expense> <unlisted=word>|2,3,-14
found:after <expense> <work>|-2,5,-6
found:after <expense> @|,-12,12
found:after <expense> at|-8,-10,14
found:after <expense> a|-18,-23,33
found:after <expense> came_to|-5,7,-3
found:after <expense> da|2,-7,4
found:after <expense> del|13,-12
found:after <expense> e|9,,-13
found:after <expense> for|,20,-30
found:after <expense> in|-6,6
found:after <expense> is|-8,8
found:after <expense> paid|,2
found:after <expense> per|4,,-9
found:after <expense> refunded|18,-18
found:after <expense> s|-5,5
found:after <expense> took|,4
found:after <expense> was|-2,,4
found:after <expense> were|-10,4,4
found:after <expense> with|-6,7
found:after <healthKind> ,|-6,6
found:after <healthKind> a|,,9
found:after <healthKind> was|5
found:after <income> ,|12,-12
found:after <income> <income>|11,-11
found:after <income> <shop>|6,-6
found:after <income> arrivato|-7,7
found:after <income> del|8,-8
found:after <income> for|17,-17
found:after <income> in|-8,10,-3
found:after <income> my|-6,6
found:after <income> of|-19,20
found:after <label> #|-12,14,-3
found:after <label> .|10,-10
found:after <listed=infinitive> a|,8,-8
found:after <listed=participle> <unlisted=word>|16,-16
found:after <listed=participle> da|,,6
found:after <listed=past> at|,7,-6
found:after <listed=past> a|10,-9
found:after <listed=past> for|,6
found:after <listed=past> to|-12,12
found:after <listed=word> ,|2,-3
found:after <listed=word> :|4,-3
found:after <listed=word> <bill>|,4
found:after <listed=word> <expense>|2,6,-7
found:after <listed=word> <listed=word>|-12,10
found:after <listed=word> <price>|,5
found:after <listed=word> <shop>|-13,25,-12
found:after <listed=word> <unlisted=word>|-6,11,-7
found:after <listed=word> <work>|-5,5
found:after <listed=word> at|-3,-14,15
found:after <listed=word> a|-10,-4,15
found:after <listed=word> back|11,-11
found:after <listed=word> da|,-13,14
found:after <listed=word> di|13,-13
found:after <listed=word> e|,9,-8
found:after <listed=word> for|-7,13,-9
found:after <listed=word> of|5
found:after <listed=word> per|,5
found:after <listed=word> price|17,-17
found:after <money> a|,9
found:after <money> di|-10,10
found:after <money> of|-9,9
found:after <mood> <expense>|-8,8
found:after <paperwork> <unlisted=word>|-7,8
found:after <paperwork> da|-15,22,-11
found:after <paperwork> di|-2,3
found:after <paperwork> of|-3,3
found:after <payer> <expense>|10,-10
found:after <payer> paid|-10,10
found:after <person> ,|10,-9
found:after <person> <expense>|-7,7
found:after <person> <label>|12,-12
found:after <person> at|,17,-17
found:after <person> for|,,5
found:after <person> owes_me|,3
found:after <price> +|-7,10,-4
found:after <price> ,|-3,4,-3
found:after <price> :|-6,6
found:after <price> <bill>|-5,5
found:after <price> <expense>|-26,24,-1
found:after <price> <healthKind>|-5,7
found:after <price> <income>|-6,7
found:after <price> <label>|-14,13
found:after <price> <listed=participle>|-6,10
found:after <price> <listed=word>|-11,15,-10
found:after <price> <person>|,,6
found:after <price> <price>|13,-13
found:after <price> <shop>|-5,4,-4
found:after <price> <unlisted=participle>|-13,14
found:after <price> <unlisted=word>|2,3,-14
found:after <price> <work>|-14,6,3
found:after <price> @|,-10,12
found:after <price> after|9,-9
found:after <price> and|11,-10
found:after <price> anziche|11,-9
found:after <price> at|-5,-21,17
found:after <price> a|-13,12
found:after <price> dato|10,-9
found:after <price> da|-3,-6,11
found:after <price> dei|17,-16
found:after <price> di|9,-8
found:after <price> down_from|10,-10
found:after <price> e|,-14,12
found:after <price> for|-2,-2,3
found:after <price> from|8,-8
found:after <price> g|-6,6
found:after <price> instead_of|15,-14
found:after <price> invece_di|12,-12
found:after <price> in|14,-11,-4
found:after <price> now|-7,8
found:after <price> out_of|9
found:after <price> paid|-5
found:after <price> per|10
found:after <price> piu|-12,18,-8
found:after <price> plus|-15,18,-5
found:after <price> pomeriggio|,9
found:after <price> su|12,-11
found:after <price> to|10,,-6
found:after <price> was|6,-4
found:after <read> ,|1,2,-4
found:after <read> <expense>|-3,4
found:after <read> <read>|-2,9,-9
found:after <read> <unlisted=word>|-7,7
found:after <read> at|,-13,13
found:after <read> a|,-13,14
found:after <read> was|-12,14
found:after <shop> %215|,-11,12
found:after <shop> ,|5,-3,-3
found:after <shop> <bill>|-11,12
found:after <shop> <expense>|-10,13,-5
found:after <shop> <income>|,4
found:after <shop> <listed=word>|16,-14,-3
found:after <shop> <price>|-5,6
found:after <shop> <unlisted=word>|-6,8,-3
found:after <shop> <work>|6,-5
found:after <shop> at|-8,11,-5
found:after <shop> a|-6,-5,8
found:after <shop> came_to|-5,5
found:after <shop> da|6,-14,9
found:after <shop> for|3,,-5
found:after <shop> owes_me|-10,10
found:after <shop> pagata|9,-9
found:after <shop> paid|10,-10
found:after <shop> was|-12,13
found:after <sport> da|,-15,9
found:after <unlisted=participle> a|-10,12,-9
found:after <unlisted=word> ,|2,-7,5
found:after <unlisted=word> :|4,-4
found:after <unlisted=word> <expense>|-8,10,-4
found:after <unlisted=word> <income>|-9,11
found:after <unlisted=word> <listed=word>|,6,-10
found:after <unlisted=word> <price>|-11,15,-6
found:after <unlisted=word> <shop>|13,-12
found:after <unlisted=word> <unlisted=participle>|9,-9
found:after <unlisted=word> <unlisted=word>|-16,17,-3
found:after <unlisted=word> <work>|-20,21
found:after <unlisted=word> altri|9
found:after <unlisted=word> at|-6,-6,9
found:after <unlisted=word> a|18,-23,11
found:after <unlisted=word> back|-12,12
found:after <unlisted=word> da|9,-8
found:after <unlisted=word> for|,7,-11
found:after <unlisted=word> mi_deve|,3
found:after <unlisted=word> owes_me|-3,6,-3
found:after <unlisted=word> per|-4,6,-3
found:after <unlisted=word> refunded|-13,14
found:after <unlisted=word> was|-14,15
found:after <work> ,|-11,12
found:after <work> :|-8,8
found:after <work> <expense>|,,-4
found:after <work> <listed=word>|-3,5
found:after <work> <shop>|-8,8
found:after <work> <work>|7,-7
found:after <work> at|,4,-7
found:after <work> a|-6,-8,10
found:after <work> da|5,-4
found:after <work> del|7,-7
found:after <work> for|-6,7
found:after <work> paid|-5,5
found:after <work> per|6,-5
found:after ^ <bill>|-5,8,-4
found:after ^ <expense>|-4,7,-9
found:after ^ <healthKind>|5,-4,-3
found:after ^ <income>|2,-5,4
found:after ^ <label>|8,-8
found:after ^ <listed=past>|4,-4
found:after ^ <listed=word>|2,,-4
found:after ^ <paperwork>|-6,6
found:after ^ <shop>|13,-11,-2
found:after ^ <task>|-11,11
found:after ^ <unlisted=past>|-6,6
found:after ^ <unlisted=word>|-1,2,-3
found:after ^ <work>|20,-20
found:after ^ ^|2,2,-11
found:after ^ dati|-8,8
found:after ^ dei|9,-9
found:after ^ devo|-11,14,-3
found:after ^ drew|-7,7
found:after ^ gave|13,-13
found:after ^ got|-9,9
found:after ^ messi|-4,4
found:after ^ moved|-7,9
found:after ^ obiettivo|-5,6
found:after ^ pagato|13,-13
found:after ^ paid|2,-2
found:after ^ prelevati|-7,7
found:after ^ presi|-7,7
found:after ^ put|-14,14
found:after ^ refunded|11,-11
found:after ^ sold|20,-20
found:after ^ the|12,-12
found:after ^ took|-3,3
found:after ^ vendute|14,-14
found:after ^ venduti|14,-14
found:after ^ voglio|-5,7
found:after ^ want|,4
found:after ^ week|10,-10
found:after ^ won|-6,6
found:after a <expense>|-3,4
found:after a <listed=word>|-4,4
found:after a <payer>|6,-6
found:after a <shop>|-13,13
found:after a <unlisted=word>|-14,15
found:after after a|11,-9
found:after al <unlisted=word>|10,-9
found:after alla <unlisted=word>|13,-13
found:after and <expense>|-7,8
found:after and paid|-4,4
found:after arrived ,|-5,5
found:after balance of|6,-6
found:after bought for|,8
found:after came_in ,|-10,11
found:after charged me|8,-8
found:after cm ,|-8,8
found:after cost me|-6,8
found:after del <expense>|-3,3
found:after del <listed=word>|-5,5
found:after del <unlisted=word>|,4
found:after del <work>|9,-5,-4
found:after di <expense>|6,,-8
found:after di <listed=word>|13,-12
found:after di <unlisted=word>|-3,3
found:after down to|-9,9
found:after e <expense>|-11,13,-3
found:after e <unlisted=word>|-5,5
found:after e <work>|,6
found:after each for|-7,-12,16
found:after fatta a|-11,18,-12
found:after for <expense>|16,-16
found:after for <label>|9,-9
found:after for <listed=word>|11,-11
found:after for <price>|,7
found:after for <unlisted=word>|-10,10
found:after for <work>|10,-9
found:after for a|-9,23,-18
found:after for month|11,-7,-7
found:after for the|-18,7,14
found:after for week|-7,-6,10
found:after for year|12
found:after from <listed=word>|14,-13
found:after gave <unlisted=word>|-9,9
found:after gave me|11,-10
found:after gave us|8,-8
found:after giornate a|,-11,11
found:after giorni a|,-9,9
found:after got my|14,-14
found:after got the|-10,10
found:after have been|8,-8
found:after hit ,|-11,11
found:after ho dato|3,-2
found:after ho messo|-4,4
found:after ho pagato|6,-5
found:after ho speso|-6,,4
found:after i <listed=past>|-20,20
found:after i gave|8,-8
found:after i m|9,-9
found:after i paid|-11,11
found:after il <expense>|-3,4
found:after il <work>|,7
found:after il giorno|5,-5
found:after in <listed=word>|-5,5
found:after in <price>|-8,8
found:after in <shop>|8,-6
found:after in <unlisted=word>|-13,,7
found:after in_vendita a|,12,-12
found:after it for|-8,9
found:after it was|-4,5
found:after kg <expense>|,12,-10
found:after kg a|,-16,16
found:after l <shop>|-6,6
found:after la <expense>|4,-4
found:after la <income>|,4
found:after la <listed=word>|11,-10
found:after la <work>|-12,13
found:after litri a|5,-12,8
found:after lo <income>|-10,10
found:after m_ha ridato|14,-14
found:after me a|,7
found:after me for|11,-10
found:after mi_ha dato|-4,5
found:after mi_hanno dato|,-7,7
found:after mia <person>|10,-7,-4
found:after mio <person>|-11,11
found:after my <person>|-9,11,-2
found:after my_half was|-9,11
found:after ne <unlisted=word>|9,-9
found:after notti a|,-14,14
found:after of <expense>|-10,13,-3
found:after of <unlisted=word>|-8,6
found:after of his|9
found:after of my|8,-7
found:after of the|23,-22,-5
found:after of us|-11,12
found:after off a|16,,-12
found:after off the|7,-6
found:after on <listed=word>|13,-13
found:after on <paperwork>|7,-7
found:after on <read>|-11,11
found:after on a|7
found:after out_of the|8,-6
found:after owe <listed=word>|9,-9
found:after owe <unlisted=word>|-4,5
found:after paid ,|11,-9
found:after paid <unlisted=word>|-14,14
found:after paid me|-3,3
found:after paid my|-8,8
found:after paid the|-7,8
found:after payment for|15,-14
found:after payment of|-6,6
found:after per <unlisted=word>|-7,5,2
found:after pezzi da|-10,,12
found:after pollici a|,11,-11
found:after presa a|,10,-8
found:after preso a|,6
found:after put in|-11,11
found:after renewed at|,10
found:after rivenduto a|,9
found:after s <expense>|,3
found:after sacchi a|,-17,18
found:after savings ,|10,-9
found:after segna <expense>|-8,8
found:after sent <unlisted=word>|13,-13
found:after slipped me|-8,8
found:after sold for|-7,8
found:after sold my|12,-11
found:after sono costate|,-9,9
found:after sono costati|,6,-6
found:after still owe|-10,10
found:after still_owes me|-10,10
found:after sul conto|-6,6
found:after that was|-8,8
found:after the <expense>|-6,,5
found:after the <person>|-5,3
found:after the <shop>|-2,3
found:after the <unlisted=word>|-4,4
found:after the <work>|4
found:after the last|7,-7
found:after the week|-12,13
found:after to <income>|-7,7
found:after to <unlisted=word>|4,-3
found:after to the|15,-15
found:after una a|,8,-7
found:after venduta <expense>|7,-7
found:after venduta a|,9
found:after vendute a|,-14,14
found:after venduto <expense>|-10,10
found:after venduto a|,14,-13
found:after via <unlisted=word>|9,-9
found:after vista a|,8,-6
found:after visto a|-6,13,-9
found:after x #|-5,9,-6
found:after x <unlisted=word>|,3
found:bare -2|12,,-9
found:bare 0|12,-37,33
found:bare 10|15,-15
found:bare 1|10,-5,-12
found:bare 2|-5,4
found:bare 3|-2,7,-10
found:bare 4|-3,10,-23
found:bare 5|2,14,-38
found:bare 6|7,2,-36
found:bare 7|13,-4,-19
found:bare 8|14,-11,-4
found:bare 9|13,-12
found:bare after #|-8,11,-5
found:bare after '|10,-10
found:bare after +|-11,12
found:bare after ,|-2,,-3
found:bare after .|10,-9
found:bare after :|3,-2
found:bare after <bill>|-2,4,-5
found:bare after <expense>|-1,9,-26
found:bare after <healthKind>|7,,-9
found:bare after <income>|-10,11,-2
found:bare after <label>|7,-5,-5
found:bare after <listed=participle>|,3,-6
found:bare after <listed=past>|,,-9
found:bare after <listed=word>|4,4,-26
found:bare after <money>|-15,17,-3
found:bare after <mood>|,,-7
found:bare after <paperwork>|12,-11,-4
found:bare after <person>|-19,26,-11
found:bare after <price>|,,-4
found:bare after <read>|,4,-5
found:bare after <shop>|,2,-9
found:bare after <task>|-14,17,-6
found:bare after <unlisted=participle>|-3,7,-8
found:bare after <unlisted=past>|7,-6
found:bare after <unlisted=word>|,5,-23
found:bare after <work>|7,-4,-6
found:bare after ^|2,,-10
found:bare after after|9,-8
found:bare after all|14,-12
found:bare after and|6,-4,-3
found:bare after anziche|12,-10
found:bare after arrivato|-7,7
found:bare after asked|15,-15
found:bare after asking|9,-9
found:bare after at|-22,-8,24
found:bare after a|-4,-1
found:bare after back|-9,9
found:bare after balance|-6,7
found:bare after been|10,-10
found:bare after before|11,-11
found:bare after bought|7,-7
found:bare after card|-5,5
found:bare after cassa|9,-7
found:bare after charged|-7,7
found:bare after cm|-4,5
found:bare after contanti|-11,11
found:bare after conto|-10,10
found:bare after cost|-4,6
found:bare after dati|-11,12
found:bare after dato|11,-12
found:bare after days|-4
found:bare after day|12,,-7
found:bare after da|,-16,14
found:bare after dei|19,-18
found:bare after della|11,-11
found:bare after del|24,-24
found:bare after devo|-13,14
found:bare after di|3
found:bare after down_from|15,-16
found:bare after drew|-7,7
found:bare after dropped|-12,,12
found:bare after erano|11,-11
found:bare after era|-6,7
found:bare after e|8,-7,-3
found:bare after fatto|-10,10
found:bare after for|-2,-4,5
found:bare after from|20,-19,-4
found:bare after gave|-9,9
found:bare after giorno|9,-9
found:bare after got|,3,-5
found:bare after had|-6,6
found:bare after him|-9,9
found:bare after il|11,-10
found:bare after incassati|-6,7
found:bare after instead_of|10,-10
found:bare after invece_di|10,-10
found:bare after in|8,-4,-7
found:bare after io|-13,13
found:bare after is|-11,12
found:bare after its|-12,12
found:bare after i|8,-8
found:bare after kg|,4
found:bare after lasciato|-6,6
found:bare after last|10,-9
found:bare after left|-6,7
found:bare after le|12,-12
found:bare after like|12,-12
found:bare after made|,4
found:bare after marked_down_from|15,-14
found:bare after mattina|-16,16
found:bare after mese|6,-5
found:bare after messi|-6,6
found:bare after messo|-5,5
found:bare after me|-8,6,3
found:bare after mi_deve|-7,9,-2
found:bare after mio|-5,5
found:bare after month|9,-7,-4
found:bare after moved|-5,6
found:bare after my_share|,7
found:bare after my|5,-3,-4
found:bare after normally|17,-17
found:bare after now|-10,11
found:bare after of|6,,-9
found:bare after ogni|10,-10
found:bare after out_of|10,-10
found:bare after owe_me|-13,13
found:bare after owes_me|-16,18,-2
found:bare after owes_us|-6,6
found:bare after owes|-10,10
found:bare after owe|-13,13
found:bare after pagata|3,,-3
found:bare after pagati|-8,8
found:bare after pagato|13,-12,-3
found:bare after paid_out|-7,7
found:bare after paid|-7,4,4
found:bare after pastiglie|-12,12
found:bare after payed|,5
found:bare after payment|13,-13
found:bare after per|10,-17,8
found:bare after piu|-20,24,-7
found:bare after plus|-13,16,-5
found:bare after prelevati|-7,8
found:bare after presi|-10,10
found:bare after put|-10,10
found:bare after rather_than|12,-11
found:bare after received|-4,5
found:bare after reduced_from|12,-11
found:bare after refunded|4,-3
found:bare after ricevuta|-11,11
found:bare after ricevuti|-8,9
found:bare after ridati|-12,12
found:bare after rrp|15,-15
found:bare after savings|5,-5
found:bare after sent|-3,4
found:bare after sold|12,-13
found:bare after so|-16,16
found:bare after sportello|12,-12
found:bare after still_owes|-5,5
found:bare after sui|8,-8
found:bare after su|16,-16
found:bare after the|-3,-3,8
found:bare after took|-7,8
found:bare after to|,8,-8
found:bare after un|9,-9
found:bare after usually|13,-13
found:bare after venduti|9,-8
found:bare after venduto|,5,-4
found:bare after versati|-10,11
found:bare after vista|-6,7
found:bare after was|5,-3,-5
found:bare after week|8,-8
found:bare after were|24,-22
found:bare after x|,-23,24
found:bare after year|,-10,8
found:bare before #|13,-13
found:bare before %55358%56593|,9
found:bare before +|-15,15
found:bare before ,|,2,-5
found:bare before .|2,9,-19
found:bare before :|12,-12,-3
found:bare before <bill>|,,-3
found:bare before <expense>|3,-3,-1
found:bare before <income>|-9,13,-7
found:bare before <label>|17,-16
found:bare before <listed=participle>|14,-14
found:bare before <listed=past>|,,9
found:bare before <listed=word>|7,-6,-3
found:bare before <money>|-4,7,-4
found:bare before <mood>|,-8,8
found:bare before <paperwork>|8,-7
found:bare before <person>|5,-4
found:bare before <price>|20,-18,-5
found:bare before <read>|-8,10,-2
found:bare before <shop>|3,-2,3
found:bare before <task>|9,-7
found:bare before <unlisted=participle>|13,-12
found:bare before <unlisted=past>|,-5,7
found:bare before <unlisted=word>|4,-5,4
found:bare before <work>|4,-11,12
found:bare before ^|-2,8,-11
found:bare before a plural|10,-2,-32
found:bare before a_notte|-14,12
found:bare before a_piece|,-9
found:bare before a_testa|-13,4,9
found:bare before across|-6,6
found:bare before after|-9,9
found:bare before al_litro|17,-7,-14
found:bare before alla|-5,7
found:bare before all|4
found:bare before al|2,,-3
found:bare before ancora|-9,10
found:bare before and|-10,10
found:bare before anziche|-8,9
found:bare before apiece|,-10,11
found:bare before arrivato|5
found:bare before as|11,-9
found:bare before at|2,,-2
found:bare before a|7,-4,-7
found:bare before but|15,-15
found:bare before by|4
found:bare before cad|,-13,13
found:bare before cash|-5,7
found:bare before col|11,-10
found:bare before con|-4,8,-5
found:bare before cose|10,-10
found:bare before da_pagare|-2,5,-5
found:bare before da_saldare|-4,5
found:bare before da_versare|-6,6
found:bare before dai|-10,10
found:bare before dal|3,,-3
found:bare before da|9,-6,-5
found:bare before dei|-11,11
found:bare before della|5,-5
found:bare before del|3
found:bare before di|-8,10,-6
found:bare before down_from|-14,14
found:bare before due|-11,12,-2
found:bare before each|5,-27,17
found:bare before entro|-8,9
found:bare before even|-11,14
found:bare before e|-7,,8
found:bare before for|1,1,-8
found:bare before from|-15,14,2
found:bare before given|-6,7
found:bare before got|18,-17
found:bare before g|12,-12
found:bare before he|,5
found:bare before ho|8,-8
found:bare before il|-10,13,-7
found:bare before in_tutto|-12,12
found:bare before into|-10,10
found:bare before invece_di|-11,11
found:bare before in|9,-7,-6
found:bare before is|4,-4
found:bare before i|,,-3
found:bare before l_una|,-9,10
found:bare before l_uno|,-4,6
found:bare before lasciati|-10,11
found:bare before la|13,-9,-6
found:bare before left|8,-8
found:bare before lol|,7
found:bare before l|7,-10
found:bare before meno|7,-7
found:bare before mi_deve|14,-14
found:bare before nah|12,-12
found:bare before night|,-13,15
found:bare before non|,10
found:bare before not|-6,8
found:bare before now|12,-12
found:bare before no|11,-11
found:bare before off|,4,-4
found:bare before of|-5,,7
found:bare before on|-3,4
found:bare before out_of|-4,5
found:bare before pagata|9,-9
found:bare before pagato|-6,7
found:bare before paid|-5,6,-4
found:bare before pending|-8,9
found:bare before per|6,-5
found:bare before piu|-8,3,7
found:bare before plus|-17,17
found:bare before pomeriggio|-9,9
found:bare before presa|14,-14
found:bare before presi|7,-8
found:bare before rather_than|-9,9
found:bare before received|-8,9
found:bare before reduced_from|-13,14
found:bare before ritirati|-14,14
found:bare before scade|,3
found:bare before siamo|10,-10
found:bare before sotto|-12,12
found:bare before so|-6,7
found:bare before still|-5,7
found:bare before sulla|-11,12
found:bare before sul|-10,10
found:bare before su|-6,7
found:bare before things|12,-10
found:bare before this|-11,11
found:bare before to_pay|-8,8
found:bare before total|-12,14
found:bare before tot|10,-10
found:bare before towards|-9,10
found:bare before toward|-7,7
found:bare before to|,,-3
found:bare before unpaid|-5,7
found:bare before up|-11,11
found:bare before with|-6,6
found:bare before x|-4,6
found:bare digits|2,2,-6
found:bare first 1|-91,31,14
found:bare first 2|14,-8,-24
found:bare first 3|,,-3
found:bare first between|7,-7
found:bare first largest|-9,10,-3
found:bare first smallest|12,-7,-30
found:bare following bare|,-2,2
found:bare following named|30,-24,-25
found:bare following priced|5,9,-29
found:bare inner 3|,7,-26
found:bare inner 4|4,-9,6
found:bare inner between|-5,3,-4
found:bare inner largest|7,-9,4
found:bare inner smallest|-5,3,5
found:bare last 2|6,-6,-4
found:bare last 3|-6,16,-23
found:bare last 4|5,,-6
found:bare last between|-6,20,-21
found:bare last largest|10,-6,-10
found:bare last smallest|3,-2,-5
found:bare leading bare|3,2,-20
found:bare leading named|49,-48,-13
found:bare leading priced|16,-14,-11
found:bare not so|1,2,-4
found:bare spelled|11,-2,-21
found:before ! !|-8,9
found:before ! ^|6
found:before %55358%56593 ^|,7
found:before %55358%56697 ^|,7
found:before ) ^|18,-17
found:before + <expense>|-16,16
found:before + <price>|-5,6
found:before + <unlisted=word>|-6,6
found:before , #|7,-6
found:before , <bill>|15,-15
found:before , <expense>|-42,43,-1
found:before , <healthKind>|-5,6
found:before , <listed=word>|-3,3
found:before , <money>|10,-10
found:before , <mood>|9,-9
found:before , <price>|23,-22,-3
found:before , <shop>|-20,20
found:before , <unlisted=word>|-17,20,-4
found:before , <work>|-5,5
found:before , and|-16,17
found:before , at|-12,12
found:before , con|24,-24
found:before , down_from|-10,11
found:before , e|-11,11
found:before , incassati|-6
found:before , incassato|,-11,12
found:before , in|18,-18
found:before , io|5
found:before , me|14,-14
found:before , ne|-12,12
found:before , nope|11,-11
found:before , not|-12,12
found:before , no|13,-9,-8
found:before , pagate|,,7
found:before , pagati|4,-9
found:before , pagato|6,-8
found:before , reduced_from|-11,11
found:before , so|-6,7
found:before , the|-6,6
found:before , total|14,-11
found:before , usually|-16,16
found:before , vinti|13,-13
found:before , was|-10,10
found:before , we|-10,14
found:before . -|,4
found:before . ^|-3,7,-5
found:before / <expense>|-7,7
found:before : <price>|9,-9
found:before <bill> <price>|-7,8
found:before <bill> ^|9,-8
found:before <expense> .|-9,,8
found:before <expense> <expense>|18,-18
found:before <expense> <price>|-5,6,-1
found:before <expense> <unlisted=word>|,6
found:before <expense> ^|,,3
found:before <expense> at|8,-7
found:before <expense> a|18,-18
found:before <expense> cost|10,-10
found:before <expense> da|-6,6
found:before <expense> for|6,-6
found:before <expense> of|6,-6
found:before <income> ^|-10,16,-9
found:before <income> for|-15,15
found:before <income> from|5,-4
found:before <label> <price>|10,-10
found:before <listed=participle> <price>|12,-12
found:before <listed=past> to|14,-14
found:before <listed=word> <expense>|11,-10
found:before <listed=word> <listed=word>|-18,18
found:before <listed=word> <price>|,2,-2
found:before <listed=word> <unlisted=word>|13,-23,11
found:before <listed=word> ^|-3,,2
found:before <listed=word> a|6,-6
found:before <money> ^|,5,-6
found:before <money> for|-8,8
found:before <paperwork> ^|9,-5,-5
found:before <price> <price>|23,-22,-4
found:before <price> ^|14,-13,-5
found:before <read> .|-5,8,-4
found:before <read> ^|-6,16,-12
found:before <shop> <listed=word>|13,-12
found:before <shop> <price>|2,,-3
found:before <shop> ^|-16,16,-4
found:before <shop> da|7,-7
found:before <sport> <price>|9,-9
found:before <task> <price>|7,-7
found:before <unlisted=participle> ,|-9,9
found:before <unlisted=participle> <price>|12,-12
found:before <unlisted=word> ,|10,-10
found:before <unlisted=word> <expense>|13,-10,-3
found:before <unlisted=word> <price>|-6,4,5
found:before <unlisted=word> <shop>|12,-12
found:before <unlisted=word> <work>|8,-8
found:before <unlisted=word> ^|3,2,-9
found:before <unlisted=word> al|11,-11
found:before <unlisted=word> at|10,-10
found:before <unlisted=word> a|-11,11
found:before <unlisted=word> da|11,-11
found:before <unlisted=word> for|15,-15
found:before <unlisted=word> on|-10,10
found:before <work> ,|7,,-11
found:before <work> <price>|9,-8
found:before <work> ^|-9,,12
found:before <work> al|-7,8
found:before ^ ^|-5,9,-6
found:before a <listed=word>|,,6
found:before a <person>|-5,5
found:before a <price>|21,-20,-2
found:before a <unlisted=word>|-17,18
found:before a <work>|,-8
found:before a mia|,3
found:before a month|,6
found:before a_notte ,|-15,15
found:before a_piece ^|,-12,14
found:before a_testa ,|-17,19
found:before accreditata <price>|10,-9
found:before accreditati ^|,5
found:before across to|-8,8
found:before after <price>|-8,8
found:before al <expense>|19,-18
found:before al <unlisted=word>|-11,11
found:before al <work>|-15,15
found:before al mese|-7,8
found:before al_litro ^|11,-10
found:before alla <unlisted=word>|,4
found:before and #|-9,9
found:before and <expense>|-17,18,-2
found:before and <listed=word>|-11,11
found:before and <price>|9,-8
found:before and a|-11,12
found:before and then|-8,8
found:before and the|6,-6
found:before anziche <price>|-10,10
found:before apiece ^|,-15,16
found:before arrivato ^|-6,7
found:before at <price>|17,-16
found:before at <shop>|-6,7
found:before at <unlisted=word>|-7,7
found:before at the|-11,12,-2
found:before back ^|-9,11
found:before back off|-11,11
found:before before the|9,-9
found:before but i|11,-11
found:before by <read>|11,-9,-3
found:before cad ^|,-11,11
found:before came_to <price>|9,-9
found:before cash ^|-3,5
found:before change from|10,-10
found:before ciascuna .|,-14,14
found:before ciascuno ^|,-10,10
found:before col <shop>|10,-10
found:before da #|9,-9
found:before da <listed=word>|-5,6
found:before da <price>|22,-22
found:before da <shop>|-6,9,-4
found:before da_pagare ^|,2,-3
found:before da_pagare entro|-4,5
found:before da_saldare ^|,4
found:before da_versare ^|-5,6
found:before dal conto|-6,6
found:before dei <price>|-20,20
found:before del <expense>|-7,8
found:before di <bill>|-14,15
found:before di <expense>|-12,15,-4
found:before di <income>|-13,14
found:before di <listed=word>|-9,9
found:before di <price>|9,-9
found:before di <shop>|-9,11,-3
found:before di <unlisted=word>|6,-5
found:before di <work>|7,-6
found:before down_from <price>|-11,11
found:before due <read>|-9,10
found:before e #|-6,,4
found:before e <expense>|-9,7,4
found:before e <listed=word>|-8,15,-10
found:before e <price>|7,,-9
found:before e <shop>|-9,10
found:before e <unlisted=word>|-9,10
found:before e costata|9,-9
found:before e una|5,-8
found:before e un|-4,-5,7
found:before ea ^|,-12,12
found:before each .|,-6,6
found:before each ^|-17,-25,32
found:before each and|,,7
found:before each for|9,-17,6
found:before entro <read>|,3
found:before entro il|-4,5
found:before even ^|,9
found:before fine for|-8,8
found:before for #|-27,29,-3
found:before for <expense>|-5,7,-2
found:before for <label>|-7,7
found:before for <listed=word>|8,-6
found:before for <price>|18,-17
found:before for <read>|-14,14
found:before for <shop>|-5,5
found:before for <unlisted=word>|-14,14
found:before for <work>|-13,14
found:before for a|7,-7
found:before for both|,7
found:before for her|-8,9
found:before for my|3,-6,3
found:before for the|1,1,-3
found:before from <price>|-10,10
found:before from savings|-5,5
found:before from the|,-4,5
found:before g <price>|8,-8
found:before ho pagato|-12,13
found:before i owe|9,-8
found:before il <expense>|9,-8
found:before il giorno|-7,7
found:before in #|11,-11
found:before in <expense>|-6,7
found:before in <listed=word>|-5,7
found:before in <price>|17,-17
found:before in <shop>|-7,8
found:before in ^|-4,6
found:before in for|-11,11
found:before in my|-8,8
found:before in tasca|9,-8
found:before in the_end|,7,-7
found:before in the|-9,9
found:before in_total ^|,10
found:before in_tutto ^|-9,15,-11
found:before incassati ^|-10,7
found:before instead_of <price>|-8,8
found:before into my|-9,10
found:before invece_di <price>|-12,12
found:before is <price>|12,-11
found:before is due|-6,6
found:before l ho|6,-6
found:before l_ora ,|,,10
found:before l_una ^|,-15,16
found:before l_uno ^|,-14,15
found:before la <listed=word>|-8,11
found:before lasciati ^|-12,14
found:before left ^|17,-17
found:before lol ^|-8,9
found:before night ^|,,10
found:before no <mood>|-6,11,-6
found:before not paid|4
found:before now <price>|9,-9
found:before of <price>|10,-10
found:before of them|,,-8
found:before of the|-14,14
found:before of us|3,-17,10
found:before off ^|14,-13
found:before off my|-9,9
found:before off the|-12,12
found:before on <expense>|13,-13
found:before on <read>|-2,3
found:before on a|-5,5
found:before on the|-5,6
found:before out_of the|-10,11
found:before pagata ^|,2
found:before pagati <price>|9,-9
found:before pagati ^|-8,6
found:before pagato <price>|20,-20
found:before pagato ^|-12,13,-2
found:before paid <price>|19,-19
found:before paid ^|-19,25,-8
found:before per #|,10,-12
found:before per <listed=infinitive>|8,-8
found:before per <person>|10,-10
found:before per il|-13,15,-4
found:before per i|7,-7
found:before per la|2,-7,5
found:before per l|-4,4
found:before per un|-5,5
found:before piu <expense>|11,-11
found:before piu <price>|-22,21
found:before plus <price>|-17,17
found:before pomeriggio <price>|-11,11
found:before presi a|9,-9
found:before rather_than <price>|-13,13
found:before received ^|-9,12
found:before reduced_from <price>|-13,13
found:before refunded ^|,9
found:before resto <price>|11,-10
found:before scade <read>|,3
found:before sent ^|-5,6
found:before so i|-8,8
found:before still to_pay|-7,8
found:before still_owed to|-10,10
found:before su <price>|-14,14
found:before sul mio|-8,9
found:before sulla mia|-5,5
found:before to <listed=word>|-8,8
found:before to <price>|8,-8
found:before to my|-11,12
found:before to savings|-7,7
found:before to the|-10,10
found:before to_pay ^|-4,5
found:before tot <price>|12,-12
found:before tot ^|,18,-17
found:before total ^|-11,15,-5
found:before totali ^|-8,9
found:before towards the|-9,9
found:before up from|-9,9
found:before va pagata|,6
found:before with <price>|-9,9
found:before with the|-7,7
found:before x #|,-11,13
found:before x <unlisted=word>|,5
found:before x il|,4,-3
found:before x la|-4,5
found:before yet ^|-8,9
found:between # <listed=word>|-9,9
found:between # ^|9,2,-12
found:between %215 ^|,-13,14
found:between + +|,6
found:between + ^|-4,6,-3
found:between , ,|-7,9,-4
found:between , .|-13,18,-4
found:between , <listed=word>|24,-23
found:between , <paperwork>|7,-6
found:between , <unlisted=word>|15,-15
found:between , ^|-35,42,-11
found:between , apiece|,-7,8
found:between , at|19,-19
found:between , back|-16,16
found:between , change|14,-13
found:between , each|10,-12
found:between , e|-13,13
found:between , for|-7,8
found:between , in_tutto|-9,9
found:between , left|11,-11
found:between , of|17,-17
found:between , paid|,4
found:between , rather_than|-11,11
found:between , received|-8,9
found:between , total|-9,9
found:between . <bill>|8,-7
found:between : (|-6,7
found:between : .|-3,4
found:between : <expense>|11,-11
found:between : ^|-14,15,-1
found:between : da|10,-9
found:between <bill> ,|-5,6
found:between <bill> <listed=word>|-7,8
found:between <bill> ^|-9,13,-5
found:between <bill> not|-5,6
found:between <bill> paid|-7,8
found:between <bill> piu|-9,9
found:between <expense> +|2,-2
found:between <expense> ,|1,,-8
found:between <expense> .|-15,16
found:between <expense> <expense>|-15,11,7
found:between <expense> <listed=participle>|7,-7
found:between <expense> <listed=word>|-6,6
found:between <expense> <read>|-11,13,-3
found:between <expense> <shop>|-10,15,-7
found:between <expense> <unlisted=word>|-3,6,-9
found:between <expense> <work>|13,-12,-4
found:between <expense> ^|-5,31,-46
found:between <expense> al|11,-11
found:between <expense> and|-3,8,-7
found:between <expense> at|-13,14
found:between <expense> a|4
found:between <expense> can|-10,10
found:between <expense> col|10,-10
found:between <expense> con|8,-8
found:between <expense> da_pagare|-3,3
found:between <expense> dato|-15,15
found:between <expense> di|10,-10
found:between <expense> each_way|12
found:between <expense> each|-6,-14,18
found:between <expense> e|-13,16,-7
found:between <expense> for|4,,-6
found:between <expense> g|9,-9
found:between <expense> half|-14,14
found:between <expense> he|-9,10
found:between <expense> in|15,-15
found:between <expense> l_uno|,-14,14
found:between <expense> la|15,-15
found:between <expense> nah|12,-12
found:between <expense> not|-8,8
found:between <expense> no|10,-10
found:between <expense> on|-3,3
found:between <expense> pagata|-7,8
found:between <expense> pagato|-9,10
found:between <expense> paid|4,,-3
found:between <expense> per|26,-26
found:between <expense> piu|-8,8
found:between <expense> plus|-6,6
found:between <expense> total|13,-10
found:between <expense> was|-16,16
found:between <expense> x|,-10,10
found:between <healthKind> <price>|9,-9
found:between <healthKind> ^|-4,8,-6
found:between <income> ,|15,-15
found:between <income> <expense>|9,-9
found:between <income> ^|-12,15,-6
found:between <income> for|-15,15
found:between <label> ,|5,-5
found:between <label> ^|-8,11,-6
found:between <label> for|12,-12
found:between <listed=participle> ^|-6,10,-4
found:between <listed=past> ^|-8,11,-9
found:between <listed=past> dato|13,-13
found:between <listed=past> to|10,-10
found:between <listed=word> +|-5,5
found:between <listed=word> ,|-10,11
found:between <listed=word> .|12,-11
found:between <listed=word> <expense>|-13,14
found:between <listed=word> <price>|13,-13
found:between <listed=word> <unlisted=word>|5,,-5
found:between <listed=word> <work>|15,-15
found:between <listed=word> ^|-7,19,-30
found:between <listed=word> and|-6,6
found:between <listed=word> da|14,-14
found:between <listed=word> each|,-8,9
found:between <listed=word> e|-11,13
found:between <listed=word> for|6,-5
found:between <listed=word> pagata|-9,9
found:between <listed=word> pagato|7,-7
found:between <listed=word> to|8,-8
found:between <money> ^|-12,13
found:between <money> for|-5,6
found:between <money> paid|-15,15
found:between <money> per|-4,4
found:between <mood> <expense>|10
found:between <mood> ^|,6
found:between <paperwork> ,|7,-6
found:between <paperwork> ^|5,-5
found:between <paperwork> da|7,-7
found:between <paperwork> sent|,7
found:between <paperwork> to|-8,9
found:between <payer> ^|-6,7
found:between <payer> for|8,-6
found:between <person> ,|13,-13
found:between <person> .|,-15,15
found:between <person> ^|-12,11,-3
found:between <person> for|-6,8,-3
found:between <price> <work>|-11,11
found:between <price> ^|-14,20,-9
found:between <read> ^|,12,-19
found:between <shop> +|-15,15
found:between <shop> ,|-9,9
found:between <shop> <expense>|9,-8
found:between <shop> <listed=word>|-4,5
found:between <shop> <price>|5,-4
found:between <shop> <read>|-5,7,-2
found:between <shop> <shop>|17,-16
found:between <shop> <unlisted=word>|,3
found:between <shop> ^|-14,28,-22
found:between <shop> each|5,-12,6
found:between <shop> e|-10,10
found:between <shop> for|-19,19
found:between <shop> in|11,-11
found:between <shop> piu|-8,8
found:between <sport> ^|,5
found:between <task> ,|-9,9
found:between <task> ^|-5,9,-5
found:between <task> for|-10,10
found:between <unlisted=infinitive> ^|-4,5
found:between <unlisted=participle> <unlisted=word>|8,-8
found:between <unlisted=participle> ^|-7,12,-6
found:between <unlisted=past> ^|5
found:between <unlisted=word> ,|-3,4,-2
found:between <unlisted=word> .|-6,7
found:between <unlisted=word> <expense>|-11,11,-4
found:between <unlisted=word> <income>|11,-10
found:between <unlisted=word> <listed=word>|5,-4
found:between <unlisted=word> <price>|5,-5
found:between <unlisted=word> <read>|-4,6
found:between <unlisted=word> <unlisted=word>|,,-3
found:between <unlisted=word> ^|1,9,-30
found:between <unlisted=word> and|-10,10
found:between <unlisted=word> cad|,-9,9
found:between <unlisted=word> da_pagare|,3
found:between <unlisted=word> di|7,-7
found:between <unlisted=word> each|-4,-4,8
found:between <unlisted=word> e|3,,-5
found:between <unlisted=word> for|8,-7,-2
found:between <unlisted=word> in|-4,4
found:between <unlisted=word> off|-11,11
found:between <unlisted=word> of|-14,14
found:between <unlisted=word> on|13,-13
found:between <unlisted=word> out_of|-9,9
found:between <unlisted=word> pagata|10,-9
found:between <unlisted=word> pagato|8,-8
found:between <unlisted=word> paid|4,-4
found:between <unlisted=word> per|9,-9
found:between <unlisted=word> piu|-5,5
found:between <unlisted=word> plus|-7,7
found:between <work> ,|10,-10
found:between <work> <expense>|-7,7
found:between <work> <listed=word>|-8,9,-5
found:between <work> <work>|-5,6
found:between <work> ^|6,5,-26
found:between <work> a_testa|-18,20
found:between <work> cad|,-9,9
found:between <work> e|-7,7
found:between <work> for|-14,14
found:between @ ^|-6,-20,22
found:between ^ <expense>|25,-22,-6
found:between ^ <listed=word>|20,-20
found:between ^ <mood>|8
found:between ^ <shop>|14,-13
found:between ^ <unlisted=word>|21,-20
found:between ^ dal|-6,6
found:between ^ di|-13,14
found:between ^ for|,4
found:between ^ into|-7,8
found:between ^ in|-17,17
found:between ^ paid|-14,14
found:between ^ per|,11,-7
found:between ^ ritirati|-16,16
found:between ^ sul|-7,7
found:between ^ to|-11,12
found:between a ,|-8,2,3
found:between a .|-7,18,-13
found:between a <expense>|-18,20
found:between a <income>|,6
found:between a <listed=word>|7,-10,3
found:between a <money>|,,-5
found:between a <work>|12,-9
found:between a ^|-11,-10,16
found:between a al_litro|15,-12,-5
found:between a da|,7,-5
found:between a e|-13,,11
found:between a for|11,-11
found:between a l_una|,-8,8
found:between a l_uno|,-7,8
found:between a l|,-9
found:between a ma|,7
found:between a su|,5,-5
found:between a venduti|,-5,7
found:between accreditata ^|-4,5
found:between accreditati ^|-5,6
found:between altri ^|9,-9
found:between and ^|-11,12
found:between and for|-7,7
found:between anziche ^|9,-9
found:between arrivato ^|-8,11,-3
found:between at .|-5,5,-3
found:between at /|6
found:between at ^|-28,-11,23
found:between at apiece|,-4,4
found:between at a|,-10,12
found:between at each|-5,-2,7
found:between back ^|11,-11
found:between by ^|18,-18
found:between came_in ^|,3
found:between came_to .|,2
found:between card ,|-10,10
found:between change ^|12,-12
found:between cm ^|,4
found:between con ^|7,-7
found:between con dal|-7,7
found:between conto ^|9,-9
found:between conto del|-12,12
found:between cost ^|-3,5,-3
found:between cost for|-8,8
found:between costati .|,7,-6
found:between da ,|12,-5,-7
found:between da .|-14,,10
found:between da <work>|-10,13
found:between da ^|-3,-20,20
found:between da ancora|-7,14,-10
found:between da a|18,-16,-4
found:between da e|7,-4
found:between da in|,10
found:between da pagate|,-7,7
found:between da per|,-8,8
found:between da piu|,,8
found:between dato ^|8,-5,-5
found:between dato al|,3
found:between days ^|,11,-9
found:between dei ^|11,-11
found:between del ,|9,-9
found:between del ^|4,-4
found:between del a|6,-6
found:between del e|9,-9
found:between devo ^|,5
found:between devo al|-3,4
found:between devo a|-9,11
found:between di .|-5,5
found:between di <paperwork>|9,-9
found:between di ^|6,-6
found:between down_from ^|16,-16
found:between e <expense>|20,-18,-7
found:between e <unlisted=word>|,-13,8
found:between e ^|7,-5
found:between e al|-17,17
found:between e di|-13,14
found:between e e|12,-11
found:between erano ^|9,-9
found:between fatto ^|-10,11
found:between for ,|-6,8
found:between for .|4,7,-12
found:between for <expense>|,-17,12
found:between for <listed=word>|11,-19
found:between for <mood>|,-9,11
found:between for <read>|14,-12,-6
found:between for <shop>|,-14,11
found:between for <unlisted=word>|14,-11
found:between for <work>|,-9,13
found:between for ^|-16,23,-12
found:between for and|-8,8
found:between for at|9,-8
found:between for came_to|9,-9
found:between for in|8
found:between for night|-10,,13
found:between for of|,-7,7
found:between for paid|10,-10
found:between for things|9
found:between from ^|20,-19
found:between gave for|11,-11
found:between giorni ^|-4,9,-6
found:between giorno ^|6,-6
found:between got ^|-10,15,-5
found:between got out_of|11,-11
found:between him ^|-8,9
found:between in ,|13,-13
found:between in ^|,7,-9
found:between incassati ^|-6,7
found:between instead_of ^|13,-13
found:between invece_di ^|10,-10
found:between io ^|-14,14
found:between is ,|-8,9
found:between kg ^|,9,-8
found:between la_mia_parte ^|-11,11
found:between landed ^|-5,5
found:between like ^|10,-10
found:between litri ^|-4,9,-6
found:between m ^|7,-5
found:between marked_down_from ^|16,-16
found:between mattina pomeriggio|-10,10
found:between me ^|-8,11,-2
found:between me back|20,-19
found:between me for|2,-1
found:between mesi ^|,5,-4
found:between mi_deve ^|-3,4
found:between mio ^|-8,8
found:between ml ^|,5
found:between month ^|13,-10,-6
found:between moved from|-2,3
found:between my <listed=word>|4,-4
found:between my back|16,-16
found:between no ^|-6,7
found:between normally ^|13,-13
found:between now ^|11,-11
found:between obiettivo x|,4
found:between of ,|6,-6
found:between of .|14,-14
found:between of ^|17,-15,-6
found:between of arrived|-7,8
found:between of due|-6,7
found:between of for|-8,8
found:between of has|-3,4
found:between of is|-5,6
found:between of still|-5,5
found:between of to|-6,6
found:between of was|-6,7
found:between only ^|-10,11
found:between out_of ^|9
found:between owe_me for|-12,12
found:between owes for|-7,7
found:between owes_me ^|-2,4,-2
found:between owes_me for|-5,6
found:between pack ^|,5
found:between pagata ^|-8,10,-4
found:between pagati ^|-7,8
found:between pagato ^|-19,21,-3
found:between pagato al|9,-9
found:between paid <bill>|-9,9
found:between paid <expense>|-8,8
found:between paid ^|-16,19,-3
found:between paid each|,-5,7
found:between paid for|14,-14
found:between paid of|-5,5
found:between paid_out ^|-6,6
found:between payment ^|13,-11
found:between payment of|9,-9
found:between per .|-8,15,-8
found:between per ^|-13,6,3
found:between pezzi ^|,6,-5
found:between piu di|-10,12,-3
found:between plus <expense>|-8,8
found:between plus for|-5,5
found:between presi ^|-3,9,-6
found:between preso ^|-4,5
found:between price ^|16,-16
found:between put in|-10,10
found:between rather_than ^|11,-11
found:between received ^|-5,6
found:between reduced_from ^|11,-10
found:between refunded for|4,-3
found:between resto ^|14,-14
found:between ricevuti ^|-7,7
found:between ridati ^|-5,5
found:between ridato ^|12,-12
found:between ridato a|-11,11
found:between ritirati in|6,-6
found:between s ^|9,-9
found:between savings ^|-6,6
found:between sold <expense>|13,-13
found:between sold <unlisted=word>|6,-6
found:between sold ^|,6
found:between speso .|,4,-3
found:between sportello ^|12,-12
found:between su ^|13,-12
found:between tagged ,|9,-9
found:between the ,|6
found:between the <expense>|4
found:between the <healthKind>|13,-13
found:between the <listed=word>|-12,13
found:between the <unlisted=word>|-9,11
found:between the ^|11,-11
found:between the i|4
found:between the of|-5,4
found:between to ,|-18,18
found:between to ^|-9,12,-5
found:between total ^|-8,11,-6
found:between us ^|-8,9
found:between us for|12,-12
found:between usually ^|17,-17
found:between venduti <expense>|8,-8
found:between venduti ^|,7
found:between venduto ^|-5,7,-4
found:between was .|-9,13,-4
found:between was ^|12,-7,-13
found:between was for|-10,10
found:between week ^|,-8,6
found:between were .|-5,7
found:between were ^|4,,-5
found:between were but|9,-9
found:between with for|12,-12
found:between x ^|-4,-33,34
found:between year ^|,-12,9
found:count 0|-16,-15,20
found:count 1|-14,-5,20
found:count 2|-9,3,3
found:count 3|,3,-7
found:count 4|15,,-24
found:count 5|21,-2,-32
found:count 6|13,-10,-5
found:count after #|12,-11
found:count after ,|-1,-14,14
found:count after -|,10,-9
found:count after /|-7,10
found:count after :|-4,,5
found:count after <bill>|11,-13,3
found:count after <expense>|-1,-3,4
found:count after <healthKind>|-3,12,-9
found:count after <income>|6,,-7
found:count after <label>|-6,10,-6
found:count after <listed=participle>|-5,7
found:count after <listed=word>|-1
found:count after <money>|10,-8
found:count after <person>|8,-9,4
found:count after <price>|4,3,-12
found:count after <read>|-7,13,-8
found:count after <shop>|-9,9
found:count after <task>|,6
found:count after <unlisted=word>|-10,7,1
found:count after <work>|-13,-4,11
found:count after ^|-14,-10,19
found:count after acquistato|,-5,5
found:count after ai|,-13,13
found:count after alle|6,,-7
found:count after and|14,-6,-10
found:count after at|,,-6
found:count after a|12,-2,-8
found:count after bought|,-7,7
found:count after conto|9
found:count after con|,6
found:count after dato|16,-16
found:count after da|-20,24,-15
found:count after dei|-8,9
found:count after del|-4,15,-13
found:count after di|-4,18,-16
found:count after dopo|,6,-5
found:count after e|16,-26,12
found:count after for|9,,-12
found:count after got|7,-5
found:count after had|,-6
found:count after il|-11,14,-6
found:count after in|-6,6
found:count after i|-7,,6
found:count after mattina|-11,12
found:count after meno|-9,10
found:count after me|5,-11,5
found:count after my|-6,-9,14
found:count after no|-7,9
found:count after of|,,-8
found:count after over|,15,-15
found:count after owe_me|11,-10
found:count after pagato|-6,6
found:count after paid|6,-15,8
found:count after preso|7,-18,13
found:count after put|15,-14
found:count after refunded|-11,-14,16
found:count after sold|-11,3,6
found:count after the|9,-18,10
found:count after to|-6,8
found:count after venduti|,-12,13
found:count after venduto|,8,-8
found:count after versati|8,-8
found:count after was|-21,10,7
found:count after x|-14,-6,14
found:count at -2|,-11,10
found:count at -3|18,-4,-14
found:count at -4|12,,-11
found:count at -5|-7,-17,19
found:count at 1|-9,10,-5
found:count at 2|-5,3,1
found:count at 3|-2,-14,14
found:count at 4|-7,-4,13
found:count at 5|4,-9,8
found:count before "|,8,-9
found:count before #|15,-9
found:count before %176|,6,-5
found:count before +|-9,19,-11
found:count before <bill>|-9,,8
found:count before <expense>|-18,-4,12
found:count before <healthKind>|-6,,7
found:count before <income>|4
found:count before <label>|-15,14
found:count before <listed=participle>|-13,-14,24
found:count before <listed=past>|9,,-8
found:count before <listed=word>|-15,4,11
found:count before <mood>|-11,12
found:count before <paperwork>|,-15,18
found:count before <person>|-8,-16,19
found:count before <price>|5,2,-10
found:count before <read>|-14,1,9
found:count before <shop>|-22,-11,24
found:count before <unlisted=participle>|-14,26,-18
found:count before <unlisted=word>|-14,,12
found:count before <work>|-30,-9,26
found:count before @|,-11,14
found:count before ^|19,-26,12
found:count before ah|,8
found:count before al|-5,6
found:count before and|-12,15,-6
found:count before anni|-8,16,-12
found:count before anziche|13,-12
found:count before at|12,-27,8
found:count before a|,9,-7
found:count before back|6,-13,7
found:count before bustine|,-8,9
found:count before but|,4
found:count before chili|,-6,7
found:count before cm|-5,6
found:count before col|,7
found:count before days|-6,-7,10
found:count before day|,5
found:count before da|,-18,16
found:count before dei|19,-18
found:count before del|,11,-11
found:count before di|8,-6
found:count before down_from|11,-11
found:count before each|-18,-17,24
found:count before e|9,-4,-6
found:count before for|-5,2,5
found:count before from|14,-13
found:count before ft|-8,11
found:count before gb|,14,-14
found:count before giornate|,-11,11
found:count before giorni|-6,4
found:count before gr|-8,8
found:count before g|-9,16,-8
found:count before he|13,-13
found:count before ho|10,-10
found:count before inch|-5,6
found:count before in|11,-6,-7
found:count before kg|2
found:count before kilos|,,5
found:count before kw|,6,-6
found:count before la|,10
found:count before litres|,9,-10
found:count before litri|-2,,3
found:count before l|-3,9,-6
found:count before mesi|-4,14,-11
found:count before metri|-5,8
found:count before ml|,5
found:count before mm|6,-3,-4
found:count before months|,6
found:count before mq|,-11,11
found:count before m|-3,11,-8
found:count before nah|-10,12
found:count before nd|,,-6
found:count before nights|,,4
found:count before notti|-4,-11,14
found:count before now|-9,9
found:count before off|8,-7
found:count before of|8,-13,4
found:count before on|8,-6,-4
found:count before out_of|11,-11
found:count before pagato|12,-12
found:count before persone|8,-7
found:count before per|12,-19,7
found:count before pezzi|-10,-7,13
found:count before piu|-14,20,-9
found:count before plus|-15,19,-5
found:count before pollici|,13,-12
found:count before pomeriggio|,9
found:count before posti|,12,-12
found:count before presa|-7,13,-9
found:count before preso|,6,-9
found:count before quintali|,-7,7
found:count before rather_than|12,-11
found:count before reduced_from|9
found:count before sacchi|,-17,19
found:count before settimane|,5
found:count before sulla|13,-13
found:count before su|7,-6
found:count before s|,7
found:count before tb|,5
found:count before th|-4,5
found:count before totale|9,-8
found:count before to|16,-12,-4
found:count before venduto|,8,-6
found:count before was|7,-5,-4
found:count before watt|10,,-5
found:count before weeks|,6
found:count before with|,,-5
found:count before w|6
found:count before x|,-15,15
found:counted after #|-4,12,-12
found:counted after %215|10,-16
found:counted after +|,7,-5
found:counted after ,|,-19,17
found:counted after <bill>|-8,15,-8
found:counted after <expense>|-7,4
found:counted after <healthKind>|4,4,-8
found:counted after <income>|-6,,7
found:counted after <label>|-11,14,-6
found:counted after <listed=participle>|-7,12,-5
found:counted after <listed=word>|-5,14,-18
found:counted after <paperwork>|8,-7
found:counted after <payer>|,7
found:counted after <person>|-10,-7,12
found:counted after <price>|-7,16,-11
found:counted after <read>|12,-2,-14
found:counted after <shop>|-18,24,-8
found:counted after <task>|,7
found:counted after <unlisted=participle>|-8,12,-5
found:counted after <unlisted=word>|-4,10,-13
found:counted after <work>|3,,-4
found:counted after @|-6,-21,24
found:counted after ^|,-9,9
found:counted after after|9
found:counted after and|,6,-4
found:counted after anni|-6,7
found:counted after anziche|13,-12
found:counted after at|2,-29,25
found:counted after a|-8,-19,21
found:counted after by|14,-14
found:counted after came_to|,7,-4
found:counted after cm|-5,7
found:counted after con|16,-15
found:counted after cost|-3,8,-5
found:counted after dato|,-5,6
found:counted after days|-6,7
found:counted after da|-7,-22,23
found:counted after dei|16,-16
found:counted after del|7,-7
found:counted after di|16,-15
found:counted after down_from|10,-10
found:counted after e|,-6
found:counted after for|-16,13
found:counted after from|14,-12
found:counted after giorni|-3,8,-5
found:counted after giorno|10,-9
found:counted after got|,3
found:counted after g|-9,6
found:counted after il|11,-10
found:counted after invece_di|11,-11
found:counted after in|9,-7,-5
found:counted after kg|-3,11,-8
found:counted after litri|,,-4
found:counted after l|,,-5
found:counted after mesi|-3,7,-4
found:counted after metri|,5
found:counted after me|-5,,5
found:counted after ml|,5
found:counted after month|9
found:counted after my|10,-8,-4
found:counted after m|6
found:counted after now|-10,11
found:counted after no|-6,7
found:counted after of|15,-11,-8
found:counted after out_of|11,-11
found:counted after pagata|,6
found:counted after pagato|-8,12,-4
found:counted after paid|-5,,4
found:counted after per|-8,6
found:counted after pezzi|,7,-6
found:counted after piu|-13,18,-7
found:counted after plus|-12,16,-6
found:counted after preso|,5
found:counted after rather_than|10,-9
found:counted after speso|,-5,6
found:counted after su|11,-10
found:counted after the|10,-27,11
found:counted after total|,8
found:counted after to|-5,8,-6
found:counted after us|-11,12
found:counted after venduti|,9,-6
found:counted after was|-7,9
found:counted after week|-15,,11
found:counted after x|-3,-22,23
found:counted after year|-9,,12
found:counted before )|10,-9
found:counted before ,|-10,2,6
found:counted before .|-11,1,5
found:counted before /|,-8,9
found:counted before <expense>|,-3,4
found:counted before <income>|-17,20,-7
found:counted before <listed=past>|,,11
found:counted before <listed=word>|-6,8,-3
found:counted before <mood>|,-9,11
found:counted before <price>|19,-17,-6
found:counted before <read>|,-9
found:counted before <shop>|-19,17
found:counted before <unlisted=word>|-6,,6
found:counted before <work>|,,3
found:counted before ^|-1,1,-1
found:counted before a_head|,-10,10
found:counted before a_piece|,-16,14
found:counted before a_testa|,-15,13
found:counted before al_litro|11,-8
found:counted before al_quintale|,-7,7
found:counted before altogether|,7
found:counted before al|-7
found:counted before and|-2,8,-6
found:counted before apiece|,-15,16
found:counted before at|,5
found:counted before a|7,-11,5
found:counted before cad|,-11,12
found:counted before ciascuna|,-16,16
found:counted before ciascuno|,-12,12
found:counted before da_pagare|10,-9
found:counted before di|-4,8,-7
found:counted before each|2,-33,28
found:counted before ea|,-14,14
found:counted before e|12,-16,7
found:counted before for|-4,9,-6
found:counted before il|,8,-8
found:counted before in_tutto|,12,-12
found:counted before incassate|,,9
found:counted before incassati|-9
found:counted before in|-5,8
found:counted before l_ora|,-13,15
found:counted before l_una|-2,-20,21
found:counted before l_uno|-3,-22,23
found:counted before lasciati|-9,10
found:counted before night|-16,,17
found:counted before off|12,-10
found:counted before of|-15,,16
found:counted before pagata|-10,9
found:counted before pagate|,-6,6
found:counted before pagati|,-5,5
found:counted before paid|,6,-3
found:counted before per|,,-4
found:counted before so|-10,10
found:counted before still|7,-6
found:counted before total|10,,-9
found:counted before tot|9,14,-19
found:counted before venduti|,,5
found:counted before x|-7,-12,18
found:following another|6,-4,-5
found:following its like|-20,17
found:following one after #|8,-5,-4
found:following one after %55358%56657|-11,11
found:following one after %9749|-12,12
found:following one after ,|10,-9,3
found:following one after :|-5,,5
found:following one after <bill>|,,-3
found:following one after <expense>|4,,-6
found:following one after <healthKind>|-19,21,-3
found:following one after <income>|10,-5,-10
found:following one after <label>|-22,24,-8
found:following one after <listed=participle>|12,-11
found:following one after <listed=past>|-11,12
found:following one after <listed=word>|-14,9,11
found:following one after <money>|13,-11
found:following one after <paperwork>|-27,33,-10
found:following one after <payer>|8,-19,11
found:following one after <read>|-5
found:following one after <shop>|11,-7,-8
found:following one after <sport>|-11,10
found:following one after <task>|,4
found:following one after <unlisted=participle>|-8,6
found:following one after <unlisted=word>|-11,3,10
found:following one after <work>|-9,,12
found:following one after ^|16,-16,-4
found:following one after and|15,-15
found:following one after at|6,9,-15
found:following one after a|-5,17,-16
found:following one after card|,5
found:following one after conto|11,-7
found:following one after con|-7,7
found:following one after dati|18,-18
found:following one after dato|15,-15
found:following one after da|-6,17,-18
found:following one after del|-11,20,-12
found:following one after di|10,-10
found:following one after e|7,-4,-6
found:following one after for|-4,4
found:following one after gave|-10,11
found:following one after got|8,-22,7
found:following one after had|8,-7
found:following one after il|-9,10
found:following one after in|-23,24
found:following one after la|-10,10
found:following one after listino|,9
found:following one after lot|-8,8
found:following one after mattina|-8,9
found:following one after messi|10,-9
found:following one after me|8,-14,6
found:following one after mi_ha_ridato|13,-13
found:following one after moved|19,-19
found:following one after my|-9,,9
found:following one after no|-7,9
found:following one after of|8,-4,-9
found:following one after over|,7
found:following one after owe_me|20,-19
found:following one after owe|9,-9
found:following one after pagato|-7,9
found:following one after paid|16,-29,13
found:following one after per|-15,20,-7
found:following one after prelevati|7,-7
found:following one after presi|15,-15
found:following one after preso|,-8
found:following one after put|16,-16
found:following one after refunded|,-15,9
found:following one after restituito|11,-11
found:following one after ridati|7
found:following one after ridato|8,-8
found:following one after ritirati|6,-11,7
found:following one after sold|-22,10,10
found:following one after speso|-7,7
found:following one after s|9,-8
found:following one after the|-11,4,6
found:following one after took|14,-10
found:following one after totale|9,-9
found:following one after total|14,-14
found:following one after to|-7,8
found:following one after venduto|,6
found:following one after versati|10,-10
found:following one after vinti|13,-9
found:following one after waiting_on|8,-7
found:following one after was|-2,-3,4
found:following one after week|,6
found:following one before "|,7,-8
found:following one before #|-4,12,-10
found:following one before %55356%57182|-12,13
found:following one before %55358%56656|-18,18
found:following one before (|13,-12
found:following one before +|-16,22,-9
found:following one before ,|4,,-11
found:following one before /|-8,8
found:following one before :|-7,,4
found:following one before <bill>|-3,-5,8
found:following one before <expense>|-12,7,1
found:following one before <healthKind>|-7,8
found:following one before <income>|16,-14,-7
found:following one before <label>|-18,20
found:following one before <listed=participle>|-14,10,6
found:following one before <listed=past>|12,-6,-7
found:following one before <listed=word>|-6,4,4
found:following one before <mood>|-7,9
found:following one before <paperwork>|-9,-9,17
found:following one before <payer>|-8,10
found:following one before <person>|-11,,7
found:following one before <price>|-1,8,-13
found:following one before <shop>|-11,7,5
found:following one before <sport>|,6
found:following one before <unlisted=participle>|4,8,-17
found:following one before <unlisted=word>|-12,-1,15
found:following one before <work>|-19,7,9
found:following one before @|,-12,14
found:following one before a_head|,,10
found:following one before a_testa|,-11,13
found:following one before after|20,-19
found:following one before alla|13,-13
found:following one before al|6,-5
found:following one before and|-5,16,-24
found:following one before anziche|14,-12
found:following one before at|19,-22
found:following one before a|-2,10,-6
found:following one before back|,-7,10
found:following one before but|-11,11
found:following one before cash|10,-10
found:following one before change|13,-11
found:following one before con|9
found:following one before cose|,7
found:following one before dal|8,-8
found:following one before da|3,,-2
found:following one before dei|16,-16
found:following one before del|-5,9,-6
found:following one before di|,,-3
found:following one before down_from|8,-7
found:following one before each_way|-9,11
found:following one before each|-20,,21
found:following one before entro|12,-12
found:following one before e|-11,12,-3
found:following one before for|10,-14,4
found:following one before from|19,-18
found:following one before got|6,-5
found:following one before g|-8,6
found:following one before half|10,-9
found:following one before he|15,-15
found:following one before ho|10,-9
found:following one before incassati|9,-9
found:following one before instead_of|11,-11
found:following one before into|8,-8
found:following one before invece_di|13,-12
found:following one before in|11,-13,2
found:following one before io|,7
found:following one before i|16,-16
found:following one before la|-9,12
found:following one before l|-7,10
found:following one before ma|-10,11
found:following one before mine|-9,9
found:following one before nah|-9,11
found:following one before night|-11,12
found:following one before now|-14,15
found:following one before no|-6,6
found:following one before off|10,-9
found:following one before of|4,,-9
found:following one before on|13,-12
found:following one before out_of|16,-14
found:following one before pagato|8,-8
found:following one before paid|12,-12
found:following one before per|16,-20,3
found:following one before piu|-21,20
found:following one before plus|-22,25,-5
found:following one before presa|-6,12,-8
found:following one before rather_than|11,-10
found:following one before received|13,-13
found:following one before reduced_from|9
found:following one before ritirati|17,-11,-11
found:following one before still_owed|12,-12
found:following one before sulla|19,-19
found:following one before sul|25,-25
found:following one before su|10,-9
found:following one before toward|6
found:following one before to|13,-9,-4
found:following one before venduta|,6
found:following one before was|10,-9
found:following one before with|9,-6,-4
found:following one before w|8
found:leading another|12,-5,-28
found:leading its like|-10,7,4
found:leading one after "|-8,8
found:leading one after #|4,-4
found:leading one after %55356%57162|-11,11
found:leading one after %55358%56768|-16,16
found:leading one after +|-5,5
found:leading one after ,|34,-32,-9
found:leading one after :|24,-24,-3
found:leading one after <bill>|12,-12
found:leading one after <expense>|-9,9,-3
found:leading one after <healthKind>|-14,14
found:leading one after <label>|7,-6
found:leading one after <listed=participle>|5,-5
found:leading one after <listed=past>|-11,11
found:leading one after <listed=word>|-4,5,-1
found:leading one after <money>|20,-19
found:leading one after <mood>|-14,14
found:leading one after <paperwork>|-4,4
found:leading one after <payer>|9,-9
found:leading one after <person>|5,-5
found:leading one after <price>|20,-18,-8
found:leading one after <read>|5,-5
found:leading one after <shop>|3,-2,-4
found:leading one after <sport>|10,-10
found:leading one after <task>|7,-7
found:leading one after <unlisted=word>|-5,6,-3
found:leading one after <work>|-2,3,-3
found:leading one after =|13,-11
found:leading one after @|6,-6
found:leading one after accreditata|9,-9
found:leading one after accreditati|9,-9
found:leading one after altri|9,-9
found:leading one after and|5,-5
found:leading one after anziche|-9,9
found:leading one after arrivato|7,-7
found:leading one after at|20,-19
found:leading one after a|24,-18,-17
found:leading one after by|-7,7
found:leading one after came_to|11,-11
found:leading one after can|-10,10
found:leading one after charged|9,-9
found:leading one after consegna|-10,10
found:leading one after costata|9,-9
found:leading one after cost|15,-15
found:leading one after dati|14,-14
found:leading one after dato|-8,9
found:leading one after da|-2,,5
found:leading one after dei|-22,22
found:leading one after del|-9,9
found:leading one after down_from|-13,13
found:leading one after erano|-9,9
found:leading one after e|-8,12,-10
found:leading one after fatto|19,-19
found:leading one after for|20,-16,-11
found:leading one after from|-5,6
found:leading one after giorno|-8,8
found:leading one after got|-4,4
found:leading one after g|10,-10
found:leading one after had|-9,9
found:leading one after incassati|9,-9
found:leading one after instead_of|-16,16
found:leading one after invece_di|-19,19
found:leading one after in|6,-6
found:leading one after io|20,-20
found:leading one after is|16,-16
found:leading one after it|10,-10
found:leading one after lasciato|15,-14
found:leading one after left|-23,23
found:leading one after marked_down_from|-12,12
found:leading one after messi|9,-8
found:leading one after me|14,-13
found:leading one after month|-13,13
found:leading one after my|-16,13,5
found:leading one after normally|-18,18
found:leading one after not|-9,9
found:leading one after now|8,-8
found:leading one after of|-9,9
found:leading one after only|11,-11
found:leading one after pagare|10,-10
found:leading one after pagata|17,-17
found:leading one after pagati|22,-22
found:leading one after pagato|29,-29
found:leading one after paid|44,-43,-3
found:leading one after per|16,-20,7
found:leading one after piu|-23,23
found:leading one after plus|-6,6
found:leading one after pomeriggio|-12,12
found:leading one after preso|9,-9
found:leading one after rather_than|-12,12
found:leading one after reduced_from|-15,15
found:leading one after ricevuti|15,-14
found:leading one after ridati|9,-9
found:leading one after so|19,-19
found:leading one after speso|13,-13
found:leading one after su|-23,23
found:leading one after te|-9,9
found:leading one after the|-17,13,2
found:leading one after totale|15,-14
found:leading one after total|30,-25,-11
found:leading one after tot|12,-12
found:leading one after to|24,-24
found:leading one after un|-10,10
found:leading one after usually|-8,9
found:leading one after venduta|10,-9
found:leading one after venduti|7,-7
found:leading one after versato|11,-11
found:leading one after vinti|12,-12
found:leading one after was|-3,4,-3
found:leading one after were|-8,8
found:leading one after with|-10,10
found:leading one before #|-7,7
found:leading one before %55356%57252|14,-9
found:leading one before )|-12,13
found:leading one before ,|4,-6,3
found:leading one before .|24,-21,-11
found:leading one before <bill>|-10,10
found:leading one before <expense>|-8,8,-3
found:leading one before <income>|-12,12
found:leading one before <listed=past>|10,-9
found:leading one before <listed=word>|-9,9
found:leading one before <money>|-7,7
found:leading one before <mood>|11,-11
found:leading one before <paperwork>|-17,17
found:leading one before <price>|10,-10
found:leading one before <read>|-15,15
found:leading one before <shop>|-26,27
found:leading one before <unlisted=participle>|-10,10
found:leading one before <unlisted=past>|8,-8
found:leading one before <unlisted=word>|-15,10,8
found:leading one before <work>|-3,3
found:leading one before ^|13,-7,-21
found:leading one before al|10,-10
found:leading one before and|-7,7
found:leading one before as|-9,9
found:leading one before at|4,-4
found:leading one before a|-7,7
found:leading one before back|18,-18
found:leading one before change|-19,19
found:leading one before col|13,-13
found:leading one before da_pagare|16,-15
found:leading one before da|-14,22,-10
found:leading one before di|3,-3,2
found:leading one before due|20,-20
found:leading one before each|25,-25
found:leading one before e|6,-6
found:leading one before for|-4,5
found:leading one before from|13,-13
found:leading one before in_all|,9
found:leading one before in_tutto|16,-16
found:leading one before in|-9,9
found:leading one before io|8,-8
found:leading one before is|12,-12
found:leading one before i|-13,13
found:leading one before l_una|5,-5
found:leading one before l_uno|4,-4
found:leading one before left|-25,25
found:leading one before night|15,-15
found:leading one before off|-12,13
found:leading one before of|-6,8,-3
found:leading one before on|8,-8
found:leading one before pagata|13,-13
found:leading one before pagato|9,-7
found:leading one before paid|16,-16
found:leading one before so|11,-11
found:leading one before sul|13,-13
found:leading one before things|-12,12
found:leading one before total|19,-19
found:leading one before to|-7,7
found:leading one before tutte|-9,9
found:leading one before venduti|-6,6
found:leading one before with|11,-11
found:named -1|-2,-11,14
found:named -2|15,-17
found:named 0|-3,-12,18
found:named 1|-13,-1,13
found:named 2|-19,5,9
found:named 3|1,11,-16
found:named 4|-11,25,-24
found:named 5|-21,42,-28
found:named 6|-2,19,-28
found:named 7|-8,19,-14
found:named 8|-8,19,-12
found:named 9|-8,12,-5
found:named after #|-3,7,-4
found:named after %215|11,-10
found:named after ,|-7,3
found:named after :|-13,17,-5
found:named after <bill>|-7,11,-4
found:named after <expense>|-10,12,-6
found:named after <healthKind>|-5,7
found:named after <income>|-13,15,-3
found:named after <label>|-10,12,-3
found:named after <listed=infinitive>|-3,4
found:named after <listed=participle>|-11,13
found:named after <listed=past>|-10,11
found:named after <listed=word>|-2,8,-11
found:named after <money>|-3,5,-2
found:named after <paperwork>|2
found:named after <person>|3,-16,14
found:named after <price>|-10,14,-7
found:named after <read>|-6,15,-9
found:named after <shop>|-10,16,-6
found:named after <sport>|,4
found:named after <unlisted=infinitive>|8,-6,-3
found:named after <unlisted=participle>|-3,6,-3
found:named after <unlisted=past>|-4,5
found:named after <unlisted=word>|-13,19,-7
found:named after <work>|-18,23,-8
found:named after ^|-20,11,3
found:named after ancora|-4,7,-3
found:named after and|-12,13
found:named after at|,-6,5
found:named after a|-4,-2,4
found:named after came_to|-5,8,-4
found:named after costate|,-7,8
found:named after costati|,6,-6
found:named after cost|-5,7,-2
found:named after dato|-7,5
found:named after da|-27,,10
found:named after devo|-3,5
found:named after di|-15,16,-4
found:named after down_from|10,-10
found:named after e|-9,10
found:named after for|-16,28,-17
found:named after gave|21,-20
found:named after got|-2,,2
found:named after had|12,-12
found:named after instead_of|11,-10
found:named after is|-3,4
found:named after i|-11,12
found:named after listed_at|-7,7
found:named after messo|-3,3
found:named after me|-9,12,-3
found:named after my|12,-11
found:named after of|3,,-5
found:named after pagato|-3,6,-2
found:named after paid|-10,11,-1
found:named after per|-11,23,-14
found:named after plus|-5,6
found:named after price|11,-11
found:named after speso|-3,3
found:named after stanno_a|,6
found:named after s|-6,7
found:named after to|-8,9
found:named after vendute|9
found:named after was|-9,11,-2
found:named after were|-20,14,3
found:named after with|10,-9
found:named after x|,-11,12
found:named before ,|-4,3,-2
found:named before .|-8,7,1
found:named before /|9,,-6
found:named before ;|-4,5
found:named before <expense>|-22,25,-4
found:named before <income>|,7,-5
found:named before <listed=word>|-5,10,-9
found:named before <money>|5,-5
found:named before <paperwork>|,7,-5
found:named before <read>|-7,3,2
found:named before <shop>|-5,8,-4
found:named before <unlisted=word>|,4,-3
found:named before <work>|6,,-9
found:named before ^|-14,14,-3
found:named before a plural|-6,9,-5
found:named before al|-15,14
found:named before ancora|,14,-13
found:named before and|-8,8,-2
found:named before apiece|,-9,9
found:named before as|5,-5
found:named before at|-8,9
found:named before a|-9,3,6
found:named before back|-5,7
found:named before but|10,-10
found:named before by|-4,5
found:named before cadauno|,-13,14
found:named before che|-8,9
found:named before ciascuna|,-10,11
found:named before ciascuno|,-8,9
found:named before con|,4
found:named before da_pagare|-2,4
found:named before dal|-2,3
found:named before da|-5,7,-2
found:named before della|,3
found:named before di|-2,6,-5
found:named before each|-9,-21,24
found:named before e|-10,20,-12
found:named before for|-1,4,-6
found:named before from|-5,6
found:named before got|-7,7
found:named before ho|8,-5
found:named before in_tutto|,6,-6
found:named before in|-7,8
found:named before is|-3,4
found:named before i|-7,8
found:named before l_una|,-9,11
found:named before l_uno|,-15,15
found:named before ma|4
found:named before of|-8,9
found:named before on|-5,6,-1
found:named before pagato|-4,4
found:named before paid|-7,10,-3
found:named before per|-10,10,-4
found:named before sul|-5,7,-3
found:named before su|,4
found:named before to|-5,5
found:named before was|6,-6
found:named before with|5,-5
found:named before x|-6,9,-5
found:named digits|-15,11,-1
found:named first 1|-73,24,4
found:named first 2|12,-15,3
found:named first 3|-18,18
found:named first between|-11,11
found:named first largest|-25,17,1
found:named first smallest|,5,-16
found:named following bare|-22,7,8
found:named following named|23,-9,-33
found:named following priced|7,-5
found:named inner 3|-10,12
found:named inner between|-8,12,-4
found:named last 2|7,-3,-5
found:named last between|-8,,6
found:named last largest|13,-9,-1
found:named last smallest|-5,5,-4
found:named leading bare|-9,,11
found:named leading named|12,-8,-11
found:named leading priced|11,-9,-5
found:named mark|-9,8,-1
found:named not so|-11,11,-1
found:named spelled|-9,5
found:named then ,|2,-3,-1
found:named then .|-16,7,4
found:named then /|10,-6,-6
found:named then <expense>|-26,29,-4
found:named then <income>|-4,8,-5
found:named then <listed=word>|-4,8,-7
found:named then <read>|-5,10,-5
found:named then <shop>|,,-6
found:named then <unlisted=word>|,4,-7
found:named then <work>|7,-3,-7
found:named then ^|-13,13,-3
found:named then alla|,2
found:named then al|-14,13,2
found:named then ancora|,12,-11
found:named then and|-13,14,-2
found:named then apiece|,-7,8
found:named then as|8,-8
found:named then at|-6,7
found:named then a|-8,1,6
found:named then back|-6,8
found:named then but|9,-9
found:named then by|-4,5
found:named then cadauno|,-12,12
found:named then che|-5,7
found:named then ciascuna|,-11,11
found:named then ciascuno|,-8,9
found:named then da_pagare|-3,6,-3
found:named then dal|-3,4
found:named then da|-7,9,-3
found:named then della|,4
found:named then di|6,-2,-5
found:named then d|9,-9
found:named then each|-7,-19,22
found:named then e|-8,17,-10
found:named then for|5,-3,-6
found:named then from|-5,6
found:named then got|-7,7
found:named then has|-4,5
found:named then ho|8,-8
found:named then il|,-6,6
found:named then in_tutto|,6,-5
found:named then in|,,-1
found:named then is|-3,4
found:named then i|-5,6
found:named then l_una|,-11,12
found:named then l_uno|,-18,18
found:named then ma|4,,-4
found:named then of|-6,7
found:named then on|-5,7,-2
found:named then pagata|,3
found:named then pagato|-4,4
found:named then paid|-7,8
found:named then per|-11,15,-6
found:named then sul|-5,9,-5
found:named then to|-6,7,-2
found:named then va|,6
found:named then was|8,-8
found:named then with|4,-4
found:named then x|-6,7
found:named word|9,5,-20
found:priced -1|-14,-5,15
found:priced 0|-7,-10,24
found:priced 10|,5,-7
found:priced 1|-22,10,2
found:priced 2|-2,11,-11
found:priced 3|7,15,-34
found:priced 4|-21,31,-14
found:priced 5|-10,20,-11
found:priced 6|-5,16,-13
found:priced 7|5,2,-11
found:priced 8|5,4,-14
found:priced 9|12,-2,-16
found:priced after #|-6,2
found:priced after +|,4
found:priced after ,|-14,12,-2
found:priced after :|-13,16,-2
found:priced after <bill>|3,5,-9
found:priced after <expense>|-14,12,1
found:priced after <healthKind>|-9,13,-4
found:priced after <income>|,3,-6
found:priced after <label>|-9,11
found:priced after <listed=past>|14,-13
found:priced after <listed=word>|,9,-14
found:priced after <money>|-9,10
found:priced after <paperwork>|-9,10
found:priced after <payer>|,4
found:priced after <person>|-3,3
found:priced after <price>|-10,13,-3
found:priced after <read>|-4,10,-6
found:priced after <shop>|-15,16,-2
found:priced after <sport>|,7
found:priced after <unlisted=participle>|,4
found:priced after <unlisted=word>|-4,10,-10
found:priced after <work>|,9,-13
found:priced after @|,-13,13
found:priced after ^|-4,8,-6
found:priced after at|11,-12,3
found:priced after a|-18,-16,25
found:priced after back|16,-16
found:priced after da|12,-12,3
found:priced after e|-10,13
found:priced after for|5,7,-13
found:priced after in|-6,9,-4
found:priced after kg|,6,-5
found:priced after litri|9
found:priced after of|-9,9
found:priced after pagato|-6,7
found:priced after paid|-6,7
found:priced after per|-4,5
found:priced after piu|,5
found:priced after resto|13,-12
found:priced after the|22,-20
found:priced after totale|,8
found:priced after total|-9,10
found:priced after voglio|,6
found:priced after was|6,,-6
found:priced after with|-10,14
found:priced after x|,-4,4
found:priced before +|-6,7
found:priced before ,|2,-2,3
found:priced before .|-2,5,-4
found:priced before <expense>|-29,7,11
found:priced before <income>|5
found:priced before <listed=word>|-8,7,3
found:priced before <read>|-4,7,-3
found:priced before <shop>|,7,-6
found:priced before <unlisted=word>|-15,20,-10
found:priced before <work>|,4,-10
found:priced before ^|-13,5,4
found:priced before a plural|-11,12,-3
found:priced before and|,,-3
found:priced before change|13,-13
found:priced before da|6,-5
found:priced before di|-7,10,-3
found:priced before each_way|12,-10
found:priced before each|-3,-15,16
found:priced before ea|,-12,12
found:priced before e|-2,,2
found:priced before for|-10,13,-3
found:priced before investiti|,7
found:priced before in|-7,11,-4
found:priced before la|-7,7
found:priced before no|,6
found:priced before paid|,4
found:priced before per|4,,-8
found:priced before total|17,-15
found:priced before tot|,14,-14
found:priced before x|-5,-12,14
found:priced digits|-8,7,-1
found:priced first 1|-63,19,2
found:priced first 2|,7,-19
found:priced first 3|,,-3
found:priced first 4|7,-7
found:priced first between|-12,12
found:priced first largest|-27,15,2
found:priced first smallest|7,-2,-12
found:priced following bare|-10,2,5
found:priced following named|8,-6,-4
found:priced following priced|13,-2,-28
found:priced inner 3|-9,,11
found:priced inner 4|16,-16
found:priced inner between|-3,-5,12
found:priced inner largest|10,-7,-6
found:priced inner smallest|,-2,4
found:priced last 2|5,4,-11
found:priced last 3|,10,-14
found:priced last between|-9,12,-4
found:priced last largest|11,-6
found:priced last smallest|-2,6,-6
found:priced leading bare|-11,12,-2
found:priced leading named|9,-9
found:priced leading priced|9,-6,-8
found:priced not so|-6,6,-3
found:priced spelled|-1,14,-18
found:priced then +|-9,9
found:priced then ,|-1,,3
found:priced then .|-6,11,-5
found:priced then /|-8,8
found:priced then <expense>|-26,11,10
found:priced then <listed=word>|-10,7,3
found:priced then <read>|-4,7,-3
found:priced then <shop>|,4,-6
found:priced then <unlisted=word>|-8,13,-8
found:priced then <work>|,12,-11
found:priced then ^|-5,3,1
found:priced then and|,5,-6
found:priced then a|4,-3
found:priced then change|12,-12
found:priced then da|6,-5
found:priced then di|-4,7,-3
found:priced then each|-6,-14,16
found:priced then ea|,-12,12
found:priced then e|-9,,6
found:priced then for|-6,11,-6
found:priced then investiti|,8,-6
found:priced then in|-6,12,-7
found:priced then la|-8,7
found:priced then no|,7
found:priced then pagato|7,-7
found:priced then paid|,5
found:priced then per|,7,-9
found:priced then total|11,-9
found:priced then tot|,11,-11
found:priced then x|-4,-9,11
found:their sum 1 first|-3,4
found:their sum 1 last|-17,13,4
found:their sum 2 first|23,-23
found:their sum 2 inner|17,-17
found:their sum 2 last|10,-8
found:themed|5,-2,-3
found:uncounted|8,13,-103
near:+1 !|,4
near:+1 #|14,-12
near:+1 %55358%56697|,7
near:+1 (|-10,12
near:+1 +|-14,15,-1
near:+1 ,|-2,3,-3
near:+1 .|,5,-6
near:+1 /|5,,-3
near:+1 :|13,-12
near:+1 ;|-4,5
near:+1 <about>|2,7,-11
near:+1 <ambiguous>|9,-10
near:+1 <and>|-11,9,2
near:+1 <arrival>|,5,-4
near:+1 <article=definite>|,3,-5
near:+1 <article=indefinite>|,-6,8
near:+1 <article>|-2,,2
near:+1 <asideNext>|-10,12,-2
near:+1 <asidePrevious>|16,-13,-6
near:+1 <at>|6,,-12
near:+1 <auxiliary>|-3,3,-1
near:+1 <beforeCents>|-9,7,2
near:+1 <bill>|,3,-3
near:+1 <clock>|-3,3
near:+1 <contrast>|15,-14
near:+1 <copula>|-2,3
near:+1 <correction=perhaps>|12,-11
near:+1 <correction>|9,-7,-4
near:+1 <currency>|,-7,7
near:+1 <day=-1>|-5,8,-3
near:+1 <day=0>|,,-2
near:+1 <day>|-4,6,-3
near:+1 <deadline=by>|,3,-3
near:+1 <deadline=due>|-10,12,-2
near:+1 <deadline>|-10,14,-6
near:+1 <dealing>|11,-9
near:+1 <destined=courses>|5,-5
near:+1 <destined>|11,-10
near:+1 <each>|-3,-37,39
near:+1 <every>|3,-25,21
near:+1 <expense=beauty>|6,-6
near:+1 <expense=books>|7,-7
near:+1 <expense=clothes>|-6,6
near:+1 <expense=coffee>|-9,11
near:+1 <expense=courses>|6,-6
near:+1 <expense=drinks>|-8,-4,11
near:+1 <expense=electronics>|9,-9
near:+1 <expense=events>|8,-7
near:+1 <expense=family>|,4
near:+1 <expense=furniture>|-6,,4
near:+1 <expense=games>|14,-14
near:+1 <expense=groceries>|-10,11,-2
near:+1 <expense=health>|-6,6
near:+1 <expense=hobbies>|6,-6
near:+1 <expense=household>|-11,12,-2
near:+1 <expense=phone>|13,-13
near:+1 <expense=presents>|5,-5
near:+1 <expense=restaurant>|4,-4
near:+1 <expense=shopping>|-9,9
near:+1 <expense=snacks>|-8,8
near:+1 <expense=taxes>|6,-5
near:+1 <expense=toiletries>|-5,5
near:+1 <expense=tools>|9,-9
near:+1 <expense=work>|10,-10
near:+1 <expense>|-1,3,-3
near:+1 <filler>|7,-5,-4
near:+1 <fixture>|6,-6
near:+1 <for>|-1,3,-5
near:+1 <from>|-8,11,-5
near:+1 <generic>|,-4,5
near:+1 <give>|,3,-4
near:+1 <heading=note>|-9,11,-4
near:+1 <heading>|-7,10,-4
near:+1 <healthKind=medicine>|-13,13
near:+1 <hence>|-18,21,-6
near:+1 <in>|6,-2,-8
near:+1 <income=other>|,5
near:+1 <income=sales>|12,-14,3
near:+1 <income>|3,3,-6
near:+1 <label>|8,-12,3
near:+1 <life=1>|-4,7,-4
near:+1 <life=2>|5,-5
near:+1 <life>|2,,-5
near:+1 <listed=participle>|-3,5,-4
near:+1 <listed=past>|-6,4,3
near:+1 <listed=word>|,2,-3
near:+1 <maybeCurrency=EUR>|-4,2,2
near:+1 <maybeCurrency>|-4,5
near:+1 <modal>|-4,6,-3
near:+1 <money=2>|-5,10,-6
near:+1 <money>|-8,14,-10
near:+1 <mood=0>|-12,6,4
near:+1 <mood>|-10,,9
near:+1 <negation>|,6,-8
near:+1 <note=2>|7,-6,-3
near:+1 <note=3>|6,-6
near:+1 <note>|,2,-2
near:+1 <of>|,2,-5
near:+1 <on>|-6,9,-6
near:+1 <outcome=better>|-4,5
near:+1 <outcome>|-7,8
near:+1 <over>|-3,6,-5
near:+1 <owed=either>|-15,18,-4
near:+1 <owed=out>|-9,13,-7
near:+1 <owed>|-18,23,-10
near:+1 <paperwork=invoice>|-4,4
near:+1 <paperwork>|5,,-6
near:+1 <pause>|1,5,-9
near:+1 <payer>|7,-7
near:+1 <per>|14,-16,2
near:+1 <person>|6,-6
near:+1 <place>|-5,9,-12
near:+1 <plain>|4,,-6
near:+1 <price>|18,-16,-5
near:+1 <pronoun=person>|,4
near:+1 <pronoun>|-6,7
near:+1 <read>|-5,7,-4
near:+1 <receive=perhaps>|,4,-6
near:+1 <receive=surely>|2,-3,2
near:+1 <receive>|3,-2,-1
near:+1 <self>|6,-4,-2
near:+1 <shop=bills>|-10,10
near:+1 <shop=clothes>|10,-10
near:+1 <shop=events>|8,-8
near:+1 <shop=groceries>|4
near:+1 <shop=household>|-9,9
near:+1 <shop=materials>|-13,13
near:+1 <shop=other>|-16,17
near:+1 <shop=school>|,-6,8
near:+1 <shop=travel>|8,-7
near:+1 <shop>|3,-4,4
near:+1 <slimming>|-9,,9
near:+1 <spend=bought>|,5,-5
near:+1 <spend=handed>|-6,2,6
near:+1 <spend=paid>|,3,-5
near:+1 <spend>|,3,-5
near:+1 <sport>|13,-10
near:+1 <stop>|-3,4,-2
near:+1 <take>|-3,3
near:+1 <task>|5,-3,-3
near:+1 <tense=future>|-12,14,-5
near:+1 <tense=none>|-3,5,-3
near:+1 <tense=past>|-1,4,-2
near:+1 <tense>|,2,-2
near:+1 <times>|-6,4,3
near:+1 <to>|4,1,-12
near:+1 <total>|7,7,-18
near:+1 <training=1>|-5,5
near:+1 <transfer=deposit>|4,-3
near:+1 <transfer=withdraw>|-18,18
near:+1 <transfer>|-9,11,-3
near:+1 <unit>|11,-12
near:+1 <unlisted=participle>|11,-9,-4
near:+1 <unlisted=past>|,-5,5
near:+1 <unlisted=word>|4,-1,-6
near:+1 <unspent=perhaps>|-5,6
near:+1 <unspent=surely>|,12,-12
near:+1 <unspent>|-2,14,-16
near:+1 <wallet=account>|,4
near:+1 <wallet=card>|-7,7
near:+1 <wallet=cash>|-9,10
near:+1 <wallet>|-14,16,-3
near:+1 <weekday>|,,-3
near:+1 <which=this>|-8,8
near:+1 <with>|5,-3,-5
near:+1 <work=1>|-8,12,-5
near:+1 <work=2>|4,-7,4
near:+1 <work=3>|7,-5,-4
near:+1 <work>|5,-4,-2
near:+1 ^|-4,8,-5
near:+1 a_notte|-15,14
near:+1 a_testa|-11,,10
near:+1 accreditati|,7
near:+1 accreditato|8,-7
near:+1 acqua|-8,8
near:+1 across|-7,7
near:+1 after|-11,12
near:+1 al_chilo|,,5
near:+1 al_litro|14,-11
near:+1 alla|-7,8,-2
near:+1 alle|-4,4
near:+1 altogether|,7,-6
near:+1 al|-1,3,-2
near:+1 ancora|-10,16,-10
near:+1 and|-7,11,-7
near:+1 anziche|-13,13
near:+1 apiece|,-17,18
near:+1 arrivato|4,,-4
near:+1 arrived|-7,9
near:+1 as|14,-11,-5
near:+1 at|1,,-3
near:+1 a|4,-3,-1
near:+1 back|3,,-2
near:+1 before|,,-4
near:+1 biglietti|8,-8
near:+1 birra|,-7,9
near:+1 bottiglie|7,-7
near:+1 but|18,-17
near:+1 by|5,-3,-2
near:+1 cad|,-13,13
near:+1 camicie|16,-16
near:+1 cash|-8,9
near:+1 change|16,-16
near:+1 che|-4,6
near:+1 ciascuna|,-11,12
near:+1 ciascuno|,-9,10
near:+1 col|11,-10
near:+1 contanti|-8,8
near:+1 con|,,-4
near:+1 cose|10,-10
near:+1 credited|,6
near:+1 da_dare|-6,7
near:+1 da_pagare|-1,6,-6
near:+1 da_saldare|-4,5
near:+1 da_versare|-5,5
near:+1 dai|-8,8
near:+1 dalla|,5
near:+1 dal|-4,6,-3
near:+1 da|8,-3,-8
near:+1 dei|-11,11
near:+1 delivery|-13,13
near:+1 del|4,-2
near:+1 deposit|-6,7
near:+1 di|-4,8,-11
near:+1 down_from|-13,13
near:+1 due|-11,12,-2
near:+1 each|3,-31,25
near:+1 ea|,-14,14
near:+1 entro|-9,11,-2
near:+1 e|-6,6,1
near:+1 fee|6
near:+1 for|,5,-15
near:+1 from|-18,16,2
near:+1 giga|15,-15
near:+1 given|-6,7
near:+1 gloves|-12,12
near:+1 gone|-5,6
near:+1 got|10,-10
near:+1 guanti|-12,12
near:+1 g|14,-14
near:+1 has|-5,5
near:+1 he|,4
near:+1 ho|5,-5
near:+1 il|-10,10
near:+1 in_total|-6,9
near:+1 in_tutto|-12,16,-8
near:+1 incassati|-5
near:+1 ingressi|8,-8
near:+1 instead_of|-11,11
near:+1 into|,2
near:+1 investiti|,6,-5
near:+1 inviata|,5
near:+1 in|6,-1,-12
near:+1 io|7,-7
near:+1 i|-5,7,-3
near:+1 l_ora|,-12,13
near:+1 l_una|-2,-12,13
near:+1 l_uno|-2,-18,19
near:+1 la|7,-5
near:+1 left|8,-8
near:+1 less|6,-6
near:+1 lol|-5,6
near:+1 lumen|16,-16
near:+1 ma|11,-10,-3
near:+1 netti|-10,11
near:+1 new|13,-13
near:+1 night|,-15,14
near:+1 non|-6,9
near:+1 not|-4,6
near:+1 now|10,-9
near:+1 no|12,-7,-6
near:+1 off|-2,5,-5
near:+1 of|-2,,4
near:+1 on|-4,6,-4
near:+1 out_of|-2,2
near:+1 out|-4,5
near:+1 pagata|3
near:+1 pagate|-6,,6
near:+1 pagati|4,-7,4
near:+1 pagato|,,-2
near:+1 paia|6,-6
near:+1 paid|-3,7,-7
near:+1 pending|,6
near:+1 per_le|,,3
near:+1 per|1,4,-7
near:+1 piu|-10,7,6
near:+1 plus|-15,15
near:+1 popcorn|-9,10
near:+1 presa|15,-15
near:+1 presi|7,-10
near:+1 quote|7
near:+1 received|-10,13,-4
near:+1 refunded|-7,8
near:+1 saved|,3
near:+1 scade|-2,4
near:+1 scontato|8,-8
near:+1 sent|,4
near:+1 service|-8,9
near:+1 still|-10,11
near:+1 sulla|-10,11
near:+1 sul|-12,14,-3
near:+1 su|-9,11,-4
near:+1 tax|6,-6
near:+1 things|10,-7
near:+1 this|-10,10
near:+1 tip|-17,19
near:+1 to_pay|-6,7
near:+1 totali|-6,8
near:+1 total|8,,-9
near:+1 tot|13,7,-16
near:+1 towards|-8,9
near:+1 toward|-6,6
near:+1 to|-1,3,-5
near:+1 unpaid|-7,8
near:+1 uova|6,-6
near:+1 up|-9,9
near:+1 venduta|8,-8
near:+1 venduti|,-4,5
near:+1 venduto|6,-7
near:+1 versati|,5
near:+1 x|-12,-4,13
near:+1 yet|-7,8
near:+2 !|-7,8
near:+2 #|2,-7,5
near:+2 ,|7,-6,-3
near:+2 -|,4
near:+2 .|-9,-5,14
near:+2 :|12,-12
near:+2 <about>|6,-5
near:+2 <ambiguous>|6,-6
near:+2 <and>|-7,4,6
near:+2 <article=definite>|-1,2,-3
near:+2 <article=indefinite>|-10,9,1
near:+2 <article>|-7,7,2
near:+2 <asideNext>|-8,9,-3
near:+2 <asidePrevious>|,3
near:+2 <at>|15,-11,-7
near:+2 <auxiliary>|3,,-4
near:+2 <beforeCents>|3,-3
near:+2 <bill>|,,-3
near:+2 <clock>|2,-2
near:+2 <copula>|,3
near:+2 <correction=perhaps>|12,-10
near:+2 <correction>|12,-11
near:+2 <day=0>|-4,4
near:+2 <day>|-5,5
near:+2 <deadline=by>|-5,6,-2
near:+2 <deadline=due>|-3,3
near:+2 <deadline>|-10,11,-1
near:+2 <endOf>|,5,-3
near:+2 <expense=beauty>|-4,4
near:+2 <expense=charity>|,3
near:+2 <expense=clothes>|7,-6
near:+2 <expense=coffee>|-8,9
near:+2 <expense=drinks>|-3,5
near:+2 <expense=electronics>|10,-9
near:+2 <expense=fees>|-6,6
near:+2 <expense=fuel>|-8,9
near:+2 <expense=furniture>|-3,3
near:+2 <expense=games>|5,-5
near:+2 <expense=groceries>|-10,12,-2
near:+2 <expense=hobbies>|3,-3
near:+2 <expense=household>|-6,7
near:+2 <expense=rent>|4,-4
near:+2 <expense=restaurant>|4,-3,-2
near:+2 <expense=school>|-5,5
near:+2 <expense=shopping>|-12,7,6
near:+2 <expense=snacks>|-6,-3,7
near:+2 <expense=sport>|-4,6
near:+2 <expense=streaming>|9,-9
near:+2 <expense=toiletries>|-8,8
near:+2 <expense=vehicle>|4,-4
near:+2 <expense>|-7,7,2
near:+2 <filler>|4,,-4
near:+2 <for>|3,,-5
near:+2 <from>|2,-1
near:+2 <gaining>|11,-11
near:+2 <generic>|,-4,5
near:+2 <give>|2,-5,5
near:+2 <goals>|6,-5
near:+2 <heading=note>|-16,14,5
near:+2 <heading>|-16,13,4
near:+2 <health=2>|4,-8,4
near:+2 <health>|-7,3,4
near:+2 <healthKind=medicine>|-6,6
near:+2 <healthKind>|-10,11
near:+2 <hence>|-5,6,-2
near:+2 <hour>|,-4,3
near:+2 <in>|5,-5
near:+2 <income=investments>|6
near:+2 <income=sales>|7,-5
near:+2 <income=work>|-5,-5,8
near:+2 <income>|-9,10,-2
near:+2 <label>|,,-4
near:+2 <life=1>|,2
near:+2 <life>|-3,4,-1
near:+2 <listed=infinitive>|-5,7,-3
near:+2 <listed=participle>|8,-8
near:+2 <listed=past>|-16,15
near:+2 <listed=word>|,5,-6
near:+2 <maybeCurrency=ALL>|-3
near:+2 <modal>|-7,12,-6
near:+2 <money=2>|-3,2,2
near:+2 <money>|2,-3,2
near:+2 <month>|-10,11
near:+2 <mood=0>|,3
near:+2 <mood>|-3,3
near:+2 <negation>|,,-2
near:+2 <note=2>|-5,5
near:+2 <note=3>|12,-9,-5
near:+2 <note>|5,-1,-7
near:+2 <of>|2,-8,6
near:+2 <on>|,3,-6
near:+2 <over>|-5,5
near:+2 <owed=either>|,2,-2
near:+2 <owed=in>|-4,5
near:+2 <owed=out>|-2,4,-2
near:+2 <owed>|-8,12,-6
near:+2 <paperwork>|-5,5
near:+2 <pause>|2,-6,7
near:+2 <period=days>|5,,-5
near:+2 <period=months>|-2,11,-8
near:+2 <period>|3,5,-13
near:+2 <person>|-2,3,-2
near:+2 <place>|2,-1,-3
near:+2 <plain>|-5,7,-1
near:+2 <possessive>|-6,7,-2
near:+2 <price>|8,-4,-7
near:+2 <pronoun=thing>|-3,5,-5
near:+2 <pronoun>|,3,-6
near:+2 <read>|-10,11,-2
near:+2 <receive=perhaps>|4,-3
near:+2 <receive=surely>|6,-7,4
near:+2 <receive>|5,-8,5
near:+2 <secondHand>|4
near:+2 <seconds=3600>|,,5
near:+2 <seconds>|,,4
near:+2 <self>|-1,3,-3
near:+2 <shop=bills>|-5,5
near:+2 <shop=coffee>|-6,6
near:+2 <shop=electronics>|4
near:+2 <shop=groceries>|-4,5
near:+2 <shop=home>|-8,8
near:+2 <shop=other>|-8,6,3
near:+2 <shop=school>|,-7
near:+2 <shop=shopping>|-6,8,-2
near:+2 <shop>|-16,14,4
near:+2 <spend=bought>|-7,8
near:+2 <spend=handed>|10,-11,2
near:+2 <spend=paid>|3,-4
near:+2 <spend>|4,-7,7
near:+2 <sport>|-6,8,-5
near:+2 <stop>|,2,-1
near:+2 <take>|-5,,5
near:+2 <task>|-3,4,-3
near:+2 <tense=future>|-4,5
near:+2 <tense=none>|-2,3
near:+2 <tense=past>|-2,2,-1
near:+2 <tense>|1,1,-2
near:+2 <times>|5,-4
near:+2 <to>|11,-13,4
near:+2 <toMe=after>|8,-12,5
near:+2 <toMe>|13,-14,2
near:+2 <total>|14,-13
near:+2 <training=1>|,,6
near:+2 <training>|-6,,4
near:+2 <transfer>|7,-6
near:+2 <unit>|7,-4,-5
near:+2 <unlisted=infinitive>|-9,9
near:+2 <unlisted=participle>|7,-7
near:+2 <unlisted=past>|-7,7
near:+2 <unlisted=word>|-8,9
near:+2 <unspent=perhaps>|4,5,-12
near:+2 <unspent=surely>|-9,12,-4
near:+2 <unspent>|,8,-11
near:+2 <wallet=account>|-8,9,-1
near:+2 <wallet=cash>|,2
near:+2 <wallet=savings>|-7,8
near:+2 <wallet>|-11,13,-3
near:+2 <weekday>|-6,7,-1
near:+2 <with>|14,-13
near:+2 <work=1>|-9,8
near:+2 <work=2>|3,-2
near:+2 <work=3>|,,-2
near:+2 <work>|-6,7,-4
near:+2 ^|-4,2,1
near:+2 addebitato|-13,14
near:+2 all|-5,4
near:+2 al|5,-6
near:+2 ancora|5
near:+2 and|-7,,11
near:+2 aspetto|,12,-9
near:+2 a|4,1,-10
near:+2 bancomat|-9,9
near:+2 box|-7
near:+2 by|-14,15
near:+2 contanti|-3,3
near:+2 conto|-9,10
near:+2 con|17,-17
near:+2 cost|15,-15
near:+2 days|15,-8,-10
near:+2 da|9,-5,-6
near:+2 del|15,-15
near:+2 di|8,-8
near:+2 due|-7,7
near:+2 d|7,-5
near:+2 entro|7,-6,-2
near:+2 e|7,-6
near:+2 fine|,4
near:+2 for|4,,-5
near:+2 from|-7,7
near:+2 gasolio|-5,5
near:+2 gas|-3,3
near:+2 got|-5,5
near:+2 her|3
near:+2 his|-7,7
near:+2 ho|10,-7,-4
near:+2 il|-2,6,-6
near:+2 incassati|-7
near:+2 in|6,-6
near:+2 iva|8,-8
near:+2 i|3,-2,-3
near:+2 la|-4,,5
near:+2 left|-8,8
near:+2 list|-10,10
near:+2 lo|-6,7
near:+2 l|9,-8
near:+2 mancia|-4,5
near:+2 mese|-3,5,-3
near:+2 me|6,-5,-2
near:+2 mia|-5,6
near:+2 miei|-6,6
near:+2 mio|-7,8,-1
near:+2 month|-10,13,-3
near:+2 my|-6,6
near:+2 new|-5,5
near:+2 ne|-13,13
near:+2 non|-6,10,-5
near:+2 not|-12,13
near:+2 no|13,-9,-6
near:+2 n|-7,7
near:+2 off|-6,6
near:+2 of|-17,5,14
near:+2 on|-11,11
near:+2 owe|7,-6
near:+2 pagata|,7,-8
near:+2 pagate|-9,,8
near:+2 pagato|,,3
near:+2 paid|,-4,6
near:+2 parte|-3,4
near:+2 passing|8,-8
near:+2 plus|-7,7
near:+2 presi|,-9,11
near:+2 savings|-12,13
near:+2 sconto|14,-11
near:+2 settled|,5
near:+2 still|-5,6
near:+2 subito|6,-5
near:+2 su|9,-9
near:+2 tasca|8,-7
near:+2 that|-4,6
near:+2 the_end|,7,-4
near:+2 them|,,-8
near:+2 then|-7,7
near:+2 the|-3,6,-5
near:+2 ticket|9,-9
near:+2 tip|-5,3
near:+2 to_pay|-10,10
near:+2 total|19,-14,-10
near:+2 to|-10,5,4
near:+2 una|,-4,3
near:+2 unpaid|-4,5
near:+2 un|-15,4,6
near:+2 us|7,-17,9
near:+2 week|10,-10
near:+2 we|,,-9
near:-1 !|,3
near:-1 #|-5,12,-11
near:-1 +|-10,14,-5
near:-1 ,|-5,4,-3
near:-1 .|15,-14
near:-1 :|-6,10,-7
near:-1 <about>|2,,-5
near:-1 <ambiguous>|-2,4,-3
near:-1 <and>|-10,15,-6
near:-1 <arrival>|-10,11
near:-1 <article=definite>|6,-3,-4
near:-1 <article=indefinite>|20,-4,-23
near:-1 <article>|16,-6,-18
near:-1 <asideNext>|37,-36,-5
near:-1 <asidePrevious>|9,-8
near:-1 <at>|-11,-10,16
near:-1 <auxiliary>|2,-2
near:-1 <beforeCents>|-3,5,-5
near:-1 <bill>|-2,7,-12
near:-1 <clock>|-3,-11,12
near:-1 <copula>|6,-3,-4
near:-1 <correction=perhaps>|-4,7,-4
near:-1 <correction=surely>|-5,6,-2
near:-1 <correction>|-9,13,-4
near:-1 <day=-1>|,3
near:-1 <day=0>|-4,4
near:-1 <day>|-4,6,-2
near:-1 <deadline=by>|10,-10
near:-1 <deadline=due>|-7,7
near:-1 <deadline>|6,-6
near:-1 <dealing>|-5,5
near:-1 <declares=goals>|,3
near:-1 <declares=note>|6,-5
near:-1 <declares>|2,-2
near:-1 <destined=pets>|,2
near:-1 <destined=presents>|-9,9
near:-1 <destined=vehicle>|11,-10
near:-1 <destined>|5,-2,-5
near:-1 <dimension>|,,-3
near:-1 <every>|6
near:-1 <expense=beauty>|-7,8,-2
near:-1 <expense=bills>|9,-8
near:-1 <expense=books>|12,-12
near:-1 <expense=charity>|10,-9
near:-1 <expense=childcare>|5,-5
near:-1 <expense=clothes>|-7,8,-3
near:-1 <expense=coffee>|-18,21,-4
near:-1 <expense=courses>|-7,7
near:-1 <expense=dentist>|-5,5
near:-1 <expense=drinks>|7,-2,-9
near:-1 <expense=electricity>|-6,6
near:-1 <expense=electronics>|5,-4,-1
near:-1 <expense=events>|7,-2,-6
near:-1 <expense=family>|-4,3
near:-1 <expense=food>|-7,7
near:-1 <expense=fuel>|-14,15
near:-1 <expense=furniture>|-8,8
near:-1 <expense=games>|5,-6
near:-1 <expense=garden>|2
near:-1 <expense=groceries>|-5,11,-11
near:-1 <expense=hair>|-5,6
near:-1 <expense=health>|10,-9,-2
near:-1 <expense=heating>|2
near:-1 <expense=hobbies>|3,,-5
near:-1 <expense=home>|-6,6
near:-1 <expense=household>|,2,-6
near:-1 <expense=insurance>|-10,10
near:-1 <expense=internet>|6,-6
near:-1 <expense=lodging>|10,-10
near:-1 <expense=materials>|-5,,5
near:-1 <expense=petfood>|-9,9
near:-1 <expense=pets>|-6,7
near:-1 <expense=pharmacy>|-3,4
near:-1 <expense=presents>|-7,8,-2
near:-1 <expense=rent>|-3,4
near:-1 <expense=repairs>|,3,-3
near:-1 <expense=restaurant>|-15,12,6
near:-1 <expense=shopping>|-2,5,-4
near:-1 <expense=snacks>|-20,19,-3
near:-1 <expense=sport>|-9,11,-2
near:-1 <expense=streaming>|7,-7
near:-1 <expense=takeaway>|-9,10
near:-1 <expense=taxes>|7,-6
near:-1 <expense=therapy>|3,-3
near:-1 <expense=tobacco>|-13,14
near:-1 <expense=toiletries>|-11,13,-4
near:-1 <expense=tolls>|-3,4
near:-1 <expense=tools>|,-2,3
near:-1 <expense=toys>|11,-10
near:-1 <expense=transit>|7,-3,-8
near:-1 <expense=travel>|4
near:-1 <expense=vehicle>|-9,4,9
near:-1 <expense=vet>|6,-6
near:-1 <expense=work>|-3,5,-3
near:-1 <expense>|-2,10,-13
near:-1 <filler>|-14,18,-6
near:-1 <for>|-3,-2,5
near:-1 <from>|8,-16,8
near:-1 <gaining=made>|-10,11
near:-1 <gaining=won>|-7,7
near:-1 <gaining>|-9,10,-2
near:-1 <generic>|-4,7,-7
near:-1 <give>|-5,6,-1
near:-1 <goals=2>|-2,3
near:-1 <goals=3>|-2,4,-2
near:-1 <goals>|-6,8,-3
near:-1 <heading=goals>|-5,7,-2
near:-1 <heading=note>|3,,-4
near:-1 <heading=work>|,-5
near:-1 <heading>|,3,-4
near:-1 <health=1>|-6,7
near:-1 <health=2>|-5,6,-2
near:-1 <health>|-4,6,-4
near:-1 <healthKind=medicine>|-3,5,-3
near:-1 <healthKind=symptom>|,6
near:-1 <healthKind=visit>|-4,5
near:-1 <healthKind>|-4,10,-12
near:-1 <hence>|-4,7,-4
near:-1 <in>|4,,-4
near:-1 <inLanes>|6,-5
near:-1 <income=gifts>|,,6
near:-1 <income=interest>|-6,7
near:-1 <income=investments>|7,-7
near:-1 <income=refund>|-5,8,-5
near:-1 <income=salary>|-12,13,-2
near:-1 <income=sales>|9,-4,-7
near:-1 <income=work>|-9,10
near:-1 <income>|-5,8,-7
near:-1 <intention=5>|7,-6
near:-1 <intention>|5,-2,-4
near:-1 <kilos=1>|-2,7,-6
near:-1 <kilos>|-2,8,-6
near:-1 <label>|7,-6,-4
near:-1 <life=1>|4,-2,-5
near:-1 <life=2>|2,,-4
near:-1 <life>|4,,-11
near:-1 <listed=future>|-9,9
near:-1 <listed=infinitive>|-17,19,-3
near:-1 <listed=participle>|-7,14,-16
near:-1 <listed=past>|10,-8,-6
near:-1 <listed=word>|1,3,-3
near:-1 <maybeCurrency=KRW>|-5,5
near:-1 <maybeCurrency>|-5,7,-3
near:-1 <metres=1>|,4,-5
near:-1 <metres>|,4,-6
near:-1 <modal>|-5,7,-2
near:-1 <money=2>|,4,-6
near:-1 <money>|-7,10,-7
near:-1 <month>|-7,8
near:-1 <mood>|,4,-5
near:-1 <negation>|11,-8,-4
near:-1 <note=1>|7,-7
near:-1 <note=2>|5,-4
near:-1 <note>|4,-2,-3
near:-1 <of>|9,-5,-10
near:-1 <offer>|7,-6
near:-1 <on>|19,-17,-3
near:-1 <over>|12,-15,2
near:-1 <owed=either>|-3,4
near:-1 <owed=in>|-14,16,-4
near:-1 <owed=out>|-6,7
near:-1 <owed>|-19,22,-5
near:-1 <paperwork=invoice>|9,-7,-2
near:-1 <paperwork=quote>|,,-2
near:-1 <paperwork>|14,-12,-7
near:-1 <pause>|-3,6,-7
near:-1 <payer>|,5,-5
near:-1 <period=days>|13,-8,-7
near:-1 <period=months>|5,,-7
near:-1 <period=weeks>|,-3
near:-1 <period=years>|3,-3
near:-1 <period>|11,-8,-3
near:-1 <person>|-15,5,6
near:-1 <place>|2,-10,10
near:-1 <plain>|-2,7,-17
near:-1 <possessive>|,2,-3
near:-1 <price>|-2,9,-12
near:-1 <read>|-2,10,-10
near:-1 <receive=perhaps>|-7,10,-7
near:-1 <receive=surely>|-6,11,-12
near:-1 <receive>|-1,8,-17
near:-1 <repay>|-8,9
near:-1 <rescheduled>|-6,6
near:-1 <secondHand>|-5,8,-5
near:-1 <seconds=60>|7,-5,-3
near:-1 <seconds>|6,-4,-3
near:-1 <self>|-2,5,-6
near:-1 <sets>|7,-7
near:-1 <shop=beauty>|-5,5
near:-1 <shop=bills>|,2,-2
near:-1 <shop=coffee>|6,-6
near:-1 <shop=electricity>|-3,4
near:-1 <shop=electronics>|7,-6
near:-1 <shop=fuel>|6,-6
near:-1 <shop=groceries>|-15,15
near:-1 <shop=home>|6,-5
near:-1 <shop=internet>|6,-6
near:-1 <shop=materials>|-7,8
near:-1 <shop=other>|-13,14
near:-1 <shop=phone>|-6,6
near:-1 <shop=school>|-6,6
near:-1 <shop=shopping>|10,-9
near:-1 <shop=sport>|-4,6,-3
near:-1 <shop=takeaway>|-4,4
near:-1 <shop=tools>|-6,6
near:-1 <shop=transit>|5,-7,3
near:-1 <shop=vehicle>|-3,3
near:-1 <shop>|-4,11,-14
near:-1 <spectator>|8,-6,-2
near:-1 <spend=bought>|4,-4
near:-1 <spend=handed>|-11,10,1
near:-1 <spend=paid>|-11,16,-8
near:-1 <spend=returned>|-9,9
near:-1 <spend>|-8,12,-3
near:-1 <sport>|-6,9,-5
near:-1 <stop>|2,-6,5
near:-1 <take>|-2,5,-5
near:-1 <task>|,5,-9
near:-1 <tense=future>|-3,9,-8
near:-1 <tense=none>|,5,-4
near:-1 <tense=past>|-1,4,-5
near:-1 <tense>|1,4,-12
near:-1 <times>|3,-10,8
near:-1 <to>|-16,-8,17
near:-1 <toMe=after>|-2,2
near:-1 <toMe>|-3,4,-2
near:-1 <total>|-14,18,-7
near:-1 <training=1>|-8,9,-2
near:-1 <training=2>|4,-5
near:-1 <training>|-2,2
near:-1 <transfer=deposit>|-11,12,-2
near:-1 <transfer=move>|-6,7,-1
near:-1 <transfer=withdraw>|-6,7,-2
near:-1 <transfer>|-15,18,-5
near:-1 <unit>|-1,15,-17
near:-1 <unlisted=infinitive>|3,,-3
near:-1 <unlisted=participle>|-5,10,-8
near:-1 <unlisted=past>|9,-7,-3
near:-1 <unlisted=word>|,8,-21
near:-1 <unspent=perhaps>|-4,6,-4
near:-1 <unspent=surely>|8,-3,-7
near:-1 <unspent>|5,1,-9
near:-1 <wallet=account>|,2,-2
near:-1 <wallet=card>|-8,9
near:-1 <wallet=cash>|,3
near:-1 <wallet>|-1,5,-7
near:-1 <weekday>|-2,2
near:-1 <which=last>|6,-5
near:-1 <which>|9,-8
near:-1 <with>|9,-6,-7
near:-1 <work=1>|1,4,-9
near:-1 <work=2.5>|7,-5
near:-1 <work=2>|-8,5,2
near:-1 <work=3>|-8,10,-5
near:-1 <work>|-1,8,-13
near:-1 @|-5,-20,22
near:-1 ^|-1,2,-8
near:-1 acconto|-5,6
near:-1 accreditata|-3,4
near:-1 accreditati|,5
near:-1 acqua|-3,4
near:-1 added|-14,15
near:-1 ale|13,-13
near:-1 altri|,5,-5
near:-1 ancora|-4,7,-2
near:-1 and|-5,8,-5
near:-1 anni|-5,7
near:-1 another|-7,8
near:-1 anziche|13,-12
near:-1 arrivati|-3,4
near:-1 arrivato|-7,9,-3
near:-1 asking|8,-8
near:-1 at|-9,-9,14
near:-1 a|-10,-6,12
near:-1 balance|-5,5
near:-1 been|10,-10
near:-1 bill|,2
near:-1 birra|4,-4
near:-1 bought|9,-9
near:-1 boxes|,5
near:-1 bus|5,-3
near:-1 by|,3
near:-1 caffe|,6,-4
near:-1 came_in|,3
near:-1 came_to|-8,10,-3
near:-1 capelli|7,-7
near:-1 card|-11,11
near:-1 cassa|6
near:-1 charged|-6,7
near:-1 chiedeva|11,-11
near:-1 chips|-11,11
near:-1 cinema|-9,9
near:-1 claim|7,-7
near:-1 cm|,5
near:-1 coffee|-3,5
near:-1 conto|-3,4
near:-1 con|9,-5,-7
near:-1 costate|,-7,7
near:-1 costati|,7,-6
near:-1 cost|-11,15,-5
near:-1 dati|-10,10
near:-1 dato|9,-9,4
near:-1 days|-4,6,-3
near:-1 day|10,,-9
near:-1 da|-3,-10,13
near:-1 dei|20,-20
near:-1 del|26,-26
near:-1 deposit|-8,8
near:-1 devo|-13,16,-3
near:-1 dinner|-4,4
near:-1 di|-5,9,-6
near:-1 down_from|17,-17
near:-1 drew|-6,6
near:-1 dropped|-11,,11
near:-1 erano|11,-11
near:-1 e|,,-3
near:-1 fattura|5,-5
near:-1 fee|-4,5
near:-1 for|-2,1
near:-1 from|21,-19,-3
near:-1 gas|-10,10
near:-1 gave|12,-11
near:-1 gel|,6
near:-1 gg|,6
near:-1 ghiaccio|-7,7
near:-1 giorni|-3,8,-5
near:-1 giorno|11,-11
near:-1 got|,,-2
near:-1 g|-9,8
near:-1 him|-8,8
near:-1 hire|-5,6
near:-1 hotel|10,-10
near:-1 il|13,-13
near:-1 incassati|-6,7
near:-1 ingresso|,7
near:-1 instead_of|13,-13
near:-1 invoice|5,-4
near:-1 in|5,,-9
near:-1 io|-13,13
near:-1 iscrizione|-6,6
near:-1 is|-16,17,-2
near:-1 its|-12,12
near:-1 i|,2
near:-1 job|5,-5
near:-1 kg|-3,8,-6
near:-1 kibble|-6,6
near:-1 landed|-5,6
near:-1 lasciato|-4,4
near:-1 last|7,-7
near:-1 left|-9,10
near:-1 lego|12,-12
near:-1 litri|7,,-5
near:-1 lotto|7,-7
near:-1 luce|-6,6
near:-1 l|,,-7
near:-1 macellaio|-8,8
near:-1 made|-4,5
near:-1 mensile|,4
near:-1 menu_fisso|-7,7
near:-1 mese|4
near:-1 mesi|,6,-4
near:-1 messi|-5,6
near:-1 messo|-4,5
near:-1 metri|-6,8
near:-1 me|-6,5,1
near:-1 mg|9,-8
near:-1 mi_deve|-9,12,-3
near:-1 mi_ha_ridato|-6,7
near:-1 ml|,4
near:-1 month|9,-5,-4
near:-1 moved|-8,9
near:-1 my_share|,7
near:-1 my|12,-11,-4
near:-1 m|6
near:-1 netflix|12,-11
near:-1 note|7,-7
near:-1 nuova|5
near:-1 of|2,3,-12
near:-1 only|-5,6
near:-1 on|,-8,5
near:-1 order|20,-19
near:-1 ordine|7,-7
near:-1 owe_me|-12,13
near:-1 owes_me|-10,13,-4
near:-1 owes_us|-8,8
near:-1 owes|-6,7
near:-1 owe|-10,10
near:-1 pagata|,2,-4
near:-1 pagati|-8,8
near:-1 pagato|8,-4,-6
near:-1 paghetta|,-7,7
near:-1 paid_out|-6,6
near:-1 paid|-8,7,1
near:-1 parking|6,-5
near:-1 pass|-6,6
near:-1 payed|,5
near:-1 payment|13,-12
near:-1 per|2,4,-11
near:-1 pezzi|,6,-5
near:-1 piu|-16,21,-8
near:-1 pizza|-5,5
near:-1 plus|-14,18,-5
near:-1 prelevati|-6,7
near:-1 presi|-10,12,-3
near:-1 preso|-3,5,-3
near:-1 price|17,-17
near:-1 pump|7,-7
near:-1 put|-14,14
near:-1 quoted|-7,7
near:-1 rata|9,-9
near:-1 received|-4,5
near:-1 reduced_from|14,-13
near:-1 refunded|9,-8,-2
near:-1 refund|-8,9
near:-1 renewal|8,-7
near:-1 rental|-12,12
near:-1 rent|-7,8
near:-1 restano|6,-6
near:-1 resto|13,-13
near:-1 ricevuti|-7,7
near:-1 ricevuto|-5,6
near:-1 ridati|-12,12
near:-1 ritirati|4,-3
near:-1 said|9,-9
near:-1 save|,2
near:-1 sent|-4,5
near:-1 shop|5,-5
near:-1 sigarette|-6,6
near:-1 sold|16,-16
near:-1 spese_condominiali|-6,6
near:-1 speso|-7,2,4
near:-1 stipendio|-7,8
near:-1 subs|-8,8
near:-1 sui|10,-10
near:-1 su|14,-14
near:-1 tape|,4
near:-1 target|,3
near:-1 taxi|7,-7
near:-1 tea|-5,5
near:-1 term|6,-6
near:-1 the|3,-8,7
near:-1 tickets|5,-4
near:-1 ticket|-9,9
near:-1 tip|-11,13
near:-1 toast|-4,4
near:-1 took|-7,8,-2
near:-1 total|-9,11
near:-1 to|-5,10,-8
near:-1 us|-4,5
near:-1 vendute|9,-6
near:-1 venduti|6,,-8
near:-1 versati|-9,9
near:-1 vinti|-7,8
near:-1 vista|-5,5
near:-1 voglio|,7
near:-1 want|-4,5
near:-1 wash|-7,7
near:-1 was|7,-5,-5
near:-1 wax|,6
near:-1 weekend|-9,9
near:-1 week|-3,-6,10
near:-1 were|12,-10
near:-1 wipes|-4,4
near:-1 withdrew|-3,3
near:-1 with|6,,-7
near:-1 won|-7,7
near:-1 would_be|13,-13
near:-1 x|,-20,21
near:-1 year|,-11,6
near:-2 #|-10,6,-2
near:-2 %176|,8,-6
near:-2 %37|-7,8
near:-2 (|16,-15
near:-2 +|-13,19,-7
near:-2 ,|6,-3,-13
near:-2 /|-7,7
near:-2 4|7,-7
near:-2 :|-16,17,-1
near:-2 <about>|-7,7
near:-2 <ambiguous>|,4,-5
near:-2 <and>|-15,19,-6
near:-2 <arrival>|-3,3
near:-2 <article=definite>|-6,7,-4
near:-2 <article=indefinite>|-7,13,-8
near:-2 <article>|-2,5,-9
near:-2 <asideNext>|17,-14
near:-2 <asidePrevious>|4,3,-9
near:-2 <at>|,,-1
near:-2 <auxiliary>|1,1,-1
near:-2 <beforeCents>|-5,7,-3
near:-2 <bill>|-8,11,-4
near:-2 <client>|-2,3
near:-2 <clock>|,-7,7
near:-2 <copula>|2,-2
near:-2 <correction=perhaps>|-4,6,-2
near:-2 <correction>|-4,7,-4
near:-2 <currencyLetter>|3,-2
near:-2 <day=0>|-9,10
near:-2 <day>|-8,10,-2
near:-2 <deadline=by>|11,-11
near:-2 <deadline>|14,-13
near:-2 <dealing>|,6,-9
near:-2 <declares>|-3,5,-2
near:-2 <destined=lodging>|,-8,9
near:-2 <destined=presents>|,4
near:-2 <destined=vehicle>|-3,4
near:-2 <destined=vet>|-8,8
near:-2 <destined=work>|6,-5
near:-2 <destined>|-9,2,9
near:-2 <dimension>|,4
near:-2 <each>|-18,-12,21
near:-2 <every>|-8,,10
near:-2 <expense=beauty>|,6,-6
near:-2 <expense=bills>|-4,5
near:-2 <expense=books>|6,-3,-4
near:-2 <expense=childcare>|-6,7
near:-2 <expense=clothes>|1,-2
near:-2 <expense=coffee>|-11,13,-4
near:-2 <expense=courses>|2,-5,3
near:-2 <expense=drinks>|-6,-10,14
near:-2 <expense=electricity>|,,-4
near:-2 <expense=electronics>|,3,-2
near:-2 <expense=events>|-6,-2,8
near:-2 <expense=family>|-6,6
near:-2 <expense=fees>|-5,6
near:-2 <expense=fines>|11,-6,-4
near:-2 <expense=flights>|5,-5
near:-2 <expense=fuel>|,-2
near:-2 <expense=furniture>|15,-3,-14
near:-2 <expense=games>|,4,-5
near:-2 <expense=garden>|-3,,4
near:-2 <expense=groceries>|-8,,8
near:-2 <expense=hair>|-10,8
near:-2 <expense=health>|,-2
near:-2 <expense=heating>|-2
near:-2 <expense=hobbies>|7,,-6
near:-2 <expense=home>|8,-7
near:-2 <expense=household>|-3,7,-3
near:-2 <expense=insurance>|,3
near:-2 <expense=lodging>|14,-13
near:-2 <expense=materials>|-2,,4
near:-2 <expense=mortgage>|-8,9
near:-2 <expense=other>|-5,5
near:-2 <expense=petfood>|10,-10
near:-2 <expense=pharmacy>|,5,-3
near:-2 <expense=phone>|-8,9,-3
near:-2 <expense=presents>|3,2,-5
near:-2 <expense=repairs>|-13,13,1
near:-2 <expense=restaurant>|-9,12,-4
near:-2 <expense=school>|-7,2,4
near:-2 <expense=shopping>|-4,3
near:-2 <expense=snacks>|-5,,5
near:-2 <expense=software>|,3
near:-2 <expense=streaming>|-4,6
near:-2 <expense=taxes>|-2,5,-3
near:-2 <expense=travel>|3,-4
near:-2 <expense=vehicle>|-9,3,8
near:-2 <expense=vet>|-9,9
near:-2 <expense=work>|2,,-4
near:-2 <expense>|-5,3,2
near:-2 <filler>|-4,6,-4
near:-2 <for>|,-2,1
near:-2 <fraction>|7,-5
near:-2 <from>|9,-7,-4
near:-2 <generic>|5,-10,7
near:-2 <give>|5,-2,-6
near:-2 <goals=2>|-4,6,-2
near:-2 <goals>|,7,-5
near:-2 <heading=goals>|6,-5
near:-2 <heading=note>|9,-9
near:-2 <heading=work>|,5
near:-2 <heading>|10,-8,-5
near:-2 <health=1>|,,-2
near:-2 <health>|2,-3
near:-2 <healthKind=medicine>|-7,8
near:-2 <healthKind>|-5,,6
near:-2 <hence>|6,-4,-3
near:-2 <hour=1>|-3,6,-4
near:-2 <hour>|-4,8,-4
near:-2 <in>|-4,3
near:-2 <income=dividends>|6,-6
near:-2 <income=refund>|-6,8,-2
near:-2 <income=salary>|-3,5,-2
near:-2 <income=sales>|4,-2,-2
near:-2 <income=work>|-3,3
near:-2 <income>|-4,13,-14
near:-2 <intention=5>|-4,5,-1
near:-2 <intention>|-5,8,-3
near:-2 <kilos=1>|-3,-5,7
near:-2 <kilos>|-3,,2
near:-2 <label>|4,4,-8
near:-2 <life=1>|-1,2,-3
near:-2 <life=2>|4,1,-7
near:-2 <life=3>|-9,10
near:-2 <life>|-4,6,-4
near:-2 <listed=infinitive>|-6,7
near:-2 <listed=participle>|1,-3,3
near:-2 <listed=past>|7,,-12
near:-2 <listed=word>|-2,3,-3
near:-2 <maybeCurrency=EUR>|-5,7,-4
near:-2 <maybeCurrency>|-5,8,-3
near:-2 <meridiem>|,4
near:-2 <modal>|-10,11
near:-2 <money=2>|,1,-2
near:-2 <money>|-5,7,-4
near:-2 <month>|-4,4
near:-2 <mood>|-7,9,-3
near:-2 <negation>|-4,6,-2
near:-2 <note=2>|2,-6,7
near:-2 <note>|5,-11,9
near:-2 <of>|3,6,-17
near:-2 <offer>|4,,-4
near:-2 <on>|9,-5,-6
near:-2 <ordinalSuffix>|,5,-5
near:-2 <over>|8,-7,-3
near:-2 <owed=either>|3
near:-2 <owed=in>|-10,12,-3
near:-2 <owed=out>|,,-2
near:-2 <owed>|2,,-5
near:-2 <paperwork=invoice>|-4,9,-6
near:-2 <paperwork=quote>|2,,-3
near:-2 <paperwork>|-2,10,-11
near:-2 <pause>|4,-2,-8
near:-2 <payer>|-2,4,-4
near:-2 <period=days>|-4,-3,5
near:-2 <period=months>|,4
near:-2 <period=years>|,5,-5
near:-2 <period>|-8,5
near:-2 <person>|-5,3,3
near:-2 <place>|4,,-6
near:-2 <plain>|-5,2,4
near:-2 <possessive>|-3,5,-4
near:-2 <price>|2,,-1
near:-2 <pronoun=person>|10,-10
near:-2 <pronoun=thing>|-3,6,-4
near:-2 <pronoun>|2,,-4
near:-2 <read>|-14,7,6
near:-2 <receive=perhaps>|-10,9
near:-2 <receive=surely>|,8,-9
near:-2 <receive>|-7,10,-5
near:-2 <repay>|-6,6
near:-2 <seconds=1>|-6,7
near:-2 <seconds=3600>|,-11,11
near:-2 <seconds=60>|,,-3
near:-2 <seconds>|-5,-8,12
near:-2 <self>|-2,,2
near:-2 <shop=bills>|4,-3,-2
near:-2 <shop=clothes>|,4,-3
near:-2 <shop=electronics>|,4,-5
near:-2 <shop=events>|3,-6,4
near:-2 <shop=groceries>|-12,3,7
near:-2 <shop=home>|-6,8,-4
near:-2 <shop=lodging>|,-8,10
near:-2 <shop=other>|-7,8
near:-2 <shop=pets>|5,-4
near:-2 <shop=presents>|-8,9
near:-2 <shop=school>|3,-5
near:-2 <shop=shopping>|2,,-4
near:-2 <shop=takeaway>|-6,6
near:-2 <shop=transit>|,2
near:-2 <shop=vehicle>|3
near:-2 <shop>|-5,2,4
near:-2 <slimming>|-6,6
near:-2 <spectator>|,6,-7
near:-2 <spend=handed>|1,5,-10
near:-2 <spend=paid>|-4,6,-5
near:-2 <spend>|-2,8,-14
near:-2 <sport>|2,-2
near:-2 <stop>|6,3,-18
near:-2 <take>|,3,-5
near:-2 <task>|-6,7,-1
near:-2 <tense=future>|-8,10,-2
near:-2 <tense=none>|4,-4
near:-2 <tense=past>|-3,9,-12
near:-2 <tense>|2,5,-16
near:-2 <thirdPerson>|-6,7
near:-2 <times>|6,-5
near:-2 <to>|-5,9,-7
near:-2 <toMe=after>|-12,14
near:-2 <toMe=before>|3,,-3
near:-2 <toMe>|-8,7,2
near:-2 <training=1>|3
near:-2 <training=2>|6,-3,-3
near:-2 <training>|4,-4
near:-2 <transfer=deposit>|-6,6
near:-2 <transfer>|,3,-4
near:-2 <unit>|-6,-3,8
near:-2 <unlisted=infinitive>|,,6
near:-2 <unlisted=participle>|-10,11,-4
near:-2 <unlisted=past>|4,-4
near:-2 <unlisted=word>|-6,5,-1
near:-2 <unspent=perhaps>|8,,-12
near:-2 <unspent=surely>|5,,-7
near:-2 <unspent>|7,2,-16
near:-2 <wallet=account>|-5,10,-6
near:-2 <wallet=cash>|-6,6
near:-2 <wallet=savings>|6,-4,-3
near:-2 <wallet>|-4,9,-8
near:-2 <weekday>|-9,10
near:-2 <which=last>|8,-7
near:-2 <which>|6,-5
near:-2 <with>|3,,-3
near:-2 <work=1>|1,,-1
near:-2 <work=2.5>|7,-6
near:-2 <work=2>|,2,-3
near:-2 <work=3>|,-2,3
near:-2 <work>|-2,1,-1
near:-2 ^|1,4,-16
near:-2 after|11,-10
near:-2 alla|10,-9
near:-2 all|-5,7
near:-2 al|-6,10,-6
near:-2 amazon|-5,5
near:-2 and|-14,13
near:-2 anni|,8,-8
near:-2 arrived|-5,5
near:-2 atm|6,-5
near:-2 at|9,-8
near:-2 a|-5,7,-6
near:-2 back|,,5
near:-2 balance|11,-11
near:-2 bank|-12,12
near:-2 barber|-6,6
near:-2 birre|,-8,10
near:-2 by|7,-7
near:-2 caffe|-12,13
near:-2 came_in|-9,10
near:-2 came|-4,4
near:-2 card|5,-5
near:-2 cassa_malati|6,-6
near:-2 cat|9,-9
near:-2 cena|-7,7
near:-2 charged|11,-7,-5
near:-2 class|7
near:-2 col|-11,11
near:-2 come|7,-6
near:-2 conto|4,,-7
near:-2 con|8,-7
near:-2 cost|-8,10,-2
near:-2 days|,-14,15
near:-2 day|-8,12,-7
near:-2 da|-2,2
near:-2 della|-17,18
near:-2 del|,2,-4
near:-2 devo|-11,12
near:-2 disco|5,-5
near:-2 di|-3,9,-12
near:-2 dopo|7,-7
near:-2 dress|10,-10
near:-2 d|6,-5
near:-2 each|-14,,14
near:-2 eravamo|9,-9
near:-2 e|-8,12,-6
near:-2 fattura|,4
near:-2 fine|,,-6
near:-2 for|6,-3,-2
near:-2 from|6,-4,-4
near:-2 gas|3,-3
near:-2 gave|9,-8
near:-2 gb|,12,-12
near:-2 giornate|,-11,12
near:-2 giorni|,-6,8
near:-2 give|5,-4
near:-2 got|,3
near:-2 handed|7,-6
near:-2 has|-8,9
near:-2 have|5,-5
near:-2 ha|-10,10
near:-2 he|10,-9
near:-2 hotel|11,-11
near:-2 ho|-1,1,1
near:-2 il|11,-8,-5
near:-2 in_vendita|,11,-10
near:-2 insurer|-6,6
near:-2 in|-6,5
near:-2 io|-7,7
near:-2 is|,4,-5
near:-2 it|-6,8,-3
near:-2 i|7,-4,-6
near:-2 kg|-5,,3
near:-2 la|1,,-4
near:-2 left|-8,9
near:-2 le|4,-3
near:-2 litri|5,-5
near:-2 lo|-10,10
near:-2 l|,3
near:-2 m_ha|12,-11
near:-2 me|,4,-6
near:-2 mi_deve|,3
near:-2 mi_hanno|,-6,6
near:-2 mi_ha|-6,8,-3
near:-2 mia|3,,-4
near:-2 mio|-4,4
near:-2 mortgage|-9,9
near:-2 multa|4,,-3
near:-2 my|-2,5,-4
near:-2 new|,3
near:-2 ne|24,-24
near:-2 nights|,,4
near:-2 noleggio|,-7
near:-2 notti|,-11,13
near:-2 nuovo|-6,6
near:-2 n|5,-5
near:-2 off|15,-8,-12
near:-2 of|11,-8,-8
near:-2 old|7,-7
near:-2 on|11,-8,-5
near:-2 out_of|7,-6
near:-2 over|9,-9
near:-2 pagato|12,-11
near:-2 paid|-5,8,-2
near:-2 pasta|-9,8
near:-2 payment|9,-9
near:-2 pay|,4
near:-2 pensione|6,-6
near:-2 per_le|,,5
near:-2 per|6,-7,2
near:-2 pezzi|-9,-7,13
near:-2 pizze|,,5
near:-2 pollici|,12,-12
near:-2 presa|,5
near:-2 preso|,9,-7
near:-2 prev|6,-6
near:-2 price|-8,8
near:-2 put|-10,11
near:-2 quote|5,-6
near:-2 rata|,4
near:-2 reduced|7
near:-2 refunded|-6,7
near:-2 refund|-9,9
near:-2 renewed|-5,7
near:-2 ricarica|-13,15
near:-2 rimborso|6,-6
near:-2 sacchi|,-15,16
near:-2 salary|-3,4
near:-2 saldo|-6,6
near:-2 savings|14,-12
near:-2 scarpe|6,-5
near:-2 sconto|,6
near:-2 scorso|7,-7
near:-2 segna|-6,6
near:-2 sent|10,-10
near:-2 shirts|-5,5
near:-2 shop|4,-3
near:-2 size|-8,8
near:-2 sold|15,-16
near:-2 sono|-3,-2,5
near:-2 still_owes|-11,11
near:-2 still|-10,10
near:-2 stipendio|5,-5
near:-2 sul|-7,7
near:-2 su|-4,5
near:-2 s|-4,6,-3
near:-2 that|4,-4
near:-2 they|-3,4
near:-2 the|-8,8,-2
near:-2 ticket|10,-10
near:-2 tipped|,5
near:-2 toward|9,-8
near:-2 to|,2,-3
near:-2 una|-4,8,-4
near:-2 un|-4,5
near:-2 up|,5
near:-2 us|-12,9
near:-2 venduta|6,,-6
near:-2 vendute|,-16,16
near:-2 venduto|-7,20,-16
near:-2 vet|-8,8
near:-2 via|9,-9
near:-2 vista|,7,-5
near:-2 visto|-7,13,-9
near:-2 voglio|,3,-2
near:-2 waiting_on|-12,12
near:-2 want_to|-4,5
near:-2 was|6,-6
near:-2 weekend|,7
near:-2 we|-16,5,10
near:-2 x|-6,11,-6
`,
};
