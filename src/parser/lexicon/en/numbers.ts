import type {Vocabulary} from '../vocabulary';

export const NUMBERS: Vocabulary = {
  number: {
    0: `zero`,
    1: `one`,
    2: `a_couple_of couple_of two`,
    3: `three`,
    4: `four`,
    5: `five`,
    6: `six`,
    7: `seven`,
    8: `eight`,
    9: `nine`,
    10: `ten`,
    11: `eleven`,
    12: `twelve`,
    13: `thirteen`,
    14: `fourteen`,
    15: `fifteen`,
    16: `sixteen`,
    17: `seventeen`,
    18: `eighteen`,
    19: `nineteen`,
    20: `twenty`,
    30: `thirty`,
    40: `forty fourty`,
    50: `fifty`,
    60: `sixty`,
    70: `seventy`,
    80: `eighty`,
    90: `ninety`,
    200: `a_couple_hundred couple_hundred`,
    500: `half_a_grand`,
  },
  scale: {
    100: `hundred`,
    1000: `grand thousand`,
    100000: `lac lakh lakhs`,
    1000000: `million`,
    10000000: `crore`,
  },
  ambiguous: `grand mar march may mi p sat second sun`,
  ordinal: {
    1: `1_st first`,
    2: `second`,
    3: `third`,
    4: `fourth`,
    5: `fifth`,
    6: `sixth`,
    7: `seventh`,
    8: `eighth`,
    9: `ninth`,
    10: `tenth`,
    11: `eleventh`,
    12: `twelfth`,
    13: `thirteenth`,
    14: `fourteenth`,
    15: `fifteenth`,
    16: `sixteenth`,
    17: `seventeenth`,
    18: `eighteenth`,
    19: `nineteenth`,
    20: `twentieth`,
    // Listed whole, since "st" is also stone.
    21: `21_st`,
    30: `thirtieth`,
    31: `31_st`,
  },
  ordinalSuffix: `nd rd st th`,
  fraction: {
    0.25: `quarter quarters`,
    0.5: `half`,
  },
  point: `point`,
  over: `on over`,
  seconds: {
    1: `second seconds`,
    60: `minute minutes`,
    3600: `hour hours`,
  },
  metres: {
    0.9144: `yard yards yd yds`,
    1: `meter meters metre metres`,
    1000: `clicks kay kays kilomet(re|er)(|s) klicks kms`,
    1609.344: `mi mile miler miles`,
  },
  kilos: {
    0.45359237: `pound pounder pounders pounds`,
    1: `kilo kilogram(|s) kilos`,
  },
  unit: `
    acres amps arrives attendees beats_per_minute bedrooms beds breaths calls
    calories centimet(re|er)(|s) characters covers cups degree degrees denier
    downloads drops emails feet flights_of_stairs floors follower followers
    foot gal gallon(|s) goals goes gram(|s) guests hectares inch inches kids
    kilowatt(|s) laps leaves lengths likes lines listeners liter(|s) litre(|s)
    marks members messages microgram(|s) milligram(|s) milliliter(|s)
    millilitre(|s) millimet(re|er)(|s) nights ounce(|s) out_of_ten pack packs
    pages people per_cent percent pills points portions puffs rounds servings
    slices slides sq_ft sqft sqm square_(feet|metres|meters) st stars steps
    stitches stone stops students subscribers tablespoons tablets tbsp
    teaspoons times tsp units views volts votes watts words year_old years_old
    yo`,
  sets: `lots_of rounds_of series`,
  reps: `repetitions`,
  label: `
    age aged aisle apartment apt band bay berth bin cabin car_number carriage
    certificate channel chapter coach_number code combination combo episode
    exit ext extension factor flat flight floor gate grade hole id issue
    junction lane lesson level line locker machine model module no_. number
    pace page part passcode password phase pitch_number plate platform plot
    pnr policy_number postcode rank ranked rated reading ref reference room
    round route row score scored season seat serial series shelf size spf
    split sprint stage stall_number step suite table terminal track turned
    turning turns type unit version vol volume ward year_group zip zone`,
  dimension: `
    altitude apart ascent cable climb climbing d_+ deep elevation
    extension_lead fabric fence fencing gain height high hose lead length
    long_by pipe rope tall tape vert wide width wire`,
  slimming: `
    down drop gain gained gaining heavier lighter lose losing lost overweight
    put_on shed`,
  pace: `average avg split splits`,
};
