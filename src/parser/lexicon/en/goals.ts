import type {Vocabulary} from '../vocabulary';

export const GOALS: Vocabulary = {
  intention: {
    2: `want want_a want_an`,
    3: `
      going_to_(read|write|run|walk|eat|drink|cook|do_more) saving_for
      saving_up long_to wanting_to tryna`,
    4: `want_abs want_my`,
    5: `
      aim_on be_able_to_do before_i_(die|retire|am|m) before_i_turn bent_on
      by_the_time_i cut_(down|back)_on d_like_to d_love_to d_really_like
      decided_to_(quit|stop|learn|start|give_up|cut|save|lose|get)
      eventually_i finna fixin_to fixing_to from_here_on from_now_on
      get_back_into get_back_to get_better_at get_down_to
      going_to_(lose|read_more|be_more|get_fit|finally|make_an_effort)
      going_to_(quit|stop|start|learn|save|cut|give_up) going_to_try
      gonna_(get|be|make|cut|read|lose|finally|give_up|do_more)
      gonna_(quit|stop|start|learn|save) gonna_own gonna_try hope_i_can
      hope_to hoping_i_can hoping_to hoping_we id_like_to id_love_to keen_to
      like_us_to looking_to made_myself_a_promise mean_to
      must_(stop|start|try|learn|lose|cut) must_get_better
      need_to_(lose|save|quit|stop|start|cut)
      need_to_get_(fit|back|better|down|in_shape) never_again no_more
      one_day_i one_day_we plan_is_to plan_on plan_to planning_on planning_to
      should_like_to some_day someday the_year_i this_is_the_year
      time_to_(quit|stop|get|start)
      try_to_(be|get|eat|drink|read|keep|spend|go|sleep|stop|cut)
      trying_to_(go|sleep|spend|do|make|eat_less|stay|stick|give_up|pay_off|improve|become)
      trying_to_(hit|get|lose|save|cut|quit|stop|be|read|drink|eat|reach|build|learn|keep|walk|run)
      wanna want_to want_us_to will_(quit|stop|learn) would_like_to
      would_love_to would_really_like aiming_at
      am_going_to_(learn|quit|stop|save|lose) desire_to endeavour_to
      eventually_want gotta_(quit|stop|start|lose|save) hope_one_day
      i_ll_(quit|stop|learn|save) on_a_mission set_out_to strive_to
      would_one_day`,
    6: `
      aim_at aim_for aim_is aim_to aiming ambition ambition_is aspire_to
      bucket_list build_up_to challenge_myself commit_to committed_to
      committing committing_to day_challenge determined determined_to dream_is
      dream_of dream_to dreaming_of goal_for goal_is goal_weight goals_for
      gunning_for hell_bent i_aim i_mean_to i_pledge i_promise i_resolve
      i_swear_i intend_to intent_on intention life_goal long_term_goal
      made_up_my_mind mean_to_(give_up|quit|stop) mission_is my_aim
      my_ambition my_dream my_goal my_hope_is my_mission my_plan_is my_target
      my_wish_is new_goal new_habit new_rule new_target objective our_goal
      personal_challenge personal_goal pledge pledged_to promise_myself
      promised_myself resolution resolutions resolve resolve_to resolved_to
      savings_goal set_a_goal set_a_target set_myself setting_a_goal
      shooting_for stretch_goal target_is target_weight the_aim the_dream
      the_goal the_target vow_to vowed_to wish_to work_towards work_up_to
      working_toward working_towards`,
  },
  goals: {
    2: `
      at_least become challenge consistent consistently daily debt_free
      discipline down_payment eventually every_day fitter fluent goal goals
      habit healthier house_deposit improve less_screen_time master mastering
      milestone one_day pay_off reach retire_early routine streak
      target`,
    3: `
      achieve before_(summer|spring|winter)
      by_(summer|spring|autumn|fall|winter|easter) cut_down cut_out give_up
      learn lose quit save`,
  },
};
