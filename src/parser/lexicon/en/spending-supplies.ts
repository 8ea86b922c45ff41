import type {Vocabulary} from '../vocabulary';

export const SPENDING_SUPPLIES: Vocabulary = {
  expense: {
    tools: `
      allen_keys angle_grinder blades caulking_gun chainsaw chef_whites chisel
      circular_saw clamps compressor coveralls crimper crowbar cutting_discs
      drill drill_bits dust_masks ear_defenders excavator generator glue_gun
      grinder hacksaw hammer handsaw hard_hat heat_gun hedge_trimmer hi_vis
      impact_driver jigsaw_blade knee_pads knives ladder laser_level mallet
      mini_digger miter_saw mitre_saw multimeter multitool nail_gun pickaxe
      planer pliers ppe pressure_washer ratchet respirator router_bits
      safety_boots safety_glasses sander sanding_discs saw_blade sawhorse
      screwdriver scrubs shears shovel skid_steer sledgehammer socket_set
      soldering_iron spade spanner spirit_level stanley_knife steel_caps
      steel_toes stethoscope strimmer stud_finder table_saw tape_measure tool
      tool_belt toolbox tools track_saw trestles trowel utility_knife
      vice_grips welder wheelbarrow wire_strippers work_boots work_gloves
      workbench workwear wrench`,
    materials: `
      adhesive aggregate architrave back_boxes baler_twine baling_twine
      ballast battens blocks bolts brackets breakers bricks cable_ties
      cattle_feed caulk cement chipboard concrete conduit consumables
      copper_pipe decking digger_hire drench drywall duct_tape dump_fee
      dust_sheets ear_tags epoxy expanding_foam feed fence_posts
      fertilizer_bags filler fittings fixings gaffer_tape gravel grout gyprock
      hardcore hardwood hay herbicide hinges ink insulation joists
      junction_box labels lintel lumber mailers materials mdf membrane mortar
      osb packaging packing_tape pallets pavers paving_slabs pesticide pipe
      pipes plant_hire plasterboard plywood posts primer printer_ink pvc
      rafters rapid_set rawlplugs rebar red_diesel rivets romex sand sandpaper
      scaffold_hire scaffolding screed sealant sealer seed_potatoes sheep_feed
      sheetrock shims shrink_wrap silage silicone skip skip_hire skirting
      slates sleepers softwood solder spare_parts straw studs tarp tarpaulin
      thinners timber tip_fees toner tool_hire trunking undercoat urea valve
      wall_plugs washers welding_rods white_spirit wire wood_glue zip_ties`,
    software: `
      antivirus api_credits copilot domain domain_renewal font hetzner
      jetbrains lightroom password_manager plugin quickbooks saas
      server_hosting software ssl stock_photos vps xero zoom_pro`,
    work: `
      accountancy accountant ads advert advertising adverts ahpra apprentice
      association_dues banner_printing bar_association beauty_supply
      bookkeeper boosted_post booth_fee booth_rent brochures business_cards
      business_insurance business_licence business_rates buttons card_reader
      casual_labour cat_scale chair_rent chamber_of_commerce cle
      conference_fee contractor_fee cosmetology courier_account coworking cpa
      cscs day_labourer desk_rent ebay_fees etsy_fees facebook_ads farm_vet
      farmhand flyers gas_safe glaze gmc google_ads guild haulage hcpc
      headshots hot_desk indemnity interfacing kiln kiln_firing labourer
      leaflets liability_insurance licence_fee licence_renewal license_fee
      lining linkedin_premium lumper mailchimp malpractice market_stall
      mastering_fee membership_dues moorage mooring name_badge nmc
      nursing_council office_rent office_supplies pitch_rent professional_body
      professional_dues professional_fees public_liability receipt_paper
      registration_fee rehearsal_room rehearsal_space salon_rent
      second_shooter session_musician shearer shearing_gang shop_rent shopify
      signage square_fees stall_fee stall_rent stripe_fees studio_rent
      studio_time sub_contractor subbie subcontractor submission_fee
      supply_order table_fee tax_agent tax_preparer taxi_licence
      teaching_council till_rolls trade_licence trade_show trademark uniforms
      union_dues union_fees union_membership union_subs unison unit_rent
      virtual_assistant warehouse_rent website_hosting weigh_ticket
      workshop_rent zips`,
  },
  shop: {
    work: `
      builders_merchant feed_merchant merchant printing supplier wholesaler`,
    materials: `parts stock supplies supply_house`,
    software: `app`,
  },
  destined: {
    work: `
      for_a_client for_a_job for_the_business for_the_classroom for_the_client
      for_the_crew for_the_farm for_the_job for_the_office for_the_salon
      for_the_shop for_the_site for_the_stall for_the_studio for_the_van
      for_work`,
  },
};
