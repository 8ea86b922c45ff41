import type {Vocabulary} from '../vocabulary';

export const SPENDING_LEISURE: Vocabulary = {
  expense: {
    events: `
      admission afl_tickets amusement_park aquarium aquarium_tickets arcade
      art_fair axe_throwing ball_game ballet ballet_tickets ballgame
      band_merch baseball_game basketball_game beer_festival bingo bingo_cards
      botanical_garden bowling bowling_alley bowling_lane cabaret carnival
      castle ceilidh christmas_market cinema cinema_snacks cinema_tickets
      circus cloakroom club_entry club_night coachella coat_check comedy
      comedy_club comedy_show comic_con concert concert_merch concert_tickets
      convention corn_maze cover_charge crazy_golf disco dodgems drive_in
      electric_picnic entry_fee escape_room exhibit exhibition fair fairground
      farm_park festival festival_pass fete film football_tickets fringe
      funfair gaa_tickets gala gallery gallery_entry gig gig_tickets
      glastonbury go_karting go_karts grandstand haunted_house heritage
      hockey_game ice_rink ice_skating imax jazz_club karaoke karaoke_room
      karting kino laser_tag live_music match_tickets matinee merch mini_golf
      movie movies museum museum_entry musical national_trust night_out
      nightclub nrl_tickets observatory open_mic opera paintball panto
      pantomime petting_zoo planetarium play_centre play_tickets playhouse
      pool_hall proms pub_quiz pumpkin_patch putt_putt quiz_entry quiz_night
      racecourse raffle raffle_tickets rave recital rodeo roller_rink
      safari_park santa_s_grotto season_pass season_tickets show_tickets
      snooker soft_play spa_day stately_home symphony the_pictures theater
      theatre theatre_tickets theme_park trampoline_park trivia_night
      water_park waterpark wine_tasting wrestling_tickets zoo zoo_tickets`,
    sport: `
      badminton_racket ball balls baseball_glove basketball_hoop bat
      bike_computer bike_fit bike_hire bike_tyres bjj_fees board_wax bodyboard
      boxing_gloves boxing_gym caddie carabiner chalk chalk_bag class_pass
      classpass climbing_gym climbing_pass climbing_rope climbing_shoes
      club_fees club_membership court_booking court_hire crampons cricket_bat
      crossfit_membership dartboard day_ticket driving_range drop_in dumbbells
      energy_gels entry_fees exercise_bike fins foam_roller fondo
      football_boots goggles golf_balls golf_cart golf_clubs golf_round
      green_fee green_fees greens_fee gum_shield gumshield gym_dues gym_fee
      gym_membership hockey_stick hurley jump_rope kettlebell kit_bag lane_fee
      league_fee leisure_centre life_jacket lift_pass lift_ticket lifting_belt
      locker_fee marathon_entry match_fee meet_fee overgrip paddle_board
      personal_trainer personal_training pitch_fee pitch_hire pool_entry
      pre_workout protein_shake pt_session pull_up_bar putter race_bib
      race_entry race_fee racket racquet range_balls rec_center
      resistance_bands restring restringing run_club_fee running_club
      running_vest shin_guards shin_pads shuttlecock shuttlecocks
      skate_sharpening skateboard skates ski_hire ski_lesson ski_pass
      ski_rental ski_school skipping_rope skis sliotar snorkel snowboard_hire
      surf_lesson surfboard swim_cap swim_pass tee_time tennis_balls
      tennis_lesson trekking_poles turbo_trainer turf_booking weight_plates
      wetsuit wrist_wraps yoga_class yoga_mat yoga_pass`,
    books: `
      anthology atlas audiobook biography book books comic cookbook dictionary
      ebook hardback hardcover journal_subscription magazine manga memoir
      newspaper novel novella paperback periodical sunday_paper sunday_times
      the_paper`,
    games: `
      acca accumulator battle_pass bet blackjack board_game bookie bookies
      booster_pack casino chess_set dlc euromillions expansion_pack
      fifa_points flutter game game_pass games in_app_purchase jigsaw loot_box
      lottery lotto mega_millions minecoins on_a_horse on_the_horses parlay
      poker pokies powerball puzzle robux roulette scratch_card scratch_off
      scratchcard scratchers scratchie scratchies skins slots sweepstake
      thunderball tombola v_bucks vbucks video_game wager`,
    hobbies: `
      accordion acrylic_paint airbrush airfix album ammo ammunition amp arrows
      art_class art_supplies bagpipes bait balsa banjo beads bearings
      beekeeping binoculars bobbins brushes calligraphy camp_chair camping
      camping_gear camping_stove canvas capo card_sleeves cardstock cd cello
      choir_fees choir_subs clarinet clay collectible colored_pencils
      coloured_pencils craft craft_supplies crochet crochet_hook cross_stitch
      cymbal darkroom darts decoys dice dice_set disposable_camera drawing_pad
      drum_heads drum_kit drumsticks dvd easel embroidery embroidery_floss
      fabric fat_quarters felt figurine filament film_developing film_roll
      fishing fishing_gear fishing_licence fishing_license fishing_line
      fishing_rod flute fly_tying funko glitter gouache grip_tape groundbait
      guitar guitar_lesson guitar_strings haberdashery harmonica harmonium
      hunting_licence hunting_license jigsaws keyboard_stand kite knitting
      knitting_needles knitting_pattern knitting_wool lego_set linocut loom lp
      lures macrame maggots mandolin marker_pens metal_detector metronome
      mic_stand miniatures model_kit model_paint model_train needlepoint
      needles oil_paints origami paintbrush paintbrushes paints pastels pedal
      photo_prints piano plectrums pokemon_cards polaroid_film poster pottery
      quilt_fabric quilting record record_player reeds reel resin ribbon rod
      rosin saxophone scrapbook sequins sewing sewing_machine sewing_pattern
      sheet_music sitar sketch_pad sketchbook sketchpad sleeping_bag
      stamp_album stencil stencils stickers stratocaster strings synth
      synthesizer tabla tackle tackle_box tapestry tarot telecaster telescope
      tent thread trading_cards train_set trumpet ukulele vinyl vinyls violin
      warhammer watercolor watercolours woodworking wool yarn`,
    streaming: `
      apple_one britbox d_s_t_v dstv espn kindle_unlimited now_sports peacock
      showmax sirius siriusxm sky_sports`,
    leisure: `
      annual_pass bar_tab beach_club boat_hire boat_ride bungee club_dues
      deckchairs hobby hookah hot_air_balloon jet_ski kayak_hire library_card
      museum_pass museumkaart national_trust_membership night_club
      party_supplies pedalo photo_booth shisha skydive sun_lounger
      sun_loungers sunbeds theme_park_pass vip_table zipline zoo_membership`,
  },
  shop: {
    events: `seats show ticket tickets tix`,
    sport: `gym membership pool subs`,
    books: `bookshop bookstore`,
    hobbies: `pattern`,
  },
  destined: {
    events: `for_the_(match|game|gig|concert|show)`,
  },
};
