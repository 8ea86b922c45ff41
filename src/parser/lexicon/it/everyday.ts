import type {Vocabulary} from '../vocabulary';

export const EVERYDAY: Vocabulary = {
  plain: `
    abbassare abitare accadere accettare accompagnare accordo addosso
    aggiungere aiutare aiutato alzare alzato ambiente andare andato angolo
    animale annuale antico apparire aprire aria arrivano arrivare arte
    ascoltare aspettare assieme attento attenzione attesa attimo attorno
    automatico avanti avuto avvenire azzurro bagnato ballare basso bastare
    battere bene bere bianco bicchiere biondo bisogno blu bottiglia bottiglie
    bravo breve buio buon cadere caduto caldo calle calma cambio camino
    campana cantare capace capire capitare capito carattere caro caso cattivo
    causa centro certo chiaro cinque_terre classico colpa colpo cominciare
    comodo compagnia completo compreso concluso confine conoscere conosco
    contare continuare contrario copie coppia coppie coraggio
    correre_(a|al|in)_(casa|lavoro|ufficio) corsa_(al|in)_ospedale
    corsa_in_taxi corto costruire creativa credere crescere dare davanti
    debole decidere decisione dedicato destra destro di_corsa dicendo diceva
    dico difficile dimenticare diritto discorso diverso domandare donna donne
    dritto dubbio due_chiacchiere due_risate durare durata duro entrare erba
    errore esce esempio esistere esperienza eta facendo faceva facile fame
    fatica favore fermare fermata fermo ferro fiducia figura finestra fino
    fiore fondo forma forte forza francese freddo fresco fretta fronte fumo
    fuoco futuro gente gesto ghiaccio giallo giocare gioco giovane girare
    giusto gli_voglio grande gratis grazie grazie_mille gridare grigio grosso
    gruppo guardo guerra guidare gusto immagine in_corso incontrare indietro
    inglese iniziare iniziato intanto interessante intero intorno inutile
    italiano lasciare le_voglio legge leggero legno lento libero liberta
    lontano luogo macchia macchie maggiore male maniera marrone massimo matto
    memoria mensile migliore mille_miglia minimo modo momento mondo monte
    morire morte mostrare mostrato motivo motore muovere muro nascere
    nascondere natura naturale necessario nel_corso nero nome normale notizia
    nuova nuove nuovi nuovo nuvola occasione odore offrire oggetto onda oro
    ospite paia paio palazzo parete parlare parlo parte partire passaggio
    passare pausa pazienza pensare pensato pensione_(del|per_il)_(cane|gatto)
    perfetto pericolo permettere persona pesante pezzo pietra polvere ponte
    popolo porto possibile potere povero preferire premio prende prendo
    presente problema promessa provato pubblicata pubblico pulito punta purche
    qualita quattro_chiacchiere quattro_formaggi quattro_stagioni racconto
    ragione ramo rapido realta regina restare ricco ricevere riconoscere
    rifare rimanere ripetere riposato riposo riprendo rispetto risposto
    ritorno romano rosa rosso rotondo rumore sacchi salire saltare saltato
    salvare sapere sapevo sapore sasso sbagliare sbagliato scappare scegliere
    scelta scelto scena scendendo scendere scoprire scuro secco secolo seconda
    sedere seduto segno seguire seguito sembra sembrare sembrava semplice
    senso sento serale serio servire servizio sete settecentotrenta sicuro
    signore silenzio simile sinistra sistema situazione soffrire sola sorte
    sottile spagnolo spazio speciale specie sperare spesso spiegare spingere
    sporco stare stava stavo stazione stella stessi storia strada straniero
    stretto succedere suono tavola tedesco telefonico televisione tenere
    tenuto terminato terra terza testo ti_voglio tirare toccare togliere
    tornare tornato torre tratto trovare trovo uccello uguale ultima ultimo
    una_corsa_al unico uomini uomo usare usato uscire valle valore vecchi
    vecchia vecchio vedi vedo vedono veloce venire verde verita vero viale
    vincere viola vivere vivo voce voglio_(bene|dire) volare volere voluto
    vorrei_sapere vuoto`,
};
