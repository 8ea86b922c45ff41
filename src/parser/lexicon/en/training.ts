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
    stretches sun_salutations netball lap_swim`,
  training: {
    2.5: `ran trained training rode steps`,
    2: `
      walk walked walking football soccer basketball volleyball handball
      lacrosse softball skiing skied snowboarding surfing surfed skating
      kayaking paddled paddleboarding canoeing climbing climbed dance_class
      ballet_class fencing archery wrestling stretch stretched lifted ride
      bike cycle pool sweat reps pace tempo race practice drills doubles
      singles personal_best warmup cooldown wu biceps triceps quads hamstrings
      delts lats sesh table_tennis frisbee rest_day deload superset`,
    1: `
      legs chest shoulders arms track session class match league coach dance
      dancing sets miles`,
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
    binge binged episodes netflix movie movies film films tickets stadium
    season_ticket`,
  life: {
    2: `
      ran_into run_into bumped_into school_run ran_out ran_late running_late
      running_around ran_errands running_errands
      (movie|film|tv|netflix)_marathon walked_the_dog dog_walk walk_the_dog
      walked_my_dog stroll strolled in_the_long_run home_run`,
  },
  plain: `
    run_out runs_out running_out running_low run_a_bath
    ran_the_(numbers|meeting|report|dishwasher) run_through coffee_run
    grocery_run worked_out_(well|fine|that) weight_off park_bench runner_up`,
};
