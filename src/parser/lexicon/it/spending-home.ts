import type {Vocabulary} from '../vocabulary';

export const SPENDING_HOME: Vocabulary = {
  expense: {
    rent: `
      affitto alquiler camera locazione miete padrone_di_casa pigione
      posto_letto singola stanza studentato subaffitto`,
    mortgage: `interessi_ipotecari ipoteca mutuo`,
    furniture: `
      abat_jour addobbi albero_di_natale amaca appendiabiti applique armadio
      arredamento asciugamani attaccapanni bastone_tenda brandina cameretta
      carta_da_parati cassapanca cassettiera comodini comodino consolle
      coperta copridivano copripiumino cornice credenza cucina_nuova cuscino
      divano divano_letto doghe dondolo gazebo lampada lampadario lenzuola
      letto libreria_nuova luci_di_natale madia materassino materasso mensola
      mobile mobiletto mobili mobiliere moquette parquet pensile pensili
      piantana piumone plafoniera plaid poltrona portaombrelli pouf presepe
      quadretto rete_del_letto scaffalatura scaffale scarpiera scrivania sedia
      sedia_da_ufficio sedie sgabello soprammobile specchiera specchio tappeto
      tavolino tavolo tenda_da_sole tendaggi tende testiera topper tovaglia
      trapunta vaso veneziane vetrinetta zanzariera zerbino`,
    repairs: `
      (revisione|manutenzione|controllo|bollino)_(della_caldaia|caldaia)
      antenna antennista antimuffa arrotino ascensorista autoclave autospurgo
      avvolgibile bidet boiler bollino_caldaia box_doccia caldaia caldaista
      cambio_serratura cancello canna_fumaria carpentiere cartongessista
      citofono climatizzatore controllo_fumi copia_chiavi corniciaio
      cornicione cucina_a_gas derattizzazione disinfestazione disotturazione
      doccino duplicato_chiavi elettricista fabbro falegname fossa_biologica
      fotovoltaico frigorista geometra grondai(a|e) grondaia idraulico
      idropittura imbiancatura imbianchino impermeabilizzazione inferriate
      infissi lattoniere lavabo lavandino lavello maniglia manutentore
      manutenzione_caldaia miscelatore montaggio_mobili muffa muratore
      parquettista pennelli persiana persiane piastrellista pittore_edile
      pittura pompa_di_calore porta_blindata posatore pozzo_nero
      pulizia_(caldaia|camino|grondaie|canna_fumaria) quadro_elettrico
      restauratore revisione_caldaia
      ricarica_(condizionatore|gas_condizionatore)
      riparazione_(lavatrice|caldaia|frigo|tapparella|lavastoviglie)
      ristrutturazione rubinetteria rubinetto rullo salvavita sanitari
      saracinesca scaldabagno sciacquone serramenti serramentista serranda
      serratura serrature sgombero sifone spazzacamini spazzacamino spazzaneve
      spurgo sturalavandini svuotacantine tapparella tapparellista tappezziere
      tavoletta_wc tegole termoidraulico termostato tetto tinteggiatura
      traslocatore traslocatori tuttofare vernice vetraio videocitofono wc`,
    household: `
      accendigas alcol_denaturato alluminio ammoniaca ammorbidente amuchina
      anticalcare antitarme appendini apriscatole asciugatrice aspirapolvere
      asse_da_stiro bacinella barattoli batterie_stilo bicarbonato bicchieri
      bilancia_da_cucina bimby bistecchiera bollitore bombola_gas brillantante
      brocca caffettiera candeggina candele cappa capsule_lavatrice caraffa
      carbone carta_alluminio carta_casa carta_da_cucina carta_da_forno
      carta_forno carta_igienica carta_stagnola casalinghi casseruola
      cavatappi cestino cesto_biancheria chanteclair ciabatta_elettrica colf
      coltello condizionatore congelatore contenitori coperchio copriletto
      coprimaterasso deodorante_ambienti detergente_pavimenti detergenti
      detersivi detersivo detersivo_piatti deumidificatore diavolina
      disinfettante domestica domopak donna_delle_pulizie dyson
      elettrodomestici elettrodomestico fazzoletti federe ferro_da_stiro
      fiammiferi folletto forchette fornello fornetto forno_nuovo freezer
      friggitrice frigo frigorifero frullatore frusta grattugia grucce
      guanti_di_gomma imbuto impastatrice insalatiera insetticida lampadina
      lavaggio_(tappeti|piumone|piumoni) lavanderia lavapavimenti lavasecco
      lavastoviglie lavatrice leccarda macchina_del_caffe matterello mestolo
      microonde minipimer mocio moka mollette multipresa naftalina
      nastro_adesivo padella pagliette paletta panni panno_microfibra
      pastiglie_lavastoviglie pattumiera pelapatate pellicola pentola
      pentola_a_pressione pentolame piano_cottura piastra piatti pirofila
      planetaria portasapone posate presine profumatore prolunga
      pulizia_(scale|vetri|casa) pulizie purificatore ramazza robot_da_cucina
      roomba rotoloni sacchetti_gelo sacchi_(umido|spazzatura)
      sacchi_della_spazzatura sacchi_immondizia sacchi_rifiuti
      sacchi_ufficiali sale_lavastoviglie sapone_di_marsiglia sapone_piatti
      scaldino schiacciapatate scolapasta scolapiatti scopa scopino scottex
      secchiello secchio sgrassatore signora_delle_pulizie smacchiatore
      spazzolone spremiagrumi spugna spugne stagnola stendibiancheria stendino
      stiratura stireria stiro stoviglie stracci straccio strofinacci stufa
      stuzzicadenti swiffer tappetino_bagno tazza tazze tazzine tegame teglia
      teiera tenda_doccia termosifone termoventilatore thermos tintoria
      tortiera tostapane tovagliette tovaglioli umidificatore vaporella
      varechina vassoio ventilatore zampironi zuppiera`,
    garden: `
      alberello annaffiatoio antilumache azalea bonsai bulbi cactus ciclamini
      concime corteccia decespugliamento edera fertilizzante fioriera
      gelsomino gerani geranio giardinaggio giardiniere innaffiatoio
      irrigatore irrigazione lavanda lumachicida oleandro orchidee ortensia
      ortensie pacciamatura petunie pianta piante piante_grasse piantine
      potatore potatura potatura_siepe prato_sintetico primule rasaerba
      rastrello rosaio semi sfalcio siepe soffiatore sottovasi stallatico
      tagliaerba tagliasiepi taglio_erba talee terriccio torba tosaerba
      tubo_da_giardino vasi viole`,
    home: `
      condominio rata_condominiale spese_accessorie spese_condominiali
      spese_straordinarie trasloco`,
  },
  shop: {
    repairs: `
      aggiustata aggiustato ferramenta perdita riparazione scarico tecnico`,
    garden: `giardino orto vivaio`,
    home: `
      bagno balcone camera_da_letto caparra casa cauzione cucina salotto
      terrazzo`,
    household: `calendario pile sacchetti`,
  },
  generic: `aggiustata aggiustato casa riparazione tecnico`,
};
