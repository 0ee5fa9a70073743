import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Divider } from "../layout/containers";
import { OptionRow } from "./Menu";

type OptionListProps<Value> = {
  header?: ReactElement;
  options: { value: Value; label: string; aside?: string }[];
  /** The text beside an option. It is a function so that only rendered rows compute it. */
  asideOf?: (value: Value) => string;
  chosen: Value;
  onChoose: (value: Value) => void;
};

/** A long list of choices, for a sheet. */
export function OptionList<Value extends string | null>(props: OptionListProps<Value>) {
  return (
    <FlatList
      data={props.options}
      keyExtractor={({ value }) => String(value)}
      renderItem={({ item: { value, label, aside } }) => (
        <OptionRow
          label={label}
          aside={aside ?? props.asideOf?.(value)}
          isChosen={value === props.chosen}
          onPress={() => props.onChoose(value)}
        />
      )}
      ListHeaderComponent={props.header}
      ItemSeparatorComponent={Divider}
      initialNumToRender={16}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.options}
    />
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.gutter },
});
