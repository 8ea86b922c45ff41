import type {Vocabulary} from '../vocabulary';

export const SPENDING_FOOD: Vocabulary = {
  expense: {
    groceries: `
      almond_milk almonds anchovies apple applesauce apricot artichoke
      asparagus atta aubergine baby_formula bacon bagels baguette baked_beans
      baking_powder balsamic basil basmati bay_leaves beans beef beef_mince
      beetroot berries big_shop black_beans blackberry blueberry bok_choy bran
      bread breadcrumbs breadsticks brie brisket broth brown_rice
      brussels_sprouts buns butter buttermilk cabbage canned cantaloupe capers
      cardamom carrot cashews cassava cauliflower celery cereal cheddar cheese
      cherry cherry_tomatoes chia chicken chicken_breast chicken_thighs
      chickpeas chili chilli chives chops chorizo chutney cilantro cinnamon
      clams clementine cocoa coconut coconut_milk cod coffee_beans coleslaw
      condensed_milk coriander corn cornflakes cornflour cottage_cheese
      courgette couscous crab crackers cranberries crayfish cream cream_cheese
      crumpets cucumber cumin curd custard dal dates deli_meat dill
      double_cream dried_fruit dumpling_wrappers durian edamame egg eggplant
      eggs essentials fennel feta figs fish fish_fingers fish_sauce flatbread
      flaxseed flour food_shop food_shopping frozen frozen_peas frozen_pizza
      fruit fruit_juice gammon garlic garri ghee gherkins ginger goat_cheese
      gouda granola grape grapefruit gravy green_beans groceries grocery
      grocery_shopping ground_beef ground_coffee groundnuts guava haddock
      half_and_half halibut halloumi ham hazelnuts herbs herring honey
      horseradish hot_sauce icing_sugar ingredients instant_coffee jaggery jam
      jelly kale kefir ketchup kidney_beans kippers lamb lard lasagne_sheets
      leek lemon lentil lentils lettuce lime_juice limes loaf lobster lychee
      macaroni mackerel maize maize_meal mango maple_syrup margarine marmalade
      marmite masala mayo mayonnaise mealie_meal meat meatballs melon melons
      milk millet mince mint miso molasses muesli mushroom mussels mustard
      mutton naan nectarines nutmeg nuts oat_milk oatmeal oats oil okra
      olive_oil olives onion orange orange_juice oregano palm_oil paneer
      pantry papaya paprika parmesan parsley parsnip passata pastrami peach
      peanut_butter peanuts pear peas pecans penne pepper pepperoni pickles
      pine_nuts pineapple pistachios pita pitta plantain plum pomegranate pork
      pork_chops porridge pot_noodle potato poultry prawns pretzels produce
      protein_powder prunes pulses pumpkin purees radish raisins raspberry
      ravioli ready_meal relish rhubarb ribs rice rice_cakes ricotta rolls
      rosemary rotisserie_chicken runner_beans rye sabzi sack_of_rice saffron
      salad_dressing salami salmon salsa salt sardines satsuma sauce sausage
      scallions scallops seltzer semolina sesame shallots shortbread shrimp
      sour_cream sourdough soy_milk soy_sauce spaghetti sparkling_water spices
      spinach spring_onions sprouts squid staples steak stock_cube stock_cubes
      stockfish strawberry suet sugar sultanas sunflower_oil swede
      sweet_potato sweetcorn sweetener syrup tahini tamarind tangerines
      tea_bags tea_leaves teabags tempeh thyme tilapia tinned tinned_tomatoes
      tins tomato tomato_paste top_up_shop tortillas trout tuna turkey turnip
      vanilla veal veg veg_box vegemite vegetable veggie_box veggies venison
      vinegar walnuts watercress watermelon weekly_shop weetabix whole_chicken
      wholemeal wraps yam yeast yoghurt zucchini`,
    coffee: `
      brew chai_latte coffee coffees cuppa decaf filter_coffee frappe
      hot_chocolate iced_coffee latte long_black oat_latte piccolo pot_of_tea
      tea`,
    restaurant: `
      afternoon_tea all_you_can_eat arepa ate_out bacon_butty bacon_roll
      bagel_shop banh_mi bao bap bbq_place bento bibimbap boerewors bowl braai
      brasserie bratwurst breakfast breakfast_roll brekkie brekky buddha_bowl
      bunny_chow burger_van burrito_bowl butty caesar_salad cafe_lunch
      cafeteria calzone canteen canteen_lunch carbonara carvery carvery_lunch
      ceviche chaat cheeseburger cheesy_chips chicken_wings chinese chop_suey
      chow_mein chowder churros club_sandwich cream_tea dessert dim_sum diner
      dinner dinners doner dosa doughnut_shop drive_through drive_thru
      dumplings eatery eating_out eggs_benedict eggs_on_toast empanada
      empanadas enchiladas fajitas fillet_roll fish_supper fondue food_court
      food_stall food_truck french_fries fried_chicken fried_rice fries fry_up
      full_english gastropub gelateria goulash gumbo gyoza hash_browns hawker
      hot_pot hotpot idli indian izakaya jacket_potato jollof katsu kebab_shop
      kimchi kofta korean_bbq korma laksa lobster_roll lunch lunch_deal
      lunch_special lunches mac_and_cheese meal meal_deal meal_out
      meatball_sub mensa mexican mezze momos nachos nasi_goreng night_market
      noodle_bar nuggets omakase omelette onion_rings oysters pad_see_ew
      paella pancakes panini paratha parma parmy pasty pav_bhaji pie pierogi
      poutine pub_grub pub_lunch pupusa quesadilla quiche raclette ramen_bar
      restaurant roast room_service salad salad_bar samosa sandwich sarnie
      sashimi satay sausage_roll schnitzel set_menu sliders smoko soup
      souvlaki spring_rolls staff_meal starter steak_dinner steakhouse
      stir_fry street_food sub sunday_lunch supper suya tagine taqueria
      tasting_menu tempura teriyaki thai thali tiffin tikka tikka_masala toast
      toastie udon vada vindaloo wings wrap wrap_meal`,
    takeaway: `
      chippy fish_and_chips food_delivery take_away take_out takeaway takeout`,
    snacks: `
      baklava banana_bread biltong biscuit bitterballen bun cake candy
      candy_floss cereal_bar cheesecake chips choc chocolate cinnamon_bun
      cinnamon_roll cookies cotton_candy crisps cupcake danish doughnut
      doughnuts flapjack froyo frozen_yogurt fudge gels granola_bar gum
      halo_halo haribo ice_cream icecream jalebi jerky kitkat ladoo lamington
      lolly lumpia macaron mars_bar meat_pie mints mithai mochi nata
      pain_au_chocolat pakora pakoras pastel_de_nata pastries pastry pretzel
      protein_bar rocky_road scone shortcake slice_of_cake slushie snacks
      snickers stroopwafel sweets tart toffee trail_mix treat treats twix
      vending_machine`,
    drinks: `
      alcopop ale aperitif beer beers bevvies booze bottle_of_water
      bottled_water bourbon brandy cans case_of_beer cava chardonnay cider
      cordial craft_beer crate_of_beer digestif drink drinks energy_drink
      g_&_t gatorade grog iced_tea jager jagerbomb jagerbombs jug_of_beer
      juice kombucha lager lemonade liquor lucozade malbec margarita martini
      merlot mezcal milkshake minibar mixers monster nightcap pale_ale pinot
      pint pints pitcher port_wine pre_drinks predrinks riesling rioja
      rose_wine round_of_drinks sake sambuca sancerre sauvignon schooner
      sherry shiraz shots six_pack slab_of_beer soda soju sprite stout tinnies
      tonic vk water_bottle wine wkd`,
    food: `food`,
  },
  shop: {
    groceries: `
      bakery bodega butcher butchers convenience_store corner_shop deli
      farm_shop farmers_market fishmonger greengrocer grocery_store market
      supermarket`,
    coffee: `cafe coffee_shop`,
    drinks: `bar brewery_tap liquor_store off_licence round`,
  },
};
