const GROUPS = {
  opinion: {
    wordRange: { min: 300, max: 450 },
    prompts: [
      'Some companies let employees choose their own working hours. Do the advantages of this policy outweigh the disadvantages? Support your opinion with reasons and examples.',
      'Which matters more when choosing a job: a high salary or the chance to learn new skills? Support your opinion with reasons and examples.',
      'Do you agree or disagree that new employees learn more from their coworkers than from formal training? Support your opinion with reasons and examples.',
      'A town has money for one project: a new library, a sports center or better bus service. Which should it choose? Support your opinion with reasons and examples.',
      'Some people prefer to buy from small local shops, while others prefer to order online. Which do you prefer? Support your opinion with reasons and examples.',
      'What is the most important quality in a team leader? Support your opinion with reasons and examples.',
      'Do you agree or disagree that video meetings have made most business trips unnecessary? Support your opinion with reasons and examples.',
      'Should employers pay for courses that their staff take outside working hours? Support your opinion with reasons and examples.',
    ],
  },
  email: {
    wordRange: { min: 70, max: 130 },
    prompts: [
      'The desk that you ordered arrived with a part missing. Write an email to the store. Describe the problem and make two requests.',
      "You cannot attend Thursday's project meeting. Write an email to your manager. Give the reason, suggest another time and ask one question.",
      'You are planning a two-day workshop for twenty people. Write an email to a hotel. Give two details of the event and ask two questions.',
      'A customer says that a delivery is a week late. Write a reply. Apologize, explain the delay and offer one solution.',
      'A new coworker from overseas joins your office next month. Write an email to welcome them. Give two pieces of advice and ask one question.',
      'Your fitness club has asked its members for feedback. Write an email. Describe one thing that you like and make two suggestions.',
      'You have been invited to a job interview, but the date does not suit you. Write a reply. Thank the company, explain the situation and offer two other dates.',
    ],
  },
  school: {
    wordRange: { min: 50, max: 90 },
    prompts: [
      'Describe a place in your town that you would show to a visitor, and explain why you chose it.',
      'Write about a book that changed the way you think. What did you learn from it?',
      'Which season do you like best? Give two reasons.',
      'Write about a time when someone helped you. What happened, and how did you feel?',
      'Should students clean their own classrooms? Give your opinion and two reasons.',
      'What would you like to be able to do five years from now, and how will you prepare?',
      'Introduce a festival or custom from your country to a student who has never heard of it.',
    ],
  },
  entrance: {
    wordRange: { min: 80, max: 100 },
    prompts: [
      'Should high schools replace paper textbooks with tablets? State your opinion and give two reasons.',
      'Now that machines can translate, is it still worth learning a foreign language? State your opinion and give two reasons.',
      'Some cities limit the number of tourists who may visit. Do you support this? State your opinion and give two reasons.',
      'Should volunteer work be required for graduation from high school? State your opinion and give two reasons.',
      'What is one thing that ordinary households can do to reduce food waste? Explain why it would work.',
      'People often say that we learn more from failure than from success. Do you agree? Use an example from your own experience.',
      'Many young people leave the countryside for large cities. Suggest one way to encourage them to stay, and explain it.',
      'If you could add one new subject to the school timetable, what would it be? Give two reasons.',
    ],
  },
};

export const PROMPT_GROUPS = Object.keys(GROUPS);

/** The bank of prompts, `{group, prompt, wordRange}`. They are in English, as an English exam's are. */
export const PROMPTS = Object.entries(GROUPS).flatMap(([group, { wordRange, prompts }]) =>
  prompts.map((prompt) => ({ group, prompt, wordRange })),
);
