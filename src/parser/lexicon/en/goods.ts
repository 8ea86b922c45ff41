import type {Vocabulary} from '../vocabulary';

export const GOODS: Vocabulary = {
  expense: {
    fuel: `
      fuel petrol diesel gas gasoline unleaded fill_up full_tank tank
      ev_charging ev_charge charging`,
    transit: `
      bus train tram metro tube subway_fare ferry coach rail railway railcard
      fare bus_pass travelcard season_ticket return_ticket train_ticket
      bus_ticket commute monthly_pass transit scooter rickshaw subway_ticket
      metro_card metro_ticket bus_fare train_fare day_pass rail_pass
      travel_pass shuttle streetcar light_rail cable_car water_taxi
      autorickshaw tuk_tuk e_scooter bike_share deutschlandticket off_peak
      keke okada danfo matatu boda jeepney auto_fare metro_fare hop_card
      go_card myki_card travel_card orca clipper navigo suica month_ticket`,
    taxi: `taxi cab minicab rideshare`,
    parking: `parking car_park parking_meter valet parking_permit`,
    tolls: `toll tolls congestion_charge ulez`,
    vehicle: `
      tyre tire mot nct oil_change mechanic car_wash car_service brakes
      brake_pads windscreen windshield wipers clutch exhaust car_battery
      car_repair inner_tube puncture bike_repair bike_service car_payment
      car_insurance motor_tax road_tax car_tax rego breakdown_cover tow
      servicing wheel_alignment alignment battery_replacement spark_plugs
      coolant antifreeze engine_oil screenwash adblue headlight bumper gearbox
      transmission alternator timing_belt cambelt smog_check emissions_test
      car_inspection car_registration car_loan car_lease bike_chain bike_lock
      bike_lights helmet van_insurance truck_wash detailing
      roadside_assistance driving_licence drivers_license wiper wiper_blades
      jumper_cables def_fluid`,
    rent: `
      rent landlord landlady lodging_fee student_residence dorm digs room_rent
      security_deposit ground_rent lease storage_unit`,
    mortgage: `mortgage`,
    furniture: `
      furniture sofa couch armchair chair table desk mattress wardrobe
      bookshelf bookcase shelves shelf lamp rug curtains blinds cushion mirror
      drawers bed_frame duvet pillow bedding sheets towels dresser nightstand
      bedside_table sideboard cabinet stool ottoman futon bunk_bed
      crib_mattress bed coffee_table picture_frame frames vase throw blanket
      quilt doormat carpet flooring wallpaper lampshade shelving`,
    repairs: `
      plumber electrician roofer handyman builder locksmith boiler boiler_man
      carpenter decorator painter repair repairs paint plaster tiles gutter
      chimney_sweep pest_control diy screws nails plumbing gas_engineer
      heating_engineer joiner plasterer tiler glazier exterminator
      appliance_repair roof drain drains tap faucet lock keys_cut key_cutting
      smoke_alarm thermostat fuse aircon air_conditioning movers removals
      pool_guy pool_service pool_cleaner maintenance society_maintenance
      strata body_corporate condo_fee furnace furnace_man`,
    household: `
      cleaner window_cleaner cleaning detergent bleach loo_roll toilet_paper
      toilet_roll kitchen_roll paper_towels bin_bags trash_bags tinfoil foil
      washing_up_liquid dish_soap sponges lightbulb light_bulb batteries
      candles laundry launderette laundromat dry_cleaning dry_cleaner kettle
      toaster microwave fridge freezer oven dishwasher washing_machine dryer
      hoover vacuum air_fryer pan frying_pan saucepan plates mug iron heater
      fan coffee_machine coffee_maker dry_cleaners cleaners housekeeper
      ironing fabric_softener washing_powder laundry_pods dishwasher_tablets
      disinfectant polish mop bucket cling_film tissues napkins air_freshener
      matches hangers storage_boxes tupperware cutlery crockery bowls
      glassware wok baking_tray slow_cooker rice_cooker mixer food_processor
      dehumidifier humidifier extension_lead light_bulbs dyson water_filter
      maid sharpening`,
    garden: `
      compost bulbs seeds plant plants gardener lawnmower mower mulch
      fertiliser soil houseplant seedlings shrubs saplings topsoil bark
      weedkiller hosepipe hose planter plant_pots secateurs rake bird_seed
      bird_feeder lawn lawn_care tree_surgeon allotment greenhouse shed
      bedding_plants mows mowed lawn_guy`,
    electricity: `
      electricity electric leccy power_bill energy hydro electric_bill
      electricity_bill energy_bill meter_top_up`,
    heating: `
      gas_bill heating heating_oil firewood propane gas_cylinder lpg_cylinder
      cylinder coal logs kerosene briquettes turf peat`,
    water: `water_bill water_rates sewer`,
    phone: `
      phone_bill mobile_bill cell_bill phone_plan phone_credit phone_contract
      sim data_plan mobile_plan recharge mobile airtime esim roaming
      prepaid_plan landline data_bundle mobile_data data_pack data_top_up
      phone_load`,
    internet: `internet broadband wifi wi_fi fibre`,
    insurance: `
      insurance life_insurance home_insurance renters_insurance
      contents_insurance`,
    fees: `
      bank_fee bank_charge overdraft late_fee atm_fee account_fee annual_fee
      interest_charge monthly_fee service_fee transfer_fee wire_fee card_fee
      foreign_transaction_fee bank_fees`,
    bills: `
      utilities bins tv_licence television_licence cable_bill loan
      credit_card_bill visa_bill trash_pickup garbage broadcasting_fee emi
      cable_tv credit_card_payment debt_payment serafe`,
    pharmacy: `
      pharmacy chemist drugstore plasters bandages band_aids prescription
      sun_cream`,
    doctor: `copay co_pay gp consultation`,
    dentist: `
      dentist dental hygienist orthodontist filling crown root_canal braces`,
    optician: `
      optician optometrist glasses contacts contact_lenses lenses varifocals
      eye_test eye_exam spectacles`,
    therapy: `
      therapy therapist physio physiotherapy counselling counseling chiro
      chiropractor osteopath acupuncture psychologist`,
    hair: `
      haircut hair_cut barber barbers hairdresser hairdressers hair skin_fade
      blow_dry highlights beard_trim trim salon hairdo hair_dye hair_colour
      perm balayage braids extensions shave stylist fade cut_and_colour
      root_touch_up`,
    beauty: `
      manicure pedicure mani pedi nails_done gel_nails facial wax waxing brows
      eyebrows lashes makeup make_up mascara lipstick foundation perfume
      cologne skincare moisturiser moisturizer serum massage spa tattoo
      piercing nail_polish nail_salon threading spray_tan botox concealer
      eyeliner blush cleanser face_cream face_mask sauna aftershave beautician
      cosmetics lip_balm lash lash_lift infills acrylics shellac fake_tan`,
    toiletries: `
      toiletries shampoo conditioner soap shower_gel toothpaste toothbrush
      deodorant razor razors tampons pads sunscreen floss lotion body_wash
      face_wash mouthwash shaving_cream cotton_buds cotton_pads hand_cream
      sanitiser hairspray hair_gel dry_shampoo condoms sanitary_towels shower`,
    clothes: `
      clothes clothing shirt t_shirt tshirt tee jeans trousers pants shorts
      skirt dress jumper sweater hoodie cardigan coat jacket raincoat suit tie
      socks underwear bra shoes running_shoes trainers sneakers sandals heels
      slippers wellies hat cap scarf gloves belt leggings pyjamas pajamas
      swimsuit vest blouse outfit handbag bag backpack sunglasses necklace
      earrings bracelet ring jewellery jewelry umbrella blazer chinos joggers
      tracksuit sweatshirt fleece gilet parka anorak waterproofs thermals
      tights stockings boxers knickers lingerie nightie dressing_gown bikini
      trunks jersey polo tank_top tops saree sari kurta overalls loafers
      flip_flops crocs cleats walking_boots hiking_boots beanie mittens tote
      rucksack wristwatch alterations tailor cobbler shoe_repair lace ankara
      agbada clogs apron
      (winter|ankle|leather|new|snow|rain|football|ski)_boots pair_of_boots`,
    electronics: `
      laptop computer pc phone smartphone tablet monitor keyboard mouse
      headphones earbuds earphones speaker charger cable hdmi usb tv
      television camera lens printer ssd hard_drive smartwatch console
      phone_case screen_protector power_bank router webcam adapter adaptor
      dongle memory_card sd_card graphics_card gpu ram motherboard microphone
      mic tripod drone projector soundbar controller headset e_reader ereader
      chromebook desktop phone_repair screen_repair calculator gadget`,
    tobacco: `
      cigarettes cigs fags smokes tobacco vape vapes cigar baccy rizla rizlas
      rolling_papers snus nicotine_pouches e_liquid vape_juice`,
    shopping: `
      stamps postage stationery pen pens notebook envelopes parcel shipping
      string glue tape sellotape scissors pencils markers folder diary planner
      calendar keyring lighter torch flashlight flask thermos padlock
      gift_wrap post_office courier`,
    events: `
      cinema movie movies concert gig theatre theater matinee museum gallery
      exhibition festival zoo aquarium theme_park opera ballet comedy_show
      bowling karaoke soft_play mini_golf escape_room nightclub admission
      entry_fee cover_charge play_tickets musical panto pantomime symphony
      recital circus funfair fair carnival planetarium castle national_trust
      arcade laser_tag trampoline_park water_park ice_rink club_entry pub_quiz
      bingo raffle raffle_tickets match_tickets ballgame imax`,
    sport: `
      gym_membership gym_fee gym_dues race_entry green_fee court_hire ski_pass
      lift_pass yoga_mat dumbbells racket racquet chalk greens_fee golf_balls
      tennis_balls club_fees subs league_fee entry_fees goggles wetsuit
      resistance_bands bike_hire personal_training yoga_class climbing_pass
      day_ticket shin_pads pre_workout chalk_bag climbing_shoes bike_tyres
      race_fee`,
    books: `
      book books paperback hardback novel magazine newspaper comic ebook
      audiobook manga sunday_times cookbook biography dictionary atlas
      periodical journal_subscription`,
    games: `
      game games video_game board_game dlc puzzle jigsaw lottery lotto
      scratchcard scratch_card bet poker casino slots powerball euromillions
      in_app_purchase battle_pass robux v_bucks vbucks fifa_points minecoins
      skins on_a_horse on_the_horses bookies bookie flutter accumulator`,
    hobbies: `
      yarn wool fabric paints canvas guitar guitar_strings vinyl record craft
      art_supplies fishing_gear camping_gear tent knitting_needles thread
      needles embroidery sewing sketchbook brushes watercolours clay pottery
      beads model_kit film_roll film_developing bait tackle fishing_licence
      fishing_license reeds strings sheet_music piano ukulele album cd dvd
      poster stickers trading_cards warhammer drumsticks drum_heads amp pedal
      capo rosin violin cello saxophone keyboard_stand plectrums lures rod
      reel binoculars telescope miniatures dice`,
    flights: `flight flights plane_ticket airfare baggage`,
    lodging: `
      hotel hostel motel b_&_b bnb campsite caravan cottage accommodation
      guesthouse resort inn lodge cabin chalet villa campground pitch_fee
      homestay motel_6 super_8`,
    travel: `
      car_hire rental_car car_rental passport visa_fee travel_insurance
      souvenir cruise suitcase tour excursion luggage checked_bag
      seat_selection airport_transfer lounge_pass tourist_tax city_tax
      guidebook safari sightseeing boat_trip package_holiday e_visa evisa esta
      border_fee`,
    courses: `
      course tuition tutor lessons workshop seminar exam_fee driving_lesson
      evening_class certification ielts toefl masterclass language_class
      piano_lessons music_lessons tutoring webinar_fee irish_dancing
      dance_lessons swim_lessons swimming_lessons guitar_lessons grinds`,
    school: `
      textbook school_trip school_fees school_dinners uniform school_supplies
      student_loan semester semester_fee semester_contribution enrolment
      enrollment lab_fee photocopies photocopying binding thesis school_books
      school_lunch lunch_money field_trip yearbook pta school_photos
      graduation_gown workbook`,
    childcare: `
      childminder babysitter babysitting nanny daycare day_care nursery creche
      childcare after_school_club summer_camp preschool au_pair sitter
      breakfast_club holiday_club playgroup kindergarten`,
    toys: `
      toy toys lego doll teddy action_figure playmobil barbie_doll crayons
      colouring_book play_doh`,
    family: `
      nappies diapers wipes formula pram stroller pushchair car_seat
      pocket_money allowance child_support cot baby_clothes babygro onesie
      dummy pacifier high_chair baby_monitor buggy carer care_home alimony
      tooth_fairy`,
    vet: `vet vets flea_treatment wormer`,
    petfood: `(dog|cat|pet|fish|bird)_food kibble (dog|cat)_treats`,
    pets: `
      litter cat_litter groomer dog_walker kennels cattery leash pet_insurance
      dog_grooming farrier collar harness dog_bed chew_toy scratching_post
      aquarium_filter pet_sitter dog_sitter boarding grooming microchip
      neutering spay flea flea_drops hoof livery`,
    tools: `
      tool tools drill saw_blade hammer screwdriver spanner wrench ladder
      toolbox drill_bits`,
    materials: `
      materials timber lumber cement plywood supplies printer_ink toner`,
    software: `
      software font domain plugin app saas vps hetzner server_hosting
      domain_renewal ssl lightroom jetbrains copilot zoom_pro quickbooks xero`,
    work: `coworking accountant business_cards office_supplies`,
    presents: `
      gift gifts present presents birthday_card gift_card flowers bouquet
      tulips roses wrapping_paper whip_round anniversary_card christmas_cards
      greeting_card voucher hamper secret_santa registry mass_card wreath
      mothers_day mother_s_day fathers_day father_s_day valentines`,
    charity: `
      charity donation donated fundraiser sponsored gofundme tithe
      church_collection food_bank homeless collection_plate offering zakat
      alms busker red_cross oxfam unicef rnli hospice sponsorship`,
    taxes: `
      tax taxes vat council_tax property_tax income_tax self_assessment
      national_insurance stamp_duty customs residence_permit permit_fee gst
      sales_tax excise customs_duty import_duty estimated_tax tax_bill notary
      court_fee`,
    fines: `
      parking_ticket parking_fine speeding_ticket speeding_fine library_fine
      penalty fined citation traffic_ticket late_return pcn a_fine the_fine`,
    health: `
      health_insurance hearing_aid hearing_aids orthotics insoles crutches
      knee_brace wrist_brace test_strips thermometer deductible
      compression_socks first_aid_kit`,
    other: `lawyer solicitor legal_fees funeral`,
    streaming: `
      sirius siriusxm apple_one peacock britbox now_sports sky_sports espn
      kindle_unlimited dstv showmax`,
    drinks: `
      jagerbomb jagerbombs jager pre_drinks predrinks alcopop wkd tinnies cans
      vk sambuca mixers`,
    restaurant: `jollof suya poutine burrito_bowl cheesy_chips`,
    groceries: `yam plantain garri cassava maize`,
  },
  shop: {
    fuel: `gas_station petrol_station`,
    vehicle: `
      car van garage motorbike truck bike bicycle ute motorcycle dealership`,
    repairs: `hardware_store ironmonger`,
    garden: `garden_centre garden_center garden nursery_plants`,
    home: `house home kitchen bathroom hoa service_charge`,
    bills: `subscription water`,
    shopping: `
      shopping shop store mall charity_shop thrift_store target_run
      marketplace`,
    events: `ticket tickets tix seats show`,
    sport: `gym pool membership`,
    books: `bookshop bookstore`,
    travel: `holiday vacation trip airport`,
    school: `school uni university college class lesson`,
    family: `kids baby children`,
    pets: `dog cat puppy kitten pet hamster rabbit`,
    presents: `birthday bday wedding anniversary christmas`,
    other: `tip`,
  },
  destined: {
    pets: `
      dog cat puppy kitten pet hamster rabbit collie labrador spaniel terrier
      retriever pup doggo kitty horse pony guinea_pig parrot budgie goldfish
      tortoise ferret`,
    presents: `
      gift present gifts presents
      for_(her|his|our|their)_(birthday|anniversary) for_christmas`,
    vehicle: `car van ute motorbike motorcycle`,
    courses: `course`,
    events: `for_the_(match|game|gig|concert|show)`,
  },
  generic: `
    ticket tickets tix seats subscription membership class lesson bill pass
    shop store shopping`,
};
