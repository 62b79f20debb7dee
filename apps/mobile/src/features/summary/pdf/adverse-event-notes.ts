import {
  formatDate,
  formatDateTime,
  formatGrade,
  getSignatureState,
  isActive,
  SERIOUS_CRITERION_LABELS,
} from '@graftline/clinical';

import type { AdverseEvent } from '@/features/adverse-events/adverse-event';
import { html, type Html, type HtmlContent } from '@/features/documents/html/html';
import type { Comment, Member, ScoreEntry, Signature, Toxicity } from '@/sync/local-records';
import { getMemberName } from '@/sync/member-name';

import { joinParts, renderFreeText, renderSecondaryLine, renderStrikeNote, renderSyncTag } from './fragments';

/** Lists the lines that follow an event's row. The strike of a toxicity also explains its scores and comments. */
export function listEventNotes(
  event: AdverseEvent,
  signatures: Signature[],
  members: Member[],
): HtmlContent[] {
  const { toxicity, scores, comments } = event;
  const hasOwnStrike = (child: ScoreEntry | Comment): boolean =>
    !isActive(child) && child.struckReason !== toxicity.struckReason;

  return [
    renderStrikeNote(toxicity, members),
    ...scores.filter(hasOwnStrike).map((score) => renderScoreStrike(score, members)),
    toxicity.serious && renderSeriousness(toxicity),
    ...comments.map((comment) => [
      renderComment(comment, members),
      hasOwnStrike(comment) && renderStrikeNote(comment, members),
    ]),
    ...signatures.map((signature) => renderSignature(signature, event)),
  ];
}

function renderScoreStrike(score: ScoreEntry, members: Member[]): Html {
  const scoreText = `${formatGrade(score.grade)} of ${formatDate(score.assessedOn)}`;
  return html`<span class="struck">${scoreText}</span> ${renderStrikeNote(score, members)}`;
}

function renderSeriousness(toxicity: Toxicity): Html {
  const { seriousCriteria, awareAt, reportedAt } = toxicity;
  const details = joinParts([
    seriousCriteria.map((criterion) => SERIOUS_CRITERION_LABELS[criterion]).join(', '),
    awareAt && `Site aware ${formatDateTime(awareAt)}`,
    reportedAt === null ? 'No report recorded' : `Reported ${formatDateTime(reportedAt)}`,
  ]);
  return html`<div class="${!isActive(toxicity) && 'struck'}"><b>Serious:</b> ${details}</div>`;
}

/** Omits the text of a struck comment, so that a strike can take a mistyped identifier out of later documents. */
function renderComment(comment: Comment, members: Member[]): HtmlContent {
  const byline = `Comment by ${getMemberName(members, comment.createdBy)}, ${formatDateTime(comment.createdAt)}`;
  return [
    renderSecondaryLine([byline, renderSyncTag(comment)]),
    isActive(comment) ? renderFreeText(comment.text) : html`<span class="struck">Text omitted</span> `,
  ];
}

function renderSignature(signature: Signature, { toxicity, scores }: AdverseEvent): HtmlContent {
  const { signerName, signedAt, meaning, contentHash } = signature;
  const isCurrent = getSignatureState(toxicity, scores, [signature]) === 'signed';
  const title = `${isCurrent ? 'Electronically signed' : 'An earlier version was signed'} by ${signerName}`;
  return [
    html`<b>${title}</b>, ${formatDateTime(signedAt)}. Meaning: ${meaning}.`,
    renderSecondaryLine(`Hash of the signed content: ${contentHash}`),
  ];
}
