// The main job in Safari's engine. Playwright cannot drive a system's WebKit, so this goes through WebDriver.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { expect } from '@playwright/test';
import { Builder, By } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { createTestDatabase, spawnServer } from '../server/testing/index.js';
import { pull, push, subject } from './support/records.js';

const PATIENCE = { timeout: 60_000 };

async function openWebKit(t) {
  const port = await findFreePort('127.0.0.1');
  const address = `http://127.0.0.1:${port}`;
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  });
  let browser;
  t.after(async () => {
    await browser?.quit();
    process.kill(-driver.pid);
    await once(driver, 'exit');
  });
  await waitForServer(address, PATIENCE.timeout);
  return (browser = await new Builder().usingServer(address).withCapabilities({ browserName: 'MiniBrowser' }).build());
}

test('in WebKit a student signs in, times a session and saves it, and it outlives a reload', async (t) => {
  const database = await createTestDatabase();
  const server = await spawnServer(database.env);
  t.after(() => server.stop().then(database.remove));
  const student = await server.signUp();
  await push(student, [subject('Math')]);
  const browser = await openWebKit(t);

  const find = (attribute) => browser.findElement(By.css(`[${attribute}]:not([aria-hidden=true] *)`));
  const on = (name, act) => expect(async () => void (await act(find(`aria-label="${name}"`))), name).toPass(PATIENCE);
  const press = (name) => on(name, (control) => control.click());
  const showsTenMinutes = () =>
    expect(async () => assert.equal(await find('data-testid="today-total"').getText(), '10 min')).toPass(PATIENCE);

  await browser.get(server.url);
  await on('Email', (field) => field.sendKeys(student.email));
  await on('Password', (field) => field.sendKeys(student.password));
  for (const name of ['Sign in', 'Start', 'I started earlier', 'Add', 'Stop', 'Math', 'Save']) await press(name);
  await showsTenMinutes();
  await expect.poll(() => pull(student, 'session'), PATIENCE).toHaveLength(1);

  await browser.navigate().refresh();
  await showsTenMinutes();
});
