import type {Vocabulary} from '../vocabulary';

export const SERVICES: Vocabulary = {
  expense: {
    repairs: `
      appliance_man asbestos_survey boiler_cover carpet_fitter damp_survey
      decorators drain_unblocking electricians fencer floor_sanding gas_man
      gutter_cleaning home_repair hvac_repair locksmiths pest_man piano_tuner
      plumbers repairman roofers snow_plow snow_plowing snow_removal
      tank_emptying termite tradesman tv_repair water_softener window_fitter
      well_pump borehole geyser`,
    household: `
      ironing_service house_cleaning house_cleaner cleaning_lady
      cleaning_service domestic_worker helper laundry_service wash_and_fold
      shoeshine shoe_polish water_delivery water_refill gas_refill charcoal
      firelighters kindling`,
    vehicle: `
      car_detailing car_valet windscreen_repair tyre_repair tyre_rotation
      wheel_balancing vulcanizing car_rego emissions inspection_sticker
      tag_renewal licence_disc bike_tune_up scooter_service`,
    transit: `
      mrt lrt metro_rail commuter_rail tricycle_fare minibus rail_ticket
      sleeper_bus night_bus coach_ticket ferry_ticket tram_ticket
      monthly_ticket weekly_ticket transit_pass bus_card`,
    insurance: `
      funeral_policy funeral_cover car_cover phone_insurance contents_cover
      gap_cover liability`,
    health: `
      medicare medicaid medical_aid health_cover private_health dental_plan
      vision_plan lab_fees lab_test blood_tests x_rays hospital_bill
      clinic_fee doctor_s_fee ambulance_bill earplugs`,
    work: `
      licence_fee license_fee professional_body membership_dues guild
      chamber_of_commerce trade_licence business_licence business_insurance
      business_rates stall_rent booth_fee chair_rent booth_rent table_fee
      submission_fee kiln_firing studio_time rehearsal_room rehearsal_space
      mastering_fee session_musician second_shooter virtual_assistant
      sub_contractor casual_labour day_labourer farm_vet shearing_gang
      contractor_fee haulage courier_account card_reader square_fees
      stripe_fees etsy_fees ebay_fees shopify website_hosting mailchimp
      linkedin_premium signage banner_printing uniforms name_badge interfacing
      zips buttons lining`,
    taxes: `
      land_tax lpt car_registration_tax tv_tax dog_licence quarterly_tax
      estimated_taxes payroll_tax paye gst_payment sars cra ato
      revenue_commissioners immigration_fee work_permit visa_extension
      green_card_fee birth_certificate id_card passport_photos
      passport_renewal police_check dbs notarised`,
    courses: `
      singing_lessons violin_lessons drum_lessons art_lessons tennis_lessons
      riding_lessons language_course online_course italki preply babbel
      tutor_fee study_materials exam_registration theory_test driving_test
      test_fee conference_ticket summer_school`,
    family: `
      kids_club scouts soccer_fees little_league kids_party party_entertainer
      elderly_care parents_allowance sent_home`,
    leisure: `
      museum_pass museumkaart annual_pass zoo_membership library_card
      club_dues hobby theme_park_pass night_club bar_tab shisha hookah
      vip_table photo_booth boat_hire kayak_hire pedalo sun_loungers
      deckchairs beach_club national_trust_membership`,
    beauty: `
      rebond keratin brazilian lash_extensions brow_tint hair_braiding
      braiding weave wig_install mehndi henna pedi_mani hot_towel_shave`,
    snacks: `
      pakoras pakora bitterballen stroopwafel lumpia halo_halo mithai ladoo
      jalebi candy_floss cotton_candy slice_of_cake banana_bread shortcake
      rocky_road lamington meat_pie`,
    groceries: `
      dates jaggery tamarind suet purees mealie_meal maize_meal sack_of_rice
      groundnuts palm_oil crayfish stockfish`,
    drinks: `
      grog sancerre chardonnay malbec shiraz riesling cava port_wine sake soju
      mezcal aperitif digestif pitcher jug_of_beer craft_beer case_of_beer
      crate_of_beer`,
    hobbies: `
      telecaster stratocaster flute trumpet clarinet drum_kit synth mic_stand
      maggots groundbait grip_tape bearings`,
    tobacco: `cigarets ciggies pack_of_smokes snuff dip_can zyn`,
    clothes: `shoe pajama silk school_jumper footy_boots`,
  },
  destined: {
    vehicle: `
      bakkie corolla civic honda toyota ford subaru prius tesla volvo bmw audi
      vw nissan hyundai kia mazda jeep`,
  },
};
