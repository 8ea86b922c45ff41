import type {Vocabulary} from '../vocabulary';

export const NOTES: Vocabulary = {
  declares: {
    life: `life`,
    money: `money`,
    note: `note notes`,
    training: `training`,
    goals: `goal goals`,
    work: `work`,
    health: `health`,
  },
  heading: {
    goals: `
      aim ambition challenge dream goal goals objective resolution target`,
    note: `
      buy fact get idea ideas list memo nb need note notes pack ps question
      quote recipe remember reminder thought tip to_do todo`,
    work: `job work`,
    health: `health`,
    training: `gym training workout`,
    life: `diary journal life`,
    money: `expense money`,
  },
  note: {
    1: `called color colour could library maybe named paint says try wifi`,
    2: `
      according_to attic author bake basement battery_type bin bins borrowed
      box capacity closes contact cupboard definition degrees depth documents
      drawer email_address entrance expires fact filter fits folder
      for_next_time frequency garage gotta have_to height how_to important
      kept key keys kit length lent link list located loft login manual means
      measure measures must need need_to needs next_time note notes number
      open_until passport permission_slip phrase podcast quote_of receipt
      receipts recommends recycling remember renew renewal rule setting
      settings shelf shortcut should size spelling stored suggested suggestion
      suggests timetable to_do url use useful username wide width word`,
    3: `
      access_code account_no account_number acronym address alarm_code
      allergic_to always_(use|check|bring|take|ask|add|keep) app_idea
      apparently article_about baby_names battery_size
      best_(time|way|place)_to best_before bin_day bin_night bins_go
      birthday_is book_rec booking_number booking_ref bookmark bottom_drawer
      bulb_size business_idea call_sign cardboard centres cheat_sheet
      check_in_time check_out checklist closed_(mondays|sundays|on_sundays)
      closed_on closes_at code collar_size collection_day combination combo
      confirmation_number contact_details conversion coordinates coords
      coupon_code customer_number did_you_know dimensions directions
      discount_code dont_use door_code emergency_number entry_code equals
      etymology expiry favourite_quote filter_size flight_number for_later
      formula fun_fact fuse_box gas_mark gate_code glove_box glovebox
      good_(place|spot|source)_for good_to_know hack handy hint house_number
      id_number idea ideas imei in_the_attic in_the_loft in_the_shed
      ingredients inseam instructions instructions_for ip_address is_called
      is_good_for is_named isbn keep_in_mind key_safe keypad knead
      last_(bus|train) licence_number licence_plate license_plate life_hack
      lifehack lives_at lock_code lockbox locker log_in look_into look_up
      low_on lyrics mailed marinate max_load measurements membership_number
      memo mental_note meter_reading mileage mnemonic model_number motto
      name_ideas name_is need_more never_(use|put|mix|leave) next_service
      nhs_number number_is odometer office_is_open oil_type on_loan
      open_(daily|late|weekdays) open_on opening_hours opening_times opens
      opens_at order_number out_of_milk out_of_stock oven_at paint_code
      paint_color paint_colour parked parking_spot part_no part_number
      passcode passphrase passport_number password permission_form phone_no
      phone_number pin_is pin_number plate_number playlist plot_idea
      policy_number postal_code postcode postcode_is prefers preheat pro_tip
      promo_code pronounced pronunciation proverb quotation_from ran_out_of
      ratio reading_list rec recipe recommendation recommended recs ref_no
      reference_number reg registration_number reminder_to reminders ring_size
      room_number router_password rule_of_thumb run_out_of running_low
      s_number said_to saying seat_number serial serial_no serial_number
      serves shoe_size should_(try|read|watch|check) should_be shower_thought
      shuts shuts_at simmer soak song_idea sort_code spare spare_key
      spare_keys spelled spelt stands_for stock_up stopcock story_idea
      substitute synonym tablespoon take_the_exit tax_id tbsp teaspoon tel
      thought_for tip_for tire_pressure to_buy to_do_today to_pack to_read
      to_try to_watch todo_list top_drawer top_shelf top_tip tracking_number
      translates trick trivia tsp tyre_pressure under_the_stairs use_by
      valid_until vin voucher_code waist_size warranty watch_list watchlist
      wattage we_are_out_of we_need we_re_out_of what_if whisk wifi_password
      word_for word_of_the_day works_best works_better works_well
      worth_(a_look|trying|reading|a_visit) worth_knowing zip_code`,
    6: `
      books_to do_not_forget dont_forget films_to for_reference fyi gift_idea
      gift_ideas grocery_list idea_for items_to just_to_note make_a_note
      movies_to must_remember note_that note_to_self occurs_to_me packing_list
      places_to questions_for remember_to remind_me reminder shopping_list
      so_i_remember stuff_to things_to to_do_list todo want_to_remember
      wish_list wishlist worth_keeping`,
  },
  task: `
    add apply arrange ask ask_about back_up backup book borrow bring buy call
    cancel change charge chase check check_if clean collect compare confirm
    cook copy defrost descale donate download drop_off email empty feed
    fill_in fill_out find find_out fix freeze get google grab hang_up hoover
    install invite iron keep label listen lock look mail make measure mend
    message mind move mow need order pack phone pick_up post print prune put
    read rebook recycle refill register remind renew reorder replace reply
    repot reschedule research restock return ring ring_up scan schedule sell
    send set sew ship shut sign sign_up soak sort submit swap switch_off take
    tell text thank tidy try turn_off uninstall unplug unsubscribe update use
    vacuum wash watch water wrap write`,
};
