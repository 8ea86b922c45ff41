import type {Vocabulary} from '../vocabulary';

export const WORK: Vocabulary = {
  work: {
    1: `
      account altered analysis application applications applied apply
      appointments article barley builder call calves case cattle certificate
      chapter chase code committee company council court covering crop data
      deal deck delivered delivery design designs desk director document edit
      editing essay estate exam exams extension farm feature figures file
      files finish finished fitted fitting fixed flock form forms fundraiser
      harvest hearing hedges herd homework hygiene icon icons install
      installed labels launch lecture load loaded loads logged menu model
      mowing numbers orchard order orders outline paper papers plan planning
      policy prep prepare process properties property publish published
      records register research resize review rig samples schedule script send
      sent shop_window showed showing signed stall stock store studied studio
      studying summary survey taught teaching team tractor trailer
      training_day trial truck update updated vineyard volunteers wired
      working yard`,
    2: `
      abstract accounts admin agency agenda alterations apprentice approval
      architect architecture architrave artwork assignment audition ballot
      banners barracks billing blueprints boiler_service bookings branch brief
      briefing budget_review builders business buyers byline cabinets call_out
      callback callouts campaign candidate career carpentry casting catalogue
      catalogued catering cert changeover cladding claims classroom clearance
      closed_on commission commissioned commissions commit commits concepts
      condo condos conduit conference consulting consults contract_review
      contractor corporate correspondence counsel coursework covers crew
      curriculum custody dashboard database_update debrief decking deliver
      deliveries demo department depot designer developer diagnostics dispatch
      dock documentation donors draft edited editor edits elevations email
      emailed emails embroidered engineer enterprise escalation examination
      executive experiment export fabrication factory faculty fares feedback
      filing firing firm flyers follow_up footings forecast framing franchise
      freight gig_for governors grant_report grooms grouting guided guidelines
      handbook handover_date haul hemmed hire hiring homeowner homily
      housekeeping illustration illustrations inbox incident induction
      inspector installation insulation integration intern investors job
      joinery keynote kiln lab landscaping layout leadership leads
      lecture_notes listing listings lockup logistics logo lorry machinery
      management manifest marketing mechanic_job memo mentor mentoring merge
      merger metrics microscope midterm migration mock negotiation
      negotiations networking newsletter offshore operations operator
      outpatients packaging packed_orders pallet pallets paperwork
      partner_call partnership passenger passengers patrol paving pergola
      personnel pipeline pitch plant_hire plastered plastering plumbing
      portfolio pricing principal print_run printers probation procedure
      producer production productivity professor proposal_draft prospect
      prototype publisher query questionnaire quota regression rehearsal
      release render rendering renders renewal_call renovation repair_job
      reporting requirements reservations residents results_deck resume retro
      revise revising revision roofing sales salon sanding scanning schema
      scope scripts secretary sectors seller sellers sergeant sermon server
      sewed shadowing ship shipment shipments shipped shoot site skipper
      skirting slab slack soundcheck sourcing specimens spreadsheet_work staff
      stage_two staging statistics stats strategy students studs study_group
      submission submit submitted succession supplies_order surveyor sync
      targets task tasks teams technician tender testing thumbnail tiled
      tiling tills timeline training_module transcript translation trench
      trusses trustees tuition uni_work unloaded vacancy variation viewing
      ward warehouse website welding wiring worked workshop workshop_job zoom`,
    2.4: `work`,
    2.5: `
      abattoir acres apiary asphalt baled baling beehives blockwork bodyshop
      brickwork bullocks calving combine crabbing creels crops culvert dipping
      dosing dovetails drainage drenching drilling_wheat ducting engine_swap
      ewes farmhand farrowing fascia felling fencing
      fitted_(a|the)_(kitchen|bathroom|boiler) flashing gable gearbox_swap
      gimmers grafting grain_dryer groundworks harvested harvesting hatchery
      haylage heat_pump_install hectares hedge_laying heifers henhouse hoggs
      hung_(doors|drywall) hydraulics
      installed_(a|the)_(boiler|panel|unit|system) inverter irrigation kerbs
      labourers lacquer
      laid_(tiles|bricks|floor|flooring|turf|slabs|pipe|cable|concrete)
      lambing livestock longline manhole mart milking mortise muck_spreading
      mucking_out nursery_stock paddock piglets planting_out plasterers
      ploughed ploughing plowing polytunnel pressure_washed project
      propagation pupil pylon rafters report reports respray roofers sawmill
      scaffolders screed serviced sheared shearing shuttering silage slurry
      soffit solar_install sowing sows sparkies sprayed spraying steers
      strimming stump_grinding substation tarmac tb_test transformer trawler
      tupping tups turfing upholstery veneer weaning`,
    3: `
      1_:_1 account_manager accreditation actuarial ad_copy adjuster
      advertiser advisor_meeting affidavit affiliate agency_shift agm
      airport_run all_hands allocation amendments amends analytics annotation
      annual_leave api appellate applicant applicants appraisal appraisals
      appraiser apprentices arbitration area_manager art_director assay
      assembly_line assessor asset_register assignments at_work
      attendance_sheet audit auditor auditors authorisation autocad back_order
      backend backfill backlog backorder balance_sheet band_practice
      bank_shift bar_association bar_shift barista_shift barrister benchmark
      benchmarking bidder bidding big_order bill_of_lading billable blog_post
      board_meeting board_pack boardroom boiler_swap bookkeeper bookkeeping
      boss brake_job branch_manager brand_deal brand_guidelines breaker_panel
      brickie bridal_order briefing_note broker bug bugfix bugs
      building_inspector building_regs building_site bulk_order bus_duty
      business_case business_plan business_trip buyout cabin_crew cad_drawings
      cake_order call_center call_centre call_sheet call_time callout
      canvassing capex care_visit care_visits case_study caseload caseloads
      cashflow cashing_up casting_call catered cell_culture ceo certs
      change_order changelog chargeback chippie ci_pipeline class_plan
      cleaning_job client client_brief client_gallery client_site clientele
      clients clock_in clock_out clocked clocked_in clocked_out clocking
      closeout closing_date closing_shift cnc co_founder co_worker
      coaching_call code_review codebase coding coding_interview cofounder
      cold_call cold_calling cold_calls collaborator collaborators colleague
      colour_grade commission_piece commissioning committee_meeting competitor
      competitors compliance compliance_training concrete_pour conference_call
      consignment consultancy consumer_unit content_calendar contract
      contracts conversion_rate conveyancing copy_deadline copy_edit copyedit
      copywriter copywriting costing costings counterparty coursebook
      court_filing cover_lesson cover_letter cover_shift coworker coworkers
      craft_fair credentialing crm cto cubicle custom_order customer
      customer_complaint customer_service customer_site cv cycle_count dashing
      data_entry database dataset day_shift deadhead deadline debriefing
      debugged debugging deckhand deep_clean deep_cleaning defects
      defence_date delegation deliverable demo_day deploy deployed deployment
      deployments deposition depreciation dept_meeting design_review
      detention_pay developers devops devs digger dinner_service directors
      disciplinary discovery_call discovery_responses dispatcher dissertation
      distributor docker docket dog_walks double_shift double_time drafting
      dress_rehearsal drill_weekend drop_offs dry_run drywall ductwork
      due_diligence duty_manager duty_officer early_shift editing_video eld
      employee employees employer endpoint engagement_letter escalated
      escalations escrow estate_agent estimator etsy_orders exam_board
      excavator exec executives exhibitor expense_report expenses_claim
      facilitation facilitator facing_up fact_check feasibility field_survey
      fieldwork fifo figma_file filed_copy final_cut finance_team
      finished_the_job fire_training first_aid_training first_day_at first_fix
      fiscal fit_off fit_out fitout fittings flight_duty floor_manager
      floor_plan floor_plans focus_group food_safety footfall for_work
      forecasting foreman forklift formwork freelance freelancer freelancing
      from_work front_of_house frontend fulfillment fulfilment funder funders
      fundraising funeral_service gaffer game_drive gas_safe ghostwriting
      gig_fee glossary go_live governance graded graded_papers grades_due
      grading grading_papers grant_application grant_proposal grievance
      group_project guard_duty gyprock handoff handover handover_pack hazmat
      head_chef head_office head_teacher headcount headshots headteacher
      health_inspector hearing_prep helpdesk hiring_manager hotdesk hotfix
      house_style hr human_resources hvac iep implementation incident_report
      induction_day inset inspection inspection_report internship interview
      interviewee interviewer interviewing inventory investor invigilated
      invigilation invoice_run invoicing jira job_ad job_application job_board
      job_card job_done job_hunt job_interview job_offer job_search job_sheet
      job_site jobsite joists journal_submission key_account kick_off_call
      kickoff kitchen_porter knowledge_base kpi kpi_review kpis kubernetes
      lab_meeting lab_report lab_work label_meeting labmates laborer labourer
      landing_page late_shift lathe launch_date layoffs lead_gen lead_time
      lecturer ledger legal_team lesson_observation lesson_plan lesson_plans
      lettings licensing line_management line_manager linkedin listing_photos
      literature_review litigation load_in load_out loading_dock locum logbook
      lookbook lunch_duty lunch_service machine_learning machining mail_route
      maintenance_window manager mandatory_training manual_handling manuscript
      marathon_meeting market_prep market_research market_stall marketing_plan
      marking marking_(books|essays|exams) marking_pile mastering measure_up
      media_kit mediation meeting meetings mentee merchandising merged
      method_statement mine_site minuted minutes_typed mise_en_place
      mission_statement mixdown mls mockup mockups moderation month_end_close
      monthly_report moodboard morning_bake motor_pool mots my_advisor
      my_apprentice my_boss my_class my_clients my_customer my_manager
      my_patients my_pupils my_rota my_shift my_students my_supervisor
      mystery_shopper nda networking_event new_hire new_job new_starter
      newsdesk newsroom night_audit night_duty night_shift no_show no_shows
      notice_period observed_lesson offboard offboarding office office_hours
      office_move officemates offsite ofsted okr okrs on_a_late on_an_early
      on_call on_earlies on_lates on_nights on_reception on_site on_the_bar
      on_the_till on_the_tools onboarding oncall one_on_one one_to_one
      online_training open_evening open_house open_studio opening_shift
      opposing_counsel ops orders_due org_chart osha outage outreach
      outsourcing overheads overtime overtime_hours p_&_l pager
      pair_programming paralegal parcels_delivered parent_conferences
      parent_teacher parents_meeting parish_council parts_order pay_raise
      pay_rise payrise payroll_run pcr_run peer_review performance_plan
      performance_review permit_application personal_care phd photo_shoot
      photoshoot pitch_deck pitch_meeting pitched planning_application
      planning_meeting planning_permission planogram plasterboard platoon
      playground_duty pleading pleadings podcast_edit policyholder
      portfolio_site post_mortem postal_round postdoc poster_session
      postmortem preflight prep_list presales presentation press_kit
      press_release procurement prod product_launch product_manager
      product_owner product_photos product_shots production_line programming
      project_manager project_plan promoted promotion proof_of_concept
      proofread proofreading proofs proposal_writing prospecting pt_clients
      pto pull_request punch_in punch_list punched_in punched_out pupils
      purchase_ledger purchase_order q_1 q_2 q_3 q_4 qa qbr quality_assurance
      quality_control quarterly ran_a_(workshop|meeting) rate_card reagents
      realtor rebrand receptionist reconciled reconciliation recording_session
      recruiter recruitment redesign redline redlines redundancy reefer
      refactor refactoring regional_manager regulator regulatory release_notes
      remote_work reno reorder reorg repeat_order repo report_cards
      requisition resignation resigned resourcing restock restocked
      restructure restructuring retail_shift retainer retouching retrospective
      revalidation reviewer revision_round revisions revit rewire rewiring rfp
      rfq rideshare_shift rig_shift risk_assessment risk_register roadmap
      rollback rollout roster rostered rota rough_cut rough_in route_done
      run_the_numbers rush_job rush_order sales_call sales_meeting sales_pitch
      sales_rep sales_target sales_training sample_order scaffold scaffolding
      scheme_of_work scoping scrum second_coat second_fix secondment self_eval
      self_tape semester_project seminar_prep seo service_user service_users
      session_plans session_work setlist shareholders sheetrock shift
      shift_lead shift_manager shifts shipper shop_floor shop_opening
      shop_update shortlist shortlisted shortlisting
      showed_(the|a)_(house|condo|property|flat|unit) showings sick_cover
      sick_leave sign_off sign_off_sheet signed_off sim_check site_agent
      site_manager site_meeting site_survey site_visit skills_matrix sla
      slide_deck slides snag snag_list snagging snags social_posts solicitor
      sop sorting_office sous_chef sow sparky spays spec spec_sheet specs
      split_shift sponsor_deal spreadsheet sprint_goal sprint_planning
      sprint_review staff_meeting staff_training staffing staffroom
      stakeholder stakeholders stand_up_meeting standby_duty standup startup
      status_report status_update steering stock_count stock_take stockist
      stockists stockroom stocktake stocktaking store_manager storyboard
      stream_schedule studio_session style_guide subbie subbies subcontract
      subcontractor subcontractors subeditor submissions subpoena subtitles
      subtitling supervision supervisor supervisor_meeting supplier suppliers
      supply_chain supply_teaching support_tickets surgeries swapped_shifts
      swing_shift switchboard syllabus sysadmin table_read table_service
      tachograph teaching_hours team_building team_lead team_leader
      team_meeting teammate teammates tech_lead tech_rehearsal technical_debt
      tenancy tenders terraform test_plan test_suite the_client the_model
      the_slides thesis ticket_queue tickets_closed time_off_request timesheet
      timesheets toolbox_talk tour_dates tow_job town_hall trade_fair
      trade_show tradie trainee trainees training_a_new training_course
      training_the_model training_the_new transcribing transcription
      translated translating trial_shift troubleshooting turnaround
      turnaround_time turnover_clean tutee tutees tutored tutoring
      twilight_shift typesetting uat ui underwriting union_rep unit_tests
      upsell usability usability_test user_research user_testing ux valuation
      van_stock vat_return vendor vendors vestry video_edit viewings viva
      voice_over voiceover volunteer_rota vp waitstaff walk_in_fridge walk_ins
      walkthrough ward_staff watch_duty webinar webinars webshop wedding_job
      wedding_shoot weekly_report weigh_station welded wfh white_paper
      whitepaper wholesale wholesale_order wholesaler wholesalers wireframe
      wireframes witness_statement word_count work_call work_day work_email
      work_event work_experience work_from_home work_meeting work_order
      work_trip work_van workday worked_(late|overtime|from_home)
      worked_on_the_(report|project|site) workflow workforce working_from_home
      working_group workload workmate workmates workplace worksite workstation
      workstream write_up writeup year_end_accounts z_report`,
    3.5: `
      care_plan care_plans case_notes caseworker charge_nurse charting
      clinic_list clinical_supervision cpd discharge_summaries
      discharge_summary drug_round home_visits matron med_round patients
      preceptor residents_notes safeguarding student_nurse the_ward
      theatre_list triage ward_round ward_sister`,
  },
  client: `client customer`,
  paperwork: {
    quote: `
      a_price_of an_offer asking_price ballpark bid contract_worth costed_at
      counter_offer counteroffer day_rate deal_worth estimate fee_proposal
      made_an_offer my_rate offer_to pitched priced_a priced_the priced_up
      proposal proposed put_in_an_offer quotation quote quoted quotes quoting
      retainer sent_offer tender tendered told_the_(customer|client)
      waiting_on_an_answer`,
    invoice: `billed inv invoice invoiced invoices`,
  },
  dealing: `
    brief call contract deck deliver delivered demo draft job logo meeting
    mockups pitch presentation project proofs report send sent website`,
};
