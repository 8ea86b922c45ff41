import type {Vocabulary} from '../vocabulary';

export const SPENDING_FAMILY: Vocabulary = {
  expense: {
    courses: `
      autoscuola certificazione conservatorio corsi corso
      corso_(online|di_inglese|di_cucina|di_fotografia|di_lingua)
      esame_(patente|di_guida) foglio_rosa guide italki
      lezione_di_(piano|chitarra|guida|inglese) lezioni_private master
      ripetizioni scuola_di_(musica|danza|lingue) scuola_guida`,
    school: `
      astuccio atlante buoni_mensa compasso contributo_scolastico
      contributo_volontario copertine copisteria corso_di_laurea
      diario_scolastico dispense eserciziario evidenziatori fondo_cassa
      fotocopie gita gita_scolastica grembiule immatricolazione
      iscrizione_(scuola|universita|esame|asilo)
      libri_(di_scuola|scolastici|delle_medie) libri_universitari
      libro_di_testo manuale materiale_scolastico matite
      mensa_(scolastica|scuola|dei_bambini|dei_bimbi|bimbi|bambini) pennarelli
      pulmino quaderni quaderno quadernoni raccoglitore retta righello
      rilegatura scuolabus squadrette stampa_tesi
      tassa_(d_esame|di_iscrizione|regionale) tassa_universitaria tasse_uni
      tasse_universitarie temperino unibo universita zaino_scuola`,
    childcare: `
      asilo baby_sitter babysitter centro_estivo doposcuola nido tata`,
    toys: `
      bambola bambolotto barbie biglie cavallo_a_dondolo costruzioni dinosauro
      figurine giocattoli giocattolo giochi giochino gioco_in_scatola lego
      macchinine orsacchiotto palloncini peluche pongo pupazzo
      secchiello_e_paletta sonaglio trenino triciclo`,
    family: `
      babysitting badante biberon body casa_di_riposo ciuccio colonia
      fasciatoio girello grest isofix latte_artificiale latte_in_polvere
      lettino mantenimento omogeneizzati omogeneizzato ovetto paghetta
      pannolini pannolino pappe passeggino rsa salviette scaldabiberon
      scuola_calcio sdraietta seggiolino seggiolino_auto seggiolone
      sterilizzatore tiralatte`,
    vet: `antiparassitario antipulci veterinaria veterinario`,
    petfood: `
      becchime cibo_(per_il|del|per)_(cane|gatto) croccantini
      crocchette_(per_il|per_la|del)_(cane|gatto|gatta)
      crocchette_(per|del)_(cane|gatto) sacco_di_crocchette scatolette
      umido_(gatto|cane)`,
    pets: `
      antizecche bocconcini ciotola collare collare_antipulci croccanti cuccia
      dog_sitter gabbia gabbietta guinzaglio lettiera maniscalco microchip
      museruola pensione_(cane|per_cani) pensione_(del|per_il)_(cane|gatto)
      pettorina sabbietta sacchettini sterilizzazione sverminazione tiragraffi
      toelettatore toelettatura trasportino
      vaccino_(cane|gatto|del_cane|del_gatto)`,
  },
  shop: {
    school: `cartoleria esame iscrizione lezione lezioni scuola`,
    family: `bambini bimbi western_union moneygram rimessa`,
    pets: `cane cani coniglio cucciolo gatta gatti gatto micio`,
  },
  destined: {
    pets: `
      cagnetta cagnolina cagnolino canarino cane cani cavallo coniglio criceto
      cucciolo galline gatta gatti gattina gattino gatto micia micio
      pappagallo tartaruga`,
    courses: `corsi corso lezioni`,
  },
};
