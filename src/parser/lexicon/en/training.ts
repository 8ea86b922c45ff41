import type {Vocabulary} from '../vocabulary';

export const TRAINING: Vocabulary = {
  sport: `
    (chest|back|arm|shoulder)_day 18_holes 5_a_side 7_a_side 9_holes
    ab_workout abs abs_class abseiling aerial_hoop aerial_yoga aerobics
    agility_drills aikido air_bike aqua_aerobics aqua_fit aqua_jogging
    aquabike aquafit archery_practice arm_workout ashtanga assault_bike
    back_workout backstroke bag_work barbell barre_class biathlon bike_ride
    bike_session biked biking bmx body_balance body_combat bodyboarding
    bodybuilding bodycombat bodysurfing bouldering_session boxercise boxfit
    boxing boxing_class breaststroke brick_session brisk_walk buggy_fit
    buggyfit c_25_k canoe canoed capoeira cardio_class cardio_session
    chair_yoga cheer_practice chest_workout circuit_class circuit_training
    circuits circuits_class climbing_wall cold_swim conditioning core_session
    core_work core_workout couch_to_5_k cricket_nets crit cross_country
    cross_country_skiing cross_fit cross_trainer cycle_ride cycled cycling
    cycling_class cyclocross dance_workout disc_golf dodgeball dragon_boat
    dreadmill dumbbell dumbbells easy_run ebike_ride elliptical endurance_ride
    erg exercise exercise_(bike|bicycle) exercised exercising fell_run
    fencing_class fencing_club fencing_lesson fencing_practice fit_class
    fitness_class five_a_side floorball foam_rolling football_practice
    football_training freediving freestyle front_crawl futsal gaelic glutes
    grappling gravel_ride group_ride group_run gym_class gymnastics
    half_ironman hangboard hatha heavy_bag hike hiked hiking hill_repeats
    hill_reps hill_sprints hill_walk hillwalking home_workout hot_pilates
    hot_yoga hula_hoop hurdles hurling_training indoor_cycling
    interval_training intervals jazzercise jiujitsu jog jogged jogs jump_rope
    kata keep_fit kendo kettlebells kickbox kickflip korfball krav_maga
    lane_swim lap_swim laps lbt lead_climbing leg_workout legs_bums_and_tums
    lengths lifting lifting_session line_dancing long_ride long_run long_walk
    marathon_training mat_pilates mat_work metcon mitts mobility morning_run
    mountain_bike mountain_biked mountain_biking mountaineering netball
    netball_training nets_practice night_run nordic_ski obstacle_course
    olympic_lifting on_the_pads open_water orienteer orienteering pad_work
    pads_session park_run parkour pedaled pedalled physio_exercises
    pilates_class plyometrics plyos pole_class pole_fitness power_walk
    power_yoga powerlifting prehab progression_run pt_session pull_session
    pump_class push_session race_pace racquetball ramble rambling
    recovery_ride recovery_run reformer resistance_band resistance_bands
    road_bike road_run rock_climbing rope_skipping rounders rowed rower rowing
    rowing_machine rowing_session ruck rucking rugby_training run run_club
    scrambling scrimmage sculling sea_swim shadow_boxing shadowboxing shakeout
    shinty shootaround silks skate_session skate_ski ski_erg ski_tour
    ski_touring skierg skinning skipping snowshoe snowshoed soccer_practice
    sparring spartan_race speed_walk speed_work speedwork spin spin_class
    spinning_class sportive sprint_intervals sprints stair_climb stair_climber
    stair_sprints stationary_bike steady_run step_class stepper
    strength_session strength_training stretch_session stretches strides
    strongman sun_salutations surf_session surya_namaskar swam swim
    swim_practice swim_session swim_squad swimming tempo_ride tempo_run
    tennis_match threshold time_trial top_rope touch_rugby tough_mudder
    track_session track_workout trail_run trail_running training_session
    trampolining treadmill treadmills trekked tri_training turbo_trainer
    ultimate_frisbee ultra ultramarathon velodrome wakeboarding
    walking_football water_aerobics water_polo water_ski water_workout
    weight_session weight_training weighted_vest weightlifting weights
    work_out worked_out working_out wrestling_practice xc_ski yin yoga_flow`,
  training: {
    1: `
      arms chest class coach dance dancing league legs match miles session
      sets shoulders track`,
    2: `
      archery ascent backhand ballet ballet_class ballroom basketball batting
      belay bike birdie bogey bonked bowling_practice bowls camogie canoeing
      carb_loading chipping climbed climbing cooldown crag cricket_practice
      curling cycle dance_class deload delts doubles dressage dribbling drills
      driving_range fencing finisher football footy forehand frisbee gaa
      hamstrings handball handicap heart_rate_zone heats hills holes hoops
      horse_riding hurling innings instructor interval kayaking kickabout
      kitesurfing lacrosse lactate lats lifted lindy lineout medal nets pace
      paddle paddleboarding paddled personal_best pick_up_game pickup_game
      pool practice quads race reps rest_day ride riding rollerblading
      rounds_of_golf runner runners sailing salsa sesh singles skateboarding
      skating ski skied skiing snowboarding snowshoeing soccer softball spar
      sparred spotter strength stretch stretched summit sup superset surfed
      surfing sweat swimmer table_tennis tackling tango taper tapering tempo
      tournament trail trainer v_4 v_5 v_6 volleyball volleys walk walked
      walking warmup wicket windsurfing wrestled wrestling wu`,
    2.5: `ran rode steps trained training`,
    3: `
      arm_day biceps cadence drop_set dropset elevation ftp gym_session
      hit_the_gym hypertrophy negative_split new_pr one_rep_max pecs splits
      to_failure traps triceps watts`,
  },
  race: {
    21098: `half_marathon`,
    42195: `marathon`,
  },
  inLanes: `
    backstroke breaststroke carry freestyle laps lengths pool sled sprints
    swam swim swimming`,
  spectator: `
    bar binge binged champions_league cheered cheering couch episodes fans
    fantasy favorite_team favourite_team film films harry_potter highlights
    ipl lord_of_the_rings mlb movie movies nba netflix nfl nhl olympics
    on_the_telly on_tv playoffs premier_league pub season season_ticket series
    sofa star_wars super_bowl supporters telly tickets tv watch watched
    watching wickets wimbledon world_cup`,
};
