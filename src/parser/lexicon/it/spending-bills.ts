import type {Vocabulary} from '../vocabulary';

export const SPENDING_BILLS: Vocabulary = {
  expense: {
    electricity: `
      allacciamento allaccio azienda_elettrica contatore corrente elettricita
      energia luce voltura`,
    heating: `
      bolletta_(del_metano|metano) bombola bombolone_gpl cherosene
      eni_plenitude gas gasolio_(da_riscaldamento|riscaldamento)
      gasolio_(da|per_il)_riscaldamento legna legna_da_ardere nafta
      olio_combustibile pellet riscaldamento teleriscaldamento tronchetti`,
    water: `
      acqua_potabile acquedotto bolletta_(acqua|dell_acqua) depurazione
      fognatura idrico`,
    phone: `
      bolletta_(telefono|del_telefono) credito_telefonico giga natel
      piano_tariffario ricarica ricarica_(cellulare|telefono)
      ricarica_telefonica ricaricabile sim telefonia telefono_(di_casa|fisso)`,
    internet: `adsl banda_larga fibra internet wifi`,
    insurance: `
      assicurazione economia_domestica polizza premio_assicurativo
      rc_capofamiglia rc_privata`,
    fees: `
      canone_(conto|del_conto|carta) canone_bancomat commissione commissioni
      interessi_di_mora interessi_passivi spese_bancarie spese_di_tenuta
      tenuta_conto`,
    bills: `
      abbonamento_(tv|sky|internet|telefonico) allarme canone_rai canone_tv
      cessione_del_quinto conguaglio estratto_conto_carta finanziamento
      immondizia luce_e_gas nettezza_urbana pay_tv
      rata_(prestito|finanziamento) rata_del_prestito rid rifiuti spazzatura
      tassa_sul_sacco utenze vigilanza`,
    taxes: `
      acconto_(irpef|iva|imu) addizionale anagrafe avs bolli canone_unico
      carta_d_identita cartella casellario catasto cedolare_secca cittadinanza
      concessione_cimiteriale consolato consorzio_di_bonifica contributi
      contributo_unificato dazi dazio diritti_di_cancelleria
      diritti_di_segreteria dogana erario esattoriale f_24 fisco fototessere
      gestione_separata imposta imposta_di_bollo imposta_di_registro imu irap
      ires irpef iva lampada_votiva loculo luce_votiva marca_bollo
      marca_da_bollo marche_da_bollo notaio oneri_di_urbanizzazione
      passo_carrabile permesso_di_soggiorno rateizzazione ravvedimento
      registrazione_contratto rinnovo_(passaporto|permesso|carta_d_identita)
      ritenuta_d_acconto rottamazione sdoganamento spid successione
      suolo_pubblico superbollo tari tasi tassa tassa_di_soggiorno tasse tosap
      tributi tributo valori_bollati visura voltura_catastale`,
    fines: `
      ammenda autovelox contravvenzione divieto_di_sosta eccesso_di_velocita
      multa rimozione_forzata sanzione sovrattassa verbale_vigili ztl`,
    other: `
      avvocatessa avvocato caf cremazione fondo_pensione funerale lapide
      marmista necrologio onoranze_funebri pompe_funebri raccomandata
      spese_legali`,
  },
  shop: {
    bills: `abbonamento acqua bolletta bollettino`,
    other: `mancia`,
  },
};
