import type {Vocabulary} from '../vocabulary';

export const TRAINING: Vocabulary = {
  sport: `
    run jog jogged swim swam swimming cycling cycled biked biking pedalled
    pedaled rowing rowed erg hike hiked hiking worked_out work_out working_out
    exercise exercised exercising lifting weightlifting weights
    weight_training strength_training treadmill dreadmill elliptical
    cross_trainer rowing_machine exercise_(bike|bicycle) stationary_bike
    spin_class spin circuits circuit_training intervals hill_repeats tempo_run
    long_run shakeout sprints boxing sparring climbing_wall rock_climbing
    aerobics water_aerobics mobility foam_rolling skipping jump_rope
    brisk_walk power_walk trail_run bike_ride (chest|back|arm|shoulder)_day
    5_a_side five_a_side 7_a_side couch_to_5_k c_25_k track_session
    turbo_trainer pt_session laps lengths dumbbell barbell abs glutes
    cardio_session swim_session run_club training_session marathon_training
    stretches sun_salutations netball lap_swim rower reformer assault_bike
    air_bike ski_erg stair_climber stepper treadmills spinning_class
    body_combat bodycombat body_balance legs_bums_and_tums lbt aqua_aerobics
    aquafit aqua_fit step_class keep_fit chair_yoga hot_yoga yin hatha
    ashtanga powerlifting bodybuilding strongman olympic_lifting plyometrics
    plyos metcon conditioning hill_sprints hill_reps strides recovery_run
    easy_run progression_run threshold cross_country track_workout ultra
    ultramarathon fell_run orienteering rucking ruck hillwalking ramble
    rambling mountain_biking mountain_bike road_bike gravel_ride sportive
    time_trial crit velodrome open_water cold_swim sea_swim freestyle
    breaststroke backstroke front_crawl water_polo sculling dragon_boat
    shadow_boxing heavy_bag bag_work pad_work grappling kata capoeira aikido
    kendo gymnastics parkour pole_fitness trampolining hangboard top_rope
    lead_climbing futsal walking_football touch_rugby racquetball
    nets_practice scrimmage shootaround skierg physio_exercises
    resistance_band resistance_bands core_work mat_work jazzercise
    line_dancing interval_training speed_work speedwork brick_session
    snowshoed snowshoe pole_class cross_country_skiing skate_ski xc_ski
    aerial_hoop silks hula_hoop cheer_practice boxercise boxfit circuits_class
    pump_class abs_class ski_tour ski_touring skinning 18_holes 9_holes
    abseiling ab_workout aerial_yoga agility_drills aqua_jogging
    archery_practice arm_workout back_workout barre_class biathlon
    bike_session bmx bodyboarding bouldering_session boxing_class cardio_class
    chest_workout circuit_class core_session core_workout cricket_nets
    cross_fit cycle_ride cycling_class cyclocross dance_workout dumbbells
    ebike_ride endurance_ride fencing_practice fitness_class football_practice
    football_training freediving group_ride group_run gym_class half_ironman
    hill_walk home_workout hot_pilates hurdles indoor_cycling jiujitsu jogs
    kettlebells kickbox krav_maga lane_swim leg_workout lifting_session
    long_ride long_walk mat_pilates morning_run mountaineering night_run
    nordic_ski obstacle_course park_run pilates_class power_yoga prehab
    pull_session push_session race_pace recovery_ride road_run rope_skipping
    rowing_session rugby_training scrambling shadowboxing skate_session
    soccer_practice spartan_race speed_walk sprint_intervals stair_climb
    stair_sprints steady_run strength_session stretch_session surf_session
    swim_practice swim_squad tempo_ride tennis_match tough_mudder
    trail_running tri_training water_workout weight_session weighted_vest
    wrestling_practice yoga_flow buggy_fit buggyfit mountain_biked fit_class
    on_the_pads pads_session mitts korfball surya_namaskar kickflip trekked
    canoe canoed orienteer bodysurfing hurling_training gaelic
    netball_training shinty rounders dodgeball ultimate_frisbee disc_golf
    water_ski wakeboarding`,
  training: {
    2.5: `ran trained training rode steps`,
    2: `
      walk walked walking football soccer basketball volleyball handball
      softball skiing skied snowboarding surfing surfed skating kayaking
      paddled paddleboarding canoeing climbing climbed dance_class
      ballet_class fencing archery wrestling stretch stretched lifted ride
      bike cycle pool sweat reps pace tempo race practice drills doubles
      singles personal_best warmup wu quads hamstrings delts lats sesh
      table_tennis frisbee rest_day deload superset footy kickabout
      pickup_game pick_up_game hoops lacrosse hurling gaa camogie bowls
      curling sailing windsurfing kitesurfing horse_riding riding dressage
      salsa ballroom tango lindy ballet rollerblading skateboarding
      snowshoeing paddle sup summit trail ascent hills runner runners swimmer
      trainer instructor spar sparred wrestled rounds_of_golf holes
      driving_range innings tournament heats medal finisher ski
      cricket_practice nets batting bowling_practice strength lineout tackling
      dribbling volleys backhand forehand chipping birdie bogey handicap
      wicket belay crag v_4 v_5 v_6 spotter interval cooldown lactate
      heart_rate_zone taper tapering carb_loading bonked`,
    1: `
      legs chest shoulders arms track session class match league coach dance
      dancing sets miles`,
    3: `
      hit_the_gym gym_session arm_day pecs traps triceps biceps hypertrophy
      drop_set dropset to_failure one_rep_max new_pr cadence watts ftp splits
      negative_split elevation`,
  },
  race: {
    42195: `marathon`,
    21098: `half_marathon`,
  },
  inLanes: `
    swim swam swimming pool laps lengths freestyle breaststroke backstroke
    sled sprints carry`,
  spectator: `
    watched watching watch on_tv on_the_telly cheered cheering supporters fans
    binge binged episodes netflix movie movies film films tickets
    season_ticket lord_of_the_rings harry_potter star_wars series season sofa
    couch telly tv pub bar highlights fantasy playoffs nba nfl mlb nhl
    premier_league world_cup super_bowl olympics ipl champions_league
    wimbledon wickets favourite_team favorite_team`,
  life: {
    2: `
      ran_into run_into bumped_into school_run ran_out ran_late running_late
      running_around ran_errands running_errands
      (movie|film|tv|netflix)_marathon dog_walk stroll strolled
      in_the_long_run home_run`,
    3: `(my|our)_team_(won|lost) we_won we_lost`,
  },
  plain: `
    run_out runs_out running_out running_low run_a_bath
    ran_the_(numbers|meeting|report|dishwasher) run_through coffee_run
    grocery_run worked_out_(well|fine|that) weight_off park_bench runner_up
    running_the running_a run_the ran_the_shop running_costs running_water
    runs_on training_wheels potty_training toilet_training puppy_training
    sleep_training ran_a_workshop ran_a_meeting run_by ran_over ran_away
    running_joke running_behind run_down run_off ran_off walk_in walked_in
    walked_into walk_through walkthrough exercise_book lifted_my_spirits
    a_weight marathon_of marathon_session runs`,
  work: {
    3: `
      marathon_meeting staff_training walkthrough ran_a_(workshop|meeting)
      mandatory_training fire_training first_aid_training sales_training
      online_training`,
  },
};
