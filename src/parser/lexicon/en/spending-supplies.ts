import type {Vocabulary} from '../vocabulary';

export const SPENDING_SUPPLIES: Vocabulary = {
  expense: {
    tools: `
      angle_grinder blades chainsaw chisel circular_saw compressor drill
      drill_bits generator grinder hammer hard_hat hedge_trimmer hi_vis
      impact_driver jigsaw_blade knives ladder multimeter nail_gun pliers ppe
      sander saw saw_blade screwdriver scrubs shovel socket_set spade spanner
      spirit_level stethoscope strimmer tape_measure tool toolbox tools
      track_saw trowel wheelbarrow work_boots workwear wrench`,
    materials: `
      adhesive aggregate baler_twine blocks bolts brackets bricks cattle_feed
      caulk cement concrete conduit copper_pipe decking drench drywall
      dump_fee ear_tags feed fence_posts fertilizer_bags filler fittings
      fixings gravel grout hay hinges ink insulation labels lumber mailers
      materials mdf mortar osb packaging parts pipe pipes plasterboard plywood
      posts primer printer_ink rapid_set rawlplugs rebar red_diesel sand
      sandpaper sealant seed_potatoes sheep_feed silicone skip skip_hire
      spare_parts stock straw supplies timber tip_fees toner valve
      welding_rods wire`,
    software: `
      app copilot domain domain_renewal font hetzner jetbrains lightroom
      plugin quickbooks saas server_hosting software ssl vps xero zoom_pro`,
    work: `
      accountant ads advert advertising adverts apprentice association_dues
      banner_printing bar_association beauty_supply bookkeeper boosted_post
      booth_fee booth_rent business_cards business_insurance business_licence
      business_rates buttons card_reader casual_labour cat_scale chair_rent
      chamber_of_commerce cle conference_fee contractor_fee cosmetology
      courier_account coworking day_labourer desk_rent ebay_fees etsy_fees
      facebook_ads farm_vet gas_safe glaze google_ads guild haulage hot_desk
      interfacing kiln kiln_firing labourer liability_insurance licence_fee
      licence_renewal license_fee lining linkedin_premium lumper mailchimp
      malpractice mastering_fee membership_dues name_badge office_rent
      office_supplies printing professional_body professional_dues
      professional_fees registration_fee rehearsal_room rehearsal_space
      second_shooter session_musician shearer shearing_gang shopify signage
      square_fees stall_fee stall_rent stripe_fees studio_rent studio_time
      sub_contractor subbie submission_fee supply_order table_fee
      trade_licence uniforms union_dues union_fees virtual_assistant
      website_hosting weigh_ticket zips`,
  },
  shop: {
    work: `builders_merchant feed_merchant merchant supplier wholesaler`,
  },
  destined: {
    work: `
      for_a_client for_the_business for_the_client for_the_farm for_the_job
      for_the_office for_the_shop for_the_site for_the_van for_work`,
  },
};
