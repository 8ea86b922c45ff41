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
      ingredients`,
    coffee: `
      coffee latte tea cuppa iced_coffee hot_chocolate pot_of_tea brew
      long_black`,
    restaurant: `
      lunch dinner breakfast supper meal restaurant sandwich sarnie wrap salad
      soup fries wings roast carvery fry_up meal_deal toastie panini sub bowl
      dumplings eating_out ate_out diner canteen cafeteria food_truck
      street_food steakhouse bbq_place fillet_roll sausage_roll pie pasty
      nuggets thai indian chinese mexican`,
    takeaway: `
      takeaway takeout take_away take_out chippy fish_and_chips food_delivery`,
    snacks: `
      snacks crisps chips chocolate sweets candy biscuit cake scone pastry
      doughnut ice_cream icecream lolly gum mints protein_bar cereal_bar
      flapjack cupcake pretzel bun gels vending_machine`,
    drinks: `
      drink drinks beer pint wine cider lager ale juice soda lemonade
      bottled_water bottle_of_water water_bottle energy_drink round_of_drinks
      shots booze liquor sherry milkshake kombucha`,
    food: `food`,
  },
  shop: {
    groceries: `
      supermarket market farmers_market butcher butchers greengrocer
      fishmonger bakery deli corner_shop grocery_store convenience_store
      farm_shop bodega`,
    coffee: `cafe coffee_shop`,
    drinks: `bar off_licence liquor_store brewery_tap`,
  },
};
