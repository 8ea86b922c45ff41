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
      pull_request code_review bug bugs bugfix hotfix refactor refactoring
      debugging backlog jira roadmap okr okrs kpi kpis audit compliance
      supplier vendor purchase_order sales_call sales_rep prospect leads crm
      webinar all_hands town_hall offsite wfh work_from_home working_from_home
      worked billable site_visit on_site call_out callout snagging
      subcontractor foreman lesson_plan lesson_plans marking grading
      invigilated tutored pupil staff ward_staff caseload annual_leave
      sick_leave pto hr ceo cto intern internship apprentice thesis
      dissertation manuscript editor publisher proofreading copywriting
      newsletter campaign stocktake inventory clocked signed_off sign_off
      revalidation quarterly board_meeting workload dry_run run_the_numbers
      manual_handling devs art_director photoshoot retouching lookbook
      portfolio tender negotiation redundancy layoffs career`,
    2: `
      work working job project report reports draft submit submitted review
      feedback agenda email emails emailed inbox team department company
      business agency firm logo website landing_page design designs banners
      flyers print_run launch release feature api server database migration
      script scripts testing spec specs paperwork admin documentation
      conference workshop demo zoom teams slack sync follow_up chase ward
      students assignment essay task tasks sales marketing budget_review
      forecast hire hiring candidate warehouse factory delivery install
      installed installation deliver delivered mentoring shadowing director
      committee governors analysis research article chapter translation edit
      edits editing export packaging printers concepts orders commission
      gig_for studio lecture exam exams studied studying revision homework
      outpatients covering`,
    1: `
      call send sent update updated finish finished prepare prep plan planning
      file files document data code order schedule training_day desk logged
      icon icons resize signed menu`,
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
    good_job great_job box_office post_office`,
  life: {
    1: `after_work day_off off_work before_work home_from_work`,
  },
};
