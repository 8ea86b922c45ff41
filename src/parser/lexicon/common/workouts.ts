import type {Vocabulary} from '../vocabulary';

export const WORKOUTS: Vocabulary = {
  sport: `
    yoga pilates zumba crossfit hiit tabata spinning cardio jogging running
    trekking padel tennis squash badminton karate judo taekwondo jiu_jitsu bjj
    mma muay_thai kickboxing tai_chi qigong bouldering boulder calisthenics
    stretching workout wod amrap emom hyrox triathlon duathlon ironman parkrun
    mtb peloton zwift acquagym aquagym barre bootcamp boot_camp bodypump
    body_pump trx fartlek leg_day push_day pull_day upper_body lower_body
    full_body kayak nordic_walking pickleball fitness vinyasa stairmaster
    kettlebell gym`,
  training: {
    2: `
      rugby golf basket volley baseball cricket hockey surf snowboard skate
      ping_pong beach_volley pr pb 1_rm bodyweight core trail sprint_session
      warm_up cool_down strava zone_2 personal_trainer`,
    1: `
      bench good_morning dip crunch step_up incline military curl rows shrug
      snatch girata spinte cleans calf bulgarian panca lunge`,
  },
  exercise: {
    'bench-press': `bench benched benching panca flat_bench bp_press`,
    'incline-bench-press': `incline_bench incline_press incline`,
    'incline-dumbbell-press': `incline_db_press incline_db incline_dumbbell`,
    'dumbbell-bench-press': `
      db_bench db_press dumbbell_press dumbbell_bench spinte`,
    'dumbbell-fly': `flyes flys chest_fly croci`,
    'cable-fly': `cable_crossover cable_flyes`,
    'push-up': `pushup pushups press_up pressups flessioni`,
    dip: `dips parallele`,
    deadlift: `deadlifts deadlifted deads dl stacco stacchi`,
    'pull-up': `pullup pullups`,
    'chin-up': `chinup chinups chins`,
    'lat-pulldown': `pulldown pull_down lat_pull_down lat_pull`,
    'barbell-row': `rows bb_row bent_over_row pendlay_row rematore`,
    'dumbbell-row': `db_row one_arm_row`,
    'seated-cable-row': `cable_row seated_row pulley`,
    'back-extension': `hyperextension`,
    squat: `squats squatted back_squat air_squat`,
    'bulgarian-split-squat': `
      split_squat bulgarians bulgarian bulgari affondi_bulgari`,
    lunge: `lunges walking_lunge`,
    'romanian-deadlift': `rdl rdls stacchi_rumeni`,
    'leg-curl': `hamstring_curl ham_curl`,
    'hip-thrust': `hipthrust`,
    'calf-raise': `calf calves_raise`,
    'good-morning': `good_mornings`,
    'hip-abduction': `abductor abduttori`,
    'hip-adduction': `adductor`,
    'overhead-press': `ohp military military_press strict_press`,
    'dumbbell-shoulder-press': `shoulder_press db_shoulder_press`,
    'lateral-raise': `lat_raise laterals side_raise`,
    'rear-delt-fly': `reverse_fly rear_delt`,
    'face-pull': `facepull`,
    'biceps-curl': `curl curls bicep_curl db_curl dumbbell_curl bicipiti`,
    'barbell-curl': `ez_curl bb_curl`,
    'triceps-pushdown': `pushdown push_down tricep_pushdown tricipiti`,
    'skull-crusher': `skullcrusher`,
    'overhead-triceps-extension': `tricep_extension triceps_extension`,
    'bench-dip': `tricep_dip`,
    crunch: `crunches addominali`,
    'sit-up': `situp situps`,
    'ab-wheel-rollout': `ab_wheel`,
    burpee: `burpees`,
    'kettlebell-swing': `kb_swing`,
    'power-clean': `cleans hang_clean`,
    'clean-and-jerk': `clean_&_jerk c_&_j`,
    'farmers-carry': `farmer_s_walk farmers_walk farmers_carry farmer_walk`,
  },
};
