/** Given names that are common in Norway and the UK, immigrant names included. */
export const GIVEN_NAMES = `
aage aaron abdi abdul abdullah abigail ada adam adrian agnes agnieszka ahmad ahmed aisha aksel alan alastair
albert alex alexander alf alfie ali alice alison amal amalie amanda ambrose amelia amina amir amit amy ana
anders andrea andreas andrew andrzej andy anette angela anita anja ann anna anne anthony archie arild arjun
arne arnfinn arthur arvid asbjørn asgeir aslaug astrid atle aud audrey audun ava ayesha barbara barry ben
benjamin bente berit bernadette beryl beth betty bilal bill birger birgit bjarne bjørg bjørn bob bodil
brenda brian brit britt bruce bård callum camilla carl carlos carol caroline catherine cecilie charles
charlie charlotte chloe chris christian christina christine christopher claire clement clive colin constance
craig cyril dagny daisy dan daniel darren dave david dawn dean deborah dennis derek diana diane dominic
donald donna doris dorothy douglas dylan edith edna edward egil eileen einar eirik eivind eli elias elin
elisabeth elizabeth ella ellen else emeka emil emilie emily emma endre eric erik erlend erling ernest espen
ester esther ethan ethel eunice eva even ewa faisal faith fatima filip finn fiona florence frances francis
frank fred fredrik freya frida frode gareth gary gaute geir geoffrey george gerd gerda gertrude gillian
gladys gordon grace graham grete gro gudrun gunn gunnar gunvor guro halvor hamza hanna hannah hanne hans
harald harry hassan hazel heather hedda hege heidi helen helene helga helge henrik henry herdis hilde
hjørdis holly hope hugh hussein håkon håvard ian ibrahim ida igor imran inga inge ingeborg inger ingrid
ingunn irene iris isaac isabel isak isla ivan ivar ivy jack jacob jakob james jamie jan jane janet janne
jarle jason jean jennifer jenny jens jessica jill jim joan joanna joe johan johanne john jon jonas jonathan
jorunn jose joseph joshua jostein joy joyce juan judith julia julie jørgen jørn kai karen kari karin karl
katarzyna kate katherine kathleen katie keith ken kenneth kevin khalid kim kirsten kjell kjersti kjetil knut
kristian kristin kristine krzysztof kwame kåre laila lars lasse laura lauren lawrence leah leif lena lene
leo leonard liam lily linda linn linus lisa lise liv liz lorraine louis louise lucas lucy luke mabel mads
magne magnus maja malin marek maren margaret margit mari maria marianne marie marion marit marius mark
markus marta marte martin mary maryam mathias matt matthew maureen maxine megan mehmet mette mia michael
michelle mike mildred mohamed mohammad mohammed mona monica morten muhammad mustafa nancy natalie nathan
neil niamh nicholas nick nicola nils nina noah nora odd oddny oddvar ola olaf olav ole olena olga olive
oliver olivia omar oscar oskar ottar ove pamela patricia patrick paul pauline pawel peder per pete peter
petter phil philip piotr poppy precious priya prudence pål rachel ragnar ragnhild rahul raj randi raymond
rebecca reidar reidun richard rita roar rob robert robin roger rolf ronald rose roy ruby rune ruth ryan
sally sam samantha samuel sander sandra sara sarah sean selma sharon sheila shirley sigmund signe sigrid
sigrun sigurd silje simen simon sindre siobhan siri sissel siv snorre sofia sofie solveig sondre sophie
stanley stein steinar stephen steve steven stian stig stine stuart sue susan svein sven sverre synnøve sølvi
terence terje terry thea theo thomas thor tim tina tobias tom tomasz tommy tonje tony tor torbjørn tordis
tore torill torleif torstein torunn tove tracy trine trond trude truls trygve turid tuva ulf unni valerie
vegard vera vetle vibeke victoria vidar vigdis vilde vincent violet walter wei wenche wendy william winifred
yasmin yusuf zainab zoe åge åse åshild øystein øyvind
`;
