import type {Vocabulary} from '../vocabulary';

export const SPENDING_TRANSPORT: Vocabulary = {
  expense: {
    fuel: `
      adblue benza benzina carburante colonnina diesel gasolio gpl metano
      miscela nafta pieno ricarica_(alla_colonnina|auto|elettrica)
      ricarica_(auto|elettrica) ricarica_colonnina rifornimento senza_piombo
      tanica wallbox`,
    transit: `
      abbonamento_(bus|treno|metro|mezzi|autobus|atm)
      abbonamento_(trenord|trenitalia|atac|gtt|regionale) abbonamento_generale
      aliscafo autobus autopostale battello
      biglietti_(bus|treno|metro|autobus|tram)
      biglietto_(bus|treno|metro|autobus|tram) biglietto_atm bike_sharing bus
      bussino cabinovia car_sharing carnet carta_giornaliera circumvesuviana
      corriera corsa_semplice cotral cumana filobus freccia frecciabianca
      frecciargento funicolare funivia halbtax intercity interregionale
      leonardo_express malpensa_express metrebus metro metropolitana mezzi
      minimetro monopattino motonave navetta ovovia pullman regionale
      seggiovia teleferica torpedone traghetto tram treno vaporetto`,
    taxi: `ncc tassi tassista taxi`,
    parking: `
      autorimessa autosilo box_auto garage garagista gratta_e_sosta grattino
      parcheggiatore parcheggio parchimetro parcometro pass_(residenti|ztl)
      permesso_(ztl|residenti|sosta) posteggiatore posteggio posto_auto sosta
      strisce_blu`,
    tolls: `
      area_b area_c autostrada autostradale casello pedaggio pedemontana
      tangenziale telepedaggio traforo tunnel viacard vignetta`,
    vehicle: `
      additivo alternatore ammortizzatore ammortizzatori antigelo aspiratore
      assicurazione_(auto|moto|furgone|macchina)
      assicurazione_(scooter|motorino|camper) autocarrozzeria autofficina
      autolavaggio autoricambi barre_portatutto batteria_auto bauletto
      bollino_blu bollo bollo_(auto|moto) braccetti calze_da_neve
      cambio_(pastiglie|frizione|batteria|filtri) cambio_gomme cambio_olio
      camera_d_aria candele_auto candelette carro_attrezzi carroattrezzi
      carrozzeria carrozziere casco catalizzatore catena catene_da_neve
      cavalletto_bici centralina cerchi cerchioni ciclista ciclofficina
      cinghia_di_distribuzione climatizzatore_auto cofano convergenza
      copertoncino copertone copertoni copricerchi coprisedili cuscinetto
      deposito_gomme deragliatore dischi_freno elettrauto equilibratura fanale
      fap filtro_(olio|aria) filtro_antiparticolato foratura foratura_bici
      freni frizione fuoribordo ganasce gancio_traino gomma gomme
      gomme_(invernali|estive|termiche) gommista guarnitura
      imposta_di_circolazione iniettori kasko lampadina_auto lavaggio
      lavaggio_auto lavavetri leasing liquido_lavavetri liquido_refrigerante
      lunotto manubrio_bici marmitta meccanico motorino_di_avviamento
      motorizzazione mozzo noleggio_lungo_termine olio_motore pacco_pignoni
      parabrezza parafango paraurti passaggio_di_proprieta pastiglie_dei_freni
      pastiglie_freni patente pedaliera pignoni pneumatici pneumatico
      pompa_acqua pompa_bici portabici portapacchi portiera pulizia_interni
      rabbocco raddrizzatura radiatore radiatore_auto rata_(auto|macchina)
      rc_auto rca retrovisore revisione revisione_(auto|moto) ricambi_auto
      ricarica_(clima|aria_condizionata) rinnovo_patente
      riparazione_(auto|bici|moto|scooter) ruota sella semiasse
      soccorso_stradale sospensioni spazzole specchietto tagliandi tagliando
      tappetini targhe tassa_di_circolazione tergi tergicristalli`,
    flights: `aereo bagaglio imbarco_prioritario voli volo`,
    lodging: `
      affittacamere alberghetto albergo alloggio area_camper area_sosta_camper
      b_&_b bungalow camera_d_albergo camera_doppia campeggio camping
      casa_(al_mare|vacanze) cuccetta foresteria hotel masseria mezza_pensione
      ostello pensioncina pensione_completa pernottamento pernotto piazzola
      residence rifugio soggiorno tassa_di_soggiorno`,
    travel: `
      agenzia_viaggi assicurazione_viaggio autonoleggio
      bagaglio_(a_mano|in_stiva) calamita calamite cartoline crociera
      deposito_bagagli escursione_guidata escursione_in_barca gita_in_barca
      guida_turistica imbarco imposta_di_soggiorno interrail nave
      noleggio_(auto|macchina|scooter) pacchetto_vacanza parcheggio_aeroporto
      passaporto pellegrinaggio sim_estera souvenir tour traghetti transfer
      trasferimento_aeroporto trolley valigia villaggio villaggio_turistico
      visto_d_ingresso visto_turistico`,
  },
  shop: {
    fuel: `benzinaio distributore`,
    vehicle: `
      auto automobile autovettura bici camion concessionaria concessionario
      furgone macchina moto motorino officina ricambista scooter`,
    travel: `
      aeroporto noleggio settimana_bianca vacanza vacanze viaggio
      villeggiatura`,
    transit: `actv amat amt anm arcobaleno arst bikemi ctm`,
    lodging: `notti`,
  },
  destined: {
    vehicle: `
      auto automobile camion camper clio dacia doblo ducato fiat fiorino
      furgone giulietta lambretta macchina moto motocarro motorino opel panda
      qashqai scooter twingo vespa volkswagen yaris ypsilon`,
    lodging: `notti`,
  },
};
