/**
 * `npm run screenshots [-- --cramped] [tour…]`: walks through the preview against a real server,
 * and pictures every screen.
 */
import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { openBrowserBridge } from '../server/browserBridge';
import { seedNeighbourhood } from '../server/sample/neighbourhood';
import { startTestServer } from '../testing';
import { buildPreview, launchChromium } from './browser';
import { TOURS } from './tours';

const { values, positionals } = parseArgs({
  options: { cramped: { type: 'boolean', default: false } },
  allowPositionals: true,
});
const outputDir = resolve(import.meta.dirname, 'output', values.cramped ? 'cramped' : 'usual');
const previewDir = resolve(import.meta.dirname, `../.data/preview-${process.pid}`);
const chosen = Object.entries(TOURS).filter(
  ([name]) => positionals.length === 0 || positionals.includes(name),
);

buildPreview(previewDir);

for (const [name, tour] of chosen) {
  const server = await startTestServer();
  const bridge = await openBrowserBridge(server.httpServer, {
    port: 0,
    mailbox: server.mailbox,
    previewDir,
  });
  const browser = await launchChromium();
  try {
    const url = `http://127.0.0.1:${(bridge.address() as AddressInfo).port}`;
    await tour(
      { browser, url, outputDir, isCramped: values.cramped },
      await seedNeighbourhood(server.context, server.url),
    );
    console.log(`Pictured ${name}`);
  } catch (error) {
    console.error(`The ${name} tour failed: ${(error as Error).stack}`);
    process.exitCode = 1;
  } finally {
    await browser.close();
    bridge.close();
    await server.stop();
  }
}

await rm(previewDir, { recursive: true });
console.log(`The pictures are in ${outputDir}`);
