import type {Vocabulary} from '../vocabulary';

export const LIFE: Vocabulary = {
  person: `
    mum mom mam mummy mommy mother dad daddy father parents folks sister sis
    brother bro son daughter kid kids child children baby toddler little_one
    youngest eldest lad boy girl boys girls wife husband hubby partner
    boyfriend girlfriend bf_and gf fiance fiancee spouse grandma granny gran
    nan nana grandmother grandad grandpa grandfather grandparents grandson
    granddaughter grandchild grandchildren grandkids aunt auntie uncle cousin
    niece nephew in_laws mother_in_law father_in_law sister_in_law
    brother_in_law daughter_in_law son_in_law family friend friends bestie
    best_friend pal mate mates buddy neighbour neighbor flatmate roommate
    roomie housemate stranger twins sibling godson goddaughter ex relatives
    stepmum stepmom stepdad stepson stepdaughter grandkid grandbaby granddad
    gramps papa mama pops mums dads missus other_half soulmate crush classmate
    schoolmate old_friend childhood_friend girlfriends lads guys gang
    neighbours neighbors teen teenager newborn infant godmother godfather
    great_grandson bff pals cousins siblings hubs kiddo kiddos bub little_man
    little_girl little_boy nonna nonno abuela oma opa amma`,
  mood: {
    5: `
      thrilled ecstatic overjoyed elated over_the_moon delighted so_happy
      very_happy really_happy best_day on_cloud_nine buzzing`,
    4: `
      happy glad grateful thankful cheerful content pleased proud relieved
      excited chuffed good_mood good_day great_day lovely_day
      feeling_(good|great) feel_(good|great) felt_(good|great) blessed joyful`,
    3: `so_so feeling_ok feeling_okay`,
    2: `
      sad lonely upset annoyed angry frustrated stressed anxious worried
      overwhelmed grumpy disappointed homesick gloomy fed_up bad_day rough_day
      bad_mood feeling_(down|low|flat|blue) feel_(down|low|flat)
      felt_(down|low|flat) gutted irritated`,
    1: `
      miserable devastated heartbroken depressed furious awful_day
      terrible_day worst_day`,
    0: `
      love loved loving lovely enjoyed enjoying fun amazing awesome wonderful
      beautiful gorgeous brilliant fantastic unreal delicious cute adorable
      sweet funny hilarious laugh laughed laughing smile smiled cried crying
      tears miss missed missing feeling felt feel mood bored nervous scared
      surprised embarrassed nostalgic peaceful relaxing relaxed cosy cozy
      happiness joy ugh smh yay wow haha omg cant_wait nice great perfect
      favourite favorite hate finally lucky enjoy enjoyable laughter giggles
      giggling grin joke joked jokes adore adored cherish touched moved_me
      heartwarming emotional teary sobbed wept grief grieving mourning
      nostalgia memories memory reminisced reminiscing magical stunning
      glorious incredible fabulous terrific superb splendid marvellous
      delightful pleasant charming tasty yummy scrumptious exciting thrilling
      satisfying satisfied rewarding refreshing calm serene blissful bliss
      chill lazy_day awkward weird strange annoying boring dull dreadful
      horrible terrible awful rubbish sucks sucked gutting shame guilty
      jealous ashamed hopeful inspired motivated loneliness sadness excitement
      gratitude appreciated appreciate compliment complimented kindness
      generous thoughtful unexpected unexpectedly surprisingly luckily sadly
      thankfully happily best worst good made_my_day made_me so_good such_a
      what_a cant_believe at_last first_time in_ages in_years long_time tired
      admired affection afraid amazed amused anger annoyance appreciative
      astonished awe bittersweet blushed breathtaking cheered_me_up chuckle
      chuckled comforted comforting confident confused contented cracked_up
      cranky dazed delight depressing despair disappointing disappointment
      discouraged disgusted distraught dread dreading drained ecstasy
      embarrassing emotions enchanted encouraged energised energized envious
      euphoric exhilarated fascinated fascinating fond fondly frightened
      frustrating frustration fulfilled fulfilling gloom glee goosebumps
      gratifying grouchy guilt happier happiest heartache heartbreaking
      heartfelt helpless honoured honored hopeless horrified humbled
      humiliated hurt_my_feelings hysterical impressed insecure inspiring
      irritating jolly laughs liked longing lovable loves mad meaningful
      melancholy memorable moody mortified optimistic panicked passionate
      pleasure precious priceless proudest raging reassured regret regretted
      rejuvenated relief resentful restless sentimental shaken shocked smiling
      smiles sobbing sorrow speechless spoiled spoilt startled stoked
      stressful surreal sweetest tearful tense terrified thankfulness thrill
      touching tranquil unforgettable unhappy uplifted uplifting
      warmed_my_heart weepy welled_up wholesome wistful wonder wondered
      wondering yearning`,
  },
  life: {
    3: `
      wedding funeral anniversary birthday_party engaged proposed honeymoon
      baptism graduation graduated passed_away was_born gave_birth date_night
      first_date broke_up reunion paid_a_visit family_dinner sleepover
      housewarming baby_shower hen_do stag_do parents_evening got_engaged
      got_married is_pregnant expecting_a_baby newborn first_steps first_word
      first_words first_tooth lost_a_tooth first_day_of_school school_play
      nativity recital prom retirement_party leaving_do dinner_party
      house_party surprise_party baby_born memorial grave cemetery divorce
      breakup made_up_with fell_out fell_in_love family_time family_reunion
      get_together playdate day_out day_trip girls_night boys_night game_night
      movie_night bedtime_story old_photos old_friend childhood`,
    2: `
      birthday bday party picnic barbecue bbq beach holiday vacation trip
      concert gig festival cinema movie film theatre museum zoo visited visit
      visiting hung_out hang_out hanging_out caught_up catch_up_with chat
      chatted natter came_round came_over pop_round night_out went_out_with
      sunset sunrise rainbow snow snowed rain rained raining storm sunshine
      weather christmas easter thanksgiving halloween new_year diwali eid
      church temple mosque choir book_club gardening baked cooked played
      playing argued argument hug hugged kiss kissed cuddle cuddled celebrated
      celebrate celebrating surprise moved_in moved_house adopted camping
      fireworks karaoke quiz board_games video_game lazy chilled chilling
      dreamt dream_about met watched sang danced spent_the spent_time
      spent_some_time quality_time turned heading_to flying_home
      paid_attention paid_off_in paid_(my|our)_respects paid_a_compliment
      worth_a_million million_bucks million_dollars two_cents penny_dropped
      sold_out barbie potluck feast roast_dinner homemade cooking baking
      knitted knitting crocheted sewed drew sketched photographed puzzle
      crossword sudoku chess novel finished_reading binge binged episode
      finale anime band singing guitar piano orchestra opera gallery
      exhibition fair parade carnival market_day aquarium playground swings
      ducks sandcastle snowman sledging bonfire campfire stargazing moon
      eclipse sunny foggy frost thunder thunderstorm lightning heatwave windy
      breeze blossom bloomed blooming daffodils robin blackbird fox deer
      hedgehog squirrel owl butterfly bees wildlife countryside woods forest
      coast seaside harbour waterfall island abroad flew landed_in arrived_in
      travelled traveled drove_to train_journey stuck_in power_cut locked_out
      lost_my found_my broke_down burgled stolen tidied decluttered
      cleared_out chores errands lie_in bubble_bath pyjamas facetime facetimed
      video_call skyped texted postcard invited invitation hosted welcomed
      goodbye farewell apologised apologized forgave gossip conversation
      prayed prayer mass synagogue ramadan passover hanukkah holi volunteered
      volunteering voted election passed_my driving_test new_car new_house
      new_phone ice_cream shooting_star shooting_stars d_&_d dnd sunup sundown
      dawn dusk elk moose bear whale dolphins eagle heron kingfisher aeroplane
      allotment amusement ancestors anecdote apology applause autumn_leaves
      babysat backyard baked_bread balcony ballgame banter baptised bathtime
      bedtime beer_garden best_man bingo_night birdsong birdwatching
      birthday_cake blackberries blanket_fort blind_date blizzard bluebells
      boat_ride bouquet brass_band bride bridesmaid brunch butterflies cabin
      campsite candlelit caravan carol carols cathedral celebration ceremony
      charades cherry_blossom chinwag christening christmas_tree
      church_service cinema_trip city_break clouds coffee_date colouring
      comedian congratulated congratulations costume cottage countdown crafts
      cuddles curry_night daydream decorated decorating decorations
      dinner_date doodled double_date downpour dress_up drive_home drizzle
      easter_egg engagement evening_out fairground family_photo farmers_market
      ferry_ride festive fete first_snow fishing fishing_trip flirted foraging
      fort fountain funfair garden_party gathering getaway giggled godparents
      goodnight graveside groom hailstorm hammock hangout hay_ride
      hide_and_seek high_school holidays home_cooked homecoming hometown
      hot_tub house_warming housework hugs ice_skating inside_joke jam_session
      jigsaw journaling karaoke_night kite kitchen_disco lakeside lanterns
      lego library_trip lighthouse lullaby lunch_date magic_show marriage
      meadow meet_up meetup memory_lane meteor midnight_mass mist moving_day
      mushroom_picking nature new_baby new_neighbours night_in nursery_rhyme
      old_times open_mic outing painting_class pancake_day pantomime pen_pal
      photo_album piano_recital pier pillow_fight play_date poem poetry pond
      postcards pottery_class prank promenade pub_lunch puddles pumpkin_patch
      quiet_day quiet_evening quiet_night rainstorm rainy reading_together
      reunited riverbank road_trip rollercoaster romantic rooftop sandpit
      sang_along school_concert school_reunion scrabble seagulls seashells
      selfie shore sightseeing singalong sing_along skyline sledding
      slumber_party snowball snowfall snowflakes snuggled snuggle souvenir
      spring_cleaning starry staycation stories storytime street_party
      sunbathing sunday_roast sunflowers sunlight takeaway_night talent_show
      tantrum tea_party tent theme_park toasted tooth_fairy town_square
      treehouse trick_or_treat trivia_night twilight valentine valentines
      village_hall vows waves wedding_day wildflowers window_shopping
      wine_night woodland ceilidh fiesta hummingbird giraffes swans sunflower
      loch bothy jetty fog freshers thrift reconnected recited winery tailgate
      communion godchild looking_forward board_game`,
    1: `
      dog cat puppy kitten garden park home house dinner lunch breakfast sofa
      couch telly tv book music song game pub town village river lake sea
      mountains birds school teacher day life won called rang phoned talked
      cards reading stars news shopping mall restaurant ate eating wine cake
      gift present flowers haircut commute traffic laundry cleaned bath letter
      guests painted painting scored`,
  },
  tense: {
    past: `spent_the spent_time spent_some_time paid_a_visit`,
  },
};
