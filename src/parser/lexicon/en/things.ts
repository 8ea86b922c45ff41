import type {Vocabulary} from '../vocabulary';

export const THINGS: Vocabulary = {
  expense: {
    household: `
      aluminium_foil ashtray baking_paper basin basket bath_mat bin blender
      bottle_opener bread_bin broom brush can_opener casserole_dish
      chopping_board clothes_horse clothes_pegs coasters colander corkscrew
      cups decanter descaler dish_rack dishcloths doorbell drain_cleaner
      duster dustpan egg_cups espresso_machine fire_extinguisher fly_spray
      food_bags freezer_bags funnel grater grill hooks hot_water_bottle
      ice_trays ironing_board jars jug juicer kitchen_scales knife ladle
      laundry_basket lunchbox lunch_box measuring_cups mixing_bowl
      mosquito_net mousetrap oven_gloves pegs peeler pillowcases placemats
      pots pressure_cooker rolling_pin rubber_gloves scourers shower_curtain
      shower_head sieve soap_dispenser spatula stain_remover stepladder stove
      cooker hob tablecloth tea_towels teapot toilet_brush tongs towel tray
      tumble_dryer washer waste_bin whisk window_cleaning wine_glasses
      zip_bags candle diffuser incense night_light alarm_clock clock radiator
      space_heater electric_blanket air_purifier`,
    furniture: `
      armoire bar_stool bean_bag bedframe bench_seat blind bureau
      chest_of_drawers coat_rack cot_bed curtain_rail dining_table divan
      footstool hammock headboard loveseat office_chair patio_set recliner
      rocking_chair sectional shoe_rack sofa_bed standing_desk tv_stand
      wall_art`,
    repairs: `
      aerial asbestos boiler_repair call_out_fee carpet_cleaning chimney
      damp_proofing door door_handle double_glazing downpipe emulsion
      fence_panel garage_door gas_safety gate glazing guttering hinge
      immersion leak masking_tape odd_job paint_brushes patio roller
      roof_repair septic septic_tank sink skirting_board socket toilet
      toilet_seat varnish water_heater wd_40 window_repair wood_filler`,
    garden: `
      bird_bath bird_table bonsai cactus cuttings fern garden_hose
      gardening_gloves geraniums gnome grass_seed lavender leaf_blower manure
      monstera mowing orchid pansies perennials plant_food pruning_shears
      rose_bush seed_packets slug_pellets sprinkler succulent succulents
      trellis watering_can weeding yard_work`,
    clothes: `
      abaya anklet ballet_flats bandana bathrobe beret bodysuit bomber bow_tie
      briefs brogues brooch camisole cape cargo_pants costume cufflinks
      culottes dungarees earmuffs espadrilles fancy_dress fedora flannel gown
      hair_clips headband headscarf hijab jumpsuit kilt kimono knitwear laces
      lanyard moccasins necktie nightgown overcoat pashmina pendant poncho
      pullover robe romper sarong scrunchies shawl shoelaces slacks snood
      sports_bra sportswear stilettos sun_hat sundress swimming_costume
      swimwear thong tracksuit_bottoms trench_coat turtleneck tuxedo undies
      waistcoat watch_strap wedding_dress windbreaker wig`,
    electronics: `
      action_cam aux bluetooth_speaker camcorder charging_cable cpu dash_cam
      dashcam docking_station earpods ethernet external_drive fitness_tracker
      flash_drive gaming_chair gaming_mouse hard_disk ink_cartridge joy_con
      kindle lightning_cable memory_stick modem mousepad nas phone_charger
      phone_holder radio ring_light sat_nav scanner smart_bulb smart_plug
      stylus surge_protector thumb_drive turntable usb_c vr_headset
      walkie_talkie`,
    vehicle: `
      air_filter alloy axle bike_pump brake_fluid car_mats car_parts
      catalytic_converter cassette chain chain_lube dent derailleur discs
      fan_belt fuel_filter handlebar_tape hubcap mudguards number_plate
      oil_filter panniers pedals recovery_truck roof_rack saddle
      shock_absorbers snow_chains spare_wheel spokes starter_motor suspension
      tune_up tyre_change vehicle_inspection warrant_of_fitness wheel
      wing_mirror winter_tyres winter_tires`,
    sport: `
      badminton_racket ball balls basketball_hoop bat boxing_gloves
      climbing_gym club_membership cricket_bat crampons dartboard fins
      foam_roller football_boots golf_clubs green_fees gum_shield hockey_stick
      jump_rope kit_bag lifting_belt lift_ticket locker_fee paddle_board
      pitch_hire pool_entry protein_shake race_bib running_club running_vest
      shuttlecocks skateboard skates ski_hire ski_rental skis snorkel
      snowboard_hire surfboard swim_cap swim_pass tennis_lesson trekking_poles
      wrist_wraps`,
    hobbies: `
      acrylic_paint airbrush art_class balsa calligraphy camping camping_stove
      cardstock crochet crochet_hook cross_stitch easel felt figurine fishing
      fishing_rod guitar_lesson harmonica jigsaws kite lego_set loom
      model_train oil_paints origami pastels pattern photo_prints
      pokemon_cards quilting record_player resin scrapbook sewing_machine
      sleeping_bag stamp_album tarot train_set vinyls woodworking`,
    events: `
      amusement_park art_fair ballet_tickets baseball_game beer_festival
      botanical_garden cabaret cinema_tickets club_night comedy comic_con
      concert_tickets convention disco drive_in exhibit fairground farm_park
      film football_tickets fringe gig_tickets go_karting haunted_house
      heritage ice_skating jazz_club live_music merch night_out observatory
      paintball petting_zoo playhouse pool_hall rave rodeo safari_park
      season_pass snooker spa_day theatre_tickets wine_tasting`,
    toys: `
      baby_toys balloons bath_toys building_blocks colouring_books craft_kit
      dolls_house dress_up duplo hot_wheels nerf party_bags party_supplies
      plushie puppets rattle remote_control_car slime soft_toy stuffed_animal
      teddy_bear trampoline tricycle`,
    school: `
      book_fair campus_card college_fees course_books dissertation_printing
      exam_fees graduation_fee highlighters lab_coat maths_tutor pencil_case
      printing_credit protractor revision_guide school_bag school_bus
      school_fee school_uniform student_union textbooks uni_fees`,
    pets: `
      bird_cage cat_flap cat_toy cat_tree dog_coat dog_lead dog_toy
      dog_training fish_tank flea_collar hamster_cage hay_bale hutch muzzle
      pet_carrier pet_shop poo_bags poop_bags puppy_class puppy_pads
      tick_treatment vet_bill worming`,
    health: `
      acupuncturist antiseptic arch_supports back_brace bandage
      blood_pressure_monitor cold_pack dental_floss denture_glue eye_patch
      gauze glucose_strips hand_sanitizer hearing_aid_batteries hot_pack
      inhaler_spacer kinesio_tape masks medical_bill mouth_guard nasal_strips
      neck_pillow pill_box pregnancy_tests reading_glasses saline
      sports_massage support_bandage walking_frame`,
    beauty: `
      anti_aging bath_bomb bath_salts blowout body_lotion bronzer
      brow_lamination bb_cream contour cuticle_oil essential_oils exfoliator
      eye_cream eyeshadow face_scrub false_lashes hair_oil hair_straighteners
      hairbrush hairdryer highlighter laser_hair_removal lip_gloss
      micellar_water nail_file nail_varnish retinol self_tan setting_spray
      sheet_mask spf sunbed tweezers`,
    travel: `
      adapter_plug airport_parking baggage_fee boat_ticket city_pass day_tour
      duty_free entry_visa ferry_crossing guided_tour hand_luggage
      left_luggage luggage_storage national_park overnight_train park_pass
      road_trip sleeper_train travel_adapter travel_agent travel_pillow
      trek_permit walking_tour`,
    bills: `
      alarm_monitoring bin_charges broadband_bill council_rates
      credit_card_fee debt_repayment direct_debit home_phone line_rental
      loan_payment loan_repayment payment_plan po_box refuse_collection sewage
      standing_charge standing_order tv_package utility utility_bill
      waste_collection`,
    presents: `
      baby_gift baby_shower_gift birthday_cake christmas_presents
      engagement_gift gift_bag gift_voucher housewarming_gift leaving_gift
      retirement_gift stocking_fillers sympathy_card thank_you_card
      wedding_gift wedding_present`,
    charity: `
      animal_shelter cancer_research collection_box disaster_relief
      fundraising_page justgiving poppy sadaqah salvation_army sponsored_walk
      tithes`,
    family: `
      baby_food baby_wipes child_maintenance christening_gown elder_care
      home_help kids_clothes maternity_clothes nappy nursing_home remittance
      school_shoes sippy_cup teether white_noise_machine muslins swaddle
      breast_pump bibs`,
    streaming: `d_s_t_v`,
    snacks: `biltong choc`,
    tolls: `congestion`,
  },
  shop: {
    charity: `church temple mosque`,
    lodging: `nights`,
  },
};
