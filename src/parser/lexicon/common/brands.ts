import type {Vocabulary} from '../vocabulary';

export const BRANDS: Vocabulary = {
  shop: {
    groceries: `
      7_eleven albert_heijn albertsons aldi aligro amul asda auchan basko
      bennet biedronka big_bazaar bigbasket bjs blinkit booths budgens cadoro
      carrefour centra checkers co_op coles conad continente coop
      coop_alleanza coop_pronto cortilia costco costcutter countdown crai
      d_mart d_piu deco delhaize denner despar dmart dpiu dunnes dunzo eataly
      edeka ekom esselunga eurospar eurospin everli fairprice famila farm_boy
      farmfoods food_4_less food_basics food_lion foodland foodworks
      fred_meyer freshco getir giant_eagle gousto grocery_outlet h_e_b h_mart
      hannaford harris_farm harris_teeter heb hello_fresh hellofresh
      heron_foods hmart hy_vee iceland_foods iga il_gigante in_s instacart
      instamart intermarche interspar iper iperal ipercoop italmark jewel_osco
      jiomart jumbo kaufland king_soopers kroger leclerc licious lidl loblaws
      londis longos m_&_s market_basket md megamark meijer mercadona migrolino
      migros milkbasket morrisons mother_dairy naturasi nisa no_frills
      nova_coop ntuc ocado pak_n_save pam pam_local penny penny_market pewex
      picard pick_n_pay piggly_wiggly pingo_doce price_chopper prix provigo
      publix puregold ralphs reliance_fresh rewe safeway sainsbury sainsburys
      sam_s_club save_a_lot save_on_foods scotmid sheng_siong shop_rite
      shoprite sidis sigma smart_&_final sobeys spar sprouts_market
      stater_bros stop_&_shop superstore supervalu tesco tesco_express tigros
      todis tosano trader_joe trader_joes tuodi unes unicoop volg vons
      waitrose wegmans whole_foods winco winn_dixie woolies woolworths zehrs
      zepto`,
    coffee: `
      blue_tokai cafe_coffee_day caffe_nero caribou_coffee ccd chaayos
      coffee_club costa dunkin dutch_bros gails gloria_jeans illy
      insomnia_coffee kimbo lavazza nero nescafe nespresso peets pret
      second_cup starbucks tim_hortons timmies tims`,
    restaurant: `
      a_&_w alice_pizza apache_pizza applebees arbys autogrill barbeque_nation
      beefeater boojum boston_pizza buffalo_wild_wings burger_king carls_jr
      cheesecake_factory chef_express chick_fil_a chilis chipotle chowking
      cracker_barrel culvers dairy_queen del_taco denny eddie_rockets
      five_guys franco_manca frankie_&_bennys greggs grill_d guzman haldiram
      haldirams hardees harvester harveys hungry_jacks ihop in_n_out itsu
      jack_in_the_box jersey_mike jimmy_john jollibee kfc la_piadineria leon
      maccas maccies mang_inasal mc mcd mcdonald mcdonalds mcds mec mos_burger
      nando nandos old_wild_west olive_garden outback_steakhouse panda_express
      panera pizza_express pizza_hut pizzaexpress poke_house popeyes qdoba
      raising_canes red_lobster red_rooster roadhouse rossopomodoro
      saravana_bhavan sarni shake_shack signorvino sonic_drive_in spontini
      spoons subway supermacs sweetgreen swiss_chalet taco_bell
      texas_roadhouse toby_carvery waffle_house wagamama wasabi wendys
      wetherspoons whataburger wingstop yo_sushi zambrero zaxbys zizzi`,
    takeaway: `
      deliveroo domino dominos doordash foodpanda glovo grubhub just_eat
      justeat little_caesars menulog papa_johns postmates skip_the_dishes
      skipthedishes smood swiggy uber_eats ubereats zomato`,
    fuel: `
      agip agrola ampol applegreen arco avia be_charge bpcl buc_ees caltex
      chargepoint chevron circle_k citgo electrify_america enel_x engen eni
      enilive esso exxon hpcl indian_oil instavolt ionity ip maxol migrol
      mobil pertamina petro_canada petronas q_8 quiktrip racetrac repsol sasol
      servo sheetz shell socar sunoco supercharger tamoil texaco
      total_energies valero wawa`,
    taxi: `
      addison_lee bolt cabify careem didi free_now freenow gojek grab_ride
      ittaxi lyft namma_yatri ola rapido uber waymo`,
    transit: `
      aircoach amtrak anm atac atm_milano autoguidovie avanti_west bart
      bc_ferries beep_card blablacar bmtc bus_eireann busitalia caltrain
      caronte cff charliecard chipkaart citi_bike citylink compass_card
      crosscountry dart deutsche_bahn dmrc dott dublin_bus eurostar ferrovie
      ffs first_bus flixbus frecciarossa gnv greyhound gtt gwr irctc
      irish_ferries irish_rail itabus italo ksrtc leap_card lime lirr lner
      luas marinobus mbta megabus merseyrail metra metro_north metrocard
      metrolink moby mta myki national_express nj_transit northern_rail
      octopus_card omny opal ov_chipkaart oyster presto redbus renfe sbb
      scotrail septa smartrip snav sncf southeastern stagecoach stena stm tfl
      thameslink tilo tirrenia tper tpl trainline translink transpennine
      trenitalia trenord ttc v_line ventra via_rail wmata`,
    tolls: `
      autostrade e_zpass eflow ezpass fastag fastrak linkt sunpass telepass
      unipolmove`,
    parking: `
      apcoa easypark justpark mycicero ncp parkmobile paybyphone ringgo
      spothero wilson_parking`,
    vehicle: `
      aa_membership aaa_membership aci autoglass autozone caa_membership
      carglass discount_tire euro_car_parts euromaster firestone goget
      halfords jiffy_lube kwik_fit michelin napa_auto norauto nrma pep_boys
      pirelli rac racq racv repco safelite supercheap tcs valvoline zipcar`,
    flights: `
      aer_lingus aeroitalia air_canada air_france air_india akasa
      alaska_airlines alitalia american_airlines british_airways
      delta_airlines easyjet emirates etihad ita_airways jet_2 jetblue jetstar
      klm lufthansa qantas qatar_airways ryanair skyscanner southwest spicejet
      spirit_airlines turkish_airlines united_airlines virgin_atlantic
      virgin_australia vistara volotea vueling westjet wizz wizzair`,
    lodging: `
      agoda airbnb best_western booking_._com butlins center_parcs hampton_inn
      hilton holiday_inn hostelworld hyatt ibis marriott novotel oyo
      premier_inn radisson sheraton travelodge vrbo yha`,
    travel: `
      alpitour avis cleartrip costa_crociere europcar expedia getyourguide
      hertz lastminute makemytrip sixt tui viator`,
    furniture: `
      conforama dfs dunelm fantastic_furniture ikea maisons_du_monde
      mondo_convenienza pepperfry poltronesofa pottery_barn urban_ladder
      wayfair west_elm`,
    home: `
      ace_hardware b_&_q bauhaus bed_bath brico brico_io bricocenter bricofer
      bricoio bricoman bunnings canadian_tire harbor_freight home_depot
      home_hardware homebase homegoods homesense homestore hornbach jysk
      kasanova lakeland leroy_merlin lowes menards mitre_10 obi ottimax
      robert_dyas taskrabbit tecnomat the_range true_value urban_company
      wickes wilko woodies`,
    tools: `
      dewalt festool grainger hilti husqvarna makita ryobi screwfix snap_on
      stihl toolstation total_tools wurth`,
    clothes: `
      abercrombie adidas ajio alcott american_eagle aritzia asics asos
      banana_republic bata benetton bershka birkenstock boohoo brooks c_&_a
      calzedonia carhartt clarks converse cotton_on depop dr_martens fabindia
      fat_face foot_locker geox goldenpoint gucci gymshark h_&_m hoka
      hollister intimissimi j_crew jd_sports kiabi lacoste levis lululemon
      macys mango_store matalan new_balance new_look nike nordstrom north_face
      old_navy ovs pantaloons patagonia penneys piazza_italia pittarosso
      primark pull_&_bear puma ralph_lauren red_wing reebok river_island
      salomon saucony scarpe_&_scarpe schuh shein skechers stradivarius
      superdry swarovski terranova tezenis timberland tj_maxx tk_maxx ugg
      under_armour uniqlo upim urban_outfitters vinted yamamay zalando zara`,
    electronics: `
      airpods anker apple_store asus back_market backmarket best_buy bose cex
      croma currys euronics fitbit fust garmin gopro harvey_norman huawei
      interdiscount ipad iphone jb_hi_fi jbl kindle lenovo logitech macbook
      mediaworld micro_center newegg oneplus playstation ps_5 reliance_digital
      samsung sonos trony unieuro wacom xbox xiaomi`,
    shopping: `
      aliexpress amazon an_post argos auspost b_&_m big_lots big_w bol_._com
      canada_post carousell cisalfa craigslist david_jones dealz debenhams
      decathlon dhl digitec dollar_general dollar_tree dollarama ebay etsy
      evri fedex five_below flipkart galaxus globus go_outdoors gumtree
      home_bargains inpost john_lewis jumia kijiji kmart kohls lazada manor
      marktplaats marshalls meesho mercari mountain_warehouse mr_price myer
      myntra nkd office_depot officeworks parcelforce pepco poshmark poundland
      qvc rei reject_shop rinascente royal_mail ryman selfridges shopee
      snapdeal sportler sports_direct staples takealot temu tiger tiktok_shop
      usps wallapop walmart whsmith wish_._com`,
    pharmacy: `
      amavita apollo_pharmacy boots chemist_warehouse cvs holland_&_barrett
      iherb jean_coutu kruidvat lloyds_pharmacy london_drugs medplus
      mercury_drug netmeds pharmeasy priceline redcare rexall rite_aid
      rossmann shoppers shoppers_drug_mart sun_store superdrug terry_white
      walgreens watsons`,
    beauty: `
      bottega_verde cerave clinique douglas erbolario kiko loreal lush
      marionnaud mecca_cosmetica nivea nykaa pinalli sephora ulta wycon
      yves_rocher`,
    toiletries: `acqua_e_sapone colgate gillette risparmio_casa tigota`,
    optician: `
      fielmann grandvision lenscrafters lenskart opsm salmoiraghi specsavers
      vision_express warby_parker`,
    games: `
      bet_365 betfair draftkings dream_11 epic_games eurobet fanduel fortnite
      game_pass gamestop goldbet ladbrokes lottomatica nintendo paddy_power
      playstation_plus ps_plus psn roblox sisal sky_bet snai sportsbet steam
      william_hill`,
    books: `
      abebooks barnes_&_noble dymocks easons feltrinelli hoepli libraccio
      mondadori ubik waterstones`,
    events: `
      alton_towers amc bookmyshow cineplex cineworld disneyland eventbrite
      hoyts inox legoland odeon pvr stubhub ticketcorner ticketek ticketmaster
      ticketone uci vivaticket vue`,
    phone: `
      airtel amaysim at_&_t boost_mobile bsnl coopvoce cricket_wireless ee eir
      freedom_mobile giffgaff glo gomo ho_mobile iliad jio kena koodo lebara
      lycamobile metropcs mint_mobile mtn o_2 optus poste_mobile postemobile
      rogers safaricom salt_mobile smarty spusu sunrise_mobile swisscom
      t_mobile telstra telus tesco_mobile three_mobile tim tracfone uno_mobile
      verizon very_mobile vodacom vodafone voxi wind_tre windtre wingo yallo`,
    internet: `
      act_fibernet aussie_broadband bt centurylink comcast eolo fastweb fios
      hyperoptic iinet jiofiber linkem nbn plusnet sky starlink talktalk
      tiscali tpg upc virgin_media xfinity`,
    electricity: `
      a_2_a acea agl airtricity alperia bc_hydro bescom comed con_ed
      con_edison dolomiti_energia duke_energy edf edison electric_ireland
      endesa enel energyaustralia engie eon ergon esb eskom hera hydro_one
      iberdrola illumia iren meralco msedcl national_grid octopus_energy
      origin_energy ovo pg_&_e plenitude scottish_power servizio_elettrico
      sorgenia sse tata_power tneb utilita xcel`,
    heating: `
      bharat_gas bord_gais british_gas butangas calor enbridge flogas indane
      italgas liquigas socalgas`,
    insurance: `
      aami allianz allstate aviva axa baloise direct_line geico generali
      genertel helvetia liberty_mutual reale_mutua state_farm unipol unipolsai
      usaa vaudoise youi`,
    taxes: `
      agenzia_(delle_entrate|entrate) dmv dvla equitalia hmrc inail inps irs`,
    pets: `
      advantix arcaplanet bravecto chewy fressnapf friskies isola_dei_tesori
      maxi_zoo nexgard pet_valu petbarn petco pets_at_home petsmart petstock
      purina qualipet royal_canin seresto whiskas zooplus`,
    courses: `byjus codecademy coursera duolingo skillshare udemy unacademy`,
    sport: `
      activ_fitness anytime_fitness cult_fit cultfit david_lloyd fitactive
      golds goodlife gym_group la_fitness mcfit myprotein orangetheory
      planet_fitness playtomic puregym strava virgin_active`,
    materials: `
      bigmat buildbase chadwicks city_plumbing edmundson howdens jewson rexel
      selco sonepar tractor_supply travis_perkins uline wolseley`,
    hobbies: `
      games_workshop guitar_center hobby_lobby hobbycraft joann michaels
      thomann`,
    toys: `hamleys smyths toys_center toys_r_us`,
    family: `
      aptamil baby_bunting chicco firstcry huggies mellin mothercare pampers
      plasmon prenatal`,
    water: `
      abbanoa acquedotto_pugliese amap anglian_water aqp etra irish_water
      maynilad publiacqua severn_trent smat southern_water sydney_water
      thames_water uisce united_utilities welsh_water yorkshire_water`,
    snacks: `
      baskin_robbins cadbury cadburys cinnabon ferrero grom krispy_kreme lindt
      venchi`,
    drinks: `
      bevmo budweiser bws carlsberg dan_murphys heineken ichnusa lcbo
      liquorland majestic_wine peroni saq tannico total_wine`,
    garden: `dobbies viridea`,
    health: `
      aetna amplifon assura blue_cross bupa cigna groupe_mutuel hcf helsana
      kaiser_permanente labcorp laya medibank sanitas swica synlab unisalute
      unitedhealthcare vhi visana`,
    therapy: `betterhelp serenis unobravo`,
    hair: `great_clips supercuts`,
    bills: `
      afterpay agos clearpay cofidis directv findomestic foxtel klarna
      scalapay tata_play tata_sky`,
  },
  expense: {
    streaming: `
      amazon_music amazon_prime apple_music apple_tv audible crunchyroll dazn
      deezer discovery_+ discovery_plus disney disney_+ disney_plus fubo hbo
      hotstar hulu jiocinema jiohotstar kayo mediaset_infinity mubi netflix
      now_tv paramount paramount_+ paramount_plus patreon prime prime_video
      sling_tv sonyliv spotify starz storytel tidal timvision tnt_sports
      twitch youtube_music youtube_premium zee_5`,
    software: `
      adobe adobe_cc aws calendly canva chatgpt docusign figma freshbooks
      github godaddy grammarly hosting mcafee microsoft_365 midjourney myob
      namecheap nordvpn notion office_365 openai squarespace vpn wix`,
    bills: `dropbox google_one icloud`,
  },
  bill: `a_2_a acea british_gas comed enel esb hera hmrc inps iren`,
};
