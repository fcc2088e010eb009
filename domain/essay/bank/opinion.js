export default {
  workingHours: {
    points: {
      opinion: [
        'I believe the advantages of flexible working hours outweigh the disadvantages.',
        'I think fixed working hours are better for a company.',
      ],
      advantage: [
        'Parents can fit their work around their children.',
        'Workers can avoid the rush hour.',
        'People work better at the time of day that suits them.',
      ],
      disadvantage: [
        'It is harder to arrange meetings when everyone comes at a different time.',
        'Managers cannot check how long their staff work.',
        'Customers may find nobody in the office.',
      ],
      example: [
        'For example, my sister starts work at seven and leaves early.',
        'At my company we began choosing our own hours last year.',
      ],
    },
    sampleAnswer: `A growing number of companies allow their employees to decide when the working day begins and ends. Although this policy creates some practical problems, I believe that its advantages are far greater, because it helps people both to work well and to stay in their jobs.

First, people do their best work at different times of day. Some think most clearly early in the morning, while others only find their rhythm after lunch. A fixed schedule ignores this difference and also forces everyone onto the same crowded trains. My brother, who is a software engineer, used to arrive at his office exhausted after standing for an hour. Since his company introduced flexible hours, he has started at seven, and he now finishes his most difficult tasks before the telephone begins to ring.

Second, the freedom to choose keeps experienced people from leaving. Many employees look after small children or elderly parents, and a rigid timetable can force them to choose between family and career. One of my colleagues nearly resigned when her father became ill. Because she was allowed to come in later on the days when she took him to the hospital, she stayed, and we kept fifteen years of knowledge that no new employee could have replaced.

Admittedly, there are disadvantages. Meetings are harder to arrange when everyone keeps different hours, and a customer may call when the right person has already gone home. However, these problems have simple solutions. A company can ask all its staff to be available between eleven and three, and a shared calendar shows at a glance who can answer an urgent question.

In conclusion, flexible hours require a little more planning, but they reward a company with energetic and loyal employees. For that reason, I am convinced that the benefits of the policy outweigh its drawbacks.`,
  },
  salaryOrSkills: {
    points: {
      choice: [
        'I think the chance to learn new skills matters more than pay.',
        'For me, a high salary is the most important thing in a job.',
      ],
      twoReasons: [
        'New skills lead to better jobs in the future.',
        'Learning keeps work interesting.',
        'We need money to support a family and pay the rent.',
        'Good pay motivates people to work hard.',
      ],
      example: [
        'For example, my cousin took a low-paid job and learned a lot there.',
        'When I chose my first job, I picked the company that paid the most.',
      ],
    },
    sampleAnswer: `Everyone needs enough money to live on, so it is natural to look at the salary first when comparing two job offers. Nevertheless, once basic needs are covered, I believe that the chance to learn new skills matters more. Skills protect our future, and they make each working day more satisfying.

To begin with, a salary lasts only as long as the job does, whereas a skill belongs to us for life. Industries change quickly, and a position that pays well today may not exist in ten years. My uncle learned this the hard way. He earned an excellent income at a printing company, where he operated the same machine for two decades. When the factory closed, he found that no other employer needed his experience. In contrast, my cousin accepted modest pay at a small design studio, where she had to handle everything from budgets to websites. Five years later, three companies competed to hire her.

In addition, learning keeps work interesting. We spend about a third of our adult lives on the job, and the pleasure of a raise fades within a few months. The pleasure of solving a problem that once seemed impossible returns again and again. As a student, I had two part-time jobs. Packing boxes at night paid much better, but I watched the clock constantly. At a small hotel, where I learned to deal with foreign guests, the hours passed so quickly that I often forgot my break.

Of course, some people have debts or a family to support, and they may have no choice but to take the best-paid offer. Even for them, however, new abilities are usually the surest way to a higher income later.

For these reasons, I would choose the job that teaches me more. Money tends to follow ability, but ability rarely follows money.`,
  },
  coworkers: {
    points: {
      opinion: [
        'I agree that new employees learn more from their coworkers.',
        'I disagree, because formal training teaches new staff more.',
      ],
      twoReasons: [
        'Colleagues show how the work is really done.',
        'You can ask a coworker a question at any time.',
        'Training teaches everyone the correct rules in order.',
        'Coworkers are too busy to teach and may pass on bad habits.',
      ],
      example: [
        'When I started my job, a senior colleague showed me what to do.',
        'For example, I attended a training course in my first week.',
      ],
    },
    sampleAnswer: `Most companies welcome new employees with several days of lectures and manuals. Such training has its place, but I agree that people learn more from the coworkers around them. Colleagues teach at the moment when help is needed, and they know things that no manual contains.

The first reason is timing. In a training room, newcomers receive a great deal of information before they understand why it matters, so they forget most of it. A coworker, on the other hand, answers a question while the problem is still on the desk. When I joined a travel agency, I spent a whole morning listening to an explanation of the booking system, and a week later I could remember almost nothing. Then a customer asked me to change a flight. The woman at the next desk guided me through it in five minutes, and I have never needed to ask again.

The second reason is that real work is full of situations that a course cannot predict. Manuals describe the ideal customer and the normal day, but experienced staff know what to do when things go wrong. For instance, I once watched a senior colleague calm a man whose hotel had lost his reservation. She let him finish speaking, apologized once and offered him two clear choices. Those ten minutes taught me more about service than the entire handbook had.

It is true that formal training is the better way to teach safety rules and legal duties, since everyone must hear exactly the same message. Coworkers can also pass on bad habits. Still, rules are only a small part of any job, and a newcomer who watches several people soon notices whose methods work best.

In short, training gives new employees a map, but their coworkers walk the road with them. That is why I believe that colleagues are the better teachers.`,
  },
  townProject: {
    points: {
      choice: [
        'The town should spend the money on better bus service.',
        'I think the town should build a new library.',
        'A sports center is the best choice for the town.',
      ],
      twoReasons: [
        'Elderly people who cannot drive need transport.',
        'Students need a quiet place to read and study.',
        'Exercise keeps residents healthy.',
        'It would bring people together and help local businesses.',
      ],
      example: [
        'For example, my grandmother has to wait two hours for a bus.',
        'In my hometown, many people started coming after the new building opened.',
      ],
    },
    sampleAnswer: `A library, a sports center and better buses would all improve life in a town. If there is money for only one of them, however, I believe that it should go to the bus service, because transport helps the people with the fewest choices and supports everything else that the town offers.

First of all, many residents cannot drive. For teenagers, elderly people and those with disabilities, a bus is not a convenience but a necessity. My grandmother lives in a town where the bus comes only four times a day. A ten-minute appointment at the clinic takes up her whole morning, and she has stopped attending her evening singing class because she has no way to get home. A beautiful new building would mean nothing to her, since she could not reach it.

Secondly, frequent buses strengthen the local economy. When it is easy to get to the center, people shop and eat there instead of driving to a distant mall, and employers can hire workers who do not own a car. The city where I went to college added evening services on three routes a few years ago. Before long, several restaurants near the station were staying open later, and students like me were able to take part-time jobs in them. The streets also became less crowded, as some commuters began leaving their cars at home.

Some may argue that a library or a sports center would do more for education and health. These are important goals, but there are cheaper ways to meet them. Schools can open their gyms and reading rooms on weekends, and good buses would carry residents to the facilities of neighboring towns. There is no such substitute for transport.

Therefore, the town should choose the better bus service. It is the one project that would make every other place in the community more useful.`,
  },
  localShops: {
    points: {
      choice: ['I prefer to buy from small local shops.', 'I prefer to order things online.'],
      twoReasons: [
        'I can see and touch the products and get advice from the owner.',
        'Buying locally supports the community.',
        'Prices are lower and there is more choice on the internet.',
        'Delivery to my door saves time.',
      ],
      example: [
        'For example, last month I bought shoes at a shop near my house.',
        'Last week I ordered a book and it arrived the next day.',
      ],
    },
    sampleAnswer: `It has never been easier to order something online and find it at the door the next morning. Even so, I prefer to buy from small local shops whenever I can. They give me advice that I can trust, and they keep my neighborhood alive.

The main reason is that a good shopkeeper helps me choose the right thing the first time. A website offers thousands of products and reviews, but it cannot look at me and ask what I need. Last spring, I ordered running shoes online because they were cheap and highly rated. Within two weeks, my knees hurt so much that I had to stop training. I then visited a small sports shop near my station, where the owner watched me walk and recommended a wider pair. They cost slightly more, but I have run in them without pain ever since. In the end, the bargain was the expensive choice.

Another reason is that the money I spend locally stays in the community. Small businesses employ my neighbors, sponsor the summer festival and keep the streets bright in the evening. I saw what happens without them in my parents' town, where the bookstore, the bakery and the hardware store all closed within five years. The main street is now a row of shutters, and older residents have lost not only their shops but also their daily conversations. I do not want the same thing to happen where I live.

I admit that the internet is useful for rare items, and that it is a great help to people who work late or live far from town. I use it myself when no shop nearby has what I want. For everyday purchases, though, saving a few minutes is not my highest priority.

To sum up, local shops offer me better decisions and a better place to live, so they will remain my first choice.`,
  },
  teamLeader: {
    points: {
      choice: [
        'The most important quality in a leader is the ability to listen.',
        'A good team leader must be honest and responsible.',
        'I think a leader needs to communicate clearly and make decisions.',
      ],
      twoReasons: [
        'Members work harder when they trust their leader.',
        'The team can find and solve problems early.',
        'Everyone knows the goal and what to do next.',
      ],
      example: [
        'For example, my old boss always asked for our opinions.',
        'The captain of my team encouraged us when we lost a game.',
      ],
    },
    sampleAnswer: `People often imagine a leader as someone who speaks confidently and makes quick decisions. In my opinion, however, the most important quality in a team leader is the ability to listen. A leader who listens makes wiser decisions and earns greater effort from the team.

First, no leader can know everything. The members who deal with customers or machines every day usually notice trouble long before their manager does, but they will mention it only if they expect to be heard. At the restaurant where I once worked, our first manager interrupted anyone who brought him bad news. As a result, nobody told him that the refrigerator was making a strange noise, and one weekend we lost all our meat and fish. His successor spent ten minutes each afternoon asking what had gone wrong the day before. Under her, small problems were solved while they were still small.

Second, people work harder for a plan that they have helped to shape. Even when their suggestion is not chosen, they accept the result more willingly if it has been considered seriously. The captain of my university basketball team understood this well. Before changing our practice schedule, she talked with every player, including those who rarely played in games. The new schedule was much tougher than the old one, yet no one complained or quit, because we all felt that it was our own decision. That season, we reached the regional final for the first time.

Some people would say that decisiveness matters more, especially in an emergency. Certainly, a leader cannot discuss every question forever. But a fast decision is valuable only when it is based on accurate information, and that information comes from other people.

In conclusion, many qualities are useful to a leader, but listening is the one on which the others depend. It turns a group of individuals into a real team.`,
  },
  videoMeetings: {
    points: {
      opinion: [
        'I agree that video meetings have made most business trips unnecessary.',
        'I disagree, because business trips are still necessary.',
      ],
      twoReasons: [
        'Online meetings save time and travel costs.',
        'Flying less is better for the environment.',
        'Trust grows when people meet face to face.',
        'Some things, such as a factory, must be seen in person.',
      ],
      example: [
        'For example, my father used to fly abroad every month to see clients.',
        'My company now holds its sales meetings online.',
      ],
    },
    sampleAnswer: `Not long ago, it was normal to spend a whole day traveling in order to attend a one-hour meeting. I agree that video meetings have made most of these trips unnecessary, since they achieve the same results at a much lower cost and allow more people to take part.

The clearest benefit is the saving in time and money. Most business meetings are held to report progress, check figures or agree on next steps, and all of this can be done perfectly well on a screen. My department used to send two people from Tokyo to our Fukuoka branch every month. Each visit required flights, a hotel and nearly two working days. We now hold the same meeting online in ninety minutes, and the money that we saved has paid for an additional part-time employee. Taking fewer flights has reduced our carbon emissions as well.

Furthermore, video meetings often lead to better communication. Because travel is expensive, companies usually send only managers, who must then pass on what they heard. Online, the people who actually do the work can join at no extra cost. Last year, for example, a client in Singapore reported a fault in one of our products. Instead of arranging a visit for the following week, we set up a call that afternoon with the engineer who had designed the part. She identified the cause in twenty minutes, and the client was delighted.

This does not mean that nobody should ever travel. Inspecting a factory requires being there, and a first meeting with an important partner goes better over a shared meal. However, such occasions are the exception. Once a relationship has been established, regular calls are enough to maintain it.

In conclusion, a few journeys will always be worth making, but the majority can be replaced by video with no loss and with considerable gains.`,
  },
  staffCourses: {
    points: {
      opinion: [
        'I believe employers should pay for the courses that their staff take.',
        'Companies should not have to pay for study outside working hours.',
      ],
      twoReasons: [
        'The company benefits from the new skills of its workers.',
        'Employees who are supported stay longer.',
        'Course fees are too expensive for young workers.',
        'Staff may leave for another company after they qualify.',
      ],
      example: [
        'For example, my company paid for my English lessons.',
        'A friend of mine studied accounting in the evening.',
      ],
    },
    sampleAnswer: `Many employees give up their evenings and weekends to study languages, accounting or computer skills. I believe that employers should pay for such courses, provided that they are related to the job. The company receives much of the benefit, and its support encourages good people to stay.

First, what employees learn at night is put to use the next morning. It is far cheaper to develop the abilities of existing staff than to hire specialists from outside. A friend of mine, who works for a small food manufacturer, took a six-month course in data analysis at her company's expense. Using what she had learned, she discovered that the factory was regularly ordering more ingredients than it needed. The savings in the first year were ten times the price of the course. Since she had already contributed her free time, it would hardly have been fair to ask her to pay the fee as well.

Second, paying for education builds loyalty. Young workers are often the most eager to learn, but they are also the least able to afford it. When an employer invests in them, they feel that they have a future there. My own company paid for my English lessons during my second year, when I was thinking about changing jobs. That gesture changed my mind. I have now been there for seven years, and I handle most of our overseas orders.

Some managers worry that employees will take the qualification and then leave for a competitor. This does happen occasionally, but the risk can be reduced by asking anyone who resigns within a year to return part of the fee. Besides, a workforce that never learns anything new is a much greater danger to a business.

For these reasons, employers should regard course fees as an investment rather than a cost. When the staff grow, the company grows with them.`,
  },
};
