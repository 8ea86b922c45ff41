import type {Vocabulary} from '../vocabulary';

export const TRADES: Vocabulary = {
  work: {
    3: `
      jobsite job_site building_site worksite building_inspector inspection
      site_meeting toolbox_talk scaffold scaffolding formwork drywall
      plasterboard sheetrock gyprock rough_in first_fix second_fix fit_off
      fit_out fitout rewire rewiring consumer_unit switchboard breaker_panel
      joists concrete_pour excavator digger forklift sparky chippie brickie
      tradie subbie subbies subcontractors labourer laborer gaffer reno
      measure_up punch_list snag_list change_order work_order job_sheet
      planning_permission building_regs permit_application risk_assessment
      method_statement osha hvac ductwork welded machining lathe cnc
      assembly_line production_line shop_floor quality_control loading_dock
      dispatcher tachograph logbook drop_offs parcels_delivered consignment
      route_done dashing rideshare_shift lunch_service dinner_service
      mise_en_place prep_list front_of_house head_chef sous_chef
      kitchen_porter waitstaff barista_shift cashing_up stock_take stockroom
      restock restocked reorder wholesale wholesaler merchandising
      shop_opening catered health_inspector food_safety double_shift
      closing_shift opening_shift split_shift on_call oncall night_duty
      day_shift early_shift late_shift on_an_early on_a_late on_lates
      on_earlies on_nights twilight_shift rostered clock_in clock_out
      clocked_in clocked_out grades_due report_cards syllabus scheme_of_work
      ofsted staff_meeting staffroom lecturer supervisor_meeting office_hours
      tutoring pupils iep seminar_prep grant_application grant_proposal
      peer_review reviewer journal_submission literature_review lab_meeting
      lab_report dataset postdoc phd viva defence_date semester_project
      group_project deposition litigation affidavit court_filing hearing_prep
      paralegal solicitor barrister conveyancing nda sow rfp rfq
      reconciliation reconciled month_end_close year_end_accounts bookkeeping
      ledger balance_sheet p_&_l vat_return expense_report underwriting
      policyholder viewings open_house escrow valuation cold_call cold_calls
      cold_calling upsell account_manager discovery_call qbr outreach linkedin
      trade_show investor fundraising pitch_deck cofounder co_founder startup
      headcount reorg restructure kpi_review board_pack minutes_typed
      receptionist exec vp teammate teammates workmate workplace employer
      employee employees mentee notice_period resigned resignation pay_rise
      pay_raise payrise new_job first_day_at business_trip work_trip team_lead
      team_building training_course compliance_training standup scrum
      sprint_goal ticket_queue tickets_closed helpdesk outage postmortem
      post_mortem pager prod rollback merged repo unit_tests test_suite qa
      endpoint backend frontend devops kubernetes docker terraform ci_pipeline
      coding programming pair_programming debugged analytics machine_learning
      training_the_model the_model ux ui figma_file usability user_research
      user_testing design_review style_guide brand_guidelines moodboard
      storyboard typesetting copy_edit copyedit subtitles transcription
      voiceover voice_over mixdown mastering client_gallery headshots
      wedding_shoot colour_grade rough_cut final_cut press_release seo ad_copy
      social_posts content_calendar blog_post white_paper case_study
      word_count translated translating glossary headteacher head_teacher
      my_class parent_conferences parent_teacher shipper bill_of_lading
      weigh_station deadhead reefer eld detention_pay on_the_bar bar_shift
      on_the_till on_reception apprentices my_customer orders_due fittings
      bridal_order showings showed_(the|a)_(house|condo|property|flat|unit)
      closing_date mls appraiser realtor estate_agent tenancy lettings gig_fee
      setlist load_in load_out session_work recording_session studio_session
      band_practice teaching_hours label_meeting tour_dates self_tape
      table_read tech_rehearsal dress_rehearsal call_time call_sheet
      standby_duty sim_check preflight cabin_crew flight_duty incident_report
      witness_statement duty_officer platoon drill_weekend guard_duty
      watch_duty parish_council vestry funeral_service copy_deadline
      filed_copy subeditor interviewee fact_check newsroom field_survey assay
      pcr_run cell_culture reagents poster_session lab_work site_survey
      floor_plan floor_plans planning_application cad_drawings revit autocad
      brake_job mots tow_job postal_round mail_route sorting_office
      morning_bake wholesale_order custom_order cake_order market_stall
      craft_fair etsy_orders turnover_clean night_audit care_visit care_visits
      service_user service_users personal_care dog_walks spays surgeries
      pt_clients class_plan session_plans coaching_call deckhand rig_shift
      fifo swing_shift mine_site call_centre call_center support_tickets
      escalations sla customer_complaint chargeback stream_schedule
      sponsor_deal brand_deal media_kit editing_video airport_run wedding_job
      cleaning_job deep_clean deep_cleaning discovery_responses subpoena
      pleading pleadings game_drive my_students bar_association webshop
      product_photos certs gas_safe boiler_swap team_leader`,
    2: `
      site tiling tiled plastering plastered grouting roofing decking cladding
      render rendering insulation skirting architrave studs trench paving
      pergola renovation boiler_service wiring plumbing sanding joinery
      cabinets carpentry lockup stage_two handover_date landscaping contractor
      builders engineer surveyor architect technician mechanic_job
      workshop_job repair_job callouts unloaded lorry plant_hire machinery lab
      memo stats metrics targets results_deck procedure training_module
      database_update filing scanning proposal_draft spreadsheet_work
      rehearsal soundcheck audition commissions supplies_order shipment
      shipments packed_orders contract_review negotiations partner_call condo
      condos closed_on tuition accounts sewed hemmed alterations embroidered
      commissioned lecture_notes coursework revise revising study_group
      uni_work donors trustees grant_report passenger edited kiln firing`,
    2.5: `
      ewes lambing calving shearing sheared dipping drenching milking heifers
      livestock silage haylage baling baled harvested harvesting combine
      ploughing ploughed plowing drilling_wheat sowing sprayed spraying
      paddock acres hectares mart abattoir farmhand tb_test tupping weaning
      fencing mucking_out irrigation crops polytunnel`,
    3.5: `
      patients ward_round care_plan care_plans discharge_summary
      discharge_summaries triage charting case_notes student_nurse
      charge_nurse ward_sister matron preceptor clinical_supervision cpd
      drug_round med_round theatre_list residents_notes safeguarding
      caseworker home_visits clinic_list the_ward`,
    1: `
      herd flock cattle calves farm barley orchard vineyard crop tractor
      harvest fixed taught`,
  },
  expense: {
    materials: `
      rapid_set concrete mortar sand gravel aggregate bricks blocks
      plasterboard drywall insulation grout adhesive sealant silicone caulk
      primer filler sandpaper fixings bolts rawlplugs brackets hinges
      copper_pipe pipe pipes fittings valve wire conduit decking fence_posts
      posts mdf osb rebar skip skip_hire tip_fees dump_fee welding_rods feed
      sheep_feed cattle_feed hay straw drench fertilizer_bags baler_twine
      seed_potatoes ear_tags red_diesel packaging labels mailers stock ink
      parts spare_parts`,
    tools: `
      grinder angle_grinder sander jigsaw_blade circular_saw track_saw
      chainsaw saw blades chisel pliers nail_gun compressor generator
      tape_measure spirit_level trowel shovel spade wheelbarrow multimeter
      socket_set impact_driver strimmer hedge_trimmer workwear work_boots
      hi_vis hard_hat ppe scrubs stethoscope knives`,
    work: `
      bookkeeper union_dues union_fees registration_fee professional_fees
      advertising ads liability_insurance office_rent desk_rent hot_desk
      studio_rent stall_fee shearer labourer subbie apprentice conference_fee
      printing adverts advert facebook_ads google_ads boosted_post cat_scale
      weigh_ticket lumper bar_association association_dues professional_dues
      licence_renewal malpractice cle kiln glaze gas_safe`,
    household: `snow_shovel de_icer rock_salt`,
  },
  shop: {
    work: `merchant builders_merchant feed_merchant supplier wholesaler`,
  },
  destined: {
    work: `
      for_the_shop for_the_business for_the_job for_work for_the_office
      for_the_van for_the_farm for_the_site for_a_client for_the_client`,
  },
};
