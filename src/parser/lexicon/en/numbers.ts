import type {Vocabulary} from '../vocabulary';

export const NUMBERS: Vocabulary = {
  number: {
    0: `zero`,
    1: `one`,
    2: `two a_couple_of couple_of`,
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
  },
  scale: {
    100: `hundred`,
    1000: `thousand grand`,
    1000000: `million`,
    100000: `lakh lakhs lac`,
    10000000: `crore`,
  },
  ambiguous: `grand second mi p`,
  ordinal: {
    1: `first`,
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
    30: `thirtieth`,
  },
  ordinalSuffix: `st nd rd th`,
  fraction: {
    0.5: `half`,
    0.25: `quarter quarters`,
  },
  point: `point`,
  over: `over on`,
  seconds: {
    3600: `hour hours`,
    60: `minute minutes`,
    1: `second seconds`,
  },
  metres: {
    1: `metre metres meter meters`,
    1000: `kilomet(re|er)(|s) kay klicks kays kms clicks`,
    1609.344: `mile miles mi miler`,
    0.9144: `yard yards yd yds`,
  },
  kilos: {
    1: `kilo kilos kilogram(|s)`,
    0.45359237: `pound pounds`,
  },
  unit: `
    percent per_cent degrees degree litre(|s) liter(|s) gallon(|s) gal
    gram(|s) milligram(|s) millilitre(|s) milliliter(|s) ounce(|s) inch inches
    foot feet centimet(re|er)(|s) millimet(re|er)(|s) calories steps times
    people pages words points stars units stone st tablets pills drops puffs
    cups tbsp tsp laps lengths floors flights_of_stairs rounds year_old
    years_old yo nights kids followers likes views votes goals marks
    out_of_ten pack packs microgram(|s) kilowatt(|s) watts volts amps acres
    hectares square_(feet|metres|meters) sq_ft sqft sqm bedrooms beds covers
    students attendees breaths beats_per_minute teaspoons tablespoons slices
    servings portions stitches characters lines slides emails calls messages
    goes leaves stops departs arrives follower subscribers listeners downloads
    members guests`,
  sets: `rounds_of series`,
  reps: `repetitions`,
  label: `
    number no_. room level floor bay gate seat row platform flight route line
    size aged age turned turns turning chapter page episode season grade
    year_group band zone code combo combination password passcode locker
    apartment apt flat unit suite version round step stage phase sprint table
    track channel junction exit terminal ward lane hole score scored rated
    rank ranked ref reference ext extension model series pace split part
    volume lesson module factor spf type id reading plot pitch_number carriage
    coach_number shelf aisle vol issue`,
  dimension: `
    cable wire rope hose fabric tape wide long_by tall high deep apart
    elevation climb climbing ascent vert altitude width height length pipe
    fence fencing lead extension_lead gain`,
  slimming: `
    lose lost gain gained shed losing down heavier lighter put_on drop gaining
    overweight`,
  pace: `split splits avg average`,
};
