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
    roomie housemate stranger twins sibling godson goddaughter ex relatives`,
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
      favourite favorite hate finally lucky`,
  },
  life: {
    3: `
      wedding funeral anniversary birthday_party engaged proposed honeymoon
      christening baptism graduation graduated passed_away was_born gave_birth
      date_night first_date broke_up reunion paid_a_visit family_dinner
      sleepover housewarming baby_shower hen_do stag_do parents_evening`,
    2: `
      birthday bday party picnic barbecue bbq beach holiday vacation trip
      road_trip concert gig festival cinema movie film theatre museum zoo
      visited visit visiting hung_out hang_out hanging_out caught_up
      catch_up_with chat chatted natter came_round came_over pop_round
      dinner_with lunch_with coffee_with drinks_with night_out went_out_with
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
      sold_out`,
    1: `
      dog cat puppy kitten garden park home house dinner lunch breakfast sofa
      couch telly tv book music song game pub town village river lake sea
      mountains birds flowers school teacher day life`,
  },
  tense: {
    past: `spent_the spent_time spent_some_time paid_a_visit`,
  },
};
