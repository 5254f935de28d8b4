import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { ErrorState } from "./ErrorState";
import { SkeletonRows } from "./SkeletonRows";

interface QueryBoundaryProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeletonRowCount?: number;
  skeletonStyle?: StyleProp<ViewStyle>;
}

/** Keeps loaded content on screen when a later refetch fails, so that no input is lost. */
export const QueryBoundary = <Data,>({
  query,
  children,
  skeletonRowCount,
  skeletonStyle,
}: QueryBoundaryProps<Data>): ReactNode => {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return (
    <View style={skeletonStyle}>
      <SkeletonRows rowCount={skeletonRowCount} />
    </View>
  );
};
