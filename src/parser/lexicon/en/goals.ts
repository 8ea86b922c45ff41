import type {Vocabulary} from '../vocabulary';

export const GOALS: Vocabulary = {
  intention: {
    6: `
      my_goal new_goal goal_is goal_for goals_for our_goal my_aim aim_to
      aiming aim_is aim_for my_ambition ambition_is resolution resolutions
      resolved_to resolve_to intend_to intention determined_to my_target
      target_is new_target my_dream dream_is bucket_list objective commit_to
      committing_to committed_to pledge vow_to promise_myself promised_myself
      challenge_myself set_myself my_mission aspire_to working_towards
      saving_up saving_for`,
    5: `
      want_to wanna would_like_to d_like_to should_like_to would_love_to
      d_love_to id_love_to id_like_to hope_to hoping_to plan_to plan_is_to
      planning_to going_to_try gonna_try gonna_(quit|stop|start|learn|save)
      going_to_(quit|stop|start|learn|save|cut|give_up) from_now_on someday
      some_day one_day_i by_the_time_i before_i_turn be_able_to_do
      trying_to_(hit|get|lose|save|cut|quit|stop|be|read|drink|eat|reach|build|learn|keep|walk|run)
      will_(quit|stop|learn) time_to_(quit|stop|get|start) no_more
      cut_(down|back)_on need_to_(lose|save|quit|stop|start|cut)`,
  },
  goals: {
    2: `
      goal goals target challenge habit streak quit give_up learn save lose
      improve achieve reach become every_day this_year next_year per_week
      a_week daily at_least consistently debt_free fluent pay_off`,
  },
  heading: {
    goals: `
      goal goals target aim resolution objective challenge ambition dream`,
  },
  life: {
    2: `scored_a_goal own_goal winning_goal football_goal`,
  },
};
