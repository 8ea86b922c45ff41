import type {Vocabulary} from '../vocabulary';

export const SPENDING_LEISURE: Vocabulary = {
  expense: {
    events: `
      abbonamento_(teatro|stadio|cinema) acquapark acquario aquafan
      arena_estiva audioguida autoscontro balera balletto biennale
      biglietti_(concerto|teatro|stadio|cinema|museo)
      biglietto_(cinema|teatro|concerto|museo|stadio) biliardino bioparco
      bowling cabaret calcio_balilla cine cineforum cinema cinema_all_aperto
      cinemino cinepanettone circo circolo concerto concertone curva derby
      discoteca dj_set escape_room evento fattoria_didattica festa_della_birra
      festival fiera_del_libro gardaland giostra giostre gonfiabili gradinata
      guardaroba ingresso ingresso_(museo|discoteca|terme|parco) karaoke kart
      laser_game leolandia lettini lido loggione lotteria lucca_comics
      luna_park lunapark minigolf mirabilandia mostra mostre multisala musei
      museo musical ombrellone opera_lirica osservatorio paintball palazzetto
      parco_(acquatico|divertimenti|avventura) parco_faunistico parco_giochi
      partita_allo_stadio pattinaggio_sul_ghiaccio pesca_di_beneficenza
      pinacoteca pista_di_pattinaggio planetario prevendita prosa rassegna
      ruota_panoramica sagra sala_giochi scavi sdraio serata_(disco|danzante)
      spettacolo spiaggia stabilimento stadio stagione_teatrale teatro tombola
      trenino_turistico tribuna uffizi veglione visita_guidata zoo zoomarine`,
    sport: `
      abbonamento_(palestra|piscina|sci) affitto_campo bastoncini
      bollino_(cai|del_cai) borraccia_bici cai
      campo_(da_padel|da_tennis|padel|tennis|calcetto) cardiofrequenzimetro
      casco_bici circolo_tennis corda_arrampicata
      corso_di_(nuoto|yoga|pilates|tennis|danza|ballo) costume_piscina cuffia
      cuffia_piscina elastici guantoni imbrago incordatura ingressi_piscina
      ingresso_(piscina|palestra) iscrizione_(gara|alla_gara)
      iscrizione_(gara|maratona) kimono
      lezione_di_(tennis|padel|sci|yoga|pilates) maestro_di_sci
      maestro_di_tennis magnesite maschera mensile_palestra moschettoni muta
      noleggio_(campo|bici) noleggio_sci occhialini ormeggio pala_padel
      palline pallone palloni paradenti parastinchi pattini pettorale pinne
      prenotazione_campo proteine quota_(calcetto|sociale|associativa)
      quota_(palestra|gara|torneo) quota_campo racchetta ramponi
      scarpette_arrampicata scarpini scarponi_da_sci sciolina skateboard
      skipass skipass_giornaliero societa_sportiva stagionale tappetino
      tavola_da_surf tessera_cai tesseramento`,
    books: `
      audiolibro corriere_della_sera cruciverba dizionario dylan_dog e_book
      enciclopedia enigmistica fumetteria fumetto gazzetta giornale libri
      libro manga periodico quotidiano ricettario rivista romanzo
      settimana_enigmistica tascabile topolino vocabolario`,
    games: `
      bingo bolletta_calcio bustine_pokemon carte_da_gioco carte_pokemon
      dieci_e_lotto eurojackpot fantacalcio gioco_da_tavolo gioco_di_societa
      gratta_e_vinci gratta_vinci grattaevinci lotto puzzle robux schedina
      scommessa skin slot superenalotto swisslos totocalcio v_bucks videogame
      videogioco videopoker`,
    hobbies: `
      accordatore accordatura acquerelli acrilici aghi album ami_da_pesca
      amplificatore ance argilla bacchette basso_elettrico bigattini binocolo
      bottoni canna_da_pesca carboncino cartamodello cartoncini cavalletto cd
      cerniera chitarra clarinetto colori colori_a_olio corde cotone creta
      dadi das decoupage disco esca esche ferri_da_maglia filamento filati
      fili fisarmonica flauto fodera galleggianti gomitoli imbottitura lana
      leggio lenza licenza_di_caccia licenza_di_pesca liutaio locomotiva
      macchina_da_cucire matite_colorate mattoncini merceria metronomo
      miniature modellino modellismo mulinello pastelli pastura pedale
      pennello perline pianoforte pianola plastico plettri punto_croce ricamo
      rullino sacco_a_pelo sassofono scampoli spartiti spartito stampa_foto
      stoffa sviluppo_foto tastiera_musicale tela tele telescopio tempere
      tenda_da_campeggio tesserino_funghi tesserino_venatorio tessuto ukulele
      uncinetto vagoni vinile violino`,
    leisure: `
      abbonamento_(rivista|giornale) biliardo bocciofila centro_anziani
      dopolavoro gita_(sociale|parrocchiale|organizzata) kickstarter narghile
      noleggio_(canoa|sup|pedalo) pedalo quota_gita
      tessera_(arci|circolo|pro_loco)`,
  },
  shop: {
    events: `biglietti biglietto`,
    sport: `calcetto campo palestra piscina tessera`,
    books: `edicola libraio libreria repubblica settimanale`,
  },
};
