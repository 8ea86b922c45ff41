import type {Vocabulary} from '../vocabulary';

export const EVERYDAY: Vocabulary = {
  plain: `
    abbassare abitare accadere accanto accendere accettare accompagnare
    accordo acqua addosso aggiungere aiutare aiuto albero alto alzare amaro
    ambiente andare angolo animale antico apparire aprire aria arrivare arte
    ascoltare aspettare assieme attento attenzione attesa attimo attorno
    autunno avanti avvenire azzurro bagnato balcone ballare bambola barca
    basso bastare battere bene bere bianco biondo bisogno blu bocca bordo
    bottiglia bravo breve buio buttare cadere caduto caldo calma cambiare
    cambio camino campana campo cancello cantare capace capire capitare
    carattere caro caso catena cattivo causa centro cercare certo chiaro
    chiedere cielo citta classico colpa colpo cominciare comodo compagnia
    completo comune confine conoscere contare continuare contrario coppia
    coraggio cortile corto costa costruire credere crescere cucinare dare
    davanti debole decidere decisione dente destra destro difficile
    dimenticare dire diritto discorso diverso dolce domandare dritto dubbio
    durare duro entrare erba errore esempio esistere esperienza estate eta
    facile fame fatica favore fermare fermo ferro fiducia figura fila finestra
    finire fiore fondo forma forte forza foto freddo fresco fretta fronte fumo
    fuoco futuro gente gesto ghiaccio giallo giocare gioco giovane girare
    giusto grande grazie gridare grigio grosso gruppo guerra guidare gusto
    immagine importante incontrare indietro iniziare intanto intero
    interessante intorno inutile inverno lasciare lato legge leggero legno
    lento letto libero liberta lontano lungo luogo macchia maggiore male
    maniera marrone massimo matto memoria meta mezzo migliore minimo modo
    momento mondo monte morire morte mostrare motivo muovere muro nascere
    nascondere natura naturale nave necessario nero nome normale notizia nuovo
    nuova nuvola occasione odore offrire oggetto ombra onda ordine oro ospite
    pace palazzo parere parete parlare parte partire passaggio passo pazienza
    pensare pensato perfetto pericolo permettere persona pesante pezzo pietra
    poesia polvere ponte popolo porta porto possibile povero potere preferire
    premio presente primavera problema profondo promessa proposto proposta
    provato pubblico pulito punta purche quadro qualita ragione ramo rapido
    realta regina restare ricco ricevere riconoscere rimanere ripetere riposo
    rispetto risposta ritorno riva rosa rosso rotondo rumore ruota sabbia
    salire saltare salvare sapere sapore sasso sbagliare sbagliato scala
    scappare scegliere scelta scena scendere scherzo scoprire scuro secco
    secolo sedere segno segreto seguire sembrare semplice senso serio servire
    servizio sete sicuro signore silenzio simile sinistra sinistro sistema
    situazione societa soffrire soldato sorte sottile spazio speciale specie
    speranza sperare spesso spiegare spingere sporco stagione stanza stare
    stazione stella storia strada straniero stretto succedere suono tavola
    tenere terra terrazzo tetto tirare toccare togliere tornare torre tratto
    trovare uccello uguale ultimo unico uomo uomini donna donne usare usato
    uscire utile valle valore vecchio veloce venire verde verita vero vetro
    viale viola vincere vivere vivo voce voglia volare volere vuoto nuovi
    nuove buon alzato sola stava stavo andato tornato rifare diceva voluto
    passare compreso iniziato tenuto sapevo aiutato risposto parlo fino
    presentato sembrava sembra seguito prendo seduto avuto mostrato concluso
    riposato fermata scelto vecchi vecchia ultima stessi vedi vedo vedono
    sento conosco capito faceva prende dicendo dico facendo trovo guardo esce
    riprendo terminato durata dedicato scendendo creativa racconto romano
    pubblicata arrivano saltato sacchi telefonico italiano inglese francese
    spagnolo tedesco mensile annuale serale pausa terza seconda bicchiere
    bottiglie televisione macchie testo paio paia copie coppie motore gratis
    automatico`,
};
