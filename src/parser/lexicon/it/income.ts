import type {Vocabulary} from '../vocabulary';

export const INCOME: Vocabulary = {
  income: {
    salary: `
      assegno_di_ricerca borsa_di_dottorato busta_paga cedolino emolumenti
      liquidazione mensilita netto_in_busta noipa paga quattordicesima
      retribuzione salario stipendio tfr tredicesima cassa_edile
      acconto_stipendio anticipo_stipendio arretrati_stipendio buoni_pasto
      diaria fuori_busta mesata paga_settimanale`,
    bonus: `bonus premio_(di_produzione|produzione|aziendale)`,
    tips: `mance`,
    pension: `
      accompagnamento arretrati assegni_familiari assegno_familiare
      assegno_unico bonus_(nido|bebe) bonus_mamme cassa_integrazione congedo
      disoccupazione indennita invalidita invalidita_civile maternita naspi
      pensione reversibilita sussidio
      assegno_(di_inclusione|sociale|di_invalidita|di_maternita)
      bonus_(asilo|affitto|psicologo) carta_dedicata disoccupazione_agricola
      indennita_di_(malattia|disoccupazione) reddito_di_cittadinanza
      rendita_inail`,
    refund: `
      (mi_ha|mi_hanno)_(restituito|ridato|reso) caparra_restituita cashback
      cauzione_restituita conguaglio_a_credito indennizzo mi_ha_liquidato reso
      riaccreditat(o|i) rimborsat(o|a|i|e) rimborsi rimborso risarcimento
      stornato storno accredito_730 caparra_indietro conguaglio_a_favore
      rimborsino soldi_indietro storni`,
    sales: `
      cedut(o|a|i|e) dato_via piazzato ricavat(o|i) rivenduto vendita
      vendut(o|a|i|e)`,
    interest: `cedola cedole interessi`,
    dividends: `dividendi dividendo`,
    investments: `
      affitto_(del_monolocale|incassato|ricevuto) btp buoni_postali
      buono_fruttifero buono_postale canone_di_locazione gain gse inquilina
      inquilino interessi_maturati obbligazioni plusvalenza plusvalenze
      rendita`,
    work: `
      cachet diritti_d_autore guadagnat(o|i) in_nero incassat(o|a|i|e) incasso
      ingaggio provvigion(e|i) saldo_(lavori|fattura) tutorato
      compenso_ricevuto gettone_di_presenza giornata_pagata onorario
      parcella_(incassata|pagata) prestazione_occasionale royalties`,
    gifts: `eredita mancetta paghetta`,
    other: `alimenti assegno_di_mantenimento borsa_di_studio vincita`,
  },
};
