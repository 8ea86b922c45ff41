import type {Vocabulary} from '../vocabulary';

export const NOTES: Vocabulary = {
  declares: {
    life: `vita`,
    money: `denaro soldi`,
    note: `nota note`,
    training: `allenamento`,
    goals: `obiettivi obiettivo`,
    work: `lavoro`,
    health: `salute`,
  },
  heading: {
    goals: `basta goal meta obiettivo proposito sfida sogno target`,
    note: `
      appunti appunto citazione consiglio domanda finita finite finiti finito
      idea idee lista memo nota note pensiero promemoria ricetta`,
    work: `lavoro`,
    health: `salute`,
    training: `allenamento palestra`,
    life: `diario vita`,
    money: `soldi spesa_di`,
  },
  note: {
    1: `biblioteca colore magari wifi`,
    2: `
      alternativa altezza aperto armadio autore autorizzazione avviso bisogna
      capienza cartellina cassetto chiave chiavi chiuso cognome consiglia
      contatto devo documenti formula frequenza grammi importante larghezza
      link lucchetto marca mensola metodo misura modello nota orario parola
      plastica podcast posizione preparazione prestata prestato profondita
      ricevuta riferimento rinnovare ripiano scade scaffale scatola scontrino
      segreto serve significa suggerito taglia telefono_di umido utile vetro`,
    3: `
      abbinamento acronimo aforisma allergic(o|a)_a ammollo annotare
      annotazione aperto_(il|dalle) appuntare apre armadietto bidone
      bigliettino buono_a_sapersi c_e_da calendario_raccolta cassaforte
      ce_l_ha checklist chiude chiude_alle chiuso_il ci_vogliono ci_vuole
      citato_da citazione citofonare codice codice_(fiscale|cliente|cancello)
      codice_(sconto|promo|postale|segreto|accesso) coincidenza combinazione
      consigliata consigliate consigliati consigliato consiglio_di contatore
      conviene coordinate cottura credenziali cucchiaino cucchiaio cuocere
      curiosita
      da_(leggere|vedere|provare|recuperare|guardare|fare|prendere|portare)
      da_(sentire|ascoltare|visitare|chiedere|controllare|cercare|restituire|sapere|tenere|segnare)
      da_consumare da_notare da_ricopiare definizione detto_popolare di_scorta
      differenziata dimensioni dimenticato_(nel|in|sul) dosi dritta e_finito
      elenco equivale etimologia forno_a frase garanzia giorni_di_apertura
      giorno_di_chiusura idea idee imei impasto in_cantina in_forno in_garage
      in_prestito in_soffitta indicazioni indirizzo infornare infusione
      ingredienti istruzioni l_ho_lasciato l_ho_messa l_ho_messo
      la_prossima_volta le_ho_messe li_ho_messi lievitare lievitazione lista
      lista_(regali|libri|film|invitati) locker manca mancano matricola
      meglio_(usare|prendere|andare|evitare) memorizzare misura_di misure
      modo_di_dire motto nel_cassetto nel_cruscotto nome_(del|della|utente)
      non_(usare|mettere|mischiare|lasciare) numero_(del|dell|della)
      numero_(verde|di_telefono|di_pratica|cliente) numero_di numero_di_serie
      occorre occorrono oggetti_smarriti orari orario_di parcheggiata
      parcheggiato parola_(nuova|del_giorno) password pensiero
      per_(togliere|pulire|eliminare|fare_il|arrivare) per_la_prossima pin
      preferisce pressione_gomme procedimento pronuncia proporzione proverbio
      q_b raccolta_(carta|plastica|vetro|umido|differenziata) recapito regola
      ricetta riceve rimedio scadenza_(patente|passaporto|garanzia)
      scorciatoia segnalibro servono
      si_(cuoce|cucina|lava|toglie|trova_a|parcheggia|entra|raccoglie|raccolgono|innaffia|annaffia|taglia|tiene)
      si_(dice|scrive|chiama|pronuncia|pianta|piantano|potano|pota|semina|seminano|conserva|mette|usa|fa_con)
      si_trova si_trovano significato sinonimo sono_finite sotto_il_vaso
      spunti spunto sta_per suggerimento taglia_di targa tel telaio
      tempo_di_cottura tenere_a_mente tenere_presente titolo trucchetto trucco
      ubicazione
      va_(messo|messa|tenuto|tenuta|lavato|lavata|cotto|cotta|annaffiato|annaffiata|potato)
      vanno_(messi|tenuti|lavati) voltaggio vuol_dire`,
    6: `
      annota appuntati appunti cose_da cose_da_fare da_comprare
      da_non_dimenticare da_ricordare domande_per film_da idea_per idea_regalo
      idee_regalo libri_da lista_della_spesa lista_spesa non_dimenticare
      nota_bene posti_da promemoria reminder ricordami ricordare ricordarmi
      ricordarsi ricordati roba_da segna_che segnati_che to_buy to_do
      venuta_un_idea`,
  },
  task: `
    accendere aggiornare annaffiare avvisare buttare cambiare cerca cercare
    chiama chiamare chiedere chiedi chiudere compilare compra comprare
    confermare confrontare congelare controlla controllare cucire dire disdici
    disdire fare firmare fotocopiare guardare incartare informarmi informarsi
    innaffiare installare inviare invitare lavare leggere manda mandare
    mettere misurare ordinare porta portare potare prendere prendi prenota
    prenotare provare pulire regalare restituire ricaricare richiamare
    riconsegnare ringraziare rinnovare rinvasare riparare riportare rispondere
    ritira ritirare sbrinare scansionare scaricare scongelare scrivere sentire
    sistemare spedire spegnere stampare stirare telefonare vendere`,
};
