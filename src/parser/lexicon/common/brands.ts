import type {Vocabulary} from '../vocabulary';

export const BRANDS: Vocabulary = {
  shop: {
    groceries: `
      7_eleven albert_heijn albertsons aldi asda auchan basko bennet biedronka
      bigbasket blinkit booths budgens carrefour centra checkers co_op coles
      conad coop costco countdown crai deco delhaize despar dmart dunnes
      eataly edeka esselunga eurospin fairprice famila farmfoods food_lion
      foodland fred_meyer giant_eagle gousto h_e_b heb hellofresh hy_vee
      iceland_foods iga il_gigante in_s instacart intermarche iper iperal
      ipercoop jewel_osco jumbo kaufland kroger leclerc lidl loblaws londis
      m_&_s md meijer mercadona migros morrisons naturasi nisa no_frills ocado
      pak_n_save pam pam_local penny penny_market pick_n_pay piggly_wiggly
      prix publix puregold ralphs rewe safeway sainsbury sainsburys sam_s_club
      shoprite sigma sobeys spar stop_&_shop supervalu tesco tigros todis
      trader_joe trader_joes unes vons waitrose wegmans whole_foods winco
      woolies woolworths zepto`,
    coffee: `
      caffe_nero costa dunkin illy lavazza nero nespresso peets pret starbucks
      tim_hortons tims`,
    restaurant: `
      alice_pizza applebees arbys autogrill burger_king cheesecake_factory
      chick_fil_a chilis chipotle chowking dairy_queen denny five_guys greggs
      guzman harvester hungry_jacks ihop in_n_out itsu jersey_mike jimmy_john
      jollibee kfc la_piadineria leon maccas maccies mang_inasal mc mcd
      mcdonald mcdonalds mcds mec mos_burger nando nandos old_wild_west
      olive_garden panda_express panera pizza_express pizza_hut poke_house
      popeyes roadhouse shake_shack spontini spoons subway supermacs
      sweetgreen taco_bell toby_carvery waffle_house wagamama wasabi wendys
      wetherspoons whataburger zizzi`,
    takeaway: `
      deliveroo domino dominos doordash glovo grubhub just_eat justeat
      papa_johns postmates swiggy uber_eats ubereats zomato`,
    fuel: `
      agip ampol applegreen arco caltex chevron circle_k engen eni esso exxon
      ip pertamina petro_canada petronas q_8 repsol sasol servo shell sunoco
      supercharger tamoil texaco total_energies wawa`,
    taxi: `
      bolt cabify careem didi free_now freenow gojek grab_ride lyft ola rapido
      uber`,
    transit: `
      amtrak anm atac avanti_west bart beep_card blablacar bus_eireann
      caltrain chipkaart citi_bike dart deutsche_bahn dott eurostar flixbus
      frecciarossa greyhound gtt irctc irish_rail itabus italo leap_card lime
      lner luas megabus metra metrocard mta myki national_express octopus_card
      opal ov_chipkaart oyster presto renfe scotrail septa sncf tfl tper
      trainline translink trenitalia trenord ventra via_rail`,
    tolls: `autostrade e_zpass ezpass telepass`,
    parking: `easypark ncp ringgo`,
    vehicle: `aci autozone halfords jiffy_lube kwik_fit norauto`,
    flights: `
      aer_lingus alitalia british_airways easyjet emirates ita_airways jet_2
      jetblue klm lufthansa qantas ryanair southwest volotea vueling wizz
      wizzair`,
    lodging: `
      airbnb booking_._com hilton hostelworld ibis marriott premier_inn
      travelodge vrbo`,
    travel: `avis europcar expedia hertz tui`,
    furniture: `dunelm ikea maisons_du_monde mondo_convenienza wayfair`,
    home: `
      ace_hardware b_&_q brico bricocenter bricoman bunnings canadian_tire
      harbor_freight home_depot homebase homegoods homesense jysk kasanova
      leroy_merlin lowes menards mitre_10 obi tecnomat the_range wickes wilko
      woodies`,
    tools: `dewalt hilti makita screwfix toolstation wurth`,
    clothes: `
      adidas asics asos benetton bershka birkenstock boohoo calzedonia
      carhartt converse depop dr_martens fat_face foot_locker geox gymshark
      h_&_m hoka intimissimi kiabi levis lululemon macys mango_store matalan
      new_balance new_look nike nordstrom north_face old_navy ovs patagonia
      penneys piazza_italia primark puma reebok river_island salomon shein
      terranova tezenis tj_maxx tk_maxx under_armour uniqlo vinted zalando
      zara`,
    electronics: `
      airpods apple_store best_buy currys euronics fitbit garmin gopro ipad
      iphone kindle macbook mediaworld playstation ps_5 samsung unieuro wacom
      xbox`,
    shopping: `
      aliexpress amazon argos b_&_m big_w bol_._com debenhams decathlon
      digitec dollar_general dollar_tree ebay etsy flipkart galaxus john_lewis
      jumia kmart kohls lazada marktplaats marshalls mercari myntra
      office_depot officeworks poshmark poundland rei rinascente selfridges
      shopee sports_direct staples takealot temu tiger wallapop walmart
      whsmith`,
    pharmacy: `
      boots chemist_warehouse cvs kruidvat mercury_drug priceline rite_aid
      rossmann shoppers_drug_mart superdrug walgreens watsons`,
    beauty: `douglas kiko lush sephora ulta`,
    toiletries: `acqua_e_sapone tigota`,
    optician: `salmoiraghi specsavers`,
    games: `game_pass gamestop nintendo psn steam`,
    books: `barnes_&_noble feltrinelli libraccio mondadori waterstones`,
    events: `amc cineworld odeon ticketmaster ticketone uci`,
    phone: `
      airtel at_&_t coopvoce cricket_wireless ee giffgaff glo ho_mobile iliad
      jio kena lebara lycamobile mint_mobile mtn o_2 optus poste_mobile rogers
      safaricom salt_mobile smarty sunrise_mobile swisscom t_mobile telstra
      tesco_mobile three_mobile tim verizon very_mobile vodacom vodafone
      wind_tre windtre`,
    internet: `bt comcast eolo fastweb sky tiscali virgin_media xfinity`,
    electricity: `
      a_2_a acea comed con_ed con_edison edf edison enel eon esb eskom hera
      iren meralco octopus_energy ovo pg_&_e plenitude sorgenia`,
    heating: `bord_gais british_gas italgas`,
    insurance: `allianz aviva axa geico generali state_farm unipol`,
    taxes: `
      agenzia_(delle_entrate|entrate) dmv dvla equitalia hmrc inail inps irs`,
    pets: `arcaplanet chewy petco pets_at_home petsmart zooplus`,
    courses: `coursera duolingo skillshare udemy`,
    sport: `mcfit myprotein planet_fitness puregym strava virgin_active`,
    materials: `jewson selco travis_perkins`,
    hobbies: `hobby_lobby hobbycraft joann michaels`,
    toys: `smyths toys_r_us`,
    family: `chicco mothercare prenatal`,
    water: `
      abbanoa amap etra maynilad publiacqua severn_trent smat thames_water`,
  },
  expense: {
    streaming: `
      amazon_prime apple_music apple_tv audible crunchyroll dazn disney
      disney_+ disney_plus hbo hulu netflix now_tv paramount patreon prime
      prime_video spotify tidal twitch youtube_premium`,
    software: `
      adobe adobe_cc aws canva chatgpt figma github hosting microsoft_365
      notion office_365 squarespace vpn`,
    bills: `dropbox google_one icloud`,
  },
  bill: `a_2_a acea british_gas comed enel esb hera hmrc inps iren`,
};
