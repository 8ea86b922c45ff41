import type {Vocabulary} from '../vocabulary';

export const SPENDING_SHOPPING: Vocabulary = {
  expense: {
    clothes: `
      abbigliamento abitino abito accappatoio anello anfibi ballerine bandana
      basco bermuda berretta berretto bigiotteria bikini bomber borsa borsetta
      borsone boxer bracciale bretelle calzamaglia calze calzettoni calzini
      calzolaio camicetta camicia camicia_da_notte camicie canotta canottiera
      canottiere cappellino cappello cappotto cardigan cerchietto
      cerniera_lampo ciabatte cintura ciondolo collana collant coprispalle
      costume costume_da_bagno cravatta decollete dolcevita doposci
      espadrillas felpa felpe fermaglio foulard giacca giacca_a_vento giacche
      giaccone gilet giubbino giubbotto golfino gonna gonne gonnellino
      grembiulino guanti guantini impermeabile impermeabili infradito intimo
      jeans k_way lacci leggings lupetto maglia maglie maglietta magliette
      maglioncino maglione mantella marsupio mocassini montone mutande
      mutandine occhiali_da_sole occhiali_sole ombrello orecchini orlo
      orologio palto pantaloncini pantaloni pantofole papillon pareo pelliccia
      pigiama piumino polo rammendo reggiseno riparazione_scarpe risuolare
      risuolato risuolatura salopette sandali sarta sartoria scaldacollo
      scarpe scarpe_da_(ginnastica|running|corsa|calcetto|trekking) scarpette
      scarponi scialle sciarpa slip sneakers soprabito sottoveste spilla
      stivaletti stivali stringhe tacchi tailleur tracolla trench tuta tute
      tutina vestaglia vestiti vestitino vestito zainetto zaino zeppe`,
    electronics: `
      adattatore alimentatore altoparlante ampli antenna_tv auricolari
      batteria_(telefono|cellulare|pc) calcolatrice caricabatteria
      caricabatterie caricatore cartuccia cassa_bluetooth casse cavetto cavi
      cavo_(usb|hdmi|di_ricarica) cellulare chiavetta chiavetta_usb computer
      console cover cuffie cuffiette custodia dashcam decoder disco_esterno
      drone e_book_reader fotocamera fotocamere giradischi hard_disk hdmi
      joystick microfono modem monitor mouse navigatore notebook
      obiettivo_fotografico pc pellicola_telefono portatile powerbank
      proiettore ram riparazione_(telefono|cellulare|pc|schermo) router
      scanner scheda_(video|sd) schermo smart_tv smartphone smartwatch
      soundbar ssd stampante stereo supporto_telefono tablet tappetino_mouse
      tastiera telecamera telecomando telefonino telefono televisore treppiede
      tv vetrino videocamera webcam`,
    tobacco: `accendino cartine iqos sigarette sigari svapo tabacco terea`,
    shopping: `
      agenda borraccia busta buste cancelleria francobolli lucchetto pacco
      portachiavi raccomandata scotch spedizione torcia`,
    presents: `
      biglietto_d_auguri bomboniere bouquet buono_regalo
      busta_(per|matrimonio) cesto cesto_natalizio colletta confetti
      corona_di_fiori crisantemi doni dono fioraio fiori fiorista lista_nozze
      mazzo mazzo_di_fiori mimosa mimose orchidea pensierino pensionamento
      regalat(o|i) regali regalino regalo rose strenna`,
    charity: `
      adozione_a_distanza airc avis banco_alimentare beneficenza
      candela_in_chiesa canile caritas chierichetto
      contributo_(al|alla)_(comitato|parrocchia|festa) croce_rossa donato
      donazione elemosina emergency gattile lumini missionari oblazione obolo
      offerta offertorio parrocchia parroco prete pro_loco protezione_civile
      questua raccolta_fondi senzatetto telethon terremotati unicef`,
  },
  shop: {
    tobacco: `tabaccaio tabaccheria tabacchi`,
    shopping: `
      bancarella centro_commerciale mercatino negozio outlet saldi shopping`,
    presents: `battesimo compleanno comunione cresima laurea matrimonio`,
  },
  destined: {
    presents: `regali regalino regalo`,
  },
};
