import type {Vocabulary} from '../vocabulary';

export const OCCUPATIONS: Vocabulary = {
  work: {
    3: `
      appraisals accreditation actuarial adjuster advertiser affiliate agm
      allocation amendments annotation applicant applicants arbitration
      asset_register assessor attendance_sheet auditor auditors authorisation
      backfill benchmark benchmarking bidder bidding billing boardroom
      bookkeeper branch_manager briefing_note broker business_case
      business_plan buyout canvassing capex caseloads cashflow casting_call
      changelog clientele closeout codebase coding_interview collaborator
      collaborators commissioning competitor competitors consultancy
      consulting conversion_rate copywriter corporate costing costings
      counterparty coursebook credentialing cubicle customer_service
      data_entry debriefing delegation demo_day deployments depreciation
      developer developers devs directors disciplinary distributor docket
      drafting due_diligence engagement_letter enterprise escalated estimator
      executives exhibitor expenses_claim facilitation facilitator feasibility
      fieldwork finance_team fiscal focus_group forecasting franchise
      freelancer freelancing fulfilment fulfillment funder funders
      ghostwriting go_live governance grievance handoff hiring_manager hotdesk
      house_style human_resources implementation induction_day
      inspection_report interviewer interviewing invoice_run job_ad job_board
      job_hunt job_search key_account knowledge_base launch_date lead_gen
      legal_team licensing line_management logistics maintenance_window
      market_research marketing_plan mediation merger minuted
      mission_statement monthly_report networking_event newsdesk offboard
      office_move ops org_chart outsourcing overheads performance_plan
      personnel planning_meeting podcast_edit portfolio_site presales
      press_kit pricing procurement product_launch product_manager
      product_owner project_manager project_plan proof_of_concept proofread
      proposal_writing prospecting purchase_ledger q_1 q_2 q_3 q_4
      quality_assurance rate_card recruitment redline redlines regulator
      regulatory release_notes remote_work reporting requirements requisition
      resourcing restructuring retail_shift revision_round risk_register
      rollout sales_meeting sales_target scoping secondment shareholders
      shortlist shortlisted shortlisting site_manager skills_matrix sop
      sourcing spec_sheet staffing stakeholders status_report status_update
      steering stocktaking subcontract submission submissions succession
      supervision suppliers supply_chain sysadmin team_meeting tech_lead
      technical_debt tenders test_plan time_off_request trade_fair trainee
      trainees transcribing troubleshooting turnaround uat union_rep
      usability_test vacancy vendors video_edit volunteer_rota webinars
      weekly_report whitepaper wholesalers work_experience workflow workforce
      working_group workstation workstream writeup write_up`,
    2: `
      designer productivity strategy timeline scope guidelines handbook
      questionnaire integration operations correspondence`,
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
