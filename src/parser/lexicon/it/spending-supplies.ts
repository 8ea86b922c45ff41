import type {Vocabulary} from '../vocabulary';

export const SPENDING_SUPPLIES: Vocabulary = {
  expense: {
    tools: `
      abbacchiatore accetta antinfortunistiche atomizzatore attrezzatura
      attrezzi attrezzo avvitatore badile betoniera brugole cacciavite camice
      carriola cazzuola cercafase cesoie chiave_inglese chiavi_inglesi
      coltelli compressore cricchetto decespugliatore demolitore dischi
      distanziometro divisa elmetto flessibile flessometro fonendoscopio
      forbici frattazzo fresa fresatrice generatore guanti_da_lavoro
      idropulitrice lame levigatrice livella martello morsa motosega motozappa
      multimetro pialla piccone pinza pistola_silicone punte roncola saldatore
      saldatrice scalpello scarpe_antinfortunistiche sega_circolare seghetto
      smerigliatrice spatola spelafili tassellatore tenaglie tester
      trabattello trapano troncatrice tronchesi tuta_da_lavoro utensili vanga
      zappa zoccoli`,
    materials: `
      acquaragia antiruggine argon barbatelle battiscopa bulloneria bulloni
      calce calcestruzzo canalina canapa carta_vetrata carta_vetro cartongesso
      cartucce cassette cavo cemento cerniere chiodi cinghia colla collante
      compensato coppi corrugato cuscinetti diluente diserbante elettrodi
      etichette faretti fascette filo_di_ferro fitofarmaci frutti_elettrici
      fugante ghiaia guaina imballaggi impregnante interruttore intonaco
      isolante lamiera lana_di_roccia laterizi legname listelli magnetotermico
      malta massetto materiali materie_prime mattoni merce minuteria morsetti
      multistrato nastro_carta nastro_isolante paglia pannelli piastrelle
      placche pluriball polistirolo premiscelato profilati raccordi rasante
      rete_elettrosaldata reti rivetti rondelle sabbia scatole_di_derivazione
      scatoloni schiuma_poliuretanica sementi sigillante silicone solvente
      staffe stucco tasselli teflon tondini toner travetti travi trementina
      truciolare tubi valvola verderame vinavil viteria viti zolfo`,
    software: `
      abbonamento_adobe aruba dominio fatturazione_elettronica
      fatture_in_cloud gestionale hetzner licenza pec server software vps`,
    work: `
      affitto_(sala|poltrona|capannone|terreno|magazzino)
      affitto_(ufficio|studio|negozio) albo annunci biglietti_da_visita
      braccianti brochure camera_di_commercio canone_pos cassa_forense
      cassa_geometri cipag coldiretti commercialista commissioni_pos
      confartigianato confcommercio consulente consulente_del_lavoro
      contoterzista coworking cqc diritto_camerale discarica durc ecm enasarco
      enpam enpap enpapi estintori fiduciaria fiduciario firma_digitale
      fiscozen fonico haccp idealista immobiliare_._it inarcassa insegna
      insegne inserzione iscrizione_(albo|ordine) locandine manifesti manovale
      matasse molitura noleggio_(attrezzi|ponteggio|furgone)
      noleggio_escavatore operai opi ordine_professionale ormeggio plateatico
      polizza_professionale ponteggio posteggio_mercato pubblicita
      quota_(albo|ordine) quota_(ordine|albo|radiotaxi|cooperativa|consorzio)
      quota_sindacale radiotaxi ragioniere rc_professionale
      registratore_di_cassa sala_prove siae sindacato smaltimento
      sponsorizzata sponsorizzate stand_fiera subappaltatore subappalto
      terzista tessera_sindacale timbri timbro tipografia tributarista
      vetrofanie volantini`,
  },
  shop: {
    materials: `
      filtri filtro grossista guarnizioni materiale ricambi ricambio segheria
      tavole`,
    tools: `scala`,
    work: `consorzio desk fornitore rappresentante rivendita rotoli`,
    software: `app`,
  },
  destined: {
    work: `
      coworking fornitore grossista
      per_il_(negozio|salone|cantiere|lavoro|laboratorio|locale)
      per_l_officina per_l_ufficio per_la_bottega per_la_classe per_lo_studio`,
  },
};
