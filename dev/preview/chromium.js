import { chromium } from 'playwright-core';
import which from 'which';
import { UsageError } from '../UsageError.js';

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export async function findChromium() {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = await which(command, { nothrow: true });
  if (!executablePath) {
    throw new UsageError(`"${command}" was not found. Install Chromium or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export async function launchChromium() {
  return chromium.launch({
    executablePath: await findChromium(),
    args: CHROMIUM_ARGUMENTS,
    // The calling command stops every child in order; Playwright's handler would exit before it.
    handleSIGINT: false,
  });
}
