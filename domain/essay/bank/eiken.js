export default {
  breakfast: {
    points: {
      opinion: [
        'I think it is important for students to eat breakfast every day.',
        'I do not think that students need breakfast every day.',
      ],
      twoReasons: [
        'Breakfast gives them energy to concentrate in class.',
        'Eating in the morning is good for their health.',
        'They can talk with their family at the table.',
        'Some students are not hungry and need more sleep.',
      ],
    },
    sampleAnswer: `I think it is important for students to eat breakfast every day. First, it gives them energy. When I skip breakfast, I cannot concentrate in my morning classes. Second, it helps them keep good habits. Students who eat every morning have to get up early, so they also go to bed early and stay healthy.`,
  },
  pets: {
    points: {
      opinion: ['I think it is good for children to have a pet.', 'I do not think that children should keep pets.'],
      twoReasons: [
        'Children learn responsibility by taking care of animals.',
        'A pet is a good friend when they feel lonely.',
        'Walking a dog is good exercise.',
        'Pets cost a lot of money and time, and can cause allergies.',
      ],
    },
    sampleAnswer: `I think it is good for children to have a pet. First, they can learn to be responsible. For example, they must feed it every day, even when they are tired. Second, a pet can be a good friend. When I feel sad, my dog always sits beside me, and I soon feel better.`,
  },
  secondHand: {
    points: {
      opinion: [
        'I think more people will buy used clothes in the future.',
        'I do not think that second-hand clothes will become more popular.',
      ],
      twoReasons: [
        'Used clothes are much cheaper than new ones.',
        'Reusing clothes reduces waste and helps the environment.',
        'People can find unique styles.',
        'Many people want clean clothes in the latest fashion.',
      ],
    },
    sampleAnswer: `I think more people will buy used clothes in the future. First, they cost much less than new ones. Prices are rising, and smartphone apps now make it easy to find a good coat for half its original price. Second, people are becoming more concerned about the environment. Making clothes uses a lot of water and energy, so wearing them longer is a simple way to reduce waste. For these reasons, I believe that buying used clothes will become even more common.`,
  },
  openAllNight: {
    points: {
      opinion: ['I agree that stores should not be open 24 hours a day.', 'I think stores should stay open all night.'],
      twoReasons: [
        'Working at night is bad for the health of the staff.',
        'Closing at night would save electricity.',
        'Bright stores make the streets safer.',
        'People who work late need somewhere to shop.',
      ],
    },
    sampleAnswer: `I agree that stores should not be open 24 hours a day. First, night work is hard on employees. Many stores cannot find enough staff, so their owners work for long hours without enough sleep and sometimes become ill. Second, staying open wastes energy. The lights and air conditioners run all night, even though very few customers come after midnight. If stores closed for just six hours, they could protect their workers and save electricity. Therefore, I think they should close at night.`,
  },
  fourDayWeek: {
    points: {
      opinion: [
        'I believe companies should move to a four-day working week.',
        'Companies should keep the five-day week.',
      ],
      twoPoints: [
        'More rest reduces stress and improves health.',
        'Productivity changes when people work fewer days.',
        'Parents can spend more time with their families.',
        'Hiring extra staff would raise costs.',
      ],
      conclusion: [
        'In conclusion, a shorter week is good for both workers and companies.',
        'For these reasons, I am against a four-day week.',
      ],
    },
    sampleAnswer: `I believe that companies should move to a four-day working week, because it would improve both health and productivity.

First, employees need more time to recover. Many people spend Saturday on housework and Sunday worrying about Monday, so they never truly rest. An extra day would allow them to exercise, sleep and see a doctor before a small problem becomes a serious illness.

Second, shorter weeks encourage efficient work. When time is limited, teams cancel unnecessary meetings and concentrate on the tasks that matter. Rested workers also make fewer mistakes, which means that less time is spent correcting them. As a result, a company can often achieve as much in four days as it did in five.

In conclusion, a four-day week would make workers healthier and businesses more productive, so companies should adopt it.`,
  },
  farming: {
    points: {
      opinion: [
        'I think governments should do more to support farmers.',
        'Governments already give farmers enough support.',
      ],
      twoPoints: [
        'A country needs a stable food supply and should not depend on imports.',
        'Farms keep rural communities alive.',
        'Subsidies are a burden on taxpayers.',
        'New technology makes farming more efficient.',
      ],
      conclusion: [
        'In conclusion, supporting agriculture benefits the whole country.',
        'For these reasons, governments should not spend more on farmers.',
      ],
    },
    sampleAnswer: `In my opinion, governments should do more to support farmers, in order to secure the food supply and protect rural communities.

First, a country that depends on imported food is taking a serious risk. Droughts, wars and changes in exchange rates can raise prices without warning. If governments guarantee farmers a stable income, more fields will stay in use, and people will have enough to eat even in a crisis.

Second, agriculture is the foundation of life in the countryside. When farms close, young families move away, and schools and shops soon disappear. Grants for land and equipment would help a new generation to start farming and keep these villages alive.

In conclusion, helping farmers benefits everyone, not only those who work on the land. Governments should therefore increase their support.`,
  },
};
