import type {Vocabulary} from '../vocabulary';

export const SPENDING_FOOD: Vocabulary = {
  expense: {
    groceries: `
      almond_milk almonds aloo anchovies apple applesauce apricot artichoke
      arugula asparagus atta aubergine bacon bagels baguette bajra baked_beans
      baking_powder baking_soda balsamic barley barramundi basil basmati
      bay_leaves beans beef beef_mince beetroot beets berries besan bhindi
      big_shop bits_and_bobs black_beans black_pudding blackberry blueberry
      bok_choy bouillon bran bread breadcrumbs breadsticks brie brinjal
      brisket broth brown_rice brussels_sprouts bulgur buns butter buttermilk
      butternut cabbage camembert canned cantaloupe capers capsicum cardamom
      carrot cashews cassava cauliflower celeriac celery cereal chana chapati
      chard chawal cheddar cheerios cheese cherry cherry_tomatoes chia chicken
      chicken_breast chicken_thighs chickpeas chili chilli chives chook chops
      chorizo chutney cilantro cinnamon clams clementine cocoa coconut
      coconut_milk cod coffee_beans cold_cuts coleslaw collards condensed_milk
      cordials coriander corn cornflakes cornflour cornmeal cottage_cheese
      courgette couscous crab crackers cranberries crayfish cream cream_cheese
      creamer creme_fraiche crispbread crumpets cucumber cumin curd currants
      custard daal dahi dal deli_meat dhal dill doodh double_cream dried_fruit
      drumstick dumpling_wrappers durian edamame egg eggplant eggs fennel feta
      figs fish fish_fingers fish_sauce flatbread flaxseed flour food_shop
      food_shopping frozen_peas frozen_pizza fruit fruit_juice gammon garlic
      garri ghee gherkins giblets ginger goat_cheese gooseberry gouda granola
      grape grapefruit gravy green_beans grits groc groceries grocery
      grocery_shopping grocs ground_beef ground_coffee groundnuts gruyere
      guacamole guava haddock hake haldi half_and_half halibut halloumi ham
      hazelnuts herbs herring honey horseradish hot_sauce icing_sugar
      idli_batter ingredients instant_coffee instant_noodles jackfruit jaggery
      jalapeno jam jeera jelly jowar kale kefir ketchup kidney_beans kippers
      kirana lamb lard lasagna_sheets lasagne_sheets leek lemon lentil lentils
      lettuce lime_juice limes loaf loaves lobster lychee macaroni mackerel
      maida maize maize_meal mandarin mango maple_syrup margarine marmalade
      marmite marzipan masala mayo mayonnaise meal_kit mealie_meal meat
      meatballs melon melons methi microwave_meal milk milkman millet mince
      mincemeat mint miso molasses moong muesli mushroom mussels mustard
      mutton naan nectarines nutmeg nuts oat_milk oatcakes oatmeal oats oj
      okra olive_oil olives onion orange_juice oranges oregano oxtail palak
      palm_oil paneer pantry papad papadum papaya paprika parmesan parsley
      parsnip passata passionfruit pastrami peach peanut_butter peanuts pear
      peas pecans penne pepper pepperoni persimmon pickle pickles pikelets
      pine_nuts pineapple pistachios pita pitta plaice plantain plum poha
      pollock pomegranate pomfret poppadoms pork pork_chops porridge
      pot_noodle potato poultry prawns pretzels protein_powder provisions
      prunes pulses pumpkin purees radish ragi raisins rajma ranch_dressing
      rashers raspberry ration rations rava ravioli ready_meal relish rhubarb
      ribeye ribs rice rice_cakes ricotta rocket_salad rosemary
      rotisserie_chicken runner_beans rusks rutabaga rye sabji sabzi
      sack_of_rice saffron salad_dressing salami salmon salsa salt sardines
      satsuma sauce sausage scallions scallops seabass seafood seasoning
      seltzer semolina sesame shallots shellfish shortbread shrimp sirloin
      sliced_pan snapper sooji sour_cream sourdough soy_milk soy_sauce
      spaghetti sparkling_water spices spinach spring_onions sprinkles sprouts
      spuds squid sriracha staples steak stilton stock_cube stock_cubes
      stockfish strawberry subzi suet sugar sultanas sunflower_oil swede
      sweet_potato sweetcorn sweetener syrup tahini tamarind tangerines
      tea_bags tea_leaves teabags tempeh tenderloin thyme tilapia tinned
      tinned_tomatoes tomato tomato_paste toor top_up_shop tortillas trout
      tuna turkey turnip tv_dinner vanilla veal veg veg_box vegemite vegetable
      veggie_box veggies venison vinegar walnuts watercress watermelon
      weekly_shop weetabix whole_chicken wholemeal wors wraps yam yeast
      yoghurt zucchini`,
    coffee: `
      babyccino brew cafecito chai_latte chamomile cofee coffe coffee coffees
      cuppa decaf double_double earl_grey expresso filter_coffee flatwhite
      frappe hot_choc hot_chocolate iced_coffee k_cups kopi latte long_black
      oat_latte piccolo pot_of_tea tea teh`,
    restaurant: `
      adobo afternoon_tea all_you_can_eat appam appetisers appetizers arepa
      ate_out bacon_butty bacon_roll bacon_sarnie bagel_shop bak_kut_teh
      bangers_and_mash banh_mi bao bap bbq_place bento bfast bhel bibimbap
      big_mac biriyani bkfst blt boerewors bowl braai brasserie bratwurst
      breakfast breakfast_roll brekkie brekky buddha_bowl bunny_chow
      burger_van burrito_bowl butter_chicken buttery butty caesar_salad
      cafe_lunch cafeteria cai_png calamari calzone canteen canteen_lunch
      carbonara carvery carvery_lunch ceviche chaat char_kway_teow
      cheeseburger cheesesteak cheesy_chips chicken_fillet chicken_rice
      chicken_roll chicken_wings chinese chole chop_suey chow_mein chowder
      chowmein churros club_sandwich combo_meal corn_dog cream_tea cutlets
      dabeli dessert dhaba dim_sum diner dining_hall dinner dinners doner dosa
      doughnut_shop drive_through drive_thru dumplings eatery eating_out
      eggs_benedict eggs_on_toast elevenses empanada empanadas enchiladas
      entree fajitas fast_food fillet_roll fish_supper fondue food_court
      food_stall food_truck french_fries fried_chicken fried_rice fries frites
      fry_up full_(english|irish) full_english gastropub gelateria golgappa
      goujons goulash grilled_cheese grub gumbo gyoza gyro hash_browns hawker
      hoagie hot_pot hotdog hotpot idli indian injera izakaya jacket_potato
      jollof kathi_roll katsu kebab_shop kimchi kofta korean korean_bbq korma
      kottu laksa lebanese lobster_roll lunch lunch_deal lunch_special lunches
      mac_and_cheese maggi manchurian meal meal_deal meal_out meatball_sub
      mee_goreng mensa menu_del_dia mess_bill mess_fees mess_hall mexican
      mezze misal momos nachos nasi_goreng nasi_lemak night_market noodle_bar
      nosh nuggets omakase omelette onion_rings oysters pad_see_ew paella
      pancakes pani_puri panini paratha parma parmi parmy pasty pav_bhaji pie
      pierogi pierogies ploughmans poori poutine prata pub_grub pub_lunch
      pulao pupusa quesadilla quiche raclette ramen_bar rendang restaurant
      roast roast_dinner room_service roti salad salad_bar sammich sammie
      samosa sando sandwhich sandwich sanga sarnie sashimi satay sausage_roll
      sausage_sizzle scampi schnitty schnitzel set_menu silog sinigang siomai
      sliders smoko soup souvlaki spice_bag spring_rolls staff_meal starter
      steak_dinner steakhouse steamboat stir_fry street_food sunday_lunch
      sunday_roast supper suya tagine tamales tandoori taqueria tasting_menu
      tearoom tempura teriyaki thai thali thukpa tiffin tikka tikka_masala
      toast toastie tostada udon ulster_fry upma uttapam vada vietnamese
      vindaloo whopper wings wrap wrap_meal yum_cha`,
    takeaway: `
      carryout chip_shop chipper chippy fish_and_chips food_delivery take_away
      take_out takeaway takeout`,
    snacks: `
      baklava banana_bread barfi bhujia biccies bickies bikkies biltong
      biscuit bitterballen bun cake candy candy_floss cereal_bar cheesecake
      chips choc choccies choccy chocolate cinnamon_bun cinnamon_roll cookies
      cotton_candy crisps cupcake danish digestives doritos doughnut doughnuts
      easter_eggs eclair flapjack froyo frozen_yogurt fudge gels granola_bar
      gulab_jamun gum gummies halo_halo haribo hobnobs ice_cream icecream
      jaffa_cakes jalebi jelly_beans jerky kitkat kulfi laddu ladoo lamington
      lassi licorice liquorice lollipop lolly lumpia m_&_ms macaron mars_bar
      marshmallows meat_pie mince_pies mints mithai mochi munchies namkeen
      nata nibbles oreos pain_au_chocolat pakora pakoras pastel_de_nata pastie
      pastries pastry pick_n_mix popsicle pork_scratchings pralines pretzel
      pringles protein_bar rasgulla rocky_road scone shortcake skittles
      slice_of_cake slurpee slushie snacks snickers soft_serve sorbet
      stroopwafel sundae sweeties sweets tart teacake tim_tams timbits toffee
      trail_mix truffles tuck_shop twix vending vending_machine`,
    drinks: `
      a_round alcopop ale aperitif baileys beer beers bevs bevvies bevvy booze
      bottle_o bottle_of_water bottled_water bourbon brandy brewskis cabernet
      case_of_beer cava chardonnay cider coconut_water coldies cordial
      craft_beer crate_of_beer daiquiri digestif drink drinks energy_drink
      g_&_t gatorade gluhwein grog growler hard_seltzer iced_tea jager
      jagerbomb jagerbombs jug_of_beer juice keg kombucha lager lemonade
      liqueur liquor longneck lucozade malbec malt marg margarita martini
      merlot mezcal milkshake mineral_water minibar mixers mocktail monster
      mulled_wine naggin nightcap nimbu_pani pale_ale pimms pinot pint pints
      pitcher plonk port_wine powerade pre_drinks predrinks riesling rioja
      rose_wine round_of_drinks sake sambuca sancerre sangria sauvignon
      schooner scotch shandy sherry shiraz shots six_pack slab_of_beer slush
      slushy soda soju sprite stout stubbies tallboy tender_coconut tinnies
      toddy tonic two_four vermouth vk water_bottle white_claw whiteclaw wine
      wkd`,
    food: `food`,
  },
  shop: {
    groceries: `
      bakers bakery billa bodega boulangerie butcher butchers cash_and_carry
      checkers convenience_store corner_shop deli delicatessen depanneur
      essentials farm_shop farmers_market fishmonger frozen fruit_stall
      greengrocer grocer grocer_s grocers grocery_store health_food_shop mandi
      market milk_bar mini_mart minimart oil orange pick_n_pay produce rolls
      sabziwala supermarket veg_stall`,
    coffee: `cafe caff coffee_shop kopitiam tapri`,
    drinks: `
      bar bottle_shop bottlo brewery brewery_tap cans happy_hour liquor_store
      off_licence off_license offie round taproom tavern wine_bar winery`,
    restaurant: `early_bird sub`,
    snacks: `treat treats`,
  },
};
