import type {Vocabulary} from '../vocabulary';

export const WORKOUTS: Vocabulary = {
  sport: `
    acquagym amrap aquagym badminton barre bjj body_pump bodypump boot_camp
    bootcamp boulder bouldering calisthenics cardio crossfit duathlon emom
    fartlek fitness full_body gym hiit hyrox ironman jiu_jitsu jogging judo
    karate kayak kettlebell kickboxing leg_day lower_body mma mtb muay_thai
    nordic_walking padel parkrun peloton pickleball pilates pull_day push_day
    qigong running spinning squash stairmaster stretching tabata taekwondo
    tai_chi tennis trekking triathlon trx upper_body vinyasa wod workout yoga
    zumba zwift`,
  training: {
    2: `
      1_rm baseball basket beach_volley bodyweight cool_down core cricket golf
      hockey pb personal_trainer ping_pong pr rugby skate snowboard
      sprint_session strava sub_(3|4|20|25|30) surf trail volley warm_up zone_2`,
    1: `
      bench bulgarian calf cleans crunch curl dip girata good_morning incline
      lunge military panca rows shrug snatch spinte step_up`,
  },
  exercise: {
    'bench-press': `bench benched benching bp_press flat_bench panca`,
    'incline-bench-press': `incline incline_bench incline_press`,
    'incline-dumbbell-press': `incline_db incline_db_press incline_dumbbell`,
    'dumbbell-bench-press': `
      db_bench db_press dumbbell_bench dumbbell_press spinte`,
    'dumbbell-fly': `chest_fly croci flyes flys`,
    'cable-fly': `cable_crossover cable_flyes`,
    'push-up': `flessioni press_up pressups pushup pushups`,
    dip: `dips parallele`,
    deadlift: `deadlifted deadlifts deads dl stacchi stacco`,
    'pull-up': `pullup pullups`,
    'chin-up': `chins chinup chinups`,
    'lat-pulldown': `lat_pull lat_pull_down pull_down pulldown`,
    'barbell-row': `bb_row bent_over_row pendlay_row rematore rows`,
    'dumbbell-row': `db_row one_arm_row`,
    'seated-cable-row': `cable_row pulley seated_row`,
    'back-extension': `hyperextension`,
    squat: `air_squat back_squat squats squatted`,
    'bulgarian-split-squat': `
      affondi_bulgari bulgari bulgarian bulgarians split_squat`,
    lunge: `lunges walking_lunge`,
    'romanian-deadlift': `rdl rdls stacchi_rumeni`,
    'leg-curl': `ham_curl hamstring_curl`,
    'hip-thrust': `hipthrust`,
    'calf-raise': `calf calves_raise`,
    'good-morning': `good_mornings`,
    'hip-abduction': `abductor abduttori`,
    'hip-adduction': `adductor`,
    'overhead-press': `military military_press ohp strict_press`,
    'dumbbell-shoulder-press': `db_shoulder_press shoulder_press`,
    'lateral-raise': `lat_raise laterals side_raise`,
    'rear-delt-fly': `rear_delt reverse_fly`,
    'face-pull': `facepull`,
    'biceps-curl': `bicep_curl bicipiti curl curls db_curl dumbbell_curl`,
    'barbell-curl': `bb_curl ez_curl`,
    'triceps-pushdown': `push_down pushdown tricep_pushdown tricipiti`,
    'skull-crusher': `skullcrusher`,
    'overhead-triceps-extension': `tricep_extension triceps_extension`,
    'bench-dip': `tricep_dip`,
    crunch: `addominali crunches`,
    'sit-up': `situp situps`,
    'ab-wheel-rollout': `ab_wheel`,
    burpee: `burpees`,
    'kettlebell-swing': `kb_swing`,
    'power-clean': `cleans hang_clean`,
    'clean-and-jerk': `c_&_j clean_&_jerk`,
    'farmers-carry': `farmer_s_walk farmer_walk farmers_carry farmers_walk`,
  },
};
