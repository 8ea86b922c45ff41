import type {Vocabulary} from '../vocabulary';

export const GOALS: Vocabulary = {
  intention: {
    6: `
      my_goal new_goal goal_is goal_for goals_for our_goal my_aim aim_to
      aiming aim_is aim_for my_ambition ambition_is resolution resolutions
      resolve_to intend_to intention determined_to my_target target_is
      new_target my_dream dream_is bucket_list objective commit_to
      committing_to committed_to pledge vow_to promise_myself challenge_myself
      set_myself my_mission aspire_to working_towards ambition i_aim aim_at
      i_resolve resolve my_plan_is the_aim the_goal the_target the_dream
      life_goal personal_goal long_term_goal savings_goal stretch_goal
      goal_weight target_weight set_a_goal set_a_target setting_a_goal
      made_up_my_mind promised_myself i_promise i_swear_i vowed_to pledged_to
      i_pledge committing determined dreaming_of dream_of dream_to hell_bent
      shooting_for gunning_for working_toward work_towards work_up_to
      build_up_to new_habit new_rule personal_challenge day_challenge
      mission_is intent_on my_hope_is my_wish_is wish_to
      mean_to_(give_up|quit|stop) i_mean_to resolved_to`,
    5: `
      want_to wanna would_like_to d_like_to should_like_to would_love_to
      d_love_to id_love_to id_like_to hope_to hoping_to plan_to plan_is_to
      planning_to going_to_try gonna_try gonna_(quit|stop|start|learn|save)
      going_to_(quit|stop|start|learn|save|cut|give_up) from_now_on someday
      some_day one_day_i by_the_time_i before_i_turn be_able_to_do
      trying_to_(hit|get|lose|save|cut|quit|stop|be|read|drink|eat|reach|build|learn|keep|walk|run)
      will_(quit|stop|learn) time_to_(quit|stop|get|start) no_more
      cut_(down|back)_on need_to_(lose|save|quit|stop|start|cut)
      would_really_like hope_i_can hoping_i_can d_really_like keen_to
      looking_to mean_to
      decided_to_(quit|stop|learn|start|give_up|cut|save|lose|get)
      gonna_(get|be|make|cut|read|lose|finally|give_up|do_more)
      going_to_(lose|read_more|be_more|get_fit|finally|make_an_effort)
      need_to_get_(fit|back|better|down|in_shape)
      must_(stop|start|try|learn|lose|cut)
      try_to_(be|get|eat|drink|read|keep|spend|go|sleep|stop|cut)
      trying_to_(go|sleep|spend|do|make|eat_less|stay|stick|give_up|pay_off|improve|become)
      this_is_the_year the_year_i get_down_to get_back_into get_back_to
      before_i_(die|retire|am|m) one_day_we eventually_i from_here_on
      never_again like_us_to want_us_to fixing_to fixin_to finna plan_on
      planning_on aim_on hoping_we bent_on made_myself_a_promise
      must_get_better get_better_at`,
    4: `want_my want_abs`,
    2: `want_a want_an want`,
    3: `
      saving_for saving_up
      going_to_(read|write|run|walk|eat|drink|cook|do_more)`,
  },
  goals: {
    2: `
      goal goals target challenge habit streak reach every_day daily at_least
      consistently debt_free fluent pay_off eventually milestone mastering
      consistent routine discipline fitter healthier less_screen_time
      sub_(3|4|20|25|30) retire_early house_deposit down_payment become master
      improve`,
    3: `
      achieve by_(summer|spring|autumn|fall|winter|easter)
      before_(summer|spring|winter) cut_out cut_down learn lose quit give_up
      save`,
  },
  heading: {
    goals: `
      goal goals target aim resolution objective challenge ambition dream`,
  },
  life: {
    2: `scored_a_goal own_goal winning_goal football_goal`,
  },
  plain: `
    want_to_(remember|cry|scream|say|thank|know) wanted_to didnt_want
    dont_want`,
  note: {
    6: `want_to_remember`,
  },
};
