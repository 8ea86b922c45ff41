import type {Vocabulary} from '../vocabulary';

export const SPENDING_HOME: Vocabulary = {
  expense: {
    rent: `
      digs dorm ground_rent landlady landlord lease lodging_fee rent room_rent
      security_deposit storage_unit student_residence apartment_rent
      board_and_lodging flat_rent hall_fees house_rent lot_rent pg_rent
      strata_fees`,
    mortgage: `mortgage`,
    furniture: `
      armchair armoire bar_stool bean_bag bed bed_frame bedding bedframe
      bedside_table bench_seat blanket blind blinds bookcase bookshelf
      bunk_bed bureau cabinet carpet chair chest_of_drawers coat_rack
      coffee_table cot_bed couch crib_mattress curtain_rail curtains cushion
      desk dining_table divan doormat drawers dresser duvet flooring footstool
      frames furniture futon hammock headboard lamp lampshade loveseat
      mattress mirror nightstand office_chair ottoman patio_set picture_frame
      pillow quilt recliner rocking_chair rug sectional sheets shelf shelves
      shelving shoe_rack sideboard sofa sofa_bed standing_desk stool table
      throw towels tv_stand vase wall_art wallpaper wardrobe`,
    repairs: `
      aerial air_conditioning aircon aircon_servicing appliance_man
      appliance_repair asbestos asbestos_survey body_corporate boiler
      boiler_cover boiler_man boiler_repair borehole builder call_out_fee
      carpenter carpet_cleaning carpet_fitter chimney chimney_sweep condo_fee
      damp_proofing damp_survey decorator decorators diy door door_handle
      double_glazing downpipe drain drain_unblocking drains electrician
      electricians emulsion exterminator faucet fence_panel fencer
      floor_sanding furnace furnace_man fuse garage_door gas_engineer gas_man
      gas_safety gate geyser glazier glazing gutter_cleaning guttering
      handyman heating_engineer hinge home_repair hvac_repair immersion joiner
      key_cutting keys_cut leak lock locksmith locksmiths maintenance
      masking_tape movers nails odd_job paint paint_brushes painter patio
      pest_control pest_man piano_tuner plaster plasterer plumber plumbers
      plumbing pool_cleaner pool_guy pool_service removals repair repairman
      repairs roller roof roof_repair roofer roofers screws septic septic_tank
      sink skirting_board smoke_alarm snow_plow snow_plowing snow_removal
      society_maintenance socket strata tank_emptying tap termite thermostat
      tiler tiles toilet toilet_seat tradesman tv_repair varnish water_heater
      water_softener wd_40 well_pump window_fitter window_repair wood_filler
      drain_snake gutter handy_man home_warranty new_roof paint_cans roof_leak
      sump_pump toilet_repair`,
    household: `
      air_freshener air_fryer air_purifier alarm_clock aluminium_foil ashtray
      baking_paper baking_tray basin basket bath_mat batteries bin bin_bags
      bleach blender bottle_opener bowls bread_bin broom brush bucket
      can_opener candle candles casserole_dish charcoal chopping_board cleaner
      cleaners cleaning cleaning_lady cleaning_service cling_film clock
      clothes_horse clothes_pegs coasters coffee_machine coffee_maker colander
      cooker corkscrew crockery cups cutlery de_icer decanter dehumidifier
      descaler detergent diffuser dish_rack dish_soap dishcloths dishwasher
      dishwasher_tablets disinfectant domestic_worker doorbell drain_cleaner
      dry_cleaner dry_cleaners dry_cleaning dryer duster dustpan dyson
      egg_cups electric_blanket espresso_machine extension_lead
      fabric_softener fan fire_extinguisher firelighters fly_spray foil
      food_bags food_processor freezer freezer_bags fridge frying_pan funnel
      gas_refill glassware grater grill hangers heater helper hob hooks hoover
      hot_water_bottle house_cleaner house_cleaning housekeeper humidifier
      ice_trays incense iron ironing ironing_board ironing_service jars jug
      juicer kettle kindling kitchen_roll kitchen_scales knife ladle
      launderette laundromat laundry laundry_basket laundry_pods
      laundry_service light_bulb light_bulbs lightbulb loo_roll lunch_box
      lunchbox maid matches measuring_cups microwave mixer mixing_bowl mop
      mosquito_net mousetrap mug napkins night_light oven oven_gloves pan
      paper_towels peeler pegs pillowcases placemats plates polish pots
      pressure_cooker radiator rice_cooker rock_salt rolling_pin rubber_gloves
      saucepan scourers sharpening shoe_polish shoeshine shower_curtain
      shower_head sieve slow_cooker snow_shovel soap_dispenser space_heater
      spatula sponges stain_remover stepladder storage_boxes stove tablecloth
      tea_towels teapot tinfoil tissues toaster toilet_brush toilet_paper
      toilet_roll tongs towel trash_bags tray tumble_dryer tupperware vacuum
      wash_and_fold washer washing_machine washing_powder washing_up_liquid
      waste_bin water_delivery water_filter water_refill whisk window_cleaner
      window_cleaning wine_glasses wok zip_bags bath_towels bin_liners
      cleaning_products cleaning_supplies dish_brush kitchen_towel
      laundry_detergent light_globes paper_plates storage_bins toilet_cleaner
      trash_can washing_liquid`,
    garden: `
      allotment bark bedding_plants bird_bath bird_feeder bird_seed bird_table
      bonsai bulbs cactus compost cuttings fern fertiliser garden_hose
      gardener gardening_gloves geraniums gnome grass_seed greenhouse hose
      hosepipe houseplant lavender lawn lawn_care lawn_guy lawnmower
      leaf_blower manure monstera mowed mower mowing mows mulch orchid pansies
      perennials plant plant_food plant_pots planter plants pruning_shears
      rake rose_bush saplings secateurs seed_packets seedlings seeds shed
      shrubs slug_pellets soil sprinkler succulent succulents topsoil
      tree_surgeon trellis watering_can weeding weedkiller yard_work`,
  },
  shop: {
    repairs: `hardware_store ironmonger`,
    garden: `garden garden_center garden_centre nursery_plants`,
    home: `bathroom hoa home house kitchen service_charge`,
  },
};
