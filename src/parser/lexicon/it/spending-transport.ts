import type {Vocabulary} from '../vocabulary';

export const SPENDING_TRANSPORT: Vocabulary = {
  expense: {
    fuel: `
      adblue benza benzina carburante colonnina diesel gasolio gpl metano
      nafta pieno ricarica_(auto|elettrica) ricarica_colonnina rifornimento`,
    transit: `
      abbonamento_(bus|treno|metro|mezzi|autobus|atm) aliscafo autobus
      battello biglietto_atm bike_sharing bus car_sharing carnet
      circumvesuviana corriera corsa_semplice cotral filobus freccia
      funicolare funivia intercity metrebus metro metropolitana mezzi
      monopattino navetta pullman regionale traghetto tram treno vaporetto
      abbonamento_(trenord|trenitalia|atac|gtt|regionale)
      biglietto_(bus|treno|metro|autobus|tram)
      biglietti_(bus|treno|metro|autobus|tram) ovovia seggiovia`,
    taxi: `ncc tassi tassista taxi`,
    parking: `
      autorimessa box_auto garage garagista gratta_e_sosta grattino
      parcheggiatore parcheggio parchimetro pass_(residenti|ztl)
      permesso_(ztl|residenti|sosta) posteggiatore posteggio posto_auto sosta
      strisce_blu`,
    tolls: `
      area_c autostrada casello pedaggio telepedaggio traforo tunnel vignetta`,
    vehicle: `
      additivo alternatore ammortizzatore ammortizzatori antigelo aspiratore
      assicurazione_(auto|moto|furgone|macchina)
      assicurazione_(scooter|motorino|camper) autolavaggio autoricambi
      batteria_auto bauletto bollo bollo_(auto|moto) cambio_gomme cambio_olio
      camera_d_aria candele_auto carro_attrezzi carrozzeria carrozziere casco
      catena catene_da_neve cerchi ciclista cinghia_di_distribuzione
      climatizzatore_auto convergenza copertone copertoni dischi_freno
      elettrauto equilibratura fanale filtro_(olio|aria) foratura
      foratura_bici freni frizione fuoribordo gomma gomme
      gomme_(invernali|estive|termiche) gommista lampadina_auto lavaggio
      lavaggio_auto lavavetri leasing liquido_lavavetri marmitta meccanico
      motorino_di_avviamento olio_motore parabrezza paraurti
      passaggio_di_proprieta pastiglie_freni patente pedaliera pneumatici
      pneumatico pompa_bici portapacchi radiatore_auto rata_(auto|macchina)
      rc_auto revisione revisione_(auto|moto)
      ricarica_(clima|aria_condizionata) rinnovo_patente
      riparazione_(auto|bici|moto|scooter) ruota sella soccorso_stradale
      spazzole specchietto tagliando tappetini tergicristalli
      cambio_(pastiglie|frizione|batteria|filtri) pulizia_interni ricambi_auto`,
    flights: `aereo bagaglio voli volo`,
    lodging: `
      affittacamere albergo alloggio b_&_b bungalow campeggio
      casa_(al_mare|vacanze) cuccetta hotel masseria mezza_pensione ostello
      pensione_completa pernottamento pernotto piazzola residence rifugio
      soggiorno tassa_di_soggiorno`,
    travel: `
      agenzia_viaggi assicurazione_viaggio autonoleggio
      bagaglio_(a_mano|in_stiva) crociera deposito_bagagli escursione_guidata
      escursione_in_barca gita_in_barca guida_turistica imbarco
      imposta_di_soggiorno nave noleggio_(auto|macchina|scooter)
      pacchetto_vacanza parcheggio_aeroporto passaporto pellegrinaggio
      sim_estera souvenir tour traghetti transfer trasferimento_aeroporto
      trolley valigia villaggio villaggio_turistico visto_turistico`,
  },
  shop: {
    fuel: `benzinaio distributore`,
    vehicle: `auto bici furgone macchina moto motorino officina scooter`,
    travel: `aeroporto vacanza vacanze viaggio noleggio`,
    transit: `actv amat amt anm ctm`,
    lodging: `notti`,
  },
  destined: {
    vehicle: `
      auto camper clio doblo ducato fiorino furgone lambretta macchina moto
      motocarro motorino panda scooter vespa yaris ypsilon`,
  },
};
