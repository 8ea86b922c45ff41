import type {Vocabulary} from '../vocabulary';

export const OCCUPATIONS: Vocabulary = {
  work: {
    3: `
      appraisals accreditation actuarial adjuster advertiser affiliate agm
      allocation amendments annotation applicant applicants arbitration
      asset_register assessor attendance_sheet auditor auditors authorisation
      backfill benchmark benchmarking bidder bidding boardroom bookkeeper
      branch_manager briefing_note broker business_case business_plan buyout
      canvassing capex caseloads cashflow casting_call changelog clientele
      closeout codebase coding_interview collaborator collaborators
      commissioning competitor competitors consultancy conversion_rate
      copywriter costing costings counterparty coursebook credentialing
      cubicle customer_service data_entry debriefing delegation demo_day
      deployments depreciation developers devs directors disciplinary
      distributor docket drafting due_diligence engagement_letter escalated
      estimator executives exhibitor expenses_claim facilitation facilitator
      feasibility fieldwork finance_team fiscal focus_group forecasting
      freelancer freelancing fulfilment fulfillment funder funders
      ghostwriting go_live governance grievance handoff hiring_manager hotdesk
      house_style human_resources implementation induction_day
      inspection_report interviewer interviewing invoice_run job_ad job_board
      job_hunt job_search key_account knowledge_base launch_date lead_gen
      legal_team licensing line_management maintenance_window market_research
      marketing_plan mediation minuted mission_statement monthly_report
      networking_event newsdesk offboard office_move ops org_chart outsourcing
      overheads performance_plan planning_meeting podcast_edit portfolio_site
      presales press_kit procurement product_launch product_manager
      product_owner project_manager project_plan proof_of_concept proofread
      proposal_writing prospecting purchase_ledger q_1 q_2 q_3 q_4
      quality_assurance rate_card recruitment redline redlines regulator
      regulatory release_notes remote_work requisition resourcing
      restructuring retail_shift revision_round risk_register rollout
      sales_meeting sales_target scoping secondment shareholders shortlist
      shortlisted shortlisting site_manager skills_matrix sop spec_sheet
      staffing stakeholders status_report status_update steering stocktaking
      subcontract submissions supervision suppliers supply_chain sysadmin
      team_meeting tech_lead technical_debt tenders test_plan time_off_request
      trade_fair trainee trainees transcribing troubleshooting turnaround uat
      union_rep usability_test vendors video_edit volunteer_rota webinars
      weekly_report whitepaper wholesalers work_experience workflow workforce
      working_group workstation workstream writeup write_up subtitling
      labmates officemates appellate opposing_counsel stockists stockist
      hazmat punch_in punched_in punched_out clocking overtime_hours
      double_time sick_cover cover_shift swapped_shifts my_rota new_starter
      new_hire trial_shift agency_shift locum bank_shift supply_teaching
      cover_lesson playground_duty lunch_duty bus_duty open_evening inset
      parents_meeting lesson_observation observed_lesson marking_pile
      exam_board moderation invigilation tutee tutees my_pupils my_patients
      my_clients my_apprentice my_supervisor my_advisor advisor_meeting
      committee_meeting dept_meeting head_office regional_manager area_manager
      store_manager shift_lead shift_manager floor_manager duty_manager
      site_agent client_site customer_site on_the_tools second_coat snag snags
      defects handover_pack sign_off_sheet job_card work_van van_stock
      parts_order back_order backorder turnaround_time lead_time rush_job
      rush_order big_order bulk_order repeat_order sample_order
      commission_piece product_shots listing_photos shop_update market_prep
      open_studio table_service walk_in_fridge stock_count cycle_count
      planogram facing_up mystery_shopper footfall z_report`,
    2: `
      productivity timeline guidelines handbook questionnaire integration
      operations correspondence catalogued catalogue ballot seller homeowner
      partnership producer operator clearance approval statistics examination
      mock`,
    2.5: `
      laid_(tiles|bricks|floor|flooring|turf|slabs|pipe|cable|concrete)
      hung_(doors|drywall) fitted_(a|the)_(kitchen|bathroom|boiler) serviced
      installed_(a|the)_(boiler|panel|unit|system) pressure_washed scaffolders
      roofers plasterers sparkies labourers gable rafters soffit fascia
      flashing screed blockwork brickwork groundworks drainage manhole
      shuttering kerbs tarmac asphalt culvert pylon substation transformer
      inverter solar_install heat_pump_install ducting hydraulics gearbox_swap
      engine_swap bodyshop respray upholstery lacquer veneer mortise dovetails
      sawmill felling stump_grinding hedge_laying strimming turfing
      planting_out propagation nursery_stock grafting beehives apiary hatchery
      henhouse farrowing piglets sows bullocks steers tups gimmers hoggs
      dosing slurry muck_spreading grain_dryer trawler creels longline
      crabbing`,
  },
};
