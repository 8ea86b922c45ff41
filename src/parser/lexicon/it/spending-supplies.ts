import type {Vocabulary} from '../vocabulary';

export const SPENDING_SUPPLIES: Vocabulary = {
  expense: {
    tools: `
      antinfortunistiche attrezzi attrezzo avvitatore badile cacciavite camice
      carriola cazzuola cesoie chiavi_inglesi coltelli compressore
      decespugliatore dischi divisa flessibile fonendoscopio forbici
      guanti_da_lavoro lame levigatrice livella martello motosega motozappa
      pinza punte saldatrice scarpe_antinfortunistiche seghetto smerigliatrice
      tassellatore tester trapano tuta_da_lavoro utensili zappa zoccoli`,
    materials: `
      bulloni calce canalina carta_vetrata cartongesso cartucce cassette cavo
      cemento cerniere chiodi cinghia colla collante corrugato cuscinetti
      diserbante elettrodi etichette faretti fascette fieno filtri filtro
      fitofarmaci ghiaia guaina guarnizioni imballaggi interruttore isolante
      lamiera legname magnetotermico malta mangime materiale materiali mattoni
      merce morsetti nastro_isolante pannelli piastrelle placche raccordi reti
      ricambi ricambio sabbia scatoloni sementi silicone staffe stucco
      tasselli tavole toner tubi valvola verderame viti`,
    software: `
      abbonamento_adobe app aruba dominio fatturazione_elettronica gestionale
      hetzner licenza pec server software vps`,
    work: `
      affitto_(sala|poltrona|capannone|terreno|magazzino)
      affitto_(ufficio|studio|negozio) albo annunci biglietti_da_visita
      braccianti camera_di_commercio cassa_forense commercialista consulente
      consulente_del_lavoro contoterzista coworking cqc desk diritto_camerale
      discarica ecm enpam firma_digitale fonico idealista immobiliare_._it
      inarcassa insegna insegne inserzione iscrizione_(albo|ordine) manifesti
      manovale matasse molitura noleggio_(attrezzi|ponteggio|furgone) operai
      opi ordine_professionale ormeggio plateatico polizza_professionale
      pubblicita quota_(albo|ordine)
      quota_(ordine|albo|radiotaxi|cooperativa|consorzio) radiotaxi
      rc_professionale rotoli sala_prove siae sindacato smaltimento
      sponsorizzata sponsorizzate terzista timbri timbro tipografia vetrofanie`,
  },
  shop: {
    materials: `grossista`,
    tools: `scala`,
    work: `consorzio fornitore rappresentante rivendita`,
  },
  destined: {
    work: `
      fornitore grossista
      per_il_(negozio|salone|cantiere|lavoro|laboratorio|locale) per_l_ufficio
      per_lo_studio`,
  },
};
