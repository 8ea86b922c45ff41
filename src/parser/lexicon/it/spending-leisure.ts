import type {Vocabulary} from '../vocabulary';

export const SPENDING_LEISURE: Vocabulary = {
  expense: {
    events: `
      abbonamento_(teatro|stadio|cinema) acquapark acquario autoscontro balera
      balletto biennale biglietto_(cinema|teatro|concerto|museo|stadio)
      bioparco bowling cabaret cineforum cinema cinemino circo circolo
      concerto concertone curva derby discoteca escape_room evento festival
      fiera_del_libro gardaland giostre gonfiabili ingresso karaoke kart
      laser_game lettini lido lotteria luna_park minigolf mostra mostre musei
      museo musical ombrellone opera_lirica osservatorio paintball palazzetto
      parco_(acquatico|divertimenti|avventura) partita_allo_stadio
      pattinaggio_sul_ghiaccio pinacoteca planetario prevendita prosa rassegna
      sagra sala_giochi scavi sdraio serata_(disco|danzante) spettacolo
      spiaggia stabilimento stadio stagione_teatrale teatro tombola
      visita_guidata zoo biglietti_(concerto|teatro|stadio|cinema|museo)
      cinema_all_aperto festa_della_birra
      ingresso_(museo|discoteca|terme|parco) parco_faunistico`,
    sport: `
      abbonamento_(palestra|piscina|sci) bastoncini bollino_(cai|del_cai)
      borraccia_bici cai casco_bici
      corso_di_(nuoto|yoga|pilates|tennis|danza|ballo) costume_piscina cuffia
      cuffia_piscina elastici guantoni imbrago incordatura
      ingresso_(piscina|palestra) iscrizione_(gara|maratona)
      lezione_di_(tennis|padel|sci|yoga|pilates) maestro_di_sci maschera muta
      noleggio_(campo|bici) noleggio_sci occhialini palline pallone palloni
      parastinchi pattini pettorale pinne prenotazione_campo proteine
      quota_(calcetto|sociale|associativa) quota_campo racchetta ramponi
      scarpini skateboard skipass tappetino tavola_da_surf tessera_cai
      tesseramento affitto_campo
      campo_(da_padel|da_tennis|padel|tennis|calcetto)
      certificato_(agonistico|sportivo) ingressi_piscina mensile_palestra
      quota_(palestra|gara|torneo) skipass_giornaliero`,
    books: `
      corriere_della_sera cruciverba dizionario fumetto gazzetta giornale
      libri libro manga quotidiano repubblica rivista romanzo
      settimana_enigmistica settimanale tascabile vocabolario`,
    games: `
      bingo fantacalcio gioco_da_tavolo gratta_e_vinci lotto puzzle robux
      schedina scommessa skin slot superenalotto v_bucks videogioco`,
    hobbies: `
      acquerelli acrilici aghi album amplificatore ance bacchette binocolo
      bottoni canna_da_pesca cartoncini cavalletto cd cerniera chitarra colori
      colori_a_olio corde cotone creta dadi das disco esca esche
      ferri_da_maglia filati fili fisarmonica galleggianti gomitoli lana lenza
      licenza_di_pesca locomotiva macchina_da_cucire mattoncini merceria
      miniature modellino modellismo mulinello pastelli pedale pennello
      perline pianola plastico plettri ricamo rullino sacco_a_pelo scampoli
      spartiti spartito stampa_foto stoffa sviluppo_foto tela tele tempere
      tenda_da_campeggio tessuto ukulele uncinetto vagoni vinile violino`,
    leisure: `
      abbonamento_(rivista|giornale) biliardo
      gita_(sociale|parrocchiale|organizzata) kickstarter
      noleggio_(canoa|sup|pedalo) pedalo quota_gita
      tessera_(arci|circolo|pro_loco)`,
  },
  shop: {
    events: `biglietti biglietto`,
    sport: `calcetto campo palestra piscina tessera`,
    books: `edicola libreria`,
  },
};
