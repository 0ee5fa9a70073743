import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Divider } from "../layout/containers";
import { OptionRow } from "./Menu";

type OptionListProps<Value> = {
  header?: ReactElement;
  options: { value: Value; label: string; aside?: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
};

/** A long list of choices, for a sheet. */
export function OptionList<Value extends string | null>(props: OptionListProps<Value>) {
  return (
    <FlatList
      data={props.options}
      keyExtractor={({ value }) => String(value)}
      renderItem={({ item: { value, ...texts } }) => (
        <OptionRow
          {...texts}
          isChosen={value === props.chosen}
          onPress={() => props.onChoose(value)}
        />
      )}
      ListHeaderComponent={props.header}
      ItemSeparatorComponent={Divider}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.options}
    />
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: spacing.gutter },
});
