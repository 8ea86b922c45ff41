import type {Vocabulary} from '../vocabulary';

export const THINGS: Vocabulary = {
  expense: {
    household: `
      accendigas alcol_denaturato apriscatole asse_da_stiro bacinella
      barattoli bicarbonato bilancia_da_cucina caraffa carta_casa
      carta_stagnola cavatappi cestino coltello contenitori coperchio
      detersivo_piatti disinfettante forchette frusta grattugia
      guanti_di_gomma imbuto lavapavimenti macchina_del_caffe mestolo mollette
      naftalina paletta panni pattumiera pelapatate pentola_a_pressione
      piano_cottura piastra pirofila portasapone presine profumatore rotoloni
      sacchetti_gelo scolapasta scolapiatti scopino secchiello smacchiatore
      spazzolone spremiagrumi strofinacci stuzzicadenti tappetino_bagno tazza
      tazzine teglia tenda_doccia thermos tovagliette vassoio zampironi
      congelatore freezer cappa federe coprimaterasso copriletto
      termoventilatore purificatore`,
    furniture: `
      amaca appendiabiti attaccapanni brandina cameretta cassapanca comodini
      consolle divano_letto materassino mobiletto pouf scaffalatura scarpiera
      sedie sedia_da_ufficio tavolino testiera vetrinetta abat_jour applique
      plafoniera`,
    repairs: `
      antenna autoclave avvolgibile bollino_caldaia cancello controllo_fumi
      cornicione cucina_a_gas doccino idropittura impermeabilizzazione
      lavandino maniglia manutenzione_caldaia miscelatore muffa perdita
      pozzo_nero revisione_caldaia saracinesca sciacquone serranda
      spazzacamini termostato tinteggiatura wc`,
    garden: `
      bonsai cactus ciclamini corteccia decespugliamento edera fertilizzante
      gelsomino innaffiatoio irrigatore lavanda lumachicida oleandro ortensia
      ortensie pacciamatura petunie piante_grasse potatura_siepe primule
      sottovasi talee tubo_da_giardino viole`,
    clothes: `
      abitino anfibi ballerine bandana basco berretta bomber borsone bretelle
      calzamaglia calzettoni camicia_da_notte canotta cappellino cerchietto
      ciondolo coprispalle costume_da_bagno decollete dolcevita doposci
      espadrillas felpe fermaglio giacca_a_vento giubbino gonnellino
      grembiulino guantini impermeabili lacci lupetto maglioncino mantella
      montone mutandine occhiali_sole palto papillon pareo pelliccia salopette
      scaldacollo scialle soprabito sottoveste spilla stringhe tailleur tacchi
      tracolla trench tutina zainetto zeppe`,
    electronics: `
      altoparlante antenna_tv batteria_(telefono|cellulare|pc) cartuccia
      caricabatteria casse cavo_(usb|hdmi|di_ricarica) chiavetta_usb custodia
      dashcam disco_esterno e_book_reader fotocamere giradischi hdmi
      navigatore notebook obiettivo_fotografico ram
      riparazione_(telefono|cellulare|pc|schermo) scanner smart_tv soundbar
      ssd stereo supporto_telefono tappetino_mouse telecamera telefonino
      videocamera webcam`,
    vehicle: `
      additivo alternatore ammortizzatore autoricambi bauletto
      bollo_(auto|moto) cambio_gomme catena cerchi cinghia_di_distribuzione
      climatizzatore_auto dischi_freno fanale filtro_(olio|aria)
      gomme_(invernali|estive|termiche) lampadina_auto lavavetri
      motorino_di_avviamento olio_motore paraurti pneumatico pompa_bici
      portapacchi radiatore_auto revisione_(auto|moto)
      ricarica_(clima|aria_condizionata) ruota sella soccorso_stradale
      specchietto spazzole tappetini`,
    sport: `
      abbonamento_(palestra|piscina|sci) bastoncini borraccia_bici casco_bici
      corso_di_(nuoto|yoga|pilates|tennis|danza|ballo) costume_piscina
      cuffia_piscina guantoni imbrago ingresso_(piscina|palestra)
      lezione_di_(tennis|padel|sci|yoga|pilates) maschera
      noleggio_(campo|bici) pallone palloni parastinchi pattini pinne
      prenotazione_campo proteine quota_(calcetto|sociale|associativa) ramponi
      scarpini skateboard tavola_da_surf tessera_cai`,
    hobbies: `
      acrilici aghi album bottoni cartoncini cavalletto cerniera colori_a_olio
      cotone das esca fisarmonica fili galleggianti macchina_da_cucire
      mattoncini modellino pastelli pennello pianola ricamo sacco_a_pelo
      scampoli sviluppo_foto tela tempere tenda_da_campeggio tessuto ukulele
      stampa_foto`,
    events: `
      abbonamento_(teatro|stadio|cinema) acquapark autoscontro balera biennale
      biglietto_(cinema|teatro|concerto|museo|stadio) bioparco cinemino
      concertone derby evento fiera_del_libro gonfiabili kart laser_game
      minigolf mostre musei musical osservatorio paintball palazzetto
      pattinaggio_sul_ghiaccio pinacoteca rassegna serata_(disco|danzante)`,
    toys: `
      bambolotto barbie biglie cavallo_a_dondolo dinosauro gioco_in_scatola
      macchinine orsacchiotto palloncini pupazzo secchiello_e_paletta sonaglio
      triciclo`,
    school: `
      atlante compasso contributo_volontario copertine corso_di_laurea
      eserciziario gita iscrizione_(scuola|universita|esame|asilo)
      libri_universitari materiale_scolastico pulmino quaderno quadernoni
      raccoglitore righello squadrette tassa_(d_esame|di_iscrizione|regionale)
      temperino`,
    pets: `
      antizecche bocconcini ciotola collare_antipulci croccanti gabbia
      gabbietta museruola sabbietta sacchettini toelettatore
      vaccino_(cane|gatto|del_cane|del_gatto)`,
    health: `
      acqua_ossigenata benda busto_ortopedico cavigliera collare_cervicale
      cuscino_(lombare|cervicale|ortopedico) deambulatore fascia_lombare
      ginocchiera lacrime_artificiali lancette mascherine
      occhiali_da_(vista|lettura) pannoloni saturimetro sfigmomanometro
      siringhe soluzione_fisiologica`,
    beauty: `
      acqua_micellare antirughe autoabbronzante baffetti blush burrocacao
      contorno_occhi crema_(corpo|idratante|antirughe) depilazione eyeliner
      fard gel_unghie laminazione limetta lucidalabbra maschera_(viso|capelli)
      matita_occhi olio_corpo ombretto phon piastra_capelli pinzette refill
      ricostruzione_unghie scrub solarium spazzola tonico trattamento_viso
      trucco`,
    travel: `
      assicurazione_viaggio autonoleggio bagaglio_(a_mano|in_stiva)
      deposito_bagagli escursione_in_barca gita_in_barca imposta_di_soggiorno
      nave noleggio_(auto|macchina|scooter) parcheggio_aeroporto sim_estera
      tour traghetti trasferimento_aeroporto villaggio`,
    bills: `
      abbonamento_(tv|sky|internet|telefonico) allarme cessione_del_quinto
      conguaglio immondizia luce_e_gas rid rifiuti vigilanza`,
    presents: `
      bomboniere cesto_natalizio confetti corona_di_fiori dono doni fioraio
      fiorista mazzo_di_fiori mimosa mimose strenna`,
    charity: `
      avis banco_alimentare canile
      contributo_(al|alla)_(comitato|parrocchia|festa) gattile missionari
      oblazione offertorio pro_loco protezione_civile senzatetto terremotati
      unicef`,
    family: `
      babysitting colonia grest latte_artificiale omogeneizzato pannolino
      scuola_calcio seggiolino_auto tiralatte sdraietta`,
    snacks: `cassata pastiera zeppole frittelle`,
    restaurant: `piola bagna_cauda fraschetta bacaro`,
    drinks: `pinta pinte`,
    petfood: `sacco_di_crocchette`,
  },
  destined: {
    courses: `lezioni corso corsi`,
  },
  shop: {
    lodging: `notti`,
  },
};
