import type {Vocabulary} from '../vocabulary';

export const GOALS: Vocabulary = {
  intention: {
    2: `prima_o_poi`,
    3: `ce_la_faro ci_provo promesso`,
    5: `
      basta_con ce_la_devo_fare cerchero_di cerco_di ci_piacerebbe ci_tengo_a
      d_ora_in_avanti d_ora_in_poi da_adesso_in_poi da_oggi_in_poi
      da_ora_in_(poi|avanti) desidero
      devo_(assolutamente|tornare_a|ricominciare|riprendere|arrivare_a|scendere|iniziare_a|cominciare_a|ridurre|darmi)
      devo_(riuscire|smettere|dimagrire|perdere|imparare|risparmiare) e_ora_di
      ho_deciso_che ho_deciso_di imparero mai_piu mi_piacerebbe
      prima_di_morire provero_a provo_a riusciro smettero sogniamo speriamo_di
      spero_di sto_cercando_di un_giorno_(voglio|andro|avro) un_giorno_vorrei
      voglia_di_(imparare|riprendere|cambiare) vogliamo voglio vojo vorei
      vorrei vorremmo avrei_voglia_di ci_terrei_a
      conto_di_(arrivare|finire|riuscire|mettere|risparmiare) devo_farcela
      mi_sono_detto_basta mi_sono_detta_basta
      provare_a_(smettere|perdere|risparmiare)
      sarebbe_bello_(riuscire|imparare) vorrei_tanto`,
    6: `
      abbiamo_intenzione ambisco ambizione aspirazione aspiro_a challenge
      ci_siamo_(ripromessi|promessi|prefissi) fioretto giuro_che ho_in_animo
      ho_in_mente_di ho_in_programma_di ho_intenzione il_mio_sogno il_piano_e
      il_sogno il_sogno_mio intendo intenzione_di l_idea_e_(di|quella) la_meta
      la_mia_meta lo_scopo mi_(propongo|impegno|riprometto|prefiggo)
      mi_ripropongo mi_riservo_di mi_sfido mi_sono_(messo|messa)_in_testa
      mi_sono_(prefisso|prefissa|prefissato|prefissata|ripromesso|ripromessa|promesso|promessa|imposto|imposta)
      mi_sono_(proposto|proposta|dato|data|deciso|decisa|giurato|impegnato|impegnata)
      mio_desiderio miro_a nuova_(abitudine|regola) obbiettivo obiettivi
      obiettivo prometto propositi proposito puntiamo_a punto_(al|ai|alla)
      punto_a punto_ad sfida_personale sogno_di sogno_nel_cassetto
      sono_(deciso|decisa|determinato|determinata|intenzionato|intenzionata)
      traguardo`,
  },
  goals: {
    1: `basta`,
    2: `
      abitudine arrivare_a costante costanza dimezzare diventare eliminare
      estinguere laurearmi limitare migliorare ogni_giorno raddoppiare
      raggiungere ricominciare ridurre riprendere riuscire scendere_a sfida
      tornare_a tutti_i_giorni`,
    3: `
      accantonare dimagrire entro_l_estate imparare mettere_(via|da_parte)
      per_l_estate perdere prima_dell_estate risparmiare smettere`,
  },
};
