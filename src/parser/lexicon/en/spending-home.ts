import type {Vocabulary} from '../vocabulary';

export const SPENDING_HOME: Vocabulary = {
  expense: {
    rent: `
      apartment_rent board_and_lodging board_money digs dorm flat_rent
      ground_rent hall_fees holding_deposit house_rent house_share
      housekeeping_money landlady landlord lease letting_fee lodging_fee
      lot_rent pg_rent rent rental_bond room_and_board room_rent
      security_deposit self_storage site_fees storage_unit strata_fees
      student_residence`,
    mortgage: `escrow heloc home_loan mortgage remortgage`,
    furniture: `
      almirah armchair armoire bar_stool bean_bag beanbag bed bed_frame
      bedding bedframe bedsheet bedside_table bedspread bench_seat blanket
      blind blinds bookcase bookshelf bookshelves bunk_bed bureau cabinet
      carpet ceiling_fan chair chandelier chest_of_drawers christmas_tree
      clothes_rail coat_rack coffee_table comforter cot_bed couch countertop
      coverlet crib_mattress cupboard curtain_rail curtains cushion daybed
      decor decorations dining_table divan doona doormat drapes drawers
      dresser duvet fairy_lights flooring footstool frames furniture futon
      hammock headboard laminate lamp lampshade light_fitting lino loveseat
      mattress mirror nightstand office_chair ornament ottoman parasol
      patio_set picture_frame pillow pillowcase pouffe quilt recliner
      rocking_chair rug sectional settee sheets shelf shelves shelving
      shoe_rack shutters sideboard sofa sofa_bed standing_desk stool table
      throw towels tv_mount tv_stand tv_unit underlay valance vase wall_art
      wallpaper wardrobe worktop`,
    repairs: `
      ac_repair ac_service aerial air_conditioning aircon aircon_servicing
      appliance_man appliance_repair asbestos asbestos_survey ballcock
      body_corporate boiler boiler_cover boiler_man boiler_repair
      boiler_service borehole brickie bricklayer builder call_out_fee
      carpenter carpet_cleaning carpet_fitter chimney chimney_sweep chlorine
      cistern condo_fee consumer_unit damp_proof damp_proofing damp_survey
      deadbolt decorator decorators diy door_handle doorknob double_glazing
      downpipe drain drain_snake drain_unblocking drains draught_excluder
      driveway dumpster electrician electricians emulsion exterminator faucet
      fence fence_panel fencer floor_sanding fumigation fumigator furnace
      furnace_man fuse fuse_box garage_door gas_engineer gas_man gas_safety
      gate geyser glazer glazier glazing gutter gutter_cleaning guttering
      handy_man handyman handywoman heat_pump heating_engineer heating_repair
      hinge home_inspection home_repair home_warranty hot_water_system hvac
      hvac_repair immersion jet_wash joiner junk_removal key_cutting keys_cut
      landscaper lock locksmith locksmiths loft_insulation man_with_a_van
      masking_tape mould_removal movers moving_van nails new_roof odd_job
      paint paint_brushes paint_cans painter patio paver pest_(guy|man)
      pest_control pest_man piano_tuner plaster plasterer plumber plumbers
      plumbing plunger polyfilla pool_chemicals pool_cleaner pool_guy
      pool_pump pool_service power_washing pressure_washing refurbishment
      remodel removalist removalists removals renovation repairman repointing
      rewire rewiring ro_service rodent_control roller roof roof_leak
      roof_repair roofer roofers roofing rubbish_removal scaffolder screws
      septic septic_tank siding skirting_board skylight smoke_alarm snow_plow
      snow_plowing snow_removal snowplough society_maintenance socket
      solar_panels spare_key sparky stonemason strata sump_pump surveyor
      tank_emptying termite thermostat tiler tiles toilet toilet_repair
      toilet_seat tradesman tradie tv_repair upholsterer upholstery varnish
      water_heater water_softener waterproofing wd_40 weatherstripping
      well_pump window_fitter window_repair wood_filler`,
    household: `
      air_conditioner air_freshener air_fryer air_purifier airer airfryer
      alarm_clock aluminium_foil ant_killer ashtray bakeware baking_paper
      baking_tray basin basket bath_mat bath_towels batteries bin bin_bags
      bin_liners bleach blender bog_roll bottle_opener bowls bread_bin broom
      brush bucket cafetiere can_opener candle candles casserole
      casserole_dish chopping_board cleaner cleaners cleaning cleaning_lady
      cleaning_products cleaning_service cleaning_supplies cling_film clock
      clorox clothes_horse clothes_pegs clothesline coasters coat_hangers
      coffee_machine coffee_maker colander cook_salary cooker cookware
      cooler_box corkscrew crockery crockpot cups cutlery de_icer decanter
      dehumidifier descaler detergent dettol dhobi diffuser dinner_set
      dish_brush dish_rack dish_soap dishcloths dishwasher dishwasher_tablets
      dishwashing_liquid disinfectant domestic_worker door_mat doorbell
      drain_cleaner drain_unblocker dry_cleaner dry_cleaners dry_cleaning
      dryer dryer_sheets duster dustpan dyson egg_cups electric_blanket
      espresso_machine extension_cord extension_lead fabric_conditioner
      fabric_softener fairy_liquid fan febreze fire_extinguisher firelighters
      fly_spray foil food_bags food_processor forks freezer freezer_bags
      fridge frying_pan funnel garbage_bags gas_refill glassware grater grill
      hangers harpic heater helper hob homeware hooks hoover hot_plate
      hot_water_bottle house_cleaner house_cleaning house_help househelp
      household_bits household_stuff housekeeper humidifier ice_trays incense
      instant_pot inverter iron ironing ironing_board ironing_service jars
      jhadu jug juicer kadai kettle kindling kitchen_roll kitchen_scales
      kitchen_towel kitchenware knife ladle launderette laundromat laundry
      laundry_basket laundry_detergent laundry_pods laundry_service
      laundry_soap light_bulb light_bulbs light_globes lightbulb
      limescale_remover loo_paper loo_roll lunch_box lunchbox lysol maid
      maid_salary measuring_cups microwave mixer_grinder mixie mixing_bowl mop
      mosquito_coil mosquito_net mothballs mousetrap mug napkins night_light
      oven oven_gloves pan paper_plates paper_towels peeler pegs persil phenyl
      pillowcases placemats plates polish pots power_strip pressure_cooker
      presswala radiator rat_poison refrigerator rice_cooker rock_salt
      rolling_pin rubber_gloves rubbish_bags saran_wrap saucepan scourers
      scrubber shoe_polish shoeshine shower_curtain shower_head sieve skillet
      slow_cooker snow_shovel soap_dispenser space_heater spatula sponges
      squeegee stain_remover steamer stepladder storage_bins storage_boxes
      stove surf_excel tablecloth tawa tea_towels teapot tide_pods tinfoil
      tissues toaster toilet_brush toilet_cleaner toilet_paper toilet_roll
      tongs towel trash_bags trash_can tray tumble_dryer tumblers tupperware
      utensils vacuum wash_and_fold washer washing_line washing_liquid
      washing_machine washing_powder washing_up_liquid waste_bin water_can
      water_delivery water_filter water_purifier water_refill wax_paper whisk
      window_cleaner window_cleaning wine_glasses wok zip_bags ziploc`,
    garden: `
      allotment arborist bark bedding_plants begonias bird_bath bird_feeder
      bird_seed bird_table bonsai bulbs cactus compost cuttings dahlias fern
      fertiliser fertilizer flowerpot fruit_tree garden_hose gardener
      gardening_gloves gazebo geraniums gnome grass_cutting grass_seed
      greenhouse hanging_basket hedge_cutting hedge_trimming hose hosepipe
      houseplant hydrangea landscaping lavender lawn lawn_care lawn_feed
      lawn_guy lawnmower leaf_blower manure marigolds monstera mowed mower
      mowing mows mulch orchid pansies paving perennials petunias plant
      plant_food plant_pot plant_pots planter plants potting_mix
      pruning_shears raised_bed rake rose_bush saplings secateurs seed_order
      seed_packets seedlings seeds shed shrubs slug_pellets
      snow_(guy|removal|plow|plough) snowblower sod soil sprinkler
      stump_grinding succulent succulents topsoil tree_removal tree_surgeon
      tree_trimming trellis turf_rolls water_butt watering_can weed_killer
      weed_whacker weeding weedkiller whipper_snipper window_box yard_work`,
    home: `
      armed_response building_charges conservancy factor_fee
      maintenance_charges management_fee syndic watchman`,
  },
  shop: {
    repairs: `hardware_store ironmonger`,
    garden: `garden garden_center garden_centre nursery_plants`,
    home: `
      attic basement bathroom bedroom condo door hallway hoa home house
      kitchen leak loft maintenance repair repairs service_charge sink tap
      terrace`,
    furniture: `desk`,
    household: `charcoal matches mixer sharpening`,
  },
  generic: `home house maintenance repair repairs`,
};
