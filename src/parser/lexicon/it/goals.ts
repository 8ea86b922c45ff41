import type {Vocabulary} from '../vocabulary';

export const GOALS: Vocabulary = {
  intention: {
    6: `
      obiettivo obbiettivo obiettivi proposito propositi traguardo
      mi_sono_(prefisso|prefissa|prefissato|prefissata|ripromesso|ripromessa|promesso|promessa|imposto|imposta)
      mi_(propongo|impegno|riprometto|prefiggo) ho_intenzione intenzione_di
      intendo punto_a punto_ad miro_a il_mio_sogno il_sogno_mio sogno_di
      sogno_nel_cassetto ambizione sfida_personale challenge la_mia_meta`,
    5: `
      voglio vorrei vogliamo vorremmo desidero mi_piacerebbe spero_di conto_di
      ho_deciso_di d_ora_in_poi da_oggi_in_poi prima_o_poi un_giorno_vorrei
      devo_(riuscire|smettere|dimagrire|perdere|imparare|risparmiare)
      cerchero_di provero_a sto_cercando_di mai_piu`,
  },
  goals: {
    2: `
      sfida abitudine smettere imparare risparmiare accantonare
      mettere_(via|da_parte) perdere dimagrire migliorare raggiungere
      arrivare_a riuscire diventare ogni_giorno tutti_i_giorni quest_anno
      a_settimana al_mese almeno basta ridurre`,
  },
  heading: {
    goals: `obiettivo goal target sfida proposito meta sogno`,
  },
};
