export default {
  placeInTown: {
    points: {
      place: [
        'I would take a visitor to the old castle in my town.',
        'There is a beautiful park by the river near my house.',
        'The best place to visit is our market, temple or museum.',
      ],
      reason: [
        'I chose it because the view is wonderful.',
        'Visitors can learn about our history and try local food there.',
        'It is special to me because I often went there as a child.',
      ],
    },
    sampleAnswer: `I would take a visitor to the morning market beside our harbor. It opens at six, when the fishing boats come back, and its narrow lanes are full of steam and cheerful voices. You can buy grilled squid and eat it while you watch the sea.

I chose this place because it shows how people in my town really live. Famous buildings look the same in photographs, but you have to stand in the market to enjoy it.`,
  },
  book: {
    points: {
      book: ['Last year I read a novel called Wonder.', 'The book tells the story of a girl who never gives up.'],
      lesson: [
        'I learned that we should not judge people by their looks.',
        'The book taught me to value my time and my family.',
        'After reading it, I changed the way I think.',
      ],
    },
    sampleAnswer: `Last summer I read Momo by Michael Ende. It is the story of a girl who saves her town from gray men who steal people's time. Her only special power is that she listens carefully.

Before I read it, I believed that being busy was always good, and I often checked my phone while my friends were talking. The book taught me that time spent with others is never wasted. Now I try to listen as Momo does.`,
  },
  season: {
    points: {
      choice: ['I like summer best.', 'My favorite season is autumn.', 'I love spring and winter.'],
      twoReasons: [
        'The weather is comfortable, so I can play outside.',
        'The flowers and leaves are beautiful.',
        'I can swim or ski during the long vacation.',
        'There are festivals and delicious food at that time of year.',
      ],
    },
    sampleAnswer: `Of the four seasons, I like autumn best. First, the weather is perfect for being outside. After the long, humid summer, I can finally ride my bicycle for hours and enjoy the red leaves along the river. Second, autumn brings my favorite food. Every October, my grandmother sends us sweet potatoes from her farm, and we bake them together on Sunday afternoons. That is why I am always happy when the air turns cool.`,
  },
  someoneHelped: {
    points: {
      story: [
        'One day I got lost, and a stranger showed me the way.',
        'When I was sick, my friend lent me her notes and helped me.',
        'My teacher helped me when I was in trouble.',
      ],
      feeling: ['I felt very grateful and relieved.', 'I was so happy that I wanted to help others too.'],
    },
    sampleAnswer: `On the morning of an important exam, I took the wrong train and found myself at a station that I did not know. I was almost crying when a woman asked me what was wrong. She checked the timetable, led me to the right platform and wished me luck, although she missed her own train.

I felt relieved and deeply grateful. I never learned her name, but now I always stop when someone looks lost.`,
  },
  cleaning: {
    points: {
      opinion: [
        'I think students should clean their own classrooms.',
        'I do not think that students should have to clean.',
      ],
      twoReasons: [
        'Cleaning teaches responsibility.',
        'Students learn to work together.',
        'The school can save money.',
        'Students need the time for study, and professionals clean better.',
      ],
    },
    sampleAnswer: `I think students should clean their own classrooms. First, it teaches responsibility. When we know that we will sweep the floor ourselves, we are more careful about dropping trash. Second, cleaning is a good chance to work together. In my class, the groups change every month, so I have become friends with people I had never spoken to before. It takes only fifteen minutes a day, and I believe that the time is well spent.`,
  },
  fiveYears: {
    points: {
      goal: [
        'In five years I want to be able to speak English fluently.',
        'My dream is to work as a nurse.',
        'I would like to live abroad and have my own business.',
      ],
      plan: [
        'To prepare, I will study and practice every day.',
        'I am going to save money and take lessons.',
        'I plan to go to university and pass the exam.',
      ],
    },
    sampleAnswer: `Five years from now, I would like to be able to guide foreign visitors around my city in English. I love local history, and I want to share the stories that guidebooks leave out.

To prepare, I will practice speaking for twenty minutes every day and read one history book each month. Next spring, I am also going to join a group of volunteer guides, so that I can learn from people with more experience.`,
  },
  festival: {
    points: {
      custom: [
        'In my country we have a traditional festival every summer.',
        'I would like to introduce a custom of the New Year.',
        'Before a meal, we always say a special word.',
      ],
      whatPeopleDo: [
        'Families gather and eat special food.',
        'People wear traditional clothes, dance and watch fireworks.',
        'We visit a shrine and give presents to children.',
      ],
      significance: [
        'We do this to wish for health and good luck.',
        'It is a way to thank and remember our ancestors.',
        'It celebrates the start of a new season.',
      ],
    },
    sampleAnswer: `In Japan, we celebrate a festival called Setsubun in early February. In the evening, one member of the family puts on a demon mask, and the others throw roasted beans at him and shout, "Demons out, good luck in!" Afterward, everyone eats one bean for each year of their age.

The festival marks the end of winter in the old calendar. We do these things to drive away bad luck and to wish for a healthy year.`,
  },
};
