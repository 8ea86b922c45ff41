import type {Vocabulary} from '../vocabulary';

export const NOTES: Vocabulary = {
  note: {
    6: `
      ricordami ricordarmi ricordarsi ricordati ricordare promemoria reminder
      non_dimenticare da_ricordare da_comprare lista_della_spesa lista_spesa
      cose_da_fare to_do to_buy idea_per idea_regalo idee_regalo appunti
      nota_bene da_non_dimenticare cose_da venuta_un_idea roba_da film_da
      libri_da posti_da domande_per segna_che segnati_che annota appuntati`,
    3: `
      idea idee password codice combinazione ricetta ingredienti consigliato
      consigliata
      da_(leggere|vedere|provare|recuperare|guardare|fare|prendere|portare)
      indirizzo numero_di targa orari apre chiude di_scorta parcheggiato
      parcheggiata contatore misure garanzia locker armadietto citazione frase
      proverbio occorrono occorre servono manca mancano si_trova si_trovano
      bidone differenziata curiosita infornare ce_l_ha lista
      da_(sentire|ascoltare|visitare|chiedere|controllare|cercare|restituire|sapere|tenere|segnare)
      e_finito sono_finite trucco dritta consiglio_di regola proporzione dosi
      procedimento impasto lievitare cuocere ammollo in_forno forno_a
      cucchiaio cucchiaino q_b numero_(del|dell|della) recapito
      codice_(fiscale|cliente|cancello) matricola numero_di_serie orario_di
      chiuso_il aperto_(il|dalle) giorno_di_chiusura riceve pressione_gomme
      misura_di taglia_di segnalibro titolo spunto pensiero aforisma
      detto_popolare motto
      si_(dice|scrive|chiama|pronuncia|pianta|piantano|potano|pota|semina|seminano|conserva|mette|usa|fa_con)
      vuol_dire sta_per allergic(o|a)_a preferisce la_prossima_volta
      per_la_prossima buono_a_sapersi tenere_a_mente tenere_presente da_notare
      in_cantina in_soffitta in_garage nel_cassetto nel_cruscotto
      sotto_il_vaso in_prestito da_consumare conviene pin ci_vuole ci_vogliono
      consigliati consigliate cassaforte c_e_da scorciatoia citato_da
      l_ho_lasciato l_ho_messo l_ho_messa le_ho_messe li_ho_messi coincidenza
      abbinamento acronimo annotare annotazione appuntare bigliettino
      calendario_raccolta checklist chiude_alle citofonare
      codice_(sconto|promo|postale|segreto|accesso) coordinate cottura
      credenziali definizione dimensioni elenco equivale etimologia
      giorni_di_apertura imei indicazioni infusione istruzioni lievitazione
      lista_(regali|libri|film|invitati)
      meglio_(usare|prendere|andare|evitare) memorizzare modo_di_dire
      non_(usare|mettere|mischiare|lasciare) nome_(del|della|utente)
      numero_(verde|di_telefono|di_pratica|cliente) parola_(nuova|del_giorno)
      per_(togliere|pulire|eliminare|fare_il|arrivare) pronuncia
      raccolta_(carta|plastica|vetro|umido|differenziata) rimedio
      scadenza_(patente|passaporto|garanzia)
      si_(cuoce|cucina|lava|toglie|trova_a|parcheggia|entra|raccoglie|raccolgono|innaffia|annaffia|taglia|tiene)
      significato sinonimo spunti suggerimento tel telaio tempo_di_cottura
      trucchetto ubicazione
      va_(messo|messa|tenuto|tenuta|lavato|lavata|cotto|cotta|annaffiato|annaffiata|potato)
      vanno_(messi|tenuti|lavati) voltaggio da_ricopiare
      dimenticato_(nel|in|sul) oggetti_smarriti`,
    2: `
      nota bisogna devo serve misura taglia chiave chiavi cassetto armadio
      scaffale prestato prestata significa parola link podcast scade rinnovare
      grammi umido plastica vetro autorizzazione chiuso aperto contatto
      telefono_di consiglia suggerito larghezza altezza profondita capienza
      orario documenti ricevuta scontrino cartellina scatola ripiano mensola
      lucchetto alternativa autore avviso importante metodo modello marca
      posizione preparazione riferimento segreto utile frequenza cognome
      formula`,
    1: `magari biblioteca wifi colore`,
  },
  heading: {
    note: `
      nota note idea idee appunto appunti promemoria memo lista citazione
      ricetta consiglio pensiero domanda finiti finito finita finite`,
  },
  task: `
    comprare prendere chiamare richiamare telefonare scrivere prenotare
    ritirare portare restituire rinnovare disdire controllare chiedere dire
    mandare inviare spedire ordinare stampare sistemare pulire lavare
    annaffiare cambiare cercare leggere guardare provare fare mettere buttare
    scongelare firmare compilare rispondere confermare avvisare aggiornare
    scaricare compra chiama prenota porta ritira controlla prendi riparare
    cucire stirare innaffiare rinvasare potare sbrinare congelare misurare
    confrontare informarsi informarmi sentire invitare ringraziare incartare
    chiudere spegnere accendere installare fotocopiare scansionare vendere
    regalare riportare riconsegnare ricaricare disdici manda chiedi cerca`,
};
