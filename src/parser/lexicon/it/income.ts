import type {Vocabulary} from '../vocabulary';

export const INCOME: Vocabulary = {
  income: {
    salary: `
      acconto_stipendio anticipo_stipendio arretrati_contratto
      arretrati_in_busta arretrati_stipendio assegno_di_ricerca
      borsa_di_dottorato buoni_pasto buonuscita busta_paga cassa_edile
      cedolino diaria emolumenti ferie_non_godute fringe_benefit fuori_busta
      indennita_di_turno indennita_festivi liquidazione mensilita mesata
      netto_in_busta noipa paga paga_mensile paga_settimanale quattordicesima
      quindicina retribuzione salario stip stipendi stipendio stipendo
      straordinari_pagati tfr tredicesima`,
    bonus: `
      bonus gratifica premio_(di_produzione|produzione|aziendale)
      premio_di_risultato premio_presenza premio_risultato`,
    tips: `mance`,
    pension: `
      accompagnamento ape_sociale arretrati assegni_familiari assegni_figli
      assegno_(di_inclusione|sociale|di_invalidita|di_maternita)
      assegno_di_accompagnamento assegno_familiare assegno_figli assegno_unico
      bonus_(asilo|affitto|psicologo) bonus_(nido|bebe) bonus_bollette
      bonus_mamme bonus_sociale carta_acquisti carta_dedicata
      cassa_integrazione cassa_pensione cig congedo
      contributo_(per_l_affitto|comunale|regionale) contributo_affitto
      dis_coll disoccupazione disoccupazione_agricola indennita
      indennita_di_(malattia|disoccupazione) invalidita invalidita_civile
      maternita naspi pensione pensione_minima prestazione_complementare
      prestazioni_complementari reddito_di_cittadinanza rendita_ai rendita_avs
      rendita_inail reversibilita social_card sussidio`,
    refund: `
      (mi_ha|mi_hanno)_(restituito|ridato|reso)
      (ottenut|avut|ripres)(o|i)_indietro accredito_730 caparra_indietro
      caparra_restituita cashback cauzione_restituita conguaglio_a_credito
      conguaglio_a_favore dato_indietro indennizzo liquidazione_sinistro
      mi_sono_ripres(o|a)_(i|gli) nota_di_credito reso retrocess(o|i)
      riaccreditat(o|i) riaccredito riavut(o|a|i|e) ridato_indietro rifus(o|i)
      rimborsat(o|a|i|e) rimborsi rimborsino rimborso rimborso_spese rimborzo
      risarcimento risarcita risarciti risarcito ristorno soldi_indietro
      stornato storni storno tornat(o|a|e)_indietro tornati_indietro`,
    sales: `
      cedut(o|a|i|e) compro_oro dato_via piazzat(a|i|e) piazzato ricavat(o|i)
      rigattiere rivendut(a|i|e) rivenduto rottamaio sbolognat(o|a) vendendo
      vendita vendut(o|a|i|e)`,
    interest: `cedola cedole interessi`,
    dividends: `dividendi dividendo`,
    investments: `
      affitto_(del_monolocale|incassato|ricevuto) affittuaria affittuario
      bot_scaduti btp buoni_postali buono_fruttifero buono_postale
      canone_di_locazione cct gain gse inquilina inquilino interessi_maturati
      obbligazioni plusvalenza plusvalenze rendita scambio_sul_posto`,
    work: `
      arbitraggio cachet compenso_ricevuto diritti_d_autore
      gettone_di_presenza giornata_pagata guadagnat(o|i) guadagno in_nero
      incassat(o|a|i|e) incasso ingaggio onorario parcella_(incassata|pagata)
      portati_a_casa prestazione_occasionale provvigion(e|i) royalties
      saldo_(lavori|fattura) tutorato`,
    gifts: `eredita mancetta paghetta`,
    other: `
      alimenti ambo assegno_di_mantenimento bonus_invita borsa_cantonale
      borsa_di_studio mantenimento quaterna terno vincita`,
  },
};
