import type {Vocabulary} from '../vocabulary';

export const SPENDING_SHOPPING: Vocabulary = {
  expense: {
    clothes: `
      abbigliamento abitino abito accappatoio anello anfibi autoreggenti
      ballerine bandana basco bermuda berretta berretto bigiotteria bikini
      blusa bomber borsa borsello borsetta borsone boxer bracciale
      braccialetto bretelle calzamaglia calzature calze calzettoni calzini
      calzino calzolaio camicetta camicia camicia_da_notte camicie camicina
      canotta canottiera canottiere cappellino cappello cappotto cardigan
      casacca catenina cerchietto cerniera_lampo ciabatte cintura ciondolo
      collana collant coprispalle costume costume_da_bagno cravatta cravatte
      cuffia_di_lana decollete dolcevita doposci espadrillas fantasmini felpa
      felpe fermaglio foulard galosce gambaletti giacca giacca_a_vento giacche
      giacchetta giacchetto giaccone gilet gioielli gioiello giubbino
      giubbotto golfino gonna gonne gonnella gonnellino grembiulino guanti
      guantini impermeabile impermeabili indumenti infradito intimo jeans
      k_way lacci leggings lupetto maglia maglie maglietta magliette maglina
      maglioncino maglione mantella marsupio minigonna mocassini montone
      mutanda mutande mutandine occhiali_da_sole occhiali_sole ombrello
      orecchini orli orlo orologio palto pantaloncini pantaloncino pantalone
      pantaloni pantofole papillon paraorecchie pareo pelliccia pianelle
      pigiama piumino pochette polo rammendo reggipetto reggiseno
      riparazione_scarpe risuolare risuolato risuolatura salopette sandali
      sarta sarto sartoria scaldacollo scarpe
      scarpe_da_(ginnastica|running|corsa|calcetto|trekking) scarpette
      scarponcini scarponi scialle sciarpa shopper slip smanicato sneakers
      soprabito sottoveste spilla stivaletti stivali stringhe tacchi tailleur
      tracolla trench tubino tuta tute tutina vestaglia vestiario vestiti
      vestitino vestito zainetto zaino zeppe`,
    electronics: `
      adattatore alimentatore altoparlante ampli antenna_tv auricolari
      batteria_(telefono|cellulare|pc) calcolatrice carica_batterie
      caricabatteria caricabatterie caricabatterie_auto caricatore cartuccia
      cassa_bluetooth cassa_wireless casse cavetto cavi
      cavo_(usb|hdmi|di_ricarica) cavo_iphone cellulare chiavetta
      chiavetta_usb computer console cordless cover cuffie cuffiette custodia
      dashcam decoder disco_esterno drone e_book_reader fire_stick fotocamera
      fotocamere giradischi gruppo_di_continuita hard_disk hdmi joypad
      joystick kobo lettore_ebook micro_sd microfono mirrorless modem monitor
      mouse navigatore notebook obiettivo_fotografico pc pellicola_telefono
      portatile powerbank processore proiettore ram reflex
      riparazione_(telefono|cellulare|pc|schermo) ripetitore_wifi router
      scanner scheda_(video|sd) scheda_di_memoria scheda_madre schermo
      smart_tv smartphone smartwatch soundbar ssd stampante stereo
      supporto_telefono tablet tappetino_mouse tastiera telecamera telecomando
      telefonino telefono televisione_nuova televisore treppiede tv vetrino
      vetro_temperato videocamera visore webcam`,
    tobacco: `
      accendino cartine filtrini heets iqos marlboro sigaretta_elettronica
      sigarette sigari svapo tabacco terea toscanelli trinciato`,
    shopping: `
      affrancatura agenda bloc_notes borraccia busta buste cancelleria
      cucitrice francobolli francobollo lucchetto pacco penna pennarello
      portachiavi post_it raccomandata risma scotch spedizione taccuino torcia`,
    presents: `
      bigliettino biglietto_d_auguri biglietto_di_auguri bomboniere bouquet
      buono_regalo busta_(per|matrimonio) busta_sposi carta_da_regalo
      carta_regalo cesto cesto_natalizio cofanetto colletta confetti
      corona_di_fiori crisantemi cuscino_di_fiori doni dono fioraio fiori
      fiorista girasoli lista_nozze mazzo mazzo_di_fiori mimosa mimose
      orchidea pensierino pensionamento regalat(o|i) regali regalino regalo
      rose smartbox stella_di_natale strenna tulipani`,
    charity: `
      adottato_a_distanza adozione_a_distanza airc alluvionati amnesty avis
      banco_alimentare beneficenza candela_in_chiesa canile caritas ceri cero
      chierichetto clochard contributo_(al|alla)_(comitato|parrocchia|festa)
      croce_rossa crowdfunding dire_una_messa donando donato donazione
      elemosina emergency enpa gattile greenpeace intenzione_messa lilt lumini
      medici_senza_frontiere mendicante messa_in_suffragio missionari
      oblazione obolo offerta offertorio onlus parrocchia parroco prete
      pro_loco protezione_civile questua raccolta_fondi save_the_children
      senzatetto telethon terremotati unicef wwf`,
  },
  shop: {
    tobacco: `tabaccaio tabaccheria tabacchi`,
    shopping: `
      bancarella bazar centro_commerciale emporio grandi_magazzini mercatino
      negozio outlet saldi shopping`,
    presents: `
      anniversario battesimo befana compleanno comunione cresima diciottesimo
      festa_del_papa festa_della_mamma laurea matrimonio nozze onomastico
      san_valentino`,
    charity: `chiesa santuario`,
    clothes: `boutique gioielleria orefice orologiaio pelletteria`,
  },
  destined: {
    presents: `pensierino per_il_compleanno per_natale regali regalino regalo`,
  },
};
