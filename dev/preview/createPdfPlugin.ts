import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { chromium } from '@playwright/test';
import type { Connect, Plugin } from 'vite';
import { z } from 'zod';

import { getChromiumOptions } from '../getChromiumOptions.ts';

const pdfRequestSchema = z.object({ html: z.string(), paperSize: z.enum(['a4', 'letter']) });

/** Serves `POST /print-pdf`, which prints HTML with Chromium as a phone's web view does. */
export function createPdfPlugin(): Plugin {
  return { name: 'print-pdf', configureServer: addRoute, configurePreviewServer: addRoute };
}

function addRoute(server: { middlewares: Connect.Server }): void {
  server.middlewares.use('/print-pdf', (request, response, next) => {
    sendPdf(request, response).catch(next);
  });
}

async function sendPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { html, paperSize } = pdfRequestSchema.parse(await json(request));
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const pdf = await page.pdf({ format: paperSize, printBackground: true });
    response.setHeader('Content-Type', 'application/pdf').end(pdf);
  } finally {
    await browser.close();
  }
}
