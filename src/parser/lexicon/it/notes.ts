import type {Vocabulary} from '../vocabulary';

export const NOTES: Vocabulary = {
  note: {
    6: `
      ricordami ricordarmi ricordarsi ricordati ricordare promemoria reminder
      non_dimenticare da_ricordare da_comprare lista_della_spesa lista_spesa
      cose_da_fare to_do to_buy idea_per idea_regalo idee_regalo appunti
      nota_bene da_non_dimenticare`,
    3: `
      idea idee password codice combinazione ricetta ingredienti consigliato
      consigliata
      da_(leggere|vedere|provare|recuperare|guardare|fare|prendere|portare)
      indirizzo numero_di targa orari apre chiude di_scorta parcheggiato
      parcheggiata contatore misure garanzia locker armadietto citazione frase
      proverbio occorrono occorre servono manca mancano si_trova si_trovano
      bidone differenziata curiosita infornare ce_l_ha lista`,
    2: `
      nota bisogna devo serve misura taglia chiave chiavi cassetto armadio
      scaffale prestato prestata significa parola link podcast scade rinnovare
      grammi umido plastica vetro istruzioni autorizzazione chiuso aperto`,
    1: `magari biblioteca wifi colore`,
  },
  heading: {
    note: `
      nota note idea idee appunto appunti promemoria memo lista citazione
      ricetta consiglio pensiero domanda`,
  },
  task: `
    comprare prendere chiamare richiamare telefonare scrivere prenotare
    ritirare portare restituire rinnovare disdire controllare chiedere dire
    mandare inviare spedire ordinare stampare sistemare pulire lavare
    annaffiare cambiare cercare leggere guardare provare fare mettere buttare
    scongelare firmare compilare rispondere confermare passare avvisare
    aggiornare scaricare compra chiama prenota porta ritira controlla prendi`,
};
