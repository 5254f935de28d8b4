import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MINUTE_MS } from "@/src/domain/dates";
import { useNow } from "@/src/hooks/useNow";
import { spacing } from "@/src/theme/scales";

import { FailureNotice } from "../FailureNotice";
import type { FormStore } from "./formStore";
import { RestartNotice } from "./RestartNotice";

interface ChecklistNoticesProps {
  store: FormStore;
  onRestart: () => void;
}

export const ChecklistNotices = ({ store, onRestart }: ChecklistNoticesProps): ReactElement => {
  const now = useNow(MINUTE_MS);
  return (
    <View style={styles.notices}>
      <RestartNotice store={store} onRestart={onRestart} />
      {store.getInitialState().draft.previousFailures.map((failure) => (
        <FailureNotice key={failure.id} failure={failure} now={now} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
