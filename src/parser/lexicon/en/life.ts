import type {Vocabulary} from '../vocabulary';

export const LIFE: Vocabulary = {
  life: {
    1: `
      after_work ate bath before_work birds book breakfast cake called cards
      cat cleaned commute couch day day_off dinner dog eating flowers game
      garden gift guests haircut home home_from_work house kitten lake laundry
      letter life lunch mall mountains music news off_work painted painting
      park phoned present pub puppy rang reading restaurant river school
      scored sea shopping sofa song stars talked teacher telly town traffic tv
      village wine won`,
    2: `
      (movie|film|tv|netflix)_marathon abroad adopted aeroplane allotment
      amusement ancestors anecdote anime apologised apologized apology
      applause aquarium argued argument arrived_in autumn_leaves babysat
      backyard baked baked_bread baking balcony ballgame band banter baptised
      barbecue barbie bathtime bbq bday beach bear bedtime beer_garden bees
      best_man binge binged bingo_night birdsong birdwatching birthday
      birthday_cake blackberries blackbird blanket_fort blind_date blizzard
      bloomed blooming blossom bluebells board_game board_games boat_ride
      bonfire book_club bothy bouquet brass_band breeze bride bridesmaid
      broke_down brunch bubble_bath bumped_into burgled butterflies butterfly
      cabin came_over came_round campfire camping campsite candlelit caravan
      carnival carol carols catch_up_with cathedral caught_up ceilidh
      celebrate celebrated celebrating celebration ceremony charades chat
      chatted cherry_blossom chess chilled chilling chinwag choir chores
      christening christmas christmas_tree church church_service cinema
      cinema_trip city_break cleared_out clouds coast coffee_date colouring
      comedian communion concert congratulated congratulations conversation
      cooked cooking cookout costume cottage countdown countryside crafts
      crocheted crossword cuddle cuddled cuddles curry_night d_&_d daffodils
      danced dawn daydream decluttered decorated decorating decorations deer
      dinner_date diwali dnd dog_walk dolphins doodled double_date downpour
      dream_about dreamt dress_up drew drive_home driving_test drizzle
      drove_to ducks dusk eagle easter easter_egg eclipse eid election elk
      engagement episode errands evening_out exhibition facetime facetimed
      fair fairground family_photo farewell farmers_market feast fell_asleep
      ferry_ride festival festive fete fiesta film finale finished_reading
      fireworks first_snow fishing fishing_trip flew flirted flying_home fog
      foggy football_goal foraging forest forgave fort found_my fountain fox
      freshers frost funfair gallery garden_party gardening gathering getaway
      gig giggled giraffes godchild godparents goodbye goodnight gossip
      graveside groom guitar hailstorm halloween hammock hang_out hanging_out
      hangout hanukkah harbour hay_ride heading_to heatwave hedgehog heron
      hide_and_seek high_school holi holiday holidays home_cooked home_run
      homecoming homemade hometown hosted hot_tub house_warming housework hug
      hugged hugs hummingbird hung_out ice_cream ice_skating in_the_long_run
      inside_joke invitation invited island jam_session jetty jigsaw
      journaling karaoke karaoke_night kingfisher kiss kissed kitchen_disco
      kite knitted knitting lakeside landed_in lanterns lazy lego library_trip
      lie_in lighthouse lightning loch locked_out looking_forward lost_my
      lullaby lunch_date magic_show market_day marriage mass meadow meet_up
      meetup memory_lane met meteor midnight_mass like_a_million_bucks
      like_a_million_dollars mist moon moose mosque moved_house moved_in movie
      moving_day museum mushroom_picking natter nature new_baby new_car
      new_house new_neighbours new_phone new_year night_in night_out novel
      nursery_rhyme old_times open_mic opera orchestra outing owl own_goal
      paid_(my|our)_respects paid_a_compliment paid_attention paid_off_in
      painting_class pancake_day pantomime parade party passed_my passover
      pen_pal penny_dropped photo_album photographed piano piano_recital
      picnic pier pillow_fight play_date played playground playing poem poetry
      pond pop_round postcard postcards potluck pottery_class power_cut prank
      prayed prayer promenade pub_lunch puddles pumpkin_patch puzzle pyjamas
      quality_time quiet_day quiet_evening quiet_night quiz rain rainbow
      rained raining rainstorm rainy ramadan ran_errands ran_into ran_late
      ran_out reading_together recited reconnected reunited riverbank
      road_trip roast_dinner robin rollercoaster romantic rooftop run_into
      running_around running_errands running_late sandcastle sandpit sang
      sang_along school_concert school_reunion school_run scored_a_goal
      scrabble seagulls seashells seaside selfie sewed shooting_star
      shooting_stars shore sightseeing sing_along singalong singing sketched
      skyline skyped sledding sledging sleep_in slept_on slumber_party snow
      snowball snowed snowfall snowflakes snowman snuggle snuggled sold_out
      souvenir spent_some_time spent_the spent_time spring_cleaning squirrel
      stargazing starry staycation stolen stories storm storytime street_party
      stroll strolled stuck_in sudoku sunbathing sunday_roast sundown
      sunflower sunflowers sunlight sunny sunrise sunset sunshine sunup
      surprise swans swings synagogue tailgate takeaway_night talent_show
      tantrum tea_party temple tent texted thanksgiving theatre theme_park
      thrift thunder thunderstorm tidied toasted tooth_fairy town_square
      train_journey traveled travelled treehouse trick_or_treat trip
      trivia_night turned twilight two_cents vacation valentine valentines
      video_call video_game village_hall visit visited visiting volunteered
      volunteering voted vows watched waterfall waves weather wedding_day
      welcomed went_out_with whale wildflowers wildlife window_shopping windy
      wine_night winery winning_goal woodland woods worth_a_million zoo`,
    3: `
      (my|our)_team_(won|lost) anniversary baby_born baby_shower baptism
      bedtime_story birthday_party boys_night breakup broke_up cemetery
      childhood date_night day_out day_trip dinner_party divorce
      doctor_strange doctor_who doctor_zhivago dr_who engaged expecting_a_baby
      family_dinner family_reunion family_time fell_in_love fell_out
      first_date first_day_of_school first_steps first_tooth first_word
      first_words funeral game_night gave_birth get_together girls_night
      got_engaged got_married graduated graduation grave hen_do honeymoon
      house_party housewarming is_pregnant leaving_do lost_a_tooth
      made_up_with memorial movie_night nativity newborn old_friend old_photos
      paid_a_visit pain_in_the parents_evening passed_away playdate prom
      proposed recital retirement_party reunion school_play sick_of sleepover
      slept_in stag_do surprise_party was_born we_lost we_won wedding`,
  },
  person: `
    abuela amma aunt auntie baby best_friend bestie bf_and bff boy boyfriend
    boys bro brother brother_in_law bub buddy child childhood_friend children
    classmate cousin cousins crush dad daddy dads daughter daughter_in_law
    eldest ex family father father_in_law fiance fiancee fil flatmate folks
    friend friends gang gf girl girlfriend girlfriends girls goddaughter
    godfather godmother godson gramps gran grandad grandbaby grandchild
    grandchildren granddad granddaughter grandfather grandkid grandkids
    grandma grandmother grandpa grandparents grandson granny great_grandson
    guys housemate hubby hubs husband in_laws infant kid kiddo kiddos kids lad
    lads landlady landlord little_boy little_girl little_man little_one mam
    mama mate mates mil missus mom mommy mother mother_in_law mum mummy mums
    nan nana neighbor neighbors neighbour neighbours nephew newborn niece
    nonna nonno old_friend oma opa other_half pal pals papa parents partner
    pops relatives roomie roommate schoolmate sibling siblings sis sister
    sister_in_law son son_in_law soulmate spouse stepdad stepdaughter stepmom
    stepmum stepson stranger teen teenager toddler twins uncle wife youngest`,
  mood: {
    0: `
      admired adorable adore adored affection afraid amazed amazing amused
      anger annoyance annoying appreciate appreciated appreciative ashamed
      astonished at_last awe awesome awful awkward beautiful best bittersweet
      bliss blissful blushed bored boring breathtaking brilliant calm
      cant_believe cant_wait charming cheered_me_up cherish chill chuckle
      chuckled comforted comforting compliment complimented confident confused
      contented cosy cozy cracked_up cranky cried crying cute dazed delicious
      delight delightful depressing despair disappointing disappointment
      discouraged disgusted distraught drained dread dreadful dreading dull
      ecstasy embarrassed embarrassing emotional emotions enchanted encouraged
      energised energized enjoy enjoyable enjoyed enjoying envious euphoric
      excitement exciting exhilarated fabulous fantastic fascinated
      fascinating favorite favourite feel feeling felt finally first_time fond
      fondly frightened frustrating frustration fulfilled fulfilling fun funny
      generous giggles giggling glee gloom glorious good goosebumps gorgeous
      gratifying gratitude great grief grieving grin grouchy guilt guilty
      gutting haha happier happiest happily happiness hate heartache
      heartbreaking heartfelt heartwarming helpless hilarious honored honoured
      hopeful hopeless horrible horrified humbled humiliated hurt_my_feelings
      hysterical impressed in_ages in_years incredible insecure inspired
      inspiring irritating jealous joke joked jokes jolly joy kindness laugh
      laughed laughing laughs laughter lazy_day liked loneliness long_time
      longing lovable love loved lovely loves loving luckily lucky mad made_me
      made_my_day magical marvellous meaningful melancholy memorable memories
      memory miss missed missing mood moody mortified motivated mourning
      moved_me nervous nice nostalgia nostalgic omg optimistic panicked
      passionate peaceful perfect pleasant pleasure precious priceless
      proudest raging reassured refreshing regret regretted rejuvenated
      relaxed relaxing relief reminisced reminiscing resentful restless
      rewarding rubbish sadly sadness satisfied satisfying scared scrumptious
      sentimental serene shaken shame shocked smh smile smiled smiles smiling
      so_good sobbed sobbing sorrow speechless splendid spoiled spoilt
      startled stoked strange stressful stunning such_a sucked sucks superb
      surprised surprisingly surreal sweet sweetest tasty tearful tears teary
      tense terrible terrific terrified thankfully thankfulness thoughtful
      thrill thrilling tired touched touching tranquil ugh unexpected
      unexpectedly unforgettable unhappy unreal uplifted uplifting
      warmed_my_heart weepy weird welled_up wept what_a wholesome wistful
      wonder wondered wonderful wondering worst wow yay yearning yummy`,
    1: `
      awful_day depressed devastated furious heartbroken miserable
      terrible_day worst_day`,
    2: `
      angry annoyed anxious bad_day bad_mood disappointed fed_up
      feel_(down|low|flat) feeling_(down|low|flat|blue) felt_(down|low|flat)
      frustrated gloomy grumpy gutted homesick irritated lonely overwhelmed
      rough_day sad stressed upset worried`,
    3: `feeling_ok feeling_okay so_so`,
    4: `
      blessed cheerful chuffed content excited feel_(good|great)
      feeling_(good|great) felt_(good|great) glad good_day good_mood grateful
      great_day happy joyful lovely_day pleased proud relieved thankful`,
    5: `
      best_day buzzing delighted ecstatic elated on_cloud_nine over_the_moon
      overjoyed really_happy so_happy thrilled very_happy`,
  },
};
