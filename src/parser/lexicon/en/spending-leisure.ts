import type {Vocabulary} from '../vocabulary';

export const SPENDING_LEISURE: Vocabulary = {
  expense: {
    events: `
      admission amusement_park aquarium arcade art_fair ballet ballet_tickets
      ballgame baseball_game beer_festival bingo botanical_garden bowling
      cabaret carnival castle cinema cinema_tickets circus club_entry
      club_night comedy comedy_show comic_con concert concert_tickets
      convention cover_charge disco drive_in entry_fee escape_room exhibit
      exhibition fair fairground farm_park festival film football_tickets
      fringe funfair gallery gig gig_tickets go_karting haunted_house heritage
      ice_rink ice_skating imax jazz_club karaoke laser_tag live_music
      match_tickets matinee merch mini_golf movie movies museum musical
      national_trust night_out nightclub observatory opera paintball panto
      pantomime petting_zoo planetarium play_tickets playhouse pool_hall
      pub_quiz raffle raffle_tickets rave recital rodeo safari_park
      season_pass snooker soft_play spa_day symphony theater theatre
      theatre_tickets theme_park trampoline_park water_park wine_tasting zoo
      aquarium_tickets band_merch bingo_cards bowling_alley cinema_snacks
      comedy_club concert_merch festival_pass gallery_entry karaoke_room
      museum_entry play_centre quiz_night season_tickets show_tickets
      zoo_tickets`,
    sport: `
      badminton_racket ball balls basketball_hoop bat bike_hire bike_tyres
      boxing_gloves chalk chalk_bag climbing_gym climbing_pass climbing_shoes
      club_fees club_membership court_hire crampons cricket_bat dartboard
      day_ticket dumbbells entry_fees fins foam_roller football_boots goggles
      golf_balls golf_clubs green_fee greens_fee gum_shield gym_dues gym_fee
      gym_membership hockey_stick jump_rope kit_bag league_fee lift_pass
      lift_ticket lifting_belt locker_fee paddle_board personal_training
      pitch_hire pool_entry pre_workout protein_shake race_bib race_entry
      race_fee racket racquet resistance_bands running_club running_vest
      shin_pads shuttlecocks skateboard skates ski_hire ski_pass ski_rental
      skis snorkel snowboard_hire subs surfboard swim_cap swim_pass
      tennis_balls tennis_lesson trekking_poles wetsuit wrist_wraps yoga_class
      yoga_mat bjj_fees boxing_gym class_pass classpass court_booking
      crossfit_membership drop_in golf_round green_fees lane_fee match_fee
      pitch_fee range_balls run_club_fee surf_lesson yoga_pass`,
    books: `
      atlas audiobook biography book books comic cookbook dictionary ebook
      hardback journal_subscription magazine manga newspaper novel paperback
      periodical sunday_times`,
    games: `
      accumulator battle_pass bet board_game bookie bookies casino dlc
      euromillions fifa_points flutter game game_pass games in_app_purchase
      jigsaw lottery lotto minecoins on_a_horse on_the_horses poker powerball
      puzzle robux scratch_card scratchcard skins slots v_bucks vbucks
      video_game`,
    hobbies: `
      acrylic_paint airbrush album ammo amp art_class art_supplies bait balsa
      beads bearings binoculars brushes calligraphy camping camping_gear
      camping_stove canvas capo cardstock cd cello clarinet clay craft crochet
      crochet_hook cross_stitch dice drum_heads drum_kit drumsticks dvd easel
      embroidery fabric felt figurine film_developing film_roll fishing
      fishing_gear fishing_licence fishing_license fishing_rod flute grip_tape
      groundbait guitar guitar_lesson guitar_strings harmonica jigsaws
      keyboard_stand kite knitting_needles lego_set loom lures maggots
      mic_stand miniatures model_kit model_train needles oil_paints origami
      paints pastels pattern pedal photo_prints piano plectrums pokemon_cards
      poster pottery quilting record record_player reeds reel resin rod rosin
      saxophone scrapbook sewing sewing_machine sheet_music sketchbook
      sleeping_bag stamp_album stickers stratocaster strings synth tackle
      tarot telecaster telescope tent thread trading_cards train_set trumpet
      ukulele vinyl vinyls violin warhammer watercolours woodworking wool yarn
      bobbins card_sleeves darts dice_set drawing_pad embroidery_floss
      fat_quarters fly_tying gouache knitting knitting_pattern marker_pens
      model_paint quilt_fabric sewing_pattern sketch_pad tackle_box`,
    streaming: `
      apple_one britbox d_s_t_v dstv espn kindle_unlimited now_sports peacock
      showmax sirius siriusxm sky_sports`,
    leisure: `
      annual_pass bar_tab beach_club boat_hire club_dues deckchairs hobby
      hookah kayak_hire library_card museum_pass museumkaart
      national_trust_membership night_club pedalo photo_booth shisha
      sun_loungers theme_park_pass vip_table zoo_membership`,
  },
  shop: {
    events: `seats show ticket tickets tix`,
    sport: `gym membership pool`,
    books: `bookshop bookstore`,
  },
  destined: {
    events: `for_the_(match|game|gig|concert|show)`,
  },
};
