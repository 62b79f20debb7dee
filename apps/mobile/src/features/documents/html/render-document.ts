import { formatDateTime } from '@graftline/clinical';

import { type DocumentOrigin, getStudyCode } from '@/features/documents/document-origin';

import { renderStyles } from './document-styles';
import { html, type Html, type HtmlContent } from './html';

interface DocumentContent {
  /** `Patient summary` */
  kind: string;
  title: string;
  origin: DocumentOrigin;
  /** The values of the title block, by label. The study and the origin are added to them. */
  facts: Record<string, string>;
  warnings: string[];
  sections: HtmlContent;
  footnote: string;
}

/** Returns a complete HTML document that loads no resource and runs no script. */
export function renderDocument({
  kind,
  title,
  origin,
  facts,
  warnings,
  sections,
  footnote,
}: DocumentContent): string {
  const { study, siteName, authorName, createdAt, lastSyncedAt } = origin;
  const pageFooter = [...new Set([getStudyCode(study), title, kind, formatDateTime(createdAt)])].join(
    '  |  ',
  );
  const allFacts = {
    Study: study.name,
    Protocol: study.protocolNo ?? 'Not set',
    ...facts,
    Site: siteName,
    'Prepared by': authorName,
    'Prepared on': formatDateTime(createdAt),
    'Last synced': formatDateTime(lastSyncedAt),
  };

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${kind}: ${title}</title>
        ${renderStyles(pageFooter)}
      </head>
      <body>
        <p class="masthead"><span>${kind}</span><span>Graftline</span></p>
        <h1>${title}</h1>
        <dl>${Object.entries(allFacts).map(renderFact)}</dl>
        ${warnings.map((warning) => html`<p class="warning">${warning}</p>`)}
        <main>${sections}</main>
        <footer class="secondary">
          <p>${footnote}</p>
          <p><b>End of document.</b> Confidential study data.</p>
        </footer>
      </body>
    </html>`.markup;
}

function renderFact([label, value]: [string, string]): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderSection(title: string, introduction: HtmlContent, content: HtmlContent): Html {
  return html`<section>
    <header>
      <h2>${title}</h2>
      <p>${introduction}</p>
    </header>
    ${content}
  </section>`;
}
