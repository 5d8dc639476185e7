// The parts that every printed document shares.
import type { Region } from '../../domain/region';
import type { Tone } from '../../theme/colors';

import { html, type Html, type HtmlValue } from './html';
import { PAGE_STYLES } from './pageStyles';

const LANGUAGE_TAGS: Record<Region, string> = { UK: 'en-GB', US: 'en-US' };

// The print view runs scripts and can make requests. A document needs neither.
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

interface Page {
  title: string;
  region: Region;
  body: HtmlValue;
  /** A `<style>` element, applied after the shared styles. */
  styles?: Html;
  /** Printed faintly across the pages. */
  watermark?: string;
}

export function renderPage({ title, region, body, styles, watermark = '' }: Page): Html {
  return html`<!DOCTYPE html>
    <html lang="${LANGUAGE_TAGS[region]}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${PAGE_STYLES} ${styles ?? null}
      </head>
      <body data-watermark="${watermark}">
        <main>${body}</main>
      </body>
    </html>`;
}

/** A paragraph of user text, with its own line breaks and writing direction. */
export function renderText(text: string): Html {
  return html`<p class="text">${text}</p>`;
}

interface PageHeader {
  overline: string;
  title: string;
  subtitle: string;
  aside?: Html;
}

export function renderHeader({ overline, title, subtitle, aside }: PageHeader): Html {
  return html`<header>
    <div class="titles">
      <p class="label">${overline}</p>
      <h1>${title}</h1>
    </div>
    ${aside ?? null}
    <p class="subtitle">${subtitle}</p>
  </header>`;
}

/** A label above its content. Place several in an element with the class `fields`. */
export function renderField(label: string, content: HtmlValue): Html {
  return html`<div class="field">
    <p class="label">${label}</p>
    ${content}
  </div>`;
}

export function renderPill(label: string, tone: Tone): Html {
  return html`<span class="pill ${tone}">${label}</span>`;
}

export function renderNotice(title: string, content: HtmlValue, tone: Tone): Html {
  return html`<section class="notice ${tone}">
    <h2>${title}</h2>
    <div class="notice-content">${content}</div>
  </section>`;
}
