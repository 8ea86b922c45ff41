import type {Vocabulary} from '../vocabulary';

export const SPENDING_FAMILY: Vocabulary = {
  expense: {
    courses: `
      accademia autoscuola certificazione conservatorio corsi corso
      corso_(online|di_inglese|di_cucina|di_fotografia|di_lingua)
      esame_(patente|di_guida) esame_di_stato esame_di_teoria foglio_rosa
      guida_con_l_istruttore guide insegnante_privata italki
      lezione_di_(piano|chitarra|guida|inglese) lezione_privata
      lezioni_private maestro_di_musica master mba patente_nautica patentino
      ripetizioni scuola_di_(musica|danza|lingue) scuola_guida scuola_serale
      seminario test_d_ingresso tolc unitre universita_della_terza_eta webinar
      workshop`,
    school: `
      album_da_disegno antologia assicurazione_scolastica astuccio atlante
      buoni_mensa cancelleria_scuola cartelletta cartellina cassa_di_classe
      compasso contributo_scolastico contributo_volontario copertine
      copisteria corredo_scolastico corso_di_laurea diario_scolastico dispense
      dizionario eserciziario evidenziatori fondo_cassa foto_di_classe
      fotocopie gita gita_scolastica goniometro grembiule immatricolazione
      iscrizione_(scuola|universita|esame|asilo)
      libri_(di_scuola|scolastici|delle_medie) libri_di_testo libri_scuola
      libri_universitari libro_delle_vacanze libro_di_testo manuale
      materiale_scolastico matite
      mensa_(scolastica|scuola|dei_bambini|dei_bimbi|bimbi|bambini) pennarelli
      pergamena prescuola pulmino quaderni quaderno quadernoni raccoglitore
      refezione retta righello rilegatura sbobine scuolabus squadrette
      stampa_tesi sussidiario tassa_(d_esame|di_iscrizione|regionale)
      tassa_semestrale tassa_universitaria tasse_scolastiche tasse_uni
      tasse_universitarie temperino trasporto_scolastico unibo universita
      uscita_didattica viaggio_d_istruzione vocabolario zaino_scuola`,
    childcare: `
      asilo asilo_nido baby_parking baby_sitter babysitter bambinaia
      campo_estivo campus_estivo centri_estivi centro_estivo doposcuola kita
      ludoteca mamma_diurna nido ragazza_alla_pari scuola_dell_infanzia
      scuola_materna tagesmutter tata`,
    toys: `
      album_da_colorare altalena aquilone bambola bambolotto barbie
      bici_senza_pedali biglie bolle_di_sapone cavallo_a_dondolo costruzioni
      dido dinosauro figurine giocattoli giocattolo giochi giochino
      gioco_in_scatola lego macchinine orsacchiotto ovetto_kinder palloncini
      peluche piscinetta plastilina pongo pupazzo secchiello_e_paletta
      soldatini sonaglio sorpresine trenino triciclo trottola`,
    family: `
      animatore animatrice assistenza_domiciliare babysitting badante
      bavaglini bavaglino biberon bodini body box_bimbo carrozzina
      casa_anziani casa_di_riposo catechismo centro_diurno ciuccio colonia
      corredino culla fascia_porta_bebe fasciatoio girello grest isofix
      latte_artificiale latte_in_polvere lettino mantenimento
      marsupio_porta_bebe omogeneizzati omogeneizzato oratorio ovetto paghetta
      pannolini pannolino pappe paracapezzoli passeggino pastina premaman rsa
      salviette scaldabiberon scout scuola_calcio sdraietta seggiolino
      seggiolino_auto seggiolone sterilizzatore tettarelle tiralatte vasino`,
    vet: `
      antifilaria antiparassitario antipulci castrazione filaria pipette
      vermifugo veterinaria veterinario`,
    petfood: `
      becchime bustine_gatto cibo_(per_il|del|per)_(cane|gatto) cibo_cane
      cibo_gatti cibo_gatto croccantini
      crocchette_(per_il|per_la|del)_(cane|gatto|gatta)
      crocchette_(per|del)_(cane|gatto) erba_gatta fieno granaglie mangime
      pappa_cane pappa_gatto sacco_di_crocchette scatolette umido_(gatto|cane)`,
    pets: `
      addestratore antizecche bocconcini ciotola collare collare_antipulci
      croccanti cuccia dog_sitter educatore_cinofilo ferratura gabbia
      gabbietta gattaiola guinzaglio lettiera maniscalco microchip museruola
      negozio_di_animali pensione_(cane|per_cani)
      pensione_(del|per_il)_(cane|gatto) pettorina sabbietta sacchettini
      scuderizzazione sterilizzazione sverminazione terrario tiragraffi
      toeletta toelettatore toelettatura trasportino traversine
      vaccino_(cane|gatto|del_cane|del_gatto) voliera`,
  },
  shop: {
    school: `cartoleria esame iscrizione lezione lezioni scuola`,
    family: `bambini bimbi moneygram rimessa western_union`,
    pets: `cane cani coniglio cucciolo gatta gatti gatto micio`,
  },
  destined: {
    pets: `
      barboncino bassotto cagna cagnetta cagnolina cagnolino cagnolone
      canarino cane cani cavallo cavia cocorita coniglio criceto cucciolo
      furetto galline gatta gatti gattina gattino gatto meticcio micetta
      micetto micia micio pappagallo pesce_rosso pesci_rossi
      porcellino_d_india tartaruga`,
    courses: `corsi corso lezioni`,
    vet: `veterinaria veterinario`,
    family: `moneygram per_il_bebe per_il_bimbo per_la_bimba western_union`,
  },
};
