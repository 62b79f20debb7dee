interface ReleaseInputs {
  apiUrl: string | undefined;
  definitionSource: string;
}

/** Returns one message for each reason why this checkout must not be released. */
export function findReleaseBlockers({ apiUrl, definitionSource }: ReleaseInputs): string[] {
  const blockers: string[] = [];
  if (!apiUrl) {
    blockers.push("GRAFTLINE_API_URL is not set. Set it to the server's https:// address.");
  } else if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    blockers.push(`GRAFTLINE_API_URL must be an https:// address, but it is "${apiUrl}".`);
  }
  if (definitionSource !== 'nci') {
    blockers.push("The CTCAE catalog lacks NCI's wording. Run: npm run ctcae:import -- <workbook>");
  }
  return blockers;
}
