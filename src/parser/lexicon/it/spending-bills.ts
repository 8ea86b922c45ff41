import type {Vocabulary} from '../vocabulary';

export const SPENDING_BILLS: Vocabulary = {
  expense: {
    electricity: `corrente elettricita energia luce`,
    heating: `
      bolletta_(del_metano|metano) bombola gas
      gasolio_(da_riscaldamento|riscaldamento) legna pellet riscaldamento
      teleriscaldamento`,
    water: `acquedotto bolletta_(acqua|dell_acqua) fognatura`,
    phone: `
      bolletta_(telefono|del_telefono) credito_telefonico giga ricarica
      ricarica_(cellulare|telefono) ricarica_telefonica sim
      telefono_(di_casa|fisso)`,
    internet: `adsl fibra internet wifi`,
    insurance: `assicurazione polizza`,
    fees: `
      canone_(conto|del_conto|carta) commissione commissioni interessi_passivi
      spese_bancarie`,
    bills: `
      abbonamento_(tv|sky|internet|telefonico) allarme canone_rai
      cessione_del_quinto conguaglio finanziamento immondizia luce_e_gas
      pay_tv rata_(prestito|finanziamento) rid rifiuti utenze vigilanza`,
    taxes: `
      acconto_(irpef|iva|imu) addizionale bolli canone_unico carta_d_identita
      cartella cedolare_secca cittadinanza concessione_cimiteriale consolato
      consorzio_di_bonifica contributi contributo_unificato
      diritti_di_cancelleria diritti_di_segreteria dogana f_24 fototessere
      gestione_separata imposta imposta_di_bollo imposta_di_registro imu irap
      ires irpef iva lampada_votiva loculo luce_votiva marca_da_bollo
      marche_da_bollo notaio passo_carrabile permesso_di_soggiorno
      registrazione_contratto rinnovo_(passaporto|permesso|carta_d_identita)
      rottamazione successione tari tassa tasse tosap`,
    fines: `
      autovelox contravvenzione divieto_di_sosta multa sanzione verbale_vigili
      ztl`,
    other: `avvocato fondo_pensione funerale`,
  },
  shop: {
    bills: `abbonamento acqua bolletta bollettino`,
    other: `mancia`,
  },
};
