import { PROMPTS } from '#domain/essay/prompts.js';

/** One short, honest answer to each prompt of the bank, in the bank's order. Many avoid the prompt's own words. */
const ANSWERS = `
  Flexible schedules are good for everyone. Parents can take their children to school before they come to the office, and nobody has to ride a crowded train. It is harder to arrange meetings, but staff who rest well do better work.
  I would take the position that teaches me more. Money disappears quickly, but knowledge stays with me for my whole career. My cousin joined a tiny firm for low pay, studied design there, and now earns twice as much as her friends.
  I agree. When I started at the bank, I sat through a week of lectures and forgot nearly everything. Then a senior colleague showed me how she handled angry customers, and I understood the work in a single afternoon.
  The money should go to public transport. Many old residents cannot drive, and they wait two hours to get to the hospital. We already have places to read and exercise, but they are useless if nobody can reach them.
  I use the internet for almost everything. Prices are lower, I can read reviews, and the box comes to my door the next morning. The stores near my house close at six, so I cannot visit them after work.
  A good captain listens. When members feel that their ideas are heard, they work harder and report mistakes early. My old boss asked everyone to speak before she decided anything, and our group always finished its projects on time.
  I disagree. A screen is fine for a quick report, but trust grows when people eat together. My father flies to Thailand twice a year to see his clients, and he says that every large contract was signed face to face.
  Yes, because the company gains the most. A worker who studies accounting or English in the evening brings those skills to the office. Fees are expensive for young people, and those who get support are less likely to quit.
  Dear Sir or Madam, I bought a table from your website last week. When I opened the box, there were only three legs. Could you send me the fourth by Friday? I would also like a refund of the shipping fee.
  Dear Ms Brown, I am sorry, but I have to see the dentist that morning, so I will be absent. Could we meet on Friday at ten instead? Also, should I send my sales report to the team in advance?
  Dear Sir or Madam, our company will hold a training seminar on May 10 and 11. We need a large room with a projector. How much would it cost? Could you also serve lunch to our guests on both days?
  Dear Mr Lee, we are very sorry that your package has not arrived. A storm closed the port, and our trucks could not leave. We will send it by express tomorrow and give you ten percent off your next order.
  Hi Maria, we are all looking forward to working with you. The trains are crowded, so leave home early. Bring a warm coat too, because the winter is cold here. Would you like to have lunch with the team on Monday?
  Dear Manager, I really enjoy the yoga lessons, because the instructors are friendly. However, the gym is crowded in the evening, so please buy more running machines. It would also be nice if the pool opened earlier on Sundays.
  Dear Ms Green, thank you for considering my application. Unfortunately, I have a university examination on that day. Would it be possible to meet on June 3 or June 5 instead? I am very interested in the position.
  I would take my guest to the old castle on the hill. From the top you can see the river and all the streets below. In April the park around it is full of cherry blossoms, and many families have picnics there.
  Last year I read Wonder. The main character is a boy with an unusual face, and his classmates avoid him at first. After finishing the story, I stopped judging others by their looks and began to talk to quiet students.
  I love autumn. The air is cool, so I can walk for hours without getting tired. The leaves turn red and yellow in the mountains. Also, my grandmother sends us sweet potatoes and chestnuts from her farm.
  Last winter I got lost in Osaka and my phone was dead. An old man noticed me and walked with me to the station, although it was snowing. I was so grateful that I now speak to travelers who look worried.
  Yes, they should. Children who sweep the floor every day stop dropping rubbish, because they know who must pick it up. They also learn to cooperate with classmates, and the school can spend its money on books instead of janitors.
  I want to work as a nurse in a big hospital. To do that, I must pass a national exam, so I study biology every night. I will also volunteer at a care home this summer to practice talking with patients.
  In August we celebrate Obon. We believe that the spirits of our ancestors come home, so families gather and visit graves. At night everyone wears a yukata and dances around a tower while drums play and lanterns shine.
  I think they should. First, one light device can hold every book, so children will not carry heavy bags. Second, videos and sound make difficult lessons easier to understand, and teachers can check homework at once.
  Yes, it is. Apps often miss jokes and feelings, so real friendship needs our own words. Also, studying English has shown me how people in other countries think, and no computer can give me that experience.
  I support this idea. In Kyoto the buses are so crowded that residents cannot get to work. Moreover, too many travelers damage old temples and leave garbage in the streets. Fewer guests would enjoy a quieter stay.
  I do not think so. Helping others has meaning only when we choose it, and teenagers who are forced will hate it. Besides, students are already busy with exams and clubs, and some must earn money for their families.
  Families should check the refrigerator before they go shopping. We often buy vegetables that we already have and throw the old ones away. With a simple list, we would cook everything in time and save money too.
  I agree. Last year I lost an important tennis match because I had not practiced my serve. I was ashamed, so I trained every morning and won the next tournament. An easy victory would have taught me nothing.
  Villages should offer fast internet and cheap houses. Most graduates move to Tokyo because the jobs are there. If they could work online for the same salary, many would choose to live near their parents and enjoy nature.
  I would create a class about money. First, teenagers know nothing about taxes or loans, although they will need them soon. Second, students who understand saving are less likely to be cheated when they begin to live alone.
`;

export const BANK_ANSWERS = ANSWERS.trim()
  .split(/\n\s*/)
  .map((essay, at) => ({ prompt: PROMPTS[at].prompt, essay }));
