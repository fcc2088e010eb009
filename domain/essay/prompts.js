// A prompt is its text, or an object where its word range and time are not its group's.
const GROUPS = {
  opinion: {
    wordRange: { min: 300, max: 450 },
    minutes: 30,
    prompts: {
      workingHours:
        'Some companies let employees choose their own working hours. Do the advantages of this policy outweigh the disadvantages? Support your opinion with reasons and examples.',
      salaryOrSkills:
        'Which matters more when choosing a job: a high salary or the chance to learn new skills? Support your opinion with reasons and examples.',
      coworkers:
        'Do you agree or disagree that new employees learn more from their coworkers than from formal training? Support your opinion with reasons and examples.',
      townProject:
        'A town has money for one project: a new library, a sports center or better bus service. Which should it choose? Support your opinion with reasons and examples.',
      localShops:
        'Some people prefer to buy from small local shops, while others prefer to order online. Which do you prefer? Support your opinion with reasons and examples.',
      teamLeader:
        'What is the most important quality in a team leader? Support your opinion with reasons and examples.',
      videoMeetings:
        'Do you agree or disagree that video meetings have made most business trips unnecessary? Support your opinion with reasons and examples.',
      staffCourses:
        'Should employers pay for courses that their staff take outside working hours? Support your opinion with reasons and examples.',
    },
  },
  email: {
    wordRange: { min: 70, max: 130 },
    minutes: 10,
    prompts: {
      missingPart:
        'The desk that you ordered arrived with a part missing. Write an email to the store. Describe the problem and make two requests.',
      missedMeeting:
        "You cannot attend Thursday's project meeting. Write an email to your manager. Give the reason, suggest another time and ask one question.",
      hotelWorkshop:
        'You are planning a two-day workshop for twenty people. Write an email to a hotel. Give two details of the event and ask two questions.',
      lateDelivery:
        'A customer says that a delivery is a week late. Write a reply. Apologize, explain the delay and offer one solution.',
      newCoworker:
        'A new coworker from overseas joins your office next month. Write an email to welcome them. Give two pieces of advice and ask one question.',
      fitnessClub:
        'Your fitness club has asked its members for feedback. Write an email. Describe one thing that you like and make two suggestions.',
      interviewDate:
        'You have been invited to a job interview, but the date does not suit you. Write a reply. Thank the company, explain the situation and offer two other dates.',
    },
  },
  school: {
    wordRange: { min: 50, max: 90 },
    minutes: 15,
    prompts: {
      placeInTown: 'Describe a place in your town that you would show to a visitor, and explain why you chose it.',
      book: 'Write about a book that changed the way you think. What did you learn from it?',
      season: 'Which season do you like best? Give two reasons.',
      someoneHelped: 'Write about a time when someone helped you. What happened, and how did you feel?',
      cleaning: 'Should students clean their own classrooms? Give your opinion and two reasons.',
      fiveYears: 'What would you like to be able to do five years from now, and how will you prepare?',
      festival: 'Introduce a festival or custom from your country to a student who has never heard of it.',
    },
  },
  entrance: {
    wordRange: { min: 80, max: 100 },
    minutes: 20,
    prompts: {
      tablets: 'Should high schools replace paper textbooks with tablets? State your opinion and give two reasons.',
      translation:
        'Now that machines can translate, is it still worth learning a foreign language? State your opinion and give two reasons.',
      touristLimits:
        'Some cities limit the number of tourists who may visit. Do you support this? State your opinion and give two reasons.',
      volunteering:
        'Should volunteer work be required for graduation from high school? State your opinion and give two reasons.',
      foodWaste: 'What is one thing that ordinary households can do to reduce food waste? Explain why it would work.',
      failure:
        'People often say that we learn more from failure than from success. Do you agree? Use an example from your own experience.',
      countryside:
        'Many young people leave the countryside for large cities. Suggest one way to encourage them to stay, and explain it.',
      newSubject: 'If you could add one new subject to the school timetable, what would it be? Give two reasons.',
    },
  },
  ielts: {
    wordRange: { min: 250, max: 400 },
    minutes: 40,
    prompts: {
      gapYear:
        'Some people think that young people should work for a year before they start university, while others think that they should go straight from school. Discuss both views and give your own opinion.',
      sleep:
        'In many countries, people sleep less than they did a generation ago. What are the causes of this, and what can be done about it?',
      carFree:
        'Private cars should be kept out of city centres. To what extent do you agree or disagree? Give reasons and examples.',
      cashless:
        'More and more shops accept only cards and phone payments. Do the advantages of this development outweigh the disadvantages?',
      repair:
        'People today often throw things away instead of repairing them. Why does this happen? Is it a positive or a negative development?',
    },
  },
  eiken: {
    wordRange: { min: 80, max: 100 },
    minutes: 20,
    prompts: {
      breakfast: {
        prompt:
          'Do you think it is important for students to eat breakfast every day? Give your opinion and two reasons.',
        wordRange: { min: 50, max: 60 },
        minutes: 15,
      },
      pets: {
        prompt: 'Do you think it is good for children to have a pet? Give your opinion and two reasons.',
        wordRange: { min: 50, max: 60 },
        minutes: 15,
      },
      secondHand:
        'Today, many people buy used clothes instead of new ones. Do you think more people will do so in the future? Give your opinion and two reasons. Points that you may use: cost, the environment, fashion.',
      openAllNight:
        'Some people say that stores should not be open 24 hours a day. Do you agree? Give your opinion and two reasons. Points that you may use: workers, energy, safety.',
      fourDayWeek: {
        prompt:
          'Should companies move to a four-day working week? Write an introduction, a body and a conclusion, and use two of these points: health, productivity, family life, cost.',
        wordRange: { min: 120, max: 150 },
        minutes: 25,
      },
      farming: {
        prompt:
          'Should governments do more to support farmers? Write an introduction, a body and a conclusion, and use two of these points: food supply, rural communities, taxes, technology.',
        wordRange: { min: 120, max: 150 },
        minutes: 25,
      },
    },
  },
};

export const PROMPT_GROUPS = Object.keys(GROUPS);

/**
 * The bank of prompts, `{id, group, prompt, wordRange, minutes}`. They are in English, as an English exam's are. Their
 * checklists and sample answers are in `bank/`, which only the server loads.
 */
export const PROMPTS = Object.entries(GROUPS).flatMap(([group, { prompts, ...usual }]) =>
  Object.entries(prompts).map(([id, own]) => ({ id, group, ...usual, ...(own.prompt ? own : { prompt: own }) })),
);

const wordsOf = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
const BY_WORDS = new Map(PROMPTS.map((entry) => [wordsOf(entry.prompt), entry]));

/** The bank's entry for this prompt, whatever its case, spacing and punctuation. */
export const bankPromptOf = (text = '') => BY_WORDS.get(wordsOf(text));
