import type {Vocabulary} from '../vocabulary';

export const SPENDING_SHOPPING: Vocabulary = {
  expense: {
    clothes: `
      abaya activewear agbada alterations ankara ankle_boots anklet anorak
      apparel apron backpack balaclava ballet_flats bandana bangles base_layer
      bathers bathrobe beanie belt beret bikini blazer blouse bodysuit bomber
      boot_laces booties boots bow_tie boxers bra bracelet bralette briefcase
      briefs brogues brooch cagoule camisole cap cape cardi cardigan
      cargo_pants chappals chinos churidar cleats clogs clothes clothing
      clutch_bag coat cobbler costume creps crocs crossbody cufflinks culottes
      dhoti dress dressing_gown dressmaker duffel dungarees dupatta earmuffs
      earrings espadrilles fancy_dress fascinator fedora flannel fleece
      flip_flops football_shirt footwear footy_boots footy_jumper gilet gloves
      gown gumboots hair_clips handbag hat headband headscarf heels hem hemmed
      hemming hi_tops high_tops hijab hiking_boots holdall hoodie hosiery
      jacket jammies jandals jeans jeggings jersey jewellery jewelry joggers
      jumper jumpsuit kilt kimono knickers knitwear kurta kurti lace laces
      lanyard leather_boots leggings lehenga lingerie loafers locket
      loungewear mittens moccasins mules necklace necktie new_boots new_top
      nightdress nightgown nightie nightwear outfit overalls overcoat
      overshirt pair_of_boots pajama pajamas panties pants pantyhose parka
      pashmina pendant pjs plimsolls polo poncho pullover pyjama pyjamas
      rain_boots raincoat reheeled replica_shirt resoled resoling ring robe
      romper rucksack running_shoes salwar sandals saree sari sarong satchel
      scarf school_jumper scrunchies seamstress shacket shapewear shawl
      sherwani shirt shoe shoe_repair shoelaces shoes shorts silk singlet
      ski_boots skirt slacks slippers sneakers snood snow_boots snowsuit socks
      sports_bra sportswear stilettos stitching stockings suit sun_hat
      sundress sunglasses sunnies suspenders sweater sweatpants sweatshirt
      swimming_costume swimsuit swimwear t_shirt tailor tailoring takkies
      tank_top tee thermals thong tie tights togs tops toque tote trackies
      tracksuit tracksuit_bottoms trainers trench_coat trousers trunks tshirt
      tuque turtleneck tux tuxedo umbrella undershirt underwear undies veil
      vest waistcoat walking_boots watch_battery watch_strap waterproofs
      wedding_dress wedges wellies wellingtons wig windbreaker windcheater
      winter_boots wristwatch`,
    electronics: `
      action_cam adapter adaptor airtag amplifier apple_watch aux
      bluetooth_speaker cable calculator camcorder camera cctv charger
      charging_cable chromebook chromecast computer console controller cpu
      dash_cam dashcam desktop docking_station dongle drone dslr e_reader
      earbud earbuds earphones earpods echo_dot ereader ethernet
      external_drive firestick fitness_tracker flash_drive flatscreen gadget
      gamepad gaming_chair gaming_mouse gimbal gpu graphics_card hard_disk
      hard_drive hdmi headphone headphones headset hifi imac ink_cartridge
      ipod joy_con keyboard kindle laptop lens lightning_cable memory_card
      memory_stick mic microphone modem monitor motherboard mouse mousepad nas
      new_phone pc pen_drive pendrive phone phone_case phone_charger
      phone_holder phone_repair power_bank power_supply printer projector ps_4
      radio ram remote_control ring_light roku router sat_nav scanner
      screen_protector screen_repair sd_card set_top_box smart_bulb smart_plug
      smart_watch smartphone smartwatch soundbar speaker ssd stylus subwoofer
      surge_protector tablet television telly tempered_glass thumb_drive
      trackpad tripod turntable tv usb usb_c vr_headset walkie_talkie webcam
      wifi_extender`,
    tobacco: `
      baccy beedi bidi cigar cigarets cigarettes cigarillos ciggies cigs
      dip_can durries e_liquid fags gutka nicotine_pouches paan pack_of_smokes
      rizla rizlas rollies rolling_papers smokes snuff snus tobacco vape
      vape_juice vapes zyn`,
    shopping: `
      a_4 biro blu_tack book_of_stamps bubble_wrap calendar courier diary
      envelopes flashlight flask folder gift_wrap glue keychain keyring
      lighter lunch_bag markers notebook notepad padlock paper parcel pen
      pencils pens planner post_its post_office postage scissors sellotape
      sharpie shipping stamps stapler stationery sticky_notes string superglue
      tape thermos torch travel_mug`,
    presents: `
      ang_bao angbao anniversary_card baby_gift baby_shower_gift baksheesh
      birthday_cake birthday_card bouquet carnations christmas_card
      christmas_cards christmas_presents corsage eidi engagement_gift
      father_s_day fathers_day florist flowers get_well_card gift gift_bag
      gift_card gift_voucher giftcard gifts greeting_card greetings_card
      hamper hongbao housewarming_gift leaving_card leaving_collection
      leaving_gift lilies mass_card mother_s_day mothers_day office_birthday
      office_collection poinsettia present presents pressie prezzie rakhi
      red_envelope red_packet registry retirement_cake retirement_gift roses
      secret_santa shagun stocking_fillers sympathy_card thank_you_card tulips
      valentines voucher wedding_card wedding_gift wedding_present whip_round
      wrapping_paper wreath`,
    charity: `
      air_ambulance alms animal_shelter beggar big_issue busker
      cancer_research charity church_appeal church_collection
      collection_basket collection_box collection_plate collection_tin
      crowdfunder dakshina disaster_relief donated donation food_bank
      food_drive foodbank fundraiser fundraising fundraising_page gofundme
      homeless hospice hundi justgiving koha langar lifeboat lifeboats
      movember my_pledge offering offertory oxfam poppy puja red_cross rnli
      roof_appeal rough_sleeper sadaqa sadaqah salvation_army sponsor_a_child
      sponsored sponsored_walk sponsorship tithe tithed tithes toy_drive
      tzedakah unicef zakat`,
  },
  shop: {
    shopping: `
      bazaar boutique charity_shop department_store dollar_store flea_market
      jumble_sale mall marketplace newsagent newsagents op_shop pound_shop
      sale shop shopping store target_run thrift_store`,
    presents: `
      anniversary baby_shower baptism bar_mitzvah bday birthday bridal_shower
      christening christmas diwali eid hanukkah housewarming newlyweds wedding`,
    charity: `chapel church gurdwara mosque parish synagogue temple`,
    clothes: `bag`,
  },
  generic: `sale`,
  destined: {
    presents: `
      father_s_day fathers_day for_(her|his|our|their)_(birthday|anniversary)
      for_christmas gift gifts mother_s_day mothers_day present presents
      secret_santa valentines`,
  },
};
