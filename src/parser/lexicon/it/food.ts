import type {Vocabulary} from '../vocabulary';

export const FOOD: Vocabulary = {
  expense: {
    groceries: `
      spesa alimentari latte pane uova burro formaggio parmigiano grana
      pecorino ricotta stracchino gorgonzola mascarpone panna riso farina
      zucchero sale olio aceto cereali avena biscotti fette_biscottate
      marmellata miele frutta verdura mela pera arancia limone uva fragola
      ciliegia pesca albicocca melone anguria mandarino pomodoro patata
      cipolla aglio carota peperone zucchina melanzana funghi insalata spinaci
      carciofo finocchio fagioli ceci lenticchie piselli basilico carne pollo
      manzo maiale macinato bistecca salsiccia prosciutto salame mortadella
      bresaola speck affettati salumi pesce salmone tonno cozze vongole
      gamberi orata baccala passata pelati sugo surgelati lievito noci
      mandorle olive taralli grissini cracker tortellini gnocchi ravioli
      cialde capsule cassa_d_acqua mele pere`,
    coffee: `
      caffe caffettino colazione marocchino ginseng orzo tisana
      cioccolata_calda`,
    restaurant: `
      pranzo cena ristorante panino piadina tramezzino toast focaccia trancio
      pizzetta suppli arancino arancina panzerotto agriturismo apericena
      tavola_calda mensa_aziendale pinsa menu grigliata cinese giapponese
      rosticceria paninoteca pausa_pranzo`,
    takeaway: `asporto domicilio delivery`,
    snacks: `
      cornetto maritozzo merenda merendina spuntino patatine cioccolato
      cioccolata caramelle gomme_da_masticare dolce dolci torta pasticcini
      paste cannolo granita ghiacciolo barretta bombolone crostata`,
    drinks: `
      birra birretta vino aperitivo ape bibita succo spremuta amaro drink
      calice bottiglietta bevute bevuta grappa limoncello`,
    food: `cibo mangiare`,
  },
  shop: {
    groceries: `
      supermercato super mercato discount macellaio macelleria fruttivendolo
      ortofrutta pescheria panettiere panetteria panificio fornaio forno
      salumeria salumiere gastronomia frantoio caseificio`,
    coffee: `bar caffetteria macchinetta`,
    snacks: `pasticceria gelateria`,
    drinks: `enoteca birreria cantina`,
  },
};
