import type {Vocabulary} from '../vocabulary';

export const FOOD: Vocabulary = {
  expense: {
    groceries: `
      groceries grocery food_shop big_shop weekly_shop food_shopping
      grocery_shopping milk bread eggs egg butter cheese cream rice flour
      sugar salt oil olive_oil vinegar cereal oats porridge granola jam
      marmalade honey peanut_butter fruit veg veggies vegetable apple pear
      orange lemon lime_juice grape strawberry blueberry raspberry cherry
      peach plum melon watermelon mango pineapple tomato potato onion garlic
      carrot pepper mushroom lettuce spinach cucumber beans runner_beans
      lentils peas corn cabbage kale herbs spices meat chicken beef pork lamb
      mince steak bacon ham sausage turkey fish salmon tuna prawns shrimp
      fish_fingers yoghurt nuts almonds loaf sourdough baguette rolls
      tortillas ketchup mayo sauce stock_cubes coffee_beans tea_bags teabags
      oat_milk ready_meal frozen produce veg_box protein_powder baby_formula
      ingredients apricot asparagus aubergine eggplant courgette zucchini
      beetroot celery cauliflower leek parsnip radish rhubarb sprouts pumpkin
      sweet_potato turnip ginger chilli chili coriander cilantro basil parsley
      berries blackberry clementine satsuma grapefruit figs raisins prunes
      walnuts cashews peanuts chickpeas couscous spaghetti penne muesli
      cornflakes weetabix oatmeal crackers crumpets pitta naan wraps margarine
      cheddar brie feta parmesan halloumi cottage_cheese sour_cream custard
      gravy mustard pickles olives salsa soy_sauce syrup yeast baking_powder
      cocoa tinned canned tins cod haddock mackerel sardines mussels crab
      lobster ribs chops brisket salami chorizo pepperoni meatballs deli_meat
      rotisserie_chicken atta dal paneer ghee masala sabzi lentil veggie_box
      pantry staples essentials top_up_shop sparkling_water seltzer
      almond_milk anchovies applesauce artichoke bagels baked_beans balsamic
      basmati bay_leaves beef_mince black_beans bok_choy bran breadcrumbs
      breadsticks broth brown_rice brussels_sprouts buns buttermilk cantaloupe
      capers cardamom cherry_tomatoes chia chicken_breast chicken_thighs
      chives chutney cinnamon clams coconut coconut_milk coleslaw
      condensed_milk cornflour cranberries cream_cheese cumin curd dill
      double_cream dried_fruit dumpling_wrappers edamame fennel fish_sauce
      flatbread flaxseed frozen_peas frozen_pizza fruit_juice gammon gherkins
      goat_cheese gouda green_beans ground_beef ground_coffee guava
      half_and_half halibut hazelnuts herring horseradish hot_sauce
      icing_sugar instant_coffee jelly kefir kidney_beans kippers lard
      lasagne_sheets limes lychee macaroni maple_syrup marmite mayonnaise
      melons millet mint miso molasses mutton nectarines nutmeg okra
      orange_juice oregano papaya paprika passata pastrami pecans pine_nuts
      pistachios pita pomegranate pork_chops pot_noodle poultry pretzels
      pulses ravioli relish rice_cakes ricotta rosemary rye saffron
      salad_dressing scallions scallops semolina sesame shallots shortbread
      soy_milk spring_onions squid stock_cube sultanas sunflower_oil swede
      sweetcorn sweetener tahini tangerines tea_leaves tempeh thyme tilapia
      tinned_tomatoes tomato_paste trout vanilla veal vegemite venison
      watercress whole_chicken wholemeal`,
    coffee: `
      coffee latte tea cuppa iced_coffee hot_chocolate pot_of_tea brew
      long_black decaf piccolo frappe filter_coffee oat_latte chai_latte
      coffees`,
    restaurant: `
      lunch dinner breakfast supper meal restaurant sandwich sarnie wrap salad
      soup fries wings roast carvery fry_up meal_deal toastie panini sub bowl
      dumplings eating_out ate_out diner canteen cafeteria food_truck
      street_food steakhouse bbq_place fillet_roll sausage_roll pie pasty
      nuggets thai indian chinese mexican dosa thali idli samosa momos tikka
      korma bento teriyaki udon gyoza bao banh_mi quesadilla nachos enchiladas
      fajitas paella schnitzel bratwurst doner wrap_meal omelette pancakes
      full_english eggs_benedict cheeseburger fried_chicken parma parmy smoko
      tiffin mensa carvery_lunch afternoon_tea cream_tea eatery noodle_bar
      food_court drive_thru drive_through lunches dinners tasting_menu starter
      dessert brekkie brekky fondue raclette oysters mezze ceviche laksa
      nasi_goreng satay hawker kimchi hotpot hot_pot churros empanada
      empanadas pierogi goulash tagine kofta souvlaki arepa pupusa gumbo
      lobster_roll chowder mac_and_cheese jacket_potato bacon_roll bacon_butty
      bap butty toast cafe_lunch staff_meal canteen_lunch paratha chaat vada
      pav_bhaji bunny_chow braai boerewors all_you_can_eat bagel_shop bibimbap
      breakfast_roll brasserie buddha_bowl burger_van caesar_salad calzone
      carbonara chicken_wings chop_suey chow_mein club_sandwich dim_sum
      doughnut_shop eggs_on_toast fish_supper food_stall french_fries
      fried_rice gastropub gelateria hash_browns izakaya katsu kebab_shop
      korean_bbq lunch_deal lunch_special meal_out meatball_sub night_market
      omakase onion_rings pad_see_ew pub_grub pub_lunch quiche ramen_bar
      room_service salad_bar sashimi set_menu sliders spring_rolls
      steak_dinner stir_fry sunday_lunch taqueria tempura tikka_masala
      vindaloo`,
    takeaway: `
      takeaway takeout take_away take_out chippy fish_and_chips food_delivery`,
    snacks: `
      snacks crisps chips chocolate sweets candy biscuit cake scone pastry
      doughnut ice_cream icecream lolly gum mints protein_bar cereal_bar
      flapjack cupcake pretzel bun gels vending_machine cookies doughnuts
      cheesecake tart pastries danish cinnamon_roll cinnamon_bun
      pain_au_chocolat macaron fudge toffee haribo mars_bar snickers kitkat
      twix granola_bar trail_mix jerky frozen_yogurt froyo slushie treat
      treats pastel_de_nata nata baklava mochi`,
    drinks: `
      drink drinks beer pint wine cider lager ale juice soda lemonade
      bottled_water bottle_of_water water_bottle energy_drink round_of_drinks
      shots booze liquor sherry milkshake kombucha beers pints bevvies stout
      pale_ale merlot rioja pinot sauvignon rose_wine bourbon brandy margarita
      martini g_&_t tonic six_pack slab_of_beer schooner nightcap gatorade
      lucozade monster sprite iced_tea cordial`,
    food: `food`,
  },
  shop: {
    groceries: `
      supermarket market farmers_market butcher butchers greengrocer
      fishmonger bakery deli corner_shop grocery_store convenience_store
      farm_shop bodega`,
    coffee: `cafe coffee_shop`,
    drinks: `bar off_licence liquor_store brewery_tap round`,
  },
};
