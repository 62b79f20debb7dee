import { useLocalSearchParams } from 'expo-router';

/** Finds the struck assessment that the form replaces, by the route's `sourceId`. */
export function useSourceAssessment<Assessment extends { id: string }>(
  assessments: readonly Assessment[],
): Assessment | undefined {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  return assessments.find(({ id }) => id === sourceId);
}
