import type {Vocabulary} from '../vocabulary';

export const EVERYDAY: Vocabulary = {
  plain: `
    able above accept accepted accident across act action active actual add
    address admit adult advice afford afraid age agree ahead air alive allow
    almost alone along aloud amount angle animal answer anywhere appear area
    arm army arrive art aside asleep attack attempt attend attention aunt
    autumn available average avoid awake aware awhile bag ball bank_holiday
    base basket bat beat beauty become bed begin beginning behave believe bell
    belong bend beneath beside beyond big bird birth bite bitter black blank
    blind block blow blue board boat bottle bottom bounce bowl brain branch
    brave break breaking bridge bright bring broad broken brown brush build
    building burn burst bury bush busy button buying calling camp capital care
    careful carry carrying catch cause ceiling centre center certain chain
    chance channel character charm chasing cheap cheer chief choice choose
    circle city claim classic clear clever climate clock close closed closer
    closet cloth cloud coach coin collect college colourful comfort
    comfortable command comment common community compete competition complain
    complete completed concern consider contain contest continue control
    convince cool corner correct count counter country couple courage cover
    crash crazy create creek crew crime cross crowd crowded culture cup
    curious current curtain custom damage damp danger dark dead deal dear
    death decide decided decision deep defeat degree delay demand deny depend
    describe desert deserve desire destroy detail develop device die died
    difference different difficult dig direct direction dirt dirty disappear
    discover discuss discussion dish distance divide door double doubt
    downstairs downtown drag draw drive driver driving drown dry dust duty
    eager earth east easy eat edge effect effort either elder elect empty
    encourage ending enemy engine enough enter entire entry equal escape event
    evidence exact example except exchange excuse exist expect experience
    explain explore express fail failed fairly faith fall false familiar
    famous fancy far fashion fast fat fault favour favor fear feather fellow
    female field fight figure final finger fire fit flag flame flash flat
    float flood floor flow fly fold follow fool force foreign forever forget
    form former fortune forward frame free fresh friendly front frozen funds
    future gather general gentle ghost giant glass glow gold golden govern
    grace grass gray green greet grey ground group grow grown growth guard
    guess guide hall handle hang happen happened hard hardly harm heap hear
    heat heaven heavy hell help helped helpful hero hidden hide high hill
    history hit hold hole hollow holy honest honour hook hope horn host hot
    huge human humor hungry hunt hurry ice ignore image imagine immediately
    important impossible impress include increase indoors information injure
    inner insist instance instant instead interesting introduce invent iron
    issue item join journey judge jump junior justice keen kick kill king
    knife knock know knowledge lack lady land language large lately latest
    latter law lay layer lead leader leaf lean learned learnt leather leave
    length lesson level liberty lie lift light likely limit line link lion
    listen little live lived lively living local long look looked looking
    loose lord loud low lower luck machine mad magic main major male man
    manage managed manner map mark marry mask master match material matter
    mean meaning meant medium meet melt member men mental mention mess metal
    method middle mild mind minor mirror mission mistake mix modern moment
    monkey motion motor mountain mouse mouth movement mud murder mystery nail
    narrow nation native natural nature neat necessary needle neither nest net
    new newly noise none normal north nose notice object observe obvious
    occasion ocean odd officer official oil old older online open opened
    operate opinion opportunity opposite option orange ordinary organise
    organize original outdoor outdoors owner pack pale pair palace panel
    parent particular partly pass passage passed path patience patient pattern
    pause peace perform perhaps permit personal persuade photo photos pick
    picture piece pile pilot pink pipe pity place plain plane planet plastic
    plate play pleasure plenty pocket poem poet point police polite pond poor
    popular porch port position positive possible pot pour powder power
    practical praise precious prefer presence preserve president press pretend
    prevent previous pride priest prince principal prison private prize
    problem produce product program programme progress promise proof proper
    property protect prove provide public pull pump punish pure purple purpose
    push quality quantity queen question queue quick quickly quiet quietly
    radio raise range rapid rare raw reach ready real realise realize reason
    recall recent recognise recognize red reduce refuse regard region regret
    regular relate relation relationship relax release relief religion remain
    remark remote remove repeat replace request require rescue respect respond
    response responsible restore result retire retired reveal reward rich ride
    rise risk road rob rock role roll roof room root rope rough round route
    row royal rub rude ruin rule rush safe safety sail sample sand satisfy
    scale scene science scratch scream screen search seat secret section
    secure seem select sense sentence separate serious serve service settle
    several severe shade shadow shake shape share sharp sheep sheet shell
    shelter shine ship shock shoot shore short shout show shower shut shy side
    sight signal silence silent silly silver similar simple simply sing single
    sink sir situation skill sky slide slight slip slow slowly small smart
    smell smoke smooth snake social society soft soldier solid solution solve
    somehow somewhere soul sound source south space speak special speech speed
    spell spirit splash spoil spoon spread spring square stable stage stair
    stairs stamp stand standard star stare start started state station stay
    stayed steady steal steam steel steep stick sting stir stone stop stopped
    story stove straight stream street strength stress strict strike string
    strip stroke strong struggle study stuff stupid style subject succeed
    success successful sudden suffer suggest suit summer supply support
    suppose surface surround survive suspect swallow swear sweep swing switch
    system tail tale talent talk tall taste teach tear tease telephone temper
    tent term terror thank thanks thick thief thin think thinking thirsty
    though thread threat throw thumb tide tight tiny title toast together tomb
    tone tongue tool top topic total touch tough tour tower toy trade
    tradition train trap travel tray treasure treat tree trial triangle trick
    trouble true trust truth tunnel turn twist typical ugly unable understand
    uniform union unique universe unknown unless unlike unusual upper upstairs
    urge urgent useful useless valley value variety various vast vehicle verse
    victory view violent violet voice volume vote wage waiter wake wall wander
    want war warm warn warning waste wave way weak wealth weapon wear weed
    weigh welcome west wet wheel whether whisper whistle white wide wild
    willing win wind window wing winner winter wipe wire wise wish witness
    woman women wonder wood wooden wool world worry worse worth wrap wreck
    write writer writing wrong yell yellow young youth spot see cut used name
    say bad badly give waiting sitting doing less thrown everywhere mostly
    ones sit wrongly safely raised seeing literally entirely spoken begun
    highest bigger annual senior mid dozen equipment function error package
    liquid flower stray scary hallway cellar bubble sack tin alarm log
    checkout video brand club stadium highway province actor grammar leisure
    packet bunch properly dripping faulty stationary practise trying making
    taking telling asking helping putting keeping turning starting standing
    bringing seemed probably definitely seriously totally absolutely
    completely especially exactly obviously suddenly`,
};
