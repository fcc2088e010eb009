/** `[prompt, answer]`: honest answers that use few or none of their prompt's words. */
export const ON_TOPIC = [
  [
    'Describe your family.',
    'There are four of us. My father is a dentist and my mother works at a bank. My older brother studies law in Kobe, and he comes back every summer with presents.',
  ],
  [
    'What did you do last weekend?',
    'On Saturday I baked a chocolate cake with my aunt. The oven was too hot, so the top burned, but we covered it with cream and nobody noticed the taste.',
  ],
  [
    'Describe your daily habits.',
    'I wake up at six and drink coffee. Then I take the bus to the office, answer emails until noon and eat lunch outside. After dinner I read and sleep early.',
  ],
  [
    'Which season do you like best? Give two reasons.',
    'I like winter. First, I can ski with my cousins in the mountains near our house. Second, hot soup tastes wonderful after a long walk through the snow.',
  ],
  [
    'Write about a time when someone helped you.',
    'Last month I dropped my wallet on a train. A woman picked it up, ran after me through the station and returned it with a smile. I thanked her three times.',
  ],
  [
    'Is technology making our lives better?',
    'Smartphones let us reach distant relatives instantly, and online maps stop travellers from getting lost. However, many teenagers stare at screens until midnight and sleep badly.',
  ],
  [
    'Should we do more to protect the environment?',
    'Yes. Plastic bags end up in the ocean, where turtles swallow them. If every shopper carried a cloth bag and recycled bottles, far less garbage would reach the beaches.',
  ],
  [
    'Who is a person you admire?',
    'Marie Curie discovered two elements while raising her daughters alone. She worked in a cold shed for years and refused to patent her methods, so other scientists could use them.',
  ],
  [
    'You have won the lottery. What will you do?',
    'I will buy a small house by the sea and invite my parents to live there. Then I will travel around Europe by train and give the rest to a hospital.',
  ],
  [
    'あなたの趣味について英語で書きなさい。',
    'Every Sunday I climb a mountain with my father. We leave home before sunrise, carry rice balls and tea, and take photographs of the birds along the trail.',
  ],
  [
    'SNS の利点と欠点を English で書きなさい。',
    'These services let distant friends share photographs instantly. However, users often compare themselves with others, and false rumours can spread before anyone checks the facts.',
  ],
];
