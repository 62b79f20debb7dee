/** What happened in the run of one seed. */
export class RunLog {
  readonly lines: string[] = [];
  readonly eventCounts = new Map<string, number>();
  /** The violated guarantees. The run passes if there is none. */
  readonly problems: string[] = [];

  addEvent(kind: string, details = ''): void {
    this.lines.push(`${kind}: ${details}`);
    this.eventCounts.set(kind, (this.eventCounts.get(kind) ?? 0) + 1);
  }
}
