// Essays written for these tests. The first six have no errors.

export const CLEAN = {
  short: {
    prompt: 'Should students wear school uniforms? Give two reasons.',
    essay: `I think that students should wear school uniforms. I have two reasons. First, uniforms save time in the morning because students do not have to choose their clothes. For example, my sister gets ready in only ten minutes. Second, uniforms are cheaper than fashionable clothes, so parents can spend their money on books. Some students say that uniforms are boring, but they can wear anything on weekends. For these reasons, I believe that uniforms are good for students.`,
  },
  plain: {
    prompt: 'Which season do you like best? Give two reasons.',
    essay: `I like summer the best. I have two reasons. First, I can swim in the sea with my friends. We go to the beach every year, and we have a lot of fun. Second, there is a big festival in my town in August. I like to watch the fireworks with my family. We eat good food and talk a lot. It is hot in summer, but I am happy every day. That is why I like summer.`,
  },
  advanced: {
    prompt: 'Do you agree or disagree that working from home benefits both employees and companies?',
    essay: `Although remote work is often presented as a universal improvement, I believe that its benefits depend heavily on how thoughtfully an organisation manages it.

For employees, the most obvious advantage is the elimination of commuting. A colleague of mine, who previously spent three hours a day on crowded trains, now devotes that time to exercise and to her children. Consequently, she arrives at meetings refreshed rather than exhausted. Companies also profit, since they can reduce expensive office space and recruit talented specialists regardless of location.

Nevertheless, these gains are distributed unevenly. Inexperienced staff acquire much of their knowledge by overhearing conversations and observing senior colleagues, and such informal learning rarely survives the transition to scheduled video calls. Moreover, people who live alone may find prolonged isolation damaging, which eventually undermines their motivation.

In conclusion, working from home can reward both sides, provided that managers deliberately preserve opportunities for mentoring and companionship. A flexible arrangement that combines independence with regular personal contact seems the most sustainable compromise.`,
  },
  email: {
    prompt:
      'The desk that you ordered arrived with a part missing. Write an email to the store. Describe the problem and make two requests.',
    wordRange: { min: 70, max: 130 },
    essay: `Dear Ms. Okafor,

I am writing about the desk that I ordered from your store on 3 March. It arrived yesterday, but one of the metal legs was missing, so I cannot assemble it.

Could you please send the missing part by Friday? I need the desk because I start a new job next week. In addition, I would be grateful if you could refund the delivery charge.

Thank you for your help. I look forward to hearing from you.

Best regards,
Haruto Nakamura`,
  },
  british: {
    prompt: 'Describe a trip that you remember.',
    essay: `Last autumn my neighbour Siobhan and I travelled to Kanazawa, where we stayed in a small ryokan near the city centre. Priya had recommended it after she took the TOEIC test there. The staff were wonderfully kind, and we soon realised that the programme they had organised was better than our own. My favourite moment came when we ate onigiri in a garden full of colour. I learnt that a holiday needn't be expensive to be memorable, and my family are already planning another.`,
  },
  japanesePrompt: {
    prompt: '高校生はアルバイトをするべきだと思いますか。あなたの意見を60〜80語の英語で書きなさい。',
    wordRange: { min: 60, max: 80 },
    essay: `In my opinion, high school students should have part-time jobs. Working teaches them how difficult it is to earn money. For example, my brother stopped wasting his allowance after he began working at a bakery. In addition, students can practice speaking politely with adults, which will help them in their future careers. Therefore, I believe that a few hours of work each week are valuable.`,
  },
};

export const FAULTY = {
  long: {
    prompt: 'Should students wear school uniforms? Give two reasons.',
    essay: `I am agree that student should wear school uniform because it have many advantage. Nowadays many school in japan has uniforms, and my friends likes them very much. I will explain about my opinion with three reason.

First, uniform make us feel that we are member of same team. When I was a junior high school student, I go to a other city for a competiton. Everyone was wearing the uniform, so we could found our classmates easily. It was very convinient for the teachers, and nobody were lost in the crowded station.

Second, parents dont need to buy a lot of clothe. Fashionable clothes is expensive, and some family can not to pay for them. If every students wear different clothes, poor students may feels sad. My mother always give me many advices about saving money, and she think uniforms are more cheap.

Third, we can concentrate to our studing. We does not have to think about fashion in the morning, so we has more time for do homeworks. However some people says that uniforms is boring. I understand there opinion, but school is place for learn.

In conclusion, i beleive that uniforms is necessary for all student in the future.`,
  },
  beginner: {
    prompt: 'Describe your hobby.',
    essay: `I like play tennis. I play it every sunday with my freind. He is very good player. I want become strong. It is very fun`,
  },
  story: {
    prompt: 'Write about a time when someone helped you. What happened, and how did you feel?',
    wordRange: { min: 50, max: 90 },
    essay: `Last month I go to Osaka by train and lose my wallet. I was very worry. Because I had no money. A old woman asked me what was happened. She taked me to police station and gave me a onigiri. After two hour, they finded my wallet. I was very exciting. I want to help other peoples like her.`,
  },
  middling: {
    prompt:
      'Some people prefer to buy from small local shops, while others prefer to order online. Which do you prefer?',
    essay: `These days online shopping is becoming more popular then before. In my opinion, ordering online is better for busy people. The main reason is that it save time. For example, my father works until late, so he can not go to shop before they close. With a smartphone he can order anything in few minutes. Also the price is often lower, and we can read reviews of other customer before we decide. Of course local shops has good points, such as friendly service. However I think convenience is the most important thing for modern life, so I prefer online shopping.`,
  },
};
