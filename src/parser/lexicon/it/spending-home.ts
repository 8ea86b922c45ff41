import type {Vocabulary} from '../vocabulary';

export const SPENDING_HOME: Vocabulary = {
  expense: {
    rent: `affitto camera padrone_di_casa pigione posto_letto singola stanza`,
    mortgage: `mutuo`,
    furniture: `
      abat_jour amaca appendiabiti applique armadio arredamento asciugamani
      attaccapanni brandina cameretta cassapanca cassettiera como comodini
      comodino consolle coperta cornice credenza cuscino divano divano_letto
      lampada lampadario lenzuola letto libreria_nuova materassino materasso
      mensola mobile mobiletto mobili parquet piumone plafoniera plaid
      poltrona pouf rete_del_letto scaffalatura scaffale scarpiera scrivania
      sedia sedia_da_ufficio sedie sgabello specchio tappeto tavolino tavolo
      tende testiera tovaglia vaso vetrinetta zanzariera zerbino`,
    repairs: `
      aggiustata aggiustato antenna antennista arrotino autoclave avvolgibile
      boiler bollino_caldaia caldaia caldaista cancello canna_fumaria
      controllo_fumi copia_chiavi corniciaio cornicione cucina_a_gas
      disinfestazione disotturazione doccino duplicato_chiavi elettricista
      fabbro falegname frigorista grondaia idraulico idropittura imbianchino
      impermeabilizzazione lattoniere lavandino maniglia manutenzione_caldaia
      miscelatore montaggio_mobili muffa muratore parquettista pennelli
      perdita persiane piastrellista pittura pozzo_nero restauratore
      revisione_caldaia riparazione rubinetto rullo saracinesca scaldabagno
      scarico sciacquone serramentista serranda serratura serrature sgombero
      sifone spazzacamini spazzacamino spurgo sturalavandini svuotacantine
      tapparella tapparellista tappezziere tecnico termostato tetto
      tinteggiatura vernice vetraio wc cambio_serratura
      pulizia_(caldaia|camino|grondaie|canna_fumaria)
      ricarica_(condizionatore|gas_condizionatore)
      riparazione_(lavatrice|caldaia|frigo|tapparella|lavastoviglie)`,
    household: `
      accendigas alcol_denaturato alluminio ammorbidente anticalcare
      apriscatole asciugatrice aspirapolvere asse_da_stiro bacinella barattoli
      bicarbonato bicchieri bilancia_da_cucina bimby bollitore bombola_gas
      brillantante caffettiera calendario candeggina candele cappa caraffa
      carbone carta_casa carta_forno carta_igienica carta_stagnola casalinghi
      cavatappi cestino ciabatta_elettrica colf coltello condizionatore
      congelatore contenitori coperchio copriletto coprimaterasso detersivi
      detersivo detersivo_piatti deumidificatore diavolina disinfettante
      domestica donna_delle_pulizie dyson fazzoletti federe ferro_da_stiro
      folletto forchette forno_nuovo freezer friggitrice frigo frigorifero
      frullatore frusta grattugia grucce guanti_di_gomma imbuto insetticida
      lampadina lavaggio_(tappeti|piumone|piumoni) lavanderia lavapavimenti
      lavasecco lavastoviglie lavatrice macchina_del_caffe mestolo microonde
      mocio moka mollette naftalina nastro_adesivo padella paletta panni
      pastiglie_lavastoviglie pattumiera pelapatate pellicola pentola
      pentola_a_pressione piano_cottura piastra piatti pile pirofila
      portasapone posate presine profumatore prolunga
      pulizia_(scale|vetri|casa) pulizie purificatore robot_da_cucina rotoloni
      sacchetti sacchetti_gelo sacchi_(umido|spazzatura) scolapasta
      scolapiatti scopa scopino scottex secchiello secchio sgrassatore
      signora_delle_pulizie smacchiatore spazzolone spremiagrumi spugne
      stagnola stendino stiratura stireria stiro stracci strofinacci stufa
      stuzzicadenti tappetino_bagno tazza tazze tazzine teglia tenda_doccia
      termosifone termoventilatore thermos tintoria tostapane tovagliette
      tovaglioli vassoio ventilatore zampironi`,
    garden: `
      annaffiatoio bonsai bulbi cactus ciclamini concime corteccia
      decespugliamento edera fertilizzante fioriera gelsomino gerani
      giardiniere innaffiatoio irrigatore lavanda lumachicida oleandro
      ortensia ortensie pacciamatura petunie pianta piante piante_grasse
      piantine potatura_siepe primule rastrello semi siepe sottovasi
      tagliaerba talee terriccio tosaerba tubo_da_giardino vasi viole`,
    home: `condominio spese_condominiali trasloco`,
  },
  shop: {
    repairs: `ferramenta`,
    garden: `giardino orto vivaio`,
    home: `bagno casa cucina caparra cauzione`,
  },
};
