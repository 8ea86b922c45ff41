import type {Vocabulary} from '../vocabulary';

export const EVERYDAY: Vocabulary = {
  plain: `
    a_weight able absolutely accept accepted accident act action active actor
    actual admit adult advice afford agree air alarm alive allow alone aloud
    amount angle animal annual answer anywhere appear area army arrive art
    aside asleep attack attempt attend attention autumn available avoid awake
    aware awhile bad badly bank_holiday base beat beauty begin beginning begun
    behave believe bell belong bend beneath beyond big bigger bird birth bite
    bitter black black_friday blank block blow blue board boat bottle bottom
    bounce box_office brain brand brave break breaking bridge bright bringing
    broad broken brown bubble bugged bugging build building bunch burn burst
    bury bush busy button buying calling camp capital care careful carrying
    catch ceiling cellar center centre certain chance character charm chasing
    cheap checkout cheer chief choice choose circle city claim classic clear
    clever climate close closed closer closet cloth cloud club coffee_run coin
    colourful comfort comfortable command comment common community compete
    competition complain complete completed completely concern consider
    contain contest continue control convince cool corner correct count
    counter country couple coupons courage cover crash crazy create creek
    crime cross crowd crowded culture cup curious curtain custom cut
    cyber_monday damage damp danger dark dead dear death decide decided
    decision defeat definitely delay demand deny depend describe desert
    deserve desire destroy detail develop device didnt_have_to_pay
    didnt_need_to_pay didnt_want didnt_work die died difference different
    difficult dig direct direction dirt dirty disappear discover discuss
    discussion dish distance divide doesnt_work doing dont_want double doubt
    downstairs downtown dozen drag draw dripping drive driver driving drown
    dry dust duty eager earth east easy eat edge effect effort either elder
    elect encourage ending enemy engine enough enter entire entirely entry
    equal equipment error escape especially event everything_worked_out
    everywhere evidence exact example except exchange excuse exercise_book
    exercised_my exist expect experience explain explore express fail failed
    fairly faith fall false familiar famous fancy far fashion fast fat fault
    faulty favor favour fear feather fellow female field fight figure final
    fire fit flag flame flash float flood flow flower fly fold follow fool
    force foreign forever forget former fortune forward frame free fresh
    friendly front function future gather general gentle ghost giant give
    glass glow gold golden good_friday good_job govern grace grammar grass
    gray great_job green greet grey grocery_run ground group grow grown growth
    guard guess guide hall hallway handle hang happen happened hard hardly
    harm heap hear heat heaven heavy hell help helped helpful helping hero
    hidden hide highest highway hill history hold hollow holy honest honour
    hook hope horn host hot huge human humor hungry hunt hurry ice ignore
    image imagine immediately impossible impress include increase indoors
    information injure inner insist instance instant instead interesting
    introduce invent it_all_worked_out it_worked it_worked_out item join
    journey judge jump junior justice keen keeping kick kill king knock know
    knowledge lack lady land language large latest latter law lay layer leader
    leaf lean learned learnt leather leave leisure less liberty lie lift
    lifted_my_spirits light likely lion liquid literally little live lived
    lively living local log long looked looking loose lord loud low lower luck
    machine magic main major making male man manage managed manner map
    marathon_session mark marry mask material matter mean meaning meant medium
    meet melt member men mental mention mess metal method mid middle mild
    minor mission mistake mix modern moment monkey mostly motel_6 motion motor
    mountain movement mud murder my_plan_to mystery name narrow nation native
    natural neat necessary needle neither nest net new newly noise none normal
    north not_working nothing_to_do notice object observe obvious obviously
    occasion ocean odd officer official old older ones online open opened
    operate opinion opportunity opposite option ordinary organise organize
    original outdoor outdoors owner package packet pair palace pale panel
    parent park_bench particular partly passage passed path patience patient
    pause peace perform permit personal persuade photo photos pick picture
    piece piece_of_work pile pilot pink pity place plain plane planet plastic
    plate play plenty pocket poet police polite poor popular porch port
    position positive possible post_office potty_training pour powder power
    practical practise praise prefer presence preserve president press pretend
    prevent previous pride priest prince prison private probably problem
    product program programme progress promise proof proper properly protect
    prove provide province public pull pump punish puppy_training pure purple
    purpose push putting quality quantity queen queue quick quickly quiet
    quietly raised ran_a_meeting ran_a_workshop ran_away ran_off ran_over
    ran_the_(numbers|meeting|report|dishwasher) ran_the_shop range rapid rare
    raw ready real realise realize reason recall recent recognise recognize
    reduce refuse regard region regular relate relation relationship relax
    religion remain remark remote remove repeat request require rescue respect
    respond response responsible restore result retire retired reveal reward
    rich rise risk road rob rock role roll root rough royal rub rude ruin
    run_a_bath run_down run_off run_out run_the run_through runner_up
    running_a running_behind running_costs running_joke running_low
    running_out running_the running_water runs runs_on runs_out rush sack safe
    safely safety sail sample satisfy saturday_night_live say scary scene
    science scratch scream screen search secret section secure see seeing seem
    seemed select senior sense sentence separate serious seriously serve
    service settle several severe shade shadow shake shape share sharp sheep
    sheet shell shelter shine shock short shout shy side sight signal silence
    silent silly silver similar simple simply sing single sir sit sitting
    situation skill sky sleep_training slide slight slip slow slowly small
    smart smell smoke smooth snake social society soft soldier solution solve
    somehow somewhere soul sound source south space speak special speech spell
    spirit splash spoil spoken spoon spot spread spring square stable stadium
    stair stairs stamp stand standard standing star stare start started
    started_working starting state station stationary stay stayed steady steal
    steam steel steep stick sting stir stop stopped stopped_working story
    straight stray stream street stress strict strike strip stroke strong
    struggle study stupid style subject succeed success successful sudden
    suddenly suffer suggest summer sunday_league sunday_roast sunday_school
    sunday_times super_8 supply support suppose surface surround survive
    suspect swallow swear sweep swing switch system tail taking tale talent
    talk taste teach tear tease telephone telling temper term terror thanks
    thick thief thin things_worked_out think thinking thirsty threat thrown
    tide tight tin tiny title together toilet_training tomb tone top topic
    totally touch tough tower trade tradition training_wheels trap travel
    treasure tree triangle trouble true trust truth trying tunnel turn twist
    typical ugly unable understand union unique universe unknown unless unlike
    unusual upper upstairs urge urgent used useless valley value variety
    various vast vehicle verse victory video view violent violet voice vote
    waiter waiting wake walk_in walk_through walked_in walked_into wall wander
    want_to_(remember|cry|scream|say|thank|know) wanted_to war warm warn
    warning waste wave way weak wealth weapon wear weed weight_off welcome
    well_worth west wet whether whisper whistle white wild willing win wind
    window wing winner winter wipe wise wish witness woman women wont_work
    wood wooden work_of_art worked_out_(well|fine|that) worked_perfectly
    working_again works_best works_better works_well world worry worth_every
    worth_it wreck writer writing wrong wrongly yell yellow young youth`,
};
