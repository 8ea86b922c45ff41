import type {Vocabulary} from '../vocabulary';

export const SPENDING_SHOPPING: Vocabulary = {
  expense: {
    clothes: `
      abaya agbada alterations ankara ankle_boots anklet anorak apron backpack
      bag ballet_flats bandana bathrobe beanie belt beret bikini blazer blouse
      bodysuit bomber bow_tie boxers bra bracelet briefs brogues brooch
      camisole cap cape cardigan cargo_pants chinos cleats clogs clothes
      clothing coat cobbler costume crocs cufflinks culottes dress
      dressing_gown dungarees earmuffs earrings espadrilles fancy_dress fedora
      flannel fleece flip_flops footy_boots gilet gloves gown hair_clips
      handbag hat headband headscarf heels hijab hiking_boots hoodie jacket
      jeans jersey jewellery jewelry joggers jumper jumpsuit kilt kimono
      knickers knitwear kurta lace laces lanyard leather_boots leggings
      lingerie loafers mittens moccasins necklace necktie new_boots nightgown
      nightie outfit overalls overcoat pair_of_boots pajama pajamas pants
      parka pashmina pendant polo poncho pullover pyjamas rain_boots raincoat
      ring robe romper rucksack running_shoes sandals saree sari sarong scarf
      school_jumper scrunchies shawl shirt shoe shoe_repair shoelaces shoes
      shorts silk ski_boots skirt slacks slippers sneakers snood snow_boots
      socks sports_bra sportswear stilettos stockings suit sun_hat sundress
      sunglasses sweater sweatshirt swimming_costume swimsuit swimwear t_shirt
      tailor tank_top tee thermals thong tie tights tops tote tracksuit
      tracksuit_bottoms trainers trench_coat trousers trunks tshirt turtleneck
      tuxedo umbrella underwear undies vest waistcoat walking_boots
      watch_strap waterproofs wedding_dress wellies wig windbreaker
      winter_boots wristwatch`,
    electronics: `
      action_cam adapter adaptor aux bluetooth_speaker cable calculator
      camcorder camera charger charging_cable chromebook computer console
      controller cpu dash_cam dashcam desktop docking_station dongle drone
      e_reader earbuds earphones earpods ereader ethernet external_drive
      fitness_tracker flash_drive gadget gaming_chair gaming_mouse gpu
      graphics_card hard_disk hard_drive hdmi headphones headset ink_cartridge
      joy_con keyboard kindle laptop lens lightning_cable memory_card
      memory_stick mic microphone modem monitor motherboard mouse mousepad nas
      pc phone phone_case phone_charger phone_holder phone_repair power_bank
      printer projector radio ram ring_light router sat_nav scanner
      screen_protector screen_repair sd_card smart_bulb smart_plug smartphone
      smartwatch soundbar speaker ssd stylus surge_protector tablet television
      thumb_drive tripod turntable tv usb usb_c vr_headset walkie_talkie
      webcam`,
    tobacco: `
      baccy cigar cigarets cigarettes ciggies cigs dip_can e_liquid fags
      nicotine_pouches pack_of_smokes rizla rizlas rolling_papers smokes snuff
      snus tobacco vape vape_juice vapes zyn`,
    shopping: `
      a_4 calendar courier diary envelopes flashlight flask folder gift_wrap
      glue keyring lighter markers notebook padlock paper parcel pen pencils
      pens planner post_office postage scissors sellotape shipping stamps
      stationery string tape thermos torch`,
    presents: `
      ang_bao anniversary_card baby_gift baby_shower_gift birthday_cake
      birthday_card bouquet christmas_cards christmas_presents engagement_gift
      father_s_day fathers_day flowers gift gift_bag gift_card gift_voucher
      gifts greeting_card hamper housewarming_gift leaving_gift mass_card
      mother_s_day mothers_day present presents red_envelope red_packet
      registry retirement_gift roses secret_santa stocking_fillers
      sympathy_card thank_you_card tulips valentines voucher wedding_gift
      wedding_present whip_round wrapping_paper wreath`,
    charity: `
      alms animal_shelter busker cancer_research charity church_collection
      collection_box collection_plate disaster_relief donated donation
      food_bank fundraiser fundraising_page gofundme homeless hospice
      justgiving offering oxfam poppy red_cross rnli sadaqah salvation_army
      sponsored sponsored_walk sponsorship tithe tithes unicef zakat`,
  },
  shop: {
    shopping: `
      charity_shop mall marketplace shop shopping store target_run
      thrift_store`,
    presents: `anniversary bday birthday christmas wedding`,
    charity: `church mosque temple`,
  },
  destined: {
    presents: `
      for_(her|his|our|their)_(birthday|anniversary) for_christmas gift gifts
      present presents`,
  },
};
