import type {Vocabulary} from '../vocabulary';

export const DISHES: Vocabulary = {
  expense: {
    coffee: `
      americano cappuccino cappuccio chai cold_brew cortado espresso
      flat_white frappuccino macchiato matcha mocha`,
    restaurant: `
      biryani bistro bolognese brunch buffet burger burrito carbonara curry
      dim_sum falafel gyros hamburger hot_dog kebab lasagna lasagne noodles
      osteria pad_thai pho pizza pizzeria poke ramen risotto shawarma sushi
      taco tacos tagliolini tapas trattoria wonton`,
    snacks: `
      bagel brioche brownie cookie crepe croissant donut gelato kinder muffin
      nutella popcorn snack waffle`,
    drinks: `
      boba bubble_tea caipirinha caipiroska champagne coca coca_cola cocktail
      coke cola cuba_libre fanta gin guinness ipa mojito moscow_mule negroni
      pepsi prosecco pub red_bull redbull rum schweppes smoothie spritz
      tequila vodka whiskey whisky`,
    groceries: `
      avocado banana broccoli hummus kiwi mozzarella pasta pesto quinoa skyr
      tofu whey yogurt`,
  },
};
