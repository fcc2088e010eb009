// Lets a request leave, and the screen draw, before the thread is busy again.
const nextTask = () => new Promise((resolve) => setTimeout(resolve));

/**
 * Runs a chain of requests, storing each answer while the next is on its way. `following(answer)` starts the next
 * request, if there is one. Gives the last answer, or undefined as soon as `store` turns one down.
 */
export async function pipeline(first, following, store) {
  let answer = await first;
  while (answer) {
    const current = answer;
    const request = following(current);
    if (!request) return (await store(current)) ? current : undefined;
    const [next, stored] = await Promise.all([request, nextTask().then(() => store(current))]);
    answer = stored && next;
  }
  return undefined;
}
