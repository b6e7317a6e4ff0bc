/** Common surnames in Norway and the UK, other than those with an ending that marks a surname. */
export const SURNAMES = `
aas adams adebayo adeyemi akhtar allen armstrong aune bailey baker bakke bakken barker barnes begum bell
bennett berg berge bibi birkeland blake brekke brooks brown butler bø bøe campbell carter chan chapman
chaudhry chen chowdhury clark clarke cohen cole collins cook cooper cox cruz dahl dale das davies davis doe
edwards eide ellis evans farah fernandez fisher fletcher foss foster fox fraser fuller garcia gill gonzalez
grant gray griffiths gupta hagen hall hamilton hansen harris hart harvey haug hauge haugen haugland helland
hill holm holmes hossain howard huang hughes hunt hunter hussain iqbal islam ismail jackson jama jenkins
jensen johansen johnson jones kaur kaya kelly kennedy khan king knight kowalska kowalski kumar lane larsen
lee lewis li lie lien lim lin liu lloyd lopez lund lunde løken mahmood malik marshall martinez mason mensah
meyer miller mills mitchell moe moen moore morgan morris murphy murray myhre myklebust müller ness nguyen
nilsen nordmann nowak nygård næss okafor okonkwo olsen osman owen palmer parker patel pedersen petrov pham
phillips popescu powell price qureshi rahman reed rees reid reynolds richards roberts rodriguez rogers ross
russell ruud rønning santos scott shah sharma shaw sheikh siddiqui silva singh smith solberg solheim stevens
stewart stone strand strøm sunde sæther sætre tangen taylor tesfaye thompson tran turner tveit vik walker
walsh wang warsame webb wells whitehead williams wilson wold wong wood wright wu yang yilmaz zhang ødegård
`;
