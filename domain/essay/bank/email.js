export default {
  missingPart: {
    points: {
      problem: [
        'The desk that I ordered arrived with a part missing.',
        'When I opened the box, there were no screws and only three legs.',
      ],
      twoRequests: [
        'Could you send me the missing part this week?',
        'I would like a refund of the delivery fee.',
        'Please replace the desk or send someone to put it together.',
        'Please let me know when it will arrive.',
      ],
    },
    sampleAnswer: `Dear Customer Service,

I ordered an oak desk from your online store on March 3, and it was delivered yesterday. Unfortunately, when I opened the box, I found that one of the four legs was missing, so I cannot put the desk together.

Could you please send the missing leg by this Friday? I work from home and need the desk next week. I would also like you to refund the delivery fee, since the order was incomplete. My order number is 48215.

Thank you for your help.

Sincerely,
Aya Mori`,
  },
  missedMeeting: {
    points: {
      reason: [
        'I cannot attend the meeting on Thursday because I have to visit a client.',
        'I am sorry, but I have a hospital appointment that day.',
      ],
      anotherTime: ['Could we meet on Friday at ten instead?', 'I am free on Monday afternoon.'],
      question: [
        'Should I send you my report in advance?',
        'Is there anything that I should prepare?',
        'Could you tell me who will take the notes?',
      ],
    },
    sampleAnswer: `Dear Ms. Carter,

I am sorry, but I will not be able to attend Thursday's project meeting. One of our largest clients has asked me to visit their factory that day, and they cannot change the date.

Would it be possible to meet on Friday at ten instead? I will be in the office all day, so the afternoon would also suit me. In addition, should I send you my progress report in advance so that the team can read it first?

I apologize for the inconvenience.

Best regards,
Kenji Sato`,
  },
  hotelWorkshop: {
    points: {
      twoDetails: [
        'We are planning a two-day workshop for twenty people.',
        'The event will be held on May 10 and 11.',
        'We need a meeting room with a projector.',
      ],
      twoQuestions: [
        'How much would the room cost?',
        'Could you provide lunch for our guests?',
        'Do you have rooms available on those dates?',
        'Is there parking or internet access at the hotel?',
      ],
    },
    sampleAnswer: `Dear Events Manager,

I am organizing a two-day sales workshop for twenty people and would like to hold it at your hotel. It will take place on May 10 and 11, from nine to five. We will need a quiet meeting room with a projector and enough space for group work.

Could you tell me how much such a room would cost for both days? Also, can your restaurant provide lunch, including a few vegetarian meals?

I look forward to hearing from you.

Sincerely,
Mina Okada`,
  },
  lateDelivery: {
    points: {
      apology: [
        'We are very sorry that your order has not arrived.',
        'Please accept our apologies for the late delivery.',
      ],
      explanation: [
        'The delay was caused by a storm that stopped our trucks.',
        'The item was out of stock at our warehouse.',
        'There was a mistake in our shipping system.',
      ],
      solution: ['We will send it by express delivery tomorrow.', 'We would like to offer you a refund or a discount.'],
    },
    sampleAnswer: `Dear Mr. Lee,

Thank you for contacting us. I am very sorry that your order is now a week late, and that we did not tell you sooner.

Heavy snow closed the roads around our main warehouse, and our trucks were unable to leave for several days. To avoid any further delay, we will send your items from another branch by express delivery today, at no charge. They should reach you by noon tomorrow.

Thank you for your patience.

Sincerely,
Yuto Hayashi`,
  },
  newCoworker: {
    points: {
      welcome: ['Welcome to our team.', 'We are looking forward to working with you next month.'],
      twoTips: [
        'You should bring warm clothes because it is cold here.',
        'The trains are crowded, so leave home early.',
        'I recommend learning a few phrases of the language.',
        'It is a good idea to find an apartment near the office.',
      ],
      question: [
        'When will you arrive?',
        'Would you like to have lunch with us?',
        'Is there anything that I can help you with?',
      ],
    },
    sampleAnswer: `Dear Maria,

Welcome to the Osaka office! Everyone here is looking forward to working with you next month.

I have two pieces of advice for your first week. The trains are very crowded at about eight, so it is a good idea to leave home a little early. You should also carry some cash, because many of the small restaurants near the office do not accept cards.

By the way, when does your flight arrive? I would be happy to meet you at the airport.

Best wishes,
Haruka`,
  },
  fitnessClub: {
    points: {
      praise: ['I really enjoy the yoga classes.', 'I like the friendly staff and the clean pool.'],
      twoSuggestions: [
        'Please add more running machines.',
        'It would be nice if the club opened earlier.',
        'I suggest offering more classes in the evening.',
        'The showers and lockers could be cleaner.',
      ],
    },
    sampleAnswer: `Dear Club Manager,

Thank you for asking for our opinions. I have been a member for two years, and I especially enjoy the yoga classes, because the instructors give each person careful advice.

I would like to make two suggestions. First, please consider adding a few more running machines, as I often wait twenty minutes for one in the evening. Second, it would be helpful if the pool opened at six, so that members could swim before work.

I hope that these ideas are useful.

Kind regards,
Riku Tanaka`,
  },
  interviewDate: {
    points: {
      thanks: ['Thank you for inviting me to an interview.', 'I appreciate your considering my application.'],
      explanation: [
        'Unfortunately, I have an examination on that day.',
        'I am afraid that I will be away on a business trip then.',
      ],
      otherDates: [
        'Would it be possible to meet on June 3 or June 5 instead?',
        'I am available next Monday or Wednesday.',
      ],
    },
    sampleAnswer: `Dear Ms. Green,

Thank you very much for inviting me to an interview for the position of marketing assistant. I was delighted to receive your message.

Unfortunately, I have a final examination at my university on June 1, and it cannot be moved. Would it be possible to meet on June 3 or June 5 instead? I am available at any time on either day.

I apologize for the trouble, and I look forward to meeting you.

Sincerely,
Nao Fujita`,
  },
};
