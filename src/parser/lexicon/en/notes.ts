import type {Vocabulary} from '../vocabulary';

export const NOTES: Vocabulary = {
  note: {
    6: `
      remind_me reminder note_to_self dont_forget do_not_forget remember_to
      must_remember to_do todo to_do_list shopping_list grocery_list
      packing_list wish_list wishlist idea_for gift_idea gift_ideas
      for_reference fyi so_i_remember make_a_note note_that worth_keeping
      occurs_to_me`,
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
      check_out`,
    2: `
      remember note notes list need needs need_to have_to must gotta should
      size tip fact means definition word quote_of link url login username key
      keys spare bin bins recycling podcast borrowed lent expires renew
      renewal opens closes open_until bake degrees use kept stored drawer
      cupboard shelf kit permission_slip instructions setting settings filter
      battery_type`,
    1: `could maybe try library wifi colour color paint called named says`,
  },
  heading: {
    note: `
      note notes idea ideas reminder remember todo list memo tip fact quote
      recipe nb ps pack thought question`,
  },
  task: `
    buy get call ring phone text email message book pick_up collect drop_off
    return renew cancel check ask tell send bring take pack order print post
    fix clean wash water feed charge change replace find look read watch try
    make put sort defrost empty cook use keep add write update download backup
    back_up schedule arrange sign fill_in fill_out register reply confirm
    research borrow need grab move hang_up tidy`,
};
