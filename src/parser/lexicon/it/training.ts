import type {Vocabulary} from '../vocabulary';

export const TRAINING: Vocabulary = {
  sport: `
    18_buche 9_buche abbiamo_corso acchianata acquabike acquafitness
    acquajogging acrobatica addominale aerobica agonistica aikido air_bike
    allenamenti allenamento allenamento_funzionale allenarmi allenarsi
    allenata allenato alleno allungamento allunghi alpinismo alpinistica
    alzate amichevole apnea arrampicata arrampicato arti_marziali atletica
    attivita_fisica badminton balli_latini beach_tennis biathlon bici_da_corsa
    bicicletta_da_corsa biciclettata bilanciere bmx body_building boxe
    bracciate brick buon_passo calcetto calcio_a_(5|7|cinque|sette) calciotto
    camminata camminata_(sportiva|nordica) camminata_veloce camminatina
    cammino_veloce campestre canestro canicross canottaggio capoeira
    cardiofitness ciaspolata ciaspole ciclismo ciclocross cicloturistica
    circuito collinare cooper corpo_libero correre corricchiato corro corsa
    corsa_(campestre|in_salita|su_strada) corsa_(lenta|leggera) corsetta
    corsettina corso_di_(spinning|zumba) corso_per cronometro cyclette
    danza_(classica|moderna|del_ventre) danza_aerea defaticamento
    diciotto_buche difesa_personale discesa_libera e_bike ellittica esercizi
    esercizi_(a_corpo_libero|posturali|di_respirazione) falesia fatto_fondo
    ferrata fit fit_boxe fitboxe fondo_classico fondo_lento fondo_medio
    footing functional funzionale gag ghisa ginnastica
    ginnastica_(dolce|artistica) ginnastica_in_acqua giro_di_corsa
    giro_in_bici glutei granfondo gravel guantoni ho_corso idrobike
    idrospinning istruttore istruttrice kata kick_boxing kitesurf krav_maga
    lungo_lento manubri marcia marcialonga marciato massimale mobilita
    mountain_bike nove_buche nuotare nuotata nuotatina nuotato nuoto
    nuoto_(libero|master|in_mare) palestra palestrina pallamano pallanuoto
    palleggi pallone parkour
    partita_di_(calcio|pallavolo|basket|tennis|padel|calcetto|pallone|rugby)
    passeggiata_(veloce|lunga) passo_(sostenuto|veloce|buono) passo_svelto
    pedalare pedalata pedalatina pedalato pelli_di_foca pesi pesi_liberi
    pesistica pilates_reformer pistol_squat podistica pole_dance posturale
    potenziamento powerlifting preparazione_atletica prepugilistica
    progressivo pugilato pump qi_gong racchettoni rampichino reformer regata
    rifinitura ripetute roller rollerblade rower rulli sacco_boxe
    sala_attrezzi sala_pesi salto_(della|con_la)_corda salto_corda
    saluto_al_sole scalata scalette scalini scatti scheda sci_alpinismo
    sci_di_discesa sci_di_fondo scialpinismo scialpinistica
    seduta_di_(allenamento|pesi|forza) sessione_di_(allenamento|pesi|yoga)
    sgambata sgambatina sgambettata skating skialp skiroll smith_machine
    spaccata spaccate sparring spinbike spinning staffetta step superserie
    tamburello tapasciata tapis tapis_roulant tatami tennistavolo
    tessuti_aerei tiri_a_canestro tiro_con_l_arco tonificazione total_body
    trail_running uscita_(lunga|in_mtb|di_corsa) uscita_in_bici variato vasca
    vasche voga voga_alla_veneta vogata vogato vogatore walking yoga_nidra
    zavorrate`,
  training: {
    1: `
      braccia gambe giocato giro inclinata lat lezione panchina partita petto
      polpacci salita sbarra spalle`,
    2: `
      a_piedi addome allenatore andatura balli_di_gruppo ballo bici bicicletta
      bocce buche calcio campionato_amatoriale canoa cima convocata convocato
      corda corridore danza dislivello doppio dorsali dorso equitazione
      escursione esercizio fiatone gara latino_americano liscio mister
      nuotatore pallacanestro pallanuoto pallavolo partitella passeggiata
      passi pattinaggio pattinato pattini pettorali piscina pista podista
      quadricipiti rana record_personale recupero remato rifugio riprese ritmo
      round salsa_cubana scherma sci sciata sciato sentiero singolare sport
      stile_libero sudata sudato tango tempo_personale titolare tornanti
      torneo vela vetta windsurf`,
    2.5: `camminare camminato percorso`,
  },
  race: {
    21098: `maratonina mezza_maratona`,
    42195: `maratona`,
  },
  inLanes: `
    allunghi dorso nuotata nuotato nuoto piscina rana scatti stile_libero
    vasche`,
  spectator: `
    champions divano episodi europei fantacalcio film giro_d_italia guardare
    guardato in_tv mondiali nazionale netflix olimpiadi puntate scudetto
    serie_a serie_tv telecronaca tifare tifo vedere visto`,
  exercise: {
    'leg-press': `pressa_45`,
    'dumbbell-shoulder-press': `lento_manubri`,
    'incline-bench-press': `inclinata`,
    'lat-pulldown': `lat`,
    'calf-raise': `polpacci`,
    'glute-bridge': `ponte_glutei`,
    'pull-up': `sbarra trazione`,
    lunge: `affondo`,
    shrug: `scrollata`,
  },
};
