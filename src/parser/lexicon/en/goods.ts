import type {Vocabulary} from '../vocabulary';

export const GOODS: Vocabulary = {
  expense: {
    fuel: `
      fuel petrol diesel gas gasoline unleaded fill_up full_tank tank
      ev_charging ev_charge charging`,
    transit: `
      bus train tram metro tube subway_fare ferry coach rail railway railcard
      fare bus_pass travelcard season_ticket return_ticket train_ticket
      bus_ticket commute monthly_pass transit scooter rickshaw`,
    taxi: `taxi cab minicab rideshare`,
    parking: `parking car_park parking_meter valet parking_permit`,
    tolls: `toll tolls congestion_charge ulez`,
    vehicle: `
      tyre tire mot nct oil_change mechanic car_wash car_service brakes
      brake_pads windscreen windshield wipers clutch exhaust car_battery
      car_repair inner_tube puncture bike_repair bike_service car_payment
      car_insurance motor_tax road_tax car_tax rego breakdown_cover tow`,
    rent: `rent landlord landlady`,
    mortgage: `mortgage`,
    furniture: `
      furniture sofa couch armchair chair table desk mattress wardrobe
      bookshelf bookcase shelves shelf lamp rug curtains blinds cushion mirror
      drawers bed_frame duvet pillow bedding sheets towels`,
    repairs: `
      plumber electrician roofer handyman builder locksmith boiler boiler_man
      carpenter decorator painter repair repairs paint plaster tiles gutter
      chimney_sweep pest_control diy screws nails`,
    household: `
      cleaner window_cleaner cleaning detergent bleach loo_roll toilet_paper
      toilet_roll kitchen_roll paper_towels bin_bags trash_bags tinfoil foil
      washing_up_liquid dish_soap sponges lightbulb light_bulb batteries
      candles laundry launderette laundromat dry_cleaning dry_cleaner kettle
      toaster microwave fridge freezer oven dishwasher washing_machine dryer
      hoover vacuum air_fryer blender pan frying_pan saucepan plates mug
      teapot iron heater fan coffee_machine coffee_maker`,
    garden: `
      compost bulbs seeds plant plants gardener lawnmower mower mulch
      fertiliser soil houseplant`,
    electricity: `electricity electric leccy power_bill energy hydro`,
    heating: `gas_bill heating heating_oil firewood propane`,
    water: `water_bill water_rates sewer`,
    phone: `
      phone_bill mobile_bill cell_bill phone_plan phone_credit phone_contract
      sim data_plan mobile_plan recharge`,
    internet: `internet broadband wifi wi_fi fibre`,
    insurance: `insurance`,
    fees: `
      bank_fee bank_charge overdraft late_fee atm_fee account_fee annual_fee
      interest_charge`,
    bills: `
      utilities bins tv_licence television_licence cable_bill loan
      credit_card_bill visa_bill`,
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
      blow_dry highlights beard_trim trim salon`,
    beauty: `
      manicure pedicure mani pedi nails_done gel_nails facial wax waxing brows
      eyebrows lashes makeup make_up mascara lipstick foundation perfume
      cologne skincare moisturiser moisturizer serum massage spa tattoo
      piercing`,
    toiletries: `
      toiletries shampoo conditioner soap shower_gel toothpaste toothbrush
      deodorant razor razors tampons pads sunscreen floss lotion`,
    clothes: `
      clothes clothing shirt t_shirt tshirt tee jeans trousers pants shorts
      skirt dress jumper sweater hoodie cardigan coat jacket raincoat suit tie
      socks underwear bra shoes running_shoes trainers sneakers sandals heels
      slippers wellies hat cap scarf gloves belt leggings pyjamas pajamas
      swimsuit vest blouse outfit handbag bag backpack sunglasses necklace
      earrings bracelet ring jewellery jewelry umbrella`,
    electronics: `
      laptop computer pc phone smartphone tablet monitor keyboard mouse
      headphones earbuds earphones speaker charger cable hdmi usb tv
      television camera lens printer ssd hard_drive smartwatch console
      phone_case screen_protector power_bank router webcam`,
    tobacco: `cigarettes cigs fags smokes tobacco vape vapes cigar`,
    shopping: `
      stamps postage stationery pen pens notebook envelopes parcel shipping`,
    events: `
      cinema movie movies concert gig theatre theater matinee museum gallery
      exhibition festival zoo aquarium theme_park opera ballet comedy_show
      bowling karaoke soft_play mini_golf escape_room nightclub admission
      entry_fee cover_charge`,
    sport: `
      gym_membership gym_fee gym_dues race_entry green_fee court_hire ski_pass
      lift_pass yoga_mat dumbbells racket racquet chalk`,
    books: `
      book books paperback hardback novel magazine newspaper comic ebook
      audiobook manga sunday_times`,
    games: `
      game games video_game board_game dlc puzzle jigsaw lottery lotto
      scratchcard scratch_card bet`,
    hobbies: `
      yarn wool fabric paints canvas guitar guitar_strings vinyl record craft
      art_supplies fishing_gear camping_gear tent`,
    flights: `flight flights plane_ticket airfare baggage`,
    lodging: `
      hotel hostel motel b_&_b bnb campsite caravan cottage accommodation
      guesthouse resort`,
    travel: `
      car_hire rental_car car_rental passport visa_fee travel_insurance
      souvenir cruise suitcase tour excursion`,
    courses: `
      course tuition tutor lessons workshop seminar exam_fee driving_lesson
      evening_class certification`,
    school: `
      textbook school_trip school_fees school_dinners uniform school_supplies
      student_loan`,
    childcare: `
      childminder babysitter babysitting nanny daycare day_care nursery creche
      childcare after_school_club summer_camp preschool`,
    toys: `toy toys lego doll teddy`,
    family: `
      nappies diapers wipes formula pram stroller pushchair car_seat
      pocket_money allowance child_support cot`,
    vet: `vet vets flea_treatment wormer`,
    petfood: `(dog|cat|pet|fish|bird)_food kibble (dog|cat)_treats`,
    pets: `
      litter cat_litter groomer dog_walker kennels cattery leash pet_insurance
      dog_grooming`,
    tools: `
      tool tools drill saw_blade hammer screwdriver spanner wrench ladder
      toolbox drill_bits`,
    materials: `
      materials timber lumber cement plywood supplies printer_ink toner`,
    software: `software font domain plugin app saas`,
    work: `coworking accountant business_cards office_supplies`,
    presents: `
      gift gifts present presents birthday_card gift_card flowers bouquet
      tulips roses wrapping_paper whip_round`,
    charity: `
      charity donation donated fundraiser sponsored gofundme tithe
      church_collection food_bank homeless`,
    taxes: `
      tax taxes vat council_tax property_tax income_tax self_assessment
      national_insurance stamp_duty customs`,
    fines: `
      parking_ticket parking_fine speeding_ticket speeding_fine library_fine
      penalty fined`,
  },
  shop: {
    fuel: `gas_station petrol_station`,
    vehicle: `car van garage motorbike truck bike bicycle`,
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
};
