import type {Vocabulary} from '../vocabulary';

export const DISHES: Vocabulary = {
  expense: {
    coffee: `
      espresso cappuccino cappuccio macchiato americano mocha cortado
      flat_white frappuccino cold_brew matcha chai`,
    restaurant: `
      pizza sushi ramen kebab burger hamburger poke pho burrito taco tacos
      curry brunch falafel gyros lasagna lasagne risotto carbonara tapas
      dim_sum noodles hot_dog shawarma biryani pad_thai bistro pizzeria
      trattoria osteria buffet`,
    snacks: `
      croissant brioche muffin donut bagel brownie popcorn gelato crepe waffle
      snack cookie nutella kinder`,
    drinks: `
      spritz cocktail prosecco gin vodka whisky whiskey rum mojito negroni
      coca cola coca_cola coke pepsi fanta red_bull champagne guinness ipa
      smoothie bubble_tea boba pub tequila`,
    groceries: `
      pasta yogurt mozzarella tofu hummus skyr pesto avocado banana kiwi
      broccoli quinoa whey`,
  },
};
