import type {Vocabulary} from '../vocabulary';

export const GOODS: Vocabulary = {
  expense: {
    fuel: `
      benzina benza gasolio diesel carburante pieno gpl metano rifornimento
      colonnina`,
    transit: `
      autobus bus treno tram metro metropolitana pullman corriera traghetto
      regionale intercity freccia vaporetto mezzi navetta funivia monopattino
      aliscafo`,
    taxi: `taxi ncc`,
    parking: `parcheggio sosta parchimetro strisce_blu posteggio`,
    tolls: `casello pedaggio autostrada vignetta area_c`,
    vehicle: `
      tagliando revisione meccanico gommista gomme pneumatici carrozziere
      elettrauto autolavaggio lavaggio_auto freni frizione tergicristalli
      cambio_olio bollo rc_auto assicurazione_(auto|moto|furgone|macchina)
      camera_d_aria carro_attrezzi`,
    rent: `affitto pigione padrone_di_casa`,
    mortgage: `mutuo`,
    furniture: `
      mobile mobili divano poltrona sedia tavolo scrivania materasso armadio
      libreria_nuova mensola lampada lampadario tappeto tende cuscino specchio
      comodino lenzuola piumone asciugamani`,
    repairs: `
      idraulico elettricista imbianchino muratore fabbro falegname caldaia
      tecnico riparazione vernice pittura tapparella rubinetto serratura
      antennista spurgo`,
    household: `
      pulizie colf domestica detersivo ammorbidente candeggina carta_igienica
      scottex carta_forno sacchetti spugne lampadina pile candele lavanderia
      tintoria lavatrice lavastoviglie frigo frigorifero microonde
      aspirapolvere friggitrice frullatore padella pentola piatti bicchieri
      moka ferro_da_stiro ventilatore condizionatore stufa asciugatrice
      casalinghi`,
    garden: `pianta piante terriccio concime semi giardiniere tosaerba vasi`,
    home: `condominio spese_condominiali trasloco`,
    electricity: `luce elettricita corrente energia`,
    heating: `gas riscaldamento pellet legna bombola`,
    water: `bolletta_(acqua|dell_acqua) acquedotto`,
    phone: `ricarica ricarica_telefonica bolletta_(telefono|del_telefono) sim`,
    internet: `internet wifi fibra adsl`,
    insurance: `assicurazione polizza`,
    fees: `
      commissione commissioni canone_(conto|del_conto|carta) spese_bancarie`,
    bills: `utenze canone_rai finanziamento`,
    pharmacy: `farmacia parafarmacia cerotti garze termometro`,
    doctor: `ticket`,
    dentist: `
      dentista otturazione igiene_dentale pulizia_(denti|dei_denti)
      ortodontista apparecchio devitalizzazione`,
    optician: `ottico occhiali lenti lenti_a_contatto`,
    therapy: `
      psicologo psicologa psicoterapia terapia fisio fisioterapia
      fisioterapista osteopata logopedista`,
    hair: `
      parrucchiere parrucchiera barbiere capelli taglio piega tinta barba
      meches`,
    beauty: `
      estetista manicure pedicure unghie semipermanente ceretta sopracciglia
      trucchi rossetto mascara fondotinta profumo crema massaggio terme spa
      tatuaggio profumeria`,
    toiletries: `
      shampoo balsamo sapone bagnoschiuma dentifricio spazzolino deodorante
      rasoio lamette assorbenti`,
    clothes: `
      vestiti vestito abito abbigliamento camicia maglietta maglia maglione
      felpa jeans pantaloni gonna giacca giubbotto cappotto piumino calze
      calzini mutande reggiseno intimo scarpe
      scarpe_da_(ginnastica|running|corsa|calcetto|trekking) stivali sandali
      ciabatte scarponi cappello sciarpa guanti cintura pigiama costume tuta
      borsa zaino occhiali_da_sole collana orecchini bracciale anello orologio
      ombrello cravatta sarta calzolaio`,
    electronics: `
      computer pc portatile telefono cellulare smartphone tablet monitor
      tastiera mouse cuffie cuffiette auricolari caricatore caricabatterie
      cavetto televisore tv stampante cover chiavetta hard_disk fotocamera`,
    tobacco: `sigarette tabacco cartine sigari iqos terea svapo accendino`,
    shopping: `
      francobolli raccomandata spedizione pacco cancelleria penne lucchetto`,
    events: `
      cinema concerto teatro museo mostra festival zoo acquario luna_park
      giostre stadio discoteca bowling spettacolo ingresso ombrellone lettini
      sagra`,
    sport: `skipass racchetta tappetino quota_campo`,
    books: `
      libro libri romanzo rivista giornale quotidiano fumetto manga gazzetta
      settimana_enigmistica`,
    games: `
      videogioco gioco_da_tavolo gratta_e_vinci superenalotto lotto schedina
      scommessa puzzle`,
    hobbies: `lana gomitoli stoffa colori chitarra vinile`,
    flights: `volo voli aereo bagaglio`,
    lodging: `
      hotel albergo ostello b_&_b campeggio pernottamento residence
      casa_(al_mare|vacanze) tassa_di_soggiorno rifugio`,
    travel: `noleggio passaporto souvenir crociera valigia escursione_guidata`,
    courses: `corso corsi ripetizioni master scuola_guida autoscuola`,
    school: `
      retta tasse_universitarie universita gita_scolastica
      libri_(di_scuola|scolastici|delle_medie) fotocopie dispense quaderni
      astuccio grembiule mensa unibo manuale`,
    childcare: `
      baby_sitter babysitter tata nido asilo centro_estivo doposcuola`,
    toys: `giocattolo giocattoli lego bambola peluche figurine`,
    family: `
      pannolini salviette omogeneizzati latte_in_polvere passeggino seggiolino
      paghetta badante mantenimento`,
    vet: `veterinario veterinaria antipulci antiparassitario`,
    petfood: `croccantini scatolette cibo_(per_il|del|per)_(cane|gatto)`,
    pets: `lettiera toelettatura guinzaglio dog_sitter tiragraffi`,
    tools: `
      attrezzi attrezzo trapano avvitatore martello cacciavite pinza
      flessibile punte tassellatore utensili antinfortunistiche`,
    materials: `
      materiale materiali cemento cartongesso viti tasselli cavo corrugato
      silicone stucco legname piastrelle magnetotermico interruttore faretti
      toner cartucce`,
    software: `software licenza dominio gestionale pec app`,
    work: `commercialista coworking biglietti_da_visita`,
    presents: `
      regalo regali regalino pensierino fiori mazzo crisantemi rose colletta
      bomboniere busta_(per|matrimonio) regalat(o|i)`,
    charity: `beneficenza donazione donato offerta elemosina telethon caritas`,
    taxes: `
      tassa tasse imposta iva irpef imu tari f_24 contributi marca_da_bollo
      imposta_di_bollo cartella`,
    fines: `multa contravvenzione sanzione autovelox`,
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
  },
};
