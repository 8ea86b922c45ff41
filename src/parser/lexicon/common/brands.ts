import type {Vocabulary} from '../vocabulary';

export const BRANDS: Vocabulary = {
  shop: {
    groceries: `
      tesco sainsbury sainsburys asda morrisons waitrose aldi lidl ocado
      iceland_foods co_op coop spar dunnes supervalu centra m_&_s kroger
      safeway publix wegmans albertsons trader_joe trader_joes whole_foods
      costco sam_s_club jewel_osco heb h_e_b meijer winco food_lion instacart
      7_eleven woolworths woolies coles loblaws sobeys countdown esselunga
      conad carrefour eurospin despar pam crai sigma famila bennet iper
      ipercoop penny_market md todis unes tigros naturasi eataly migros deco
      auchan rewe edeka mercadona hellofresh gousto pam_local il_gigante basko
      in_s iperal prix kaufland delhaize albert_heijn intermarche leclerc
      biedronka iga foodland pak_n_save no_frills shoprite stop_&_shop
      giant_eagle ralphs vons fred_meyer hy_vee piggly_wiggly booths budgens
      londis nisa farmfoods bigbasket blinkit zepto dmart penny jumbo puregold
      fairprice checkers pick_n_pay`,
    coffee: `
      starbucks costa nero caffe_nero pret dunkin tim_hortons tims peets
      nespresso lavazza illy`,
    restaurant: `
      mcdonalds mcdonald mcd mcds maccas maccies mc mec burger_king kfc subway
      chipotle nandos nando wagamama wendys taco_bell five_guys chick_fil_a
      panera popeyes greggs wetherspoons spoons pizza_hut pizza_express
      olive_garden ihop denny sweetgreen shake_shack itsu leon autogrill
      old_wild_west roadhouse arbys dairy_queen whataburger jersey_mike
      jimmy_john panda_express applebees chilis cheesecake_factory
      waffle_house in_n_out hungry_jacks guzman zizzi toby_carvery harvester
      wasabi supermacs alice_pizza spontini la_piadineria poke_house jollibee
      mang_inasal chowking mos_burger`,
    takeaway: `
      deliveroo just_eat justeat uber_eats ubereats doordash grubhub glovo
      dominos domino papa_johns swiggy zomato postmates`,
    fuel: `
      shell esso texaco chevron exxon eni agip q_8 tamoil ip circle_k
      applegreen wawa sunoco supercharger ampol caltex arco petro_canada engen
      sasol petronas pertamina repsol total_energies servo`,
    taxi: `
      uber lyft freenow free_now bolt cabify ola grab_ride gojek didi careem
      rapido`,
    transit: `
      trenitalia italo frecciarossa trenord atac gtt tper anm flixbus amtrak
      greyhound megabus trainline tfl oyster ventra metrocard mta bart
      leap_card luas dart opal myki presto eurostar lner national_express
      blablacar lime dott citi_bike via_rail deutsche_bahn sncf renfe scotrail
      avanti_west irish_rail bus_eireann translink caltrain metra septa irctc
      itabus ov_chipkaart chipkaart beep_card octopus_card`,
    tolls: `telepass ezpass e_zpass autostrade`,
    parking: `easypark ringgo ncp`,
    vehicle: `kwik_fit halfords autozone jiffy_lube norauto aci`,
    flights: `
      ryanair easyjet wizz wizzair lufthansa klm ita_airways alitalia vueling
      volotea british_airways aer_lingus jetblue southwest qantas emirates
      jet_2`,
    lodging: `
      airbnb booking_._com hilton marriott travelodge premier_inn ibis vrbo
      hostelworld`,
    travel: `expedia tui hertz avis europcar`,
    furniture: `ikea wayfair dunelm mondo_convenienza maisons_du_monde`,
    home: `
      home_depot lowes b_&_q homebase wickes bunnings leroy_merlin brico
      bricoman bricocenter obi tecnomat kasanova woodies menards ace_hardware
      harbor_freight mitre_10 canadian_tire homesense homegoods the_range
      wilko jysk`,
    tools: `screwfix toolstation wurth makita dewalt hilti`,
    clothes: `
      zara h_&_m primark penneys uniqlo asos zalando shein nike adidas levis
      tk_maxx tj_maxx old_navy nordstrom macys ovs bershka mango_store
      calzedonia intimissimi tezenis vinted depop lululemon new_look
      foot_locker benetton gymshark patagonia north_face carhartt dr_martens
      birkenstock converse new_balance asics hoka salomon under_armour puma
      reebok matalan river_island boohoo fat_face kiabi terranova
      piazza_italia geox`,
    electronics: `
      currys best_buy mediaworld unieuro euronics apple_store airpods macbook
      ipad iphone playstation ps_5 xbox kindle samsung gopro garmin fitbit
      wacom`,
    shopping: `
      amazon ebay etsy aliexpress temu walmart argos john_lewis kmart
      poundland dollar_tree b_&_m decathlon rei sports_direct flipkart tiger
      rinascente officeworks staples office_depot whsmith dollar_general big_w
      kohls marshalls selfridges debenhams myntra shopee lazada digitec
      galaxus marktplaats takealot jumia bol_._com wallapop mercari poshmark`,
    pharmacy: `
      boots cvs walgreens superdrug rite_aid mercury_drug watsons
      chemist_warehouse priceline shoppers_drug_mart rossmann kruidvat`,
    beauty: `sephora ulta kiko douglas lush`,
    toiletries: `tigota acqua_e_sapone`,
    optician: `specsavers salmoiraghi`,
    games: `steam nintendo psn game_pass gamestop`,
    books: `waterstones feltrinelli mondadori libraccio barnes_&_noble`,
    events: `ticketmaster ticketone odeon cineworld uci amc`,
    phone: `
      vodafone iliad tim windtre wind_tre verizon at_&_t t_mobile giffgaff o_2
      ee ho_mobile kena jio airtel telstra optus rogers mint_mobile
      cricket_wireless lebara lycamobile poste_mobile very_mobile coopvoce
      vodacom mtn safaricom glo swisscom sunrise_mobile salt_mobile
      three_mobile smarty tesco_mobile`,
    internet: `fastweb comcast xfinity virgin_media bt eolo tiscali sky`,
    electricity: `
      enel edison a_2_a acea hera iren sorgenia plenitude comed con_ed pg_&_e
      edf octopus_energy esb eon meralco eskom con_edison ovo`,
    heating: `british_gas italgas bord_gais`,
    insurance: `geico aviva allianz unipol axa generali state_farm`,
    taxes: `
      hmrc irs inps inail agenzia_(delle_entrate|entrate) equitalia dvla dmv`,
    pets: `petco petsmart chewy pets_at_home arcaplanet zooplus`,
    courses: `udemy coursera duolingo skillshare`,
    sport: `myprotein puregym planet_fitness virgin_active mcfit strava`,
    materials: `travis_perkins jewson selco`,
    hobbies: `michaels hobbycraft joann hobby_lobby`,
    toys: `smyths toys_r_us`,
    family: `mothercare prenatal chicco`,
    water: `
      thames_water severn_trent etra abbanoa publiacqua smat amap maynilad`,
  },
  expense: {
    streaming: `
      netflix spotify disney_+ disney_plus disney hulu prime_video
      amazon_prime prime dazn now_tv youtube_premium apple_music apple_tv hbo
      audible crunchyroll paramount patreon twitch tidal`,
    software: `
      adobe adobe_cc figma notion github chatgpt canva microsoft_365
      office_365 aws vpn hosting squarespace`,
    bills: `icloud google_one dropbox`,
  },
  bill: `enel a_2_a acea hera iren comed esb british_gas inps hmrc`,
};
