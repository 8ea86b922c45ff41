import type {Vocabulary} from '../vocabulary';

export const SPENDING_FOOD: Vocabulary = {
  expense: {
    groceries: `
      acciuga acciughe aceto acqua_frizzante acqua_minerale acqua_naturale
      affettati aglio agnello agnolotti albicocca albicocche albumi alette
      alici alimentari amaretti anacardi ananas anguria arachidi aragosta
      arancia aringhe arista arrosto asiago asparagi avena avocado baccala
      baccelli banane barbabietole basilico bastoncini_di_pesce besciamella
      bietole biscotti biscottini biscotto bistecca bistecche bollito borlotti
      bottarga braciole branzino bresaola broccoletti broccoli brodo bucatini
      budino bufala burrata burro bustine_di_te cacao cacciatorino cachi
      caciocavallo caciotta caffe_macinato calamari calamaro camomilla
      cannella canocchie capesante capocollo capperi cappone capretto caprino
      capsule carbonella carciofini carciofo carne carne_trita carota carote
      cassa_d_acqua casse_d_acqua castagnaccio castagne catalogna cavolfiore
      cavolini cavolo ceci cedro cereali cetrioli cetriolo champignon cialde
      cibarie cicerchie cicoria ciliegia ciliegie cime_di_rapa cipolla cipolle
      cipollotti clementine cocomero colomba companatico confettura conserve
      coscette cosciotto costine cotechino cotolette cous_cous cozze cracker
      crauti crema_spalmabile crescenza crostini cruschi culatello curcuma
      dadi_da_brodo datteri dolcificante emmental erbette fagiano fagioli
      fagiolini faraona fardello_d_acqua farina farro fave fecola fegatini
      fesa fetta_biscottata fette_biscottate fettina fettine fettuccine fichi
      fichi_d_india fico filetto filone finocchio fiocchi_di_latte fiordilatte
      fontina formaggella formaggini formaggino formaggio fragola fragole
      friarielli frise frollini frutta funghi fusilli gallette gamberetti
      gamberi gnocchi gorgonzola grana grana_padano granchio grissini gruviera
      guanciale indivia infusi insalata involtini kiwi lamponi lardo latte
      latte_di_(soia|mandorla|avena) latticini lattuga legumi lenticchie
      lievito lievito_madre limone limoni linguine lombata lombo lonza
      luganega luganighe luganighetta maccheroni macinato maiale maionese mais
      mandaranci mandarino mandorle manzo margarina marmellata mascarpone
      mazzancolle mela melagrana melanzana melanzane mele melone menta
      merendine merluzzo michetta michette miele minestrone mirtilli mirtillo
      mortadella moscardini mostarda nasello nduja nespole nettarine
      nocciolata nocciole noce_moscata noci olio_di_semi olive orata
      orecchiette origano ortaggi ortolano orzo_perlato ossibuchi ossobuco
      paccheri pagnotta pan_bauletto pancarre pancetta pandoro pane
      pane_integrale panettone pangasio pangoccioli pangrattato panna papaia
      pappardelle parmigiano pasta_fresca pasta_sfoglia pastasciutta patata
      patate pecorino pelati penne pepe peperoncino peperone peperoni pera
      pere pesca pesce pesce_spada pesche petto_di_pollo piadine pinoli
      piselli pistacchi platessa polenta pollo polpette polpo pomodori
      pomodori_secchi pomodorini pomodoro pompelmo porceddu porchetta porcini
      porcino porri prezzemolo primo_sale prosciutto prosciutto_(cotto|crudo)
      provola provolone provviste prugne puntarelle radicchio ragu ravanelli
      ravioli ribes ricciarelli ricotta riempito_il_frigo rigatoni riso
      robiola rosette rosmarino rucola salame salamelle salamino sale salmone
      salsicce salsiccia salsicciotti salumi salvia sambuco sardine savoiardi
      scalogno scamorza scampi scarola scatolame scorte sedano seitan semola
      senape seppie sgombro sofficini sogliola songino soppressata sottaceti
      sottiletta sottilette sottoli sottolio sovracosce spaghetti speck spesa
      spesaccia spesuccia spezie spezzatino spiedini spigola spinaci
      stoccafisso stracchino strutto sugo surgelati surimi susine tacchino
      tagliatelle taleggio taralli tartufo telline tisane tomini tomino tonno
      tonno_in_scatola topinambur tortellini tortelloni totani trentingrana
      trippa trofie trota uova uovo uovo_di_pasqua uva uvetta valerianella
      vaniglia verdura verza vino_sfuso vitello viveri vongole wafer wurstel
      zafferano zampone zenzero zucca zucchero zucchina zucchine`,
    coffee: `
      bicerin caffe caffelatte caffettino capo_in_b cioccolata_calda
      colazioncina colazione crema_caffe crema_di_caffe deca decaffeinato
      ginseng latte_macchiato marocchino mocaccino orzo schiumato shakerato
      tisana`,
    restaurant: `
      abbuffata all_you_can_eat amatriciana antipasto aperi_cena apericena
      arancina arancine arancini arancino arrosticini bacaro bagna_cauda baita
      bettola bisteccheria bistrot bombette braceria braciolata brodetto
      bruschetta bruschette cacciucco cacio_e_pepe calzone canederli canederlo
      caponata cappelletti capricciosa cartoccio casoncelli cecina cena
      cena_fuori cene cenetta cenone cinese coperto cotoletta crescentina
      crescia crocche crotto culurgiones cuoppo diavola erbazzone etnico
      farinata fiorentina focacceria focaccia focaccina focaccine fonduta
      fraschetta frico friggitoria frittatina fritto fritto_misto frittura
      giapponese gnocco_fritto grigliata grotto hamburgeria hamburgerino
      indiano insalatona kebabbaro kebap lampredotto locanda malga mangiata
      mensa mensa_aziendale menu menu_del_giorno menu_fisso messicano
      olive_ascolane osmiza ostriche pane_ca_meusa panelle paninaro panineria
      panini panino paninoteca panozzo panuozzo panzerotto parmigiana
      pausa_pranzo piada piadina piadineria piatto_del_giorno pici pinsa piola
      pizza_fritta pizzata pizze pizzetta pizzicheria pizzoccheri poke_bowl
      pokeria polentata pollo_allo_spiedo pollo_arrosto porchettaro pranzetto
      pranzo pranzo_fuori primo_e_secondo puccia ristorante ristorantino
      rosticceria rustico_leccese sarde_in_saor scacciata schiacciata
      schiscetta seadas self_service sfincione sgabeo spaghettata spaghetteria
      stigghiola strangozzi suppli sushi_bar sushino tagliata tagliere taverna
      tavola_calda thailandese tigelle toast toastino tortelli tramezzini
      tramezzino trancio trattorie trattoriola trippaio`,
    takeaway: `asporto delivery domicilio pizza_a_domicilio`,
    snacks: `
      baba barretta bigne biscotteria bombolone bomboloni briochina brioscia
      caldarroste cannolo cantucci caramelle cassata cassatelle castagnole
      chiavetta_(macchinette|del_caffe) chiavetta_caffe ciambella cicche
      cioccolata cioccolatini cioccolato cono coppetta cornetti cornetto
      crespelle crostata distributore_(automatico|reparto) dolce dolcetto
      dolci fagottino frappe frittelle ghiacciolo gianduiotti gipfel
      gomme_da_masticare graffa granita grattachecca krapfen lecca_lecca
      liquirizia lupini macchinette maritozzo mentine merenda merendina
      meringhe nachos noccioline pastarelle paste pasticcini pasticcino
      pasticciotti pasticciotto pastiera patatine pop_corn praline saccottino
      salatini schiacciatina semifreddo sfogliatella sfogliatelle sfogliatina
      snackino sorbetto spuntino strudel tarallini tarallo
      tavoletta_di_cioccolato tiramisu torrone torta zeppola zeppole znuni
      zucchero_filato`,
    drinks: `
      acqua_e_menta acqua_tonica acquetta aglianico amaro ammazzacaffe
      analcolico ape aperitivo aperol aranciata barbaresco barbera barolo
      beveraggio bevuta bevute bianchino bibita birra birra_media birre
      birretta birrozza boccale bollicine bottiglietta bottiglione brunello
      calice campari cedrata chianti chinotto chupito cicchetti cicchetto
      consumazione crodino damigiana digestivo drink estathe falanghina
      franciacorta gassosa gazzosa gin_lemon gin_tonic ginlemon gottino grappa
      hugo lambrusco lattina limonata limoncello liquore media_chiara
      mezzo_litro_di_vino mirto montepulciano_d_abruzzo moscato nebbiolo
      nero_d_avola ombra passito pinta pinte pirlo prosecchino quartino radler
      rosso_della_casa rum_e_cola sambuca sanbitter sangiovese shottini
      spina_media spremuta spritzetto spritzino spriz sprizz spuma spumante
      succo tajut te_freddo the_freddo valpolicella verdicchio vermentino
      vermut vin_brule vinello vino vodka_lemon`,
    food: `cibo mangiare`,
  },
  shop: {
    groceries: `
      caseificio contadino coppa crocchette dado discount drogheria fornaio
      forno frantoio fruttarolo fruttivendolo gastronomia gruppo_d_acquisto
      ipermercato latteria macellaio macelleria mercato minimarket norcineria
      olio ortofrutta panetteria panettiere panificio passata pastificio
      pescheria pescivendolo polleria salumeria salumiere super supermercato
      verduraio verduriere`,
    coffee: `bar caffetteria macchinetta`,
    snacks: `
      chiosco cioccolateria cornetteria gelateria pasticceria yogurteria`,
    drinks: `birreria birrificio cantina chiringuito enoteca vineria`,
    restaurant: `agriturismo`,
  },
};
