import type {Vocabulary} from '../vocabulary';

export const FOOD: Vocabulary = {
  expense: {
    groceries: `
      spesa alimentari latte pane uova burro formaggio parmigiano grana
      pecorino ricotta stracchino mascarpone panna riso farina zucchero sale
      olio aceto cereali avena biscotti fette_biscottate marmellata miele
      frutta verdura mela pera arancia limone uva fragola ciliegia pesca
      albicocca melone anguria mandarino pomodoro patata cipolla aglio carota
      peperone zucchina melanzana funghi insalata spinaci carciofo finocchio
      fagioli ceci lenticchie piselli basilico carne pollo manzo maiale
      macinato bistecca salsiccia prosciutto salame mortadella bresaola speck
      affettati salumi pesce salmone tonno cozze vongole gamberi orata baccala
      passata sugo surgelati lievito noci mandorle olive taralli grissini
      cracker tortellini gnocchi ravioli cialde capsule cassa_d_acqua mele
      pere asparagi broccoli cavolfiore cavolo verza cime_di_rapa cicoria
      bietole radicchio rucola lattuga sedano porri zucca fagiolini cetrioli
      prezzemolo fichi castagne prugne susine mirtilli lamponi clementine
      ananas banane pinoli nocciole pistacchi farro orzo_perlato polenta
      semola spaghetti penne rigatoni orecchiette tagliatelle pasta_fresca
      pangrattato piadine pancarre rosette michette filone burrata scamorza
      provola provolone caciotta fontina taleggio robiola fiordilatte
      guanciale pancetta lardo coppa porchetta wurstel vitello agnello arrosto
      fettine costine polpette spezzatino alici acciughe sgombro merluzzo
      branzino calamari seppie polpo sardine conserve sottoli dado maionese
      spezie pepe cacao camomilla infusi acqua_minerale provviste scorte
      panettone pandoro colomba uovo_di_pasqua latticini ortaggi legumi
      acciuga albicocche amaretti anacardi aragosta aringhe asiago avocado
      baccelli barbabietole besciamella biscottini bistecche bottarga braciole
      brodo broccoletti cachi calamaro cannella capperi capretto carciofini
      carne_trita carote castagnaccio cavolini cedro cetriolo cicerchie
      ciliegie cipolle coscette cotechino crauti crescenza crostini curcuma
      datteri emmental fagiano fave fecola fegatini fesa fichi_d_india filetto
      fiocchi_di_latte fragole friarielli frise frollini fusilli gallette
      gamberetti gorgonzola grana_padano indivia involtini kiwi
      latte_di_(soia|mandorla|avena) limoni lonza mais mandaranci margarina
      melagrana melanzane menta merendine moscardini mostarda nespole
      noce_moscata origano ossobuco paccheri pane_integrale pangasio papaia
      pasta_sfoglia patate pelati peperoncino peperoni pesche pesce_spada
      petto_di_pollo pomodori pomodorini pompelmo porcini primo_sale
      prosciutto_(cotto|crudo) puntarelle ravanelli ricciarelli rosmarino
      salsicce salvia scalogno scarola seitan senape sofficini sogliola
      soppressata sottilette spiedini stoccafisso strutto tacchino tartufo
      tisane tonno_in_scatola totani trippa trofie trota uvetta vaniglia
      vino_sfuso zafferano zampone zenzero zucchine`,
    coffee: `
      caffe caffettino colazione marocchino ginseng orzo tisana
      cioccolata_calda`,
    restaurant: `
      pranzo cena ristorante panino piadina tramezzino toast focaccia trancio
      pizzetta suppli arancino arancina panzerotto agriturismo apericena
      tavola_calda mensa_aziendale pinsa menu grigliata cinese giapponese
      rosticceria paninoteca pausa_pranzo pranzetto cenetta pizzata tigelle
      gnocco_fritto lampredotto arrosticini panelle calzone tagliere antipasto
      primo_e_secondo fritto_misto frittura hamburgeria sushi_bar
      all_you_can_eat self_service bistrot locanda baita paninaro insalatona
      schiacciata farinata cotoletta coperto culurgiones seadas cacio_e_pepe
      amatriciana tortelli cappelletti pizzoccheri canederli fiorentina
      tagliata bombette caponata parmigiana sfincione cuoppo pizza_fritta
      crescentina erbazzone fonduta ostriche cacciucco brodetto poke_bowl
      cena_fuori pranzo_fuori`,
    takeaway: `asporto domicilio delivery`,
    snacks: `
      cornetto maritozzo merenda merendina spuntino patatine cioccolato
      cioccolata caramelle gomme_da_masticare dolce dolci torta pasticcini
      paste cannolo granita ghiacciolo barretta bombolone crostata cornetti
      sfogliatella baba pastarelle bigne krapfen ciambella tiramisu cono
      coppetta frappe cioccolatini liquirizia mentine noccioline salatini
      schiacciatina distributore_(automatico|reparto) macchinette
      chiavetta_caffe`,
    drinks: `
      birra birretta vino aperitivo ape bibita succo spremuta amaro drink
      calice bottiglietta bevute bevuta grappa limoncello birre media_chiara
      bollicine spumante lambrusco chianti rosso_della_casa aperol campari
      gin_tonic digestivo chinotto crodino aranciata gassosa the_freddo
      te_freddo estathe acqua_tonica cicchetti ombra shottini mirto sambuca
      vermentino franciacorta barolo nebbiolo`,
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
