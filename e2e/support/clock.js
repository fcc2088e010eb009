/** Opens a link with the page's clock standing still. Gives a function that moves it on by some minutes. */
export async function openAt(page, time, link = '/timer') {
  await page.clock.setFixedTime(new Date(time));
  await page.goto(link);
  let now = Date.parse(time);
  return (minutes) => page.clock.setFixedTime((now += minutes * 60_000));
}
