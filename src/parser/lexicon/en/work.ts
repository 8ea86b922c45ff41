import type {Vocabulary} from '../vocabulary';

export const WORK: Vocabulary = {
  work: {
    3: `
      client clients customer deadline meeting meetings stand_up_meeting
      sprint_planning sprint_review retrospective kickoff kick_off_call 1_:_1
      one_to_one one_on_one conference_call stakeholder deliverable overtime
      timesheet payroll_run appraisal performance_review self_eval
      line_manager manager boss supervisor colleague coworker co_worker
      at_work for_work from_work office shift shifts night_shift rota handover
      onboarding offboarding interview job_interview cv cover_letter recruiter
      job_application job_offer promotion promoted contract contracts
      freelance retainer presentation slide_deck spreadsheet mockup mockups
      wireframe wireframes rebrand redesign deployed deployment pull_request
      code_review bugfix hotfix refactor refactoring debugging backlog jira
      roadmap okr okrs kpi kpis audit compliance supplier vendor
      purchase_order sales_call sales_rep crm webinar all_hands town_hall
      offsite wfh work_from_home working_from_home billable site_visit on_site
      callout snagging subcontractor foreman lesson_plan lesson_plans
      invigilated tutored ward_staff caseload annual_leave sick_leave pto ceo
      cto internship thesis dissertation proofreading copywriting stocktake
      clocked signed_off sign_off revalidation quarterly board_meeting
      workload dry_run run_the_numbers manual_handling art_director photoshoot
      retouching lookbook redundancy layoffs spec specs landing_page api
      database timesheets invoicing workday work_day coworkers workmates
      my_shift my_manager my_boss the_client job_done finished_the_job
      work_event work_call work_email work_meeting bug bugs sales_pitch
      pitch_meeting pitched client_brief photo_shoot graded_papers
      marking_(books|essays|exams) the_slides grading_papers
      worked_(late|overtime|from_home) worked_on_the_(report|project|site)
      slides assignments graded marking grading proofs amends revisions hr
      deploy roster manuscript`,
    2: `
      work job draft submit submitted feedback agenda email emails emailed
      inbox department business agency firm logo website banners flyers
      print_run server migration scripts testing paperwork admin documentation
      conference workshop demo zoom teams slack sync follow_up ward students
      assignment task tasks sales marketing budget_review forecast hire hiring
      candidate warehouse factory installation mentoring shadowing governors
      translation edits export packaging printers concepts commission gig_for
      revision outpatients deliver release ship worked deck sermon pitch brief
      retro campaign portfolio staff covers crew slab principal professor dock
      shoot layout artwork branch commit commits production staging query
      incident claims viewing listing listings pipeline counsel management
      leadership mentor secretary executive variation haul freight fares
      passengers manifest bookings reservations catering abstract experiment
      residents buyers sellers casting patrol thumbnail offshore guided cert
      tills merge schema regression dashboard architecture illustration
      illustrations transcript induction probation quota networking keynote
      investors renewal_call scope corporate enterprise franchise personnel
      merger succession vacancy logistics billing consulting strategy pricing
      reporting requirements submission sourcing developer designer classroom
      faculty curriculum midterm prospect leads intern apprentice resume
      tender negotiation career inventory newsletter prototype shipped depot
      dispatch deliveries pallet pallets framing trusses conduit footings
      inspector blueprints welding fabrication briefing debrief sectors
      custody sergeant barracks homily byline specimens microscope renders
      elevations diagnostics changeover housekeeping grooms consults skipper
      escalation callback editor publisher call_out`,
    1: `
      call send sent update updated finish finished prepare prep plan planning
      file files document data code order schedule training_day desk logged
      icon icons resize signed menu store paper papers model figures numbers
      process form forms records labels court case hearing trial deal account
      showing showed load loads loaded truck yard estate extension fitted
      fitting apply applied application applications policy register stock
      stall outline summary samples hedges mowing survey certificate team
      company feature chapter article delivery delivered install installed
      covering chase review design designs studio research analysis script
      volunteers fundraiser appointments property properties teaching hygiene
      trailer rig wired builder council publish published altered launch
      orders editing edit director committee shop_window exam exams working
      studied studying homework essay lecture`,
    2.5: `project report reports pupil`,
  },
  heading: {
    work: `work job`,
    health: `health`,
    training: `training workout gym`,
    life: `life diary journal`,
    money: `money expense`,
  },
  plain: `
    doesnt_work didnt_work not_working wont_work work_of_art piece_of_work
    good_job great_job box_office post_office bugging bugged works_better
    works_well works_best it_worked worked_perfectly it_all_worked_out
    it_worked_out everything_worked_out things_worked_out started_working
    stopped_working working_again my_plan_to nothing_to_do didnt_have_to_pay
    didnt_need_to_pay exercised_my`,
  life: {
    1: `after_work day_off off_work before_work home_from_work`,
  },
  tense: {
    past: `
      it_worked it_all_worked_out it_worked_out everything_worked_out
      things_worked_out`,
  },
};
