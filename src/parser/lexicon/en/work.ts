import type {Vocabulary} from '../vocabulary';

export const WORK: Vocabulary = {
  work: {
    3: `
      client clients customer deadline meeting meetings stand_up_meeting
      sprint_planning sprint_review retro retrospective kickoff kick_off_call
      1_:_1 one_to_one one_on_one conference_call stakeholder deliverable
      overtime timesheet payroll_run appraisal performance_review self_eval
      line_manager manager boss supervisor colleague coworker co_worker
      at_work for_work from_work office shift shifts night_shift rota handover
      onboarding offboarding interview job_interview cv resume cover_letter
      recruiter job_application job_offer promotion promoted contract
      contracts freelance retainer brief pitch presentation slides deck
      slide_deck spreadsheet mockup mockups wireframe wireframes prototype
      amends revisions proofs rebrand redesign deploy deployed deployment
      pull_request code_review bugfix hotfix refactor refactoring debugging
      backlog jira roadmap okr okrs kpi kpis audit compliance supplier vendor
      purchase_order sales_call sales_rep prospect leads crm webinar all_hands
      town_hall offsite wfh work_from_home working_from_home worked billable
      site_visit on_site call_out callout snagging subcontractor foreman
      lesson_plan lesson_plans marking grading invigilated tutored staff
      ward_staff caseload annual_leave sick_leave pto hr ceo cto intern
      internship apprentice thesis dissertation manuscript editor publisher
      proofreading copywriting newsletter campaign stocktake inventory clocked
      signed_off sign_off revalidation quarterly board_meeting workload
      dry_run run_the_numbers manual_handling art_director photoshoot
      retouching lookbook portfolio tender negotiation redundancy layoffs
      career spec specs landing_page api database timesheets invoicing workday
      work_day coworkers workmates my_shift my_manager my_boss the_client
      job_done finished_the_job work_event work_call work_email work_meeting
      bug bugs`,
    2: `
      work working job draft submit submitted feedback agenda email emails
      emailed inbox department business agency firm logo website banners
      flyers print_run server migration scripts testing paperwork admin
      documentation conference workshop demo zoom teams slack sync follow_up
      ward students assignment essay task tasks sales marketing budget_review
      forecast hire hiring candidate warehouse factory installation mentoring
      shadowing governors translation edits export packaging printers concepts
      commission gig_for lecture exam exams studied studying revision homework
      outpatients deliver release ship`,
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
      orders editing edit director committee shop_window`,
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
    good_job great_job box_office post_office bugging bugged`,
  life: {
    1: `after_work day_off off_work before_work home_from_work`,
  },
};
