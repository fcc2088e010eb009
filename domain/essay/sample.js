/** An essay to try the grader on. Its errors are deliberate. */
export const SAMPLE = {
  prompt: 'Is it better to study alone or with friends? Give two reasons for your opinion.',
  wordRange: { min: 80, max: 100 },
  essay: `I think it is better to study with friends. I have two reasons.

First, my friends is good at different subjects, so we can share many informations. Yesterday I go to the library with Ken, and he explained a difficult math problem to me. Second, studying together keeps me motivated. When I study alone, I often look at my phone and lose my concentration. However, if a friend is working hard next to me, I want to work hard too.

For these reasons, I beleive that studying with friends is a effective way to learn.`,
};
