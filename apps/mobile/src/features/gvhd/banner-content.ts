/** What the result banner shows. `severity` is the result's index in `scale`, or null without a result. */
export interface BannerContent {
  label: string;
  result: string;
  explanation: string;
  severity: number | null;
  scale: string[];
}
