/** A tab's accessibility hint. React Native gives `role="tab"` no iOS trait, so VoiceOver reads only the label. */
export function describeTabPosition(index: number, tabCount: number): string {
  return `Tab ${index + 1} of ${tabCount}`;
}
