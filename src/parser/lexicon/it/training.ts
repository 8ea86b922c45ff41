import type {Vocabulary} from '../vocabulary';

export const TRAINING: Vocabulary = {
  sport: `
    corsa corsetta correre ho_corso abbiamo_corso corso_per corro corricchiato
    nuoto nuotato nuotata nuotare palestra allenamento allenato allenata
    allenarmi alleno pesi sala_pesi ginnastica posturale aerobica calcetto
    calciotto pedalato pedalata pedalare ciclismo cyclette ellittica
    tapis_roulant tapis vogatore rulli camminata marciato marcia arrampicata
    arrampicato boxe pugilato canottaggio ripetute allunghi scatti lungo_lento
    defaticamento corpo_libero circuito funzionale manubri bilanciere esercizi
    allungamento vasche passo_svelto buon_passo giro_in_bici uscita_in_bici
    bici_da_corsa gravel scialpinismo sci_di_fondo salto_(della|con_la)_corda
    scheda massimale atletica mobilita footing glutei rower reformer air_bike
    step gag total_body pump fitboxe prepugilistica
    ginnastica_(dolce|artistica) idrobike acquafitness pallanuoto powerlifting
    pesistica ghisa sala_attrezzi palestrina allenamenti allenarsi sgambata
    sgambatina sgambettata corsa_(lenta|leggera) fondo_lento progressivo
    variato collinare campestre podistica tapasciata granfondo cronometro
    mountain_bike e_bike spinning ciaspolata ciaspole ferrata falesia
    alpinismo nuotatina bracciate apnea vogato voga sacco_boxe guantoni
    sparring tatami kata aikido capoeira parkour pole_dance pallone
    calcio_a_(5|7|cinque|sette) beach_tennis racchettoni
    passo_(sostenuto|veloce|buono) camminata_veloce cammino_veloce istruttore
    istruttrice alzate superserie addominale scalini saluto_al_sole vasca
    cooper salto_corda fatto_fondo fondo_classico skating sci_alpinismo roller
    partita_di_(calcio|pallavolo|basket|tennis|padel|calcetto|pallone|rugby)
    amichevole rifinitura diciotto_buche nove_buche 18_buche 9_buche
    functional pelli_di_foca scalette skialp sci_di_discesa acquabike
    acquajogging allenamento_funzionale alpinistica arti_marziali
    attivita_fisica badminton balli_latini biathlon bicicletta_da_corsa
    biciclettata bmx body_building camminata_(sportiva|nordica) camminatina
    cardiofitness ciclocross cicloturistica
    corsa_(campestre|in_salita|su_strada) corsettina corso_di_(spinning|zumba)
    danza_(classica|moderna|del_ventre) difesa_personale discesa_libera
    esercizi_(a_corpo_libero|posturali|di_respirazione) fit_boxe fondo_medio
    ginnastica_in_acqua giro_di_corsa idrospinning kick_boxing krav_maga
    marcialonga nuoto_(libero|master|in_mare) pallamano palleggi
    passeggiata_(veloce|lunga) pedalatina pesi_liberi pilates_reformer
    potenziamento preparazione_atletica rampichino rollerblade scalata
    scialpinistica seduta_di_(allenamento|pesi|forza)
    sessione_di_(allenamento|pesi|yoga) skiroll spinbike staffetta
    tennistavolo tiro_con_l_arco tonificazione trail_running
    uscita_(lunga|in_mtb|di_corsa) walking yoga_nidra regata fit vogata
    voga_alla_veneta qi_gong tessuti_aerei acrobatica danza_aerea kitesurf
    canicross zavorrate pistol_squat smith_machine brick acchianata spaccata
    spaccate canestro tiri_a_canestro agonistica`,
  training: {
    2.5: `camminato camminare percorso`,
    2: `
      bici bicicletta piscina calcio pallavolo pallacanestro pallanuoto sci
      sciato sciata pattinaggio pattinato danza scherma canoa remato
      escursione passeggiata a_piedi pista gara bocce partitella sudata dorso
      stile_libero rana pettorali dorsali quadricipiti addome esercizio
      dislivello sport ballo liscio balli_di_gruppo tango salsa_cubana
      latino_americano equitazione vela windsurf pattini nuotatore podista
      corridore allenatore mister torneo campionato_amatoriale tempo_personale
      record_personale ritmo andatura recupero cima vetta sentiero rifugio
      tornanti doppio singolare sudato fiatone corda titolare convocato
      convocata round riprese buche passi`,
    1: `
      gambe petto spalle braccia partita giocato giro lezione inclinata lat
      polpacci sbarra salita panchina`,
  },
  race: {
    42195: `maratona`,
    21098: `mezza_maratona maratonina`,
  },
  inLanes: `
    nuoto nuotato nuotata piscina vasche dorso rana stile_libero scatti
    allunghi`,
  spectator: `
    guardato guardare vedere visto in_tv tifo tifare puntate episodi netflix
    film serie_tv divano telecronaca serie_a champions mondiali europei
    olimpiadi fantacalcio giro_d_italia scudetto nazionale`,
  plain: `
    di_corsa corsa_in_taxi in_corso nel_corso corsa_(al|in)_ospedale
    una_corsa_al correre_(a|al|in)_(casa|lavoro|ufficio)`,
  life: {
    2: `maratona_di due_passi quattro_passi`,
    1: `salito saliti salite`,
  },
  exercise: {
    'leg-press': `pressa_45`,
    'dumbbell-shoulder-press': `lento_manubri`,
    'incline-bench-press': `inclinata`,
    'lat-pulldown': `lat`,
    'calf-raise': `polpacci`,
    'glute-bridge': `ponte_glutei`,
    'pull-up': `trazione sbarra`,
    lunge: `affondo`,
    shrug: `scrollata`,
  },
};
