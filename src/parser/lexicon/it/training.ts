import type {Vocabulary} from '../vocabulary';

export const TRAINING: Vocabulary = {
  sport: `
    corsa corsetta correre ho_corso abbiamo_corso corso_per corro corricchiato
    nuoto nuotato nuotata nuotare palestra allenamento allenato allenata
    allenarmi alleno pesi sala_pesi ginnastica posturale aerobica calcetto
    calciotto pedalato pedalata pedalare ciclismo cyclette ellittica
    tapis_roulant tapis vogatore rulli camminata marciato marcia arrampicata
    arrampicato boxe pugilato canottaggio ripetute allunghi scatti lungo_lento
    defaticamento riscaldamento_e corpo_libero circuito funzionale manubri
    bilanciere esercizi allungamento vasche passo_svelto buon_passo
    giro_in_bici uscita_in_bici bici_da_corsa gravel scialpinismo sci_di_fondo
    salto_(della|con_la)_corda scheda massimale atletica mobilita footing
    glutei`,
  training: {
    2.5: `camminato camminare passi percorso`,
    2: `
      bici bicicletta piscina calcio pallavolo pallacanestro pallanuoto sci
      sciato sciata pattinaggio pattinato danza scherma canoa remato
      escursione passeggiata a_piedi salita pista gara bocce partitella sudata
      dorso stile_libero rana pettorali dorsali quadricipiti addome esercizio
      dislivello sport`,
    1: `gambe petto spalle braccia partita giocato giro lezione ballo torneo`,
  },
  race: {
    42195: `maratona`,
    21098: `mezza_maratona maratonina`,
  },
  inLanes: `
    nuoto nuotato nuotata piscina vasche dorso rana stile_libero scatti
    allunghi`,
  spectator: `
    guardato guardare vedere visto in_tv stadio tifo tifare puntate episodi
    netflix film`,
  plain: `di_corsa corsa_in_taxi in_corso nel_corso`,
  life: {
    2: `maratona_di due_passi quattro_passi`,
  },
};
