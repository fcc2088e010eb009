export default {
  tablets: {
    points: {
      opinion: [
        'I think high schools should replace paper textbooks with tablets.',
        'Schools should keep using paper textbooks.',
      ],
      twoReasons: [
        'One tablet is lighter than many heavy books.',
        'Videos and sound make lessons easier to understand.',
        'Students are distracted by games, and screens tire their eyes.',
        'Devices are expensive and break easily.',
      ],
    },
    sampleAnswer: `I do not think that high schools should replace paper textbooks with tablets. First, it is difficult to concentrate on a device that also offers games and messages. When I study on a screen, I often find myself watching videos ten minutes later. Second, paper is more reliable. A book never runs out of power, and it still works after it has been dropped, whereas a broken tablet is expensive to repair. Tablets are useful for research, but for daily study, schools should keep their printed textbooks.`,
  },
  translation: {
    points: {
      opinion: [
        'I believe it is still worth learning a foreign language.',
        'We no longer need to study languages, because machines can translate.',
      ],
      twoReasons: [
        'Machines make mistakes and miss feelings and jokes.',
        'Speaking directly helps us make friends.',
        'A language teaches us about another culture.',
        'Apps are fast, so we can spend the time on other subjects.',
      ],
    },
    sampleAnswer: `I believe that learning a foreign language is still worthwhile. First, friendship grows through direct conversation. When an Australian student stayed with my family, we became close by laughing at small jokes, which would have been impossible if we had waited for an app after every sentence. Second, a language shows us another way of thinking. Studying English has taught me to state my opinion first and then explain it. Machines can carry information, but they cannot give us these experiences, so we should keep learning.`,
  },
  touristLimits: {
    points: {
      opinion: ['I support limiting the number of tourists.', 'I am against limits on visitors to cities.'],
      twoReasons: [
        'Crowds, noise and garbage make life hard for residents.',
        'Too many visitors damage nature and historic places.',
        'Hotels and shops depend on the money that tourists spend.',
        'Everyone should be free to travel and see other cultures.',
      ],
    },
    sampleAnswer: `I support limiting the number of tourists in very popular cities. First, residents have a right to live normally. In parts of Kyoto, the buses are so crowded with visitors that local people cannot get to work or to the hospital. Second, limits protect the places that people come to see. Old wooden temples and gardens are easily damaged, and they can never be truly replaced. Although some shops may earn less at first, a city that stays pleasant will attract visitors for much longer.`,
  },
  volunteering: {
    points: {
      opinion: [
        'Volunteer work should be required for graduation.',
        'I do not think that schools should make students volunteer.',
      ],
      twoReasons: [
        'Students learn about society by helping others.',
        'The experience helps them choose a career.',
        'Work that is forced is not really volunteering.',
        'Students are already busy with study and clubs.',
      ],
    },
    sampleAnswer: `I do not think that volunteer work should be required for graduation. First, helping others is meaningful because we choose to do it. Students who are forced to visit a care home will simply count the hours, and the residents will notice. Second, the rule would be unfair to those who have little free time. Some of my classmates work in the evening or look after younger brothers and sisters. Schools should introduce interesting opportunities, but they should let each student decide whether to take part.`,
  },
  foodWaste: {
    points: {
      proposal: [
        'Families should check the refrigerator and make a list before shopping.',
        'Households can freeze leftovers or cook smaller meals.',
      ],
      whyItWorks: [
        'Then we would buy only what we need and throw less away.',
        'The food would be eaten before it goes bad.',
        'It is easy and saves money, so people will continue.',
      ],
    },
    sampleAnswer: `One thing that households can do is to check the refrigerator and write a list before they go shopping. Much of the food that we throw away was never needed. We buy a cabbage, forgetting that we already have one, and the older one goes bad. With a list, we would buy only what we plan to cook. This method would also last, because it takes just five minutes and saves money. Since my family started doing it, we have hardly thrown away any vegetables.`,
  },
  failure: {
    points: {
      opinion: [
        'I agree that we learn more from failure than from success.',
        'I think success teaches us more than failure does.',
      ],
      experience: [
        'Last year I lost an important match.',
        'When I was in junior high school, I failed an exam.',
        'I once won a contest after months of practice.',
      ],
      lesson: [
        'That experience taught me to prepare carefully.',
        'I found my weak point and changed the way I practice.',
      ],
    },
    sampleAnswer: `I agree that failure teaches us more, because it forces us to ask what went wrong. Last year, I entered an English speech contest and forgot my words halfway through. I had memorized the sentences without thinking about their meaning, so I could not continue. After that, I changed the way I practiced and began explaining my ideas to friends without a script. This year, I won second prize. If I had been lucky the first time, I would never have discovered my weakness.`,
  },
  countryside: {
    points: {
      proposal: [
        'Rural towns should create jobs and support remote work.',
        'Local governments could offer cheap houses and help with child care.',
        'We should build universities and better transport in the countryside.',
      ],
      whyItWorks: [
        'Young people move to cities because they cannot find work at home.',
        'If they could earn enough, many would stay near their families.',
        'Life there would become cheaper and more convenient.',
      ],
    },
    sampleAnswer: `Rural towns should turn their empty buildings into shared offices for remote work. Most young people do not leave because they dislike their hometown. They leave because the careers that they want are in large cities. If they had a comfortable office with a fast connection, they could work for a company in Tokyo while living near their families and paying much lower rent. They would also meet other workers of their own age there, so they would feel less isolated and might even start businesses together.`,
  },
  newSubject: {
    points: {
      choice: [
        'I would add a class about money to the timetable.',
        'Schools should teach a new subject such as cooking, programming or first aid.',
      ],
      twoReasons: [
        'Students will need this knowledge when they become adults.',
        'It would help us to stay safe and healthy.',
        'It would be useful for our future jobs.',
        'We have no chance to learn it at home or in other classes.',
      ],
    },
    sampleAnswer: `If I could add one subject, it would be first aid. First, this knowledge saves lives. Earthquakes are common in Japan, and after a large one, ambulances may not arrive for hours. Students who know how to stop bleeding could protect their families and neighbors. Second, regular practice builds confidence. I once attended a short lesson on the subject, but I have already forgotten most of it and would be afraid to act. With a class every week, we would be ready to help without hesitating.`,
  },
};
