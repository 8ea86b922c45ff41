import type {Vocabulary} from '../vocabulary';

export const SPENDING_FOOD: Vocabulary = {
  expense: {
    groceries: `
      acciuga acciughe aceto acqua_minerale affettati aglio agnello albicocca
      albicocche alici alimentari amaretti anacardi ananas anguria aragosta
      arancia aringhe arrosto asiago asparagi avena avocado baccala baccelli
      banane barbabietole basilico besciamella bietole biscotti biscottini
      bistecca bistecche bottarga braciole branzino bresaola broccoletti
      broccoli brodo bufala burrata burro cacao cachi caciotta caffe_macinato
      calamari calamaro camomilla cannella canocchie capperi capretto capsule
      carbonella carciofini carciofo carne carne_trita carota carote
      cassa_d_acqua castagnaccio castagne cavolfiore cavolini cavolo ceci
      cedro cereali cetrioli cetriolo cialde cicerchie cicoria ciliegia
      ciliegie cime_di_rapa cipolla cipolle clementine colomba conserve coppa
      coscette costine cotechino cozze cracker crauti crescenza crostini
      cruschi curcuma dado datteri emmental fagiano fagioli fagiolini farina
      farro fave fecola fegatini fesa fette_biscottate fettine fichi
      fichi_d_india fico filetto filone finocchio fiocchi_di_latte fiordilatte
      fontina formaggio fragola fragole friarielli frise frollini frutta
      funghi fusilli gallette gamberetti gamberi gnocchi gorgonzola grana
      grana_padano grissini guanciale indivia infusi insalata involtini kiwi
      lamponi lardo latte latte_di_(soia|mandorla|avena) latticini lattuga
      legumi lenticchie lievito limone limoni lonza macinato maiale maionese
      mais mandaranci mandarino mandorle manzo margarina marmellata mascarpone
      mela melagrana melanzana melanzane mele melone menta merendine merluzzo
      michette miele mirtilli mirtillo miscela mortadella moscardini mostarda
      nduja nespole nocciole noce_moscata noci olio olive orata orecchiette
      origano ortaggi ortolano orzo_perlato ossobuco paccheri pancarre
      pancetta pandoro pane pane_integrale panettone pangasio pangrattato
      panna papaia parmigiano passata pasta_fresca pasta_sfoglia patata patate
      pecorino pelati penne pepe peperoncino peperone peperoni pera pere pesca
      pesce pesce_spada pesche petto_di_pollo piadine pinoli piselli pistacchi
      polenta pollo polpette polpo pomodori pomodorini pomodoro pompelmo
      porchetta porcini porri prezzemolo primo_sale prosciutto
      prosciutto_(cotto|crudo) provola provolone provviste prugne puntarelle
      radicchio ravanelli ravioli ricciarelli ricotta rigatoni riso robiola
      rosette rosmarino rucola salame sale salmone salsicce salsiccia salumi
      salvia sambuco sardine scalogno scamorza scarola scorte sedano seitan
      semola senape seppie sgombro sofficini sogliola soppressata sottilette
      sottoli spaghetti speck spesa spezie spezzatino spiedini spinaci
      stoccafisso stracchino strutto sugo surgelati susine tacchino
      tagliatelle taleggio taralli tartufo tisane tonno tonno_in_scatola
      tortellini totani trippa trofie trota uova uovo_di_pasqua uva uvetta
      vaniglia verdura verza vino_sfuso vitello vongole wurstel zafferano
      zampone zenzero zucca zucchero zucchina zucchine`,
    coffee: `
      caffe caffettino cioccolata_calda colazione ginseng marocchino orzo
      tisana`,
    restaurant: `
      agriturismo all_you_can_eat amatriciana antipasto apericena arancina
      arancine arancini arancino arrosticini bacaro bagna_cauda baita bistrot
      bombette brodetto cacciucco cacio_e_pepe calzone canederli canederlo
      caponata cappelletti casoncelli cena cena_fuori cenetta cinese coperto
      cotoletta crescentina culurgiones cuoppo erbazzone farinata fiorentina
      focaccia fonduta fraschetta frico fritto fritto_misto frittura
      giapponese gnocco_fritto grigliata hamburgeria insalatona kebabbaro
      lampredotto locanda malga mensa mensa_aziendale menu ostriche
      pane_ca_meusa panelle paninaro panini panino paninoteca panzerotto
      parmigiana pausa_pranzo piada piadina pici pinsa piola pizza_fritta
      pizzata pizze pizzetta pizzoccheri poke_bowl pranzetto pranzo
      pranzo_fuori primo_e_secondo ristorante rosticceria sarde_in_saor
      schiacciata seadas self_service sfincione stigghiola suppli sushi_bar
      tagliata tagliere tavola_calda tigelle toast tortelli tramezzini
      tramezzino trancio trattorie`,
    takeaway: `asporto delivery domicilio`,
    snacks: `
      baba barretta bigne bombolone bomboloni caldarroste cannolo cantucci
      caramelle cassata cassatelle chiavetta_caffe ciambella cioccolata
      cioccolatini cioccolato cono coppetta cornetti cornetto crespelle
      crostata distributore_(automatico|reparto) dolce dolci frappe frittelle
      ghiacciolo gomme_da_masticare granita krapfen liquirizia lupini
      macchinette maritozzo mentine merenda merendina noccioline pastarelle
      paste pasticcini pasticciotti pasticciotto pastiera patatine salatini
      schiacciatina sfogliatella sfogliatelle spuntino strudel tarallo
      tiramisu torta zeppole zucchero_filato`,
    drinks: `
      acqua_tonica amaro ape aperitivo aperol aranciata barolo bevuta bevute
      bianchino bibita birra birre birretta bollicine bottiglietta calice
      campari chianti chinotto cicchetti crodino digestivo drink estathe
      franciacorta gassosa gin_tonic gottino grappa hugo lambrusco limoncello
      media_chiara mezzo_litro_di_vino mirto nebbiolo ombra pinta pinte pirlo
      prosecchino quartino rosso_della_casa sambuca shottini spremuta spumante
      succo tajut te_freddo the_freddo vermentino vino`,
    food: `cibo mangiare`,
  },
  shop: {
    groceries: `
      caseificio crocchette discount fornaio forno frantoio fruttivendolo
      gastronomia macellaio macelleria mercato ortofrutta panetteria
      panettiere panificio pescheria salumeria salumiere super supermercato`,
    coffee: `bar caffetteria macchinetta`,
    snacks: `gelateria pasticceria`,
    drinks: `birreria cantina enoteca`,
  },
};
