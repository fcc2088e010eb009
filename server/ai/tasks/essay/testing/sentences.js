const lines = (text) => text.trim().split(/\n\s*/);

/** Learners' sentences by the kind of their first error, with each fix as `[wrong>right]`. */
export const FAULTY_SENTENCES = Object.entries({
  agreement: `
    My friends [is>are] kind.
    He [don't>doesn't] [likes>like] vegetables.
    Everyone [have>has] their own opinion.
    There [is>are] many people in the park.
    People who [lives>live] in cities [is>are] busy.
    The number of students [are>is] increasing.
    Playing video games [are>is] fun.
    The news [are>is] bad.
    Children [likes>like] sweets, and my mother and father [likes>like] coffee.
    In my country people [works>work] hard.
    She gets up early and [eat>eats] breakfast.`,
  tense: `
    Yesterday I [go>went] to school.
    Yesterday, my brother [buys>bought] a new bike.
    I [go>went] to Kyoto last summer.
    Two years ago we [live>lived] in Nagoya.
    Last week he [don't>didn't] come to class.
    I [have visited>visited] Paris last year.
    In 2019 I [move>moved] to Tokyo.
    I [live>have lived] in Osaka since 2015.
    I went home and [eat>ate] dinner.`,
  verbForm: `
    I look forward to [see>seeing] you.
    I enjoy [to play>playing] soccer.
    I didn't [went>go] there.
    I have [ate>eaten] it.
    He [was died>died] in the war.
    This book was [wrote>written] by him.
    This is the best way of [learn>learning] English.
    I [am go>go] to school every day.
    We [must to>must] study.
    I [like>like to] play tennis.
    We could [found>find] it.
    It makes me [feels>feel] happy.
    She [taked>took] my hand.
    The bus was [stucked>stuck] in the snow.`,
  article: `
    I bought [new>a new] car and [an>a] book.
    She is [teacher>a teacher].
    I want to be [doctor>a doctor].
    I have [a good>good] news.
    We are in [same>the same] class.
    It took [a>an] hour.
    In [first>the first] stage, [number>the number] of visitors in the town fell.
    I stood at the top of [mountain>the mountain].
    I run twice [per a>per] week.`,
  nounNumber: `
    I need some [advices>advice] and [many>a lot of] [furnitures>furniture].
    There is a lot of [informations>information] on [internet>the internet].
    She has two [cat>cats].
    One of my [friend>friends] [live>lives] in Canada.
    It has changed our [lifes>lives].
    [Much>Many] students have phones.
    I like [dog>dogs].`,
  preposition: `
    I am interested [on>in] music, and I am good [in>at] math.
    We [discussed about>discussed] the problem.
    I arrived [to>at] the station [at>on] Monday.
    I was born [at>in] 2005.
    My birthday is [in>on] May 5th.
    He is married [with>to] a nurse.
    I [listen>listen to] music every day.
    I [go to>go] home.
    He [told to>told] me a story.
    It depends [of>on] the weather.`,
  grammar: `
    It is [more easier>easier] than before.
    Although he is rich, [but he>he] is not happy.
    I like [dogs. Because>dogs because] they are kind.
    [It>It is] very good.
    I like the bag, but [it>it is] expensive.
    Music helps [they>them] to relax.
    Trains are [very>much] better than buses.
    I [very>really] like it.`,
  wordChoice: `
    I can speak English very [good>well].
    I often [do>make] mistakes.
    [Almost>Most] people like music.
    He [said>told] me that he was busy.
    We must study [hardly>hard].
    The city has two [millions>million] people.
    [Comparing>Compared] with Tokyo, my town is quiet.`,
  spelling: `
    [Its>It's] a nice day, but they lost [there>their] keys.
    I [studyed>studied] hard and [recieved>received] a good grade [becuase>because] I was [realy>really] [intrested>interested].
    The [goverment>government] [shoud>should] [definately>definitely] protect the [enviroment>environment].
    I [dont>don't] have [alot>a lot] of time.
    I look at my phone and [loose>lose] my concentration.
    Thank you for [you>your] help.
    [Futhermore>Furthermore,] Europeans travel more.
    Young [peopie>people] sleep late.
    It took more [that>than] 30 minutes.
    Phones are part of [every day>everyday] life.
    He runs very [fastly>fast].`,
  capitalisation: `
    [i>I] study [english>English] on [mondays>Mondays].`,
  punctuation: `
    [However>However,] I like it.
    It is clear [that,>that] prices rose.
    Many people use [smartphones, it>smartphones. It] is convenient.
    I like [it ,but>it, but] it is [expensive。>expensive.]`,
}).flatMap(([kind, text]) =>
  lines(text).map((line) => ({
    kind,
    wrong: line.replace(/\[(.*?)>.*?\]/g, '$1'),
    right: line.replace(/\[.*?>(.*?)\]/g, '$1'),
  })),
);

/** Correct sentences that look like the errors above. */
export const CORRECT_SENTENCES = lines(`
  The police are investigating, and the team is ready.
  I suggest that he go home early.
  If I were you, I would wait.
  Each of the students has a locker, and all of them use it.
  A number of people have complained, but the number of complaints is small.
  What I want to do is travel.
  The books that my teacher recommends are difficult.
  Reading books helps children learn new words.
  Neither Tom nor his sisters like fish.
  He made her laugh and let them go.
  My sister and I go to school by bus.
  Ten years is a long time.
  I remember what you said yesterday.
  Yesterday's lesson is available online.
  The graph shows that sales rose last year.
  I bought it two years ago, and it still works.
  We use it to study, work and play.
  She is an honest person with a university degree and an MBA.
  Minh and Oluwaseun visited Ljubljana with Mr. Tanaka at 5 p.m. on Friday.
  Visit example.com or write to ken@example.co.jp for more information.
  Students need to work, and parents need rest.
  Nothing is as useful as a good night's sleep.
  Did your brother finish his homework?
  Why does the school need a new gym?
  Please let me know if you have any questions.
  People's lives have changed, and children's toys have too.
  It is important that every student have a voice.
  The more you practise, the better you get.
  There is a cat and two dogs in the garden.
  I have had enough, and I know that that is wrong.
  Social media affects how teenagers sleep.
  Using smartphones in class distracts students.
  I watched my sister play the piano.
  Mathematics is my favourite subject, whereas physics bores me.
  He has two part-time jobs and a five-year-old son.
  Many a student has failed this exam.
  Whether we like it or not, technology will shape our future.
  Thank you for your kind letter.
  One advantage of school uniforms is that they reduce bullying.
  I am used to getting up early, and I look forward to hearing from you.
  Exercise, sleep and diet affect our health.
  Teachers and parents work together to help a child succeed.
  Those who can afford it travel abroad.
  My grandmother, who lives in Sendai, makes delicious miso soup and takoyaki.
  Yuki likes karaoke. Aisha prefers badminton. Mateo plays futsal.
  Having a pet teaches responsibility.
  The cost of these projects is high, and their benefits remain unclear.
  I saw the sun rise and heard the birds sing.
  School lunch programs help families save money.
  "Where are you going?" she asked.
  Working long hours causes stress and makes people ill.
  All I did was ask a question.
  The data show a clear trend.
  He is the kind of person who never gives up.
  By the time we arrived, the film had already started.
  I scored 800 on the TOEIC test and passed Eiken Grade 2.
  I like being alone, and I love rock music.
  They founded the club in 1990 and plan to found another.
  The time for bed was nine, and the seed was planted.
  In 2050 we will live on Mars.
  We need help with the cooking, and I need advice.
  Thus we see the problem. Nowadays people read less. Also it is cheap.
  In this case students learn more.
  To understand the world we live in, we must travel.
  The above table shows income per capita.
  Given are two charts.
  Stairs take up room.
  We saw that the cafe and library were closed.
  The average monthly spend was twenty pounds.
  Both hot and cold water come from this tap.
  We visited two countries, that is, Spain and Italy.
`);
