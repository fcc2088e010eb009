/** Gives a function that runs each piece of async work after the one before has ended, well or not. */
export function takeTurns() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
