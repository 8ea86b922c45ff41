import type {Vocabulary} from '../vocabulary';

export const GOODS: Vocabulary = {
  expense: {
    fuel: `
      benzina benza gasolio diesel carburante pieno gpl metano rifornimento
      colonnina nafta adblue ricarica_(auto|elettrica) ricarica_colonnina`,
    transit: `
      autobus bus treno tram metro metropolitana pullman corriera traghetto
      regionale intercity freccia vaporetto mezzi navetta funivia monopattino
      aliscafo carnet abbonamento_(bus|treno|metro|mezzi|autobus|atm)
      biglietto_atm circumvesuviana cotral filobus funicolare battello
      bike_sharing car_sharing corsa_semplice metrebus`,
    taxi: `taxi ncc tassi tassista`,
    parking: `
      parcheggio sosta parchimetro strisce_blu posteggio garagista garage
      autorimessa posto_auto box_auto`,
    tolls: `
      casello pedaggio autostrada vignetta area_c traforo tunnel telepedaggio`,
    vehicle: `
      tagliando revisione meccanico gommista gomme pneumatici carrozziere
      elettrauto autolavaggio lavaggio_auto freni frizione tergicristalli
      cambio_olio bollo rc_auto assicurazione_(auto|moto|furgone|macchina)
      camera_d_aria carro_attrezzi batteria_auto pastiglie_freni
      ammortizzatori marmitta parabrezza convergenza equilibratura
      candele_auto liquido_lavavetri antigelo catene_da_neve carrozzeria
      passaggio_di_proprieta patente rinnovo_patente casco copertone copertoni
      foratura ciclista leasing rata_(auto|macchina) lavaggio aspiratore`,
    rent: `affitto pigione padrone_di_casa camera stanza posto_letto singola`,
    mortgage: `mutuo`,
    furniture: `
      mobile mobili divano poltrona sedia tavolo scrivania materasso armadio
      libreria_nuova mensola lampada lampadario tappeto tende cuscino specchio
      comodino lenzuola piumone asciugamani arredamento cassettiera credenza
      scaffale sgabello letto rete_del_letto como cornice vaso coperta plaid
      tovaglia zerbino zanzariera parquet`,
    repairs: `
      idraulico elettricista imbianchino muratore fabbro falegname caldaia
      tecnico riparazione vernice pittura tapparella rubinetto serratura
      antennista spurgo spazzacamino canna_fumaria caldaista vetraio
      piastrellista tappezziere serramentista disinfestazione scaldabagno
      boiler sifone scarico grondaia tetto persiane duplicato_chiavi
      copia_chiavi pennelli rullo`,
    household: `
      pulizie colf domestica detersivo ammorbidente candeggina carta_igienica
      scottex carta_forno sacchetti spugne lampadina pile candele lavanderia
      tintoria lavatrice lavastoviglie frigo frigorifero microonde
      aspirapolvere friggitrice frullatore padella pentola piatti bicchieri
      moka ferro_da_stiro ventilatore condizionatore stufa asciugatrice
      casalinghi donna_delle_pulizie signora_delle_pulizie stiro stireria
      detersivi sgrassatore anticalcare brillantante pastiglie_lavastoviglie
      scopa mocio stracci secchio pellicola alluminio tovaglioli fazzoletti
      sacchi_(umido|spazzatura) insetticida stendino grucce posate tazze
      caffettiera bollitore tostapane forno_nuovo robot_da_cucina bimby
      folletto dyson deumidificatore termosifone ciabatta_elettrica prolunga`,
    garden: `
      pianta piante terriccio concime semi giardiniere tosaerba vasi gerani
      piantine bulbi fioriera rastrello annaffiatoio tagliaerba siepe`,
    home: `condominio spese_condominiali trasloco`,
    electricity: `luce elettricita corrente energia`,
    heating: `
      gas riscaldamento pellet legna bombola
      gasolio_(da_riscaldamento|riscaldamento) teleriscaldamento
      bolletta_(del_metano|metano)`,
    water: `bolletta_(acqua|dell_acqua) acquedotto fognatura`,
    phone: `
      ricarica ricarica_telefonica bolletta_(telefono|del_telefono) sim
      telefono_(di_casa|fisso) ricarica_(cellulare|telefono)
      credito_telefonico giga`,
    internet: `internet wifi fibra adsl`,
    insurance: `assicurazione polizza`,
    fees: `
      commissione commissioni canone_(conto|del_conto|carta) spese_bancarie`,
    bills: `
      utenze canone_rai finanziamento rata_(prestito|finanziamento) pay_tv`,
    pharmacy: `farmacia parafarmacia cerotti garze termometro`,
    dentist: `
      dentista otturazione igiene_dentale pulizia_(denti|dei_denti)
      ortodontista apparecchio devitalizzazione`,
    optician: `ottico occhiali lenti lenti_a_contatto`,
    therapy: `
      psicologo psicologa psicoterapia terapia fisio fisioterapia
      fisioterapista osteopata logopedista`,
    hair: `
      parrucchiere parrucchiera barbiere capelli taglio piega tinta barba
      meches colore_capelli shampoo_e_piega messa_in_piega permanente
      colpi_di_sole extension`,
    beauty: `
      estetista manicure pedicure unghie semipermanente ceretta sopracciglia
      trucchi rossetto mascara fondotinta profumo crema massaggio terme spa
      tatuaggio profumeria pulizia_(viso|del_viso) laser epilazione
      lampada_solare smalto ciglia correttore cipria struccante siero
      crema_(viso|solare|mani) dopobarba cosmetici centro_estetico sauna
      callista`,
    toiletries: `
      shampoo balsamo sapone bagnoschiuma dentifricio spazzolino deodorante
      rasoio lamette assorbenti cotton_fioc collutorio schiuma_da_barba lacca
      dischetti filo_interdentale saponetta docciaschiuma preservativi doccia`,
    clothes: `
      vestiti vestito abito abbigliamento camicia maglietta maglia maglione
      felpa jeans pantaloni gonna giacca giubbotto cappotto piumino calze
      calzini mutande reggiseno intimo scarpe
      scarpe_da_(ginnastica|running|corsa|calcetto|trekking) stivali sandali
      ciabatte scarponi cappello sciarpa guanti cintura pigiama costume tuta
      borsa zaino occhiali_da_sole collana orecchini bracciale anello orologio
      ombrello cravatta sarta calzolaio camicetta canottiera polo golfino
      cardigan gilet giaccone impermeabile k_way bermuda pantaloncini leggings
      collant boxer slip vestaglia accappatoio bikini sneakers mocassini
      stivaletti scarpette infradito pantofole berretto foulard borsetta
      marsupio bigiotteria orlo risuolatura`,
    electronics: `
      computer pc portatile telefono cellulare smartphone tablet monitor
      tastiera mouse cuffie cuffiette auricolari caricatore caricabatterie
      cavetto televisore tv stampante cover chiavetta hard_disk fotocamera
      adattatore alimentatore powerbank cassa_bluetooth scheda_(video|sd)
      microfono treppiede drone proiettore joystick console smartwatch
      pellicola_telefono schermo router modem decoder telecomando calcolatrice
      vetrino`,
    tobacco: `sigarette tabacco cartine sigari iqos terea svapo accendino`,
    shopping: `
      francobolli raccomandata spedizione pacco cancelleria lucchetto busta
      buste colla scotch agenda torcia borraccia portachiavi`,
    events: `
      cinema concerto teatro museo mostra festival zoo acquario luna_park
      giostre stadio discoteca bowling spettacolo ingresso ombrellone lettini
      sagra prosa stagione_teatrale opera_lirica balletto cabaret circo
      cineforum planetario scavi visita_guidata
      parco_(acquatico|divertimenti|avventura) gardaland sala_giochi
      escape_room karaoke tombola lotteria prevendita stabilimento lido
      spiaggia sdraio curva partita_allo_stadio circolo`,
    sport: `
      skipass racchetta tappetino quota_campo pettorale
      iscrizione_(gara|maratona) occhialini cuffia muta elastici palline
      incordatura tesseramento maestro_di_sci noleggio_sci`,
    books: `
      libro libri romanzo rivista giornale quotidiano fumetto manga gazzetta
      settimana_enigmistica cruciverba settimanale tascabile vocabolario
      dizionario corriere_della_sera repubblica`,
    games: `
      videogioco gioco_da_tavolo gratta_e_vinci superenalotto lotto schedina
      scommessa puzzle slot bingo fantacalcio robux skin v_bucks`,
    hobbies: `
      lana gomitoli stoffa colori chitarra vinile uncinetto ferri_da_maglia
      filati merceria tele acquerelli creta perline modellismo rullino esche
      canna_da_pesca licenza_di_pesca corde spartiti disco cd bacchette ance
      amplificatore pedale plettri violino spartito miniature dadi binocolo
      mulinello lenza locomotiva vagoni plastico`,
    flights: `volo voli aereo bagaglio`,
    lodging: `
      hotel albergo ostello b_&_b campeggio pernottamento residence
      casa_(al_mare|vacanze) tassa_di_soggiorno rifugio pensione_completa
      mezza_pensione affittacamere bungalow piazzola soggiorno`,
    travel: `
      noleggio passaporto souvenir crociera valigia escursione_guidata trolley
      imbarco transfer guida_turistica pacchetto_vacanza agenzia_viaggi
      villaggio_turistico pellegrinaggio visto_turistico`,
    courses: `
      corso corsi ripetizioni master scuola_guida autoscuola lezioni_private
      lezione_di_(piano|chitarra|guida|inglese) certificazione guide`,
    school: `
      retta tasse_universitarie universita gita_scolastica
      libri_(di_scuola|scolastici|delle_medie) fotocopie dispense quaderni
      astuccio grembiule unibo manuale tassa_universitaria tasse_uni
      immatricolazione rilegatura stampa_tesi copisteria diario_scolastico
      zaino_scuola contributo_scolastico scuolabus buoni_mensa fondo_cassa
      pennarelli matite evidenziatori libro_di_testo
      mensa_(scolastica|scuola|dei_bambini|dei_bimbi|bimbi|bambini)`,
    childcare: `
      baby_sitter babysitter tata nido asilo centro_estivo doposcuola`,
    toys: `
      giocattolo giocattoli lego bambola peluche figurine giochi giochino
      pongo costruzioni trenino`,
    family: `
      pannolini salviette omogeneizzati latte_in_polvere passeggino seggiolino
      paghetta badante mantenimento ciuccio biberon body seggiolone lettino
      fasciatoio pappe casa_di_riposo rsa`,
    vet: `veterinario veterinaria antipulci antiparassitario`,
    petfood: `
      croccantini scatolette cibo_(per_il|del|per)_(cane|gatto)
      crocchette_(per|del)_(cane|gatto) umido_(gatto|cane) becchime
      crocchette_(per_il|per_la|del)_(cane|gatto|gatta)`,
    pets: `
      lettiera toelettatura guinzaglio dog_sitter tiragraffi collare pettorina
      cuccia trasportino pensione_(cane|per_cani) sverminazione microchip
      sterilizzazione maniscalco`,
    tools: `
      attrezzi attrezzo trapano avvitatore martello cacciavite pinza
      flessibile punte tassellatore utensili antinfortunistiche`,
    materials: `
      materiale materiali cemento cartongesso viti tasselli cavo corrugato
      silicone stucco legname piastrelle magnetotermico interruttore faretti
      toner cartucce`,
    software: `
      software licenza dominio gestionale pec app vps hetzner aruba server
      abbonamento_adobe fatturazione_elettronica`,
    work: `commercialista coworking biglietti_da_visita`,
    presents: `
      regalo regali regalino pensierino fiori mazzo crisantemi rose colletta
      busta_(per|matrimonio) regalat(o|i) bouquet orchidea cesto lista_nozze
      buono_regalo biglietto_d_auguri pensionamento`,
    charity: `
      beneficenza donazione donato offerta elemosina telethon caritas
      parrocchia questua candela_in_chiesa adozione_a_distanza airc emergency
      croce_rossa raccolta_fondi obolo chierichetto prete parroco lumini`,
    taxes: `
      tassa tasse imposta iva irpef imu tari f_24 contributi marca_da_bollo
      imposta_di_bollo cartella consorzio_di_bonifica addizionale ires irap
      cedolare_secca acconto_(irpef|iva|imu) gestione_separata
      diritti_di_segreteria permesso_di_soggiorno dogana notaio
      carta_d_identita rottamazione marche_da_bollo bolli contributo_unificato
      diritti_di_cancelleria consolato`,
    fines: `
      multa contravvenzione sanzione autovelox verbale_vigili divieto_di_sosta
      ztl`,
    health: `
      apparecchio_acustico plantari tutore stampelle busto calze_elastiche
      misuratore sanitaria assicurazione_sanitaria ticket_sanitario
      erboristeria strisce_reattive`,
    other: `avvocato funerale`,
    doctor: `ticket_(visita|analisi|esami|sanitario|ospedale|asl)`,
    groceries: `carbonella`,
    restaurant: `mensa`,
  },
  shop: {
    fuel: `benzinaio distributore`,
    vehicle: `auto macchina furgone moto motorino scooter bici officina`,
    repairs: `ferramenta`,
    garden: `vivaio giardino orto`,
    home: `casa cucina bagno`,
    bills: `abbonamento acqua bolletta bollettino`,
    tobacco: `tabaccaio tabacchi tabaccheria`,
    shopping: `
      shopping negozio saldi centro_commerciale outlet mercatino bancarella`,
    events: `biglietto biglietti`,
    sport: `palestra piscina tessera campo calcetto`,
    books: `libreria edicola`,
    travel: `vacanza vacanze viaggio aeroporto`,
    school: `scuola cartoleria lezione lezioni iscrizione esame`,
    family: `bambini bimbi`,
    pets: `cane gatto gatta cani gatti cucciolo micio coniglio`,
    materials: `grossista`,
    presents: `compleanno matrimonio cresima comunione battesimo laurea`,
    other: `mancia`,
    groceries: `crocchette`,
    doctor: `ticket`,
    tools: `scala`,
  },
  destined: {
    pets: `
      cane gatto gatta cani gatti cucciolo micio coniglio cagnolino cagnolina
      cagnetta gattino gattina micia cavallo criceto canarino pappagallo
      tartaruga`,
    presents: `regalo regali regalino`,
    vehicle: `
      auto macchina furgone moto motorino scooter motocarro camper vespa panda`,
  },
  generic: `
    biglietto biglietti abbonamento tessera lezione lezioni iscrizione
    bolletta negozio ingresso quota ticket`,
};
