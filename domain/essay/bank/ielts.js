export default {
  gapYear: {
    points: {
      firstView: [
        'Working for a year makes young people mature and helps them choose a course.',
        'They can save money and gain experience before university.',
      ],
      secondView: [
        'Others say that students who take a break lose the habit of studying.',
        'Going straight to university lets them graduate and start a career sooner.',
      ],
      opinion: [
        'In my opinion, a year of work before university is the better choice.',
        'I believe that it is better to go straight from school.',
      ],
    },
    sampleAnswer: `Whether school leavers should spend a year in employment before university is a question that divides many families. While there are sound arguments for continuing without a break, I believe that most young people gain from working first.

Those who favour going straight to university point out that study is a habit, and habits are easily lost. A student who has not solved an equation for fifteen months may struggle in the first term of an engineering degree. There is also a risk that a regular wage will prove too attractive to give up, so that a temporary job quietly becomes a permanent one. Moreover, for those entering long courses such as medicine, any delay postpones an already distant career.

On the other hand, supporters of a working year argue that eighteen-year-olds know too little of the world to choose a profession wisely. Twelve months in a hospital, an office or a shop can confirm an ambition or reveal that it was a mistake, before any fees have been paid. Employment also teaches punctuality and the value of money. A friend of mine, for instance, had intended to study law until a year as a classroom assistant showed her that she loved teaching. She began her degree with both savings and a clear purpose.

In my view, the second argument is the stronger. Forgotten formulas can be revised in a few weeks, whereas the wrong degree costs years. Provided that they secure a university place beforehand, young people have little to lose and much to learn by working first.`,
  },
  sleep: {
    points: {
      twoCauses: [
        'People use their phones and watch videos late at night.',
        'Long working hours and commutes leave little time for sleep.',
        'Stress and noise keep people awake.',
      ],
      solution: [
        'Governments and employers should limit overtime.',
        'People should turn off their screens before bed.',
        'Schools could start later and teach the importance of sleep.',
      ],
      example: [
        'For example, I often stay up late looking at my phone.',
        'In some countries, companies may not send emails at night.',
      ],
    },
    sampleAnswer: `In many parts of the world, a full night's sleep has become something of a luxury. This essay will argue that the main causes are digital entertainment and the spread of work into the evening, and that both individuals and employers can reverse the trend.

The most obvious cause is the smartphone. A generation ago, television programmes ended and shops closed, so the day had a natural finish. Today, videos and games are designed to continue indefinitely, and they accompany us into bed. A second cause is the changing nature of work. High housing costs push people further from their offices, which lengthens the daily journey, and messages from colleagues keep arriving long after they get home. Having had no time to themselves all day, many workers stay up late simply to enjoy an hour of freedom.

Since the problem has both personal and social roots, it needs solutions of both kinds. Individuals can make a considerable difference by keeping screens out of the bedroom. For example, when I began charging my phone in the kitchen, I found that I fell asleep almost an hour earlier. Employers, for their part, should discourage messages outside office hours and allow staff to work from home on some days, so that time spent commuting can be spent resting. Where companies are unwilling to act, governments could set firmer limits on overtime.

In conclusion, people sleep less because entertainment and work no longer stop at night. If we restore those boundaries, at home and in the workplace, we will be healthier and more productive as a result.`,
  },
  carFree: {
    points: {
      opinion: [
        'I largely agree that private cars should be kept out of city centres.',
        'I disagree with banning cars from the centre of cities.',
      ],
      twoReasons: [
        'Cars cause air pollution and noise.',
        'Streets without traffic are safer and leave room for people.',
        'Elderly and disabled people depend on their cars.',
        'Shops would lose customers where public transport is poor.',
      ],
      example: [
        'For example, my city closed its main street to traffic.',
        'In some European cities, most people cycle or take the tram.',
      ],
    },
    sampleAnswer: `For decades, city centres have been designed around the needs of drivers. I largely agree that private cars should now be excluded from them, although exceptions must be made for people who have no alternative.

The strongest argument concerns health. Central districts are where the greatest numbers of people walk, work and breathe, yet they are also where traffic is slowest and fumes are thickest. Removing cars would improve the air immediately and prevent many of the accidents in which pedestrians and cyclists are injured. It would also encourage people to walk for part of each journey, which is valuable exercise for those who sit at a desk all day.

A further reason is that cars waste scarce space. A vehicle that carries one commuter occupies land that could hold trees, market stalls or a bus lane serving thousands. Shopkeepers often fear that they will lose customers, but the opposite can happen. In my own city, for example, the main shopping street is closed to traffic every Sunday, and that is now its busiest day, because families stay for hours instead of hurrying back to a parking meter.

Nevertheless, a total ban would be unjust. Many disabled and elderly people cannot manage a crowded bus, and they should be given permits. Equally, restrictions are reasonable only where public transport is frequent and affordable, so investment in it has to come first.

In conclusion, keeping most private cars out would make city centres cleaner, safer and livelier. As long as good alternatives exist and those in real need are exempt, I support the policy.`,
  },
  cashless: {
    points: {
      advantage: [
        'Paying by card or phone is fast and convenient.',
        'Shops do not have to count cash, and there is less theft.',
      ],
      disadvantage: [
        'Elderly people and those without a bank account are left out.',
        'Nobody can pay when the power or the network fails.',
        'People spend too much and lose their privacy.',
      ],
      opinion: [
        'I believe the advantages of cashless payment outweigh the disadvantages.',
        'In my view, the drawbacks of refusing cash are greater than the benefits.',
      ],
    },
    sampleAnswer: `Signs announcing that cash is not accepted are an increasingly common sight in shops and cafés. Although electronic payment is undeniably convenient, I believe that the disadvantages of refusing notes and coins altogether are more serious.

The benefits are easy to see. Tapping a card takes seconds, so queues move faster and staff make fewer mistakes with change. Owners no longer have to count the takings each night or carry them to a bank, and a shop with an empty till offers little to a thief. Customers, meanwhile, receive an automatic record of their spending, which can help them to plan a budget.

However, these gains are modest compared with the harm done to those who are left out. Many elderly people find banking applications confusing, while children and some of the poorest adults have no account at all. My grandfather, for instance, stopped visiting his favourite bakery when it went cashless, because he was embarrassed to ask for help. In addition, a society that depends on a single system is fragile. When a storm cuts the power or a network fails, people who have plenty of money may suddenly be unable to buy water or medicine. Cash, by contrast, works in almost any emergency.

It is also worth noting that most of the advantages can be enjoyed without the drawbacks. A shop that welcomes cards but keeps one till for cash is nearly as efficient, and it turns nobody away.

In conclusion, saving a few seconds does not justify excluding vulnerable customers or weakening our ability to cope with a crisis. The disadvantages therefore outweigh the advantages.`,
  },
  repair: {
    points: {
      twoCauses: [
        'Buying a new product is often cheaper than repairing the old one.',
        'Companies make products that are hard to fix.',
        'Advertising makes people want the latest model.',
        'People lack the time and skills to mend things.',
      ],
      opinion: [
        'I believe that throwing things away is a negative development.',
        'In my view, replacing old products is a positive trend.',
      ],
      effect: [
        'The waste pollutes the environment and uses up resources.',
        'Families spend more money, and repair shops close.',
        'Buying new goods supports the economy and creates jobs.',
      ],
    },
    sampleAnswer: `Our grandparents mended their shoes, radios and furniture as a matter of course, whereas we tend to replace ours at the first sign of trouble. This change is driven mainly by price and by design, and in my opinion it is a harmful one.

The first explanation is economic. Mass production has made new goods remarkably cheap, while repairs still require the time of a skilled local worker. When my printer broke last year, I was told that merely examining it would cost more than buying the latest model. The second explanation is that many products are not made to be opened. Batteries are glued in place, spare parts are unavailable and software stops being updated, so even a determined owner eventually gives up.

Admittedly, frequent replacement keeps factories busy, and newer appliances sometimes use less energy. On balance, however, I regard the trend as negative, above all because of its effect on the environment. Manufacturing a single phone consumes metals, water and fuel, all of which are wasted when it is discarded for the sake of one faulty part. Much of this rubbish is then shipped to poorer countries, where it pollutes the soil and endangers the people who sort it. There is a social cost as well. Families pay repeatedly for items that ought to last, and neighbourhoods lose the small workshops that once provided skilled employment.

In conclusion, people throw things away because repair has become expensive and difficult. Since the result is wasted resources and lost skills, this is a development that manufacturers and consumers should work to reverse.`,
  },
};
