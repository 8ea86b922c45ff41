import type {Vocabulary} from '../vocabulary';

export const GOALS: Vocabulary = {
  intention: {
    6: `
      obiettivo obbiettivo obiettivi proposito propositi traguardo
      mi_sono_(prefisso|prefissa|prefissato|prefissata|ripromesso|ripromessa|promesso|promessa|imposto|imposta)
      mi_(propongo|impegno|riprometto|prefiggo) ho_intenzione intenzione_di
      intendo punto_a punto_ad miro_a il_mio_sogno il_sogno_mio sogno_di
      sogno_nel_cassetto ambizione sfida_personale challenge la_mia_meta
      mi_sono_(proposto|proposta|dato|data|deciso|decisa|giurato|impegnato|impegnata)
      mi_sono_(messo|messa)_in_testa ci_siamo_(ripromessi|promessi|prefissi)
      prometto giuro_che l_idea_e_(di|quella) il_piano_e la_meta lo_scopo
      aspiro_a ambisco puntiamo_a punto_(al|ai|alla)
      sono_(deciso|decisa|determinato|determinata|intenzionato|intenzionata)
      abbiamo_intenzione mio_desiderio il_sogno nuova_(abitudine|regola)
      fioretto mi_sfido ho_in_animo ho_in_mente_di ho_in_programma_di
      mi_riservo_di aspirazione mi_ripropongo`,
    5: `
      voglio vorrei vogliamo vorremmo desidero mi_piacerebbe spero_di conto_di
      ho_deciso_di d_ora_in_poi da_oggi_in_poi un_giorno_vorrei
      devo_(riuscire|smettere|dimagrire|perdere|imparare|risparmiare)
      cerchero_di provero_a sto_cercando_di mai_piu da_ora_in_(poi|avanti)
      d_ora_in_avanti da_adesso_in_poi
      voglia_di_(imparare|riprendere|cambiare) ci_piacerebbe speriamo_di
      sogniamo ci_tengo_a provo_a cerco_di
      devo_(assolutamente|tornare_a|ricominciare|riprendere|arrivare_a|scendere|iniziare_a|cominciare_a|ridurre|darmi)
      smettero imparero riusciro ce_la_devo_fare un_giorno_(voglio|andro|avro)
      prima_di_morire e_ora_di basta_con ho_deciso_che vorei vojo`,
    3: `promesso ci_provo ce_la_faro`,
    2: `prima_o_poi`,
  },
  goals: {
    2: `
      sfida abitudine migliorare raggiungere arrivare_a riuscire diventare
      ogni_giorno tutti_i_giorni almeno ridurre scendere_a tornare_a eliminare
      riprendere ricominciare costanza costante limitare dimezzare raddoppiare
      estinguere laurearmi`,
    3: `
      imparare smettere risparmiare perdere dimagrire accantonare
      mettere_(via|da_parte) entro_l_estate prima_dell_estate per_l_estate`,
    2.5: `basta`,
  },
  heading: {
    goals: `obiettivo goal target sfida proposito meta sogno`,
  },
  plain: `voglio_(bene|dire) vorrei_sapere ti_voglio le_voglio gli_voglio`,
};
