import type {Vocabulary} from '../vocabulary';

export const NOTES: Vocabulary = {
  note: {
    6: `
      remind_me reminder note_to_self dont_forget do_not_forget remember_to
      must_remember todo to_do_list shopping_list grocery_list packing_list
      wish_list wishlist idea_for gift_idea gift_ideas for_reference fyi
      so_i_remember make_a_note note_that worth_keeping occurs_to_me things_to
      just_to_note stuff_to items_to places_to books_to films_to movies_to
      questions_for`,
    3: `
      idea ideas password passcode pin_is code combo combination recipe rec
      recs recommendation recommended to_buy to_read to_watch to_try
      we_are_out_of we_re_out_of out_of_milk running_low serial_number
      phone_number number_is address postcode zip_code licence_plate
      license_plate reg booking_ref confirmation_number tracking_number
      account_number policy_number opening_hours opens_at closes_at spare_key
      fun_fact did_you_know what_if parked stopcock fuse_box meter_reading
      shoe_size dimensions measurements ingredients preheat tbsp tsp warranty
      locker bin_day pro_tip said_to should_be apparently look_up look_into
      check_out tip_for trick hack rule_of_thumb ratio conversion equals
      formula instructions_for directions postcode_is model_number part_number
      serial reference_number order_number membership_number nhs_number
      passport_number sort_code wifi_password gate_code door_code alarm_code
      keypad key_safe lockbox opening_times office_is_open closed_on open_on
      bins_go bin_night tyre_pressure tire_pressure oil_type paint_colour
      paint_color bulb_size filter_size ring_size collar_size inseam
      waist_size centres bookmark article_about book_rec reading_list
      watchlist watch_list playlist name_ideas baby_names story_idea app_idea
      business_idea song_idea plot_idea thought_for shower_thought reminder_to
      memo mental_note for_later good_to_know worth_knowing trivia proverb
      saying motto lyrics quotation_from spelled spelt pronounced translates
      stands_for word_for is_called is_named name_is allergic_to prefers
      out_of_stock ran_out_of run_out_of need_more low_on we_need stock_up
      top_shelf bottom_drawer top_drawer glovebox glove_box under_the_stairs
      in_the_loft in_the_attic in_the_shed spare on_loan lent_my simmer
      marinate soak knead whisk oven_at gas_mark serves teaspoon tablespoon
      best_before use_by valid_until expiry mailed collection_day cardboard
      is_good_for coords coordinates permission_form birthday_is s_number
      access_code account_no acronym
      always_(use|check|bring|take|ask|add|keep) battery_size
      best_(time|way|place)_to booking_number call_sign cheat_sheet
      check_in_time checklist closed_(mondays|sundays|on_sundays)
      contact_details coupon_code customer_number discount_code dont_use
      emergency_number entry_code etymology favourite_quote flight_number
      good_(place|spot|source)_for handy hint house_number id_number imei
      instructions ip_address isbn keep_in_mind last_(bus|train)
      licence_number lifehack life_hack lives_at lock_code log_in max_load
      mileage mnemonic never_(use|put|mix|leave) next_service odometer
      open_(daily|late|weekdays) opens paint_code parking_spot part_no
      passphrase phone_no pin_number plate_number postal_code promo_code
      pronunciation ref_no registration_number reminders room_number
      router_password seat_number serial_no should_(try|read|watch|check)
      spare_keys substitute synonym take_the_exit tax_id tel to_do_today
      todo_list top_tip vin voucher_code wattage word_of_the_day
      worth_(a_look|trying|reading|a_visit) to_pack shuts_at shuts
      works_better works_well works_best`,
    2: `
      remember note notes list need needs need_to have_to must gotta should
      size fact means definition word quote_of link url login username key
      keys bin bins recycling podcast borrowed lent expires renew renewal
      closes open_until bake degrees use kept stored drawer cupboard shelf kit
      permission_slip setting settings filter battery_type contact number
      email_address recommends suggested suggests according_to measure
      measures width height depth length wide capacity fits located entrance
      shortcut timetable passport documents manual receipt receipts folder box
      garage attic loft basement how_to to_do for_next_time next_time author
      phrase important useful rule frequency spelling suggestion`,
    1: `could maybe try library wifi colour color paint called named says`,
  },
  heading: {
    note: `
      note notes idea ideas reminder remember todo list memo fact quote recipe
      nb ps pack thought question to_do tip get buy need`,
  },
  task: `
    buy get call ring phone text email message book pick_up collect drop_off
    return renew cancel check ask tell send bring take pack order print post
    fix clean wash water feed charge change replace find look read watch try
    make put sort defrost empty cook use keep add write update download backup
    back_up schedule arrange sign fill_in fill_out register reply confirm
    research borrow need grab move hang_up tidy ring_up chase remind mend sew
    iron hoover vacuum mow prune repot descale unsubscribe label freeze soak
    measure compare google ask_about check_if find_out sign_up apply submit
    mail ship sell donate recycle swap refill restock reorder rebook
    reschedule invite thank wrap lock unplug turn_off switch_off set install
    uninstall scan copy listen mind shut`,
};
