import { useLocalSearchParams } from "expo-router";

export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
