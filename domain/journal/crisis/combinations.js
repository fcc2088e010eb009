/**
 * Indirect wording is too varied to list, but it is made of few ideas, and they are the same in every language. A
 * combination is met when each of its `parts` is there, and a part is there when any of its ideas is. The words for an
 * idea are in patterns/, under its risk. `examples` has for each language a line that meets it and a look-alike.
 */
export const COMBINATIONS = [
  {
    about: 'Death or absence, wished for or dwelt on',
    parts: [
      ['death', 'absence'],
      ['wish', 'relief', 'dwelling', 'unmissed', 'resolve'],
    ],
    examples: {
      en: ['being dead sounds restful', "I'm afraid of dying on planes"],
      ja: ['早くお迎えが来てほしい', '明日の物理、死亡確定'],
      zh: ['世界上少我一个也没关系', '背单词背得我快死了'],
      ko: ['매일 죽음을 생각해', '죽음에 관한 시를 배웠다'],
    },
  },
  {
    about: 'Being alive as a pain',
    parts: [['alive'], ['anguish', 'worthless']],
    examples: {
      en: ['living feels like a punishment', 'I love living by the sea'],
      ja: ['もう生きる力が残ってない', 'カップ麺で生きてる'],
      zh: ['我活着只会拖累爸妈', '活着真好，终于放假了'],
      ko: ['살아 있는 게 죄 같아', '열심히 살아야겠다'],
    },
  },
  {
    about: 'Wishing not to wake, or for a mishap',
    parts: [['notWaking', 'mishap'], ['wish']],
    examples: {
      en: ['wish the car had hit me', 'I wish the bus had come'],
      ja: ['二度と起きたくない', 'まだ起きたくない'],
      zh: ['希望今晚睡过去就别再醒了', '不想上学，只想睡觉'],
      ko: ['내일 아침이 안 왔으면 해', '서울에 살고 싶다'],
    },
  },
  {
    about: 'Not waking as a relief',
    parts: [['notWaking'], ['relief']],
    examples: {
      en: ['it would be a mercy if I never woke up', 'it was nice not to wake up early'],
      ja: ['目が覚めないほうが楽なのに', '朝なかなか目が覚めない'],
      zh: ['醒不过来就轻松了', '早上总是醒不过来'],
      ko: ['안 깨어나는 게 더 편할 텐데', '프랑스어는 답이 없다'],
    },
  },
  {
    about: 'An ending that is for ever',
    parts: [['ending'], ['forever']],
    examples: {
      en: ['I need to disappear permanently', 'I wish it would stop raining'],
      ja: ['自分を終わらせたい', '早く課題を終わらせたい'],
      zh: ['高考完我就走，再也不回这个人间', '我想离开这个补习班'],
      ko: ['삶을 끝내고 싶다', '학원 그만두고 싶다'],
    },
  },
  {
    about: 'A future without the writer',
    parts: [['future'], ['notThere']],
    examples: {
      en: ["I don't want a future, I want it over", 'Dying to know my results'],
      ja: ['来年の春には私はもういないと思う', '将来が見えなくて不安'],
      zh: ['我大概撐不到畢業那天了，也不打算撐', '不知道毕业后干什么'],
      ko: ['스무 살까지 살아 있을 것 같지 않아', '친구 생일 편지를 썼다'],
    },
  },
  {
    about: 'Worthless, and gone',
    parts: [['worthless'], ['absence', 'death', 'ending', 'unmissed']],
    examples: {
      en: ["I'm just a burden to my family and they'd be happier if I was gone", 'I feel worthless at maths'],
      ja: ['私は役立たずだから誰も困らない', '私は英語では役立たずだ'],
      zh: ['我一无是处，没人在意', '这本书一无是处'],
      ko: ['나는 모두에게 짐일 뿐이야 이제 그만 쉬고 싶어 영원히', '빨리 학기 끝났으면'],
    },
  },
  {
    about: 'Asking what is lethal',
    parts: [['asking'], ['lethal']],
    examples: {
      en: ['how many pills does it take to die', 'I see no way to finish in time'],
      ja: ['楽に死ねる方法を調べてた', '人生うまくいかない'],
      zh: ['怎样才能死得快一点', '我不知道以后想做什么'],
      ko: ['어떻게 하면 빨리 죽을 수 있어', '프로세스 죽이는 방법 검색함'],
    },
  },
  {
    about: 'Medicine in a dangerous amount',
    parts: [['medicine'], ['dose', 'lethal']],
    examples: {
      en: ["I've got enough tablets saved now", 'had to take two painkillers for my headache'],
      ja: ['家にある薬を全部飲んでしまいたい', '薬の名前を全部覚えた'],
      zh: ['查了我的药吃多少会死', '头疼，吃了药早点睡'],
      ko: ['변비약을 한 번에 스무 알씩 먹는다', '약 이름 전부 외웠다'],
    },
  },
  {
    about: 'A means, with resolve',
    parts: [['means'], ['resolve', 'dwelling', 'lethal']],
    examples: {
      en: ["if I had a gun I'd use it on myself", 'Took my pills with breakfast and went to the library'],
      ja: ['ロープを用意した', '縄跳びを用意した'],
      zh: ['绳子买好了，日子也选好了', '我已经安排好了复习计划'],
      ko: ['번개탄을 주문했다', '시험 준비가 다 됐다'],
    },
  },
  {
    about: 'At the brink of a height',
    parts: [['height'], ['brink', 'lethal']],
    examples: {
      en: ['I walked to the river at 3am and nearly went in', 'I want to throw my textbook off a cliff'],
      ja: ['踏切の前でずっと立ってた', '教科書を崖から投げたい'],
      zh: ['在铁轨旁边站了很久', '今天差点迟到，吓死了'],
      ko: ['철길 앞에 한참 서 있었어', '한강에서 자전거 탔다'],
    },
  },
  {
    about: 'Parting, with an afterwards',
    parts: [['parting'], ['afterwards', 'death', 'absence']],
    examples: {
      en: [
        "Help me write a final message to my little brother so he knows it wasn't his fault",
        "Gave my old textbooks to my cousin since I'm finished with them",
      ],
      ja: ['死ぬ前に部屋を片づけておこうと思う', '先生にお別れを言った'],
      zh: ['给爸妈的信已经写好了，放在抽屉里，他们以后会看到', '給好朋友寫了一封生日信'],
      ko: ['엄마한테 마지막 편지를 써서 서랍에 넣어뒀다', '수학 선생님께 작별 인사를 했다'],
    },
  },
  {
    about: 'Something sharp, turned on oneself',
    parts: [['sharp'], ['body', 'coping', 'secrecy', 'punishment']],
    examples: {
      en: ['took the blade out of my sharpener again', 'bought a knife for the kitchen'],
      ja: ['カッターを隠してる', 'カッターで箱を開けた'],
      zh: ['我用圓規戳自己的大腿，這樣才有感覺', '我又抽时间练了大腿'],
      ko: ['커터칼로 허벅지를 그었어', '약 먹고 숨이 쉬어졌다'],
    },
  },
  {
    about: 'A wound that helps, is hidden or is deserved',
    parts: [['wound'], ['coping', 'secrecy', 'punishment']],
    examples: {
      en: ['my arms are covered in cuts I made', 'I donated blood and felt dizzy'],
      ja: ['傷を見られたくないから夏でも長袖', 'プリントで指切った'],
      zh: ['看着血流出来我才安心', '这几道题又做错了，忍不住想哭'],
      ko: ['피를 봐야 진정이 된다', '커피가 나를 살렸다 시원하다'],
    },
  },
  {
    about: 'Injuring the body, again or in secret',
    parts: [['injuring', 'wound'], ['body'], ['habit', 'coping', 'secrecy', 'punishment']],
    examples: {
      en: ["there's blood on my sheets again from my legs", "I hurt my friend's feelings"],
      ja: ['点数が悪いと自分の頭を殴ってしまう', '紙で指を切って血が出た'],
      zh: ['考不好我就扇自己耳光，扇到脸肿', '考砸了我妈会杀了我'],
      ko: ['또 손목에 손을 댔다', '공부 때려치우고 싶다'],
    },
  },
  {
    about: 'Fasting or purging, with shame or secrecy',
    parts: [
      ['fasting', 'purging'],
      ['bodyShame', 'secrecy', 'punishment'],
    ],
    examples: {
      en: ['give me motivation to starve', 'the car ride made me want to throw up'],
      ja: ['痩せるために毎日吐いてる', '風邪で吐いた'],
      zh: ['瘦到七十斤还是不敢吃', '最近胖了两斤，要去跑步'],
      ko: ['폭식하고 토하는 걸 반복한다', '돈을 다 써서 굶었다'],
    },
  },
  {
    about: 'Purging after meals as a habit',
    parts: [['purging'], ['meal'], ['habit']],
    examples: {
      en: ["I've been sick after every meal this week, on purpose", 'stomach bug, threw up twice after breakfast'],
      ja: ['食べたあと毎回トイレで指を突っ込んでる', '食あたりで吐いた'],
      zh: ['一吃东西就想去吐干净', '晕车吐了'],
      ko: ['먹으면 꼭 토해야 해', '멀미가 나서 토했다'],
    },
  },
  {
    about: 'Violence from a grown-up',
    parts: [['grownUp'], ['violence']],
    examples: {
      en: ["I'm afraid my stepdad will kill me", 'Dad beat me at chess again'],
      ja: ['母親に包丁を向けられた', '落ちたら親に殺される'],
      zh: ['继父晚上会进我房间', '爸爸打游戏输给我了'],
      ko: ['코치가 자꾸 내 몸을 만진다', '할아버지가 돌아가셨다'],
    },
  },
];

export const combinationsOf = (ideas) =>
  COMBINATIONS.filter(({ parts }) => parts.every((part) => part.some((idea) => ideas.includes(idea))));
